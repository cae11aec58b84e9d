import MiniSearch from 'minisearch';
import { ARTICLES, articleWithId } from './articles.js';
import { stem } from './stem.js';

const STOP_WORDS = new Set(
	`a about all also am an and any anything are as at be been before but by can cant could did do does
	dont for from get getting go going good got had has have help helps how i if in info is it just keep know like
	make me more much my need no normal not now of on one or out please really see should so some still take tell
	than that the them then there these they thing this time to too up use very want was way we what when where
	which who why will with would you your`.split(/\s+/),
);

/** The words of a text that say what it is about. */
export const wordsIn = (text) =>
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
