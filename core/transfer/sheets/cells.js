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

export const severityIn = scale(0, 3, [
	[0, 'none, no, n, false, absent, not at all'],
	[1, 'mild, slight, light, low, a little'],
	[2, 'moderate, mod, medium'],
	[3, 'severe, strong, high, very severe, unbearable'],
]);

const yesOrNo = spellings([
	[true, 'yes, y, true, ja, wahr, oui, vrai, si, sí'],
	[false, 'no, n, false, none, nein, falsch, non, faux'],
]);

export const tickIn = (text) => TICK.test(text) || yesOrNo(text);

/** A number counts too: two glasses of wine are a yes. */
export function flagIn(text) {
	const amount = numberIn(text);
	return amount === undefined ? tickIn(text) : amount > 0;
}

export const flowIn = spellings([
	['spotting', 'spotting'],
	['light', 'light'],
	['medium', 'medium, moderate, normal'],
	['heavy', 'heavy, very heavy'],
]);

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
	return halfHours(hours ? Number(hours) + minutes / 60 : numberIn(text.replace(/ ?h(?:ou)?r?s?$/i, '')));
}
