import { addDays, localDate } from '../dates.js';
import { instantOf } from '../instantOf.js';

export const CHAT_LIMITS = { messageLength: 1000, replyLength: 1500, freeMessages: 5, plusMessages: 30 };

export const dailyAllowance = (isPlus) => (isPlus ? CHAT_LIMITS.plusMessages : CHAT_LIMITS.freeMessages);

/** A safety reply comes with her country's numbers, and is never counted. */
export const isUrgent = ({ kind }) => kind === 'emergency' || kind === 'crisis';

/** Only a reply that tells her something is counted: not thanks, nor one that has no answer or is unsure of it. */
export const costsAMessage = ({ parts = [] }) =>
	parts.some(({ as }) => ['answer', 'advice', 'decline', 'diary'].includes(as));

/** The ISO instant at which her next day begins. */
export const nextLocalMidnight = (now, timeZone) =>
	new Date(instantOf(addDays(localDate(now, timeZone), 1), '00:00', timeZone)).toISOString();
