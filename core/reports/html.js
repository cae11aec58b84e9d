import { englishFor } from '../english.js';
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

function trendRow({ name, figure, detail, bars }) {
	const rects = bars.map((bar) => tag('rect', { class: bar.tone, ...rectOf(bar) }));
	return tag(
		'tr',
		{},
		tag('th', { scope: 'row' }, name),
		tag('td', {}, tag('b', {}, figure)),
		tag('td', {}, quiet(detail)),
		tag('td', {}, tag('svg', { 'aria-hidden': 'true' }, rects)),
	);
}

function trends({ title, axis, rows, note }) {
	const columns = ['names', 'figures', 'details', 'strips'].map((name) => ({
		markup: `<col class="${name}">`,
	}));
	const heads = [tag('th', { colspan: '3' }, tag('h2', {}, title)), tag('th', {}, ends(...axis.map(quiet)))];
	return [
		tag('table', {}, columns, tag('thead', {}, tag('tr', {}, heads)), tag('tbody', {}, rows.map(trendRow))),
		quiet(note),
	];
}

const text = ({ title, lines, note }) => [
	tag('h2', {}, title),
	tag('div', {}, lines.map(lineIn('p')), quiet(note)),
];

const questions = ({ title, lines }) => [tag('h2', {}, title), tag('ol', {}, lines.map(lineIn('li')))];

const SECTIONS = { text, attention: text, trends, questions };

/** The printable document for a page from `layOutReport`. It loads nothing and runs no script. */
export function reportHtml(page, documentTitle, inHerEnglish = englishFor(null)) {
	const eachText = (_, value) => (typeof value === 'string' ? inHerEnglish(value) : value);
	const { title, facts, sections, footer } = JSON.parse(JSON.stringify(page, eachText));
	const blocks = [
		tag(
			'header',
			{},
			ends(tag('h1', {}, title), quiet(`Name ${'_'.repeat(28)} Date of birth ${'_'.repeat(13)}`)),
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
