import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { WEB_ROOT } from '../../dev/web-build.js';
import { startBackend } from './backend.js';
import { keyOf, onStorage } from './browserStorage.js';
import { launchChromium } from './chromium.js';
import { eventually } from './eventually.js';
import { afterOnboarding } from './records.js';

// A service worker would answer requests before `page.route` could.
export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: 'en-US',
	timezoneId: 'UTC',
	serviceWorkers: 'block',
};

// The browser's own line for a refused or unreachable request, which tests cause on purpose.
const NETWORK_NOTE = /^Failed to load resource/;

/** Taps a control by its accessible name: a whole string, or a pattern. */
export const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

/** Waits until a control is chosen or ticked. */
export const isChosen = (page, name, role = 'radio') =>
	page.getByRole(role, { name, exact: true, checked: true }).waitFor();

/** Waits until some text is on screen. */
export const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

/** Tells the page that she has come back to the app. */
export const returnToApp = (page) =>
	page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The file with every route but Welcome and Today, which the app fetches once its first screen is up. */
export const OTHER_ROUTES = /\/allRoutes-\w+\.js$/;

export const otherRoutesArrive = (page) =>
	page.waitForEvent('requestfinished', (request) => OTHER_ROUTES.test(request.url()));

/** Signs in from the Welcome screen, with the code that `backend` mails. */
export async function signIn(backend, page, email) {
	await page.getByLabel('Email', { exact: true }).fill(email);
	await tap(page, 'Email me a code');
	const codeField = page.getByLabel('Code', { exact: true });
	await codeField.waitFor();
	await codeField.fill(backend.codeFor(email));
	await tap(page, 'Sign in');
}

/** Waits until a new phone has stored the last page of her diary, and has drawn Today from it. */
async function diaryArrives(page, her) {
	await page.getByRole('tab', { name: 'Today' }).waitFor();
	const placeholders = page
		.getByText('Your diary is on its way')
		.or(page.getByLabel('Loading', { exact: true }));
	await eventually(async () => {
		const progress = await onStorage(page, 'get', keyOf(her, 'progress'));
		assert.ok(JSON.parse(progress ?? '{}').hasHistory, 'The first sync did not finish');
		assert.equal(await placeholders.count(), 0, 'Today is still loading');
	});
}

/** The built app, the real server and Chromium, for one test file. A console error fails the test that caused it. */
export async function startApp(serverOptions) {
	const [backend, browser] = await Promise.all([
		startBackend({ webRoot: WEB_ROOT, ...serverOptions }),
		launchChromium(),
	]);
	const errors = [];

	afterEach(async () => {
		await Promise.all(browser.contexts().map((context) => context.close()));
		assert.deepEqual(errors.splice(0), []);
	});
	after(async () => {
		await browser.close();
		await backend.close();
	});

	/** A new phone on the Welcome screen. `time` sets its clock, and the rest are Playwright's context options. */
	async function openPhone({ time, ...options } = {}) {
		const page = await (await browser.newContext({ ...PHONE, baseURL: backend.url, ...options })).newPage();
		page.on('pageerror', (error) => errors.push(error.stack));
		page.on(
			'console',
			(line) => line.type() === 'error' && !NETWORK_NOTE.test(line.text()) && errors.push(line.text()),
		);
		if (time) await page.clock.install({ time: new Date(time) });
		await Promise.all([otherRoutesArrive(page), page.goto('/')]);
		return page;
	}

	const signInOn = (page, email) => signIn(backend, page, email);

	/** A new, onboarded account that holds `diary`, signed in on a new phone and showing Today. */
	async function openDiary({ user, ...diary } = {}, phoneOptions) {
		const her = await backend.signIn();
		await her.upload(afterOnboarding(user));
		await her.upload(diary);
		const page = await openPhone(phoneOptions);
		await signInOn(page, her.email);
		await diaryArrives(page, her);
		return { page, her };
	}

	return { backend, browser, openPhone, signInOn, openDiary };
}

/** A clock for `startApp` that runs on from `time`, to match a phone that is opened at that time. */
export const clockFrom = (time) => () => Date.parse(time) + Math.round(performance.now());
