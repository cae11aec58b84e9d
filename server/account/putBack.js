// A phone keeps signed proof of her address and of each sign-out that it makes, and hands them back after a restore.
import { takeStamp } from '../db/records.js';
import { idHash } from '../db/users.js';
import { setEmail } from './addresses.js';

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

/** Of the accounts whose diaries a phone holds, those that were deleted, and those that a restore has lost. */
export async function fatesOf(db, ids) {
	const fates = { deletedAccounts: [], lostAccounts: [] };
	const holds = (table, column, value) =>
		db.selectFrom(table).select(column).where(column, '=', value).executeTakeFirst();
	for (const id of ids) {
		if (await holds('deleted_accounts', 'id_hash', idHash(id))) fates.deletedAccounts.push(id);
		else if (!(await holds('users', 'id', id))) fates.lostAccounts.push(id);
	}
	return fates;
}
