import * as z from 'zod';
import { isDate } from '../dates.js';
import { LIMITS } from '../limits.js';

const DATE_ERROR = 'Use a real date, written YYYY-MM-DD.';
const INSTANT_ERROR = 'Use an ISO 8601 date and time.';

export const idField = z
	.string('An id is needed.')
	.max(LIMITS.idLength, `An id can have up to ${LIMITS.idLength} characters.`)
	.regex(/^[^\p{Cc}\p{Cs}]+$/u, 'An id must be printable text.');

export const dateField = z.string(DATE_ERROR).refine(isDate, DATE_ERROR);

/** Stored in UTC with milliseconds, so that instants compare as text. */
export const instantField = z.iso
	.datetime({ offset: true, abort: true, error: INSTANT_ERROR })
	.overwrite((instant) => new Date(instant).toISOString())
	// An offset can carry the year past four digits.
	.refine((instant) => /^\d/.test(instant), INSTANT_ERROR);

export function scaleField(label, highest) {
	const error = `${label} must be a whole number from 1 to ${highest}.`;
	return z.int(error).min(1, error).max(highest, error);
}

export function textField(label, longest) {
	return z.string(`${label} must be text.`).max(longest, `${label} can have up to ${longest} characters.`);
}

/** One of the keys of a table in the vocabulary. */
export function choiceField(label, words) {
	const values = Object.keys(words);
	return z.enum(values, `${label} must be one of: ${values.join(', ')}.`);
}

/** The same, or a name that a later version may have added. */
export function openChoiceField(label, words) {
	const values = Object.keys(words);
	const error = `${label} must be one of: ${values.join(', ')}.`;
	return z
		.string(error)
		.regex(/^[a-z]\w{0,39}$/, error)
		.meta({ examples: values });
}

/** Null means "not recorded", which is never read as "no". */
export const orUnknown = (field) => field.nullable().default(null);

export const timeFields = {
	updatedAt: instantField,
	changedAt: z.record(z.string(), instantField, '"changedAt" must give a time for each field.').optional(),
};

export const syncFields = { ...timeFields, deleted: z.literal(false).default(false) };

/** All that can be asked of a later version's entity. */
export const unknownRecordSchema = z.looseObject({ id: idField, date: dateField.optional(), ...syncFields });

/** A deletion keeps only what files it: its id and, for a dated record, its date. */
export const tombstoneSchema = z.object({
	id: idField,
	date: dateField.optional(),
	updatedAt: instantField,
	deleted: z.literal(true),
});
