const RECENT_MS = 10 * 60_000;

/** The latest hot flash of the last 10 minutes, to which a cooldown attaches, or null. Episodes come oldest first. */
export function recentHotFlash(episodes, now) {
	// Either side of now, because her other phone's clock may run a little ahead.
	const isRecent = ({ type, at, timeUnknown }) =>
		type === 'hot_flash' && !timeUnknown && Math.abs(now - Date.parse(at)) <= RECENT_MS;
	return episodes.findLast(isRecent) ?? null;
}
