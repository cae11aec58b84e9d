// How often the grade and the before-and-since comparison are right, for their tests and their benchmark.
import { seededRandom } from '../../../dev/random.js';
import { simulatedDiary } from '../../../dev/simulated-diary.js';
import { withInventedHabits } from '../../../dev/simulated-life.js';
import { findCyclePatterns } from '../../cycles/findCyclePatterns.js';
import { addDays } from '../../dates.js';
import { compareAround } from '../../treatments/compare.js';
import { turnsOf } from '../../treatments/turns.js';
import { amountsAmong } from '../amounts/findAmountPatterns.js';
import { findingOf } from '../findings.js';
import { findPatterns, patternsAmong } from '../findPatterns.js';
import { itemsIn } from '../items.js';
import { steadyFindings } from '../steadyFindings.js';

/** The share of `count` seeded diaries for which `holds(diary)`. */
function shareOf(count, options, holds) {
	let hits = 0;
	for (let seed = 1; seed <= count; seed++) if (holds(simulatedDiary(seed, options))) hits += 1;
	return hits / count;
}

export const shareWithAnyPattern = (count, options) =>
	shareOf(count, options, (diary) => findPatterns(diary, options.days).length > 0);

/** With a `link`, how often that link is steady. Without one, how often anything is. */
export function shareSteady(count, options) {
	const { link, days } = options;
	const counts = ({ strength, kind, aId, bId }) =>
		strength === 'steady' && (!link || (kind === 'follows' && aId === link.aId && bId === link.bId));
	return shareOf(count, options, (diary) => findPatterns(diary, days).some(counts));
}

/** Which kinds of steady link a window holds to a flag, trigger or period. What she felt may be linked within itself. */
export function steadyKindsIn(diary, window) {
	const period = itemsIn(diary, window);
	const withFlags = patternsAmong(period).filter((found) => findingOf(found, period).topic !== 'feelings');
	const [pattern, amount, cycle] = [withFlags, amountsAmong(period), findCyclePatterns(diary)].map((found) =>
		found.some(({ strength }) => strength === 'steady'),
	);
	return { pattern, amount, cycle, any: pattern || amount || cycle };
}

/** How often half a year with seven triggers and periods, and no link at all, has a steady finding of any kind. */
export function shareWithAnyFinding(count, { days, ...options }) {
	const random = seededRandom(count);
	return shareOf(count, { ...options, days: 180 }, (diary) => {
		return (
			steadyFindings(withInventedHabits(random, diary, { habits: true, periods: true }), [days]).length > 0
		);
	});
}

export const isCalledChanged = ({ verdict }) => ['easier', 'harder', 'mixed'].includes(verdict);

/** How often a treatment that does nothing, begun halfway through the diary, is said to go with a change. */
export const shareFalselyChanged = (count, options) =>
	shareOf(count, options, (diary) => {
		const [turn] = turnsOf({ startDate: addDays(diary.today, 1 - options.days / 2) }, diary.today);
		return isCalledChanged(compareAround(diary, turn));
	});
