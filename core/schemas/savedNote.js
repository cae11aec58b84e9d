import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { dateField, idField, syncFields, textField } from './fields.js';

/** The note of a check-in that lost a conflict, kept until she restores or discards it. */
export const savedNoteSchema = z.looseObject({
	id: idField,
	date: dateField,
	text: textField('A note', LIMITS.noteLength),
	...syncFields,
});
