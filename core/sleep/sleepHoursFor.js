import { addDays, localDate } from '../dates.js';
import { instantOf } from '../instantOf.js';
import { LIMITS } from '../limits.js';

const HOUR_MS = 3_600_000;
// Sleep that touches these hours is part of the night.
const NIGHT = { from: '22:00', to: '09:00' };
const LONGEST_WAKING_IN_A_SLEEP_MS = 1.5 * HOUR_MS;
// After a night shift, a long sleep by day stands in for the night that she did not have.
const SHORTEST_NIGHT_MS = 2 * HOUR_MS;
const SHORTEST_DAY_SLEEP_MS = 4 * HOUR_MS;

/** Joins intervals into sleeps. `asleepMs` counts each moment once, however many sources recorded it. */
function sleepsIn(sessions) {
	const spans = sessions
		.map(({ start, end }) => ({ start: new Date(start).getTime(), end: new Date(end).getTime() }))
		.filter(({ start, end }) => start > 0 && end > start)
		.sort((a, b) => a.start - b.start);

	const sleeps = [];
	for (const { start, end } of spans) {
		const last = sleeps.at(-1);
		if (!last || start - last.end > LONGEST_WAKING_IN_A_SLEEP_MS) {
			sleeps.push({ start, end, asleepMs: end - start });
		} else if (end > last.end) {
			last.asleepMs += end - Math.max(start, last.end);
			last.end = end;
		}
	}
	return sleeps;
}

function isInNightBefore(date, timeZone) {
	const from = instantOf(addDays(date, -1), NIGHT.from, timeZone);
	const to = instantOf(date, NIGHT.to, timeZone);
	return ({ start, end }) => start < to && end > from;
}

/**
 * The hours that she slept before waking on a date, to the nearest half, or null when none are recorded.
 * Overlapping sources are merged, a broken night is summed and naps are left out.
 * @param {{ start: string, end: string }[]} sessions the intervals in which she was asleep, in ISO time
 */
export function sleepHoursFor(date, sessions, timeZone) {
	const sleeps = sleepsIn(sessions);
	const isLastNight = isInNightBefore(date, timeZone);
	const isNextNight = isInNightBefore(addDays(date, 1), timeZone);
	const endsOnDate = ({ end }) => localDate(end, timeZone) === date;

	const night = sleeps.filter(isLastNight);
	const nightMs = night.some(endsOnDate) ? night.reduce((sum, { asleepMs }) => sum + asleepMs, 0) : 0;
	const daySleepsMs = sleeps
		.filter((sleep) => sleep.asleepMs >= SHORTEST_DAY_SLEEP_MS && endsOnDate(sleep) && !isNextNight(sleep))
		.map(({ asleepMs }) => asleepMs);

	const asleepMs = nightMs >= SHORTEST_NIGHT_MS ? nightMs : Math.max(nightMs, ...daySleepsMs);
	return Math.min(Math.round((asleepMs / HOUR_MS) * 2) / 2, LIMITS.sleepHours) || null;
}

/** The span to read from a health store, wide enough for any sleep that `sleepHoursFor` counts on a date. */
export const sleepSearchSpan = (date, timeZone) => ({
	from: new Date(instantOf(addDays(date, -1), '12:00', timeZone)),
	to: new Date(instantOf(addDays(date, 1), '00:00', timeZone)),
});
