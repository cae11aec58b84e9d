import assert from 'node:assert/strict';
import { test } from 'node:test';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { aCheckIn } from '../support/records.js';

const app = await startApp();

async function finishCheckIn(page, ...chips) {
	await tap(page, 'Next');
	await tap(page, 'Next');
	for (const chip of chips) await tap(page, chip, 'checkbox');
	await tap(page, 'Save');
}

async function checkInToday(page) {
	await tap(page, 'Check in');
	await finishCheckIn(page);
	await sees(page, 'Check-in done');
}

/** The same phone, storage and all, switched on in another zone. */
async function travel(page, timezoneId, time) {
	const storageState = await page.context().storageState({ indexedDB: true });
	await page.context().close();
	return app.openPhone({ storageState, timezoneId, time });
}

const calendarShows = (page, name) => page.getByRole('button', { name }).waitFor();

const serverHasDates = (her, dates) =>
	eventually(async () =>
		assert.deepEqual((await her.download()).checkIns.map(({ date }) => date).sort(), dates),
	);

for (const [timezoneId, time] of [
	['America/Los_Angeles', '2026-11-10T18:30-08:00'],
	['Asia/Tokyo', '2026-11-10T07:00+09:00'],
]) {
	test(`in ${timezoneId}, saving yesterday three times leaves one check-in on its date`, async () => {
		const { page, her } = await app.openDiary({}, { timezoneId, time });
		await tap(page, 'Calendar', 'tab');
		await tap(page, /November 9,/);
		await tap(page, 'Add a check-in');
		await finishCheckIn(page, 'Period or bleeding');
		for (let saves = 0; saves < 2; saves += 1) {
			await tap(page, 'Edit check-in');
			await tap(page, 'Save and close');
		}
		await page.getByRole('button', { name: 'Edit check-in' }).waitFor();
		await tap(page, 'Close');
		await calendarShows(page, /November 9, checked in.*bleeding/);
		await serverHasDates(her, ['2026-11-09']);
	});
}

test('a check-in and an episode made in Auckland keep their date in Berlin', async () => {
	const { page, her } = await app.openDiary(
		{},
		{ timezoneId: 'Pacific/Auckland', time: '2026-11-10T08:00+13:00' },
	);
	await checkInToday(page);
	await tap(page, /^Log hot flash/);
	await sees(page, '1 logged today');

	const inBerlin = await travel(page, 'Europe/Berlin', '2026-11-12T09:00+01:00');
	await tap(inBerlin, 'Calendar', 'tab');
	await calendarShows(inBerlin, /November 10, checked in.*1 episode/);
	await eventually(async () => assert.equal((await her.download()).user.timezone, 'Europe/Berlin'));
});

test('check-ins either side of a London midnight stay two in Tokyo', async () => {
	const { page, her } = await app.openDiary({}, { timezoneId: 'Europe/London', time: '2026-11-09T23:30Z' });
	await checkInToday(page);
	await page.clock.fastForward('08:30:00');
	await checkInToday(page);

	const inTokyo = await travel(page, 'Asia/Tokyo', '2026-11-10T09:00Z');
	await sees(inTokyo, 'Check-in done');
	await serverHasDates(her, ['2026-11-09', '2026-11-10']);
});

test('coming back the next morning, Today offers a new check-in and counts no episodes', async () => {
	const { page } = await app.openDiary({}, { time: '2026-11-10T22:00Z' });
	await checkInToday(page);
	await tap(page, /^Log hot flash/);
	await tap(page, /^Log anxiety/);
	await eventually(async () => assert.equal(await page.getByText('1 logged today').count(), 2));

	await page.clock.setSystemTime(new Date('2026-11-11T07:00Z'));
	await returnToApp(page);
	await sees(page, 'Wednesday, November 11');
	await sees(page, 'How are you today?');
	assert.equal(await page.getByText('0 logged today').count(), 2);
});

test('a check-in opened before midnight and saved after it keeps the date that it showed', async () => {
	const { page, her } = await app.openDiary({}, { time: '2026-11-10T23:58Z' });
	await tap(page, 'Check in');
	await sees(page, 'How did you sleep?');
	await page.clock.fastForward('03:00');
	await finishCheckIn(page);
	await sees(page, 'Wednesday, November 11');
	await sees(page, 'How are you today?');
	await serverHasDates(her, ['2026-11-10']);
});

test('when storage is slow across midnight, the heading and contents belong to the new day', async () => {
	const { page, her } = await app.openDiary(
		{ checkIns: [aCheckIn('2026-11-10')] },
		{ time: '2026-11-10T23:58Z' },
	);
	await sees(page, 'Check-in done');
	const holdStorage = (lock) =>
		new Promise((held) => navigator.locks.request(lock, () => new Promise(() => held())));
	await page.evaluate(holdStorage, `evenkeel:${her.user.id}:write`);

	const launching = await page.context().newPage();
	await launching.goto('/');
	await launching.clock.fastForward('02:01');
	await page.close();
	await sees(launching, 'Wednesday, November 11');
	await sees(launching, 'Same as yesterday');
});

for (const [locale, firstDayOfWeek, column] of [
	['en-US', null, 0],
	['en-GB', null, 6],
	['en-US', 1, 6],
]) {
	test(`in ${locale} with first day ${firstDayOfWeek}, Sunday 1 November is in column ${column + 1}`, async () => {
		const diary = { user: { firstDayOfWeek }, checkIns: [aCheckIn('2026-11-01', { period: true })] };
		const { page } = await app.openDiary(diary, { locale, time: '2026-11-10T12:00Z' });
		await tap(page, 'Calendar', 'tab');
		const { x, width } = await page.getByRole('button', { name: /^Sunday.*bleeding/ }).boundingBox();
		assert.equal(Math.floor(x / width), column);
	});
}
