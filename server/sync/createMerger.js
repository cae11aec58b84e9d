import { idField } from '@evenkeel/core/schemas/fields';
import { deletionTime, holdsValuesOf } from '@evenkeel/core/sync/answers';
import { findWithUsage, takeRoom } from './usage.js';

const isId = (id) => idField.safeParse(id).success;

const liveCount = (record) => (record && !record.deleted ? 1 : 0);

/** Merges uploaded records with her stored ones. It gathers the `receipt`, and the changes that are to be written. */
export function createMerger({ db, userId, admit, giveWay }) {
	const receipt = { rejected: [], stored: {} };
	const unwritten = new Map();
	let usage;

	/** Resolves to the `savedNotes` that lost, and the records that were `deleted`. */
	async function merge(entity, inputs, { mayUseReserve } = {}) {
		const found = await findWithUsage(db, userId, entity, inputs.map((input) => input?.id).filter(isId));
		usage ??= found.usage;
		const held = new Map(found.rows.map(({ body, bytes }) => [body.id, { record: body, bytes }]));
		const outcome = { savedNotes: [], deleted: [] };
		receipt.stored[entity] ??= [];

		/** Returns the reason if it is refused. */
		function mergeOne(id, input) {
			const key = `${entity}|${id}`;
			const { record: stored, bytes: storedBytes = 0 } = unwritten.get(key) ?? held.get(id) ?? {};
			const { record, json, savedNotes, reason } = admit(entity, input, stored);
			if (reason) return reason;

			// A stored winner is written again too, so that the phone that lost gets it in its next pull.
			if (record !== stored || !holdsValuesOf(record, input)) {
				const bytes = Buffer.byteLength(json);
				const added = { records: liveCount(record) - liveCount(stored), bytes: bytes - storedBytes };
				const noRoom = takeRoom(usage, entity, added, { mayUseReserve: mayUseReserve || record.deleted });
				if (noRoom) return noRoom;
				unwritten.set(key, { entity, record, json, bytes });
			}
			outcome.savedNotes.push(...savedNotes);
			if (stored && deletionTime(record) > deletionTime(stored)) outcome.deleted.push(record);
			return null;
		}

		for (const input of inputs) {
			const id = typeof input?.id === 'string' ? input.id : null;
			const reason = mergeOne(id, input);
			if (reason) receipt.rejected.push({ entity, id, reason });
			else receipt.stored[entity].push(id);
			if (inputs.length > 1) await giveWay();
		}
		return outcome;
	}

	function takeChanges() {
		const changes = [...unwritten.values()];
		unwritten.clear();
		return changes;
	}

	return { receipt, merge, takeChanges };
}
