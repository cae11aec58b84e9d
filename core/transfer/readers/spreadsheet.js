import { addDays, daysBetween } from '../../dates.js';
import { describeColumn } from '../columns/describeColumn.js';
import { guessColumns } from '../columns/guessColumns.js';
import { KINDS, USUAL_DETAILS } from '../columns/kinds.js';
import { plainWords } from '../plainWords.js';
import { checkCount } from '../refusals.js';
import { clockIn, dayCountIn, halfHours, isBlank, periodMarkIn } from '../sheets/cells.js';
import {
	isWrittenDate,
	lacksYear,
	looksLikeDate,
	NO_YEAR,
	orderInHeading,
	readDates,
} from '../sheets/dates.js';
import { fieldNamed } from '../sheets/headings.js';
import { datedRows, placeOf } from '../sheets/table.js';
import { eachInSteps, stretch } from '../steps.js';
import { LONGEST_PERIOD_DAYS, recordPeriod, recordSleep, TIME_IN_BED } from './labels.js';

const VALUES_SHOWN = 4;
const SUM = /\b(?:totals?|averages?|sum)\b|^[\d.,]+$/i;
const DATE_KINDS = ['date', 'sleepEnd', 'periodStart', 'periodEnd', 'sleepStart'];

/** The job of finding the rows to guess by. A row of totals would make every column look like a larger scale. */
function* rowsWithDates(rows, { dateColumn }) {
	const dated = [];
	const hasDate = ({ cells }) => looksLikeDate(cells[dateColumn] ?? '') || cells.some(isWrittenDate);
	yield* eachInSteps(rows, (row) => hasDate(row) && dated.push(row));
	return dated.length > 0 ? dated : rows;
}

function* chooseColumns(rows, headings, draft) {
	const columns = [];
	for (const [index, heading] of headings.entries()) {
		columns.push(describeColumn(rows, heading, index));
		yield index / headings.length;
	}
	const guesses = guessColumns(columns, draft.hers);
	return columns
		.filter(({ counts }) => counts.size > 0)
		.map((column) => {
			const { title, texts, index } = column;
			const { reading, reason } = draft.choices.column({
				title,
				values: texts.slice(0, VALUES_SHOWN),
				...guesses[index],
			});
			return { ...column, reason, reading: { name: title, ...USUAL_DETAILS[reading.as], ...reading } };
		});
}

/** In a log with a row for each symptom, a day's date is often written once, or merged down its rows. */
function carryDatesDown(rows, { headings, dateColumn }, draft) {
	const list = headings.findIndex((heading) => fieldNamed(heading) === 'symptomList');
	if (list < 0 || dateColumn === undefined) return;
	rows.forEach(({ sheet, number, cells }, line) => {
		const above = rows[line - 1];
		const isUnderAnother = above?.number === number - 1 && above.sheet === sheet;
		if (cells[dateColumn] || !isUnderAnother || !cells[list] || SUM.test(cells[list])) return;
		cells[dateColumn] = above.cells[dateColumn] ?? '';
		draft.remark('A symptom with no date of its own takes the date above it.');
	});
}

/** The job of giving each row its `dates` by kind, and its `date`. One order of day and month holds for them all. */
function* dateRows(rows, firstOf, { headings, dateOrder }, draft) {
	const columns = DATE_KINDS.map(firstOf).filter(Boolean);
	const texts = columns.flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
	const stated = columns.map(({ title }) => orderInHeading(plainWords(title))).find(Boolean);
	const all = yield* readDates(texts, dateOrder ?? stated);
	const dates = rows.map((row, line) => {
		row.dates = {};
		columns.forEach(({ reading }, place) => (row.dates[reading.as] = all[place * rows.length + line]));
		return row.dates.date ?? row.dates.sleepEnd ?? row.dates.periodStart;
	});
	return datedRows(rows, { headings, dates, dateTexts: texts }, draft);
}

function readPeriod(row, firstOf, draft) {
	const { periodStart: start, periodEnd: end } = row.dates;
	for (const kind of ['periodStart', 'periodEnd']) {
		const text = row.cells[firstOf(kind)?.index] ?? '';
		if (!row.dates[kind] && !isBlank(text))
			draft.skip(
				placeOf(row, text),
				lacksYear(text) ? NO_YEAR : 'This is not a date with a day, month and year.',
			);
	}
	if (!start) return;
	const length = row.cells[firstOf('periodLength')?.index] ?? '';
	const days = Math.min(Math.round(dayCountIn(length)), LONGEST_PERIOD_DAYS + 1);
	if (!days && !isBlank(length)) draft.skip(placeOf(row, length), 'This is not a number of days.');
	if (!end && !days)
		draft.remark('Where the file does not say when a period ended, only its first day is marked.');
	recordPeriod(draft, start, end ?? addDays(start, (days || 1) - 1));
}

/** Fills the days between each "start" and its "end", unless she has said something else about one of them. */
function readMarkedPeriods(rows, { index, texts }, draft) {
	if (!texts.some(periodMarkIn)) return;
	const filled = rows
		.filter(({ cells }) => !isBlank(cells[index] ?? ''))
		.map(({ date, cells }) => ({ date, mark: periodMarkIn(cells[index]) }))
		.sort((a, b) => daysBetween(b.date, a.date));
	filled.forEach(({ date, mark }, place) => {
		if (mark !== 'start' || filled[place + 1]?.mark !== 'end') return;
		draft.remark('The days between a period’s start and its end are marked as bleeding.');
		recordPeriod(draft, date, filled[place + 1].date);
	});
}

function readTimeInBed({ date, dates, cells }, firstOf, draft) {
	const texts = ['sleepStart', 'sleepEnd'].map((kind) => cells[firstOf(kind).index] ?? '');
	if (texts.every(isBlank)) return;
	const [from, to] = texts.map(clockIn);
	const days =
		dates.sleepStart && dates.sleepEnd ? daysBetween(dates.sleepStart, dates.sleepEnd) : Number(to < from);
	const hours = halfHours(days * 24 + to - from);
	draft.remark(TIME_IN_BED);
	if (hours === 0) draft.skip(date, 'This sleep lasted only a few minutes.');
	else recordSleep(draft, dates.sleepEnd ?? date, hours);
}

function* readColumn(rows, { index, title, reading }, severity, draft) {
	const kind = KINDS[reading.as];
	const values = new Map();
	const valueIn = (text) => (!text || (!kind.isText && isBlank(text)) ? null : kind.valueIn(text, reading));
	const ownMood = (text) =>
		reading.as === 'mood' && !/\d/.test(text) ? draft.choices.mood(text) : undefined;

	function readRated(row, value) {
		const text = row.cells[severity.index] ?? '';
		const rated = isBlank(text) ? null : KINDS.severity.valueIn(text, severity.reading);
		if (rated === undefined) draft.skip(placeOf(row, text), KINDS.severity.rule(severity.reading));
		else kind.record(draft, row.date, value, { rated });
	}

	yield* eachInSteps(rows, (row) => {
		const text = row.cells[index];
		if (!values.has(text)) values.set(text, valueIn(text));
		if (values.get(text) === null) return;
		const value = values.get(text) ?? ownMood(text);
		// A night belongs to the day on which she woke.
		const date = (reading.as === 'sleepLength' && row.dates.sleepEnd) || row.date;
		if (value === undefined) draft.skip(`${placeOf(row, text)} under ${title}`, kind.rule(reading));
		else if (severity) readRated(row, value);
		else kind.record(draft, date, value, reading);
	});
}

/** Why a column that only goes with another cannot be used, if it cannot. */
function lackOf(column, firstOf) {
	const { as } = column.reading;
	const partner = {
		periodEnd: 'periodStart',
		periodLength: 'periodStart',
		sleepStart: 'sleepEnd',
		severity: 'list',
	}[as];
	if (partner && !firstOf(partner)) return 'The column that this goes with is missing.';
	return !KINDS[as]?.record && firstOf(as) !== column
		? 'An earlier column is read as the same thing.'
		: undefined;
}

/** Her own spreadsheet, a watch's, or the one that Evenkeel exports. A row is a day, a night, a period or a symptom. */
export const spreadsheet = {
	source: 'spreadsheet',
	matches: () => true,

	*read(allRows, draft, header) {
		carryDatesDown(allRows, header, draft);
		const likelyRows = yield* stretch(0, 0.1, rowsWithDates(allRows, header));
		const columns = yield* stretch(0.1, 0.2, chooseColumns(likelyRows, header.headings, draft));
		const firsts = new Map([...columns].reverse().map((column) => [column.reading.as, column]));
		const firstOf = (kind) => firsts.get(kind);
		const hasDates = ['date', 'sleepEnd', 'periodStart'].some(firstOf);
		if (!hasDates && allRows.length > 0) draft.skip('Every row', 'No column is read as the date.');
		const rows = hasDates ? yield* stretch(0.2, 0.3, dateRows(allRows, firstOf, header, draft)) : [];

		if (firstOf('periodStart')) {
			checkCount(firstOf('periodStart').texts.length * LONGEST_PERIOD_DAYS);
			yield* stretch(
				0.3,
				0.35,
				eachInSteps(rows, (row) => readPeriod(row, firstOf, draft)),
			);
		}
		if (firstOf('sleepStart') && firstOf('sleepEnd') && !firstOf('sleepLength'))
			yield* stretch(
				0.35,
				0.4,
				eachInSteps(rows, (row) => readTimeInBed(row, firstOf, draft)),
			);

		const ratedList =
			columns.find(({ field, reading }) => field === 'symptomList' && reading.as === 'list') ??
			firstOf('list');
		for (const [place, column] of columns.entries()) {
			const reason = column.reading.as === 'nothing' ? column.reason : lackOf(column, firstOf);
			if (reason) draft.skip(column.name ? `Column “${column.title}”` : column.title, reason);
			if (reason || !KINDS[column.reading.as]?.record) continue;
			if (column.reading.as === 'bleeding') readMarkedPeriods(rows, column, draft);
			const job = readColumn(rows, column, column === ratedList && firstOf('severity'), draft);
			yield* stretch(0.4 + (0.6 * place) / columns.length, 0.4 + (0.6 * (place + 1)) / columns.length, job);
		}
	},
};
