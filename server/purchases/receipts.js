import { createHash } from 'node:crypto';
import { PRODUCTS } from '@evenkeel/core/diary/plan';
import { unknownPurchase } from './refusals.js';

/**
 * What a store says about a token now. Times are in milliseconds.
 * @typedef {object} Receipt
 * @property {string} purchaseKey The same for every renewal of a subscription.
 * @property {string} [earlierPurchaseKey] The subscription that this one follows or replaces.
 * @property {string} paymentKey New each time that she is charged.
 * @property {string} product
 * @property {'pending' | 'paid' | 'refunded'} status
 * @property {boolean} [showsRefunds] Whether "paid" also says that no refund stands.
 * @property {string} [accountId] The account that it was bought for.
 * @property {number} [quantity]
 * @property {number} [boughtAt]
 * @property {number} [endsAt]
 * @property {boolean} [renews]
 * @property {() => Promise} [confirm] Present until the store has been told that it was delivered.
 */

/** Not keyed with the server's secret, so that changing the secret never makes a payment new again. */
export const hashStoreKey = (store, key) =>
	createHash('sha256').update(`${store.name}:${key}`).digest('base64url');

/** The `Receipt` from the store that issued a token, with its keys as `id`, `earlierId` and `paymentHash`. */
export async function fetchReceipt({ stores = [], now = Date.now }, storeToken) {
	const askedAt = now();
	const store = stores.find(({ issued }) => issued(storeToken));
	const receipt = await store?.lookUp(storeToken);
	if (!receipt || !Object.hasOwn(PRODUCTS, receipt.product)) throw unknownPurchase();
	const idOf = (purchaseKey) => purchaseKey && hashStoreKey(store, `purchase:${purchaseKey}`);
	return {
		...receipt,
		storeToken,
		askedAt,
		id: idOf(receipt.purchaseKey),
		earlierId: idOf(receipt.earlierPurchaseKey),
		paymentHash: hashStoreKey(store, receipt.paymentKey),
	};
}
