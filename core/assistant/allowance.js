import { DAY_MS, localDate } from '../dates.js';

export const CHAT_LIMITS = { messageLength: 1000, replyLength: 1500, freeMessages: 5, plusMessages: 30 };

const MINUTE_MS = 60_000;

export const dailyAllowance = (isPlus) => (isPlus ? CHAT_LIMITS.plusMessages : CHAT_LIMITS.freeMessages);

/** A safety reply comes with her country's numbers, and is never counted. */
export const isUrgent = ({ kind }) => kind === 'emergency' || kind === 'crisis';

/** The ISO instant at which her next day begins. It is searched for, because a clock change can skip midnight. */
export function nextLocalMidnight(now, timeZone) {
	const today = localDate(now, timeZone);
	let before = Math.floor(now / MINUTE_MS);
	let after = before + (2 * DAY_MS) / MINUTE_MS;
	while (after - before > 1) {
		const middle = Math.floor((before + after) / 2);
		if (localDate(middle * MINUTE_MS, timeZone) > today) after = middle;
		else before = middle;
	}
	return new Date(after * MINUTE_MS).toISOString();
}
