import * as z from 'zod';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import {
	openChoiceField,
	dateField,
	idField,
	instantField,
	orUnknown,
	scaleField,
	syncFields,
} from './fields.js';

const countField = z.int('A count must be a whole number, 0 or more.').min(0);

export const episodeSchema = z.looseObject({
	id: idField,
	type: openChoiceField('An episode', EPISODE_TYPES),
	at: instantField,
	date: dateField,
	// Added afterwards to a past day, so `at` says nothing about the time of day.
	timeUnknown: z.boolean().optional(),
	source: z.enum(['widget', 'app']).default('app'),
	cooldownCompleted: z.boolean().default(false),
	// How far her last cooldown went. Both are absent when she started none.
	cooldownCycles: countField.optional(),
	cooldownPauses: countField.optional(),
	afterRating: orUnknown(scaleField('The rating', 3)),
	...syncFields,
});
