import { rangeOfMonth } from '@evenkeel/core/dates';
import { markDays } from '@evenkeel/core/diary/calendarMarks';
import { useRecords } from '@/hooks/diary/useRecords';
import { useTreatmentEvents } from '@/hooks/treatments/useTreatments';

/** A month's marks by date, or undefined while it loads. */
export function useCalendarMonth(month) {
	const range = rangeOfMonth(month);
	const checkIns = useRecords('checkIns', range);
	const episodes = useRecords('episodes', range);
	const treatmentEvents = useTreatmentEvents(range);
	return checkIns && episodes && treatmentEvents && markDays({ checkIns, episodes, treatmentEvents });
}
