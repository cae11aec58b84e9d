import fnv1a from '@sindresorhus/fnv1a';
import { addDays } from '../dates.js';
import { capitalised, counted } from '../words.js';
import { hasDay } from './daySets.js';
import { itemsIn } from './items.js';
import { occasionOf } from './phrases.js';

/**
 * The days that a pattern counted, newest first: those on which it was `seen`, and those on which it was `missed`.
 * Each group is `{ title, days }`, and a day is A's `date` with B's `outcomeDate`.
 * `otherwise` spells out its comparison.
 */
export function daysBehind(diary, { window, kind, aId, bId, comparison }) {
	const { items } = itemsIn(diary, window);
	const [a, b] = [aId, bId].map((id) => items.find((item) => item.id === id));
	const lag = kind === 'follows' ? 1 : 0;
	const [first, second] = [capitalised(occasionOf(a)), occasionOf(b)];
	const seen = { title: lag ? `${first}, then ${second}` : `${first} with ${second}`, days: [] };
	const missed = { title: `${first} without ${second}${lag ? ' after' : ''}`, days: [] };

	for (let day = window - 1; day >= lag; day--) {
		if (!hasDay(a.present, day - lag) || !hasDay(b.known, day)) continue;
		const outcomeDate = addDays(diary.today, day + 1 - window);
		(hasDay(b.present, day) ? seen : missed).days.push({ date: addDays(outcomeDate, -lag), outcomeDate });
	}
	const otherwise =
		comparison &&
		`${lag ? 'After' : 'On'} days without ${occasionOf(a)}, you logged ${second} ${comparison.support} of ${counted(comparison.total, 'time')}.`;
	return { seen, missed, otherwise };
}

/** Names a pattern in an address, where her symptoms should not be spelled out. */
export const referenceTo = ({ id }) => fnv1a(id, { size: 64 }).toString(36);
