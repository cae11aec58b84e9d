import { finished } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createQueues } from '../createQueues.js';

/** More than the app ever sends. */
export const LARGE_BYTES = 2 ** 20;

const CALLS_AT_ONCE = 4;
const SLICE_MS = 1;
const REST_MS = 2;

const restInTurn = pLimit(1);

/** Shares a process between accounts. `waitForTurn` is a hook that holds her further calls, with their bodies unread. */
export function createFairShare() {
	const calls = createQueues(CALLS_AT_ONCE);
	// Reading several of these at once would lengthen every turn of the event loop.
	const largeCalls = createQueues(1);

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
		const { user, socket, headers } = request;
		const takeTurn = () => calls.run(user.id, () => socket.destroyed || new Promise(serve));
		const mayBeLarge = headers['content-length'] > LARGE_BYTES || headers['transfer-encoding'];
		(mayBeLarge ? largeCalls.run(user.id, takeTurn) : takeTurn()).catch(done);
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
