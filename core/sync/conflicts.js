const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** Last write wins. At the same instant content beats a deletion, then the greater JSON text wins. */
export function beats(challenger, holder) {
	if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
	if (challenger.deleted !== holder.deleted) return holder.deleted;
	return JSON.stringify(challenger) > JSON.stringify(holder);
}

/** The time for an edit. It beats the version that it replaces, even on a slow clock. */
export function timeOfEdit(previous, now) {
	return new Date(Math.max(now, previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();
}

/** A time in the future becomes the server's own, so that a fast clock cannot win for ever. */
export function believableTime(updatedAt, serverNow) {
	return Date.parse(updatedAt) > serverNow + CLOCK_TOLERANCE_MS
		? new Date(serverNow).toISOString()
		: updatedAt;
}

/** A record with `correct(instant)` applied to its `updatedAt` and, in a profile, to each field's time. */
export function retimed(record, correct) {
	const fieldTimes = Object.entries(record.changedAt ?? {}).map(([field, at]) => [field, correct(at)]);
	return {
		...record,
		updatedAt: correct(record.updatedAt),
		...(record.changedAt && { changedAt: Object.fromEntries(fieldTimes) }),
	};
}
