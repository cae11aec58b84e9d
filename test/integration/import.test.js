import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { saveImport } from '@/services/transfer/saveImport';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const server = await startSyncServer();
after(server.close);

test('an import fills a deleted day, and loses to one that her other phone has not uploaded yet', async () => {
	const [importing, offline] = await startTwoPhones(server);
	await importing.diary.remove('checkIns', await importing.checkIn({ mood: 2 }, '2026-11-09'));
	await importing.sync();
	await offline.checkIn({ mood: 5 }, '2026-11-10');
	server.clock.pass(MINUTE_MS);

	const { checkIns } = readDiaryFile('Date,Mood\n2026-11-09,1\n2026-11-10,1');
	await saveImport(importing.diary, { additions: { checkIns } }, () => {});
	await syncInTurn(importing, offline, importing);
	for (const phone of [importing, offline])
		assert.deepEqual(await phone.valuesOf('checkIns', 'mood'), [1, 5]);
});
