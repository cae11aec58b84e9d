import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { plainWords, spellings } from '../plainWords.js';
import { checkCount, FILE_LIMITS, refusal } from '../refusals.js';
import { stretch } from '../steps.js';
import { looksLikeDate, readDates } from './dates.js';
import { withoutFormulaGuard } from './formulas.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
const LONGEST_ROW = 16 * CHUNK_LENGTH;
// Excel can write every one of its 1,048,576 rows, nearly all of them empty.
const MOST_LINES = 1_100_000;
const ROWS_TO_SEARCH = 50;
const LONGEST_QUOTE = 40;
const WORDY = /[\p{L}\p{N}]/u;

const isOtherDateHeading = spellings([[true, 'day, dates, datum, fecha, data, dato, jour, timestamp, when']]);

const tidy = (cell) => withoutFormulaGuard(cell.trim());

/** Where a cell is, for the list of what was skipped. */
export function placeOf(row, cell) {
	if (!cell) return `Row ${row.number}`;
	return `Row ${row.number}, “${cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell}”`;
}

function dateColumnOf(keys) {
	const tests = [(key) => key === 'date', (key) => /\bdate(time)?\b/.test(key), isOtherDateHeading];
	return tests.map((test) => keys.findIndex(test)).find((column) => column >= 0);
}

/** Rows that could be the header. A title such as "Date printed, 1 Nov 2026" holds a date, which no header does. */
function headersUnder(delimiter, text) {
	const { data } = Papa.parse(text.slice(0, CHUNK_LENGTH), {
		delimiter,
		newline: '\n',
		preview: ROWS_TO_SEARCH,
	});
	return data.flatMap((cells, index) => {
		const headings = cells.map(tidy);
		if (headings.some(looksLikeDate) && plainWords(headings[0]) !== 'date') return [];
		const keys = headings.map(plainWords);
		const dateColumn = dateColumnOf(keys);
		const width = headings.filter((heading) => heading && !looksLikeDate(heading)).length;
		if (dateColumn === undefined || width < 2) return [];
		const datedRows = data.slice(index + 1).filter((row) => looksLikeDate(row[dateColumn] ?? '')).length;
		return { delimiter, index, headings, keys, dateColumn, width, datedRows };
	});
}

/**
 * The separator and the row of headings: the one with the most dates under its date heading, then the widest.
 * `keys` are the headings as plain words.
 */
export function findHeader(text) {
	const [header] = DELIMITERS.flatMap((delimiter) => headersUnder(delimiter, text)).sort(
		(a, b) => b.datedRows - a.datedRows || b.width - a.width,
	);
	if (!header) throw refusal('no_dates');
	const { columns } = FILE_LIMITS;
	if (header.headings.slice(columns).some(Boolean)) throw refusal('too_wide');
	return { ...header, headings: header.headings.slice(0, columns), keys: header.keys.slice(0, columns) };
}

const strayQuoteIn = (rowNumber) =>
	new ImportError(
		'stray_quote',
		`Row ${rowNumber} does not end. It may have a quote mark that is not closed. Save or export the file again.`,
	);

function* parseRows(text, delimiter, onRow) {
	let latest;
	let count = 0;
	Papa.parse(text, {
		delimiter,
		newline: '\n',
		chunkSize: CHUNK_LENGTH,
		chunk(results, parser) {
			latest = { ...results, parser };
			parser.pause();
		},
	});
	for (let chunks = 1; latest; chunks += 1) {
		const { data, errors, meta, parser } = latest;
		// A stray quote mark swallows the rows after it. A row cut by the end of a chunk is judged with the next.
		const stray = errors.find(({ row }) => row < data.length);
		if (stray) throw strayQuoteIn(count + stray.row + 1);
		for (const cells of data) onRow(cells, (count += 1));
		if (chunks * CHUNK_LENGTH - meta.cursor > LONGEST_ROW) throw strayQuoteIn(count + 1);
		if (count > MOST_LINES) throw refusal('too_long');
		yield meta.cursor / text.length;
		latest = null;
		parser.resume();
	}
}

/** The job of reading the dated rows under a header, as `{ number, date, cells }`. Others go to `draft.skip`. */
export function* readRows(text, header, { draft, dateOrder, dateTextOf }) {
	const rows = [];
	const { headings, dateColumn } = header;

	function keep(untidy, number) {
		if (number <= header.index + 1) return;
		// Empty rows, ruled lines and the headings repeated for each month are layout.
		if (!untidy.some((cell) => cell && WORDY.test(cell))) return;
		const cells = untidy.map(tidy);
		if (cells[dateColumn] === headings[dateColumn]) return;
		checkCount(rows.push({ number, cells, date: undefined }));
	}
	yield* stretch(0, 0.8, parseRows(text, header.delimiter, keep));

	const dateTexts = rows.map(({ cells }) => dateTextOf(cells));
	const dates = yield* stretch(0.8, 1, readDates(dateTexts, dateOrder));
	return rows.filter((row, index) => {
		if (row.cells.slice(headings.length).some(Boolean))
			draft.skip(placeOf(row), 'The row has more cells than there are headings, so they cannot be matched.');
		else if (!dates[index])
			draft.skip(placeOf(row, dateTexts[index]), 'The row has no date with a day, month and year.');
		else row.date = dates[index];
		return row.date;
	});
}
