import { DAY_MS, localDate } from '../dates.js';
import { counted } from '../words.js';

const HOUR_MS = DAY_MS / 24;
const UNITS = { year: 365 * DAY_MS, month: 30 * DAY_MS, day: DAY_MS, hour: HOUR_MS };

// A smaller error matters only while it changes the date.
const ALWAYS_TOLD_MS = 6 * HOUR_MS;
const NEVER_TOLD_MS = 0.9 * HOUR_MS;
const LONG_SILENCE_MS = 300 * DAY_MS;

function roughly(ms) {
	const [unit, size] = Object.entries(UNITS).find(([, each]) => ms >= 0.9 * each);
	return counted(Math.round(ms / size), unit);
}

/**
 * A sentence on how her phone's date is wrong, or null while it looks right. The last pull found the phone
 * `clockError` ahead of `serverTime`. `isUnreachable` means that the phone is online but cannot reach the server.
 */
export function describeWrongClock({ now, timeZone, serverTime, clockError, isUnreachable }) {
	if (!serverTime) return null;
	// Time only moves on, so a clock that reads earlier than at the last pull has been set since.
	const wasSetBack = now - clockError < serverTime - NEVER_TOLD_MS;
	const error = wasSetBack ? Math.min(now - serverTime, 0) : clockError;
	const size = Math.abs(error);

	if (
		size >= ALWAYS_TOLD_MS ||
		(size >= NEVER_TOLD_MS && localDate(now, timeZone) !== localDate(now - error, timeZone))
	)
		return `It is about ${roughly(size)} ${error > 0 ? 'ahead' : 'behind'}.`;

	// A date that is far ahead makes every certificate look expired, so no pull can measure it.
	const silence = now - serverTime;
	return isUnreachable && silence > LONG_SILENCE_MS
		? `It has moved on ${roughly(silence)} since the last sync.`
		: null;
}
