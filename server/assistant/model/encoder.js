import path from 'node:path';
import onnx from 'onnxruntime-node';
import { openSession, openTokenizer } from './runtime.js';
import { meanDirection } from './vectors.js';

// The model was trained on no more.
const MOST_TOKENS = 256;

const asRow = (numbers) => new onnx.Tensor('int64', BigInt64Array.from(numbers, BigInt), [1, numbers.length]);

/** Opens the pretrained model in a folder. `encode(text)` gives a vector of length 1, close to those of like meaning. */
export async function openEncoder(folder) {
	const tokenizer = await openTokenizer(folder);
	const session = await openSession(path.join(folder, 'onnx/model_quantized.onnx'));

	// One text at a time: in a batch, a quantized model's vector depends on its neighbours.
	async function encode(text) {
		const { ids } = tokenizer.encode(text, { truncation: true, max_length: MOST_TOKENS });
		const { last_hidden_state: states } = await session.run({
			input_ids: asRow(ids),
			attention_mask: asRow(ids.map(() => 1)),
			token_type_ids: asRow(ids.map(() => 0)),
		});
		const width = states.dims.at(-1);
		return meanDirection(ids.map((_, at) => states.data.subarray(at * width, (at + 1) * width)));
	}

	return { encode, knowsWord: (word) => tokenizer.token_to_id(word) !== undefined };
}
