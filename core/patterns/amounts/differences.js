// The plain differences in means, for every flag and outcome. There are thousands, so only days above 0 are visited.
import { countBoth, daysAfter, without } from '../daySets.js';
import { dayLater, presenceSeries } from './series.js';

export const DAYS_EACH_SIDE = 5;

// The smallest difference that she would notice. Episodes must also differ by a sixth.
const NOTICEABLE = 0.5;

/**
 * Each flag that varies enough, as it falls on the same day and on the next. `presentOn` and `unknownOn` list them
 * for each day, by their place in `all`.
 */
export function exposuresIn({ items, window }) {
	const all = items
		.filter(({ isFelt, days, knownDays }) => !isFelt && Math.min(days, knownDays - days) >= DAYS_EACH_SIDE)
		.flatMap((a) => {
			const absent = without(a.known, a.present);
			const series = presenceSeries(a, window);
			return [
				{ a, lag: 0, present: a.present, absent, series },
				{ a, lag: 1, present: daysAfter(a.present), absent: daysAfter(absent), series: dayLater(series) },
			];
		});
	const [presentOn, unknownOn] = [0, 1].map(() => Array.from({ length: window }, () => []));
	all.forEach(({ series }, place) => {
		for (let day = 0; day < window; day++)
			if (series[day] !== 0) (series[day] ? presentOn : unknownOn)[day].push(place);
	});
	return { all, presentOn, unknownOn, sizes: new Map() };
}

/** How many of the `known` days have each exposure, and how many do not. Most outcomes are known on the same days. */
function sizesOn(known, { all, sizes }) {
	const key = known.join();
	if (!sizes.has(key))
		sizes.set(
			key,
			all.map(({ present, absent }) => ({
				days: countBoth(present, known),
				otherDays: countBoth(absent, known),
			})),
		);
	return sizes.get(key);
}

function totalsOf(amounts, placesOn, count) {
	const totals = new Array(count).fill(0);
	for (let entry = 0; entry < amounts.length; entry++) {
		const { day, amount } = amounts[entry];
		const places = placesOn[day];
		for (let index = places.length - 1; index >= 0; index--) totals[places[index]] += amount;
	}
	return totals;
}

/** The links to B whose plain difference she would notice, and how many were `compared`. */
export function differencesFor(b, exposures) {
	const { known, knownDays, amounts, thing, kind } = b;
	const { all, presentOn, unknownOn } = exposures;
	const sum = amounts.reduce((total, { amount }) => total + amount, 0);
	const variance =
		amounts.reduce((total, { amount }) => total + amount * amount, 0) / knownDays - (sum / knownDays) ** 2;
	if (variance < 1e-9) return { links: [], compared: 0 };

	const sizes = sizesOn(known, exposures);
	const totals = totalsOf(amounts, presentOn, all.length);
	const unknownTotals = totalsOf(amounts, unknownOn, all.length);
	const links = [];
	let compared = 0;
	for (let place = 0; place < all.length; place++) {
		const { days, otherDays } = sizes[place];
		if (days < DAYS_EACH_SIDE || otherDays < DAYS_EACH_SIDE || all[place].a.thing === thing) continue;
		compared += 1;
		const mean = totals[place] / days;
		const rise = mean - (sum - unknownTotals[place] - totals[place]) / otherDays;
		const gap = rise < 0 ? -rise : rise;
		if (gap < NOTICEABLE || (kind === 'episodes' && 6 * gap < Math.max(mean, mean - rise))) continue;
		const plainScore = gap / Math.sqrt(variance * (1 / days + 1 / otherDays));
		links.push({
			exposure: all[place],
			b,
			rise,
			plainScore,
			isHarder: kind === 'hours' ? rise < 0 : rise > 0,
		});
	}
	return { links, compared };
}
