import { sql } from 'kysely';

export async function up(db) {
	// Her local date when the nightly run last worked out her patterns.
	await sql`alter table users add column patterns_date date`.execute(db);
}
