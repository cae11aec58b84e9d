import { spellings } from '../plainWords.js';
import { hoursIn, ratingIn } from '../sheets/cells.js';
import { fieldNamed } from '../sheets/headings.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps } from '../steps.js';
import { NOT_TRACKED, recordLabel, recordSleep, splitLabels } from './labels.js';

const ESCAPES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

const sleepQualityOf = spellings([
	[2, 'bad sleep'],
	[3, 'medium sleep'],
	[4, 'good sleep'],
]);

/** Only the tags of Daylio's editor are removed, so that "slept <5 hours" stays as she wrote it. */
const withoutMarkup = (html) =>
	html
		.replace(/<(?:br ?\/?|\/p|\/li|\/div)>/gi, '\n')
		.replace(/<\/?(?:b|i|u|s|p|em|strong|strike|ul|ol|li|div|span|font)(?: [^<>]*)?>/gi, '')
		.replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (escape, name) => ESCAPES[name]);

function recordEntry(draft, row, cell) {
	const { date } = row;
	if (ratingIn(cell('mood'))) draft.addMood(date, ratingIn(cell('mood')));
	else draft.skip(placeOf(row, cell('mood')), 'Daylio does not say how good or bad a mood of your own is.');

	for (const activity of splitLabels(cell('activities'))) {
		if (sleepQualityOf(activity)) draft.set(date, 'sleepQuality', sleepQualityOf(activity));
		else recordLabel(draft, date, activity);
	}
	for (const scale of splitLabels(cell('scales'))) {
		const [label, value = ''] = scale.split(': ');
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

	// Files from 2018 have a year column in place of the full date.
	dateText: (cell) => cell('full date') || `${cell('date')} ${cell('year')}`,

	// The newest entry comes first, and a day's notes should read from the morning on.
	read: (rows, draft, { cellOf }) =>
		eachInSteps([...rows].reverse(), (row) => recordEntry(draft, row, (key) => cellOf(row.cells, key))),
};
