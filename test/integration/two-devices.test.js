import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { blankCheckIn } from '@evenkeel/core/diary/checkIns';
import { anEpisode, aSymptom } from '../support/records.js';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const DAY = '2026-11-10';
const HEADACHE = { symptomId: 'headaches', severity: 2 };
const server = await startSyncServer();
after(server.close);

const aMinuteLater = () => server.clock.pass(MINUTE_MS);

/** Plays a story on two phones twice, so that each syncs first once, and checks some fields of the record on both. */
function bothEndWith(title, entity, expected, story) {
	test(title, async () => {
		for (const order of [
			[0, 1, 0],
			[1, 0, 1],
		]) {
			const phones = await startTwoPhones(server);
			await story(...phones);
			await syncInTurn(...order.map((index) => phones[index]));
			for (const { diary } of phones) {
				const [record] = await diary.read(entity);
				assert.deepEqual(record, expected && { ...record, ...expected });
				assert.deepEqual([await diary.read('savedNotes'), await diary.outbox.list()], [[], []]);
			}
		}
	});
}

bothEndWith(
	'alcohol ticked offline leaves a logged bleed',
	'checkIns',
	{ period: true, flow: 'heavy', alcohol: true },
	async (a, b) => {
		await a.checkIn({});
		await syncInTurn(a, b);
		await a.checkIn({ period: true, flow: 'heavy' });
		await b.checkIn({ alcohol: true });
	},
);

bothEndWith(
	'an open form keeps what arrives meanwhile',
	'checkIns',
	{ sleepQuality: 1, symptoms: [HEADACHE], note: 'Woke at 3.' },
	async (a, b) => {
		const [opened] = await a.checkIn({});
		await syncInTurn(a, b);
		await b.checkIn({ symptoms: [HEADACHE], note: 'Woke at 3.' });
		await syncInTurn(b, a);
		await a.diary.saveForm('checkIns', { opened, values: { ...opened, sleepQuality: 1 } });
	},
);

bothEndWith(
	'an answer beats a default that was left later',
	'checkIns',
	{ period: true, symptoms: [HEADACHE], mood: 4, alcohol: false },
	async (a, b) => {
		await a.diary.saveForm('checkIns', {
			opened: blankCheckIn(DAY),
			values: { period: true, symptoms: [HEADACHE] },
		});
		aMinuteLater();
		await b.diary.saveForm('checkIns', { opened: blankCheckIn(DAY), values: { mood: 4 } });
	},
);

bothEndWith(
	'a flow stays when the other phone only ticks bleeding',
	'checkIns',
	{ period: true, flow: 'heavy' },
	async (a, b) => {
		await a.checkIn({ period: true, flow: 'heavy' });
		await b.checkIn({ period: true });
	},
);

bothEndWith(
	'a later flow brings its bleeding with it',
	'checkIns',
	{ period: true, flow: 'heavy' },
	async (a, b) => {
		await a.checkIn({ period: true, flow: 'light' });
		await syncInTurn(a, b);
		await a.checkIn({ period: false, flow: null });
		await b.checkIn({ flow: 'heavy' });
	},
);

bothEndWith(
	'two onboardings do not mix',
	'user',
	{ stage: 'post_menopause', hasPeriods: false, lastPeriodDate: null },
	async (a, b) => {
		await a.diary.updateProfile({ stage: 'perimenopause', hasPeriods: true, lastPeriodDate: '2026-10-31' });
		aMinuteLater();
		await b.diary.updateProfile({ stage: 'post_menopause', hasPeriods: false, lastPeriodDate: null });
	},
);

bothEndWith('an episode deleted during its cooldown stays deleted', 'episodes', undefined, async (a, b) => {
	const [episode] = await a.diary.save('episodes', [anEpisode(`${DAY}T03:00Z`)]);
	await syncInTurn(a, b);
	await b.diary.remove('episodes', [episode]);
	aMinuteLater();
	await a.diary.update('episodes', episode, { cooldownCompleted: true });
});

bothEndWith(
	'a deleted day keeps only what she answered afterwards',
	'checkIns',
	{ mood: null, note: null, alcohol: true },
	async (a, b) => {
		await a.checkIn({ note: 'Private' });
		await syncInTurn(a, b);
		await b.checkIn({ note: 'Also private' });
		await a.checkIn({ deleted: true });
		await b.checkIn({ alcohol: true });
	},
);

bothEndWith(
	'edits hold after a fast server clock is put right',
	'checkIns',
	{ mood: 5, sleepQuality: 1 },
	async (a, b) => {
		server.clock.pass(120 * MINUTE_MS);
		await a.checkIn({ mood: 2 });
		await syncInTurn(a, b);
		server.clock.pass(-120 * MINUTE_MS);
		await a.checkIn({ mood: 5 });
		await b.checkIn({ sleepQuality: 1 });
	},
);

bothEndWith(
	'a record made on two phones merges, though one has been edited since',
	'symptomDefs',
	{ name: 'Itchy skin', order: 2 },
	async (a, b) => {
		const [symptom] = await a.diary.save('symptomDefs', [aSymptom('Itching')]);
		aMinuteLater();
		await b.diary.save('symptomDefs', [aSymptom('Itching', { order: 2 })]);
		aMinuteLater();
		await a.diary.update('symptomDefs', symptom, { name: 'Itchy skin' });
		b.beforeReplyTo('get', a.sync);
	},
);

test('a note that arrives under an open form is saved when she writes another', async () => {
	const [a, b] = await startTwoPhones(server);
	const [opened] = await a.checkIn({ note: 'First' });
	await syncInTurn(a, b);
	await b.checkIn({ note: 'From the tablet' });
	await syncInTurn(b, a);
	await a.diary.saveForm('checkIns', { opened, values: { note: 'From the phone' } });
	await syncInTurn(a, b);
	assert.deepEqual(
		[await b.valuesOf('checkIns', 'note'), await b.valuesOf('savedNotes', 'text')],
		[['From the phone'], ['From the tablet']],
	);

	await b.checkIn({ deleted: true });
	await syncInTurn(b, a);
	assert.deepEqual(await a.diary.read('savedNotes'), []);
});
