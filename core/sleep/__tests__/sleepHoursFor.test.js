import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sleepHoursFor } from '../sleepHoursFor.js';

/** "09 23:00 - 10 06:30", as an interval in November 2026. */
function interval(text) {
	const [start, end] = text.split(' - ').map((time) => `2026-11-${time.replace(' ', 'T')}:00Z`);
	return { start, end };
}

const CASES = [
	['two sources of one night are merged', 7.5, '09 23:00 - 10 06:30', '09 23:10 - 10 06:20'],
	['a broken night is summed', 7, '09 22:30 - 10 02:30', '10 03:30 - 10 06:30'],
	['a long waking does not split the night', 5, '09 21:30 - 09 23:30', '10 04:00 - 10 07:00'],
	['going back to sleep in the morning counts', 8.5, '10 00:30 - 10 08:00', '10 09:00 - 10 10:00'],
	[
		'naps are left out',
		7,
		'09 19:00 - 09 20:00',
		'09 23:00 - 10 06:00',
		'10 10:00 - 10 11:00',
		'10 14:00 - 10 16:00',
	],
	['a long nap does not replace a short night', 2.5, '10 01:00 - 10 03:30', '10 13:00 - 10 17:00'],
	['a nap alone is no night', null, '10 14:00 - 10 15:30'],
	[
		'the nights on either side belong to other dates',
		null,
		'08 23:00 - 09 07:00',
		'10 19:30 - 10 23:50',
		'11 02:00 - 11 07:00',
	],
	['sleep after a night shift counts', 6.5, '10 03:00 - 10 03:20', '10 09:30 - 10 16:00'],
	['hours round to the nearest half', 7, '09 23:00 - 10 06:14'],
	['a quarter rounds up', 7.5, '09 23:00 - 10 06:15'],
	['hours stop at what a check-in can hold', 14, '09 19:00 - 10 11:00'],
	[
		'a backwards or unreadable interval is ignored',
		6,
		'10 00:00 - 10 06:00',
		'10 08:00 - 10 07:00',
		'10 99:00 - 10 07:00',
	],
	['nothing recorded is not zero', null],
];

for (const [name, hours, ...intervals] of CASES)
	test(name, () => assert.equal(sleepHoursFor('2026-11-10', intervals.map(interval), 'UTC'), hours));

test('a night belongs to the date on which she woke, in her own zone', () => {
	const night = [interval('09 10:00 - 09 17:30')];
	assert.equal(sleepHoursFor('2026-11-10', night, 'Pacific/Auckland'), 7.5);
	assert.equal(sleepHoursFor('2026-11-09', night, 'Pacific/Auckland'), null);
});

test('a night on which the clocks go back has its extra hour', () => {
	const night = [{ start: '2026-10-24T23:00:00+02:00', end: '2026-10-25T07:00:00+01:00' }];
	assert.equal(sleepHoursFor('2026-10-25', night, 'Europe/Berlin'), 9);
});

test('any intervals of one night, in any order, give the minutes that at least one of them covers', () => {
	const minute = fc.integer({ min: 0, max: 8 * 60 });
	const instant = (minutes) => new Date(Date.UTC(2026, 10, 10, 0, minutes)).toISOString();
	fc.assert(
		fc.property(fc.array(fc.tuple(minute, minute)), (pairs) => {
			const covered = new Set(
				pairs.flatMap(([from, to]) => Array.from({ length: to - from }, (_, index) => from + index)),
			);
			const sessions = pairs.map(([from, to]) => ({ start: instant(from), end: instant(to) }));
			assert.equal(sleepHoursFor('2026-11-10', sessions, 'UTC') ?? 0, Math.round(covered.size / 30) / 2);
		}),
		{ seed: 5 },
	);
});
