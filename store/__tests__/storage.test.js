import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@evenkeel/core/dates';
import { STORE_VERSION } from '@/store/disk';
import { openDiary } from '@/store/openDiary';
import { readText, writeText } from '@/store/pieces';
import { selectRecords } from '@/store/selectRecords';
import { createPhoneStorage, ROW_LIMIT_BYTES } from '@/test/support/phoneStorage';
import { aCheckIn, anEpisode } from '@/test/support/records';

const DAY = '2026-11-10';
const NOVEMBER = 'evenkeel:her:checkIns:2026-11';

const open = (storage, options) => openDiary({ storage, userId: 'her', ...options });
const lastDays = (length) => Array.from({ length }, (_, index) => addDays(DAY, -index));
const largestValue = ({ values }) => Math.max(...[...values.values()].map((text) => Buffer.byteLength(text)));

async function storageWith(days) {
	const storage = createPhoneStorage();
	await (
		await open(storage)
	).save(
		'checkIns',
		lastDays(days).map((date) => aCheckIn(date)),
	);
	return storage;
}

async function assertRefusesAndKeeps(storage, code) {
	const before = new Map(storage.values);
	const diary = await open(storage);
	await assert.rejects(diary.load('checkIns', { from: DAY, to: DAY }), { code });
	await assert.rejects(diary.save('checkIns', [aCheckIn('2026-01-01'), aCheckIn(DAY)]), { code });
	await assert.rejects(diary.receive({ checkIns: [aCheckIn('2026-11-11')] }), { code });
	await assert.rejects(diary.outbox.list(), { code });
	assert.deepEqual(storage.values, before);
}

test('a read that throws is an error, nothing is written over it, and afterwards all 40 are back', async () => {
	const storage = await storageWith(40);
	storage.faults.read = (key) => key === NOVEMBER;
	await assertRefusesAndKeeps(storage, 'unreadable');
	storage.faults.read = () => true;
	await assert.rejects(open(storage), { code: 'unreadable' });

	storage.heal();
	assert.equal((await (await open(storage)).read('checkIns')).length, 40);
});

test('truncated JSON, or JSON of the wrong shape, is an error and is never written over', async () => {
	const storage = await storageWith(40);
	for (const text of [
		storage.values.get(NOVEMBER).slice(0, -20),
		'',
		'null',
		'[]',
		'7',
		'{"#a":null}',
		'pieces:a:2',
	]) {
		storage.values.set(NOVEMBER, text);
		await assertRefusesAndKeeps(storage, 'damaged');
	}
});

test('a store from a newer version is refused and left untouched, also by a tab that is already open', async () => {
	const storage = await storageWith(3);
	const openTab = await open(storage);
	storage.values.set('evenkeel:her:version', String(STORE_VERSION + 1));
	const before = new Map(storage.values);
	await assert.rejects(open(storage), { code: 'too_new' });
	await assert.rejects(openTab.save('checkIns', [aCheckIn(DAY)]), { code: 'too_new' });
	assert.deepEqual(storage.values, before);
});

test('five unsynced years load after a relaunch, and no value nears the row limit', async () => {
	const storage = createPhoneStorage();
	const diary = await open(storage);
	const dates = lastDays(1825);
	await diary.save(
		'checkIns',
		dates.map((date) => aCheckIn(date, { note: '熱'.repeat(500) })),
	);
	await diary.save(
		'episodes',
		dates.flatMap((date) => Array.from({ length: 10 }, (_, hour) => anEpisode(`${date}T0${hour}:00Z`))),
	);

	const again = await open(storage);
	const lists = [await again.read('checkIns'), await again.read('episodes'), await again.outbox.list()];
	assert.deepEqual(
		lists.map(({ length }) => length),
		[1825, 18_250, 20_075],
	);
	assert.ok(largestValue(storage) < ROW_LIMIT_BYTES / 20);
});

test('a month of the longest chats is larger than a row, and still loads', async () => {
	const storage = createPhoneStorage();
	const chatMessages = Array.from({ length: 1860 }, (_, id) => ({ id, date: DAY, text: 'a'.repeat(1250) }));
	await (await open(storage)).receive({ chatMessages });
	assert.deepEqual(await (await open(storage)).read('chatMessages'), chatMessages);
	assert.ok(largestValue(storage) < ROW_LIMIT_BYTES / 2);
});

test('a kill at any write leaves long text old or new, with every emoji whole', async () => {
	const texts = ['short', `a${'🥵'.repeat(300_000)}`, 'b'.repeat(300_000), null];
	for (const [old, next] of texts.flatMap((one) => texts.map((other) => [one, other]))) {
		for (let writes = 0; writes < 6; writes += 1) {
			const storage = createPhoneStorage();
			await writeText(storage, 'key', old);
			storage.dieAfter(writes);
			const expected = await writeText(storage, 'key', next).then(
				() => next,
				() => old,
			);
			assert.ok((await readText(storage, 'key')) === expected);
		}
	}
});

test('a failed write says so, and shows nothing that is not on disk', async () => {
	for (const writes of [0, 1]) {
		const storage = createPhoneStorage();
		const diary = await open(storage);
		await diary.load('checkIns', { from: DAY, to: DAY });
		storage.dieAfter(writes);
		await assert.rejects(diary.save('checkIns', [aCheckIn(DAY)]), {
			message: /could not be saved/,
			isForHer: true,
		});
		assert.deepEqual(diary.state.getState().shards['checkIns:2026-11'], {});

		storage.heal();
		await diary.save('checkIns', [aCheckIn(DAY)]);
		assert.equal((await diary.outbox.list()).length, 1);
	}
});

test('one invalid record saves none of its batch, and names the fault', async () => {
	const diary = await open(createPhoneStorage());
	await assert.rejects(
		diary.save('checkIns', [aCheckIn('2026-10-01'), aCheckIn(DAY, { mood: 9 })]),
		/Mood must be/,
	);
	assert.deepEqual(await diary.read('checkIns'), []);
});

test('opening ten years reads the same values as opening one week', async () => {
	async function keysRead(days) {
		const storage = await storageWith(days);
		const keys = [];
		storage.faults.read = (key) => void keys.push(key);
		await open(storage);
		return keys;
	}
	assert.deepEqual(await keysRead(3650), await keysRead(7));
});

test('two tabs that write to one month at once lose nothing', async () => {
	const storage = createPhoneStorage();
	const tabs = [await open(storage), await open(storage)];
	await Promise.all(lastDays(10).map((date, index) => tabs[index % 2].save('checkIns', [aCheckIn(date)])));
	assert.equal((await tabs[0].outbox.list()).length, 10);
});

test("a tab that has just written a month still sees another tab's change to it, and damage", async () => {
	const storage = await storageWith(1);
	const [tab, otherTab] = [await open(storage), await open(storage)];
	await tab.update('checkIns', aCheckIn(DAY), { mood: 5 });
	await otherTab.update('checkIns', aCheckIn(DAY), { sleepQuality: 1 });
	await tab.update('checkIns', aCheckIn(DAY), { alcohol: true });
	const [{ mood, sleepQuality, alcohol }] = await otherTab.read('checkIns');
	assert.deepEqual([mood, sleepQuality, alcohol], [5, 1, true]);

	storage.values.set(NOVEMBER, storage.values.get(NOVEMBER).slice(0, -1));
	await assert.rejects(tab.update('checkIns', aCheckIn(DAY), { mood: 1 }), { code: 'damaged' });
});

test("erasing removes her values alone, and another tab's late write leaves nothing behind", async () => {
	const storage = await storageWith(3);
	const before = new Map(storage.values);
	const tabs = [await open(storage, { userId: 'he' }), await open(storage, { userId: 'he' })];
	assert.deepEqual(await tabs[0].outbox.list(), []);
	await tabs[0].save('checkIns', [aCheckIn(DAY)]);

	await tabs[0].close({ erase: true });
	for (const tab of tabs) {
		await assert.rejects(tab.receive({ checkIns: [aCheckIn(DAY)] }), { code: 'closed' });
		await assert.rejects(tab.local.set('draft', {}), { code: 'closed' });
	}
	assert.deepEqual(storage.values, before);
});

test('a draft is forgotten by when she last touched it, not by its day', async () => {
	let now = 0;
	const { local } = await open(createPhoneStorage(), { now: () => now });
	await local.set(`draft:${DAY}`, { mood: 1 });
	await local.set('setting', false);
	now = 32 * DAY_MS;
	await local.set('draft:2020-01-01', { mood: 2 });

	await local.forgetOlder('draft:', 31 * DAY_MS);
	assert.deepEqual(await Promise.all([`draft:${DAY}`, 'draft:2020-01-01', 'setting'].map(local.get)), [
		null,
		{ mood: 2 },
		false,
	]);
});

test('records are read oldest first, in whatever order their months were written', async () => {
	const diary = await open(createPhoneStorage());
	const times = ['2025-12-31T23:00Z', '2026-02-01T08:00Z', '2026-11-02T09:00Z', '2026-11-02T10:00Z'];
	const episodes = times.map((at) => anEpisode(at));
	for (const index of [3, 0, 2, 1]) await diary.save('episodes', [episodes[index]]);
	const idsOf = (records) => records.map(({ id }) => id);
	assert.deepEqual(idsOf(await diary.read('episodes')), idsOf(episodes));
});

test('loading her last records reads only the newest months that it takes', async () => {
	const storage = await storageWith(100);
	const diary = await open(storage);
	const loadedCount = () =>
		Object.entries(diary.state.getState().shards).flatMap(([name, shard]) =>
			name.startsWith('checkIns') ? Object.keys(shard) : [],
		).length;
	storage.faults.read = (key) => key !== NOVEMBER;
	await diary.load('checkIns', { last: 7 });
	assert.ok(loadedCount() >= 7 && loadedCount() <= 30);
	storage.heal();
	await diary.load('checkIns', { last: 101 });
	assert.equal(loadedCount(), 100);
});

const only = (date) => ({ from: date, to: date });

test('months that are asked for together arrive together, and one that fails spares the others', async () => {
	const storage = await storageWith(100);
	const diary = await open(storage);
	storage.faults.read = (key) => key === NOVEMBER;
	let changeCount = 0;
	diary.state.subscribe(() => (changeCount += 1));

	const dates = ['2026-09-01', DAY, '2026-10-01'];
	const loads = await Promise.allSettled(dates.map((date) => diary.load('checkIns', only(date))));
	assert.deepEqual(
		loads.map(({ reason }) => reason?.code),
		[undefined, 'unreadable', undefined],
	);
	assert.equal(changeCount, 1);

	storage.heal();
	await diary.load('checkIns', only(DAY));
	assert.equal(selectRecords('checkIns', only(DAY))(diary.state.getState()).records[0].date, DAY);
});

test('a reader of one day hears of a change to that day, and of none to the rest of its month', async () => {
	const diary = await open(await storageWith(100));
	const select = selectRecords('checkIns', only(DAY));
	const selected = () => select(diary.state.getState());
	assert.equal(selected().records, undefined);
	await diary.load('checkIns', only(DAY));
	await diary.load('checkIns', only('2026-09-01'));
	const before = selected();

	await diary.save('checkIns', [aCheckIn('2026-11-09', { mood: 1 })]);
	assert.equal(selected(), before);
	await diary.update('checkIns', before.records[0], { mood: 5 });
	assert.equal(selected().records[0].mood, 5);
	await diary.remove('checkIns', selected().records);
	assert.deepEqual(selected().records, []);
});
