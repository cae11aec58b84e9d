import { addDays, daysBetween } from '../dates.js';
import { readDays } from '../diary/days.js';
import { nightAt, sleepingHoursOf } from '../night/sleepingHours.js';
import { figuresFor } from '../patterns/figures.js';
import { symptomsAmong } from './rows.js';

export const rounded = (value) => (value === null ? null : Math.round(value * 100) / 100);

/** A range in weeks, counted back from its last day. The first week can be short. */
export function weeksOf({ from, to }) {
	if (daysBetween(from, to) < 7) return [{ from, to }];
	return [...weeksOf({ from, to: addDays(to, -7) }), { from: addDays(to, -6), to }];
}

/** How many of a range's hot flashes came in her sleeping hours, and how many have no time. */
function flashTimes(diary, range) {
	const flashes = readDays(diary, range).flatMap(({ episodes }) =>
		episodes.filter(({ type }) => type === 'hot_flash'),
	);
	const timed = flashes.filter(({ at, timeUnknown }) => at && !timeUnknown);
	const hours = sleepingHoursOf(diary.user);
	return {
		atNight: timed.filter(({ at }) => nightAt(at, diary.user.timezone ?? 'UTC', hours)).length,
		untimed: flashes.length - timed.length,
	};
}

/** A row's counts in a range, from that range's `figures`. Null for a symptom that was not recorded in it. */
export function countsOf({ id, kind }, diary, range, figures) {
	const measure =
		kind === 'symptom'
			? figures.symptoms.find((each) => each.id === id)
			: (figures.episodes[id] ?? figures[id]);
	if (!measure) return null;
	const { days, knownDays, total, strongDays, severe, ratings, lacksNoes } = measure;
	if (kind === 'symptom')
		return {
			days,
			knownDays,
			total,
			strongDays,
			severeDays: severe.days,
			unratedDays: days - ratings.days,
			...(lacksNoes && { lacksNoes }),
		};
	return { days, knownDays, total, ...(id === 'hot_flash' && flashTimes(diary, range)) };
}

/** Each of her `rows`, with its counts and its value in every week, or null where it was not recorded. */
export function trendsIn(diary, range, figures, { rows, concernIds }) {
	const symptoms = symptomsAmong(rows, concernIds, figures);
	// A tick without a tap leaves a day uncounted, so the episodes' own symptoms are read too.
	const symptomDefs = figures.symptoms.filter(
		(symptom) => symptom.loggedAlsoAs || symptoms.includes(symptom),
	);
	const weeks = weeksOf(range).map((week) => [week, figuresFor({ ...diary, symptomDefs }, week)]);
	const others = [
		...Object.values(figures.episodes).filter(({ total }) => total > 0),
		figures.roughNight,
		figures.lowMood,
	].filter(({ id }) => rows.includes(id) || concernIds.includes(id));

	return [...symptoms, ...others].map(({ id, kind, name, lacksNoes }) => {
		const weekly = weeks.map((week) => countsOf({ id, kind }, diary, ...week));
		const daysIn = (week) => (lacksNoes ? Math.max(7, week.knownDays) : week.knownDays);
		const perDay = (count) =>
			weekly.map((week) => (week?.knownDays ? rounded(week[count] / daysIn(week)) : null));
		return {
			id,
			kind,
			name,
			isConcern: concernIds.includes(id),
			...countsOf({ id, kind }, diary, range, figures),
			weeks: perDay('total'),
			...(kind === 'symptom' && { strongWeeks: perDay('strongDays'), severeWeeks: perDay('severeDays') }),
			...(id === 'hot_flash' && { nightWeeks: perDay('atNight') }),
			...(id === 'roughNight' && { meanHours: rounded(figures.sleepHours.mean) }),
			...(id === 'lowMood' && { meanRating: rounded(figures.mood.mean) }),
		};
	});
}
