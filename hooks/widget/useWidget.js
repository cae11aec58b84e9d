import { useEffect } from 'react';
import { onReturnToApp } from '@/device/lifecycle';
import { widget } from '@/device/widget';
import { widgetTaps } from '@/device/widgetTaps';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { collectWidgetTaps } from '@/services/widget/collectWidgetTaps';

const CANNOT_OFFER = {
	isForHer: true,
	message: 'This phone cannot add it from here. Touch and hold your home screen, then choose Widgets.',
};

/** Gives the widget fresh buttons whenever she opens the app, and moves its taps into her diary. */
export function useWidgetUpkeep() {
	const { diary } = useAccount();
	useEffect(() => {
		if (!widget.isAvailable) return undefined;
		const collect = () => collectWidgetTaps(diary).catch(showFailure);
		function refresh() {
			collect();
			widget.redraw().catch(showFailure);
		}
		refresh();
		const stops = [widgetTaps.watch(collect), onReturnToApp(refresh)];
		return () => stops.forEach((stop) => stop());
	}, [diary]);
}

/** The action that puts the widget on her home screen, or null where there is no widget. */
export function useWidgetOffer() {
	if (!widget.isAvailable) return null;
	return () => widget.offerToAdd().then((wasOffered) => wasOffered || showFailure(CANNOT_OFFER), showFailure);
}
