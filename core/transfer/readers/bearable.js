import { plainWords } from '../plainWords.js';
import { hoursIn, numberIn, ratingIn, tickIn } from '../sheets/cells.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps } from '../steps.js';
import { NOT_TRACKED, recordSleep, splitLabels, UNREADABLE } from './labels.js';
import { recordTag } from './tags.js';

function recordSymptom(draft, { date, amount, detail, where }) {
	const name = detail.replace(/\((?:none|mild|moderate|severe|unbearable)\)$/i, '').trim();
	const level = numberIn(amount);
	if (name && [0, 1, 2, 3, 4].includes(level)) draft.rateSymptom(date, name, Math.min(level, 3));
	else draft.skip(where, UNREADABLE);
}

function recordMood(draft, { date, amount, detail, where }) {
	for (const feeling of splitLabels(detail)) recordTag(draft, date, feeling);
	const outOfTen = numberIn(amount);
	if (outOfTen >= 1 && outOfTen <= 10) draft.addMood(date, Math.ceil(outOfTen / 2));
	else draft.skip(where, UNREADABLE);
}

function recordSleepQuality(draft, { date, amount, where }) {
	if (ratingIn(amount)) draft.set(date, 'sleepQuality', ratingIn(amount));
	else draft.skip(where, UNREADABLE);
}

function recordFactors(draft, { date, detail }) {
	for (const factor of splitLabels(detail)) {
		const [label, level = ''] = factor.split(' - ');
		recordTag(draft, date, label, { severity: tickIn(level) === false ? 0 : undefined });
	}
}

const RECORDERS = new Map([
	['symptom', recordSymptom],
	['mood', recordMood],
	['sleep', (draft, { date, amount }) => amount && recordSleep(draft, date, hoursIn(amount))],
	['sleep quality', recordSleepQuality],
]);

// She can name her own groups of factors.
const FACTORS = /\bfactors$|^(?:lifestyle|active|social|work|weather|nutrition)$/;

/** Bearable's CSV, with a row for each reading. */
export const bearable = {
	source: 'bearable',
	matches: (keys) => keys.includes('rating amount') && keys.includes('category'),
	columns: [
		'date',
		'date formatted',
		'weekday',
		'time of day',
		'category',
		'rating amount',
		'detail',
		'notes',
	],

	read(rows, draft, { cellOf }) {
		draft.remark('Bearable’s moods of 1 to 10 become 1 to 5, and “unbearable” becomes “severe”.');
		return eachInSteps(rows, (row) => {
			const { date, cells } = row;
			const category = cellOf(cells, 'category');
			const amount = cellOf(cells, 'rating amount');
			const kind = plainWords(category);
			const record = FACTORS.test(kind) ? recordFactors : RECORDERS.get(kind);
			if (record)
				record(draft, { date, amount, detail: cellOf(cells, 'detail'), where: placeOf(row, amount) });
			else draft.skip(`${date}, ${category}`, NOT_TRACKED);
			draft.addNote(date, cellOf(cells, 'notes'));
		});
	},
};
