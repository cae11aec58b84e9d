import { sumOf } from '../numbers.js';
import { PAGE } from './paper.js';
import { countLines } from './textLines.js';

const textHeight = (lines, width) =>
	PAGE.line * sumOf(lines.map((line) => countLines(line, width / PAGE.type)));

const BESIDE_LABEL = PAGE.width - PAGE.labelColumn;

const rowNameHeight = (name) => textHeight([{ text: name }], PAGE.rowNameColumn - PAGE.gap);

function figuresHeight({ name, figure, detail }) {
	const nameColumn = PAGE.width - PAGE.figureColumn - PAGE.detailColumn - PAGE.stripColumn - PAGE.gap;
	return Math.max(
		textHeight([{ text: name }], nameColumn),
		textHeight([{ lead: figure }], PAGE.figureColumn),
		textHeight([{ text: detail }], PAGE.detailColumn),
	);
}

function trendsHeight({ axis, labels, rows, note, isWide, stripHeight }) {
	const rowHeight = (row) =>
		Math.max(isWide ? rowNameHeight(row.name) : figuresHeight(row), stripHeight + 2 * PAGE.stripMargin);
	return (
		Math.max(...axis.map((text) => textHeight([{ text }], PAGE.stripColumn / 2))) +
		(labels ? PAGE.line : 0) +
		sumOf(rows.map((row) => rowHeight(row) + PAGE.rule)) +
		textHeight([{ text: note }], PAGE.width)
	);
}

function regimensHeight({ heads, rows, note }) {
	const width = (PAGE.width - PAGE.rowNameColumn) / heads.length - PAGE.gap;
	const rowHeight = ({ name, cells }) =>
		Math.max(rowNameHeight(name), ...cells.map((cell) => textHeight([cell], width))) + PAGE.rule;
	return (
		Math.max(...heads.map(({ lead, dates }) => textHeight([{ lead }, { text: dates }], width))) +
		sumOf(rows.map(rowHeight)) +
		textHeight([{ text: note }], PAGE.width)
	);
}

const SECTION_HEIGHTS = {
	text: ({ lines, note }) => textHeight([...lines, { text: note }], BESIDE_LABEL),
	opening: ({ lines }) => textHeight(lines, BESIDE_LABEL) + (lines.length - 1) * PAGE.padding,
	attention: ({ lines }) => textHeight(lines, BESIDE_LABEL - PAGE.gap - PAGE.boxRule) + 2 * PAGE.boxRule,
	cycleLink: (section) =>
		SECTION_HEIGHTS.text(section) + PAGE.line + section.stripHeight + 2 * PAGE.stripMargin,
	regimens: regimensHeight,
	trends: trendsHeight,
	questions: ({ lines }) => PAGE.line + textHeight(lines, PAGE.width - PAGE.numberColumn),
};

/** The most height, in points, that a report's sections take when printed. */
export function pageHeight({ identity, facts, sections, footer }) {
	const blocks = [
		Math.max(PAGE.titleLine, textHeight([{ text: identity }], PAGE.width - PAGE.titleColumn)) +
			textHeight([{ lead: facts.join(' · ') }], PAGE.width),
		...sections.map((section) => SECTION_HEIGHTS[section.kind](section)),
		textHeight([{ text: footer }], PAGE.width),
	];
	return sumOf(blocks) + (blocks.length - 1) * (2 * PAGE.padding + PAGE.rule);
}
