import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { newEmail, startBackend } from '../../../test/support/backend.js';
import { createClock, MINUTE_MS } from '../../../test/support/syncServer.js';
import { buildServer } from '../../buildServer.js';
import { RATE_LIMITS } from '../rateLimits.js';

const clock = createClock();
const secret = 'shared by every process';
const backend = await startBackend({ now: clock.now, secret });
const { db } = backend.services;
after(backend.close);
beforeEach(() => clock.pass(DAY_MS));

const ask = (email) => backend.call('POST', '/auth/code', { email });
const answer = (email, code = backend.codeFor(email)) =>
	backend.call('POST', '/auth/verify', { email, code });
const wrongCode = (email) => (backend.codeFor(email) === '000000' ? '000001' : '000000');
const times = (count, action) => Promise.all(Array.from({ length: count }, action));
const statusesOf = (replies) => replies.map((reply) => reply.status ?? reply.statusCode).sort();

async function withCode() {
	const email = newEmail();
	await ask(email);
	return email;
}

/** Another server on the same database. It resolves to `post(url, payload, remoteAddress)`. */
async function secondServer(options) {
	const app = await buildServer({ db, secret, now: clock.now, mailer: { send() {} }, ...options });
	return (url, payload, remoteAddress) => app.inject({ method: 'POST', url, payload, remoteAddress });
}

test('a code works once, even when it is sent ten times at once', async () => {
	const email = await withCode();
	assert.deepEqual(statusesOf(await times(10, () => answer(email))), [200, ...Array(9).fill(401)]);
});

test('a code survives four wrong tries, but not five', async () => {
	for (const [tries, status] of [
		[4, 200],
		[5, 401],
	]) {
		const email = await withCode();
		await times(tries, () => answer(email, wrongCode(email)));
		assert.equal((await answer(email)).status, status);
	}
});

test('a code lasts ten minutes', async () => {
	const [early, late] = [await withCode(), await withCode()];
	clock.pass(10 * MINUTE_MS - 1);
	assert.equal((await answer(early)).status, 200);
	clock.pass(1);
	assert.equal((await answer(late)).body.error, 'wrong_code');
});

test("a new code replaces the old one, and works for nobody else's address", async () => {
	const email = await withCode();
	const old = backend.codeFor(email);
	while (backend.codeFor(email) === old) await ask(email);
	assert.equal((await answer(email, old)).status, 401);
	assert.equal((await answer(newEmail(), backend.codeFor(email))).status, 401);
	assert.equal((await answer(email)).status, 200);
});

test('replies are the same for an address with an account and one without', async () => {
	const repliesFor = async (email) =>
		[await ask(email), await answer(email, wrongCode(email))].map(({ status, body }) => ({ status, body }));
	assert.deepEqual(await repliesFor((await backend.signIn()).email), await repliesFor(newEmail()));
});

test('an address is trimmed and case-folded', async () => {
	const her = await backend.signIn();
	assert.deepEqual((await backend.signIn(`  ${her.email.toUpperCase()} `)).user, her.user);
});

test('anything but one plain address is refused', async () => {
	const inputs = [
		'',
		'her',
		'a@example.com,b@example.com',
		'a@example.com\r\nBcc: b@example.com',
		'a\0@example.com',
		`${'a'.repeat(60_000)}@example.com`,
		['a@example.com'],
		null,
	];
	for (const email of inputs) {
		const { status, body } = await ask(email);
		assert.deepEqual([status, body.message], [400, 'Enter an email address, like name@example.com.']);
	}
});

test('the database holds neither a code nor the address of someone who never signed in', async () => {
	const email = await withCode();
	for (const table of ['sign_in_codes', 'rate_limits']) {
		const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
		for (const hidden of [email, backend.codeFor(email), '127.0.0.1']) assert.ok(!stored.includes(hidden));
	}
});

test('an address gets six codes in 15 minutes across all servers, and is told when to try again', async () => {
	const email = newEmail();
	const post = await secondServer();
	const replies = await times(8, (_, index) => (index % 2 ? ask(email) : post('/auth/code', { email })));
	assert.deepEqual(statusesOf(replies), [...Array(6).fill(200), 429, 429]);

	clock.pass(5 * MINUTE_MS);
	const { headers, body } = await ask(email);
	assert.equal(headers.get('retry-after'), '600');
	assert.match(body.message, /in 10 minutes/);
	clock.pass(10 * MINUTE_MS);
	assert.equal((await ask(email)).status, 200);
});

test('an address gets twenty codes a day', async () => {
	const email = newEmail();
	const post = await secondServer();
	for (let count = 0; count < 20; count += 1) {
		assert.equal((await post('/auth/code', { email })).statusCode, 200);
		clock.pass(15 * MINUTE_MS);
	}
	assert.match((await ask(email)).body.message, /in 19 hours/);
});

test('a client is limited across addresses, and an IPv6 network counts as one client', async () => {
	const two = { most: 2, minutes: 15 };
	const post = await secondServer({
		rateLimits: { ...RATE_LIMITS, codesPerClient: two, answersPerClient: two },
	});
	for (const [url, allowed] of [
		['/auth/code', 200],
		['/auth/verify', 401],
	]) {
		const from = (client) => post(url, { email: newEmail(), code: '000000' }, client);
		assert.deepEqual(statusesOf(await times(3, (_, index) => from(`2001:db8::${index + 1}`))), [
			allowed,
			allowed,
			429,
		]);
		assert.equal((await from('2001:db8:0:1::1')).statusCode, allowed);
	}
});

test('mail that cannot be sent is reported', async () => {
	const post = await secondServer({ mailer: { send: () => Promise.reject(new Error('No route')) } });
	const reply = await post('/auth/code', { email: newEmail() });
	assert.deepEqual([reply.statusCode, reply.json().error], [503, 'mail_failed']);
});
