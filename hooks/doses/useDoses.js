import { localTime } from '@evenkeel/core/dates';
import { doseTotals } from '@evenkeel/core/treatments/doses';
import { daysBehindDoses, dosesOn, dueToday, takenAsNeeded } from '@evenkeel/core/treatments/dueToday';
import { useRecords } from '@/hooks/diary/useRecords';
import { useClockValue, useToday } from '@/hooks/useClock';

const ifAny = (doses, asNeeded) => (doses.length + asNeeded.length > 0 ? { doses, asNeeded } : null);

/** This hour on her clock, such as "23:00". */
export const useHour = () =>
	useClockValue(({ now, timeZone }) => `${localTime(now, timeZone).slice(0, 2)}:00`);

/** Today's `doses` and what she takes `asNeeded`. It is null when there are none, and undefined while they load. */
export function useDueDoses(today) {
	const time = useHour();
	const treatments = useRecords('treatments');
	const records = useRecords('doses', daysBehindDoses(today, treatments));
	if (!treatments || !records) return undefined;
	return ifAny(dueToday(treatments, records, { today, time }), takenAsNeeded(treatments, today));
}

/** The same for any one date, without what is carried over. */
export function useDosesOn(date) {
	const treatments = useRecords('treatments');
	const records = useRecords('doses', daysBehindDoses(date));
	return treatments && records && ifAny(dosesOn(treatments, records, date), takenAsNeeded(treatments, date));
}

/** `doseTotals`, with its `treatment`, for each that had a dose in a range. */
export function useDoseTotals(range) {
	const today = useToday();
	const treatments = useRecords('treatments');
	const records = useRecords('doses', range);
	if (!treatments || !records) return undefined;
	return treatments
		.map((treatment) => ({ treatment, ...doseTotals(treatment, records, range, today) }))
		.filter(({ due, extra }) => due + extra > 0);
}
