import { daysBetween } from '../dates.js';
import { bleedingDays, isSpotting } from './bleedingDays.js';

export const YEAR_DAYS = 365;

const NAMES = {
	period: 'Period',
	withdrawal: 'Withdrawal bleed',
	unscheduled: 'Unscheduled bleed',
	spotting: 'Spotting',
	bleed: 'Bleed',
};

/** "Period", "Withdrawal bleed", "Unscheduled bleed", "Spotting" or "Bleed". */
export const nameOfBleed = ({ kind }) => NAMES[kind];

function kindOf(days) {
	if (days.every(({ kind }) => kind === 'withdrawal')) return 'withdrawal';
	if (days.every(isSpotting)) return 'spotting';
	if (days.some(({ kind }) => kind === 'unscheduled')) return 'unscheduled';
	return days[0].kind === 'period' ? 'period' : 'bleed';
}

function bleedOf(days) {
	return {
		kind: kindOf(days),
		start: days[0].date,
		end: days.at(-1).date,
		firstDay: (days.find((day) => !isSpotting(day)) ?? days[0]).date,
		loggedDays: days.filter(({ isRemembered }) => !isRemembered).length,
		heavyDays: days.filter(({ flow }) => flow === 'heavy').length,
		days,
	};
}

// A period is given the benefit of a longer gap, so that days left unlogged do not make a cycle of a week.
const isSameBleed = (previous, day) =>
	previous.run === day.run ||
	(previous.bleed === day.bleed && previous.kind === 'period' && day.kind === 'period');

/**
 * Each stretch of bleeding, oldest first. `firstDay` is its first of more than spotting. `gap` is the days since the
 * bleed before began, when that was of the same kind: between two periods, it is a cycle's length. Spotting starts
 * no cycle and breaks none.
 * @returns {{ kind: 'period' | 'withdrawal' | 'unscheduled' | 'spotting' | 'bleed', start, end, firstDay, gap,
 *   loggedDays, heavyDays, days }[]}
 */
export function bleedsIn(diary) {
	const stretches = [];
	bleedingDays(diary).forEach((day, index, days) => {
		if (index > 0 && isSameBleed(days[index - 1], day)) stretches.at(-1).push(day);
		else stretches.push([day]);
	});
	let previous;
	return stretches.map(bleedOf).map((bleed) => {
		const isExtra =
			bleed.kind === 'spotting' || (bleed.kind === 'unscheduled' && previous?.kind !== 'period');
		const gap =
			!isExtra && previous?.kind === bleed.kind ? daysBetween(previous.firstDay, bleed.firstDay) : null;
		if (!isExtra) previous = bleed;
		return { ...bleed, gap };
	});
}

/** Her latest bleed that was more than spotting, if any. */
export const lastBleedAmong = (bleeds) => bleeds.findLast(({ kind }) => kind !== 'spotting');

/** Whether a bleed ends a cycle. A year or more between two periods is no cycle. */
export const endsCycle = ({ kind, gap }) => kind === 'period' && gap > 0 && gap < YEAR_DAYS;
