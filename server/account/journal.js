// What must outlive a lost database is also written to the log, as hashes that name nobody.
import { sql } from 'kysely';
import { idHash } from '../db/users.js';
import { setEmail } from './addresses.js';

const TABLES = { deletedAccount: 'deleted_accounts', clearedSession: 'cleared_sessions' };
const ENTRY = /(deletedAccount|clearedSession) ([\da-f]{64})/;
const EMAIL_CHANGE = /changedEmail (?<hash>[\da-f]{64}) (?<at>\d+) (?<email>[^\s"\\]+)/;

const HASH_OF_ID = sql`sha256(uuid_send(id))`;

/** Logs that an account was deleted, a session cleared or an address changed, whatever LOG_LEVEL is. */
export const journal = (log, event, id, ...details) =>
	log.child({}, { level: 'info' }).info([event, idHash(id).toString('hex'), ...details].join(' '));

// In the order that they were made, because one may have freed the address that the next one took.
async function repeatEmailChanges(db, changes) {
	const hexHash = sql`encode(${HASH_OF_ID}, 'hex')`;
	const users = await db
		.selectFrom('users')
		.select(['id', hexHash.as('hash')])
		.where(hexHash, '=', sql`any(${changes.map(({ hash }) => hash)})`)
		.execute();
	const ids = new Map(users.map(({ hash, id }) => [hash, id]));
	for (const { hash, at, email } of changes.toSorted((a, b) => a.at - b.at))
		if (ids.has(hash)) await setEmail(db, ids.get(hash), { email, at: Number(at) });
}

/**
 * Brings a restored database into line with the log's `lines`. Every session ends, because any of them may have been
 * signed out since the backup. Running it again does no harm.
 */
export async function replayJournal(db, lines) {
	const emailChanges = [];
	for await (const line of lines) {
		const change = EMAIL_CHANGE.exec(line)?.groups;
		if (change) emailChanges.push(change);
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
		.where(HASH_OF_ID, 'in', db.selectFrom('deleted_accounts').select('id_hash'))
		.execute();
	for (const { id } of returned) await db.deleteFrom('users').where('id', '=', id).execute();
	await repeatEmailChanges(db, emailChanges);
	const { numDeletedRows } = await db.deleteFrom('sessions').executeTakeFirst();
	return { accounts: returned.length, sessions: Number(numDeletedRows) };
}
