import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { planOf, verify } from '../../../test/support/paying.js';
import { scratchFolder, startBackendWithStore } from '../../../test/support/stores.js';
import { fetchReceipt } from '../receipts.js';
import { collectRefunds, recheckPurchases } from '../upkeep.js';

const PURCHASES = '/androidpublisher/v3/applications/app.evenkeel/purchases';
const SECRET = 'a-secret-for-notifications-in-tests';

const keyFile = scratchFolder()('account.json');
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const play = { resources: new Map(), voided: [], takesWrites: true };

const storeApi = Fastify()
	.addContentTypeParser(
		'application/x-www-form-urlencoded',
		{ parseAs: 'string' },
		async (_, form) => new URLSearchParams(form),
	)
	.addHook('onRequest', async ({ url, headers }) =>
		assert.ok(url === '/token' || headers.authorization === 'Bearer granted'),
	)
	.post('/token', async ({ body }) => {
		await jwtVerify(body.get('assertion'), publicKey, {
			issuer: 'server@example.com',
			requiredClaims: ['scope'],
		});
		return { access_token: 'granted', expires_in: 3600 };
	})
	.get(`${PURCHASES}/voidedpurchases`, async ({ query }) =>
		query.token && query.type === '1'
			? { voidedPurchases: play.voided }
			: { tokenPagination: { nextPageToken: 'next' } },
	)
	.get(
		`${PURCHASES}/*`,
		async ({ params }, reply) => play.resources.get(params['*']) ?? reply.code(400).send({}),
	)
	.post(`${PURCHASES}/*`, async ({ params }) => {
		assert.ok(play.takesWrites);
		const [path, action] = params['*'].replace('subscriptions/plus_month', 'subscriptionsv2').split(':');
		const effects = {
			consume: { consumptionState: 1 },
			acknowledge: { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' },
		};
		Object.assign(play.resources.get(path), effects[action]);
		return '';
	});

const { backend, servicesWith } = await startBackendWithStore(storeApi, (url) => {
	const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
	writeFileSync(
		keyFile,
		JSON.stringify({ client_email: 'server@example.com', private_key: pem, token_uri: `${url}/token` }),
	);
	return {
		GOOGLE_PACKAGE_NAME: 'app.evenkeel',
		GOOGLE_SERVICE_ACCOUNT_FILE: keyFile,
		GOOGLE_NOTIFICATION_SECRET: SECRET,
	};
});

function sell(place, resource) {
	const token = randomUUID();
	play.resources.set(`${place}/tokens/${token}`, resource);
	return { token, resource };
}

const sellSingle = (fields) =>
	sell('products/report_single', { orderId: 'GPA.1', purchaseState: 0, consumptionState: 0, ...fields });

const monthEnding = (days, latestSuccessfulOrderId) => [
	{
		productId: 'plus_month',
		expiryTime: new Date(Date.now() + days * DAY_MS).toISOString(),
		latestSuccessfulOrderId,
	},
];

const sellMonth = (fields) =>
	sell('subscriptionsv2', {
		subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
		acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
		lineItems: monthEnding(30, 'GPA.2'),
		...fields,
	});

const recheckIn = (days) => recheckPurchases({ ...backend.services, now: () => Date.now() + days * DAY_MS });

test('reports are granted, consumed, and taken back for good when Google lists their refund', async () => {
	const her = await backend.signIn();
	const { token, resource } = sellSingle({ quantity: 2, obfuscatedExternalAccountId: her.user.id });
	assert.equal((await verify(await backend.signIn(), token)).status, 409);
	assert.equal((await verify(her, token, 'plus_year')).body.user.reportCredits, 2);
	assert.equal(resource.consumptionState, 1);

	await verify(her, sellSingle().token);
	play.voided.push({ purchaseToken: token, orderId: 'GPA.1' });
	await Promise.all([collectRefunds(backend.services), collectRefunds(backend.services)]);
	const { user, purchase } = (await verify(her, token)).body;
	assert.deepEqual([user.reportCredits, purchase.state], [1, 'refunded']);
});

test('an acknowledgement that fails is sent again, and she has Plus meanwhile', async () => {
	const { token, resource } = sellMonth();
	play.takesWrites = false;
	assert.equal((await verify(await backend.signIn(), token)).body.user.tier, 'plus');
	await assert.rejects(recheckIn(0.05), { code: 'STORE_500' });
	play.takesWrites = true;
	await recheckIn(0.1);
	assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('a renewal arrives without her phone, and only a refund of the current month ends Plus', async () => {
	const her = await backend.signIn();
	const { token, resource } = sellMonth();
	await verify(her, token);
	resource.lineItems = monthEnding(60, 'GPA.2..0');
	await recheckIn(30);
	assert.equal((await her.download()).user.plusExpiresAt, resource.lineItems[0].expiryTime);

	for (const [orderId, tier] of Object.entries({ 'GPA.2': 'plus', 'GPA.2..0': 'free' })) {
		play.voided.push({ purchaseToken: token, orderId });
		await collectRefunds(backend.services);
		assert.equal((await planOf(her)).tier, tier);
	}
});

async function notify(purchaseToken, secret = SECRET) {
	const data = btoa(JSON.stringify({ subscriptionNotification: { notificationType: 4, purchaseToken } }));
	return (
		await backend.call('POST', `/purchases/google-notifications?secret=${secret}`, { message: { data } })
	).status;
}

test('a resubscription in the Play Store is granted and acknowledged without her phone', async () => {
	const links = [
		(token) => ({ linkedPurchaseToken: token }),
		(token) => ({ outOfAppPurchaseContext: { expiredPurchaseToken: token } }),
		(token, id) => ({
			outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: id } },
		}),
	];
	for (const linkTo of links) {
		const her = await backend.signIn();
		const lapsed = sellMonth({ lineItems: monthEnding(-5, 'GPA.2') });
		await verify(her, lapsed.token);
		const { token, resource } = sellMonth(linkTo(lapsed.token, her.user.id));

		assert.deepEqual([await notify(token, 'wrong'), (await planOf(her)).tier], [403, 'free']);
		assert.deepEqual(
			[await notify(token), await notify(token), (await planOf(her)).tier],
			[204, 204, 'plus'],
		);
		assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
	}
});

test('a notification is taken once it is dealt with, and nobody’s purchase is never acknowledged', async () => {
	const { token, resource } = sellMonth();
	assert.deepEqual(
		[await notify(token), await notify(randomUUID()), await notify(undefined)],
		[204, 204, 204],
	);
	assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');

	resource.externalAccountIdentifiers = { obfuscatedExternalAccountId: (await backend.signIn()).user.id };
	play.takesWrites = false;
	assert.equal(await notify(token), 500);
	play.takesWrites = true;
	assert.equal(await notify(token), 204);
});

test('a pending payment is not granted or consumed until it is paid', async () => {
	const her = await backend.signIn();
	const { token, resource } = sellSingle({ purchaseState: 2, orderId: undefined });
	await verify(her, token);
	await verify(her, sellMonth({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }).token);
	assert.deepEqual(await planOf(her), {
		tier: 'free',
		credits: 0,
		purchases: ['pending', 'pending'],
		reports: [],
	});
	assert.equal(resource.consumptionState, 0);
	Object.assign(resource, { purchaseState: 0, orderId: 'GPA.3' });
	assert.equal((await verify(her, token)).body.user.reportCredits, 1);
});

test('test purchases, unknown tokens and stand-in tokens are refused', async () => {
	const her = await backend.signIn();
	const tests = [sellSingle({ purchaseType: 0 }), sellMonth({ testPurchase: {} })].map(({ token }) => token);
	for (const token of [
		...tests,
		randomUUID(),
		`${sellSingle().token}?again`,
		backend.storeToken('plus_year'),
	])
		assert.equal((await verify(her, token)).body.error, 'unknown_purchase');
});

test('with no store set up, every token is refused', async () => {
	const services = servicesWith({ GOOGLE_PACKAGE_NAME: undefined, GOOGLE_SERVICE_ACCOUNT_FILE: undefined });
	for (const token of [sellSingle().token, backend.storeToken('plus_year')])
		await assert.rejects(fetchReceipt(services, token), { code: 'unknown_purchase' });
});
