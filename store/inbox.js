import { ENTITIES } from '@evenkeel/core/sync/entities';
import { mergeProfiles } from '@evenkeel/core/sync/profile';

const planOf = ({ tier, plusExpiresAt, reportCredits }) => ({ tier, plusExpiresAt, reportCredits });

function laterOf(stored, { entity, record }) {
	if (entity === 'user') return mergeProfiles(record, stored);
	return stored.updatedAt > record.updatedAt ? stored : record;
}

/** Stores what the server sent: `user`, and a list for any entity. */
export function openInbox(shards) {
	let replyCount = 0;

	// An unsynced change is kept, because the server settles every conflict. Her plan always applies.
	function store(delivery, choose) {
		const items = Object.keys(ENTITIES).flatMap((entity) =>
			(delivery[entity] ?? []).map((record) => ({ entity, record })),
		);
		if (delivery.user) items.unshift({ entity: 'user', record: delivery.user });

		return shards.change(items, (entry, item) => {
			if (!entry) return { record: item.record };
			if (entry.unsynced && item.entity !== 'user') return entry;
			const record = entry.unsynced
				? { ...entry.record, ...planOf(item.record) }
				: choose(entry.record, item);
			return JSON.stringify(record) === JSON.stringify(entry.record) ? entry : { ...entry, record };
		});
	}

	return {
		/** For the reply to any call but a pull. A pull may have overtaken it, so it replaces nothing newer. */
		receiveReply(reply) {
			replyCount += 1;
			return store(reply, laterOf);
		},

		/**
		 * Call it before a pull. It returns the function that stores the page and resolves to true,
		 * or to false if a reply arrived meanwhile: the page may be older than that, and must be fetched again.
		 */
		expectPage() {
			const countBefore = replyCount;
			return async (page) => {
				if (replyCount !== countBefore) return false;
				await store(page, (stored, { record }) => record);
				return true;
			};
		},
	};
}
