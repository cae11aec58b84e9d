import { askStore } from '../askStore.js';
import { accessTokens } from './accessTokens.js';

const PURCHASE_TOKEN = /^\w[\w.-]{19,1999}$/;
const NO_SUCH_TOKEN = [400, 404, 410];
const SINGLE = 'report_single';
const SINGLE_STATUSES = ['paid', 'refunded', 'pending'];

// In any other state it was paid for, and its expiry time says for how long.
const UNPAID_STATUSES = {
	SUBSCRIPTION_STATE_PENDING: 'pending',
	SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'refunded',
};

// Renewals share a token, and each has its own order.
const paymentKeyOf = (token, orderId) => `${token}:${orderId}`;

/** Verifies Play Billing purchase tokens with the Google Play Developer API. */
export function createGoogleStore({ packageName, serviceAccount, apiUrl, acceptsTests }) {
	const accessToken = accessTokens(serviceAccount);

	async function ask(path, request) {
		const url = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
		return askStore(url, { ...request, headers: { authorization: `Bearer ${await accessToken()}` } });
	}

	const confirmationAt = (path) => () => ask(path, { method: 'POST' });

	async function lookUpSubscription(token) {
		const found = await ask(`subscriptionsv2/tokens/${token}`, { absentOn: NO_SUCH_TOKEN });
		if (!found || (found.testPurchase && !acceptsTests)) return null;
		// After a change of plan, one item is the old plan and one is the new.
		const endOf = ({ expiryTime }) => Date.parse(expiryTime) || 0;
		const [item] = found.lineItems.toSorted((a, b) => endOf(b) - endOf(a));
		// One that she took out again in the Play Store names only the subscription before it.
		const { expiredPurchaseToken, expiredExternalAccountIdentifiers } = found.outOfAppPurchaseContext ?? {};
		return {
			purchaseKey: token,
			earlierPurchaseKey: found.linkedPurchaseToken ?? expiredPurchaseToken,
			paymentKey: paymentKeyOf(token, item.latestSuccessfulOrderId),
			product: item.productId,
			status: UNPAID_STATUSES[found.subscriptionState] ?? 'paid',
			accountId:
				found.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
				expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId,
			boughtAt: Date.parse(found.startTime),
			endsAt: endOf(item),
			renews: item.autoRenewingPlan?.autoRenewEnabled,
			confirm:
				found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
					? confirmationAt(`subscriptions/${item.productId}/tokens/${token}:acknowledge`)
					: undefined,
		};
	}

	async function lookUpSingle(token) {
		const path = `products/${SINGLE}/tokens/${token}`;
		const found = await ask(path, { absentOn: NO_SUCH_TOKEN });
		if (!found || (found.purchaseType === 0 && !acceptsTests)) return null;
		return {
			purchaseKey: token,
			paymentKey: paymentKeyOf(token, found.orderId),
			product: found.productId ?? SINGLE,
			status: SINGLE_STATUSES[found.purchaseState],
			accountId: found.obfuscatedExternalAccountId,
			quantity: found.quantity,
			boughtAt: Number(found.purchaseTimeMillis),
			confirm: found.consumptionState === 0 ? confirmationAt(`${path}:consume`) : undefined,
		};
	}

	/** The payments refunded in the last 30 days. A used product's own record does not show its refund. */
	async function listRefunds(pageToken) {
		const query = new URLSearchParams({ type: 1, ...(pageToken && { token: pageToken }) });
		const { voidedPurchases = [], tokenPagination } = await ask(`voidedpurchases?${query}`);
		const later = tokenPagination?.nextPageToken ? await listRefunds(tokenPagination.nextPageToken) : [];
		return [
			...voidedPurchases.map(({ purchaseToken, orderId }) => paymentKeyOf(purchaseToken, orderId)),
			...later,
		];
	}

	return {
		name: 'google',
		issued: (storeToken) => PURCHASE_TOKEN.test(storeToken),
		lookUp: async (storeToken) => (await lookUpSubscription(storeToken)) ?? lookUpSingle(storeToken),
		listRefunds,
	};
}
