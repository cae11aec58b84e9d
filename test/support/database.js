import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { connect } from '@evenkeel/server/db/connect';
import { sql } from 'kysely';
import { openEmbeddedDatabase } from '../../dev/embedded-database.js';
import { inProject } from '../../dev/paths.js';

// Under node_modules, so that installing another PGlite discards it.
const EMPTY_CLUSTER = inProject('node_modules/.cache/evenkeel/empty-cluster.tar');

/** Making a cluster takes four times as long as loading one, so the test files share the first that is made. */
const emptyCluster = () =>
	readFile(EMPTY_CLUSTER).catch(async () => {
		const pglite = await PGlite.create();
		const bytes = Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer());
		await pglite.close();
		await mkdir(path.dirname(EMPTY_CLUSTER), { recursive: true });
		const unfinished = `${EMPTY_CLUSTER}.${randomUUID()}`;
		await writeFile(unfinished, bytes);
		await rename(unfinished, EMPTY_CLUSTER);
		return bytes;
	});

// A loaded cluster starts by recovering, and the timer that logs its progress would keep the process alive.
const START_PARAMS = [...PGlite.defaultStartParams, '-c', 'log_startup_progress_interval=0'];

const openInMemory = async () =>
	openEmbeddedDatabase(undefined, {
		loadDataDir: new Blob([await emptyCluster()]),
		startParams: START_PARAMS,
	});

/** An empty database: on the PostgreSQL server in TEST_DATABASE_URL, with its `url`, or else in memory. */
export async function openTestDatabase() {
	if (!process.env.TEST_DATABASE_URL) return openInMemory();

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
