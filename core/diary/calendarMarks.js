// The summed severity at which a day earns its first, second and third dot.
const DOT_THRESHOLDS = [1, 4, 8];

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
