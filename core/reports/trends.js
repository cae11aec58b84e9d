import { addDays, daysBetween } from '../dates.js';
import { figuresFor } from '../patterns/figures.js';

const MAIN_SYMPTOMS = 6;

export const rounded = (value) => (value === null ? null : Math.round(value * 100) / 100);

/** A range in weeks, counted back from its last day. The first week can be short. */
export function weeksOf({ from, to }) {
	if (daysBetween(from, to) < 7) return [{ from, to }];
	return [...weeksOf({ from, to: addDays(to, -7) }), { from: addDays(to, -6), to }];
}

function trendOf({ id, kind, name, days, knownDays, total }, weekly) {
	return { id, kind, name, days, knownDays, total, weeks: weekly.map((week) => rounded(week?.mean ?? null)) };
}

function symptomTrend(symptom, weeks) {
	const weekly = weeks.map(({ symptoms }) => symptoms.find(({ id }) => id === symptom.id));
	return {
		...trendOf(symptom, weekly),
		strongDays: symptom.strongDays,
		unratedDays: symptom.days - symptom.ratings.days,
		strongWeeks: weekly.map((week) => (week ? rounded(week.strongDays / week.knownDays) : null)),
	};
}

/**
 * Her main symptoms, episodes, sleep and mood, each with its value in every week, or null where it was not
 * recorded. The main symptoms are those with the most summed severity.
 */
export function trendsIn(diary, range, figures) {
	const symptomDefs = figures.symptoms
		.filter(({ days }) => days > 0)
		.sort((a, b) => b.load - a.load)
		.slice(0, MAIN_SYMPTOMS);
	// A tick without a tap leaves a day uncounted, so the episodes' own symptoms are read too.
	const needed = figures.symptoms.filter((symptom) => symptom.loggedAlsoAs || symptomDefs.includes(symptom));
	const weeks = weeksOf(range).map((week) => figuresFor({ ...diary, symptomDefs: needed }, week));
	const trend = (pick) => trendOf(pick(figures), weeks.map(pick));
	const episodeTypes = Object.keys(figures.episodes).filter((type) => figures.episodes[type].total > 0);

	return [
		...symptomDefs.map((symptom) => symptomTrend(symptom, weeks)),
		...episodeTypes.map((type) => trend(({ episodes }) => episodes[type])),
		{ ...trend(({ roughNight }) => roughNight), meanHours: rounded(figures.sleepHours.mean) },
		{ ...trend(({ lowMood }) => lowMood), meanRating: rounded(figures.mood.mean) },
	];
}
