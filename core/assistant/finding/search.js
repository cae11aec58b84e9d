import { ARTICLES, articleWithId, TOPICS } from '../../library/articles.js';
import { chanceOfSignIn } from '../concerns.js';
import { isForHerDiary } from '../diary/questions.js';
import { isGeneral, isQuestion, splitAtQuestions, wordCount } from '../sentences.js';
import { asksToWait, followUpSearch } from './followUp.js';
import { subjectWords } from './wordMatch.js';

const LONGEST_FOLLOW_UP = 16;
const LONG_MESSAGE = 40;
const CLOSE_SECOND = 0.28;
const MOST_ANSWERS = 3;
const MOST_NEARBY = 3;
const MOST_SENTENCES = 3;
const BACKGROUND_WEIGHT = 0.45;

// A message is matched whole, by the sentences that make its point, and by whichever sentence fits an article best.
const SHARES = { whole: 0.65, point: 0.19, sentence: 0.16 };
// The article on a sign that needs a doctor starts this far ahead.
const SIGN_LEAD = 0.09;
// The server's reader moves an article up or down by as much as `lead`, as it is surer of it than `usual` or less so.
const READER = { lead: 0.12, usual: 0.2 };
const CHANCE_OF = { followUp: 0.25, point: 0.3, uncovered: 0.3, doubt: 0.05, likely: 0.5 };

const ASPECT =
	/^(side|effects?|risks?|safe|surgery|operation|treatments?|cure|causes?|options?|hurt|painful)$/;
// These name something new, but ask it of the last subject. "Is it too late for HRT?" does not.
const POINTS_BACK =
	/^((is|could) (it|this|that)( be)? cancer|(is it|are they) (safe|ok|okay) (with|after)|(does it|do they) cause|(will|would|can|could|does) \w+ (take|use|fix|help|cure|stop|treat) (it|them))\b[\w ]{0,30}\W*$/i;

/** Her questions that name a subject of their own. */
const questionsIn = (sentences) =>
	sentences
		.filter(({ text, chances }) => isQuestion(text) && chances.followUp < CHANCE_OF.followUp)
		.flatMap((sentence) => splitAtQuestions(sentence.text).map((text) => ({ ...sentence, text })))
		.filter(({ text }) => isQuestion(text) && subjectWords(text).length > 0)
		.slice(-4);

/** Her questions and what she says is wrong, without the background. */
function pointOf(sentences) {
	const told = sentences.filter(({ text }) => !text.includes('?'));
	const least = Math.min(CHANCE_OF.point, Math.max(...told.map(({ chances }) => chances.point)));
	return sentences
		.filter((sentence) => !told.includes(sentence) || sentence.chances.point >= least)
		.map(({ text }) => text)
		.join(' ');
}

const weightOf = ({ text, chances }) => (text.includes('?') ? 1 : Math.max(BACKGROUND_WEIGHT, chances.point));

/** Each article's closest match with any one sentence. Background counts for less. */
function bestOfSentences(sentences, matchesOf) {
	const weighed = sentences.map((each) => matchesOf(each.text).map((match) => weightOf(each) * match));
	return ARTICLES.map((_, at) => Math.max(...weighed.map((matches) => matches[at])));
}

function namesOnlyAnAspect(text) {
	const subjects = subjectWords(text);
	return subjects.length > 0 && subjects.every((word) => ASPECT.test(word));
}

const leansOnThePrevious = ({ text, chances }) =>
	wordCount(text) <= LONGEST_FOLLOW_UP &&
	(chances.followUp >= Math.max(CHANCE_OF.followUp, chances.thanks, chances.rough, chances.misread) ||
		POINTS_BACK.test(text) ||
		asksToWait(text) ||
		namesOnlyAnAspect(text));

/** The likelier a subject is to be outside the library, the closer a match it needs. So a new article still wins. */
function leastMatchFor({ uncovered = 0 }, levels) {
	if (uncovered >= CHANCE_OF.uncovered) return levels.beyondDoubt;
	return uncovered >= CHANCE_OF.doubt ? levels.despiteDoubt : 0;
}

/** A follow-up names no subject, so the reader's guess at one counts for nothing. */
const leadOf = ({ articleChances, chances }, at) =>
	articleChances ? READER.lead * ((1 - chances.followUp) * Math.sqrt(articleChances[at]) - READER.usual) : 0;

/** The articles that the reader is sure of for a sentence that makes a point, though it may ask nothing. */
const raisedIn = (sentences) =>
	sentences
		.filter(({ chances }) => chances.point >= CHANCE_OF.likely)
		.flatMap(({ articleChances = [] }) => ARTICLES.filter((_, at) => articleChances[at] >= CHANCE_OF.likely));

const CANCER = {
	articles: TOPICS.find(({ id }) => id === 'breast-cancer').articles,
	words:
		/cancer|chemo|onco|radi(ot|at)|tamox|nolvadex|soltamox|raloxif|aromat|rozole|exemest|arimidex|femara|aromasin|zoladex|goserelin|fulvestrant|faslodex|lymph|ectomy|surviv|dcis|blocker|\b(ai|bc|er)\b/i,
	shareIfUnnamed: 0.3,
};

/** Answers on cancer treatment would alarm a woman who has said nothing of it, so for her they match less well. */
const fittedTo = (message, matchesOf) =>
	CANCER.words.test(message)
		? matchesOf
		: (text) =>
				matchesOf(text).map(
					(match, at) => (CANCER.articles.includes(ARTICLES[at]) ? CANCER.shareIfUnnamed : 1) * match,
				);

const answersTo = (questions) => [...new Set(questions.flatMap(({ answer }) => answer || []))];

const ranked = (scores) =>
	ARTICLES.map((article, at) => ({ article, score: scores[at] })).sort((a, b) => b.score - a.score);

/**
 * How to find the answers to a reading. `texts` are all that it will compare with the library, and `choose(matcher)`
 * gives the `answers`, if any fit well enough, and the `nearby` articles that came next. A matcher's `levels` are the
 * matches at which an article is `near`, `fitting`, `sure`, good `despiteDoubt` and `beyondDoubt`, the lead that is
 * too `close` to change subject for, and the share by which an unsure match may lead and still be a `tie`.
 */
export function searchFor(reading, previousTopic) {
	const { text, sentences, chances } = reading;
	const previous = articleWithId(previousTopic);
	if (previous && leansOnThePrevious(reading)) return followUpSearch(reading, previous);

	const point = pointOf(sentences);
	const questions = questionsIn(sentences);
	const weightiest = [...sentences]
		.sort((a, b) => weightOf(b) - weightOf(a) || b.chances.point - a.chances.point)
		.slice(0, MOST_SENTENCES);

	function choose({ matchesOf: plainMatchesOf, levels }) {
		const matchesOf = fittedTo(text, plainMatchesOf);
		const [ofWhole, ofPoint] = [text, point].map(matchesOf);
		const ofSentence = sentences.length > 1 ? bestOfSentences(weightiest, matchesOf) : ofWhole;
		// The more she writes, the less of it any one article can match.
		const allowance = Math.min(1, (Math.max(4, wordCount(text)) / LONG_MESSAGE) ** 0.25);
		const overall = ofWhole.map(
			(match, at) =>
				allowance * (SHARES.whole * match + SHARES.point * ofPoint[at] + SHARES.sentence * ofSentence[at]) +
				leadOf(reading, at),
		);
		const all = ranked(overall);
		const [best, second] = all;
		const [ofSign] = ranked(
			overall.map((match, at) => match + SIGN_LEAD * chanceOfSignIn(ARTICLES[at], chances)),
		);

		function withAnswer(question) {
			const [{ article, score }] = ranked(
				matchesOf(question.text).map((match, at) => (2 * (match + leadOf(question, at)) + overall[at]) / 3),
			);
			return {
				...question,
				answer: score >= Math.max(levels.sure, leastMatchFor(question.chances, levels)) && article,
			};
		}
		const asked = questions.map(withAnswer);
		const askedFor = answersTo(asked);
		const isForTheLibrary = (question) =>
			!isForHerDiary(question.text) && (question.chances.diary < CHANCE_OF.doubt || isGeneral(question.text));
		const ofQuestions = {
			besideDiary: answersTo(asked.filter(isForTheLibrary)),
			isPartial:
				asked.length > 1 && asked.some((each) => !each.answer && each.chances.uncovered >= CHANCE_OF.doubt),
		};
		const near = all.filter(({ score }) => score >= levels.near).map(({ article }) => article);
		if (best.score < leastMatchFor(chances, levels))
			return {
				...ofQuestions,
				answers: asked.length > 1 ? askedFor : [],
				nearby: chances.uncovered < CHANCE_OF.likely ? near.slice(0, MOST_NEARBY) : [],
			};

		const { tie = 0 } = levels;
		const margin = Math.max(allowance ** 2 * CLOSE_SECOND, best.score < levels.sure ? tie : 0);
		const ifFitting = ({ article, score }) => (score >= levels.fitting ? [article] : []);
		const chosen = [
			...new Set([
				...[ofSign, best].flatMap(ifFitting),
				...askedFor,
				...raisedIn(sentences),
				...(second.score >= (1 - margin) * best.score ? ifFitting(second) : []),
			]),
		];
		const inHerOrder = chosen.length === askedFor.length ? askedFor : chosen;
		const answers = inHerOrder.slice(0, MOST_ANSWERS);
		return {
			...ofQuestions,
			answers,
			nearby: [...new Set([...chosen, ...near])]
				.filter((each) => !answers.includes(each))
				.slice(0, MOST_NEARBY),
			isSure: best.score >= levels.sure,
		};
	}
	return { texts: [text, point, ...[...weightiest, ...questions].map((each) => each.text)], choose };
}
