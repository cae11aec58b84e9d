import { holdsValuesOf } from '@evenkeel/core/sync/answers';
import { believableChange, believableStored } from '@evenkeel/core/sync/clocks';
import { entitiesIn } from '@evenkeel/core/sync/entities';
import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { onlyKeys } from '@evenkeel/core/sync/patches';
import isDeepEqual from 'fast-deep-equal';

// A restored server can hold an earlier attempt at a report that this phone is about to give back.
const isUnmadeByRestore = (held, { entity, record }) =>
	entity === 'reports' && held.status === 'ready' && ['pending', 'failed'].includes(record.status);

/** Stores what the server sent: `user`, and a list for any entity, a later version's included. */
export function openInbox(shards, serverNow) {
	let replyCount = 0;

	/** The server's version with her unsynced answers laid over it. Once it holds them all, nothing is left to send. */
	function withUnsynced(entry, { entity, record: sent }, keepNotes) {
		const theirs = believableStored(sent, serverNow());
		const hers = believableChange(onlyKeys(entity, entry.record, entry.unsynced.keys), serverNow());
		const { record, savedNotes } = mergeRecords(entity, theirs, hers);
		keepNotes(savedNotes);
		// A 1.0.0 server keeps no `changedAt`, so only the values can show that it has her change.
		const isEchoed = !theirs.changedAt && holdsValuesOf(theirs, entry.record);
		return record === theirs || isEchoed ? { record: sent } : { record, unsynced: entry.unsynced };
	}

	function store(delivery, versionToKeep) {
		const items = entitiesIn(delivery).flatMap((entity) =>
			delivery[entity].map((record) => ({ entity, record })),
		);
		if (delivery.user) items.unshift({ entity: 'user', record: delivery.user });

		return shards.change(items, (entry, item, keepNotes) => {
			if (!entry) return { record: item.record };
			if (isUnmadeByRestore(entry.record, item)) return entry;
			const next = versionToKeep(entry, item, keepNotes);
			// Her own change comes back with its fields in another order, which is no reason to write or redraw.
			return isDeepEqual(next, entry) ? entry : next;
		});
	}

	return {
		/** For the reply to any call but a pull. A pull may have overtaken it, so it replaces nothing newer. */
		receiveReply(reply) {
			replyCount += 1;
			return store(reply, (entry, { entity, record }) => {
				// The first of the two gives the user her plan, and the second wins a tie.
				const versions = entity === 'user' ? [record, entry.record] : [entry.record, record];
				return { ...entry, record: mergeRecords(entity, ...versions).record };
			});
		},

		/**
		 * Call it before a pull. It returns the function that stores the page and resolves to true,
		 * or to false if a reply arrived meanwhile: the page may be older than that, and must be fetched again.
		 */
		expectPage() {
			const countBefore = replyCount;
			return async (page) => {
				if (replyCount !== countBefore) return false;
				await store(page, (entry, item, keepNotes) =>
					entry.unsynced ? withUnsynced(entry, item, keepNotes) : { record: item.record },
				);
				return true;
			};
		},
	};
}
