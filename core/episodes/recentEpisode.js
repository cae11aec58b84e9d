const RECENT_MS = 10 * 60_000;

/** The latest episode of a type in the last 10 minutes, or null. Episodes come oldest first. */
export function recentEpisode(episodes, type, now) {
	// Either side of now, because her other phone's clock may run a little ahead.
	const isRecent = ({ at, timeUnknown }) => !timeUnknown && Math.abs(now - Date.parse(at)) <= RECENT_MS;
	return episodes.findLast((episode) => episode.type === type && isRecent(episode)) ?? null;
}

/** The hot flash to which a cooldown attaches, or null. One whose cooldown is finished keeps its rating. */
export function recentHotFlash(episodes, now) {
	const latest = recentEpisode(episodes, 'hot_flash', now);
	return latest?.cooldownCompleted ? null : latest;
}
