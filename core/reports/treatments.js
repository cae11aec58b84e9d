import { TREATMENT_KINDS } from '../diary/vocabulary.js';
import { routineInWords } from '../treatments/doseWords.js';
import { doseChangesOf, treatmentEvents } from '../treatments/events.js';
import { isCoil } from '../treatments/hormones.js';
import { medicineOf, productsNamed, wordsOf } from '../treatments/medicineOf.js';
import { routineOn } from '../treatments/routine.js';

const MOST_TREATMENTS = 12;

/** What a brand is, such as "estradiol patch", since the route decides the risk and brands differ by country. */
function genericOf(treatment) {
	const { ingredient, form } = medicineOf(treatment);
	const [product] = productsNamed(wordsOf(treatment.name));
	if (!product || product.ingredient !== ingredient || product.form !== form) return null;
	const unsaid = [ingredient, form].filter((word) => !treatment.name.toLowerCase().includes(word));
	return unsaid.includes(ingredient) ? unsaid.join(' ') : null;
}

function treatmentOn(date, treatment) {
	const { name, kind, dose, startDate, stopDate } = treatment;
	const changes = doseChangesOf(treatment).filter((change) => change.date <= date);
	const [latest, previous] = [{ dose }, ...changes].reverse();
	const hasStopped = stopDate && stopDate <= date;
	return {
		name,
		kind,
		generic: hasStopped ? null : genericOf(treatment),
		dose: latest.dose ?? null,
		routine: (!hasStopped && !isCoil(treatment) && routineInWords(routineOn(treatment, date))) || null,
		startDate,
		stopDate: hasStopped ? stopDate : null,
		lastChange: previous ? { date: latest.date, doseBefore: previous.dose ?? null } : null,
	};
}

/** Hormones and medicines come before the rest. */
export const byKind = (a, b) =>
	Object.keys(TREATMENT_KINDS).indexOf(a.kind) - Object.keys(TREATMENT_KINDS).indexOf(b.kind);

const byImportance = (a, b) =>
	Boolean(a.stopDate) - Boolean(b.stopDate) || byKind(a, b) || b.startDate.localeCompare(a.startDate);

export const takenIn = (treatments, { from, to }) =>
	treatments.filter(
		({ deleted, startDate, stopDate }) => !deleted && startDate <= to && (stopDate ?? to) >= from,
	);

export const isPrescribed = (treatment) =>
	['hormone', 'medicine'].includes(treatment.kind) || Boolean(medicineOf(treatment).medicineClass);

/** What a report is for when she has not said: a review if she took anything prescribed, or changed a dose. */
export const usualPurpose = ({ treatments = [] }, range) =>
	takenIn(treatments, range).some((each) => isPrescribed(each) || each.doseChanges?.length > 0)
		? 'review'
		: 'first';

/** What she took in a range, current treatments first. */
export function treatmentsIn({ treatments = [] }, range) {
	const taken = takenIn(treatments, range);
	const ranked = taken.map((treatment) => treatmentOn(range.to, treatment)).sort(byImportance);
	return {
		treatments: ranked.slice(0, MOST_TREATMENTS),
		treatmentCounts: { all: ranked.length, current: ranked.filter(({ stopDate }) => !stopDate).length },
		treatmentDates: [...new Set(treatmentEvents(taken, range).map(({ date }) => date))].sort(),
	};
}
