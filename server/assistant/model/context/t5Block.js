import { createGraph, FLOAT } from './onnxGraph.js';

export const T5 = { blocks: 12, heads: 12, width: 768 };

// Weights get 7 bits, since with 8 the sums overflow on processors that lack VNNI.
const STEPS = { weight: 63, input: 127 };

/** A matrix turned on its side and rounded to whole numbers, with the scale of each output. */
function quantized({ values, shape: [outputs, inputs] }) {
	const [steps, scales] = [new Int8Array(values.length), new Float32Array(outputs)];
	for (let output = 0; output < outputs; output++) {
		const row = values.subarray(output * inputs, (output + 1) * inputs);
		let largest = Number.EPSILON;
		for (let at = 0; at < inputs; at++) largest = Math.max(largest, Math.abs(row[at]));
		const scale = (scales[output] = largest / STEPS.weight);
		for (let at = 0; at < inputs; at++) steps[at * outputs + output] = Math.floor(row[at] / scale + 0.5);
	}
	return { steps, scales, dims: [inputs, outputs] };
}

/** One block of T5's encoder as an ONNX model, from each token's `states` and the `bias` of each pair to the `next`. */
export function blockModel(tensor, block) {
	const { constant, op, toModel } = createGraph();
	const weightsOf = (name) => tensor(`encoder.block.${block}.layer.${name}.weight`);
	const number = (value) => constant(Float32Array.of(value), []);
	const reshaped = (value, dims) => op('Reshape', [value, constant(BigInt64Array.from(dims, BigInt))]);
	const zero = constant(Uint8Array.of(STEPS.input + 1), []);

	function normalized(states, name) {
		const meanSquare = op('ReduceMean', [op('Mul', [states, states])], { axes: [1] });
		const size = op('Sqrt', [op('Add', [meanSquare, number(1e-6)])]);
		return op('Mul', [op('Div', [states, size]), constant(weightsOf(name).values)]);
	}

	/** Some states times each named matrix. Each token has its own scale, as a few are far larger than the rest. */
	function projected(states, ...names) {
		const largest = op('Add', [op('ReduceMax', [op('Abs', [states])], { axes: [1] }), number(1e-6)]);
		const scale = op('Div', [largest, number(STEPS.input)]);
		const rounded = op('QuantizeLinear', [op('Div', [states, scale]), number(1), zero]);
		return names.map((name) => {
			const { steps, scales, dims } = quantized(weightsOf(name));
			const product = op('Cast', [op('MatMulInteger', [rounded, constant(steps, dims), zero])], {
				to: FLOAT,
			});
			return op('Mul', [op('Mul', [product, constant(scales)]), scale]);
		});
	}

	function attended(states) {
		const [query, key, value] = projected(states, ...[...'qkv'].map((name) => `0.SelfAttention.${name}`)).map(
			(each) => reshaped(each, [0, T5.heads, T5.width / T5.heads]),
		);
		const swapped = (each, perm = [1, 0, 2]) => op('Transpose', [each], { perm });
		const scores = op('Add', [op('MatMul', [swapped(query), swapped(key, [1, 2, 0])]), 'bias']);
		const mixed = op('MatMul', [op('Softmax', [scores]), swapped(value)]);
		return projected(reshaped(swapped(mixed), [0, T5.width]), '0.SelfAttention.o')[0];
	}

	function fedForward(states) {
		const [gate, value] = projected(states, '1.DenseReluDense.wi_0', '1.DenseReluDense.wi_1');
		const gated = op('Mul', [op('FastGelu', [gate], { domain: 'com.microsoft' }), value]);
		return projected(gated, '1.DenseReluDense.wo')[0];
	}

	const halfway = op('Add', ['states', attended(normalized('states', '0.layer_norm'))]);
	op('Add', [halfway, fedForward(normalized(halfway, '1.layer_norm'))], { output: 'next' });
	return toModel(['states', 'bias'], ['next']);
}
