import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { repairDiary } from '@/store/repairDiary';
import { lose, startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { startSyncServer } from '../support/syncServer.js';

const DATES = ['2026-11-01', '2026-11-02', '2026-11-03'];
const server = await startSyncServer();
after(server.close);

const repair = ({ storage, diary }) => repairDiary({ storage, userId: diary.userId });

function damage({ storage, diary }, name, spoil) {
	const key = `evenkeel:${diary.userId}:${name}`;
	storage.values.set(key, spoil(storage.values.get(key)));
	return storage.values.get(key);
}

/** Two phones, of which the first has synced two days and holds a third unsynced. */
async function phonesWithUnsyncedDay() {
	const [phone, other] = await startTwoPhones(server);
	for (const date of DATES.slice(0, 2)) await phone.checkIn({}, date).then(phone.sync);
	await phone.checkIn({ note: 'Looks like ,"#an":{"record": entry' }, DATES[2]);
	return [phone, other];
}

async function assertBothHoldEveryDay(phone, other) {
	await syncInTurn(phone, other);
	for (const each of [phone, other]) assert.deepEqual(await each.valuesOf('checkIns', 'date'), DATES);
}

test('a restored server gets back what it lost, even after another phone has written past the gap', async () => {
	const [phone, other] = await startTwoPhones(server);
	for (const date of [DATES[0], '2026-10-01']) await phone.checkIn({}, date).then(phone.sync);
	const restore = await server.backUp(phone.diary.userId);
	await phone.checkIn({}, DATES[1]);
	await phone.checkIn({ deleted: true }, '2026-10-01');
	await phone.diary.updateProfile({ stage: 'menopause' }).then(phone.sync);

	await restore();
	await other.checkIn({}, DATES[2]).then(other.sync);
	await assertBothHoldEveryDay(phone, other);
	assert.deepEqual(await other.valuesOf('user', 'stage'), ['menopause']);
});

test('it also gets back an upload that was accepted after the last pull', async () => {
	const [phone, other] = await phonesWithUnsyncedDay();
	const restore = await server.backUp(phone.diary.userId);
	phone.beforeReplyTo('post', () => phone.beforeReplyTo('get', lose));
	await assert.rejects(phone.sync(), { code: 'unreachable' });
	assert.deepEqual(await phone.diary.outbox.list(), []);

	await restore();
	await assertBothHoldEveryDay(phone, other);
});

test('a damaged month does not keep other months from being uploaded', async () => {
	const [phone, other] = await phonesWithUnsyncedDay();
	damage(phone, 'checkIns:2026-11', (text) => text.slice(0, 50));
	await other.checkIn({}, '2026-11-09').then(other.sync);
	await phone.checkIn({}, '2026-10-01');

	await assert.rejects(phone.sync(), { code: 'damaged' });
	await other.sync();
	assert.equal((await other.valuesOf('checkIns', 'date'))[0], '2026-10-01');
});

test('a repair, even one killed at any write, keeps the damaged text and whole entries, and fetches the rest', async () => {
	for (let writes = 0; writes < 4; writes += 1) {
		const [phone, other] = await phonesWithUnsyncedDay();
		const damaged = damage(phone, 'checkIns:2026-11', (text) => text.replace('"mood"', '\0\0\0'));
		phone.storage.dieAfter(writes);
		await repair(phone).catch((error) => assert.equal(error.code, 'unwritable'));
		phone.storage.heal();
		await repair(phone);

		await phone.relaunch();
		await assertBothHoldEveryDay(phone, other);
		assert.ok([...phone.storage.values.values()].includes(damaged));
	}
});

for (const name of ['version', 'progress', 'unsynced', 'user']) {
	test(`a repair of "${name}" loses no entry`, async () => {
		const [phone, other] = await phonesWithUnsyncedDay();
		damage(phone, name, () => '{"cut');
		await repair(phone);
		await phone.relaunch();
		await assertBothHoldEveryDay(phone, other);
	});
}
