import * as z from 'zod';
import { checkCount } from '../refusals.js';
import { soleDateIn } from '../sheets/dates.js';
import { eachInSteps } from '../steps.js';
import { UNREADABLE } from './labels.js';

/** These apps write a calendar day, sometimes with a time after it. No zone is ever converted. */
export const dayField = z.string().transform(soleDateIn).refine(Boolean);

export const codeField = z
	.string()
	.max(200)
	.regex(/[\p{L}\p{N}]/u);

/** The job of calling `action` for each entry of a JSON list that fits a schema. The rest are skipped. */
export function* eachEntry({ list, label, schema, draft }, action) {
	if (!Array.isArray(list)) return;
	checkCount(list.length);
	yield* eachInSteps(list, (entry, index) => {
		const { success, data } = schema.safeParse(entry);
		if (success) action(data);
		else draft.skip(`${label} ${index + 1}`, UNREADABLE);
	});
}
