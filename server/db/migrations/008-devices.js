import { sql } from 'kysely';

export async function up(db) {
	await sql`alter table sessions
		add column device_name text,
		add column device_kind text,
		add column created_at timestamptz`.execute(db);

	// Kept for good, because a lost phone must clear itself however long it stays switched off.
	await sql`create table cleared_sessions (id_hash bytea primary key)`.execute(db);

	await sql`alter table users add column email_changed_at timestamptz`.execute(db);

	await sql`drop table sign_in_codes`.execute(db);
	await sql`create table sign_in_codes (
		email_hash text not null,
		purpose_hash text not null,
		seed text not null,
		expires_at timestamptz not null,
		primary key (email_hash, purpose_hash)
	)`.execute(db);
}
