import { isOfNight, itemsIn } from '../items.js';
import { CHECK_INS_NEEDED, checkWindow, SHOWN } from '../rules.js';
import { comparisonsFor, DAYS_EACH_SIDE, differencesFor, exposuresIn } from './differences.js';
import { chanceOfScore, regress } from './regression.js';
import { amountInWords } from './sentences.js';
import { amountSeries, laggedSeries } from './series.js';

// The most that a link's chance, times the links of its family, may be. Triggers are mostly things that she suspects,
// so a harder day gets the larger part. See docs/patterns.md.
const ALLOWANCES = {
	flashes: { harder: 0.018, easier: 0.003 },
	sleep: { harder: 0.004, easier: 0.001 },
	other: { harder: 0.003, easier: 0.001 },
};
const EARLY_ALLOWANCE_TIMES = 8;
const LEAST_SPREAD = { steady: 2.5, early: 2 };

// The regression is run where the plain difference comes within this much of the score needed.
const SCREEN_MARGINS = { flashes: 1, sleep: 1, other: 0.5 };

function familyOf({ id, kind }) {
	if (id === 'hot_flash') return 'flashes';
	return kind === 'hours' || kind === 'wakings' ? 'sleep' : 'other';
}

/** The plain score below which no link of a family is worth a regression. */
function screenFor(family, size) {
	const allowance = (EARLY_ALLOWANCE_TIMES * ALLOWANCES[family].harder) / size;
	let score = 1;
	while (chanceOfScore(score + 0.1) > allowance) score += 0.1;
	return score - SCREEN_MARGINS[family];
}

/** A link with its `score`, and its `strength` if it has one. */
function graded({ exposure, b, rise, isHarder }, familySize, window) {
	const allowance = ALLOWANCES[familyOf(b)][isHarder ? 'harder' : 'easier'] / familySize;
	const amounts = amountSeries(b, window);
	// Counts vary more when they are high, and their roots do not.
	const outcome = b.kind === 'episodes' ? amounts.map((count) => count && Math.sqrt(count)) : amounts;
	const series = laggedSeries(exposure.a, exposure.lag, window);
	const test = regress(outcome, series);
	const [score, spread] = [test.score, test.spread].map((signed) => signed * Math.sign(rise));
	const strength = Object.entries({ steady: allowance, early: EARLY_ALLOWANCE_TIMES * allowance }).find(
		([grade, most]) => chanceOfScore(score) <= most && spread >= LEAST_SPREAD[grade],
	)?.[0];
	return strength && { ...exposure, b, series, amounts, isHarder, isWeekly: test.isWeekly, score, strength };
}

// A habit with a rhythm links to both days. The one that follows it most closely wins a near tie.
const claimOf = ({ b, lag, score }) => score * (lag === Number(isOfNight(b)) ? 1.1 : 1);

const byStrength = (x, y) =>
	(y.strength === 'steady') - (x.strength === 'steady') ||
	(y.b.kind === 'episodes') - (x.b.kind === 'episodes') ||
	claimOf(y) - claimOf(x);

function amountOf(link, window) {
	const { a, b, lag, series, amounts, strength, isHarder, isWeekly } = link;
	const values = [1, 0].map((side) =>
		amounts.filter((amount, day) => amount !== null && series[day] === side),
	);
	return {
		id: `${window}:amount:${a.id}:${b.id}`,
		window,
		kind: 'amount',
		aId: a.id,
		bId: b.id,
		lag,
		isHarder,
		isWeekly,
		strength,
		...amountInWords(link, values),
	};
}

const variesEnough = ({ amounts, knownDays }) =>
	amounts.length >= DAYS_EACH_SIDE &&
	(amounts.length < knownDays || amounts.some(({ amount }) => amount !== amounts[0].amount));

/** The amounts in a result of `itemsIn`, steady ones first. A flag and a thing are joined once, by their best link. */
export function amountsAmong(period) {
	const { window, items, sleep, checkInCount } = period;
	if (checkInCount < Math.max(CHECK_INS_NEEDED[window], 2 * DAYS_EACH_SIDE)) return [];

	const exposures = exposuresIn(period);
	const outcomes = [...items, ...sleep]
		.filter(variesEnough)
		.map((b) => ({ b, family: familyOf(b), comparisons: comparisonsFor(b, exposures) }));
	return Object.keys(ALLOWANCES)
		.flatMap((family) => {
			const members = outcomes.filter((outcome) => outcome.family === family);
			const size = members.reduce((count, { comparisons }) => count + comparisons.length, 0);
			const leastScore = screenFor(family, size);
			return members
				.flatMap((outcome) => differencesFor(outcome, exposures, leastScore))
				.map((link) => graded(link, size, window));
		})
		.filter(Boolean)
		.sort(byStrength)
		.filter(
			({ a, b }, index, all) => all.findIndex((link) => link.a === a && link.b.thing === b.thing) === index,
		)
		.slice(0, SHOWN.perWindow)
		.map((link) => amountOf(link, window));
}

/**
 * How much more or less of something came with a flag or trigger, on the same day or the next (`lag`), in the 7, 30
 * or 90 days that end on `today`. B is an episode type, a symptom, `sleepHours` or `timesWoken`. A week holds none.
 * @returns {{ aId: string, bId: string, lag: 0 | 1, isHarder: boolean, strength: string, sentence: string }[]}
 */
export function findAmountPatterns(diary, window) {
	checkWindow(window, diary.today);
	return amountsAmong(itemsIn(diary, window));
}
