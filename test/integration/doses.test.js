import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CAPSULES, ticked } from '@evenkeel/core/treatments/__tests__/regimen';
import { suppliesOf, timeOfCount, timeOfTick } from '@evenkeel/core/treatments/supply';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const DAY = '2026-11-10';
const server = await startSyncServer();
after(server.close);

test('two phones ticking one dose make one record, and a supply of 30 goes 29, 29, 30', async () => {
	const [a, b] = await startTwoPhones(server);
	const supply = { count: 30, perDose: 1, countedOn: DAY, countedAt: `${DAY}T12:00:00.000Z` };
	const dose = ticked(CAPSULES, DAY);
	await a.diary.save('treatments', [{ ...CAPSULES, supply }]);

	async function leftOnBoth() {
		server.clock.pass(MINUTE_MS);
		await syncInTurn(a, b, a);
		const leftOn = async ({ diary }) =>
			suppliesOf(await diary.read('treatments'), await diary.read('doses'), DAY)[0].left;
		return Promise.all([a, b].map(leftOn));
	}

	for (const { diary } of [a, b]) await diary.save('doses', [dose]);
	assert.deepEqual(await leftOnBoth(), [29, 29]);
	await b.diary.update('doses', dose, { takenTime: '07:00' });
	assert.deepEqual(await leftOnBoth(), [29, 29]);
	await a.diary.remove('doses', [dose]);
	assert.deepEqual(await leftOnBoth(), [30, 30]);
	await b.diary.save('doses', [dose]);
	assert.deepEqual(await leftOnBoth(), [29, 29]);
});

test('a count covers the ticks before it and none after, however a sync corrects a fast clock', async () => {
	const [phone] = await startTwoPhones(server);
	const now = phone.diary.progress.trueTime;
	const countOf = (doses) => ({
		...CAPSULES,
		supply: { count: 30, perDose: 1, countedOn: DAY, countedAt: timeOfCount(CAPSULES, doses, now()) },
	});
	const tickOf = (treatment) => ticked(CAPSULES, DAY, { tickedAt: timeOfTick(treatment, now()) });

	phone.skew += 30 * MINUTE_MS;
	const earlier = tickOf(CAPSULES);
	await phone.sync();
	assert.equal(suppliesOf([countOf([earlier])], [earlier], DAY)[0].left, 30);

	phone.skew += 30 * MINUTE_MS;
	const counted = countOf([]);
	await phone.sync();
	assert.ok(now() < Date.parse(counted.supply.countedAt));
	assert.equal(suppliesOf([counted], [tickOf(counted)], DAY)[0].left, 29);
});
