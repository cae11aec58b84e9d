import { rangeEnding } from '@evenkeel/core/dates';
import { RECENT_DAYS, todayInWords } from '@evenkeel/core/patterns/todayInWords';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

/** Her last few days in a sentence or two: null without a check-in among them, and undefined while they load. */
export function useTodayInWords() {
	const diary = useDiaryRange(rangeEnding(useToday(), RECENT_DAYS));
	return diary && todayInWords(diary);
}
