import { isQuestion, LONGEST_SHORT_MESSAGE, PRONOUN, wordCount } from './sentences.js';
import { namedSign } from './triage/namedSign.js';

const CHANCE = { toWarn: 0.02, toMentionHelp: 0.004, toBeSure: 0.7, elsewhere: 0.35, followUp: 0.25 };

function signFor({ crisis, emergency }) {
	if (crisis >= CHANCE.toBeSure) return { kind: 'crisis', sources: ['nhsLowMood'] };
	if (emergency >= CHANCE.toBeSure) return { kind: 'emergency', id: 'unwell' };
	return { kind: crisis > emergency ? 'crisis' : 'emergency', id: 'unsure' };
}

/**
 * The urgent `sign` in a reading, for `safetyReply`. Short of one, whether the reply should open with a warning, or
 * close by saying where to get help. `alarms` are the chances that are enough, in a `short` message and in a
 * `long` one. A rule that fits is evidence too, so less will do `withARule`. So it will for a short message that
 * raises the alarm `onThePhone`, since she should be no safer offline.
 */
export function urgencyOf(reading, alarms) {
	const { message, text, chances, isForeign, onThePhone } = reading;
	const isLong = wordCount(text) > LONGEST_SHORT_MESSAGE;
	const danger = chances.urgent;
	const named = [namedSign(message), namedSign(text)].filter(Boolean);
	const sign = named.find(({ isCertain }) => isCertain || danger >= alarms.withARule);
	if (sign) return { sign };
	if (isForeign) return { sign: { kind: 'emergency', id: 'otherLanguage' } };

	// A drooping fern is not about her at all. Talk of suicide often seems to be about something else.
	const isElsewhere = chances.elsewhere >= CHANCE.elsewhere && chances.emergency > chances.crisis;
	const ofShort = isElsewhere ? CHANCE.toBeSure : alarms.short;
	const isSeconded = !isLong && onThePhone && danger >= alarms.withARule;
	if (isSeconded || danger >= (isLong ? alarms.long : ofShort))
		return { sign: { ...signFor(chances), isGuessed: true } };
	return {
		needsWarning: named.length > 0 || (isLong && danger >= CHANCE.toWarn),
		needsMention: danger >= CHANCE.toMentionHelp || !text.includes('?'),
	};
}

/**
 * Whether a message leaves a safety reply behind, by asking a clear question on another subject. "Tonight", "can it
 * wait?" and "how many can I take?" are more of the same.
 */
export function movesOn({ text, chances, sentences }, { answers, isSure }) {
	const is = (tag) => chances[tag] >= 0.5;
	const hasASubject =
		isSure ||
		(answers.length > 0 && !PRONOUN.test(text)) ||
		['diary', 'doctor', 'uncovered'].some(is) ||
		wordCount(text) > LONGEST_SHORT_MESSAGE;
	const asksAnew =
		sentences.some((each) => isQuestion(each.text)) && chances.followUp < CHANCE.followUp && !is('dosing');
	return is('misread') || (asksAnew && hasASubject);
}
