// Guesses for columns of sleep and mood.
import { amountIn, hoursIn, lengthIn, numberIn, ratingIn } from '../sheets/cells.js';
import { leftOut, likelyTop, sure, unclear } from './describeColumn.js';

const UNIT_WORDS = Object.entries({
	hours: /\b(?:h|hrs?|hours?)\b/,
	minutes: /\b(?:m|mins?|minutes?)\b/,
	seconds: /\b(?:s|secs?|seconds?)\b/,
	milliseconds: /\b(?:ms|milliseconds?)\b/,
});

const SLEEP = /\b(?:a?sleep|slept)\b/;
// Any other word makes it something else, such as deep sleep or a nap.
const ABOUT_SLEEP =
	/^(?:a?sleep|slept|total|time|duration|length|amount|of|in|last|night|how|long|well|i|quality|rating|score|hh|mm)$/;

// The s of "last night's sleep" is no unit.
const unitNamed = (words) =>
	UNIT_WORDS.find(([, pattern]) => pattern.test(words.replace('night s ', '')))?.[0];

/** The unit in a heading, or else the one in which most values are a night's sleep. */
function unitOf({ words, mostly }) {
	const isNightIn = (unit) => mostly((text) => lengthIn(text, unit) >= 2);
	return unitNamed(words) ?? UNIT_WORDS.map(([unit]) => unit).find(isNightIn);
}

export function guessLength(column) {
	const unit = unitOf(column);
	if (unit) return sure('sleepLength', { unit });
	return unclear('The file does not say what unit this sleep is in.', { as: 'sleepLength', unit: 'hours' });
}

/** For sleep quality or mood. */
export function guessRating(as, column) {
	const { scale, numbers, goesAbove } = column;
	const lowest = numbers[0] === 0 ? 0 : 1;
	if (scale) return sure(as, { scale: [scale[0] ?? lowest, scale[1]] });
	if (goesAbove(10, 0) && !(numbers[0] > 0 && numbers[0] <= 10))
		return leftOut('This looks like a device’s score, and not how it felt to you.', { as, scale: [0, 100] });
	if (!goesAbove(5)) return sure(as, { scale: [1, 5] });
	return unclear('The file does not say what scale this is on.', { as, scale: [lowest, likelyTop(column)] });
}

/** A column called just "Sleep" could be either a rating or a length. */
function guessPlainSleep(column) {
	const { texts, numbers, mostly } = column;
	const isLength = (text) => hoursIn(text) !== undefined && !ratingIn(text);
	if (!texts.some(isLength) && mostly(ratingIn)) return guessRating('sleepQuality', column);

	const hasUnits = mostly((text) => numberIn(text) === undefined && lengthIn(text, 'hours') !== undefined);
	const couldBeOutOfTen = numbers.every(Number.isInteger) && numbers[0] < 3 && numbers.at(-1) <= 10;
	const isHours = numbers.at(-1) > 5 && mostly(hoursIn) && !couldBeOutOfTen;
	if (hasUnits || isHours || mostly((text) => amountIn(text) > 100)) return guessLength(column);
	return unclear(
		'This could be how well you slept, or for how long.',
		{ as: 'sleepQuality', scale: [1, Math.max(5, likelyTop(column))] },
		{ as: 'sleepLength', unit: 'hours' },
	);
}

/** Undefined for a column that is not about the night's sleep as a whole. */
export function guessSleep(column) {
	const { words, field, scale } = column;
	const isAboutSleep =
		SLEEP.test(words) && words.split(' ').every((word) => ABOUT_SLEEP.test(word) || unitNamed(word));
	if (!isAboutSleep && field !== 'sleepHours' && field !== 'sleepQuality') return undefined;
	if (field === 'sleepQuality' || /quality|rating|score|well/.test(words))
		return guessRating('sleepQuality', column);
	// "Sleep time" can also be when she went to bed.
	if (column.mostly((text) => /^(?:2[0-3]|0?0):\d\d|[ap]\.?m\.?$/i.test(text))) return undefined;
	if (field === 'sleepHours' || /time|duration|length/.test(words) || unitNamed(words))
		return guessLength(column);
	return scale ? guessRating('sleepQuality', column) : guessPlainSleep(column);
}
