import path from 'node:path';
import onnx from 'onnxruntime-node';
import { openSession, openTokenizer } from '../runtime.js';
import { bareText, meanDirection, meanOf } from '../vectors.js';
import { openTensors } from './safetensors.js';
import { blockModel, T5 } from './t5Block.js';

// The model was trained on no more. A thousand characters of English come to about 250.
const MOST_TOKENS = 512;
const END_OF_TEXT = 1;

/** T5 tells near distances apart exactly and far ones roughly, in 16 steps each way. */
function bucketOf(offset) {
	const distance = Math.abs(offset);
	const step = distance < 8 ? distance : Math.min(15, 8 + Math.floor(2 * Math.log2(distance / 8)));
	return offset > 0 ? 16 + step : step;
}

/**
 * Opens Flan-T5's encoder, from its publisher's files in a folder. It reads a message's sentences together, and gives
 * a vector for each that reflects the others. So "I couldn't breathe" differs after "This was in 2018" and after "It
 * began tonight". Text with too many tokens to be prose gives null.
 */
export async function openContextEncoder(folder) {
	const tensor = openTensors(path.join(folder, 'model.safetensors'));
	const biases = tensor('encoder.block.0.layer.0.SelfAttention.relative_attention_bias.weight').values;
	const gains = tensor('encoder.final_layer_norm.weight').values;
	// A session for each block, so that only one block's weights are ever held twice.
	const sessions = [];
	for (let block = 0; block < T5.blocks; block++) sessions.push(await openSession(blockModel(tensor, block)));
	const tokenizer = await openTokenizer(folder);

	function biasFor(count) {
		const bias = new Float32Array(T5.heads * count * count);
		for (let pair = 0; pair < count * count; pair++) {
			const bucket = bucketOf((pair % count) - Math.floor(pair / count));
			for (let head = 0; head < T5.heads; head++)
				bias[head * count * count + pair] = biases[bucket * T5.heads + head];
		}
		return new onnx.Tensor(bias, [T5.heads, count, count]);
	}

	async function statesOf(ids) {
		const embedded = new Float32Array(ids.length * T5.width);
		ids.forEach((id, at) => embedded.set(tensor('shared.weight', id).values, at * T5.width));
		const bias = biasFor(ids.length);
		let states = new onnx.Tensor(embedded, [ids.length, T5.width]);
		for (const session of sessions) states = (await session.run({ states, bias })).next;
		return ids
			.map((_, at) => meanDirection([states.data.subarray(at * T5.width, (at + 1) * T5.width)]))
			.map((state) => state.map((value, at) => value * gains[at]));
	}

	return async function encodeInContext(sentences) {
		const pieces = sentences.map(
			(sentence) => tokenizer.encode(`${bareText(sentence)}.`, { add_special_tokens: false }).ids,
		);
		const ids = [...pieces.flat(), END_OF_TEXT];
		if (ids.length > MOST_TOKENS) return null;
		const states = await statesOf(ids);
		return pieces.map(({ length }) => meanOf(states.splice(0, length)));
	};
}
