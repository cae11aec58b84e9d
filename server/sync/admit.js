import { DAY_MS, localDate } from '@evenkeel/core/dates';
import { instantField } from '@evenkeel/core/schemas/fields';
import { parseRecord } from '@evenkeel/core/schemas/parseRecord';
import { believableTime, retimed } from '@evenkeel/core/sync/conflicts';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { shapeRefusal } from './shapeRefusal.js';

// Her stored zone can be a flight behind her phone, so a date is in the future only when it is so everywhere.
const EARLIEST_ZONE_AHEAD_MS = 14 * 3_600_000;

function impliedDate(entity, input, stored, timeZone) {
	if (entity === 'checkIns') return input.id;
	if (stored?.date) return stored.date;
	return instantField.safeParse(input.at).success ? localDate(input.at, timeZone) : undefined;
}

/**
 * Makes the check for one upload. It completes and validates a record, given the stored one with its id.
 * @returns {(entity: string, input: object, stored?: object) => { record: object } | { reason: string }}
 */
export function createAdmission({ timeZone, now }) {
	const latestDate = new Date(now + EARLIEST_ZONE_AHEAD_MS).toISOString().slice(0, 10);

	return function admit(entity, input, stored) {
		const misshapen = shapeRefusal(input);
		if (misshapen) return { reason: misshapen };
		const date = ENTITIES[entity]?.dated
			? (input.date ?? impliedDate(entity, input, stored, timeZone))
			: undefined;
		const { record, reason } = parseRecord(entity, { ...input, date });
		if (reason) return { reason };
		if (!record.deleted && (record.date > latestDate || Date.parse(record.at) > now + DAY_MS)) {
			return { reason: "This is dated in the future. Check the phone's date and time." };
		}
		if (stored?.date && stored.date !== record.date) {
			return { reason: 'An entry cannot move to another day. Delete it and add a new one.' };
		}
		return { record: retimed(record, (instant) => believableTime(instant, now)) };
	};
}
