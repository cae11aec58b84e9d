// A treatment as its form asks for it, and back again.
import * as z from 'zod';
import { addDays, daysBetween } from '../dates.js';
import { scaleField } from '../schemas/fields.js';
import { scheduleSchema } from '../schemas/schedule.js';
import { checkTreatmentDates, newDoseField, treatmentSchema } from '../schemas/treatment.js';
import { isSameValue } from '../sync/answers.js';
import { usualRhythmsOf } from './catalogue.js';
import { coilDates, isCoil } from './hormones.js';
import { medicineOf } from './medicineOf.js';
import { coilSchedule, NO_ROUTINE, routineOn, schedulesFor, withSchedules } from './routine.js';

const OWN_FIELDS = ['name', 'kind', 'startDate', 'stopDate', 'doseChanges'];

// Stored only once she changes them, so that until then the name goes on deciding.
const OPTIONAL_FIELDS = ['medicineClass', 'form', 'combinedDays', 'remind', 'remindByName'];

const loadingField = scaleField('The number of days', 90);

const laterOf = (a, b) => (a > b ? a : b);

/** The form's first answers, for a `saved` treatment or a new one. */
export function answersFor(saved, today) {
	const treatment = saved ?? { name: '', kind: null, startDate: today, stopDate: null, doseChanges: [] };
	// On the day that she sets a schedule up, changing it is correcting it.
	const isFresh = treatment.scheduledOn === today && treatment.schedules?.length > 0;
	const routineFrom = isFresh ? treatment.schedules[0].from : today;
	return {
		...Object.fromEntries(
			[...OWN_FIELDS, ...OPTIONAL_FIELDS].map((field) => [field, treatment[field] ?? null]),
		),
		dose: treatment.dose ?? '',
		routine: routineOn(treatment, routineFrom),
		routineFrom,
		replaceOn: null,
	};
}

/** What a name fills in. A progestogen's rhythms differ too much for one to be guessed. */
export function answersFromName({ name, startDate }) {
	const { medicineClass } = medicineOf({ name });
	const [usual] = medicineClass === 'progestogen' ? [] : usualRhythmsOf(name, startDate);
	const kind = ['nonHormonal', 'cancerEndocrine'].includes(medicineClass) ? 'medicine' : 'hormone';
	return { kind: medicineClass ? kind : null, routine: { ...NO_ROUTINE, ...usual?.routine } };
}

/** The day from which the form's routine holds. */
export const routineStart = ({ startDate, routineFrom }, saved) =>
	saved ? laterOf(startDate, routineFrom) : startDate;

export const isRoutineChanged = ({ routine }, saved, today) =>
	!isSameValue(routine, answersFor(saved, today).routine);

function newSchedules(answers, saved, today) {
	if (isCoil(answers)) {
		const { fittedOn } = coilDates(
			{ ...answers, schedules: startingOn(saved, answers.startDate, today) },
			today,
		);
		return answers.replaceOn ? [coilSchedule(fittedOn, answers.replaceOn)] : [];
	}
	if (!isRoutineChanged(answers, saved, today)) return [];
	const isPack = medicineOf(answers).medicineClass === 'combinedSequential';
	return schedulesFor(answers.routine, routineStart(answers, saved), { isPack });
}

/** Its schedules once its start date is corrected, which moves the first of them. Her routine stays as the form shows it. */
function startingOn(saved, startDate, today) {
	const [first] = saved?.schedules ?? [];
	if (!first || startDate === saved.startDate) return saved?.schedules;
	const { loadingDays } = routineOn(saved, first.from);
	if (loadingDays > 0 && saved.scheduledOn === today && first.from === saved.startDate) {
		const days = daysBetween(first.from, startDate);
		return saved.schedules.map((schedule) => ({ ...schedule, from: addDays(schedule.from, days) }));
	}
	const moved =
		saved.schedules.findLast(({ from }) => from <= startDate) ?? (first.from === saved.startDate && first);
	const later = saved.schedules.filter((schedule) => schedule.from > startDate && schedule !== moved);
	if (moved?.rhythm === 'every' && !isCoil(saved))
		return [...schedulesFor(routineOn(saved, moved.from), startDate), ...later];
	return moved ? [{ ...moved, from: startDate }, ...later] : later;
}

/** Why the form's schedule cannot be right, as a message for each field at fault. */
export function routineFaults(answers, saved, today) {
	const { rhythm, loadingDays } = answers.routine;
	const { error } = rhythm === 'weekdays' && loadingDays !== 0 ? loadingField.safeParse(loadingDays) : {};
	if (error && !isCoil(answers)) return { loadingDays: error.issues[0].message };

	const issues = newSchedules(answers, saved, today).flatMap(
		(schedule) => scheduleSchema.safeParse(schedule).error?.issues ?? [],
	);
	if (isCoil(answers) && issues.length > 0)
		return { replaceOn: 'Choose a date in the 12 years after it was fitted.' };
	return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

/** The fields that the answers give a treatment. Any that she left alone is as it was, or absent. */
export function treatmentFrom(answers, saved, today) {
	const added = newSchedules(answers, saved, today);
	const kept = startingOn(saved, answers.startDate, today);
	const given = OPTIONAL_FIELDS.filter((field) => answers[field] !== null);
	return {
		...Object.fromEntries([...OWN_FIELDS, ...given].map((field) => [field, answers[field]])),
		dose: answers.dose || null,
		schedules: added.length > 0 ? withSchedules({ schedules: kept }, added[0].from, added) : kept,
		...(added.length > 0 && !kept?.length && { scheduledOn: today }),
	};
}

/** The stored rules, and two that only a form can ask: that she chose a start, and that each dose change names its dose. */
export const answersSchema = (saved, today) =>
	treatmentSchema
		.pick({ name: true, kind: true, dose: true, startDate: true, stopDate: true })
		.extend({
			doseChanges: z.array(z.looseObject({ dose: newDoseField })),
			combinedDays: treatmentSchema.shape.combinedDays.nullable(),
		})
		.superRefine((answers, context) => {
			if (answers.lacksStart)
				context.addIssue({
					code: 'custom',
					path: ['startDate'],
					message: 'Choose when you started. Roughly is fine.',
				});
			checkTreatmentDates(answers, context);
			const [message] = Object.values(routineFaults(answers, saved, today));
			if (message) context.addIssue({ code: 'custom', path: ['routine'], message });
		});
