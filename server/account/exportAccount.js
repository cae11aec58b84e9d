import { Readable } from 'node:stream';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { backupOpening } from '@evenkeel/core/transfer/backup';
import { pagesOf, recordsOf } from '../db/records.js';
import { presentUser } from '../db/users.js';

async function* listText(db, userId, entity) {
	const live = recordsOf(db, userId).where('entity', '=', entity).where('deleted', '=', false);
	let separator = '';
	for await (const rows of pagesOf(db, live)) {
		yield separator + rows.map(({ json }) => json).join(',\n');
		separator = ',\n';
	}
}

/** Her backup as a stream of JSON text. It is read page by page, so a slow download holds no connection. */
export async function exportAccount({ db, now }, user) {
	const used = await db.selectFrom('record_usage').select('entity').where('user_id', '=', user.id).execute();
	const held = used.map(({ entity }) => entity);

	async function* text() {
		yield backupOpening({ user: presentUser(user, now()), exportedAt: new Date(now()).toISOString() });
		for (const entity of new Set([...Object.keys(ENTITIES), ...held])) {
			yield `,\n"${entity}":[\n`;
			if (held.includes(entity)) yield* listText(db, user.id, entity);
			yield '\n]';
		}
		yield '\n}\n';
	}
	return Readable.from(text(), { objectMode: false });
}
