// A turn is a day on which something changed, such as a dose, with the weeks to compare on each side of it.
import { addDays, rangeEnding } from '../dates.js';
import { doseChangesOf, isOngoing } from './events.js';

export const DAYS_EACH_SIDE = 42;

const notBefore = ({ from, to }, first) => ({ from: first > from ? first : from, to });

/**
 * A `date` to compare around: up to six weeks `before` it, back to `previousDate` at most, and up to the latest six
 * weeks `since`, through `lastDate`. It `isOver` if what began then has ended. `treatmentIds` are the treatments that
 * it is about, and any other that changed meanwhile is named in a caveat. A `focusId` is always told.
 */
export const turnOn = ({ date, previousDate, lastDate, isOver = false, treatmentIds = [], ...rest }) => ({
	...rest,
	date,
	isOver,
	treatmentIds,
	before: notBefore(rangeEnding(addDays(date, -1), DAYS_EACH_SIDE), previousDate),
	since: notBefore(rangeEnding(lastDate, DAYS_EACH_SIDE), date),
});

/** A treatment's start, set against her latest weeks on it, and then each dose against the one before it. */
export function turnsOf(treatment, today) {
	const { id, startDate, stopDate } = treatment;
	const isOver = !isOngoing(treatment, today);
	const whole = { lastDate: isOver ? stopDate : today, isOver, treatmentIds: [id] };
	const dates = [...new Set(doseChangesOf(treatment).map(({ date }) => date))].filter(
		(date) => date > startDate && date <= whole.lastDate,
	);
	const changes = dates.map((date, index) => {
		const next = dates[index + 1];
		const ending = next && { lastDate: addDays(next, -1), isOver: true };
		return turnOn({
			type: 'doseChange',
			date,
			previousDate: dates[index - 1] ?? startDate,
			...whole,
			...ending,
		});
	});
	return [turnOn({ type: 'start', date: startDate, ...whole }), ...changes];
}
