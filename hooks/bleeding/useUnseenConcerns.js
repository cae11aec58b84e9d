import { rememberedPeriods } from '@evenkeel/core/bleeding/bleedingDays';
import { bleedingConcerns, CONCERN_DAYS, sightingsOf } from '@evenkeel/core/bleeding/concerns';
import { daysBetween, rangeEnding } from '@evenkeel/core/dates';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useBleedingDiary } from '@/hooks/bleeding/useBleedingDiary';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { showFailure } from '@/lib/toast';

const RECENT_DAYS = 30;
const SEEN = 'seen:bleeding';

// Enough to reach a period from before the days that can raise a concern.
const CHECK_INS = CONCERN_DAYS + 40;

function unseenConcerns(diary, seen) {
	const remembered = rememberedPeriods(diary.user);
	return bleedingConcerns(diary)
		.filter(
			({ lastDate }) => daysBetween(lastDate, diary.today) < RECENT_DAYS || remembered.includes(lastDate),
		)
		.filter((concern) => sightingsOf([concern]).some((sighting) => !seen?.includes(sighting)));
}

/** The recent concerns that she has not put away on this phone. Earlier months load only if she has bled lately. */
export function useUnseenConcerns(today) {
	const isRemembered = rememberedPeriods(useUser()).some((date) => daysBetween(date, today) < CONCERN_DAYS);
	const isLogged = useRecords('checkIns', rangeEnding(today, RECENT_DAYS))?.some(({ period }) => period);
	const hasBled = isRemembered || isLogged;
	const diary = useBleedingDiary(hasBled ? CHECK_INS : undefined);
	const seen = useLocalValue(SEEN);
	return useMemo(
		() => (hasBled && diary && seen !== undefined ? unseenConcerns(diary, seen) : null),
		[hasBled, diary, seen],
	);
}

/** Puts concerns away, until there is more bleeding. */
export function useConcernDismissal() {
	const { diary } = useAccount();
	const seen = useLocalValue(SEEN);
	return (concerns) => {
		const ofOtherKinds = (seen ?? []).filter(
			(each) => !concerns.some(({ kind }) => each.startsWith(`${kind} `)),
		);
		return diary.local.set(SEEN, [...ofOtherKinds, ...sightingsOf(concerns)]).catch(showFailure);
	};
}
