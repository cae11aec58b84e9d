const SLICE_MS = 30;

/**
 * Makes `pace(share)`, for long work to await between steps. Every so often it reports progress, and lets the screen
 * draw and answer taps. It throws once `signal` is aborted.
 */
export function createPace(onProgress, signal) {
	let pauseAt = performance.now() + SLICE_MS;
	return async (share) => {
		if (performance.now() >= pauseAt) {
			onProgress(share);
			await new Promise((resolve) => setTimeout(resolve));
			pauseAt = performance.now() + SLICE_MS;
		}
		if (signal?.aborted) throw new Error('Cancelled');
	};
}

/** Runs one of core's long jobs a slice at a time. */
export async function runJob(job, onProgress, signal) {
	const pace = createPace(onProgress, signal);
	for (let step = job.next(); ; step = job.next()) {
		if (step.done) return step.value;
		await pace(step.value);
	}
}
