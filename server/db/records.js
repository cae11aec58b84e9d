import { sql } from 'kysely';

// Sorts after every date, so that a first sync, which reads backwards, starts with undated records.
const UNDATED = 'undated';

/** What names a record among all of hers. */
export const recordKey = (entity, id) => `${entity}|${id}`;

/**
 * Stores `{ entity, record }` pairs under fresh stamps, which puts them in her next pull.
 * Call it inside `withLockedUser`, with each record at most once.
 */
export async function writeRecords(trx, userId, entries, now) {
	if (entries.length === 0) return;
	// Stamps are microseconds that only ever rise for one user.
	const { stamp: last } = await trx
		.updateTable('users')
		.set({ stamp: sql`greatest(stamp, ${now * 1000}) + ${entries.length}` })
		.where('id', '=', userId)
		.returning('stamp')
		.executeTakeFirstOrThrow();

	const rows = entries.map(({ entity, record }, index) => ({
		user_id: userId,
		entity,
		id: record.id,
		stamp: last - entries.length + 1 + index,
		position: `${record.date ?? UNDATED}|${recordKey(entity, record.id)}`,
		body: JSON.stringify(record),
	}));
	await trx
		.insertInto('records')
		.values(rows)
		.onConflict((conflict) =>
			conflict.columns(['user_id', 'entity', 'id']).doUpdateSet({
				stamp: sql`excluded.stamp`,
				position: sql`excluded.position`,
				body: sql`excluded.body`,
			}),
		)
		.execute();
}

const bodiesOf = (db, userId, entity) =>
	db.selectFrom('records').select('body').where('user_id', '=', userId).where('entity', '=', entity);

/** Her records with these ids, tombstones included. */
export async function findRecords(db, userId, entity, ids) {
	const rows = await bodiesOf(db, userId, entity).where('id', 'in', ids).execute();
	return rows.map(({ body }) => body);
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
