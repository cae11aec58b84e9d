import { isDate } from '../dates.js';
import { bestPairs, keyOf } from './bestPairs.js';
import { countBoth, daysAfter, without } from './daySets.js';
import { itemsIn } from './items.js';
import { CHECK_INS_NEEDED, SHOWN, supportNeeded, WINDOWS } from './rules.js';
import { sentenceFor } from './sentences.js';
import { familySizes, strataOf, strengthOf } from './strength.js';

/** A's days, moved onto the days on which B is looked for. */
const triggerOf = (kind, a) =>
	kind === 'follows' ? { present: daysAfter(a.present), known: daysAfter(a.known) } : a;

function patternOf(pair, window, sizes) {
	const { kind, a, b, support, total } = pair;
	const trigger = triggerOf(kind, a);
	const otherDays = without(trigger.known, trigger.present);
	const comparison = { support: countBoth(otherDays, b.present), total: countBoth(otherDays, b.known) };
	const link = { window, kind, aId: a.id, bId: b.id };
	return {
		id: `${window}:${keyOf(pair)}`,
		...link,
		support,
		total,
		lift: (support * b.knownDays) / (total * b.days),
		comparison: comparison.total > 0 ? comparison : null,
		strength: strengthOf(link, strataOf(trigger, b), sizes),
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
	const sizes = familySizes(
		triggers.map(({ id }) => id),
		outcomes.map(({ id }) => id),
	);
	return bestPairs(triggers, outcomes, checkInCount).map((pair) => patternOf(pair, window, sizes));
}
