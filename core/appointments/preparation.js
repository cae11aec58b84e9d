import { bleedsIn, lastBleedAmong } from '../bleeding/bleeds.js';
import { hasHadHysterectomy } from '../bleeding/datedFacts.js';
import { CHECK_UP_DAYS } from '../checkUps/checkUps.js';
import { rangeEnding } from '../dates.js';
import { isOngoing, sideEffectsIn } from '../treatments/events.js';

const FRESH_DAYS = { measurement: 30, sideEffect: 90 };

/** What a doctor is likely to ask that her diary does not hold. Each is true when it is missing. */
export function missingFor(appointment, diary) {
	const { user, today, treatments = [], appointments = [], checkUps = [], measurements = [] } = diary;
	const within = (days, records) => records.filter(({ date }) => date >= rangeEnding(today, days).from);
	const takesAny = treatments.some((treatment) => isOngoing(treatment, today));
	const sideEffects = sideEffectsIn(treatments, rangeEnding(today, FRESH_DAYS.sideEffect));
	// An empty list may be her answer, so it is asked for only once.
	const isFirstTime = !appointments.some(({ preparedOn }) => preparedOn);
	return {
		birthYear: !user.birthYear,
		lastPeriod: !hasHadHysterectomy(user) && !lastBleedAmong(bleedsIn(diary)),
		medicalContext: isFirstTime && !user.medicalContext?.length,
		treatments: !takesAny && (isFirstTime || appointment.purpose === 'review'),
		sideEffects: takesAny && appointment.purpose === 'review' && sideEffects.length === 0,
		checkUp: within(CHECK_UP_DAYS, checkUps).length === 0,
		measurements: !within(FRESH_DAYS.measurement, measurements).some(({ systolic }) => systolic),
	};
}
