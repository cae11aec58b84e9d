import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../dates.js';
import { flagsOf, SUGGESTED_TRIGGERS, triggerNamed, triggerRefusal } from '../../diary/flags.js';
import { LIMITS } from '../../limits.js';
import { diaryWithFlashes, times, TODAY } from '../../patterns/__tests__/diaries.js';
import { trialOffer } from '../offer.js';
import { trialResult } from '../result.js';
import { isCurrent, newTrial, progressInWords, trialsOn } from '../trials.js';

const OFFER = { flagId: 'alcohol', outcomeId: 'hot_flash' };

const isOffered = (flag, finding = { kind: 'follows' }, outcomeId = 'hot_flash') =>
	trialOffer({ finding, a: { id: 'hers', ...flag, isFelt: false }, b: { id: outcomeId, isFelt: true } }) !==
	null;

test('a break is offered from a habit, and never from a medicine, a period or exercise', () => {
	const flags = flagsOf({}).map(({ id }) => id);
	assert.deepEqual(
		flags.filter((id) => isOffered({ id })),
		['lateEvening', 'alcohol', 'caffeine'],
	);
	for (const name of [...SUGGESTED_TRIGGERS, 'Red wine', 'chocolate', 'A late dinner', 'Hot drinks'])
		assert.ok(isOffered({ name }), name);
	const never = ['HRT', 'Tamoxifen', 'My white one', 'Late patch', 'Caffeine pills', 'Ibuprofen with food'];
	const halfKnown = [
		'Late Keppra',
		'Zoloft with food',
		'Milk of magnesia',
		'Late football',
		'No coffee',
		'Dinner',
	];
	for (const name of [...never, ...halfKnown, 'Late period', 'Zumba', 'Walk after dinner', 'Padel', 'دواء'])
		assert.ok(!isOffered({ name }), name);
});

test('it is not offered from what went with better days, or from a drink that came after the rough night', () => {
	assert.ok(!isOffered({ id: 'caffeine' }, { kind: 'amount', isHarder: false }));
	assert.ok(!isOffered({ id: 'alcohol' }, { kind: 'co_occur' }, 'roughNight'));
	const [a, b] = [
		{ id: 'caffeine', isFelt: false },
		{ id: 'sleepHours', kind: 'hours', isFelt: true },
	];
	assert.deepEqual(
		[0, 1].map((lag) => Boolean(trialOffer({ finding: { kind: 'amount', lag }, a, b }))),
		[false, true],
	);
});

test('it runs for 14 days, from tomorrow if today had the flag, and its result then stays a while', () => {
	const record = newTrial(OFFER, TODAY, { alcohol: true });
	const after = (days) => trialsOn(addDays(TODAY, days), [record], flagsOf({}))[0];
	assert.deepEqual([0, 1, 14, 15].map(after).map(progressInWords), [
		'Two weeks without alcohol, from tomorrow',
		'Day 1 of 14 without alcohol',
		'Day 14 of 14 without alcohol',
		'Your two weeks without alcohol',
	]);
	assert.deepEqual([28, 29].map(after).map(isCurrent), [true, false]);
	assert.equal(newTrial(OFFER, TODAY, null).startDate, TODAY);
	assert.deepEqual(trialsOn(TODAY, [{ ...record, flagId: 'removed' }], flagsOf({})), []);
});

function resultOf(during) {
	const before = times(21, [{ alcohol: true, flashes: 9 }, { flashes: 7 }]).flat();
	const [trial] = trialsOn(TODAY, [newTrial(OFFER, addDays(TODAY, -14))], flagsOf({}));
	return trialResult(diaryWithFlashes([...before, ...times(7, during).flat(), null]), trial);
}

test('its result is a before-and-since, with how much of a break it was', () => {
	const { verdict, sentences, kept } = resultOf([{ flashes: 3 }, { flashes: 3 }]);
	assert.deepEqual(
		[verdict, ...sentences, kept],
		[
			'easier',
			'You logged about 8 hot flashes a day before, and about 3 during the break.',
			'You logged alcohol on 21 of 42 days before, and none of 14 during the break.',
		],
	);
});

test('it says when nothing changed, when it was hardly a break, and when too few days were logged', () => {
	const usual = resultOf([{ alcohol: true, flashes: 9 }, { flashes: 7 }]);
	assert.equal(usual.verdict, 'unchanged');
	assert.match(usual.sentences[0], /about 8 hot flashes a day before, and about 8 during/);
	assert.match(usual.kept, /these weeks say little/);
	assert.equal(resultOf([null, null]).verdict, 'too_few');
});

test('past the stated number of triggers she is refused, but one that she has is still hers', () => {
	const full = times(LIMITS.triggers).map((_, index) => triggerNamed(`Trigger ${index}`));
	assert.match(triggerRefusal('One more', full), /up to 30 triggers/);
	assert.deepEqual(
		[triggerRefusal('trigger 3', full), triggerRefusal('One more', full.slice(1))],
		[null, null],
	);
});
