import * as z from 'zod';
import { isTimeZone } from '../dates.js';
import { FLAGS, GOALS, MEDICAL_CONTEXT, STAGES } from '../diary/vocabulary.js';
import { LIMITS } from '../limits.js';
import { openChoiceField, dateField, orUnknown, timeFields } from './fields.js';

const ZONE_ERROR = 'That time zone is not known.';
const HOURS_ERROR = 'Write your sleeping hours as HH:mm.';
const YEAR_ERROR = 'Write the year in full, such as 1974.';

const fields = {
	stage: orUnknown(openChoiceField('The stage', STAGES)),
	hasPeriods: orUnknown(z.boolean()),
	lastPeriodDate: orUnknown(dateField),
	// First days from memory. They are no check-ins, so they say nothing else about those days.
	pastPeriods: z
		.array(dateField)
		.max(LIMITS.pastPeriods, `You can add up to ${LIMITS.pastPeriods} past periods.`)
		.nullish(),
	hysterectomyDate: dateField.nullish(),
	birthYear: z.int(YEAR_ERROR).min(1900, YEAR_ERROR).max(2199, YEAR_ERROR).nullish(),
	// What she most wants help with.
	goal: openChoiceField('The goal', GOALS).nullish(),
	medicalContext: z
		.array(openChoiceField('Medical context', MEDICAL_CONTEXT))
		.max(LIMITS.choicesPerList)
		.default([]),
	// The built-in flags that her check-in leaves out.
	hiddenFlags: z.array(openChoiceField('A flag', FLAGS)).max(LIMITS.choicesPerList).optional(),
	reminderTime: orUnknown(z.iso.time({ precision: -1, error: 'Write the reminder time as HH:mm.' })),
	// Her next treatment review, if she has set one, and her last.
	reviewOn: dateField.nullish(),
	reviewedOn: dateField.nullish(),
	// Absent until she has answered the offer.
	nightScreen: z.boolean().nullish(),
	sleepsFrom: z.iso.time({ precision: -1, error: HOURS_ERROR }).nullish(),
	sleepsUntil: z.iso.time({ precision: -1, error: HOURS_ERROR }).nullish(),
	// Absent until she has begun the course or declined it.
	courseOnToday: z.boolean().nullish(),
	healthLinkOn: z.boolean().default(false),
	shareHistoryDefault: z.boolean().default(false),
	// 0 is Sunday, and null follows her locale.
	firstDayOfWeek: orUnknown(z.int().min(0).max(6)),
	timezone: z.string(ZONE_ERROR).max(64, { abort: true }).refine(isTimeZone, ZONE_ERROR).default('UTC'),
};

/** The part of the user that she writes. Her id, email, tier and credits are the server's. */
export const profileSchema = z.looseObject({ ...fields, ...timeFields });
