import * as z from 'zod';
import { TREATMENT_KINDS } from '../diary/vocabulary.js';
import { LIMITS } from '../limits.js';
import { openChoiceField, dateField, idField, orUnknown, syncFields, textField } from './fields.js';

const dose = textField('A dose', LIMITS.doseLength).trim();

export const treatmentSchema = z.looseObject({
	id: idField,
	name: textField('A treatment name', LIMITS.treatmentNameLength).trim().min(1, 'Give the treatment a name.'),
	kind: openChoiceField('A treatment', TREATMENT_KINDS).default('other'),
	dose: orUnknown(dose),
	startDate: dateField,
	stopDate: orUnknown(dateField),
	doseChanges: z
		.array(z.looseObject({ date: dateField, dose }))
		.max(LIMITS.doseChanges, `A treatment can have up to ${LIMITS.doseChanges} dose changes.`)
		.default([]),
	...syncFields,
});

/** Refines a treatment: its stop and its dose changes must fall while she was on it. */
export function checkTreatmentDates({ startDate, stopDate, doseChanges }, context) {
	const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
	if (stopDate && stopDate < startDate) refuse(['stopDate'], 'A treatment cannot stop before it starts.');
	doseChanges.forEach(({ date }, index) => {
		if (date < startDate || (stopDate && date > stopDate))
			refuse(['doseChanges', index, 'date'], 'A dose change must fall between the start and the stop.');
	});
}
