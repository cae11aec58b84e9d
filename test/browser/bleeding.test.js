import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bleedFrom, TODAY } from '../../core/patterns/__tests__/diaries.js';
import { newEmail } from '../support/backend.js';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';

const app = await startApp();
const AFTERNOON = { time: `${TODAY}T15:00:00Z` };
const MARK = 'No bleeding logged for 12 months';

test('every cycle is kept, however long, with the days since her last period', async () => {
	const checkIns = ['2026-06-10', '2026-07-08', '2026-10-11', '2026-10-28'].flatMap((start) =>
		bleedFrom(start),
	);
	const { page } = await app.openDiary({ checkIns }, AFTERNOON);
	await tap(page, 'Calendar', 'tab');
	await sees(page, 'Your last period began 13 days ago');
	await inspect(page, 'calendar-last-period');
	await tap(page, /^Periods and cycles/);
	await sees(page, '-day cycle');
	assert.deepEqual(
		await page.getByText(/-day cycle$/).allTextContents(),
		[17, 95, 28].map((days) => `${days}-day cycle`),
	);
	await inspect(page, 'periods');
});

test('spotting after menopause brings the doctor card, until she marks it as expected', async () => {
	const { page } = await app.openDiary({ user: { stage: 'post_menopause', hasPeriods: false } }, AFTERNOON);
	for (const name of ['Check in', 'Next', 'Next']) await tap(page, name);
	await tap(page, 'Bleeding or spotting', 'checkbox');
	await tap(page, 'Spotting', 'radio');
	await inspect(page, 'check-in-flow');
	await tap(page, 'Save');
	await sees(page, /Bleeding logged after menopause, on Nov 10, 2026/);
	await inspect(page, 'today-see-a-doctor');

	await tap(page, 'See the days');
	await sees(page, '1 day, spotting only');
	await inspect(page, 'periods-concern');
	for (const name of [/^Nov 10, 2026/, 'Edit check-in']) await tap(page, name);
	await tap(page, 'Symptoms', 'tab');
	await tap(page, 'Expected on hormone therapy', 'switch');
	await tap(page, 'Save');
	await sees(page, 'Spotting, expected');
	await eventually(async () => assert.equal(await page.getByText('Please see a doctor').count(), 0));
});

test('a bleed after 12 months without any is noticed, and the card stays away once she has read it', async () => {
	const checkIns = [...bleedFrom('2025-09-01'), ...bleedFrom('2026-11-05')];
	const { page } = await app.openDiary({ checkIns }, AFTERNOON);
	await sees(page, /Bleeding after 12 months with none logged/);
	await tap(page, 'Got it');
	await page.getByText('Please see a doctor').waitFor({ state: 'detached' });
	await page.goto('/periods');
	await sees(page, 'Please see a doctor');
});

test('the date from onboarding brings the 12-month mark, which a hysterectomy hides', async () => {
	const email = newEmail();
	const page = await app.openPhone(AFTERNOON);
	await app.signInOn(page, email);
	await tap(page, /^Perimenopause/, 'radio');
	await tap(page, 'No', 'radio');
	for (const name of [/^First day of your last period/, 'November 2026', 'Previous year'])
		await tap(page, name);
	await inspect(page, 'onboarding-last-period');
	await tap(page, 'Monday, November 3', 'radio');
	for (const name of ['Next', 'Next', 'Start my diary']) await tap(page, name);
	await tap(page, 'Calendar', 'tab');
	await sees(page, 'Your last bleed began 12 months ago');
	await sees(page, MARK);
	await inspect(page, 'twelve-months');

	await tap(page, 'More', 'tab');
	for (const name of [/^Settings/, /^About you/]) await tap(page, name);
	assert.equal(await page.getByText(MARK).count(), 1);
	await tap(page, 'Hysterectomy', 'checkbox');
	await page.getByText(MARK).waitFor({ state: 'detached' });
	await inspect(page, 'about-you');
	const her = await app.backend.signIn(email);
	await eventually(async () => {
		const { stage, lastPeriodDate, medicalContext } = (await her.download()).user;
		assert.deepEqual(
			[stage, lastPeriodDate, medicalContext],
			['perimenopause', '2025-11-03', ['hysterectomy']],
		);
	});
});
