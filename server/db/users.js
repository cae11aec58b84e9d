import { createHash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { profileSchema } from '@evenkeel/core/schemas/user';
import { createQueues } from '../createQueues.js';
import { accountDeleted, busy, signedOut } from '../http/refusal.js';
import { rowsOf } from './rowsOf.js';
import { TIME_LIMITS } from './timeLimits.js';

// Dated at the epoch, so that her first change wins whatever her phone's clock says.
const NEW_PROFILE = JSON.stringify(profileSchema.parse({ updatedAt: new Date(0).toISOString() }));

// Her writes wait here, so that they hold one pooled connection between them.
const writes = createQueues(1);

const HELD_ELSEWHERE = Symbol('held elsewhere');
const LONGEST_PAUSE_MS = 200;

// A frozen process can hold many accounts' rows. Only one call at a time spends a connection on waiting for one.
let isConnectionWaiting = false;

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

async function onceFree(attempt) {
	if (!isConnectionWaiting) {
		isConnectionWaiting = true;
		return attempt('for update').finally(() => (isConnectionWaiting = false));
	}
	const deadline = performance.now() + TIME_LIMITS.lock_timeout;
	for (let pause = 5; performance.now() < deadline; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
		await setTimeout(pause);
		const result = await attempt();
		if (result !== HELD_ELSEWHERE) return result;
	}
	throw busy();
}

/**
 * Runs `change(trx, userRow)` in a transaction that holds her row, which makes it atomic across processes
 * and commits her stamps in order. `inTurn(job)` can queue each try for the row, which leaves others the pauses between.
 */
export function withLockedUser(db, userId, change, inTurn = (job) => job()) {
	async function lockAndChange(trx, lock) {
		const [user] = await rowsOf(trx, `select * from users where id = $1 ${lock}`, [userId]);
		if (user) return change(trx, user);
		const [skipped] = await rowsOf(trx, 'select id from users where id = $1', [userId]);
		if (skipped) return HELD_ELSEWHERE;
		throw await missingAccount(trx, userId);
	}
	const attempt = (lock = 'for update skip locked') =>
		inTurn(() => db.transaction().execute((trx) => lockAndChange(trx, lock)));

	return writes.run(userId, async () => {
		const result = await attempt();
		return result === HELD_ELSEWHERE ? onceFree(attempt) : result;
	});
}
