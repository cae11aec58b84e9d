import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { describe, test } from 'node:test';
import { connect } from '@evenkeel/server/db/connect';
import { TIME_LIMITS } from '@evenkeel/server/db/timeLimits';
import { withLockedUser } from '@evenkeel/server/db/users';
import { sql } from 'kysely';
import pg from 'pg';
import { inProject } from '../../dev/paths.js';
import { episodesUpload } from '../support/abuses.js';
import { accountAt } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { aCheckIn } from '../support/records.js';
import { countWaitingForLocks, startInbox, startProduction, surroundings } from './support/production.js';

const UPLOAD = { checkIns: [aCheckIn('2026-11-10')] };

/** A PostgreSQL server that no other test uses, so that it can be frozen. */
async function startOwnPostgres(context) {
	const holder = spawn(inProject('test/with-postgres'), ['sh', '-c', 'echo "$TEST_DATABASE_URL"; cat'], {
		env: { PATH: process.env.PATH },
	});
	const [url] = await once(createInterface(holder.stdout), 'line');
	let frozen = [];

	async function freeze() {
		const db = connect({ connectionString: url });
		const { rows } = await sql`select split_part(pg_read_file('postmaster.pid'), chr(10), 1)::integer as pid
			union all select pid from pg_stat_activity where application_name = ${TIME_LIMITS.application_name}`.execute(
			db,
		);
		await db.destroy();
		frozen = rows;
		for (const { pid } of frozen) process.kill(pid, 'SIGSTOP');
	}

	function thaw() {
		for (const { pid } of frozen.splice(0)) process.kill(pid, 'SIGCONT');
	}

	context.after(() => {
		thaw();
		holder.stdin.end();
		return once(holder, 'exit');
	});
	return { url, freeze, thaw };
}

// Each spends its time waiting for a time-out.
describe('when something freezes', { concurrency: true }, () => {
	test('a process that stops inside her upload fails only her calls, and not for long', async (context) => {
		const around = await surroundings(context);
		const { db } = around.database;
		const [first, second] = [await startProduction(context, around), await startProduction(context, around)];
		const [her, other] = [await second.signIn(), await second.signIn()];

		await withLockedUser(db, her.user.id, async () => {
			accountAt(first.url, her)
				.call('POST', '/sync', episodesUpload(0))
				.catch(() => {});
			await eventually(async () => assert.equal(await countWaitingForLocks(db), 1));
			first.child.kill('SIGSTOP');
		});
		const retries = Promise.all(Array.from({ length: 15 }, () => her.call('POST', '/sync', UPLOAD)));
		await eventually(async () => assert.ok(await countWaitingForLocks(db)));
		await other.upload(UPLOAD);

		const outcomes = new Set((await retries).map(({ body }) => body.error ?? 'stored'));
		outcomes.delete('busy');
		assert.deepEqual([...outcomes], ['stored']);
		first.child.kill('SIGCONT');
		await eventually(() => accountAt(first.url, her).upload(UPLOAD));
	});

	test('a process that stops half-way through a statement loses her lock too', async (context) => {
		const around = await surroundings(context);
		const her = await (await startProduction(context, around)).signIn();
		const client = new pg.Client({ connectionString: around.database.url, ...TIME_LIMITS });
		client.on('error', () => {});
		await client.connect();
		await client.query('begin; select from users for update');
		client.connection.parse({ text: 'select 1' });
		await eventually(() => her.upload(UPLOAD), 8);
	});

	test('while PostgreSQL is stopped, /health says so, and SIGTERM still ends the server', async (context) => {
		const [database, inbox] = await Promise.all([startOwnPostgres(context), startInbox()]);
		context.after(inbox.close);
		const server = await startProduction(context, { database, inbox });
		const healthIs = async (status) => assert.equal((await server.call('GET', '/health')).status, status);

		for (let time = 0; time < 2; time += 1) {
			database.thaw();
			await eventually(() => healthIs(200));
			await database.freeze();
			await healthIs(503);
		}
		assert.equal(await server.stop(), 1);
	});
});
