import { ARTICLES, textOf } from '../../library/articles.js';
import { PHRASINGS } from '../../library/phrasings.js';
import { wordsIn } from '../../library/search.js';
import { stem } from '../../library/stem.js';
import { plainWords } from '../language/plainWords.js';

const TERM_WEIGHTS = { word: 1, smallWord: 0.2, pair: 0.4, beginning: 0.5 };

export const waysOfAsking = ({ id, question }) => [question, ...(PHRASINGS[id] ?? [])];

export const subjectWords = (text) => wordsIn(plainWords(text)).filter((word) => !/^\d/.test(word));

/** A text's stems, neighbouring pairs and word beginnings, each with its weight. */
function termsOf(text) {
	const stems = (plainWords(text).match(/[a-z]\w*/g) ?? []).map(stem);
	const subjects = subjectWords(text);
	return new Map([
		...stems.map((word) => [word, TERM_WEIGHTS.smallWord]),
		...subjects.map((word) => [stem(word), TERM_WEIGHTS.word]),
		...subjects
			.filter((word) => word.length > 4)
			.map((word) => [`${word.slice(0, 5)}-`, TERM_WEIGHTS.beginning]),
		...stems.slice(1).map((word, at) => [`${stems[at]} ${word}`, TERM_WEIGHTS.pair]),
	]);
}

function ofLengthOne(entries) {
	const length = Math.hypot(...entries.map(([, weight]) => weight));
	return entries.map(([term, weight]) => [term, weight / length]);
}

/** How much of the talk about an article each term makes up. */
function sharesIn(article) {
	const asked = waysOfAsking(article);
	const shares = new Map();
	for (const [text, share] of [
		...asked.map((way) => [way, 1 / asked.length]),
		[article.question, 0.25],
		[article.id, 0.4],
		[article.keywords ?? '', 0.15],
		[textOf(article), 0.1],
	])
		for (const [term, weight] of termsOf(text)) shares.set(term, (shares.get(term) ?? 0) + share * weight);
	return shares;
}

function buildIndex() {
	const shares = ARTICLES.map(sharesIn);
	const spread = new Map();
	for (const [term, share] of shares.flatMap((each) => [...each]))
		spread.set(term, (spread.get(term) ?? 0) + Math.min(1, 4 * share));
	const rarityOf = (term) => Math.log(ARTICLES.length / (2 + (spread.get(term) ?? 0)));
	const postings = new Map([...spread.keys()].map((term) => [term, []]));
	shares.forEach((each, position) => {
		const weights = [...each].map(([term, share]) => [term, Math.sqrt(share) * rarityOf(term)]);
		for (const [term, weight] of ofLengthOne(weights)) postings.get(term).push([position, weight]);
	});
	return { rarityOf, postings };
}

let index;

/** How alike a text and each of the `ARTICLES` are in their words, from 0 to 1: the cosine of their TF-IDF vectors. */
export function wordMatches(text) {
	const { rarityOf, postings } = (index ??= buildIndex());
	const matches = ARTICLES.map(() => 0);
	const weights = [...termsOf(text)].map(([term, weight]) => [term, weight * rarityOf(term)]);
	for (const [term, weight] of ofLengthOne(weights))
		for (const [position, theirs] of postings.get(term) ?? []) matches[position] += weight * theirs;
	return matches;
}
