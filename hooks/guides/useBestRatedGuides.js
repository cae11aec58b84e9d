import { rangeEnding } from '@evenkeel/core/dates';
import { bestRatedGuides, RATING_DAYS } from '@evenkeel/core/guides/ratings';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

/** The guides that she has lately rated best, or undefined while they load. */
export function useBestRatedGuides() {
	const range = rangeEnding(useToday(), RATING_DAYS);
	const guideRuns = useRecords('guideRuns', range);
	const episodes = useRecords('episodes', range);
	return guideRuns && episodes && bestRatedGuides({ guideRuns, episodes });
}
