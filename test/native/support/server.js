import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act } from 'expo-router/testing-library';
import { network } from '@/test/native/support/fakeNetwork';
import { settle } from '@/test/native/support/time';

/** The real server on loopback, with its clock set to `time`. `nextCode` resolves to the next one that it mails. */
export async function startServer(time) {
	const child = fork(require.resolve('@/test/support/backendProcess'), [time], { execArgv: [] });
	const exited = once(child, 'exit');
	const nextMessage = async () => (await Promise.race([once(child, 'message'), exited]))[0];
	const { url } = await nextMessage();
	if (!url) throw new Error('The server did not start.');
	return {
		url,
		nextCode: async () => (await nextMessage()).code,
		close() {
			child.disconnect();
			return exited;
		},
	};
}

/** Waits, in real time, until the app has nothing more to say to the server. */
export async function finishCalls() {
	await settle();
	while (network.callsInFlight.size > 0) {
		await act(() => Promise.all(network.callsInFlight));
		await settle();
	}
}
