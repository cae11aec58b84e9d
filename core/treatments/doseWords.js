import { daysBetween } from '../dates.js';
import { counted, listed } from '../words.js';
import { isAtNight } from './dueToday.js';
import { PACK_DAYS, packCycle } from './hormones.js';
import { medicineOf } from './medicineOf.js';
import { courseOn, dayOfCycle, scheduleOn } from './schedules.js';
import { FORMS } from './vocabulary.js';

/** What to call some `count` of her doses: "patches" or "capsules" where a dose is one of them, or else "doses". */
export function unitOf(treatment, count) {
	const isOneEach = (treatment.supply?.perDose ?? 1) === 1;
	const [one, many = `${one}s`] = (isOneEach && FORMS[medicineOf(treatment).form]?.unit) || ['dose'];
	return count === 1 ? one : many;
}

/** "night 9 of 14", "day 17 of 28" or "week 3 of 4", for a dose that is part of a course or a pack. */
export function placeInCourse({ treatment, date, extra }) {
	const schedule = scheduleOn(treatment, date);
	if (!schedule || extra) return undefined;
	const pack = packCycle(treatment, schedule);
	if (pack) {
		const day = dayOfCycle(pack, date);
		return schedule.rhythm === 'weekdays' ? `week ${Math.ceil(day / 7)} of 4` : `day ${day} of ${PACK_DAYS}`;
	}
	const course = courseOn(schedule, date);
	if (!course || course.from === course.to) return undefined;
	const noun = schedule.times.every(isAtNight) ? 'night' : 'day';
	return `${noun} ${daysBetween(course.from, date) + 1} of ${daysBetween(course.from, course.to) + 1}`;
}

/** "Progesterone, night 9 of 14", or "Change your patch". */
export function doseTitle(dose) {
	const { treatment, date, extra } = dose;
	const { form } = medicineOf(treatment);
	const isWorn = ['patch', 'ring'].includes(form) && !extra;
	const change = date === treatment.startDate ? `Your first ${form}` : `Change your ${form}`;
	return [isWorn ? change : treatment.name, placeInCourse(dose)].filter(Boolean).join(', ');
}

const WEEKDAYS = ['Mondays', 'Tuesdays', 'Wednesdays', 'Thursdays', 'Fridays', 'Saturdays', 'Sundays'];

const daysFromTo = ({ first, last }) => (first === last ? `Day ${first}` : `Days ${first} to ${last}`);

function onWeekdays({ weekdays, loadingDays }) {
	const days = listed([...weekdays].sort().map((weekday) => WEEKDAYS[weekday - 1]));
	return loadingDays > 0 ? `Every day for ${counted(loadingDays, 'more day')}, then ${days}` : days;
}

const RHYTHM_WORDS = {
	daily: () => 'Every day',
	weekdays: onWeekdays,
	every: ({ length }) => `Every ${length % 7 === 0 ? counted(length / 7, 'week') : counted(length, 'day')}`,
	cycle: (routine) => `${daysFromTo(routine)} of every ${routine.length}`,
	monthly: (routine) => `${daysFromTo(routine)} of each month`,
	asNeeded: () => 'As needed',
};

/** "Mondays and Thursdays" or "Days 15 to 28 of every 28", for `routineOn`'s routine. Undefined without a schedule. */
export const routineInWords = (routine) =>
	RHYTHM_WORDS[routine.rhythm]?.(routine).replace('Every 1 ', 'Every ');
