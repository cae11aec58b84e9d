import { rowsOf } from './rowsOf.js';

// Sorts after every date, so that a first sync, which reads backwards, starts with undated records.
const UNDATED = 'undated';

/** Raises her stamp by at least `count`, and returns it. Stamps are microseconds that only ever rise for one user. */
export async function takeStamps(trx, userId, count, now) {
	const [{ stamp }] = await rowsOf(
		trx,
		`with raised as (update users set stamp = greatest(stamp, $2) + $3 where id = $1 returning id, stamp)
		insert into stamps (user_id, stamp) select id, stamp from raised returning stamp`,
		[userId, now * 1000, count],
	);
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

	const rows = entries.map(({ entity, record }, index) => [
		entity,
		record.id,
		last - entries.length + 1 + index,
		`${record.date ?? UNDATED}|${entity}|${record.id}`,
		JSON.stringify(record),
	]);
	const columns = rows[0].map((_, column) => rows.map((row) => row[column]));
	await rowsOf(
		trx,
		`insert into records (user_id, entity, id, stamp, position, body)
		select $1::uuid, * from unnest($2::text[], $3::text[], $4::bigint[], $5::text[], $6::json[])
		on conflict (user_id, entity, id) do update set stamp = excluded.stamp, position = excluded.position,
			body = excluded.body`,
		[userId, ...columns],
	);
	return last;
}

/** Her records with these ids, tombstones included. */
export async function findRecords(db, userId, entity, ids) {
	if (ids.length === 0) return [];
	const rows = await rowsOf(
		db,
		'select body from records where user_id = $1 and entity = $2 and id = any($3)',
		[userId, entity, ids],
	);
	return rows.map(({ body }) => body);
}

/** Her live records of one entity, oldest first: all of them, or those dated within `range`. */
export async function listRecords(db, userId, entity, range) {
	const rows = await db
		.selectFrom('records')
		.select('body')
		.where('user_id', '=', userId)
		.where('entity', '=', entity)
		.$if(Boolean(range), (query) =>
			query.where('position', '>', range.from).where('position', '<', `${range.to}~`),
		)
		.orderBy('position')
		.execute();
	return rows.map(({ body }) => body).filter(({ deleted }) => !deleted);
}
