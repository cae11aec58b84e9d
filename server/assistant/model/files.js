import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

/** all-MiniLM-L6-v2 (Apache 2.0), with each file's SHA-256. The classifier's weights fit these files and no others. */
export const MODEL = {
	name: 'Xenova/all-MiniLM-L6-v2',
	revision: '751bff37182d3f1213fa05d7196b954e230abad9',
	files: {
		'tokenizer_config.json': '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
		'tokenizer.json': 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
		'onnx/model_quantized.onnx': 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
	},
	bytes: 23_684_397,
};

export const USUAL_HUB = 'https://huggingface.co';

const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;
const PERCENT_STEP = 20;

export const usualFolder = () =>
	path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'evenkeel', MODEL.revision);

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Writes a file whole or not at all, as another process may be reading it. */
export async function writeWhole(file, bytes) {
	const draft = `${file}.${randomUUID()}`;
	await mkdir(path.dirname(file), { recursive: true });
	await writeFile(draft, bytes);
	await rename(draft, file);
}

async function download(url, signal, onBytes) {
	const response = await fetch(url, { signal });
	if (!response.ok) throw new Error(`The hub answered ${response.status}.`);
	const chunks = [];
	for await (const chunk of response.body) {
		chunks.push(chunk);
		onBytes(chunk.length);
	}
	return Buffer.concat(chunks);
}

/** Makes sure that `folder` holds the model, fetching from the hub only what is missing or damaged. */
export async function fetchModel({ folder = usualFolder(), hub = USUAL_HUB, signal, onProgress } = {}) {
	const limit = AbortSignal.any([AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS), ...(signal ? [signal] : [])]);
	const percentOf = (bytes) => PERCENT_STEP * Math.floor((100 * bytes) / MODEL.bytes / PERCENT_STEP);
	let received = 0;
	function count(bytes) {
		received += bytes;
		if (received > MODEL.bytes) throw new Error('The hub sent more than the model holds.');
		if (percentOf(received) > percentOf(received - bytes)) onProgress?.(percentOf(received));
	}

	for (const [name, hash] of Object.entries(MODEL.files)) {
		const file = path.join(folder, name);
		if ((await readFile(file).then(hashOf, () => null)) === hash) continue;
		const bytes = await download(`${hub}/${MODEL.name}/resolve/${MODEL.revision}/${name}`, limit, count);
		if (hashOf(bytes) !== hash) throw new Error(`The hub’s ${name} is not the pinned one.`);
		await writeWhole(file, bytes);
	}
	return folder;
}
