import { purchaseStateAt } from '@evenkeel/core/diary/plan';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasPlus, useUser } from '@/hooks/diary/useUser';
import { useClockValue } from '@/hooks/useClock';

/** Her plan as this phone knows it, with her purchases newest first. It needs no connection. */
export function usePlan() {
	const { plusExpiresAt, reportCredits } = useUser();
	const now = useClockValue((clock) => clock.now);
	const purchases = (useRecords('purchases') ?? [])
		.map((purchase) => ({ ...purchase, state: purchaseStateAt(purchase, now) }))
		.sort((a, b) => b.at.localeCompare(a.at));
	const renews = purchases.some((purchase) => purchase.renews && purchase.expiresAt === plusExpiresAt);
	return { hasPlus: useHasPlus(), plusExpiresAt, renews, reportCredits, purchases };
}
