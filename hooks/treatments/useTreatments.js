import { treatmentEvents } from '@evenkeel/core/treatments/events';
import { useRecords } from '@/hooks/diary/useRecords';

/** Her treatments, the latest start first, or undefined while they load. */
export function useTreatments() {
	const treatments = useRecords('treatments');
	return treatments && [...treatments].sort((a, b) => b.startDate.localeCompare(a.startDate));
}

export function useTreatmentEvents(range) {
	const treatments = useRecords('treatments');
	return treatments && treatmentEvents(treatments, range);
}
