// A phone keeps signed proof of her address and of each sign-out that it makes, and hands them back after a restore.
import { takeStamp } from '../db/records.js';
import { idHash } from './journal.js';

/**
 * Signs `{ cleared }` session ids, or `{ email, at }`. Call it inside `withLockedUser`.
 * The stamp that it takes is how a phone notices that the change was lost.
 */
export async function proofOf({ keys, now }, trx, userId, change) {
	await takeStamp(trx, userId, now());
	return keys.sign('proof', { sub: userId, ...change });
}

/** Proof of her address, if she has ever changed it. Any of her phones may be the first to sign in after a restore. */
export const emailProofOf = ({ keys }, { id, email, email_changed_at: changedAt }) =>
	changedAt && keys.sign('proof', { sub: id, email, at: changedAt.getTime() });

/** Ends sessions so that their phones clear themselves. */
export async function clearSessions(db, userId, ids) {
	if (ids.length === 0) return;
	await db
		.insertInto('cleared_sessions')
		.values(ids.map((id) => ({ id_hash: idHash(id) })))
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', 'in', ids).execute();
}

const isAddressOlderThan = (at) => (row) =>
	row('email_changed_at', 'is', null).or('email_changed_at', '<', new Date(at));

/** Resolves to her row, unless the address belongs to another account or she has changed it since `at`. */
export const setEmail = (db, userId, { email, at }) =>
	db
		.updateTable('users')
		.set({ email, email_changed_at: new Date(at) })
		.where('id', '=', userId)
		.where(isAddressOlderThan(at))
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(
					selectFrom('users as other')
						.select('other.id')
						.where('other.email', '=', email)
						.where('other.id', '!=', userId),
				),
			),
		)
		.returningAll()
		.executeTakeFirst();

/** Makes the changes again, and resolves to them. One that still holds, or that this server did not sign, does nothing. */
export async function applyProofs({ db, keys, now }, proofs) {
	const changes = await Promise.all(
		proofs.map((proof) => keys.verify('proof', proof, now()).catch(() => ({}))),
	);
	for (const change of changes) {
		if (change.cleared) await clearSessions(db, change.sub, change.cleared);
		if (change.email) await setEmail(db, change.sub, change);
	}
	return changes;
}

/**
 * Of the accounts whose diaries a phone holds, those that were deleted, and those that a restore has lost.
 * One is lost too if its move to the address that she has proved, among `moves`, found a newer account there.
 */
export async function fatesOf(db, ids, moves) {
	const fates = { deletedAccounts: [], lostAccounts: [] };
	const rows = (table, column, value) => db.selectFrom(table).select(column).where(column, '=', value);
	for (const id of ids) {
		const account = rows('users', 'id', id);
		const move = moves.findLast(({ sub }) => sub === id);
		if (await rows('deleted_accounts', 'id_hash', idHash(id)).executeTakeFirst())
			fates.deletedAccounts.push(id);
		else if (!(await account.executeTakeFirst())) fates.lostAccounts.push(id);
		else if (move && (await account.where(isAddressOlderThan(move.at)).executeTakeFirst()))
			fates.lostAccounts.push(id);
	}
	return fates;
}
