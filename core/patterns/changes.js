import { clarityOf } from './clarity.js';

/** The known days that each side of a comparison needs. */
export const DAYS_TO_COMPARE = 7;

// The smallest difference in a measure's mean that she would notice.
const NOTICEABLE = { symptom: 0.2, share: 0.2, rating: 0.5, hours: 0.5, episodes: 0.3 };

// The more things are compared, the more chances there are of a fluke: 1.9 for one, 2.9 for ten and 3.3 for forty.
const clarityNeeded = (comparisons) => Math.sqrt(3.7 + 2 * Math.log(comparisons));

/**
 * Whether a measure differs between two ranges by enough to notice, and by more than its usual ups and downs.
 * `comparisons` is how many measures are being looked at together.
 */
export const isClearChange = (before, after, comparisons = 1) =>
	Math.min(before.knownDays, after.knownDays) >= DAYS_TO_COMPARE &&
	Math.abs(after.mean - before.mean) >= NOTICEABLE[after.kind] &&
	clarityOf(before, after) >= clarityNeeded(comparisons);

/** People tire of tapping: true when she logged fewer episodes, but her check-ins show that symptom no lighter. */
export function checkInsDisagree(type, before, after) {
	if (!(after.episodes[type].mean < before.episodes[type].mean)) return false;
	const [was, is] = [before, after].map(({ symptoms }) =>
		symptoms.find(({ loggedAlsoAs }) => loggedAlsoAs === type),
	);
	return Boolean(was && is) && is.load > 0 && is.load / is.knownDays > 0.85 * (was.load / was.knownDays);
}

const measuresOf = ({ episodes, symptoms, roughNight, lowMood, sleepHours }) => [
	...Object.values(episodes),
	...symptoms,
	roughNight,
	lowMood,
	sleepHours,
];

/**
 * What clearly changed between two results of `figuresFor`, clearest first: episodes, symptoms, rough nights,
 * low mood and hours of sleep. Fewer episodes are left out when her check-ins disagree. A symptom that comes
 * as often as before can still change in strength, which is a `share` of its days.
 * @returns {{ id: string, kind: string, name: string, before: object, after: object, isEasier: boolean }[]}
 */
export function clearChanges(earlier, later) {
	const earlierMeasures = measuresOf(earlier);
	const pairs = measuresOf(later)
		.map((after) => [earlierMeasures.find(({ id, kind }) => id === after.id && kind === after.kind), after])
		.filter(([before, after]) => before && before.total + after.total > 0);
	const isClear = ([before, after]) => before && isClearChange(before, after, pairs.length);

	return pairs
		.filter(([{ id, kind }]) => kind !== 'episodes' || !checkInsDisagree(id, earlier, later))
		.map((pair) => [pair, pair.map(({ strong }) => strong)].find(isClear))
		.filter(Boolean)
		.map(([before, after]) => {
			const { id, kind, name } = after;
			const isEasier = kind === 'hours' ? after.mean > before.mean : after.mean < before.mean;
			return { id, kind, name, before, after, isEasier, clarity: clarityOf(before, after) };
		})
		.sort((a, b) => b.clarity - a.clarity);
}
