import { sql } from 'kysely';

export async function up(db) {
	// Only hashes, tied to no account, so that a payment stays spent after its account is deleted.
	await sql`create table spent_payments (payment_hash text primary key)`.execute(db);

	await sql`create table store_purchases (
		user_id uuid not null references users on delete cascade,
		id text not null,
		payment_hash text unique,
		check_at timestamptz,
		primary key (user_id, id)
	)`.execute(db);
	await sql`create index store_purchases_due on store_purchases (check_at)`.execute(db);

	await sql`create table pending_reports (
		user_id uuid not null references users on delete cascade,
		id text not null,
		deadline timestamptz not null,
		primary key (user_id, id)
	)`.execute(db);
}
