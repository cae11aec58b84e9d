import path from 'node:path';
import { unpackLayer } from '@evenkeel/core/assistant/classifier/network';
import { openSession, openTokenizer } from '../runtime.js';
import { addHeads } from './heads.js';
import { createGraph } from './onnxGraph.js';
import { openTensors } from './safetensors.js';
import { addBlock, T5 } from './t5Block.js';
import { inputsFor, tokensOf } from './t5Input.js';

// The model was trained on no more. A thousand characters of English come to about 250.
const MOST_TOKENS = 512;

// Made outside `openStage`, so that it does not keep the graph and its copy of the weights alive.
const runnerOf = (session, outputs) => async (inputs) => {
	const results = await session.run(inputs);
	return outputs.map((name) => results[name]);
};

/** Opens the graph that `build` makes, as a function from the named inputs to its outputs. */
async function openStage({ tensor, layers }, inputs, build) {
	const graph = createGraph();
	const outputs = build(graph, {
		tensor,
		tuned: (name, dims) => graph.constant(unpackLayer(layers[name]), dims),
	});
	const session = await openSession(graph.toModel(inputs, outputs));
	return runnerOf(session, outputs);
}

const rowOf = ({ data, dims: [, width] }, row) => data.subarray(row * width, (row + 1) * width);

/**
 * Opens Flan-T5's encoder, from its publisher's files in a folder, with our fine-tuning. It reads a message's sentences
 * together, so "I couldn't breathe" differs after "This was in 2018" and after "It began tonight". It gives the
 * `chances` of each tag and a `subject`, for the whole and then for each sentence. Text that cannot be prose gives null.
 */
export async function openReader(folder, { tags, layers }) {
	const tensor = openTensors(path.join(folder, 'model.safetensors'));
	// A session for each block, so that only one block's weights are ever held twice.
	const blocks = [];
	for (let block = 0; block < T5.blocks; block++)
		blocks.push(
			await openStage({ tensor, layers }, ['states', 'bias'], (graph, weights) => [
				addBlock(graph, weights, block, 'states').next,
			]),
		);
	const heads = await openStage({ tensor, layers }, ['states', 'spans'], (graph, weights) => {
		const { odds, subject } = addHeads(graph, weights, 'states', tags.length);
		return [odds, subject];
	});
	const tokenizer = await openTokenizer(folder);

	return async function readTogether(sentences) {
		const tokens = tokensOf(tokenizer, sentences);
		if (sentences.length === 0 || tokens.ids.length > MOST_TOKENS) return null;
		const { bias, spans, ...first } = inputsFor(tensor, [tokens]);
		let { states } = first;
		for (const block of blocks) [states] = await block({ states, bias });
		const [odds, subjects] = await heads({ states, spans });
		return tokens.spans.map((_, row) => ({
			chances: Object.fromEntries([...rowOf(odds, row)].map((each, at) => [tags[at], each / (1 + each)])),
			subject: rowOf(subjects, row),
		}));
	};
}
