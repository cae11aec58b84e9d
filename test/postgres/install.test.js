import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { inProject } from '../../dev/paths.js';
import { askForReport, recentCheckIns } from '../support/paying.js';
import { scratchFolder, startProduction, surroundings } from './support/production.js';

// As in docs/production.md. `--engine-strict` also fails on a package that asks for a later Node.
const FILES = ['package.json', 'package-lock.json', '.npmrc', 'core', 'server'];
const INSTALL = 'ci --workspace server --omit=dev --ignore-scripts --engine-strict --prefer-offline';

test('the server installs alone, makes a report, and stops when npm is sent SIGTERM', async (context) => {
	const folder = path.join(scratchFolder, 'alone');
	for (const name of FILES) cpSync(inProject(name), path.join(folder, name), { recursive: true });
	execFileSync('npm', [...INSTALL.split(' '), '--prefix', folder], { cwd: folder, stdio: 'pipe' });
	for (const name of ['expo', 'react', '@electric-sql/pglite'])
		assert.ok(!existsSync(path.join(folder, 'node_modules', name)), name);

	const around = await surroundings(context);
	const server = await startProduction(context, {
		...around,
		command: ['npm', '--prefix', folder, '--no-update-notifier', 'run', 'server'],
		settings: { PATH: process.env.PATH },
	});
	const her = await server.signIn();
	await sql`update users set plus_expires_at = '2100-01-01'`.execute(around.database.db);
	await her.upload({ checkIns: recentCheckIns(7) });
	assert.equal((await askForReport(her)).body.status, 'ready');
	assert.equal((await her.call('POST', '/chat', { message: 'What helps hot flashes?' })).status, 200);

	assert.equal(await server.stop(), 0);
	await assert.rejects(server.call('GET', '/health'));
});
