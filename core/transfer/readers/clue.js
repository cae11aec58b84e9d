import * as z from 'zod';
import { plainWords } from '../plainWords.js';
import { flowIn, halfHours } from '../sheets/cells.js';
import { codeField, dayField, eachEntry } from './entries.js';
import { nameOfCode, NOT_TRACKED, recordLabel, recordSleep, UNREADABLE } from './labels.js';

const PAIN_NAMES = new Map([
	['period_cramps', 'Cramps'],
	['lower_back', 'Backache'],
	['ovulation', 'Ovulation pain'],
	['joint', 'Joint aches'],
]);

const valueSchema = z.object({ option: codeField, minutes: z.number(), text: z.string() }).partial();
const measurementSchema = z.object({
	type: codeField.transform(plainWords),
	date: dayField,
	value: z.union([z.array(valueSchema), valueSchema]),
});
const oldDaySchema = z.looseObject({ day: dayField });

function recordOption({ draft, flows }, date, type, option) {
	if (type === 'spotting') flows.set(date, flows.get(date) ?? 'spotting');
	else if (type === 'period' && flowIn(option)) flows.set(date, flowIn(option));
	else if (type === 'period') draft.skip(`${date}, ${nameOfCode(option)}`, UNREADABLE);
	else if (type === 'pain' && option !== 'pain_free')
		draft.tickSymptom(date, PAIN_NAMES.get(option) ?? nameOfCode(option));
	// "Low" is a mood among her feelings, but not under energy or sex drive.
	else if (option === 'low' && type !== 'feelings') draft.skip(`${date}, ${nameOfCode(type)}`, NOT_TRACKED);
	else recordLabel(draft, date, nameOfCode(option));
}

function recordMeasurement(reading, { type, date, value }) {
	const { draft } = reading;
	for (const { option, minutes, text } of [value].flat()) {
		if (type === 'sleep duration') recordSleep(draft, date, halfHours(minutes / 60));
		else if (type === 'notes' && text !== undefined) draft.addNote(date, text);
		else if (option) recordOption(reading, date, type, option);
		else draft.skip(`${date}, ${nameOfCode(type)}`, NOT_TRACKED);
	}
}

function recordOldDay(reading, { day, ...types }) {
	for (const [type, value] of Object.entries(types)) {
		for (const option of [value].flat()) {
			if (codeField.safeParse(option).success) recordOption(reading, day, type, option);
			else reading.draft.skip(`${day}, ${nameOfCode(type)}`, NOT_TRACKED);
		}
	}
}

/** Clue's measurements.json, and its older .cluedata backups. */
export const clue = {
	source: 'clue',
	matches: (json) =>
		Array.isArray(json)
			? json.some((entry) => entry?.type && entry.date && entry.value)
			: Array.isArray(json.data) && json.data.some((entry) => entry?.day),

	*read(json, draft) {
		// A day can hold both a period and spotting, in either order. The period's flow wins.
		const reading = { draft, flows: new Map() };
		const [list, schema, record] = Array.isArray(json)
			? [json, measurementSchema, recordMeasurement]
			: [json.data, oldDaySchema, recordOldDay];
		yield* eachEntry({ list, label: 'Entry', schema, draft }, (entry) => record(reading, entry));
		for (const [date, flow] of reading.flows) draft.set(date, 'flow', flow);
	},
};
