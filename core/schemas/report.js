import * as z from 'zod';
import { REPORT_LIMITS, REPORT_RANGES } from '../reports/rules.js';
import { idField, textField } from './fields.js';

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export const reportRequestSchema = z.object({
	id: idField.optional(),
	days: z.literal(REPORT_RANGES, 'A report covers 30, 90 or 180 days.'),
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
