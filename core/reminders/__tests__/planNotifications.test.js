import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, localDate, localTime } from '../../dates.js';
import { DAYS_PLANNED } from '../dailyReminders.js';
import { planNotifications } from '../planNotifications.js';

const plan = (now, wishes) =>
	planNotifications({ now: Date.parse(now), timeZone: 'UTC', reminderTime: '20:00', ...wishes });

const first = (count, { upcoming }) =>
	upcoming.slice(0, count).map(({ at, kind }) => `${new Date(at).toISOString().slice(5, 16)} ${kind}`);

test('a time that the clocks skip, or show twice, gives one reminder that day', () => {
	const berlin = { timeZone: 'Europe/Berlin', reminderTime: '02:30' };
	assert.deepEqual(first(3, plan('2027-03-26T12:00Z', berlin)), [
		'03-27T01:30 reminder',
		'03-28T01:30 reminder',
		'03-29T00:30 reminder',
	]);
	assert.deepEqual(first(3, plan('2026-10-23T12:00Z', berlin)), [
		'10-24T00:30 reminder',
		'10-25T00:30 reminder',
		'10-26T01:30 reminder',
	]);
	assert.deepEqual(first(1, plan('2026-10-25T01:00Z', berlin)), ['10-26T01:30 reminder']);
});

test('the reminder keeps its local time when the clocks change, with the app unopened', () => {
	const timeZone = 'Europe/Stockholm';
	const { upcoming } = plan('2027-03-27T08:00Z', { timeZone });
	assert.deepEqual(
		upcoming.map(({ at }) => localTime(at, timeZone)),
		Array(DAYS_PLANNED).fill('20:00'),
	);
});

test('a day that has had its reminder gets no second one when she moves the time later', () => {
	const morning = plan('2026-11-10T09:00Z');
	const moved = plan('2026-11-10T20:30Z', { reminderTime: '21:30', earlier: morning.upcoming });
	const again = plan('2026-11-10T20:40Z', {
		reminderTime: '22:00',
		earlier: [...moved.sent, ...moved.upcoming],
	});
	assert.deepEqual(
		[...first(1, moved), ...first(1, again)],
		['11-11T21:30 reminder', '11-11T22:00 reminder'],
	);
});

test('a heads-up is sent once, even after she has checked in, and never after its day', () => {
	const wishes = { checkedInOn: '2026-11-10', headsUpOn: '2026-11-11' };
	const early = plan('2026-11-10T09:00Z', wishes);
	assert.deepEqual(first(2, early), ['11-10T20:00 heads_up', '11-11T20:00 reminder']);
	assert.deepEqual(first(1, plan('2026-11-10T21:00Z', { ...wishes, earlier: early.upcoming })), [
		'11-11T20:00 reminder',
	]);
	assert.deepEqual(first(1, plan('2026-11-10T21:00Z', wishes)), ['11-11T20:00 heads_up']);
	assert.deepEqual(first(1, plan('2026-11-11T21:00Z', wishes)), ['11-12T20:00 reminder']);
});

test('at any time in any zone, each coming day has exactly one notification, in the future', () => {
	const wishes = fc.record({
		now: fc.integer({ min: 0, max: 1_000_000 }).map((minutes) => Date.UTC(2026, 0, 1, 0, minutes)),
		timeZone: fc.constantFrom(
			'America/Los_Angeles',
			'America/Santiago',
			'Europe/Berlin',
			'Asia/Kathmandu',
			'Australia/Lord_Howe',
			'Pacific/Kiritimati',
		),
		reminderTime: fc.constantFrom('00:00', '00:30', '02:15', '08:00', '23:59'),
	});
	fc.assert(
		fc.property(wishes, (given) => {
			const { upcoming } = planNotifications(given);
			assert.ok(upcoming.length >= DAYS_PLANNED - 1 && upcoming[0].at > given.now);
			upcoming.forEach(({ at }, day) =>
				assert.equal(localDate(at, given.timeZone), addDays(upcoming[0].date, day)),
			);
		}),
		{ seed: 5 },
	);
});
