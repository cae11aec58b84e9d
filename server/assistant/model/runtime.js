import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import onnx from 'onnxruntime-node';

export async function openTokenizer(folder) {
	const json = async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'));
	return new Tokenizer(await json('tokenizer.json'), await json('tokenizer_config.json'));
}

/** Runs an ONNX model, given as a path or as bytes, on one thread. With no arena, a session holds no memory between runs. */
export const openSession = (model, options) =>
	onnx.InferenceSession.create(model, {
		intraOpNumThreads: 1,
		interOpNumThreads: 1,
		enableCpuMemArena: false,
		...options,
	});

export const floats = (values, dims) => new onnx.Tensor(values, dims);
