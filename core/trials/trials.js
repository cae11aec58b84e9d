// A trial is two weeks without a flag or trigger.
import { addDays, daysBetween } from '../dates.js';
import { flagOn } from '../diary/flags.js';
import { phraseFor, spokenName } from '../patterns/phrases.js';

const TRIAL_DAYS = 14;

const DAYS_TO_SHOW_RESULT = 14;

/** A trial from today, or from tomorrow if today already had its flag. Two phones that start one make one record. */
export function newTrial(offer, today, todaysCheckIn) {
	const startDate = flagOn(todaysCheckIn, offer.flagId) ? addDays(today, 1) : today;
	return { id: `trial-${startDate}`, ...offer, startDate, putAway: false };
}

/**
 * Her trials as they stand on a date, newest first, as `{ record, without, lastDate, day, isOver }`. `day` is 1 on
 * the first day, and `without` is the flag's name for a sentence. One whose trigger she has removed is left out.
 */
export function trialsOn(date, trials, flags) {
	return trials
		.flatMap((record) => {
			const flag = flags.find(({ id }) => id === record.flagId);
			if (!flag) return [];
			const day = daysBetween(record.startDate, date) + 1;
			return {
				record,
				without: flag.isCustom ? spokenName(flag.name) : phraseFor({ id: flag.id }),
				lastDate: addDays(record.startDate, TRIAL_DAYS - 1),
				day,
				isOver: day > TRIAL_DAYS,
			};
		})
		.sort((a, b) => a.day - b.day);
}

/** Whether Today shows a trial: while it runs, and then until she has read its result. */
export const isCurrent = ({ record, day }) => !record.putAway && day <= TRIAL_DAYS + DAYS_TO_SHOW_RESULT;

/** "Day 3 of 14 without alcohol" */
export function progressInWords({ without, day, isOver }) {
	if (isOver) return `Your two weeks without ${without}`;
	return day < 1
		? `Two weeks without ${without}, from tomorrow`
		: `Day ${day} of ${TRIAL_DAYS} without ${without}`;
}
