import { bestPairs, keyOf } from './bestPairs.js';
import { countBoth, daysAfter, without } from './daySets.js';
import { itemsIn } from './items.js';
import { CHECK_INS_NEEDED, checkWindow, SHOWN, supportNeeded } from './rules.js';
import { sentenceFor } from './sentences.js';
import { familySizes, strataOf, strengthOf } from './strength.js';

/** A's days, moved onto the days on which B is looked for. */
const movedFor = (kind, a) =>
	kind === 'follows' ? { present: daysAfter(a.present), known: daysAfter(a.known) } : a;

/** How often B came with or after A, and its `comparison` on the other days, which is null when there were none. */
export function countsOf({ kind, a, b }) {
	const { present, known } = movedFor(kind, a);
	const on = (days) => ({ support: countBoth(days, b.present), total: countBoth(days, b.known) });
	const comparison = on(without(known, present));
	return { ...on(present), comparison: comparison.total > 0 ? comparison : null };
}

const canLead = ({ days }) => days >= SHOWN.total;

const canFollow = ({ days }) => days >= supportNeeded(SHOWN.total);

/**
 * The pairs that pass the thresholds in a result of `itemsIn`, best first. None until it has enough check-ins.
 * `from` and `to` narrow the items, and `kinds` and `most` go to `bestPairs`.
 */
export function pairsAmong(
	{ window, items, checkedIn, checkInCount },
	{ from = items, to = items, ...choices } = {},
) {
	if (checkInCount < CHECK_INS_NEEDED[window]) return [];
	return bestPairs(from.filter(canLead), to.filter(canFollow), { checkedIn, ...choices });
}

const familySizesOf = (items) => familySizes(items.filter(canLead), items.filter(canFollow));

/** One of `pairsAmong` as a pattern, with its grade and its sentence. */
export function patternOf(pair, { window, items }, sizes = familySizesOf(items)) {
	const { kind, a, b, support, total } = pair;
	return {
		id: `${window}:${keyOf(pair)}`,
		window,
		kind,
		aId: a.id,
		bId: b.id,
		...countsOf(pair),
		lift: (support * b.knownDays) / (total * b.days),
		strength: strengthOf({ window, kind, a, b }, strataOf(movedFor(kind, a), b), sizes),
		sentence: sentenceFor(kind, a, b),
	};
}

export function patternsAmong(period) {
	const sizes = familySizesOf(period.items);
	return pairsAmong(period).map((pair) => patternOf(pair, period, sizes));
}

/**
 * The patterns of the 7, 30 or 90 days that end on `today`, best first. None until the window has enough check-ins.
 * `comparison` is B's `{ support, total }` on the days without A, or null when there were no such days.
 * @param {{ checkIns?: object[], episodes?: object[], symptomDefs?: object[], triggerDefs?: object[], today: string }} diary
 */
export function findPatterns(diary, window) {
	checkWindow(window, diary.today);
	return patternsAmong(itemsIn(diary, window));
}
