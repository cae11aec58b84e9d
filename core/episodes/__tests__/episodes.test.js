import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anEpisode } from '../../../test/support/records.js';
import { recentHotFlash } from '../recentEpisode.js';
import { rememberedTime } from '../rememberedTime.js';

test('a cooldown attaches to the latest hot flash of the last 10 minutes, across midnight too', () => {
	const episodes = [
		anEpisode('2026-11-09T23:55:00Z'),
		anEpisode('2026-11-09T23:58:00Z'),
		anEpisode('2026-11-10T00:01:00Z', { type: 'anxiety' }),
		anEpisode('2026-11-10T00:02:00Z', { timeUnknown: true }),
	];
	assert.equal(recentHotFlash(episodes, Date.parse('2026-11-10T00:03:00Z')), episodes[1]);
	assert.equal(recentHotFlash(episodes, Date.parse('2026-11-10T00:08:01Z')), null);
});

test('a hot flash whose cooldown is finished takes no second one, and nor does the flash before it', () => {
	const episodes = [
		anEpisode('2026-11-10T03:00:00Z'),
		anEpisode('2026-11-10T03:01:00Z', { cooldownCompleted: true }),
	];
	assert.equal(recentHotFlash(episodes, Date.parse('2026-11-10T03:09:00Z')), null);
});

test('an episode added afterwards falls on its own date, and never in the future', () => {
	const clock = { now: Date.parse('2026-11-10T08:00:00+13:00'), timeZone: 'Pacific/Auckland' };
	const when = (date, time = null) => rememberedTime({ date, time }, clock);
	assert.deepEqual(when('2026-11-08'), { at: '2026-11-07T23:00:00.000Z', timeUnknown: true });
	assert.deepEqual(when('2026-11-10'), { at: '2026-11-09T19:00:00.000Z', timeUnknown: true });
	assert.deepEqual(when('2026-11-10', '03:00'), { at: '2026-11-09T14:00:00.000Z' });
	assert.equal(when('2026-11-10', '08:01'), null);
});
