import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { createPgConfig } from '@electric-sql/pglite/node-postgres';
import { connect } from '@evenkeel/server/db/connect';
import lockfile from 'proper-lockfile';

// A second process on one PGlite folder loses rows silently. The retries outlast the lock of a killed run.
async function lockFolder(folder) {
	mkdirSync(folder, { recursive: true });
	const options = {
		lockfilePath: path.join(folder, 'lock'),
		stale: 10_000,
		retries: { retries: 12, factor: 1 },
	};
	return lockfile.lock(folder, options).catch((cause) => {
		throw new Error(`Another Evenkeel is using ${folder}. Stop it, or set DATA_DIR to another folder.`, {
			cause,
		});
	});
}

// PGlite cannot open a folder that it was killed while making, so the folder gets its name only once it is whole.
async function filesIn(folder) {
	const files = path.join(folder, 'postgres');
	if (existsSync(files)) return files;
	const unfinished = `${files}.unfinished`;
	rmSync(unfinished, { recursive: true, force: true });
	await (await PGlite.create(unfinished)).close();
	renameSync(unfinished, files);
	return files;
}

/** PostgreSQL inside this process: in `folder`, or in memory without one. `options` are PGlite's. */
export async function openEmbeddedDatabase(folder, options) {
	const unlock = folder ? await lockFolder(folder) : null;
	const pglite = await PGlite.create({ dataDir: folder && (await filesIn(folder)), ...options });
	const db = connect({ ...createPgConfig(pglite), max: 1, idleTimeoutMillis: 0 });

	async function close() {
		await db.destroy();
		await pglite.close();
		await unlock?.();
	}
	return { db, close };
}
