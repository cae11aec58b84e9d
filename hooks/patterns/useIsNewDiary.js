import { rangeEnding } from '@evenkeel/core/dates';
import { useRecords } from '@/hooks/diary/useRecords';
import { useAllCheckIns } from '@/hooks/patterns/useAllCheckIns';
import { useToday } from '@/hooks/useClock';

const SETTLED_CHECK_INS = 7;
const RECENT_DAYS = 30;

const areFew = (checkIns) => checkIns.length < SETTLED_CHECK_INS;

/** Whether she has fewer than 7 check-ins, or undefined while they are counted. Her last month usually settles it. */
export function useIsNewDiary() {
	const recent = useRecords('checkIns', rangeEnding(useToday(), RECENT_DAYS));
	const mayBeNew = recent && areFew(recent);
	const isNew = useAllCheckIns(areFew, (wasNew) => mayBeNew && wasNew !== false);
	return mayBeNew && isNew;
}
