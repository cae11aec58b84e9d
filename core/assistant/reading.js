import { francAll } from 'franc-min';
import { ARTICLES, textOf } from '../library/articles.js';
import { featuresOf } from './classifier/features.js';
import { classify, unpack } from './classifier/network.js';
// The weights are too large for the phone, so nothing that the app imports may lead here.
import weights from './classifier/weights.js';
import { waysOfAsking } from './finding/wordMatch.js';
import { plainWords } from './language/plainWords.js';
import { createSpeller } from './language/spelling.js';
import { passagesOf, sentencesOf } from './sentences.js';

const FOREIGN = { unknownShare: 0.4, mostLikeEnglish: 0.9, longestLittleWord: 6 };

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

function load() {
	const library = wordsOf(
		ARTICLES.map((each) => `${each.question} ${each.keywords ?? ''} ${textOf(each)}`).join(' '),
	);
	const others = wordsOf(`${weights.rareWords} ${ARTICLES.flatMap(waysOfAsking).join(' ')}`);
	return {
		network: unpack(weights),
		speller: createSpeller([...wordsOf(weights.commonWords), ...library], others),
	};
}

let loaded;
const known = () => (loaded ??= load());

/** A few words tell a language detector little, so they must be strange to us as well. */
function isForeign(message, text) {
	const letters = message.match(/\p{L}/gu) ?? [];
	if (letters.filter((letter) => !/\p{Script=Latin}/u.test(letter)).length > letters.length / 3) return true;
	const isStrange = (words) =>
		words.filter((word) => !known().speller.knows(word)).length >=
		Math.max(2, FOREIGN.unknownShare * words.length);
	const hasLittleWords = wordsOf(text).some((word) => word.length <= FOREIGN.longestLittleWord);
	if (!hasLittleWords || !isStrange(wordsOf(plainWords(text)))) return false;
	const [, likeEnglish = 0] =
		francAll(message, { minLength: 3 }).find(([language]) => language === 'eng') ?? [];
	return likeEnglish < FOREIGN.mostLikeEnglish;
}

/** A message with its spelling mended, in sentences and passages. `isWord` spares more words from mending. */
export function prepare(typed, isWord) {
	const message = typed.normalize('NFKC');
	const sentences = sentencesOf(known().speller.respell(message, isWord));
	return { message, sentences, text: sentences.join(' '), passages: passagesOf(sentences) };
}

/** A prepared message with the `chances` of each tag, by its words, for the whole and for each of its `sentences`. */
export function read({ message, text, sentences, passages }) {
	const features = passages.map((passage) => featuresOf(plainWords(passage)));
	const chances = classify(known().network, features);
	return {
		message,
		text,
		isForeign: isForeign(message, text),
		chances: chances.message,
		sentences: sentences.map((sentence, at) => ({ text: sentence, chances: chances.passages[at] })),
	};
}
