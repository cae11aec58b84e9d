import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';

/** Why she cannot start a check-in for a date, or null when she can. Logged days can always be edited. */
export function entryRefusal(date, today) {
	const age = daysBetween(date, today);
	if (age < 0) return 'This day has not come yet.';
	if (age > LIMITS.backfillDays) return `Check-ins can be added for up to ${LIMITS.backfillDays} days back.`;
	return null;
}

export function blankCheckIn(date) {
	return {
		id: date,
		date,
		sleepQuality: null,
		sleepHours: null,
		sleepSource: 'manual',
		mood: null,
		moodTags: [],
		symptoms: [],
		period: false,
		lateEvening: false,
		alcohol: false,
		caffeine: false,
		exercise: false,
		note: null,
	};
}

/** Whether a check-in says how her day was. An imported one may hold only bleeding, or hours of sleep. */
export const speaksForDay = (checkIn) =>
	Boolean(checkIn && (checkIn.sleepQuality || checkIn.mood || checkIn.tracked?.length !== 0));

/** What "Same as yesterday" copies. Bleeding, flags, hours and the note belong to their own day. */
export function repeatableParts({ sleepQuality, mood, symptoms }, offeredIds) {
	return { sleepQuality, mood, symptoms: symptoms.filter(({ symptomId }) => offeredIds.includes(symptomId)) };
}

/**
 * The symptoms that a saved check-in answers for. An edit keeps the day's own list,
 * so a symptom that she began tracking later does not become a "no" on an old day.
 */
export function trackedOnSave({ symptoms }, saved, offeredIds) {
	const asked = saved ? saved.tracked : offeredIds;
	return asked && [...new Set([...asked, ...symptoms.map(({ symptomId }) => symptomId)])];
}
