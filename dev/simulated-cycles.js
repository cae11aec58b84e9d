// Invented periods and HRT, laid over a diary, for the tests and the benchmark of cycle patterns.
import { addDays, daysBetween } from '@evenkeel/core/dates';
import { seededRandom } from './random.js';

// Apart from the seeds of the diaries themselves, so that the two share no draws.
const SEED_OFFSET = 500_000_000;

/** A symptom on 70% of a phase's days and 10% of others. */
export const PLANTED_CYCLE_LINK = { id: 'migraine', name: 'Migraine', inside: 0.7, outside: 0.1 };

function withLink(diary, { chance }, link, isInPhase) {
	if (!link) return diary;
	const checkIns = diary.checkIns.map((checkIn) =>
		chance(isInPhase(checkIn.date) ? link.inside : link.outside)
			? { ...checkIn, symptoms: [...checkIn.symptoms, { symptomId: link.id, severity: 1 }] }
			: checkIn,
	);
	return { ...diary, checkIns, symptomDefs: [...diary.symptomDefs, { id: link.id, name: link.name }] };
}

/** Replaces a diary's bleeding with periods, `lengths` days apart. A `link` comes in the five days before each. */
export function withPeriods(diary, seed, { lengths = [22, 42], link } = {}) {
	const random = seededRandom(seed + SEED_OFFSET);
	const [bleeding, before] = [new Set(), new Set()];
	let start = addDays(diary.checkIns[0].date, random.between(0, lengths[0]));
	for (; start <= addDays(diary.today, 5); start = addDays(start, random.between(...lengths))) {
		for (let day = random.between(3, 6) - 1; day >= 0; day--) bleeding.add(addDays(start, day));
		for (let day = 1; day <= 5; day++) before.add(addDays(start, -day));
	}
	const checkIns = diary.checkIns.map((checkIn) => ({ ...checkIn, period: bleeding.has(checkIn.date) }));
	return withLink({ ...diary, checkIns }, random, link, (date) => before.has(date));
}

/** The same with sequential HRT and its withdrawal bleeds. A `link` comes on the 14 progestogen days of each 28. */
export function withSequentialHrt(diary, seed, { link } = {}) {
	const random = seededRandom(seed + SEED_OFFSET);
	const from = addDays(diary.checkIns[0].date, -random.between(28, 55));
	const dayOf = (date) => daysBetween(from, date) % 28;
	const schedules = [{ from, rhythm: 'cycle', length: 28, first: 15, last: 28, times: ['22:00'] }];
	const treatments = [
		{ name: 'Estradiol patch', startDate: from },
		{ name: 'Progesterone', startDate: from, schedules },
	];
	const checkIns = diary.checkIns.map((checkIn) => ({ ...checkIn, period: dayOf(checkIn.date) < 4 }));
	return withLink({ ...diary, checkIns, treatments }, random, link, (date) => dayOf(date) >= 14);
}
