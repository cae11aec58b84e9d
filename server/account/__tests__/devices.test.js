import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { accountAt, newEmail, startBackend } from '../../../test/support/backend.js';
import { planOf, verify } from '../../../test/support/paying.js';
import { aCheckIn } from '../../../test/support/records.js';
import { createClock, MINUTE_MS } from '../../../test/support/syncServer.js';
import { backUpEverything } from '../../../test/support/traces.js';
import { forgetExpired } from '../../auth/forgetExpired.js';
import { addressHash, setEmail } from '../addresses.js';

const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

const clock = createClock();
const backend = await startBackend({ now: clock.now });
after(backend.close);

const devicesOf = async (her) => (await her.call('GET', '/account/devices')).body.devices;
const refresh = ({ refreshToken }) => backend.call('POST', '/auth/refresh', { refreshToken });
const syncStatus = async (her) => (await her.call('GET', '/sync')).status;

async function signInWith(fields, email) {
	await backend.call('POST', '/auth/code', { email });
	const { body } = await backend.call('POST', '/auth/verify', {
		email,
		code: backend.codeFor(email),
		...fields,
	});
	return accountAt(backend.url, body);
}

async function codesToChange(her, email) {
	assert.deepEqual((await her.call('POST', '/account/email/codes', { email })).body, { sent: true });
	return { email, currentCode: backend.codeFor(her.email), newCode: backend.codeFor(email) };
}

test('her list names each device, this one first, and an unnamed browser gets its name at a refresh', async () => {
	const phone = await signInWith({ deviceName: 'Pixel 8' }, newEmail());
	const laptop = await backend.signIn(phone.email);
	await backend.signIn();
	clock.pass(MINUTE_MS);
	await fetch(`${backend.url}/auth/refresh`, {
		method: 'POST',
		headers: { 'user-agent': FIREFOX, cookie: `evenkeel_refresh=${laptop.refreshToken}` },
	});
	assert.deepEqual(
		(await devicesOf(phone)).map(({ name, kind, isThisOne, lastUsedAt }) => [
			name,
			kind,
			isThisOne,
			Date.parse(lastUsedAt),
		]),
		[
			['Pixel 8', 'mobile', true, clock.now() - MINUTE_MS],
			['Firefox on Windows', 'desktop', false, clock.now()],
		],
	);
});

test('she signs out one device or all the others, and nobody else can', async () => {
	const phone = await backend.signIn();
	const [lost, tablet, stranger] = [
		await backend.signIn(phone.email),
		await backend.signIn(phone.email),
		await backend.signIn(),
	];
	const [{ id }] = await devicesOf(lost);
	assert.equal((await stranger.call('DELETE', `/account/devices/${id}`)).body.signedOut, 0);
	assert.equal((await phone.call('DELETE', '/account/devices/nonsense')).status, 400);
	assert.equal(await syncStatus(lost), 200);

	await phone.call('DELETE', `/account/devices/${id}`);
	assert.equal((await lost.call('GET', '/sync')).body.clear, true);
	assert.equal(await syncStatus(tablet), 200);
	await phone.call('DELETE', '/account/devices');
	assert.deepEqual([await syncStatus(tablet), await syncStatus(phone)], [401, 200]);

	clock.pass(400 * DAY_MS);
	await forgetExpired(backend.services);
	assert.deepEqual([(await refresh(lost)).body.clear, (await refresh(phone)).body.clear], [true, undefined]);
});

test('her address changes only with both codes, and her diary and devices go with it', async () => {
	const her = await backend.signIn();
	await her.upload({ checkIns: [aCheckIn('2026-11-10')] });
	const codes = await codesToChange(her, newEmail());
	for (const field of ['currentCode', 'newCode']) {
		const wrong = codes[field] === '000000' ? '000001' : '000000';
		const { status, body } = await her.call('POST', '/account/email', { ...codes, [field]: wrong });
		assert.deepEqual([status, body.field], [400, field]);
	}
	assert.equal((await her.call('POST', '/account/email', { ...codes, email: newEmail() })).status, 400);
	assert.equal(
		(await backend.call('POST', '/auth/verify', { email: her.email, code: codes.currentCode })).status,
		401,
	);

	assert.equal((await her.call('POST', '/account/email', codes)).status, 200);
	assert.equal((await her.download()).user.email, codes.email);
	assert.equal((await (await backend.signIn(codes.email)).download()).checkIns.length, 1);
	assert.notEqual((await backend.signIn(her.email)).user.id, her.user.id);
});

test('an address that has an account is refused, but only once she has shown that it is hers', async () => {
	const [her, other] = [await backend.signIn(), await backend.signIn()];
	const { body } = await her.call('POST', '/account/email', await codesToChange(her, other.email));
	assert.equal(body.error, 'email_taken');
	assert.equal((await her.download()).user.email, her.email);
});

test('an old proof cannot undo a later change of address', async () => {
	const her = await backend.signIn();
	const { body: first } = await her.call('POST', '/account/email', await codesToChange(her, newEmail()));
	await her.call(
		'POST',
		'/account/email',
		await codesToChange({ ...her, email: first.user.email }, her.email),
	);

	const proofs = [first.proof, 'nonsense', her.token];
	assert.equal((await her.call('POST', '/account/proofs', { proofs })).status, 204);
	assert.equal((await her.download()).user.email, her.email);
});

test('after a restore without the log, her phone’s proof joins a second account at her new address to her own', async () => {
	const her = await backend.signIn();
	await her.upload({ checkIns: [aCheckIn('2026-11-09'), aCheckIn('2026-11-10', { note: 'Before' })] });
	await verify(her, backend.storeToken('report_single'));
	const restore = await backUpEverything(backend.services.db);
	const { body: moved } = await her.call('POST', '/account/email', await codesToChange(her, newEmail()));
	await restore();

	const second = await backend.signIn(moved.user.email);
	const updatedAt = new Date(clock.now()).toISOString();
	await second.upload({
		checkIns: [aCheckIn('2026-11-10', { note: 'Since', updatedAt }), aCheckIn('2026-11-11')],
	});
	const storeTokens = ['report_single', 'plus_year'].map((product) => backend.storeToken(product));
	for (const token of storeTokens) await verify(second, token);

	const phone = await signInWith(
		{ proofs: [moved.proof], heldAccounts: [her.user.id, second.user.id] },
		second.email,
	);
	assert.deepEqual(
		[phone.user.id, phone.deletedAccounts, phone.lostAccounts],
		[her.user.id, [], [second.user.id]],
	);
	const { checkIns, savedNotes } = await phone.download();
	assert.deepEqual(
		[checkIns.map(({ note }) => note), savedNotes.map(({ text }) => text)],
		[[null, 'Since', null], ['Before']],
	);
	for (const token of storeTokens) assert.equal((await verify(phone, token)).status, 200);
	assert.deepEqual(await planOf(phone), {
		tier: 'plus',
		credits: 2,
		purchases: Array(3).fill('active'),
		reports: [],
	});
	assert.notEqual((await backend.signIn(her.email)).user.id, her.user.id);
});

const move = async (her, email) =>
	(await her.call('POST', '/account/email', await codesToChange(her, email))).body;
const notesOf = async (her) => (await her.download()).checkIns.map(({ note }) => note);

/** Two accounts with a note each, and the `restore` of a backup that was taken a minute ago. */
async function twoBackedUp() {
	const [her, sister] = [await backend.signIn(), await backend.signIn()];
	await her.upload({ checkIns: [aCheckIn('2026-11-09', { note: 'Hers' })] });
	await sister.upload({ checkIns: [aCheckIn('2026-11-10', { note: 'Her sister’s' })] });
	const restore = await backUpEverything(backend.services.db);
	clock.pass(MINUTE_MS);
	return { her, sister, restore };
}

test('after a restore without the log, the account that had her address before her stays apart', async () => {
	const { her, sister, restore } = await twoBackedUp();
	const left = await move(sister, newEmail());
	const { proof } = await move(her, sister.email);
	await restore();

	assert.deepEqual(await notesOf(await signInWith({ proofs: [proof] }, sister.email)), ['Hers']);
	assert.equal((await sister.call('GET', '/sync')).body.error, 'signed_out');
	assert.deepEqual(await notesOf(await signInWith({ proofs: [left.proof] }, left.user.email)), [
		'Her sister’s',
	]);
});

test('after a restore without the log, an account that has since moved to her address is not joined to hers', async () => {
	const { her, sister, restore } = await twoBackedUp();
	const { proof, user } = await move(her, newEmail());
	await restore();
	await move(sister, user.email);

	assert.deepEqual(await notesOf(await signInWith({ proofs: [proof] }, user.email)), ['Her sister’s']);
	assert.deepEqual(await notesOf(await backend.signIn(her.email)), ['Hers']);
});

test('an address that the log has given back to her is taken, even before she has proved it', async () => {
	const { her, sister } = await twoBackedUp();
	const email = newEmail();
	await setEmail(backend.services.db, her.user.id, {
		email: addressHash(backend.services, email),
		at: clock.now(),
	});

	assert.equal((await move(sister, email)).error, 'email_taken');
	assert.deepEqual(await notesOf(await backend.signIn(email)), ['Hers']);
});

test('when no more emails are sent for a change of address, the reply says that the earlier ones work', async () => {
	const her = await backend.signIn();
	const codes = await codesToChange(her, newEmail());
	const askAgain = () => her.call('POST', '/account/email/codes', codes);
	for (let count = 0; count < 5; count += 1) await askAgain();
	assert.deepEqual((await askAgain()).body, { sent: true, earlier: true });
	assert.equal((await her.call('POST', '/account/email', codes)).status, 200);
});
