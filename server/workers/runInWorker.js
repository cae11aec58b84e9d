import { Piscina } from 'piscina';

const workers = new Piscina({
	filename: new URL('./tasks.js', import.meta.url).href,
	minThreads: 0,
	// Two reports and the nightly run.
	maxThreads: 3,
	idleTimeout: 10 * 60_000,
	resourceLimits: { maxOldGenerationSizeMb: 256 },
});

/** Runs an export of tasks.js on another thread, where it holds up no call and `signal` can stop it. */
export const runInWorker = (name, input, signal) => workers.run(input, { name, signal });
