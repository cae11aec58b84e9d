const TOLERANCE_MS = 5 * 60_000;

function withoutFuture(record, now, instead) {
	const limit = new Date(now + TOLERANCE_MS).toISOString();
	const times = Object.entries(record.changedAt ?? {});
	if (record.updatedAt <= limit && times.every(([, at]) => at <= limit)) return record;

	const correct = (at) => (at > limit ? new Date(instead).toISOString() : at);
	const changedAt = Object.fromEntries(times.map(([key, at]) => [key, correct(at)]));
	const updatedAt = [correct(record.updatedAt), ...Object.values(changedAt)].sort().at(-1);
	return { ...record, updatedAt, ...(record.changedAt && { changedAt }) };
}

/** A change with its future times moved to the server's `now`, so that a fast clock cannot win for ever. */
export const believableChange = (record, now) => withoutFuture(record, now, now);

/** A record that the server stored while its own clock was fast. Its times move to before any change arriving `now`. */
export const believableStored = (record, now) => record && withoutFuture(record, now, now - TOLERANCE_MS);
