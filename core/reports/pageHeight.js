import { PAGE } from './paper.js';
import { countLines } from './textLines.js';

const sum = (heights) => heights.reduce((total, height) => total + height, 0);

const textHeight = (lines, width) =>
	PAGE.line * sum(lines.map((line) => countLines(line, width / PAGE.type)));

function rowHeight({ name, figure, detail }) {
	const nameColumn = PAGE.width - PAGE.figureColumn - PAGE.detailColumn - PAGE.stripColumn - PAGE.gap;
	const cells = [
		textHeight([{ text: name }], nameColumn),
		textHeight([{ lead: figure }], PAGE.figureColumn),
		textHeight([{ text: detail }], PAGE.detailColumn),
		PAGE.strip + 2 * PAGE.stripMargin,
	];
	return Math.max(...cells) + PAGE.rule;
}

const BESIDE_LABEL = PAGE.width - PAGE.labelColumn;

const SECTION_HEIGHTS = {
	text: ({ lines, note }) => textHeight([...lines, { text: note }], BESIDE_LABEL),
	attention: ({ lines }) => textHeight(lines, BESIDE_LABEL - PAGE.gap - PAGE.boxRule) + 2 * PAGE.boxRule,
	trends: ({ axis, rows, note }) =>
		Math.max(...axis.map((text) => textHeight([{ text }], PAGE.stripColumn / 2))) +
		sum(rows.map(rowHeight)) +
		textHeight([{ text: note }], PAGE.width),
	questions: ({ lines }) => PAGE.line + textHeight(lines, PAGE.width - PAGE.numberColumn),
};

/** The most height, in points, that a report's sections take when printed. */
export function pageHeight({ facts, sections, footer }) {
	const blocks = [
		PAGE.titleLine + textHeight([{ lead: facts.join(' · ') }], PAGE.width),
		...sections.map((section) => SECTION_HEIGHTS[section.kind](section)),
		textHeight([{ text: footer }], PAGE.width),
	];
	return sum(blocks) + (blocks.length - 1) * (2 * PAGE.padding + PAGE.rule);
}
