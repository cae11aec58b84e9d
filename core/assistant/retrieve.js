import { ARTICLES, articleWithId } from '../library/articles.js';
import { CONCEPTS, conceptsIn } from '../library/concepts.js';
import { holds, words } from '../library/language/patterns.js';
import { rankArticles, weightsOf } from '../library/search.js';
import { ELSEWHERE } from './elsewhere.js';
import { chancesOfTopic } from './model/classifiers.js';
import { topicFeatures } from './model/features.js';
import { questionIn } from './question.js';

const SETTING_SHARE = 0.6;
const FOLLOW_UP_WORDS = 9;
const SEARCH_SHARE = 0.5;
const CONVINCING_SCORE = Math.log(0.12);
// An article at least a third as likely as the best one is given too.
const CLOSE_SECOND = Math.log(3);

const QUESTION_WORD = words`what, why, how, when(?! i ), which, where, who, is, are, can, could, does, do,
	will, would, should, any, anything`;
const ASKING = words`^((and|but|so|also|just|ok|anyway|or|plus) )?${QUESTION_WORD}, tips, advice, ideas,
	options, help, helps, wondering, tell me, want to know,
	(what|how|why) (is|are|can|do|does|should|to|about), (can|should|do) i`;
const REFERS_BACK = words`it, that, this, they, them, those, these, else, more,
	^(and|but|what about|how about|why|how long|how come|any)`;

const isSubject = ({ role }) => role === 'subject' || role === 'everyday';

const isMainSubject = (concept) => isSubject(concept) && concept.weight > 1.9;

/** The concepts of a message by weight. Those in a clause that asks count for more than those that set the scene. */
function weigh(text) {
	const clauses = text.split(/(?<=[.;?]) /);
	const asked = clauses.filter((clause) => clause.endsWith('?') || holds(clause, ASKING)).join(' ');
	const askedAbout = conceptsIn(asked);
	return new Map([
		...weightsOf(conceptsIn(text), askedAbout.some(isMainSubject) ? SETTING_SHARE : 1),
		...weightsOf(askedAbout),
	]);
}

/** Every article, best first, by the model's log chance and the library's own search together. */
function rank(text) {
	const chances = chancesOfTopic(topicFeatures(text));
	const searched = new Map(rankArticles(text, weigh(text)).map(({ article, score }) => [article, score]));
	return ARTICLES.map((article) => ({
		article,
		score: Math.log(chances[article.id] ?? 1e-6) + SEARCH_SHARE * (searched.get(article) ?? 0),
	})).sort((a, b) => b.score - a.score);
}

/** A short follow-up borrows the subject of the article before it. */
function followUp(text, concepts, previous) {
	const isShort = text.split(' ').length <= FOLLOW_UP_WORDS;
	if (!previous || !isShort || holds(text, ELSEWHERE)) return null;
	const hasSubject = concepts.some(isSubject);
	if (!holds(text, REFERS_BACK) && (hasSubject || concepts.length === 0)) return null;

	const names = (previous.cues ?? '').split(', ')[0].split('+');
	const borrowed = CONCEPTS.filter(({ name, role }) => names.includes(name) && role !== 'aspect');
	const ranked = rankArticles(text, new Map([...weightsOf(borrowed, SETTING_SHARE), ...weightsOf(concepts)]));
	const isAsked = (name) =>
		concepts.some((concept) => concept.name === name && (!hasSubject || isSubject(concept)));
	const joined = ranked.filter(({ cue }) => cue.some(isAsked) && cue.some((name) => names.includes(name)));
	if (joined.length > 0) return joined;
	return hasSubject ? null : [{ article: previous }, ...ranked];
}

/** The best article for each question in a message that names a subject of its own. */
function separateAnswers(text) {
	const questions = text.split(
		new RegExp(` (?:\\?|(?:and |; |\\. )?also|(?:and|[.;]) (?=${QUESTION_WORD} ))`),
	);
	const answers = questions
		.map((question) => question.trim())
		.filter((question) => holds(question, ASKING))
		.filter((question) => conceptsIn(question).some(isMainSubject))
		.map((question) => rank(question)[0].article);
	return answers.length > 1 ? answers : [];
}

/**
 * The library's `answers` to a message in plain words, at most two, and the `nearby` articles that came next.
 * One that `isOffTopic` gets no answer, unless it follows up on `previousTopic`.
 */
export function retrieve(message, { previousTopic, isOffTopic }) {
	const text = questionIn(message);
	const concepts = conceptsIn(text);
	const followed = followUp(text, concepts, articleWithId(previousTopic));
	const ranked = followed ?? rank(text);
	const articles = [...new Set(ranked.map(({ article }) => article))];
	const [best, second] = ranked;
	if (!followed && (isOffTopic || best.score < CONVINCING_SCORE))
		return { answers: [], nearby: concepts.some(isSubject) ? articles.slice(0, 2) : [] };

	const runnersUp = !followed && best.score - second.score < CLOSE_SECOND ? [second.article] : [];
	const answers = [...new Set([best.article, ...separateAnswers(text), ...runnersUp])].slice(0, 2);
	return { answers, nearby: articles.filter((article) => !answers.includes(article)).slice(0, 2) };
}
