import { rangeEnding } from '@evenkeel/core/dates';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

const SETTLED_CHECK_INS = 7;
const RECENT_DAYS = 30;

/** Whether she has fewer than 7 check-ins, or undefined while they are counted. Her last month usually settles it. */
export function useIsNewDiary() {
	const lastMonth = rangeEnding(useToday(), RECENT_DAYS);
	const mayBeNew = useRecords('checkIns', lastMonth)?.length < SETTLED_CHECK_INS;
	const checkIns = useRecords('checkIns', mayBeNew ? { last: SETTLED_CHECK_INS } : lastMonth);
	return checkIns && checkIns.length < SETTLED_CHECK_INS;
}
