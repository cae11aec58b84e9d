import path from 'node:path';
import { ARTICLES } from '@evenkeel/core/library/articles';
import { addHeads } from '@evenkeel/server/assistant/model/reader/heads';
import { createGraph } from '@evenkeel/server/assistant/model/reader/onnxGraph';
import { openTensors } from '@evenkeel/server/assistant/model/reader/safetensors';
import { addBlock, T5 } from '@evenkeel/server/assistant/model/reader/t5Block';
import { inputsFor } from '@evenkeel/server/assistant/model/reader/t5Input';
import { floats, openSession } from '@evenkeel/server/assistant/model/runtime';
import { TAGS } from '../corpus.js';
import { backwardIn } from './backward.js';

const TARGETS = ['tagAnswers', 'tagWeights', 'articleAnswers'];

// A sentence's labels count for less than its message's, since writers often leave one unmarked.
const WEIGHTS = { urgent: 3, sentence: 0.4, article: 0.5, bestArticle: 2 };

function targetOf({ answers, articles = [] }, weight) {
	const merits = ARTICLES.map(({ id }) =>
		id === articles[0] ? WEIGHTS.bestArticle : +articles.includes(id),
	);
	const total = merits.reduce((a, b) => a + b) || 1;
	return {
		tagAnswers: Float32Array.from(TAGS, (tag) => answers[tag] ?? 0),
		tagWeights: Float32Array.from(TAGS, (tag) =>
			answers[tag] === undefined ? 0 : weight * (WEIGHTS[tag] ?? 1),
		),
		articleAnswers: Float32Array.from(merits, (merit) => (weight * WEIGHTS.article * merit) / total),
	};
}

const joined = (rows) => Float32Array.from(rows.flatMap((row) => [...row]));

/**
 * The reader with its losses and their gradients, as one graph. `shapes` has the dimensions of each tuned value, and
 * `learn(values, lessons)` gives the gradient by each.
 */
export async function openLearner({ folder, centres }) {
	const graph = createGraph();
	const { constant, number, op } = graph;
	const shapes = {};
	const weights = {
		tensor: openTensors(path.join(folder, 'model.safetensors')),
		tuned(name, dims) {
			shapes[name] = dims;
			return name;
		},
	};
	const blocks = [];
	for (let block = 0; block < T5.blocks; block++)
		blocks.push(addBlock(graph, weights, block, blocks.at(-1)?.next ?? 'states'));
	const { odds, subject, within } = addHeads(graph, weights, blocks.at(-1).next, TAGS.length);

	// Both losses are cross-entropies: of each tag, and of the choice among the articles.
	const chances = op('Div', [odds, op('Add', [odds, number(1)])]);
	const ofOdds = op('Div', [op('Mul', [op('Sub', [chances, 'tagAnswers']), 'tagWeights']), odds]);
	const places = constant(joined(centres), [centres.length, centres[0].length]);
	const choice = op('Softmax', [op('Gemm', [subject, places], { transB: 1 })]);
	const weight = op('ReduceL1', ['articleAnswers'], { axes: [1] });
	const ofSubject = op('MatMul', [op('Sub', [op('Mul', [choice, weight]), 'articleAnswers']), places]);

	const { throughHeads, throughBlock, gradients } = backwardIn(graph);
	blocks
		.slice(T5.firstTuned)
		.reduceRight((blame, block) => throughBlock(block, blame), throughHeads(within, ofOdds, ofSubject));

	const names = Object.keys(shapes);
	const session = await openSession(
		graph.toModel(['states', 'bias', 'spans', ...TARGETS, ...names], [...gradients.values()]),
		{ enableCpuMemArena: true },
	);

	async function learn(values, lessons) {
		const rows = lessons.flatMap((lesson) => [
			targetOf(lesson, 1),
			...lesson.sentences.map((each) => targetOf(each, WEIGHTS.sentence)),
		]);
		const tableOf = (name) =>
			floats(joined(rows.map((row) => row[name])), [rows.length, rows[0][name].length]);
		const results = await session.run({
			...inputsFor(weights.tensor, lessons),
			...Object.fromEntries(TARGETS.map((name) => [name, tableOf(name)])),
			...Object.fromEntries(names.map((name) => [name, floats(values[name], shapes[name])])),
		});
		return Object.fromEntries(names.map((name) => [name, results[gradients.get(name)].data]));
	}

	return { shapes, learn };
}
