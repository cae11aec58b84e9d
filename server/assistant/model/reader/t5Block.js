/** Flan-T5 base. Blocks from `firstTuned` have an adapter of this `rank` beside each matrix (LoRA). */
export const T5 = { blocks: 12, heads: 12, width: 768, firstTuned: 4, rank: 8 };

// Weights get 7 bits, since with 8 the sums overflow on processors that lack VNNI.
const STEPS = { weight: 63, input: 127 };

// T5's matrices differ a hundredfold in size, so each adapter is scaled to its own.
const ADAPTER_GAIN = 40;

export const MICROSOFT = { domain: 'com.microsoft' };

/** A matrix turned on its side and rounded to whole numbers, with the scale of each output and a `typical` weight. */
export function quantized({ values, shape: [outputs, inputs] }) {
	const [steps, scales] = [new Int8Array(values.length), new Float32Array(outputs)];
	let squares = 0;
	for (let output = 0; output < outputs; output++) {
		const row = values.subarray(output * inputs, (output + 1) * inputs);
		let largest = Number.EPSILON;
		for (let at = 0; at < inputs; at++) {
			largest = Math.max(largest, Math.abs(row[at]));
			squares += row[at] * row[at];
		}
		const scale = (scales[output] = largest / STEPS.weight);
		for (let at = 0; at < inputs; at++) steps[at * outputs + output] = Math.floor(row[at] / scale + 0.5);
	}
	return { steps, scales, dims: [inputs, outputs], typical: Math.sqrt(squares / values.length) };
}

/** Rounds some states, and gives a function that multiplies them by a `quantized` matrix. */
export function multiplierOf({ constant, number, op }, states) {
	// Each token has its own scale, as a few are far larger than the rest.
	const largest = op('Add', [op('ReduceMax', [op('Abs', [states])], { axes: [1] }), number(1e-20)]);
	const scale = op('Div', [largest, number(STEPS.input)]);
	const [one, zero] = [number(1), constant(Uint8Array.of(STEPS.input + 1), [])];
	const rounded = op('QuantizeLinear', [op('Div', [states, scale]), one, zero]);
	return ({ steps, scales, dims }) => {
		const operands = [rounded, constant(steps, dims), one, constant(scales), zero];
		return op('Mul', [op('MatMulIntegerToFloat', operands, MICROSOFT), scale]);
	};
}

const reshaped = ({ constant, op }, value, dims) =>
	op('Reshape', [value, constant(BigInt64Array.from(dims, BigInt))]);

const swapped = ({ op }, value) => op('Transpose', [value], { perm: [1, 0, 2] });

export const byHead = (graph, states) =>
	swapped(graph, reshaped(graph, states, [0, T5.heads, T5.width / T5.heads]));

export const byToken = (graph, heads) => reshaped(graph, swapped(graph, heads), [0, T5.width]);

/**
 * Adds one block of T5's encoder to a graph, from each token's `states` and the input 'bias' to the `next` states.
 * It also gives the values in between, which training needs.
 * @param {{ tensor: Function, tuned: (name: string, dims: number[]) => string }} weights The publisher's, and ours.
 */
export function addBlock(graph, { tensor, tuned }, block, states) {
	const { constant, number, op } = graph;
	const weightsOf = (name) => tensor(`encoder.block.${block}.layer.${name}.weight`);

	function projected(input, ...names) {
		const times = multiplierOf(graph, input);
		return names.map((name) => {
			const matrix = quantized(weightsOf(name));
			if (block < T5.firstTuned) return { output: times(matrix) };
			const [down, up] = ['down', 'up'].map((end, at) =>
				tuned(`${block}.${name}.${end}`, [T5.rank, matrix.dims[at]]),
			);
			const gain = number(ADAPTER_GAIN * matrix.typical);
			const narrow = op('Mul', [op('Gemm', [input, down], { transB: 1 }), gain]);
			const output = op('Gemm', [narrow, up, times(matrix)]);
			return { input, output, down, up, gain, narrow, published: () => weightsOf(name) };
		});
	}

	const first = normalized(graph, states, constant(weightsOf('0.layer_norm').values));
	const asking = projected(first.output, ...[...'qkv'].map((name) => `0.SelfAttention.${name}`));
	const [query, key, value] = asking.map(({ output }) => byHead(graph, output));
	const scores = op('FusedMatMul', [query, key], { ...MICROSOFT, transB: 1 });
	const attention = op('Softmax', [op('Add', [scores, 'bias'])]);
	const mixed = op('MatMul', [attention, value]);
	const [attended] = projected(byToken(graph, mixed), '0.SelfAttention.o');
	const halfway = op('Add', [states, attended.output]);

	const second = normalized(graph, halfway, constant(weightsOf('1.layer_norm').values));
	const [gate, wide] = projected(second.output, '1.DenseReluDense.wi_0', '1.DenseReluDense.wi_1');
	const opening = op('FastGelu', [gate.output], MICROSOFT);
	const [fed] = projected(op('Mul', [opening, wide.output]), '1.DenseReluDense.wo');
	return {
		next: op('Add', [halfway, fed.output]),
		attending: { norm: first, asking, query, key, value, attention, mixed, attended },
		feeding: { norm: second, gate, wide, opening, fed },
	};
}

/** Each token's state scaled to a `unit` size, and then by some `gains`. */
export function normalized({ number, op }, states, gains) {
	const meanSquare = op('ReduceMean', [op('Mul', [states, states])], { axes: [1] });
	const size = op('Sqrt', [op('Add', [meanSquare, number(1e-6)])]);
	const unit = op('Div', [states, size]);
	return { output: op('Mul', [unit, gains]), unit, size, gains };
}
