import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { idField, syncFields, textField } from './fields.js';

export const triggerDefSchema = z.looseObject({
	id: idField,
	name: textField('A trigger name', LIMITS.triggerNameLength).trim().min(1, 'Give the trigger a name.'),
	active: z.boolean().default(true),
	order: z.int().default(0),
	...syncFields,
});
