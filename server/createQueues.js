import { busy } from './http/refusal.js';

const PATIENCE_MS = 30_000;

async function waitIn({ waiting }) {
	const deadline = performance.now() + PATIENCE_MS;
	await new Promise((start) => waiting.push(start));
	if (performance.now() > deadline) throw busy();
}

/** A queue for each key, which runs `atOnce` jobs at a time. A job that has waited too long is refused. */
export function createQueues(atOnce) {
	const queues = new Map();

	async function run(key, job) {
		if (!queues.has(key)) queues.set(key, { jobs: 0, waiting: [] });
		const queue = queues.get(key);
		queue.jobs += 1;
		try {
			if (queue.jobs > atOnce) await waitIn(queue);
			return await job();
		} finally {
			queue.jobs -= 1;
			queue.waiting.shift()?.();
			if (queue.jobs === 0) queues.delete(key);
		}
	}

	return { run, countKeys: () => queues.size };
}
