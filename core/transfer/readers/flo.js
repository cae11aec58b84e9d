import * as z from 'zod';
import { addDays, daysBetween } from '../../dates.js';
import { checkCount } from '../refusals.js';
import { stretch } from '../steps.js';
import { codeField, dayField, eachEntry } from './entries.js';
import { nameOfCode, NOT_TRACKED, recordLabel } from './labels.js';

const LONGEST_PERIOD_DAYS = 90;

const NAMES = new Map([
	['DrawingPain', 'Cramps'],
	['Swings', 'Mood swings'],
]);

const cycleSchema = z.object({ period_start_date: dayField, period_end_date: dayField.nullish() });
const noteSchema = z.object({ date: dayField, text: z.string() });
const eventSchema = z.object({
	date: dayField,
	local_date: dayField.nullish(),
	category: codeField.transform(nameOfCode),
	subcategory: codeField.nullish(),
	deleted: z.boolean().nullish(),
});

// Flow is left unrecorded: what Flo's levels and their day numbers mean is not published.
function recordCycle(draft, { period_start_date: start, period_end_date: end }) {
	const length = daysBetween(start, end ?? start) + 1;
	if (length < 1 || length > LONGEST_PERIOD_DAYS)
		draft.skip(`${start} to ${end}`, `A period must last 1 to ${LONGEST_PERIOD_DAYS} days.`);
	else for (let day = 0; day < length; day += 1) draft.set(addDays(start, day), 'period', true);
}

function recordEvent(draft, { category, subcategory, deleted, ...dates }) {
	if (deleted) return;
	const date = dates.local_date ?? dates.date;
	const name = subcategory && (NAMES.get(subcategory) ?? nameOfCode(subcategory));
	if (name && category === 'Symptom' && !/\b(fine|good)$/.test(name)) draft.tickSymptom(date, name);
	else if (name && ['Symptom', 'Mood', 'Disturber'].includes(category)) recordLabel(draft, date, name);
	else draft.skip(`${date}, ${category}`, NOT_TRACKED);
}

const recordNote = (draft, { date, text }) => draft.addNote(date, text);

/** The JSON file in the archive that Flo's support sends. */
export const flo = {
	source: 'flo',
	matches: (json) => Boolean(json.operationalData),

	*read({ operationalData: data, pointEventsManualData }, draft) {
		checkCount((data.cycles?.length ?? 0) * LONGEST_PERIOD_DAYS);
		const parts = [
			['Cycle', data.cycles, cycleSchema, recordCycle],
			['Event', data.point_events_manual_v2 ?? pointEventsManualData, eventSchema, recordEvent],
			['Medication', data.repeatable_child_point_events, eventSchema, recordEvent],
			['Note', data.notes, noteSchema, recordNote],
		];
		for (const [index, [label, list, schema, record]] of parts.entries()) {
			const job = eachEntry({ list, label, schema, draft }, (entry) => record(draft, entry));
			yield* stretch(index / parts.length, (index + 1) / parts.length, job);
		}
	},
};
