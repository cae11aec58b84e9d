import { purchaseStateAt } from '@evenkeel/core/diary/plan';
import { billing } from '@/device/billing';
import { isRuledOut, redeem } from '@/services/purchases/redeem';
import { queryClient } from '@/services/queryClient';

export const OPEN_PURCHASES_KEY = ['purchaseUpkeep'];

/** Verifies what the store still holds, and any renewal that is due. Resolves to whether some are still waiting. */
export async function redeemOpenPurchases(account) {
	const [sales, purchases] = await Promise.all([billing.restore(), account.diary.read('purchases')]);
	const open = [
		...sales.filter(({ isFinished }) => !isFinished),
		...purchases.filter((purchase) => purchaseStateAt(purchase, Date.now()) !== purchase.state),
	];
	const results = await Promise.allSettled(open.map((sale) => redeem(account, sale)));
	return results.some(({ value, reason }) => (reason ? !isRuledOut(reason) : value.state === 'pending'));
}

export const retryOpenPurchases = () => queryClient.invalidateQueries({ queryKey: OPEN_PURCHASES_KEY });
