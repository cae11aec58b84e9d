import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulatedLife } from '../../../dev/simulated-life.js';
import { addDays } from '../../dates.js';
import { shareFalselyChanged } from '../../patterns/__tests__/accuracy.js';
import { diaryOf, having, hotFlashesOn, rating, times, TODAY } from '../../patterns/__tests__/diaries.js';
import { parseRecord } from '../../schemas/parseRecord.js';
import { compareAround } from '../compare.js';
import { turnsOf } from '../turns.js';

const ago = (days) => addDays(TODAY, -days);

/** Compares around a treatment that began on the first day of `since`. */
function compare(before, since, { flashes = [0, 0], treatments } = {}) {
	const diary = diaryOf([...before, ...since], { treatments });
	const startDate = ago(since.length - 1);
	const episodes = diary.checkIns.flatMap((checkIn) =>
		hotFlashesOn([checkIn], flashes[Number(checkIn.date >= startDate)]),
	);
	return compareAround({ ...diary, episodes }, turnsOf({ id: 'gel', startDate }, TODAY)[0]);
}

const FOG = having('brain-fog');

test('a clear change is told with its counts', () => {
	assert.deepEqual(compare(times(30, {}), times(30, {}), { flashes: [6, 2] }), {
		verdict: 'easier',
		sentences: ['You logged about 6 hot flashes a day before, and about 2 since.'],
		caveats: [],
	});
});

test('what got harder is told too', () => {
	const { verdict, sentences } = compare(times(30, FOG), times(30, { mood: 2 }));
	assert.equal(verdict, 'mixed');
	assert.deepEqual(sentences, [
		'You logged brain fog on all 30 days before, and none of 30 since.',
		'Your mood was low on none of 30 days before, and all 30 since.',
	]);
});

test('a symptom that still comes daily, but mildly, has changed', () => {
	const { sentences } = compare(
		times(30, FOG),
		times(30, { symptoms: [{ symptomId: 'brain-fog', severity: 1 }] }),
	);
	assert.deepEqual(sentences, [
		'You rated brain fog moderate or severe on all 30 days before, and none of 30 since.',
	]);
});

test('it says when it is too early, when there is too little, and when nothing changed', () => {
	const usual = (weeks) => times(weeks, [FOG, {}, {}, FOG, {}, FOG, {}]).flat();
	const verdicts = [
		compare(times(30, FOG), times(13, {})),
		compare(usual(4), usual(3)),
		compare(usual(4), usual(4)),
		compare(times(6, FOG), times(30, {})),
		compare(usual(4), [...times(24, null), ...times(6, {})]),
	].map(({ verdict }) => verdict);
	assert.deepEqual(verdicts, ['too_early', 'too_early', 'unchanged', 'too_few', 'too_few']);
});

test('while there is no comparison, it says what will bring one', () => {
	const lastSentence = (before, since) => compare(times(before, FOG), times(since, {})).sentences.at(-1);
	assert.match(lastSentence(30, 13), /will be here in 1 day\.$/);
	assert.match(lastSentence(2, 24), /add them in the calendar/);
	assert.match(lastSentence(2, 25), /and you have 2\.$/);
});

test('neither fewer taps nor a symptom that she stopped tracking is an improvement', () => {
	const since = times(30, { ...having('hot-flashes'), tracked: ['hot-flashes'] });
	const { verdict, caveats } = compare(times(30, having('hot-flashes', 'brain-fog')), since, {
		flashes: [6, 1],
	});
	assert.equal(verdict, 'unchanged');
	assert.deepEqual(caveats, ['You logged fewer hot flashes, but your check-ins do not show the same drop.']);
});

test('another treatment that changed meanwhile is named', () => {
	const treatments = [
		{ id: 'gel', name: 'Gel', startDate: ago(29) },
		{ id: 'yoga', name: 'Yoga', startDate: ago(20) },
		{ id: 'old', name: 'Vitamin D', startDate: ago(400) },
	];
	assert.deepEqual(compare(times(30, FOG), times(30, {}), { treatments }).caveats, [
		'Yoga also changed in this time.',
	]);
});

test('a comparison ends at the stop, and a dose change is set against the dose before it', () => {
	const doseChanges = [{ date: '2026-05-01' }, { date: '2026-04-10' }];
	const turns = turnsOf({ startDate: '2026-03-01', stopDate: '2026-05-20', doseChanges }, TODAY);
	assert.deepEqual(
		turns.map(({ before, since }) => [before.from, before.to, since.from, since.to]),
		[
			['2026-01-18', '2026-02-28', '2026-04-09', '2026-05-20'],
			['2026-03-01', '2026-04-09', '2026-04-10', '2026-04-30'],
			['2026-04-10', '2026-04-30', '2026-05-01', '2026-05-20'],
		],
	);
});

test('a treatment that does nothing is seldom said to go with a change', () => {
	for (const runs of [0, 0.5]) assert.ok(shareFalselyChanged(300, { days: 84, runs }) <= 0.05);
});

test('dates out of order are refused', () => {
	const treatment = { id: 'gel', name: 'Gel', startDate: ago(5), updatedAt: `${TODAY}T08:00:00Z` };
	const reasonFor = (fields) => parseRecord('treatments', { ...treatment, ...fields }).reason;
	assert.equal(reasonFor({ stopDate: ago(5) }), undefined);
	assert.match(reasonFor({ stopDate: ago(6) }), /cannot stop before it starts/);
	assert.match(
		reasonFor({ stopDate: ago(2), doseChanges: [{ date: ago(1), dose: 'Two' }] }),
		/between the start and the stop/,
	);
});

test('hot flashes that eased in both her taps and her check-ins are told once', () => {
	const mild = { symptoms: [{ symptomId: 'hot-flashes', severity: 1 }] };
	const { sentences } = compare(times(30, having('hot-flashes')), times(30, mild), { flashes: [5, 1] });
	assert.deepEqual(sentences, ['You logged about 5 hot flashes a day before, and about 1 since.']);
});

test('good and bad spells of weeks are seldom a clear change, and a doubtful one is shown with its doubt', () => {
	const [turn] = turnsOf({ startDate: ago(41) }, TODAY);
	const results = times(100).map((_, seed) =>
		compareAround(simulatedLife(9000 + seed, { days: 84, spells: 0.9, triggerCount: 0 }), turn),
	);
	const unchanged = results.filter(({ verdict }) => verdict === 'unchanged');
	assert.ok(unchanged.length >= 95, String(unchanged.length));
	assert.ok(
		unchanged.some(
			({ sentences, caveats }) => sentences.length > 0 && /could be one of them/.test(caveats[0]),
		),
	);
});

test('a treatment that takes weeks to turn severe into moderate still shows it', () => {
	const [moderate, severe] = [2, 3].map((severity) => rating('hot-flashes', severity));
	const after = (days) => compare(times(42, severe), [...times(days, severe), ...times(42 - days, moderate)]);
	assert.equal(after(14).verdict, 'easier');
	assert.deepEqual(after(28).sentences, [
		'You rated hot flashes severe on all 42 days before, and 28 of 42 since.',
	]);
});

test('hot flashes that she only taps are told when they stay the same, and when the taps end', () => {
	const withTaps = (flashes) => compare(times(30, {}), times(30, {}), { flashes });
	assert.deepEqual(withTaps([3, 3]).sentences, [
		'You logged about 3 hot flashes a day before, and about 3 since.',
	]);
	assert.deepEqual(withTaps([10, 0]).caveats, [
		'You logged about 10 hot flashes a day before, and none in the later weeks. Your diary cannot tell whether they stopped or went unlogged.',
	]);
});
