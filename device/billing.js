/**
 * What the app needs from a store. A product is a key of `PRODUCTS`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ product: string, price: string }[]>} getProducts
 *   What is on sale, with each price written in her currency.
 * @property {(product: string, buyer: { accountId: string }) =>
 *   Promise<{ status: 'purchased' | 'pending' | 'cancelled', storeToken?: string }>} buy
 *   Shows the store's own payment sheet, and rejects if the payment fails.
 * @property {() => Promise<{ product: string, storeToken: string, isFinished: boolean }[]>} restore
 *   Her subscriptions, and every purchase that is not finished. It runs at launch, so it must not prompt her.
 * @property {(storeToken: string) => Promise<void>} finish
 *   Called once the server has granted a purchase. Until then the store keeps it for `restore`.
 */

/**
 * A build with no store adapter sells nothing, and its screens say so.
 * @type {Billing}
 */
export const billing = {
	getProducts: async () => [],
	buy: () => Promise.reject(new Error('This build has no store.')),
	restore: async () => [],
	finish: async () => {},
};
