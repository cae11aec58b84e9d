import { conceptsIn } from '../../library/concepts.js';
import { SYMPTOMS } from '../../library/concepts/symptoms.js';
import { MEDICINES } from '../../library/concepts/treatments.js';
import { matchesOf } from '../../library/language/patterns.js';
import { stem } from '../../library/language/stem.js';
import { libraryProse } from '../../library/search.js';
import { ELSEWHERE } from '../elsewhere.js';
import { CRISIS_HINTS } from '../triage/crisisHints.js';
import * as VOCABULARY from '../triage/vocabulary.js';
import { countWarningFeatures, WARNING_FEATURES } from '../triage/warningFeatures.js';
import { classesOf } from './wordClasses.js';

const NEARBY_WORDS = 4;
const FILLERS = new Set(
	`a am an and are as at be been but for had has have i in is it just me my of on or really so that the this to very
	was with`.split(/\s+/),
);
const PHRASES = Object.entries({
	...VOCABULARY,
	...[...WARNING_FEATURES, ...CRISIS_HINTS],
	ELSEWHERE,
}).filter(([, pattern]) => typeof pattern === 'string');

const isWord = (token) => /\w/.test(token);
const stemsOf = (text) => text.split(' ').filter(Boolean).map(stem);
const eitherOrder = (a, b) => (a < b ? `${a} ${b}` : `${b} ${a}`);

const runsOf = (items, length, glue = ' ') =>
	items.slice(length - 1).map((_, at) => items.slice(at, at + length).join(glue));

const pairsOf = (items, join, reach = items.length) =>
	items.flatMap((first, at) => items.slice(at + 1, at + 1 + reach).flatMap((second) => join(first, second)));

function named(groups) {
	const features = new Set(['always']);
	for (const [group, values] of Object.entries(groups))
		for (const value of values) features.add(`${group}:${value}`);
	return [...features];
}

/** Each stem with its classes. One that she denies, or uses as a figure of speech, is not `isMeant` and has none. */
function tokensOf({ text, present }, concepts) {
	const stemsNaming = (patterns) =>
		stemsOf(
			concepts.flatMap(({ name }) => (patterns[name] ? matchesOf(text, patterns[name]) : [])).join(' '),
		);
	const kinds = Object.entries({ MEDICINE: stemsNaming(MEDICINES), SYMPTOM: stemsNaming(SYMPTOMS) });
	const meant = new Set(stemsOf(present));
	return stemsOf(text).map((word) => {
		const isMeant = meant.has(word);
		const ofConcepts = kinds.filter(([, stems]) => stems.includes(word)).map(([kind]) => kind);
		return {
			word,
			isMeant,
			classes: isMeant && !FILLERS.has(word) ? [...classesOf(word), ...ofConcepts] : [],
		};
	});
}

let libraryStems;

/** How many quarters of the longer words are foreign to the library. */
function strangeness(tokens) {
	libraryStems ??= new Set(stemsOf(libraryProse()));
	const long = tokens.filter(({ word }) => word.length > 3);
	const foreign = long.filter(({ word, classes }) => classes.length === 0 && !libraryStems.has(word));
	return Math.round((4 * foreign.length) / (long.length || 1));
}

/** What tells one kind of message from another, as `group:value` names. */
export function messageFeatures(reading) {
	const concepts = conceptsIn(reading.text);
	const tokens = tokensOf(reading, concepts);
	const words = tokens.filter(({ word }) => isWord(word));
	const content = words.filter(({ word }) => !FILLERS.has(word));
	const classes = [...new Set(words.flatMap((token) => token.classes))];
	const subjects = Math.min(
		2,
		concepts.filter(({ name, role }) => role === 'subject' || name === 'menopause').length,
	);
	return named({
		word: tokens.map(({ word, isMeant }) => (isMeant ? word : `-${word}`)),
		two: runsOf(['^', ...tokens.map(({ word }) => word), '$'], 2),
		three: runsOf(['^', ...tokens.map((token) => token.classes[0] ?? token.word), '$'], 3),
		near: pairsOf(
			content,
			(a, b) => [
				eitherOrder(a.word, b.word),
				...a.classes.flatMap((first) => b.classes.map((second) => eitherOrder(first, second))),
			],
			NEARBY_WORDS,
		),
		then: pairsOf(
			words,
			(a, b) => [
				...a.classes.map((name) => `${name} ${b.word}`),
				...b.classes.map((name) => `${a.word} ${name}`),
			],
			NEARBY_WORDS,
		),
		class: classes,
		both: pairsOf(classes, eitherOrder),
		concept: concepts.map(({ name }) => name),
		phrase: PHRASES.filter(([, pattern]) => reading.says(pattern)).map(([name]) => name),
		shape: [
			`${subjects} subjects`,
			`${subjects} subjects ${Math.min(3, classes.length)} classes`,
			`${subjects} subjects ${reading.isQuestion ? 'asked' : 'told'}`,
			`${subjects} subjects ${strangeness(words)} strange`,
			`${countWarningFeatures(reading)} warnings`,
		],
	});
}

/** What tells one article's questions from another's, for some plain words. */
export function topicFeatures(text) {
	const words = text.split(' ').filter(isWord);
	const stems = words.map(stem);
	const concepts = conceptsIn(text).map(({ name }) => name);
	return named({
		word: stems,
		two: runsOf(stems, 2),
		part: words.flatMap((word) => runsOf([...`^${word}$`], 4, '')),
		last: stemsOf(text.split(/[.;?]/).findLast(isWord) ?? ''),
		concept: concepts,
		both: pairsOf(concepts, eitherOrder),
	});
}
