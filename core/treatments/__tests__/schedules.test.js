import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { aTreatment } from '../../../test/support/records.js';
import { addDays } from '../../dates.js';
import { dosesDue } from '../../index.js';
import { parseRecord } from '../../schemas/parseRecord.js';
import { writeCalendarFile } from '../calendarFile.js';
import { CAPSULES, scheduled } from './regimen.js';

// Far from UTC, with clock changes, so that any sum in local time shows.
process.env.TZ = 'America/Los_Angeles';

const daysDue = (treatment, from, to) =>
	dosesDue(treatment, { from, to })
		.map(({ date }) => date.slice(5))
		.join(' ');

for (const [name, schedule, to, days] of [
	['daily, as the clocks go back', { from: '2026-10-31' }, '2026-11-02', '10-31 11-01 11-02'],
	['daily, over a leap day', { from: '2028-02-28' }, '2028-03-01', '02-28 02-29 03-01'],
	['twice a week', { rhythm: 'weekdays', weekdays: [4, 7] }, '2026-11-12', '11-01 11-05 11-08 11-12'],
	[
		'alternate days, over a leap day',
		{ from: '2028-02-27', rhythm: 'every', length: 2 },
		'2028-03-03',
		'02-27 02-29 03-02',
	],
	['a 90-day ring', { rhythm: 'every', length: 90 }, '2027-05-01', '11-01 01-30 04-30'],
	['an injection every 12 weeks', { rhythm: 'every', length: 84 }, '2027-05-01', '11-01 01-24 04-18'],
	[
		'a cycle that began earlier',
		{ rhythm: 'cycle', length: 28, first: 15, last: 17, dayOne: '2026-10-17' },
		'2026-11-30',
		'11-01 11-02 11-28 11-29 11-30',
	],
	[
		'calendar months',
		{ from: '2028-01-30', rhythm: 'monthly', first: 29, last: 31 },
		'2028-03-29',
		'01-30 01-31 02-29 03-29',
	],
	['as needed', { rhythm: 'asNeeded', times: [] }, '2027-11-01', ''],
	['a later version’s rhythm', { rhythm: 'lunar' }, '2027-11-01', ''],
]) {
	test(`what is due: ${name}`, () => {
		const { record } = parseRecord('treatments', scheduled('Medicine', schedule));
		assert.equal(daysDue(record, '2026-01-01', to), days);
	});
}

test('loading gives way to upkeep, and the stop date is the last day', () => {
	const upkeep = { from: '2026-11-04', rhythm: 'weekdays', weekdays: [1, 4], times: ['21:00'] };
	const schedules = [...scheduled('Vagifem').schedules, upkeep];
	const treatment = aTreatment('Vagifem', { schedules, stopDate: '2026-11-09' });
	assert.equal(daysDue(treatment, '2026-10-01', '2026-12-31'), '11-01 11-02 11-03 11-05 11-09');
});

for (const [schedule, reason] of [
	[{ rhythm: 'cycle', length: 28, first: 15, last: 30 }, 'There is no day 30 in a cycle of 28 days.'],
	[{ rhythm: 'cycle', length: 28, first: 15, last: 2 }, 'The last day cannot come before day 15.'],
	[{ rhythm: 'cycle', length: 28 }, 'Say which day is the first one on.'],
	[{ rhythm: 'monthly', first: 20, last: 32 }, 'There is no day 32 in a month.'],
	[{ rhythm: 'every' }, 'Say after how many days it repeats.'],
	[{ rhythm: 'every', length: 0 }, 'The number of days must be a whole number from 1 to 4400.'],
	[{ rhythm: 'weekdays', weekdays: [] }, 'Choose at least one weekday.'],
	[{ rhythm: 'weekdays', weekdays: [0] }, 'A weekday must be a whole number from 1 to 7.'],
	[{ times: [] }, 'Give at least one time of day.'],
	[{ times: ['24:00'] }, 'Write a time as HH:mm.'],
	[{ times: ['08:00', '08:00'] }, 'Two doses cannot be at the same time.'],
]) {
	test(`a schedule is refused: ${reason}`, () =>
		assert.deepEqual(parseRecord('treatments', scheduled('Medicine', schedule)), { reason }));
}

const upTo = (max) => fc.integer({ min: 1, max });
const aDate = fc.nat(200).map((days) => addDays('2027-10-01', days));
const sorted = (...numbers) => fc.tuple(...numbers).map((list) => list.sort((a, b) => a - b));

const aRhythm = fc.oneof(
	fc.constantFrom({ rhythm: 'daily' }, { rhythm: 'asNeeded' }),
	fc.uniqueArray(upTo(7), { minLength: 1 }).map((weekdays) => ({ rhythm: 'weekdays', weekdays })),
	upTo(90).map((length) => ({ rhythm: 'every', length })),
	fc
		.tuple(sorted(upTo(35), upTo(35), upTo(35)), fc.option(aDate, { nil: undefined }))
		.map(([[first, last, length], dayOne]) => ({ rhythm: 'cycle', first, last, length, dayOne })),
	sorted(upTo(31), upTo(31)).map(([first, last]) => ({ rhythm: 'monthly', first, last })),
);
const aSchedule = fc
	.tuple(aDate, aRhythm, fc.shuffledSubarray(['00:00', '02:30', '23:59'], { minLength: 1 }))
	.map(([from, rhythm, times]) => ({ from, ...rhythm, times }));
const anyTreatment = fc
	.tuple(
		fc.uniqueArray(aSchedule, { selector: ({ from }) => from, minLength: 1, maxLength: 3 }),
		fc.option(aDate, { freq: 2 }),
	)
	.map(([list, stopDate]) =>
		aTreatment('Medicine', { schedules: list.sort((a, b) => a.from.localeCompare(b.from)), stopDate }),
	);

/** Walks through the calendar a day at a time, counting on its fingers. */
function countByHand({ schedules, stopDate }, range) {
	const doses = [];
	let [schedule, count] = [];
	for (const day = new Date('2027-09-30'); day <= new Date(range.to); day.setUTCDate(day.getUTCDate() + 1)) {
		const date = day.toISOString().slice(0, 10);
		const starting = schedules.find(({ from }) => from === date);
		if (starting) [schedule, count] = [starting, (day - new Date(starting.dayOne ?? date)) / 86_400_000];
		if (!schedule || (stopDate && date > stopDate)) continue;

		const { rhythm, weekdays, length, first, last } = schedule;
		count += 1;
		while (count > length) count -= length;
		while (count < 1) count += length;
		const isDue = {
			daily: true,
			weekdays: weekdays?.includes(day.getUTCDay() || 7),
			every: count === 1,
			cycle: count >= first && count <= last,
			monthly: day.getUTCDate() >= first && day.getUTCDate() <= last,
		}[rhythm];
		if (isDue && date >= range.from) doses.push(...schedule.times.toSorted().map((time) => ({ date, time })));
	}
	return doses;
}

test('dosesDue agrees with a day-by-day count, for any schedules and range', () => {
	const agrees = fc.property(anyTreatment, aDate, fc.nat(150), (treatment, from, days) => {
		const range = { from, to: addDays(from, days) };
		assert.deepEqual(dosesDue(treatment, range), countByHand(treatment, range));
	});
	fc.assert(agrees, { seed: 17, numRuns: 500 });
});

function dosesInCalendar(text, to) {
	return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').flatMap((event) => {
		const [starts, found] = [new ICAL.Event(event).iterator(), []];
		for (let start = starts.next(); start && String(start) <= `${to}T24`; start = starts.next())
			found.push(String(start));
		return found;
	});
}

test('another library reads the same doses from the calendar file, in floating time', () => {
	const agrees = fc.property(anyTreatment, aDate, (treatment, today) => {
		const range = { from: today, to: addDays(today, 120) };
		const text = writeCalendarFile([treatment], { now: 0, today }, { namesMedicines: false });
		const due = dosesDue(treatment, range).map(({ date, time }) => `${date}T${time}:00`);
		assert.deepEqual(dosesInCalendar(text, range.to).sort(), due);
	});
	fc.assert(agrees, { seed: 17, numRuns: 60 });
});

test('the calendar file names a medicine only when she asks, and her text stays text', () => {
	const name = 'Progesterone; 2,\r\nEND:VEVENT';
	const write = (namesMedicines) =>
		writeCalendarFile([{ ...CAPSULES, name }], { now: 0, today: '2026-11-01' }, { namesMedicines });
	assert.doesNotMatch(write(false), /progesterone/i);
	const event = new ICAL.Component(ICAL.parse(write(true))).getFirstSubcomponent('vevent');
	assert.equal(event.getFirstPropertyValue('summary'), name.replace('\r', ''));
});
