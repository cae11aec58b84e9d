import { addDays, localDate, localTime } from '../dates.js';

export const USUAL_SLEEPING_HOURS = { from: '23:00', until: '06:00' };

export const sleepingHoursOf = ({ sleepsFrom, sleepsUntil }) => ({
	from: sleepsFrom ?? USUAL_SLEEPING_HOURS.from,
	until: sleepsUntil ?? USUAL_SLEEPING_HOURS.until,
});

/** The night that an instant falls in, named by the date on which she wakes, or null outside her sleeping hours. */
export function nightAt(instant, timeZone, { from, until }) {
	const [date, time] = [localDate(instant, timeZone), localTime(instant, timeZone)];
	if (from <= until) return time >= from && time < until ? date : null;
	if (time >= from) return addDays(date, 1);
	return time < until ? date : null;
}
