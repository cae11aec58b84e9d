import { createStore } from 'zustand/vanilla';
import { openDisk } from '@/store/disk';
import { createEdits } from '@/store/edits';
import { StoreError } from '@/store/errors';
import { receive } from '@/store/inbox';
import { openOutbox } from '@/store/outbox';
import { entityOfShard, liveRecords, openShards, shardsFor } from '@/store/shards';

export const STORE_VERSION = 1;

/** One account's diary on this phone. Months load when a screen asks, so its length costs nothing at launch. */
export async function openDiary({ storage, userId, now = Date.now }) {
	const disk = openDisk(storage, userId);
	const [version, cursor] = await Promise.all([disk.read('version'), disk.read('cursor')]);
	if (version > STORE_VERSION) throw new StoreError('too_new');
	if (version === null) await disk.write('version', STORE_VERSION);

	// `hasHistory` turns true when the first full sync has finished.
	const state = createStore(() => ({
		shards: {},
		editCount: 0,
		since: undefined,
		hasHistory: false,
		...cursor,
	}));
	const shards = openShards(disk, state);
	await shards.load(['user', 'symptomDefs']);

	return {
		userId,
		state,
		outbox: openOutbox(shards),
		exclusive: disk.exclusive,
		close: disk.close,
		...createEdits({ shards, state, userId, now }),

		/** Keeps an entity in `state`: all of an undated one, or the months of `range`. */
		load: (entity, range) => shards.load(shardsFor(entity, range)),

		/** Live records from disk, oldest first, without keeping them in memory. No `range` means all. */
		async read(entity, range) {
			const names = range
				? shardsFor(entity, range)
				: (await disk.names()).filter((name) => entityOfShard(name) === entity);
			return liveRecords(await Promise.all(names.map(shards.read)), range);
		},

		receive: (delivery) => receive(shards, delivery),

		async moveCursor({ since, more }) {
			const next = { since, hasHistory: state.getState().hasHistory || !more };
			await disk.exclusive('write', () => disk.write('cursor', next));
			state.setState(next);
		},

		/** Values of this account that stay on this phone, such as a draft. Null removes one. */
		local: {
			get: (name) => disk.read(`local:${name}`),
			set: (name, value) => disk.exclusive('write', () => disk.write(`local:${name}`, value)),
		},
	};
}
