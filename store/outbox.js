import { LIMITS } from '@evenkeel/core/limits';
import { believableChange } from '@evenkeel/core/sync/clocks';
import { aboutEntity } from '@evenkeel/core/sync/entities';
import { entityOfShard } from '@/store/shards';

const BATCH_RECORDS = LIMITS.recordsPerUpload / 2;

const keyOf = (entity, id) => `${entity}|${id}`;

const isUnchanged = (entry, item) =>
	Boolean(entry?.unsynced) && JSON.stringify(entry.record) === JSON.stringify(item.record);

/** The changes that the server has not stored yet. Each is `{ entity, record, unsynced }`. */
export function openOutbox(shards) {
	/** Revises each change, unless she has edited it again since it was listed. */
	const amend = (changes, revise) =>
		shards.change(changes, (entry, item) => (isUnchanged(entry, item) ? revise(entry, item) : entry));

	// A shard that cannot be read holds up no other. Its error is thrown once nothing else is left to send.
	async function fillBatch(passedOver, mostCharacters) {
		const batch = [];
		const failures = [];
		let characters = 0;
		for (const name of await shards.unsyncedNames()) {
			const changes = await shards.readChanges(name).catch((error) => void failures.push(error));
			for (const change of changes ?? []) {
				if (change.unsynced.refusal || passedOver.has(keyOf(change.entity, change.record.id))) continue;
				batch.push(change);
				characters += JSON.stringify(change.record).length;
				if (batch.length === BATCH_RECORDS || characters > mostCharacters) return batch;
			}
		}
		if (batch.length === 0 && failures.length > 0) throw failures[0];
		return batch;
	}

	/** The next upload. Times from a fast clock are corrected on disk first, so that a retry sends the same. */
	async function nextBatch(serverNow, passedOver = new Set(), mostCharacters = Infinity) {
		const batch = await fillBatch(passedOver, mostCharacters);
		const tooLate = batch.filter(({ record }) => believableChange(record, serverNow) !== record);
		if (tooLate.length === 0) return batch;
		await amend(tooLate, (entry) => ({ ...entry, record: believableChange(entry.record, serverNow) }));
		return nextBatch(serverNow, passedOver, mostCharacters);
	}

	/**
	 * Records the server's answer to a batch. A record that was edited meanwhile stays queued.
	 * So does one that the server neither stored nor refused, and this resolves to the keys of those.
	 */
	async function settle(batch, { stored = {}, rejected }) {
		const refusals = new Map(rejected.map(({ entity, id, reason }) => [keyOf(entity, id), reason]));
		const taken = new Set(
			Object.entries(stored).flatMap(([entity, ids]) => ids.map((id) => keyOf(entity, id))),
		);
		await amend(batch, (entry, { entity }) => {
			// The very object that screens hold, so that they have nothing to work out again.
			const { record } = entry;
			const refusal = refusals.get(keyOf(entity, record.id));
			if (refusal) return { record, unsynced: { ...entry.unsynced, refusal } };
			return taken.has(keyOf(entity, record.id)) ? { record } : entry;
		});
		return batch
			.map(({ entity, record }) => keyOf(entity, record.id))
			.filter((key) => !taken.has(key) && !refusals.has(key));
	}

	return {
		list: async () => (await Promise.all((await shards.unsyncedNames()).map(shards.readChanges))).flat(),
		load: shards.loadUnsyncedChanges,
		nextBatch,
		settle,

		/** Queues refused changes again. */
		retry: (changes) =>
			amend(changes, ({ record, unsynced: { refusal, ...unsynced } }) => ({ record, unsynced })),

		/** Forgets changes. Screens cannot do without the user, who stays until a pull replaces her. */
		drop: (changes) =>
			amend(changes, ({ record }, { entity }) => (entity === 'user' ? { record } : undefined)),

		/** Queues everything that she has written, for a server that has lost some of it. */
		async queueEverything() {
			for (const name of await shards.names()) {
				const entity = entityOfShard(name);
				if (!aboutEntity(entity).hers) continue;
				const items = Object.values(await shards.read(name)).map(({ record }) => ({ entity, record }));
				await shards.change(items, ({ record }) => ({ record, unsynced: {} }));
			}
		},
	};
}
