// The plain differences in means, for every flag and outcome. There are thousands, so only days above 0 are visited.
import { allDays, both, countBoth, daysAfter, either, pushOn, without } from '../daySets.js';

export const DAYS_EACH_SIDE = 5;

// The smallest difference that she would notice. Episodes must also differ by a sixth.
const NOTICEABLE = { symptom: 0.3, episodes: 0.5, hours: 0.5, wakings: 0.5 };

/**
 * Each flag that varies enough, as it falls on the same day and on the next. `presentOn` and `unknownOn` list them
 * for each day, by their place in `all`.
 */
export function exposuresIn({ items, window }) {
	const all = items
		.filter(({ isFelt, days, knownDays }) => !isFelt && Math.min(days, knownDays - days) >= DAYS_EACH_SIDE)
		.flatMap((a) => {
			const absent = without(a.known, a.present);
			return [
				{ a, lag: 0, present: a.present, absent },
				{ a, lag: 1, present: daysAfter(a.present), absent: daysAfter(absent) },
			];
		});
	const [presentOn, unknownOn] = [0, 1].map(() => Array.from({ length: window }, () => []));
	const everyDay = allDays(window);
	all.forEach(({ present, absent }, place) => {
		pushOn(presentOn, both(everyDay, present), place);
		pushOn(unknownOn, without(everyDay, either(present, absent)), place);
	});
	return { all, presentOn, unknownOn, things: new Set(all.map(({ a }) => a.thing)), byKnownDays: new Map() };
}

/**
 * The exposures that B can be set against, each with its `days` and `otherDays`, and the standard `error` of their
 * difference at a variance of 1. Most outcomes are known on the same days, and so share them.
 */
export function comparisonsFor({ known, thing }, { all, things, byKnownDays }) {
	const key = known.join();
	if (!byKnownDays.has(key)) {
		const comparisons = [];
		for (let place = 0; place < all.length; place++) {
			const days = countBoth(all[place].present, known);
			const otherDays = countBoth(all[place].absent, known);
			if (days >= DAYS_EACH_SIDE && otherDays >= DAYS_EACH_SIDE)
				comparisons.push({ place, days, otherDays, error: Math.sqrt(1 / days + 1 / otherDays) });
		}
		byKnownDays.set(key, comparisons);
	}
	const shared = byKnownDays.get(key);
	return things.has(thing) ? shared.filter(({ place }) => all[place].a.thing !== thing) : shared;
}

/** The sum of some amounts and of their squares, and by exposure their sums on its present and its unknown days. */
function totalsOf(amounts, { all, presentOn, unknownOn }) {
	const totals = new Array(all.length).fill(0);
	const unknownTotals = totals.slice();
	let sum = 0;
	let squares = 0;
	for (let entry = 0; entry < amounts.length; entry++) {
		const { day, amount } = amounts[entry];
		const present = presentOn[day];
		const unknown = unknownOn[day];
		for (let index = present.length; index--;) totals[present[index]] += amount;
		for (let index = unknown.length; index--;) unknownTotals[unknown[index]] += amount;
		sum += amount;
		squares += amount * amount;
	}
	return { sum, squares, totals, unknownTotals };
}

/** Those of B's `comparisons` whose plain difference she would notice, and whose normal score is `leastScore` or more. */
export function differencesFor({ b, comparisons }, exposures, leastScore) {
	const { knownDays, amounts, kind } = b;
	const { sum, squares, totals, unknownTotals } = totalsOf(amounts, exposures);
	const leastGap = leastScore * Math.sqrt(squares / knownDays - (sum / knownDays) ** 2);
	const links = [];
	for (let index = 0; index < comparisons.length; index++) {
		const { place, days, otherDays, error } = comparisons[index];
		const total = totals[place];
		const rise = total / days - (sum - unknownTotals[place] - total) / otherDays;
		const gap = rise < 0 ? -rise : rise;
		if (gap < leastGap * error || gap < NOTICEABLE[kind]) continue;
		if (kind === 'episodes' && 6 * gap < total / days - Math.min(0, rise)) continue;
		links.push({ exposure: exposures.all[place], b, rise, isHarder: kind === 'hours' ? rise < 0 : rise > 0 });
	}
	return links;
}
