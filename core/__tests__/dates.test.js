import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
	addDays,
	dateOfDay,
	daysBetween,
	isDate,
	localDate,
	monthOf,
	monthsIn,
	rangeOfMonth,
} from '../dates.js';

const anyDate = fc.integer({ min: 0, max: 40_000 }).map(dateOfDay);

test('one instant falls on different dates in different zones', () => {
	assert.equal(localDate('2026-11-11T02:30:00Z', 'America/Los_Angeles'), '2026-11-10');
	assert.equal(localDate('2026-11-09T19:00:00Z', 'Pacific/Auckland'), '2026-11-10');
	assert.equal(localDate('2026-11-09T18:30:00Z', 'Asia/Kolkata'), '2026-11-10');
});

test('only real dates are dates', () => {
	assert.deepEqual(['2028-02-29', '2027-02-29', '2026-13-01', '2026-1-1', '', undefined].map(isDate), [
		true,
		false,
		false,
		false,
		false,
		false,
	]);
});

test('the months of a range cover it without a gap', () => {
	const coversRange = fc.property(anyDate, fc.nat(800), (from, length) => {
		const to = addDays(from, length);
		const months = monthsIn({ from, to });
		assert.equal(daysBetween(from, to), length);
		assert.deepEqual([months[0], months.at(-1)], [monthOf(from), monthOf(to)]);
		months
			.slice(1)
			.forEach((month, index) =>
				assert.equal(rangeOfMonth(month).from, addDays(rangeOfMonth(months[index]).to, 1)),
			);
	});
	fc.assert(coversRange, { seed: 1 });
});
