// What she is asked about a file, and what she can answer.
import { capitalised } from '../words.js';
import { USUAL_DETAILS } from './columns/kinds.js';

/** What she can say that a column or a tag is. */
export const CHOOSABLE = {
	columns: [
		'symptom',
		'count',
		'trigger',
		'dose',
		'mood',
		'sleepQuality',
		'sleepLength',
		'sleepStart',
		'sleepEnd',
		'timesWoken',
		'bleeding',
		'spotting',
		'periodStart',
		'periodEnd',
		'periodLength',
		'date',
		'list',
		'severity',
		'note',
		'nothing',
	],
	tags: [
		'symptom',
		'trigger',
		'dose',
		'feeling',
		'mood',
		'sleepQuality',
		'bleeding',
		'spotting',
		'note',
		'nothing',
	],
};

const TAG_DETAILS = { feeling: { tag: 'anxious' }, mood: { rating: 3 }, sleepQuality: { rating: 3 } };

// A sheet with more than this to ask about shows the rest in its preview.
const MOST_QUESTIONS = 6;

const likelyScale = ({ isUnclear, likely }) =>
	isUnclear && likely.length === 1 && likely[0].as === 'symptom' ? String(likely[0].scale) : undefined;

/** The other unclear symptoms that seem to be on the same scale as a column, so that one answer does for them all. */
export const columnsAlike = (column, columns) =>
	columns.filter(
		(other) => other !== column && likelyScale(column) && likelyScale(other) === likelyScale(column),
	);

/**
 * What to ask her before the preview, as `{ about: 'columns', item }` or `{ about: 'moods' }`, or null.
 * `askedCount` is how many questions she has answered.
 */
export function nextQuestion({ source, choices }, answers, askedCount) {
	const item = choices.columns.find(({ isUnclear }) => isUnclear);
	if (item && askedCount < MOST_QUESTIONS) return { about: 'columns', item };
	return source === 'daylio' && choices.moods.length > 0 && !answers.moods ? { about: 'moods' } : null;
}

/** The reading to start from, once she has chosen a kind for a column or a tag. */
export function firstReading(as, { title, reading, likely = [] }, about) {
	const name = ['symptom', 'trigger', 'dose'].includes(as) && { name: capitalised(title) };
	const details = (about === 'tags' ? TAG_DETAILS : USUAL_DETAILS)[as];
	return [reading, ...likely].find((each) => each.as === as) ?? { as, ...name, ...details };
}

/** What is wrong with her reading, as a message under `name` or `scale`, or null. */
export function readingFault({ name, scale }) {
	if (name?.trim() === '') return { name: 'Give it a name.' };
	const isScale = !scale || (scale.every((end) => Number.isFinite(end) && end >= 0) && scale[0] !== scale[1]);
	return isScale ? null : { scale: 'Give two different numbers, such as 0 and 10.' };
}
