import { LIMITS } from '@evenkeel/core/limits';
import { believableTime, retimed } from '@evenkeel/core/sync/conflicts';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { entityOfShard } from '@/store/shards';
import { unsyncedMark } from '@/store/unsyncedMark';

// Well under the server's limits, so that an upload finishes on a weak signal.
const BATCH_RECORDS = LIMITS.recordsPerUpload / 2;
const BATCH_CHARACTERS = 250_000;

const isUnchanged = (entry, item) =>
	Boolean(entry?.unsynced) && JSON.stringify(entry.record) === JSON.stringify(item.record);

function withBelievableTimes({ record, unsynced }, serverNow) {
	const correct = (instant) => instant && believableTime(instant, serverNow);
	const noteEdits = unsynced.noteEdits && {
		...unsynced.noteEdits,
		writtenAt: correct(unsynced.noteEdits.writtenAt),
	};
	return { record: retimed(record, correct), unsynced: { ...unsynced, noteEdits } };
}

/** The changes that the server has not accepted yet. Each is `{ entity, record, unsynced }`. */
export function openOutbox(shards) {
	const entriesOf = async (name) =>
		Object.values(await shards.read(name)).map((entry) => ({ entity: entityOfShard(name), ...entry }));

	/** Revises each change, unless she has edited it again since it was listed. */
	const amend = (changes, revise) =>
		shards.change(changes, (entry, item) => (isUnchanged(entry, item) ? revise(entry, item) : entry));

	async function list() {
		const entries = await Promise.all((await shards.unsyncedNames()).map(entriesOf));
		return entries.flat().filter(({ unsynced }) => unsynced);
	}

	// A shard that cannot be read holds up no other. Its error is thrown once nothing else is left to send.
	async function fillBatch() {
		const batch = [];
		const failures = [];
		let characters = 0;
		for (const name of await shards.unsyncedNames()) {
			const entries = await entriesOf(name).catch((error) => void failures.push(error));
			for (const change of entries ?? []) {
				if (!change.unsynced || change.unsynced.refusal) continue;
				batch.push(change);
				characters += JSON.stringify(change.record).length;
				if (batch.length === BATCH_RECORDS || characters > BATCH_CHARACTERS) return batch;
			}
		}
		if (batch.length === 0 && failures.length > 0) throw failures[0];
		return batch;
	}

	/** The next upload. Times from a fast clock are corrected on disk first, so that a retry sends the same. */
	async function nextBatch(serverNow) {
		const batch = await fillBatch();
		const tooLate = batch.filter(
			({ record }) => believableTime(record.updatedAt, serverNow) !== record.updatedAt,
		);
		if (tooLate.length === 0) return batch;
		await amend(tooLate, (entry) => withBelievableTimes(entry, serverNow));
		return nextBatch(serverNow);
	}

	/** Records the server's answer to a batch. A record edited meanwhile stays queued. */
	function settle(batch, rejected) {
		const refusals = new Map(rejected.map(({ entity, id, reason }) => [`${entity}|${id}`, reason]));
		return amend(batch, ({ record, unsynced }, { entity }) => {
			const refusal = refusals.get(`${entity}|${record.id}`);
			return refusal ? { record, unsynced: { ...unsynced, refusal } } : { record };
		});
	}

	return {
		list,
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
				if (name !== 'user' && !ENTITIES[entityOfShard(name)].hers) continue;
				await shards.change(await entriesOf(name), (entry, { entity }) => ({
					record: entry.record,
					unsynced: unsyncedMark(entity, entry, entry.record),
				}));
			}
		},
	};
}
