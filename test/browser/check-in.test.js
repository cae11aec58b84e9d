import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode } from '../support/records.js';
import { keyOf } from '../support/browserStorage.js';

const app = await startApp();
const MORNING = { time: '2026-11-10T08:00:00Z' };

const syncedCheckIn = (her, date) =>
	eventually(
		async () =>
			(await her.download()).checkIns.find(({ id }) => id === date) ?? assert.fail(`${date} has not synced`),
	);

test('acceptance check 2: a check-in of 8 taps in airplane mode shows as done, and syncs on reconnecting', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await page.context().setOffline(true);
	const taps = [
		['Check in'],
		['Poor', 'radio'],
		['Next'],
		['Good', 'radio'],
		['Next'],
		['Hot flashes: Severe', 'radio'],
		['Brain fog: Mild', 'radio'],
		['Save'],
	];
	for (const [name, role] of taps) await tap(page, name, role);
	await sees(page, 'Check-in done');
	assert.deepEqual((await her.download()).checkIns, []);

	await page.context().setOffline(false);
	const { sleepQuality, mood, symptoms } = await syncedCheckIn(her, '2026-11-10');
	assert.deepEqual(
		[sleepQuality, mood, symptoms.map(Object.values)],
		[
			2,
			4,
			[
				['hot-flashes', 3],
				['brain-fog', 1],
			],
		],
	);
});

test('a check-in can be made by keyboard, and a slow save shows that it is under way', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	const press = (key, name, role = 'button') => page.getByRole(role, { name, exact: true }).press(key);
	await press('Enter', 'Check in');
	await press('Space', 'Poor', 'radio');
	await press('Space', 'Next');
	await press('Enter', 'Good', 'radio');
	await press('Enter', 'Next');
	await press('Space', 'Brain fog', 'checkbox');

	// As another tab does while it writes.
	await page.evaluate(
		(lock) => void navigator.locks.request(lock, () => new Promise((release) => (window.release = release))),
		keyOf(her, 'write'),
	);
	await press('Enter', 'Save');
	await page.locator('[aria-busy="true"]').waitFor();
	await page.evaluate(() => window.release());
	await sees(page, 'Check-in done');

	const { sleepQuality, mood, symptoms } = await syncedCheckIn(her, '2026-11-10');
	assert.deepEqual([sleepQuality, mood, symptoms], [2, 4, [{ symptomId: 'brain-fog', severity: 2 }]]);
});

test('"Same as yesterday" takes 2 taps, and leaves bleeding, flags, hours and the note behind', async () => {
	const copied = { sleepQuality: 2, mood: 4, symptoms: [{ symptomId: 'tiredness', severity: 3 }] };
	const yesterday = aCheckIn('2026-11-09', {
		...copied,
		sleepHours: 6,
		period: true,
		alcohol: true,
		note: 'Party',
	});
	const { page, her } = await app.openDiary({ checkIns: [yesterday] }, MORNING);
	await sees(page, 'Same as yesterday');
	await inspect(page, 'today');
	await tap(page, 'Same as yesterday');
	await sees(page, 'Sleep poor, mood good');
	await inspect(page, 'check-in-symptoms');
	await tap(page, 'Save');

	const saved = await syncedCheckIn(her, '2026-11-10');
	assert.deepEqual(saved, {
		...saved,
		...copied,
		sleepHours: null,
		period: false,
		alcohol: false,
		note: null,
	});
});

test('a half-finished check-in survives a restart, and can correct yesterday evening', async () => {
	const { page, her } = await app.openDiary({ checkIns: [aCheckIn('2026-11-09')] }, MORNING);
	await sees(page, 'Same as yesterday');
	await tap(page, 'Check in');
	await tap(page, 'Very poor', 'radio');
	await tap(page, 'More hours');
	await tap(page, 'Late evening', 'checkbox');
	await inspect(page, 'check-in-sleep');

	await page.reload();
	await tap(page, 'Next');
	await inspect(page, 'check-in-mood');
	await tap(page, 'Next');
	await page.getByLabel('Note').fill('x'.repeat(550));
	await page.getByText('Any symptoms?').scrollIntoViewIfNeeded();
	await tap(page, 'Save');
	await sees(page, 'A note can have up to 500 characters.');
	await eventually(async () => {
		const [field, error] = await Promise.all(
			[page.getByLabel('Note'), page.getByText('A note can have')].map((part) => part.boundingBox()),
		);
		assert.ok(field.y > 0 && field.y + field.height < error.y, 'The note is out of view');
	});
	await page.getByLabel('Note').fill('Shorter');
	await tap(page, 'Save');

	const saved = await syncedCheckIn(her, '2026-11-10');
	assert.deepEqual(saved, { ...saved, sleepQuality: 1, sleepHours: 7, mood: null, note: 'Shorter' });
	await eventually(async () => assert.equal((await syncedCheckIn(her, '2026-11-09')).lateEvening, true));
});

test('a quick log is counted, and can be undone', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await tap(page, /^Log anxiety/);
	await sees(page, '1 logged today');
	await tap(page, 'Undo');
	await eventually(async () =>
		assert.deepEqual(
			(await her.download()).episodes.map(({ deleted }) => deleted),
			[true],
		),
	);
});

test('the calendar opens a day, which can be deleted, and refuses a new day more than 30 back', async () => {
	const hard = {
		period: true,
		sleepHours: 5.5,
		note: 'Up twice',
		symptoms: ['hot-flashes', 'tiredness', 'brain-fog'].map((symptomId) => ({ symptomId, severity: 3 })),
	};
	const diary = {
		checkIns: [aCheckIn('2026-11-03', hard), aCheckIn('2026-11-04')],
		episodes: [anEpisode('2026-11-03T03:10:00Z')],
	};
	const { page, her } = await app.openDiary(diary, MORNING);
	await tap(page, 'Calendar', 'tab');
	await sees(page, '2 check-ins');
	await inspect(page, 'calendar');
	await tap(page, /November 3, checked in, harder symptoms, bleeding, 1 episode/);
	await sees(page, 'Up twice');
	await inspect(page, 'day');
	await tap(page, 'Delete check-in');
	await inspect(page, 'day-delete');
	await tap(page, 'Delete it');
	await sees(page, 'Add a check-in');
	await eventually(async () =>
		assert.deepEqual(Object.keys(await syncedCheckIn(her, '2026-11-03')), [
			'id',
			'date',
			'updatedAt',
			'deleted',
		]),
	);

	await tap(page, 'Close');
	await tap(page, 'Previous month');
	await tap(page, /October 10,/);
	await sees(page, 'up to 30 days back');
	await page.goto('/check-in/2026-11-11');
	await sees(page, 'This day has not come yet.');
});
