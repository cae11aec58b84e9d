import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { movableClock, planOf, recentCheckIns } from '../support/paying.js';
import { afterOnboarding } from '../support/records.js';

const clock = movableClock();
const app = await startApp({ now: clock.now });

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const storeWill = (page, answer) => page.evaluate((next) => window.standInStore.answerWith(next), answer);

async function openPlan(diary, phone) {
	const { page, her } = await app.openDiary(diary, phone);
	await openTab(page, 'More');
	await tap(page, /Your plan and purchases/);
	await sees(page, 'Free for good');
	return { page, her };
}

test('cancelled, failed and pending purchases each have their own message, and a pending one arrives later', async () => {
	const { page, her } = await openPlan();
	await inspect(page, 'plan');
	await tap(page, 'Restore purchases');
	await sees(page, 'no current purchase to restore');
	const messages = {
		cancel: 'nothing was charged',
		fail: 'could not take the payment',
		pend: 'still waiting',
	};
	for (const [answer, message] of Object.entries(messages)) {
		await storeWill(page, answer);
		await tap(page, 'Subscribe for $39.99 a year');
		await sees(page, message);
		await inspect(page, `plan-${answer}`);
		assert.equal((await planOf(her)).tier, 'free');
	}

	clock.passDays(0.001);
	await returnToApp(page);
	await sees(page, 'Evenkeel Plus');
	await page.getByText('still waiting').waitFor({ state: 'detached' });
});

test('a purchase cut off from the server is not charged twice, and is verified after a restart', async () => {
	const { page, her } = await openPlan();
	await page.route('**/purchases/verify', (route) => route.abort());
	await tap(page, /One report/, 'radio');
	for (let tries = 0; tries < 2; tries += 1) {
		await tap(page, /Buy one report/);
		await sees(page, 'no need to pay again');
	}

	await page.unrouteAll();
	await page.reload();
	await sees(page, 'Report credits');
	assert.deepEqual(await planOf(her), { tier: 'free', credits: 1, purchases: ['active'], reports: [] });
});

test('Restore delivers a subscription that never arrived, and tells another account whose it is', async () => {
	const { page } = await openPlan();
	await page.route('**/purchases/verify', (route) => route.abort());
	await tap(page, /Subscribe/);
	await sees(page, 'no need to pay again');
	await inspect(page, 'plan-unconfirmed');
	await page.unrouteAll();
	await tap(page, 'Restore purchases');
	await sees(page, 'Your purchases are restored');

	await page.goto('/more/settings');
	await tap(page, 'Sign out');
	const other = await app.backend.signIn();
	await other.upload(afterOnboarding());
	await app.signInOn(page, other.email);
	await openTab(page, 'More');
	await page.goto('/more/plan');
	await tap(page, 'Restore purchases');
	await sees(page, 'made for another Evenkeel account');
});

test('Plus unlocks the tabs, 30 messages and free reports, and a lapse locks the tabs offline', async () => {
	const { page, her } = await openPlan({ checkIns: recentCheckIns(20) }, { time: Date.now() });
	await tap(page, /Plus, monthly/, 'radio');
	await tap(page, 'Subscribe for $5.99 a month');
	await sees(page, 'Evenkeel Plus');
	await inspect(page, 'plan-plus');

	await page.goto('/new-report');
	await tap(page, 'Make report');
	await sees(page, 'Logged 20 of 90 days');
	assert.equal((await her.download()).reports[0].paidBy, 'plus');
	await tap(page, 'Close');
	await openTab(page, 'Ask');
	await sees(page, /30 messages left/);
	await openTab(page, 'Patterns');
	await tap(page, '30 days', 'tab');

	await page.context().setOffline(true);
	await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
	await returnToApp(page);
	await tap(page, 'See Plus');
	await sees(page, 'Plus ended');
	await inspect(page, 'plan-lapsed');
	assert.equal((await her.download()).checkIns.length, 20);
});
