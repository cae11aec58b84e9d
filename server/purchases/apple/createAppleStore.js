import { compactVerify, decodeJwt, SignJWT } from 'jose';
import { askStore } from '../askStore.js';
import { signingKeyOf } from './certificates.js';

const JWS = /^eyJ[\w-]+\.[\w-]+\.[\w-]*$/;

function receiptOf(transaction, renewal = {}) {
	// A test must never use up the id of a real payment.
	const prefix = transaction.environment === 'Sandbox' ? 'sandbox:' : '';
	return {
		purchaseKey: prefix + transaction.originalTransactionId,
		paymentKey: prefix + transaction.transactionId,
		product: transaction.productId,
		status: transaction.revocationDate ? 'refunded' : 'paid',
		showsRefunds: true,
		accountId: transaction.appAccountToken?.toLowerCase(),
		quantity: transaction.quantity,
		boughtAt: transaction.purchaseDate,
		// While Apple retries a declined card, she keeps Plus to the end of the grace period.
		endsAt: transaction.expiresDate && Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
		renews: renewal.autoRenewStatus === 1,
	};
}

/** Verifies StoreKit 2 transactions. `apiUrls` has the App Store Server API of each accepted environment. */
export function createAppleStore({ bundleId, root, issuerId, keyId, privateKey, apiUrls }) {
	async function readSigned(jws) {
		const claims = decodeJwt(jws);
		await compactVerify(jws, ({ x5c }) => signingKeyOf(x5c, root, claims.signedDate), {
			algorithms: ['ES256'],
		});
		return claims;
	}

	async function ask(resource, { environment, transactionId }) {
		const bearer = await new SignJWT({ bid: bundleId, iss: issuerId, aud: 'appstoreconnect-v1' })
			.setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
			.setIssuedAt()
			.setExpirationTime('5m')
			.sign(privateKey);
		return askStore(`${apiUrls[environment]}/inApps/v1/${resource}/${encodeURIComponent(transactionId)}`, {
			headers: { authorization: `Bearer ${bearer}` },
		});
	}

	async function lookUpSubscription(held) {
		const { data: groups } = await ask('subscriptions', held);
		const latest = groups
			.flatMap(({ lastTransactions }) => lastTransactions)
			.find(({ originalTransactionId }) => originalTransactionId === held.originalTransactionId);
		return receiptOf(
			await readSigned(latest.signedTransactionInfo),
			await readSigned(latest.signedRenewalInfo),
		);
	}

	return {
		name: 'apple',
		issued: (storeToken) => JWS.test(storeToken),

		// A token says what was true when it was signed. Only Apple knows of a renewal or a refund since.
		async lookUp(storeToken) {
			const held = await readSigned(storeToken).catch(() => null);
			if (held?.bundleId !== bundleId || !apiUrls[held.environment]) return null;
			if (held.expiresDate) return lookUpSubscription(held);
			const { signedTransactionInfo } = await ask('transactions', held);
			return receiptOf(await readSigned(signedTransactionInfo));
		},
	};
}
