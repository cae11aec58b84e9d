import { purchaseStateAt } from '@evenkeel/core/diary/plan';
import * as z from 'zod';
import { findRecords } from '../db/records.js';
import { presentUser, withLockedUser } from '../db/users.js';
import { savePurchase } from './entitlements.js';
import { nextCheck } from './nextCheck.js';
import { purchaseTaken } from './refusals.js';

const findUser = (trx, id) => trx.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

/** The account that a purchase was made for. Once that is deleted, later payments may go to her new one. */
export async function buyerOf(db, { accountId }) {
	return z.uuid().safeParse(accountId).success ? (await findUser(db, accountId))?.id : undefined;
}

/** A slow or out-of-date answer never undoes a grant or a refund. One asked for since can reverse a refund. */
function isOutdated({ status, showsRefunds, askedAt }, held) {
	if (held.state !== 'refunded') return status === 'pending';
	return !(status === 'paid' && showsRefunds && askedAt >= Date.parse(held.updatedAt));
}

/** True for exactly one caller, ever. */
async function spend(trx, paymentHash) {
	const spent = await trx
		.insertInto('spent_payments')
		.values({ payment_hash: paymentHash })
		.onConflict((conflict) => conflict.doNothing())
		.returning('payment_hash')
		.executeTakeFirst();
	return Boolean(spent);
}

function purchaseOf({ id, product, storeToken, status, quantity, boughtAt, endsAt, renews }, held, now) {
	const expiresAt = endsAt ? new Date(endsAt).toISOString() : null;
	return {
		id,
		product,
		storeToken,
		state: purchaseStateAt({ state: status === 'paid' ? 'active' : status, expiresAt }, now),
		at: new Date(boughtAt || held?.at || now).toISOString(),
		quantity: quantity ?? 1,
		expiresAt,
		renews: Boolean(renews),
	};
}

/** Brings her plan into line with a receipt, in one transaction. Applying it again changes nothing. */
export function applyReceipt({ db, now }, userId, receipt) {
	return withLockedUser(db, userId, async (trx) => {
		const key = { user_id: userId, id: receipt.id };
		const [held] = await findRecords(trx, userId, 'purchases', [receipt.id]);
		const known = await trx
			.selectFrom('store_purchases')
			.select('payment_hash')
			.where((row) => row.and(key))
			.executeTakeFirst();
		const isHers = known?.payment_hash === receipt.paymentHash;
		const isPaid = receipt.status === 'paid';

		if (!isHers && ((await buyerOf(trx, receipt)) ?? userId) !== userId) throw purchaseTaken();
		if (!isHers && isPaid && !(await spend(trx, receipt.paymentHash))) throw purchaseTaken();

		const changes = isHers && isOutdated(receipt, held) ? {} : purchaseOf(receipt, held, now());
		const purchase = await savePurchase(trx, userId, { held, changes }, now());

		const watch = {
			payment_hash: isPaid ? receipt.paymentHash : (known?.payment_hash ?? null),
			check_at: nextCheck(purchase, now(), isPaid && Boolean(receipt.confirm)),
		};
		await trx
			.insertInto('store_purchases')
			.values({ ...key, ...watch })
			.onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(watch))
			.execute();
		return { user: presentUser(await findUser(trx, userId), now()), purchase };
	});
}

/** Tells the store that a purchase was delivered. Google refunds one that it has not heard of in three days. */
export async function confirmDelivery({ status, confirm }) {
	if (status === 'paid') await confirm?.();
}
