import pLimit from 'p-limit';
import { busy } from './http/refusal.js';

const PATIENCE_MS = 30_000;

/** A queue for each key, which runs `atOnce` jobs at a time. A job that has waited too long is refused. */
export function createQueues(atOnce) {
	const queues = new Map();

	async function run(key, job) {
		if (!queues.has(key)) queues.set(key, { limit: pLimit(atOnce), jobs: 0 });
		const queue = queues.get(key);
		const deadline = performance.now() + PATIENCE_MS;
		queue.jobs += 1;
		try {
			return await queue.limit(() => (performance.now() > deadline ? Promise.reject(busy()) : job()));
		} finally {
			queue.jobs -= 1;
			if (queue.jobs === 0) queues.delete(key);
		}
	}

	return { run, countKeys: () => queues.size };
}
