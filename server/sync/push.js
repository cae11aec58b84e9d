import { idField } from '@evenkeel/core/schemas/fields';
import { deletionTime, isSameValue } from '@evenkeel/core/sync/answers';
import { herEntitiesIn } from '@evenkeel/core/sync/entities';
import { findRecords, listRecords, takeStamps, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { createAdmission } from './admit.js';
import { confirmHistory } from './history.js';

const isId = (id) => idField.safeParse(id).success;

const holdsOtherValues = ({ changedAt, noteEdits, ...input }, record) =>
	Object.keys(input).some((field) => !isSameValue(input[field], record[field]));

/** Resolves to her row as it then stands. */
async function writeProfile({ trx, now, receipt }, user, input) {
	const { record: profile, reason } = createAdmission({ now })('user', input, user.profile);
	if (reason) receipt.rejected.push({ entity: 'user', id: user.id, reason });
	else receipt.stored.user = [user.id];
	if (reason || profile === user.profile) return user;
	await trx
		.updateTable('users')
		.set({ profile: JSON.stringify(profile) })
		.where('id', '=', user.id)
		.execute();
	return { ...user, profile, stamp: await takeStamps(trx, user.id, 1, now) };
}

/** Merges one entity's uploaded records with the stored ones. */
async function mergeList({ trx, user, admit }, entity, inputs) {
	const found = await findRecords(trx, user.id, entity, inputs.map((input) => input?.id).filter(isId));
	const held = new Map(found.map((record) => [record.id, record]));
	const outcome = { stored: [], rejected: [], savedNotes: [], deleted: [], changes: new Map() };

	for (const input of inputs) {
		const stored = held.get(input?.id);
		const { record, savedNotes, reason } = admit(entity, input, stored);
		if (reason) {
			outcome.rejected.push({ entity, id: typeof input?.id === 'string' ? input.id : null, reason });
			continue;
		}
		outcome.stored.push(record.id);
		outcome.savedNotes.push(...savedNotes);
		if (stored && deletionTime(record) > deletionTime(stored)) outcome.deleted.push(record);
		held.set(record.id, record);
		// A stored winner is written again too, so that the phone that lost gets it in its next pull.
		if (record !== stored || holdsOtherValues(input, record))
			outcome.changes.set(record.id, { entity, record });
	}
	return outcome;
}

/** Deletions for the saved notes of deleted days. Each wins only over a note that is older than itself. */
async function deletionsOfNotes({ trx, user }, days) {
	if (days.length === 0) return [];
	const deletedAt = new Map(days.map((day) => [day.date, deletionTime(day)]));
	const dates = [...deletedAt.keys()].sort();
	const notes = await listRecords(trx, user.id, 'savedNotes', { from: dates[0], to: dates.at(-1) });
	return notes
		.filter(({ date }) => deletedAt.has(date))
		.map(({ id, date }) => ({ id, date, updatedAt: deletedAt.get(date), deleted: true }));
}

/**
 * Applies one upload in one transaction. A bad record is refused alone.
 * A client that names the last stamp that it has `seen` is told the new one, and the ids that were `stored`.
 */
export function push(services, userId, upload, seen) {
	return withLockedUser(services.db, userId, async (trx, locked) => {
		await confirmHistory(trx, locked, seen);
		const now = services.now();
		const receipt = { rejected: [], stored: {} };
		const user = upload.user ? await writeProfile({ trx, now, receipt }, locked, upload.user) : locked;
		const context = { trx, user, admit: createAdmission({ timeZone: user.profile.timezone, now }) };

		const changes = [];
		async function take(entity, inputs) {
			const outcome = await mergeList(context, entity, inputs);
			receipt.rejected.push(...outcome.rejected);
			receipt.stored[entity] = outcome.stored;
			changes.push(...outcome.changes.values());
			return outcome;
		}

		// The other entities add to the saved notes, so these are merged last.
		const notes = [...(upload.savedNotes ?? [])];
		for (const entity of herEntitiesIn(upload).filter((name) => name !== 'savedNotes')) {
			const { savedNotes, deleted } = await take(entity, upload[entity]);
			notes.push(...savedNotes, ...(entity === 'checkIns' ? await deletionsOfNotes(context, deleted) : []));
		}
		if (notes.length > 0) await take('savedNotes', notes);

		const stamp = (await writeRecords(trx, userId, changes, now)) ?? user.stamp;
		return seen === undefined ? { rejected: receipt.rejected } : { ...receipt, seen: String(stamp) };
	});
}
