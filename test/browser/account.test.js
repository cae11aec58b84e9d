import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail } from '../support/backend.js';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { keyOf, onStorage } from '../support/browserStorage.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { askForReport, planOf, recentCheckIns, verify } from '../support/paying.js';
import { checkInOffline, openSettings, submitCheckIn } from '../support/syncSteps.js';
import { backUpEverything } from '../support/traces.js';

const app = await startApp();
const { db } = app.backend.services;

const storedText = async (page) => JSON.stringify(await onStorage(page, 'getAll'));
const stores = (page, pattern) => eventually(async () => assert.match(await storedText(page), pattern));

async function holdsNothingOf(page, her) {
	const keys = await onStorage(page, 'getAllKeys');
	assert.deepEqual(
		keys.filter((key) => key.startsWith(keyOf(her, ''))),
		[],
	);
}

test('she signs out a lost phone, which keeps only what it had not sent, and then changes her email', async () => {
	const [yesterday] = recentCheckIns(1, 1);
	const { page: lost, her } = await app.openDiary({ checkIns: [{ ...yesterday, note: 'A private note' }] });
	await stores(lost, /A private note/);
	await checkInOffline(lost);

	const page = await app.openPhone();
	await app.signInOn(page, her.email);
	await openSettings(page);
	await page.route('**/account/devices', (route) => route.abort(), { times: 1 });
	await tap(page, 'Signed-in devices');
	await sees(page, 'could not be listed');
	await tap(page, 'Try again');
	await sees(page, 'Last used today');
	await inspect(page, 'devices');
	await tap(page, /on Linux/);
	await inspect(page, 'devices-dialog');
	await tap(page, 'Sign it out');
	await sees(page, /^Signed out .* on Linux/);
	assert.equal((await her.call('GET', '/sync')).status, 200);
	await tap(page, 'Sign out all other devices');
	await tap(page, 'Sign them out');
	await sees(page, 'signed in only here');
	assert.equal((await her.call('GET', '/sync')).status, 401);

	await lost.context().setOffline(false);
	await sees(lost, 'signed out from another one');
	await eventually(async () =>
		assert.doesNotMatch(await storedText(lost), new RegExp(`A private note|${her.email}`)),
	);

	const email = newEmail();
	await tap(page, 'Back');
	await tap(page, 'Change email');
	await page.getByLabel('New email').fill(email);
	await inspect(page, 'change-email');
	await tap(page, 'Send the codes');
	await sees(page, 'Check both inboxes');
	await page.reload();
	await page.getByLabel('Code from your current email').fill(app.backend.codeFor(her.email));
	await page.getByLabel('Code from your new email').fill('0'.repeat(16));
	await tap(page, 'Change my email');
	await sees(page, 'wrong or has expired');
	await inspect(page, 'change-email-codes');
	await page.getByLabel('Code from your new email').fill(app.backend.codeFor(email));
	// The change is made, and its reply is lost.
	await page.route('**/account/email', (route) => route.fetch().then(() => route.abort()));
	await tap(page, 'Change my email');
	await sees(page, 'Your email has been changed');

	await app.signInOn(lost, email);
	await sees(lost, 'Check-in done');
	await stores(lost, /A private note/);
	const moved = await app.backend.signIn(email);
	await eventually(async () => assert.equal((await moved.download()).checkIns.length, 2));
});

/** Her phone, once it has heard of two credits and the report that one of them paid for. */
async function withPaidReport({ page, her }) {
	for (let count = 0; count < 2; count += 1) await verify(her, app.backend.storeToken('report_single'));
	await askForReport(her);
	await returnToApp(page);
	await stores(page, /status\W+ready/);
	return { page, her };
}

const PAID_REPORT = { tier: 'free', credits: 1, purchases: ['active', 'active'], reports: ['ready'] };

test('after a restore her phone puts back her purchases, a report with its credit, and a sign-out', async () => {
	const diary = await app.openDiary({ checkIns: recentCheckIns(7) });
	const restore = await backUpEverything(db);
	const { page, her: lost } = await withPaidReport(diary);
	await restore();
	await returnToApp(page);
	await eventually(async () => assert.deepEqual(await planOf(lost), PAID_REPORT));

	await stores(page, /wasRestored\W+false/);
	await page.goto('/more/devices');
	await tap(page, 'Sign out all other devices');
	await tap(page, 'Sign them out');
	await sees(page, 'signed in only here');
	await restore();
	await returnToApp(page);
	await eventually(async () => assert.equal((await lost.call('GET', '/sync')).body.clear, true));
	await page.close();
});

test('after a restore to before she signed up, her phone gives back her whole account', async () => {
	const restore = await backUpEverything(db);
	const { page, her } = await withPaidReport(await app.openDiary({ checkIns: recentCheckIns(7) }));
	await restore();
	await returnToApp(page);
	await sees(page, 'You have been signed out');
	await app.signInOn(page, her.email);
	await sees(page, 'Check-in done');

	const anew = await app.backend.signIn(her.email);
	await eventually(async () => {
		const { user, checkIns } = await anew.download();
		assert.deepEqual([checkIns.length, user.stage, await planOf(anew)], [7, 'perimenopause', PAID_REPORT]);
	});
	await holdsNothingOf(page, her);
});

test('after a restore to her old address, a phone that did not make the change still brings back her diary', async () => {
	const { page, her } = await app.openDiary({ checkIns: recentCheckIns(3) });
	const restore = await backUpEverything(db);
	const email = newEmail();
	await her.call('POST', '/account/email/codes', { email });
	const [currentCode, newCode] = [her.email, email].map(app.backend.codeFor);
	await her.call('POST', '/account/email', { email, currentCode, newCode });
	await returnToApp(page);
	await stores(page, new RegExp(email));

	for (const hasSignedUpAnew of [false, true]) {
		await restore();
		await db.deleteFrom('sessions').execute();
		if (hasSignedUpAnew) await app.backend.signIn(email);
		await returnToApp(page);
		await sees(page, 'You have been signed out');
		await app.signInOn(page, email);
		await sees(page, 'Check-in done');
		const now = await app.backend.signIn(email);
		assert.equal(now.user.id, her.user.id);
		await eventually(async () => assert.equal((await now.download()).checkIns.length, 3));
		await stores(page, /wasRestored\W+false/);
	}
});

test('a wrong date is told without getting in her way', async () => {
	const { page } = await app.openDiary({}, { time: Date.now() - 365 * 86_400_000 });
	await sees(page, 'about 1 year behind');
	await inspect(page, 'wrong-date');
	await tap(page, 'Check in');
	await sees(page, /^It is about 1 year behind\.$/);
	await inspect(page, 'wrong-date-check-in');
	await tap(page, 'Close');
	await page.context().setOffline(true);
	await submitCheckIn(page);
	await openSettings(page);
	await tap(page, /waiting/);
	await sees(page, 'Sync now');
	await sees(page, 'about 1 year behind');
});

test('a diary that was kept at a sign-out goes once its account is deleted', async () => {
	const { page, her } = await app.openDiary();
	await checkInOffline(page);
	await openSettings(page);
	await tap(page, 'Sign out');
	await tap(page, 'Sign out anyway');
	await sees(page, 'A steadier way');

	await her.call('DELETE', '/account');
	await page.context().setOffline(false);
	await app.signInOn(page, her.email);
	await sees(page, 'Where are you now?');
	await holdsNothingOf(page, her);
});
