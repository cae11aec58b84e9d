import { countBoth, countEach, countOf, daysAfter, stacked } from './daySets.js';
import { isWellKnown, SHOWN, supportNeeded } from './rules.js';

const NEW_DIARY_CHECK_INS = 14;
const LEAST_SUPPORT = supportNeeded(SHOWN.total);

/** A flag that is there every day has no lift to measure, so a new diary takes a well-known link on trust. */
const skipsLift = (kind, a, b, checkInCount) =>
	checkInCount < NEW_DIARY_CHECK_INS &&
	a.days === checkInCount &&
	b.days < b.knownDays &&
	isWellKnown(kind, a.id, b.id);

export const keyOf = ({ kind, a, b }) => `${kind}:${a.id}:${b.id}`;

/** By lift × support. Ties go to a pair that starts from a flag, then to the larger share. */
const byRank = (x, y) =>
	y.score - x.score || x.a.isFelt - y.a.isFelt || x.total - y.total || (keyOf(x) < keyOf(y) ? -1 : 1);

const areMirrored = (x, y) => x.kind === 'co_occur' && y.kind === 'co_occur' && x.a === y.b && x.b === y.a;

/** Puts a pair among the best, if it belongs there. A same-day pair stays in its better direction only. */
function rank(best, pair, most) {
	const mirror = best.findIndex((other) => areMirrored(pair, other));
	if (mirror < 0) best.push(pair);
	else if (byRank(pair, best[mirror]) < 0) best[mirror] = pair;
	best.sort(byRank).splice(most);
}

function rankPairsFrom(a, kind, { outcomes, stack, checkedIn, partlyKnownCount, checkInCount, most }, best) {
	const present = kind === 'follows' ? daysAfter(a.present) : a.present;
	// A B that is known at every check-in has this total, so most pairs are ruled out by one count, or by none.
	const usualTotal = countBoth(present, checkedIn);
	const usualSupport = supportNeeded(Math.max(SHOWN.total, usualTotal));
	let count = outcomes.length;
	while (count > partlyKnownCount && outcomes[count - 1].days < usualSupport) count -= 1;
	const supports = countEach(present, stack, count);
	for (let index = 0; index < count; index++) {
		const support = supports[index];
		if (support < (index < partlyKnownCount ? LEAST_SUPPORT : usualSupport)) continue;
		const b = outcomes[index];
		if (a.thing === b.thing) continue;

		const total = index < partlyKnownCount ? countBoth(present, b.known) : usualTotal;
		const score = (support * support * b.knownDays) / (total * b.days);
		if (best.length === most && score < best[best.length - 1].score) continue;
		if (total < SHOWN.total || support < supportNeeded(total)) continue;
		const hasLift = 10 * support * b.knownDays >= SHOWN.liftTenths * total * b.days;
		if (!hasLift && !skipsLift(kind, a, b, checkInCount)) continue;
		const pair = { kind, a, b, support, total, score };
		if (most === Infinity) best.push(pair);
		else rank(best, pair, most);
	}
}

/** The best `most` pairs from one of `leads` to one of `outcomes` that pass the thresholds, in order. */
export function bestPairs(
	leads,
	outcomes,
	{ checkedIn, kinds = ['co_occur', 'follows'], most = SHOWN.perWindow },
) {
	if (leads.length === 0 || outcomes.length === 0) return [];
	const partlyKnown = outcomes.filter(({ known }) => known.some((bits, word) => bits !== checkedIn[word]));
	const ordered = partlyKnown.concat(
		outcomes.filter((b) => !partlyKnown.includes(b)).sort((a, b) => b.days - a.days),
	);
	const field = {
		outcomes: ordered,
		stack: stacked(ordered.map(({ present }) => present)),
		partlyKnownCount: partlyKnown.length,
		checkedIn,
		checkInCount: countOf(checkedIn),
		most,
	};
	const best = [];
	for (const a of leads) for (const kind of kinds) rankPairsFrom(a, kind, field, best);
	return best.sort(byRank);
}
