// Which account an email address opens.
import { joinAccounts } from './joinAccounts.js';

/** What the log calls a new address. After a restore, her account holds this in its place until she proves it. */
export const addressHash = ({ keys }, email) => keys.hash('new address', email);

const usersWith = (db, ...emails) =>
	db.selectFrom('users').select(['id', 'created_at', 'email_changed_at']).where('email', 'in', emails);

export const hasAccount = async (services, email) =>
	Boolean(await usersWith(services.db, email, addressHash(services, email)).executeTakeFirst());

const isAddressOlderThan = (at) => (row) =>
	row('email_changed_at', 'is', null).or('email_changed_at', '<', new Date(at));

/** Resolves to her row, unless the address belongs to another account or she has changed it since `at`. */
export const setEmail = (db, userId, { email, at }) =>
	db
		.updateTable('users')
		.set({ email, email_changed_at: new Date(at) })
		.where('id', '=', userId)
		.where(isAddressOlderThan(at))
		.where(({ not, exists }) => not(exists(usersWith(db, email).where('id', '!=', userId))))
		.returningAll()
		.executeTakeFirst();

/**
 * Frees an address that she moved to `at` some time. An account that was started there since is her own second one.
 * One that was there before had left, and may be someone else's: it has no address until its own phone proves one.
 * One that has moved there since keeps it.
 */
async function freeAddress(services, holder, userId, at) {
	const { db } = services;
	if ((holder.email_changed_at ?? holder.created_at) < at) {
		await db.deleteFrom('sessions').where('user_id', '=', holder.id).execute();
		await db.updateTable('users').set({ email: holder.id }).where('id', '=', holder.id).execute();
	} else if (!holder.email_changed_at) await joinAccounts(services, holder.id, userId);
}

/**
 * Once she has proved an address, gives it back to the account that a restore took it from. The log tells of that
 * move, or else one of the `changes` that her phone has proof of.
 */
export async function reclaimAddress(services, email, changes) {
	const { db } = services;
	const waiting = await usersWith(db, addressHash(services, email)).execute();
	const moves = [
		...waiting.map(({ id, email_changed_at: changedAt }) => ({ sub: id, at: changedAt.getTime() + 1 })),
		...changes.filter((change) => change.email === email),
	];
	for (const { sub: userId, at } of moves) {
		const undone = db.selectFrom('users').select('id').where('id', '=', userId).where(isAddressOlderThan(at));
		if (!(await undone.executeTakeFirst())) continue;
		const holder = await usersWith(db, email).where('id', '!=', userId).executeTakeFirst();
		if (holder) await freeAddress(services, holder, userId, at);
		await setEmail(db, userId, { email, at });
	}
}
