import { addDays } from '../dates.js';
import { instantOf } from '../instantOf.js';

// Each day has its own notification, so that one day can be skipped.
export const DAYS_PLANNED = 60;

/**
 * The check-in reminder or the heads-up: one a day at most, at her reminder time.
 * `headsUpOn` is the date that a heads-up is about. It takes the first reminder time up to that date.
 * A day or a heads-up that is among those `sent` gets no second one when she changes the time or travels.
 */
export function dailyReminders(
	{ reminderTime, checkedInOn, headsUpOn, sent },
	{ today, timeZone, earliest },
) {
	const upcoming = [];
	if (!reminderTime) return upcoming;

	let owesHeadsUp = Boolean(headsUpOn) && !sent.some(({ about }) => about === headsUpOn);
	for (let day = 0; day < DAYS_PLANNED; day += 1) {
		const date = addDays(today, day);
		const at = instantOf(date, reminderTime, timeZone);
		if (at < earliest || sent.some((notification) => notification.date === date)) continue;

		if (owesHeadsUp && date <= headsUpOn) {
			upcoming.push({ date, at, kind: 'heads_up', about: headsUpOn });
			owesHeadsUp = false;
		} else if (date !== checkedInOn) {
			upcoming.push({ date, at, kind: 'reminder' });
		}
	}
	return upcoming;
}
