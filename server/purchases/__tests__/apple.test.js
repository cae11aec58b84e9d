import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createPrivateKey, createPublicKey, randomInt, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { planOf, verify } from '../../../test/support/paying.js';
import { scratchFolder, startBackendWithStore } from '../../../test/support/stores.js';
import { applyReceipt } from '../applyReceipt.js';
import { changeCredits } from '../entitlements.js';
import { fetchReceipt } from '../receipts.js';

const CA = 'basicConstraints=critical,CA:TRUE';
const LEAF_MARKER = '1.2.840.113635.100.6.11.1=ASN1:NULL';
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1=ASN1:NULL';

const inFolder = scratchFolder();

/** A new key and its certificate, followed by those of its issuers. */
function certify(name, extensions, issuers = []) {
	const signing = issuers.length > 0 ? `-CA ${issuers[0].name}.pem -CAkey ${issuers[0].name}.key` : '-x509';
	const command = `req -new ${signing} -config /dev/null -subj /CN=${name} -days 2 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -keyout ${name}.key -out ${name}.pem`;
	const args = [...command.split(' '), ...extensions.flatMap((extension) => ['-addext', extension])];
	execFileSync('openssl', args, { cwd: inFolder(), stdio: 'pipe' });
	const der = new X509Certificate(readFileSync(inFolder(`${name}.pem`))).raw.toString('base64');
	return [{ name, der, key: createPrivateKey(readFileSync(inFolder(`${name}.key`))) }, ...issuers];
}

const root = certify('root', [CA]);
const intermediate = certify('intermediate', [CA, INTERMEDIATE_MARKER], root);
const appStore = certify('leaf', [LEAF_MARKER], intermediate);
const [apiKey] = certify('api', []);

const sign = (claims, chain = appStore) =>
	new SignJWT({ signedDate: Date.now(), ...claims })
		.setProtectedHeader({ alg: 'ES256', x5c: chain.map(({ der }) => der) })
		.sign(chain[0].key);

// What the App Store would now say about each transaction id.
const ledger = new Map();

const storeApi = Fastify().get('/inApps/v1/:resource/:id', async ({ params, headers }) => {
	const expected = { issuer: 'issuer', audience: 'appstoreconnect-v1', requiredClaims: ['bid', 'exp'] };
	await jwtVerify(headers.authorization.split(' ')[1], createPublicKey(apiKey.key), expected);
	const { renewal = { autoRenewStatus: 1 }, ...transaction } = ledger.get(params.id);
	const signedTransactionInfo = await sign(transaction);
	if (params.resource === 'transactions') return { signedTransactionInfo };
	const latest = {
		originalTransactionId: params.id,
		signedTransactionInfo,
		signedRenewalInfo: await sign(renewal),
	};
	return { data: [{ lastTransactions: [{ originalTransactionId: 'another' }, latest] }] };
});

const { backend, servicesWith } = await startBackendWithStore(storeApi, () => ({
	APPLE_BUNDLE_ID: 'app.evenkeel',
	APPLE_ROOT_CERTIFICATE_FILE: inFolder('root.pem'),
	APPLE_ISSUER_ID: 'issuer',
	APPLE_KEY_ID: 'key',
	APPLE_PRIVATE_KEY_FILE: inFolder('api.key'),
}));

function sell(fields) {
	const id = String(randomInt(1e12));
	const app = { bundleId: 'app.evenkeel', environment: 'Production', productId: 'report_single' };
	ledger.set(id, {
		...app,
		transactionId: id,
		originalTransactionId: id,
		purchaseDate: Date.now(),
		...fields,
	});
	return ledger.get(id);
}

test('a subscription follows what Apple says now: renewal, grace, cancelling, refund and its reversal', async () => {
	const her = await backend.signIn();
	const inDays = (days) => Date.now() + days * DAY_MS;
	const sale = sell({ productId: 'plus_month', expiresDate: inDays(-1) });
	const token = await sign(sale);
	async function standingAfter(changes) {
		Object.assign(sale, changes);
		const { user, purchase } = (await verify(her, token)).body;
		return [user.tier, purchase.state, purchase.renews];
	}

	assert.deepEqual(await standingAfter({}), ['free', 'expired', true]);
	const inGrace = { renewal: { autoRenewStatus: 1, gracePeriodExpiresDate: inDays(5) } };
	assert.deepEqual(await standingAfter(inGrace), ['plus', 'active', true]);
	const lastMonth = { transactionId: 'second', expiresDate: inDays(29), renewal: { autoRenewStatus: 0 } };
	assert.deepEqual(await standingAfter(lastMonth), ['plus', 'active', false]);
	assert.deepEqual(await standingAfter({ revocationDate: Date.now() }), ['free', 'refunded', false]);
	assert.deepEqual(await standingAfter({ revocationDate: undefined }), ['plus', 'active', false]);
});

test('a reversed refund returns only the credits that it took, and a slow answer reverses nothing', async () => {
	const her = await backend.signIn();
	const { services } = backend;
	const sale = sell({ quantity: 3 });
	const token = await sign(sale);
	await verify(her, token);
	await changeCredits(services.db, her.user.id, -1);

	const slowAnswer = await fetchReceipt({ ...services, now: () => Date.now() - 1000 }, token);
	sale.revocationDate = Date.now();
	await verify(her, token);
	assert.equal((await applyReceipt(services, her.user.id, slowAnswer)).user.reportCredits, 0);
	delete sale.revocationDate;
	assert.equal((await verify(her, token)).body.user.reportCredits, 2);
});

test('one transaction grants once, however often it is signed, and only to the account that it names', async () => {
	const her = await backend.signIn();
	const sale = sell({ appAccountToken: her.user.id.toUpperCase() });
	assert.equal((await verify(await backend.signIn(), await sign(sale))).status, 409);
	for (const token of [await sign(sale), await sign(sale)]) await verify(her, token);
	assert.equal((await planOf(her)).credits, 1);
});

test('only this app’s purchases, signed by the App Store’s own chain, are accepted', async () => {
	const leafUnder = (name, extensions, issuers) =>
		certify(`${name}-leaf`, [LEAF_MARKER], certify(name, extensions, issuers));
	const [header, , signature] = (await sign(sell())).split('.');
	const tokens = {
		'another root': sign(
			sell(),
			leafUnder('foreign', [CA, INTERMEDIATE_MARKER], certify('other-root', [CA])),
		),
		'an unmarked intermediate': sign(sell(), leafUnder('unmarked', [CA], root)),
		'an issuer that is no authority': sign(sell(), leafUnder('plain', [INTERMEDIATE_MARKER], root)),
		'an unmarked leaf': sign(sell(), certify('developer', [INTERMEDIATE_MARKER], intermediate)),
		'no chain': sign(sell(), appStore.slice(0, 1)),
		'an expired chain': sign({ ...sell(), signedDate: Date.now() + 3 * DAY_MS }),
		'changed claims': [header, (await sign(sell())).split('.')[1], signature].join('.'),
		'another app': sign(sell({ bundleId: 'app.other' })),
		'another product': sign(sell({ productId: 'constructor' })),
		'Xcode’s own store': sign(sell({ environment: 'Xcode' })),
		'the stand-in store': backend.storeToken('plus_year'),
	};
	const her = await backend.signIn();
	for (const [name, token] of Object.entries(tokens))
		assert.equal((await verify(her, await token)).body.error, 'unknown_purchase', name);
});

test('while Apple fails to answer, the purchase is neither granted nor refused', async () => {
	const her = await backend.signIn();
	const sale = sell();
	ledger.delete(sale.transactionId);
	assert.equal((await verify(her, await sign(sale))).status, 503);
	ledger.set(sale.transactionId, sale);
	assert.equal((await verify(her, await sign(sale))).body.user.reportCredits, 1);
});

test('App Review’s sandbox purchase is granted, and does not spend a real one with the same id', async () => {
	const sale = sell();
	for (const environment of ['Sandbox', 'Production']) {
		const { body } = await verify(await backend.signIn(), await sign(Object.assign(sale, { environment })));
		assert.equal(body.user.reportCredits, 1);
	}
});

test('settings keep the sandbox out, and name what is missing', async () => {
	const [store] = servicesWith({ ACCEPT_TEST_PURCHASES: 'false' }).stores;
	assert.equal(await store.lookUp(await sign(sell({ environment: 'Sandbox' }))), null);
	assert.throws(() => servicesWith({ APPLE_KEY_ID: '' }), /Also set: APPLE_KEY_ID/);
	assert.throws(
		() => servicesWith({ APPLE_PRIVATE_KEY_FILE: inFolder('root.pem') }),
		/APPLE_PRIVATE_KEY_FILE/,
	);
});
