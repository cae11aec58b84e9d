import { isBlank, numberIn } from '../sheets/cells.js';
import { readHeading } from '../sheets/headings.js';

// One odd number is a slip. This share of them means that the whole column is on another scale.
const SHARE_OF_SLIPS = 0.02;
const TEXTS_TO_JUDGE_BY = 30;

/** All that a guess goes by: a column's heading, how often each text is in it, and its numbers, lowest first. */
export function describeColumn(rows, heading, index) {
	const counts = new Map();
	for (const { cells } of rows)
		if (cells[index]) counts.set(cells[index], (counts.get(cells[index]) ?? 0) + 1);
	const texts = [...counts.keys()].filter((text) => !isBlank(text));
	const cellsAmong = (some) => some.reduce((total, text) => total + counts.get(text), 0);
	const sample = texts.slice(0, TEXTS_TO_JUDGE_BY);
	return {
		...readHeading(heading),
		index,
		title: heading || `Column ${index + 1}`,
		counts,
		texts,
		numbers: texts
			.map(numberIn)
			.filter((number) => number !== undefined)
			.sort((a, b) => a - b),
		mostly: (test) => sample.length > 0 && cellsAmong(sample.filter(test)) * 2 >= cellsAmong(sample),
		goesAbove: (highest, slips = 1) =>
			cellsAmong(texts.filter((text) => numberIn(text.replace(/ ?(?:%|\/ ?\d+)$/, '')) > highest)) >
			Math.max(slips, cellsAmong(texts) * SHARE_OF_SLIPS),
	};
}

export const sure = (as, details) => ({ reading: { as, ...details } });

/** A column that is not read. `likely` are the readings to offer her first. */
export const leftOut = (reason, ...likely) => ({ reading: { as: 'nothing' }, reason, likely });

/** The same, for one that is worth a question. */
export const unclear = (reason, ...likely) => ({ ...leftOut(reason, ...likely), isUnclear: true });

/** The round number that a column's scale most likely ends on. */
export const likelyTop = ({ numbers }) => [4, 5, 10, 100].find((top) => numbers.at(-1) <= top) ?? 10;
