import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { newEmail, startBackend } from '../../../test/support/backend.js';
import { eventually } from '../../../test/support/eventually.js';
import { createClock, MINUTE_MS } from '../../../test/support/syncServer.js';
import { buildServer } from '../../buildServer.js';
import { forgetExpired } from '../forgetExpired.js';
import { RATE_LIMITS } from '../rateLimits.js';

const clock = createClock();
const secret = 'shared by every process';
const backend = await startBackend({ now: clock.now, secret });
const { db } = backend.services;
after(backend.close);
beforeEach(() => clock.pass(DAY_MS));

const [HOME, ELSEWHERE] = ['192.0.2.1', '198.51.100.1'];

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

/** A second server whose `mails` are kept. Sending fails while `smtp.isDown`. */
async function watchedServer(options) {
	const mails = [];
	const smtp = { isDown: false };
	const send = (mail) => (smtp.isDown ? Promise.reject(new Error('No route')) : mails.push(mail));
	const post = await secondServer({ mailer: { send }, ...options });
	function codesFor(email) {
		const { text } = mails.findLast(({ to }) => to === email);
		const [short, long] = [/\d{6}/, /\d{4}( \d{4}){3}/].map((pattern) => pattern.exec(text)[0]);
		return { short, long, wrong: short === '000000' ? '000001' : '000000' };
	}
	return { post, mails, smtp, codesFor };
}

test('a code works once, even when it is sent ten times at once', async () => {
	const email = await withCode();
	assert.deepEqual(statusesOf(await times(10, () => answer(email))), [200, ...Array(9).fill(401)]);
});

test('a code lasts ten minutes', async () => {
	const [early, late] = [await withCode(), await withCode()];
	clock.pass(10 * MINUTE_MS - 1);
	assert.equal((await answer(early)).status, 200);
	clock.pass(1);
	assert.equal((await answer(late)).body.error, 'wrong_code');
});

test("asking again sends the same code with ten more minutes, and it works for nobody else's address", async () => {
	const email = await withCode();
	const first = backend.codeFor(email);
	clock.pass(9 * MINUTE_MS);
	await ask(email);
	clock.pass(9 * MINUTE_MS);
	assert.equal(backend.codeFor(email), first);
	assert.equal((await answer(newEmail(), first)).status, 401);
	assert.equal((await answer(email, first)).status, 200);
});

test('a code is taken with spaces, dashes or direction marks, and in the digits of any script', async () => {
	const inScript = (numberingSystem) => (code) =>
		code.replace(/\d/g, (digit) => new Intl.NumberFormat('en', { numberingSystem }).format(digit));
	const spellings = [
		(code) => `${code.slice(0, 3)} ${code.slice(3)}`,
		(code) => `\u200e${code.slice(0, 3)}-${code.slice(3)}\u00a0\n`,
		...['arab', 'arabext', 'deva', 'thai', 'fullwide', 'mathmono'].map(inScript),
	];
	const { post, codesFor } = await watchedServer();
	for (const spell of spellings) {
		const email = newEmail();
		await post('/auth/code', { email });
		const code = spell(codesFor(email).short);
		assert.equal((await post('/auth/verify', { email, code })).statusCode, 200, code);
	}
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

test("a stranger's requests neither replace her code, nor flood her inbox, nor stop her asking", async () => {
	const { post, mails, codesFor } = await watchedServer();
	const email = newEmail();
	await post('/auth/code', { email }, HOME);
	const { short: code } = codesFor(email);
	for (let count = 0; count < 25; count += 1) await post('/auth/code', { email }, ELSEWHERE);
	assert.equal(mails.length, 7);

	assert.deepEqual((await post('/auth/code', { email }, HOME)).json(), { sent: true });
	assert.equal(mails.length, 8);
	assert.equal((await post('/auth/verify', { email, code }, HOME)).statusCode, 200);
});

test('a stranger on her network sends her one email an hour at most, and her latest works whenever she asks', async () => {
	const { post, mails, codesFor } = await watchedServer();
	const email = newEmail();
	const askFromHome = async () => (await post('/auth/code', { email }, HOME)).json();
	const signIn = async () =>
		(await post('/auth/verify', { email, code: codesFor(email).short }, HOME)).statusCode;
	for (let count = 0; count < 8; count += 1) await askFromHome();
	for (let minutes = 0; minutes < 180; minutes += 20) {
		clock.pass(20 * MINUTE_MS);
		await askFromHome();
	}
	assert.equal(mails.length, 6 + 3);

	clock.pass(30 * MINUTE_MS);
	assert.equal(await signIn(), 401);
	assert.deepEqual([await askFromHome(), await signIn()], [{ sent: true, earlier: true }, 200]);
	assert.deepEqual(await askFromHome(), { sent: true });
	clock.pass(10 * MINUTE_MS);
	await forgetExpired(backend.services);
	assert.deepEqual([await askFromHome(), await signIn()], [{ sent: true }, 200]);
});

test('any number of networks send her 24 emails a day before that hourly pace', async () => {
	const { post, mails } = await watchedServer();
	const email = newEmail();
	for (let index = 0; index < 30; index += 1) await post('/auth/code', { email }, `203.0.113.${index}`);
	assert.equal(mails.length, 24);
});

test('with every limit of her network used up she still signs in, and no reply tells that she has an account', async () => {
	const { email } = await backend.signIn();
	const nobody = newEmail();
	clock.pass(DAY_MS);
	const { post, mails, codesFor } = await watchedServer({
		rateLimits: { ...RATE_LIMITS, codesPerClient: { most: 1, minutes: 15 } },
	});
	await post('/auth/code', { email: newEmail() }, HOME);

	async function repliesAbout(address) {
		const replies = await times(8, () => post('/auth/code', { email: address }, HOME));
		for (let count = 0; count < 12; count += 1)
			replies.push(await post('/auth/verify', { email: address, code: codesFor(email).wrong }, HOME));
		return replies.map(({ statusCode, body }) => [statusCode, body]);
	}
	assert.equal((await post('/auth/code', { email }, HOME)).json().accountsOnly, true);
	const { long: code } = await eventually(() => codesFor(email));
	assert.deepEqual(...(await Promise.all([email, nobody].map(repliesAbout))));
	assert.equal(mails.length, 2);

	for (let count = 0; count < 8; count += 1) {
		assert.deepEqual((await ask(email)).body, (await ask(nobody)).body);
	}
	assert.equal((await post('/auth/verify', { email, code }, HOME)).statusCode, 200);
});

test("a stranger's guesses use up his own ten tries, and not hers", async () => {
	const { post, codesFor } = await watchedServer();
	const email = newEmail();
	await post('/auth/code', { email }, HOME);
	const { short, wrong } = codesFor(email);
	const guesses = await times(15, () => post('/auth/verify', { email, code: wrong }, ELSEWHERE));
	assert.equal(guesses.filter((reply) => !reply.json().needsLongCode).length, 10);
	await times(5, () => post('/auth/verify', { email, code: wrong }, HOME));

	await post('/auth/code', { email }, ELSEWHERE);
	assert.equal((await post('/auth/verify', { email, code: short }, ELSEWHERE)).statusCode, 401);
	assert.equal((await post('/auth/verify', { email, code: short }, HOME)).statusCode, 200);
});

test('guesses from many networks switch the short code off for a week, and the long code still lets her in', async () => {
	const guessesPerAddress = { ...RATE_LIMITS.guessesPerAddress, most: 12 };
	const { post, codesFor } = await watchedServer({ rateLimits: { ...RATE_LIMITS, guessesPerAddress } });
	const email = newEmail();
	const verify = (code, client = HOME) => post('/auth/verify', { email, code }, client);
	await post('/auth/code', { email }, HOME);
	const { short, long, wrong } = codesFor(email);
	const guesses = await times(20, (_, index) => verify(wrong, `203.0.113.${index}`));
	assert.equal(guesses.filter((reply) => !reply.json().needsLongCode).length, 12);

	assert.match((await verify(short)).json().message, /long code/);
	assert.equal((await verify('0000 0000 0000 0000')).statusCode, 401);
	assert.deepEqual([(await verify(long)).statusCode, (await verify(long)).statusCode], [200, 401]);

	clock.pass(7 * DAY_MS);
	await post('/auth/code', { email }, HOME);
	assert.equal((await verify(codesFor(email).short)).statusCode, 200);
});

test('a client is limited across addresses, and an IPv6 network counts as one client', async () => {
	const two = { most: 2, minutes: 15 };
	const { post, mails, codesFor } = await watchedServer({
		rateLimits: { ...RATE_LIMITS, codesPerClient: two, guessesPerClient: two },
	});
	const emails = [newEmail(), newEmail(), newEmail()];
	const fromOneNetwork = (url, bodyOf) =>
		times(3, (_, index) => post(url, bodyOf(emails[index]), `2001:db8::${index + 1}`));

	const asked = await fromOneNetwork('/auth/code', (email) => ({ email }));
	assert.equal(mails.length, 2);
	assert.deepEqual(
		asked.map((reply) => reply.json()).filter(({ accountsOnly }) => accountsOnly),
		[{ sent: true, accountsOnly: true, resetsAt: new Date(clock.now() + 15 * MINUTE_MS).toISOString() }],
	);

	for (const email of emails)
		await post('/auth/code', { email }, `2001:db8:0:${emails.indexOf(email) + 1}::1`);
	const guessed = await fromOneNetwork('/auth/verify', (email) => ({ email, code: codesFor(email).wrong }));
	assert.equal(guessed.filter((reply) => reply.json().needsLongCode).length, 1);
});

test('mail that cannot be sent is reported, and counts against no limit', async () => {
	const codesPerClient = { most: 2, minutes: 15 };
	const { post, mails, smtp } = await watchedServer({ rateLimits: { ...RATE_LIMITS, codesPerClient } });
	const email = newEmail();
	smtp.isDown = true;
	for (let count = 0; count < 8; count += 1) {
		const reply = await post('/auth/code', { email });
		assert.deepEqual([reply.statusCode, reply.json().error], [503, 'mail_failed']);
	}
	smtp.isDown = false;
	await times(2, () => post('/auth/code', { email }));
	assert.equal(mails.length, 2);
});
