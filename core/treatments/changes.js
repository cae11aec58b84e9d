import fnv1a from '@sindresorhus/fnv1a';
import { addDays, addMonths, daysBetween } from '../dates.js';
import { COIL_MONTHS, coilDates } from './hormones.js';
import { coilSchedule, withSchedules } from './routine.js';

export const COMMON_REASONS = [
	'Not helping enough',
	'Side effects',
	'Advised to',
	'Out of stock',
	'Feeling better',
];

export const COMMON_SIDE_EFFECTS = [
	'Tender breasts',
	'Headaches',
	'Nausea',
	'Bloating',
	'Low mood',
	'Drowsiness',
	'Sore skin',
];

const FIELDS = {
	dose: ({ doseChanges }, { date, dose, reason }) => ({
		doseChanges: [...doseChanges.filter((change) => change.date !== date), { date, dose, reason }],
	}),
	// Some coils last under five years, so the new one is given no longer than the old.
	refit(treatment, { date }) {
		const { fittedOn, replaceOn } = coilDates(treatment, date);
		const isShortLived = replaceOn < addMonths(fittedOn, COIL_MONTHS);
		const dueOn = isShortLived
			? addDays(date, daysBetween(fittedOn, replaceOn))
			: addMonths(date, COIL_MONTHS);
		return { schedules: withSchedules(treatment, date, [coilSchedule(date, dueOn)]) };
	},
	stop: ({ doseChanges }, { date, reason }) => ({
		stopDate: date,
		stopReason: reason,
		// A change that was planned for after the stop will not happen.
		doseChanges: doseChanges.filter((change) => change.date <= date),
	}),
	// The old one ends the day before, so that the two are never due together.
	switch: (treatment, change) =>
		FIELDS.stop(treatment, { ...change, date: [treatment.startDate, addDays(change.date, -1)].sort()[1] }),
	sideEffect: () => ({}),
};

/**
 * The fields that a change sets on a treatment. It adds to its history, and alters nothing from before its date.
 * @param {{ type: keyof FIELDS, date: string, dose?: string, reason?: string, sideEffects?: string[], otherEffect?: string }} change
 */
export function fieldsAfter(treatment, change) {
	const noted = [...(change.sideEffects ?? []), change.otherEffect].filter(Boolean).map((name) => ({
		id: `${change.date}-${fnv1a(name.toLowerCase()).toString(36)}`,
		name,
		date: change.date,
	}));
	const sideEffects = new Map([...(treatment.sideEffects ?? []), ...noted].map((each) => [each.id, each]));
	return {
		...FIELDS[change.type](treatment, { ...change, reason: change.reason || undefined }),
		...(noted.length > 0 && { sideEffects: [...sideEffects.values()] }),
	};
}
