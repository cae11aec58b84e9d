import { rangeEnding } from '@evenkeel/core/dates';
import { useDiaryRead } from '@/hooks/diary/useDiaryRead';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

const SETTLED_CHECK_INS = 7;
const RECENT_DAYS = 30;

const hasFew = async (diary) => !(await diary.hasAtLeast('checkIns', SETTLED_CHECK_INS));

/** Whether she has fewer than 7 check-ins, or undefined while they are counted. Her last month usually settles it. */
export function useIsNewDiary() {
	const recent = useRecords('checkIns', rangeEnding(useToday(), RECENT_DAYS));
	const mayBeNew = recent && recent.length < SETTLED_CHECK_INS;
	const isNew = useDiaryRead(hasFew, (wasNew) => mayBeNew && wasNew !== false);
	return mayBeNew && isNew;
}
