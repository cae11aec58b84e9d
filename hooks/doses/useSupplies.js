import { daysBehindSupplies, suppliesOf } from '@evenkeel/core/treatments/supply';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useDismissal } from '@/hooks/useDismissal';

/** What is left of everything that she has counted, or undefined while it loads. */
export function useSupplies(today) {
	const treatments = useRecords('treatments');
	const records = useRecords('doses', daysBehindSupplies(treatments ?? [], today));
	return useMemo(
		() => treatments && records && suppliesOf(treatments, records, today),
		[treatments, records, today],
	);
}

/** The supplies that are running low, until she puts the card away. It returns when one runs out. */
export function useLowSupplies(today) {
	const supplies = (useSupplies(today) ?? []).filter(({ isLow, mayBeRefilled }) => isLow || mayBeRefilled);
	const occasion = supplies.map(({ treatment, left }) => [treatment.supply.countedAt, left > 0]).join();
	const { isShown, dismiss } = useDismissal('supply', occasion);
	return supplies.length > 0 && isShown && { supplies, dismiss };
}
