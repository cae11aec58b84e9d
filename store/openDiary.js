import { ENTITIES, isEntityName } from '@evenkeel/core/sync/entities';
import { createStore } from 'zustand/vanilla';
import { openDisk } from '@/store/disk';
import { createEdits } from '@/store/edits';
import { openInbox } from '@/store/inbox';
import { openLocalValues } from '@/store/localValues';
import { migrate } from '@/store/migrations';
import { openOutbox } from '@/store/outbox';
import { openProgress } from '@/store/progress';
import { entityOfShard, isShardName, liveRecords, namesOfLast, openShards, shardsFor } from '@/store/shards';

/** One account's diary on this phone. Months load when a screen asks, so its length costs nothing at launch. */
export async function openDiary({ storage, userId, now = Date.now }) {
	const disk = openDisk(storage, userId);
	await migrate(disk);

	// `editCount` rises with her edits here, and not with what sync brings.
	const state = createStore(() => ({ shards: {}, localValues: {}, editCount: 0 }));
	const shards = openShards(disk, state);
	const progress = openProgress(disk, state, now);
	const inbox = openInbox(shards, progress.trueTime);
	const outbox = openOutbox(shards);
	const local = openLocalValues(disk, state, now);
	await Promise.all([progress.reload(), shards.load(['user', 'symptomDefs', 'triggerDefs'])]);

	return {
		userId,
		state,
		inbox,
		outbox,
		progress,
		local,
		exclusive: disk.exclusive,
		close: disk.close,
		receive: inbox.receiveReply,
		moveCursor: progress.moveCursor,
		...createEdits({ shards, state, userId, now: progress.trueTime }),

		/** Keeps some of an entity in `state`: the months of `{ from, to }`, those with its `{ last }` records, or all. */
		async load(entity, range) {
			if (!shardsFor(entity, range, state.getState().storedNames)) await shards.loadNames();
			for (;;) {
				const { storedNames, shards: loaded } = state.getState();
				const names = shardsFor(entity, range, storedNames);
				const wanted = range?.last ? namesOfLast(range.last, names, loaded) : names;
				if (wanted.every((name) => loaded[name])) return;
				await shards.load(wanted);
			}
		},

		/** Live records from disk, oldest first, for work that no screen waits on. No `range` means all. */
		async read(entity, range) {
			const names = shardsFor(entity, range) ?? shardsFor(entity, range, await shards.names());
			const readShard = async (name) => liveRecords([await shards.read(name)], range);
			return [].concat(...(await Promise.all(names.map(readShard))));
		},

		/** Every entity that this version knows, and any other that is stored here. */
		entities: async () =>
			[...new Set([...Object.keys(ENTITIES), ...(await shards.names()).map(entityOfShard)])].filter(
				isEntityName,
			),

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
			else if (name) await (isShardName(name) ? shards.reload(name) : local.reload(name));
		},
	};
}
