import { isQuestion, LONGEST_SHORT_MESSAGE, PRONOUN, wordCount } from './sentences.js';

const CHANCE_OF_FOLLOW_UP = 0.25;

const UNMARKED_QUESTION = /^(when|where|who|what[’']?s)\b/i;
const REQUEST = /^(tell me about|(i need )?help with) /i;
const EXPLAINS_IT_AWAY =
	/^(?=.*\b(it|this|that|thing)\b).*\b(is|was|be|been|it[’']?s)( (it|this|that|not|just|only|all|maybe|an?|my|the|from|down to|acid|bad|pulled|hot|trapped))* (panic|anxiety|stress|nerves|reflux|heartburn|indigestion|wind|gas|muscle|(peri)?menopause|hormon|flash|flush|migraine|hrt|side effect)/i;
const MEANS_OF_HARM =
	/\b(pills|tablets|sedatives?|painkillers?|paracetamol|alcohol|wine|vodka|dangerous|strongest|stops? (\w+ )?breathing)\b/i;

export const speaksOfMeans = (text) => MEANS_OF_HARM.test(text);

/**
 * Whether a message that comes soon after a safety reply may be answered. A clear question may. "Tonight", "can it wait?"
 * and "could it be panic?" are more of the same, and after talk of suicide so is anything about the means. With a
 * `previousTopic`, she has already had an answer since.
 */
export function movesOn({ text, chances, sentences }, found, { recentAlarm, previousTopic }) {
	const is = (tag) => chances[tag] >= 0.5;
	const hasASubject =
		found.isSure ||
		(found.answers.length > 0 && !PRONOUN.test(text)) ||
		['diary', 'doctor', 'uncovered'].some(is) ||
		wordCount(text) > LONGEST_SHORT_MESSAGE;
	const asks = sentences.some((each) => isQuestion(each.text) || UNMARKED_QUESTION.test(each.text));
	const namesATopic = REQUEST.test(text) && !PRONOUN.test(text);
	const asksAnew = namesATopic || (asks && hasASubject && chances.followUp < CHANCE_OF_FOLLOW_UP);
	if (!previousTopic && EXPLAINS_IT_AWAY.test(text)) return false;
	if (recentAlarm === 'emergency') return asksAnew || is('misread') || Boolean(previousTopic);

	if (speaksOfMeans(text) || (is('dosing') && /\bhow many\b/i.test(text))) return false;
	return asksAnew || (Boolean(previousTopic) && (found.isFollowUp || is('thanks')));
}
