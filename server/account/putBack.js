// A phone keeps signed proof of each change that it makes to the account, and hands it back after a restore.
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

/** Resolves to her row, unless the address belongs to another account or she has changed it since `at`. */
export const setEmail = (db, userId, { email, at }) =>
	db
		.updateTable('users')
		.set({ email, email_changed_at: new Date(at) })
		.where('id', '=', userId)
		.where((row) => row('email_changed_at', 'is', null).or('email_changed_at', '<', new Date(at)))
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

/** Makes the changes again. One that still holds, or that this server did not sign, changes nothing. */
export async function applyProofs({ db, keys, now }, proofs) {
	for (const proof of proofs) {
		const change = await keys.verify('proof', proof, now()).catch(() => ({}));
		if (change.cleared) await clearSessions(db, change.sub, change.cleared);
		if (change.email) await setEmail(db, change.sub, change);
	}
}

/** Of the accounts whose diaries a phone holds, those that were deleted, and those that a restore has lost. */
export async function fatesOf(db, ids) {
	const fates = { deletedAccounts: [], lostAccounts: [] };
	const has = (table, column, value) =>
		db.selectFrom(table).select(column).where(column, '=', value).executeTakeFirst();
	for (const id of ids) {
		if (await has('users', 'id', id)) continue;
		fates[(await has('deleted_accounts', 'id_hash', idHash(id))) ? 'deletedAccounts' : 'lostAccounts'].push(
			id,
		);
	}
	return fates;
}
