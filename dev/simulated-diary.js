import { addDays } from '@evenkeel/core/dates';
import { EPISODE_TYPES, FLAGS } from '@evenkeel/core/diary/vocabulary';
import { seededRandom } from './random.js';

const FLAG_IDS = Object.keys(FLAGS);
const EPISODE_IDS = Object.keys(EPISODE_TYPES);

/** A rough night after 75% of alcohol days and 20% of others, with alcohol on 30% of days. */
export const PLANTED_LINK = { aId: 'alcohol', bId: 'roughNight', rate: 0.3, after: 0.75, otherwise: 0.2 };

function recordsOf(date, has, symptomDefs) {
	const checkIn = {
		id: date,
		date,
		sleepQuality: has.roughNight ? 2 : 4,
		mood: has.lowMood ? 2 : 4,
		symptoms: symptomDefs.filter(({ id }) => has[id]).map(({ id }) => ({ symptomId: id, severity: 2 })),
		...Object.fromEntries(FLAG_IDS.map((id) => [id, has[id]])),
	};
	const episodes = EPISODE_IDS.filter((type) => has[type]).map((type) => ({
		id: `${date}-${type}`,
		type,
		date,
		at: `${date}T12:00:00.000Z`,
	}));
	return { checkIn, episodes };
}

/**
 * A diary whose items are independent, but for one optional `link`. It has 9 items and `symptomCount` more, each
 * present on 10% to 60% of days. With `runs`, what she felt repeats the day before with that chance, and so do
 * flags with `flagRuns`.
 */
export function simulatedDiary(
	seed,
	{ days, today = '2026-11-10', symptomCount = 5, runs = 0, flagRuns = 0, unlogged = 0.1, link },
) {
	const { next, chance } = seededRandom(seed);
	const symptomDefs = Array.from({ length: symptomCount }, (_, order) => ({
		id: `symptom-${order}`,
		name: `Symptom ${order}`,
		order,
	}));
	const ids = [...FLAG_IDS, 'roughNight', 'lowMood', ...EPISODE_IDS, ...symptomDefs.map(({ id }) => id)];
	const rates = Object.fromEntries(ids.map((id) => [id, id === link?.aId ? link.rate : 0.1 + 0.5 * next()]));

	function isPresent(id, dayBefore) {
		if (id === link?.bId) return chance(dayBefore?.[link.aId] ? link.after : link.otherwise);
		return dayBefore && chance(FLAG_IDS.includes(id) ? flagRuns : runs) ? dayBefore[id] : chance(rates[id]);
	}

	const logged = [];
	let has;
	for (let daysAgo = days - 1; daysAgo >= 0; daysAgo--) {
		const dayBefore = has;
		has = Object.fromEntries(ids.map((id) => [id, isPresent(id, dayBefore)]));
		if (!chance(unlogged)) logged.push(recordsOf(addDays(today, -daysAgo), has, symptomDefs));
	}
	return {
		today,
		symptomDefs,
		checkIns: logged.map(({ checkIn }) => checkIn),
		episodes: logged.flatMap(({ episodes }) => episodes),
	};
}
