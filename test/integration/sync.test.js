import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { addDays, DAY_MS } from '@evenkeel/core/dates';
import { writeRecords } from '@evenkeel/server/db/records';
import { withLockedUser } from '@evenkeel/server/db/users';
import { runNightly } from '@evenkeel/server/patterns/nightly';
import { STAMPS_KEPT } from '@evenkeel/server/sync/history';
import { sql } from 'kysely';
import { selectRecords } from '@/store/selectRecords';
import { symptomsUpload } from '../support/abuses.js';
import { newEmail } from '../support/backend.js';
import { aCheckIn, anEpisode, aSymptom } from '../support/records.js';
import { lose, startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const YEARS_MS = 2000 * DAY_MS;
const server = await startSyncServer();
after(server.close);

for (const isLost of [false, true]) {
	test(`an edit made during an upload stays queued when the reply is ${isLost ? 'lost' : 'delivered'}`, async () => {
		const [phone, other] = await startTwoPhones(server);
		await phone.checkIn({ mood: 2 });
		phone.beforeReplyTo('post', () => phone.checkIn({ mood: 4 }).then(isLost ? lose : null));
		if (isLost) await assert.rejects(phone.sync(), { code: 'unreachable' });
		await syncInTurn(phone, other);
		for (const each of [phone, other]) assert.deepEqual(await each.valuesOf('checkIns', 'mood'), [4]);
	});
}

test('syncing her own check-in leaves screens the record that they hold', async () => {
	const [phone] = await startTwoPhones(server);
	const day = { from: '2026-11-10', to: '2026-11-10' };
	await phone.diary.load('checkIns', day);
	await phone.checkIn({ mood: 2 }, day.to);
	const select = selectRecords('checkIns', day);
	const shown = select(phone.diary.state.getState());

	await phone.sync();
	assert.deepEqual(await phone.diary.outbox.list(), []);
	assert.equal(shown.records.length, 1);
	assert.equal(select(phone.diary.state.getState()), shown);
});

test('three offline check-ins survive a forced sign-out, and another account never gets them', async () => {
	const [phone, other] = await startTwoPhones(server);
	const dates = ['2026-11-08', '2026-11-09', '2026-11-10'];
	for (const date of dates) await phone.checkIn({}, date);
	server.clock.pass(200 * DAY_MS);
	await assert.rejects(phone.sync(), { status: 401 });
	assert.equal(phone.endedBy, 'signed_out');

	await phone.signIn(newEmail()).then(phone.sync);
	assert.deepEqual(await phone.diary.read('checkIns'), []);

	for (const each of [phone, other]) await each.signIn().then(each.sync);
	assert.deepEqual(await other.valuesOf('checkIns', 'date'), dates);
});

test('a lost refresh does not sign her out, and calls that expire together share one', async () => {
	const [phone] = await startTwoPhones(server);
	server.clock.pass(61 * MINUTE_MS);
	phone.beforeReplyTo('post', lose);
	await assert.rejects(phone.sync(), { code: 'unreachable' });

	const urls = [];
	phone.network.request = ({ url }) => urls.push(url);
	await Promise.all([1, 2, 3].map(() => phone.client({ url: '/sync' })));
	assert.deepEqual([urls.filter((url) => url !== '/sync'), phone.endedBy], [['/auth/refresh'], null]);
});

for (const [name, skew] of [
	['slow', -YEARS_MS],
	['fast', YEARS_MS],
]) {
	test(`a phone that is years ${name} wins when it wrote last, and loses when it wrote first`, async () => {
		const [right, wrong] = await startTwoPhones(server, { skew });
		for (const [first, last, early, late] of [
			[right, wrong, 1, 2],
			[wrong, right, 4, 5],
		]) {
			await first.checkIn({ mood: early });
			await last.checkIn({ mood: late });
			await syncInTurn(last, first, last);
			for (const phone of [first, last]) assert.deepEqual(await phone.valuesOf('checkIns', 'mood'), [late]);
		}
	});
}

test('a clock that jumps years ahead while offline does not beat what is written after it syncs', async () => {
	const [right, wrong] = await startTwoPhones(server);
	wrong.skew = YEARS_MS;
	await wrong.checkIn({ mood: 1 }).then(wrong.sync);
	await right.checkIn({ mood: 5 });
	await syncInTurn(right, wrong);
	assert.deepEqual(await wrong.valuesOf('checkIns', 'mood'), [5]);
});

test("a phone's first time zone, written later, leaves another phone's onboarding whole", async () => {
	const [phone, tablet] = await startTwoPhones(server);
	await phone.diary.updateProfile({ stage: 'menopause', hasPeriods: false, timezone: 'Europe/London' });
	server.clock.pass(MINUTE_MS);
	await tablet.diary.updateProfile({ timezone: 'Europe/Paris' });
	await syncInTurn(tablet, phone, tablet);

	for (const { diary } of [phone, tablet]) {
		const [{ stage, hasPeriods, timezone }] = await diary.read('user');
		assert.deepEqual([stage, hasPeriods, timezone], ['menopause', false, 'Europe/Paris']);
	}
});

test('no pull in flight, late reply or restored backup undoes a newer plan or report', async () => {
	const [phone] = await startTwoPhones(server);
	const [user] = await phone.diary.read('user');
	const pending = { id: 'one', date: '2026-11-10', status: 'pending', updatedAt: '2026-11-10T10:00:00.000Z' };
	const ready = { ...pending, status: 'ready', updatedAt: '2026-11-10T10:00:01.000Z' };
	const storeOnServer = (record, credits) =>
		withLockedUser(server.db, user.id, async (trx) => {
			await trx.updateTable('users').set({ report_credits: credits }).where('id', '=', user.id).execute();
			await writeRecords(trx, user.id, [{ entity: 'reports', record }], server.clock.now());
		});

	await storeOnServer(pending, 0);
	phone.beforeReplyTo('get', async () => {
		await storeOnServer(ready, 1);
		await phone.diary.receive({ user: { ...user, reportCredits: 1 }, reports: [ready] });
	});
	await phone.sync();
	assert.deepEqual(await phone.valuesOf('user', 'reportCredits'), [1]);

	await phone.diary.receive({ reports: [pending] });
	await storeOnServer(pending, 0).then(phone.sync);
	assert.deepEqual(await phone.diary.read('reports'), [ready]);
});

test('a refused record holds up no other, keeps its reason, and goes through on a later try', async () => {
	const [phone, other] = await startTwoPhones(server);
	const future = new Date(server.clock.now() + 3 * DAY_MS).toISOString().slice(0, 10);
	for (const date of [future, '2026-11-10']) await phone.checkIn({}, date);
	await syncInTurn(phone, other);
	const refused = await phone.diary.outbox.list();
	assert.match(refused[0].unsynced.refusal, /dated in the future/);
	assert.deepEqual(await other.valuesOf('checkIns', 'date'), ['2026-11-10']);

	server.clock.pass(3 * DAY_MS);
	await phone.diary.outbox.retry(refused);
	await syncInTurn(phone, other);
	assert.deepEqual(await other.valuesOf('checkIns', 'date'), ['2026-11-10', future]);
});

test("discarding a refused change brings back the server's version", async () => {
	const [phone] = await startTwoPhones(server);
	const [episode] = await phone.diary.save('episodes', [anEpisode('2026-11-10T03:00Z')]);
	await phone.sync();
	await phone.diary.update('episodes', episode, { date: '2026-11-09' }).then(phone.sync);

	await phone.diary.discard(await phone.diary.outbox.list()).then(phone.sync);
	assert.deepEqual([await phone.diary.read('episodes'), await phone.diary.outbox.list()], [[episode], []]);
});

test('a backlog too large for one request goes up in several', async () => {
	const [phone, other] = await startTwoPhones(server);
	const tracked = Array.from({ length: 200 }, (_, index) => String(index).padEnd(80, '熱'));
	const checkIns = Array.from({ length: 200 }, (_, index) =>
		aCheckIn(addDays('2026-01-01', index), { tracked }),
	);
	await phone.diary.save('checkIns', checkIns);
	await syncInTurn(phone, other);
	assert.equal((await other.diary.read('checkIns')).length, 200);
});

test('a year of entries goes up and comes down at 40 kbit/s', async () => {
	const BYTES_PER_MS = 5;
	async function adapter(request) {
		const response = await server.adapter(request);
		const bytes = Buffer.byteLength(request.data ?? '') + gzipSync(response.data, { level: 2 }).length;
		server.clock.pass(Math.ceil(bytes / BYTES_PER_MS));
		return bytes / BYTES_PER_MS > request.timeout ? lose() : response;
	}
	const [phone, other] = await startTwoPhones({ ...server, adapter });
	const episodes = Array.from({ length: 3650 }, (_, index) =>
		anEpisode(`${addDays('2025-01-01', index % 365)}T03:00Z`, { id: crypto.randomUUID() }),
	);
	await phone.diary.save('episodes', episodes);
	await syncInTurn(phone, other);
	assert.equal((await other.diary.read('episodes')).length, episodes.length);
});

test('what a full account refuses stays on the phone, and goes up once she deletes something', async () => {
	const [phone, other] = await startTwoPhones(server);
	const upload = symptomsUpload(0);
	await other.client({ method: 'POST', url: '/sync', data: upload });
	await phone.diary.save('symptomDefs', [aSymptom('Itch')]).then(phone.sync);
	const [{ record, unsynced }] = await phone.diary.outbox.list();
	assert.equal(record.name, 'Itch');
	assert.match(unsynced.refusal, /make room/);

	await phone.diary.remove('symptomDefs', [upload.symptomDefs[0]]);
	await syncInTurn(phone, other);
	assert.ok((await other.valuesOf('symptomDefs', 'name')).includes('Itch'));
});

test('old stamps are pruned, and a phone that last saw one of them still syncs', async () => {
	const [phone, tablet] = await startTwoPhones(server);
	const { userId } = phone.diary;
	await tablet.checkIn({ mood: 1 }).then(tablet.sync);
	await phone.checkIn({ mood: 5 }).then(phone.sync);
	await sql`insert into stamps select id, stamp - generate_series(1, ${STAMPS_KEPT}::integer) from users where id = ${userId}`.execute(
		server.db,
	);

	await runNightly({ db: server.db, now: server.clock.now });
	const stamps = await server.db.selectFrom('stamps').select('stamp').where('user_id', '=', userId).execute();
	// The nightly run's own write may add one.
	assert.ok(stamps.length <= STAMPS_KEPT + 1);
	await tablet.checkIn({ alcohol: true });
	await syncInTurn(tablet, phone);
	for (const { diary } of [phone, tablet]) {
		const [{ mood, alcohol }] = await diary.read('checkIns');
		assert.deepEqual([mood, alcohol], [5, true]);
	}
});
