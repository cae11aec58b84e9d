import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { idField, syncFields, textField } from './fields.js';

export const symptomDefSchema = z.looseObject({
	id: idField,
	name: textField('A symptom name', LIMITS.symptomNameLength).trim().min(1, 'Give the symptom a name.'),
	isCustom: z.boolean().default(true),
	active: z.boolean().default(true),
	order: z.int().default(0),
	...syncFields,
});
