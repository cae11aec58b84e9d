import { addDays, addMonths, byDate } from '../dates.js';
import { isOngoing, treatmentEvents } from './events.js';
import { coilDates, hasOestrogen, isCoil, isHrt } from './hormones.js';
import { medicineOf } from './medicineOf.js';

/** How long before each she is told, which is about how long it takes to book. */
export const DAYS_OF_NOTICE = { review: 14, bloodTest: 7, coil: 60 };

// A usual date from longer ago has most likely been kept without her saying so.
const DAYS_A_DATE_WAITS = 30;

const REVIEWS = { months: [3], thenEvery: 12 };
const YEARLY = { months: [], thenEvery: 12 };

// Months after the start. The liver tests follow the US labels, which ask for the most.
const BLOOD_TESTS = new Map([
	['fezolinetant', { title: 'Liver blood test', months: [1, 2, 3, 6, 9] }],
	['elinzanetant', { title: 'Liver blood test', months: [3] }],
	['testosterone', { title: 'Testosterone blood test', months: [2], thenEvery: 6 }],
]);

function nextUsualDate(from, { months, thenEvery }, isAhead) {
	let month = months.find((each) => isAhead(addMonths(from, each)));
	if (!month && !thenEvery) return undefined;
	month ??= (months.at(-1) ?? 0) + thenEvery;
	while (!isAhead(addMonths(from, month))) month += thenEvery;
	return addMonths(from, month);
}

const isRecent = (date, today) => date >= addDays(today, -DAYS_A_DATE_WAITS);

const ownDate = (date, doneOn = '') => (date > doneOn ? date : undefined);

/** Her own date if she has set one. Otherwise three months after a change to her HRT, and then yearly. */
export function nextReview({ treatments = [], user, today }) {
	const { reviewOn, reviewedOn } = user ?? {};
	const hers = ownDate(reviewOn, reviewedOn ?? undefined);
	if (hers) return { date: hers, isHers: true };

	const hrt = treatments.filter((treatment) => isHrt(treatment) && !isCoil(treatment));
	if (!hrt.some((treatment) => isOngoing(treatment, today))) return undefined;
	const changes = treatmentEvents(hrt, { from: '', to: today }).map(({ date }) => date);
	const changedOn = changes.sort().at(-1);
	if (!changedOn) return undefined;
	const [from, usual] = reviewedOn > changedOn ? [reviewedOn, YEARLY] : [changedOn, REVIEWS];
	return { date: nextUsualDate(from, usual, (date) => isRecent(date, today)) };
}

function nextBloodTest(treatment, today) {
	const { ingredient, medicineClass } = medicineOf(treatment);
	const tests = BLOOD_TESTS.get(ingredient) ?? BLOOD_TESTS.get(medicineClass);
	if (!tests) return undefined;
	const { startDate, testOn, testedOn } = treatment;
	const hers = ownDate(testOn, testedOn);
	// A test up to two weeks early stands for the usual one.
	const isAhead = (date) => isRecent(date, today) && (!testedOn || date > addDays(testedOn, 14));
	return {
		title: tests.title,
		date: hers ?? nextUsualDate(startDate, tests, isAhead),
		isHers: Boolean(hers),
	};
}

/** The day by which a coil is due to be changed, which is sooner when it is part of her HRT. */
export function coilDueOn(coil, treatments, today) {
	const { replaceOn, protectsUntil } = coilDates(coil, today);
	const isPartOfHrt = isHrt(coil) && treatments.some((each) => isOngoing(each, today) && hasOestrogen(each));
	return isPartOfHrt ? protectsUntil : replaceOn;
}

/**
 * Her next review, coil replacement and blood tests, soonest first.
 * @returns {{ kind: 'review' | 'coil' | 'bloodTest', title: string, date: string, isHers?: boolean, treatment?: object }[]}
 */
export function checksAhead(diary) {
	const { treatments = [], today } = diary;
	const ongoing = treatments.filter((treatment) => isOngoing(treatment, today));
	const checkOf = (treatment) =>
		isCoil(treatment)
			? { kind: 'coil', title: 'Coil replacement', date: coilDueOn(treatment, treatments, today), treatment }
			: { kind: 'bloodTest', ...nextBloodTest(treatment, today), treatment };
	const title = ongoing.some(isHrt) ? 'HRT review' : 'Treatment review';
	return [{ kind: 'review', title, ...nextReview(diary) }, ...ongoing.map(checkOf)]
		.filter(({ date }) => date)
		.sort(byDate);
}
