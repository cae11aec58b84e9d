import { ENTITIES } from '@evenkeel/core/sync/entities';
import { sql } from 'kysely';
import { presentUser } from '../db/users.js';
import { readCursor, writeCursor } from './cursor.js';

export const PAGE_SIZE = 2000;

// Stamps are taken under a lock on her row, so everything up to the stamp on that row is committed.
const recordsUpTo = ({ db, pageSize }, user, stamp) =>
	db
		.selectFrom('records')
		.select(['entity', sql`body::text`.as('json')])
		.where('user_id', '=', user.id)
		.where('stamp', '<=', stamp)
		.limit(pageSize);

/** A first sync reads newest days first, so that Today is usable after one page. */
async function historyPage(services, user, { stamp, position }) {
	const rows = await recordsUpTo(services, user, stamp)
		.select('position')
		.$if(Boolean(position), (query) => query.where('position', '<', position))
		.orderBy('position', 'desc')
		.execute();
	const isFull = rows.length === services.pageSize;
	return { rows, next: { stamp, position: isFull ? rows.at(-1).position : undefined } };
}

async function changesPage(services, user, { stamp }) {
	const rows = await recordsUpTo(services, user, user.stamp)
		.select('stamp')
		.where('stamp', '>', stamp)
		.orderBy('stamp')
		.execute();
	return { rows, next: { stamp: rows.length === services.pageSize ? rows.at(-1).stamp : user.stamp } };
}

/** One page of what changed since a cursor, as JSON text. Stored records are passed on unparsed. */
export async function pull(services, user, since) {
	const cursor = since ? readCursor(since) : { stamp: user.stamp };
	const readPage = !since || cursor.position ? historyPage : changesPage;
	const { rows, next } = await readPage(services, user, cursor);

	const lists = new Map(Object.keys(ENTITIES).map((entity) => [entity, []]));
	for (const { entity, json } of rows) {
		if (!lists.has(entity)) lists.set(entity, []);
		lists.get(entity).push(json);
	}
	const header = {
		user: presentUser(user, services.now()),
		since: writeCursor(next),
		more: Boolean(next.position) || next.stamp < user.stamp,
		seen: String(user.stamp),
		serverTime: new Date(services.now()).toISOString(),
	};
	const fields = [
		...Object.entries(header).map(([name, value]) => `"${name}":${JSON.stringify(value)}`),
		...[...lists].map(([entity, list]) => `"${entity}":[${list.join(',')}]`),
	];
	return `{${fields.join(',')}}`;
}
