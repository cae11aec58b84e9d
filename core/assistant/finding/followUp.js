import { ARTICLES } from '../../library/articles.js';
import { stem } from '../../library/stem.js';
import { PRONOUN } from '../sentences.js';
import { subjectWords, waysOfAsking } from './wordMatch.js';

const TOO_GENERAL = new Set([
	'menopaus',
	'hot',
	'night',
	'side',
	'effect',
	'after',
	'safe',
	'long',
	'work',
	'risk',
]);
const RUNNER_UP_SHARE = 0.7;

/** Whether a whole message asks to put something off. */
export const asksToWait = (text) =>
	/^((so|but|ok),? )?(can|could|should|is it (ok|okay|safe) (to|if)) ((it|this|that|i) )?(just )?(wait|leave (it|this)|put it off|hold off)\b(?! (on|in|off|out)\b|.* (to|before|between) )[^.?!]{0,40}\W*$/i.test(
		text,
	);

const stemsIn = (text) => subjectWords(text).map(stem);

/** The one or two words of an article's question that its other phrasings use most. */
function subjectOf(article) {
	const asked = waysOfAsking(article).map(stemsIn);
	const uses = (word) =>
		TOO_GENERAL.has(stem(word)) ? 0.5 : asked.filter((stems) => stems.includes(stem(word))).length;
	const words = [...new Set(subjectWords(article.question))];
	const [first, second] = [...words].sort((a, b) => uses(b) - uses(a));
	return words.filter(
		(word) => word === first || (word === second && uses(second) >= RUNNER_UP_SHARE * uses(first)),
	);
}

/** The search for a message that leans on the `previous` answer. It stays there, unless a sibling fits better. */
export function followUpSearch({ text, chances }, previous) {
	const aspect = asksToWait(text) ? 'worry' : ['helps', 'worry'].find((tag) => chances[tag] >= 0.5);
	const subject = subjectOf(previous);
	const named = subject.join(' ');
	const inFull = PRONOUN.test(text) ? text.replace(PRONOUN, named) : `${named}: ${text}`;
	const isSibling = ({ question }) => subject.every((word) => stemsIn(question).includes(stem(word)));

	function choose({ matchesOf, levels }) {
		const [full, bare] = [inFull, text].map(matchesOf);
		const scoreOf = (article) => (full[ARTICLES.indexOf(article)] + bare[ARTICLES.indexOf(article)]) / 2;
		const siblings = ARTICLES.filter((article) => article !== previous && isSibling(article)).sort(
			(a, b) => scoreOf(b) - scoreOf(a),
		);
		const isBettered =
			!aspect && siblings.length > 0 && scoreOf(siblings[0]) > scoreOf(previous) + levels.close;
		return isBettered
			? { isFollowUp: true, answers: siblings.slice(0, 1), nearby: siblings.slice(1, 3) }
			: { isFollowUp: true, answers: [previous], nearby: siblings.slice(0, 2), aspect };
	}
	return { texts: [inFull, text], choose };
}
