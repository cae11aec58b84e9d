// The sleep files of Fitbit, Garmin and Oura, in JSON. Their CSV files are read as spreadsheets.
import * as z from 'zod';
import { halfHours } from '../sheets/cells.js';
import { dayField, eachEntry, skipParts } from './entries.js';
import { recordSleep } from './labels.js';

const amount = z.number().nullish();

/** `nightOf(entry)` gives the `date` on which she woke, and the `seconds` that she slept. */
function sleepReader(source, { isNight, schema, nightOf }) {
	const listName = (json) => ['sleep', 'data'].find((name) => Array.isArray(json[name]));
	return {
		source,
		matches: (json) =>
			(Array.isArray(json) ? json : json[listName(json)])?.some((entry) => entry && isNight(entry)),

		*read(json, draft) {
			const parts = Array.isArray(json) ? { sleep: json } : json;
			const { [listName(parts)]: list, ...others } = parts;
			skipParts(draft, others);
			draft.remark('Only your hours asleep come in, without stages, scores or heart rate.');
			yield* eachEntry({ list, label: 'Night', schema, draft }, (entry) => {
				const { date, seconds } = nightOf(entry);
				if (seconds) recordSleep(draft, date, halfHours(seconds / 3600));
				else draft.skip(date, 'No sleep was measured.');
			});
		},
	};
}

export const fitbit = sleepReader('fitbit', {
	isNight: (entry) => entry.dateOfSleep,
	schema: z.object({ dateOfSleep: dayField, minutesAsleep: z.number() }),
	nightOf: ({ dateOfSleep, minutesAsleep }) => ({ date: dateOfSleep, seconds: minutesAsleep * 60 }),
});

export const garmin = sleepReader('garmin', {
	isNight: (entry) =>
		entry.calendarDate && Object.keys(entry).some((key) => /^sleep(?:Start|Time)|SleepSeconds$/.test(key)),
	schema: z.object({
		calendarDate: dayField,
		sleepTimeSeconds: amount,
		deepSleepSeconds: amount,
		lightSleepSeconds: amount,
		remSleepSeconds: amount,
	}),
	nightOf: ({ calendarDate, sleepTimeSeconds, ...stages }) => ({
		date: calendarDate,
		seconds: sleepTimeSeconds ?? Object.values(stages).reduce((sum, seconds) => sum + (seconds ?? 0), 0),
	}),
});

export const oura = sleepReader('oura', {
	isNight: (entry) => entry.bedtime_end,
	// Older exports call it "total".
	schema: z.object({ bedtime_end: dayField, total_sleep_duration: amount, total: amount }),
	nightOf: (night) => ({ date: night.bedtime_end, seconds: night.total_sleep_duration ?? night.total }),
});
