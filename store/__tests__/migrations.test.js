import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, monthOf } from '@evenkeel/core/dates';
import { openDiary } from '@/store/openDiary';
import { createPhoneStorage } from '@/test/support/phoneStorage';
import { aCheckIn } from '@/test/support/records';

const CHECK_INS = Array.from({ length: 365 }, (_, day) =>
	aCheckIn(addDays('2025-11-11', day), { note: `Day ${day}` }),
);

/** A year of unsynced check-ins in the first layout. */
function firstLayout() {
	const shards = {};
	for (const record of CHECK_INS)
		(shards[`checkIns:${monthOf(record.date)}`] ??= {})[`#${record.id}`] = {
			record,
			unsynced: { noteEdits: { replaced: ['n1'] } },
		};
	const values = {
		...shards,
		version: 1,
		unsynced: Object.keys(shards),
		progress: { since: '7', hasHistory: true },
	};
	return createPhoneStorage(
		new Map(Object.entries(values).map(([name, value]) => [`evenkeel:her:${name}`, JSON.stringify(value)])),
	);
}

test('an upgrade that is killed after any write ends as one that was not, with all 365 check-ins', async () => {
	const whole = firstLayout();
	const diary = await openDiary({ storage: whole, userId: 'her' });
	assert.deepEqual(
		(await diary.read('checkIns')).map(({ changedAt, ...record }) => record),
		CHECK_INS,
	);
	assert.equal((await diary.outbox.list()).length, 365);
	assert.equal(diary.state.getState().since, undefined);

	for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
		const storage = firstLayout();
		storage.dieAfter(writes);
		wasKilled = await openDiary({ storage, userId: 'her' }).then(
			() => false,
			() => true,
		);
		storage.heal();
		await openDiary({ storage, userId: 'her' });
		assert.deepEqual(storage.values, whole.values);
	}
});
