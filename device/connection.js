import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const RECHECK_MS = 3000;

/** Calls back with whether the phone has a connection, now and on each change. Returns the function that stops it. */
export function watchConnection(listener) {
	let wasOnline;
	let recheck;
	let isStopped = false;

	function report({ isConnected, type }) {
		if (isStopped) return;
		// Android calls a connection that it cannot name or read "not connected". A call can find out.
		const isOnline = isConnected !== false || type === NetworkStateType.UNKNOWN;
		clearTimeout(recheck);
		// Android can report a lost network after its replacement is up, and then says no more.
		if (!isOnline) recheck = setTimeout(check, RECHECK_MS);
		if (isOnline !== wasOnline) listener(isOnline);
		wasOnline = isOnline;
	}

	const check = () => getNetworkStateAsync().then(report, () => report({}));

	check();
	const subscription = addNetworkStateListener(report);
	return () => {
		isStopped = true;
		clearTimeout(recheck);
		subscription.remove();
	};
}
