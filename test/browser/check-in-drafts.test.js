import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockFrom, isChosen, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn } from '../support/records.js';
import { rated, serverHoldsDay } from '../support/serverDay.js';
import { TODAY } from '../support/syncSteps.js';

const LATE = `${TODAY}T23:58:00Z`;
const app = await startApp({ now: clockFrom(LATE) });

test('a repeat left at 23:58 is offered after midnight as she left it, and starting again can be undone', async () => {
	const copied = { sleepQuality: 2, mood: 4, symptoms: [rated('tiredness', 3)] };
	const { page, her } = await app.openDiary({ checkIns: [aCheckIn('2026-11-09', copied)] }, { time: LATE });
	await tap(page, 'Check in');
	await tap(page, 'Very good', 'radio');
	await tap(page, 'Close');
	await sees(page, 'You made a start');
	await tap(page, 'Same as yesterday');
	await sees(page, 'Sleep poor, mood good');
	await tap(page, 'Alcohol', 'checkbox');
	await tap(page, 'Close');
	await page.clock.fastForward('05:00');
	await sees(page, 'What you entered for yesterday is still here.');
	await inspect(page, 'today-unfinished');

	await page.reload();
	await tap(page, 'Finish it');
	await sees(page, 'Sleep poor, mood good');
	await tap(page, 'Start again');
	await sees(page, 'How did you sleep?');
	assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
	await tap(page, 'Undo');
	await isChosen(page, 'Tiredness: Severe');
	await tap(page, 'Save');
	await serverHoldsDay(her, TODAY, { ...copied, alcohol: true });
	await page.getByText('Finish it').waitFor({ state: 'detached' });
});

test('an unsaved edit goes with its deleted check-in, and after a night shift yesterday is offered', async () => {
	const { page } = await app.openDiary({ checkIns: [aCheckIn(TODAY)] }, { time: '2026-11-11T07:45:00Z' });
	for (const name of [/^Tue 10, checked in/, 'Edit check-in']) await tap(page, name);
	await tap(page, 'Symptoms', 'tab');
	await page.getByLabel('Note').fill('Never saved');
	await page.getByText('A change is not saved yet').waitFor({ state: 'attached' });
	await page.goto('/');
	await sees(page, 'A change is not saved yet');

	for (const name of [
		/^Tue 10, checked in/,
		'Delete check-in',
		'Delete it',
		'Close',
		'Add yesterday instead',
		'Next',
		'Next',
	])
		await tap(page, name);
	assert.equal(await page.getByLabel('Note').inputValue(), '');
});
