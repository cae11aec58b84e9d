import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

/**
 * The two pretrained models (both Apache 2.0), with each one's place in the folder and each file's SHA-256. The
 * classifiers' weights fit these files and no others.
 */
export const MODELS = {
	meaning: {
		name: 'Xenova/all-MiniLM-L6-v2',
		revision: '751bff37182d3f1213fa05d7196b954e230abad9',
		place: '.',
		files: {
			'tokenizer_config.json': '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
			'tokenizer.json': 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
			'onnx/model_quantized.onnx': 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
		},
	},
	context: {
		name: 'google/flan-t5-base',
		revision: '7bcac572ce56db69c1ea7c8af255c5d7c9672fc2',
		place: 'flan-t5-base',
		files: {
			'tokenizer_config.json': '4c55124402e4ce48c7125d04b9af152a125eda9e7c80829f8f99f2ec69f3f68d',
			'tokenizer.json': 'fe2ebbbbde2985be723e0ce18217853e4020c5e9d35bd07be2c27ab9d3ead57a',
			'model.safetensors': '1dfb70afdcedceb9f9fae2f9b68e004ad934361fb35b9b2bd50b45ea90790fc8',
		},
	},
};

const USUAL_HUB = 'https://huggingface.co';

const BYTES_IN_ALL = 1_016_456_059;
const DOWNLOAD_TIMEOUT_MS = 2 * 60 * 60_000;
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

/** Makes sure that `folder` holds the models, fetching from the hub only what is missing or damaged. */
export async function fetchModel({ folder = usualFolder(), hub = USUAL_HUB, signal, onProgress } = {}) {
	const limit = AbortSignal.any([AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS), ...(signal ? [signal] : [])]);
	const percentOf = (bytes) => PERCENT_STEP * Math.floor((100 * bytes) / BYTES_IN_ALL / PERCENT_STEP);
	let received = 0;
	function count(bytes) {
		received += bytes;
		if (received > BYTES_IN_ALL) throw new Error('The hub sent more than the model holds.');
		if (percentOf(received) > percentOf(received - bytes)) onProgress?.(percentOf(received));
	}

	for (const { name: model, revision, place, files } of Object.values(MODELS)) {
		for (const [name, hash] of Object.entries(files)) {
			const file = path.join(folder, place, name);
			if ((await hashOf(file).catch(() => null)) === hash) continue;
			await writeWhole(file, download(`${hub}/${model}/resolve/${revision}/${name}`, hash, limit, count));
		}
	}
	return folder;
}
