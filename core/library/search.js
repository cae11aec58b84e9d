import MiniSearch from 'minisearch';
import { ARTICLES, articleWithId, textOf } from './articles.js';
import { CONCEPTS } from './concepts.js';
import { matchesOf } from './language/patterns.js';
import { plainWords } from './language/plainWords.js';
import { createSpeller } from './language/spelling.js';
import { stem } from './language/stem.js';

const STOP_WORDS = new Set(
	`a about all also am an and any anything are as at be been before but by can cant could did do does
	dont for from get getting go going good got had has have help helps how i if in is it just keep know like make
	me more much my need no normal not now of on one or out please really see should so some still take than that
	the them then there these they thing this time to too up use very want was way we what when where which who why
	will with would you your`.split(/\s+/),
);

// Word matches settle ties between cues, and stand in when no cue fits.
const WORD_MATCH = { weight: 1.6, halfAt: 25 };
const OTHER_CUES_SHARE = 0.2;

/** Only words that name a concept are worth mending. */
function spellerFor(prose) {
	const written = `${prose} ${CONCEPTS.map(({ pattern }) => pattern.replace(/\w+\\w\*/g, '')).join(' ')}`;
	const everyWord = [...new Set(written.match(/[a-z]{4,}/g))].join(' . ');
	return createSpeller(CONCEPTS.flatMap(({ pattern }) => matchesOf(everyWord, pattern)).join(' '), everyWord);
}

function buildIndex() {
	const documents = ARTICLES.map((article) => ({
		id: article.id,
		question: plainWords(article.question),
		text: plainWords(textOf(article)),
	}));
	const fullText = new MiniSearch({
		fields: ['question', 'text'],
		processTerm: (word) => (STOP_WORDS.has(word) ? null : stem(word)),
		searchOptions: { boost: { question: 2 } },
	});
	fullText.addAll(documents);
	const prose = documents.map(({ question, text }) => `${question} ${text}`).join(' ');
	return {
		fullText,
		cues: ARTICLES.map(({ cues = '' }) => cues.split(', ').map((cue) => cue.split('+'))),
		respell: spellerFor(prose),
		prose,
	};
}

let built;
const index = () => (built ??= buildIndex());

/** Every word of the library, as plain words. */
export const libraryProse = () => index().prose;

/** Plain words, with slips in the library's key words mended. */
export const respell = (text) => index().respell(text);

export const weightsOf = (concepts, share = 1) =>
	new Map(concepts.map(({ name, weight }) => [name, weight * share]));

/**
 * The articles that fit some text, best first, as `{ article, score, cue, wordScore }`.
 * `weights` maps each concept in the text to how much it counts, and `cue` is the article's best cue among them.
 */
export function rankArticles(text, weights, searchOptions) {
	const { fullText, cues } = index();
	const wordScores = new Map(fullText.search(text, searchOptions).map(({ id, score }) => [id, score]));
	const weightOf = (names) => names.reduce((sum, name) => sum + weights.get(name), 0);

	return ARTICLES.map((article, position) => {
		const met = cues[position].filter((names) => names.every((name) => weights.has(name)));
		const [cue = []] = met.sort((a, b) => weightOf(b) - weightOf(a));
		const others = [...new Set(met.flat())].filter((name) => !cue.includes(name));
		const wordScore = wordScores.get(article.id) ?? 0;
		const wordShare = wordScore / (wordScore + WORD_MATCH.halfAt);
		const score = weightOf(cue) + OTHER_CUES_SHARE * weightOf(others) + WORD_MATCH.weight * wordShare;
		return { article, score, cue, wordScore };
	})
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score);
}

const wordsIn = (text) =>
	text
		.toLowerCase()
		.replace(/['’]/g, '')
		.replace(/\boe(?=str)/g, 'e')
		.replaceAll('flush', 'flash')
		.replace(/\bgp/g, 'doctor')
		.split(/\W+/)
		.filter((word) => word && !STOP_WORDS.has(word));

function indexArticles() {
	const fullText = new MiniSearch({
		// An id names the subject in a word or two, which puts the general answer above the particular ones.
		fields: ['id', 'question', 'keywords', 'answer', 'advice'],
		tokenize: wordsIn,
		processTerm: stem,
		searchOptions: { boost: { id: 3, question: 2, keywords: 2, advice: 0.5 } },
	});
	fullText.addAll(
		ARTICLES.map((article) => ({
			...article,
			advice: [article.helps, article.toTry, article.seeDoctor].join(' '),
		})),
	);
	return fullText;
}

let articleIndex;

/** The articles for what she has typed so far in the library's search field, best first. */
export function searchLibrary(query, most = 12) {
	articleIndex ??= indexArticles();
	const isKnown = (term) =>
		articleIndex.search(term, { prefix: true, processTerm: (same) => same }).length > 0;
	// Two letters that have changed places count as two slips.
	const slipsAllowed = (term) => (term.length < 4 || isKnown(term) ? false : Math.min(term.length - 3, 2));
	return articleIndex
		.search(query, { prefix: (_, at, terms) => at === terms.length - 1, fuzzy: slipsAllowed })
		.slice(0, most)
		.map(({ id }) => articleWithId(id));
}
