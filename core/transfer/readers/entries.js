import * as z from 'zod';
import { checkCount } from '../refusals.js';
import { soleDateIn } from '../sheets/dates.js';
import { eachInSteps } from '../steps.js';
import { nameOfCode, NOT_READ, UNREADABLE } from './labels.js';

const MISSHAPEN = 'This part of the file is not laid out as Evenkeel expects.';

/** These apps write a calendar day, sometimes with a time after it. No zone is ever converted. */
export const dayField = z.string().transform(soleDateIn).refine(Boolean);

export const codeField = z
	.string()
	.max(200)
	.regex(/[\p{L}\p{N}]/u);

const hasContent = (value) => Boolean(value) && (typeof value !== 'object' || Object.keys(value).length > 0);

/** Lists the parts of a JSON object that its reader has no use for. */
export function skipParts(draft, parts) {
	for (const [name, value] of Object.entries(parts))
		if (hasContent(value)) draft.skip(nameOfCode(name), NOT_READ);
}

/** The job of calling `action` for each entry of a JSON list that fits a schema. The rest are skipped. */
export function* eachEntry({ list, label, schema, draft }, action) {
	if (!Array.isArray(list)) {
		if (hasContent(list)) draft.skip(`The ${label.toLowerCase()} list`, MISSHAPEN);
		return;
	}
	checkCount(list.length);
	yield* eachInSteps(list, (entry, index) => {
		const { success, data } = schema.safeParse(entry);
		if (success) action(data);
		else draft.skip(`${label} ${index + 1}`, UNREADABLE);
	});
}
