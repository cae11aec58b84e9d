import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { sql } from 'kysely';
import { findRecords, pagesOf, recordsOf, writeRecords } from '../db/records.js';
import { idHash, withLockedUser } from '../db/users.js';

async function mergeIn(trx, userId, rows, now) {
	const entries = new Map();
	const keep = (entity, record) => entries.set(`${entity}|${record.id}`, { entity, record });
	for (const { entity, json } of rows) {
		const incoming = JSON.parse(json);
		const [held] = await findRecords(trx, userId, entity, [incoming.id]);
		const { record, savedNotes } = mergeRecords(entity, held, incoming);
		keep(entity, record);
		for (const note of savedNotes) keep('savedNotes', note);
	}
	await writeRecords(trx, userId, [...entries.values()], now);
}

async function takeOverPlan(trx, from, intoId) {
	for (const table of ['store_purchases', 'pending_reports']) {
		const moving = trx.selectFrom(table).select('id').where('user_id', '=', from.id);
		await trx.deleteFrom(table).where('user_id', '=', intoId).where('id', 'in', moving).execute();
		await trx.updateTable(table).set({ user_id: intoId }).where('user_id', '=', from.id).execute();
	}
	await trx
		.updateTable('users')
		.set({
			report_credits: sql`report_credits + ${from.report_credits}`,
			plus_expires_at: sql`greatest(plus_expires_at, ${from.plus_expires_at})`,
		})
		.where('id', '=', intoId)
		.execute();
}

/** Moves one account's records and purchases into another of hers, and removes it. It is safe to run again. */
export async function joinAccounts({ db, now }, fromId, intoId) {
	for await (const rows of pagesOf(db, recordsOf(db, fromId)))
		await withLockedUser(db, intoId, (trx) => mergeIn(trx, intoId, rows, now()));

	await withLockedUser(db, intoId, async (trx) => {
		const from = await trx
			.selectFrom('users')
			.selectAll()
			.where('id', '=', fromId)
			.forUpdate()
			.executeTakeFirst();
		if (!from) return;
		await takeOverPlan(trx, from, intoId);
		await trx.deleteFrom('users').where('id', '=', fromId).execute();
		// Its devices must hand over what they hold at her next sign-in, and not erase it.
		await trx.deleteFrom('deleted_accounts').where('id_hash', '=', idHash(fromId)).execute();
	});
}
