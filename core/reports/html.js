import { englishFor } from '../english.js';
import { PAGE, PAPER_TONES } from './paper.js';
import { rectOf } from './strips.js';
import { REPORT_STYLES } from './styles.js';

const escaped = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const markupOf = (child) => (typeof child === 'string' ? escaped(child) : child.markup);

/** An element. Every string among its children is escaped, so her text can only ever be text. */
function tag(name, attributes, ...children) {
	const written = Object.entries(attributes).map(([key, value]) => ` ${key}="${escaped(value)}"`);
	return {
		markup: `<${name}${written.join('')}>${children.flat().filter(Boolean).map(markupOf).join('')}</${name}>`,
	};
}

const lineIn = (name) => (line) =>
	tag(name, {}, line.lead && tag('b', {}, line.lead), line.lead && line.text && ' ', line.text);

const quiet = (text) => text && tag('p', { class: 'quiet' }, text);

const ends = (...children) => tag('div', { class: 'ends' }, children);

const columnsOf = (names) => names.map((name) => ({ markup: `<col class="${name}">` }));

const strip = (bars, height) =>
	tag(
		'svg',
		{ 'aria-hidden': 'true', style: `height: ${height / PAGE.type}rem` },
		bars.map((bar) => tag('rect', { fill: PAPER_TONES[bar.tone], ...rectOf(bar) })),
	);

const labelsOver = (labels) =>
	tag(
		'div',
		{ class: 'labels' },
		labels.map(({ share, text }) => tag('b', { style: `flex: ${Math.round(1000 * share)}` }, text)),
	);

function trends({ title, axis, labels, rows, note, isWide, stripHeight }) {
	const columns = isWide ? ['row-names', 'rest'] : ['rest', 'figures', 'details', 'strips'];
	const beside = { colspan: String(columns.length - 1) };
	const heading = tag('h2', {}, title);
	const heads = isWide
		? tag('th', { colspan: '2' }, ends(heading, quiet(axis.join(' to '))))
		: [tag('th', beside, heading), tag('th', {}, ends(...axis.map(quiet)))];
	const labelRow =
		labels && tag('tr', {}, tag('th', beside, quiet('Treatment')), tag('th', {}, labelsOver(labels)));
	const row = ({ name, figure, detail, bars }) =>
		tag(
			'tr',
			{},
			tag('th', { scope: 'row' }, name),
			isWide ? [] : [tag('td', {}, tag('b', {}, figure)), tag('td', {}, quiet(detail))],
			tag('td', {}, strip(bars, stripHeight)),
		);
	const head = tag('thead', {}, tag('tr', {}, heads), labelRow);
	return [tag('table', {}, columnsOf(columns), head, tag('tbody', {}, rows.map(row))), quiet(note)];
}

function regimens({ title, heads, rows, note }) {
	const column = ({ lead, dates }) => tag('th', { scope: 'col' }, tag('b', {}, lead), quiet(dates));
	const head = tag('thead', {}, tag('tr', {}, tag('th', {}, tag('h2', {}, title)), heads.map(column)));
	const row = ({ name, cells }) => tag('tr', {}, tag('th', { scope: 'row' }, name), cells.map(lineIn('td')));
	return [tag('table', {}, columnsOf(['row-names']), head, tag('tbody', {}, rows.map(row))), quiet(note)];
}

const cycleLink = ({ title, lines, labels, bars, stripHeight, note }) => [
	tag('h2', {}, title),
	tag('div', {}, lines.map(lineIn('p')), strip(bars, stripHeight), labelsOver(labels), quiet(note)),
];

const opening = ({ lines }) => lines.flatMap((line) => [tag('h2', {}, line.label), lineIn('p')(line)]);

const text = ({ title, lines, note }) => [
	tag('h2', {}, title),
	tag('div', {}, lines.map(lineIn('p')), quiet(note)),
];

const questions = ({ title, lines }) => [tag('h2', {}, title), tag('ol', {}, lines.map(lineIn('li')))];

const SECTIONS = { text, attention: text, opening, cycleLink, regimens, trends, questions };

/** The printable document for a page from `layOutReport`. It loads nothing and runs no script. */
export function reportHtml(page, documentTitle, inHerEnglish = englishFor(null)) {
	const eachText = (_, value) => (typeof value === 'string' ? inHerEnglish(value) : value);
	const { title, identity, facts, sections, footer } = JSON.parse(JSON.stringify(page, eachText));
	const blocks = [
		tag(
			'header',
			{},
			tag('div', { class: 'title' }, tag('h1', {}, title), tag('p', {}, identity)),
			tag('b', {}, facts.join(' · ')),
		),
		...sections.map((section) => tag('section', { class: section.kind }, SECTIONS[section.kind](section))),
	];
	const spaced = blocks.flatMap((block) => [block, tag('div', { class: 'air' })]);
	return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${tag('title', {}, documentTitle).markup}<style>${REPORT_STYLES}</style></head>
${tag('body', {}, spaced, tag('footer', {}, footer)).markup}</html>`;
}
