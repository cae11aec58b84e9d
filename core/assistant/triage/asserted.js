import { holds, strike, words } from '../language/patterns.js';

const IDIOM = words`(nearly|almost|about) (had a (heart attack|stroke|seizure)|died|fainted (at the (price|bill)|when i (saw|told))),
	rather die than, (is|was) the worst headache(?! (of|i have)), worth living without, (scared|afraid|risk|terrified) of having,
	(wanted to|could|would) die (of|from|with|for), (embarrass*|mortif*) ~6 die, die ~6 (embarrass*|mortif*),
	kill* myself (at|in|with|on) (the )?(gym|treadmill|cardio|exercise|work*|diet*),
	killing myself (trying|laughing|to|working|dieting), without (hurting|injuring|killing) myself,
	(career|social|sleep|died by) suicide, suicide prevention, (volunteer*|work*) ~2 suicide \w+, off my chest,
	chest (of drawers|freezer|press), (bras?|tops?|blouses?|clothes) (is|are) ~2 tight ~2 chest, blood pressure, (gums?|nose) ~2 bleed*,
	(collaps*|pass* out) (on|onto|into|in) (the |my )?(sofa|couch|bed|settee)`;

const NAMED_SIGN = words`chest (pains?|tightness|pressure|discomfort|symptoms),
	(pains?|tightness|pressure)( in (my|the) chest)?, short(ness)? of breath, out of breath, breathless*,
	(trouble|difficulty|problems?) (breathing|speaking), breathing (problems?|trouble|issues?), dizz*, faint*,
	light ?headed*, (passed|passing|pass|blacked|blacking) out, palpitations, fevers?, temperature, chills,
	swelling, swollen, redness, red, yellow*( eyes| skin)?, jaundice*, confus*, slur*, droop*, vomiting, cough*,
	hopeless, numb*, weak*, (leg|calf) (pain|swelling), seizures?, lumps?, discharge, (blood )?clots?,
	bleed*( heavily)?, spotting, blood, heavy( bleeding| periods?)?, flooding, soaking, headaches?, pregnant,
	nausea, back pain, suicid*( thoughts| ideation| feelings)?, depressed, self harm*,
	(thoughts?|thinking|plans?|intention) (of|about|to) (suicide|self harm*|dying|(harm|hurt|kill)* (my|her)self|end* (it|my life)( all)?)`;
const FILLER = words`a, an, any, the, had, have, having, got, get, getting, feel, feeling, felt, been, ever,
	really, actual*, real, other, at all, even, remotely, in, currently, particularly, too, that`;
export const NEGATOR = words`no, not, never, without, nor, zero, dont, doesnt, didnt, havent, hasnt, isnt, arent, wasnt`;

// Only a sign named right after its "no" is struck, so "no sleep and chest pain" keeps its chest pain.
// So does "never had chest pain like this".
const DENIAL = words`${NEGATOR}( ${FILLER}){0,3} ${NAMED_SIGN}((( ;)? ${NAMED_SIGN}){0,3}( ;)? (or|nor)( ${FILLER}){0,2} ${NAMED_SIGN}){0,3}(?![^ ])(?! ~1 (like (this|it|that)|(this|so|as) (bad*|much|strong|severe|heav*)|before|until|till)),
	(dont|not (saying|like|that) i) (actually )?want to (die|(hurt|kill|harm) myself),
	(never|not going to|wouldnt( ever)?) (hurt|kill|harm) myself`;

export const LONG_AGO = words`(years?|decades?|winters|summers) (ago|back), last year,
	in my (teens|[234]0s|twenties|thirties|forties), in (19|20)\d\d, as a (teen*|child|kid|girl|student),
	when i was (\d+|young*|pregnant|a \w+), used to, back then, history of, turned out, ruled out,
	in the past(?! (\w+ )?(hours?|days?|weeks?|months?|minutes))`;
const TREATED = words`(hysterectomy|ablation|surgery|operation|removed|out|coil|mirena|iud|put in|fitted) ~6 (for|due to|because of|to stop|after) ~3 (heavy bleeding|bleeding ~1 heavily)`;
const HEARSAY = words`(leaflet|label|packet|insert) ~5 (says|lists|mentions|warns), warn* (me )?(about|of),
	(what|which) are the ~1 (signs|symptoms), (if|in case) i ever, horror stories, (read|heard) (that )?(it|they|you) can`;
export const STILL = words`now, again, still, since, today, tonight, yesterday, this (morning|evening|week),
	last (night|week), just, lately, recently`;
const HAS_RETURNED = words`again, (is|are|came|coming|creeping) back, same (way|thing|feeling|pain|thoughts),
	like (that|when|before|the one)`;

const isAboutNow = (clause) =>
	!holds(clause, words`${LONG_AGO}, ${TREATED}, ${HEARSAY}`) || holds(clause, STILL);

/** What she says is true now: plain words without figures of speech, denials, hearsay and the distant past. */
export function asserted(plain) {
	const stated = [IDIOM, DENIAL].reduce(strike, plain);
	if (holds(stated, HAS_RETURNED)) return stated;
	return stated
		.split(/ (?=[.?]|but\b|(?:and|;) (?:i|my|there|now)\b)/)
		.filter(isAboutNow)
		.join(' ');
}
