import { addDays, isDate } from '../../dates.js';
import { ImportError } from '../ImportError.js';
import { eachInSteps } from '../steps.js';

// English, French, German, Spanish, Italian and Dutch, without accents.
const MONTHS = [
	'january janvier januar enero gennaio januari',
	'february fevrier februar febrero febbraio februari',
	'march mars marz mrz marzo maart mrt',
	'april avril abril aprile',
	'may mai mayo maggio mei',
	'june juin juni junio giugno',
	'july juillet juli julio luglio',
	'august aout agosto augustus',
	'september septembre septiembre settembre',
	'october octobre oktober octubre ottobre',
	'november novembre noviembre',
	'december decembre dezember diciembre dicembre',
].map((names) => names.split(' '));
const LONGEST_DATE = 80;
// Spreadsheets store a date as the days since this one, and write that number when the cell has lost its format.
const SERIAL_START = '1899-12-30';

const TIME = /(?:t|\s)\d{1,2}:\d\d.*$/;
const FILLERS = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|the|of|at|de)\b/g;

/** From 1 to 12, or 0 for a word that starts the name of no month, or of two. */
function monthNamed(word) {
	if (word.length < 3 || /\d/.test(word)) return 0;
	const start = word.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
	const fitting = MONTHS.filter((names) => names.some((name) => name.startsWith(start)));
	return fitting.length === 1 ? MONTHS.indexOf(fitting[0]) + 1 : 0;
}

function dateOf(year, month, day) {
	const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
	const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
	return isDate(date) ? date : undefined;
}

function readingsOfNumber(digits) {
	if (/^\d{8}$/.test(digits)) return { any: dateOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) };
	return /^[3-6]\d{4}$/.test(digits) ? { any: addDays(SERIAL_START, Number(digits)) } : {};
}

/** What a spelling could mean: under `any` order, or else under each order of day, month and year. */
function readingsOf(text) {
	if (text.length > LONGEST_DATE || /^\s*\d\d?:/.test(text)) return {};
	// A time is dropped, never converted: the date that she wrote is her own day.
	const spelling = text
		.normalize('NFKC')
		.toLowerCase()
		.replace(TIME, '')
		.replace(/^(\d{5})[.,]\d+$/, '$1')
		.replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
		.replace(FILLERS, '');
	const parts = spelling.match(/\d+|\p{L}+/gu) ?? [];
	if (parts.length === 1) return readingsOfNumber(parts[0]);
	if (parts.length !== 3) return {};

	const [first, second, third] = parts;
	if (monthNamed(first)) return { any: dateOf(third, monthNamed(first), second) };
	if (first.length === 4) return { any: dateOf(first, monthNamed(second) || second, third) };
	if (monthNamed(second)) return { any: dateOf(third, monthNamed(second), first) };
	return {
		dayFirst: dateOf(third, second, first),
		monthFirst: dateOf(third, first, second),
		yearFirst: /^\d\d-\d\d-\d\d$/.test(spelling.trim()) ? dateOf(first, second, third) : undefined,
	};
}

const datesIn = (readings, orders = Object.keys(readings)) =>
	[...new Set(orders.map((order) => readings[order]))].filter(Boolean);

export const looksLikeDate = (text) => datesIn(readingsOf(text)).length > 0;

/** The same, but not for a bare number, which could as well be steps or seconds. */
export const isWrittenDate = (text) => !/^\s*\d{5}(?:[.,]\d+)?\s*$/.test(text) && looksLikeDate(text);

/** Whether a text is a day and a month alone, such as "3 Nov" or "13/11". */
export const lacksYear = (text = '') =>
	looksLikeDate(`${text.slice(0, LONGEST_DATE).replace(TIME, '')} 2000`);

export const NO_YEAR = 'This date has no year. Add it in your spreadsheet app, and import the file again.';

/** The order that a heading such as "Date (DD/MM/YYYY)" states, given as plain words. */
export const orderInHeading = (key) =>
	(/\bdd? mm?\b/.test(key) && 'dayFirst') || (/\bmm? dd? y/.test(key) && 'monthFirst') || undefined;

/** The date of a spelling that can mean only one, or undefined. */
export function soleDateIn(text) {
	const dates = datesIn(readingsOf(text));
	return dates.length === 1 ? dates[0] : undefined;
}

/** The one order that fits the whole column. Where several fit and disagree, only she can say. */
function orderOf(readingsByText) {
	const unsure = [...readingsByText].filter(([, readings]) => !readings.any && datesIn(readings).length > 0);
	const all = ['dayFirst', 'monthFirst', 'yearFirst'];
	const fitting = all.filter((order) => unsure.every(([, readings]) => readings[order]));
	const orders = fitting.length > 0 ? fitting : all;
	const [example, readings] = unsure.find(([, each]) => datesIn(each, orders).length > 1) ?? [];
	if (!example) return orders[0];

	const dates = datesIn(readings, orders);
	const choices = dates.map((date) => ({
		date,
		dateOrder: orders.find((order) => readings[order] === date),
	}));
	throw new ImportError(
		'ambiguous_dates',
		`The dates are ambiguous: day and month cannot be told apart. “${example}” could be ${dates.join(' or ')}. Say which comes first, or write the dates as YYYY-MM-DD.`,
		{ example, choices },
	);
}

/** The job of reading a column of dates as YYYY-MM-DD, with undefined for a cell that holds none. */
export function* readDates(texts, dateOrder) {
	const readingsByText = new Map();
	yield* eachInSteps(texts, (text) => {
		if (!readingsByText.has(text)) readingsByText.set(text, readingsOf(text));
	});
	const order = dateOrder ?? orderOf(readingsByText);
	return texts.map((text) => {
		const readings = readingsByText.get(text);
		return readings.any ?? readings[order] ?? datesIn(readings)[0];
	});
}
