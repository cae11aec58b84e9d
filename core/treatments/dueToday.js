import { addDays, daysBetween } from '../dates.js';
import { byDueTime, DAYS_EARLY, dosesOf, wasOffered } from './doses.js';
import { isTakenOn } from './events.js';
import { medicineOf } from './medicineOf.js';
import { dosesDue, longestGap, scheduleOn } from './schedules.js';
import { FORMS, PATCH_SITES } from './vocabulary.js';

export const EVENING = '18:00';

const NIGHT_ENDS = '05:00';
const HOURS_EARLY = 6;
const DAYS_LOOKED_BACK = 14;
// Covers a ring's 90 days. A coil's years have their own caution.
const MOST_DAYS_LOOKED_BACK = 100;
const DAYS_A_SITE_RESTS = 7;
const SITES_IN_A_ROUND = 4;
const SITES = Object.keys(PATCH_SITES);

export const isAfterMidnight = (time) => time < NIGHT_ENDS;

export const isAtNight = (time) => time >= EVENING || isAfterMidnight(time);

const lastsUntilNext = (treatment) => FORMS[medicineOf(treatment).form]?.lasts;

/** How late a ring or its like can be, and still be the one to change. */
const mostDaysLate = (treatment, date) =>
	lastsUntilNext(treatment) ? Math.min(longestGap(scheduleOn(treatment, date)), MOST_DAYS_LOOKED_BACK) : 0;

/**
 * The ticks that a day's doses depend on: where her last patches went, the last change of any of `treatments`,
 * and a dose of theirs that is due just after midnight.
 */
export function daysBehindDoses(date, treatments = []) {
	const days = treatments.map((treatment) => mostDaysLate(treatment, date) + DAYS_EARLY);
	const nextDay = addDays(date, 1);
	const passesMidnight = treatments.some((each) => scheduleOn(each, nextDay)?.times?.some(isAfterMidnight));
	return { from: addDays(date, -Math.max(DAYS_LOOKED_BACK, ...days)), to: passesMidnight ? nextDay : date };
}

/** Where a patch could go: one of her usual places that has rested for a week, or else a new one. */
function nextSite(treatment, records, date) {
	if (medicineOf(treatment).form !== 'patch') return undefined;
	const worn = records
		.filter((record) => record.treatmentId === treatment.id && record.date <= date)
		.filter(({ status, site }) => status === 'taken' && SITES.includes(site))
		.sort(byDueTime);
	const hers = [...new Set(worn.map(({ site }) => site).reverse())];
	const cameOff = worn[worn.findLastIndex(({ site }) => site === hers.at(-1)) + 1];
	const hasRested = cameOff && daysBetween(cameOff.takenOn ?? cameOff.date, date) >= DAYS_A_SITE_RESTS;
	if (hers.length >= SITES_IN_A_ROUND && hasRested) return hers.at(-1);
	const after = SITES.indexOf(hers[0]) + 1;
	return [...SITES.slice(after), ...SITES].find((site) => !hers.includes(site)) ?? hers.at(-1);
}

/** Everything due or ticked on a date, in order of time. */
export const dosesOn = (treatments, records, date) =>
	treatments.flatMap((treatment) => dosesOf(treatment, records, { from: date, to: date })).sort(byDueTime);

/** Last night's doses until morning, and a patch or its like until she changes it or the next is due. */
function carriedOver(treatment, records, { today, time }) {
	const range = {
		from: addDays(today, -Math.max(DAYS_LOOKED_BACK, mostDaysLate(treatment, today))),
		to: today,
	};
	const doses = dosesOf(treatment, records, range).filter((dose) => !dose.extra && wasOffered(dose));
	const last = doses.findLast(({ date }) => date < today);
	if (!last) return [];
	const lastNight = doses.filter(
		(dose) => time < NIGHT_ENDS && dose.time >= EVENING && daysBetween(dose.date, today) === 1,
	);
	if (lastNight.length > 0) return lastNight;
	// By the schedule, since a later dose that she had early is not among `doses`.
	const isLatest = last.date === dosesDue(treatment, range).at(-1)?.date;
	const isStillWorn = lastsUntilNext(treatment) && isLatest;
	const standsInForIt = ({ treatmentId, extra, date }) =>
		treatmentId === treatment.id && extra && date >= last.date;
	const isLate = last.record ? last.record.takenOn === today : !records.some(standsInForIt);
	return isStillWorn && isLate && isTakenOn(treatment, today) ? [last] : [];
}

/** Whether a time just after midnight is so near that she may take its dose as she goes to bed. */
const isComingTonight = (due, time) =>
	isAfterMidnight(due) && 24 + parseInt(due, 10) - parseInt(time, 10) <= HOURS_EARLY;

/** Tomorrow's doses that she can tick this evening. */
export function dueTonight(treatment, records, { today, time }) {
	if (time < EVENING) return [];
	return dosesOn([treatment], records, addDays(today, 1)).filter((dose) => isComingTonight(dose.time, time));
}

/** Whether a dose has today's date, but belongs to the night before the one that is beginning. */
export const isLastNights = (dose, { today, time }) =>
	dose.date === today && !dose.extra && isComingTonight(dose.time, time);

function listedDoses(treatment, records, clock) {
	const todays = dosesOn([treatment], records, clock.today);
	const tonight = dueTonight(treatment, records, clock);
	// Last night's leaves, so that she does not take it for tonight's. A patch still needs changing.
	const stays = (dose) => !isLastNights(dose, clock) || (tonight.length === 0 && lastsUntilNext(treatment));
	return [
		...todays.filter(stays),
		...(tonight.length > 0 ? tonight : carriedOver(treatment, records, clock)),
	];
}

/** The patch, ring or injection from an earlier day that she has yet to tick, if there is one. */
export const lateDose = (treatment, records, today) =>
	carriedOver(treatment, records, { today, time: NIGHT_ENDS }).find(({ record }) => !record);

/** What Today lists at an HH:mm, a patch with its suggested `site`. A dose from another day keeps its own date. */
export const dueToday = (treatments, records, clock) =>
	treatments
		.flatMap((treatment) => listedDoses(treatment, records, clock))
		.sort(byDueTime)
		.map((dose) => (dose.record ? dose : { ...dose, site: nextSite(dose.treatment, records, clock.today) }));

export const takenAsNeeded = (treatments, date) =>
	treatments.filter((treatment) => scheduleOn(treatment, date)?.rhythm === 'asNeeded');
