// How often the grade and the before-and-since comparison are right, for their tests and their benchmark.
import { simulatedDiary } from '../../../dev/simulated-diary.js';
import { addDays } from '../../dates.js';
import { compareAround, turnsOf } from '../../treatments/compare.js';
import { findPatterns } from '../findPatterns.js';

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

/** How often a treatment that does nothing, begun halfway through the diary, is said to go with a change. */
export const shareFalselyChanged = (count, options) =>
	shareOf(count, options, (diary) => {
		const [turn] = turnsOf({ startDate: addDays(diary.today, 1 - options.days / 2) }, diary.today);
		return ['easier', 'harder', 'mixed'].includes(compareAround(diary, turn).verdict);
	});
