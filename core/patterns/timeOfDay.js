import { localTime } from '../dates.js';
import { sumOf } from '../numbers.js';

// Six hours each, from 23:00.
const PARTS = ['at night', 'in the morning', 'in the middle of the day', 'in the evening'];
const HOUR_MS = 3_600_000;
const LEAST_EPISODES = 5;
// A quarter is what an even spread gives.
const LEAST_SHARE = 1 / 3;

/** Looks a day's offset up once, because reading a time zone is slow on phones. */
function localHours(episodes, timeZone) {
	const instants = episodes.map(({ at }) => Date.parse(at));
	const hourOf = (instant) => Date.parse(`1970-01-01T${localTime(instant, timeZone)}Z`) / HOUR_MS;
	const first = Math.floor(Math.min(...instants) / 60_000) * 60_000;
	const start = hourOf(first);
	return instants.map((instant) => start + (instant - first) / HOUR_MS);
}

/** The part of the day that stands out for hot flashes, as `{ part, count, total }`, or null when none does. */
export function busiestPartOfDay(days, timeZone) {
	const counts = PARTS.map(() => 0);
	for (const { episodes } of days) {
		const timed = episodes.filter(({ type, timeUnknown }) => type === 'hot_flash' && !timeUnknown);
		if (timed.length === 0) continue;
		for (const hour of localHours(timed, timeZone)) counts[Math.floor((hour + 1) / 6) % PARTS.length] += 1;
	}
	const [most, next] = [...counts].sort((a, b) => b - a);
	const total = sumOf(counts);
	if (total < LEAST_EPISODES || most < LEAST_SHARE * total || most - next < Math.sqrt(most)) return null;
	return { part: PARTS[counts.indexOf(most)], count: most, total };
}
