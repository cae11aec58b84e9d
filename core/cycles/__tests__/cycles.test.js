import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANTED_CYCLE_LINK, withPeriods, withSequentialHrt } from '../../../dev/simulated-cycles.js';
import { simulatedDiary } from '../../../dev/simulated-diary.js';
import { aCheckIn } from '../../../test/support/records.js';
import { ago, PERI, POST, taking } from '../../bleeding/__tests__/support.js';
import { bleedsIn } from '../../bleeding/bleeds.js';
import { TODAY } from '../../patterns/__tests__/diaries.js';
import { findCyclePatterns, linedUpCycles } from '../findCyclePatterns.js';
import { whatCyclesShow } from '../whatCyclesShow.js';

/** Daily check-ins over cycles of these lengths, with a mild migraine two and three days before each period. */
function diaryOf(lengths, changes) {
	const starts = lengths.reduceRight((ages, length) => [ages[0] + length, ...ages], [10]);
	const isAfterStart = (age, days) => days.some((day) => starts.includes(age + day));
	const checkIns = Array.from({ length: starts[0] + 10 }, (_, age) =>
		aCheckIn(ago(age), {
			period: isAfterStart(age, [0, 1, 2]),
			symptoms: isAfterStart(age, [-3, -2]) ? [{ symptomId: 'migraine', severity: 1 }] : [],
		}),
	);
	return {
		checkIns,
		symptomDefs: [{ id: 'migraine', name: 'Migraine' }],
		user: PERI,
		today: TODAY,
		...changes,
	};
}

const shown = (diary, confirmed) => whatCyclesShow(diary, bleedsIn(diary), confirmed);
const UNEVEN = [24, 47, 31, 62, 26];

test('a mild symptom before six irregular periods is steady, and its cycles line up', () => {
	const diary = diaryOf(UNEVEN);
	const [pattern, ...others] = findCyclePatterns(diary);
	assert.deepEqual(
		[pattern.itemId, pattern.strength, pattern.sentence, others],
		['migraine', 'steady', 'Migraine came in the five days before 6 of your 6 periods', []],
	);
	const { rows, anchor } = linedUpCycles(diary, pattern);
	assert.deepEqual(
		rows.map(({ answers }) => answers.indexOf(true) - anchor),
		[-3, -3, -3, -3, -3, -3],
	);
	assert.equal(rows[0].date, ago(10));
});

test('periods from before she tracked a symptom count neither way', () => {
	const diary = diaryOf(UNEVEN);
	const checkIns = diary.checkIns.map((each) =>
		each.date < ago(160) ? { ...each, symptoms: [], tracked: [] } : each,
	);
	const [{ sentence, detail }] = findCyclePatterns({ ...diary, checkIns });
	assert.match(sentence, /4 of your 4 periods$/);
	assert.match(detail, /Not recorded for 2 more of your periods$/);
});

test('an import that records a symptom only on the days when it came still shows its link', () => {
	const diary = diaryOf(UNEVEN);
	const checkIns = diary.checkIns
		.filter(({ period, symptoms }) => period || symptoms.length > 0)
		.map((each) => ({ ...each, tracked: each.symptoms.map(({ symptomId }) => symptomId) }));
	const [{ strength, sentence }] = findCyclePatterns({ ...diary, checkIns });
	assert.deepEqual(
		[strength, sentence],
		['steady', 'Migraine came in the five days before 6 of your 6 periods'],
	);
});

test('one thing logged two ways is told once, and bleeding is not linked to itself', () => {
	const diary = diaryOf(UNEVEN);
	const checkIns = diary.checkIns.map((each) =>
		each.period
			? { ...each, symptoms: [{ symptomId: 'own', severity: 1 }] }
			: { ...each, mood: each.symptoms.length > 0 ? 2 : 4 },
	);
	const symptomDefs = [
		{ id: 'migraine', name: 'Low mood' },
		{ id: 'own', name: 'Bleeding' },
	];
	assert.deepEqual(
		findCyclePatterns({ ...diary, checkIns, symptomDefs }).map(({ sentence }) => sentence),
		['Low mood came in the five days before 6 of your 6 periods'],
	);
});

test('there are no cycle patterns without cycles', () => {
	assert.deepEqual(findCyclePatterns({ today: TODAY }), []);
	assert.deepEqual(findCyclePatterns(diaryOf([])), []);
	assert.deepEqual(findCyclePatterns(diaryOf(UNEVEN, { user: POST })), []);
});

test('a link with progestogen days always says to keep to the prescription', () => {
	for (let seed = 1; seed <= 10; seed++) {
		const diary = withSequentialHrt(simulatedDiary(seed, { days: 180 }), seed, { link: PLANTED_CYCLE_LINK });
		assert.match(
			findCyclePatterns(diary)[0].sentence,
			/^Migraine came on \d+ of your \d+ progestogen days, and \d+ of \d+ other days\. Keep to your prescription, and tell your prescriber$/,
		);
	}
});

test('a planted link is steady in at least 80% of diaries, and nothing is in 95% of those without one', () => {
	const steadyCount = (options, link) =>
		Array.from({ length: 100 }, (_, seed) =>
			withPeriods(simulatedDiary(seed, { days: 180, ...options }), seed, { link }),
		).filter((diary) =>
			findCyclePatterns(diary).some(
				({ strength, itemId }) => strength === 'steady' && (!link || itemId === link.id),
			),
		).length;
	assert.ok(steadyCount({}, PLANTED_CYCLE_LINK) >= 80);
	assert.ok(steadyCount({ runs: 0.7 }) <= 5);
});

test('one odd cycle is no change, and two are', () => {
	const change = (lengths) => shown(diaryOf(lengths)).sentences[1];
	assert.equal(change([28, 27, 29, 28]), 'They have stayed much the same.');
	assert.equal(change([28, 28, 36, 28]), 'They show no lasting change so far.');
	assert.match(change([28, 36, 28, 28, 21]), /^More than once, they changed by a week/);
	assert.match(change([29, 28, 29, 25, 24, 25]), /^The last three were shorter/);
});

test('a long gap with unlogged days is counted only once she says that it hid no period', () => {
	const whole = diaryOf([28, 28, 70, 28]);
	const gappy = { ...whole, checkIns: whole.checkIns.filter(({ date }) => date < ago(80) || date > ago(70)) };
	assert.deepEqual(
		shown(gappy).cycles.map(({ isUnsure }) => isUnsure),
		[false, false, true, false],
	);
	assert.doesNotMatch(shown(gappy).sentences.join(' '), /two months|much the same/);
	for (const { sentences } of [shown(whole), shown(gappy, [ago(108)])])
		assert.equal(sentences[1], 'Once, two months or more passed between periods.');
});

test('guidance follows her age, gives no label, and is withheld where cycles say nothing', () => {
	const guidance = (user, treatments) =>
		shown(diaryOf(UNEVEN, { user: { ...PERI, birthYear: 1976, ...user }, treatments })).guidance;
	const byAge = [1990, 1986, 1983, 1976].map((birthYear) => guidance({ birthYear }));
	assert.deepEqual(
		byAge.map((text) => text.split(',')[0]),
		['Under 40', 'Under 40', 'From 40 to 45', 'Over 45'],
	);
	assert.doesNotMatch(
		[...byAge, ...shown(diaryOf(UNEVEN)).sentences].join(' '),
		/menopaus|transition|stage/i,
	);
	assert.equal(guidance({ birthYear: undefined }), null);
	for (const context of [
		'ablation',
		'pcos',
		'hormonalCoil',
		'pregnancy',
		'ovariesRemoved',
		'cancerTreatment',
	])
		assert.equal(guidance({ medicalContext: [context] }), null);
	for (const name of ['Oestrogel', 'Mirena', 'Zoladex']) assert.equal(guidance({}, [taking(name, 5)]), null);
	assert.equal(guidance({}, [taking('Vagifem', 5)]), byAge.at(-1));
});

test('a range for the next period appears only when such ranges would have held her past cycles', () => {
	const next = (lengths, changes) => shown(diaryOf(lengths, changes)).nextPeriod;
	const even = [28, 27, 29, 28, 30, 27];
	assert.deepEqual(next(even), { from: ago(10 - 25), to: ago(10 - 32) });
	for (const lengths of [
		[28, 28, 28],
		[...even, 38],
		[...UNEVEN, 30, 29],
	])
		assert.equal(next(lengths), null);
	assert.equal(next(even, { today: ago(-23) }), null);
	assert.equal(next(even, { user: { ...PERI, medicalContext: ['pregnancy'] } }), null);
});
