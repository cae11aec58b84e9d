import * as z from 'zod';
import { PURPOSES } from '../appointments/appointments.js';
import { LIMITS } from '../limits.js';
import { REPORT_LIMITS } from '../reports/rules.js';
import { dateField, idField, instantField, openChoiceField, syncFields, textField } from './fields.js';
import { clockField } from './schedule.js';

export const appointmentSchema = z.looseObject({
	id: idField,
	day: dateField,
	time: clockField.nullish(),
	purpose: openChoiceField('A purpose', PURPOSES),
	place: textField('Who or where', LIMITS.placeLength).trim().nullish(),
	remind: z.boolean().optional(),
	concern: textField('Your main concern', REPORT_LIMITS.concernLength).trim().nullish(),
	preparedOn: dateField.nullish(),
	agreed: textField('What was agreed', LIMITS.noteLength).trim().nullish(),
	nextReviewOn: dateField.nullish(),
	notedOn: dateField.nullish(),
	...syncFields,
});

export const savedQuestionSchema = z.looseObject({
	id: idField,
	text: textField('A question', REPORT_LIMITS.questionLength).trim().min(1, 'Write your question.'),
	savedAt: instantField,
	// Where she asked it. Until then, it waits for her next appointment.
	appointmentId: idField.nullish(),
	...syncFields,
});
