import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

/**
 * The two pretrained models (both Apache 2.0), with each one's size and place in the folder, and each file's SHA-256.
 * Our fine-tuning fits these files and no others.
 */
export const MODELS = {
	meaning: {
		name: 'Xenova/all-MiniLM-L6-v2',
		revision: '751bff37182d3f1213fa05d7196b954e230abad9',
		place: '.',
		bytes: 23_684_397,
		files: {
			'tokenizer_config.json': '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
			'tokenizer.json': 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
			'onnx/model_quantized.onnx': 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
		},
	},
	reader: {
		name: 'google/flan-t5-base',
		revision: '7bcac572ce56db69c1ea7c8af255c5d7c9672fc2',
		place: 'flan-t5-base',
		bytes: 992_771_662,
		files: {
			'tokenizer_config.json': '4c55124402e4ce48c7125d04b9af152a125eda9e7c80829f8f99f2ec69f3f68d',
			'tokenizer.json': 'fe2ebbbbde2985be723e0ce18217853e4020c5e9d35bd07be2c27ab9d3ead57a',
			'model.safetensors': '1dfb70afdcedceb9f9fae2f9b68e004ad934361fb35b9b2bd50b45ea90790fc8',
		},
	},
};

const USUAL_HUB = 'https://huggingface.co';

const DOWNLOAD_TIMEOUT_MS = 2 * 60 * 60_000;
// fetch gives up after five silent minutes, so nobody is still writing an older draft.
const ABANDONED_MS = 6 * 60_000;
const PERCENT_STEP = 10;

const usualFolder = () =>
	path.join(
		process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'),
		'evenkeel',
		MODELS.meaning.revision,
	);

async function hashOf(file) {
	const hash = createHash('sha256');
	for await (const chunk of createReadStream(file, { highWaterMark: 2 ** 20 })) hash.update(chunk);
	return hash.digest('hex');
}

/** Writes bytes or a stream of them to a file, whole or not at all, as another process may be reading it. */
export async function writeWhole(file, content) {
	const draft = `${file}.${randomUUID()}`;
	await mkdir(path.dirname(file), { recursive: true });
	try {
		await writeFile(draft, content);
		await rename(draft, file);
	} finally {
		await rm(draft, { force: true });
	}
}

async function* download(url, pinnedHash, signal, onBytes) {
	const response = await fetch(url, { signal });
	if (!response.ok) throw new Error(`The hub answered ${response.status}.`);
	const hash = createHash('sha256');
	for await (const chunk of response.body) {
		hash.update(chunk);
		onBytes(chunk.length);
		yield chunk;
	}
	if (hash.digest('hex') !== pinnedHash)
		throw new Error(`The hub’s ${path.basename(url)} is not the pinned one.`);
}

/** A server that is killed during a download leaves its draft, which may be most of a gigabyte. */
async function removeAbandonedDrafts(file) {
	const folder = path.dirname(file);
	for (const name of await readdir(folder)) {
		const draft = path.join(folder, name);
		const isDraft = name.match(/^(.+)\.[\da-f-]{36}$/)?.[1] === path.basename(file);
		if (isDraft && Date.now() - (await stat(draft)).mtimeMs > ABANDONED_MS) await rm(draft);
	}
}

/** Makes sure that `folder` holds one of the `MODELS`, fetching from the hub only what is missing or damaged. */
export async function fetchPart(part, { folder = usualFolder(), hub = USUAL_HUB, signal, onProgress } = {}) {
	const limit = AbortSignal.any([AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS), ...(signal ? [signal] : [])]);
	const percentOf = (bytes) => PERCENT_STEP * Math.floor((100 * bytes) / part.bytes / PERCENT_STEP);
	let received = 0;
	function count(bytes) {
		received += bytes;
		if (received > part.bytes) throw new Error('The hub sent more than the model holds.');
		if (percentOf(received) > percentOf(received - bytes)) onProgress?.(percentOf(received));
	}

	for (const [name, hash] of Object.entries(part.files)) {
		const file = path.join(folder, part.place, name);
		// The folder may be new or read-only.
		await removeAbandonedDrafts(file).catch(() => {});
		if ((await hashOf(file).catch(() => null)) === hash) continue;
		const url = `${hub}/${part.name}/resolve/${part.revision}/${name}`;
		await writeWhole(file, download(url, hash, limit, count));
	}
	return folder;
}

/** Fetches both of the `MODELS`, and gives their folder. */
export async function fetchModel(source) {
	await fetchPart(MODELS.meaning, source);
	return fetchPart(MODELS.reader, source);
}
