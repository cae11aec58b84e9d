import { PbfWriter } from 'pbf';

// The numbers of the fields and types that are used here, from https://github.com/onnx/onnx/blob/main/onnx/onnx.proto
const FIELDS = {
	model: { irVersion: 1, graph: 7, opsetImport: 8 },
	opset: { domain: 1, version: 2 },
	graph: { node: 1, name: 2, initializer: 5, input: 11, output: 12 },
	node: { input: 1, output: 2, opType: 4, attribute: 5, domain: 7 },
	attribute: { name: 1, i: 3, ints: 8, type: 20 },
	tensor: { dims: 1, dataType: 2, name: 8, rawData: 9 },
	value: { name: 1, type: 2 },
	type: { tensorType: 1 },
	tensorType: { elemType: 1 },
};
const DATA_TYPES = { Float32Array: 1, Uint8Array: 2, Int8Array: 3, BigInt64Array: 7 };
const ATTRIBUTE_TYPES = { i: 2, ints: 7 };

const FLOAT = DATA_TYPES.Float32Array;

function message(kind, fields) {
	const writer = new PbfWriter();
	const writers = { string: 'writeStringField', number: 'writeVarintField', object: 'writeBytesField' };
	for (const [name, values] of Object.entries(fields))
		for (const value of [values].flat()) writer[writers[typeof value]](FIELDS[kind][name], value);
	return writer.finish();
}

function attributeOf([name, value]) {
	const field = Array.isArray(value) ? 'ints' : 'i';
	return message('attribute', { name, [field]: value, type: ATTRIBUTE_TYPES[field] });
}

const floatsNamed = (name) =>
	message('value', {
		name,
		type: message('type', { tensorType: message('tensorType', { elemType: FLOAT }) }),
	});

/** Builds an ONNX model. `constant`, `number` and `op` each give the name of a value, for use as the input of a later `op`. */
export function createGraph() {
	const [nodes, constants] = [[], []];

	function constant(values, dims = [values.length]) {
		const name = `constant${constants.length}`;
		const dataType = DATA_TYPES[values.constructor.name];
		constants.push(message('tensor', { name, dims, dataType, rawData: new Uint8Array(values.buffer) }));
		return name;
	}

	const number = (value) => constant(Float32Array.of(value), []);

	function op(opType, input, { domain = '', ...attributes } = {}) {
		const output = `value${nodes.length}`;
		const attribute = Object.entries(attributes).map(attributeOf);
		nodes.push(message('node', { opType, domain, input, output, attribute }));
		return output;
	}

	const toModel = (inputs, outputs) =>
		message('model', {
			irVersion: 8,
			opsetImport: [{ version: 17 }, { domain: 'com.microsoft', version: 1 }].map((set) =>
				message('opset', set),
			),
			graph: message('graph', {
				name: 'graph',
				node: nodes,
				initializer: constants,
				input: inputs.map(floatsNamed),
				output: outputs.map(floatsNamed),
			}),
		});

	return { constant, number, op, toModel };
}
