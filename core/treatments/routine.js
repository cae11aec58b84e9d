// A routine is a schedule as a form asks for it. It can stand for two schedules, when a daily start comes first.
import { addDays, daysBetween } from '../dates.js';
import { medicineOf } from './medicineOf.js';
import { RHYTHMS } from './vocabulary.js';

export const NO_ROUTINE = {
	rhythm: null,
	times: ['08:00'],
	weekdays: [],
	loadingDays: 0,
	length: 28,
	first: 1,
	last: 14,
	dayOne: null,
};

/** The routine that holds on a date, or the first one if that is still to come. */
export function routineOn(treatment, date) {
	const { schedules } = treatment;
	const index = Math.max(schedules?.findLastIndex(({ from }) => from <= date) ?? 0, 0);
	const [now, next] = schedules?.slice(index) ?? [];
	if (!now || !Object.hasOwn(RHYTHMS, now.rhythm)) return NO_ROUTINE;

	const isLoading = now.rhythm === 'daily' && next?.rhythm === 'weekdays';
	const { from, ...schedule } = isLoading ? next : now;
	const isSingleDay = schedule.rhythm === 'cycle' && schedule.last === 1;
	const isCounted = Boolean(schedule.length || medicineOf(treatment).combinedDays);
	return {
		...NO_ROUTINE,
		...schedule,
		times: schedule.times?.length ? schedule.times : NO_ROUTINE.times,
		rhythm: isSingleDay ? 'every' : schedule.rhythm,
		loadingDays: isLoading ? daysBetween(date > now.from ? date : now.from, from) : 0,
		// Kept, so that a new time of day does not start her cycle or her pack again.
		dayOne: schedule.dayOne ?? (isCounted ? from : null),
	};
}

/** The schedules that a routine gives from a date on. A pack keeps its day 1 under any rhythm. */
export function schedulesFor(routine, from, { isPack } = {}) {
	const { rhythm, weekdays, loadingDays, length, first, last } = routine;
	const dayOne = routine.dayOne ?? from;
	const schedule = { from, rhythm, times: [...routine.times].sort(), ...(isPack && { dayOne }) };
	switch (rhythm) {
		case 'daily':
			return [schedule];
		case 'weekdays': {
			const upkeep = { ...schedule, weekdays: [...weekdays].sort() };
			if (!(loadingDays > 0)) return [upkeep];
			return [
				{ ...schedule, rhythm: 'daily' },
				{ ...upkeep, from: addDays(from, loadingDays) },
			];
		}
		case 'every':
			// `every` is due on its first day, so one that takes over between two doses is stored as a cycle.
			return dayOne === from
				? [{ ...schedule, length }]
				: [{ ...schedule, rhythm: 'cycle', length, first: 1, last: 1, dayOne }];
		case 'cycle':
			return [{ ...schedule, length, first, last, dayOne }];
		case 'monthly':
			return [{ ...schedule, first, last }];
		case 'asNeeded':
			return [{ from, rhythm, times: [] }];
		default:
			return [];
	}
}

export const coilSchedule = (fittedOn, replaceOn) => ({
	from: fittedOn,
	rhythm: 'every',
	length: daysBetween(fittedOn, replaceOn),
	times: NO_ROUTINE.times,
});

/** A treatment's schedules with others taking over on a date. What was due before then stays as it was. */
export const withSchedules = ({ schedules }, from, later) => [
	...(schedules ?? []).filter((schedule) => schedule.from < from),
	...later,
];
