import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { ENTITIES, HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { sample } from '@evenkeel/core/transfer/__tests__/support';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { startBackend } from '../../../test/support/backend.js';
import { askForReport, verify } from '../../../test/support/paying.js';
import { aCheckIn, afterOnboarding, anEpisode } from '../../../test/support/records.js';
import { everyRow } from '../../../test/support/traces.js';

const NOW = Date.parse('2026-12-01T12:00:00Z');
const backend = await startBackend({ now: () => NOW });
after(() => backend.close());

const DAYS = Array.from({ length: 8 }, (_, index) => `2026-11-2${index}`);

/** An account that has used every part of the server. */
async function busyAccount() {
	const her = await backend.signIn();
	await her.upload({
		...afterOnboarding(),
		checkIns: DAYS.map((date) => aCheckIn(date, { note: 'Odd text: \0 {"deleted":true}' })),
		episodes: [anEpisode('2026-11-20T03:10:00Z')],
		treatments: [{ id: 'gel', name: 'Gel', startDate: '2026-10-01', updatedAt: '2026-10-01T08:00:00Z' }],
	});
	await verify(her, await backend.storeToken('report_single'));
	await askForReport(her);
	await her.call('POST', '/chat', { message: 'What helps with hot flashes?' });
	await backend.call('POST', '/auth/code', { email: her.email });
	return her;
}

test('GET /export holds every live record of hers, and nobody else’s', async () => {
	const [her] = [await busyAccount(), await busyAccount()];
	await her.upload({ checkIns: [{ id: DAYS[0], deleted: true, updatedAt: '2026-11-30T08:00:00Z' }] });
	const { body: exported } = await her.call('GET', '/export');
	const synced = await her.download();

	assert.deepEqual([exported.version, exported.user, exported.checkIns.length], [1, synced.user, 7]);
	for (const entity of Object.keys(ENTITIES))
		assert.deepEqual(
			new Set(exported[entity]),
			new Set(synced[entity].filter(({ deleted }) => !deleted)),
			entity,
		);
});

test('an export restores into a new account through readDiaryFile and POST /sync', async () => {
	const { body: exported } = await (await busyAccount()).call('GET', '/export');
	const newAccount = await backend.signIn();
	await newAccount.upload(readDiaryFile(JSON.stringify(exported)));
	const { body: restored } = await newAccount.call('GET', '/export');
	for (const entity of HER_ENTITIES) assert.deepEqual(restored[entity], exported[entity]);
	assert.deepEqual([restored.purchases, restored.user.reportCredits], [[], 0]);
});

for (const name of readdirSync(new URL('../../../core/transfer/__tests__/samples', import.meta.url))) {
	test(`the records of ${name} are accepted as they are, and never beat an answer of hers`, async () => {
		const her = await backend.signIn();
		const logged = aCheckIn('2026-11-02', { note: 'Mine', tracked: [] });
		await her.upload({ checkIns: [logged] });
		const file = readDiaryFile(sample(name));
		await her.upload(file);
		const expected = file.checkIns.map((checkIn) => (checkIn.id === logged.id ? logged : checkIn));
		const answersOf = ({ changedAt, ...answers }) => answers;
		assert.deepEqual(
			(await her.call('GET', '/export')).body.checkIns.map(answersOf),
			expected.map(answersOf),
		);
	});
}

test('neither call works without a session', async () => {
	assert.equal((await backend.call('GET', '/export')).status, 401);
	assert.equal((await backend.call('DELETE', '/account')).status, 401);
});

test('after a deletion, every table is as it was before she signed up', async () => {
	const { db, keys } = backend.services;
	// Counts by network address, and the bare hashes of spent payments and deleted ids, belong to no account.
	async function rowsOfPeople() {
		const {
			spent_payments: spent,
			deleted_accounts: deleted,
			rate_limits: limits,
			...tables
		} = await everyRow(db);
		return { ...tables, limits: limits.filter((row) => !row.includes(keys.hash('limit', '127.0.0.1'))) };
	}
	await busyAccount();
	const before = await rowsOfPeople();
	const her = await busyAccount();
	assert.notDeepEqual(await rowsOfPeople(), before);

	assert.equal((await her.call('DELETE', '/account')).status, 204);
	assert.deepEqual(await rowsOfPeople(), before);
	assert.doesNotMatch(JSON.stringify(await everyRow(db)), new RegExp(`${her.user.id}|${her.email}`));
});

test('her other sessions get 410 and can upload nothing, and her email starts afresh', async () => {
	const her = await busyAccount();
	const otherPhone = await backend.signIn(her.email);
	await her.call('DELETE', '/account');
	const again = await backend.signIn(her.email);

	const replies = [
		await otherPhone.call('POST', '/sync', { checkIns: [aCheckIn('2026-11-30')] }),
		await otherPhone.call('DELETE', '/account'),
		await backend.call('POST', '/auth/refresh', { refreshToken: otherPhone.refreshToken }),
	];
	assert.deepEqual(
		replies.map(({ status }) => status),
		[410, 410, 410],
	);
	assert.notEqual(again.user.id, her.user.id);
	const { user, checkIns } = await again.download();
	assert.deepEqual([user.stage, checkIns], [null, []]);
});
