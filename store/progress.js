import { isSameValue } from '@evenkeel/core/sync/answers';

const NOTHING_YET = {
	since: undefined,
	hasHistory: false,
	seen: '0',
	serverTime: 0,
	clockError: 0,
	wasRestored: false,
};

/**
 * How far sync has come, on disk and in `state`: the cursor `since`, whether a first sync has finished,
 * the last stamp `seen`, the `serverTime` at the last pull, and how far ahead of it this phone's clock was.
 * `wasRestored` is set from finding the server restored until the phone has given back all that it knows.
 */
export function openProgress(disk, state, now) {
	async function reload() {
		const progress = { ...NOTHING_YET, ...(await disk.read('progress')) };
		state.setState(progress);
		return progress;
	}

	const update = (changes) =>
		disk.writing(async () => {
			const stored = await disk.read('progress');
			const progress = { ...stored, ...changes };
			if (!isSameValue(progress, stored)) await disk.write('progress', progress);
			state.setState(progress);
		});

	return {
		reload,
		update,
		moveCursor: ({ since, more }) => update({ since, ...(!more && { hasHistory: true }) }),

		/** Call it before a request. It returns the function that reads the clocks from the reply. */
		compareClocks() {
			const askedAt = now();
			return (reply) => {
				const serverTime = Date.parse(reply.serverTime);
				// The server answered at some moment of the wait, so a slow reply is no sign of a wrong clock.
				const nearest = Math.min(Math.max(serverTime, askedAt), now());
				return { serverTime, clockError: nearest - serverTime };
			};
		},

		/** The best guess at the server's time now. It is never earlier than the last pull. */
		trueTime() {
			const { serverTime, clockError } = state.getState();
			return Math.max(now() - clockError, serverTime);
		},
	};
}
