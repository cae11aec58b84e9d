import { DAY_MS, localDate, localTime } from './dates.js';

const asIfUtc = (date, time) => Date.parse(`${date}T${time}:00Z`);

const offsetAt = (instant, timeZone) =>
	asIfUtc(localDate(instant, timeZone), localTime(instant, timeZone)) - instant;

/**
 * The instant, in milliseconds, at which a zone's clocks show a date and an HH:mm.
 * A time that comes twice is taken the first time. One that the clocks skip moves forward with them.
 */
export function instantOf(date, time, timeZone) {
	const shown = asIfUtc(date, time);
	const before = offsetAt(shown - DAY_MS, timeZone);
	const after = offsetAt(shown + DAY_MS, timeZone);
	const holds = (offset) => offsetAt(shown - offset, timeZone) === offset;
	return shown - (before === after || holds(before) || !holds(after) ? before : after);
}
