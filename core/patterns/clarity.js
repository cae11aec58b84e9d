import { clamp } from '../numbers.js';

// A few weeks say little about how much one day follows the last, so that estimate leans on a usual value.
const USUAL_RUNS = { autocorrelation: 0.5, weightInDays: 40 };
const STRONGEST_RUNS = 0.8;

// Spells of weeks show as a likeness between days up to this far apart.
const SPELL_LAGS = [1, 2, 3, 4];

/** The sum of the products of a measure's distances from its mean, `lag` days apart. */
function productsOf({ values, mean }, lag) {
	let sum = 0;
	for (let day = lag; day < values.length; day++) sum += (values[day] - mean) * (values[day - lag] - mean);
	return sum;
}

const spreadOf = (measure) => ({ squares: productsOf(measure, 0), products: productsOf(measure, 1) });

/** How much a measure moves in spells within two ranges: its mean autocorrelation, which is about 0 without any. */
export function memoryOf([before, after]) {
	const at = (lag) => productsOf(before, lag) + productsOf(after, lag);
	const squares = at(0);
	if (squares < 1e-9) return null;
	const seen = SPELL_LAGS.reduce((sum, lag) => sum + at(lag), 0) / SPELL_LAGS.length / squares;
	// Taking out the two means pulls it down by this much.
	return seen + 2 / (before.knownDays + after.knownDays);
}

/**
 * How far apart two measures' means are, as a normal score. It comes from a score test in which days count for less
 * when they come in runs. `spellDays` is how many days it takes, at least, to count as one.
 */
export function clarityOf(before, after, spellDays = 1) {
	const [first, second] = [spreadOf(before), spreadOf(after)];
	const squares = first.squares + second.squares;
	if (squares === 0) return before.mean === after.mean ? 0 : Number.MAX_VALUE;

	const days = before.knownDays + after.knownDays;
	const { autocorrelation, weightInDays } = USUAL_RUNS;
	const seenRuns = (first.products + second.products) / squares;
	const blended = (days * seenRuns + weightInDays * autocorrelation) / (days + weightInDays);
	const runs = clamp(blended, 0, STRONGEST_RUNS);

	const pooled = (squares / (days - 2)) * (1 / before.knownDays + 1 / after.knownDays);
	const apart = first.squares / before.knownDays ** 2 + second.squares / after.knownDays ** 2;
	const worthOfDay = (1 - runs) / (1 + runs);
	const plainSquared = (after.mean - before.mean) ** 2 / Math.max(pooled, apart);
	const allowingForRuns = (plainSquared * days * worthOfDay) / (plainSquared + days);
	return Math.sqrt(Math.min(allowingForRuns, plainSquared / spellDays));
}
