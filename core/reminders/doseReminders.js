import { addDays } from '../dates.js';
import { instantOf } from '../instantOf.js';
import { DAYS_OF_NOTICE } from '../treatments/checks.js';
import { byDueTime, dosesOf } from '../treatments/doses.js';
import { listed } from '../words.js';

// Past the second change of a 90-day ring.
const DAYS_SEARCHED = 200;

/** The doses in a range that she wants a reminder for, and has yet to take or skip. */
export const dosesToRemind = (treatments, records, range) =>
	treatments
		.filter(({ remind }) => remind)
		.flatMap((treatment) => dosesOf(treatment, records, range))
		.filter(({ record }) => !record)
		.sort(byDueTime);

function textFor(treatments) {
	const names = treatments.filter(({ remindByName }) => remindByName).map(({ name }) => name);
	const others = treatments.length - names.length;
	if (names.length > 0) return `Time for ${listed(others > 0 ? [...names, `${others} more`] : names)}.`;
	return others > 1 ? `${others} things on your list are due.` : 'Something on your list is due.';
}

/** Her next `most` dose reminders, soonest first. Doses due at one time share one, and a snooze moves it. */
export function doseReminders({ treatments = [], doses = [], snoozes = [] }, clock, most) {
	const { today, timeZone, earliest } = clock;
	const waiting = snoozes.filter(({ until }) => until >= earliest);
	const from = [today, ...waiting.map(({ date }) => date)].sort()[0];

	const times = new Map();
	for (const dose of dosesToRemind(treatments, doses, { from, to: addDays(today, DAYS_SEARCHED) })) {
		const { date, time, treatment } = dose;
		if (!times.has(date + time)) times.set(date + time, { date, time, due: [] });
		times.get(date + time).due.push(treatment);
	}

	const reminders = [];
	for (const { date, time, due } of times.values()) {
		const snooze = waiting.findLast((each) => each.date === date && each.time === time);
		const at = snooze?.until ?? instantOf(date, time, timeZone);
		if (at >= earliest) reminders.push({ kind: 'dose', date, key: time, at, text: textFor(due) });
		if (reminders.length === most) break;
	}
	return reminders.sort((a, b) => a.at - b.at);
}

/** When to remind her to reorder, or to book a check, for the treatments whose reminders she has turned on. */
export function treatmentDates({ treatments, supplies, checks }) {
	const isWanted = ({ treatment }) => (treatment ? [treatment] : treatments).some(({ remind }) => remind);
	const dates = {
		reorder: supplies.filter(isWanted).map(({ reorderOn }) => reorderOn),
		check: checks.filter(isWanted).map(({ kind, date }) => addDays(date, -DAYS_OF_NOTICE[kind])),
	};
	return Object.entries(dates).flatMap(([kind, list]) =>
		[...new Set(list)].filter(Boolean).map((date) => ({ kind, date, time: '10:00' })),
	);
}
