import { rangeEnding } from '@evenkeel/core/dates';
import { findingsAmong } from '@evenkeel/core/patterns/findings';
import { itemsIn } from '@evenkeel/core/patterns/items';
import { periodInWords } from '@evenkeel/core/patterns/periodInWords';
import { useMemo } from 'react';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useTimeZone, useToday } from '@/hooks/useClock';

/** A window's `{ checkInCount, lines, headline, findings }`, or undefined while it loads. */
export function useWindow(window) {
	const timeZone = useTimeZone();
	const diary = useDiaryRange(rangeEnding(useToday(), 2 * window));
	return useMemo(
		() =>
			diary && { ...periodInWords(diary, window, timeZone), findings: findingsAmong(itemsIn(diary, window)) },
		[diary, window, timeZone],
	);
}
