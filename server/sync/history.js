import { sql } from 'kysely';
import { Refusal } from '../http/refusal.js';

export const STAMPS_KEPT = 2000;
const DELETED_AT_ONCE = 10_000;

/** Refuses a phone that was told a stamp which this database never reached, as after a restore from a backup. */
export async function confirmHistory(db, user, seen) {
	if (!seen || seen === user.stamp) return;
	const known = await db
		.selectFrom('stamps')
		.select('stamp')
		.where('user_id', '=', user.id)
		.where('stamp', '=', seen)
		.executeTakeFirst();
	if (!known)
		throw new Refusal(
			409,
			'history_lost',
			'The server lacks some recent changes. This phone will send them again.',
		);
}

/** Keeps her latest stamps. A phone that last saw an earlier one uploads its diary again, as after a restore. */
export async function pruneStamps(db, userId) {
	const { numAffectedRows } = await sql`delete from stamps where user_id = ${userId} and stamp in (
		select stamp from stamps where user_id = ${userId} order by stamp desc offset ${STAMPS_KEPT} limit ${DELETED_AT_ONCE}
	)`.execute(db);
	if (Number(numAffectedRows) === DELETED_AT_ONCE) await pruneStamps(db, userId);
}
