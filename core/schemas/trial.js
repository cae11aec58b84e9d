import * as z from 'zod';
import { dateField, idField, syncFields } from './fields.js';

/** Two weeks without a flag or trigger. */
export const trialSchema = z.looseObject({
	id: idField,
	flagId: idField,
	// What the flag went with: a symptom, an episode type, or a measure of sleep or mood.
	outcomeId: idField.optional(),
	startDate: dateField,
	// She has read the result, so it leaves Today.
	putAway: z.boolean().default(false),
	...syncFields,
});
