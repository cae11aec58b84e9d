// Whether an amount goes with a flag, once good and bad spells are allowed for. docs/patterns.md gives the method.
// A series has a number for each day of a window, or null where it was not recorded.

// The weight of the latest day in a running level, which so remembers about a week.
const LATEST_WEIGHT = 0.25;

// A flag keeps to the week above this chi-squared, on 6 degrees of freedom. Once weekdays explain this share of
// its variance, too little is left to tell the two apart.
const WEEKLY = { chiSquared: 11, inseparable: 0.6 };

// A flag that changed only a few times marks stretches of her life, and anything else may have changed with them.
const LEAST_SWITCHES = 6;

const NO_LINK = { score: 0, spread: 0 };

function dot(a, b) {
	let sum = 0;
	for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
	return sum;
}

const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** What was known of a series before each day: its `latest` value, and its running `level`. */
function pastOf(series) {
	const past = { latest: [], level: [] };
	let latest = meanOf(series.filter((value) => value !== null));
	let level = latest;
	for (const value of series) {
		past.latest.push(latest);
		past.level.push(level);
		if (value === null) continue;
		latest = value;
		level += LATEST_WEIGHT * (value - level);
	}
	return [past.latest, past.level];
}

/** A flag's usual rate on each day's weekday, and the share of its variance that this `explains`. */
function weekOf(flag, days) {
	const [sums, counts] = [new Array(7).fill(0), new Array(7).fill(0)];
	for (const day of days) {
		sums[day % 7] += flag[day];
		counts[day % 7] += 1;
	}
	const rates = days.map((day) => sums[day % 7] / counts[day % 7]);
	const rate = meanOf(rates);
	return { rates, explains: (dot(rates, rates) / days.length - rate ** 2) / (rate * (1 - rate)) };
}

/** Takes out of each target, in place, what the covariates explain. Returns how many of them were of use. */
function allowFor(covariates, targets) {
	const columns = [...covariates, ...targets];
	let used = 0;
	covariates.forEach((covariate, index) => {
		const size = dot(covariate, covariate);
		if (size < 1e-9) return;
		used += 1;
		for (const column of columns.slice(index + 1)) {
			const slope = dot(column, covariate) / size;
			for (let row = 0; row < column.length; row++) column[row] -= slope * covariate[row];
		}
	});
	return used;
}

/**
 * Regresses an outcome on a flag, allowing for the recent past of both, and for the weekday if the flag keeps to some.
 * `score` is the t statistic as a normal score. `spread` is the score with its variance taken day by day, which stays
 * low when a few days carry the result. Both have the slope's sign. `isWeekly` says that the weekday could not be
 * told apart from the flag.
 */
export function regress(outcome, flag) {
	const days = [...outcome.keys()].filter((day) => outcome[day] !== null && flag[day] !== null);
	const switches = days.filter((day, index) => index > 0 && flag[day] !== flag[days[index - 1]]);
	if (switches.length < LEAST_SWITCHES) return NO_LINK;
	const onDays = (series) => days.map((day) => series[day]);
	const covariates = [days.map(() => 1), ...pastOf(outcome).map(onDays), ...pastOf(flag).map(onDays)];
	const week = weekOf(flag, days);
	const keepsToWeek = week.explains * days.length > WEEKLY.chiSquared;
	const isWeekly = keepsToWeek && week.explains > WEEKLY.inseparable;
	if (keepsToWeek && !isWeekly) covariates.push(week.rates);

	const [x, y] = [onDays(flag), onDays(outcome)];
	const freedom = days.length - allowFor(covariates, [x, y]) - 1;
	const together = dot(x, y);
	if (Math.abs(together) < 1e-9) return NO_LINK;
	const unexplained = Math.max(0, 1 - together ** 2 / (dot(x, x) * dot(y, y)));
	const products = x.map((value, row) => value * y[row]);
	return {
		score: Math.sign(together) * Math.sqrt(-(freedom - 0.5) * Math.log(unexplained)),
		spread: together / Math.sqrt(dot(products, products)),
		isWeekly,
	};
}

/** The chance of a normal score this high, or a little more than that chance. */
export const chanceOfScore = (score) =>
	score > 0.5 ? Math.exp(-(score ** 2) / 2) / (score * Math.sqrt(2 * Math.PI)) : 1;
