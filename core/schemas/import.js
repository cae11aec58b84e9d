import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { idField, instantField, syncFields, textField } from './fields.js';

/** One file that she imported. Each record that it wrote names it in `changedAt`. */
export const importSchema = z.looseObject({
	id: idField,
	fileName: textField('A file name', LIMITS.fileNameLength),
	importedAt: instantField,
	// How many records of each entity it added or added to.
	counts: z.record(z.string(), z.int().min(0)).optional(),
	undoneAt: instantField.optional(),
	...syncFields,
});
