import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { serverHoldsEpisodes } from '../support/episodes.js';
import { inspect } from '../support/inspect.js';

const app = await startApp();
const NIGHT = { time: '2026-11-10T03:10:00Z' };

test('several episodes are added to a past day at once, and one is deleted from the day sheet', async () => {
	const { page, her } = await app.openDiary({}, NIGHT);
	await page.goto('/day/2026-11-08');
	await tap(page, 'Add episodes');
	await tap(page, 'More times');
	await tap(page, 'More times');
	await tap(page, 'Save');
	await sees(page, '3 episodes added');
	await inspect(page, 'episodes-added');
	await page
		.getByLabel(/^Delete episode/)
		.first()
		.click();
	await serverHoldsEpisodes(her, Array(2).fill({ type: 'hot_flash', date: '2026-11-08', timeUnknown: true }));
});

test('an episode cannot be added in the future, or more than 30 days back', async () => {
	const { page } = await app.openDiary({}, NIGHT);
	await page.goto('/add-episodes/2026-11-10');
	await tap(page, 'I remember the time', 'switch');
	await page.getByLabel('Time of the episode').fill('09:00');
	await sees(page, 'That time has not come yet.');
	assert.ok(await page.getByRole('button', { name: 'Save', exact: true }).isDisabled());
	await inspect(page, 'episodes-form');
	for (const date of ['2026-11-11', '2026-10-10']) {
		await page.goto(`/add-episodes/${date}`);
		await sees(page, 'Nothing can be added to this day');
	}
});
