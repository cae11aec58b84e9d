import * as z from 'zod';
import { dateField, idField, syncFields } from './fields.js';

/** Two weeks without a flag or trigger. */
export const trialSchema = z.looseObject({
	id: idField,
	flagId: idField,
	startDate: dateField,
	// She has read the result, so it leaves Today.
	putAway: z.boolean().default(false),
	...syncFields,
});
