import { sql } from 'kysely';

export async function up(db) {
	// `json` keeps the text as written, so a pull sends it on without parsing it.
	await sql`create table records (
		user_id uuid not null references users on delete cascade,
		entity text not null,
		id text not null,
		stamp bigint not null,
		position text collate "C" not null,
		body json not null,
		primary key (user_id, entity, id)
	)`.execute(db);
	await sql`create index records_by_stamp on records (user_id, stamp)`.execute(db);
	await sql`create index records_by_position on records (user_id, position)`.execute(db);
}
