import { loggedAlsoAs } from '../diary/symptoms.js';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import { diaryDays } from './diaryDays.js';
import { MODERATE, POOR } from './items.js';

/**
 * @typedef {object} Measure One thing over a range, on the days when it was known.
 * @property {string} id
 * @property {'symptom' | 'share' | 'rating' | 'hours' | 'episodes'} kind
 * @property {string} name
 * @property {number[]} values One for each known day, oldest first. A symptom's and a share's are 1 or 0.
 * @property {number} knownDays
 * @property {number} days The days with a value above 0.
 * @property {number} total
 * @property {number | null} mean The share of days, the average, or episodes a day. Null when never known.
 */

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

const recorded = (values) => values.filter((value) => value !== null && value !== undefined);

function measure(id, kind, name, values) {
	const total = sumOf(values);
	const knownDays = values.length;
	const days = values.filter((value) => value > 0).length;
	return { id, kind, name, values, knownDays, days, total, mean: knownDays > 0 ? total / knownDays : null };
}

function symptomMeasure(symptom, checkIns) {
	const severities = recorded(
		checkIns.map(({ symptoms, tracked }) => {
			const severity = symptoms?.find(({ symptomId }) => symptomId === symptom.id)?.severity;
			return severity ?? (!tracked || tracked.includes(symptom.id) ? 0 : null);
		}),
	);
	const strongValues = severities.map((severity) => Number(severity >= MODERATE));
	const strong = measure(symptom.id, 'share', `${symptom.name} (moderate or severe)`, strongValues);
	return {
		...measure(symptom.id, 'symptom', symptom.name, severities.map(Math.sign)),
		strong: { ...strong, symptomName: symptom.name, loggedAlsoAs: loggedAlsoAs(symptom) },
		strongDays: strong.days,
		load: sumOf(severities),
		loggedAlsoAs: loggedAlsoAs(symptom),
	};
}

/**
 * A range's figures, each a {@link Measure}. `symptoms` holds those that were ever known, most days first.
 * A symptom's `days` count any severity, its `strongDays` moderate or severe, and its `load` sums its severities.
 * `episodes` is keyed by type, and known on days with a check-in or an episode.
 */
export function figuresFor(diary, range) {
	const days = diaryDays(diary, range);
	const logged = days.filter(({ checkIn, episodes }) => checkIn || episodes.length > 0);
	const checkIns = recorded(days.map(({ checkIn }) => checkIn));
	const answers = (field) => recorded(checkIns.map((checkIn) => checkIn[field]));
	const poorDays = (field) => answers(field).map((rating) => Number(rating <= POOR));
	const tallies = (type) =>
		logged.map(({ episodes }) => episodes.filter((episode) => episode.type === type).length);

	return {
		checkInCount: checkIns.length,
		symptoms: (diary.symptomDefs ?? [])
			.filter(({ deleted }) => !deleted)
			.map((symptom) => symptomMeasure(symptom, checkIns))
			.filter(({ knownDays }) => knownDays > 0)
			.sort((a, b) => b.days - a.days || b.load - a.load || (a.id < b.id ? -1 : 1)),
		sleepQuality: measure('sleepQuality', 'rating', 'Sleep quality', answers('sleepQuality')),
		sleepHours: measure('sleepHours', 'hours', 'Hours of sleep', answers('sleepHours')),
		mood: measure('mood', 'rating', 'Mood', answers('mood')),
		roughNight: measure('roughNight', 'share', 'Rough nights', poorDays('sleepQuality')),
		lowMood: measure('lowMood', 'share', 'Low mood', poorDays('mood')),
		episodes: Object.fromEntries(
			Object.entries(EPISODE_TYPES).map(([type, name]) => [
				type,
				measure(type, 'episodes', name, tallies(type)),
			]),
		),
	};
}
