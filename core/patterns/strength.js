import { both, countBoth, countOf, daysAfter, without } from './daySets.js';
import { chanceOfOverlap } from './exactTest.js';
import { isWellKnown } from './rules.js';

// The most that a pair's chance, times the pairs of its family, may be. An exact test on few days is cautious,
// which leaves 30 days more room. A week is too short for any pattern to be steady. See docs/patterns.md.
const ALLOWANCES = {
	30: { wellKnown: 0.04, flagToFelt: 0.15, other: 0.04 },
	90: { wellKnown: 0.02, flagToFelt: 0.08, other: 0.03 },
};

/** How many pairs each family holds, from the items frequent enough to be an A, and to be a B. */
export function familySizes(leads, outcomes) {
	const flagToFelt = 2 * leads.filter((a) => !a.isFelt).length * outcomes.filter((b) => b.isFelt).length;
	return { wellKnown: 2, flagToFelt, other: 2 * leads.length * (outcomes.length - 1) - flagToFelt };
}

function familyOf(kind, a, b) {
	if (isWellKnown(kind, a.id, b.id)) return 'wellKnown';
	return !a.isFelt && b.isFelt ? 'flagToFelt' : 'other';
}

/** `steady` when chance is an unlikely reason for a pair, given how many like it were looked at. */
export function strengthOf({ window, kind, a, b }, strata, sizes) {
	const family = familyOf(kind, a, b);
	const allowance = ALLOWANCES[window]?.[family];
	return allowance && chanceOfOverlap(strata) * sizes[family] <= allowance ? 'steady' : 'early';
}

/** A pair's days, split by whether B was present, absent or unknown the day before, because symptoms come in runs. */
export function strataOf(trigger, b) {
	const compared = both(trigger.known, b.known);
	const withBoth = both(trigger.present, b.present);
	const afterKnown = both(compared, daysAfter(b.known));
	const afterPresent = both(compared, daysAfter(b.present));
	return [afterPresent, without(afterKnown, afterPresent), without(compared, afterKnown)].map((days) => ({
		days: countOf(days),
		withA: countBoth(days, trigger.present),
		withB: countBoth(days, b.present),
		withBoth: countBoth(days, withBoth),
	}));
}
