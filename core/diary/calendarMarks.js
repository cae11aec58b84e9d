import { counted } from '../words.js';

// The summed severity at which a day earns its first, second and third dot.
const DOT_THRESHOLDS = [1, 4, 8];
const DOT_MEANINGS = ['no symptoms', 'lighter symptoms', 'some symptoms', 'harder symptoms'];

function dotsFor(symptoms) {
	const load = symptoms.reduce((sum, { severity }) => sum + severity, 0);
	return DOT_THRESHOLDS.filter((threshold) => load >= threshold).length;
}

/** What the calendar shows for each date on which she logged something. */
export function markDays({ checkIns, episodes, treatmentEvents = [] }) {
	const marks = {};
	const markOn = (date) =>
		(marks[date] ??= { isCheckedIn: false, dots: 0, hasPeriod: false, episodeCount: 0 });
	for (const { date, symptoms, period } of checkIns) {
		Object.assign(markOn(date), { isCheckedIn: true, dots: dotsFor(symptoms), hasPeriod: period === true });
	}
	for (const { date } of episodes) markOn(date).episodeCount += 1;
	for (const { date } of treatmentEvents) markOn(date).hasTreatmentEvent = true;
	return marks;
}

/** A day's mark as a screen reader says it. A day with nothing logged has none. */
export function markInWords({ isCheckedIn, dots, hasPeriod, episodeCount, hasTreatmentEvent } = {}) {
	const parts = [
		isCheckedIn ? `checked in, ${DOT_MEANINGS[dots]}` : 'no check-in',
		hasPeriod && 'bleeding',
		episodeCount > 0 && counted(episodeCount, 'episode'),
		hasTreatmentEvent && 'treatment change',
	];
	return parts.filter(Boolean).join(', ');
}
