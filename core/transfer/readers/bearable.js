import { plainWords } from '../plainWords.js';
import { hoursIn, numberIn, ratingIn, tickIn } from '../sheets/cells.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps } from '../steps.js';
import { flagNamed, NOT_TRACKED, recordSleep, splitLabels, UNREADABLE } from './labels.js';

function recordSymptom(draft, { date, amount, detail, where }) {
	const name = detail.replace(/\((?:none|mild|moderate|severe|unbearable)\)$/i, '').trim();
	const level = numberIn(amount);
	if (name && [0, 1, 2, 3, 4].includes(level)) draft.rateSymptom(date, name, Math.min(level, 3));
	else draft.skip(where, UNREADABLE);
}

function recordMood(draft, { date, amount, where }) {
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
		if (flagNamed(label)) draft.set(date, flagNamed(label), tickIn(level) !== false);
		else draft.skip(`${date}, ${label}`, NOT_TRACKED);
	}
}

const RECORDERS = new Map([
	['symptom', recordSymptom],
	['mood', recordMood],
	['sleep', (draft, { date, amount }) => amount && recordSleep(draft, date, hoursIn(amount))],
	['sleep quality', recordSleepQuality],
	...['factors', 'lifestyle', 'active'].map((category) => [category, recordFactors]),
]);

/** Bearable's CSV, with a row for each reading. */
export const bearable = {
	source: 'bearable',
	matches: (keys) => keys.includes('rating amount') && keys.includes('category'),

	read(rows, draft, { cellOf }) {
		draft.remark('Bearable’s moods of 1 to 10 become 1 to 5, and “unbearable” becomes “severe”.');
		return eachInSteps(rows, (row) => {
			const { date, cells } = row;
			const category = cellOf(cells, 'category');
			const amount = cellOf(cells, 'rating amount');
			const record = RECORDERS.get(plainWords(category));
			if (record)
				record(draft, { date, amount, detail: cellOf(cells, 'detail'), where: placeOf(row, amount) });
			else draft.skip(`${date}, ${category}`, NOT_TRACKED);
			draft.addNote(date, cellOf(cells, 'notes'));
		});
	},
};
