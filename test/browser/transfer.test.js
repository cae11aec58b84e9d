import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays } from '@evenkeel/core/dates';
import { aWorkbook, aZip } from '@evenkeel/core/transfer/__tests__/archives';
import { misread, sample } from '@evenkeel/core/transfer/__tests__/support';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, afterOnboarding, anEpisode } from '../support/records.js';

const app = await startApp();
const MORNING = { time: '2026-12-01T08:00:00Z' };

async function openFromSettings(page, row) {
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await tap(page, row);
}

async function download(page, row) {
	const [file] = await Promise.all([page.waitForEvent('download'), tap(page, row)]);
	return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

async function choose(page, name, text) {
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
	await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

const exported = async (her) => (await her.call('GET', '/export')).body;

test('an export made offline holds the check-in and the episode that have not synced', async () => {
	const checkIns = Array.from({ length: 10 }, (_, index) => aCheckIn(addDays('2026-11-21', index)));
	const { page } = await app.openDiary({ checkIns }, MORNING);
	await sees(page, 'Same as yesterday');
	await page.context().setOffline(true);
	await tap(page, 'Same as yesterday');
	await tap(page, 'Save');
	await sees(page, 'Check-in done');
	await tap(page, /^Log hot flash/);
	await openFromSettings(page, 'Export your data');

	const backup = await download(page, /^Full backup/);
	const json = JSON.parse(backup.text);
	assert.deepEqual(
		[backup.name, json.checkIns.length, json.episodes.length],
		['evenkeel-backup-2026-12-01.json', 11, 1],
	);
	const days = await download(page, /^Check-ins/);
	assert.equal(readDiaryFile(days.text).checkIns.length, 11);
	assert.match(days.text, /^2026-12-01,.*,1,,\r$/m);
	assert.match((await download(page, /^Episodes/)).text, /^2026-12-01,08:\d\d,Hot flash,/m);
	assert.match((await download(page, /^Everything else/)).text, /,stage,perimenopause/);
	await sees(page, 'It cannot bring back Plus');
	await inspect(page, 'export');
});

test('she answers for unclear columns, corrects another, and later undoes the import', async () => {
	const logged = aCheckIn('2026-11-02', { note: 'Mine' });
	const deleted = { id: '2026-11-03', deleted: true, updatedAt: '2026-11-04T08:00:00Z' };
	const { page, her } = await app.openDiary({ checkIns: [logged, deleted] }, MORNING);
	await openFromSettings(page, 'Import or restore');
	await choose(page, 'my diary.csv', misread('her-own-columns.csv'));

	await sees(page, 'What does “Sleep” hold?');
	await tap(page, 'How well I slept', 'radio');
	await inspect(page, 'import-column');
	await tap(page, 'Continue');
	await sees(page, 'What does “HRT taken” hold?');
	await tap(page, 'A dose taken', 'radio');
	await tap(page, 'Continue');
	await tap(page, /^Energy/);
	await tap(page, 'A note', 'radio');
	await tap(page, 'Continue');
	await sees(page, '4 check-ins, 15 episodes, 1 treatment and 5 doses to add');
	await inspect(page, 'import-preview');
	await page.getByText('Nov 6, 2026', { exact: true }).scrollIntoViewIfNeeded();
	await inspect(page, 'import-days');
	assert.deepEqual((await exported(her)).checkIns, [logged]);

	await tap(page, 'Add to my diary');
	await sees(page, 'Added 4 check-ins');
	await inspect(page, 'import-done');
	await eventually(async () => {
		const { checkIns } = await exported(her);
		assert.deepEqual(
			checkIns.map(({ sleepQuality }) => sleepQuality),
			[3, 4, 4, 1, 2],
		);
	});

	await tap(page, 'Import another file');
	await sees(page, 'Your imports');
	await inspect(page, 'import');
	await tap(page, 'Undo my diary.csv');
	await inspect(page, 'import-undo');
	await tap(page, 'Undo it');
	await sees(page, 'Import undone');
	await eventually(async () => {
		const { checkIns, episodes, treatments, doses } = await exported(her);
		assert.deepEqual([checkIns, episodes, treatments, doses], [[logged], [], [], []]);
	});
});

test('Daylio’s own moods are placed, and Clue’s locked zip adds to the same days once', async () => {
	const { page, her } = await app.openDiary({}, MORNING);
	await openFromSettings(page, 'Import or restore');
	await choose(page, 'daylio.csv', misread('daylio-polish-full-date.csv'));
	await tap(page.getByRole('radiogroup', { name: 'wspaniale' }), 'Very good', 'radio');
	await tap(page.getByRole('radiogroup', { name: 'okropnie' }), 'Very low', 'radio');
	await inspect(page, 'import-moods');
	await tap(page, 'Continue');
	await tap(page, 'Add to my diary');
	await tap(page, 'Import another file');

	const zip = await aZip({ 'measurements.json': misread('two-apps-2-clue.json') }, { password: 'Sent' });
	await choose(page, 'clue.zip', zip);
	await page.getByLabel('Password').fill('guess');
	await tap(page, 'Continue');
	await sees(page, 'That password does not open this file');
	await inspect(page, 'import-password');
	await page.getByLabel('Password').fill('Sent');
	await tap(page, 'Continue');
	await tap(page, 'Add to my diary');
	await eventually(async () => {
		const { checkIns } = await exported(her);
		assert.deepEqual(
			checkIns.map(({ mood, flow }) => `${mood} ${flow}`),
			['5 heavy', '1 medium'],
		);
	});

	await tap(page, 'Import another file');
	await choose(page, 'measurements.json', misread('two-apps-2-clue.json'));
	await sees(page, 'Nothing new to add');
});

test('a long read can be cancelled, and the next file is then read', async () => {
	const { page } = await app.openDiary({}, MORNING);
	await openFromSettings(page, 'Import or restore');
	// The disk answers only when the test lets it.
	await page.evaluate(() => {
		const { arrayBuffer } = Blob.prototype;
		const released = new Promise((resolve) => (window.releaseDisk = resolve));
		Blob.prototype.arrayBuffer = function read() {
			return released.then(() => arrayBuffer.call(this));
		};
	});
	await choose(page, 'diary.csv', sample('spreadsheet.csv'));
	await sees(page, 'Reading your file');
	await tap(page, 'Cancel');
	await page.evaluate(() => window.releaseDisk());
	await choose(
		page,
		'export.zip',
		await aZip({ 'apple_health_export/export.xml': sample('apple-health.xml') }),
	);
	await sees(page, 'Apple Health · export.zip');
	await inspect(page, 'import-health');
});

test('a backup restores into a new account, without its credits', async () => {
	const old = await app.backend.signIn();
	await old.upload({
		...afterOnboarding({ medicalContext: ['bloodClots'] }),
		checkIns: [aCheckIn('2019-03-01', { note: '=1+1' })],
		episodes: [anEpisode('2019-03-01T03:10:00Z')],
	});
	const backup = await exported(old);
	const { page, her } = await app.openDiary({}, MORNING);
	await openFromSettings(page, 'Import or restore');
	await choose(
		page,
		'backup.json',
		JSON.stringify({ ...backup, user: { ...backup.user, reportCredits: 5 } }),
	);
	await tap(page, 'Add to my diary');

	const contentOf = ({ checkIns, episodes, user }) => [
		[...checkIns, ...episodes].map(({ updatedAt, changedAt, ...content }) => content),
		user.medicalContext,
		user.reportCredits,
	];
	await eventually(async () => assert.deepEqual(contentOf(await exported(her)), contentOf(backup)));
});

test('a damaged workbook is refused, and a whole one with unclear dates gets a question', async () => {
	const { page } = await app.openDiary({}, MORNING);
	await openFromSettings(page, 'Import or restore');
	const workbook = await aWorkbook({
		Diary: [
			['Date', 'Mood', 'Cramps'],
			['03/04/2026', 4, 'x'],
		],
	});
	await choose(page, 'diary.xlsx', workbook.slice(0, 300));
	await sees(page, 'damaged or cut short');
	await inspect(page, 'import-refused');

	await choose(page, 'diary.xlsx', workbook);
	await sees(page, 'Which day is 03/04/2026?');
	await tap(page, /^Apr 3, 2026/, 'radio');
	await inspect(page, 'import-dates');
	await tap(page, 'Continue');
	await sees(page, '1 check-in and 1 new symptom to add');
	await sees(page, 'Apr 3, 2026');
});

test('importing waits for the first full sync', async () => {
	const her = await app.backend.signIn();
	await her.upload(afterOnboarding());
	const page = await app.openPhone();
	await page.route('**/sync*', (route) => route.abort());
	await app.signInOn(page, her.email);
	await openFromSettings(page, 'Import or restore');
	await sees(page, 'Evenkeel needs all of it');
	const button = page.getByRole('button', { name: 'Choose a file' });
	assert.equal(await button.isDisabled(), true);
	await inspect(page, 'import-waiting');

	await page.unrouteAll();
	await returnToApp(page);
	await eventually(async () => assert.equal(await button.isDisabled(), false));
});
