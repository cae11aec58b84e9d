import { randomUUID } from 'node:crypto';
import { connect } from '@evenkeel/server/db/connect';
import { sql } from 'kysely';
import { openEmbeddedDatabase } from '../../dev/embedded-database.js';

/** An empty database: on the PostgreSQL server in TEST_DATABASE_URL, with its `url`, or else in memory. */
export async function openTestDatabase() {
	if (!process.env.TEST_DATABASE_URL) return openEmbeddedDatabase();

	const name = `test_${randomUUID().replaceAll('-', '')}`;
	const admin = connect({ connectionString: process.env.TEST_DATABASE_URL });
	await sql`create database ${sql.id(name)}`.execute(admin);
	const url = new URL(name, process.env.TEST_DATABASE_URL).href;
	const db = connect({ connectionString: url });

	async function close() {
		await db.destroy();
		await sql`drop database ${sql.id(name)} with (force)`.execute(admin);
		await admin.destroy();
	}
	return { db, url, close };
}
