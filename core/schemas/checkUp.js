import * as z from 'zod';
import { IMPACTS, INTIMATE_SYMPTOMS, PHQ4 } from '../checkUps/questions.js';
import { LIMITS } from '../limits.js';
import { dateField, idField, openChoiceField, syncFields } from './fields.js';

const ANSWER_ERROR = 'An answer must be a whole number from 0 to 3.';

const answer = z.int(ANSWER_ERROR).min(0, ANSWER_ERROR).max(3, ANSWER_ERROR).nullish();

export const checkUpSchema = z.looseObject({
	id: idField,
	date: dateField,
	...Object.fromEntries(Object.keys({ ...IMPACTS, ...PHQ4.items }).map((name) => [name, answer])),
	intimate: z.array(openChoiceField('A symptom', INTIMATE_SYMPTOMS)).max(LIMITS.choicesPerList).optional(),
	...syncFields,
});
