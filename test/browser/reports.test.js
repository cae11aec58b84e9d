import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_EMAIL, seedSampleAccount } from '../../dev/sample-account.js';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { planOf, recentCheckIns, verify } from '../support/paying.js';

const app = await startApp();
const { backend } = app;

async function openReports(page) {
	await page.getByRole('tab', { name: 'More' }).click();
	await tap(page, /Reports/);
}

async function openFormWith(products, checkIns = recentCheckIns(7)) {
	const { page, her } = await app.openDiary({ checkIns });
	for (const product of products) await verify(her, backend.storeToken(product));
	await returnToApp(page);
	await openReports(page);
	await tap(page, 'New report');
	await sees(page, 'Your main concern');
	return { page, her };
}

async function assertLedger(her, ...expected) {
	const { credits, reports } = await planOf(her);
	assert.deepEqual([credits, ...reports], expected);
}

test('acceptance check 8: with no credit, New report opens the purchase sheet, and one purchase makes one report', async () => {
	const { page, her } = await app.openDiary({ checkIns: recentCheckIns(7) });
	await openReports(page);
	await sees(page, 'No reports yet');
	await inspect(page, 'reports-empty');
	await tap(page, 'New report');
	await sees(page, 'Buy one report for $3.99');
	await inspect(page, 'purchase-sheet');

	await page.getByRole('button', { name: 'Buy one report' }).dblclick();
	await sees(page, '1 credit available');
	await assertLedger(her, 1);
	await page.getByRole('button', { name: 'Make report' }).dblclick();
	await sees(page, 'Logged 7 of 90 days');
	await assertLedger(her, 0, 'ready');
	await tap(page, 'Close');
	await sees(page, 'You have no report credits');
});

test('acceptance check 9: a failed report returns the credit, and keeps what she wrote', async (t) => {
	const { page, her } = await openFormWith(['report_single']);
	backend.failReports(true);
	t.after(() => backend.failReports(false));
	await page.getByLabel('Your main concern').fill('I wake at three');
	await tap(page, 'Make report');
	await sees(page, 'Your credit has been returned');
	await inspect(page, 'report-failed');
	await assertLedger(her, 1, 'failed');

	await tap(page, 'Close');
	await sees(page, 'Failed. Your credit was returned.');
	await sees(page, 'You have 1 report credit.');
	await inspect(page, 'reports-failed');
	backend.failReports(false);
	await tap(page, 'New report');
	await tap(page, 'Make report');
	await sees(page, '“I wake at three”');
	await assertLedger(her, 0, 'ready');
});

test('with 6 check-ins she is told so, and is not asked to pay', async () => {
	const { page } = await app.openDiary({ checkIns: recentCheckIns(6) });
	await openReports(page);
	await tap(page, 'New report');
	await sees(page, 'you have 6 in the last 180 days');
	assert.equal(await page.getByText('$').count(), 0);
	await inspect(page, 'report-too-few');
	await tap(page, 'Add days in the calendar');
	await page.waitForURL('**/calendar');
});

test('a thin range, a long question and being offline each say what to do', async () => {
	const { page, her } = await openFormWith(['report_single'], recentCheckIns(7, 27));
	await tap(page, '30 days', 'radio');
	await sees(page, 'you have 3 in the last 30 days');
	assert.ok(await page.getByRole('button', { name: 'Make report' }).isDisabled());
	await tap(page, '90 days', 'radio');
	await tap(page, 'Write a question');
	await page.getByRole('textbox', { name: 'Question 1' }).fill('Why? '.repeat(30));
	await tap(page, 'Make report');
	await sees(page, 'A question can have up to 140 characters');
	await sees(page, 'Please check what is marked above');
	await page.context().setOffline(true);
	await sees(page, 'Connect to make a report');
	await inspect(page, 'report-offline');
	await assertLedger(her, 1);
});

test('a lost reply costs one credit, and the retry opens the same report without asking her to pay', async () => {
	const { page, her } = await openFormWith(['report_single']);
	await page.route(`${backend.url}/reports`, (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	});
	await tap(page, 'Make report');
	await sees(page, 'could not reach its server');
	await sees(page, 'Already paid for');
	await tap(page, 'Make report');
	await sees(page, 'Logged 7 of 90 days');
	await assertLedger(her, 0, 'ready');
});

test('after a lost reply and a change of mind, she is told which report she has, and her changes are kept', async () => {
	const { page, her } = await openFormWith(['report_single', 'report_single']);
	await page.route(`${backend.url}/reports`, (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	});
	await tap(page, 'Make report');
	await sees(page, 'could not reach its server');
	await tap(page, '30 days', 'radio');
	await page.getByLabel('Your main concern').fill('I wake at three');
	await tap(page, 'Make report');
	await sees(page, 'This is the report you first asked for');
	await assertLedger(her, 1, 'ready');
	await tap(page, 'Close');
	await tap(page, 'New report');
	await tap(page, 'Make report');
	await sees(page, 'Logged 7 of 30 days');
	await sees(page, '“I wake at three”');
});

test('a subscription shows its renewal terms, and its privacy link leads back to the same choice', async () => {
	const { page } = await app.openDiary({ checkIns: recentCheckIns(7) });
	await page.goto('/new-report');
	await tap(page, /Plus, monthly/, 'radio');
	await sees(page, 'renews automatically at $5.99 a month');
	await inspect(page, 'purchase-terms');
	await tap(page, 'Privacy policy');
	await sees(page, 'What is stored');
	await tap(page, 'Close');
	await tap(page, 'Subscribe for $5.99 a month');
	await sees(page, 'Your main concern');
});

test('a link to a report that is not on this phone says so, and closes to her reports', async () => {
	const { page } = await app.openDiary();
	await page.goto('/report/unknown');
	await sees(page, 'This report is not here');
	await inspect(page, 'report-missing');
	await tap(page, 'Close');
	await sees(page, 'No reports yet');
});

test('the sample account’s report prints, and reopens the same offline on a new phone', async () => {
	await seedSampleAccount(backend.services);
	await verify(await backend.signIn(SAMPLE_EMAIL), backend.storeToken('plus_month'));
	const page = await app.openPhone();
	await app.signInOn(page, SAMPLE_EMAIL);
	await openReports(page);
	await tap(page, 'New report');
	await tap(page, '180 days', 'radio');
	await page.getByLabel('Your main concern').fill('I am too tired to do my job well.');
	await tap(page, /What could help me sleep better/);
	await inspect(page, 'report-form');
	await tap(page, 'Make report');
	await sees(page, 'Oestrogen gel');
	await inspect(page, 'report-preview');
	await page.getByText('Week by week').evaluate((heading) => heading.scrollIntoView());
	await inspect(page, 'report-preview-weeks');
	const previewOn = (phone) => phone.getByText('Self-reported.').locator('..').innerText();

	const newPhone = await app.openPhone();
	await app.signInOn(newPhone, SAMPLE_EMAIL);
	await openReports(newPhone);
	await sees(newPhone, '180 days, from');
	await inspect(newPhone, 'reports');
	await newPhone.context().setOffline(true);
	await tap(newPhone, /180 days, from/);
	assert.equal(await previewOn(newPhone), await previewOn(page));

	await newPhone.evaluate(() => {
		const listen = ({ target: { contentWindow: frame } }) =>
			frame?.addEventListener('beforeprint', () => {
				window.printed = [frame.document.title, frame.getComputedStyle(frame.document.body).lineHeight];
			});
		document.addEventListener('load', listen, true);
	});
	await tap(newPhone, 'Print or save PDF');
	const [title, lineHeight] = await (await newPhone.waitForFunction(() => window.printed)).jsonValue();
	assert.match(title, /^evenkeel-report-[\d-]+$/);
	assert.equal(lineHeight, '16px');
	// Headless Chromium has no dialog for her to close.
	await newPhone.evaluate(() => window.frames[0]?.dispatchEvent(new Event('afterprint')));
	await newPhone.locator('iframe').waitFor({ state: 'detached' });
});
