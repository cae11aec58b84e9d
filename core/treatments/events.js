/** A treatment's dose changes, oldest first. */
export const doseChangesOf = ({ doseChanges = [] }) =>
	[...doseChanges].sort((a, b) => (a.date > b.date) - (a.date < b.date));

export const isOngoing = ({ stopDate }, today) => !stopDate || stopDate > today;

/** Her latest dose in her own words, or null. */
export const latestDose = (treatment) => doseChangesOf(treatment).at(-1)?.dose || treatment.dose || null;

/** The starts, dose changes and stops within a range, as `{ date, type, dose, treatment }`. */
export function treatmentEvents(treatments, { from, to }) {
	return treatments
		.filter(({ deleted }) => !deleted)
		.flatMap((treatment) => [
			{ type: 'start', date: treatment.startDate, dose: treatment.dose, treatment },
			...doseChangesOf(treatment).map((change) => ({ type: 'doseChange', ...change, treatment })),
			{ type: 'stop', date: treatment.stopDate, dose: null, treatment },
		])
		.filter(({ date }) => date && date >= from && date <= to);
}
