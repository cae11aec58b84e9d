// A pattern is the source of a regular expression over plain words (see plainWords.js). Patterns nest freely.
const gap = (most) => `(?: [^ .?]+){0,${most}}? `;

const expand = (literal) =>
	literal
		.replace(/,\s+/g, '|')
		.replace(/\s+/g, ' ')
		.replaceAll('*', '\\w*')
		.replace(/\((?!\?)/g, '(?:')
		.replace(/ ~(\d+) /g, (_, most) => gap(most));

const AHEAD = ['(?:', ')(?!\\w))'];
const BEHIND = ['(?<!\\w)(?:', '))'];
const WRAPPING = { '(': ['', ')'], '(?=': AHEAD, '(?!': AHEAD, '(?<=': BEHIND, '(?<!': BEHIND };

/** Makes each look at neighbouring words take them whole, so that (?! a) is not set off by "after". */
function byWholeWords(source) {
	if (source.includes('~')) throw new SyntaxError(`A gap needs a space on each side: ${source}`);
	const closers = [];
	return source.replace(/\(\?<[!=](?!\^)|\(\?[!=](?= |\(\?: )|[()]/g, (bracket) => {
		if (bracket === ')') return closers.pop();
		const [opener, closer] = WRAPPING[bracket];
		closers.push(closer);
		return bracket + opener;
	});
}

const SLOT = '\0';
const expanded = new WeakMap();

/**
 * Any one of a comma-separated list. `*` ends a stem, ` ~3 ` skips up to three words of the sentence,
 * and the rest is a regular expression: words`chest ~3 (hurt*|tight), ${HEART} attack`.
 */
export function words({ raw }, ...patterns) {
	if (!expanded.has(raw)) expanded.set(raw, byWholeWords(expand(raw.join(SLOT).trim())).split(SLOT));
	return `(?:${String.raw({ raw: expanded.get(raw) }, ...patterns)})`;
}

/** Two patterns in either order, with up to `most` words of one sentence between them. */
export const near = (a, b, most) => `(?:${a}${gap(most)}${b}|${b}${gap(most)}${a})`;

const compiled = new Map();

function expression(pattern) {
	if (!compiled.has(pattern)) compiled.set(pattern, new RegExp(`\\b${pattern}(?![^ ])`, 'g'));
	return compiled.get(pattern);
}

/** Whether the text holds every one of the patterns. */
export const holds = (text, ...patterns) =>
	patterns.every((pattern) => text.search(expression(pattern)) >= 0);

/** The text with a clause break wherever the pattern occurred. */
export const strike = (text, pattern) => text.replace(expression(pattern), ';');
