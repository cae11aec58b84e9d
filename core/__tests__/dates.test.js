import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
	addDays,
	addMonths,
	dateOfDay,
	daysBetween,
	isDate,
	localDate,
	localTime,
	monthOf,
	monthsIn,
	rangeOfMonth,
} from '../dates.js';
import { instantOf } from '../instantOf.js';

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

test('every zone’s date and time agree with Intl’s own', () => {
	const instants = fc.sample(fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2040, 0) }), {
		seed: 1,
		numRuns: 10,
	});
	for (const timeZone of [...Intl.supportedValuesOf('timeZone'), 'UTC', 'Etc/GMT+12', 'US/Eastern']) {
		// Swedish writes "2026-11-10 08:05".
		const { format } = new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
		for (const at of instants)
			assert.equal(`${localDate(at, timeZone)} ${localTime(at, timeZone)}`, format(at), timeZone);
	}
	assert.throws(() => localDate(0, 'Mars/Olympus'), RangeError);
	assert.throws(() => localDate('soon', 'UTC'), RangeError);
});

test('the machine’s own zone changes nothing', (t) => {
	const TZ = process.env.TZ;
	t.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
	const at = (...args) => new Date(instantOf(...args)).toISOString().slice(0, 16);
	for (const machineZone of ['UTC', 'America/Los_Angeles', 'Europe/London', 'Asia/Tokyo', 'Pacific/Apia']) {
		process.env.TZ = machineZone;
		// Times that come twice, and times that the clocks skip.
		assert.equal(at('2026-11-01', '01:30', 'America/New_York'), '2026-11-01T05:30');
		assert.equal(at('2026-10-25', '01:30', 'Europe/London'), '2026-10-25T00:30');
		assert.equal(at('2026-03-29', '01:30', 'Europe/London'), '2026-03-29T01:30');
		assert.equal(at('2026-09-06', '00:00', 'America/Santiago'), '2026-09-06T04:00');
		assert.equal(localTime('2026-03-08T02:30Z', 'UTC'), '02:30');
		// Samoa had no 30 December 2011.
		assert.equal(addMonths('2011-11-30', 1), '2011-12-30');
		assert.equal(addMonths('2028-03-31', -1), '2028-02-29');
		assert.deepEqual(monthsIn({ from: '2026-12-01', to: '2027-01-31' }), ['2026-12', '2027-01']);
		assert.deepEqual(monthsIn({ from: '2026-12-01', to: '2026-10-31' }), []);
	}
});

test('a zone keeps one formatter however it is spelled, and a fixed offset keeps none', (t) => {
	const { mock } = t.mock.method(Intl, 'DateTimeFormat');
	const spelled = (bits) =>
		[...'america/argentina/comodrivadavia']
			.map((letter, at) => ((bits >> at) & 1 ? letter.toUpperCase() : letter))
			.join('');
	for (let bits = 0; bits < 6000; bits += 1)
		assert.equal(localTime('2026-11-10T12:00Z', spelled(bits)), '09:00');
	assert.equal(mock.callCount(), 1);
	for (let minutes = 0; minutes < 1440; minutes += 1) {
		const time = new Date(minutes * 60_000).toISOString().slice(11, 16);
		assert.equal(localTime(0, `+${time}`), time);
		assert.equal(localTime(minutes * 60_000, `-${time.replace(':', '')}`), '00:00');
	}
	assert.equal(mock.callCount(), 1);
});
