import { sql } from 'kysely';
import { Refusal } from '../http/refusal.js';
import { rowsOf } from './rowsOf.js';
import { sharedStatement } from './sharedStatement.js';

// Sorts after every date, so that a first sync, which reads backwards, starts with undated records.
const UNDATED = 'undated';

const LIST_MEGABYTES = 16;
const PAGE = { by: 'position', count: 2000, bytes: 512 * 1024 };

// Stamps are microseconds that only ever rise for one user. JSON text has no line breaks, so they part the bodies.
// A row that another transaction holds is passed over, so that nobody who shares the statement waits for it.
const raiseAndWrite = sharedStatement(`with raised as (
		update users
		set stamp = greatest(stamp, asked.now) + asked.count, profile = coalesce(asked.profile, users.profile)
		from unnest($1::uuid[], $2::bigint[], $3::integer[], $4::json[], $5::bigint[], $6::json[], $7::text[])
			with ordinality as asked (id, now, count, profile, if_stamp, keys, bodies, call)
		where users.id = asked.id and stamp = coalesce(if_stamp, stamp)
			and users.id = any(array(select id from users where id = any($1) for no key update skip locked))
		returning call, users.id, stamp, count, keys, bodies
	), written as (
		insert into records (user_id, entity, id, stamp, position, body)
		select raised.id, entity, given.id, stamp - count + place, position, body
		from raised, rows from (
			json_to_recordset(keys) as (entity text, id text, position text),
			unnest(string_to_array(bodies, chr(10))::json[])
		) with ordinality as given (entity, id, position, body, place)
		on conflict (user_id, entity, id)
		do update set stamp = excluded.stamp, position = excluded.position, body = excluded.body
	), remembered as (
		insert into stamps (user_id, stamp) select id, stamp from raised
	)
	select call, stamp from raised`);

const keyOf = ({ entity, record: { id, date } }) => ({
	entity,
	id,
	position: `${date ?? UNDATED}|${entity}|${id}`,
});

async function write(db, userId, entries, now, { profile, ifStamp } = {}) {
	const [written] = await raiseAndWrite(db, [
		userId,
		now * 1000,
		Math.max(entries.length, 1),
		JSON.stringify(profile),
		ifStamp,
		JSON.stringify(entries.map(keyOf)),
		entries.map(({ record, json }) => json ?? JSON.stringify(record)).join('\n'),
	]);
	return written?.stamp;
}

/**
 * Stores `{ entity, record }` pairs, each at most once, and any new `profile`, which puts them in her next pull.
 * A pair may bring its record's `json`.
 * Call it inside `withLockedUser`, or give `ifStamp`: it then writes only if her row is free and still has that stamp.
 * @returns {Promise<number | undefined>} her new stamp, if anything was written
 */
export const writeRecords = async (db, userId, entries, now, options) =>
	entries.length > 0 || options?.profile ? write(db, userId, entries, now, options) : undefined;

/** Raises her stamp, for a change that has no record. */
export const takeStamp = (trx, userId, now) => write(trx, userId, [], now);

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

export const recordsOf = (db, userId) => db.selectFrom('records').where('user_id', '=', userId);

/**
 * The first of some `records` by `position` or `stamp`: up to `count`, ending with the one that reaches `bytes`.
 * Each row has its `entity`, its `json` as text, and as `key` the value that it was sorted by.
 */
export async function readPage(db, records, { by, direction = 'asc', count, bytes }) {
	const total = sql`sum(bytes) over (order by ${sql.ref(by)} ${sql.raw(direction)} rows unbounded preceding)`;
	const sized = records
		.select(['entity', 'body', 'bytes', `${by} as key`, total.as('total')])
		.orderBy(by, direction)
		.$if(Boolean(count), (query) => query.limit(count));
	const rows = await db
		.selectFrom(sized.as('sized'))
		.select(['entity', 'key', 'total', sql`body::text`.as('json')])
		.where(sql`total - bytes`, '<', bytes)
		.orderBy('key', direction)
		.execute();
	return { rows, isFull: rows.length === count || rows.at(-1)?.total >= bytes };
}

/** All of some `records`, as the rows of one page after another. No connection is held between pages. */
export async function* pagesOf(db, records) {
	for (let after = ''; ;) {
		const { rows, isFull } = await readPage(db, records.where('position', '>', after), PAGE);
		if (rows.length > 0) yield rows;
		if (!isFull) return;
		after = rows.at(-1).key;
	}
}

/** Her live records of one entity, oldest first: all of them, or those dated within `range`. */
export async function listRecords(db, userId, entity, range) {
	const records = recordsOf(db, userId)
		.where('entity', '=', entity)
		.where('deleted', '=', false)
		.$if(Boolean(range), (query) =>
			query.where('position', '>', range.from).where('position', '<', `${range.to}~`),
		);
	const { rows, isFull } = await readPage(db, records, { by: 'position', bytes: LIST_MEGABYTES * 2 ** 20 });
	if (isFull) {
		const message = `These days hold over ${LIST_MEGABYTES} MB of entries, which is more than can be read at once.`;
		throw new Refusal(422, 'too_much_data', message);
	}
	return rows.map(({ json }) => JSON.parse(json));
}
