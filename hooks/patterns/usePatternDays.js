import { rangeEnding } from '@evenkeel/core/dates';
import { daysBehind, referenceTo } from '@evenkeel/core/patterns/daysBehind';
import { findPatterns } from '@evenkeel/core/patterns/findPatterns';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

/** A pattern with the days behind it: null once it no longer holds, and undefined while it loads. */
export function usePatternDays(window, reference) {
	const diary = useDiaryRange(rangeEnding(useToday(), window));
	if (!diary) return undefined;
	const pattern = findPatterns(diary, window).find((found) => referenceTo(found) === reference);
	return pattern ? { pattern, ...daysBehind(diary, pattern) } : null;
}
