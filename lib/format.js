import { localTime } from '@evenkeel/core/dates';

// Dates and times in her locale. A YYYY-MM-DD parses as UTC midnight, so it is also written in UTC.
// Months and years are Gregorian, as the grid is, also where her locale has a calendar of its own.
// Formatters are kept, which date-fns's intlFormat does not do (docs/speed.md#dates).
const formatters = new Map();

function write(value, options) {
	const key = JSON.stringify(options);
	if (!formatters.has(key))
		formatters.set(
			key,
			new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', calendar: 'gregory', ...options }),
		);
	return formatters.get(key).format(new Date(value));
}

/** "Tuesday, November 10" */
export const longDay = (date) => write(date, { weekday: 'long', month: 'long', day: 'numeric' });

/** "Tue, Nov 10" */
export const shortDay = (date) => write(date, { weekday: 'short', month: 'short', day: 'numeric' });

/** "Nov 10" */
export const monthAndDay = (date) => write(date, { month: 'short', day: 'numeric' });

/** "Nov 10, 2026" */
export const dayWithYear = (date) => write(date, { year: 'numeric', month: 'short', day: 'numeric' });

/** 10, for the 10th. */
export const dayOfMonth = (date) => Number(date.slice(8));

/** "November 2026", from a YYYY-MM. */
export const monthTitle = (month) => write(`${month}-01`, { year: 'numeric', month: 'long' });

/** "Nov 2026" */
export const monthAndYear = (date) => write(date, { year: 'numeric', month: 'short' });

/** "Sun" for 0. The 4th of January 1970 was a Sunday. */
export const weekdayName = (weekday) => write(Date.UTC(1970, 0, 4 + weekday), { weekday: 'short' });

/** "8:00 PM", from an HH:mm. */
export const clockTime = (time) => write(`1970-01-01T${time}:00Z`, { hour: 'numeric', minute: '2-digit' });

/** "3:10 AM", from an instant. */
export const timeOfDay = (instant, timeZone) => clockTime(localTime(instant, timeZone));
