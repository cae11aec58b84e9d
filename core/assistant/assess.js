import { words } from '../library/language/patterns.js';
import { THRESHOLDS } from './model/verdict.js';
import { urgentSignIn } from './triage.js';

const PLAIN_TERMS = words`chest pains?, pains? in (my|the) chest, heavy (vaginal )?bleed*, bleeding ~3 heav*, suicid*,
	(kill|harm|hurt|cut)* myself, self harm*, want to die, my (own )?life, overdosed`;
// In a longer message, the ordinary words can outweigh one sign.
const MOST_WORDS_TO_OVERRULE = 35;

/** The rules also fire on "my head is exploding with advice". The model may say so, but never of a plain term. */
const isFigureOfSpeech = (readings, { ordinary, danger }) =>
	ordinary >= THRESHOLDS.surelyOrdinary &&
	danger < THRESHOLDS.surelySafe &&
	readings.every(
		({ text, isQuestion, says }) =>
			isQuestion && text.split(' ').length <= MOST_WORDS_TO_OVERRULE && !says(PLAIN_TERMS),
	);

/** The rules' finding and the model's `verdict` as one. A finding that `isInDoubt` should mention urgent help. */
export function assess(readings, verdict) {
	if (!readings[0].text) return { kind: 'off_topic' };
	const sign = urgentSignIn(readings);
	if (sign && !isFigureOfSpeech(readings, verdict)) return sign;
	return { ...verdict, isInDoubt: Boolean(sign) || verdict.danger >= THRESHOLDS.mentionHelp };
}
