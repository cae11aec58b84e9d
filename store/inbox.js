import { ENTITIES } from '@evenkeel/core/sync/entities';

/**
 * Stores what the server sent: `user`, and a list for any entity.
 * An unsynced change is kept, because the server settles every conflict. Her plan always applies.
 */
export function receive(shards, delivery) {
	const items = Object.keys(ENTITIES).flatMap((entity) =>
		(delivery[entity] ?? []).map((record) => ({ entity, record })),
	);
	if (delivery.user) items.unshift({ entity: 'user', record: delivery.user });

	return shards.change(items, (entry, { entity, record }) => {
		if (!entry?.unsynced) return { record };
		if (entity !== 'user') return entry;
		const { tier, plusExpiresAt, reportCredits } = record;
		return { ...entry, record: { ...entry.record, tier, plusExpiresAt, reportCredits } };
	});
}
