import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn } from '../../../test/support/records.js';
import { rangeEnding } from '../../dates.js';
import { bleedFrom, daysEnding, TODAY } from '../../patterns/__tests__/diaries.js';
import { bleedingConcerns } from '../concerns.js';
import { bleedingFigures, bleedsIn } from '../periods.js';
import { hasTwelveMonthMark } from '../twelveMonths.js';

const PERI = { stage: 'perimenopause', hasPeriods: true };
const POST = { stage: 'post_menopause', hasPeriods: false };

const concerns = (checkIns, user = PERI) =>
	bleedingConcerns({ checkIns, user, today: TODAY }).map(({ kind }) => kind);

test('every gap is kept: 28, 95 and 17 days, and spotting starts no cycle', () => {
	const periods = ['2026-10-28', '2026-06-10', '2026-10-11', '2026-07-08'].flatMap((start) =>
		bleedFrom(start),
	);
	const checkIns = [
		...periods,
		...bleedFrom('2026-08-20', ['spotting']),
		...bleedFrom('2026-09-10', ['heavy'], { deleted: true }),
	];
	const figures = bleedingFigures({ checkIns, user: PERI }, rangeEnding('2026-11-30', 180));
	assert.deepEqual(
		[figures.cycleLengths, figures.daysSinceLastPeriod, figures.heavyDays],
		[[28, 95, 17], 33, 0],
	);
});

test('a pause or a few unlogged days do not split a period, and three dry days do', () => {
	const on = { period: true };
	const countIn = (entries) => bleedsIn(daysEnding(entries)).length;
	assert.deepEqual(
		[
			[on, {}, {}, on],
			[on, null, null, null, null, on],
			[on, {}, {}, {}, on],
		].map(countIn),
		[1, 1, 2],
	);
});

test('the date that she remembered joins the period that she then logged', () => {
	const [{ periodStart, loggedDays }, ...others] = bleedsIn(bleedFrom('2026-11-03'), '2026-11-01');
	assert.deepEqual([periodStart, loggedDays, others], ['2026-11-01', 3, []]);
});

test('any bleeding after menopause is a concern, unless it was expected or is long past', () => {
	const spotting = bleedFrom(TODAY, ['spotting']);
	assert.deepEqual(concerns(spotting, POST), ['after_menopause']);
	assert.deepEqual(concerns(spotting, { stage: 'menopause', hasPeriods: false }), ['after_menopause']);
	assert.deepEqual(concerns(spotting), []);
	assert.deepEqual(concerns(bleedFrom(TODAY, ['light'], { bleedExpected: true }), POST), []);
	assert.deepEqual(concerns(bleedFrom('2025-06-01'), POST), []);
	assert.deepEqual(
		concerns(bleedFrom('2026-09-01'), { stage: 'surgical', lastPeriodDate: '2026-09-01' }),
		[],
	);
});

test('bleeding after 12 months without any is a concern at every stage', () => {
	const now = bleedFrom('2026-11-08');
	assert.deepEqual(concerns([...bleedFrom('2025-11-06'), ...now]), ['after_12_months']);
	assert.deepEqual(concerns([...bleedFrom('2025-11-07'), ...now]), []);
	assert.deepEqual(concerns(now, { ...PERI, lastPeriodDate: '2025-08-01' }), ['after_12_months']);
	assert.deepEqual(concerns([aCheckIn('2025-10-01'), ...now]), ['after_12_months']);
});

test('heavy flow is a concern once it repeats, even when the bleed was expected', () => {
	const twoDays = bleedFrom('2026-11-01', ['heavy', 'heavy', 'light']);
	assert.deepEqual(concerns(twoDays), []);
	assert.deepEqual(concerns([...twoDays, ...bleedFrom('2026-05-01', ['heavy'])]), []);
	assert.deepEqual(concerns([...bleedFrom('2026-11-01', ['heavy']), ...bleedFrom('2026-10-01', ['heavy'])]), [
		'repeated_heavy',
	]);
	assert.deepEqual(concerns(bleedFrom('2026-11-01', ['heavy', 'heavy', 'heavy'], { bleedExpected: true })), [
		'repeated_heavy',
	]);
});

test('the 12-month mark comes after a whole year, and not where it would mislead', () => {
	const hasMark = (changes) =>
		hasTwelveMonthMark({
			checkIns: bleedFrom('2025-11-08'),
			user: PERI,
			treatments: [],
			today: TODAY,
			...changes,
		});
	const patch = { kind: 'hormone', startDate: '2024-01-01' };
	assert.equal(hasMark(), true);
	assert.equal(hasMark({ treatments: [{ ...patch, stopDate: '2025-01-01' }] }), true);
	for (const changes of [
		{ today: '2026-11-09' },
		{ checkIns: [] },
		{ checkIns: [...bleedFrom('2025-11-08'), ...bleedFrom('2026-04-01', ['spotting'])] },
		{ treatments: [patch] },
		{ user: { ...PERI, medicalContext: ['hysterectomy'] } },
		{ user: { ...PERI, medicalContext: ['hormonalContraception'] } },
	])
		assert.equal(hasMark(changes), false, JSON.stringify(changes));
});
