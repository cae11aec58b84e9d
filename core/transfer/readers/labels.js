import { addDays, daysBetween } from '../../dates.js';
import { LIMITS } from '../../limits.js';
import { capitalised } from '../../words.js';
import { wordsOfCode } from '../plainWords.js';

export const NOT_TRACKED = 'Evenkeel does not track this.';
export const NOT_READ = 'Evenkeel does not read this part of the file.';
export const UNREADABLE = 'The entry is not in the form that this app writes.';
export const TIME_IN_BED = 'Where the file does not say how long you slept, sleep is your time in bed.';

export const LONGEST_PERIOD_DAYS = 90;

/** "breast_tenderness" or "TenderBreasts" as a name that she would write. */
export const nameOfCode = (code) => capitalised(wordsOfCode(code));

/** `hours` is undefined when the file's value was no length of sleep. */
export function recordSleep(draft, date, hours) {
	if (hours === undefined) draft.skip(date, `Sleep must be 0 to ${LIMITS.sleepHours} hours.`);
	else draft.addSleep(date, hours);
}

/** Bleeding on each day from `start` to `end`. */
export function recordPeriod(draft, start, end) {
	const length = daysBetween(start, end) + 1;
	if (length < 1 || length > LONGEST_PERIOD_DAYS)
		draft.skip(`${start} to ${end}`, `A period must last 1 to ${LONGEST_PERIOD_DAYS} days.`);
	else for (let day = 0; day < length; day += 1) draft.set(addDays(start, day), 'period', true);
}

export const splitLabels = (text) =>
	text
		.split('|')
		.map((label) => label.trim())
		.filter(Boolean);
