import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { RHYTHMS } from '../treatments/vocabulary.js';
import { dateField, openChoiceField, scaleField } from './fields.js';

const LONGEST_MONTH = 31;

export const clockField = z.iso.time({ precision: -1, error: 'Write a time as HH:mm.' });

const hasRepeats = (list) => new Set(list).size < list.length;

function checkDays({ rhythm, length, first, last }, refuse) {
	if (!first) return refuse('first', 'Say which day is the first one on.');
	if (!last) return refuse('last', 'Say which day is the last one on.');
	const [days, span] =
		rhythm === 'cycle' ? [length, `a cycle of ${length} days`] : [LONGEST_MONTH, 'a month'];
	if (first > days) refuse('first', `There is no day ${first} in ${span}.`);
	else if (last > days) refuse('last', `There is no day ${last} in ${span}.`);
	else if (first > last) refuse('last', `The last day cannot come before day ${first}.`);
}

function checkRhythm(schedule, context) {
	const { rhythm, times = [], weekdays = [], length } = schedule;
	const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
	if (!Object.hasOwn(RHYTHMS, rhythm) || rhythm === 'asNeeded') return;

	if (rhythm === 'weekdays' && weekdays.length === 0) refuse('weekdays', 'Choose at least one weekday.');
	if (['every', 'cycle'].includes(rhythm) && !length) refuse('length', 'Say after how many days it repeats.');
	else if (['cycle', 'monthly'].includes(rhythm)) checkDays(schedule, refuse);
	if (times.length === 0) refuse('times', 'Give at least one time of day.');
	if (hasRepeats(times)) refuse('times', 'Two doses cannot be at the same time.');
}

export const scheduleSchema = z
	.looseObject({
		from: dateField,
		rhythm: openChoiceField('A rhythm', RHYTHMS),
		times: z
			.array(clockField, 'Give the times as a list.')
			.max(LIMITS.dosesPerDay, `A day can have up to ${LIMITS.dosesPerDay} doses.`)
			.optional(),
		weekdays: z
			.array(scaleField('A weekday', 7), 'Give the weekdays as a list.')
			.max(7, 'A week has 7 days.')
			.optional(),
		length: scaleField('The number of days', LIMITS.daysBetweenDoses).optional(),
		first: scaleField('The first day', LIMITS.daysBetweenDoses).optional(),
		last: scaleField('The last day', LIMITS.daysBetweenDoses).optional(),
		dayOne: dateField.nullish(),
	})
	.superRefine(checkRhythm);

export const schedulesField = z
	.array(scheduleSchema, 'Give the schedules as a list.')
	.max(LIMITS.schedules, `A treatment can have up to ${LIMITS.schedules} schedules.`)
	.refine(
		(schedules) => schedules.every(({ from }, index) => index === 0 || from > schedules[index - 1].from),
		'Schedules go oldest first, each from a different date.',
	);
