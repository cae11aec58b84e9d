import { isDate } from '../dates.js';
import { countBoth, daysAfter, without } from './daySets.js';
import { isFelt, itemsIn } from './items.js';
import { CHECK_INS_NEEDED, isWellKnown, SHOWN, supportNeeded, WINDOWS } from './rules.js';
import { sentenceFor } from './sentences.js';
import { familySizes, strataOf, strengthOf } from './strength.js';

const NEW_DIARY_CHECK_INS = 14;

/** A's days, moved onto the days on which B is looked for. */
const triggerOf = (kind, a) =>
	kind === 'follows' ? { present: daysAfter(a.present), known: daysAfter(a.known) } : a;

/** A flag that is there every day has no lift to measure, so a new diary takes a well-known link on trust. */
const skipsLift = (kind, a, b, checkInCount) =>
	checkInCount < NEW_DIARY_CHECK_INS &&
	a.days === checkInCount &&
	b.days < b.knownDays &&
	isWellKnown(kind, a.id, b.id);

/** Adds the pairs from one A that pass the thresholds. `outcomes` has the most frequent first. */
function collectPairs(pairs, kind, a, outcomes, checkInCount) {
	const { present } = triggerOf(kind, a);
	for (let index = 0; index < outcomes.length; index++) {
		const b = outcomes[index];
		const total = countBoth(present, b.known);
		if (total < SHOWN.total || a.thing === b.thing) continue;
		const support = countBoth(present, b.present);
		if (support < supportNeeded(total)) continue;
		const hasLift = 10 * support * b.knownDays >= SHOWN.liftTenths * total * b.days;
		if (!hasLift && !skipsLift(kind, a, b, checkInCount)) continue;
		pairs.push({ kind, a, b, support, total, score: (support * support * b.knownDays) / (total * b.days) });
	}
}

const keyOf = ({ kind, a, b }) => `${kind}:${a.id}:${b.id}`;

/** By lift × support. Ties go to a pair that starts from a flag, then to the larger share. */
const byRank = (x, y) =>
	y.score - x.score || isFelt(x.a.id) - isFelt(y.a.id) || x.total - y.total || (keyOf(x) < keyOf(y) ? -1 : 1);

const areMirrored = (x, y) => x.kind === 'co_occur' && y.kind === 'co_occur' && x.a === y.b && x.b === y.a;

function bestOf(pairs) {
	const best = [];
	for (const pair of pairs.sort(byRank)) {
		if (!best.some((other) => areMirrored(pair, other))) best.push(pair);
		if (best.length === SHOWN.perWindow) break;
	}
	return best;
}

function patternOf(pair, window, sizes) {
	const { kind, a, b, support, total } = pair;
	const trigger = triggerOf(kind, a);
	const otherDays = without(trigger.known, trigger.present);
	const comparison = { support: countBoth(otherDays, b.present), total: countBoth(otherDays, b.known) };
	return {
		id: `${window}:${keyOf(pair)}`,
		window,
		kind,
		aId: a.id,
		bId: b.id,
		support,
		total,
		lift: (support * b.knownDays) / (total * b.days),
		comparison: comparison.total > 0 ? comparison : null,
		strength: strengthOf(pair, strataOf(trigger, b), sizes),
		sentence: sentenceFor(kind, a, b),
	};
}

/**
 * The patterns of the 7, 30 or 90 days that end on `today`, best first. None until the window has enough check-ins.
 * `comparison` is B's `{ support, total }` on the days without A, or null when there were no such days.
 * @param {{ checkIns: object[], episodes: object[], symptomDefs: object[], today: string }} diary
 */
export function findPatterns(diary, window) {
	if (!WINDOWS.includes(window)) throw new RangeError(`The window must be one of: ${WINDOWS.join(', ')}.`);
	if (!isDate(diary.today)) throw new RangeError('Today must be a real date, written YYYY-MM-DD.');
	const { items, checkInCount } = itemsIn(diary, window);
	if (checkInCount < CHECK_INS_NEEDED[window]) return [];

	const triggers = items.filter(({ days }) => days >= SHOWN.total);
	const outcomes = items.filter(({ days }) => days >= supportNeeded(SHOWN.total));
	const pairs = [];
	for (const a of triggers) {
		collectPairs(pairs, 'co_occur', a, outcomes, checkInCount);
		collectPairs(pairs, 'follows', a, outcomes, checkInCount);
	}
	const sizes = familySizes(
		triggers.map(({ id }) => id),
		outcomes.map(({ id }) => id),
	);
	return bestOf(pairs).map((pair) => patternOf(pair, window, sizes));
}
