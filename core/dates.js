// A date is a YYYY-MM-DD string in her local time. Sums in days run in UTC, where no day is short or long.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

export const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

// tzOffset keeps a formatter for every name that it is given. Each zone therefore reaches it in one spelling,
// and the thousands of fixed offsets that Intl also takes, such as "+05:30", never do.
const spellings = new Map();
const FIXED_OFFSET = /^([+−-])(\d\d):?(\d\d)?$/;

/** How many milliseconds a zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant, timeZone) {
	const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(timeZone) ?? [];
	if (sign) return (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes)) * MINUTE_MS;

	const key = timeZone?.toLowerCase();
	const offset = tzOffset(spellings.get(key) ?? timeZone, new Date(instant));
	if (Number.isNaN(offset)) throw new RangeError('Unknown time zone, or not an instant.');
	if (!spellings.has(key)) spellings.set(key, timeZone);
	return offset * MINUTE_MS;
}

const wallClock = (instant, timeZone) =>
	new Date(new Date(instant).getTime() + offsetAt(instant, timeZone)).toISOString();

/** The YYYY-MM-DD on which an instant falls in an IANA time zone. */
export const localDate = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

/** The HH:mm of an instant in an IANA time zone. */
export const localTime = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export function isTimeZone(name) {
	try {
		return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
	} catch {
		return false;
	}
}

const written = (value) => value.toISOString().slice(0, 10);

// Sums in days run for every day of a diary, so they are plain arithmetic (docs/speed.md#dates).

/** Whole days from 1970-01-01 to a date. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;

export const dateOfDay = (number) => written(new Date(number * DAY_MS));

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);

/** Positive when `to` is the later date. */
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Sorts records oldest first, after any that have no date. */
export const byDate = ({ date: a = '' }, { date: b = '' }) => (a > b) - (a < b);

/** The inclusive range of `days` dates that ends on `to`. */
export const rangeEnding = (to, days) => ({ from: addDays(to, 1 - days), to });

/** The YYYY-MM of a date. */
export const monthOf = (date) => date.slice(0, 7);

// date-fns works in this device's zone, so a date goes in and comes out in it. A UTC subclass of Date would lose
// its methods wherever Date is replaced, as it is under a browser's moved clock.
const firstDayOf = (month) => new Date(`${month}-01T12:00:00`);
const dateHere = (value) => formatISO(value, { representation: 'date' });

/** The first and last date of a YYYY-MM. */
export const rangeOfMonth = (month) => ({
	from: `${month}-01`,
	to: dateHere(lastDayOfMonth(firstDayOf(month))),
});

/** The same day some months on, or the last day of a month that is too short for it. */
export function addMonths(date, months) {
	const month = monthOf(dateHere(addCalendarMonths(firstDayOf(monthOf(date)), months)));
	return [month + date.slice(7), rangeOfMonth(month).to].sort()[0];
}

/** Every YYYY-MM that a range touches, oldest first. */
export function monthsIn({ from, to }) {
	const [start, end] = [from, to].map((date) => firstDayOf(monthOf(date)));
	return end < start ? [] : eachMonthOfInterval({ start, end }).map((first) => monthOf(dateHere(first)));
}

/** Whether text is a real date, written YYYY-MM-DD. */
export const isDate = (text) =>
	/^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(dayNumber(text)) && addDays(text, 0) === text;
