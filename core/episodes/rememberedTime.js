import { instantOf } from '../instantOf.js';

export const MOST_ADDED_AT_ONCE = 30;

/**
 * When an episode that she adds afterwards happened: `{ at }`, or null when that HH:mm has not come yet.
 * Without a time it is filed at midday, or now if that is sooner, and marked `timeUnknown`.
 */
export function rememberedTime({ date, time }, { now, timeZone }) {
	const instant = instantOf(date, time ?? '12:00', timeZone);
	if (time === null) return { at: new Date(Math.min(instant, now)).toISOString(), timeUnknown: true };
	return instant > now ? null : { at: new Date(instant).toISOString() };
}
