import { believableTime, timeOfEdit } from '@evenkeel/core/sync/conflicts';
import { entityOfShard } from '@/store/shards';

const REMEMBERED_EDITS = 10;

/** The mark on a changed entry. `replaces` tells the server which versions she saw, the synced one first. */
export function unsyncedMark(previous) {
	if (!previous) return { replaces: [] };
	const [oldest, ...later] = [...(previous.unsynced?.replaces ?? []), previous.record.updatedAt];
	return { replaces: [oldest, ...later.slice(-REMEMBERED_EDITS)] };
}

const isUnchanged = (entry, item) =>
	Boolean(entry?.unsynced) && JSON.stringify(entry.record) === JSON.stringify(item.record);

/** The changes that the server has not accepted yet. Each is `{ entity, record, unsynced }`. */
export function openOutbox(shards) {
	async function list({ limit = Infinity, where = () => true } = {}) {
		const changes = [];
		for (const name of await shards.unsyncedNames()) {
			for (const entry of Object.values(await shards.read(name))) {
				if (entry.unsynced && where(entry)) changes.push({ entity: entityOfShard(name), ...entry });
				if (changes.length === limit) return changes;
			}
		}
		return changes;
	}

	/** The next upload. Times from a fast clock are corrected on disk first, so that a retry sends the same. */
	async function nextBatch(limit, serverNow) {
		const batch = await list({ limit, where: ({ unsynced }) => !unsynced.refusal });
		const isBelievable = (updatedAt) => believableTime(updatedAt, serverNow) === updatedAt;
		const tooLate = batch.filter(({ record }) => !isBelievable(record.updatedAt));
		if (tooLate.length === 0) return batch;

		await shards.change(tooLate, (entry, item) => {
			if (!isUnchanged(entry, item)) return entry;
			const seen = entry.unsynced.replaces.filter(isBelievable).sort().at(-1);
			const updatedAt = believableTime(timeOfEdit(seen && { updatedAt: seen }, serverNow), serverNow);
			return { ...entry, record: { ...entry.record, updatedAt } };
		});
		return nextBatch(limit, serverNow);
	}

	/** Records the server's answer to a batch. A record edited meanwhile stays queued. */
	function settle(batch, rejected) {
		const refusals = new Map(rejected.map(({ entity, id, reason }) => [`${entity}|${id}`, reason]));
		return shards.change(batch, (entry, item) => {
			if (!isUnchanged(entry, item)) return entry;
			const refusal = refusals.get(`${item.entity}|${item.record.id}`);
			return refusal ? { ...entry, unsynced: { ...entry.unsynced, refusal } } : { record: entry.record };
		});
	}

	return { list, nextBatch, settle };
}
