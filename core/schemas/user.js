import * as z from 'zod';
import { isTimeZone } from '../dates.js';
import { MEDICAL_CONTEXT, STAGES } from '../diary/vocabulary.js';
import { choiceField, dateField, instantField, orUnknown } from './fields.js';

/** The part of the user that she writes. Her id, email, tier and credits are the server's. */
export const profileSchema = z.object({
	stage: orUnknown(choiceField('The stage', STAGES)),
	hasPeriods: orUnknown(z.boolean()),
	lastPeriodDate: orUnknown(dateField),
	medicalContext: z
		.array(choiceField('Medical context', MEDICAL_CONTEXT))
		.max(Object.keys(MEDICAL_CONTEXT).length)
		.default([]),
	reminderTime: orUnknown(z.iso.time({ precision: -1, error: 'Write the reminder time as HH:mm.' })),
	healthLinkOn: z.boolean().default(false),
	shareHistoryDefault: z.boolean().default(false),
	// 0 is Sunday, and null follows her locale.
	firstDayOfWeek: orUnknown(z.int().min(0).max(6)),
	timezone: z.string().max(64).refine(isTimeZone, 'That time zone is not known.').default('UTC'),
	updatedAt: instantField,
});
