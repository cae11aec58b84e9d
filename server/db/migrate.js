import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';

/**
 * Brings the schema up to date. Kysely holds a database lock, so processes may start together.
 * A database that a later release has taken further is used as it is.
 */
export async function migrate(db) {
	const migrationFolder = path.join(import.meta.dirname, 'migrations');
	const provider = new FileMigrationProvider({ fs, path, migrationFolder });
	const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
	const isUpToDate = async () => (await migrator.getMigrations()).every(({ executedAt }) => executedAt);

	if (await isUpToDate()) return;
	const { error } = await migrator.migrateToLatest();
	// A later release may have taken the lock first.
	if (error && !(await isUpToDate())) throw error;
}
