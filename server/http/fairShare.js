import { finished } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createQueues } from '../createQueues.js';

const CALLS_AT_ONCE = 4;
const SLICE_MS = 1;
const REST_MS = 2;

const restInTurn = pLimit(1);

/** Shares a process between accounts. `waitForTurn` is a hook that holds her further calls, with their bodies unread. */
export function createFairShare() {
	const calls = createQueues(CALLS_AT_ONCE);

	function waitForTurn(request, reply, payload, done) {
		function serve(release) {
			// A reply that is queued behind another on its connection never hears that the caller has left.
			request.socket.once('close', release);
			finished(reply.raw, () => {
				request.socket.off('close', release);
				release();
			});
			done();
		}
		calls.run(request.user.id, () => request.socket.destroyed || new Promise(serve)).catch(done);
	}

	return { waitForTurn, isShared: () => calls.countKeys() > 1 };
}

/** Makes `giveWay()`, for long work to await between steps. It rests while other accounts have calls under way. */
export function pacer({ fairShare }) {
	let sliceEnd = performance.now() + SLICE_MS;
	return async function giveWay() {
		if (performance.now() < sliceEnd) return;
		await (fairShare?.isShared() ? restInTurn(() => setTimeout(REST_MS)) : setImmediate());
		sliceEnd = performance.now() + SLICE_MS;
	};
}
