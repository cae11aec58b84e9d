import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { newEmail } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { countWaitingForLocks, startInbox, startProduction, surroundings } from './support/production.js';

// Every call comes from one network. She uses the first process, and the stranger the second.
const around = await surroundings({ after });
const [first, second] = await Promise.all([1, 2].map(() => startProduction({ after }, around)));

const ask = (server, email) => server.call('POST', '/auth/code', { email });
const answer = (server, email, code = first.codeFor(email)) =>
	server.call('POST', '/auth/verify', { email, code });

test('she signs in after a stranger has asked for 20 codes for her address', async () => {
	const email = newEmail();
	for (let count = 0; count < 20; count += 1) await ask(second, email);
	assert.deepEqual([(await ask(first, email)).status, (await answer(first, email)).status], [200, 200]);
});

test('a flood of code requests leaves connections for her sync', async () => {
	const her = await second.signIn();
	const { db } = around.database;
	let flood;
	await db.transaction().execute(async (trx) => {
		await sql`lock table rate_limits`.execute(trx);
		flood = Promise.all(Array.from({ length: 30 }, () => ask(second, 'flooded@example.com')));
		await eventually(async () => assert.ok((await countWaitingForLocks(db)) >= 2));
		assert.equal((await her.call('GET', '/sync')).status, 200);
		assert.equal(await countWaitingForLocks(db), 2);
	});
	assert.deepEqual(new Set((await flood).map(({ status }) => status)), new Set([200]));
});

test('her code still works after a stranger has guessed wrong five times', async () => {
	const email = newEmail();
	await ask(first, email);
	const wrong = first.codeFor(email) === '000000' ? '000001' : '000000';
	for (let count = 0; count < 5; count += 1) await answer(second, email, wrong);
	assert.equal((await answer(first, email)).status, 200);
});

test('she signs in after a stranger has used up her network’s emails', async (context) => {
	const { email } = await first.signIn();
	const usedCode = first.codeFor(email);
	const setCount = (count) =>
		sql`update rate_limits set count = ${count} where name = 'codesPerClient'`.execute(around.database.db);
	await setCount(200);
	context.after(() => setCount(0));

	assert.equal((await ask(first, email)).status, 200);
	await eventually(() => assert.notEqual(first.codeFor(email), usedCode));
	assert.equal((await answer(first, email)).status, 200);
});

test('a copy of her refresh token that is used twice ends the session for both', async () => {
	const her = await first.signIn();
	const refresh = (server, { refreshToken }) => server.call('POST', '/auth/refresh', { refreshToken });
	const { body: copy } = await refresh(second, (await refresh(second, her)).body);
	assert.deepEqual([(await refresh(first, her)).status, (await refresh(second, copy)).status], [401, 401]);
});

test('tries while SMTP is down do not count against her', async (context) => {
	const email = newEmail();
	await around.inbox.close();
	for (let count = 0; count < 7; count += 1) await ask(first, email);
	context.after((await startInbox({ port: around.inbox.port })).close);
	assert.deepEqual((await ask(first, email)).body, { sent: true });
	assert.equal((await answer(first, email)).status, 200);
});
