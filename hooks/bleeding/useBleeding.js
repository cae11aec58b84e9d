import { BLEEDING_HISTORY_DAYS, bleedingConcerns } from '@evenkeel/core/bleeding/concerns';
import { bleedsIn, periodsAmong } from '@evenkeel/core/bleeding/periods';
import { hasTwelveMonthMark } from '@evenkeel/core/bleeding/twelveMonths';
import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

const RECENT_DAYS = 30;
const FIRST_LOOK_DAYS = 90;

// A period found this close to the start of what is loaded may have begun before it.
const EDGE_DAYS = 14;

/** Her check-ins back to a period that was over by `date`: the last 90 days if they hold one, or else two years. */
function useCheckInsBackTo(date) {
	const today = useToday();
	const near = rangeEnding(today, FIRST_LOOK_DAYS);
	const nearCheckIns = useRecords('checkIns', near);
	const isWhole = ({ start, end }) => start >= addDays(near.from, EDGE_DAYS) && end <= date;
	const looksFurther = nearCheckIns && !periodsAmong(bleedsIn(nearCheckIns)).some(isWhole);
	const range = looksFurther ? rangeEnding(today, BLEEDING_HISTORY_DAYS) : near;
	return { from: range.from, checkIns: useRecords('checkIns', range) };
}

export const useHasBledLately = () =>
	Boolean(useRecords('checkIns', rangeEnding(useToday(), RECENT_DAYS))?.some(({ period }) => period));

/** The bleeding of the last 30 days that a doctor should hear about. */
export function useRecentConcerns() {
	const today = useToday();
	const user = useUser();
	const beforeRecent = addDays(today, -RECENT_DAYS);
	const { checkIns } = useCheckInsBackTo(beforeRecent);
	if (!checkIns) return [];
	return bleedingConcerns({ checkIns, user, today }).filter(({ lastDate }) => lastDate > beforeRecent);
}

/** When her last period began, if within two years, and her 12-month mark. Undefined while they load. */
export function useLastPeriod() {
	const today = useToday();
	const user = useUser();
	const treatments = useRecords('treatments');
	const { from, checkIns } = useCheckInsBackTo(today);
	if (!checkIns || !treatments) return undefined;
	const start = periodsAmong(bleedsIn(checkIns, user.lastPeriodDate)).at(-1)?.periodStart;
	return {
		start: start >= from ? start : null,
		hasMark: hasTwelveMonthMark({ checkIns, user, treatments, today }),
	};
}

/** Every bleed in her diary, newest first, with her concerns. Undefined while they load. */
export function useBleedingHistory() {
	const today = useToday();
	const user = useUser();
	const checkIns = useRecords('checkIns');
	if (!checkIns) return undefined;
	const bleeds = bleedsIn(checkIns, user.lastPeriodDate);
	const periods = new Map(periodsAmong(bleeds).map((period) => [period.start, period]));
	return {
		bleeds: bleeds.map((bleed) => periods.get(bleed.start) ?? bleed).reverse(),
		concerns: bleedingConcerns({ checkIns, user, today }),
	};
}
