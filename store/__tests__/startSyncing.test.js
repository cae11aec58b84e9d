import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { openDiary } from '@/store/openDiary';
import { startSyncing } from '@/store/startSyncing';
import { createPhoneStorage } from '@/test/support/phoneStorage';
import { aCheckIn } from '@/test/support/records';

test('an edit starts a sync, which is retried ever more slowly, up to five minutes, until it is stopped', async (t) => {
	t.mock.timers.enable({ apis: ['setTimeout'] });
	t.mock.method(Math, 'random', () => 1);
	const pull = t.mock.fn(() => Promise.reject(new Error('Offline')));
	const diary = await openDiary({ storage: createPhoneStorage(), userId: 'her' });
	const sync = startSyncing(diary, { pull });

	async function triesWithin(ms) {
		pull.mock.resetCalls();
		t.mock.timers.tick(ms);
		await settled();
		return pull.mock.callCount();
	}

	await diary.save('checkIns', [aCheckIn('2026-11-10')]);
	await settled();
	assert.equal(sync.status.getState().error.message, 'Offline');
	for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300])
		assert.deepEqual([await triesWithin(seconds * 1000 - 1), await triesWithin(1)], [0, 1]);

	sync.stop();
	assert.equal(await triesWithin(600_000), 0);
	assert.equal((await diary.outbox.list()).length, 1);
});
