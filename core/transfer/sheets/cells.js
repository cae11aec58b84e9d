// Each reader takes a cell's text, and returns its value or undefined.
import { MOODS, SLEEP_QUALITIES } from '../../diary/vocabulary.js';
import { LIMITS } from '../../limits.js';
import { spellings } from '../plainWords.js';

const TICK = /^[x✓✔☑✅]\ufe0f?$/iu;

/** How people and spreadsheets write "not recorded". */
export const isBlank = (text) => /^(?:[-–—?.]*|#?n\/?a|null|nan|not recorded)$/i.test(text);

/** A number that is not negative, with a decimal point or comma. */
export function numberIn(text) {
	const spelling = text.normalize('NFKC').replace(',', '.');
	return /^[+\d.][\d.e+-]*$/i.test(spelling) && Number.isFinite(Number(spelling))
		? Number(spelling)
		: undefined;
}

const scaleWords = (words) => Object.entries(words).map(([value, word]) => [Number(value), word]);

/** A scale that is written "2", "2/5", "2 - Poor" or in words. */
function scale(lowest, highest, words) {
	const valueOfWord = spellings(words);
	const ending = new RegExp(`(?:/|out of) ?${highest}$`, 'i');
	return (text) => {
		const number = numberIn(text.replace(ending, '').trim());
		if (number !== undefined)
			return Number.isInteger(number) && number >= lowest && number <= highest ? number : undefined;
		const labelled = valueOfWord(text.slice(1));
		return valueOfWord(text) ?? (String(labelled) === text[0] ? labelled : undefined);
	};
}

const RATING_WORDS = [
	[1, 'awful, terrible, very bad'],
	[2, 'bad'],
	[3, 'ok, fair, average, meh'],
	[5, 'great, excellent, rad'],
];

/** Sleep quality or mood, from 1 to 5. */
export const ratingIn = scale(1, 5, [...scaleWords(SLEEP_QUALITIES), ...scaleWords(MOODS), ...RATING_WORDS]);

const namedSeverityIn = scale(0, 3, [
	[0, 'none, no, n, false, absent, not at all, nope, nil'],
	[1, 'mild, slight, light, low, a little, a bit, minor, very mild, not bad, not too bad'],
	[2, 'moderate, mod, medium, med, bad, quite bad'],
	[3, 'severe, strong, high, very severe, unbearable, sev, very bad, v bad, really bad, awful, terrible'],
]);

/** From 0 to 3: a number, a word, or one to three marks such as "++". */
export const severityIn = (text) =>
	/^(?:\+{1,3}|\*{1,3}|x{2,3})$/i.test(text) ? text.length : namedSeverityIn(text);

const yesOrNo = spellings([
	[true, 'yes, y, true, ja, wahr, oui, vrai, si, sí'],
	[false, 'no, n, false, none, nein, falsch, non, faux'],
]);

export const tickIn = (text) => TICK.test(text) || yesOrNo(text);

/** A number counts too: two glasses of wine are a yes. */
export function flagIn(text) {
	const amount = numberIn(text.replace(/ ?(?:cups?|mugs?|glass(?:es)?|units?|drinks?|min(?:ute)?s?)$/i, ''));
	return amount === undefined ? tickIn(text) : amount > 0;
}

export const flowIn = spellings([
	['spotting', 'spotting, spot, spots, s'],
	['light', 'light, very light, l'],
	['medium', 'medium, moderate, normal, med, m'],
	['heavy', 'heavy, very heavy, v heavy, flooding, h'],
]);

/** "start" or "end", where she marks only the two ends of a period. */
export const periodMarkIn = spellings([
	['start', 'start, starts, started, began, first day'],
	['end', 'end, ends, ended, finished, stopped, last day'],
]);

/** The 2 of "Day 2". */
export const dayNumberIn = (text) => Number(/^d(?:ay)? ?(\d\d?)$/i.exec(text)?.[1]) || undefined;

/** "5" or "5 days". */
export const dayCountIn = (text) => numberIn(text.replace(/ ?d(?:ays?)?$/i, ''));

export const moodTagIn = spellings([
	['anxious', 'anxious, panic'],
	['irritable', 'irritable, irritated, angry'],
	['low', 'low, sad, depressed'],
	['calm', 'calm, balanced'],
]);

/** Hours as a check-in holds them, to the nearest half. */
export const halfHours = (hours) =>
	typeof hours === 'number' && hours >= 0 && hours <= LIMITS.sleepHours
		? Math.round(hours * 2) / 2
		: undefined;

/** "7.5", "7,5 hours", "7:30" or "7h 30m". */
export function hoursIn(text) {
	const [, hours, minutes] = /^(\d{1,2}) ?(?::|h[a-z]* ?)([0-5]?\d)(?::\d\d| ?m[a-z]*)?$/i.exec(text) ?? [];
	const decimal = text.replace(/ ?½/, '.5');
	return halfHours(hours ? Number(hours) + minutes / 60 : numberIn(decimal.replace(/ ?h(?:ou)?r?s?$/i, '')));
}

export const UNITS_IN_AN_HOUR = { hours: 1, minutes: 60, seconds: 3600, milliseconds: 3_600_000 };

/** A number that may be written with thousands apart, as "25,200". */
export const amountIn = (text) =>
	numberIn(
		text.replace(/^[1-9]\d{0,2}(?:[,.'\s]\d{3})+(?=(?:[.,]\d\d?)?$)/, (whole) => whole.replace(/\D/g, '')),
	);

/** A length of sleep in hours. A bare number is in `unit`. */
export function lengthIn(text, unit) {
	const [, minutes] = /^(\d+) ?m(?:in[a-z]*)?$/i.exec(text) ?? [];
	if (minutes) return halfHours(minutes / 60);
	const amount = unit === 'hours' || unit === 'minutes' ? numberIn(text) : amountIn(text);
	return amount === undefined ? hoursIn(text) : halfHours(amount / UNITS_IN_AN_HOUR[unit]);
}

/** The time of day in "23:10", "11pm" or "2026-10-04 11:10 PM", as hours after midnight. */
export function clockIn(text) {
	const [, hours, minutes = 0, half] =
		/(?:^|[\sT])(\d{1,2})(?:[:.]([0-5]\d)(?::\d\d)?)?\s?([ap])\.?m\b/i.exec(text) ??
		/(?:^|[\sT])(\d{1,2}):([0-5]\d)/.exec(text) ??
		[];
	if (!(hours <= 24)) return undefined;
	return (half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours)) + minutes / 60;
}

/** How far along `[first, last]` a number is, from 0 to 1. A scale can run either way. */
function shareOf(text, [first, last]) {
	const share = (numberIn(text.replace(/ ?(?:%|(?:\/|out of) ?\d+)$/i, '')) - first) / (last - first);
	return share >= 0 && share <= 1 ? share : undefined;
}

const isInWords = (text) => !/\d/.test(text.normalize('NFKC'));

/** A rating from 1 to 5, from her own scale of `[worst, best]`. */
export function scaledRatingIn(text, ends) {
	if (isInWords(text)) return ratingIn(text);
	const share = shareOf(text, ends);
	if (share === undefined) return String(ends) === '1,5' ? ratingIn(text) : undefined;
	return 1 + Math.round(share * 4);
}

/** A severity from 0 to 3, from her own scale of `[none, worst]`. Whatever is above none splits into thirds. */
export function scaledSeverityIn(text, ends) {
	if (isInWords(text)) return severityIn(text);
	const share = shareOf(text, ends);
	if (share === undefined) return String(ends) === '0,3' ? severityIn(text) : undefined;
	return [0, 1 / 3, 2 / 3].filter((third) => share > third).length;
}
