import { createStore } from 'zustand/vanilla';
import { openDisk } from '@/store/disk';
import { createEdits } from '@/store/edits';
import { openInbox } from '@/store/inbox';
import { openLocalValues } from '@/store/localValues';
import { openOutbox } from '@/store/outbox';
import { openProgress } from '@/store/progress';
import { entityOfShard, isShardName, liveRecords, openShards, shardsFor } from '@/store/shards';

/** One account's diary on this phone. Months load when a screen asks, so its length costs nothing at launch. */
export async function openDiary({ storage, userId, now = Date.now }) {
	const disk = openDisk(storage, userId);
	await disk.create();

	// `editCount` rises with her edits here, and `writeCount` with any change to a record.
	const state = createStore(() => ({ shards: {}, editCount: 0, writeCount: 0 }));
	const shards = openShards(disk, state);
	const progress = openProgress(disk, state, now);
	const inbox = openInbox(shards);
	const outbox = openOutbox(shards);
	await Promise.all([progress.reload(), shards.load(['user', 'symptomDefs'])]);

	const storedShardsOf = async (entity) =>
		(await shards.names()).filter((name) => entityOfShard(name) === entity).sort();

	return {
		userId,
		state,
		inbox,
		outbox,
		progress,
		local: openLocalValues(disk, now),
		exclusive: disk.exclusive,
		close: disk.close,
		receive: inbox.receiveReply,
		moveCursor: progress.moveCursor,
		...createEdits({ shards, state, userId, now: progress.trueTime }),

		/** Keeps an entity in `state`: all of an undated one, or the months of `range`. */
		load: (entity, range) => shards.load(shardsFor(entity, range)),

		/** Live records from disk, oldest first, without keeping them in memory. No `range` means all. */
		async read(entity, range) {
			const names = range ? shardsFor(entity, range) : await storedShardsOf(entity);
			const readShard = async (name) => liveRecords([await shards.read(name)], range);
			return [].concat(...(await Promise.all(names.map(readShard))));
		},

		/** Whether an entity has `count` live records or more. It reads only the months that it takes to tell. */
		async hasAtLeast(entity, count) {
			const names = await storedShardsOf(entity);
			let found = 0;
			while (found < count && names.length > 0) found += liveRecords([await shards.read(names.pop())]).length;
			return found >= count;
		},

		/** The earliest YYYY-MM in which a dated entity has anything, or null. */
		async firstMonth(entity) {
			return (await storedShardsOf(entity)).map((name) => name.split(':')[1]).find(Boolean) ?? null;
		},

		/** Gives up changes from the outbox. The next sync starts over, which brings back the server's versions. */
		discard: (changes) =>
			disk.exclusive('sync', async () => {
				await progress.update({ since: undefined });
				await outbox.drop(changes);
			}),

		/** Catches up with a storage key that another tab has written. */
		async noticeChange(key) {
			const name = disk.nameOf(key);
			if (name === 'progress') await progress.reload();
			else if (name && isShardName(name)) await shards.reload(name);
		},
	};
}
