import { rangeOfMonth } from '@evenkeel/core/dates';
import { markDays } from '@evenkeel/core/diary/calendarMarks';
import { useUser } from '@/hooks/diary/useUser';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useTreatmentEvents } from '@/hooks/treatments/useTreatments';

/** A month's marks by date, or undefined while it loads. */
export function useCalendarMonth(month) {
	const range = rangeOfMonth(month);
	const user = useUser();
	const diary = useDiaryRange(range);
	const treatmentEvents = useTreatmentEvents(range);
	return diary && treatmentEvents && markDays({ ...diary, treatmentEvents, user }, range);
}
