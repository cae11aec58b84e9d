import { isSubscription } from '@evenkeel/core/diary/plan';
import { sql } from 'kysely';
import { listRecords, writeRecords } from '../db/records.js';

/** Adds or takes report credits. A refund of one that she has used leaves no debt. */
export const changeCredits = (trx, userId, change) =>
	trx
		.updateTable('users')
		.set({ report_credits: sql`greatest(report_credits + ${change}, 0)` })
		.where('id', '=', userId)
		.execute();

async function settlePlus(trx, userId) {
	const ends = (await listRecords(trx, userId, 'purchases'))
		.filter(({ state, expiresAt }) => expiresAt && ['active', 'expired'].includes(state))
		.map(({ expiresAt }) => expiresAt);
	await trx
		.updateTable('users')
		.set({ plus_expires_at: ends.sort().at(-1) ?? null })
		.where('id', '=', userId)
		.execute();
}

const creditsFrom = (purchase) => (purchase?.state === 'active' ? purchase.quantity : 0);

/** Resolves to the record. A refund notes the credits that she had used, so that reversing it does not repeat them. */
async function settleCredits(trx, userId, held, { creditsUsed = 0, ...record }) {
	const change = creditsFrom(record) - creditsFrom(held) - creditsUsed;
	const { credits } = await trx
		.selectFrom('users')
		.select('report_credits as credits')
		.where('id', '=', userId)
		.executeTakeFirst();
	await changeCredits(trx, userId, change);
	return credits + change < 0 ? { creditsUsed: -(credits + change), ...record } : record;
}

/** Stores a purchase's `changes`, and moves her tier or credits to match. Call it inside `withLockedUser`. */
export async function savePurchase(trx, userId, { held, changes }, now) {
	if (held && Object.keys(changes).every((field) => changes[field] === held[field])) return held;
	const changed = { ...held, ...changes, updatedAt: new Date(now).toISOString(), deleted: false };
	const record = isSubscription(changed.product) ? changed : await settleCredits(trx, userId, held, changed);
	await writeRecords(trx, userId, [{ entity: 'purchases', record }], now);
	if (isSubscription(record.product)) await settlePlus(trx, userId);
	return record;
}
