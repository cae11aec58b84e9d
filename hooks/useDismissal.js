import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

/** Lets her put a card away on this phone, until there is a new `occasion` for it. */
export function useDismissal(card, occasion) {
	const { diary } = useAccount();
	const name = `dismissed:${card}`;
	const dismissedOn = useLocalValue(name);
	return {
		isShown: dismissedOn !== undefined && dismissedOn !== occasion,
		wasEverDismissed: Boolean(dismissedOn),
		dismiss: () => diary.local.set(name, occasion).catch(showFailure),
	};
}
