import { backupText } from '@evenkeel/core/transfer/backup';
import { sql } from 'kysely';
import { presentUser } from '../db/users.js';

/** Her backup as JSON text. One query reads it all, so it shows a single moment. */
export async function exportAccount({ db, now }, user) {
	const rows = await db
		.selectFrom('records')
		.select(['entity', sql`string_agg(body::text, ${',\n'} order by position)`.as('json')])
		.where('user_id', '=', user.id)
		// PostgreSQL's JSON operators fail on a note that holds \u0000. A tombstone always ends this way.
		.where(sql`body::text`, 'not like', '%"deleted":true}')
		.groupBy('entity')
		.execute();
	return backupText(
		{ user: presentUser(user, now()), exportedAt: new Date(now()).toISOString() },
		Object.fromEntries(rows.map(({ entity, json }) => [entity, [json]])),
	);
}
