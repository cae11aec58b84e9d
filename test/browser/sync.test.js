import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn } from '../support/records.js';
import { createClock } from '../support/syncServer.js';
import {
	checkInOffline,
	MORNING,
	openSettings,
	submitCheckIn,
	syncedDates,
	TODAY,
} from '../support/syncSteps.js';

const clock = createClock(MORNING.time);
const app = await startApp({ now: clock.now });

/** A phone whose date is three days ahead, with a check-in that the server has refused. */
async function openRefusal() {
	const { page, her } = await app.openDiary({}, { time: clock.now() + 3 * DAY_MS });
	await submitCheckIn(page);
	await openSettings(page);
	await tap(page, /^1 change needs a look/);
	await sees(page, 'This is dated in the future');
	return { page, her };
}

/** Today's check-in, with `kept` as its note and `lost` as a note that lost a conflict. */
async function openConflict(kept, lost) {
	const checkIns = [
		aCheckIn(TODAY, { note: lost }),
		aCheckIn(TODAY, { note: kept, updatedAt: '2026-11-10T07:00:00Z', noteEdits: { replaced: [] } }),
	];
	const { page, her } = await app.openDiary({ checkIns }, MORNING);
	await openSettings(page);
	await tap(page, /1 saved note to look at/);
	await sees(page, lost);
	return { page, her };
}

const notesOnServer = (her, expected) =>
	eventually(async () => {
		const { checkIns, savedNotes } = await her.download();
		assert.deepEqual([checkIns[0].note, ...savedNotes.flatMap(({ text }) => text ?? [])], expected);
	});

test('Settings says how many changes wait and why, and then that all is up to date', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await checkInOffline(page);
	await openSettings(page);
	await page.getByText('You are offline. What you log').scrollIntoViewIfNeeded();
	await inspect(page, 'sync-row-offline');
	await tap(page, /^1 change is waiting/);
	await inspect(page, 'sync-offline');

	await page.route('**/sync?*', (route) => route.fulfill({ status: 401, body: '<h1>Hotel sign-in</h1>' }));
	await page.context().setOffline(false);
	await sees(page, 'could not reach its server');

	await page.unrouteAll();
	await tap(page, 'Sync now');
	await sees(page, 'Up to date');
	await inspect(page, 'sync-done');
	assert.deepEqual(await syncedDates(her), [TODAY]);
});

test('a refused change shows its reason, opens, and syncs on a later try', async () => {
	const { page, her } = await openRefusal();
	await inspect(page, 'sync-refused');
	await tap(page, 'Open');
	await sees(page, 'Edit check-in');
	await tap(page, 'Close');

	clock.pass(3 * DAY_MS);
	await tap(page, 'Try again');
	await sees(page, 'Up to date');
	assert.equal((await syncedDates(await app.backend.signIn(her.email))).length, 1);
});

test('a refused change is discarded after a confirmation', async () => {
	const { page, her } = await openRefusal();
	await tap(page, 'Discard');
	await inspect(page, 'sync-discard');
	await tap(page, 'Discard it');
	await sees(page, 'Until it is right, what you log may go on the wrong day.');
	await tap(page, 'Today', 'tab');
	await sees(page, 'How are you today?');
	assert.deepEqual(await syncedDates(her), []);
});

test('a note that lost a conflict is found from Settings and added back to its day', async () => {
	const { page, her } = await openConflict('Slept better.', 'Woke at 3, drenched.');
	await inspect(page, 'sync-saved-notes');
	await tap(page, /^Nov 10, 2026/);
	await sees(page, 'The later change was kept');
	await inspect(page, 'day-saved-note');
	await tap(page, 'Add to this day');
	await notesOnServer(her, ['Slept better.\n\nWoke at 3, drenched.']);
});

test('two notes too long for one change places, and a discarded one can be brought back', async () => {
	const [kept, lost] = ['Kept', 'Lost'].map((word) => `${word}, `.repeat(60) + word);
	const { page, her } = await openConflict(kept, lost);
	await tap(page, /^Nov 10, 2026/);
	await tap(page, 'Use this note instead');
	await notesOnServer(her, [lost, kept]);

	await tap(page, 'Discard saved note');
	await notesOnServer(her, [lost]);
	await tap(page, 'Undo');
	await notesOnServer(her, [lost, kept]);
});

test("opening a check-in and leaving writes nothing, so another phone's check-in arrives whole", async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await page.context().setOffline(true);
	const theirs = aCheckIn(TODAY, { note: 'From the other phone' });
	await her.upload({ checkIns: [theirs] });
	await tap(page, 'Check in');
	await tap(page, 'Close');

	await page.context().setOffline(false);
	await returnToApp(page);
	await sees(page, 'Check-in done');
	assert.deepEqual((await her.download()).checkIns, [theirs]);
});
