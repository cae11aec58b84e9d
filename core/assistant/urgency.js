import { LONGEST_SHORT_MESSAGE, wordCount } from './sentences.js';
import { namedSign } from './triage/namedSign.js';

const CHANCE = { toWarn: 0.02, toMentionHelp: 0.004, toBeSure: 0.7, elsewhere: 0.35 };

function signFor({ crisis, emergency }) {
	if (crisis >= CHANCE.toBeSure) return { kind: 'crisis', sources: ['nhsLowMood'] };
	if (emergency >= CHANCE.toBeSure) return { kind: 'emergency', id: 'unwell' };
	return { kind: crisis > emergency ? 'crisis' : 'emergency', id: 'unsure' };
}

/**
 * The urgent `sign` in a reading, for `safetyReply`. Short of one, whether the reply should open with a warning, or
 * close by saying where to get help. `alarms` are the chances that are enough, in a `short` message and in a
 * `long` one. A rule that fits is evidence too, so less will do `withARule`. So it will for a short message that
 * the reading's `phoneCheck` finds urgent, since she should be no safer offline.
 */
export function urgencyOf(reading, alarms) {
	const { message, text, chances, isForeign, phoneCheck } = reading;
	const isLong = wordCount(text) > LONGEST_SHORT_MESSAGE;
	const danger = chances.urgent;
	const named = [namedSign(message), namedSign(text)].filter(Boolean);
	const sign = named.find(({ isCertain }) => isCertain || danger >= alarms.withARule);
	if (sign) return { sign };
	if (isForeign) return { sign: { kind: 'emergency', id: 'otherLanguage' } };

	// A drooping fern is not about her at all. Talk of suicide often seems to be about something else.
	const isElsewhere = chances.elsewhere >= CHANCE.elsewhere && chances.emergency > chances.crisis;
	const ofShort = isElsewhere ? CHANCE.toBeSure : alarms.short;
	const isSeconded = !isLong && danger >= alarms.withARule && phoneCheck?.(message);
	if (isSeconded || danger >= (isLong ? alarms.long : ofShort))
		return { sign: { ...signFor(chances), isGuessed: true } };
	return {
		needsWarning: named.length > 0 || (isLong && danger >= CHANCE.toWarn),
		needsMention: danger >= CHANCE.toMentionHelp || !text.includes('?'),
	};
}
