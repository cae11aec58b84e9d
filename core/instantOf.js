import { DAY_MS, offsetAt } from './dates.js';

/**
 * The instant, in milliseconds, at which a zone's clocks show a date and an HH:mm.
 * A time that comes twice is taken the first time. One that the clocks skip moves forward with them.
 * TZDate cannot do this: which of the two it takes depends on the zone of the machine that runs it.
 */
export function instantOf(date, time, timeZone) {
	const shown = Date.parse(`${date}T${time}:00Z`);
	const before = offsetAt(shown - DAY_MS, timeZone);
	const after = offsetAt(shown + DAY_MS, timeZone);
	const holds = (offset) => offsetAt(shown - offset, timeZone) === offset;
	return shown - (before === after || holds(before) || !holds(after) ? before : after);
}
