const SLICE_MS = 30;

/** Runs one of core's long jobs a slice at a time, so that the screen can draw and answer taps between slices. */
export async function runJob(job, onProgress) {
	let pauseAt = performance.now() + SLICE_MS;
	for (let step = job.next(); ; step = job.next()) {
		if (step.done) return step.value;
		if (performance.now() >= pauseAt) {
			onProgress(step.value);
			await new Promise((resolve) => setTimeout(resolve));
			pauseAt = performance.now() + SLICE_MS;
		}
	}
}
