import { addDays, addMonths, daysBetween, monthOf, rangeEnding } from '../dates.js';

const SHORTEST_DAYS = 90;

// Each is the unit of a range up to `mostDays` long, which keeps a picture to about 30 columns.
const UNITS = [
	{ name: 'week', mostDays: 26 * 7 },
	{ name: 'month', mostDays: 30 * 31, months: 1 },
	{ name: 'quarter', mostDays: 30 * 92, months: 3 },
	{ name: 'year', mostDays: Infinity, months: 12 },
];

/** The dates of a period: 'months' is 90 days, 'year' is 12 calendar months, and 'all' goes back to `firstDate`. */
export function trendRange(period, today, firstDate = today) {
	if (period === 'year') return { from: addMonths(`${monthOf(today)}-01`, -11), to: today };
	const shortest = rangeEnding(today, SHORTEST_DAYS);
	return period === 'all' && firstDate < shortest.from
		? { from: `${monthOf(firstDate)}-01`, to: today }
		: shortest;
}

function startOfSpan(to, { months }) {
	if (!months) return addDays(to, -6);
	return addMonths(`${monthOf(to)}-01`, -((Number(to.slice(5, 7)) - 1) % months));
}

/** A range cut into `spans` of one `unit`, oldest first. Weeks count back from its end, and the rest follow the calendar. */
export function spansOf(range) {
	const unit = UNITS.find(({ mostDays }) => daysBetween(range.from, range.to) < mostDays);
	const spans = [];
	for (let to = range.to; to >= range.from; to = addDays(spans[0].from, -1)) {
		const from = startOfSpan(to, unit);
		spans.unshift({ from: from < range.from ? range.from : from, to });
	}
	return { unit: unit.name, spans };
}
