import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter, Platform } from 'react-native';

const OFFLINE = { type: 'NONE', isConnected: false };
const WIFI = { type: 'WIFI', isConnected: true };

const stateListeners = new Set();
let lastId = 0;

/** The phone's connection. It is in airplane mode until a test connects it to a server of its own. */
export const network = {
	state: OFFLINE,
	serverUrl: null,
	callsInFlight: new Set(),

	/** Tells the app of a state, whether or not it is true. */
	report: (state) => stateListeners.forEach((listener) => listener(state)),

	connectTo(serverUrl) {
		Object.assign(network, { serverUrl, state: serverUrl ? WIFI : OFFLINE });
		network.report(network.state);
	},
};

/** expo-network's native module. */
export const expoNetworkModule = {
	getNetworkStateAsync: async () => network.state,
	addListener(event, listener) {
		stateListeners.add(listener);
		return { remove: () => stateListeners.delete(listener) };
	},
};

async function exchange(id, { method, url, headers, data }) {
	if (!network.serverUrl) throw new Error('The phone is offline');
	const { pathname, search } = new URL(url);
	const reply = await new Promise((resolve, reject) => {
		request(network.serverUrl + pathname + search, { method, headers, agent: false }, resolve)
			.on('error', reject)
			.setHeader('content-length', Buffer.byteLength(data.string ?? ''))
			.end(data.string);
	});
	const body = await text(reply);
	DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
	DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
}

function send(id, call) {
	const sending = exchange(id, call)
		.catch(({ message }) => message)
		.then((failure) => {
			network.callsInFlight.delete(sending);
			DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, failure]);
		});
	network.callsInFlight.add(sending);
	return id;
}

/** The native half of React Native's XMLHttpRequest, whose arguments differ by platform. */
export const sendRequest = Platform.select({
	android: (method, url, id, headers, data) =>
		send(id, { method, url, headers: Object.fromEntries(headers), data }),
	ios: (call, giveId) => giveId(send((lastId += 1), call)),
});
