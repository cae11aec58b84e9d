import { parseRecord } from '@evenkeel/core/schemas/parseRecord';
import { NEVER } from '@evenkeel/core/sync/answers';
import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { deletionOf, patchOf, timedKeys } from '@evenkeel/core/sync/patches';
import { StoreError } from '@/store/errors';

const ifLive = (record) => (record?.deleted ? undefined : record);

// `keys` names the answers that the server has yet to get. Without it, that is all of them.
function unsyncedMark(entity, entry, patch) {
	if (!entry || (entry.unsynced && !entry.unsynced.keys)) return {};
	if (patch.deleted || entry.record.deleted) return {};
	return { keys: [...new Set([...(entry.unsynced?.keys ?? []), ...timedKeys(entity, patch)])] };
}

/** Her writes. Each is validated, on disk and queued for sync by the time its promise resolves to the records written. */
export function createEdits({ shards, state, userId, now }) {
	function patchFor(entity, { opened, values, stored }, at) {
		const time = at ?? now();
		const { record, reason } = parseRecord(
			entity,
			{ ...values, updatedAt: NEVER, changedAt: undefined },
			opened?.updatedAt && opened,
		);
		if (reason) throw new StoreError('invalid', { message: reason });
		if (record.deleted) return deletionOf(record, stored, time);
		return patchOf(entity, { opened, values: record, stored }, { now: time, isBackdated: at !== undefined });
	}

	async function write(entity, targets, changeOf, at) {
		const written = [];
		const items = targets.map((record) => ({ entity, record }));
		await shards.change(items, (entry, item, keepNotes) => {
			const stored = entry?.record;
			const { opened, values } = changeOf(stored, item.record);
			const patch = values && patchFor(entity, { opened, values, stored }, at);
			if (!patch) return entry;
			const { record, savedNotes } = mergeRecords(entity, stored, patch);
			if (record === stored) return entry;
			keepNotes(savedNotes);
			written.push(record);
			return { record, unsynced: unsyncedMark(entity, entry, patch) };
		});
		if (written.length > 0) state.setState(({ editCount }) => ({ editCount: editCount + 1 }));
		return written;
	}

	/**
	 * Turns each target, found by its `id` and `date`, into `revise(stored, target)`, or leaves it on null.
	 * `stored` may be a tombstone or undefined. `at` backdates the edit, which still beats what it replaces.
	 */
	const edit = (entity, targets, revise, { at } = {}) =>
		write(
			entity,
			targets,
			(stored, target) => ({ opened: ifLive(stored), values: revise(stored, target) }),
			at,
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
