import * as z from 'zod';
import { TREATMENT_KINDS } from '../diary/vocabulary.js';
import { LIMITS } from '../limits.js';
import { choiceField, dateField, idField, orUnknown, syncFields, textField } from './fields.js';

const dose = textField('A dose', LIMITS.doseLength).trim();

export const treatmentSchema = z.object({
	id: idField,
	name: textField('A treatment name', LIMITS.treatmentNameLength).trim().min(1, 'Give the treatment a name.'),
	kind: choiceField('A treatment', TREATMENT_KINDS).default('other'),
	dose: orUnknown(dose),
	startDate: dateField,
	stopDate: orUnknown(dateField),
	doseChanges: z
		.array(z.object({ date: dateField, dose }))
		.max(LIMITS.doseChanges)
		.default([]),
	...syncFields,
});
