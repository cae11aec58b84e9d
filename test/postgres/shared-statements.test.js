import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { authenticate } from '@evenkeel/server/auth/sessions';
import { withLockedUser } from '@evenkeel/server/db/users';
import { pushFew } from '@evenkeel/server/sync/push';
import pg from 'pg';
import { startBackend } from '../support/backend.js';
import { aCheckIn } from '../support/records.js';

const backend = await startBackend();
const { services } = backend;
after(backend.close);

const DAY = aCheckIn('2026-11-10');
const userOf = ({ token }) => authenticate(services, `Bearer ${token}`);

test('a rush of 100 calls leaves most of the pool free', async (context) => {
	const her = await backend.signIn();
	// A token's first check takes several turns of the event loop.
	await userOf(her);
	const { mock } = context.mock.method(pg.Pool.prototype, 'connect');
	await Promise.all(Array(100).fill(her).map(userOf));
	assert.equal(mock.callCount(), 4);
});

test('an upload that shares its statement with a locked account’s does not wait, and both are stored', async () => {
	const accounts = [await backend.signIn(), await backend.signIn()];
	const users = await Promise.all(accounts.map(userOf));

	const [waiting] = await withLockedUser(services.db, users[0].id, async () => {
		const uploads = users.map((user) => pushFew(services, user, { checkIns: [DAY] }));
		await uploads[1];
		return uploads;
	});
	await waiting;
	for (const her of accounts) assert.deepEqual((await her.download()).checkIns, [DAY]);
});
