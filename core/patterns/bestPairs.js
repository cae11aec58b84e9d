import { both, countBoth, daysAfter } from './daySets.js';
import { isFelt } from './items.js';
import { isWellKnown, SHOWN, supportNeeded } from './rules.js';

const NEW_DIARY_CHECK_INS = 14;

/** A flag that is there every day has no lift to measure, so a new diary takes a well-known link on trust. */
const skipsLift = (kind, a, b, checkInCount) =>
	checkInCount < NEW_DIARY_CHECK_INS &&
	a.days === checkInCount &&
	b.days < b.knownDays &&
	isWellKnown(kind, a.id, b.id);

export const keyOf = ({ kind, a, b }) => `${kind}:${a.id}:${b.id}`;

/** By lift × support. Ties go to a pair that starts from a flag, then to the larger share. */
const byRank = (x, y) =>
	y.score - x.score || isFelt(x.a.id) - isFelt(y.a.id) || x.total - y.total || (keyOf(x) < keyOf(y) ? -1 : 1);

const areMirrored = (x, y) => x.kind === 'co_occur' && y.kind === 'co_occur' && x.a === y.b && x.b === y.a;

/** Puts a pair among the best, if it belongs there. A same-day pair stays in its better direction only. */
function rank(best, pair) {
	const mirror = best.findIndex((other) => areMirrored(pair, other));
	if (mirror < 0) best.push(pair);
	else if (byRank(pair, best[mirror]) < 0) best[mirror] = pair;
	best.sort(byRank).splice(SHOWN.perWindow);
}

function rankPairsFrom(a, kind, { outcomes, alwaysKnown, checkInCount }, best) {
	const present = kind === 'follows' ? daysAfter(a.present) : a.present;
	// No B has a smaller total than this, so most pairs are ruled out by one count, or by none.
	const leastSupport = supportNeeded(Math.max(SHOWN.total, countBoth(present, alwaysKnown)));
	for (let index = 0; index < outcomes.length; index++) {
		const b = outcomes[index];
		if (b.days < leastSupport) return;
		const support = countBoth(present, b.present);
		if (support < leastSupport || a.thing === b.thing) continue;

		const total = countBoth(present, b.known);
		const score = (support * support * b.knownDays) / (total * b.days);
		if (best.length === SHOWN.perWindow && score < best[best.length - 1].score) continue;
		if (total < SHOWN.total || support < supportNeeded(total)) continue;
		const hasLift = 10 * support * b.knownDays >= SHOWN.liftTenths * total * b.days;
		if (hasLift || skipsLift(kind, a, b, checkInCount)) rank(best, { kind, a, b, support, total, score });
	}
}

/** The best pairs from one of `triggers` to one of `outcomes` that pass the thresholds, in order. */
export function bestPairs(triggers, outcomes, checkInCount) {
	if (triggers.length === 0) return [];
	const field = {
		outcomes: [...outcomes].sort((a, b) => b.days - a.days),
		alwaysKnown: outcomes.map(({ known }) => known).reduce((all, known) => both(all, known)),
		checkInCount,
	};
	const best = [];
	for (const a of triggers) {
		rankPairsFrom(a, 'co_occur', field, best);
		rankPairsFrom(a, 'follows', field, best);
	}
	return best;
}
