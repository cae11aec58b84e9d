import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { daysEnding, LATE_WEEK, times, TODAY } from '../../../core/patterns/__tests__/diaries.js';
import { startBackend } from '../../../test/support/backend.js';
import { afterOnboarding } from '../../../test/support/records.js';
import { findOrCreateUser } from '../../db/users.js';
import { runNightly } from '../nightly.js';

const backend = await startBackend();
const { db } = backend.services;
after(() => backend.close());
beforeEach(() => db.deleteFrom('users').execute());

const runAt = (instant) => runNightly({ ...backend.services, now: () => Date.parse(instant) });
const changeRow = (her, columns) =>
	db.updateTable('users').set(columns).where('id', '=', her.user.id).execute();

async function accountWith(entries, profile) {
	const her = await backend.signIn();
	await her.upload({ ...afterOnboarding(profile), checkIns: daysEnding(entries) });
	return her;
}

test('her patterns and forecast reach her phone, and are withdrawn when they end', async () => {
	const her = await accountWith(LATE_WEEK);
	await runAt(`${TODAY}T22:00:00Z`);
	const {
		patterns: [pattern],
		forecasts: [forecast],
		since,
	} = await her.download();
	assert.equal(pattern.sentence, 'Rough nights often came after late evenings');
	assert.equal(pattern.computedAt, `${TODAY}T22:00:00.000Z`);
	assert.deepEqual(
		[forecast.level, forecast.date, forecast.reasonPatternId],
		['heads_up', TODAY, pattern.id],
	);

	await runAt('2026-11-20T01:00:00Z');
	const later = await her.download(since);
	assert.deepEqual(
		later.patterns.map(({ id, deleted, sentence }) => [id, deleted, sentence]),
		[[pattern.id, true, undefined]],
	);
	assert.deepEqual(
		later.forecasts.map(({ level }) => level),
		['none'],
	);
});

test('each user is done once for each of her own dates, however many processes run', async () => {
	await accountWith(LATE_WEEK, { timezone: 'Asia/Tokyo' });
	await accountWith(LATE_WEEK, { timezone: 'America/Los_Angeles' });
	async function doneAt(instant) {
		const counts = await Promise.all(times(4, instant).map(runAt));
		return counts.reduce((sum, count) => sum + count);
	}
	assert.equal(await doneAt(`${TODAY}T12:00:00Z`), 2);
	assert.equal(await doneAt(`${TODAY}T14:00:00Z`), 0);
	assert.equal(await doneAt(`${TODAY}T15:00:00Z`), 1);
});

test('only Plus has the longer windows stored', async () => {
	const month = times(7, [{ alcohol: true }, { sleepQuality: 2 }, {}, {}]).flat();
	const [free, plus] = [await accountWith(month), await accountWith(month)];
	await changeRow(plus, { plus_expires_at: '2026-12-01' });
	await runAt(`${TODAY}T01:00:00Z`);
	assert.deepEqual((await free.download()).patterns, []);
	assert.deepEqual(
		(await plus.download()).patterns.map(({ id }) => id),
		['30:follows:alcohol:roughNight'],
	);
});

test('a fault with one user is reported, and holds none of the others up', async () => {
	await changeRow(await accountWith([]), { profile: JSON.stringify({ timezone: 'Nowhere' }) });
	for (let index = 0; index < 20; index++) await findOrCreateUser(db, `her-${index}@example.com`, 0);
	await assert.rejects(runAt(`${TODAY}T01:00:00Z`), RangeError);
	const done = await db.selectFrom('users').select('id').where('patterns_date', '=', TODAY).execute();
	assert.equal(done.length, 20);
});
