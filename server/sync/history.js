import { Refusal } from '../http/refusal.js';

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
