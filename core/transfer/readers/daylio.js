import { hoursIn, ratingIn } from '../sheets/cells.js';
import { fieldNamed } from '../sheets/headings.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps } from '../steps.js';
import { NOT_TRACKED, recordSleep, splitLabels } from './labels.js';
import { guessTag, recordTag } from './tags.js';

const ESCAPES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

/** Only the tags of Daylio's editor are removed, so that "slept <5 hours" stays as she wrote it. */
const withoutMarkup = (html) =>
	html
		.replace(/<(?:br ?\/?|\/p|\/li|\/div)>/gi, '\n')
		.replace(/<\/?(?:b|i|u|s|p|em|strong|strike|ul|ol|li|div|span|font)(?: [^<>]*)?>/gi, '')
		.replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (escape, name) => ESCAPES[name]);

function recordMood(draft, row, label) {
	const mood = ratingIn(label) ?? draft.choices.mood(label);
	if (mood) draft.addMood(row.date, mood);
	else draft.skip(placeOf(row, label), 'Daylio does not say how good or bad a mood of your own is.');
	// One that she called "anxious" or "tired" says that much, wherever it sits on the scale.
	if (!ratingIn(label) && guessTag(label, draft.hers).as !== 'nothing') recordTag(draft, row.date, label);
}

function recordEntry(draft, row, cell) {
	const { date } = row;
	if (cell('mood')) recordMood(draft, row, cell('mood'));
	for (const activity of splitLabels(cell('activities'))) recordTag(draft, date, activity);
	for (const scale of splitLabels(cell('scales'))) {
		const [label, value = ''] = scale.split(/:\s+/);
		if (fieldNamed(label) === 'sleepHours') recordSleep(draft, date, hoursIn(value));
		else draft.skip(`${date}, ${label}`, NOT_TRACKED);
	}
	draft.addNote(date, cell('note title'));
	draft.addNote(date, withoutMarkup(cell('note')));
}

export const daylio = {
	source: 'daylio',
	matches: (keys) =>
		['mood', 'activities', 'weekday'].every((key) => keys.includes(key)) &&
		(keys.includes('full date') || keys.includes('year')),
	columns: [
		'full date',
		'year',
		'date',
		'weekday',
		'time',
		'mood',
		'activities',
		'scales',
		'note title',
		'note',
	],

	// Files from 2018 have a year column in place of the full date.
	dateText: (cell) => cell('full date') || `${cell('date')} ${cell('year')}`,

	// The newest entry comes first, and a day's notes should read from the morning on.
	read: (rows, draft, { cellOf }) =>
		eachInSteps([...rows].reverse(), (row) => recordEntry(draft, row, (key) => cellOf(row.cells, key))),
};
