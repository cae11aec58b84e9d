import { test } from 'node:test';
import { isChosen, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode } from '../support/records.js';

const app = await startApp();
const MORNING = { time: '2026-11-10T08:00:00Z' };
const EDIT = "Edit today's check-in";

async function startAnEdit() {
	const { page } = await app.openDiary({ checkIns: [aCheckIn('2026-11-10')] }, MORNING);
	await tap(page, EDIT);
	await tap(page, 'Very poor', 'radio');
	return page;
}

test('closing a half-made edit asks first, and a discarded one does not come back', async () => {
	const page = await startAnEdit();
	await tap(page, 'Close');
	await tap(page, 'Cancel');
	await isChosen(page, 'Very poor');
	await tap(page, 'Close');
	await inspect(page, 'check-in-leave');
	await tap(page, 'Discard changes');

	await tap(page, EDIT);
	await isChosen(page, 'Okay');
	await tap(page, 'Close');
	await page.getByRole('button', { name: EDIT }).waitFor();
});

test('an edit that a restart interrupted says that it is unsaved, and can be dropped', async () => {
	const page = await startAnEdit();
	await inspect(page, 'check-in-edit');
	await page.reload();
	await sees(page, 'changes that you have not saved');
	await isChosen(page, 'Very poor');
	await inspect(page, 'check-in-draft');
	await tap(page, 'Go back to what I saved');
	await isChosen(page, 'Okay');
	await page.reload();
	await isChosen(page, 'Okay');
});

test('saving an edit from another step shows why its note was refused', async () => {
	const page = await startAnEdit();
	await tap(page, 'Symptoms', 'tab');
	await page.getByLabel('Note').fill('x'.repeat(501));
	await tap(page, 'Mood', 'tab');
	await tap(page, 'Save and close');
	await sees(page, 'A note can have up to 500 characters.');
});

test('a new symptom is added in the middle of a check-in, which keeps her answers', async () => {
	const { page } = await app.openDiary({}, MORNING);
	for (const name of ['Check in', 'Next', 'Next']) await tap(page, name);
	await tap(page, 'Brain fog', 'checkbox');
	await tap(page, 'Edit list');
	await page.getByLabel('Something else').fill('Tinnitus');
	await inspect(page, 'check-in-list');
	await tap(page, 'Close');
	await sees(page, 'has not been added');
	await tap(page, 'Cancel');
	await tap(page, 'Done');
	await page.getByLabel('Something else').waitFor({ state: 'detached' });
	await tap(page, 'Tinnitus', 'checkbox');
	await tap(page, 'Save');
	await sees(page, 'Today has brought brain fog and tinnitus.');
});

test('Today leads to the days of her week, and after midnight to the day just gone', async () => {
	const episodes = [anEpisode('2026-11-07T03:10:00Z')];
	const { page } = await app.openDiary({ episodes }, { time: '2026-11-10T00:20:00Z' });
	await tap(page, 'Sat 7, no check-in, 1 episode');
	await sees(page, /3:10\sAM/);
	await tap(page, 'Close');
	for (const way of ['Sun 8, no check-in', 'Add yesterday instead']) {
		for (const name of [way, 'Next', 'Next', 'Save']) await tap(page, name);
	}
	for (const day of ['Sun 8', 'Mon 9']) await page.getByLabel(`${day}, checked in`).waitFor();
});

test('what she changed after "Same as yesterday" survives a restart', async () => {
	const { page } = await app.openDiary({ checkIns: [aCheckIn('2026-11-09')] }, MORNING);
	await tap(page, 'Same as yesterday');
	await tap(page, 'Brain fog: Severe', 'radio');
	await inspect(page, 'check-in-repeat');
	await page.reload();
	await isChosen(page, 'Brain fog: Severe');
});
