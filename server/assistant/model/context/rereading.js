import { chanceOf, classify, oddsOf, unpack } from '@evenkeel/core/assistant/classifier/network';
import { wordCount } from '@evenkeel/core/assistant/sentences';
import { standardized } from '../vectors.js';
import { openContextEncoder } from './contextEncoder.js';
import weights from './weights.js';

// A shorter message has little context to read, and is answered sooner without it.
const FEWEST_WORDS = 27;

// A sentence alone says best which sign is named, and its context whether that is hers, and now.
const SHARE_OF_CONTEXT = { urgent: 0.55, others: 0.4 };

function blended(alone, inContext) {
	const chanceFor = (tag) => {
		const share = SHARE_OF_CONTEXT[tag] ?? SHARE_OF_CONTEXT.others;
		return chanceOf(share * Math.log(oddsOf(inContext[tag])) + (1 - share) * Math.log(oddsOf(alone[tag])));
	};
	return Object.fromEntries(Object.keys(alone).map((tag) => [tag, chanceFor(tag)]));
}

export const isStory = ({ text, sentences }) => sentences.length > 1 && wordCount(text) >= FEWEST_WORDS;

/** Gives a function that takes the reading of a long message, and weighs in how its sentences read together. */
export async function loadRereading(folder) {
	const encodeInContext = await openContextEncoder(folder);
	const networks = weights.networks.map(unpack);

	return async function reread(reading) {
		const { chances, sentences } = reading;
		const encoded = isStory(reading) && (await encodeInContext(sentences.map((sentence) => sentence.text)));
		if (!encoded) return reading;

		const vectors = encoded.map((vector) => standardized(vector, weights.scale));
		const { message, passages } = classify(
			networks.map((network) => ({ network, vectors })),
			vectors.map(() => []),
		);
		return {
			...reading,
			isInContext: true,
			chances: blended(chances, message),
			sentences: sentences.map((each, at) => ({ ...each, chances: blended(each.chances, passages[at]) })),
		};
	};
}
