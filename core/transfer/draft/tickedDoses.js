import fnv1a from '@sindresorhus/fnv1a';
import { foldName } from '../../diary/symptoms.js';
import { LIMITS } from '../../limits.js';
import { doseId } from '../../treatments/doses.js';
import { isTakenOn } from '../../treatments/events.js';
import { dosesDue } from '../../treatments/schedules.js';
import { cutTo } from '../plainWords.js';

/** Every treatment of hers by a name. She may have stopped it, and started it again. */
export const treatmentsNamed = (name, treatments) =>
	treatments.filter((treatment) => foldName(treatment.name) === foldName(name));

// The file speaks only for its own days, so it cannot say that she still takes it.
const treatmentFor = (name, dates) => ({
	id: `imported-${fnv1a(foldName(name), { size: 64 }).toString(36)}`,
	name: cutTo(name, LIMITS.treatmentNameLength),
	startDate: dates[0],
	stopDate: dates.at(-1),
});

/** The `doses`, and any new one among `treatments`, for a Map of whether she took something on each date. */
export function tickedDoses(name, ticks, { treatments, skip, remark }) {
	const hers = treatmentsNamed(name, treatments);
	const added = hers.length === 0 ? [treatmentFor(name, [...ticks.keys()].sort())] : [];
	if (added.length > 0)
		remark(
			`${name} becomes a treatment from its first day in the file to its last. You can change those dates.`,
		);

	const doses = [...ticks].flatMap(([date, isTaken]) => {
		const treatment =
			added[0] ??
			hers.find((each) => isTakenOn(each, date)) ??
			hers.find(({ stopDate }) => stopDate === date);
		if (!treatment) {
			if (isTaken) skip(`${date}, ${name}`, 'This dose is outside the dates of your treatment.');
			return [];
		}
		const due = dosesDue(treatment, { from: date, to: date });
		if (due.length === 0 && treatment.schedules?.length > 0 && !isTaken) return [];
		if (due.length === 0) remark('A dose with no schedule is filed at midday.');
		const unscheduled = { date, time: '12:00', ...(treatment.schedules?.length > 0 && { extra: true }) };
		return (due.length > 0 ? due : [unscheduled]).map((dose) => ({
			...dose,
			id: doseId(treatment.id, dose),
			treatmentId: treatment.id,
			status: isTaken ? 'taken' : 'skipped',
		}));
	});
	return { treatments: added, doses };
}
