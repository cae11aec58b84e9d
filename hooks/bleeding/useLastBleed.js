import { bleedsIn, lastBleedAmong } from '@evenkeel/core/bleeding/bleeds';
import { BLEEDING_HISTORY_DAYS } from '@evenkeel/core/bleeding/concerns';
import { hasTwelveMonthMark } from '@evenkeel/core/bleeding/twelveMonths';
import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

const FIRST_LOOK_DAYS = 90;

// A bleed found this close to the start of what is loaded may have begun before it.
const EDGE_DAYS = 14;

/** `{ diary, bleed }`, with her last bleed of more than spotting if it is within some days. Undefined while loading. */
export function useBleedWithin(days = FIRST_LOOK_DAYS) {
	const today = useToday();
	const user = useUser();
	const treatments = useRecords('treatments');
	const range = rangeEnding(today, days);
	const checkIns = useRecords('checkIns', range);
	if (!checkIns || !treatments) return undefined;
	const diary = { checkIns, treatments, user, today };
	const bleed = lastBleedAmong(bleedsIn(diary));
	return { diary, bleed: bleed?.start >= addDays(range.from, EDGE_DAYS) ? bleed : null };
}

/** Her last `bleed`, if within two years, and whether she `hasMark` of 12 months. Undefined while they load. */
export function useLastBleed() {
	const near = useBleedWithin();
	const found = useBleedWithin(near && !near.bleed ? BLEEDING_HISTORY_DAYS : FIRST_LOOK_DAYS);
	return found && { bleed: found.bleed, hasMark: !near?.bleed && hasTwelveMonthMark(found.diary) };
}
