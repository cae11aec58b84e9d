import fnv1a from '@sindresorhus/fnv1a';
import { isCoil } from './hormones.js';
import { medicineOf } from './medicineOf.js';
import { eachDoseDue, nextDueOn } from './schedules.js';

export const DAYS_EARLY = 7;

/** The same on every phone, so that two phones ticking one dose make one record. */
export const doseId = (treatmentId, { date, time, extra }) =>
	`${date}T${time}${extra ? '+' : '-'}${fnv1a(treatmentId, { size: 64 }).toString(36)}`;

/** The later day whose dose one on a date would stand for. A ring or an injection often comes a few days early. */
export function broughtForwardFrom(treatment, date) {
	if (!['ring', 'injection'].includes(medicineOf(treatment).form)) return undefined;
	const dueOn = nextDueOn(treatment, date, DAYS_EARLY);
	return dueOn > date ? dueOn : undefined;
}

/**
 * A treatment's doses in a range, in order, as `{ treatment, date, time, extra, record }`.
 * One without a `record` is not recorded. One that she ticked is there whatever the schedule has become.
 */
export function dosesOf(treatment, records, range) {
	const days = new Map();
	const dayOf = (date) => days.get(date) ?? days.set(date, []).get(date);
	// A coil has a date to be replaced by, and nothing to tick.
	const due = isCoil(treatment) ? [] : eachDoseDue(treatment, range);
	const hadEarly = records
		.filter(({ extra, treatmentId }) => extra && treatmentId === treatment.id)
		.map(({ date }) => broughtForwardFrom(treatment, date));
	for (const { date, time } of due) if (!hadEarly.includes(date)) dayOf(date).push({ treatment, date, time });

	const hers = records.filter(
		({ treatmentId, date }) => treatmentId === treatment.id && date >= range.from && date <= range.to,
	);
	const unplaced = hers.filter((record) => {
		const dose = dayOf(record.date).find(({ time }) => time === record.time && !record.extra);
		if (dose) dose.record = record;
		return !dose;
	});
	// Moving today's dose to the evening must not make one that she took this morning due again.
	for (const record of unplaced) {
		const { date, time, extra } = record;
		const moved = !extra && dayOf(date).find((dose) => !dose.record);
		if (moved) Object.assign(moved, { time, record });
		else dayOf(date).push({ treatment, date, time, extra, record });
	}
	return [...days.values()].flat().sort(byDueTime);
}

export const byDueTime = (a, b) => (a.date + a.time > b.date + b.time) - (a.date + a.time < b.date + b.time);

export const isTaken = ({ record }) => record?.status === 'taken';

/** Whether she ticked a dose, or could have been asked to. */
export const wasOffered = ({ treatment, date, record }) => Boolean(record) || !(date < treatment.scheduledOn);

/**
 * How many doses she ticked in a range. With `today`, that day's count only once she has answered.
 * @returns {{ due: number, taken: number, skipped: number, notRecorded: number, extra: number }}
 */
export function doseTotals(treatment, records, range, today) {
	const doses = dosesOf(treatment, records, range).filter(wasOffered);
	const due = doses.filter(({ extra, date, record }) => !extra && (record || !(date >= today)));
	const taken = due.filter(isTaken).length;
	const skipped = due.filter(({ record }) => record?.status === 'skipped').length;
	const extra = doses.filter((dose) => dose.extra && isTaken(dose)).length;
	return { due: due.length, taken, skipped, notRecorded: due.length - taken - skipped, extra };
}
