import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays } from '@evenkeel/core/dates';
import { sample } from '@evenkeel/core/transfer/__tests__/support';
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
	await inspect(page, 'export');
});

test('an import is previewed, fills only empty or deleted days, and changes nothing a second time', async () => {
	const logged = aCheckIn('2026-11-02', { note: 'Mine' });
	const deleted = { id: '2026-11-03', deleted: true, updatedAt: '2026-11-04T08:00:00Z' };
	const { page, her } = await app.openDiary({ checkIns: [logged, deleted] }, MORNING);
	await openFromSettings(page, 'Import or restore');
	await inspect(page, 'import');
	const file = `${sample('spreadsheet.csv')}2026-11-26,3,7,lovely,,,,,,\n2026-12-25,3,,,,,,,,\n`;
	await choose(page, 'my diary.csv', file);
	await sees(page, '4 check-ins and 1 new symptom to add');
	await sees(page, '1 day is already in your diary');
	await sees(page, 'Row 6, “lovely” under Mood');
	await inspect(page, 'import-preview');
	assert.deepEqual((await exported(her)).checkIns, [logged]);

	await tap(page, 'Crâne lourd', 'checkbox');
	await tap(page, 'Add to my diary');
	await sees(page, 'Added 4 check-ins');
	await inspect(page, 'import-done');
	await eventually(async () => assert.equal((await exported(her)).checkIns.length, 5));
	const { checkIns, symptomDefs } = await exported(her);
	assert.deepEqual([checkIns[0], checkIns[1].note], [logged, 'Café with Zoë']);
	assert.equal(symptomDefs.find(({ name }) => name === 'Crâne lourd').active, true);

	await tap(page, 'Import another file');
	await choose(page, 'my diary.csv', file);
	await sees(page, 'Nothing new to add');
	await inspect(page, 'import-nothing-new');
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
		[...checkIns, ...episodes].map(({ updatedAt, ...content }) => content),
		user.medicalContext,
		user.reportCredits,
	];
	await eventually(async () => assert.deepEqual(contentOf(await exported(her)), contentOf(backup)));
});

test('a workbook gets advice, and unclear dates get a question', async () => {
	const { page } = await app.openDiary({}, MORNING);
	await openFromSettings(page, 'Import or restore');
	await choose(page, 'diary.xlsx', 'PK');
	await sees(page, 'save it as CSV');
	await inspect(page, 'import-refused');

	await choose(page, 'diary.csv', 'Date;Mood;Cramps\n03/04/2026;4;x');
	await sees(page, 'Which day is 03/04/2026?');
	await tap(page, /^Apr 3, 2026/, 'radio');
	await inspect(page, 'import-dates');
	await tap(page, 'Continue');
	await sees(page, '1 check-in and 1 new symptom to add');
	await sees(page, 'Apr 3, 2026');
	await inspect(page, 'import-remarks');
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
