import { StoreError } from '@/store/errors';
import { isPiece, readText, writeText } from '@/store/pieces';

export const STORE_VERSION = 2;

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

async function attempt(code, action) {
	try {
		return await action();
	} catch (cause) {
		throw new StoreError(code, { cause });
	}
}

/** Text that is not JSON, or whose value fails `isSound`, is "damaged". */
async function parse(text, isSound) {
	const value = await attempt('damaged', () => JSON.parse(text));
	if (!isSound(value)) throw new StoreError('damaged');
	return value;
}

/** The same storage, for one who holds the lock on writing: a key is read once, until it is written. */
function readingOnce(storage) {
	const reads = new Map();
	const thenForget = (keys, writing) => writing.finally(() => keys.forEach((key) => reads.delete(key)));
	return {
		getItem: (key) => reads.get(key) ?? reads.set(key, storage.getItem(key)).get(key),
		setItem: (key, text) => thenForget([key], storage.setItem(key, text)),
		removeItem: (key) => thenForget([key], storage.removeItem(key)),
		multiRemove: (keys) => thenForget(keys, storage.multiRemove(keys)),
	};
}

/** One account's JSON values in the phone's storage. Each account has its own keys. */
export function openDisk(storage, userId) {
	const prefix = `evenkeel:${userId}:`;
	let isClosed = false;
	let texts = storage;

	const nameOf = (key) => (key.startsWith(prefix) && !isPiece(key) ? key.slice(prefix.length) : null);
	const exclusive = (lock, action) => storage.exclusive(prefix + lock, action);
	const readRaw = (name) => attempt('unreadable', () => readText(texts, prefix + name));
	const writeRaw = (name, text) => attempt('unwritable', () => writeText(texts, prefix + name, text));

	/** A value, or null when there is none. */
	async function read(name, isSound = isObject) {
		const text = await readRaw(name);
		return text === null ? null : parse(text, isSound);
	}

	/** The version of the store's layout, or null when there is no store. A later one is refused. */
	async function version() {
		const stored = await read('version', Number.isInteger);
		if (stored > STORE_VERSION) throw new StoreError('too_new');
		return stored;
	}

	/** Null removes the value. */
	const write = (name, value) => writeRaw(name, value === null ? null : JSON.stringify(value));

	return {
		nameOf,
		exclusive,
		parse,
		read,
		readRaw,
		write,
		writeRaw,
		version,
		names: () => attempt('unreadable', async () => (await storage.getAllKeys()).map(nameOf).filter(Boolean)),

		/** Runs writes one at a time, unless the store was closed, or another tab has erased or upgraded it. */
		writing: (action) =>
			exclusive('write', async () => {
				texts = readingOnce(storage);
				try {
					if (isClosed || (await version()) === null) throw new StoreError('closed');
					return await action();
				} finally {
					texts = storage;
				}
			}),

		/** Refuses later writes, so that a sync still in flight leaves nothing behind. */
		close: ({ erase }) =>
			exclusive('write', async () => {
				isClosed = true;
				const keys = erase ? (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)) : [];
				if (keys.length > 0) await storage.multiRemove(keys);
			}),
	};
}
