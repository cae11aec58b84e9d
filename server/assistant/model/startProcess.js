import { fork } from 'node:child_process';

// A message may be urgent, so it does not wait long for a better reply.
const LONGEST_WAIT_MS = 5000;

/**
 * The model in a process of its own, where neither its work nor a crash in native code can hold up the server.
 * `ask` gives its reply, or null when it is too busy or has failed. `stopped` rejects when the process ends.
 */
export async function startProcess(folder, signal) {
	const child = fork(new URL('./process.js', import.meta.url), [folder], {
		// Frequent collection keeps down the memory that loading takes.
		execArgv: ['--max-semi-space-size=8'],
		signal,
	});
	// Jobs wait here and not in the process, so that no time goes on one that has been given up.
	const waiting = new Set();
	let running;

	const stopped = new Promise((resolve) => child.once('exit', resolve).on('error', resolve)).then(() => {
		const error = new Error('Its process stopped.');
		for (const job of [running, ...waiting]) job?.reject(error);
		throw error;
	});

	/** The shortest goes first: a short message takes a thirtieth of the time of a long one. */
	function runNext() {
		[running] = [...waiting].sort((a, b) => a.size - b.size);
		if (waiting.delete(running)) child.send(running.request);
	}

	child.on('message', ({ result, failure }) => {
		if (failure) running.reject(new Error(failure));
		else running.resolve(result);
		runNext();
	});

	const run = (job) =>
		new Promise((resolve, reject) => {
			if (!child.connected) return stopped.catch(reject);
			waiting.add(Object.assign(job, { resolve, reject }));
			if (!running) runNext();
		});

	async function ask(message, context = {}) {
		const job = { size: message.length, request: { task: 'reply', input: [message, context] } };
		const timer = setTimeout(() => job.resolve?.(null), LONGEST_WAIT_MS);
		const reply = await run(job).catch(() => null);
		clearTimeout(timer);
		waiting.delete(job);
		return reply;
	}

	const loadReader = () => run({ size: 0, request: { task: 'loadReader', input: [] } });

	await Promise.race([new Promise((resolve, reject) => (running = { resolve, reject })), stopped]);
	return { ask, loadReader, stopped, pid: child.pid };
}
