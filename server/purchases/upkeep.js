import { findRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { applyReceipt, confirmDelivery } from './applyReceipt.js';
import { savePurchase } from './entitlements.js';
import { nextCheck, SOON_MS } from './nextCheck.js';
import { fetchReceipt, hashStoreKey } from './receipts.js';

// Moving its time on is what claims a row, so no two processes take the same one, and a failure is retried.
function claimDue({ db, now }) {
	const due = db
		.selectFrom('store_purchases')
		.select(['user_id', 'id'])
		.where('check_at', '<=', new Date(now()))
		.orderBy('check_at')
		.limit(1)
		.forUpdate()
		.skipLocked();
	return db
		.updateTable('store_purchases')
		.set({ check_at: new Date(now() + SOON_MS) })
		.where((row) => row(row.refTuple('user_id', 'id'), '=', due))
		.returning(['user_id', 'id'])
		.executeTakeFirst();
}

async function recheck(services, key) {
	const [held] = await findRecords(services.db, key.user_id, 'purchases', [key.id]);
	if (!held) return;
	try {
		const receipt = await fetchReceipt(services, held.storeToken);
		await applyReceipt(services, key.user_id, receipt);
		await confirmDelivery(receipt);
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		// The store has forgotten it, or it now pays for another account. What she was granted stands.
		await services.db
			.updateTable('store_purchases')
			.set({ check_at: nextCheck(held, services.now()) })
			.where((row) => row.and(key))
			.execute();
	}
}

/**
 * Asks the stores about each purchase that is due: renewals, lapses, refunds and pending payments.
 * One failure does not hold up the rest, and the first is thrown at the end.
 */
export async function recheckPurchases(services) {
	const faults = [];
	for (let key = await claimDue(services); key; key = await claimDue(services))
		await recheck(services, key).catch((fault) => faults.push(fault));
	if (faults.length > 0) throw faults[0];
}

async function takeBack({ db, now }, paymentHash) {
	const findPaid = (source) =>
		source
			.selectFrom('store_purchases')
			.select(['user_id', 'id'])
			.where('payment_hash', '=', paymentHash)
			.executeTakeFirst();
	const paid = await findPaid(db);
	if (!paid) return;

	await withLockedUser(db, paid.user_id, async (trx) => {
		// It may have renewed while her row was held.
		if (!(await findPaid(trx))) return;
		const [held] = await findRecords(trx, paid.user_id, 'purchases', [paid.id]);
		await savePurchase(trx, paid.user_id, { held, changes: { state: 'refunded' } }, now());
	});
}

/** Takes back what each payment on a store's list of refunds had granted. */
export async function collectRefunds(services) {
	for (const store of services.stores ?? []) {
		for (const paymentKey of (await store.listRefunds?.()) ?? [])
			await takeBack(services, hashStoreKey(store, paymentKey));
	}
}
