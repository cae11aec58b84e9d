import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';
import { addDays } from '../../dates.js';

export const TODAY = '2026-11-10';

/** A check-in for each entry, the last one on `lastDate`. A null leaves its day unlogged. */
export const daysEnding = (entries, lastDate = TODAY) =>
	entries.flatMap((fields, index) =>
		fields ? aCheckIn(addDays(lastDate, index + 1 - entries.length), fields) : [],
	);

export const diaryOf = (entries, rest) => ({
	today: TODAY,
	checkIns: daysEnding(entries),
	episodes: [],
	symptomDefs: ['Hot flashes', 'Tiredness', 'Brain fog'].map((name) => aSymptom(name)),
	...rest,
});

export const times = (count, fields) => Array.from({ length: count }, () => fields);

export const having = (...ids) => ({ symptoms: ids.map((symptomId) => ({ symptomId, severity: 2 })) });

/** `count` hot flashes on each check-in's date, in the hour that starts at `hour` UTC. */
export const hotFlashesOn = (checkIns, count, hour = '12') =>
	checkIns.flatMap(({ date }) =>
		Array.from({ length: count }, (_, minute) =>
			anEpisode(`${date}T${hour}:${String(minute).padStart(2, '0')}:00Z`),
		),
	);

/** One symptom at a severity, where 0 leaves it unticked. */
export const rating = (symptomId, severity) => ({ symptoms: severity > 0 ? [{ symptomId, severity }] : [] });

/** The same as `diaryOf`, where an entry may also say how many hot `flashes` she tapped. */
export function diaryWithFlashes(entries, rest) {
	const days = daysEnding(entries).map(({ flashes = 0, ...checkIn }) => ({ checkIn, flashes }));
	return diaryOf([], {
		checkIns: days.map(({ checkIn }) => checkIn),
		episodes: days.flatMap(({ checkIn, flashes }) => hotFlashesOn([checkIn], flashes)),
		...rest,
	});
}

/** Entries from `fieldsOn(isOne, wasDayBefore, day)`, where 3 days in 10 are one, at uneven steps. */
export function daysOfChance(count, fieldsOn) {
	const isOne = (day) => (day ** 3 + 11 * day + 40) % 97 < 29;
	return Array.from({ length: count }, (_, day) => fieldsOn(isOne(day + 1), isOne(day), day));
}

/** Six late evenings, five of them followed by a rough night, and another late evening today. */
export const LATE_WEEK = [4, 2, 2, 4, 1, 2, 2].map((sleepQuality) => ({ sleepQuality, lateEvening: true }));

/** Check-ins with bleeding, from `start`, one for each flow. */
export const bleedFrom = (start, flows = times(3, 'medium'), fields) =>
	flows.map((flow, day) => aCheckIn(addDays(start, day), { period: true, flow, ...fields }));
