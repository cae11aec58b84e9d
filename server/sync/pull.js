import { ENTITIES } from '@evenkeel/core/sync/entities';
import { emailProofOf } from '../account/putBack.js';
import { readPage, recordsOf } from '../db/records.js';
import { presentUser } from '../db/users.js';
import { readCursor, writeCursor } from './cursor.js';

export const PAGE_SIZE = 2000;
const PAGE_BYTES = 2 ** 20;

// Stamps are taken under a lock on her row, so everything up to the stamp on that row is committed.
const recordsUpTo = (db, user, stamp) => recordsOf(db, user.id).where('stamp', '<=', stamp);

/** A first sync reads newest days first, so that Today is usable after one page. */
async function historyPage(db, user, { stamp, position }, size) {
	const records = recordsUpTo(db, user, stamp).$if(Boolean(position), (query) =>
		query.where('position', '<', position),
	);
	const { rows, isFull } = await readPage(db, records, { by: 'position', direction: 'desc', ...size });
	return { rows, next: { stamp, position: isFull ? rows.at(-1).key : undefined } };
}

async function changesPage(db, user, { stamp }, size) {
	if (stamp >= user.stamp) return { rows: [], next: { stamp: user.stamp } };
	const records = recordsUpTo(db, user, user.stamp).where('stamp', '>', stamp);
	const { rows, isFull } = await readPage(db, records, { by: 'stamp', ...size });
	return { rows, next: { stamp: isFull ? rows.at(-1).key : user.stamp } };
}

/** A page of what changed `since` a cursor, as JSON text of about `bytes`. Stored records are passed on unparsed. */
export async function pull(services, user, { since, bytes = PAGE_BYTES }) {
	const cursor = since ? readCursor(since) : { stamp: user.stamp };
	const size = { count: services.pageSize, bytes: Math.min(bytes, PAGE_BYTES) };
	const pageAt = !since || cursor.position ? historyPage : changesPage;
	const { rows, next } = await pageAt(services.db, user, cursor, size);

	const lists = new Map(Object.keys(ENTITIES).map((entity) => [entity, []]));
	for (const { entity, json } of rows) {
		if (!lists.has(entity)) lists.set(entity, []);
		lists.get(entity).push(json);
	}
	const emailProof = await emailProofOf(services, user);
	const header = {
		user: presentUser(user, services.now()),
		since: writeCursor(next),
		more: Boolean(next.position) || next.stamp < user.stamp,
		seen: String(user.stamp),
		serverTime: new Date(services.now()).toISOString(),
		...(emailProof && { emailProof }),
	};
	const fields = [
		...Object.entries(header).map(([name, value]) => `"${name}":${JSON.stringify(value)}`),
		...[...lists].map(([entity, list]) => `"${entity}":[${list.join(',')}]`),
	];
	return `{${fields.join(',')}}`;
}
