import { rememberedPeriods } from '../bleeding/bleedingDays.js';
import { counted } from '../words.js';
import { GOOD, readDays, severityOn, symptomsOn } from './days.js';
import { MOODS, SEVERITIES, SLEEP_QUALITIES } from './vocabulary.js';

// One severe symptom is enough to make a day more than a lighter one.
const WEIGHTS = { 1: 1, 2: 2, 3: 4 };

// The summed weight at which a day earns its first, second and third dot.
const DOT_THRESHOLDS = [1, 4, 8];
const DOT_MEANINGS = ['no symptoms', 'lighter symptoms', 'some symptoms', 'harder symptoms'];

function markOf(day, symptomDefs) {
	const { checkIn, episodes } = day;
	const load = symptomsOn(day, symptomDefs).reduce((sum, { severity }) => sum + WEIGHTS[severity], 0);
	return {
		isCheckedIn: Boolean(checkIn),
		areSymptomsKnown: load > 0 || checkIn.tracked?.length !== 0,
		dots: DOT_THRESHOLDS.filter((threshold) => load >= threshold).length,
		hasPeriod: checkIn?.period === true,
		episodeCount: episodes.length,
	};
}

/** How hard one symptom, or her sleep or mood, was on a day: 0 to 3, or null when it was not recorded. */
function levelOn(day, subject) {
	if (subject.kind === 'symptom') return severityOn(day, subject);
	const rating = day.checkIn?.[subject.id];
	return rating ? Math.max(0, GOOD - rating) : null;
}

/** The words for a subject's four levels. */
export function levelWords({ id, kind }) {
	if (kind === 'symptom') return ['None', ...Object.values(SEVERITIES)];
	return [0, 1, 2, 3].map((level) => (id === 'mood' ? MOODS : SLEEP_QUALITIES)[GOOD - level]);
}

/**
 * What the calendar shows for each date of a range on which she logged something. When it is filtered to one
 * `subject`, a mark also has that subject's `level`.
 */
export function markDays({ treatmentEvents = [], user = {}, ...diary }, range, subject) {
	const marks = {};
	for (const day of readDays(diary, range).filter(({ date }) => date))
		marks[day.date] = { ...markOf(day, diary.symptomDefs), ...(subject && { level: levelOn(day, subject) }) };
	for (const { date } of treatmentEvents) marks[date] = { ...marks[date], hasTreatmentEvent: true };
	for (const date of rememberedPeriods(user))
		if (date >= range.from && date <= range.to) marks[date] = { ...marks[date], hasPeriod: true };
	return marks;
}

/** A day's mark as a screen reader says it. A day with nothing logged has none. */
export function markInWords(mark = {}) {
	const { isCheckedIn, areSymptomsKnown, dots, hasPeriod, episodeCount, hasTreatmentEvent } = mark;
	const symptoms = areSymptomsKnown ? DOT_MEANINGS[dots] : 'symptoms not recorded';
	const parts = [
		isCheckedIn ? `checked in, ${symptoms}` : 'no check-in',
		hasPeriod && 'bleeding',
		episodeCount > 0 && counted(episodeCount, 'episode'),
		hasTreatmentEvent && 'treatment change',
	];
	return parts.filter(Boolean).join(', ');
}
