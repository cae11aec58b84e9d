import { sql } from 'kysely';

// Sorts after every date, so that a first sync, which reads backwards, starts with undated records.
const UNDATED = 'undated';

/** What names a record among all of hers. */
export const recordKey = (entity, id) => `${entity}|${id}`;

/** Raises her stamp by at least `count`, and returns it. Stamps are microseconds that only ever rise for one user. */
export async function takeStamps(trx, userId, count, now) {
	const { stamp } = await trx
		.with('raised', (query) =>
			query
				.updateTable('users')
				.set({ stamp: sql`greatest(stamp, ${now * 1000}) + ${count}` })
				.where('id', '=', userId)
				.returning(['id', 'stamp']),
		)
		.insertInto('stamps')
		.columns(['user_id', 'stamp'])
		.expression((query) => query.selectFrom('raised').select(['id', 'stamp']))
		.returning('stamp')
		.executeTakeFirstOrThrow();
	return stamp;
}

/**
 * Stores `{ entity, record }` pairs under fresh stamps, which puts them in her next pull.
 * Call it inside `withLockedUser`, with each record at most once.
 * @returns {Promise<number | undefined>} her new stamp, if anything was written
 */
export async function writeRecords(trx, userId, entries, now) {
	if (entries.length === 0) return undefined;
	const last = await takeStamps(trx, userId, entries.length, now);

	const rows = entries.map(({ entity, record, settledNotes }, index) => ({
		user_id: userId,
		entity,
		id: record.id,
		stamp: last - entries.length + 1 + index,
		position: `${record.date ?? UNDATED}|${recordKey(entity, record.id)}`,
		body: JSON.stringify(record),
		settled_notes: settledNotes ? JSON.stringify(settledNotes) : null,
	}));
	await trx
		.insertInto('records')
		.values(rows)
		.onConflict((conflict) =>
			conflict.columns(['user_id', 'entity', 'id']).doUpdateSet({
				stamp: sql`excluded.stamp`,
				position: sql`excluded.position`,
				body: sql`excluded.body`,
				settled_notes: sql`excluded.settled_notes`,
			}),
		)
		.execute();
	return last;
}

const bodiesOf = (db, userId, entity) =>
	db.selectFrom('records').select('body').where('user_id', '=', userId).where('entity', '=', entity);

/** What `writeRecords` stored under these ids. */
export async function findEntries(db, userId, entity, ids) {
	if (ids.length === 0) return [];
	const rows = await bodiesOf(db, userId, entity).select('settled_notes').where('id', 'in', ids).execute();
	return rows.map((row) => ({ entity, record: row.body, settledNotes: row.settled_notes }));
}

/** Her records with these ids, tombstones included. */
export async function findRecords(db, userId, entity, ids) {
	return (await findEntries(db, userId, entity, ids)).map(({ record }) => record);
}

/** Her live records of one entity, oldest first: all of them, or those dated within `range`. */
export async function listRecords(db, userId, entity, range) {
	const rows = await bodiesOf(db, userId, entity)
		.$if(Boolean(range), (query) =>
			query.where('position', '>', range.from).where('position', '<', `${range.to}~`),
		)
		.orderBy('position')
		.execute();
	return rows.map(({ body }) => body).filter(({ deleted }) => !deleted);
}
