import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { movableClock, recentCheckIns } from '../support/paying.js';

const clock = movableClock();
const app = await startApp({ now: clock.now });

async function passDays(page, days) {
	clock.passDays(days);
	await page.clock.setSystemTime(clock.now());
	await returnToApp(page);
}

async function ask(page, message) {
	await page.getByLabel('Your question').fill(message);
	await tap(page, 'Send');
}

test('the day after her limit, the server takes questions again, and each day’s messages carry their date', async () => {
	const { page, her } = await app.openDiary({}, { time: clock.now() });
	for (let sent = 0; sent < 5; sent += 1) await her.call('POST', '/chat', { message: 'Does soy help?' });
	await returnToApp(page);
	await tap(page, /Ask/, 'tab');
	await sees(page, '0 of 5 messages left today');

	await passDays(page, 1);
	await ask(page, 'Is brain fog normal?');
	await sees(page, '4 of 5 messages left today');
	const exchange = page.getByText('Is brain fog normal?').locator('../../..');
	assert.match(await exchange.innerText(), /^Today\n/);
	await inspect(page, 'ask-next-day');
	await tap(page, 'Keep for my appointment');
	assert.equal(await page.getByLabel('What do you want to ask?').inputValue(), 'Is brain fog normal?');
});

test('Get ready keeps what she has typed when a new month begins', async () => {
	const day = new Date(clock.now() + 40 * DAY_MS).toISOString().slice(0, 10);
	const appointments = [{ id: 'visit', day, purpose: 'first', updatedAt: '2020-01-01T00:00:00.000Z' }];
	const { page } = await app.openDiary({ appointments }, { time: clock.now() });
	await page.goto('/prepare?id=visit');
	const concern = page.getByLabel('What do you most want from this appointment?');
	await concern.fill('To sleep again');
	await passDays(page, 31);
	await tap(page, 'Blood clots', 'checkbox');
	assert.equal(await concern.inputValue(), 'To sleep again');
});

test('after surgery she completes a report as she makes it, and keeps it past a lapse and onto a new phone', async () => {
	const user = { stage: 'surgical', hasPeriods: false, lastPeriodDate: '2021-03-01' };
	const { page, her } = await app.openDiary({ user, checkIns: recentCheckIns(20) }, { time: clock.now() });
	await tap(page, /More/, 'tab');
	await tap(page, /^Reports/);
	await tap(page, 'New report');
	await tap(page, /Plus, monthly/, 'radio');
	await tap(page, /^Subscribe/);
	await page.getByLabel('Your main concern').fill('I cannot sleep');
	await tap(page, 'Breast cancer', 'checkbox');
	await sees(page, 'Which treatments are safe with my medical history?');
	await tap(page, 'Add a treatment');
	await page.getByRole('textbox', { name: 'Name' }).fill('Tamoxifen');
	await tap(page, 'Medicine', 'radio');
	await tap(page, 'Started on: Choose a date');
	await tap(page, / 1$/, 'radio');
	await tap(page, 'Save');
	await sees(page, 'Is my treatment working');
	await page.getByText('Medical context').scrollIntoViewIfNeeded();
	await inspect(page, 'report-form-context');
	await tap(page, 'Make report');
	for (const words of ['“I cannot sleep”', 'Tamoxifen:', 'Breast cancer.', 'No longer has periods.'])
		await sees(page, words);
	await inspect(page, 'report-after-surgery');
	await tap(page, 'Close');

	await passDays(page, 35);
	await sees(page, 'You have no report credits');
	await tap(page, 'New report');
	await sees(page, 'Buy one report');

	const newPhone = await app.openPhone({ time: clock.now() });
	await newPhone.route('**/sync?*', (route) => route.abort());
	await app.signInOn(newPhone, her.email);
	await tap(newPhone, /More/, 'tab');
	await tap(newPhone, /^Reports/);
	await sees(newPhone, 'Your diary is not all here yet');
	assert.equal(await newPhone.getByText('No reports yet').count(), 0);
	await inspect(newPhone, 'reports-on-their-way');
	await newPhone.unrouteAll();
	await returnToApp(newPhone);
	await tap(newPhone, /90 days, from/);
	await sees(newPhone, 'Tamoxifen:');
});

test('after more than a month away, her earlier messages are one tap away', async () => {
	const { page } = await app.openDiary({}, { time: clock.now() });
	await tap(page, /Ask/, 'tab');
	await ask(page, 'Will soy milk do anything for me?');
	await sees(page, '4 of 5 messages left today');
	await passDays(page, 45);
	await sees(page, 'What is on your mind?');
	await tap(page, 'Show earlier messages');
	await sees(page, 'Will soy milk do anything for me?');
});
