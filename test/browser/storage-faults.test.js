import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { keyOf, onStorage } from '../support/browserStorage.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn } from '../support/records.js';
import { MORNING, openSettings, submitCheckIn, syncedDates, TODAY } from '../support/syncSteps.js';

const app = await startApp({ now: clockFrom(MORNING.time) });
const LONG_AGO = '2021-03-04';

async function openSyncedDiary() {
	const { page, her } = await app.openDiary({ checkIns: [aCheckIn(TODAY), aCheckIn(LONG_AGO)] }, MORNING);
	await sees(page, 'Check-in done');
	await eventually(async () =>
		assert.match(await onStorage(page, 'get', keyOf(her, 'progress')), /hasHistory/),
	);
	return { page, her };
}

async function truncate(page, key) {
	const text = (await onStorage(page, 'get', key)).slice(0, 60);
	await onStorage(page, 'put', text, key);
	return text;
}

/** Makes one IndexedDB method throw for check-ins, for as long as `window.isFailing`. */
function breakStorage(method) {
	const real = IDBObjectStore.prototype[method];
	window.isFailing = true;
	IDBObjectStore.prototype[method] = function (...args) {
		if (window.isFailing && args.at(-1).includes(':checkIns:'))
			throw new DOMException('Failed', 'UnknownError');
		return real.apply(this, args);
	};
}

const healStorage = (page) => page.evaluate(() => (window.isFailing = false));

test('a passing read fault shows an error with a retry, and then her diary', async () => {
	const { page } = await openSyncedDiary();
	await page.addInitScript(breakStorage, 'get');
	await page.reload();
	await sees(page, 'could not be read just now');
	await inspect(page, 'store-unreadable');

	await healStorage(page);
	await tap(page, 'Try again');
	await sees(page, 'Check-in done');
});

for (const name of ['checkIns:2026-11', 'symptomDefs']) {
	test(`a damaged "${name}" is left alone until she asks for a repair, which fetches it again`, async () => {
		const { page, her } = await openSyncedDiary();
		const whole = JSON.parse(await onStorage(page, 'get', keyOf(her, name)));
		const damaged = await truncate(page, keyOf(her, name));
		await page.reload();
		await tap(page, 'Try again');
		await sees(page, 'Your diary needs a repair');
		await inspect(page, 'store-damaged');
		assert.equal(await onStorage(page, 'get', keyOf(her, name)), damaged);

		await tap(page, 'Repair my diary');
		await sees(page, 'Check-in done');
		await eventually(async () =>
			assert.deepEqual(JSON.parse(await onStorage(page, 'get', keyOf(her, name))), whole),
		);
	});
}

test('a damaged month that only sync has met is repaired from Settings', async () => {
	const { page, her } = await openSyncedDiary();
	await openSettings(page);
	await tap(page, /^Sync/);
	await truncate(page, keyOf(her, 'checkIns:2021-03'));
	await her.upload({ checkIns: [aCheckIn('2021-03-05')] });
	await tap(page, 'Sync now');
	await sees(page, 'is damaged');
	await inspect(page, 'sync-damaged');

	await tap(page, 'Repair my diary');
	await sees(page, 'Up to date');
	const month = JSON.parse(await onStorage(page, 'get', keyOf(her, 'checkIns:2021-03')));
	assert.equal(Object.keys(month).length, 2);
});

test('a diary from a newer version asks for an update, and offers no repair', async () => {
	const { page, her } = await openSyncedDiary();
	await onStorage(page, 'put', '99', keyOf(her, 'version'));
	await page.reload();
	await sees(page, 'saved by a newer version');
	await inspect(page, 'store-too-new');
	assert.deepEqual(await page.getByRole('button').allInnerTexts(), ['Try again']);
});

test('a failed save says so and keeps her answers for another try', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await page.evaluate(breakStorage, 'put');
	await submitCheckIn(page);
	await sees(page, 'This could not be saved');
	await inspect(page, 'save-failed');

	await healStorage(page);
	await tap(page, 'Save');
	await sees(page, 'Check-in done');
	await eventually(async () => assert.deepEqual(await syncedDates(her), [TODAY]));
});
