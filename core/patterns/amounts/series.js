import { markOn } from '../daySets.js';

/** An item's amount on each day of its window, or null where it was not recorded. */
export function amountSeries({ known, amounts }, window) {
	const series = markOn(new Array(window).fill(null), known, 0);
	for (const { day, amount } of amounts) series[day] = amount;
	return series;
}

/** Whether an item was present on each day of its window: 1, 0, or null where it was not recorded. */
export const presenceSeries = ({ known, present }, window) =>
	markOn(markOn(new Array(window).fill(null), known, 0), present, 1);

/** A series, moved onto the day after. */
export const dayLater = (series) => [null].concat(series.slice(0, -1));
