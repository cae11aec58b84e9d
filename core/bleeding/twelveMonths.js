import { daysBetween } from '../dates.js';
import { isOngoing } from '../treatments/events.js';
import { YEAR_DAYS } from './concerns.js';
import { bleedingAnswers, bleedsIn } from './periods.js';

// With either, a year without bleeding says nothing about menopause.
const HIDING_CONTEXT = ['hysterectomy', 'hormonalContraception'];

/**
 * Whether to tell her that she has logged no bleeding for 12 months. Never after a hysterectomy,
 * on hormones, or when she has already said that she is past menopause.
 */
export function hasTwelveMonthMark({ checkIns, user, treatments, today }) {
	const isOnHormones = treatments.some(
		(treatment) => treatment.kind === 'hormone' && isOngoing(treatment, today),
	);
	const isHidden = user.medicalContext?.some((context) => HIDING_CONTEXT.includes(context));
	if (isOnHormones || isHidden || user.stage === 'post_menopause') return false;

	const lastBleed = bleedsIn(checkIns, user.lastPeriodDate).at(-1);
	const since = lastBleed?.end ?? bleedingAnswers(checkIns)[0]?.date;
	return Boolean(since) && daysBetween(since, today) >= YEAR_DAYS;
}
