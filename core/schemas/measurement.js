import * as z from 'zod';
import { WEIGHT_UNITS } from '../measurements/measurements.js';
import { dateField, idField, instantField, openChoiceField, syncFields } from './fields.js';

const TOP_ERROR = 'Is that right? The top number is a whole number from 50 to 300.';
const BOTTOM_ERROR = 'Is that right? The bottom number is a whole number from 25 to 200.';
const WEIGHT_ERROR = 'Is that right? Please check the number and the unit.';

const between = (number, least, most, error) => number(error).min(least, error).max(most, error).nullish();

export const measurementSchema = z.looseObject({
	id: idField,
	date: dateField,
	// Orders the readings of one day.
	enteredAt: instantField.optional(),
	systolic: between(z.int, 50, 300, TOP_ERROR),
	diastolic: between(z.int, 25, 200, BOTTOM_ERROR),
	weightKg: between(z.number, 25, 350, WEIGHT_ERROR),
	weightUnit: openChoiceField('A unit', WEIGHT_UNITS).optional(),
	...syncFields,
});

/** Refines a measurement: a blood pressure has both its numbers, the higher one first. */
export function checkPressure({ systolic, diastolic }, context) {
	const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
	if (diastolic && !systolic) refuse('systolic', 'Add the top number too.');
	else if (systolic && !diastolic) refuse('diastolic', 'Add the bottom number too.');
	else if (systolic && systolic <= diastolic)
		refuse('diastolic', 'Are these the right way round? The bottom number is the lower one.');
}
