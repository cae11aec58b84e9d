// The one reading of a day. Every figure comes from it, so that no two screens disagree. Null is "not recorded".
import { addDays, dayNumber } from '../dates.js';
import { clamp } from '../numbers.js';
import { speaksForDay } from './checkIns.js';
import { DEFAULT_SYMPTOMS, loggedAlsoAs } from './symptoms.js';
import { EPISODE_TYPES } from './vocabulary.js';

/** A symptom makes a day hard from this severity up. */
export const MODERATE = 2;

export const SEVERE = 3;

/** Sleep quality and mood are poor from this rating down. */
export const POOR = 2;

/** Sleep quality and mood are good from this rating up. */
export const GOOD = 4;

// After her last tap she is still in the habit for as long as four more would have taken, at that week's pace.
const HABIT = { weekDays: 7, missedTaps: 4, leastDays: 2, mostDays: 14 };

// The episodes in a day that stand for mild, moderate and severe, when she gave no rating.
const EPISODES_FOR_SEVERITY = [1, 4, 8];

const TYPES = Object.keys(EPISODE_TYPES);

/** The range of episodes to load for a range of days: earlier taps show whether she was in the habit. */
export const withEarlierTaps = ({ from, to }) => ({
	from: addDays(from, 1 - HABIT.mostDays - HABIT.weekDays),
	to,
});

function recordsByDay({ checkIns = [], episodes = [] }, { from, to }) {
	const first = dayNumber(from);
	const days = [];
	for (let day = dayNumber(to); day >= first; day--)
		days.push({ date: null, checkIn: null, episodes: [], counts: {} });

	for (let index = 0; index < checkIns.length; index++) {
		const checkIn = checkIns[index];
		const { date } = checkIn;
		if (!(date >= from && date <= to) || checkIn.deleted) continue;
		const day = days[dayNumber(date) - first];
		day.date = date;
		if (!(day.checkIn?.updatedAt > checkIn.updatedAt)) day.checkIn = checkIn;
	}
	let day;
	for (let index = 0; index < episodes.length; index++) {
		const episode = episodes[index];
		const date = episode.date ?? episode.at?.slice(0, 10);
		if (!(date >= from && date <= to) || episode.deleted) continue;
		if (day?.date !== date) day = days[dayNumber(date) - first];
		day.date = date;
		if (TYPES.includes(episode.type)) day.episodes.push(episode);
	}
	return days;
}

function countEpisodes(days, type, symptomDefs) {
	const sameThing = symptomDefs
		.filter((symptom) => !symptom.deleted && loggedAlsoAs(symptom) === type)
		.map(({ id }) => id);
	const isTicked = ({ symptoms }) => symptoms?.some(({ symptomId }) => sameThing.includes(symptomId));
	let tapsInWeek = 0;
	let lastDayOfHabit = -1;
	for (let index = 0; index < days.length; index++) {
		const { checkIn, episodes, counts } = days[index];
		let taps = 0;
		for (let tap = 0; tap < episodes.length; tap++) if (episodes[tap].type === type) taps += 1;
		tapsInWeek += taps - (index >= HABIT.weekDays ? (days[index - HABIT.weekDays].counts[type] ?? 0) : 0);
		if (taps > 0) {
			const quietDays = Math.round((HABIT.missedTaps * HABIT.weekDays) / tapsInWeek);
			lastDayOfHabit = index + clamp(quietDays, HABIT.leastDays, HABIT.mostDays);
		}
		const isCounted = taps > 0 || (index <= lastDayOfHabit && speaksForDay(checkIn) && !isTicked(checkIn));
		counts[type] = isCounted ? taps : null;
	}
}

/**
 * Each day of a range, oldest first, as `{ date, checkIn, episodes, counts }`. `date` is null when nothing was logged.
 * `counts` is by episode type. A day without a tap counts 0 only if she checked in, was in the habit of tapping,
 * and did not tick that symptom. Otherwise it has no count.
 *
 * Records may be unsorted and hold tombstones. `diary.episodes` should cover `withEarlierTaps(range)`.
 */
export function readDays(diary, range) {
	const widened = withEarlierTaps(range);
	const days = recordsByDay(diary, widened);
	for (const type of TYPES) countEpisodes(days, type, diary.symptomDefs ?? []);
	return days.slice(dayNumber(range.from) - dayNumber(widened.from));
}

/** Her own answer for a symptom: 1 to 3, 0 when she left it unticked, and null when she was not asked. */
export function ratingOn({ checkIn }, { id }) {
	if (!checkIn) return null;
	const { symptoms, tracked } = checkIn;
	const severity = symptoms?.find(({ symptomId }) => symptomId === id)?.severity;
	return severity ?? (!tracked || tracked.includes(id) ? 0 : null);
}

/** A symptom's severity on a day, from 0 to 3, or null. Episodes stand in for a rating that she did not give. */
export function severityOn(day, symptom) {
	const rating = ratingOn(day, symptom);
	const count = day.counts[loggedAlsoAs(symptom)] ?? null;
	if (rating > 0 || count === null) return rating;
	return EPISODES_FOR_SEVERITY.filter((least) => count >= least).length;
}

/**
 * What she felt on a day, as `{ id, name, severity, isRated, count }`. Episodes count as their symptom, even one
 * that is not on her list. `count` is how many of them she logged, or null.
 */
export function symptomsOn(day, symptomDefs = []) {
	const hers = symptomDefs.filter(({ deleted }) => !deleted);
	const rated = hers.filter((symptom) => ratingOn(day, symptom) > 0);
	const tapped = TYPES.filter((type) => day.counts[type] > 0).map((type) =>
		[...rated, ...hers, ...DEFAULT_SYMPTOMS].find((symptom) => loggedAlsoAs(symptom) === type),
	);
	return [...new Set([...rated, ...tapped])].map((symptom) => ({
		id: symptom.id,
		name: symptom.name,
		severity: severityOn(day, symptom),
		isRated: ratingOn(day, symptom) > 0,
		count: day.counts[loggedAlsoAs(symptom)] ?? null,
	}));
}
