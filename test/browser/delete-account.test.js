import assert from 'node:assert/strict';
import { test } from 'node:test';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { askForReport, recentCheckIns, verify } from '../support/paying.js';
import { everyRow, everyStoredKey } from '../support/traces.js';

const app = await startApp();

const isCleared = (page) => eventually(async () => assert.deepEqual(await everyStoredKey(page), []), 50);

async function openDialog(page) {
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await tap(page, 'Delete account');
	await sees(page, 'A subscription is not cancelled');
	await inspect(page, 'delete-account');
	await tap(page, 'Delete my account');
}

test('acceptance check 11: deleting the account signs her out everywhere, and leaves nothing of her', async () => {
	const { page, her } = await app.openDiary({ checkIns: recentCheckIns(8, 1) });
	await verify(her, await app.backend.storeToken('report_single'));
	await askForReport(her);
	await her.call('POST', '/chat', { message: 'What helps with hot flashes?' });
	await returnToApp(page);

	const otherPhone = await app.openPhone();
	await app.signInOn(otherPhone, her.email);
	await otherPhone.getByRole('tab', { name: 'Today' }).waitFor();
	await otherPhone.context().setOffline(true);
	await tap(otherPhone, /^Log hot flash/);
	await sees(otherPhone, 'Hot flash logged');
	assert.notDeepEqual(await everyStoredKey(otherPhone), []);

	await openDialog(page);
	const confirm = page.getByRole('button', { name: 'Delete everything' });
	await page.getByLabel('Type DELETE to confirm').pressSequentially('delet');
	assert.equal(await confirm.isDisabled(), true);
	await page.getByLabel('Type DELETE to confirm').pressSequentially('e');
	await inspect(page, 'delete-account-dialog');
	await confirm.click();
	await sees(page, 'Your account has been deleted');
	await isCleared(page);

	await otherPhone.context().setOffline(false);
	await sees(otherPhone, 'Your account has been deleted');
	await isCleared(otherPhone);
	const rows = JSON.stringify(await everyRow(app.backend.services.db));
	assert.doesNotMatch(rows, new RegExp(`${her.user.id}|${her.email}`));

	await app.signInOn(page, her.email);
	await page.getByRole('radio', { name: /^Perimenopause/ }).waitFor();
	const { body } = await (await app.backend.signIn(her.email)).call('GET', '/export');
	assert.deepEqual(Object.values(body).filter(Array.isArray).flat(), []);
});

test('offline, deleting says that it failed and removes nothing', async () => {
	const { page, her } = await app.openDiary({ checkIns: recentCheckIns(1) });
	await openDialog(page);
	await page.context().setOffline(true);
	await page.getByLabel('Type DELETE to confirm').fill('DELETE');
	await tap(page, 'Delete everything');
	await sees(page, 'could not reach its server');
	await inspect(page, 'delete-account-offline');
	await tap(page, 'Cancel');
	await tap(page, 'Today', 'tab');
	await sees(page, 'Check-in done');
	assert.equal((await her.download()).checkIns.length, 1);
});
