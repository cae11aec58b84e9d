import * as z from 'zod';
import { plainWords } from '../plainWords.js';
import { flowIn, halfHours } from '../sheets/cells.js';
import { codeField, dayField, eachEntry, skipParts } from './entries.js';
import { nameOfCode, NOT_TRACKED, recordSleep, UNREADABLE } from './labels.js';
import { recordTag } from './tags.js';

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

function recordOption(draft, date, type, option) {
	if (type === 'spotting') draft.addSpotting(date);
	else if (type === 'period' && flowIn(option)) draft.set(date, 'flow', flowIn(option));
	else if (type === 'period') draft.skip(`${date}, ${nameOfCode(option)}`, UNREADABLE);
	else if (type === 'pain' && option !== 'pain_free')
		recordTag(draft, date, PAIN_NAMES.get(option) ?? nameOfCode(option), { isSymptom: true });
	// "Low" is a mood among her feelings, but not under energy or sex drive.
	else if (option === 'low' && type !== 'feelings') draft.skip(`${date}, ${nameOfCode(type)}`, NOT_TRACKED);
	else recordTag(draft, date, nameOfCode(option));
}

function recordMeasurement(draft, { type, date, value }) {
	for (const { option, minutes, text } of [value].flat()) {
		if (type === 'sleep duration') recordSleep(draft, date, halfHours(minutes / 60));
		else if (type === 'notes' && text !== undefined) draft.addNote(date, text);
		else if (option) recordOption(draft, date, type, option);
		else draft.skip(`${date}, ${nameOfCode(type)}`, NOT_TRACKED);
	}
}

function recordOldDay(draft, { day, ...types }) {
	for (const [type, value] of Object.entries(types)) {
		for (const option of [value].flat()) {
			if (codeField.safeParse(option).success) recordOption(draft, day, type, option);
			else draft.skip(`${day}, ${nameOfCode(type)}`, NOT_TRACKED);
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
		const isOld = !Array.isArray(json);
		const { data: list, ...others } = isOld ? json : { data: json };
		const [schema, record] = isOld ? [oldDaySchema, recordOldDay] : [measurementSchema, recordMeasurement];
		skipParts(draft, others);
		yield* eachEntry({ list, label: 'Entry', schema, draft }, (entry) => record(draft, entry));
	},
};
