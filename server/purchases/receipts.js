import { createHash } from 'node:crypto';
import { PRODUCTS } from '@evenkeel/core/diary/plan';
import { unknownPurchase } from './refusals.js';

/**
 * What a store says about a token now. Times are in milliseconds.
 * @typedef {object} Receipt
 * @property {string} purchaseKey The same for every renewal of a subscription.
 * @property {string} paymentKey New each time that she is charged.
 * @property {string} product
 * @property {'pending' | 'paid' | 'refunded'} status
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

/** The `Receipt` from the store that issued a token, with its purchase's `id` and its `paymentHash`. */
export async function fetchReceipt({ stores = [] }, storeToken) {
	const store = stores.find(({ issued }) => issued(storeToken));
	const receipt = await store?.lookUp(storeToken);
	if (!receipt || !Object.hasOwn(PRODUCTS, receipt.product)) throw unknownPurchase();
	return {
		...receipt,
		storeToken,
		id: hashStoreKey(store, `purchase:${receipt.purchaseKey}`),
		paymentHash: hashStoreKey(store, receipt.paymentKey),
	};
}
