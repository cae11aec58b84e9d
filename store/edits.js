import { parseRecord } from '@evenkeel/core/schemas/parseRecord';
import { timeOfEdit } from '@evenkeel/core/sync/conflicts';
import { changedFields, timesFor } from '@evenkeel/core/sync/profile';
import { StoreError } from '@/store/errors';
import { unsyncedMark } from '@/store/unsyncedMark';

/** The user with a new profile, in which only the fields that differ get a new time. Null when none does. */
function withProfile(user, profile) {
	const fields = changedFields(user, profile);
	if (fields.length === 0) return null;
	return { ...user, ...profile, changedAt: { ...user.changedAt, ...timesFor(fields, profile.updatedAt) } };
}

/** Her writes. Each is validated, on disk and queued for sync by the time its promise resolves. */
export function createEdits({ shards, state, userId, now }) {
	/**
	 * Replaces each target, found by its `id` and `date`, with `revise(stored, target)`, or leaves it on null.
	 * `stored` may be a tombstone or undefined. `at` backdates the edit, which still beats what it replaces.
	 * @returns {Promise<object[]>} the records written
	 */
	async function edit(entity, targets, revise, { at } = {}) {
		const written = [];
		const items = targets.map((record) => ({ entity, record }));
		await shards.change(items, (entry, item) => {
			const input = revise(entry?.record, item.record);
			if (!input) return entry;
			const updatedAt = timeOfEdit(entry?.record, at ?? now());
			const parsed = parseRecord(entity, { ...input, updatedAt });
			if (parsed.reason) throw new StoreError('invalid', { message: parsed.reason });

			const record = entity === 'user' ? withProfile(entry.record, parsed.record) : parsed.record;
			if (!record) return entry;
			written.push(record);
			return { record, unsynced: unsyncedMark(entity, entry, record) };
		});
		if (written.length > 0) state.setState(({ editCount }) => ({ editCount: editCount + 1 }));
		return written;
	}

	const update = (entity, target, changes) =>
		edit(entity, [target], (stored) => (stored && !stored.deleted ? { ...stored, ...changes } : null));

	return {
		edit,
		update,
		save: (entity, records) => edit(entity, records, (stored, record) => record),
		remove: (entity, records) =>
			edit(entity, records, (stored, { id, date }) => ({ id, date, deleted: true })),
		updateProfile: (changes) => update('user', { id: userId }, changes),
	};
}
