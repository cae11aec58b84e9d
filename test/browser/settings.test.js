import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';

const app = await startApp();
const NIGHT = { time: '2026-11-10T03:10:00Z' };

test('the browser says what only the phone can do, sets the reminder time, and leaves the health link on', async () => {
	const { page, her } = await app.openDiary({ user: { healthLinkOn: true } }, NIGHT);
	await page.goto('/more/settings');
	await tap(page, 'Daily reminder', 'switch');
	await page.getByLabel('Reminder time').fill('21:30');
	for (const text of [
		'Only the phone app can send reminders',
		'Only the phone app can read it',
		'Only the Android app has it',
	])
		await sees(page, text);
	await inspect(page, 'routine-settings');
	await eventually(async () => {
		const { user } = await her.download();
		assert.deepEqual([user.reminderTime, user.healthLinkOn], ['21:30', true]);
	});
});
