import * as z from 'zod';
import { PURPOSES } from '../appointments/appointments.js';
import { REPORT_LIMITS, REPORT_RANGES } from '../reports/rules.js';
import { choiceField, idField, textField } from './fields.js';

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export const reportRequestSchema = z.object({
	id: idField.optional(),
	days: z.literal(REPORT_RANGES, 'A report covers 30, 90 or 180 days.'),
	purpose: choiceField('A purpose', PURPOSES).nullish(),
	rows: z
		.array(idField, 'Rows must be a list.')
		.max(REPORT_LIMITS.rows, `Choose up to ${REPORT_LIMITS.rows} rows.`)
		.nullish(),
	concern: textField('Your main concern', REPORT_LIMITS.concernLength).overwrite(oneLine).nullish(),
	questions: z
		.array(
			textField('A question', REPORT_LIMITS.questionLength).overwrite(oneLine),
			'Questions must be a list.',
		)
		.max(REPORT_LIMITS.questions, `The page has room for ${REPORT_LIMITS.questions} questions.`)
		.overwrite((questions) => [...new Set(questions.filter(Boolean))])
		.default([]),
});
