import { chanceOf, dot } from '@evenkeel/core/assistant/classifier/network';

// The network that reads words errs differently from the reader, so it keeps a say. On danger that say is equal.
const SHARE_OF_WORDS = { urgent: 0.5, usual: 0.3 };

const scoreOf = (chance) => Math.log(chance / Math.max(1 - chance, Number.EPSILON));

function blended(byWords, inContext) {
	function chanceFor(tag) {
		const share = SHARE_OF_WORDS[tag] ?? SHARE_OF_WORDS.usual;
		return chanceOf(share * scoreOf(byWords[tag]) + (1 - share) * scoreOf(inContext[tag]));
	}
	return Object.fromEntries(Object.keys(byWords).map((tag) => [tag, chanceFor(tag)]));
}

function articleChancesOf(subject, centres) {
	const odds = centres.map((centre) => Math.exp(dot(subject, centre)));
	const total = odds.reduce((a, b) => a + b);
	return odds.map((each) => each / total);
}

/** A reading by words, with what the reader made of its `spans`. `centres` say where each article lies. */
export function reread(reading, [whole, ...parts], centres) {
	const joined = (byWords, { chances, subject }) => ({
		...byWords,
		chances: blended(byWords.chances, chances),
		articleChances: articleChancesOf(subject, centres),
	});
	return {
		...joined(reading, whole),
		sentences: reading.sentences.map((sentence, at) => joined(sentence, parts[at])),
	};
}
