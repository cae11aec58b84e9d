import { rangeEnding } from '@evenkeel/core/dates';
import { hasPressure, isVeryHigh, latestFirst } from '@evenkeel/core/measurements/measurements';
import { useRecords } from '@/hooks/diary/useRecords';
import { useDismissal } from '@/hooks/useDismissal';

/** At least her `last` measurements, latest first, or undefined while they load. */
export function useMeasurements(last) {
	const measurements = useRecords('measurements', { last });
	return measurements && latestFirst(measurements);
}

/** Her latest blood pressure of this week if it was very high, until she puts it away. */
export function useHighPressure(today) {
	const reading = latestFirst(useRecords('measurements', rangeEnding(today, 7)) ?? []).find(hasPressure);
	const { isShown, dismiss } = useDismissal('highPressure', reading?.id);
	return reading && isVeryHigh(reading) && isShown && { reading, dismiss };
}
