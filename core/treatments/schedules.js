import { addDays, dateOfDay, dayNumber, daysBetween, isDate, monthOf, rangeOfMonth } from '../dates.js';

const wrapped = (number, length) => ((number % length) + length) % length;

/** 1 for Monday to 7 for Sunday. The 1st of January 1970 was a Thursday. */
export const weekdayOf = (date) => wrapped(dayNumber(date) + 3, 7) + 1;

/** A date's place in a schedule's cycle or calendar month, from 1. */
export const dayOfCycle = ({ rhythm, from, dayOne, length }, date) =>
	rhythm === 'monthly' ? Number(date.slice(8)) : wrapped(daysBetween(dayOne ?? from, date), length) + 1;

function isDayOn(schedule, date) {
	const day = dayOfCycle(schedule, date);
	return day >= schedule.first && day <= schedule.last;
}

const RULES = new Map([
	['daily', () => true],
	['weekdays', ({ weekdays }, date) => weekdays.includes(weekdayOf(date))],
	['every', ({ from, length }, date) => daysBetween(from, date) % length === 0],
	['cycle', isDayOn],
	['monthly', isDayOn],
]);

/** The schedule that holds on a date, if one does. */
export const scheduleOn = ({ schedules, stopDate }, date) =>
	stopDate && date > stopDate ? undefined : schedules?.findLast(({ from }) => from <= date);

/** Each `{ schedule, from, to }` that holds for some of a range. */
export function stretchesOf({ schedules, stopDate }, range) {
	return (schedules ?? [])
		.map((schedule, index) => {
			const next = schedules[index + 1];
			const ends = [range.to, stopDate, next && addDays(next.from, -1)];
			return { schedule, from: [range.from, schedule.from].sort()[1], to: ends.filter(Boolean).sort()[0] };
		})
		.filter(({ from, to }) => from <= to);
}

/** `dosesDue`, one at a time, for a caller that wants only the first few of a long range. */
export function* eachDoseDue(treatment, range) {
	for (const { schedule, from, to } of stretchesOf(treatment, range)) {
		const isDue = RULES.get(schedule.rhythm);
		if (!isDue) continue;
		const times = [...schedule.times].sort();
		for (let day = dayNumber(from), last = dayNumber(to); day <= last; day += 1) {
			const date = dateOfDay(day);
			if (isDue(schedule, date)) for (const time of times) yield { date, time };
		}
	}
}

/** `{ date, time }` for each dose in a range of dates, in order. Times are on her own clock, wherever she is. */
export function dosesDue(treatment, range) {
	if (!isDate(range?.from) || !isDate(range.to))
		throw new RangeError('A range needs real dates for from and to, written YYYY-MM-DD.');
	return [...eachDoseDue(treatment, range)];
}

/** The first date on which a dose is due, from a date through some `days` later. */
export const nextDueOn = (treatment, from, days = 366) =>
	eachDoseDue(treatment, { from, to: addDays(from, days) }).next().value?.date;

/** The most days from one dose to the next, where that can be over a week. Otherwise 0. */
export function longestGap({ rhythm, length, first, last } = {}) {
	if (rhythm === 'every') return length;
	if (rhythm === 'cycle') return length - (last - first);
	// February has no 30th, so that day can be two months away.
	return rhythm === 'monthly' ? (first > 28 ? 62 : 31) - (last - first) : 0;
}

/** The run of days on that holds a date, as `{ from, to }`, if the schedule goes on and off. */
export function courseOn(schedule, date) {
	if (!['cycle', 'monthly'].includes(schedule.rhythm) || !isDayOn(schedule, date)) return undefined;
	const day = dayOfCycle(schedule, date);
	const ends = [addDays(date, schedule.last - day)];
	if (schedule.rhythm === 'monthly') ends.push(rangeOfMonth(monthOf(date)).to);
	return { from: addDays(date, schedule.first - day), to: ends.sort()[0] };
}
