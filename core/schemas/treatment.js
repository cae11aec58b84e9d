import * as z from 'zod';
import { TREATMENT_KINDS } from '../diary/vocabulary.js';
import { LIMITS } from '../limits.js';
import { FORMS, MEDICINE_CLASSES } from '../treatments/vocabulary.js';
import {
	dateField,
	idField,
	instantField,
	openChoiceField,
	orUnknown,
	scaleField,
	syncFields,
	textField,
} from './fields.js';
import { schedulesField } from './schedule.js';

const COUNT_ERROR = `A supply must be a number from 0 to ${LIMITS.supply}.`;
const PER_DOSE_ERROR = 'Say how many one dose uses, such as 1, 2 or 0.5.';

const dose = textField('A dose', LIMITS.doseLength).trim();
const packDay = scaleField('A day of the pack', 28);

export const newDoseField = dose.min(1, 'Say what the new dose is.');
export const reasonField = textField('A reason', LIMITS.reasonLength).trim();
export const sideEffectField = textField('A side effect', LIMITS.treatmentNameLength).trim();

export const supplySchema = z.looseObject({
	count: z.number(COUNT_ERROR).min(0, COUNT_ERROR).max(LIMITS.supply, COUNT_ERROR),
	perDose: z.number(PER_DOSE_ERROR).positive(PER_DOSE_ERROR).max(100, PER_DOSE_ERROR),
	countedOn: dateField,
	countedAt: instantField,
});

export const treatmentSchema = z.looseObject({
	id: idField,
	name: textField('A treatment name', LIMITS.treatmentNameLength).trim().min(1, 'Give the treatment a name.'),
	kind: openChoiceField('A treatment', TREATMENT_KINDS).default('other'),
	dose: orUnknown(dose),
	startDate: dateField,
	stopDate: orUnknown(dateField),
	doseChanges: z
		.array(z.looseObject({ date: dateField, dose, reason: reasonField.optional() }))
		.max(LIMITS.doseChanges, `A treatment can have up to ${LIMITS.doseChanges} dose changes.`)
		.default([]),
	stopReason: reasonField.optional(),
	switchedFrom: idField.optional(),
	sideEffects: z
		.array(z.looseObject({ id: idField, name: sideEffectField, date: dateField }))
		.max(LIMITS.sideEffects, `A treatment can have up to ${LIMITS.sideEffects} side effects.`)
		.optional(),
	medicineClass: openChoiceField('A class', MEDICINE_CLASSES).optional(),
	form: openChoiceField('A form', FORMS).optional(),
	// The days of a sequential pack that hold a progestogen.
	combinedDays: z
		.looseObject({ first: packDay, last: packDay })
		.refine(({ first, last }) => first <= last, {
			path: ['last'],
			error: 'The last day cannot come before the first.',
		})
		.optional(),
	schedules: schedulesField.optional(),
	// The day she gave it a schedule. She was never asked about the doses before it.
	scheduledOn: dateField.optional(),
	remind: z.boolean().optional(),
	remindByName: z.boolean().optional(),
	supply: supplySchema.optional(),
	testOn: dateField.optional(),
	testedOn: dateField.optional(),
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
