import { addDays, addMonths } from '../dates.js';
import { isTakenOn } from './events.js';
import { medicineOf } from './medicineOf.js';
import { courseOn, scheduleOn, stretchesOf } from './schedules.js';

export const PACK_DAYS = 28;

// UK advice for a 52 mg coil as the progestogen in HRT. For contraception alone it lasts longer.
export const COIL_MONTHS = 60;

// Days 1 to 25 of 28 count as continuous, and no bleed is planned in so short a break.
const SHORTEST_BREAK = 7;

const classOf = (treatment) => medicineOf(treatment).medicineClass ?? '';

const isCombined = (treatment) => classOf(treatment).startsWith('combined');

/** Whether it holds oestrogen that acts on the whole body. */
export const hasOestrogen = (treatment) => classOf(treatment) === 'oestrogen' || isCombined(treatment);

export const hasProgestogen = (treatment) => classOf(treatment) === 'progestogen' || isCombined(treatment);

/** Whether it is part of whole-body HRT, or is hormone therapy with a name that says no more. */
export const isHrt = (treatment) =>
	hasOestrogen(treatment) ||
	hasProgestogen(treatment) ||
	(treatment.kind === 'hormone' && !classOf(treatment));

export const isCoil = (treatment) => medicineOf(treatment).form === 'coil';

/** The coil in place on a date: when it was fitted, is to be replaced, and stops counting as part of HRT. */
export function coilDates(treatment, date) {
	const schedule = scheduleOn(treatment, date);
	const fitting = schedule?.rhythm === 'every' ? schedule : undefined;
	const fittedOn = fitting?.from ?? treatment.startDate;
	const fiveYears = addMonths(fittedOn, COIL_MONTHS);
	const replaceOn = fitting ? addDays(fittedOn, fitting.length) : fiveYears;
	return { fittedOn, replaceOn, protectsUntil: replaceOn < fiveYears ? replaceOn : fiveYears };
}

/** A sequential pack's combined days, as a cycle that starts with the pack. */
export function packCycle(treatment, { from, dayOne }) {
	const { combinedDays } = medicineOf(treatment);
	return combinedDays && { ...combinedDays, rhythm: 'cycle', length: PACK_DAYS, from, dayOne };
}

function progestogenCycle(treatment, schedule) {
	if (classOf(treatment) !== 'progestogen') return packCycle(treatment, schedule);
	const { rhythm, length, first, last } = schedule;
	const days = { cycle: length, monthly: PACK_DAYS }[rhythm];
	return !isCoil(treatment) && days - (last - first + 1) >= SHORTEST_BREAK ? schedule : undefined;
}

function coursesOf(treatment, range) {
	const courses = [];
	// Wide enough to see both ends of a course that the range cuts.
	const wide = { from: addDays(range.from, -PACK_DAYS), to: addDays(range.to, PACK_DAYS) };
	for (const { schedule, from, to } of stretchesOf(treatment, wide)) {
		const cycle = progestogenCycle(treatment, schedule);
		for (let date = from; cycle && date <= to; date = addDays(date, 1)) {
			if (!courseOn(cycle, date)) continue;
			if (courses.at(-1)?.to === addDays(date, -1)) courses.at(-1).to = date;
			else courses.push({ from: date, to: date, treatment });
		}
	}
	return courses.filter(({ from, to }) => to >= range.from && from <= range.to);
}

/** The scheduled progestogen courses of sequential HRT that touch a range, whole, as `{ from, to, treatment }`. */
export const progestogenCourses = (treatments, range) =>
	treatments
		.filter(({ deleted }) => !deleted)
		.flatMap((treatment) => coursesOf(treatment, range))
		.sort((a, b) => a.from.localeCompare(b.from));

function patternOf(treatment, date) {
	if (classOf(treatment) === 'combinedSequential') return 'sequential';
	if (classOf(treatment) === 'combinedContinuous' || isCoil(treatment)) return 'continuous';
	const schedule = scheduleOn(treatment, date) ?? treatment.schedules?.[0];
	if (isCombined(treatment) || !schedule || schedule.rhythm === 'asNeeded') return 'unknown';
	return progestogenCycle(treatment, schedule) ? 'sequential' : 'continuous';
}

/**
 * The sort of whole-body HRT that she was on, on a date. It is `unknown` when names and schedules do not say.
 * @returns {'sequential' | 'continuous' | 'oestrogenOnly' | 'progestogenOnly' | 'unknown' | null}
 */
export function hrtOn(treatments, date) {
	const taken = treatments.filter((treatment) => isTakenOn(treatment, date) && isHrt(treatment));
	if (taken.length === 0) return null;
	const patterns = taken.filter(hasProgestogen).map((treatment) => patternOf(treatment, date));
	if (patterns.includes('sequential')) return 'sequential';
	if (patterns.includes('continuous') && taken.some(hasOestrogen)) return 'continuous';
	if (patterns.includes('unknown') || !taken.every(classOf)) return 'unknown';
	return patterns.length > 0 ? 'progestogenOnly' : 'oestrogenOnly';
}
