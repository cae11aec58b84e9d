import { floats } from '../runtime.js';
import { bareText } from '../vectors.js';
import { T5 } from './t5Block.js';

const END_OF_TEXT = 1;
const OUT_OF_SIGHT = -1e4;

/** However she types, the model gets the capitals and full stop that it knows best. */
const asProse = (sentence) =>
	`${bareText(sentence).replace(/^.|\b(i|hrt|gp|er)\b/g, (letters) => letters.toUpperCase())}.`;

/** A message's token `ids`, and the `spans` of them, as `[from, to]`, that are the whole and then each sentence. */
export function tokensOf(tokenizer, sentences) {
	const ids = [];
	const spans = sentences.map((sentence) => [
		ids.length,
		ids.push(...tokenizer.encode(asProse(sentence), { add_special_tokens: false }).ids),
	]);
	return { ids: [...ids, END_OF_TEXT], spans: [[0, ids.length], ...spans] };
}

/** T5 tells near distances apart exactly and far ones roughly, in 16 steps each way. */
function bucketOf(offset) {
	const distance = Math.abs(offset);
	const step = distance < 8 ? distance : Math.min(15, 8 + Math.floor(2 * Math.log2(distance / 8)));
	return offset > 0 ? 16 + step : step;
}

/** The graphs' inputs for some messages from `tokensOf`. They are laid end to end, and none can see another. */
export function inputsFor(tensor, messages) {
	const count = messages.flatMap(({ ids }) => ids).length;
	const rows = messages.flatMap(({ spans }) => spans).length;
	const [states, bias, spans] = [T5.width, T5.heads * count, rows].map(
		(size) => new Float32Array(size * count),
	);
	const biases = tensor('encoder.block.0.layer.0.SelfAttention.relative_attention_bias.weight').values;
	const buckets = Array.from({ length: 2 * count }, (_, at) => bucketOf(at - count));
	const byOffset = Array.from({ length: T5.heads }, (_, head) =>
		Float32Array.from(buckets, (bucket) => biases[bucket * T5.heads + head]),
	);

	bias.fill(OUT_OF_SIGHT);
	let [start, row] = [0, 0];
	for (const { ids, spans: own } of messages) {
		for (const [at, id] of ids.entries()) {
			states.set(tensor('shared.weight', id).values, (start + at) * T5.width);
			for (const [head, each] of byOffset.entries())
				bias.set(
					each.subarray(count - at, count - at + ids.length),
					(head * count + start + at) * count + start,
				);
		}
		for (const [from, to] of own) spans.subarray(row++ * count + start).fill(1, from, to);
		start += ids.length;
	}
	return {
		states: floats(states, [count, T5.width]),
		bias: floats(bias, [T5.heads, count, count]),
		spans: floats(spans, [rows, count]),
	};
}
