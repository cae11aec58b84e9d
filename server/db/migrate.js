import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';

/** Brings the schema up to date. Kysely holds a database lock, so processes may start together. */
export async function migrate(db) {
	const migrationFolder = path.join(import.meta.dirname, 'migrations');
	const provider = new FileMigrationProvider({ fs, path, migrationFolder });
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (error) throw error;
}
