import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { keyOf, onStorage } from '../support/browserStorage.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, afterOnboarding } from '../support/records.js';
import { checkInOffline, MORNING, openSettings, syncedDates, TODAY } from '../support/syncSteps.js';

const app = await startApp();
const { db } = app.backend.services;

const sessionsOf = (her) =>
	db.selectFrom('sessions').select('id').where('user_id', '=', her.user.id).execute();

const isErased = (page, her) =>
	eventually(async () => {
		const keys = await onStorage(page, 'getAllKeys');
		assert.deepEqual(
			keys.filter((key) => key.startsWith(keyOf(her, ''))),
			[],
		);
	});

async function signOut(page) {
	await openSettings(page);
	await tap(page, 'Sign out');
	await sees(page, 'A steadier way');
}

async function openTab(page) {
	const tab = await page.context().newPage();
	await Promise.all([
		tab.waitForResponse((reply) => reply.url().includes('/sync') && reply.ok()),
		tab.goto('/'),
	]);
	await sees(tab, 'How are you today?');
	return tab;
}

test('signing out with unsynced changes warns her, and they sync at her next sign-in', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await checkInOffline(page);
	await openSettings(page);
	await tap(page, 'Sign out');
	await sees(page, '1 change has not synced');
	await inspect(page, 'sign-out-warning');
	await tap(page, 'Cancel');
	await tap(page, 'Sign out');
	await tap(page, 'Sign out anyway');
	await sees(page, 'A steadier way');

	await page.context().setOffline(false);
	await app.signInOn(page, her.email);
	await sees(page, 'Check-in done');
	await eventually(async () => assert.deepEqual(await syncedDates(her), [TODAY]));
});

test('a forced sign-out keeps her unsynced check-in for her, and from the next person on the phone', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await checkInOffline(page);
	await db.deleteFrom('sessions').where('user_id', '=', her.user.id).execute();
	await page.context().setOffline(false);
	await sees(page, 'You have been signed out');
	await inspect(page, 'forced-sign-out');

	const sister = await app.backend.signIn();
	await sister.upload(afterOnboarding());
	await app.signInOn(page, sister.email);
	await sees(page, 'How are you today?');
	await signOut(page);
	assert.deepEqual(await syncedDates(sister), []);

	await app.signInOn(page, her.email);
	await sees(page, 'Check-in done');
	const herAgain = await app.backend.signIn(her.email);
	await eventually(async () => assert.deepEqual(await syncedDates(herAgain), [TODAY]));
});

test('a sign-out made offline ends the session and removes the cookie on reconnecting', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await page.context().setOffline(true);
	await signOut(page);
	await isErased(page, her);
	assert.equal((await sessionsOf(her)).length, 2);

	await page.context().setOffline(false);
	await eventually(async () => assert.deepEqual(await page.context().cookies(), []));
	assert.equal((await sessionsOf(her)).length, 1);
});

test('an erase that was cut short is finished at the next launch', async () => {
	const { page, her } = await app.openDiary({ checkIns: [aCheckIn(TODAY)] }, MORNING);
	await sees(page, 'Check-in done');
	await onStorage(page, 'put', her.user.id, 'evenkeel:erasing');
	await page.reload();
	await sees(page, 'A steadier way');
	await isErased(page, her);
});

test('tabs opened together stay signed in, share a check-in offline, and all leave at a sign-out', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	const tabs = await Promise.all([openTab(page), openTab(page)]);
	await page.bringToFront();
	await checkInOffline(page);
	for (const tab of tabs) await sees(tab, 'Check-in done');

	await page.context().setOffline(false);
	await signOut(page);
	for (const tab of tabs) await sees(tab, 'A steadier way');
	await isErased(page, her);
	assert.deepEqual(await syncedDates(her), [TODAY]);

	await app.signInOn(page, her.email);
	for (const tab of tabs) await sees(tab, 'Check-in done');
});
