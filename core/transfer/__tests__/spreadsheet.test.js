import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { addDays } from '../../dates.js';
import { symptomNamed } from '../../diary/symptoms.js';
import { readDiaryFile } from '../readDiaryFile.js';
import { assertRefused, daysIn, sample, skippedIn } from './support.js';

const CLEAN = sample('spreadsheet.csv');
const HERS = { symptomDefs: [symptomNamed('Crâne lourd')] };
const ROWS = Papa.parse(CLEAN, { skipEmptyLines: true }).data;

const withCells = (change, config) =>
	Papa.unparse(
		ROWS.map((row, line) => row.map((cell, column) => change(cell, column, line))),
		config,
	);
const withDates = (spell) =>
	withCells((cell, column, line) => (column === 0 && line > 0 ? spell(...cell.split('-')) : cell));
const inWords = (locale, options) =>
	withDates((...parts) =>
		new Date(parts.join('-')).toLocaleDateString(locale, { timeZone: 'UTC', ...options }),
	);

test('a clean spreadsheet gives what it holds, and an empty cell stays unrecorded', () => {
	const days = daysIn(CLEAN, HERS);
	assert.deepEqual(Object.keys(days), ['2026-11-02', '2026-11-03', '2026-11-14', '2026-11-25']);
	assert.deepEqual(days['2026-11-25'], {
		sleepQuality: 1,
		sleepHours: 4.5,
		mood: 1,
		period: false,
		alcohol: true,
		'Hot flashes': 2,
		'Crâne lourd': 3,
		note: 'Awake at three',
	});
});

const SAVED_AS = {
	'semicolons and decimal commas': withCells((cell) => cell.replace(/^(\d)\./, '$1,'), { delimiter: ';' }),
	tabs: withCells((cell) => cell, { delimiter: '\t' }),
	'a byte-order mark and quotes everywhere': `\ufeff${withCells((cell) => cell, { quotes: true })}`,
	'old Mac line endings': CLEAN.replaceAll('\n', '\r'),
	'upper case': withCells((cell, column) => (column < 8 ? cell.toUpperCase() : cell)),
	'padded cells': withCells((cell) => ` ${cell}\u00a0`),
	'empty rows and columns': CLEAN.replaceAll('\n', ',,\n,,,\n\n').replace(/^(?=.)/gm, ','),
	'titles above the header': `sep=,\nMy diary; by date; since spring\nDate printed,2026-12-01\n\n${CLEAN}`,
	'the header again halfway': Papa.unparse([...ROWS.slice(0, 3), ROWS[0], ...ROWS.slice(3)]),
	'the newest day first': Papa.unparse([ROWS[0], ...ROWS.slice(1).reverse()]),
	'other headings': CLEAN.replace(
		/.*Brain fog/,
		'Day,sleep_quality (1-5),Hours slept,Mood /5,Bleeding?,Alcohol (y/n),Hot flushes (0–3),brain_fog',
	),
	'severities in words': withCells(
		(cell, column) => (column > 5 && ['None', 'mild', 'Moderate', '3 - severe'][cell]) || cell,
	),
	'hours and minutes': withCells((cell) => cell.replace(/^(\d)\.5$/, '$1h 30m')),
	exponents: withCells((cell) => cell.replace(/^(\d\.5)$/, '$10E+00')),
	'full-width digits': withCells((cell) => cell.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])),
	'day-first dates': withDates((y, m, d) => `${d}/${m}/${y}`),
	'month-first dates with short years': withDates((y, m, d) => `${m}/${Number(d)}/${y.slice(2)}`),
	'dotted dates': withDates((y, m, d) => `${d}.${m}.${y}`),
	'dates with times': withDates((y, m, d) => `${y}-${m}-${d}T23:30:00-08:00`),
	'compact dates': withDates((y, m, d) => y + m + d),
	'serial dates': withDates((y, m, d) => 46326 + Number(d)),
	'Excel’s short dates': withDates((y, m, d) => `${d}-Nov-26`),
	'long American dates': inWords('en-US', { dateStyle: 'full' }),
	'long British dates': inWords('en-GB', { dateStyle: 'full' }),
};

for (const [way, text] of Object.entries(SAVED_AS)) {
	test(`a spreadsheet saved with ${way} reads the same as a clean one`, () => {
		assert.deepEqual(readDiaryFile(text, HERS), readDiaryFile(CLEAN, HERS));
	});
}

test('when day and month cannot be told apart it says so, and takes her answer or the heading’s', () => {
	const text = 'Date,Mood\n05/05/2026,2\n03/04/2026,4';
	const choices = [
		{ date: '2026-04-03', dateOrder: 'dayFirst' },
		{ date: '2026-03-04', dateOrder: 'monthFirst' },
	];
	assert.throws(() => readDiaryFile(text), {
		message: /day and month/,
		details: { example: '03/04/2026', choices },
	});
	for (const { date, dateOrder } of choices)
		assert.deepEqual(Object.keys(daysIn(text, { dateOrder })), [date, '2026-05-05']);
	assert.ok('2026-04-03' in daysIn(text.replace('Date', 'Date (DD/MM/YYYY)')));
	assertRefused(`${text}\n13/04/2026,1\n04/14/2026,1`, 'ambiguous_dates');
	assertRefused('Date,Mood\n26-11-03,2', 'ambiguous_dates');
});

test('a bad cell or row is skipped alone, with its place and the reason', () => {
	const text =
		'Date,Mood,Sleep hours\n2026-11-02,9,7\n2026-02-30,3,7\n2026-11-04,3,7,5\nTotal,,21\n2026-11-05,n/a,20';
	assert.deepEqual(daysIn(text), { '2026-11-02': { sleepHours: 7 } });
	assert.deepEqual(skippedIn(text), [
		'Row 3, “2026-02-30”: The row has no date with a day, month and year.',
		'Row 4: The row has more cells than there are headings, so they cannot be matched.',
		'Row 5, “Total”: The row has no date with a day, month and year.',
		'Row 2, “9” under Mood: Mood must be 1 to 5.',
		'Row 6, “20” under Sleep hours: Sleep hours must be 0 to 14 hours.',
	]);
});

test('a date with no year is skipped with that cause, and what to do', () => {
	const reason = 'This date has no year. Add it in your spreadsheet app, and import the file again.';
	for (const date of ['3 Nov', 'Nov 3', 'Tue 3rd November', '3-Nov', '13/11', '29.2.', '3 Nov 08:00']) {
		assert.deepEqual(skippedIn(`Date,Mood\n${date},4`), [`Row 2, “${date}”: ${reason}`]);
		assert.deepEqual(skippedIn(`Period start,Period end\n2026-10-01,2026-10-04\n2026-11-01,${date}`), [
			`Row 3, “${date}”: ${reason}`,
		]);
	}
});

test('a column on a scale that is not stated is skipped whole, because its 3 is not our 3', () => {
	const text = [
		'Date,Mood,Aches,Itching,Number of naps,Weather,Bloating',
		'2026-11-02,3,3,2,1,rain,1',
		'2026-11-03,8,7,1,2,sun,x',
		'2026-11-04,9,5,0,3,sun,0',
	].join('\n');
	assert.deepEqual(Object.values(daysIn(text)), [{ Bloating: 1 }, { Bloating: 1 }, { Bloating: 0 }]);
	assert.equal(skippedIn(text).filter((line) => line.startsWith('Column')).length, 5);
});

test('a column called Sleep holds hours or quality, as its values show', () => {
	assert.deepEqual(daysIn('Date,Sleep\n2026-11-02,4\n2026-11-03,7')['2026-11-02'], { sleepHours: 4 });
	assert.deepEqual(daysIn('Date,Sleep\n2026-11-02,4\n2026-11-03,poor')['2026-11-02'], { sleepQuality: 4 });
});

test('symptoms can be listed in one cell, or logged a row each', () => {
	assert.deepEqual(daysIn('Date,Symptoms\n2026-11-02,"hot flush, cramps"\n2026-11-03,none'), {
		'2026-11-02': { 'Hot flashes': 1, Cramps: 1 },
	});
	assert.deepEqual(daysIn('Date,Symptom,Severity\n2026-11-02,Headache,2\n2026-11-02,Cramps,severe'), {
		'2026-11-02': { Headaches: 2, Cramps: 3 },
	});
});

test('two rows for one day are joined, and a disagreement is reported', () => {
	const text = 'Date,Mood,Headache,Note\n2026-11-02,2,1,Morning\n2026-11-02,4,3,Evening';
	assert.deepEqual(daysIn(text), { '2026-11-02': { mood: 2, Headaches: 3, note: 'Morning\nEvening' } });
	assert.match(skippedIn(text)[0], /The first is kept/);
});

test('her own symptom is matched by name before another spelling of a default one', () => {
	const symptomDefs = [{ ...symptomNamed('Fatigue'), id: 'hers' }];
	const [{ symptoms }] = readDiaryFile('Date,FATIGUE\n2026-11-02,2', { symptomDefs }).checkIns;
	assert.deepEqual(symptoms, [{ symptomId: 'hers', severity: 2 }]);
});

test('a long note is cut between characters, and she is told', () => {
	const text = `Date,Note\n2026-11-02,a${'😴'.repeat(300)}`;
	assert.equal(daysIn(text)['2026-11-02'].note, `a${'😴'.repeat(249)}`);
	assert.match(skippedIn(text)[0], /500 characters/);
});

test('days that have not come yet are skipped', () => {
	const { checkIns, skipped } = readDiaryFile(CLEAN, { ...HERS, today: '2026-11-14' });
	assert.equal(checkIns.length, 3);
	assert.deepEqual(skipped, [{ where: '2026-11-25', reason: 'This day has not come yet.' }]);
});

test('a file of many chunks loses no row, wherever a chunk ends', () => {
	const rows = Array.from({ length: 6000 }, (_, index) => [
		addDays('2010-01-01', index),
		`"${'é,"\n'.repeat(index % 90)}${index}"`,
	]);
	const { checkIns } = readDiaryFile(Papa.unparse([['Date', 'Note'], ...rows]));
	assert.deepEqual(
		checkIns.map(({ date, note }) => [date, note]),
		rows,
	);
});
