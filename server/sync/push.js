import { deletionTime } from '@evenkeel/core/sync/answers';
import { aboutEntity, herEntitiesIn } from '@evenkeel/core/sync/entities';
import { sql } from 'kysely';
import { recordsOf, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { pacer } from '../http/fairShare.js';
import { createAdmission } from './admit.js';
import { createMerger } from './createMerger.js';
import { confirmHistory } from './history.js';

// A small patch can name a large record, so only this many are in memory at a time.
const BATCH_RECORDS = 100;

/**
 * Deletions for the saved notes that some deleted records own, which the phone that deleted them may not have seen.
 * Each wins only over a note that is older than itself.
 */
async function deletionsOfNotes(db, userId, entity, deleted) {
	const { owns } = aboutEntity(entity);
	if (deleted.length === 0 || owns?.entity !== 'savedNotes') return [];
	const deletedAt = new Map(deleted.map((record) => [record.id, deletionTime(record)]));
	const dates = deleted.map(({ date }) => date);
	const dateOfNote = sql`left(position, 10)`;
	const notes = await recordsOf(db, userId)
		.select(['id', dateOfNote.as('date')])
		.where('entity', '=', owns.entity)
		.where('deleted', '=', false)
		.where(dateOfNote, 'in', dates)
		.execute();
	return notes
		.map((note) => ({ ...note, updatedAt: deletedAt.get(owns.ownerOf(note)), deleted: true }))
		.filter(({ updatedAt }) => updatedAt);
}

/**
 * Resolves to the reply. In a transaction it writes batch by batch. Outside one it writes once, if her stamp is
 * still that of `user`, and resolves to null when it has written nothing.
 */
async function apply(services, db, user, upload, seen) {
	await confirmHistory(db, user, seen);
	const now = services.now();
	const { record: profile = user.profile, reason } = upload.user
		? createAdmission({ now })('user', upload.user, user.profile)
		: {};
	const admit = createAdmission({ timeZone: profile.timezone, now });
	const { receipt, merge, takeChanges } = createMerger({
		db,
		userId: user.id,
		admit,
		giveWay: pacer(services),
	});
	if (reason) receipt.rejected.push({ entity: 'user', id: user.id, reason });
	else if (upload.user) receipt.stored.user = [user.id];

	let { stamp } = user;
	async function write(options) {
		stamp = (await writeRecords(db, user.id, takeChanges(), now, { ...options, ifStamp: stamp })) ?? stamp;
	}

	const notes = [];
	async function take(entity, inputs, options) {
		for (let start = 0; start < inputs.length; start += BATCH_RECORDS) {
			const { savedNotes, deleted } = await merge(
				entity,
				inputs.slice(start, start + BATCH_RECORDS),
				options,
			);
			notes.push(...savedNotes, ...(await deletionsOfNotes(db, user.id, entity, deleted)));
			if (db.isTransaction) await write();
		}
	}

	for (const entity of herEntitiesIn(upload)) await take(entity, upload[entity]);
	await take('savedNotes', notes, { mayUseReserve: true });
	await write(profile === user.profile ? {} : { profile });

	if (!db.isTransaction && stamp === user.stamp) return null;
	return seen === undefined ? { rejected: receipt.rejected } : { ...receipt, seen: String(stamp) };
}

/**
 * Applies one upload in one transaction. A bad record is refused alone.
 * A client that names the last stamp that it has `seen` is told the new one, and the ids that were `stored`.
 */
export const push = (services, userId, upload, seen, inTurn) =>
	withLockedUser(services.db, userId, (trx, user) => apply(services, trx, user, upload, seen), inTurn);

/** The same for a few records, with one read and one write. It takes her lock only if `user` proves out of date. */
export const pushFew = async (services, user, upload, seen) =>
	(await apply(services, services.db, user, upload, seen)) ?? push(services, user.id, upload, seen);
