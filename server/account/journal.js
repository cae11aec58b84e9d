// What must outlive a lost database is also written to the log, as hashes of random ids that name nobody.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';

const TABLES = { deletedAccount: 'deleted_accounts', clearedSession: 'cleared_sessions' };
const ENTRY = /(deletedAccount|clearedSession) ([\da-f]{64})/;

/** The same as PostgreSQL's `sha256(uuid_send(id))`. */
export const idHash = (id) => createHash('sha256').update(id.replaceAll('-', ''), 'hex').digest();

/** Logs that an account was deleted or a session cleared, whatever LOG_LEVEL is. */
export const journal = (log, event, id) =>
	log.child({}, { level: 'info' }).info(`${event} ${idHash(id).toString('hex')}`);

/**
 * Brings a restored database into line with the log's `lines`. Every session ends, because any of them may have been
 * signed out since the backup. Running it again does no harm.
 */
export async function replayJournal(db, lines) {
	for await (const line of lines) {
		const [, event, hash] = ENTRY.exec(line) ?? [];
		if (!event) continue;
		await db
			.insertInto(TABLES[event])
			.values({ id_hash: Buffer.from(hash, 'hex') })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	}
	const returned = await db
		.selectFrom('users')
		.select('id')
		.where(sql`sha256(uuid_send(id))`, 'in', db.selectFrom('deleted_accounts').select('id_hash'))
		.execute();
	for (const { id } of returned) await db.deleteFrom('users').where('id', '=', id).execute();
	const { numDeletedRows } = await db.deleteFrom('sessions').executeTakeFirst();
	return { accounts: returned.length, sessions: Number(numDeletedRows) };
}
