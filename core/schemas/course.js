import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { dateField, idField, instantField, scaleField, syncFields, textField } from './fields.js';

/** What she wrote or ticked for one question in a lesson. Its id is the question's. */
export const courseAnswerSchema = z.looseObject({
	id: idField,
	text: textField('An answer', LIMITS.noteLength).nullish(),
	choices: z.array(idField).max(LIMITS.choicesPerList).optional(),
	...syncFields,
});

/** Its id is the lesson's. */
export const finishedLessonSchema = z.looseObject({ id: idField, finishedAt: instantField, ...syncFields });

/** How much hot flashes bothered her in a week. Its id is the date on which she said so. */
export const botherRatingSchema = z.looseObject({
	id: idField,
	ratedOn: dateField,
	rating: scaleField('The rating', 5),
	...syncFields,
});
