import ical from 'ical-generator';
import { addDays, dayNumber } from '../dates.js';
import { doseId } from './doses.js';
import { isCoil } from './hormones.js';
import { dosesDue, stretchesOf } from './schedules.js';

const NO_END = '2199-12-31';
const MINUTES_LONG = 10;

// Every day of the month comes at least once in this many.
const TWO_MONTHS = 62;

const periodOf = ({ rhythm, length }) => ({ daily: 1, weekdays: 7, every: length, cycle: length })[rhythm];

/** One repeating event for each dose in a schedule's first round, which is all that calendars can be relied on for. */
function seriesOf(treatment, { schedule, from, to }) {
	const period = periodOf(schedule);
	const series = new Map();
	const until = to === NO_END ? addDays(from, period ?? TWO_MONTHS) : to;
	for (const { date, time } of dosesDue(treatment, { from, to: until })) {
		const key = `${period ? dayNumber(date) % period : date.slice(8)} ${time}`;
		if (!series.has(key)) series.set(key, { date, time, count: 0 });
		series.get(key).count += 1;
	}
	const rule = period ? { freq: 'DAILY', interval: period } : { freq: 'MONTHLY' };
	return [...series.values()].map(({ count, ...first }) => ({
		...first,
		repeating: to === NO_END ? rule : { ...rule, count },
	}));
}

/** Her schedules from today on, as an iCalendar file. Its times float, so they follow her own clock. */
export function writeCalendarFile(treatments, { now, today }, { namesMedicines }) {
	const events = treatments
		.filter((treatment) => !isCoil(treatment))
		.flatMap((treatment) =>
			stretchesOf(treatment, { from: today, to: NO_END })
				.flatMap((stretch) => seriesOf(treatment, stretch))
				.map(({ repeating, ...first }) => {
					const start = Date.parse(`${first.date}T${first.time}Z`);
					return {
						id: `${doseId(treatment.id, first)}@evenkeel`,
						summary: namesMedicines ? treatment.name : 'Evenkeel reminder',
						start: new Date(start),
						end: new Date(start + MINUTES_LONG * 60_000),
						stamp: new Date(now),
						floating: true,
						class: 'PRIVATE',
						transparency: 'TRANSPARENT',
						alarms: [{ type: 'display', triggerBefore: 1 }],
						repeating,
					};
				}),
		);
	return ical({ name: 'Evenkeel', prodId: '//Evenkeel//Schedule//EN', events }).toString();
}
