import { createLocks } from '@/device/locks';

export const ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/**
 * A phone's storage in memory. Like Android's, it keeps UTF-8 and cannot read a value over 2 MB.
 * Set `faults.read` or `faults.write` to a test of the key, to make those calls fail.
 */
export function createPhoneStorage(values = new Map()) {
	const faults = {};

	function attempt(kind, key) {
		if (faults[kind]?.(key)) throw new Error(`The ${kind} failed`);
	}

	async function removeItem(key) {
		attempt('write', key);
		values.delete(key);
	}

	return {
		values,
		faults,
		removeItem,
		exclusive: createLocks(),
		getAllKeys: async () => [...values.keys()],
		multiRemove: (keys) => Promise.all(keys.map(removeItem)),

		async getItem(key) {
			attempt('read', key);
			if (Buffer.byteLength(values.get(key) ?? '') > ROW_LIMIT_BYTES) throw new Error('Row too big');
			return values.get(key) ?? null;
		},

		async setItem(key, value) {
			attempt('write', key);
			values.set(key, value.toWellFormed());
		},

		/** Lets `count` more writes through and fails all later ones, as if the app were killed there. */
		dieAfter(count) {
			let left = count;
			faults.write = () => (left -= 1) < 0;
		},

		heal() {
			delete faults.read;
			delete faults.write;
		},
	};
}
