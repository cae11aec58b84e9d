// A strip is a list of bars. Each has `x`, `width` and `height` from 0 to 1, and stands on the strip's floor.
import { daysBetween } from '../dates.js';
import { weeksOf } from './trends.js';

const GAP = 0.008;
const FLOOR = 0.05;
const MARK_WIDTH = 0.006;

const dayCount = ({ from, to }) => daysBetween(from, to) + 1;

/** How far along a range a date begins, from 0 to 1. */
export const placeOf = (date, range) => daysBetween(range.from, date) / dayCount(range);

/** A trend's bars. A week with none has a thin floor, and one that was not recorded has nothing. */
export function trendStrip({ weeks, strongWeeks, severeWeeks, nightWeeks }, range) {
	const tallest = Math.max(1, ...weeks);
	return weeksOf(range).flatMap((week, index) => {
		if (weeks[index] === null) return [];
		const bar = (value, tone) => ({
			x: placeOf(week.from, range),
			width: dayCount(week) / dayCount(range) - GAP,
			height: FLOOR + ((1 - FLOOR) * value) / tallest,
			tone,
		});
		const darker = { mid: severeWeeks && strongWeeks, solid: severeWeeks ?? strongWeeks ?? nightWeeks };
		const parts = Object.entries(darker).filter(([, values]) => values?.[index] > 0);
		return [
			bar(weeks[index], darker.solid ? 'pale' : 'mid'),
			...parts.map(([tone, values]) => bar(values[index], tone)),
		];
	});
}

/** A mark on each day of bleeding, taller for more. */
export const flowStrip = (flows) =>
	flows.flatMap((flow, day) =>
		flow ? { x: day / flows.length, width: 1 / flows.length, height: flow / 3, tone: 'solid' } : [],
	);

/** A bar for each share, or nothing for a null. */
export const shareStrip = (shares) =>
	shares.flatMap((share, index) => {
		const [x, width] = [index / shares.length + GAP / 2, 1 / shares.length - GAP];
		return share === null ? [] : { x, width, height: FLOOR + (1 - FLOOR) * share, tone: 'mid' };
	});

/** A line from top to bottom at each place, clear of the bars on both sides. */
export const rulesAt = (places) =>
	places.flatMap((x) => [
		{ x: Math.max(0, x - MARK_WIDTH), width: 2 * MARK_WIDTH, height: 1, tone: 'blank' },
		{ x: Math.max(0, x - MARK_WIDTH / 4), width: MARK_WIDTH / 2, height: 1, tone: 'solid' },
	]);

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
