import { rangeEnding } from '@evenkeel/core/dates';
import { evidenceFor } from '@evenkeel/core/patterns/evidence';
import { useMemo } from 'react';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

/** What lies behind a pattern or an amount: null once it no longer holds, and undefined while it loads. */
export function useEvidence(window, reference) {
	const diary = useDiaryRange(rangeEnding(useToday(), window));
	return useMemo(() => diary && evidenceFor(diary, window, reference), [diary, window, reference]);
}
