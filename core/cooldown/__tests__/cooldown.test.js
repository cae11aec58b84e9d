import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anEpisode } from '../../../test/support/records.js';
import { advancePlayer, momentOf, newPlayer, runOf } from '../../guides/player.js';
import { parseRecord } from '../../schemas/parseRecord.js';
import { COOLDOWN, withRun } from '../cooldown.js';

const at = (type, seconds) => ({ type, now: seconds * 1000 });
const after = (...events) => [at('begin', 0), ...events].reduce(advancePlayer, newPlayer(COOLDOWN));
const EPISODE = anEpisode('2026-11-10T03:10:00Z');

test('each of six cycles is 4 seconds in and 6 out', () => {
	const directions = Array.from(
		{ length: 60 },
		(_, second) => momentOf(after(at('tick', second))).direction[0],
	);
	assert.equal(directions.join(''), 'iiiioooooo'.repeat(6));
	assert.deepEqual([after(at('tick', 59.9)).stage, after(at('tick', 60)).stage], ['playing', 'closing']);
});

test('time spent paused does not count, and the breath starts again', () => {
	const resumed = after(at('tick', 27), at('pause'), at('tick', 200), at('resume', 300), at('tick', 301));
	const { breath, direction, secondsLeft } = momentOf(resumed);
	assert.deepEqual([breath, direction, secondsLeft], [3, 'in', 3]);
});

test('the breathing carries on when the clock is set back', () => {
	assert.equal(after(at('tick', 20), at('tick', -3600), at('tick', -3599)).second, 21);
});

test('a run left early never replaces a completed one', () => {
	const rated = withRun(EPISODE, runOf(after(at('tick', 60), at('next'), { type: 'rate', rating: 2 })));
	assert.deepEqual([rated.cooldownCompleted, rated.afterRating], [true, 2]);
	assert.equal(withRun(rated, runOf(after(at('tick', 30)))), null);
});

test('no order of events completes or rates it without six cycles, and every run can be stored', () => {
	const event = fc.record({
		type: fc.constantFrom('begin', 'tick', 'pause', 'resume', 'next', 'rate'),
		now: fc.nat(200_000),
		rating: fc.constantFrom(null, 1, 2, 3),
	});
	fc.assert(
		fc.property(fc.array(event, { maxLength: 40, size: 'max' }), (events) => {
			const { record } = parseRecord('episodes', withRun(EPISODE, runOf(after(...events))));
			assert.ok(record.cooldownCompleted ? record.cooldownCycles === 6 : record.afterRating === null);
		}),
		{ seed: 5 },
	);
});
