import { sql } from 'kysely';

export async function up(db) {
	await sql`create table users (
		id uuid primary key,
		email text not null unique,
		created_at timestamptz not null,
		profile json not null,
		plus_expires_at timestamptz,
		report_credits integer not null default 0 check (report_credits >= 0),
		stamp bigint not null default 0
	)`.execute(db);

	// Phones erase themselves only for an account listed here, never for one that a restored backup merely lacks.
	await sql`create table deleted_accounts (id_hash bytea primary key)`.execute(db);
	await sql`create function remember_deletion() returns trigger language plpgsql as $$
		begin
			insert into deleted_accounts values (sha256(uuid_send(old.id))) on conflict do nothing;
			return null;
		end
	$$`.execute(db);
	await sql`create trigger remember_deletion after delete on users
		for each row execute function remember_deletion()`.execute(db);

	await sql`create table sessions (
		user_id uuid not null references users on delete cascade,
		id uuid not null,
		secret_hash text not null,
		expires_at timestamptz not null,
		primary key (user_id, id)
	)`.execute(db);

	await sql`create table sign_in_codes (
		email_hash text primary key,
		code_hash text not null,
		attempts integer not null,
		expires_at timestamptz not null
	)`.execute(db);

	await sql`create table rate_limits (
		subject_hash text not null,
		name text not null,
		count integer not null,
		expires_at timestamptz not null,
		primary key (subject_hash, name)
	)`.execute(db);
}
