import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysEnding, hotFlashesOn, times, TODAY } from '../../core/patterns/__tests__/diaries.js';
import { sampleDiary } from '../../dev/sample-diary.js';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';

const app = await startApp();

async function openTreatments(diary) {
	const opened = await app.openDiary(diary, { time: `${TODAY}T15:00:00Z`, timezoneId: 'America/New_York' });
	await tap(opened.page, 'More', 'tab');
	await tap(opened.page, /^Treatments/);
	return opened;
}

test('a new treatment is compared with the weeks before, syncs, and is marked on the calendar', async () => {
	const checkIns = daysEnding(times(60, {}));
	const episodes = [...hotFlashesOn(checkIns.slice(0, 30), 6), ...hotFlashesOn(checkIns.slice(30), 2)];
	const { page, her } = await openTreatments({ checkIns, episodes });
	await inspect(page, 'treatments-empty');
	await tap(page, 'Add a treatment');
	await tap(page, 'Hormone therapy', 'radio');
	await page.getByLabel('Name', { exact: true }).fill('Patch');
	await page.getByLabel('Starting dose').fill('Twice a week');
	await tap(page, /^Started on/);
	await tap(page, 'Previous month');
	await inspect(page, 'treatment-form');
	await tap(page, 'Monday, October 12', 'radio');
	await tap(page, 'Save');
	await sees(page, 'You logged about 6 hot flashes a day before, and about 2 since.');
	await eventually(async () => {
		const [{ name, dose, startDate }] = (await her.download()).treatments;
		assert.deepEqual([name, dose, startDate], ['Patch', 'Twice a week', '2026-10-12']);
	});

	await tap(page, 'Calendar', 'tab');
	await tap(page, 'Previous month');
	await tap(page, /October 12,.*treatment change/);
	await sees(page, 'Started: Twice a week');
});

test('the form explains wrong input in place, and asks before losing her changes', async () => {
	const { page } = await openTreatments({});
	await tap(page, 'Add a treatment');
	await tap(page, 'Hormone therapy', 'radio');
	await tap(page, /^Stopped on/);
	await tap(page, 'Monday, November 2', 'radio');
	await tap(page, 'Save');
	await sees(page, 'Give the treatment a name.');
	const dateError = page.getByText('A treatment cannot stop before it starts.');
	await dateError.waitFor();
	await inspect(page, 'treatment-errors');
	await tap(page, /^Started on/);
	await tap(page, 'Sunday, November 1', 'radio');
	await dateError.waitFor({ state: 'detached' });

	await tap(page, 'Close');
	await sees(page, 'Leave without saving?');
	await tap(page, 'Cancel');
	await sees(page, 'Nov 2, 2026');
	await tap(page, 'Close');
	await tap(page, 'Discard changes');
	await sees(page, 'Is it helping?');
});

test('a dose change is too early to tell at first, and a deleted treatment can be brought back', async () => {
	const { page } = await openTreatments(sampleDiary(TODAY));
	await sees(page, 'Some things got easier');
	await inspect(page, 'treatments');
	await tap(page, /^Edit Oestrogen/);
	await tap(page, 'Add a dose change');
	await page.getByLabel('New dose').last().fill('Three pumps');
	await inspect(page, 'treatment-doses');
	await tap(page, 'Save');
	await sees(page, 'Hormone therapy · Three pumps');
	await sees(page, 'Dose changed on Nov 10, 2026');
	await sees(page, 'Too early to tell');

	await tap(page, 'Edit Magnesium');
	await tap(page, 'Delete treatment');
	await page.getByText('Edit treatment').waitFor({ state: 'detached' });
	assert.equal(await page.getByRole('heading', { name: 'Magnesium' }).count(), 0);
	await tap(page, 'Undo');
	await page.getByRole('heading', { name: 'Magnesium' }).waitFor();
});
