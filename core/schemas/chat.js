import * as z from 'zod';
import { CHAT_LIMITS } from '../assistant/allowance.js';
import { LIMITS } from '../limits.js';
import { textField } from './fields.js';

export const SUMMARY = { days: 30, symptoms: 20, patterns: 3 };

const days = z.int().min(0).max(SUMMARY.days);
const share = z.object({ days, knownDays: days, lacksNoes: z.boolean().optional() });
const rating = z.number().min(1).max(5).nullable();
const episodeCount = z.int().min(0).max(1_000_000);

/** Any other field is dropped, so that a note cannot travel on in a summary. */
export const summarySchema = z
	.object({
		checkInCount: days,
		sleepQuality: rating,
		sleepHours: z.number().min(0).max(LIMITS.sleepHours).nullable(),
		roughNights: share,
		mood: rating,
		lowMood: share,
		hotFlashCount: episodeCount,
		anxietyCount: episodeCount,
		symptoms: z
			.array(share.extend({ name: textField('A symptom name', LIMITS.symptomNameLength) }))
			.max(SUMMARY.symptoms),
		patterns: z
			.array(
				z.object({
					sentence: textField('A pattern', 200),
					support: days,
					total: days,
					strength: z.enum(['early', 'steady']),
				}),
			)
			.max(SUMMARY.patterns),
	})
	.partial();

export const chatRequestSchema = z.object({
	message: textField('A message', CHAT_LIMITS.messageLength).trim().min(1, 'Type a question first.'),
	summary: summarySchema.nullish(),
});
