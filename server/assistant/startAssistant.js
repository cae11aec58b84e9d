import { setTimeout as pause } from 'node:timers/promises';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { fetchPart, MODELS } from './model/files.js';
import { startProcess } from './model/startProcess.js';

const RETRY_MS = 5 * 60_000;
const LONGEST_RETRY_MS = 6 * 60 * 60_000;
const BUSY_WARNING_MS = 60_000;

/** The assistant without its pretrained model. */
export const FALLBACK_ASSISTANT = { reply: replyTo, state: () => 'fallback' };

const reasonFor = (error) => error.cause?.code ?? error.message;

/**
 * Fetches and loads the pretrained model in the background, its small part first. Until that is ready, and whenever
 * it fails, `reply` comes from core's `replyTo`. `loaded` settles when the first try at both parts does, with the id
 * of the model's process.
 */
export function startAssistant({ folder, hub, retryMs = RETRY_MS }, log) {
	const closing = new AbortController();
	const { signal } = closing;
	let state = 'loading';
	let model;
	let lastBusyWarning = 0;

	function fetchOne(part) {
		const onProgress = (percent) => log.info(`Downloading the assistant’s model, ${part.name}: ${percent}%`);
		return fetchPart(part, { folder, hub, signal, onProgress });
	}

	function later(ms, work) {
		// The work logs its own failure.
		pause(ms, null, { signal, ref: false })
			.then(work)
			.catch(() => {});
	}

	function fallBack(error) {
		if (signal.aborted) return;
		if (state !== 'fallback')
			log.warn(`The assistant is answering without its model, so replies are less apt. ${reasonFor(error)}`);
		state = 'fallback';
		model = undefined;
		later(retryMs, load);
	}

	async function addReader(started, failures = 0) {
		if (model !== started) return;
		try {
			await fetchOne(MODELS.reader);
			await started.loadReader();
		} catch (error) {
			if (model === started && !signal.aborted)
				log.warn(
					`The assistant is answering without ${MODELS.reader.name}, so replies are less apt. ${reasonFor(error)}`,
				);
			// Each try may cost a gigabyte.
			later(Math.min(retryMs * 2 ** failures, LONGEST_RETRY_MS), () => addReader(started, failures + 1));
			throw error;
		}
		state = 'model';
		log.info('The assistant’s model is ready.');
	}

	async function load() {
		try {
			model = await startProcess(await fetchOne(MODELS.meaning), signal);
		} catch (error) {
			fallBack(error);
			throw error;
		}
		const { stopped, pid } = model;
		stopped.catch(fallBack);
		state = 'partial';
		log.info(`The assistant is answering with ${MODELS.meaning.name} until the rest of its model is loaded.`);
		await addReader(model);
		return pid;
	}

	async function reply(message, context) {
		const fromModel = await model?.ask(message, context);
		if (fromModel) return fromModel;
		if (model && Date.now() - lastBusyWarning > BUSY_WARNING_MS) {
			lastBusyWarning = Date.now();
			log.warn('The assistant’s model gave no reply in time, so some messages are answered without it.');
		}
		return replyTo(message, context);
	}

	const loaded = load();
	loaded.catch(() => {});
	return { loaded, reply, state: () => state, close: () => closing.abort() };
}
