import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { httpClient, newEmail, startBackend } from '../../../test/support/backend.js';
import { createClock, MINUTE_MS } from '../../../test/support/syncServer.js';
import { forgetExpired } from '../forgetExpired.js';
import { createKeys } from '../keys.js';

const clock = createClock();
const backend = await startBackend({ now: clock.now });
const { db } = backend.services;
after(backend.close);

const refresh = ({ refreshToken }) => backend.call('POST', '/auth/refresh', { refreshToken });
const logOut = ({ refreshToken }) => backend.call('POST', '/auth/logout', { refreshToken });
const statusWith = async ({ token }) => (await httpClient(backend.url, token)('GET', '/sync')).status;
const bothStatuses = async (tokens) => [await statusWith(tokens), (await refresh(tokens)).status];

test('a session token lasts an hour, and a refresh gives a new one', async () => {
	const her = await backend.signIn();
	clock.pass(59 * MINUTE_MS);
	assert.equal(await statusWith(her), 200);
	clock.pass(MINUTE_MS);
	assert.equal(await statusWith(her), 401);
	assert.equal(await statusWith((await refresh(her)).body), 200);
});

test('a lost reply and calls at once all get one successor', async () => {
	const her = await backend.signIn();
	const replies = await Promise.all([refresh(her), refresh(her), refresh(her)]);
	clock.pass(30 * DAY_MS);
	const { body: successor } = await refresh(her);
	for (const { body } of replies) assert.equal(body.refreshToken, successor.refreshToken);
	assert.notEqual(successor.refreshToken, her.refreshToken);
	assert.equal((await refresh(successor)).status, 200);
});

test('a refresh token that comes again after its successor ends the session for both holders, and clears no phone', async () => {
	const her = await backend.signIn();
	const tablet = await backend.signIn(her.email);
	const { body: copy } = await refresh((await refresh(her)).body);

	assert.deepEqual((await refresh(her)).body, { error: 'signed_out', message: 'Please sign in again.' });
	assert.deepEqual(await bothStatuses(copy), [401, 401]);
	assert.deepEqual(await bothStatuses(tablet), [200, 200]);
});

test('a session lapses after 180 days without use', async () => {
	const [used, idle] = [await backend.signIn(), await backend.signIn()];
	clock.pass(179 * DAY_MS);
	const { body: renewed } = await refresh(used);
	clock.pass(DAY_MS);
	assert.deepEqual([(await refresh(renewed)).status, (await refresh(idle)).status], [200, 401]);
});

test('signing out ends that session at once, leaves her others, and can be repeated', async () => {
	const phone = await backend.signIn();
	const tablet = await backend.signIn(phone.email);
	for (const tokens of [phone, phone, { refreshToken: 'nonsense' }, {}])
		assert.equal((await logOut(tokens)).status, 204);
	assert.deepEqual(await bothStatuses(phone), [401, 401]);
	assert.deepEqual(await bothStatuses(tablet), [200, 200]);
});

test('only our own tokens work, each for its own purpose', async () => {
	const her = await backend.signIn();
	const claims = decodeJwt(her.token);
	const foreign = await (await createKeys('another secret')).sign('access', claims);
	for (const token of [undefined, 'nonsense', her.refreshToken, foreign, new UnsecuredJWT(claims).encode()])
		assert.equal(await statusWith({ token }), 401);
	assert.equal((await refresh({ refreshToken: her.token })).status, 401);
});

test('the database holds no refresh secret', async () => {
	const her = await backend.signIn();
	const rows = await db.selectFrom('sessions').selectAll().where('user_id', '=', her.user.id).execute();
	assert.equal(rows.length, 1);
	assert.ok(!JSON.stringify(rows).includes(decodeJwt(her.refreshToken).secret));
});

test('a browser gets its refresh token only as an httpOnly cookie, which sign-out removes', async () => {
	const { refreshToken } = await backend.signIn();
	const post = (path, cookie) =>
		fetch(backend.url + path, { method: 'POST', headers: { 'x-refresh-delivery': 'cookie', cookie } });

	const renewed = await post('/auth/refresh', `evenkeel_refresh=${refreshToken}`);
	const [cookie, ...attributes] = renewed.headers.get('set-cookie').split('; ');
	assert.deepEqual(Object.keys(await renewed.json()), ['token', 'userId']);
	for (const attribute of ['HttpOnly', 'SameSite=Strict', 'Path=/auth'])
		assert.ok(attributes.includes(attribute));

	assert.match(
		(await post('/auth/logout', cookie)).headers.get('set-cookie'),
		/^evenkeel_refresh=; Max-Age=0/,
	);
	assert.equal((await post('/auth/refresh', cookie)).status, 401);
});

test('a deleted account gets 410, but one that the database merely lacks gets 401', async () => {
	const her = await backend.signIn();
	await db.deleteFrom('users').where('id', '=', her.user.id).execute();
	assert.deepEqual(await bothStatuses(her), [410, 410]);
	assert.notEqual((await backend.signIn(her.email)).user.id, her.user.id);

	await db.deleteFrom('deleted_accounts').execute();
	assert.deepEqual(await bothStatuses(her), [401, 401]);
});

test('forgetExpired removes lapsed codes, counts and sessions, and nothing live', async () => {
	const useEverything = async () => {
		await backend.call('POST', '/auth/code', { email: newEmail() });
		return backend.signIn();
	};
	await useEverything();
	clock.pass(180 * DAY_MS);
	const her = await useEverything();
	await forgetExpired(backend.services);

	const count = async (table) => (await db.selectFrom(table).selectAll().execute()).length;
	// Three counts for the email to each of two addresses, the client's emails, and one answer's three counts.
	assert.deepEqual(
		[await count('sign_in_codes'), await count('sessions'), await count('rate_limits')],
		[1, 1, 10],
	);
	assert.deepEqual(await bothStatuses(her), [200, 200]);
});
