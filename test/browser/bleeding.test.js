import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago, bled, MARKED, POST, sequentialHrt } from '../../core/bleeding/__tests__/support.js';
import { bleedFrom, daysEnding, times, TODAY } from '../../core/patterns/__tests__/diaries.js';
import { newEmail } from '../support/backend.js';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { askForReport, verify } from '../support/paying.js';

const AFTERNOON = { time: `${TODAY}T15:00:00Z` };
const app = await startApp({ now: clockFrom(AFTERNOON.time) });
const MARK = 'No bleeding logged for 12 months';
const CARD = 'Please see a doctor';

const isGone = (page, text) => eventually(async () => assert.equal(await page.getByText(text).count(), 0));

async function chooseDate(page, field, monthsBack, day) {
	await tap(page, field);
	for (let month = 0; month < monthsBack; month++) await tap(page, 'Previous month');
	await tap(page, day, 'radio');
}

async function logBleeding(page, flow) {
	for (const name of ['Check in', 'Next', 'Next']) await tap(page, name);
	await tap(page, /bleeding/i, 'checkbox');
	await tap(page, flow, 'radio');
}

test('forgotten periods mend her cycles, which are then described without a label', async () => {
	const checkIns = ['2026-04-01', '2026-08-10', '2026-10-05', '2026-11-02'].flatMap((start) =>
		bleedFrom(start),
	);
	const { page, her } = await app.openDiary({ checkIns }, AFTERNOON);
	const cyclesAre = (...lengths) =>
		eventually(async () =>
			assert.deepEqual(
				await page.getByText(/-day cycle$/).allTextContents(),
				lengths.map((days) => `${days}-day cycle`),
			),
		);
	await tap(page, 'More', 'tab');
	await sees(page, '8 days ago');
	await inspect(page, 'more-periods');
	await tap(page, /^Periods and cycles/);
	await cyclesAre(28, 56, 131);
	await chooseDate(page, /^Add a past period/, 2, 'Monday, September 7');
	await cyclesAre(28, 28, 28, 131);
	await chooseDate(page, /^Add a past period/, 4, 'Monday, July 6');
	await tap(page, 'Show earlier ones');
	await cyclesAre(28, 28, 28, 35, 96);
	await tap(page, 'Remove Jul 6, 2026');
	await cyclesAre(28, 28, 28, 131);
	await tap(page, 'Undo');
	await cyclesAre(28, 28, 28, 35, 96);
	await inspect(page, 'periods-list');

	await tap(page, 'I had none');
	await sees(page, 'Once, two months or more passed between periods.');
	await page.getByLabel('Year you were born').fill('1076');
	await sees(page, 'Write the year in full');
	await page.getByLabel('Year you were born').fill('1976');
	await sees(page, /^Over 45, guidance says/);
	await page.getByText('Your last period began').scrollIntoViewIfNeeded();
	await inspect(page, 'periods');
	await eventually(async () => {
		const { user, checkIns: stored } = await her.download();
		assert.deepEqual(
			[user.pastPeriods, user.birthYear, stored.length],
			[['2026-07-06', '2026-09-07'], 1976, 12],
		);
	});
});

test('after menopause the card comes for a recent last period, and returns with more bleeding', async () => {
	const checkIns = [...bled(14, 2, 'light', MARKED), ...bled(7, 1, 'spotting')];
	const { page } = await app.openDiary({ user: POST, checkIns }, AFTERNOON);
	await sees(page, /Bleeding logged after menopause, on Nov 3, 2026/);
	await tap(page, 'Got it');
	await isGone(page, CARD);
	await logBleeding(page, 'Heavy');
	await tap(page, 'Save');
	await sees(page, /Bleeding logged after menopause, on Nov 10, 2026/);

	const { page: other } = await app.openDiary({ user: POST }, AFTERNOON);
	await other.goto('/more/about-you');
	await chooseDate(other, /^First day of your last period/, 0, 'Thursday, November 5');
	await sees(other, CARD);
	await tap(other, 'Today', 'tab');
	await tap(other, 'See the days');
	await sees(other, 'Bleed, from memory');
});

for (const [checkIns, words] of [
	[
		[...bled(9, 2, 'light', MARKED), ...bled(1, 1, 'heavy')],
		'on 3 days, 1 marked heavy, 2 marked as expected',
	],
	[[...bled(25, 4, 'light', MARKED), ...bled(21, 21)], 'on 25 days, none marked heavy, 4 marked as expected'],
])
	test(`bleeding ${words} brings the card and leads her report`, async () => {
		const earlier = daysEnding(times(7, {}), ago(26));
		const { page, her } = await app.openDiary({ user: POST, checkIns: [...earlier, ...checkIns] }, AFTERNOON);
		await sees(page, CARD);
		await verify(her, app.backend.storeToken('report_single'));
		const id = crypto.randomUUID();
		await askForReport(her, { id });
		await page.goto(`/report/${id}`);
		await sees(page, 'Needs attention');
		await sees(page, words);
	});

test('a slip over her stage changes nothing, and a hysterectomy leaves earlier periods as they were', async () => {
	const { page, her } = await app.openDiary({ checkIns: [...bled(100), ...bled(72)] }, AFTERNOON);
	await page.goto('/more/about-you');
	for (const name of [/^Post-menopause/, /^Perimenopause/]) {
		await tap(page, name, 'radio');
		await page.getByRole('radio', { name, checked: true }).waitFor();
	}
	await tap(page, 'Hysterectomy', 'checkbox');
	await sees(page, 'When was your hysterectomy?');
	await tap(page, /^Past periods/);
	await sees(page, '28-day cycle');
	await isGone(page, CARD);
	await chooseDate(page, /^When was your hysterectomy/, 3, 'Saturday, August 15');
	await sees(page, /Bleeding logged after a hysterectomy, on Aug 30, 2026/);
	await eventually(async () => {
		const { hasPeriods, hysterectomyDate } = (await her.download()).user;
		assert.deepEqual([hasPeriods, hysterectomyDate], [true, '2026-08-15']);
	});
});

test('on sequential HRT withdrawal bleeds need no mark, and spotting between them is mentioned', async () => {
	const checkIns = [...[71, 43, 15].flatMap((age) => bled(age, 4)), ...bled(28, 2, 'spotting')];
	const { page } = await app.openDiary({ checkIns, treatments: sequentialHrt(100) }, AFTERNOON);
	await sees(page, /Unscheduled spotting on HRT, on Oct 13, 2026. This is common/);
	await tap(page, 'See the days');
	for (const words of [
		'Your last withdrawal bleed began',
		'Withdrawal bleed, 4 days',
		'2 days, spotting only',
	])
		await sees(page, words);
	await isGone(page, '-day cycle');
	await inspect(page, 'periods-on-hrt');
	await tap(page, 'Close');
	await logBleeding(page, 'Light');
	await sees(page, 'No bleed is due on this day');
	await isGone(page, 'Expected on hormone therapy');
});

test('spotting after menopause brings the doctor card, until she marks it as expected', async () => {
	const { page } = await app.openDiary({ user: { stage: 'post_menopause', hasPeriods: false } }, AFTERNOON);
	await logBleeding(page, 'Spotting');
	await inspect(page, 'check-in-flow');
	await tap(page, 'Save');
	await sees(page, /Bleeding logged after menopause, on Nov 10, 2026/);
	await inspect(page, 'today-see-a-doctor');

	await tap(page, 'See the days');
	await sees(page, '1 day, spotting only');
	for (const name of [/^Nov 10, 2026/, 'Edit check-in']) await tap(page, name);
	await tap(page, 'Symptoms', 'tab');
	await tap(page, 'Expected on hormone therapy', 'switch');
	await tap(page, 'Save');
	await sees(page, 'Spotting, expected');
	await isGone(page, CARD);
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
	await sees(page, 'Your last period began 12 months ago');
	await sees(page, MARK);
	await inspect(page, 'twelve-months');

	await tap(page, 'More', 'tab');
	for (const name of [/^Settings/, /^About you/]) await tap(page, name);
	await tap(page, 'Hysterectomy', 'checkbox');
	await inspect(page, 'about-you');
	await tap(page, 'Calendar', 'tab');
	await page.getByText(MARK).waitFor({ state: 'detached' });
	const her = await app.backend.signIn(email);
	await eventually(async () => {
		const { stage, lastPeriodDate, medicalContext } = (await her.download()).user;
		assert.deepEqual(
			[stage, lastPeriodDate, medicalContext],
			['perimenopause', '2025-11-03', ['hysterectomy']],
		);
	});
});
