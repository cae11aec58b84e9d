import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { keepOnlyUnsent, keptDiaries, moveDiary } from '@/store/keptDiaries';
import { newEmail } from '../support/backend.js';
import { createPhoneStorage } from '../support/phoneStorage.js';
import { startPhone, syncInTurn } from '../support/syncingPhone.js';
import { startSyncServer } from '../support/syncServer.js';

const server = await startSyncServer();
after(server.close);

/** A phone with two months synced, and a day and a draft that are not. */
async function usedPhone(email) {
	const phone = await startPhone(server, email);
	await phone.checkIn({ note: 'Synced in October' }, '2026-10-01');
	await phone.checkIn({ note: 'Synced in November' }, '2026-11-01');
	await phone.diary.updateProfile({ stage: 'menopause' }).then(phone.sync);
	await phone.checkIn({ note: 'Waiting' }, '2026-11-02');
	await phone.diary.local.set('draft:2026-11-03', { note: 'Half written' });
	return phone;
}

/** Runs a job on the storage, and checks that a kill at any write, with a second run after it, ends the same. */
async function runThroughKills(storage, job) {
	const before = new Map(storage.values);
	await job(storage);
	for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
		const copy = createPhoneStorage(new Map(before));
		copy.dieAfter(writes);
		wasKilled = await job(copy).then(
			() => false,
			() => true,
		);
		copy.heal();
		await job(copy);
		assert.deepEqual(copy.values, storage.values);
	}
}

test('a cleared phone holds only what it had not sent, and is whole again after a sign-in', async () => {
	const email = newEmail();
	const phone = await usedPhone(email);
	await runThroughKills(phone.storage, (storage) => keepOnlyUnsent({ storage, userId: phone.diary.userId }));
	const left = [...phone.storage.values.values()].join();
	assert.doesNotMatch(left, new RegExp(`Synced|menopause|${email}`));
	assert.match(left, /Half written/);

	await phone.signIn().then(phone.sync);
	const other = await startPhone(server, email);
	for (const each of [phone, other])
		assert.deepEqual(await each.valuesOf('checkIns', 'note'), [
			'Synced in October',
			'Synced in November',
			'Waiting',
		]);
});

test('the diary of a lost account joins what she has logged since in her new one', async () => {
	const email = newEmail();
	const phone = await usedPhone(email);
	const fromId = phone.diary.userId;
	await server.db.deleteFrom('users').where('id', '=', fromId).execute();
	const tablet = await startPhone(server, email);
	await tablet.checkIn({ note: 'Since' }, '2026-11-04').then(tablet.sync);

	assert.deepEqual(await keptDiaries(phone.storage), [{ userId: fromId, email, proofs: [] }]);
	const [user] = await tablet.diary.read('user');
	await runThroughKills(phone.storage, (storage) => moveDiary({ storage, fromId, user }));
	await phone.signIn();
	await syncInTurn(phone, tablet);

	for (const each of [phone, tablet]) {
		assert.deepEqual(await each.valuesOf('checkIns', 'note'), [
			'Synced in October',
			'Synced in November',
			'Waiting',
			'Since',
		]);
		assert.deepEqual(await each.valuesOf('user', 'stage'), ['menopause']);
	}
	assert.deepEqual(await phone.diary.local.get('draft:2026-11-03'), { note: 'Half written' });
});
