import * as z from 'zod';
import { checkCount } from '../refusals.js';
import { halfHours } from '../sheets/cells.js';
import { stretch } from '../steps.js';
import { codeField, dayField, eachEntry, skipParts } from './entries.js';
import { LONGEST_PERIOD_DAYS, nameOfCode, NOT_TRACKED, recordPeriod, recordSleep } from './labels.js';
import { recordTag } from './tags.js';

const NAMES = new Map([
	['DrawingPain', 'Cramps'],
	['Swings', 'Mood swings'],
]);

const cycleSchema = z.object({
	period_start_date: dayField,
	period_end_date: dayField.nullish(),
	period_intensity: z.unknown().optional(),
});
const noteSchema = z.object({ date: dayField, text: z.string() });
const eventSchema = z.object({
	date: dayField,
	local_date: dayField.nullish(),
	category: codeField.transform(nameOfCode),
	subcategory: codeField.nullish(),
	properties: z.unknown().optional(),
	deleted: z.boolean().nullish(),
});

// Flo writes some parts as JSON inside a string.
const textOf = (part) => (typeof part === 'string' ? part : JSON.stringify(part ?? ''));

function recordCycle(draft, { period_start_date: start, period_end_date: end, period_intensity: levels }) {
	recordPeriod(draft, start, end ?? start);
	if (/\d/.test(textOf(levels)))
		draft.skip(`${start}, Flow`, 'Flo does not say what its levels of flow mean.');
}

function recordEvent(draft, { category, subcategory, properties, deleted, ...dates }) {
	if (deleted) return;
	const date = dates.local_date ?? dates.date;
	const name = subcategory && (NAMES.get(subcategory) ?? nameOfCode(subcategory));
	const [, minutes] = /"value": ?"?([\d.]+)/.exec(textOf(properties)) ?? [];
	if (category === 'Sleep') recordSleep(draft, date, halfHours(minutes / 60));
	else if (category === 'Sport') draft.set(date, 'exercise', !/^(?:No\b|None|Didn)/.test(name ?? ''));
	else if (category === 'Fluid' && name === 'Bloody') draft.addSpotting(date);
	else if (name && ['Symptom', 'Mood', 'Disturber'].includes(category))
		recordTag(draft, date, name, { isSymptom: category === 'Symptom' && !/\b(fine|good)$/.test(name) });
	else draft.skip(`${date}, ${category}`, NOT_TRACKED);
}

const recordNote = (draft, { date, text }) => draft.addNote(date, text);

/** The JSON file in the archive that Flo's support sends. */
export const flo = {
	source: 'flo',
	matches: (json) => Boolean(json.operationalData),

	*read({ operationalData, pointEventsManualData: manual, ...others }, draft) {
		const {
			cycles,
			notes,
			point_events_manual_v2: events,
			repeatable_child_point_events: medication,
			...rest
		} = operationalData;
		// Some exports keep the events apart, as a list or under the same name again.
		const { point_events_manual_v2: moreEvents, ...restOfManual } = manual?.point_events_manual_v2
			? manual
			: { point_events_manual_v2: manual };
		skipParts(draft, { ...others, ...rest, ...restOfManual });
		checkCount((cycles?.length ?? 0) * LONGEST_PERIOD_DAYS);
		const parts = [
			['Cycle', cycles, cycleSchema, recordCycle],
			['Event', events, eventSchema, recordEvent],
			['Event', moreEvents, eventSchema, recordEvent],
			['Medication', medication, eventSchema, recordEvent],
			['Note', notes, noteSchema, recordNote],
		];
		for (const [index, [label, list, schema, record]] of parts.entries()) {
			const job = eachEntry({ list, label, schema, draft }, (entry) => record(draft, entry));
			yield* stretch(index / parts.length, (index + 1) / parts.length, job);
		}
	},
};
