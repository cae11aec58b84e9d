import { stem } from '../../library/stem.js';
import { holds } from '../language/patterns.js';
import { asserted, LONG_AGO, NEGATOR } from '../triage/asserted.js';
import { classesOf } from './wordClasses.js';

const NEARBY_WORDS = 4;
const FILLERS = new Set(
	'a am an and are as at be been but for has have i in is it just me my of on or really so that the this to very with'.split(
		' ',
	),
);

const eitherOrder = (a, b) => (a < b ? `${a}~${b}` : `${b}~${a}`);

const runsOf = (items, length) =>
	items.slice(length - 1).map((_, at) => items.slice(at, at + length).join(' '));

const pairsOf = (items, join, reach = items.length) =>
	items.flatMap((first, at) => items.slice(at + 1, at + 1 + reach).flatMap((second) => join(first, second)));

/** Each stem with its classes. One that she denies or places in the past is marked, and has no class. */
function tokensOf(plain) {
	const meant = new Set(asserted(plain).split(' '));
	return plain
		.split(' ')
		.filter((token) => /[\w?]/.test(token))
		.map((token) => {
			const word = stem(token);
			if (FILLERS.has(token)) return { word, isFiller: true, classes: [] };
			return meant.has(token) ? { word, classes: classesOf(word) } : { word: `-${word}`, classes: [] };
		});
}

/** What the classifiers see of a passage in plain words: stems and their classes, alone, in runs and in pairs. */
export function featuresOf(plain) {
	const tokens = tokensOf(plain);
	const setting = Object.entries({ LONG_AGO, NEGATOR }).filter(([, pattern]) => holds(plain, pattern));
	const classes = [...new Set(tokens.flatMap((token) => token.classes))];
	const single = [...new Set(tokens.map(({ word }) => word)), ...classes, ...setting.map(([name]) => name)];
	const combined = new Set([
		...runsOf(['^', ...tokens.map(({ word }) => word), '$'], 2),
		...runsOf(['^', ...tokens.map((token) => token.classes[0] ?? token.word), '$'], 3),
		...pairsOf(
			tokens.filter(({ isFiller }) => !isFiller),
			(a, b) => [
				eitherOrder(a.word, b.word),
				...a.classes.map((name) => `${name}>${b.word}`),
				...b.classes.map((name) => `${a.word}>${name}`),
				...a.classes.flatMap((first) => b.classes.map((second) => `${eitherOrder(first, second)}!`)),
			],
			NEARBY_WORDS,
		),
		...pairsOf(classes, eitherOrder),
	]);
	// Single words count twice, so that the many pairs cannot drown them.
	return [...single, ...single, ...combined];
}
