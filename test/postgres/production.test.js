import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { connect } from '@evenkeel/server/db/connect';
import { withLockedUser } from '@evenkeel/server/db/users';
import { sql } from 'kysely';
import { accountAt } from '../support/backend.js';
import { openTestDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { aCheckIn } from '../support/records.js';
import {
	countWaitingForLocks,
	scratchFolder,
	spawnProduction,
	startInbox,
	startProduction,
	surroundings,
} from './support/production.js';

const DAY = aCheckIn('2026-11-10', { note: 'A private note' });

test('without its settings the server refuses to start, and names each one', async () => {
	const run = spawnProduction({ SECRET: 'too-short' });
	assert.equal(await run.exited, 1);
	assert.match(
		run.output,
		/DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*SECRET must be/s,
	);
	assert.doesNotMatch(run.output, /too-short/);
});

test('two processes start together on an empty database, share sessions and log nothing of hers', async (context) => {
	const around = await surroundings(context);
	const [first, second] = await Promise.all([
		startProduction(context, around),
		startProduction(context, around),
	]);
	const her = await first.signIn();
	await her.upload({ checkIns: [DAY] });
	const { checkIns, since } = await accountAt(second.url, her).download();
	assert.deepEqual(checkIns, [DAY]);
	await her.download(since);
	await first.call('GET', `/nowhere?email=${her.email}`);

	assert.deepEqual(await Promise.all([first.stop(), second.stop()]), [0, 0]);
	assert.match(first.output, /"route":"\/sync"/);
	for (const secret of [her.email, her.user.id, her.token, her.refreshToken, DAY.note, since]) {
		assert.ok(!(first.output + second.output).includes(secret));
	}
});

test('a request in flight at shutdown is finished', async (context) => {
	const around = await surroundings(context);
	const { db } = around.database;
	const server = await startProduction(context, around);
	const her = await server.signIn();

	const [uploading, stopping] = await withLockedUser(db, her.user.id, async () => {
		const upload = her.upload({ checkIns: [DAY] });
		await eventually(async () => assert.equal(await countWaitingForLocks(db), 1));
		const exit = server.stop();
		await eventually(() => assert.rejects(server.call('GET', '/health')));
		return [upload, exit];
	});
	await uploading;
	assert.equal(await stopping, 0);
});

test('no code is sent to a mail server that offers no TLS', async (context) => {
	const server = await startProduction(context, await surroundings(context, { withTls: false }));
	const { status, body } = await server.call('POST', '/auth/code', { email: 'her@example.com' });
	assert.deepEqual([status, body.error], [503, 'mail_failed']);
});

test('the server carries on when PostgreSQL and SMTP come back', async (context) => {
	const { database, inbox } = await surroundings(context);
	const server = await startProduction(context, { database, inbox });
	const admin = connect({ connectionString: process.env.TEST_DATABASE_URL });
	context.after(() => admin.destroy());
	const name = new URL(database.url).pathname.slice(1);

	await sql`alter database ${sql.id(name)} allow_connections false`.execute(admin);
	await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${name}`.execute(
		admin,
	);
	assert.equal((await server.call('GET', '/health')).status, 503);
	await sql`alter database ${sql.id(name)} allow_connections true`.execute(admin);
	await eventually(async () => assert.equal((await server.call('GET', '/health')).status, 200));

	await inbox.close();
	assert.equal((await server.call('POST', '/auth/code', { email: 'her@example.com' })).status, 503);
	context.after((await startInbox({ port: inbox.port })).close);
	await (await server.signIn()).upload({ checkIns: [DAY] });
});

test('a backup restores her diary and her session', async (context) => {
	const { database, inbox } = await surroundings(context);
	const her = await (await startProduction(context, { database, inbox })).signIn();
	await her.upload({ checkIns: [DAY] });

	const dump = path.join(scratchFolder, 'evenkeel.dump');
	const restored = await openTestDatabase();
	context.after(restored.close);
	execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, database.url]);
	execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${restored.url}`, dump]);

	const server = await startProduction(context, { database: restored, inbox });
	assert.deepEqual((await accountAt(server.url, her).download()).checkIns, [DAY]);
});
