import { addDays, daysBetween, rangeEnding } from '../dates.js';
import { bleedingAnswers } from './bleedingDays.js';
import { YEAR_DAYS } from './bleeds.js';
import { BLEEDING_HISTORY_DAYS, CONCERN_DAYS } from './concerns.js';

/**
 * The check-ins that `bleedingConcerns` needs, through `read(entity, range)`. That is two years, and earlier ones
 * when a year without a period could have begun before a break in her diary.
 */
export async function readBleedingHistory(read, today) {
	const range = rangeEnding(today, BLEEDING_HISTORY_DAYS);
	const checkIns = await read('checkIns', range);
	const answers = bleedingAnswers(checkIns);
	const hasBled = answers.some(({ period, date }) => period && daysBetween(date, today) < CONCERN_DAYS);
	if (!hasBled || daysBetween(answers[0].date, today) >= YEAR_DAYS + CONCERN_DAYS) return checkIns;
	const earlier = await read('checkIns', { from: '1900-01-01', to: addDays(range.from, -1) });
	return [...bleedingAnswers(earlier).slice(-BLEEDING_HISTORY_DAYS), ...checkIns];
}
