import { bleedsIn } from '@evenkeel/core/bleeding/bleeds';
import { bleedingConcerns } from '@evenkeel/core/bleeding/concerns';
import { addDays } from '@evenkeel/core/dates';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useBleedingDiary } from '@/hooks/bleeding/useBleedingDiary';

const FIRST_CHECK_INS = 366;

// A bleed this close to the start of what is loaded may have begun before it.
const EDGE_DAYS = 7;

function historyOf(diary, wanted) {
	const isPartial = diary.checkIns.length >= wanted;
	const from = isPartial ? addDays(diary.checkIns[0].date, EDGE_DAYS) : '';
	const bleeds = bleedsIn(diary)
		.filter(({ end, loggedDays }) => end >= from || loggedDays === 0)
		.map((bleed) =>
			bleed.gap && addDays(bleed.firstDay, -bleed.gap) < from ? { ...bleed, gap: null } : bleed,
		);
	return { diary, bleeds, isPartial, concerns: bleedingConcerns(diary) };
}

/**
 * Her `diary`, `bleeds` and `concerns`, or undefined while they load. They cover about a year, and are `isPartial`
 * until she asks to `loadEarlier`.
 */
export function useBleedingHistory() {
	const [wanted, setWanted] = useState(FIRST_CHECK_INS);
	const diary = useBleedingDiary(wanted);
	return useMemo(
		() => diary && { ...historyOf(diary, wanted), loadEarlier: () => setWanted(Number.MAX_SAFE_INTEGER) },
		[diary, wanted],
	);
}

/** Reads that year in the background, for a screen that leads to it. The sheet itself reports a failed read. */
export function useBleedingHistoryAhead(isLikely) {
	const { diary } = useAccount();
	useEffect(() => {
		if (isLikely) diary.load('checkIns', { last: FIRST_CHECK_INS }).catch(() => {});
	}, [diary, isLikely]);
}
