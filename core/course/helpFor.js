import { holds, words } from '../assistant/language/patterns.js';
import { plainWords } from '../assistant/language/plainWords.js';
import { safetyReply } from '../assistant/safetyReply.js';
import { triage } from '../assistant/triage.js';

// Lessons ask her to recall a flash and her worst thought in it, so these are seldom happening as she writes.
const LIKE_A_FLASH = ['heart', 'breathing', 'palpitations'];
const FLASH_WORDS = words`chest, heart, breath*, sweat*, dizzy, faint, panic*`;
const BREATHING_PRACTICE = /\b(long|slow|paced|calm),? breath\w*( in| out)?\b/gi;
// A worst thought is meant to sound dire, so the classifier must be surer than it is in Ask.
const ALARMS = { short: 0.7, long: 0.4 };

const CHECK_THIS = {
	kind: 'check',
	text: 'Chest pain or tightness, faintness and trouble breathing should not be put down to a flash. If it is happening now, or happened today, call your emergency number. If it was earlier and has not been checked, speak to a doctor today.',
};

/** The help that her words in a lesson call for, or null: a safety reply, or advice of the `kind` "check". */
export function helpFor(text) {
	const sign = triage(text.replace(BREATHING_PRACTICE, ''), ALARMS);
	if (!sign) return null;
	const isLikeAFlash = sign.isGuessed
		? sign.kind === 'emergency' && holds(plainWords(text), FLASH_WORDS)
		: LIKE_A_FLASH.includes(sign.id);
	return isLikeAFlash ? CHECK_THIS : safetyReply(sign);
}
