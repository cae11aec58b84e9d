import { rangeEnding } from '@evenkeel/core/dates';
import { recentEpisode } from '@evenkeel/core/episodes/recentEpisode';
import { useRecords } from '@/hooks/diary/useRecords';
import { useClockValue, useToday } from '@/hooks/useClock';

/** The anxiety that she has just logged, if any. */
export function useRecentAnxiety() {
	const episodes = useRecords('episodes', rangeEnding(useToday(), 2));
	return useClockValue(({ now }) => episodes && recentEpisode(episodes, 'anxiety', now));
}

/** Whether she has yet to finish a guide since an episode. */
export function useIsUnguided({ at }) {
	const runs = useRecords('guideRuns', rangeEnding(useToday(), 2));
	return Boolean(runs?.every((run) => run.at < at));
}
