import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { writeBackup } from '@evenkeel/core/transfer/backup';
import { planImport } from '@evenkeel/core/transfer/planImport';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { finish } from '@evenkeel/core/transfer/steps';
import { syncTransport } from '@/api/sync';
import { readEntities } from '@/services/transfer/readEntities';
import { saveImport } from '@/services/transfer/saveImport';
import { nextVersion } from '../support/nextVersion.js';
import { aCheckIn, aTreatment } from '../support/records.js';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';
import * as thisVersion from '../support/thisVersion.js';

const WALK = { id: 'walk', date: '2026-11-10', place: 'Park', minutes: 20 };
const server = await startSyncServer();
after(server.close);
beforeEach(() => server.deploy(thisVersion));

const olderAndNewer = () => startTwoPhones(server, { version: nextVersion });

test('an older app edits a day, and its newer field stays', async () => {
	const [older, newer] = await olderAndNewer();
	await newer.checkIn({ energy: 2 });
	await syncInTurn(newer, older);
	await older.checkIn({ mood: 5 });
	await syncInTurn(older, newer);
	const [{ energy, mood }] = await newer.diary.read('checkIns');
	assert.deepEqual([energy, mood], [2, 5]);
});

test('a 1.0.0 phone, which sends whole records, wins with what it knows and leaves the rest', async () => {
	const [older, newer] = await olderAndNewer();
	await newer
		.checkIn({ energy: 2, triggers: { stress: true }, alcohol: true, note: 'Unseen' })
		.then(newer.sync);
	const updatedAt = new Date(server.clock.now() + MINUTE_MS).toISOString();
	await syncTransport(older.client).push(
		{
			checkIns: [aCheckIn('2026-11-10', { updatedAt, noteEdits: { replaced: [] } })],
		},
		'0',
	);
	await newer.sync();
	const [{ energy, triggers, alcohol }] = await newer.diary.read('checkIns');
	assert.deepEqual([energy, triggers, alcohol], [2, { stress: true }, false]);
	assert.deepEqual(await newer.valuesOf('savedNotes', 'text'), ['Unseen']);
});

test('a 1.0.0 phone edits a treatment, and a dose change keeps the reason that it cannot read', async () => {
	const [older, newer] = await startTwoPhones(server);
	const [raised, lowered] = [
		{ date: '2026-11-05', dose: '2 pumps' },
		{ date: '2026-11-08', dose: '1 pump' },
	];
	const doseChanges = [raised, lowered].map((change) => ({ ...change, reason: 'Headaches' }));
	await newer.diary.save('treatments', [aTreatment('Gel', { doseChanges })]).then(newer.sync);

	const updatedAt = new Date(server.clock.now() + MINUTE_MS).toISOString();
	const edited = aTreatment('Gel', { doseChanges: [{ ...raised, dose: '3 pumps' }], updatedAt });
	await syncTransport(older.client).push({ treatments: [edited] }, '0');
	await newer.sync();
	assert.deepEqual(await newer.valuesOf('treatments', 'doseChanges'), [
		[{ ...raised, dose: '3 pumps', reason: 'Headaches' }],
	]);
});

test('an older app that pulled a newer entity has it once upgraded, with no network', async () => {
	const [older, newer] = await olderAndNewer();
	await server.deploy(nextVersion);
	await newer.diary.save('walks', [WALK]).then(newer.sync);
	await server.deploy(thisVersion);
	await older.sync();
	older.version = nextVersion;
	await older.relaunch();
	assert.equal((await older.diary.read('walks', { from: WALK.date, to: WALK.date }))[0].minutes, 20);
});

test('an older app that holds a newer choice or value can make other edits', async () => {
	const [older, newer] = await olderAndNewer();
	await newer.diary.updateProfile({ medicalContext: ['endometriosis'] });
	await syncInTurn(newer, older);
	await older.diary.updateProfile({
		reminderTime: '20:00',
		medicalContext: ['endometriosis', 'hysterectomy'],
	});
	await syncInTurn(older, newer);
	const [{ reminderTime, medicalContext }] = await newer.diary.read('user');
	assert.deepEqual([reminderTime, medicalContext], ['20:00', ['endometriosis', 'hysterectomy']]);

	await older.diary.receive({ checkIns: [aCheckIn('2026-11-10', { sleepHours: 7.25 })] });
	assert.equal((await older.checkIn({ mood: 5 }))[0].sleepHours, 7.25);
	await assert.rejects(older.checkIn({ sleepHours: 7.3 }), { code: 'invalid' });
});

test('what a 1.0.0 server drops without a word stays queued, and goes up once the server is updated', async () => {
	const [other, phone] = await olderAndNewer();
	const transport = syncTransport(phone.client);
	const push = ({ walks, ...upload }, seen) =>
		transport.push(upload, seen).then(({ stored, ...reply }) => reply);
	await phone.diary.save('walks', [WALK]);
	await phone.checkIn({ mood: 5 });
	await assert.rejects(nextVersion.syncOnce(phone.diary, { ...transport, push }), { code: 'not_taken' });
	assert.deepEqual(
		(await phone.diary.outbox.list()).map(({ entity }) => entity),
		['walks'],
	);

	await syncInTurn(phone, other);
	assert.deepEqual(await other.valuesOf('walks', 'minutes'), [20]);
});

test('a reworded note leaves the queue when a 1.0.0 server sends it back without its times', async () => {
	const [phone] = await startTwoPhones(server);
	await phone.checkIn({ note: 'Tired' }).then(phone.sync);
	await phone.checkIn({ note: 'Rested' });
	const { push, pull } = syncTransport(phone.client);
	await thisVersion.syncOnce(phone.diary, {
		push: (...call) => push(...call).then(({ stored, ...reply }) => reply),
		async pull(...call) {
			const page = await pull(...call);
			return { ...page, checkIns: page.checkIns.map(({ changedAt, ...checkIn }) => checkIn) };
		},
	});
	assert.deepEqual(
		[await phone.diary.outbox.list(), await phone.valuesOf('checkIns', 'note')],
		[[], ['Rested']],
	);
});

test("an older app's backup, and the server's, restore newer fields, choices and entities", async () => {
	const [older, newer] = await olderAndNewer();
	await newer.diary.save('walks', [WALK]);
	await newer.checkIn({ energy: 2, moodTags: ['tearful'] });
	await syncInTurn(newer, older);
	const records = await readEntities(older.diary, await older.diary.entities(), () => {});
	const fromServer = JSON.stringify(await older.client({ url: '/export' }));

	for (const text of [finish(writeBackup(records, { now: server.clock.now() })), fromServer]) {
		const [restoring, reader] = await olderAndNewer();
		await saveImport(restoring.diary, planImport(readDiaryFile(text), { user: {} }), () => {});
		await syncInTurn(restoring, reader);
		const [{ energy, moodTags }] = await reader.diary.read('checkIns');
		assert.deepEqual([energy, moodTags, await reader.valuesOf('walks', 'minutes')], [2, ['tearful'], [20]]);
	}
});
