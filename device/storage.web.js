import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

// AsyncStorage uses localStorage on the web, which holds only about half of a ten-year diary.
const values = createStore('evenkeel', 'values');
const otherTabs = new BroadcastChannel('evenkeel');

export const storage = {
	getItem: async (key) => (await get(key, values)) ?? null,
	setItem: (key, value) => set(key, value, values).then(() => otherTabs.postMessage(key)),
	removeItem: (key) => del(key, values).then(() => otherTabs.postMessage(key)),
	multiRemove: (names) => delMany(names, values),
	getAllKeys: () => keys(values),
	/** Asks the browser not to evict her diary when space runs low. It may say no. */
	persist: () => navigator.storage?.persist?.().catch(() => {}),
	// Web Locks hold across tabs, which share this storage.
	exclusive: async (name, action) => navigator.locks.request(name, () => action()),
	/** Calls back with each key that another tab sets or removes. Returns the function that stops it. */
	onChangeElsewhere(listener) {
		const report = ({ data }) => listener(data);
		otherTabs.addEventListener('message', report);
		return () => otherTabs.removeEventListener('message', report);
	},
};
