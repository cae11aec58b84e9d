import { DAY_MS, localDate } from '@evenkeel/core/dates';
import { instantField } from '@evenkeel/core/schemas/fields';
import { shapeRefusal } from '@evenkeel/core/schemas/shapeRefusal';
import { believableChange, believableStored } from '@evenkeel/core/sync/clocks';
import { aboutEntity, latestDateOf } from '@evenkeel/core/sync/entities';
import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { readPatch } from './readPatch.js';

// Her stored zone can be a flight behind her phone, so a date is in the future only when it is so everywhere.
const EARLIEST_ZONE_AHEAD_MS = 14 * 3_600_000;

function impliedDate(entity, input, stored, timeZone) {
	if (entity === 'checkIns') return input.id;
	if (stored?.date) return stored.date;
	return instantField.safeParse(input.at).success ? localDate(input.at, timeZone) : undefined;
}

function unknownChoice(entity, patch, stored) {
	for (const [field, words] of Object.entries(aboutEntity(entity).mustKnow ?? {})) {
		const value = patch[field];
		if (value && value !== stored?.[field] && !Object.hasOwn(words, value))
			return `The ${field} must be one of: ${Object.keys(words).join(', ')}.`;
	}
	return null;
}

/**
 * Makes the check for one upload. It validates a record and merges it with the stored one.
 * @returns {(entity: string, input: object, stored?: object) => { record: object, json: string, savedNotes: object[] } | { reason: string }}
 */
export function createAdmission({ timeZone, now }) {
	const latestDate = new Date(now + EARLIEST_ZONE_AHEAD_MS).toISOString().slice(0, 10);

	function dateRefusal(entity, patch, stored) {
		const limit = latestDateOf(entity, latestDate);
		if (!patch.deleted && (patch.date > limit || Date.parse(patch.at) > now + DAY_MS))
			return "This is dated in the future. Check the phone's date and time.";
		return stored?.date && stored.date !== patch.date
			? 'An entry cannot move to another day. Delete it and add a new one.'
			: null;
	}

	return function admit(entity, input, asStored) {
		const stored = believableStored(asStored, now);
		const misshapen = shapeRefusal(input);
		if (misshapen) return { reason: misshapen };
		const { dated } = aboutEntity(entity);
		const date =
			dated === false
				? undefined
				: (input.date ?? (dated ? impliedDate(entity, input, stored, timeZone) : stored?.date));
		const { patch, keepsLostNotes, reason } = readPatch(entity, { ...input, date }, stored);
		const refusal =
			reason ?? unknownChoice(entity, patch, stored) ?? (dated ? dateRefusal(entity, patch, stored) : null);
		if (refusal) return { reason: refusal };

		const { record, savedNotes } = mergeRecords(entity, stored, believableChange(patch, now));
		const json = JSON.stringify(record);
		// Patches that each fit can add up to a record that does not.
		const tooLarge = stored && record !== stored && shapeRefusal(record, json);
		return tooLarge ? { reason: tooLarge } : { record, json, savedNotes: keepsLostNotes ? savedNotes : [] };
	};
}
