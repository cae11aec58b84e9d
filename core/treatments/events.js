import { byDate } from '../dates.js';

/** A treatment's dose changes, oldest first. */
export const doseChangesOf = ({ doseChanges = [] }) => [...doseChanges].sort(byDate);

export const isOngoing = ({ stopDate }, today) => !stopDate || stopDate > today;

/** Whether a date falls from a treatment's start through its stop. */
export const isTakenOn = ({ deleted, startDate, stopDate }, date) =>
	!deleted && startDate <= date && (!stopDate || date <= stopDate);

/** Her dose on a date in her own words. It is null when she has not said, as after a change that she left blank. */
export const doseOn = (treatment, date) =>
	(doseChangesOf(treatment).findLast((change) => change.date <= date) ?? treatment).dose || null;

/** The day on which her present dose began. */
export const doseSince = (treatment, today) =>
	doseChangesOf(treatment).findLast(({ date }) => date <= today)?.date ?? treatment.startDate;

/** The starts, dose changes and stops within a range, as `{ date, type, dose, reason, treatment }`. */
export function treatmentEvents(treatments, { from, to }) {
	return treatments
		.filter(({ deleted }) => !deleted)
		.flatMap((treatment) => [
			{ type: 'start', date: treatment.startDate, dose: treatment.dose, treatment },
			...doseChangesOf(treatment).map((change) => ({ ...change, type: 'doseChange', treatment })),
			{ type: 'stop', date: treatment.stopDate, dose: null, reason: treatment.stopReason, treatment },
		])
		.filter(({ date }) => date && date >= from && date <= to);
}

/** The side effects that she noted within a range, oldest first, as `{ date, name, treatment }`. */
export const sideEffectsIn = (treatments, { from, to }) =>
	treatments
		.flatMap((treatment) => (treatment.sideEffects ?? []).map((effect) => ({ ...effect, treatment })))
		.filter(({ date }) => date >= from && date <= to)
		.sort(byDate);
