import { StoreError } from '@/store/errors';

/** One account's JSON values in the phone's storage. Each account has its own keys. */
export function openDisk(storage, userId) {
	const prefix = `evenkeel:${userId}:`;
	let isClosed = false;

	async function attempt(code, action) {
		try {
			return await action();
		} catch (cause) {
			throw new StoreError(code, { cause });
		}
	}

	const keys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
	const exclusive = (lock, action) => storage.exclusive(prefix + lock, action);

	return {
		exclusive,
		read: (name) => attempt('unreadable', async () => JSON.parse(await storage.getItem(prefix + name))),
		names: () => attempt('unreadable', async () => (await keys()).map((key) => key.slice(prefix.length))),

		/** Null removes the value. */
		async write(name, value) {
			if (isClosed) throw new StoreError('closed');
			await attempt('unwritable', () =>
				value === null
					? storage.removeItem(prefix + name)
					: storage.setItem(prefix + name, JSON.stringify(value)),
			);
		},

		/** Refuses later writes, so that a sync still in flight leaves nothing behind. */
		close: ({ erase }) =>
			exclusive('write', async () => {
				isClosed = true;
				if (erase) await storage.multiRemove(await keys());
			}),
	};
}
