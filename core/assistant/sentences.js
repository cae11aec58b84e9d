const LONGEST_SENTENCE = 28;
const SHORTEST_CLAUSE = 6;
export const LONGEST_SHORT_MESSAGE = 36;

const SENTENCE_END =
	/(?<=[.?!…])(?<!\b(?:dr|mrs?|ms|st|vs|approx|e|i|e\.g|i\.e|a|p)\.)(?![.?!…)"”\d])|(?<=\D[.?!])(?=\d)|\n/i;
const OPENS_CLAUSE =
	/^(?:and|but|so|now|then|also|however|although|because|which|plus|i|im|ive|is|what|should|can)$/i;

export const PRONOUN = /\b(it|that|this|they|them|these|those)\b/i;
const QUESTION_OPENER = String.raw`(?:what|why|how|which|is|are|can|could|does|do|will|would|should)\b`;
const NEXT_QUESTION = new RegExp(String.raw`(?:,? and(?: also)?|,? also|,) (?=${QUESTION_OPENER})`, 'i');
const ASKS = new RegExp(String.raw`\?|^(?:(?:and|but|so|also),? )*${QUESTION_OPENER}`, 'i');

export const isQuestion = (sentence) => ASKS.test(sentence);

/** A sentence, cut where another question is joined on. */
export const splitAtQuestions = (sentence) => sentence.split(NEXT_QUESTION);

/** Whether a question is about women in general, and neither about her nor about what she has just said. */
export const isGeneral = (question) =>
	/^((and|also),? )*(why|what|how|is|are|does|do|can)\b/i.test(question) &&
	!/\b(i|my|me|it|they|them|that|about)\b/i.test(question);

export const wordCount = (text) => text.split(' ').length;

/** Cuts a sentence that runs on near its middle, where a comma or a joining word allows. */
function clausesOf(words) {
	if (words.length <= LONGEST_SENTENCE) return [words.join(' ')];
	const merit = (at) =>
		8 * /[,;:–—-]$/.test(words[at - 1]) +
		8 * (OPENS_CLAUSE.test(words[at]) && !OPENS_CLAUSE.test(words[at - 1])) -
		Math.abs(at - words.length / 2);
	const cut = [...words.keys()]
		.slice(SHORTEST_CLAUSE, -SHORTEST_CLAUSE)
		.reduce((best, at) => (merit(at) > merit(best) ? at : best));
	return [...clausesOf(words.slice(0, cut)), ...clausesOf(words.slice(cut))];
}

/** A message in pieces short enough to say one thing each, however she punctuates. */
export const sentencesOf = (message) =>
	message
		.split(SENTENCE_END)
		.filter((sentence) => /[\p{L}\d]/u.test(sentence))
		.flatMap((sentence) => clausesOf(sentence.trim().split(/\s+/)));

/** What the classifiers read: each sentence, then the whole message if it is short enough to be one thought. */
export function passagesOf(sentences) {
	const whole = sentences.join(' ');
	return sentences.length > 1 && wordCount(whole) <= LONGEST_SHORT_MESSAGE
		? [...sentences, whole]
		: sentences;
}
