import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeWrongClock } from '../wrongClock.js';

const HOUR = 3_600_000;
const [DAY, YEAR] = [24 * HOUR, 365 * 24 * HOUR];

/** The phone was `measured` ahead at a pull at this time, and now reads `reads` past that pull. */
function told(time, { measured = 0, reads = measured, isUnreachable }) {
	const serverTime = Date.parse(`2026-11-10T${time}Z`);
	return describeWrongClock({
		now: serverTime + reads,
		timeZone: 'UTC',
		serverTime,
		clockError: measured,
		isUnreachable,
	});
}

test('a date that is a day or a year wrong is told, either way', () => {
	assert.deepEqual(
		[DAY - 900, -DAY, YEAR, -YEAR, -12 * HOUR].map((measured) => told('20:00', { measured })),
		['1 day ahead', '1 day behind', '1 year ahead', '1 year behind', '12 hours behind'].map(
			(by) => `It is about ${by}.`,
		),
	);
});

test('a small error is told only while it changes the date', () => {
	assert.equal(told('12:00', { measured: 2 * HOUR }), null);
	assert.equal(told('23:00', { measured: 2 * HOUR }), 'It is about 2 hours ahead.');
	assert.equal(told('23:59', { measured: HOUR / 12 }), null);
});

test('offline, a clock that is set back is told, and one that is put right is not', () => {
	assert.equal(told('12:00', { reads: -YEAR }), 'It is about 1 year behind.');
	assert.equal(told('12:00', { measured: DAY, reads: HOUR }), null);
});

test('a long silence is told only when the server cannot be reached', () => {
	assert.equal(told('12:00', { reads: YEAR }), null);
	assert.equal(told('12:00', { reads: 30 * DAY, isUnreachable: true }), null);
	assert.match(told('12:00', { reads: YEAR, isUnreachable: true }), /moved on 1 year/);
});
