import { isUrgent } from './allowance.js';
import { searchFor } from './finding/search.js';
import { wordMatches } from './finding/wordMatch.js';
import { prepare, read } from './reading.js';
import { replyFrom } from './reply.js';
import { safetyReply } from './safetyReply.js';
import { triage } from './triage.js';

// Words alone tell less than the pretrained models do, so a small chance of danger raises the alarm at any length.
const ALARMS = { short: 0.15, long: 0.03, withARule: 0.01 };
const LEVELS = {
	beyondDoubt: 0.16,
	despiteDoubt: 0.1,
	sure: 0.16,
	fitting: 0.05,
	near: 0.042,
	close: 0.025,
	tie: 0.28,
};
// One shared word makes a weak match, which will not do if she may be asking about the weather or her mortgage.
const IF_ELSEWHERE = { chance: 0.05, levels: { ...LEVELS, fitting: 0.062, near: 0.05 } };

/**
 * The assistant's reply without the pretrained model. `topic` is the article that answered, to pass back as
 * `previousTopic` with a follow-up, `related` lists others worth reading, and `parts` is `text` laid out.
 * @param {string} message
 * @param {{ summary?: object, previousTopic?: string, recentAlarm?: 'emergency' | 'crisis' }} [context]
 * `summary` is from `historySummary`, and `recentAlarm` is the kind of a safety reply that she has lately had.
 * @returns {{ kind: string, text: string, sources: object[], topic?: string, related?: string[], parts?: object[] }}
 */
export function replyTo(message, context = {}) {
	const reading = read(prepare(message));
	const levels = reading.chances.elsewhere >= IF_ELSEWHERE.chance ? IF_ELSEWHERE.levels : LEVELS;
	const found = searchFor(reading, context.previousTopic).choose({ matchesOf: wordMatches, levels });
	const reply = replyFrom(reading, found, { ...context, alarms: ALARMS });
	// The phone's network errs differently, so it is a second chance to catch something urgent.
	return isUrgent(reply) ? reply : (safetyReply(triage(message)) ?? reply);
}
