import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { fetchModel } from './model/files.js';

const MOST_WAITING = 12;
const REPLY_TIMEOUT_MS = 10_000;
const RETRY_MS = 5 * 60_000;

/** The assistant without its pretrained model. */
export const FALLBACK_ASSISTANT = { reply: replyTo, state: () => 'fallback' };

/** The model in a process of its own, where neither its work nor a crash in native code can hold up the server. */
function startProcess(folder, signal) {
	const child = fork(new URL('./model/process.js', import.meta.url), [folder], {
		// Frequent collection keeps down the memory that loading takes.
		execArgv: ['--max-semi-space-size=8'],
		signal,
	});
	const waiting = new Map();
	const stopped = new Promise((resolve) => child.once('exit', resolve).on('error', resolve)).then(() => {
		for (const settle of waiting.values()) settle(null);
		throw new Error('Its process stopped.');
	});
	child.on('message', ({ id, reply }) => waiting.get(id)?.(reply));

	/** Its reply, or null when it is too busy or has failed. */
	async function ask(message, context) {
		if (waiting.size >= MOST_WAITING) return null;
		const id = randomUUID();
		const timer = setTimeout(() => waiting.get(id)(null), REPLY_TIMEOUT_MS);
		const reply = await new Promise((resolve) => {
			waiting.set(id, resolve);
			child.send({ id, message, context });
		});
		clearTimeout(timer);
		waiting.delete(id);
		return reply;
	}

	const started = new Promise((resolve) =>
		child.once('message', () => resolve({ ask, stopped, pid: child.pid })),
	);
	return Promise.race([started, stopped]);
}

/**
 * Fetches and loads the pretrained model in the background. Until then, and whenever it fails, `reply` comes from
 * core's `replyTo`. `loaded` settles when the first try does, with the id of the model's process.
 */
export function startAssistant({ folder, hub, retryMs = RETRY_MS }, log) {
	const closing = new AbortController();
	const { signal } = closing;
	let state = 'loading';
	let model;

	async function load() {
		const onProgress = (percent) => log.info(`Downloading the assistant’s model: ${percent}%`);
		model = await startProcess(await fetchModel({ folder, hub, signal, onProgress }), signal);
		state = 'model';
		log.info('The assistant’s model is ready.');
		model.stopped.catch(fallBack);
		return model.pid;
	}

	function fallBack(error) {
		if (signal.aborted) return;
		if (state !== 'fallback')
			log.warn(
				`The assistant is answering without its model, so replies are less apt. ${error.cause?.code ?? error.message}`,
			);
		state = 'fallback';
		model = undefined;
		setTimeout(() => load().catch(fallBack), retryMs).unref();
	}

	const loaded = load();
	loaded.catch(fallBack);
	return {
		loaded,
		reply: async (message, context) => (await model?.ask(message, context)) ?? replyTo(message, context),
		state: () => state,
		close: () => closing.abort(),
	};
}
