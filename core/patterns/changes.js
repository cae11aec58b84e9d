/** The known days that each side of a comparison needs. */
export const DAYS_TO_COMPARE = 7;

// The smallest difference in a measure's mean that she would notice.
const NOTICEABLE = { symptom: 0.2, share: 0.2, rating: 0.5, hours: 0.5, episodes: 0.3 };
const STANDARD_ERRORS = 3;
const STRONGEST_RUNS = 0.8;

/** Sums of squared and of day-to-day products of a measure's distances from its mean. */
function spreadOf({ values, mean }) {
	let squares = 0;
	let products = 0;
	values.forEach((value, day) => {
		squares += (value - mean) ** 2;
		if (day > 0) products += (value - mean) * (values[day - 1] - mean);
	});
	return { squares, products };
}

/** The difference between two means in standard errors, which are widened because days come in runs. */
function clarityOf(before, after) {
	const [first, second] = [spreadOf(before), spreadOf(after)];
	const squares = first.squares + second.squares;
	if (squares === 0) return Number.MAX_VALUE;
	const days = before.knownDays + after.knownDays;
	const seenRuns = (first.products + second.products) / squares;
	// A short series understates its own autocorrelation by about this much.
	const runs = Math.min(Math.max(seenRuns + (2 * (1 + 3 * seenRuns)) / days, 0), STRONGEST_RUNS);
	const pooled = (squares / (days - 2)) * (1 / before.knownDays + 1 / after.knownDays);
	const apart = first.squares / before.knownDays ** 2 + second.squares / after.knownDays ** 2;
	return Math.abs(after.mean - before.mean) / Math.sqrt((Math.max(pooled, apart) * (1 + runs)) / (1 - runs));
}

/** Whether a measure differs between two ranges by enough to notice, and by more than its usual ups and downs. */
export const isClearChange = (before, after) =>
	Math.min(before.knownDays, after.knownDays) >= DAYS_TO_COMPARE &&
	Math.abs(after.mean - before.mean) >= NOTICEABLE[after.kind] &&
	clarityOf(before, after) >= STANDARD_ERRORS;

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
 * low mood and hours of sleep. Fewer episodes are left out when her check-ins disagree.
 * @returns {{ id: string, kind: string, name: string, before: object, after: object, isEasier: boolean }[]}
 */
export function clearChanges(earlier, later) {
	const earlierMeasures = measuresOf(earlier);
	return measuresOf(later)
		.flatMap((after) => {
			const { id, kind, name } = after;
			const before = earlierMeasures.find((other) => other.id === id && other.kind === kind);
			if (!before || !isClearChange(before, after)) return [];
			if (kind === 'episodes' && checkInsDisagree(id, earlier, later)) return [];
			const isEasier = kind === 'hours' ? after.mean > before.mean : after.mean < before.mean;
			return { id, kind, name, before, after, isEasier, clarity: clarityOf(before, after) };
		})
		.sort((a, b) => b.clarity - a.clarity);
}
