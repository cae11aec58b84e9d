import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { misread } from '@evenkeel/core/transfer/__tests__/support';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { planImport } from '@evenkeel/core/transfer/planImport';
import { readEntities } from '@/services/transfer/readEntities';
import { saveImport } from '@/services/transfer/saveImport';
import { undoImport } from '@/services/transfer/undoImport';
import { aCheckIn, aSymptom } from '../support/records.js';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const server = await startSyncServer();
after(server.close);

const DAY = '2026-10-05';
const quietly = () => {};

async function planFor({ diary }, text) {
	const hers = await readEntities(diary, await diary.entities(), quietly);
	return planImport(readDiaryFile(text, hers), hers);
}

async function importOn(phone, text) {
	server.clock.pass(MINUTE_MS);
	const { record } = await saveImport(phone.diary, await planFor(phone, text), quietly);
	assert.equal((await planFor(phone, text)).isEmpty, true, 'a second run adds nothing');
	return record;
}

function undoOn({ diary }, record) {
	server.clock.pass(MINUTE_MS);
	return undoImport(diary, record, quietly);
}

/** Syncs, and checks some fields of every check-in on each phone. Null stands for one that is absent. */
async function assertDays(phones, expected) {
	await syncInTurn(...phones, ...phones);
	for (const { diary } of phones) {
		const days = (await diary.read('checkIns')).map((day, index) =>
			Object.fromEntries(Object.keys(expected[index] ?? day).map((field) => [field, day[field] ?? null])),
		);
		assert.deepEqual(days, expected);
		assert.deepEqual(await diary.outbox.list(), []);
	}
}

test('an import fills a deleted day, and loses to one that her other phone has not uploaded yet', async () => {
	const [importing, offline] = await startTwoPhones(server);
	await importing.diary.remove('checkIns', await importing.checkIn({ mood: 2 }, '2026-11-09'));
	await importing.sync();
	await offline.checkIn({ mood: 5 }, '2026-11-10');
	const record = await importOn(importing, 'Date,Mood\n2026-11-09,1\n2026-11-10,1');
	await assertDays([importing, offline], [{ mood: 1 }, { mood: 5 }]);
	await undoOn(offline, record);
	await assertDays([offline, importing], [{ mood: 5 }]);
});

test('two apps add up, and either can be undone from another phone and imported again', async () => {
	const phones = await startTwoPhones(server);
	const daylio = await importOn(phones[0], misread('two-apps-1-daylio.csv'));
	const clue = await importOn(phones[0], misread('two-apps-2-clue.json'));
	const both = [
		{ mood: 4, flow: 'heavy' },
		{ mood: 3, flow: 'medium' },
	];
	await assertDays(phones, both);

	await undoOn(phones[1], clue);
	await assertDays(
		phones,
		[4, 3].map((mood) => ({ mood, period: null, flow: null })),
	);
	const again = await importOn(phones[0], misread('two-apps-2-clue.json'));
	await assertDays(phones, both);
	await undoOn(phones[1], daylio);
	await assertDays(
		phones,
		both.map((day) => ({ ...day, mood: null })),
	);
	await undoOn(phones[1], again);
	await assertDays(phones, []);
});

test('a watch’s hours block nothing, on the phone or over POST /sync', async () => {
	const texts = ['watch-seconds.csv', 'diary-after-watch.csv'].map(misread);
	const expected = [
		[7, 'heavy', 3],
		[6.5, 'medium', 2],
		[8, 'light', 1],
	].map(([sleepHours, flow, severity]) => ({
		sleepHours,
		flow,
		symptoms: [{ symptomId: 'hot-flashes', severity }],
	}));
	const [[phone], [program]] = [await startTwoPhones(server), await startTwoPhones(server)];
	for (const text of texts) {
		await importOn(phone, text);
		await program.client({ method: 'post', url: '/sync', data: readDiaryFile(text) });
	}
	await assertDays([phone, program], expected);
});

test('an import fills her blanks and defaults, changes no answer, and its undo puts the day back', async () => {
	const phones = await startTwoPhones(server);
	await phones[0].checkIn({ mood: 5, period: true, caffeine: true, tracked: ['headaches'] }, DAY);
	await phones[0].checkIn({ caffeine: false }, DAY);
	// As 1.0.0 stored it, with one time for every answer.
	const old = aCheckIn('2026-10-06', { period: true, tracked: [], updatedAt: '2026-10-06T08:00:00Z' });
	await phones[0].client({ method: 'post', url: '/sync', data: { checkIns: [old] } });
	const blank = { period: true, flow: null, sleepHours: null, alcohol: false, caffeine: false, symptoms: [] };
	const before = [
		{ ...blank, mood: 5, tracked: ['headaches'] },
		{ ...blank, mood: 3, tracked: [] },
	];
	await assertDays(phones, before);

	const rows = [DAY, old.date].map((date) => `${date},1,7,heavy,yes,yes,2`);
	const record = await importOn(
		phones[0],
		['Date,Mood,Sleep hours,Flow,Alcohol,Caffeine,Headache', ...rows].join('\n'),
	);
	const filled = { ...blank, sleepHours: 7, flow: 'heavy' };
	await assertDays(phones, [
		{ ...filled, mood: 5, alcohol: true },
		{ ...filled, mood: 3, symptoms: [{ symptomId: 'headaches', severity: 2 }] },
	]);
	await undoOn(phones[1], record);
	await assertDays(phones, before);
});

test('bleeding that two imports both speak of goes with the last of them, in either order', async () => {
	for (const order of [
		[0, 1],
		[1, 0],
	]) {
		const phones = await startTwoPhones(server);
		await phones[0].diary.remove('checkIns', await phones[0].checkIn({}, DAY));
		const records = [
			await importOn(phones[0], `Date,Period\n${DAY},yes`),
			await importOn(phones[0], `Date,Flow\n${DAY},heavy`),
		];
		await undoOn(phones[0], records[order[0]]);
		await assertDays(phones, [{ period: true, flow: order[0] ? null : 'heavy' }]);
		await undoOn(phones[1], records[order[1]]);
		await assertDays(phones, []);
	}
});

for (const [undone, left] of [
	[0, 1],
	[1, 0],
]) {
	test(`what two files share stays when the ${['first', 'second'][undone]} is undone, and goes with the other`, async () => {
		const phones = await startTwoPhones(server);
		const heading = 'Date,Mood,Sleep hours,Period,Cramps,Number of flushes';
		const rows = ['2026-10-04,2,6,yes,2,1', `${DAY},4,7,no,0,2`, '2026-10-06,5,8,yes,3,4'];
		const texts = [0, 1].map((from) => [heading, rows[from], rows[from + 1]].join('\n'));
		const records = [await importOn(phones[0], texts[0]), await importOn(phones[0], texts[1])];
		await syncInTurn(...phones);

		await undoOn(phones[1], records[undone]);
		const { checkIns, episodes } = readDiaryFile(texts[left]);
		await assertDays(
			phones,
			checkIns.map(({ updatedAt, changedAt, ...answers }) => answers),
		);
		assert.equal((await phones[0].diary.read('episodes')).length, episodes.length);
		await undoOn(phones[0], records[left]);
		await assertDays(phones, []);
		for (const entity of ['episodes', 'symptomDefs'])
			assert.deepEqual(await phones[1].diary.read(entity), []);
	});
}

test('of a day on which two files differ, an undo keeps only what they agree on', async () => {
	const phones = await startTwoPhones(server);
	const first = await importOn(phones[0], `Date,Mood,Cramps,Flow\n${DAY},2,3,heavy`);
	await importOn(phones[0], `Date,Mood,Cramps,Period,Sleep hours\n${DAY},2,1,yes,7`);
	await undoOn(phones[0], first);
	await assertDays(phones, [{ mood: 2, sleepHours: 7, period: true, flow: null, tracked: [] }]);
});

test('what she undid and imported again outlasts the undoing of another file', async () => {
	const phones = await startTwoPhones(server);
	await phones[0].checkIn({ mood: 5 }, DAY);
	const text = `Date,Sleep hours,Period\n${DAY},7,yes`;
	await undoOn(phones[0], await importOn(phones[0], text));
	const again = await importOn(phones[0], text);
	await undoOn(phones[0], await importOn(phones[0], 'Date,Mood\n2026-09-01,2'));
	await assertDays(phones, [{ mood: 5, sleepHours: 7, period: true }]);
	await undoOn(phones[1], again);
	await assertDays(phones, [{ mood: 5, sleepHours: null }]);
});

const GEL = { id: 'gel', name: 'Gel', startDate: '2026-10-01' };

for (const when of ['before the undo', 'just before the undo arrives', 'after the undo']) {
	test(`an undo leaves what she entered on another phone, which syncs ${when}`, async () => {
		const [first, second] = await startTwoPhones(server);
		const [cramps, nausea] = ['Cramps', 'Nausea'].map((name) => aSymptom(name));
		const treatments = ['gel', 'patch', 'unused'].map((id) => ({ ...GEL, id, name: id }));
		const checkIns = [aCheckIn(DAY, { note: 'Imported' }), aCheckIn('2026-10-06')];
		const record = await importOn(
			first,
			JSON.stringify({ checkIns, treatments, symptomDefs: [cramps, nausea] }),
		);
		await syncInTurn(first, second);

		const symptoms = [{ symptomId: cramps.id, severity: 2 }];
		await second.checkIn({ mood: 5, symptoms }, DAY);
		await second.diary.load('treatments');
		await second.diary.update('treatments', { id: 'patch' }, { dose: '50' });
		await second.diary.save('doses', [
			{ id: 'one', treatmentId: 'gel', date: DAY, time: '08:00', status: 'taken' },
		]);
		if (when === 'before the undo') await syncInTurn(second, first);
		await undoOn(first, record);

		const phones = when === 'after the undo' ? [first, second] : [second, first];
		await assertDays(phones, [{ mood: 5, symptoms, sleepQuality: null, note: null }]);
		for (const phone of phones) {
			assert.deepEqual((await phone.valuesOf('treatments', 'name')).sort(), ['gel', 'patch']);
			assert.deepEqual(await phone.valuesOf('symptomDefs', 'name'), ['Cramps']);
			assert.deepEqual(
				[await phone.valuesOf('doses', 'id'), await phone.valuesOf('savedNotes', 'text')],
				[['one'], []],
			);
		}
	});
}

test('a restore brings her reminder, switched-off symptoms and unknown settings, and can be undone', async () => {
	const [phone, other] = await startTwoPhones(server);
	server.clock.pass(MINUTE_MS);
	await phone.diary.updateProfile({ stage: 'menopause', medicalContext: ['pcos'] });
	await phone.diary.save('symptomDefs', [aSymptom('Brain fog')]);
	await other.diary.updateProfile({ birthYear: 1975 });
	const user = {
		stage: 'perimenopause',
		reminderTime: '20:00',
		birthYear: 1970,
		medicalContext: ['bloodClots'],
		laterSetting: 3,
		healthLinkOn: true,
		updatedAt: '2026-10-01T00:00:00Z',
	};
	const record = await importOn(
		phone,
		JSON.stringify({ user, checkIns: [], symptomDefs: [aSymptom('Brain fog', { active: false })] }),
	);

	async function settings() {
		await syncInTurn(phone, other, phone);
		const [{ stage, reminderTime, birthYear, medicalContext, laterSetting, healthLinkOn }] =
			await phone.diary.read('user');
		return [
			stage,
			reminderTime,
			birthYear,
			medicalContext,
			laterSetting,
			healthLinkOn,
			...(await phone.valuesOf('symptomDefs', 'active')),
		];
	}
	assert.deepEqual(await settings(), ['menopause', '20:00', 1975, ['pcos', 'bloodClots'], 3, false, false]);
	await undoOn(other, record);
	assert.deepEqual(await settings(), ['menopause', null, 1975, ['pcos'], undefined, false, true]);
});
