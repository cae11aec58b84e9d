import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { plainWords, spellings, wordsOfCode } from '../plainWords.js';
import { checkCount, FILE_LIMITS, refusal } from '../refusals.js';
import { isWrittenDate, lacksYear, looksLikeDate, NO_YEAR } from './dates.js';
import { withoutFormulaGuard } from './formulas.js';
import { joinedHeadings, turnedUpright } from './layouts.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
const LONGEST_ROW = 16 * CHUNK_LENGTH;
// Excel can write every one of its 1,048,576 rows, nearly all of them empty.
const MOST_LINES = 1_100_000;
const ROWS_TO_SEARCH = 50;
const LONGEST_SIDEWAYS = 4 * CHUNK_LENGTH;
const MOST_DAYS_ACROSS = 4000;
const LONGEST_QUOTE = 40;
const WORDY = /[\p{L}\p{N}]/u;

const isOtherDateHeading = spellings([[true, 'day, dates, datum, fecha, data, dato, jour, timestamp, when']]);

const tidy = (cell) => withoutFormulaGuard(cell.trim());

/** Where a cell is, for the list of what was skipped. */
export function placeOf(row, cell) {
	const place = row.sheet ? `${row.sheet}, row ${row.number}` : `Row ${row.number}`;
	if (!cell) return place;
	return `${place}, “${cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell}”`;
}

/** The column whose heading says that it holds the date, if there is one. */
export function dateColumnOf(headings) {
	const keys = headings.map(wordsOfCode);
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
	const hasDate = data.map((cells) => cells.some(isWrittenDate));
	return data.flatMap((cells, index) => {
		const headings = cells.map(tidy);
		if (hasDate[index] && plainWords(headings[0]) !== 'date') return [];
		const keys = headings.map(plainWords);
		const width = headings.filter((heading) => /\p{L}/u.test(heading) && !looksLikeDate(heading)).length;
		// A list of the days on which her periods began needs no second column.
		if (width < 2 && !/period|menstr|bleed/.test(keys.join())) return [];

		const dateColumn = dateColumnOf(headings);
		const isDated = (row, line) => line > index && (hasDate[line] || looksLikeDate(row[dateColumn] ?? ''));
		const datedRows = data.filter(isDated);
		if (dateColumn === undefined && datedRows.length === 0) return [];
		const joined = joinedHeadings(headings, data[index - 1]);
		// A title, or a row split on the wrong separator, leaves cells with no heading or headings with no cells.
		const covered = joined.filter(
			(heading, column) => heading && datedRows.some((row) => column in row),
		).length;
		const rank = [
			Math.min(covered, 2),
			datedRows.length,
			covered,
			Number(dateColumn !== undefined),
			width,
			index,
		];
		return { delimiter, index, headings: joined, rank };
	});
}

const hasDatesWithoutYears = (text) =>
	text
		.slice(0, CHUNK_LENGTH)
		.split('\n', ROWS_TO_SEARCH)
		.some((line) => lacksYear(line.split(/[,;\t|]/, 1)[0]));

const byRank = (a, b) => b.rank.map((score, place) => score - a.rank[place]).find(Boolean) ?? 0;

/**
 * The separator and the row of headings: the one with the most dated rows under it, then the one that fits them best.
 * `keys` are the headings as plain words.
 */
export function findHeader(text) {
	const [header] = DELIMITERS.flatMap((delimiter) => headersUnder(delimiter, text)).sort(byRank);
	if (!header) throw refusal(hasDatesWithoutYears(text) ? 'no_years' : 'no_dates');
	const { columns } = FILE_LIMITS;
	if (header.headings.slice(columns).some(Boolean)) throw refusal('too_wide');
	const headings = header.headings.slice(0, columns);
	return { ...header, headings, keys: headings.map(plainWords), dateColumn: dateColumnOf(headings) };
}

/** A sheet's text with a row for each day, if its days run across. Otherwise it is as it came. */
export function uprightText(text, sheetName) {
	if (text.length > LONGEST_SIDEWAYS) return text;
	for (const delimiter of DELIMITERS) {
		const { data } = Papa.parse(text, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
		const isSmall =
			data.length <= FILE_LIMITS.columns && data.every(({ length }) => length <= MOST_DAYS_ACROSS);
		const rows = isSmall && turnedUpright(data, sheetName);
		if (rows) return Papa.unparse(rows, { newline: '\n' });
	}
	return text;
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

/** The job of reading the rows under a header, as `{ sheet, number, cells }`. */
export function* readRows(text, { index, headings, delimiter }, sheet) {
	const rows = [];
	const first = headings.findIndex(Boolean);

	function keep(untidy, number) {
		if (number <= index + 1) return;
		// Empty rows, ruled lines and the headings repeated for each month are layout.
		if (!untidy.some((cell) => cell && WORDY.test(cell))) return;
		const cells = untidy.map(tidy);
		if (cells[first] === headings[first] && !cells.some(isWrittenDate)) return;
		checkCount(rows.push({ sheet, number, cells, date: undefined }));
	}
	yield* parseRows(text, delimiter, keep);
	return rows;
}

/** The rows that fit their headings and have one of `dates`, each now with its `date`. Others go to `draft.skip`. */
export const datedRows = (rows, { headings, dates, dateTexts }, draft) =>
	rows.filter((row, index) => {
		if (row.cells.slice(headings.length).some(Boolean))
			draft.skip(placeOf(row), 'The row has more cells than there are headings, so they cannot be matched.');
		else if (!dates[index])
			draft.skip(
				placeOf(row, dateTexts[index]),
				lacksYear(dateTexts[index]) ? NO_YEAR : 'The row has no date with a day, month and year.',
			);
		else row.date = dates[index];
		return row.date;
	});
