import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { dateField, idField, syncFields, textField } from './fields.js';

/** The note of a check-in that lost a conflict, kept until she restores or discards it. */
export const savedNoteSchema = z.looseObject({
	id: idField,
	date: dateField,
	text: textField('A note', LIMITS.noteLength),
	// Set when the words were an answer in the course, and so belong to no day.
	answerId: idField.optional(),
	...syncFields,
});
