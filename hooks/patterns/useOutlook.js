import { rangeEnding } from '@evenkeel/core/dates';
import { headsUpFor, patternsForTier } from '@evenkeel/core/patterns/headsUp';
import { windowsFor } from '@evenkeel/core/patterns/rules';
import { useMemo } from 'react';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

/** The `{ patterns, headsUp }` of her tier, or undefined while they load. */
export function useOutlook() {
	const hasPlus = useHasPlus();
	const diary = useDiaryRange(rangeEnding(useToday(), windowsFor(hasPlus).at(-1)));
	return useMemo(() => {
		if (!diary) return undefined;
		const patterns = patternsForTier(diary, hasPlus);
		return { patterns, headsUp: headsUpFor(diary, patterns) };
	}, [diary, hasPlus]);
}
