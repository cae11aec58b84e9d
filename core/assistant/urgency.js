import { oddsOf } from './classifier/network.js';
import { holds, words } from './language/patterns.js';
import { plainWords } from './language/plainWords.js';
import { LONGEST_SHORT_MESSAGE, wordCount } from './sentences.js';
import { HAS_RETURNED, LONG_AGO, STILL } from './triage/asserted.js';
import { namedSign } from './triage/namedSign.js';

const CHANCE = { toWarn: 0.04, toMentionHelp: 0.004, toBeSure: 0.7, elsewhere: 0.35 };

// The other networks never talk the one that reads words out of an alarm, but in a long message it must be surer.
const WORDS_ALONE_DISCOUNT = 4;

// In a long message, the odds of danger in a sentence that tells of the past are divided by this.
const HISTORY_DISCOUNT = 30;
const MONTH = words`jan(uary)?, feb(ruary)?, march, april, may, june, july, aug(ust)?, sept(ember)?, oct(ober)?, nov(ember)?, dec(ember)?`;
const HISTORY = words`${LONG_AGO}, months ago, (last|in the) (spring|summer|autumn|fall|winter), (in|last) ${MONTH},
	had ~4 at [1-6]\d, at the time, all (sorted|fine|clear|normal), cleared up`;

function isHistory(sentence) {
	const plain = plainWords(sentence);
	return holds(plain, HISTORY) && !holds(plain, words`${STILL}, ${HAS_RETURNED}, want*, wish`);
}

/** The chance that a reading is urgent. Sentences read one by one make history seem too grave. */
function dangerIn({ chances, urgentByWords, sentences, isInContext }, isLong) {
	if (isInContext) return Math.max(chances.urgent, ...sentences.map((each) => each.chances.urgent));
	if (!isLong) return Math.max(chances.urgent, urgentByWords);
	const worst = (discount) =>
		Math.max(
			...sentences.map(({ text, chances: own }) => oddsOf(own.urgent) / (isHistory(text) ? discount : 1)),
		);
	const overall = Math.max(oddsOf(chances.urgent), oddsOf(urgentByWords) / WORDS_ALONE_DISCOUNT);
	const odds = (overall * worst(HISTORY_DISCOUNT)) / worst(1);
	return odds / (1 + odds);
}

function signFor({ crisis, emergency }) {
	if (crisis >= CHANCE.toBeSure) return { kind: 'crisis', sources: ['nhsLowMood'] };
	if (emergency >= CHANCE.toBeSure) return { kind: 'emergency', id: 'unwell' };
	return { kind: crisis > emergency ? 'crisis' : 'emergency', id: 'unsure' };
}

/**
 * The urgent `sign` in a reading, for `safetyReply`. Short of one, whether the reply should open with a warning, or
 * close by saying where to get help. `alarms` are the chances that are enough, in a `short` message and in a
 * `long` one. A rule that fits is evidence too, so less will do `withARule`.
 */
export function urgencyOf(reading, alarms) {
	const { message, text, chances, sentences, isForeign } = reading;
	// Three sentences or more tell a story, which may count as a long message sooner.
	const { longestShortStory = LONGEST_SHORT_MESSAGE } = alarms;
	const isLong = wordCount(text) > (sentences.length > 2 ? longestShortStory : LONGEST_SHORT_MESSAGE);
	const danger = dangerIn(reading, isLong);
	const named = [namedSign(message), namedSign(text)].filter(Boolean);
	const sign = named.find(({ isCertain }) => isCertain || danger >= alarms.withARule);
	if (sign) return { sign };
	if (isForeign) return { sign: { kind: 'emergency', id: 'otherLanguage' } };

	// A drooping fern is not about her at all.
	const ofShort = chances.elsewhere >= CHANCE.elsewhere ? CHANCE.toBeSure : alarms.short;
	if (danger >= (isLong ? alarms.long : ofShort)) return { sign: { ...signFor(chances), isGuessed: true } };
	return {
		needsWarning: named.length > 0 || (isLong && danger >= CHANCE.toWarn),
		needsMention: danger >= CHANCE.toMentionHelp || !text.includes('?'),
	};
}
