import * as z from 'zod';
import { DOSE_STATUSES, PATCH_SITES } from '../treatments/vocabulary.js';
import { dateField, idField, instantField, openChoiceField, syncFields } from './fields.js';
import { clockField } from './schedule.js';

export const doseSchema = z.looseObject({
	id: idField,
	treatmentId: idField,
	// When it was due, however late she took it.
	date: dateField,
	time: clockField,
	status: openChoiceField('A dose', DOSE_STATUSES),
	// Outside any schedule, such as a dose as needed or a patch that came off.
	extra: z.boolean().optional(),
	takenOn: dateField.optional(),
	takenTime: clockField.optional(),
	// Correcting the time leaves this alone, so a dose never moves across a count of her supply.
	tickedAt: instantField.optional(),
	site: openChoiceField('A site', PATCH_SITES).optional(),
	...syncFields,
});
