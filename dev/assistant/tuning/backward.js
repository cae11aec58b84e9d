// ONNX Runtime only runs graphs, so the gradients are more nodes of the same graph. A value's blame is the loss's gradient by it.
import {
	byHead,
	byToken,
	MICROSOFT,
	multiplierOf,
	quantized,
} from '@evenkeel/server/assistant/model/reader/t5Block';

// GELU is close to x times the sigmoid of this times x.
const GELU_SLOPE = 1.702;

function transposed({ values, shape: [rows, columns] }) {
	const turned = new Float32Array(values.length);
	for (let row = 0; row < rows; row++)
		for (let column = 0; column < columns; column++)
			turned[column * rows + row] = values[row * columns + column];
	return { values: turned, shape: [columns, rows] };
}

/** Passes blame back through the heads and the blocks. `gradients` collects each tuned value's. */
export function backwardIn(graph) {
	const { constant, number, op } = graph;
	const gradients = new Map();
	const sum = (values) => values.reduce((a, b) => op('Add', [a, b]));
	const product = (...values) => values.reduce((a, b) => op('Mul', [a, b]));
	const firstTurned = (a, b) => op('FusedMatMul', [a, b], { ...MICROSOFT, transA: 1 });
	const secondTurned = (a, b) => op('FusedMatMul', [a, b], { ...MICROSOFT, transB: 1 });

	function throughNorm({ unit, size, gains }, blame) {
		const ofUnit = product(blame, gains);
		const along = op('ReduceMean', [product(ofUnit, unit)], { axes: [1] });
		return op('Div', [op('Sub', [ofUnit, product(unit, along)]), size]);
	}

	function throughProjection({ input, down, up, gain, narrow, published }, blame) {
		const ofNarrow = product(secondTurned(blame, up), gain);
		gradients.set(up, firstTurned(narrow, blame)).set(down, firstTurned(ofNarrow, input));
		return op('Gemm', [ofNarrow, down, multiplierOf(graph, blame)(quantized(transposed(published())))]);
	}

	function throughFeeding({ norm, gate, wide, opening, fed }, blame) {
		const ofGated = throughProjection(fed, blame);
		const sigmoid = op('Sigmoid', [product(gate.output, number(GELU_SLOPE))]);
		const slope = sum([sigmoid, product(op('Sub', [number(1), sigmoid]), opening, number(GELU_SLOPE))]);
		const ofInput = sum([
			throughProjection(gate, product(ofGated, wide.output, slope)),
			throughProjection(wide, product(ofGated, opening)),
		]);
		return sum([blame, throughNorm(norm, ofInput)]);
	}

	function throughAttending({ norm, asking, query, key, value, attention, mixed, attended }, blame) {
		const ofMixed = byHead(graph, throughProjection(attended, blame));
		const average = op('ReduceSum', [product(ofMixed, mixed), constant(BigInt64Array.of(2n))]);
		const ofScores = product(attention, op('Sub', [secondTurned(ofMixed, value), average]));
		const ofEach = [
			op('MatMul', [ofScores, key]),
			firstTurned(ofScores, query),
			firstTurned(attention, ofMixed),
		];
		const ofInput = sum(asking.map((each, at) => throughProjection(each, byToken(graph, ofEach[at]))));
		return sum([blame, throughNorm(norm, ofInput)]);
	}

	function throughHeads({ norm, toTags, toSubject, tokenOdds, shares, means }, ofOdds, ofSubject) {
		const ofScores = product(tokenOdds, firstTurned('spans', ofOdds));
		gradients.set(toTags, firstTurned(norm.output, ofScores)).set(toSubject, firstTurned(means, ofSubject));
		const ofMeans = secondTurned(ofSubject, toSubject);
		return throughNorm(norm, sum([secondTurned(ofScores, toTags), firstTurned(shares, ofMeans)]));
	}

	const throughBlock = ({ attending, feeding }, blame) =>
		throughAttending(attending, throughFeeding(feeding, blame));

	return { throughHeads, throughBlock, gradients };
}
