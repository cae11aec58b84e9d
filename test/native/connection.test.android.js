import { watchConnection } from '@/device/connection';
import { network } from '@/test/native/support/fakeNetwork';

beforeEach(() => jest.useFakeTimers());

async function heardAfter(state, event) {
	const heard = [];
	network.state = state;
	const stop = watchConnection((isOnline) => heard.push(isOnline));
	await jest.advanceTimersByTimeAsync(0);
	network.report(event);
	await jest.advanceTimersByTimeAsync(10_000);
	stop();
	expect(jest.getTimerCount()).toBe(0);
	return heard;
}

const LOST = { type: 'NONE', isConnected: false };

test('a late report of a lost network does not leave a connected phone offline', async () => {
	expect(await heardAfter({ type: 'CELLULAR', isConnected: true }, LOST)).toEqual([true, false, true]);
});

test('a connection that Android cannot name is tried', async () => {
	const unnamed = { type: 'UNKNOWN', isConnected: false };
	expect(await heardAfter(unnamed, unnamed)).toEqual([true]);
});

test('a phone in airplane mode stays offline, and says so once', async () => {
	expect(await heardAfter(LOST, LOST)).toEqual([false]);
});
