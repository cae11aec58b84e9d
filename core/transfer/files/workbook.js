import Papa from 'papaparse';
import { refusal } from '../refusals.js';
import { unpackAll } from './zip.js';

const MINUTE_MS = 60_000;

export const isWorkbook = (files) => files.some(({ name }) => name === 'xl/workbook.xml');

function textOf(cell) {
	if (!(cell instanceof Date)) return cell;
	if (Number.isNaN(cell.getTime())) return '#VALUE';
	const [date, time] = new Date(Math.round(cell / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16).split('T');
	// A time or a length with no date is stored on the calendar's first day.
	if (date < '1905') return time;
	return time === '00:00' ? date : `${date} ${time}`;
}

/** Each sheet of an .xlsx workbook that holds anything, as CSV: `{ name, text }`. */
export async function sheetsIn(files, pace) {
	const { readXlsxFile, zipSync } = await import('./libraries.js');
	const wanted = files.filter(({ name }) => /^xl\/.*\.(?:xml|rels)$/.test(name));
	const contents = await unpackAll(wanted, { pace });
	// Handed a packed sheet of any size, the library would start a Worker, which Hermes does not have.
	const unpacked = zipSync(Object.fromEntries(wanted.map(({ name }, index) => [name, contents[index]])), { level: 0 });
	const sheets = await readXlsxFile(unpacked).catch(() => Promise.reject(refusal('damaged_archive')));
	return sheets
		.filter(({ data }) => data.length > 0)
		.map(({ sheet, data }) => ({ name: sheet, text: Papa.unparse(data.map((row) => row.map(textOf))) }));
}
