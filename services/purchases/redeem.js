import { verifyPurchase } from '@/api/purchases';
import { billing } from '@/device/billing';

/**
 * Has the server grant a `{ product, storeToken }`, and resolves to her purchase. The store is told last,
 * so whatever goes wrong before then, it still holds the purchase for another try.
 */
export async function redeem({ client, diary, sync }, sale) {
	const { user, purchase } = await verifyPurchase(client, sale);
	await diary.receive({ user, purchases: [purchase] });
	// Only a phone that has pulled since can tell if a restore loses the purchase.
	sync.soon();
	// If this fails, the store offers the purchase again at the next launch.
	if (purchase.state !== 'pending') await billing.finish(sale.storeToken).catch(() => {});
	return purchase;
}

/** Whether the server has ruled on a purchase, so that trying again would not help. */
export const isRuledOut = (error) => ['unknown_purchase', 'purchase_taken'].includes(error.code);
