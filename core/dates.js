// A date is a YYYY-MM-DD string in her local time. Sums on it run in UTC, where no day is short or long.
export const DAY_MS = 86_400_000;

const formatters = new Map();

function wallClock(instant, timeZone) {
	if (!formatters.has(timeZone)) {
		const fields = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
		formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { ...fields, hourCycle: 'h23', timeZone }));
	}
	const parts = formatters.get(timeZone).formatToParts(new Date(instant));
	return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** The YYYY-MM-DD on which an instant falls in an IANA time zone. */
export function localDate(instant, timeZone) {
	const { year, month, day } = wallClock(instant, timeZone);
	return `${year}-${month}-${day}`;
}

/** The HH:mm of an instant in an IANA time zone. */
export function localTime(instant, timeZone) {
	const { hour, minute } = wallClock(instant, timeZone);
	return `${hour}:${minute}`;
}

export function isTimeZone(name) {
	try {
		return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
	} catch {
		return false;
	}
}

/** Whole days from 1970-01-01 to a date. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;

export const dateOfDay = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);

/** Positive when `to` is the later date. */
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** The inclusive range of `days` dates that ends on `to`. */
export const rangeEnding = (to, days) => ({ from: addDays(to, 1 - days), to });

/** The YYYY-MM of a date. */
export const monthOf = (date) => date.slice(0, 7);

const monthAfter = (month) => monthOf(addDays(`${month}-01`, 31));

/** The first and last date of a YYYY-MM. */
export const rangeOfMonth = (month) => ({ from: `${month}-01`, to: addDays(`${monthAfter(month)}-01`, -1) });

/** The same day some months on, or the last day of a month that is too short for it. */
export function addMonths(date, months) {
	const [year, month, day] = date.split('-').map(Number);
	const [same, last] = [Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)];
	return dateOfDay(Math.min(same, last) / DAY_MS);
}

/** Every YYYY-MM that a range touches, oldest first. */
export function monthsIn({ from, to }) {
	const months = [];
	for (let month = monthOf(from); month <= monthOf(to); month = monthAfter(month)) months.push(month);
	return months;
}

/** Whether text is a real date, written YYYY-MM-DD. */
export const isDate = (text) =>
	/^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(dayNumber(text)) && addDays(text, 0) === text;
