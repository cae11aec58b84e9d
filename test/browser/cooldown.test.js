import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { serverHoldsEpisodes } from '../support/episodes.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { anEpisode } from '../support/records.js';

const app = await startApp();
const NIGHT = { time: '2026-11-10T03:10:00Z' };

const breathe = (page, seconds) => page.clock.fastForward(seconds * 1000);

const circleWidth = async (page) => (await page.locator('svg:has(circle):visible').boundingBox()).width;

test('acceptance check 12: six breathing cycles and a rating of 2 are saved on the episode', async () => {
	const { page, her } = await app.openDiary({}, NIGHT);
	await tap(page, /^Log hot flash/);
	await sees(page, 'Need a minute?');
	await inspect(page, 'cooldown-offer');
	await tap(page, 'Start cooldown');
	await sees(page, /For your hot flash at 3:1\d/);
	await inspect(page, 'cooldown-intro');
	await tap(page, 'Start breathing');
	await sees(page, 'Breath 1 of 6');
	const startingWidth = await circleWidth(page);
	await eventually(async () => assert.ok((await circleWidth(page)) > startingWidth));
	await inspect(page, 'cooldown-breathing');
	await breathe(page, 60);
	await sees(page, 'Cool your wrists');
	await inspect(page, 'cooldown-cooling');
	await tap(page, 'Next');
	await inspect(page, 'cooldown-rating');
	await tap(page, 'A little better');
	await tap(page, 'Done');
	await sees(page, 'Happening now?');

	await serverHoldsEpisodes(her, [{ type: 'hot_flash', cooldownCompleted: true, afterRating: 2 }]);
	await tap(page, 'Calendar', 'tab');
	await tap(page, /November 10,/);
	await sees(page, 'A little better after the cooldown');
});

test('a second cooldown 9 minutes later logs a new hot flash, which can be undone, and keeps the first rating', async () => {
	const rated = { cooldownCompleted: true, cooldownCycles: 6, afterRating: 3 };
	const { page, her } = await app.openDiary({ episodes: [anEpisode('2026-11-10T03:01:30Z', rated)] }, NIGHT);
	await tap(page, 'Start cooldown');
	await tap(page, 'Log a hot flash and start');
	await serverHoldsEpisodes(her, [rated, { cooldownCompleted: false }]);
	await tap(page, 'Undo');
	await breathe(page, 60);
	for (const name of ['Next', 'No better']) await tap(page, name);
	await sees(page, 'That was practice');
	await serverHoldsEpisodes(her, [rated]);
});

test('with no recent hot flash the intro logs one, and a pause and an exit are saved on it', async () => {
	const { page, her } = await app.openDiary({ episodes: [anEpisode('2026-11-10T02:55:00Z')] }, NIGHT);
	await tap(page, 'Start cooldown');
	await inspect(page, 'cooldown-choice');
	await tap(page, 'Log a hot flash and start');
	await sees(page, 'Breath 1 of 6');
	await breathe(page, 20);
	await tap(page, 'Pause');
	await breathe(page, 300);
	await sees(page, 'Breath 3 of 6');
	await inspect(page, 'cooldown-paused');
	await tap(page, 'Exit cooldown');
	await sees(page, '2 logged today');
	await serverHoldsEpisodes(her, [
		{ at: '2026-11-10T02:55:00.000Z' },
		{ cooldownCompleted: false, cooldownCycles: 2, cooldownPauses: 1 },
	]);
});

test('practice logs nothing, and with reduced motion the circle is still', async () => {
	const { page } = await app.openDiary({}, { ...NIGHT, reducedMotion: 'reduce' });
	await tap(page, 'Start cooldown');
	await tap(page, 'Just practise');
	await tap(page, 'Pause');
	await tap(page, 'Resume');
	const width = await circleWidth(page);
	await breathe(page, 2);
	assert.equal(await circleWidth(page), width);
	await breathe(page, 60);
	for (const name of ['Next', 'No better', 'Done']) await tap(page, name);
	await page.getByLabel('Log hot flash, 0 logged today').waitFor();
});
