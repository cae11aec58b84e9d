import { openSync, readSync } from 'node:fs';

/** Opens a file of 32-bit tensors. They are read from disk as they are needed, since the whole would not fit in memory. */
export function openTensors(path) {
	const file = openSync(path);
	function fill(array, position) {
		readSync(file, array, { position });
		return array;
	}
	const headerLength = Number(fill(Buffer.alloc(8), 0).readBigUInt64LE());
	const header = JSON.parse(fill(Buffer.alloc(headerLength), 8));

	/** The numbers of a tensor, or of one `row` of it. */
	return function tensor(name, row) {
		const { shape, data_offsets: offsets } = header[name];
		const values = new Float32Array(row === undefined ? shape.reduce((a, b) => a * b) : shape[1]);
		return { shape, values: fill(values, 8 + headerLength + offsets[0] + (row ?? 0) * values.byteLength) };
	};
}
