import { DIARY_DAYS, diaryNote } from '@evenkeel/core/course/diaryNotes';
import { rangeEnding } from '@evenkeel/core/dates';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useOutlook } from '@/hooks/patterns/useOutlook';
import { useTimeZone, useToday } from '@/hooks/useClock';

/** The sentences of a lesson's note about her diary, or undefined while it loads. */
export function useDiaryNote(name) {
	const diary = useDiaryRange(rangeEnding(useToday(), DIARY_DAYS));
	const outlook = useOutlook();
	const timeZone = useTimeZone();
	return diary && outlook && diaryNote(name, diary, { findings: outlook.findings, timeZone });
}
