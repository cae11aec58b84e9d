import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lose, startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { startSyncServer } from '../support/syncServer.js';

const NOTE = 'Woke at 3.';
const server = await startSyncServer();
after(server.close);

/** Syncs the phones in this order, and resolves to the saved notes that the first then holds. */
async function savedAfterSyncing(...phones) {
	await syncInTurn(...phones, phones[0]);
	return phones[0].valuesOf('savedNotes', 'text');
}

async function phonesSharingNote() {
	const phones = await startTwoPhones(server);
	await phones[0].checkIn({ note: NOTE });
	await syncInTurn(...phones);
	return phones;
}

async function uploadUnheard(phone) {
	phone.beforeReplyTo('post', lose);
	await assert.rejects(phone.sync(), { code: 'unreachable' });
}

test('of two notes for one date the later is kept and the other is saved, whichever syncs first', async () => {
	for (const loserSyncsFirst of [true, false]) {
		const [loser, winner] = await startTwoPhones(server);
		await loser.checkIn({ mood: 2, note: NOTE });
		await winner.checkIn({ mood: 4, note: 'Slept on.' });
		assert.deepEqual(await savedAfterSyncing(...(loserSyncsFirst ? [loser, winner] : [winner, loser])), [
			NOTE,
		]);
		assert.deepEqual(await loser.valuesOf('checkIns', 'mood'), [4]);
	}
});

test('a note that she rewrites, however often, or deletes with its day is not saved', async () => {
	const [phone, other] = await phonesSharingNote();
	for (let draft = 0; draft < 30; draft += 1) await other.checkIn({ note: `Draft ${draft}` });
	assert.deepEqual(await savedAfterSyncing(other, phone), []);
	await phone.checkIn({ deleted: true });
	assert.deepEqual(await savedAfterSyncing(phone, other), []);
});

test('a stale upload does not bring back a note that she has since deleted', async () => {
	for (const removal of [{ note: null }, { deleted: true }]) {
		const [stale, other] = await startTwoPhones(server);
		await stale.checkIn({ note: NOTE });
		await uploadUnheard(stale);
		await other.sync();
		await other.checkIn(removal);
		assert.deepEqual(await savedAfterSyncing(other, stale), []);
	}
});

test('nor does an offline edit that only carried the note along', async () => {
	const [offline, other] = await phonesSharingNote();
	await offline.checkIn({ mood: 5 });
	await other.checkIn({ note: null });
	assert.deepEqual(await savedAfterSyncing(other, offline), []);
});

test('a saved note that she discarded stays discarded when its upload is repeated', async () => {
	const [stale, other] = await startTwoPhones(server);
	await stale.checkIn({ note: NOTE });
	await other.checkIn({ note: 'Slept on.' }).then(other.sync);
	await uploadUnheard(stale);
	assert.deepEqual(await savedAfterSyncing(other), [NOTE]);

	await other.diary.remove('savedNotes', await other.diary.read('savedNotes'));
	assert.deepEqual(await savedAfterSyncing(other, stale), []);
});

test('a note that she deleted and then wrote again is saved if it loses', async () => {
	const [phone, other] = await phonesSharingNote();
	await phone.checkIn({ note: null });
	await syncInTurn(phone, other);
	await phone.checkIn({ note: NOTE });
	await other.checkIn({ note: 'Slept on.' });
	assert.deepEqual(await savedAfterSyncing(other, phone), [NOTE]);
});
