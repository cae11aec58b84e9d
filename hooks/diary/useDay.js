import { useRecords } from '@/hooks/diary/useRecords';

/** A date's check-in: null when there is none, and undefined while it loads. */
export function useCheckIn(date) {
	const checkIns = useRecords('checkIns', { from: date, to: date });
	return checkIns && (checkIns[0] ?? null);
}

export const useEpisodesOn = (date) => useRecords('episodes', { from: date, to: date });
