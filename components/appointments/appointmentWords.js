import { daysBetween } from '@evenkeel/core/dates';
import { clockTime } from '@/lib/format';

/** "today", "tomorrow", "in 5 days" or "in 3 weeks". */
export function timeUntil({ day }, today) {
	const days = daysBetween(today, day);
	return ['today', 'tomorrow'][days] ?? (days < 14 ? `in ${days} days` : `in ${Math.round(days / 7)} weeks`);
}

export const dayAndTime = ({ day, time }, writeDay) =>
	time ? `${writeDay(day)}, ${clockTime(time)}` : writeDay(day);
