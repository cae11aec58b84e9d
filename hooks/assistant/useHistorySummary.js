import { historySummary } from '@evenkeel/core/assistant/summary';
import { rangeEnding } from '@evenkeel/core/dates';
import { SUMMARY } from '@evenkeel/core/schemas/chat';
import { useMemo } from 'react';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

/** What "Use my history" would share, or undefined while it loads. */
export function useHistorySummary() {
	const diary = useDiaryRange(rangeEnding(useToday(), SUMMARY.days));
	const isPlus = useHasPlus();
	return useMemo(() => diary && historySummary(diary, { isPlus }), [diary, isPlus]);
}
