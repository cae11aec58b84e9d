import { idField } from '@evenkeel/core/schemas/fields';
import { beats } from '@evenkeel/core/sync/conflicts';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { findEntries, takeStamps, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { createAdmission } from './admit.js';
import { confirmHistory } from './history.js';
import { mergeProfile } from './mergeProfile.js';
import { settleNotes } from './settleNotes.js';

const isId = (id) => idField.safeParse(id).success;

/** Resolves to her row as it then stands. */
async function writeProfile({ trx, now, rejected }, user, input) {
	const { profile = user.profile, reason } = mergeProfile(user.profile, input, createAdmission({ now }));
	if (reason) rejected.push({ entity: 'user', id: user.id, reason });
	const json = JSON.stringify(profile);
	if (json === JSON.stringify(user.profile)) return user;
	await trx.updateTable('users').set({ profile: json }).where('id', '=', user.id).execute();
	return { ...user, profile, stamp: await takeStamps(trx, user.id, 1, now) };
}

/** Settles uploaded records against the stored ones, and returns the entries to write. */
async function mergeRecords({ trx, user, admit, rejected, savedNotes }, entity, inputs) {
	const found = await findEntries(trx, user.id, entity, inputs.map((input) => input?.id).filter(isId));
	const held = new Map(found.map((entry) => [entry.record.id, entry]));
	const changedIds = new Set();

	for (const input of inputs) {
		const { record: stored, settledNotes } = held.get(input?.id) ?? {};
		const { record: uploaded, reason } = admit(entity, input, stored);
		if (reason) {
			rejected.push({ entity, id: typeof input?.id === 'string' ? input.id : null, reason });
		} else if (JSON.stringify(uploaded) !== JSON.stringify(stored)) {
			const [winner, loser] = !stored || beats(uploaded, stored) ? [uploaded, stored] : [stored, uploaded];
			const notes = settleNotes({ uploaded, winner, loser, settledNotes, noteEdits: input.noteEdits });
			if (notes.savedNote) savedNotes.push(notes.savedNote);
			// A deletion can arrive before its record and without a date, which phones need to file it.
			const record = { ...winner, date: uploaded.date };
			// A stored winner is written again too, so that the phone that lost gets it in its next pull.
			held.set(record.id, { entity, record, settledNotes: notes.settledNotes });
			changedIds.add(record.id);
		}
	}
	return [...changedIds].map((id) => held.get(id));
}

/**
 * Applies one upload in one transaction. A bad record is refused alone.
 * A client that names the last stamp that it has `seen` is told the new one.
 */
export function push(services, userId, upload, seen) {
	return withLockedUser(services.db, userId, async (trx, locked) => {
		await confirmHistory(trx, locked, seen);
		const now = services.now();
		const rejected = [];
		const user = upload.user ? await writeProfile({ trx, now, rejected }, locked, upload.user) : locked;

		const admit = createAdmission({ timeZone: user.profile.timezone, now });
		// Check-ins add to the saved notes, which are merged after them.
		const savedNotes = [...(upload.savedNotes ?? [])];
		const inputs = { ...upload, savedNotes };
		const merge = { trx, user, admit, savedNotes, rejected };
		const changes = [];
		for (const entity of HER_ENTITIES)
			changes.push(...(await mergeRecords(merge, entity, inputs[entity] ?? [])));

		const stamp = (await writeRecords(trx, userId, changes, now)) ?? user.stamp;
		return seen === undefined ? { rejected } : { rejected, seen: String(stamp) };
	});
}
