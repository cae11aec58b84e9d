import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, localTime } from '../../dates.js';
import { CAPSULES, PATCH, scheduled, ticked } from '../../treatments/__tests__/regimen.js';
import { dosesDue } from '../../treatments/schedules.js';
import { MOST_WAITING, planNotifications } from '../planNotifications.js';

function plan(now, treatments, wishes) {
	const reminded = treatments.map((treatment) => ({ remind: true, ...treatment }));
	return planNotifications({ now: Date.parse(now), timeZone: 'UTC', treatments: reminded, ...wishes })
		.upcoming;
}

const ofKind = (wanted, notifications) => notifications.filter(({ kind }) => kind === wanted);
const timesOf = (notifications, count) =>
	notifications.slice(0, count).map(({ at }) => new Date(at).toISOString().slice(5, 16));

test('14 days on and 14 off are reminded through a break with the app closed, beside check-ins', () => {
	const dates = ofKind('dose', plan('2026-11-01T09:00Z', [CAPSULES], { reminderTime: '20:00' })).map(
		({ date }) => date,
	);
	assert.deepEqual(
		[0, 13, 14, 27].map((index) => dates[index]),
		['2026-11-01', '2026-11-14', '2026-11-29', '2026-12-12'],
	);
});

test('two medicines at 21:00 share a reminder, which names only what she asks for and has not taken', () => {
	const tablet = scheduled('Gabapentin');
	const named = [CAPSULES, tablet].map((treatment) => ({ ...treatment, remindByName: true }));
	const textFor = (treatments, doses) => plan('2026-11-10T20:30Z', treatments, { doses })[0].text;
	assert.deepEqual(
		[
			textFor([CAPSULES, tablet]),
			textFor([named[0], tablet]),
			textFor(named, [ticked(CAPSULES, '2026-11-10')]),
		],
		['2 things on your list are due.', 'Time for Progesterone and 1 more.', 'Time for Gabapentin.'],
	);
	assert.deepEqual(plan('2026-11-10T20:30Z', [{ ...tablet, remind: false }]), []);
});

test('a snooze brings a reminder back, past midnight too, unless she takes the dose first', () => {
	const late = scheduled('Gabapentin', { times: ['23:45'] });
	const snoozes = [{ date: '2026-11-10', time: '23:45', until: Date.parse('2026-11-11T00:45Z') }];
	assert.deepEqual(timesOf(plan('2026-11-11T00:05Z', [late], { snoozes }), 2), [
		'11-11T00:45',
		'11-11T23:45',
	]);
	const doses = [ticked(late, '2026-11-10')];
	assert.deepEqual(timesOf(plan('2026-11-11T00:05Z', [late], { snoozes, doses }), 1), ['11-11T23:45']);
});

test('a dose has one reminder when the clocks skip its time or show it twice', () => {
	const early = [scheduled('Tablet', { from: '2026-10-01', times: ['02:30'] })];
	const berlin = { timeZone: 'Europe/Berlin' };
	assert.deepEqual(timesOf(plan('2027-03-26T12:00Z', early, berlin), 3), [
		'03-27T01:30',
		'03-28T01:30',
		'03-29T00:30',
	]);
	assert.deepEqual(timesOf(plan('2026-10-23T12:00Z', early, berlin), 3), [
		'10-24T00:30',
		'10-25T00:30',
		'10-26T01:30',
	]);
});

test('after a flight, reminders follow her new clock, and a day lived twice asks for no second dose', () => {
	const timeZone = 'America/Los_Angeles';
	const [next] = plan('2026-11-10T22:00Z', [CAPSULES], { timeZone, doses: [ticked(CAPSULES, '2026-11-10')] });
	assert.deepEqual([next.date, localTime(next.at, timeZone)], ['2026-11-11', '21:00']);
});

test('a ring is reminded 90 days ahead, and a course that ends needs no warning', () => {
	const ring = scheduled('Estring', { rhythm: 'every', length: 90 });
	assert.deepEqual(timesOf(ofKind('dose', plan('2026-11-02T09:00Z', [ring], { reminderTime: '20:00' }))), [
		'01-30T21:00',
	]);
	assert.deepEqual(
		ofKind('running_out', plan('2026-11-02T09:00Z', [{ ...PATCH, stopDate: '2026-12-01' }])),
		[],
	);
});

test('whatever she takes, the plan fits iOS, skips no dose, keeps her other reminders and warns in time', () => {
	const someTimes = fc.subarray(['07:00', '08:00', '12:00', '18:00', '21:00', '22:30'], { minLength: 1 });
	const fits = fc.property(
		fc.array(someTimes, { minLength: 1, maxLength: 5 }),
		fc.nat(8),
		(lists, appointments) => {
			const treatments = lists.map((times, index) => scheduled(`Medicine ${index}`, { times }));
			const dated = Array.from({ length: appointments }, (_, index) => ({
				kind: 'appointment',
				date: addDays('2026-12-01', 30 * index),
				time: '09:00',
			}));
			const all = plan('2026-11-10T06:00Z', treatments, { reminderTime: '20:00', dated });
			const doses = ofKind('dose', all);
			const due = treatments.flatMap((each) => dosesDue(each, { from: '2026-11-10', to: '2027-02-01' }));

			assert.equal(all.length, MOST_WAITING);
			assert.deepEqual(
				doses.map(({ date, key }) => date + key),
				[...new Set(due.map(({ date, time }) => date + time))].sort().slice(0, doses.length),
			);
			assert.deepEqual(
				[ofKind('appointment', all).length, ofKind('reminder', all).length],
				[appointments, 14],
			);
			assert.ok(ofKind('running_out', all)[0].at < doses.at(-1).at);
		},
	);
	fc.assert(fits, { seed: 17, numRuns: 25 });
});
