import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { fileOfBytes, openFile } from '../files/openFile.js';
import { readDiaryFile, readInSteps } from '../readDiaryFile.js';
import { startHealthScan } from '../readers/appleHealth.js';
import { finish } from '../steps.js';
import { aWorkbook, aZip } from './archives.js';
import { daysIn, sample, skippedIn } from './support.js';

const [CLEAN, CLUE, HEALTH] = ['spreadsheet.csv', 'clue-measurements.json', 'apple-health.xml'].map(sample);

async function read(bytes, options) {
	const parts = await openFile(fileOfBytes('file', await bytes), { pace: async () => {}, ...options });
	return finish(readInSteps(parts)).file;
}

const [HEADINGS, ...ROWS] = Papa.parse(CLEAN, { skipEmptyLines: true, dynamicTyping: true }).data;
const TYPED = ROWS.map(([date, ...cells]) => [new Date(date), ...cells]);
const changing = (change) => TYPED.map((row) => row.map(change));
const asDuration = (hours) => new Date(Date.UTC(1899, 11, 30) + hours * 3_600_000);

const WORKBOOKS = {
	'real dates and numbers': { Diary: [HEADINGS, ...TYPED] },
	'dates as text': { Diary: [HEADINGS, ...ROWS] },
	'a title, a margin and empty rows': {
		Diary: [['My diary'], [], HEADINGS, [], ...TYPED].map((row) => [null, ...row]),
	},
	'tick boxes': { Diary: [HEADINGS, ...changing((cell) => ({ yes: true, no: false })[cell] ?? cell)] },
	'hours as durations': {
		Diary: [HEADINGS, ...changing((cell, column) => (column === 2 && cell ? asDuration(cell) : cell))],
	},
	'a cover, and a sheet for each half': {
		Cover: [['Read me']],
		Empty: [],
		Early: [HEADINGS, ...TYPED.slice(0, 2)],
		Late: [HEADINGS, ...TYPED.slice(2)],
	},
};

for (const [way, sheets] of Object.entries(WORKBOOKS)) {
	test(`a workbook with ${way} reads like the clean CSV`, async () => {
		assert.deepEqual((await read(aWorkbook(sheets))).checkIns, readDiaryFile(CLEAN).checkIns);
	});
}

test('ten years in a workbook lose no row, and a stray cell far away is refused', async () => {
	const rows = Array.from({ length: 3650 }, (_, day) => [
		new Date(Date.UTC(2016, 0, 1 + day)),
		`Café ${day * 7919}`,
	]);
	const { checkIns } = await read(aWorkbook({ Diary: [['Date', 'Note'], ...rows] }));
	assert.deepEqual(
		checkIns.map(({ date, note }) => [new Date(date), note]),
		rows,
	);
	const stray = { 'xl/workbook.xml': '', 'xl/worksheets/sheet1.xml': '<c r="XFD20000"><v>1</v></c>' };
	await assert.rejects(read(aZip(stray)), { code: 'too_wide' });
});

for (const [name, options] of Object.entries({ AES: {}, ZipCrypto: { zipCrypto: true } })) {
	test(`a zip locked with ${name} asks again after a wrong password, and lists its other files`, async () => {
		const zip = aZip(
			{ 'clue/measurements.json': CLUE, 'clue/user.json': '{}' },
			{ password: 'Right', ...options },
		);
		const errors = [];
		const file = await read(zip, {
			askPassword: async (error) => (errors.push(error) > 1 ? 'Right' : 'wrong'),
		});
		assert.match(errors[1].message, /password/);
		assert.deepEqual(file.checkIns, readDiaryFile(CLUE).checkIns);
		assert.equal(file.skipped.at(-1).where, 'clue/user.json');
	});
}

test('a watch’s zip is read across its monthly files', async () => {
	const night = (date) => JSON.stringify([{ dateOfSleep: date, minutesAsleep: 420 }]);
	const files = {
		'Fitbit/sleep-2026-09-01.json': night('2026-09-02'),
		'Fitbit/sleep-2026-10-01.json': night('2026-10-02'),
		'Fitbit/steps.csv': CLEAN,
	};
	const { source, checkIns } = await read(aZip(files));
	assert.deepEqual([source, checkIns.map(({ sleepHours }) => sleepHours)], ['fitbit', [7, 7]]);
});

test('a damaged zip or workbook is refused, or else reads as before', async () => {
	for (const whole of [await aZip({ 'diary.csv': CLEAN }), await aWorkbook(WORKBOOKS['dates as text'])]) {
		await assert.rejects(read(whole.slice(0, -40)), {
			code: 'damaged_archive',
			message: /damaged or cut short/,
		});
		for (let place = 4; place < whole.length; place += 23) {
			await read(whole.with(place, whole[place] ^ 0x54)).then(
				({ checkIns }) => assert.deepEqual(checkIns, readDiaryFile(CLEAN).checkIns),
				(error) => assert.ok(error.isForHer, error),
			);
		}
	}
});

test('an archive that unpacks past its limit, or past what it claims, is refused', async () => {
	async function claiming(name, size) {
		const zip = Buffer.from(await aZip({ [name]: 'a'.repeat(100_000) }, { zip64: false }));
		zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
		return new Uint8Array(zip);
	}
	for (const name of ['diary.csv', 'xl/workbook.xml'])
		await assert.rejects(read(claiming(name, 2 ** 31)), { code: 'unpacks_too_large', message: /50 MB/ });
	await assert.rejects(read(claiming('diary.csv', 1000)), { code: 'damaged_archive' });
});

test('a file that cannot be opened says what to do', async () => {
	await assert.rejects(read(new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0])), { code: 'workbook' });
	await assert.rejects(read(aZip({ 'content.xml': '' })), { code: 'workbook' });
	await assert.rejects(read(aZip({ 'photo.jpg': 'x' })), { code: 'nothing_in_zip' });
	const film = { name: 'film.mov', size: 2 ** 31, bytes: async () => new Uint8Array(8) };
	await assert.rejects(openFile(film, {}), { code: 'too_large' });
});

test('Apple Health: sleep counts once, flow and symptoms keep her own dates, and the rest is listed', () => {
	const heavy = { period: true, flow: 'heavy' };
	assert.deepEqual(daysIn(HEALTH), {
		'2026-11-02': { sleepHours: 6.5 },
		'2026-11-03': heavy,
		'2026-11-04': heavy,
		'2026-11-05': { period: false, 'Hot flashes': 3, 'Night sweats': 1, Headaches: 0 },
		'2026-11-15': { period: true, flow: 'spotting' },
	});
	assert.deepEqual(
		skippedIn(HEALTH).map((line) => line.split(':')[0]),
		['Step count, 1 record', 'Workout, 1 record'],
	);
});

test('Apple Health reads the same zipped, and in pieces of any size, and is refused when cut short', async () => {
	const zip = aZip({
		'apple_health_export/export_cda.xml': '<a/>',
		'apple_health_export/exportación.xml': HEALTH,
	});
	assert.deepEqual((await read(zip)).checkIns, readDiaryFile(HEALTH).checkIns);
	for (const size of [1, 7, 300]) {
		const scan = startHealthScan();
		for (let start = 0; start < HEALTH.length; start += size) scan.write(HEALTH.slice(start, start + size));
		assert.deepEqual(finish(readInSteps([{ health: scan.end() }])).file, readDiaryFile(HEALTH));
	}
	await assert.rejects(read(Buffer.from(HEALTH.slice(0, -200))), { code: 'damaged_health' });
});

test('cancelling stops an export part way through its zip', async () => {
	const long = HEALTH.replace(
		' <Workout',
		`${'<Record type="HKQuantityTypeIdentifierHeartRate"/>'.repeat(20_000)}$&`,
	);
	const shares = [];
	const pace = async (share) => shares.push(share) && share > 0.2 && Promise.reject(new Error('Cancelled'));
	await assert.rejects(read(aZip({ 'export.xml': long }, { level: 0 }), { pace }), /Cancelled/);
	assert.ok(shares.at(-1) < 0.25);
});
