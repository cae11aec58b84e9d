import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { afterOnboarding } from '../support/records.js';

const app = await startApp();

const setVisibility = (page, value) =>
	page.evaluate((state) => {
		Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, value);

/** A phone with Chromium's simulated fingerprint reader, and the app lock on. */
async function openPhoneWithLock() {
	const her = await app.backend.signIn();
	await her.upload(afterOnboarding());
	// WebAuthn needs a host name.
	const page = await app.openPhone({ baseURL: app.backend.url.replace('127.0.0.1', 'localhost') });
	const devtools = await page.context().newCDPSession(page);
	await devtools.send('WebAuthn.enable');
	const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
		options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
	});
	await app.signInOn(page, her.email);
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await tap(page, 'App lock', 'switch');
	await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
	const recognise = (isUserVerified) =>
		devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
	return { page, her, recognise };
}

test('the privacy page opens from Settings, and the app has called nobody but its own server', async () => {
	const { page } = await app.openDiary();
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await tap(page, 'How your data is kept');
	await sees(page, 'not end-to-end encrypted');
	await inspect(page, 'privacy');
	const origins = await page.evaluate(() =>
		performance.getEntriesByType('resource').map(({ name }) => new URL(name).origin),
	);
	assert.deepEqual([...new Set(origins)], [app.backend.url]);
});

test('the privacy page can be read before signing in, from Welcome and by its address', async () => {
	const page = await app.openPhone();
	await page.getByLabel('Email', { exact: true }).fill('her@example.com');
	await tap(page, 'Privacy policy');
	await sees(page, 'What is stored');
	await tap(page, 'Close');
	assert.equal(await page.getByLabel('Email', { exact: true }).inputValue(), 'her@example.com');

	await page.goto('/privacy');
	await page.getByText('Each backup is deleted within 30 days').waitFor();
	await page.getByText('write to hello@evenkeel.test').scrollIntoViewIfNeeded();
	await inspect(page, 'privacy-operator');
	await sees(page, 'What is stored');
	await tap(page, 'Close');
	await sees(page, 'A steadier way');
});

test('leaving the app locks it, open dialog and all, and unlocking returns to the same screen', async () => {
	const { page } = await openPhoneWithLock();
	await inspect(page, 'settings-privacy');
	await tap(page, 'Delete account');
	await tap(page, 'Delete my account');
	await sees(page, 'Delete your account?');
	await setVisibility(page, 'hidden');
	await sees(page, 'Evenkeel is locked');
	await inspect(page, 'locked');
	assert.deepEqual(await page.getByRole('button').allInnerTexts(), [
		'Unlock',
		'Sign out and use an email code',
	]);

	await setVisibility(page, 'visible');
	await page.getByRole('button', { name: 'Delete my account' }).waitFor();
});

test('a restart is locked, and an email code gets her past a lock that will not open', async () => {
	const { page, her, recognise } = await openPhoneWithLock();
	await recognise(false);
	await page.reload();
	await tap(page, 'Unlock');
	assert.equal(await page.getByRole('tab').count(), 0);
	await tap(page, 'Sign out and use an email code');
	await app.signInOn(page, her.email);
	await page.getByRole('tab', { name: 'Today' }).waitFor();
});
