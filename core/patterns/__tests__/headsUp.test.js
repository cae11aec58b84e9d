import assert from 'node:assert/strict';
import { test } from 'node:test';
import { headsUpFor, leadingPattern, patternsForTier } from '../headsUp.js';
import { diaryOf, LATE_WEEK, times, TODAY } from './diaries.js';

const headsUp = (entries, hasPlus = true) => {
	const diary = diaryOf(entries);
	return headsUpFor(diary, patternsForTier(diary, hasPlus));
};

const DRINK = { alcohol: true };
const MONTH = times(7, [DRINK, { sleepQuality: 2 }, {}, {}]).flat();

test('an early sign gives a tentative heads-up with one small help', () => {
	assert.deepEqual(headsUp(LATE_WEEK, false), {
		date: TODAY,
		level: 'heads_up',
		reasonPatternId: '7:follows:lateEvening:roughNight',
		text: 'After a late evening, a rough night might be more likely tonight. It is only an early sign. A cool, dark bedroom may help.',
	});
});

test('a trigger today warns about what comes next, and the free tier looks at 7 days only', () => {
	assert.match(
		headsUp([...MONTH, DRINK]).text,
		/^After alcohol, a rough night may be more likely tonight\. A cool/,
	);
	assert.equal(headsUp([...MONTH, DRINK], false), null);
});

test('a trigger yesterday warns about today, until today is logged', () => {
	assert.match(headsUp([...MONTH, DRINK, null]).text, /^After alcohol yesterday, you may have had/);
	assert.equal(headsUp([...MONTH, DRINK, {}]), null);
	assert.equal(headsUp([...MONTH, DRINK, null, null]), null);
});

test('an outcome that is not a hard day brings none', () => {
	const entries = [...times(7, [DRINK, { exercise: true }, {}, {}]).flat(), DRINK];
	assert.equal(patternsForTier(diaryOf(entries), true)[0].bId, 'exercise');
	assert.equal(headsUp(entries), null);
});

test('Today leads with something that she felt, and with two habits only when there is nothing else', () => {
	const habits = { kind: 'co_occur', aId: 'lateEvening', bId: 'caffeine' };
	const felt = { kind: 'co_occur', aId: 'tiredness', bId: 'caffeine' };
	assert.deepEqual([[habits, felt], [habits], []].map(leadingPattern), [felt, habits, undefined]);
});
