import { daysBetween, rangeEnding } from '../dates.js';
import { bleedingAnswers, bleedsIn } from './periods.js';

export const YEAR_DAYS = 365;

const CONCERN_DAYS = 180;
const HEAVY = { withinDays: 90, days: 3, bleeds: 2 };

/** How many days of check-ins `bleedingConcerns` needs. More do no harm. */
export const BLEEDING_HISTORY_DAYS = 2 * YEAR_DAYS;

function isAfterMenopause({ start }, { stage, hasPeriods, lastPeriodDate, medicalContext }) {
	if (stage === 'post_menopause') return true;
	const havePeriodsEnded =
		medicalContext?.includes('hysterectomy') || (['menopause', 'surgical'].includes(stage) && !hasPeriods);
	return Boolean(havePeriodsEnded) && !(start <= lastPeriodDate);
}

function unexpectedBleeding(bleeds, { checkIns, user, today }) {
	const { from } = rangeEnding(today, CONCERN_DAYS);
	const diaryStart = bleedingAnswers(checkIns)[0]?.date;
	const concerns = bleeds.map((bleed, index) => {
		if (bleed.end < from || bleed.loggedDays === 0 || bleed.isExpected) return null;
		const dates = { date: bleed.start, lastDate: bleed.end };
		if (isAfterMenopause(bleed, user))
			return { kind: 'after_menopause', ...dates, finding: 'Bleeding logged after menopause' };
		return daysBetween(bleeds[index - 1]?.end ?? diaryStart, bleed.start) >= YEAR_DAYS
			? { kind: 'after_12_months', ...dates, finding: 'Bleeding after 12 months with none logged' }
			: null;
	});
	return concerns.filter(Boolean).at(-1);
}

function repeatedHeavyFlow(bleeds, today) {
	const { from } = rangeEnding(today, HEAVY.withinDays);
	const byBleed = bleeds
		.map(({ heavyDates }) => heavyDates.filter((date) => date >= from))
		.filter(({ length }) => length > 0);
	const dates = byBleed.flat();
	if (dates.length < HEAVY.days && byBleed.length < HEAVY.bleeds) return null;
	return {
		kind: 'repeated_heavy',
		date: byBleed.at(-1)[0],
		lastDate: dates.at(-1),
		finding: `Heavy flow on ${dates.length} of the last ${HEAVY.withinDays} days`,
	};
}

/**
 * The bleeding that a doctor should hear about: the latest unexpected bleed of the last 180 days, and repeated
 * heavy flow. `finding` suits her and her doctor alike. `date` to `lastDate` is when it last happened.
 * @returns {{ kind: 'after_menopause' | 'after_12_months' | 'repeated_heavy', date, lastDate, finding }[]}
 */
export function bleedingConcerns({ checkIns, user, today }) {
	const bleeds = bleedsIn(checkIns, user.lastPeriodDate);
	return [unexpectedBleeding(bleeds, { checkIns, user, today }), repeatedHeavyFlow(bleeds, today)].filter(
		Boolean,
	);
}
