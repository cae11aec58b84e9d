import { addDays, daysBetween } from '../dates.js';
import { dosesOf, doseTotals } from './doses.js';
import { daysBehindDoses } from './dueToday.js';
import { isOngoing } from './events.js';
import { eachDoseDue } from './schedules.js';

export const DAYS_TO_REORDER = 10;

// An older count has drifted too far to trust, and following it would mean reading years of doses.
const DAYS_A_COUNT_HOLDS = 366;
const FEW_DOSES = 3;

const isCounted = (treatment, today) =>
	Boolean(treatment.supply) &&
	isOngoing(treatment, today) &&
	daysBetween(treatment.supply.countedOn, today) <= DAYS_A_COUNT_HOLDS;

/** The days whose ticks `suppliesOf` needs. */
export function daysBehindSupplies(treatments, today) {
	const counts = treatments.filter((each) => isCounted(each, today)).map(({ supply }) => supply.countedOn);
	return { ...daysBehindDoses(today, treatments), from: daysBehindDoses([today, ...counts].sort()[0]).from };
}

// A sync can set the phone's idea of the time back. These two keep ticks and counts in the order that she made them.
const latestOf = (times) => new Date(Math.max(...times)).toISOString();

/** The `countedAt` of a count made `now`, given her recent dose `records`. */
export function timeOfCount(treatment, records, now) {
	const ticks = records.filter(({ treatmentId }) => treatmentId === treatment.id);
	return latestOf([now, ...ticks.map(({ updatedAt, tickedAt = updatedAt }) => Date.parse(tickedAt) + 1)]);
}

/** The `tickedAt` of a dose ticked `now`. */
export const timeOfTick = ({ supply }, now) => latestOf([now, supply ? Date.parse(supply.countedAt) : now]);

function firstDayWithout(treatment, records, dosesLeft, today) {
	// She may already have ticked one that is due after midnight.
	const waiting = dosesOf(treatment, records, { from: today, to: addDays(today, 1) }).filter(
		({ record }) => !record,
	);
	let left = dosesLeft - waiting.length;
	if (left < 0) return waiting[dosesLeft].date;
	const ahead = { from: addDays(today, 2), to: addDays(today, DAYS_A_COUNT_HOLDS) };
	for (const { date } of eachDoseDue(treatment, ahead)) {
		left -= 1;
		if (left < 0) return date;
	}
	return undefined;
}

function supplyOf(treatment, records, today) {
	const { count, perDose, countedOn, countedAt } = treatment.supply;
	// A day that she fills in from before the count had already left the box.
	const used = records.filter(
		({ treatmentId, status, date, takenOn = date, updatedAt, tickedAt = updatedAt }) =>
			treatmentId === treatment.id && status === 'taken' && takenOn >= countedOn && tickedAt >= countedAt,
	);
	const balance = Math.round((count - used.length * perDose) * 100) / 100;
	const left = Math.max(balance, 0);
	const dosesLeft = Math.floor(Math.round((left / perDose) * 100) / 100);
	// She may well have taken the doses that she did not tick, and must not run out because of it.
	const { notRecorded } = doseTotals(treatment, records, { from: addDays(countedOn, 1), to: today }, today);
	const runsOutOn = firstDayWithout(treatment, records, Math.max(dosesLeft - notRecorded, 0), today);
	const reorderOn = runsOutOn && addDays(runsOutOn, -DAYS_TO_REORDER);
	const isLow = reorderOn ? reorderOn <= today : !treatment.stopDate && dosesLeft <= FEW_DOSES;
	return { treatment, left, dosesLeft, notRecorded, runsOutOn, reorderOn, isLow, mayBeRefilled: balance < 0 };
}

/**
 * What is left of each treatment that she has counted: her count, less the doses taken since.
 * Its dates allow for those `notRecorded`. `mayBeRefilled` says that she has taken more than she had.
 * @returns {{ treatment: object, left: number, dosesLeft: number, notRecorded: number, runsOutOn?: string, reorderOn?: string, isLow: boolean, mayBeRefilled: boolean }[]}
 */
export const suppliesOf = (treatments, records, today) =>
	treatments.filter((each) => isCounted(each, today)).map((each) => supplyOf(each, records, today));
