import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { readDiaryFile } from '../readDiaryFile.js';
import { FILE_LIMITS } from '../refusals.js';
import { SPREADSHEETS } from '../spreadsheets.js';
import { finish } from '../steps.js';
import { aDiary, assertRefused, sample } from './support.js';

const FILES = [
	['an empty file', ' \n', 'empty', /empty/],
	['a zip', 'PK\x03\x04\x14\0measurements.json', 'zip', /Unzip/],
	['a workbook', 'PK\x03\x04\x14\0[Content_Types].xml', 'workbook', /save it as CSV/],
	['UTF-16', Buffer.from('Date,Mood', 'utf16le').toString(), 'not_text', /CSV UTF-8/],
	['a PDF', '%PDF-1.7', 'unknown', /does not recognise/],
	['other JSON', '{"hello":[1]}', 'unknown', /does not recognise/],
	['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'unknown', /does not recognise/],
	['a backup that was cut short', '{"format":"evenkeel-diary","checkIns":[{', 'damaged', /cut short/],
	['a newer backup', '{"format":"evenkeel-diary","version":2}', 'too_new', /Update the app/],
	['dates with no year', 'Sleep Score 4 Weeks,Duration\nFeb 28,8h 10min', 'no_years', /no year/],
	['prose', 'Dear diary,\nwhat a day.', 'no_dates', /called Date/],
	['an unclosed quote', 'Date,Note\n2026-11-02,ok\n2026-11-03,"Hot\n2026-11-04,ok', 'stray_quote', /^Row 3/],
	['a file over the size limit', 'x'.repeat(FILE_LIMITS.megabytes * 2 ** 20 + 1), 'too_large', /50 MB/],
	['too many rows', `Date,Mood\n${'1,3\n'.repeat(FILE_LIMITS.rows + 1)}`, 'too_long', /500,000/],
	['a row without an end', `Date,Mood\n${'1,'.repeat(2 ** 20)}`, 'stray_quote', /^Row 2/],
	['too many columns', `Date${',a'.repeat(FILE_LIMITS.columns)}`, 'too_wide', /300 columns/],
];

for (const [name, ...refusal] of FILES)
	test(`${name} is refused with what to do`, () => assertRefused(...refusal));

test('Evenkeel’s other spreadsheets point to the backup', () => {
	for (const kind of ['episodes', 'treatments', 'doses', 'rest'])
		assertRefused(finish(SPREADSHEETS[kind].write(aDiary(), { timeZone: 'UTC' })), 'not_days');
});

test('a damaged file is read in part or refused in her words, and never crashes', () => {
	const samples = readdirSync(new URL('samples', import.meta.url)).map(sample);
	const junk = fc.oneof(
		fc.string(),
		fc.constantFrom('null', '"', '\n', ',', '[]', '__proto__', 'constructor'),
	);
	const damage = fc.property(
		fc.constantFrom(...samples),
		fc.nat(),
		fc.nat(40),
		junk,
		(text, place, length, insert) => {
			const at = place % text.length;
			try {
				return Array.isArray(readDiaryFile(text.slice(0, at) + insert + text.slice(at + length)).checkIns);
			} catch (error) {
				if (!error.isForHer) throw error;
				return true;
			}
		},
	);
	fc.assert(damage, { seed: 8, numRuns: 300 });
});
