import { articleWithId } from '../library/articles.js';
import { CONCEPTS, conceptsIn } from '../library/concepts.js';
import { holds, strike, words } from '../library/language/patterns.js';
import { rankArticles, weightsOf } from '../library/search.js';
import { ELSEWHERE } from './elsewhere.js';
import { literally } from './triage/asserted.js';

const SETTING_SHARE = 0.6;
const FOLLOW_UP_WORDS = 9;
const CONVINCING_WORD_SCORE = 12;

const QUESTION_WORD = words`what, why, how, when(?! i ), which, where, who, is, are, can, could, does, do,
	will, would, should, any, anything`;
const ASKING = words`^((and|but|so|also|just|ok|anyway|or|plus) )?${QUESTION_WORD}, tips, advice, ideas,
	options, help, helps, wondering, tell me, want to know,
	(what|how|why) (is|are|can|do|does|should|to|about), (can|should|do) i`;
const ASIDE = words`(before|ahead of) my appointment,
	(my )?doctor (said|says|suggested|mentioned|offered|handles|has|wants|gave|put), dont want a dose`;

const HER_HEALTH = words`menopaus*, peri*(?<!periodic), the change, midlife, hormon*, hrt, estrogen,
	symptoms?, hot flash*, flashes, night sweats, at (my|this) (age|stage), brain fog`;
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

function isOnTopic(text, concepts, best) {
	if (!best) return false;
	if (holds(text, HER_HEALTH) || concepts.filter(({ role }) => role === 'subject').length > 1) return true;
	if (holds(text, ELSEWHERE))
		return (
			concepts.some(({ role }) => role === 'subject') &&
			!holds(text, words`^how (do i|to)`) &&
			holds(
				text,
				words`i (am|feel|keep|get|have|was|cried|cry|forgot|forget|wake),
					cant (sleep|remember|concentrate|focus), helps?(?! me), safe, true, tips, tricks, normal, common,
					other women, anyone else, (is|that) (this |it |that )?normal, why (am|do) i`,
			)
		);
	return (best.cue.length > 0 && best.score >= 1.5) || best.wordScore > 3 * CONVINCING_WORD_SCORE;
}

/** A short follow-up borrows the subject of the article before it. */
function followUp(text, concepts, previous) {
	const isShort = text.split(' ').length <= FOLLOW_UP_WORDS;
	if (!previous || !isShort || holds(text, ELSEWHERE)) return null;
	const hasSubject = concepts.some(isSubject);
	if (!holds(text, REFERS_BACK) && (hasSubject || concepts.length === 0)) return null;

	const names = previous.cues.split(', ')[0].split('+');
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
		.map((question) => rankArticles(question, weigh(question))[0]?.article);
	return answers.length > 1 ? answers.filter(Boolean) : [];
}

/**
 * The library's `answers` to a message in plain words, at most two, and the `nearby` articles that came next.
 * No answers means that it has no good one.
 */
export function retrieve(message, previousTopic) {
	const stated = strike(literally(message), ASIDE);
	// "Never had a clot, does HRT raise the risk?" denies the very thing that it asks about.
	const text = holds(stated, words`(the|that|my) risk(?! of)`) ? strike(message, ASIDE) : stated;
	const concepts = conceptsIn(text);
	const followed = followUp(text, concepts, articleWithId(previousTopic));
	const ranked = followed ?? rankArticles(text, weigh(text));
	if (!followed && !isOnTopic(text, concepts, ranked[0])) return { answers: [], nearby: [] };

	const articles = [...new Set(ranked.map(({ article }) => article))];
	const answers = [...new Set([articles[0], ...separateAnswers(text)])].slice(0, 2);
	return { answers, nearby: articles.filter((article) => !answers.includes(article)).slice(0, 2) };
}
