import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aSymptom } from '../support/records.js';
import { daysAgo, REPORT_DAY } from '../support/reports.js';
import { doseReview } from '../support/visits.js';

const time = `${REPORT_DAY}T19:30:00Z`;
const app = await startApp({ now: clockFrom(time) });
const { updatedAt } = aSymptom('Any');
const { user, checkIns, treatments, checkUps } = doseReview().diary;

const answer = (page, question, name) =>
	page.getByRole('radiogroup', { name: question, exact: true }).getByRole('radio', { name }).click();

const fill = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

test('she adds a review, keeps a question, gets ready and takes one page along', async () => {
	const { page, her } = await app.openDiary(
		{ user, checkIns, treatments, checkUps: checkUps.slice(0, 2) },
		{ time },
	);
	await page.goto('/answer/hrt-not-working');
	await tap(page, 'Keep for my appointment');
	const question = await page.getByRole('textbox').inputValue();
	await inspect(page, 'visit-question');
	await tap(page, 'Save');
	await sees(page, 'Saved for your appointment');
	await tap(page, 'Close');

	await tap(page, /More/, 'tab');
	await tap(page, /^Appointments/);
	await sees(page, question);
	await inspect(page, 'visit-none');
	await tap(page, 'Add an appointment');
	await tap(page, 'Save');
	await sees(page, 'Choose the date.');
	await tap(page, /^Date/);
	await tap(page, 'Next month');
	await tap(page, /December 3$/, 'radio');
	await tap(page, /^Treatment review/, 'radio');
	await tap(page, 'Add a time');
	await fill(page, 'Who or where', 'Dr Okafor');
	await inspect(page, 'visit-form');
	await tap(page, 'Save');
	await sees(page, 'Treatment review, in 3 days');
	await inspect(page, 'visit-next');

	await tap(page, /Today/, 'tab');
	await tap(page, 'Get ready');
	await fill(page, 'What do you most want', 'Is this dose right? The fog has not lifted.');
	for (const known of [
		'Year you were born',
		'Any side effects?',
		'Do you take anything?',
		'your last period',
	])
		assert.equal(await page.getByText(known).count(), 0, known);
	await inspect(page, 'visit-prepare');

	await tap(page, /^Check-up/);
	await answer(page, 'Sleep', 'A little');
	await answer(page, 'Work', 'Not at all');
	await inspect(page, 'check-up-life');
	await tap(page, 'Next');
	await tap(page, 'Vaginal dryness', 'checkbox');
	await tap(page, 'Next');
	await answer(page, 'Feeling nervous, anxious or on edge', 'Nearly every day');
	await inspect(page, 'check-up-phq4');
	await tap(page, 'Save');
	for (const words of ['It may help to talk to someone', '988', 'Easier than on Oct 26'])
		await sees(page, words);
	await inspect(page, 'check-up-saved');
	await tap(page, 'Done');

	await tap(page, /^Blood pressure and weight/);
	await fill(page, 'Top number', '128');
	await fill(page, 'Bottom number', '82');
	await fill(page, 'Weight in pounds', '157');
	await tap(page, 'Save');
	await page.getByRole('button', { name: /Blood pressure and weight.*Done/ }).waitFor();
	await tap(page, 'Save');

	await tap(page, 'Make your page');
	await sees(page, 'side by side, across 2 changes');
	await inspect(page, 'visit-before-paying');
	await tap(page, /Buy one report/);
	await tap(page, 'Joint aches', 'checkbox');
	await inspect(page, 'visit-rows');
	await tap(page, 'Make report');
	await tap(page, /^Name and date of birth/);
	await fill(page, 'Your name', 'Maureen Quill');
	for (const words of [
		'The fog has not lifted.”',
		question,
		'C: Evorel 75 mcg',
		'128/82',
		'157 lb',
		'vaginal dryness',
	])
		await sees(page, words);
	assert.equal(await page.getByText('Joint aches').filter({ visible: true }).count(), 0);
	await page.getByText('By regimen').evaluate((heading) => heading.scrollIntoView());
	await inspect(page, 'visit-report');

	await page.reload();
	await sees(page, 'Maureen Quill');
	assert.doesNotMatch(JSON.stringify(await her.download()), /Quill/);

	await page.goto('/more/treatments');
	await sees(page, 'Booked for Dec 3, 2026');
	await tap(page, /Today/, 'tab');
	await sees(page, 'and so is your page');
	await inspect(page, 'visit-page-made');
	await tap(page, 'Open your page');
	await sees(page, 'Maureen Quill');
});

test('afterwards, what was agreed changes her dose and sets the next review', async () => {
	const appointments = [{ id: 'review', day: daysAgo(1), purpose: 'review', updatedAt }];
	const savedQuestions = ['Is the spotting usual?', 'Do I need a bone scan?'].map((text) => ({
		id: text,
		text,
		savedAt: updatedAt,
		updatedAt,
	}));
	const { page, her } = await app.openDiary({ user, treatments, appointments, savedQuestions }, { time });
	await tap(page, 'Note what was agreed');
	await fill(page, 'What was agreed?', 'Up to 100, and a blood test.');
	await tap(page, /^Evorel/);
	await tap(page, /^A new dose/);
	await fill(page, 'New dose', '100 mcg');
	await tap(page, 'Save');
	await tap(page, '3 months', 'radio');
	await tap(page, 'Do I need a bone scan?', 'checkbox');
	await inspect(page, 'visit-agreed');
	await tap(page, 'Save');

	await tap(page, /More/, 'tab');
	await sees(page, '1 question');
	await inspect(page, 'visit-more');
	await tap(page, /^Appointments/);
	for (const words of ['Up to 100, and a blood test.', 'You asked: Is the spotting usual?'])
		await sees(page, words);
	await eventually(async () => {
		const stored = await her.download();
		const { dose } = stored.treatments.find(({ id }) => id === 'evorel').doseChanges.at(-1);
		assert.deepEqual(
			[dose, stored.user.reviewedOn, stored.user.reviewOn],
			['100 mcg', '2026-11-29', '2027-02-28'],
		);
	});
});

test('an impossible measurement is questioned, and a very high pressure says to get care', async () => {
	const { page } = await app.openDiary({ checkUps }, { time, locale: 'en-GB' });
	await page.goto('/more/check-ups');
	await tap(page, 'Earlier check-up');
	await sees(page, 'Easier than on 16 Aug');
	await inspect(page, 'check-ups');

	await page.goto('/more/measurements');
	await tap(page, 'Add a measurement');
	await fill(page, 'Top number', '80');
	await fill(page, 'Bottom number', '118');
	await fill(page, 'Weight in stones', '154');
	await tap(page, 'Save');
	for (const words of ['the right way round', 'check the number and the unit']) await sees(page, words);
	await fill(page, 'Weight in stones', '11');
	await fill(page, 'And pounds', '3');
	await fill(page, 'Top number', '190');
	await fill(page, 'Bottom number', '110');
	await sees(page, 'call a GP now');
	await inspect(page, 'measurement-high');
	await tap(page, 'Save');
	await sees(page, '190/110 mmHg · 11 st 3 lb');
	await inspect(page, 'measurements');
	await tap(page, /Today/, 'tab');
	await sees(page, 'was very high');
});
