// A few weeks say little about how much one day follows the last, so that estimate leans on a usual value.
const USUAL_RUNS = { autocorrelation: 0.5, weightInDays: 40 };
const STRONGEST_RUNS = 0.8;

/** Sums of the squares, and of the day-to-day products, of a measure's distances from its mean. */
function spreadOf({ values, mean }) {
	let squares = 0;
	let products = 0;
	values.forEach((value, day) => {
		squares += (value - mean) ** 2;
		if (day > 0) products += (value - mean) * (values[day - 1] - mean);
	});
	return { squares, products };
}

/**
 * How far apart two measures' means are, as a normal score. It comes from a score test in which
 * days count for less when they come in runs.
 */
export function clarityOf(before, after) {
	const [first, second] = [spreadOf(before), spreadOf(after)];
	const squares = first.squares + second.squares;
	if (squares === 0) return before.mean === after.mean ? 0 : Number.MAX_VALUE;

	const days = before.knownDays + after.knownDays;
	const { autocorrelation, weightInDays } = USUAL_RUNS;
	const seenRuns = (first.products + second.products) / squares;
	const blended = (days * seenRuns + weightInDays * autocorrelation) / (days + weightInDays);
	const runs = Math.min(Math.max(blended, 0), STRONGEST_RUNS);

	const pooled = (squares / (days - 2)) * (1 / before.knownDays + 1 / after.knownDays);
	const apart = first.squares / before.knownDays ** 2 + second.squares / after.knownDays ** 2;
	const worthOfDay = (1 - runs) / (1 + runs);
	const tSquared = ((after.mean - before.mean) ** 2 * worthOfDay) / Math.max(pooled, apart);
	const independentDays = days * worthOfDay;
	return Math.sqrt((tSquared * independentDays) / (tSquared + independentDays));
}
