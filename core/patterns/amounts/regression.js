// Whether an amount goes with a flag, once good and bad spells are allowed for. docs/patterns.md gives the method.
// A series has a number for each day of a window, or null where it was not recorded.

import { meanOf } from '../../numbers.js';

// The weight of the latest day in a running level, which so remembers about a week.
const LATEST_WEIGHT = 0.25;

// A series keeps to the week above this chi-squared, on 6 degrees of freedom. Once weekdays explain this share of
// a flag's variance, too little is left to tell the two apart.
const WEEKLY = { chiSquared: 11, inseparable: 0.75 };

// A flag that changed only a few times marks stretches of her life, and anything else may have changed with them.
const LEAST_SWITCHES = 6;

// The mean, the drift, two weights of the past and the flag's own slope.
const FITTED = 5;

const NO_LINK = { score: 0, spread: 0 };

function dot(a, b) {
	let sum = 0;
	for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
	return sum;
}

/** What came before each of some values that average 0: the `latest` one, and their running `level`. */
function pastOf(values) {
	const [latest, level] = [[0], [0]];
	for (let row = 0; row < values.length - 1; row++) {
		latest.push(values[row]);
		level.push(level[row] + LATEST_WEIGHT * (values[row] - level[row]));
	}
	return { latest, level };
}

/** The weights, neither below 0, with which the latest value and the running level best foretell the next value. */
function weightsFor(values, { latest, level }) {
	const [latests, levels, shared] = [dot(latest, latest), dot(level, level), dot(latest, level)];
	const [withLatest, withLevel] = [dot(values, latest), dot(values, level)];
	const determinant = latests * levels - shared ** 2;
	const ofLatest = (withLatest * levels - withLevel * shared) / determinant;
	const ofLevel = (withLevel * latests - withLatest * shared) / determinant;
	if (ofLatest > 0 && ofLevel > 0) return [ofLatest, ofLevel];
	return ofLevel > 0 ? [0, Math.max(0, withLevel / levels)] : [Math.max(0, withLatest / latests), 0];
}

/** Takes the outcome's spells out of it, and as much of the flag's own past out of the flag. */
function withoutSpells(outcome, flag) {
	const pasts = [pastOf(outcome), pastOf(flag)];
	const [ofLatest, ofLevel] = weightsFor(outcome, pasts[0]);
	return [outcome, flag].map((values, index) => {
		const { latest, level } = pasts[index];
		return values.map((value, row) => value - ofLatest * latest[row] - ofLevel * level[row]);
	});
}

/** The `usual` value on each day's weekday, and the share of the values' variance that this `explains`. */
function weekOf(values, days) {
	const [sums, counts] = [new Array(7).fill(0), new Array(7).fill(0)];
	for (let row = 0; row < days.length; row++) {
		sums[days[row] % 7] += values[row];
		counts[days[row] % 7] += 1;
	}
	const usual = days.map((day) => sums[day % 7] / counts[day % 7]);
	const flat = days.length * meanOf(values) ** 2;
	return { usual, explains: (dot(usual, usual) - flat) / (dot(values, values) - flat) };
}

/** Takes out of each target, in place, what the covariates explain. */
function allowFor(covariates, targets) {
	const columns = [...covariates, ...targets];
	covariates.forEach((covariate, index) => {
		const size = dot(covariate, covariate);
		if (size < 1e-9) return;
		for (const column of columns.slice(index + 1)) {
			const slope = dot(column, covariate) / size;
			for (let row = 0; row < column.length; row++) column[row] -= slope * covariate[row];
		}
	});
}

/**
 * Regresses an outcome on a flag, allowing for drift, for spells, and for the weekday if either keeps to the week.
 * `score` is the t statistic as a normal score. `spread` is the score with its variance taken day by day, which stays
 * low when a few days carry the result. Both have the slope's sign. `isWeekly` says that the weekday could not be
 * told apart from the flag.
 */
export function regress(outcome, flag) {
	const days = [...outcome.keys()].filter((day) => outcome[day] !== null && flag[day] !== null);
	const switches = days.filter((day, index) => index > 0 && flag[day] !== flag[days[index - 1]]);
	if (switches.length < LEAST_SWITCHES) return NO_LINK;
	const series = [days.map((day) => outcome[day]), days.map((day) => flag[day])];
	const weeks = series.map((values) => weekOf(values, days));
	const keepsToWeek = ({ explains }) => explains * days.length > WEEKLY.chiSquared;
	const isWeekly = keepsToWeek(weeks[1]) && weeks[1].explains > WEEKLY.inseparable;
	const byWeekday = weeks.some(keepsToWeek) && !isWeekly;
	allowFor([days.map(() => 1), [...days], ...(byWeekday ? [weeks[1].usual] : [])], series);
	if (Math.abs(dot(...series)) < 1e-9) return NO_LINK;

	const [y, x] = withoutSpells(...series);
	const freedom = days.length - FITTED - byWeekday;
	const together = dot(x, y);
	const unexplained = Math.max(1e-9, 1 - together ** 2 / (dot(x, x) * dot(y, y)));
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
