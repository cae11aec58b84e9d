import { readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { writeWhole } from './files.js';
import { bareText } from './vectors.js';

/**
 * Encodes many texts of our own, never hers, and gives a function from each to its vector. `file` remembers them
 * for the next start. Where it cannot be read or written, that start is only slower.
 */
export async function encodeAll({ encode }, texts, file) {
	const saved = await readFile(file)
		.then(deserialize)
		.catch(() => new Map());
	const wanted = [...new Set(texts.map(bareText))];
	const vectors = new Map();
	for (const text of wanted) vectors.set(text, saved.get(text) ?? (await encode(text)));
	if (wanted.some((text) => !saved.has(text))) await writeWhole(file, serialize(vectors)).catch(() => {});
	return (text) => vectors.get(bareText(text));
}
