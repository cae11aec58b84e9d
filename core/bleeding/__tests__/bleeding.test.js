import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn } from '../../../test/support/records.js';
import { rangeEnding } from '../../dates.js';
import { bleedFrom, daysEnding, TODAY } from '../../patterns/__tests__/diaries.js';
import { bleedingFigures, bleedingLines } from '../../reports/bleeding.js';
import { missingProfileFields } from '../../transfer/fillBlanks.js';
import { bleedPlanOn } from '../bleedingDays.js';
import { bleedsIn } from '../bleeds.js';
import { bleedingConcerns, sightingsOf } from '../concerns.js';
import { lastPeriodChange } from '../datedFacts.js';
import { readBleedingHistory } from '../readBleedingHistory.js';
import { hasTwelveMonthMark } from '../twelveMonths.js';
import { ago, bled, MARKED, PERI, POST, sequentialHrt, taking } from './support.js';

const diaryOf = (checkIns, user = PERI, treatments = []) => ({ checkIns, user, treatments, today: TODAY });

const concerns = (...diary) =>
	bleedingConcerns(diaryOf(...diary)).map(({ kind, level }) =>
		level === 'book' ? kind : `${kind}, ${level}`,
	);

const kinds = (...diary) => bleedsIn(diaryOf(...diary)).map(({ kind }) => kind);

function reportWords(...parts) {
	const diary = diaryOf(...parts);
	const content = {
		bleeding: bleedingFigures(diary, rangeEnding(TODAY, 90)),
		attention: bleedingConcerns(diary),
	};
	return bleedingLines(content, TODAY, (date) => date)
		.map(({ text }) => text)
		.join(' ');
}

/** A profile's times, from how many days ago she gave each answer. She set the app up 300 days ago. */
const said = (ages) => ({
	changedAt: Object.fromEntries(
		Object.entries({ timezone: 300, stage: 300, hasPeriods: 300, ...ages }).map(([key, age]) => [
			key,
			`${ago(age)}T12:00:00.000Z`,
		]),
	),
});

test('lists that are absent are empty, and a missing date is refused', () => {
	assert.deepEqual(bleedingConcerns({ today: TODAY }), []);
	assert.deepEqual(bleedingConcerns({ checkIns: bled(5), today: TODAY }), []);
	assert.throws(() => bleedingConcerns({ user: POST }), /real date/);
});

test('every gap is kept, with the cycle that began before the range, and spotting starts none', () => {
	const checkIns = [
		...[125, 97, 80, 0].flatMap((age) => bled(age, 1)),
		...bled(40, 1, 'spotting'),
		...bled(20, 1, 'heavy', { deleted: true }),
	];
	assert.equal(
		reportWords(checkIns),
		'Last period 2026-11-10, the day of this report. Bleeding on 3 days, none marked heavy. Spotting alone on 1 day. Cycle lengths, oldest first: 17 and 80 days.',
	);
});

test('a pause or a few unlogged days do not split a period, and three dry days do', () => {
	const on = { period: true };
	const countIn = (entries) => kinds(daysEnding(entries)).length;
	assert.deepEqual(
		[
			[on, {}, {}, on],
			[on, null, null, null, null, null, on],
			[on, {}, {}, {}, on],
		].map(countIn),
		[1, 1, 2],
	);
});

test('any number of forgotten periods join those that she logged, and come back from a backup', () => {
	const checkIns = ['2026-08-10', '2026-10-05', '2026-11-04'].flatMap((start) => bleedFrom(start));
	const user = {
		...PERI,
		lastPeriodDate: '2026-11-02',
		pastPeriods: ['2026-09-07', '2026-07-13', '2026-10-05'],
	};
	assert.deepEqual(
		bleedsIn(diaryOf(checkIns, user)).map(({ gap, loggedDays }) => `${gap} ${loggedDays}`),
		['null 0', '28 3', '28 0', '28 3', '28 3'],
	);
	assert.deepEqual(missingProfileFields({ pastPeriods: [ago(60)] }, { pastPeriods: [ago(30)] }), {
		pastPeriods: [ago(60), ago(30)],
	});
});

test('a later last period keeps the earlier one, unless it only corrects a slip', () => {
	const change = (age) =>
		lastPeriodChange({ lastPeriodDate: ago(320), ...said({ lastPeriodDate: age }) }, ago(100), TODAY);
	assert.deepEqual(change(300), { lastPeriodDate: ago(100), pastPeriods: [ago(320)] });
	assert.deepEqual(change(0), { lastPeriodDate: ago(100) });
});

test('any bleeding after menopause is a concern, unless it was expected or is long past', () => {
	const spotting = bled(0, 1, 'spotting');
	assert.deepEqual(concerns(spotting, POST), ['after_menopause']);
	assert.deepEqual(concerns(spotting, { stage: 'menopause', hasPeriods: false }), ['after_menopause']);
	assert.deepEqual(concerns(spotting, { stage: 'not_sure', hasPeriods: false }), ['after_periods_stopped']);
	assert.deepEqual(concerns(spotting, { ...PERI, hasPeriods: false, lastPeriodDate: ago(100) }), []);
	assert.deepEqual(concerns(spotting), []);
	assert.deepEqual(concerns(bled(6, 7, 'light', MARKED), POST), []);
	assert.deepEqual(concerns(bled(200), POST), []);
});

test('a mark covers its own days, and never a bleed of more than seven, or a second so soon', () => {
	const heavyLater = [...bled(10, 2, 'light', MARKED), ...bled(2, 1, 'heavy')];
	assert.deepEqual(concerns(heavyLater, POST), ['after_menopause', 'heavy_on_hrt']);
	assert.deepEqual(kinds(heavyLater, POST), ['withdrawal', 'unscheduled']);
	assert.match(reportWords(heavyLater, POST), /Bleeding on 3 days, 1 marked heavy, 2 marked as expected/);

	const runsOn = [...bled(24, 4, 'light', MARKED), ...bled(20, 21)];
	assert.deepEqual(concerns(runsOn, POST), ['after_menopause', 'prolonged']);
	assert.match(reportWords(runsOn, POST), /Bleeding on 25 days, none marked heavy, 4 marked as expected/);

	assert.deepEqual(concerns(bled(7, 8, 'light', MARKED), POST), ['after_menopause', 'prolonged']);
	assert.deepEqual(concerns(bled(7, 8, 'light', MARKED)), ['on_hrt', 'prolonged']);
	assert.deepEqual(concerns(bled(7, 8)), []);
	assert.deepEqual(
		concerns(
			[12, 2].flatMap((age) => bled(age, 2, 'light', MARKED)),
			POST,
		),
		['after_menopause'],
	);
});

test('a last period that her stage rules out is bleeding after menopause', () => {
	for (const stage of ['post_menopause', 'menopause'])
		assert.deepEqual(concerns([], { stage, hasPeriods: false, lastPeriodDate: ago(5) }), ['after_menopause']);
	assert.match(reportWords([], { ...POST, lastPeriodDate: ago(5) }), /Last bleed \(from memory\)/);
	assert.match(reportWords([], { ...POST, lastPeriodDate: ago(800) }), /Last period \(from memory\)/);

	const surgical = { stage: 'surgical', hasPeriods: false, lastPeriodDate: ago(20) };
	assert.deepEqual(concerns(bled(20), surgical), []);
	assert.deepEqual(concerns(bled(20), { ...surgical, ...said({ lastPeriodDate: 1 }) }), ['after_menopause']);
});

test('a hysterectomy covers the days from its date, or else from when she ticked it', () => {
	const periods = [100, 72].flatMap((age) => bled(age));
	const ticked = { ...PERI, medicalContext: ['hysterectomy'] };
	for (const user of [
		{ ...ticked, hysterectomyDate: ago(30) },
		ticked,
		{ ...ticked, ...said({ medicalContext: 10 }) },
		{ ...ticked, ...said({ 'medicalContext.hysterectomy': 10 }) },
		{ ...ticked, stage: 'surgical', hasPeriods: false, hysterectomyDate: ago(30) },
		{
			...ticked,
			stage: 'surgical',
			hasPeriods: false,
			...said({ stage: 10, hasPeriods: 10, medicalContext: 10 }),
		},
	]) {
		assert.deepEqual(
			[concerns(periods, user), kinds(periods, user)],
			[[], ['period', 'period']],
			JSON.stringify(user),
		);
		assert.deepEqual(concerns([...periods, ...bled(3, 1, 'light', MARKED)], user), ['after_hysterectomy']);
	}
	for (const inDoubt of [
		{ ...ticked, updatedAt: `${ago(200)}T12:00:00.000Z` },
		{ ...ticked, hasPeriods: false, ...said({ medicalContext: 10 }) },
	])
		assert.deepEqual(concerns(periods, inDoubt), ['after_hysterectomy']);
});

test('bleeding just before she ticks a hysterectomy brings the card, until she gives its date', () => {
	const ticked = { ...PERI, medicalContext: ['hysterectomy'], ...said({ medicalContext: 0 }) };
	const ended = {
		stage: 'surgical',
		hasPeriods: false,
		...said({ stage: 0, hasPeriods: 0, medicalContext: 0 }),
	};
	for (const user of [ticked, { ...ticked, ...ended }]) {
		assert.match(bleedingConcerns(diaryOf(bled(20), user))[0].finding, /may have followed a hysterectomy/);
		assert.deepEqual(concerns(bled(20), { ...user, hysterectomyDate: ago(10) }), []);
	}
});

test('the end of her periods covers the days after it, and a slip that she takes back hides nothing', () => {
	const periods = [128, 100].flatMap((age) => bled(age));
	for (const stage of ['menopause', 'surgical']) {
		const user = { stage, hasPeriods: false, lastPeriodDate: ago(310) };
		const ended = { ...user, ...said({ lastPeriodDate: 300, stage: 20, hasPeriods: 20 }) };
		assert.deepEqual(concerns(periods, ended), []);
		assert.deepEqual(concerns([...periods, ...bled(5)], ended), ['after_menopause']);
		for (const slip of [{ hasPeriods: 0 }, { stage: 0 }])
			assert.deepEqual(concerns(periods, { ...user, ...said({ lastPeriodDate: 300, ...slip }) }), [
				'after_menopause',
			]);
	}
	assert.deepEqual(concerns(periods, { ...POST, ...said({ stage: 0, hasPeriods: 0 }) }), ['after_menopause']);
});

test('bleeding after 12 months without a period is a concern at every stage, and so is what follows it', () => {
	const now = bleedFrom('2026-11-08');
	assert.deepEqual(concerns([...bleedFrom('2025-11-06'), ...now]), ['after_12_months']);
	assert.deepEqual(concerns([...bleedFrom('2025-11-07'), ...now]), []);
	assert.deepEqual(concerns(now, { ...PERI, lastPeriodDate: '2025-08-01' }), ['after_12_months']);
	assert.deepEqual(concerns([aCheckIn('2025-10-01'), ...bled(200, 1, 'spotting'), ...now]), [
		'after_12_months',
	]);
	const [{ finding, lastDate }] = bleedingConcerns(diaryOf([...bled(500), ...bled(60), ...now]));
	assert.deepEqual([finding, lastDate], ['Repeated bleeding after 12 months with none logged', TODAY]);
});

test('check-ins from before two years are read only across a break in her diary', async () => {
	const historyIn = (checkIns) =>
		readBleedingHistory(
			(_, { from, to }) => checkIns.filter(({ date }) => date >= from && date <= to),
			TODAY,
		);
	const withBreak = [...bled(800), ...bled(5)];
	assert.deepEqual(concerns(await historyIn(withBreak)), ['after_12_months']);
	assert.equal((await historyIn([aCheckIn(ago(700)), ...withBreak]))[0].date, ago(700));
});

test('heavy flow is a concern once it repeats, or at once on HRT', () => {
	assert.deepEqual(concerns([...bled(9, 2, 'heavy'), ...bled(150, 1, 'heavy')]), []);
	assert.deepEqual(concerns([...bled(9, 1, 'heavy'), ...bled(40, 1, 'heavy')]), ['repeated_heavy']);
	assert.deepEqual(concerns(bled(9, 3, 'heavy', MARKED)), ['repeated_heavy']);
	assert.deepEqual(concerns(bled(15, 1, 'heavy'), POST, sequentialHrt(100)), ['heavy_on_hrt']);
});

test('on sequential HRT a bleed at the end of a course is expected, and each is called what it is', () => {
	const hrt = sequentialHrt(100);
	const withdrawals = [71, 43, 15].flatMap((age) => bled(age, 4));
	const withSpotting = [...withdrawals, ...bled(28, 2, 'spotting')];
	for (const user of [PERI, POST]) {
		assert.deepEqual(concerns(withdrawals, user, hrt), []);
		assert.deepEqual(concerns(withSpotting, user, hrt), ['on_hrt, mention']);
		assert.deepEqual(concerns(bled(28, 2, 'light', MARKED), user, hrt), ['on_hrt, mention']);
		assert.deepEqual(concerns(bled(15, 8), user, hrt), ['on_hrt', 'prolonged']);
		assert.deepEqual(kinds(withSpotting, user, hrt), ['withdrawal', 'withdrawal', 'spotting', 'withdrawal']);
	}
	assert.equal(
		reportWords(withSpotting, PERI, hrt),
		'Last withdrawal bleed 2026-10-26, 15 days before this report. Bleeding on 14 days, none marked heavy, 12 of scheduled withdrawal bleeding. Unscheduled spotting on 2 days. Gaps between withdrawal bleeds, oldest first: 28 and 28 days.',
	);
	assert.deepEqual(
		[15, 28, 120].map((age) => bleedPlanOn(diaryOf([], PERI, hrt), ago(age))),
		['due', 'notDue', 'ask'],
	);
});

test('without a schedule her marks name the withdrawal bleeds', () => {
	const checkIns = [...[43, 15].flatMap((age) => bled(age, 4, 'light', MARKED)), ...bled(28, 1, 'spotting')];
	for (const treatments of [[], [taking('Evorel Sequi', 400)]]) {
		assert.deepEqual(concerns(checkIns, PERI, treatments), ['on_hrt']);
		assert.doesNotMatch(reportWords(checkIns, PERI, treatments), /period|cycle/i);
	}
});

test('bleeding on continuous HRT is common for six months, and for three after a change, but not after every change', () => {
	const withChanges = (...ages) =>
		concerns(bled(2, 1, 'spotting', MARKED), POST, [
			taking('Evorel Conti', ages[0], {
				doseChanges: ages.slice(1).map((age) => ({ date: ago(age), dose: `${age}` })),
			}),
		]);
	for (const ages of [[170], [700, 80], [200, 80]])
		assert.deepEqual(withChanges(...ages), ['on_hrt, mention']);
	for (const ages of [[190], [700, 100], [300, 200, 130, 60]])
		assert.deepEqual(withChanges(...ages), ['on_hrt']);
	const restarted = [taking('Evorel Conti', 600, { stopDate: ago(150) }), taking('Kliovance', 120)];
	assert.deepEqual(concerns(bled(2, 1), POST, restarted), ['on_hrt']);
	assert.deepEqual(concerns(bled(2, 1), POST, [taking('Mirena', 900), taking('Oestrogel', 120)]), [
		'on_hrt, mention',
	]);
});

test('oestrogen alone explains no bleeding, and on tamoxifen nothing does', () => {
	for (const name of ['Oestrogel', 'Vagifem'])
		assert.deepEqual(concerns(bled(2, 1), POST, [taking(name, 30)]), ['after_menopause']);
	const tamoxifen = [taking('Tamoxifen 20 mg', 30, { kind: 'medicine' })];
	assert.deepEqual(concerns(bled(2, 1, 'spotting', MARKED), PERI, tamoxifen), ['on_tamoxifen']);
	assert.deepEqual(concerns(bled(40), PERI, tamoxifen), []);
});

test('her mark is not heeded when nothing that she lists could bring a planned bleed', () => {
	const marked = bled(3, 2, 'light', MARKED);
	const stopped = (age) => [taking('Evorel Sequi', 400, { stopDate: ago(age) })];
	for (const treatments of [
		stopped(100),
		...['Oestrogel', 'Vagifem', 'Letrozole'].map((name) => [taking(name, 300)]),
	]) {
		assert.deepEqual(concerns(marked, POST, treatments), ['after_menopause']);
		assert.deepEqual(
			[POST, PERI].map((user) => bleedPlanOn(diaryOf([], user, treatments), TODAY)),
			['none', null],
		);
	}
	for (const treatments of [
		stopped(5),
		[taking('Oestrogel', 300), taking('Utrogestan', 300)],
		[taking('HRT', 300)],
	])
		assert.deepEqual(concerns(marked, POST, treatments), []);
});

test('a schedule does not explain a bleed after a logged year of none, or once her oestrogen has stopped', () => {
	const hrt = sequentialHrt(100 + 28 * 20);
	const user = { ...POST, lastPeriodDate: ago(900) };
	assert.deepEqual(concerns(bled(15), user, hrt), []);
	const afterAYear = [aCheckIn(ago(400)), ...bled(15)];
	assert.deepEqual(concerns(afterAYear, user, hrt), ['after_12_months']);
	assert.deepEqual(concerns(afterAYear, user, sequentialHrt(100)), []);
	const [oestrogen, progestogen] = hrt;
	assert.deepEqual(concerns(bled(15), user, [{ ...oestrogen, stopDate: ago(200) }, progestogen]), ['on_hrt']);
});

test('bleeding is never called common on a coil that is past its five years', () => {
	assert.deepEqual(concerns(bled(2, 1), POST, [taking('Mirena', 2400), taking('Oestrogel', 120)]), [
		'on_hrt',
	]);
});

test('a treatment without a start date counts from its first schedule, or else always', () => {
	const bare = sequentialHrt(100).map(({ name, kind, schedules }) => ({ name, kind, schedules }));
	assert.deepEqual(concerns(bled(15), POST, bare), []);
	assert.match(concerns(bled(28, 2, 'light', MARKED), PERI, bare).join(), /^on_hrt/);
	assert.deepEqual(concerns(bled(2), PERI, [{ name: 'Tamoxifen' }, { name: 'Mirena' }]), ['on_tamoxifen']);
});

test('more or heavier bleeding is news after she has put the card away', () => {
	const sightings = (checkIns) => sightingsOf(bleedingConcerns(diaryOf(checkIns, POST)));
	const spotting = bled(7, 1, 'spotting');
	for (const more of [
		[...spotting, ...bled(0, 1, 'heavy')],
		[...spotting, ...bled(20, 1)],
		bled(7, 1, 'heavy'),
	])
		assert.ok(sightings(more).some((sighting) => !sightings(spotting).includes(sighting)));
});

test('the 12-month mark comes after a whole year, and not where it would mislead', () => {
	const hasMark = (changes) => hasTwelveMonthMark({ ...diaryOf(bleedFrom('2025-11-08')), ...changes });
	const patch = taking('Patch', 1000);
	assert.equal(hasMark(), true);
	assert.equal(hasMark({ treatments: [{ ...patch, stopDate: '2025-01-01' }] }), true);
	for (const changes of [
		{ today: '2026-11-09' },
		{ checkIns: [] },
		{ checkIns: [...bleedFrom('2025-11-08'), ...bleedFrom('2026-04-01', ['spotting'])] },
		{ treatments: [patch] },
		{ user: { ...PERI, pastPeriods: [ago(100)] } },
		{ user: { ...PERI, medicalContext: ['hysterectomy'] } },
		{ user: { ...PERI, medicalContext: ['hormonalContraception'] } },
	])
		assert.equal(hasMark(changes), false, JSON.stringify(changes));
});
