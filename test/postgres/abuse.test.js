import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withLockedUser } from '@evenkeel/server/db/users';
import { sql } from 'kysely';
import { episodesUpload, nestedUpload, paddedUpload, symptomsUpload, uploadText } from '../support/abuses.js';
import { eventually } from '../support/eventually.js';
import { askForReport, recentCheckIns } from '../support/paying.js';
import { aCheckIn } from '../support/records.js';
import { countWaitingForLocks, startProduction, surroundings } from './support/production.js';

const DAY = aCheckIn('2026-11-10');

const atOnce = (length, call) => Promise.all(Array.from({ length }, (_, index) => call(index)));

test('six 8 MB uploads of nested lists at once are refused, and the process lives', async (context) => {
	const server = await startProduction(context, await surroundings(context));
	const [her, body] = [await server.signIn(), nestedUpload()];
	for (const { status } of await atOnce(6, () => uploadText(server.url, her, body)))
		assert.equal(status, 413);
	await her.upload({ checkIns: [DAY] });
});

test('uploads stop at her quota, and the export of all that fits in a smaller heap', async (context) => {
	const around = await surroundings(context);
	const her = await (await startProduction(context, around)).signIn();
	const rejected = [];
	for (let batch = 0; batch < 14; batch += 1)
		rejected.push(...(await her.call('POST', '/sync', paddedUpload(batch))).body.rejected);
	assert.match(rejected[0].reason, /limit of 100 MB/);

	const small = await startProduction(context, {
		...around,
		settings: { NODE_OPTIONS: '--max-old-space-size=96' },
	});
	const reply = await fetch(`${small.url}/export`, { headers: { authorization: `Bearer ${her.token}` } });
	assert.equal((await reply.json()).episodes.length, 14_000 - rejected.length);
});

test('symptoms stop at 1,000, and a report on all of them is made', async (context) => {
	const around = await surroundings(context);
	const her = await (await startProduction(context, around)).signIn();
	await sql`update users set plus_expires_at = '2100-01-01'`.execute(around.database.db);
	const replies = await atOnce(20, (batch) => her.call('POST', '/sync', symptomsUpload(batch)));
	assert.equal(replies.flatMap(({ body }) => body.rejected).length, 19_000);
	await her.upload({ checkIns: recentCheckIns(30) });
	assert.equal((await askForReport(her)).body.status, 'ready');
});

test('100 uploads that wait for her lock hold one connection, and others are served', async (context) => {
	const around = await surroundings(context);
	const { db } = around.database;
	const server = await startProduction(context, { ...around, settings: { DATABASE_POOL_SIZE: '2' } });
	const [her, other] = [await server.signIn(), await server.signIn()];
	const episodes = episodesUpload(0).episodes.slice(0, 30);

	const [uploading] = await withLockedUser(db, her.user.id, async () => {
		const uploads = atOnce(100, () => her.call('POST', '/sync', { episodes }));
		const holdsOne = () => eventually(async () => assert.equal(await countWaitingForLocks(db), 1));
		await holdsOne();
		await other.upload({ checkIns: [DAY] });
		await holdsOne();
		return [uploads];
	});
	await uploading;
	assert.equal((await her.download()).episodes.length, episodes.length);
});

test('more locked accounts than there are connections hold up nobody else, and none loses an upload', async (context) => {
	const around = await surroundings(context);
	const { db } = around.database;
	const server = await startProduction(context, { ...around, settings: { DATABASE_POOL_SIZE: '3' } });
	const [other, ...locked] = await atOnce(9, () => server.signIn());
	const uploads = [{ checkIns: [DAY] }, { checkIns: recentCheckIns(30) }];

	const [uploading] = await db.transaction().execute(async (trx) => {
		await trx.selectFrom('users').select('id').where('id', '!=', other.user.id).forUpdate().execute();
		const waiting = atOnce(locked.length, (index) => locked[index].upload(uploads[index % 2]));
		await eventually(async () => assert.ok(await countWaitingForLocks(db)));
		for (const upload of uploads) await other.upload(upload);
		assert.equal(await countWaitingForLocks(db), 1);
		return [waiting];
	});
	await uploading;
});

test('calls that she gives up on leave her turn free', async (context) => {
	const around = await surroundings(context);
	const { db } = around.database;
	const server = await startProduction(context, around);
	const her = await server.signIn();
	const leaving = new AbortController();
	const request = {
		method: 'POST',
		headers: { authorization: `Bearer ${her.token}`, 'content-type': 'application/json' },
		body: JSON.stringify({ checkIns: [DAY] }),
		signal: leaving.signal,
	};

	await withLockedUser(db, her.user.id, async () => {
		const calls = atOnce(10, () => fetch(`${server.url}/sync`, request).catch(() => {}));
		await eventually(async () => assert.equal(await countWaitingForLocks(db), 1));
		leaving.abort();
		await calls;
	});
	await her.upload({ checkIns: [DAY] });
});
