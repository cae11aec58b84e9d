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

/** The same, moved `lag` days later. */
export const laggedSeries = (item, lag, window) =>
	new Array(lag).fill(null).concat(presenceSeries(item, window)).slice(0, window);
