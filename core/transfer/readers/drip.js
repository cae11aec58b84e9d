import { numberIn, tickIn } from '../sheets/cells.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps } from '../steps.js';
import { nameOfCode, NOT_TRACKED, UNREADABLE } from './labels.js';
import { recordTag } from './tags.js';

const FLOWS = ['spotting', 'light', 'medium', 'heavy'];
const NOTES = ['note value', 'pain note', 'mood note'];

function recordBleeding(draft, row, cellOf) {
	const value = cellOf(row.cells, 'bleeding value');
	if (!value) return;
	const flow = FLOWS[numberIn(value)];
	if (tickIn(cellOf(row.cells, 'bleeding exclude')))
		draft.skip(row.date, 'You set this bleeding aside in drip.');
	else if (flow) draft.set(row.date, 'flow', flow);
	else draft.skip(placeOf(row, value), UNREADABLE);
}

function recordTheRest(draft, { date, cells }, keys) {
	const untracked = new Set();
	keys.forEach((key, column) => {
		const [group, item] = key.split(' ');
		// "Other" only says that its note is filled in.
		if (!cells[column] || key === 'date' || group === 'bleeding' || item === 'other' || NOTES.includes(key))
			return;
		if (!item || (group !== 'pain' && group !== 'mood')) untracked.add(group);
		else if (!tickIn(cells[column]) && cells[column] !== '1') return;
		else if (group === 'mood') recordTag(draft, date, nameOfCode(item));
		else
			recordTag(draft, date, item === 'ovulationpain' ? 'Ovulation pain' : nameOfCode(item), {
				isSymptom: true,
			});
	});
	for (const group of untracked) draft.skip(`${date}, ${nameOfCode(group)}`, NOT_TRACKED);
}

export const drip = {
	source: 'drip',
	matches: (keys) => keys.includes('bleeding value'),

	/** drip doubles quote marks in cells that it leaves unquoted. One that starts with them needs quoting. */
	repair: (text) =>
		text.replace(/("[^"]*(?:""[^"]*){0,1000}")(?=[,\n]|$)|[^,\n]+/g, (cell, quoted) =>
			!quoted && cell.includes('""') ? `"${cell}"` : cell,
		),

	read: (rows, draft, { keys, cellOf }) =>
		eachInSteps(rows, (row) => {
			recordBleeding(draft, row, cellOf);
			for (const key of NOTES) draft.addNote(row.date, cellOf(row.cells, key).replaceAll('""', '"'));
			recordTheRest(draft, row, keys);
		}),
};
