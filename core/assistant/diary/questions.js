import { isGeneral, isQuestion, sentencesOf, splitAtQuestions } from '../sentences.js';

const MOST_QUESTIONS = 3;

const ASKS_FOR_ADVICE = /\b(should|normal|safe|need|(can|could|may) i|women|people)\b/i;
const LEANS_ON_HER_STORY = /\b(it|they|them|that|those|ones?|how (many|much) (did|have|do))\b/i;

export const asksForFigures = (message) =>
	/\b(how (did|have|has|was|often|many|much|am|bad|long (have|since|are))|when (did|was)|show me my|my (diary|data|average|patterns?))\b/i.test(
		message,
	);

/** Whether she asks if something that she has started is working, however much comes before the question. */
export const asksIfItWorks = (message) =>
	/(^|\n|[.?!,] )(has|have|is|are) (it|they|(the|my)( \w+){1,3}) (actually |really |even )?(ma(de|king) (a|any) difference|help(ed|ing)|work(ed|ing))\b(?! (for )?(her|him|them)\b)/i.test(
		message,
	);

/** Whether a whole sentence asks which way something of hers is going, which only her diary can say. */
export const asksForTrend = (sentence) =>
	/^(and |also,? )?(is|are|has|have) my( \w+){1,3} ((getting|got|gotten|any) (better|worse)|(better|worse) than [\w ]+)\W*$/i.test(
		sentence,
	);

export const piecesOf = (message) => sentencesOf(message).flatMap(splitAtQuestions);

export const isForHerDiary = (piece) =>
	asksForTrend(piece) || asksIfItWorks(piece) || (asksForFigures(piece) && !ASKS_FOR_ADVICE.test(piece));

/** What a message asks of her diary, a question at a time. Her story comes too only when a question leans on it. */
export function diaryQuestionsIn(message) {
	const pieces = piecesOf(message);
	const asked = pieces.filter(isForHerDiary);
	const standAlone = asked.filter((piece) => !LEANS_ON_HER_STORY.test(piece));
	if (standAlone.length > 0) return [...new Set(standAlone)].slice(0, MOST_QUESTIONS);
	const kept = pieces.filter((piece) => !isGeneral(piece));
	return [kept.some(isQuestion) ? kept.join('\n') : message];
}
