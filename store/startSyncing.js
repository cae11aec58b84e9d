import { createStore } from 'zustand/vanilla';
import { syncOnce } from '@/store/syncOnce';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

// The random half keeps phones from returning all at once after an outage.
const retryDelay = (failures) =>
	Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Syncs after every edit and on request, one round at a time, and retries failures with backoff. */
export function startSyncing(diary, transport) {
	const status = createStore(() => ({ isSyncing: false, error: null }));
	let running = Promise.resolve();
	let queued = null;
	let failures = 0;
	let retryTimer;
	let isStopped = false;

	async function runRound() {
		queued = null;
		if (isStopped) return;
		clearTimeout(retryTimer);
		status.setState({ isSyncing: true });
		try {
			await syncOnce(diary, transport);
			failures = 0;
			status.setState({ isSyncing: false, error: null });
		} catch (error) {
			if (!isStopped) retryTimer = setTimeout(soon, retryDelay(failures++));
			status.setState({ isSyncing: false, error });
			throw error;
		}
	}

	/** Resolves when a round that began after this call has finished, and rejects if it failed. */
	function now() {
		if (!queued) {
			queued = running.then(runRound);
			running = queued.catch(() => {});
		}
		return queued;
	}

	/** Asks for a round without waiting. A failure shows in `status`. */
	function soon() {
		now();
	}

	const unsubscribe = diary.state.subscribe((next, previous) => {
		if (next.editCount !== previous.editCount) soon();
	});

	function stop() {
		isStopped = true;
		clearTimeout(retryTimer);
		unsubscribe();
	}

	return { status, now, soon, stop };
}
