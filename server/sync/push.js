import { idField } from '@evenkeel/core/schemas/fields';
import { beats } from '@evenkeel/core/sync/conflicts';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { findRecords, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { createAdmission } from './admit.js';
import { droppedNote } from './droppedNote.js';

const isId = (id) => idField.safeParse(id).success;

async function mergeProfile({ trx, user, admit, rejected }, changes) {
	const { record, reason } = admit('user', { ...user.profile, updatedAt: undefined, ...changes });
	if (reason) {
		rejected.push({ entity: 'user', id: user.id, reason });
	} else if (beats(record, user.profile)) {
		await trx
			.updateTable('users')
			.set({ profile: JSON.stringify(record) })
			.where('id', '=', user.id)
			.execute();
	}
}

/** Settles uploaded records against the stored ones, and returns those to write. */
async function mergeRecords({ trx, user, admit, rejected, savedNotes }, entity, inputs) {
	const ids = inputs.map((input) => input?.id).filter(isId);
	const found = ids.length > 0 ? await findRecords(trx, user.id, entity, ids) : [];
	const held = new Map(found.map((record) => [record.id, record]));
	const changedIds = new Set();

	for (const input of inputs) {
		const stored = held.get(input?.id);
		const { record, reason } = admit(entity, input ?? {}, stored);
		if (reason) {
			rejected.push({ entity, id: typeof input?.id === 'string' ? input.id : null, reason });
		} else if (JSON.stringify(record) !== JSON.stringify(stored)) {
			const [winner, loser] = !stored || beats(record, stored) ? [record, stored] : [stored, record];
			// A stored winner is written again too, so that the phone that lost gets it in its next pull.
			held.set(winner.id, winner);
			changedIds.add(winner.id);
			const note = loser && droppedNote({ winner, loser, replaces: input.replaces });
			if (note) savedNotes.push(note);
		}
	}
	return [...changedIds].map((id) => ({ entity, record: held.get(id) }));
}

/** Applies one upload in one transaction. A bad record is refused alone. */
export function push({ db, now }, userId, upload) {
	return withLockedUser(db, userId, async (trx, user) => {
		const admit = createAdmission({ timeZone: user.profile.timezone, now: now() });
		// Check-ins add to the saved notes, which are merged after them.
		const savedNotes = [...(upload.savedNotes ?? [])];
		const inputs = { ...upload, savedNotes };
		const merge = { trx, user, admit, savedNotes, rejected: [] };

		if (upload.user) await mergeProfile(merge, upload.user);
		const changes = [];
		for (const entity of HER_ENTITIES)
			changes.push(...(await mergeRecords(merge, entity, inputs[entity] ?? [])));
		await writeRecords(trx, userId, changes, now());
		return { rejected: merge.rejected };
	});
}
