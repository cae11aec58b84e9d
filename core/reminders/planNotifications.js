import { addDays, localDate } from '../dates.js';
import { instantOf } from '../instantOf.js';

// Each day has its own notification, so that one day can be skipped. iOS keeps at most 64.
export const DAYS_PLANNED = 60;

// iOS refuses a time that has passed by the moment it is scheduled.
const LEAD_MS = 2000;

/** Anyone can read a lock screen, so these say nothing about her health. */
export const NOTIFICATION_TEXTS = {
	reminder: 'Your check-in is ready when you are.',
	heads_up: 'There is a heads-up for you on Today.',
};

/**
 * Her notifications, each `{ date, at, kind }`: one a day at most, at her reminder time.
 * `headsUpOn` is the date that a heads-up is about. It takes the first reminder time up to that date.
 * `earlier` is everything that the last plan returned. Through it, a day or a heads-up that has had its
 * notification gets no second one when she changes the time or travels.
 * @returns {{ sent: object[], upcoming: object[] }}
 */
export function planNotifications({ now, timeZone, reminderTime, checkedInOn, headsUpOn, earlier = [] }) {
	const today = localDate(now, timeZone);
	const sent = earlier.filter(({ date, at }) => at <= now && date >= addDays(today, -1));
	const upcoming = [];
	if (!reminderTime) return { sent, upcoming };

	let owesHeadsUp = Boolean(headsUpOn) && !sent.some(({ about }) => about === headsUpOn);
	for (let day = 0; day < DAYS_PLANNED; day += 1) {
		const date = addDays(today, day);
		const at = instantOf(date, reminderTime, timeZone);
		if (at < now + LEAD_MS || sent.some((notification) => notification.date === date)) continue;

		if (owesHeadsUp && date <= headsUpOn) {
			upcoming.push({ date, at, kind: 'heads_up', about: headsUpOn });
			owesHeadsUp = false;
		} else if (date !== checkedInOn) {
			upcoming.push({ date, at, kind: 'reminder' });
		}
	}
	return { sent, upcoming };
}
