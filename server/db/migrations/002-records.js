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
		settled_notes json,
		primary key (user_id, entity, id)
	)`.execute(db);
	await sql`create index records_by_stamp on records (user_id, stamp)`.execute(db);
	await sql`create index records_by_position on records (user_id, position)`.execute(db);

	// Every stamp that her row has held. One that is missing here was lost with a restored backup.
	await sql`create table stamps (
		user_id uuid not null references users on delete cascade,
		stamp bigint not null,
		primary key (user_id, stamp)
	)`.execute(db);
}
