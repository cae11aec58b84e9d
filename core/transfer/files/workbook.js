import Papa from 'papaparse';
import { checkCount, FILE_LIMITS, refusal } from '../refusals.js';
import { unpackAll } from './zip.js';

const MINUTE_MS = 60_000;
const CELLS_PER_ENTRY = 20;
const FILLED_CELL = / r="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;

export const isWorkbook = (files) => files.some(({ name }) => name === 'xl/workbook.xml');

function textOf(cell) {
	if (!(cell instanceof Date)) return cell;
	if (Number.isNaN(cell.getTime())) return '#VALUE';
	const [date, time] = new Date(Math.round(cell / MINUTE_MS) * MINUTE_MS)
		.toISOString()
		.slice(0, 16)
		.split('T');
	// A time or a length with no date is stored on the calendar's first day.
	if (date < '1905') return time;
	return time === '00:00' ? date : `${date} ${time}`;
}

/** The library lays out every cell up to the furthest, so one stray value far away could fill the phone's memory. */
function checkExtent(sheet) {
	let [rows, columns] = [0, 0];
	for (const [, letters, row] of new TextDecoder().decode(sheet).matchAll(FILLED_CELL)) {
		rows = Math.max(rows, row);
		columns = Math.max(
			columns,
			[...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0),
		);
	}
	if (columns > FILE_LIMITS.columns) throw refusal('too_wide');
	checkCount(Math.max(rows, (rows * columns) / CELLS_PER_ENTRY));
}

/** Each sheet of an .xlsx workbook that holds anything, as CSV: `{ name, text }`. */
export async function sheetsIn(files, pace) {
	const { readXlsxFile, zipSync } = await import('./libraries.js');
	const wanted = files.filter(({ name }) => /^xl\/.*\.(?:xml|rels)$/.test(name));
	const contents = await unpackAll(wanted, { pace });
	for (const [index, { name }] of wanted.entries())
		if (name.startsWith('xl/worksheets/')) checkExtent(contents[index]);
	// Handed a large packed sheet, the library would start a Worker, which Hermes does not have.
	const unpacked = zipSync(Object.fromEntries(wanted.map(({ name }, index) => [name, contents[index]])), {
		level: 0,
	});
	const sheets = await readXlsxFile(unpacked).catch(() => Promise.reject(refusal('damaged_archive')));
	return sheets
		.filter(({ data }) => data.length > 0)
		.map(({ sheet, data }) => ({ name: sheet, text: Papa.unparse(data.map((row) => row.map(textOf))) }));
}
