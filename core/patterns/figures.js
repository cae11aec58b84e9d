import { MODERATE, POOR, ratingOn, readDays, SEVERE, severityOn } from '../diary/days.js';
import { flagOn, flagsOf } from '../diary/flags.js';
import { lacksNoesIn } from '../diary/lacksNoes.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import { sumOf } from '../numbers.js';

/**
 * @typedef {object} Measure One thing over a range, on the days when it was known.
 * @property {string} id
 * @property {'symptom' | 'severity' | 'share' | 'rating' | 'hours' | 'wakings' | 'episodes' | 'flag'} kind
 * @property {string} name
 * @property {number[]} values One for each known day, oldest first. A symptom's, share's and flag's are 1 or 0.
 * @property {number} knownDays
 * @property {number} days The days with a value above 0.
 * @property {number} total
 * @property {number | null} mean The share of days, the average, or episodes a day. Null when never known.
 */

const recorded = (values) => values.filter((value) => value !== null && value !== undefined);

function measure(id, kind, name, values) {
	const total = sumOf(values);
	const knownDays = values.length;
	const days = values.filter((value) => value > 0).length;
	return { id, kind, name, values, knownDays, days, total, mean: knownDays > 0 ? total / knownDays : null };
}

/** A measure without its first `count` known days. */
export const withoutFirst = ({ id, kind, name, values }, count) =>
	measure(id, kind, name, values.slice(count));

function symptomMeasure(symptom, days) {
	const { id, name } = symptom;
	const sameThing = loggedAlsoAs(symptom);
	const answers = days.map((day) => ratingOn(day, symptom));
	const readings = sameThing ? days.map((day) => severityOn(day, symptom)) : answers;
	const [ratings, severities] = [recorded(answers), recorded(readings)];
	const ratedFrom = (least, level) => {
		const values = ratings.map((rating) => Number(rating >= least));
		return { ...measure(id, 'share', `${name} (${level})`, values), symptomName: name, level };
	};
	const strong = ratedFrom(MODERATE, 'moderate or severe');
	return {
		...measure(id, 'symptom', name, severities.map(Math.sign)),
		load: sumOf(severities),
		ratings: { ...measure(id, 'severity', name, ratings), thing: sameThing },
		unticked: readings.filter((severity, day) => severity > 0 && answers[day] === 0),
		strong,
		strongDays: strong.days,
		severe: ratedFrom(SEVERE, 'severe'),
		loggedAlsoAs: sameThing,
	};
}

/**
 * A range's figures, each a {@link Measure}. `episodes` is keyed by type. `flags` holds her triggers too.
 *
 * `symptoms` holds those that were ever known, most days first. A symptom's `days` count any severity and its `load`
 * sums them, episodes included. Its `ratings`, `strong` (moderate or severe) and `severe` are her own answers alone.
 * `unticked` holds the severities that episodes gave it on days when she checked in without it.
 * One that `lacksNoes` came from a file that lists only its bad days, so its `mean` must not be told or compared.
 */
export function figuresFor(diary, range) {
	const everyDay = readDays(diary, range);
	const days = everyDay.filter(({ date }) => date);
	const lacksNoes = lacksNoesIn(everyDay);
	const checkIns = recorded(days.map(({ checkIn }) => checkIn));
	const answers = (field) => recorded(checkIns.map((checkIn) => checkIn[field]));
	const poorDays = (field) => answers(field).map((rating) => Number(rating <= POOR));
	const flagDays = (id) => recorded(checkIns.map((checkIn) => flagOn(checkIn, id))).map(Number);
	const tallies = (type) => recorded(days.map(({ counts }) => counts[type]));

	return {
		checkInCount: checkIns.length,
		symptoms: (diary.symptomDefs ?? [])
			.filter(({ deleted }) => !deleted)
			.map((symptom) => ({
				...symptomMeasure(symptom, days),
				...(lacksNoes(symptom) && { lacksNoes: true }),
			}))
			.filter(({ knownDays }) => knownDays > 0)
			.sort((a, b) => b.days - a.days || b.load - a.load || (a.id < b.id ? -1 : 1)),
		sleepQuality: measure('sleepQuality', 'rating', 'Sleep quality', answers('sleepQuality')),
		sleepHours: measure('sleepHours', 'hours', 'Hours of sleep', answers('sleepHours')),
		timesWoken: measure('timesWoken', 'wakings', 'Times woken', answers('timesWoken')),
		mood: measure('mood', 'rating', 'Mood', answers('mood')),
		roughNight: measure('roughNight', 'share', 'Rough nights', poorDays('sleepQuality')),
		lowMood: measure('lowMood', 'share', 'Low mood', poorDays('mood')),
		flags: flagsOf(diary).map(({ id, name }) => measure(id, 'flag', name, flagDays(id))),
		episodes: Object.fromEntries(
			Object.entries(EPISODE_TYPES).map(([type, name]) => [
				type,
				measure(type, 'episodes', name, tallies(type)),
			]),
		),
	};
}
