import { isSpotting } from '@evenkeel/core/bleeding/bleedingDays';
import { BLEEDING_HISTORY_DAYS, CONCERN_DAYS } from '@evenkeel/core/bleeding/concerns';
import { rangeEnding } from '@evenkeel/core/dates';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

/**
 * Her diary as the bleeding rules take it, or undefined while it loads. It has her `last` check-ins, and earlier ones
 * only when those could show a year without a period. With no `last`, it has today's alone.
 */
export function useBleedingDiary(last) {
	const today = useToday();
	const user = useUser();
	const treatments = useRecords('treatments');
	const todayAlone = rangeEnding(today, 1);
	const near = useRecords('checkIns', last ? { last } : todayAlone);
	const { from } = rangeEnding(today, CONCERN_DAYS);
	const looksFurther =
		near?.length >= last &&
		near.length < BLEEDING_HISTORY_DAYS &&
		(user.stage !== 'post_menopause' || near.some(({ period }) => period)) &&
		!near.some((checkIn) => checkIn.period && checkIn.date < from && !isSpotting(checkIn));
	const far = useRecords('checkIns', looksFurther ? { last: BLEEDING_HISTORY_DAYS } : todayAlone);
	const checkIns = looksFurther ? far : near;
	return useMemo(
		() => checkIns && treatments && { checkIns, treatments, user, today },
		[checkIns, treatments, user, today],
	);
}
