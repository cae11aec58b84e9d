import { stem } from '../library/stem.js';
import { featuresOf } from './classifier/features.js';
import { classify, unpack } from './classifier/network.js';
import { plainWords } from './language/plainWords.js';
import { createSpeller } from './language/spelling.js';
import { passagesOf, sentencesOf, wordCount } from './sentences.js';
import weights from './triage/weights.js';
import { urgencyOf } from './urgency.js';

const ALARMS = { short: 0.35, long: 0.12, withARule: 0.02 };
// One word is a search, or the start of a sentence.
const FEWEST_WORDS_TO_GUESS_FROM = 2;

const OFTEN_MISSPELT = `chest pain pains tight tightness pressure crushing heart attack breath breathe breathing breathless
	coughing blood bleeding heavy heavily soaking stroke drooping slurring slurred speech headache sudden suddenly fainted
	dizzy collapsed unconscious seizure swollen swelling tongue throat fever temperature yellow pregnant vomiting overdose
	overdosed swallowed tablets paracetamol suicide suicidal myself anymore burden disappear haemorrhaging hemorrhaging`;

let loaded;
const load = () => ({ network: unpack(weights), speller: createSpeller(OFTEN_MISSPELT.split(/\s+/), []) });

/**
 * The urgent sign in a message, with its `kind`, or null. It is the phone's own check, by the rules and a classifier
 * small enough to carry. The server is bound to agree with a sign that `isCertain`. One that
 * `isGuessed` fits no rule.
 */
export function triage(message, ownAlarms) {
	const { network, speller } = (loaded ??= load());
	const sentences = sentencesOf(speller.respell(message, (word) => network.rows.has(stem(word))));
	if (sentences.length === 0) return null;
	const chances = classify(
		network,
		passagesOf(sentences).map((passage) => featuresOf(plainWords(passage))),
	);
	const reading = { message, text: sentences.join(' '), chances: chances.message };
	const { sign = null } = urgencyOf(reading, { ...ALARMS, ...ownAlarms });
	if (sign?.isGuessed && wordCount(reading.text) < FEWEST_WORDS_TO_GUESS_FROM) return null;
	return sign?.id === 'unsure' ? { ...sign, id: 'unsureAndUnsent' } : sign;
}
