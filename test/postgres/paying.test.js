import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { recheckPurchases } from '@evenkeel/server/purchases/upkeep';
import { startBackend } from '../support/backend.js';
import { askForReport, planOf, recentCheckIns, verify } from '../support/paying.js';
import { several } from '../support/reports.js';

const backend = await startBackend();
after(backend.close);

const twentyAtOnce = (action) => Promise.all(several(20, action));

const statusesOf = (replies) => replies.map(({ status }) => status).sort();

async function withCredits(count) {
	const her = await backend.signIn();
	await her.upload({ checkIns: recentCheckIns(7) });
	await Promise.all(several(count, () => verify(her, backend.storeToken('report_single'))));
	return her;
}

test('20 requests at once on one credit make one report', async () => {
	const her = await withCredits(1);
	assert.deepEqual(statusesOf(await twentyAtOnce(() => askForReport(her))), [200, ...Array(19).fill(402)]);
	assert.deepEqual(await planOf(her), {
		tier: 'free',
		credits: 0,
		purchases: ['active'],
		reports: ['ready'],
	});
});

test('20 requests at once with one id all get the same report, for one credit', async () => {
	const her = await withCredits(3);
	const replies = await twentyAtOnce(() => askForReport(her, { id: 'tapped' }));
	const { user, reports } = await her.download();
	for (const { body } of replies) assert.deepEqual([body], reports);
	assert.equal(user.reportCredits, 2);
});

test('20 failures at once neither lose a credit nor make one', async (t) => {
	const her = await withCredits(3);
	backend.failReports(true);
	t.after(() => backend.failReports(false));
	await twentyAtOnce((index) => askForReport(her, { id: `try-${index % 5}` }));
	assert.equal((await planOf(her)).credits, 3);
});

test('20 requests at once on one token grant once', async () => {
	const her = await backend.signIn();
	const token = backend.storeToken('report_single');
	assert.deepEqual(statusesOf(await twentyAtOnce(() => verify(her, token))), Array(20).fill(200));
	assert.equal((await planOf(her)).credits, 1);
});

test('of 20 accounts that send one token at once, one gets it', async () => {
	const accounts = await twentyAtOnce(() => backend.signIn());
	const token = backend.storeToken('plus_year');
	const replies = await twentyAtOnce((index) => verify(accounts[index], token));
	assert.deepEqual(statusesOf(replies), [200, ...Array(19).fill(409)]);
	const plans = await Promise.all(accounts.map(planOf));
	assert.equal(plans.filter(({ tier }) => tier === 'plus').length, 1);
});

test('20 rechecks at once ask the store about each purchase once', async (t) => {
	await withCredits(10);
	const { db, stores } = backend.services;
	const lookUp = t.mock.method(stores[0], 'lookUp');
	await twentyAtOnce(() => recheckPurchases({ ...backend.services, now: () => Date.now() + 2 * DAY_MS }));
	const asked = lookUp.mock.calls.map((call) => call.arguments[0]);
	const { length } = await db.selectFrom('store_purchases').select('id').execute();
	assert.deepEqual([asked.length, new Set(asked).size], [length, length]);
});
