import { rangeEnding } from '@evenkeel/core/dates';
import { recentHotFlash } from '@evenkeel/core/episodes/recentEpisode';
import { useRecords } from '@/hooks/diary/useRecords';
import { useClockValue, useToday } from '@/hooks/useClock';

/** The hot flash to which a cooldown would attach: null when there is none, and undefined while it loads. */
export function useRecentHotFlash() {
	const episodes = useRecords('episodes', rangeEnding(useToday(), 2));
	return useClockValue(({ now }) => episodes && recentHotFlash(episodes, now));
}
