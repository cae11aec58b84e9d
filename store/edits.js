import { parseRecord } from '@evenkeel/core/schemas/parseRecord';
import { NEVER } from '@evenkeel/core/sync/answers';
import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { deletionOf, patchOf, timedKeys } from '@evenkeel/core/sync/patches';
import { StoreError } from '@/store/errors';
import { importedInUse } from '@/store/importedInUse';

const ifLive = (record) => (record?.deleted ? undefined : record);

// `keys` names the answers that the server has yet to get. Without it, that is all of them.
function unsyncedMark(entity, entry, patch) {
	if (!entry || (entry.unsynced && !entry.unsynced.keys)) return {};
	if (patch.deleted || entry.record.deleted) return {};
	return { keys: [...new Set([...(entry.unsynced?.keys ?? []), ...timedKeys(entity, patch)])] };
}

/** Her writes. Each is validated, on disk and queued for sync by the time its promise resolves to the records written. */
export function createEdits({ shards, state, userId, now }) {
	function patchFor(entity, { opened, values, stored }, { at, marks }) {
		const time = at ?? now();
		const { record, reason } = parseRecord(
			entity,
			{ ...values, updatedAt: NEVER, changedAt: undefined },
			opened?.updatedAt && opened,
		);
		if (reason) throw new StoreError('invalid', { message: reason });
		if (record.deleted) return deletionOf(record, stored, time);
		const marksFor = marks && ((keys) => marks(keys, { opened, values }));
		return patchOf(
			entity,
			{ opened, values: record, stored },
			{ now: time, isBackdated: at !== undefined, marksFor },
		);
	}

	async function write(entity, targets, changeOf, options = {}) {
		const written = [];
		const patches = [];
		const items = targets.map((record) => ({ entity, record }));
		await shards.change(items, (entry, item, keepNotes) => {
			const stored = entry?.record;
			const { opened, values } = changeOf(stored, item.record);
			const patch = values && patchFor(entity, { opened, values, stored }, options);
			if (!patch) return entry;
			const { record, savedNotes } = mergeRecords(entity, stored, patch);
			if (record === stored) return entry;
			keepNotes(savedNotes);
			written.push(record);
			patches.push(patch);
			return { record, unsynced: unsyncedMark(entity, entry, patch) };
		});
		if (written.length > 0) state.setState(({ editCount }) => ({ editCount: editCount + 1 }));
		if (options.at === undefined) await keepWhatSheUses(entity, patches);
		return written;
	}

	// Undoing an import on another phone must not take the treatment from under a dose that she ticked here.
	async function keepWhatSheUses(entity, patches) {
		for (const used of importedInUse(state.getState().shards, entity, patches)) {
			// Her own entry is saved by now, and the next one tries this again.
			await update(used.entity, used.record, { inUse: true }).catch(() => {});
		}
	}

	/**
	 * Turns each target, found by its `id` and `date`, into `revise(stored, target)`, or leaves it on null.
	 * `stored` may be a tombstone or undefined. `at` backdates the edit, which still beats what it replaces.
	 * `marks(keys, { opened, values })` names more keys for `changedAt`, by which an import finds its answers again.
	 */
	const edit = (entity, targets, revise, options) =>
		write(
			entity,
			targets,
			(stored, target) => ({ opened: ifLive(stored), values: revise(stored, target) }),
			options,
		);

	/** Sets some fields of a record, if it still exists. */
	const update = (entity, target, changes) =>
		edit(entity, [target], (stored) => ifLive(stored) && { ...stored, ...changes });

	return {
		edit,
		update,
		updateProfile: (changes) => update('user', { id: userId }, changes),

		/** Makes records, or sets the fields that they give. */
		save: (entity, records) => edit(entity, records, (stored, record) => ({ ...ifLive(stored), ...record })),

		/** Saves only what she changed since a form `opened`, so that what has arrived meanwhile stays. */
		saveForm(entity, { opened, values }) {
			const filled = { ...opened, ...values };
			return write(entity, [filled], () => ({ opened, values: filled }));
		},

		remove: (entity, records) =>
			edit(entity, records, (stored, { id, date }) => ({ id, date, deleted: true })),
	};
}
