// A strip is a list of bars. Each has `x`, `width` and `height` from 0 to 1, and stands on the strip's floor.
import { daysBetween } from '../dates.js';
import { weeksOf } from './trends.js';

const GAP = 0.008;
const FLOOR = 0.05;
const MARK_WIDTH = 0.006;

const dayCount = ({ from, to }) => daysBetween(from, to) + 1;

const placeOf = (date, range) => daysBetween(range.from, date) / dayCount(range);

/** A trend's bars. A week with none has a thin floor, and one that was not recorded has nothing. */
export function trendStrip({ weeks, strongWeeks }, range) {
	const tallest = Math.max(1, ...weeks);
	return weeksOf(range).flatMap((week, index) => {
		if (weeks[index] === null) return [];
		const bar = (value, tone) => ({
			x: placeOf(week.from, range),
			width: dayCount(week) / dayCount(range) - GAP,
			height: FLOOR + ((1 - FLOOR) * value) / tallest,
			tone,
		});
		return strongWeeks
			? [bar(weeks[index], 'pale'), bar(strongWeeks[index], 'solid')]
			: bar(weeks[index], 'solid');
	});
}

/** A thin mark on each date. */
export const dateStrip = (dates, range) =>
	dates.map((date) => ({ x: placeOf(date, range), width: MARK_WIDTH, height: 0.7, tone: 'solid' }));

const percent = (share) => `${(share * 100).toFixed(2)}%`;

/** A bar as the attributes of an SVG rect, for the page and the phone alike. */
export const rectOf = ({ x, width, height }) => ({
	x: percent(x),
	y: percent(1 - height),
	width: percent(width),
	height: percent(height),
});
