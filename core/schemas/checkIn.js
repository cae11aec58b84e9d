import * as z from 'zod';
import { FLOWS, MOOD_TAGS } from '../diary/vocabulary.js';
import { LIMITS } from '../limits.js';
import {
	openChoiceField,
	dateField,
	idField,
	orUnknown,
	scaleField,
	syncFields,
	textField,
} from './fields.js';

const HOURS_ERROR = `Sleep hours must be from 0 to ${LIMITS.sleepHours}, in steps of 0.5.`;
const WOKEN_ERROR = `Times woken must be a whole number from 0 to ${LIMITS.timesWoken}.`;
const COUNT_ERROR = `A day can hold up to ${LIMITS.symptomsPerDay} symptoms.`;

const hasNoRepeats = (values) => new Set(values).size === values.length;
const flag = orUnknown(z.boolean('A flag must be true, false or null.'));

export const checkInSchema = z.looseObject({
	id: dateField,
	date: dateField,
	sleepQuality: orUnknown(scaleField('Sleep quality', 5)),
	sleepHours: orUnknown(z.number(HOURS_ERROR).min(0).max(LIMITS.sleepHours).multipleOf(0.5)),
	sleepSource: z.enum(['manual', 'health']).default('manual'),
	timesWoken: z.int(WOKEN_ERROR).min(0, WOKEN_ERROR).max(LIMITS.timesWoken, WOKEN_ERROR).nullish(),
	mood: orUnknown(scaleField('Mood', 5)),
	moodTags: z
		.array(openChoiceField('A mood tag', MOOD_TAGS))
		.max(LIMITS.choicesPerList)
		.refine(hasNoRepeats, 'A mood tag is listed twice.')
		.default([]),
	symptoms: z
		.array(z.looseObject({ symptomId: idField, severity: scaleField('Severity', 3) }))
		.max(LIMITS.symptomsPerDay, COUNT_ERROR)
		.refine(
			(symptoms) => hasNoRepeats(symptoms.map(({ symptomId }) => symptomId)),
			'A symptom is listed twice.',
		)
		.default([]),
	tracked: z.array(idField).max(LIMITS.symptomsPerDay, COUNT_ERROR).optional(),
	period: flag,
	flow: openChoiceField('Flow', FLOWS).nullish(),
	bleedExpected: z.boolean().optional(),
	lateEvening: flag,
	alcohol: flag,
	caffeine: flag,
	exercise: flag,
	triggers: z.record(idField, z.boolean('A trigger must be true or false.')).optional(),
	note: orUnknown(textField('A note', LIMITS.noteLength)),
	...syncFields,
});
