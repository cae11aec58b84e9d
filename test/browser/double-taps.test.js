import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockFrom, isChosen, sees, startApp, tap } from '../support/browser.js';
import { serverHoldsEpisodes } from '../support/episodes.js';
import { aCheckIn, anEpisode } from '../support/records.js';

const NOON = '2026-11-10T12:00:00Z';
const app = await startApp({ now: clockFrom(NOON) });

const button = (page, name) => page.getByRole('button', { name, exact: true });

const tapTwice = (page, name) => button(page, name).first().dblclick();

test('a double tap moves the check-in on by one step, and its Save opens nothing behind the sheet', async () => {
	const { page } = await app.openDiary({}, { time: NOON });
	await tapTwice(page, 'Check in');
	await sees(page, 'How did you sleep?');
	assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
	await page.getByRole('radio', { name: 'Good', exact: true }).dblclick();
	await page.getByRole('radio', { name: 'Good', exact: true, checked: true }).waitFor();
	await tapTwice(page, 'Next');
	await tap(page, 'Low', 'radio');
	await tapTwice(page, 'Next');
	await button(page, 'Save').waitFor();
	assert.equal(await page.getByText('Check-in done').count(), 0);
	for (const name of ['Brain fog', 'Period or bleeding']) {
		await page.getByRole('checkbox', { name }).dblclick();
		await isChosen(page, name, 'checkbox');
	}

	await tapTwice(page, 'Save');
	await sees(page, 'Check-in done');
	assert.equal(new URL(page.url()).pathname, '/');
});

test('a double tap logs one hot flash, keeps the cooldown’s rating and deletes one episode, but steps twice', async () => {
	const episodes = ['08', '09'].map((hour) => anEpisode(`2026-11-10T${hour}:00:00Z`));
	const { page, her } = await app.openDiary({ episodes }, { time: NOON });
	await tapTwice(page, /^Log hot flash/);
	await sees(page, '3 logged today');

	await tap(page, 'Start cooldown');
	await tapTwice(page, 'Start breathing');
	await button(page, 'Pause').waitFor();
	await page.clock.fastForward(60_000);
	await tapTwice(page, 'Next');
	await tap(page, 'A little better');
	await tap(page, 'Done');

	await tap(page, /^Tue 10/);
	await tapTwice(page, /^Delete episode/);
	await serverHoldsEpisodes(her, [{ at: '2026-11-10T09:00:00.000Z' }, { afterRating: 2 }]);

	await tap(page, 'Add episodes');
	await tapTwice(page, 'More times');
	await tapTwice(page, 'Save');
	await sees(page, '3 episodes added');
});

test('a second tap that she means is taken, also when the page’s clock stands still', async () => {
	const { page } = await app.openDiary({}, { time: NOON });
	await sees(page, '0 logged today');
	await page.clock.pauseAt('2026-11-10T12:05:00Z');
	for (const count of [1, 2]) {
		await tap(page, /^Log anxiety/);
		await sees(page, `${count} logged today`);
	}
	await page.keyboard.press('Enter');
	await sees(page, '3 logged today');
});

test('Enter acts once while it is held down, and a dialog gives the focus back', async () => {
	const { page } = await app.openDiary({ checkIns: [aCheckIn('2026-11-09')] }, { time: NOON });
	async function holdEnter(name) {
		await button(page, name).focus();
		for (let repeat = 0; repeat < 4; repeat += 1) await page.keyboard.down('Enter');
		await page.keyboard.up('Enter');
	}
	await tap(page, 'Check in');
	await holdEnter('Next');
	await sees(page, 'How has your mood been?');
	await tap(page, 'Close');

	await tap(page, /^Mon 9/);
	for (const key of ['Escape', 'Enter']) {
		await holdEnter(/^Delete/);
		await button(page, 'Cancel').press(key);
		await button(page, /^Delete(?! it)/)
			.and(page.locator(':focus'))
			.waitFor();
	}
});

test('a mis-tap moves nothing under her thumb, and once taken back leaves no draft', async () => {
	const bleedingAlone = aCheckIn('2026-11-09', { sleepQuality: null, mood: null, tracked: [], period: true });
	const { page } = await app.openDiary(
		{ checkIns: [bleedingAlone] },
		{ time: NOON, viewport: { width: 320, height: 700 } },
	);
	await tap(page, 'Check in');
	await tap(page, 'Good', 'radio');
	await tap(page, 'Good', 'radio');
	await tap(page, 'Close');

	// Yesterday has nothing to copy, so it is offered to fill in.
	await tap(page, 'Add yesterday instead');
	await tap(page, 'Symptoms', 'tab');
	const neighbour = page.getByRole('radio', { name: 'Hot flashes: Severe' });
	const place = await neighbour.boundingBox();
	await tap(page, 'Hot flashes: Moderate', 'radio');
	await isChosen(page, 'Hot flashes: Moderate');
	assert.deepEqual(await neighbour.boundingBox(), place);
	await tap(page, 'Hot flashes: Moderate', 'radio');
	await tap(page, 'Close');
	await sees(page, 'How are you today?');
	assert.equal(await page.getByText(/You made a start|not saved yet/).count(), 0);
});
