import { addDays } from '../dates.js';

const CYCLES = { least: 3, most: 6 };
const MARGIN_DAYS = 2;
const WIDEST_DAYS = 12;
const TRIES = { least: 3, share: 0.8 };

/** The lengths that the next cycle is looked for between, from those before it. */
function rangeAfter(lengths) {
	const latest = lengths.slice(-CYCLES.most);
	return { least: Math.min(...latest) - MARGIN_DAYS, most: Math.max(...latest) + MARGIN_DAYS };
}

const isNarrow = ({ least, most }) => most - least <= WIDEST_DAYS;

/**
 * When her next period may begin, as `{ from, to }`. Null unless ranges made in the same way would have held her own
 * past cycles, the latest among them, and once the range has passed.
 */
export function nextPeriodRange(cycles, today) {
	const lengths = cycles.map(({ length }) => length);
	const tries = lengths.slice(CYCLES.least).map((length, index) => {
		const range = rangeAfter(lengths.slice(0, CYCLES.least + index));
		return isNarrow(range) && length >= range.least && length <= range.most;
	});
	if (tries.length < TRIES.least || !tries.at(-1)) return null;
	if (tries.filter(Boolean).length < TRIES.share * tries.length) return null;

	const range = rangeAfter(lengths);
	const [from, to] = [range.least, range.most].map((days) => addDays(cycles.at(-1).to, days));
	return isNarrow(range) && to >= today ? { from, to } : null;
}
