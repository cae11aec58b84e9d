// A report's range, cut wherever her treatment changed.
import { addDays, rangeEnding } from '../dates.js';
import { figuresFor } from '../patterns/figures.js';
import { DAYS_EACH_SIDE } from '../treatments/turns.js';
import { doseTotals } from '../treatments/doses.js';
import { doseOn, sideEffectsIn, treatmentEvents } from '../treatments/events.js';
import { regimensOf } from '../treatments/regimens.js';
import { unscheduledBleeds } from './bleeding.js';
import { checkUpAbout } from './health.js';
import { byKind, isPrescribed, takenIn } from './treatments.js';
import { countsOf } from './trends.js';

const MOST = { regimens: 6, columns: 3, events: 2, entries: 4 };

/** The first few of a list, and how many it has. */
const firstOf = (list, most = MOST.entries) => ({ count: list.length, first: list.slice(0, most) });

const changeOf = ({ type, date, dose, treatment }) => ({
	type,
	name: treatment.name,
	dose: dose || null,
	doseBefore: type === 'doseChange' ? doseOn(treatment, addDays(date, -1)) : null,
});

/**
 * Her regimens in a range, oldest first, each with a letter and the `figures` of its last six weeks, its `span`.
 * The one before the first change may reach back past the range. A new supplement does not split a medicine's regimen.
 */
export function regimensIn(diary, range) {
	const taken = takenIn(diary.treatments ?? [], { ...range, from: addDays(range.from, -DAYS_EACH_SIDE) });
	const prescribed = taken.filter(isPrescribed);
	const dividing = treatmentEvents(prescribed, range).length > 0 ? prescribed : taken;
	const all = regimensOf(dividing.sort(byKind), range.to);
	const untreated = { from: '', to: all[0] ? addDays(all[0].from, -1) : range.to, events: [], items: [] };
	return [untreated, ...all]
		.filter(({ to }) => to >= addDays(range.from, -1))
		.slice(-MOST.regimens)
		.map(({ from, to, events, items }, index) => {
			const span = { from: [from, rangeEnding(to, DAYS_EACH_SIDE).from].sort()[1], to };
			const hasChanged = ({ treatment }) => events.some((event) => event.treatment === treatment);
			const named = [...items]
				.sort((a, b) => hasChanged(b) - hasChanged(a))
				.map(({ treatment, dose }) => ({ name: treatment.name, dose }));
			return {
				letter: 'ABCDEF'[index],
				from,
				to,
				changes: firstOf(events.map(changeOf), MOST.events),
				items: firstOf(named),
				span,
				figures: figuresFor(diary, span),
			};
		});
}

/** What a review asks about a stretch of time: doses ticked, side effects and unscheduled bleeding, latest first. */
export function experienceIn({ treatments = [], doses = [], today }, range, bleeds) {
	const taken = takenIn(treatments, range).sort(byKind);
	const totals = taken
		.filter(({ id }) => doses.some(({ treatmentId }) => treatmentId === id))
		.map((treatment) => ({ name: treatment.name, ...doseTotals(treatment, doses, range, today) }));
	const sideEffects = sideEffectsIn(treatments, range).map(({ name, date }) => ({ name, date }));
	return {
		doses: firstOf(totals.filter(({ taken: ticked, skipped, extra }) => ticked + skipped + extra > 0)),
		sideEffects: firstOf(sideEffects.reverse()),
		unscheduled: firstOf(unscheduledBleeds(bleeds, range).reverse()),
	};
}

/** A column for each of her latest regimens. `counts` lines up with `trends`. */
export function columnsOf(diary, range, { regimens, trends, bleeds, withCheckUp }) {
	return regimens
		.filter(({ figures, to }) => figures.checkInCount > 0 || to === range.to)
		.slice(-MOST.columns)
		.map(({ letter, from, to, items, span, figures }) => {
			const whole = { from: from > range.from ? from : [span.from, range.from].sort()[0], to };
			return {
				letter,
				...whole,
				items,
				counts: trends.map((trend) => countsOf(trend, diary, span, figures)),
				checkUp: withCheckUp ? checkUpAbout(diary, whole) : null,
				...experienceIn(diary, whole, bleeds),
			};
		});
}
