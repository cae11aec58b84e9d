import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

// AsyncStorage uses localStorage on the web, which holds only about half of a ten-year diary.
const values = createStore('evenkeel', 'values');

export const storage = {
	getItem: async (key) => (await get(key, values)) ?? null,
	setItem: (key, value) => set(key, value, values),
	removeItem: (key) => del(key, values),
	multiRemove: (names) => delMany(names, values),
	getAllKeys: () => keys(values),
	// Web Locks hold across tabs, which share this storage.
	exclusive: (name, action) => navigator.locks.request(name, () => action()),
};
