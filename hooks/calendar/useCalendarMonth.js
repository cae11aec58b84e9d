import { bleedsIn } from '@evenkeel/core/bleeding/bleeds';
import { addDays, rangeOfMonth } from '@evenkeel/core/dates';
import { markDays } from '@evenkeel/core/diary/calendarMarks';
import { figuresFor } from '@evenkeel/core/patterns/figures';
import { treatmentEvents } from '@evenkeel/core/treatments/events';
import { subjectInWords } from '@evenkeel/core/trends/subjects';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useToday } from '@/hooks/useClock';

// What a bleed is called, and how long it was, depend on the days around the month.
const BLEED_MARGIN_DAYS = 20;

/** A month's `marks` by date, its `bleeds`, and a `sentence` on the `subject` of her filter. Undefined while it loads. */
export function useCalendarMonth(month, subject) {
	const range = rangeOfMonth(month);
	const today = useToday();
	const user = useUser();
	const diary = useDiaryRange(range);
	const treatments = useRecords('treatments');
	const around = useRecords('checkIns', {
		from: addDays(range.from, -BLEED_MARGIN_DAYS),
		to: range.to < today ? addDays(range.to, BLEED_MARGIN_DAYS) : range.to,
	});
	if (!diary || !treatments || !around) return undefined;
	return {
		marks: markDays({ ...diary, treatmentEvents: treatmentEvents(treatments, range), user }, range, subject),
		bleeds: bleedsIn({ checkIns: around, treatments, user, today }),
		// The days before she began, or came back, are not drawn as gaps.
		firstCheckIn: around[0]?.date,
		sentence: subject && subjectInWords(figuresFor(diary, range), subject),
	};
}
