import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, daysBetween } from '../../dates.js';
import { writeBackup } from '../../transfer/backup.js';
import { planImport } from '../../transfer/planImport.js';
import { readDiaryFile } from '../../transfer/readDiaryFile.js';
import { finish } from '../../transfer/steps.js';
import { doseTotals } from '../doses.js';
import { doseTitle } from '../doseWords.js';
import { daysBehindDoses, dueToday } from '../dueToday.js';
import { dosesDue } from '../schedules.js';
import { daysBehindSupplies, suppliesOf } from '../supply.js';
import { CAPSULES, PATCH, scheduled, ticked } from './regimen.js';

const listAt = (moment, treatment, records = []) => {
	const [today, time] = moment.split(' ');
	const { from, to } = daysBehindDoses(today, [treatment]);
	const loaded = records.filter(({ date }) => date >= from && date <= to);
	return dueToday([treatment], loaded, { today, time });
};
const shownAt = (...given) =>
	listAt(...given).map(({ date, record }) => `${date.slice(5)} ${record?.status ?? 'due'}`);

test('the 10th’s 23:00 dose, ticked at 00:20, belongs to the 10th, and the 11th’s is still due', () => {
	const late = scheduled('Gabapentin', { times: ['23:00'] });
	assert.deepEqual(shownAt('2026-11-11 00:20', late), ['11-10 due', '11-11 due']);
	const records = [ticked(late, '2026-11-10', { takenOn: '2026-11-11' })];
	assert.deepEqual(shownAt('2026-11-11 00:21', late, records), ['11-10 taken', '11-11 due']);
	assert.deepEqual(shownAt('2026-11-11 08:00', late), ['11-11 due']);
});

test('the 11th’s 00:30 dose can be ticked on the evening of the 10th, and is then not due again', () => {
	const bedtime = scheduled('Gabapentin', { times: ['00:30'] });
	assert.deepEqual(shownAt('2026-11-10 17:00', bedtime), ['11-10 due']);
	assert.deepEqual(shownAt('2026-11-10 23:00', bedtime), ['11-11 due']);
	const records = [ticked(bedtime, '2026-11-11', { takenOn: '2026-11-10' })];
	assert.deepEqual(shownAt('2026-11-10 23:51', bedtime, records), ['11-11 taken']);
	assert.deepEqual(shownAt('2026-11-11 00:31', bedtime, records), ['11-11 taken']);

	const stocked = [counted(bedtime, 5)];
	const supplyWith = (ticks) => suppliesOf(stocked, ticks, '2026-11-10')[0];
	assert.equal(daysBehindSupplies(stocked, '2026-11-10').to, '2026-11-11');
	assert.deepEqual([supplyWith(records).left, supplyWith(records).runsOutOn], [4, supplyWith([]).runsOutOn]);
});

test('a dose in the small hours shows six hours ahead, and a morning’s never does', () => {
	const early = scheduled('Gabapentin', { from: '2026-11-11', times: ['04:00', '05:00'] });
	const timesAt = (time) => listAt(`2026-11-10 ${time}`, early).map((dose) => dose.time);
	assert.deepEqual(['21:00', '22:00', '23:59'].map(timesAt), [[], ['04:00'], ['04:00']]);
});

test('the last 00:30 dose of a course is not offered again at the next bedtime, though a patch is', () => {
	const course = { from: '2026-11-01', rhythm: 'cycle', length: 28, first: 1, last: 14, times: ['00:30'] };
	const capsules = scheduled('Utrogestan', course);
	assert.deepEqual(shownAt('2026-11-14 09:00', capsules), ['11-14 due']);
	assert.deepEqual(shownAt('2026-11-14 23:00', capsules), []);
	const patch = scheduled('Evorel', { rhythm: 'weekdays', weekdays: [6], times: ['00:30'] });
	assert.deepEqual(shownAt('2026-11-14 23:00', patch), ['11-14 due']);
});

test('a backup that is restored before midnight keeps tonight’s dose', () => {
	const doses = ['2026-11-11', '2026-11-12'].map((date) => ticked(CAPSULES, date, { time: '00:30' }));
	const backup = finish(writeBackup({ user: {}, doses }, { now: Date.parse('2026-11-10T23:55:00Z') }));
	const restored = readDiaryFile(backup, { today: '2026-11-10' });
	assert.deepEqual(
		restored.doses.map(({ date }) => date),
		['2026-11-11'],
	);
});

test('a late injection is no longer due once she has logged another', () => {
	const injection = scheduled('Zoladex', { from: '2026-11-01', rhythm: 'every', length: 28 });
	for (const date of ['2026-11-01', '2026-11-10', '2026-11-24'])
		assert.deepEqual(shownAt('2026-11-25 12:00', injection, [ticked(injection, date, { extra: true })]), []);
	assert.deepEqual(shownAt('2026-11-25 12:00', injection, [ticked(PATCH, '2026-11-10', { extra: true })]), [
		'11-01 due',
	]);
});

test('each of last night’s doses waits until morning', () => {
	const thrice = scheduled('Gabapentin', { times: ['08:00', '20:00', '23:00'] });
	const carried = listAt('2026-11-11 00:20', thrice).filter(({ date }) => date === '2026-11-10');
	assert.deepEqual(
		carried.map(({ time }) => time),
		['20:00', '23:00'],
	);
});

test('an injection had a few days early is not due again, and a patch that came off moves nothing', () => {
	const injection = scheduled('Zoladex', { rhythm: 'every', length: 28 });
	const after = (date) => shownAt('2026-11-29 12:00', injection, [ticked(injection, date, { extra: true })]);
	assert.deepEqual([after('2026-11-26'), after('2026-11-16')], [[], ['11-29 due']]);
	assert.deepEqual(shownAt('2026-11-12 09:00', PATCH, [ticked(PATCH, '2026-11-11', { extra: true })]), [
		'11-12 due',
	]);
});

test('a ring that is weeks late stays on Today until she changes it', () => {
	const ring = scheduled('Estring', { rhythm: 'every', length: 90 });
	assert.deepEqual(shownAt('2027-03-01 12:00', ring), ['01-30 due']);
	assert.deepEqual(shownAt('2027-03-01 12:00', ring, [ticked(ring, '2027-01-30')]), []);
	assert.ok(daysBehindDoses('2027-03-01', [ring]).from <= '2027-01-30');
});

test('on any rhythm, an injection stays until the next is due, unless she had it on time or early', () => {
	for (const rhythm of [
		{ rhythm: 'monthly', first: 5, last: 5 },
		{ rhythm: 'monthly', first: 31, last: 31 },
		{ rhythm: 'cycle', length: 84, first: 1, last: 1 },
		{ rhythm: 'every', length: 28 },
	]) {
		const injection = scheduled('Zoladex', rhythm);
		const [due, next] = dosesDue(injection, { from: '2027-01-01', to: '2027-12-31' }).map(({ date }) => date);
		const ways = [[], [ticked(injection, due)], [ticked(injection, addDays(due, -7), { extra: true })]];
		for (let day = addDays(due, 1); day < next; day = addDays(day, 1))
			assert.deepEqual(
				ways.map((records) => shownAt(`${day} 12:00`, injection, records)),
				[[`${due.slice(5)} due`], [], []],
			);
	}
});

test('a range that is not two real dates is refused', () => {
	for (const range of [undefined, { from: '2026-11-01' }, { from: '2026-11-1', to: '2026-11-30' }])
		assert.throws(() => dosesDue(PATCH, range), /real dates/);
});

test('nothing is due or unrecorded before a schedule starts, or before she set it up', () => {
	const nextWeek = scheduled('Gel', { from: '2026-11-17' });
	const range = { from: '2026-11-01', to: '2026-11-10' };
	assert.deepEqual([shownAt('2026-11-10 12:00', nextWeek), doseTotals(nextWeek, [], range).due], [[], 0]);
	const justAdded = { ...PATCH, scheduledOn: '2026-11-10' };
	assert.deepEqual([shownAt('2026-11-10 12:00', justAdded), doseTotals(justAdded, [], range).due], [[], 0]);
});

test('days off are not counted, an unticked dose is not recorded, and tonight’s waits', () => {
	const records = [ticked(CAPSULES, '2026-11-01'), ticked(CAPSULES, '2026-11-02', { status: 'skipped' })];
	assert.deepEqual(doseTotals(CAPSULES, records, { from: '2026-11-01', to: '2026-11-29' }, '2026-11-29'), {
		due: 14,
		taken: 1,
		skipped: 1,
		notRecorded: 12,
		extra: 0,
	});
});

test('a patch changed a day late stays Monday’s, and the next is on Thursday', () => {
	assert.deepEqual(shownAt('2026-11-10 09:00', PATCH), ['11-09 due']);
	const records = [ticked(PATCH, '2026-11-09', { takenOn: '2026-11-10' })];
	assert.deepEqual(
		['10', '11', '12'].map((day) => shownAt(`2026-11-${day} 09:00`, PATCH, records)),
		[['11-09 taken'], [], ['11-12 due']],
	);
	assert.deepEqual(shownAt('2026-11-12 09:00', PATCH), ['11-12 due']);
});

test('moving a dose from 08:00 to 21:00 keeps earlier ticks, and this morning’s is not due again', () => {
	const morning = scheduled('Gel', { times: ['08:00'] });
	const records = ['08', '09', '10'].map((day) => ticked(morning, `2026-11-${day}`));
	const moved = {
		...morning,
		schedules: [...morning.schedules, { from: '2026-11-10', rhythm: 'daily', times: ['21:00'] }],
	};
	const range = { from: '2026-11-01', to: '2026-11-10' };
	assert.deepEqual(doseTotals(moved, records, range), doseTotals(morning, records, range));
	assert.deepEqual(shownAt('2026-11-10 20:00', moved, records), ['11-10 taken']);
});

test('a dose says where it is in its course or pack', () => {
	const sequi = scheduled('Evorel Sequi', PATCH.schedules[0]);
	const titleOn = (treatment, day) => doseTitle({ treatment, date: `2026-11-${day}` });
	assert.deepEqual(
		[
			titleOn(CAPSULES, '09'),
			titleOn(PATCH, '09'),
			titleOn(scheduled('Femoston'), '30'),
			titleOn(sequi, '16'),
		],
		[
			'Progesterone, night 9 of 14',
			'Change your patch',
			'Femoston, day 2 of 28',
			'Change your patch, week 3 of 4',
		],
	);
});

test('a suggested site has rested for a week, and her own round is followed', () => {
	const own = ['leftThigh', 'rightBelly', 'rightThigh', 'leftBelly'];
	for (const first of [[], own]) {
		const records = [];
		for (const { date } of dosesDue(PATCH, { from: '2026-11-01', to: '2027-01-31' })) {
			const site = first[records.length] ?? listAt(`${date} 09:00`, PATCH, records)[0].site;
			const lastUse = records.findLastIndex((record) => record.site === site);
			if (lastUse >= 0) assert.ok(daysBetween(records[lastUse + 1].date, date) >= 7);
			records.push(ticked(PATCH, date, { site }));
		}
		assert.equal(new Set(records.map(({ site }) => site)).size, 4);
	}
});

const counted = (treatment, count, perDose = 1) => ({
	...treatment,
	supply: { count, perDose, countedOn: '2026-11-10', countedAt: '2026-11-10T12:00:00.000Z' },
});

test('a supply lasts through days off, and is to be reordered ten days before it ends', () => {
	const [{ runsOutOn, reorderOn, isLow }] = suppliesOf([counted(CAPSULES, 12, 2)], [], '2026-11-10');
	assert.deepEqual([runsOutOn, reorderOn, isLow], ['2026-11-30', '2026-11-20', false]);
});

test('she is told to reorder in time though she has stopped ticking', () => {
	const [{ left, notRecorded, runsOutOn, isLow }] = suppliesOf(
		[counted(scheduled('Femoston'), 28)],
		[],
		'2026-12-01',
	);
	assert.deepEqual([left, notRecorded, runsOutOn, isLow], [28, 20, '2026-12-09', true]);
});

test('a skipped dose, and one filled in from before the count, leave the supply alone', () => {
	const records = [
		ticked(CAPSULES, '2026-11-08', { tickedAt: '2026-11-11T09:00:00.000Z' }),
		ticked(CAPSULES, '2026-11-10', { status: 'skipped' }),
		ticked(CAPSULES, '2026-11-11'),
	];
	assert.equal(suppliesOf([counted(CAPSULES, 30)], records, '2026-11-11')[0].left, 29);
});

test('a count from years ago is dropped, so that no years of doses are read', () => {
	const treatments = [counted(CAPSULES, 30)];
	assert.deepEqual(suppliesOf(treatments, [], '2036-11-10'), []);
	assert.deepEqual(daysBehindSupplies(treatments, '2036-11-10'), daysBehindDoses('2036-11-10'));
});

test('restored doses join a treatment that she has typed in again', () => {
	const hers = { ...PATCH, id: 'typed-again' };
	const doses = ['02', '05'].map((day) => ticked(PATCH, `2026-11-${day}`));
	const file = { checkIns: [], episodes: [], treatments: [PATCH], doses };
	const { additions } = planImport(file, {
		user: {},
		treatments: [hers],
		doses: [ticked(hers, '2026-11-05')],
	});
	assert.deepEqual([additions.treatments, additions.doses], [[], [ticked(hers, '2026-11-02')]]);
});
