import { checkInSchema } from './checkIn.js';
import { episodeSchema } from './episode.js';
import { tombstoneSchema } from './fields.js';
import { savedNoteSchema } from './savedNote.js';
import { symptomDefSchema } from './symptomDef.js';
import { checkTreatmentDates, treatmentSchema } from './treatment.js';
import { profileSchema } from './user.js';

export const SCHEMAS = {
	user: profileSchema,
	symptomDefs: symptomDefSchema,
	checkIns: checkInSchema.refine(({ id, date }) => id === date, "A check-in's id must be its date."),
	episodes: episodeSchema,
	treatments: treatmentSchema.superRefine(checkTreatmentDates),
	savedNotes: savedNoteSchema,
};

/**
 * Checks a record that she writes, or its tombstone, against its entity's schema.
 * @returns {{ record: object } | { reason: string }}
 */
export function parseRecord(entity, input) {
	const isDeletion = entity !== 'user' && input?.deleted === true;
	const { data, error } = (isDeletion ? tombstoneSchema : SCHEMAS[entity]).safeParse(input);
	return error ? { reason: error.issues[0].message } : { record: data };
}
