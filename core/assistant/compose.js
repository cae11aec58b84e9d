import { cancerCautionFor } from '../library/articles.js';
import { sourcesNamed } from '../library/sources.js';
import { CHAT_LIMITS } from './allowance.js';

/**
 * @typedef {object} Part One paragraph of a reply. `topic` is the article that it comes from.
 * @property {'note' | 'advice' | 'decline' | 'question' | 'answer' | 'helps' | 'toTry' | 'seeDoctor' | 'caution'
 *   | 'diary' | 'figures' | 'warning' | 'urgentHelp'} as
 * @property {string} text
 * @property {string} [topic]
 */

const MOST_RELATED = 3;

// An article's fields in the order that they are given. The first that it has becomes the answer.
const LAYOUTS = {
	whole: ['answer', 'helps', 'toTry', 'seeDoctor'],
	brief: ['answer', 'seeDoctor'],
	helps: ['helps', 'toTry', 'answer', 'seeDoctor'],
	worry: ['seeDoctor', 'answer', 'toTry'],
};

/** A part, or none when there is no text. */
export const part = (as, text) => (text ? [{ as, text }] : []);

function partsOf(article, layout) {
	const [lead, ...rest] = LAYOUTS[layout].filter((field) => article[field]);
	return [
		...part('question', article.question),
		...part('answer', article[lead]),
		...rest.flatMap((field) => part(field === 'answer' ? 'note' : field, article[field])),
	].map((each) => ({ ...each, topic: article.id }));
}

export const textOfParts = (parts) => parts.map(({ text }) => text).join('\n\n');

/** A reply: `opening` parts, as much of the `answers` as fits, and `closing` parts. The rest is offered as related. */
export function compose(kind, pieces, wholeCount = 2) {
	const { opening = [], answers = [], nearby = [], aspect = 'whole', closing = [], sourceKeys = [] } = pieces;
	const body = answers.flatMap((article, at) => partsOf(article, at < wholeCount ? aspect : 'brief'));
	const parts = [...opening, ...body, ...part('caution', cancerCautionFor(textOfParts(body))), ...closing];
	const text = textOfParts(parts);
	if (text.length > CHAT_LIMITS.replyLength && answers.length > 0) {
		return wholeCount > 0
			? compose(kind, pieces, wholeCount - 1)
			: compose(kind, { ...pieces, answers: answers.slice(0, -1), nearby: [answers.at(-1), ...nearby] });
	}
	return {
		kind,
		text,
		parts,
		sources: sourcesNamed([...sourceKeys, ...answers.flatMap(({ sources }) => sources)]),
		topic: answers[0]?.id,
		related: [...new Set(nearby.filter((article) => !answers.includes(article)).map(({ id }) => id))].slice(
			0,
			MOST_RELATED,
		),
	};
}
