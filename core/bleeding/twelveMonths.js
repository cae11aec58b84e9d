import { whatAltersCycles } from '../cycles/alteredCycles.js';
import { daysBetween } from '../dates.js';
import { bleedingAnswers, bleedingDays } from './bleedingDays.js';
import { YEAR_DAYS } from './bleeds.js';

/**
 * Whether to tell her that she has logged no bleeding for 12 months. Never when something else may have stopped it,
 * such as a hysterectomy or hormones, or when she has already said that she is past menopause.
 */
export function hasTwelveMonthMark(diary) {
	const { checkIns, user, today } = diary;
	if (user.stage === 'post_menopause' || whatAltersCycles(diary)) return false;
	const since = (bleedingDays(diary).at(-1) ?? bleedingAnswers(checkIns)[0])?.date;
	return Boolean(since) && daysBetween(since, today) >= YEAR_DAYS;
}
