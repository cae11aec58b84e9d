import * as z from 'zod';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import {
	choiceField,
	dateField,
	idField,
	instantField,
	orUnknown,
	scaleField,
	syncFields,
} from './fields.js';

export const episodeSchema = z.object({
	id: idField,
	type: choiceField('An episode', EPISODE_TYPES),
	at: instantField,
	date: dateField,
	// Added afterwards to a past day, so `at` says nothing about the time of day.
	timeUnknown: z.boolean().optional(),
	source: z.enum(['widget', 'app']).default('app'),
	cooldownCompleted: z.boolean().default(false),
	afterRating: orUnknown(scaleField('The rating', 3)),
	...syncFields,
});
