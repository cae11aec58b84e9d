import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';
import { ENTITIES, HER_ENTITIES } from '../../sync/entities.js';
import { writeBackup } from '../backup.js';
import { planImport } from '../planImport.js';
import { readDiaryFile } from '../readDiaryFile.js';
import { SPREADSHEETS } from '../spreadsheets.js';
import { finish } from '../steps.js';
import { anyDiary } from './anyDiary.js';
import { aDiary } from './support.js';

const SEEDED = { seed: 8, numRuns: 100 };
const CLOCK = { now: Date.parse('2026-11-10T08:00:00Z'), timeZone: 'Europe/Berlin' };

const backupOf = (diary) => finish(writeBackup(diary, CLOCK));
const csvOf = (kind, diary) => finish(SPREADSHEETS[kind].write(diary, CLOCK));

function rowsOf(kind, parts) {
	const { data, errors } = Papa.parse(csvOf(kind, aDiary(parts)), { header: true, skipEmptyLines: true });
	assert.deepEqual(errors, [], 'every row has as many cells as the header');
	return data;
}

test('export then restore gives the same diary, and a second restore adds nothing', () => {
	const restores = fc.property(anyDiary, (diary) => {
		const file = readDiaryFile(backupOf(diary));
		const { additions } = planImport(file, aDiary());
		for (const entity of HER_ENTITIES) assert.deepEqual(additions[entity], diary[entity]);
		assert.deepEqual(file.skipped, []);
		assert.equal(planImport(file, diary).isEmpty, true);
	});
	fc.assert(restores, SEEDED);
});

test('the check-ins CSV reads back the same', () => {
	const contentOf = ({ updatedAt, changedAt, symptoms, tracked, triggers, ...fields }) => ({
		...fields,
		triggers: { ...triggers },
		symptoms: new Set(symptoms),
		tracked: new Set(tracked),
	});
	const readsBack = fc.property(anyDiary, (diary) => {
		const { checkIns } = readDiaryFile(csvOf('days', diary));
		assert.deepEqual(checkIns.map(contentOf), diary.checkIns.map(contentOf));
	});
	fc.assert(readsBack, SEEDED);
});

test('no cell of any spreadsheet starts a formula', () => {
	const staysText = fc.property(anyDiary, fc.constantFrom(...Object.keys(SPREADSHEETS)), (diary, kind) => {
		for (const cell of Papa.parse(csvOf(kind, diary), { delimiter: ',' }).data.flat())
			assert.doesNotMatch(cell, /^\s*[=+\-@]/);
	});
	fc.assert(staysText, SEEDED);
});

test('commas, quotes, line breaks and accents reach a standard CSV reader exactly', () => {
	const symptomDefs = [
		aSymptom('Aches, joints'),
		aSymptom('Crâne lourd'),
		aSymptom('Brain fog'),
		aSymptom('Bloating'),
	];
	const note = 'Hot, then "cold"\nand again';
	const tracked = symptomDefs.slice(0, 3).map(({ id }) => id);
	const symptoms = tracked.slice(0, 2).map((symptomId) => ({ symptomId, severity: 2 }));
	const [row] = rowsOf('days', {
		symptomDefs,
		checkIns: [aCheckIn('2026-11-09', { note, symptoms, tracked })],
	});
	assert.deepEqual(row, {
		...row,
		'Aches, joints': '2',
		'Crâne lourd': '2',
		'Brain fog': '0',
		Bloating: '',
		Note: note,
	});
	assert.ok(csvOf('days', aDiary()).startsWith('\ufeffDate,'));
});

test('a day with only episodes has a row, and reads back as a count with no check-in', () => {
	const episodes = [
		anEpisode('2026-11-09T02:10:00Z'),
		anEpisode('2026-11-09T12:00:00Z', { timeUnknown: true }),
	];
	assert.equal(rowsOf('days', { episodes })[0]['Hot flash episodes'], '2');
	const file = readDiaryFile(csvOf('days', aDiary({ episodes })));
	assert.deepEqual([file.checkIns, file.episodes.length], [[], 2]);
	assert.equal(planImport(file, aDiary({ episodes })).isEmpty, true);
	assert.deepEqual(
		rowsOf('episodes', { episodes }).map((row) => row['Time (Europe/Berlin)']),
		['03:10', ''],
	);
});

test('every entity is in the backup and in a spreadsheet', () => {
	const inSheets = Object.values(SPREADSHEETS).flatMap(({ entities }) => entities);
	assert.deepEqual(new Set(inSheets), new Set(Object.keys(ENTITIES)));
	const keys = Object.keys(JSON.parse(backupOf(aDiary())));
	assert.deepEqual(keys, ['format', 'version', 'exportedAt', 'user', ...Object.keys(ENTITIES)]);
	const chatMessages = [{ id: 'one', text: 'Why am I hot?' }];
	assert.deepEqual(rowsOf('rest', { chatMessages }).at(-1), {
		Kind: 'chatMessages',
		Id: 'one',
		Field: 'text',
		Value: 'Why am I hot?',
	});
});

test('a restore brings no tier, credits, purchases or permissions, and keeps her own answers', () => {
	const { user } = aDiary();
	const paid = {
		tier: 'plus',
		plusExpiresAt: '2099-01-01T00:00:00Z',
		reportCredits: 9,
		shareHistoryDefault: true,
	};
	const old = { ...user, ...paid, medicalContext: ['bloodClots'], lastPeriodDate: '2024-01-01' };
	const file = readDiaryFile(backupOf(aDiary({ user: old, purchases: [{ id: 'bought' }] })));
	assert.doesNotMatch(JSON.stringify({ ...file, remarks: [] }), /plus|credits|bought/i);
	const plan = planImport(file, aDiary({ user: { ...user, lastPeriodDate: '2026-01-01' } }));
	assert.deepEqual(plan.profile, { medicalContext: ['bloodClots'] });
});

test('a restore leaves her logged days alone, and skips a broken record alone', () => {
	const checkIns = [
		aCheckIn('2026-11-08'),
		aCheckIn('2026-11-09'),
		aCheckIn('2026-11-10', { mood: 9 }),
		null,
	];
	const file = readDiaryFile(backupOf(aDiary({ checkIns })));
	const { additions, keptDays } = planImport(
		file,
		aDiary({ checkIns: [aCheckIn('2026-11-09', { mood: 1 })] }),
	);
	assert.deepEqual([additions.checkIns, keptDays], [[checkIns[0]], 1]);
	assert.deepEqual(
		file.skipped.map(({ where }) => where),
		['2026-11-10', 'Entry 4'],
	);
});
