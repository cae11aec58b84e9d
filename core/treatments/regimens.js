import { addDays, daysBetween } from '../dates.js';
import { doseOn, isTakenOn, treatmentEvents } from './events.js';
import { turnOn } from './turns.js';

// A sequential progestogen starts on day 15, and nothing shorter than this can be judged alone.
const DAYS_TOGETHER = 14;

// A treatment's stop is its last day, so the change comes on the next.
const firstDayOf = ({ type, date }) => (type === 'stop' ? addDays(date, 1) : date);

/**
 * Everything that she took, as stretches of time, oldest first. Changes within two weeks of a first one are one change.
 * `events` began the stretch. `items` are empty while she took nothing.
 * @returns {{ from: string, to: string, events: object[], items: { treatment: object, dose: string | null }[] }[]}
 */
export function regimensOf(treatments, today) {
	const all = treatmentEvents(treatments, { from: '', to: today });
	const dates = [...new Set(all.map(firstDayOf))].filter((date) => date <= today).sort();

	const groups = [];
	for (const from of dates) {
		const events = all.filter((event) => firstDayOf(event) === from);
		const group = groups.at(-1);
		// Building up to a first dose is part of starting, but a second change of mind is a new regimen.
		const undoes = ({ type, treatment }) =>
			group.events.some((each) => each.treatment === treatment && (type === 'stop' || each.type !== 'start'));
		if (group && daysBetween(group.from, from) <= DAYS_TOGETHER && !events.some(undoes))
			group.events.push(...events);
		else groups.push({ from, events });
	}

	return groups.map((group, index) => {
		const to = groups[index + 1] ? addDays(groups[index + 1].from, -1) : today;
		const items = treatments
			.filter((treatment) => isTakenOn(treatment, to))
			.map((treatment) => ({ treatment, dose: doseOn(treatment, to) }));
		return { ...group, to, items };
	});
}

/** Each regimen as a turn for `compareAround`, newest first, so that things started together get one verdict. */
export function turnsOfRegimens(treatments, today) {
	const regimens = regimensOf(treatments, today);
	const turns = regimens.map(({ from, to, events, items }, index) =>
		turnOn({
			type: events.every(({ type }) => type === events[0].type) ? events[0].type : 'mixed',
			date: from,
			previousDate: regimens[index - 1]?.from,
			lastDate: to,
			isOver: to < today,
			treatmentIds: events.map(({ treatment }) => treatment.id),
			events,
			items,
		}),
	);
	return turns.reverse();
}
