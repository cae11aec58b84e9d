import { createHash, randomUUID } from 'node:crypto';
import { profileSchema } from '@evenkeel/core/schemas/user';
import { createQueues } from '../createQueues.js';
import { accountDeleted, signedOut } from '../http/refusal.js';
import { rowsOf } from './rowsOf.js';

// Dated at the epoch, so that her first change wins whatever her phone's clock says.
const NEW_PROFILE = JSON.stringify(profileSchema.parse({ updatedAt: new Date(0).toISOString() }));

// Her writes wait here, so that they hold one pooled connection between them.
const writes = createQueues(1);

/** The same as PostgreSQL's `sha256(uuid_send(id))`. */
export const idHash = (id) => createHash('sha256').update(id.replaceAll('-', ''), 'hex').digest();

/** A row of `users` as the API shows it. */
export function presentUser(row, now) {
	return {
		id: row.id,
		email: row.email,
		createdAt: row.created_at.toISOString(),
		...row.profile,
		tier: row.plus_expires_at?.getTime() > now ? 'plus' : 'free',
		plusExpiresAt: row.plus_expires_at?.toISOString() ?? null,
		reportCredits: row.report_credits,
	};
}

export function findOrCreateUser(db, email, now) {
	return db
		.insertInto('users')
		.values({ id: randomUUID(), email, created_at: new Date(now), profile: NEW_PROFILE })
		.onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
		.returningAll()
		.executeTakeFirstOrThrow();
}

/** The refusal for a genuine token whose account is not in the database. */
export async function missingAccount(db, userId) {
	const deletion = await db
		.selectFrom('deleted_accounts')
		.select('id_hash')
		.where('id_hash', '=', idHash(userId))
		.executeTakeFirst();
	return deletion ? accountDeleted() : signedOut();
}

/**
 * Runs `change(trx, userRow)` in a transaction that holds her row, which makes it atomic across processes
 * and commits her stamps in order.
 */
export function withLockedUser(db, userId, change) {
	return writes.run(userId, () =>
		db.transaction().execute(async (trx) => {
			const [user] = await rowsOf(trx, 'select * from users where id = $1 for update', [userId]);
			if (!user) throw await missingAccount(trx, userId);
			return change(trx, user);
		}),
	);
}
