import { VECTOR_LENGTH } from '../vectors.js';
import { normalized, T5 } from './t5Block.js';

// The published gains leave a state about this much smaller than 1.
const STATE_GAIN = 5;
// The log odds that a token says nothing for or against.
const USUAL_SCORE = -8;

/**
 * Adds what is read off the last block's states, for each row of the input 'spans': the `odds` of each tag, and a
 * `subject` that points towards the articles which answer it. A span's odds are the sum of its tokens', so no amount
 * of calm talk drowns one urgent phrase.
 */
export function addHeads(graph, { tensor, tuned }, states, tagCount) {
	const { constant, number, op } = graph;
	const gains = tensor('encoder.final_layer_norm.weight').values.map((gain) => STATE_GAIN * gain);
	const norm = normalized(graph, states, constant(gains));
	const toTags = tuned('tags', [T5.width, tagCount]);
	const toSubject = tuned('subject', [T5.width, VECTOR_LENGTH]);
	const tokenOdds = op('Exp', [op('Add', [op('MatMul', [norm.output, toTags]), number(USUAL_SCORE)])]);
	const shares = op('LpNormalization', ['spans'], { p: 1 });
	const means = op('MatMul', [shares, norm.output]);
	return {
		odds: op('MatMul', ['spans', tokenOdds]),
		subject: op('MatMul', [means, toSubject]),
		within: { norm, toTags, toSubject, tokenOdds, shares, means },
	};
}
