import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, localDate } from '../../dates.js';
import { nextLocalMidnight } from '../allowance.js';

test('the allowance resets at the first instant of her next day, in any zone', () => {
	const zones = fc.constantFrom(
		'UTC',
		'America/Los_Angeles',
		'America/Santiago',
		'Asia/Kathmandu',
		'Australia/Lord_Howe',
		'Pacific/Kiritimati',
	);
	const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
	fc.assert(
		fc.property(instants, zones, (now, zone) => {
			const reset = Date.parse(nextLocalMidnight(now, zone));
			const today = localDate(now, zone);
			assert.deepEqual([localDate(reset - 1, zone), localDate(reset, zone)], [today, addDays(today, 1)]);
		}),
		{ seed: 6 },
	);
});

test('a 25-hour day resets at its real end', () => {
	assert.equal(
		nextLocalMidnight(Date.parse('2026-10-24T22:00:00Z'), 'Europe/Berlin'),
		'2026-10-25T23:00:00.000Z',
	);
});
