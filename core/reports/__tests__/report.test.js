import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleDiary } from '../../../dev/sample-diary.js';
import { aCheckIn } from '../../../test/support/records.js';
import { aReport, daysAgo, fullestReport, REPORT_DAY, several } from '../../../test/support/reports.js';
import { addDays } from '../../dates.js';
import { findPatterns } from '../../patterns/findPatterns.js';
import { reportHtml } from '../html.js';
import { layOutReport } from '../layOut.js';
import { REPORT_LIMITS, REPORT_RANGES } from '../rules.js';

const pageOf = (diary, wishes) => layOutReport(aReport(diary, wishes), (date) => date);

const sectionOf = (page, title) => page.sections.find((section) => section.title.startsWith(title));

const linesOf = (page, title) =>
	sectionOf(page, title).lines.map(({ lead = '', text = '' }) => `${lead} ${text}`.trim());

const headlineOf = (checkIns) => linesOf(pageOf({ checkIns }), 'In brief').at(-1);

const daily = (count, fieldsAt = () => {}) => several(count, (age) => aCheckIn(daysAgo(age), fieldsAt(age)));

const felt = (symptomId, severity = 2) => ({ symptoms: [{ symptomId, severity }] });

test('every gap between periods is kept, however long or short', () => {
	const starts = ['2026-06-10', '2026-07-08', '2026-10-11', '2026-10-28'];
	const checkIns = starts.flatMap((start) =>
		several(3, (day) => aCheckIn(addDays(start, day), { period: true })),
	);
	assert.match(
		linesOf(pageOf({ checkIns }, { days: 30 }), 'Bleeding')[1],
		/oldest first: 28, 95 and 17 days/,
	);
	assert.deepEqual(linesOf(pageOf({ checkIns }, { purpose: 'other' }), 'Bleeding'), [
		'Last period 2026-10-28, 33 days before this report. Bleeding on 12 days, none marked heavy.',
		'Cycle lengths, oldest first: 28, 95 and 17 days.',
	]);
});

test('bleeding after menopause leads the page, even from before the range, and is not called a period', () => {
	const diary = { user: { stage: 'post_menopause' }, checkIns: daily(60, (age) => ({ period: age === 45 })) };
	const page = pageOf(diary, { days: 30, concern: 'Sleep', questions: ['Is this normal?'] });
	assert.deepEqual(
		page.sections.map(({ title }) => title),
		[
			'Needs attention',
			'In brief',
			'Treatments',
			'Bleeding',
			'Compared',
			'Week by week',
			'Steady patterns',
			'Questions worth asking',
		],
	);
	assert.match(linesOf(page, 'Bleeding')[0], / Last bleed 2026-10-16/);
	assert.match(linesOf(page, 'Questions').join(' '), /^Is this normal\? Does the bleeding/);
});

test('after surgery the page says that periods have ended, and how long ago in months or years', () => {
	const bleedingAfter = (lastPeriodDate) =>
		linesOf(
			pageOf({
				user: { stage: 'surgical', hasPeriods: false, lastPeriodDate },
				checkIns: daily(7, () => ({ period: false })),
			}),
			'Bleeding',
		);
	assert.deepEqual(bleedingAfter('2019-03-01'), [
		'No longer has periods. Last period (from memory) 2019-03-01, 7 years before this report. No bleeding logged in this range.',
	]);
	assert.match(bleedingAfter('2025-11-30')[0], / 12 months before/);
	assert.match(bleedingAfter('2025-12-01')[0], / 11 months before/);
});

test('bleeds that she expects on hormone therapy are not called periods', () => {
	const checkIns = daily(50, (age) => age % 28 < 2 && { period: true, bleedExpected: true });
	assert.deepEqual(linesOf(pageOf({ user: { stage: 'post_menopause' }, checkIns }), 'Bleeding'), [
		'No longer has periods. Last withdrawal bleed 2026-11-29, 1 day before this report. Bleeding on 4 days, none marked heavy, 4 marked as expected on hormone therapy.',
		'Gap between withdrawal bleeds: 28 days.',
	]);
});

test('after recent spotting, an old period is not given as her last bleed', () => {
	const checkIns = [
		aCheckIn(daysAgo(500), { period: true }),
		...daily(7, (age) => age === 2 && { period: true, flow: 'spotting' }),
	];
	assert.match(
		linesOf(pageOf({ checkIns }), 'Bleeding')[0],
		/^Last bleed other than spotting 2025-07-18, 16 months/,
	);
});

test('unlogged and untracked days count in no figure, and leave a gap in the strip', () => {
	const checkIns = daily(21, (age) => ({
		mood: null,
		tracked: age < 14 ? ['tiredness'] : [],
		...(age < 7 && felt('tiredness', age < 2 ? 3 : 1)),
	}));
	const page = pageOf({ checkIns }, { days: 30 });
	const [tiredness, , lowMood] = sectionOf(page, 'Week by week').rows;
	assert.equal(page.facts.at(-1), 'Logged 21 of 30 days');
	assert.deepEqual([tiredness.figure, tiredness.detail], ['7 of 14 days', '2 severe']);
	assert.deepEqual(
		tiredness.bars.filter(({ tone }) => tone === 'pale').map(({ height }) => height),
		[0.05, 1],
	);
	assert.deepEqual([lowMood.figure, lowMood.bars], ['Not recorded', []]);
});

test('a change is found in a diary begun late in the range, and none in a level one', () => {
	const eased = daily(40, (age) => age >= 20 && felt('night-sweats'));
	assert.equal(headlineOf(eased), 'Night sweats down from 20 of 20 days to 0 of 20 days.');
	const level = daily(40, (age) => age % 2 && felt('night-sweats'));
	assert.match(headlineOf(level), /^No clear change/);
});

test('treatments show the dose in force, current ones first, and none from outside the range', () => {
	const doseChanges = [
		{ date: daysAgo(-5), dose: '100 mcg' },
		{ date: daysAgo(10), dose: '50 mcg' },
	];
	const treatments = [
		{ name: 'Sage', kind: 'supplement', startDate: daysAgo(300), stopDate: daysAgo(200) },
		{ name: 'Gel', kind: 'hormone', startDate: daysAgo(300), stopDate: daysAgo(61) },
		{ name: 'Yoga', kind: 'other', startDate: daysAgo(-2) },
		{
			name: 'Patch',
			kind: 'hormone',
			dose: '25 mcg',
			startDate: daysAgo(60),
			stopDate: daysAgo(-9),
			doseChanges,
		},
	];
	assert.deepEqual(linesOf(pageOf({ checkIns: daily(7), treatments }), 'Treatments'), [
		'Patch: 50 mcg. Started 2026-10-01, dose changed 2026-11-20 (was: 25 mcg).',
		'Gel: Started 2026-02-03, stopped 2026-09-30.',
	]);
});

test('a full page drops doses before it drops the name of any treatment', () => {
	const dose = 'One tablet with breakfast and one at bedtime';
	const treatments = several(12, (index) => ({
		name: `Medicine ${index}`,
		kind: 'medicine',
		dose,
		startDate: daysAgo(index),
	}));
	const questions = several(5, (index) => `${index} ${'Is this normal? '.repeat(8)}`);
	const text = linesOf(pageOf({ ...sampleDiary(REPORT_DAY), treatments }, { questions }), 'Treatments').join(
		' ',
	);
	assert.equal(text.match(/Medicine/g).length, 12);
	assert.match(text, /Also: /);
});

test('only steady patterns appear, and no note', () => {
	const checkIns = daily(16, (age) => ({
		note: 'Private',
		...(age % 4 === 0 && { caffeine: true, mood: age ? 1 : 3 }),
		...(age === 1 && { mood: 1 }),
		...(age === 6 && { mood: 1 }),
	}));
	assert.deepEqual(
		findPatterns({ checkIns, today: REPORT_DAY }, 30).map(({ strength }) => strength),
		['early'],
	);
	assert.deepEqual(linesOf(pageOf({ checkIns }), 'Steady'), ['None found in the last 30 days.']);
	assert.doesNotMatch(JSON.stringify(aReport({ checkIns })), /Private/);
	assert.match(linesOf(pageOf(sampleDiary(REPORT_DAY)), 'Steady').join(), /nights.* after alcohol/);
});

test('suggested questions follow from her data', () => {
	const suggestedFor = (diary) => aReport({ checkIns: daily(7), ...diary }).content.suggestedQuestions.join();
	assert.doesNotMatch(suggestedFor({}), /hot flashes|sleep|history/);
	assert.match(suggestedFor({ checkIns: daily(7, () => felt('hot-flashes')) }), /hot flashes/);
	assert.match(suggestedFor({ user: { medicalContext: ['breastCancer'] } }), /^Which treatments are safe/);
	assert.doesNotMatch(suggestedFor({ user: { medicalContext: ['hysterectomy'] } }), /contraception/);
});

test('any diary gives a whole page, the same after being stored as JSON', () => {
	const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 });
	const day = fc.record({
		age: fc.nat(200),
		mood: rating,
		sleepQuality: rating,
		sleepHours: fc.option(fc.nat(14)),
		period: fc.option(fc.boolean()),
		tracked: fc.subarray(['tiredness', 'unknown']),
		symptoms: fc.subarray([...felt('tiredness').symptoms, ...felt('unknown').symptoms]),
	});
	const diaries = fc.uniqueArray(day, { selector: ({ age }) => age, maxLength: 120, size: 'max' });
	const property = fc.property(diaries, fc.constantFrom(...REPORT_RANGES), (logged, days) => {
		const report = aReport(
			{ checkIns: logged.map(({ age, ...fields }) => aCheckIn(daysAgo(age), fields)) },
			{ days },
		);
		const [fresh, stored] = [report, JSON.parse(JSON.stringify(report))].map((each) =>
			reportHtml(layOutReport(each, String), 'report'),
		);
		assert.equal(stored, fresh);
		assert.doesNotMatch(fresh, /NaN|undefined|null|Infinity|="-/);
	});
	fc.assert(property, { seed: 7, numRuns: 30 });
});

test('a month of the fullest reports stays under 5 MB', () => {
	const bytes = Buffer.byteLength(JSON.stringify(fullestReport('更')));
	assert.ok(bytes * REPORT_LIMITS.perMonth < 5 * 1024 * 1024, `${bytes} bytes each`);
});
