import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays } from '@evenkeel/core/dates';
import { daysEnding, having, hotFlashesOn, times } from '../../core/patterns/__tests__/diaries.js';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aTreatment } from '../support/records.js';

const MONDAY = '2026-11-02';

let now = Date.parse(MONDAY);
const app = await startApp({ now: () => now });

function openAt(time, diary) {
	now = Date.parse(time);
	return app.openDiary(diary, { time });
}

async function moveTo(page, time) {
	now = Date.parse(time);
	await page.clock.setSystemTime(now);
	await returnToApp(page);
}

const fill = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

async function openTreatments(page) {
	await tap(page, 'More', 'tab');
	await tap(page, /^Treatments/);
}

async function addRegimen(page) {
	await tap(page, 'Add a treatment');
	await fill(page, 'Name', 'estrad');
	await inspect(page, 'treatment-suggestions');
	await fill(page, 'Name', 'estrado');
	await tap(page, /^Estradot/);
	await fill(page, 'Starting dose', '50 mcg');
	await sees(page, '8 doses, from Mon, Nov 2');
	await tap(page, 'Save');

	await sees(page, 'Estradot is listed without a progestogen');
	await tap(page, 'Add my progestogen');
	await fill(page, 'Name', 'Progesterone');
	await tap(page, '14 nights of 28', 'radio');
	await fill(page, 'To day', '30');
	await tap(page, 'Save');
	await sees(page, 'There is no day 30 in a cycle of 28 days.');
	await sees(page, 'Please check what is marked above.');
	await fill(page, 'To day', '14');
	await page.getByText('14 doses, from Mon, Nov 2').scrollIntoViewIfNeeded();
	await inspect(page, 'treatment-schedule');
	await tap(page, 'Save');

	await tap(page, 'Supply: Estradot');
	await fill(page, 'How many do you have now?', '24');
	await inspect(page, 'supply');
	await tap(page, 'Save');
	await sees(page, 'Reorder by Jan 15');
}

test('three months of a twice-weekly patch, with progesterone on 14 nights of 28', async () => {
	const { page, her } = await openAt(`${MONDAY}T07:30:00Z`);
	await openTreatments(page);
	await addRegimen(page);
	await tap(page, 'Today', 'tab');

	async function live(firstDay, lastDay) {
		await page.context().setOffline(true);
		for (let day = firstDay; day <= lastDay; day += 1) {
			await moveTo(page, `${addDays(MONDAY, day)}T21:00:00Z`);
			const due = [
				[0, 3].includes(day % 7) && `${day === 0 ? 'Your first' : 'Change your'} patch, 8:00 AM`,
				day % 28 < 14 && `Progesterone, night ${(day % 28) + 1} of 14, 10:00 PM`,
			];
			// She forgets one night.
			for (const dose of day === 58 ? [] : due.filter(Boolean)) {
				await page.getByLabel(`Taken: ${dose}`).press('Enter');
				await page.getByLabel(`Undo: ${dose}`).waitFor();
			}
			if (day !== 58) assert.equal(await page.getByLabel('Taken: ').count(), 0, `day ${day}`);
		}
		await page.context().setOffline(false);
	}

	await live(0, 48);
	await moveTo(page, '2026-12-21T07:30:00Z');
	await tap(page, 'More', 'tab');
	await tap(page, 'Change: Estradot');
	await tap(page, 'A new dose');
	await tap(page, 'Save');
	await sees(page, 'Say what the new dose is.');
	await fill(page, 'New dose', '75 mcg');
	await tap(page, 'Not helping enough', 'radio');
	await tap(page, 'Tender breasts', 'checkbox');
	await inspect(page, 'treatment-change');
	await tap(page, 'Save');
	await sees(page, 'Hormone therapy · 75 mcg');
	await tap(page, 'Today', 'tab');

	await live(49, 77);
	await sees(page, 'Estradot\u200e: 1 patch left. You will need more on Jan 25.');
	await live(78, 84);
	await sees(page, 'Estradot\u200e: Your count has run out. Have you had a refill?');
	await tap(page, 'I have more Estradot');
	await fill(page, 'How many do you have now?', '23');
	await tap(page, 'Save');
	await sees(page, 'Supply saved');
	await live(85, 90);

	const checkIns = daysEnding(times(112, having('hot-flashes', 'brain-fog')), addDays(MONDAY, 90));
	const episodes = checkIns.flatMap((checkIn, day) =>
		hotFlashesOn([checkIn], day < 21 ? 9 : day < 70 ? 7 : 3),
	);
	for (const checkIn of checkIns.slice(70)) Object.assign(checkIn, having('brain-fog'));
	const onTheServer = await app.backend.signIn(her.email);
	await onTheServer.upload({ checkIns, episodes });
	await returnToApp(page);
	await eventually(async () => assert.equal((await onTheServer.download()).doses.length, 26 + 48));
	await moveTo(page, '2027-02-01T07:30:00Z');
	await sees(page, 'Left buttock this time');
	await inspect(page, 'today-doses');

	await tap(page, 'More', 'tab');
	for (const text of ['Some things got easier', '11 of 11 patches', '20 of 21 capsules', '22 patches'])
		await sees(page, text);
	await sees(page, /Started on Nov 2, 2026: (Estradot and Progesterone|Progesterone and Estradot)/);
	await page.getByText('Some things got easier').first().scrollIntoViewIfNeeded();
	await inspect(page, 'treatments-regimen');
	await tap(page, 'History: Progesterone');
	await tap(page, 'Show earlier doses');
	await sees(page, '13 taken and 1 not recorded');
	await tap(page, /^Taken: Wed, Dec 30/);
	await sees(page, 'Dec 8 to Jan 4: 14 taken.');
	await inspect(page, 'dose-history');
});

test('a dose due at 00:30 is ticked before midnight, and its time is corrected across midnight', async () => {
	const schedules = [{ from: MONDAY, rhythm: 'daily', times: ['00:30'] }];
	const treatments = [aTreatment('Gabapentin', { startDate: MONDAY, schedules })];
	const { page, her } = await openAt('2026-11-10T23:50:00Z', { treatments });
	const isStored = (expected) =>
		eventually(async () => {
			const { doses } = await her.download();
			assert.deepEqual(
				doses.map(({ date, takenOn, takenTime }) => [date, `${takenOn} ${takenTime}`]),
				[['2026-11-11', expected]],
			);
		});
	await sees(page, /^Due tonight at 12:30/);
	assert.equal(await page.getByLabel('Taken: Gabapentin').count(), 1);
	await inspect(page, 'dose-tonight');
	await page.getByLabel('Taken: Gabapentin, Wed, Nov 11').click();
	await sees(page, /Taken at 11:50.*\sDue tonight at 12:30/);
	await isStored('2026-11-10 23:50');

	await moveTo(page, '2026-11-11T00:40:00Z');
	await tap(page, /^Gabapentin Taken Tue, Nov 10 at 11:50/);
	assert.equal(await page.getByLabel('Taken: Gabapentin').count(), 0);
	for (const [date, time] of [
		['2026-11-11', '00:10'],
		['2026-11-10', '23:30'],
	]) {
		await fill(page, 'Time taken', time);
		await isStored(`${date} ${time}`);
	}
});

test('at bedtime History tells tonight from last night, logs a late injection, and a count outlasts the month', async () => {
	const supply = { count: 50, perDose: 1, countedOn: MONDAY, countedAt: `${MONDAY}T08:00:00.000Z` };
	const treatments = [
		aTreatment('Gabapentin', {
			schedules: [{ from: MONDAY, rhythm: 'daily', times: ['00:30'] }],
			stopDate: '2026-11-11',
		}),
		aTreatment('Zoladex', {
			schedules: [{ from: MONDAY, rhythm: 'every', length: 84, times: ['09:00'] }],
			supply,
		}),
	];
	const { page } = await openAt('2026-11-10T23:50:00Z', { treatments });
	await page.getByLabel('Taken: Gabapentin, Wed, Nov 11').click();
	await sees(page, /^Taken at 11:50/);
	await page.goto('/day/2026-11-10');
	await sees(page, /^Due last night\s12:30/);
	await tap(page, 'Close');
	await openTreatments(page);
	await tap(page, 'History: Gabapentin');
	await page.getByRole('button', { name: /^Wed, Nov 11 Taken at 11:50/ }).waitFor();
	await sees(page, /^Due last night\s12:30/);
	await inspect(page, 'dose-history-tonight');
	await tap(page, 'Close');

	await sees(page, 'The one for Nov 2, 2026 is not recorded');
	await tap(page, 'History: Zoladex');
	await tap(page, 'I had the one for Nov 2 today');
	await sees(page, /: 1 taken\.$/);
	await tap(page, 'Close');
	await sees(page, 'Next due on Jan 25, 2027');

	await tap(page, 'Supply: Zoladex');
	await fill(page, 'How many do you have now?', '3');
	await moveTo(page, '2026-12-01T00:00:00Z');
	await tap(page, 'Save');
	await sees(page, /^3 injections$/);
});

test('a dose ticked after midnight is last night’s, and she can skip, undo, switch and download her schedule', async () => {
	const schedules = [{ from: MONDAY, rhythm: 'daily', times: ['23:00'] }];
	const treatments = [aTreatment('Gabapentin', { startDate: MONDAY, schedules })];
	const { page, her } = await openAt('2026-11-11T00:20:00Z', { treatments });
	await page.getByLabel('Taken: Gabapentin, Tue, Nov 10').dblclick();
	await sees(page, /Taken at 12:20.*\sDue last night/);
	await tap(page, /^Gabapentin 11:00/);
	await sees(page, 'The leaflet in the box says what to do');
	await inspect(page, 'dose-unfolded');
	await tap(page, 'Skip this dose');
	await tap(page, /^Undo: Gabapentin, 11:00/);
	await page.getByLabel(/^Taken: Gabapentin, 11:00/).waitFor();

	await openTreatments(page);
	await tap(page, 'Change: Gabapentin');
	await inspect(page, 'treatment-changes');
	await tap(page, 'Switch to something else');
	await fill(page, 'Name', 'Veozah');
	await tap(page, 'Side effects', 'radio');
	await tap(page, 'Drowsiness', 'checkbox');
	await tap(page, 'Save');
	await tap(page, /^Liver blood test Around Dec 11, 2026/);
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		tap(page, /^Download a calendar file/),
	]);
	const calendar = await readFile(await download.path(), 'utf8');
	assert.match(calendar, /DTSTART:20261111T080000\r\n/);
	assert.doesNotMatch(calendar, /Veozah/);
	await inspect(page, 'treatment-checks');

	const stored = async (entity) => (await her.download())[entity].filter(({ deleted }) => !deleted);
	await eventually(async () => {
		const old = (await stored('treatments')).find(({ name }) => name === 'Gabapentin');
		assert.deepEqual(
			[old.stopDate, old.stopReason, old.sideEffects[0].name],
			['2026-11-10', 'Side effects', 'Drowsiness'],
		);
		assert.deepEqual(
			(await stored('doses')).map(({ date }) => date),
			['2026-11-10'],
		);
	});
	await tap(page, 'Edit Gabapentin');
	await tap(page, 'Delete treatment');
	await eventually(async () => assert.deepEqual(await stored('doses'), []));
});

test('she logs two doses as needed, has an injection early, and is asked again when her coil comes out', async () => {
	const treatments = [
		aTreatment('Oestrogel', { kind: 'hormone' }),
		aTreatment('Sumatriptan', { schedules: [{ from: MONDAY, rhythm: 'asNeeded', times: [] }] }),
		aTreatment('Zoladex', {
			schedules: [{ from: '2026-08-20', rhythm: 'every', length: 84, times: ['08:00'] }],
		}),
	];
	const { page } = await openAt('2026-11-10T15:00:00Z', { treatments });
	await tap(page, /^Put this away/);
	for (const count of [0, 1]) {
		await page.getByLabel('Log one: Sumatriptan').press('Enter');
		await page.getByLabel('Undo: Sumatriptan').nth(count).waitFor();
		await page.clock.runFor(1000);
	}

	await openTreatments(page);
	await sees(page, 'Next due on Nov 12, 2026');
	await tap(page, 'History: Zoladex');
	await tap(page, 'I had the one for Nov 12 today');
	await sees(page, '1 taken and 1 not recorded');
	await inspect(page, 'injection-history');
	await tap(page, 'Close');
	await sees(page, 'Next due on Feb 4, 2027');

	await tap(page, 'Add my progestogen');
	await fill(page, 'Name', 'Mirena');
	await sees(page, 'The day it was fitted');
	await tap(page, 'Save');
	await sees(page, 'By Nov 10, 2031');
	await moveTo(page, '2026-11-11T15:00:00Z');
	for (const name of ['Change: Mirena', 'A new coil', 'Save', 'History: Mirena']) await tap(page, name);
	await sees(page, 'New coil fitted');
	for (const name of ['Close', 'Change: Mirena', 'Stop', 'Save']) await tap(page, name);
	await sees(page, 'Nov 10, 2026 to Nov 11, 2026');
	await moveTo(page, '2026-11-12T15:00:00Z');
	await tap(page, 'Today', 'tab');
	await page.getByLabel(/^Put this away/).waitFor();
	assert.equal(await page.getByLabel('Taken: Zoladex').count(), 0);
});
