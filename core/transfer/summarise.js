import { flagOn, flagsOf } from '../diary/flags.js';
import { EPISODE_TYPES, FLOWS, MOOD_TAGS, MOODS, SEVERITIES, SLEEP_QUALITIES } from '../diary/vocabulary.js';
import { DOSE_STATUSES } from '../treatments/vocabulary.js';
import { counted } from '../words.js';
import { missingCheckInFields } from './fillBlanks.js';

const DAYS_SHOWN = 3;
const MOST_PLACES = 200;

/** What was skipped, as one `{ reason, count, places }` for each reason, with its first places. */
export function groupSkipped(skipped) {
	const groups = new Map();
	for (const { where, reason } of skipped) {
		if (!groups.has(reason)) groups.set(reason, { reason, count: 0, places: [] });
		const group = groups.get(reason);
		group.count += 1;
		if (group.places.length < MOST_PLACES) group.places.push(where);
	}
	return [...groups.values()];
}

function factsOf({ checkIn = {}, episodes, doses }, { nameOf, flags }) {
	const {
		sleepQuality,
		sleepHours,
		timesWoken,
		mood,
		moodTags = [],
		symptoms = [],
		tracked = [],
		period,
	} = checkIn;
	const fact = (subject, title, ...parts) => ({ subject, title, value: parts.filter(Boolean).join(', ') });
	const countOf = (type) => episodes.filter((episode) => episode.type === type).length;
	const hours = typeof sleepHours === 'number' && counted(sleepHours, 'hour');
	return [
		fact(
			'sleep',
			'Sleep',
			SLEEP_QUALITIES[sleepQuality],
			hours,
			timesWoken > 0 && `woke ${counted(timesWoken, 'time')}`,
		),
		fact('mood', 'Mood', ...new Set([MOODS[mood], ...moodTags.map((tag) => MOOD_TAGS[tag])])),
		...symptoms.map(({ symptomId, severity }) => fact(symptomId, nameOf(symptomId), SEVERITIES[severity])),
		fact('symptoms', 'Symptoms', tracked.length > 0 && symptoms.length + episodes.length === 0 && 'None'),
		...Object.entries(EPISODE_TYPES).map(([type, name]) =>
			fact(type, name, countOf(type) && counted(countOf(type), 'time')),
		),
		fact('period', 'Bleeding', period ? (FLOWS[checkIn.flow] ?? 'Yes') : period === false && 'None'),
		...flags.map(({ id, name }) => fact(id, name, flagOn(checkIn, id) && 'Yes')),
		...doses.map(({ treatmentId, status }) => fact('treatment', nameOf(treatmentId), DOSE_STATUSES[status])),
	].filter(({ title, value }) => title && value);
}

/** The first, middle and last day of a plan as they will be, her own answers included: `{ date, facts, note }`. */
export function sampleDays({ additions, herSymptomIds }, diary) {
	const both = (entity) => [...diary[entity], ...additions[entity]];
	const named = ['symptomDefs', 'treatments'].flatMap(both);
	const naming = {
		nameOf: (id) => named.find((each) => each.id === id)?.name,
		flags: flagsOf({ triggerDefs: both('triggerDefs') }).filter(({ id }) => id !== 'period'),
	};
	const added = ['checkIns', 'episodes', 'doses'].flatMap((entity) => additions[entity]);
	const dates = [...new Set(added.map(({ date }) => date))].sort();
	const spread = Array.from(
		{ length: DAYS_SHOWN },
		(_, step) => dates[Math.round((step * (dates.length - 1)) / (DAYS_SHOWN - 1))],
	);

	return [...new Set(spread)].filter(Boolean).map((date) => {
		const isThatDay = (record) => record.date === date;
		const [hers, found] = [diary, additions].map(({ checkIns }) => checkIns.find(isThatDay));
		const checkIn =
			hers && found ? { ...hers, ...missingCheckInFields(found, hers, herSymptomIds) } : (hers ?? found);
		const day = {
			checkIn,
			episodes: both('episodes').filter(isThatDay),
			doses: both('doses').filter(isThatDay),
		};
		return { date, facts: factsOf(day, naming), note: checkIn?.note };
	});
}
