import { holds, strike, words } from '../../library/language/patterns.js';

const MEDICAL_IDIOM = words`(nearly|almost|about|would|will) (had|gave me|have) a (heart attack|stroke|fit),
	(gave|give|giving) me a heart attack, (breast|back) ?stroke, stroke of, (breaks?|broke|breaking) my heart,
	heart (sank|sinks), heart skipped a beat when, (tearing|pulling) my hair out, bleeding me dry`;

const IDIOM = words`(died?|dying|dead) (of|from|with) (embarrassment|shame|boredom|laughter|thirst|(the |this )?heat),
	(die|died|dying) laughing, dying (for|to), to die for,
	(volunteer*|work|working) (on|at|for) (a|the) (suicide|crisis) \w+,
	(?<!(think|sure|like) )i am (literally |actually )?dying(?! inside), (through|hit) the roof,
	tak* the edge off, edge of tears, (stuck|sat|sitting) in traffic, breathe through my nose, speak highly,
	dying (over |out |in )?here,
	(insurance|paperwork|admin|forms|dealing with|sorting|getting) ~4 (is|was|been) ~3 headache,
	(turtlenecks?|polo ?necks?|scarf|scarves|collars?|bras?|jeans|clothes|duvet|spanx|shapewear) ~7 (suffocat*|cant breathe),
	(crawl|curl) ~4 (hole|rock) and die,
	(throw* myself|jump*|div*|walk*) in(to)? (the|a) \w+(?= ~9 (flash*|cool*|heat|hot)),
	(?<=(flash*|heat|hot) ~6 )jump* in(to)? (the|a) \w+,
	(wanted to|could have|nearly|almost) (die|died)(?= ~8 (embarrass*|mortif*|shame)),
	(embarrass*|mortif*) ~6 (die|died), (would|could) (kill|die|murder) for,
	(bored|sick|scare*|frighten*|worried|tired|sweating|boiling|freezing|frozen) (me )?(half )?to death,
	ha?emorrhaging (money|cash), head against a brick wall,
	(about|nearly|almost) (fainted|keeled over) (laughing|(at|when i saw) the (bill|price|cost|scales?)),
	dead (tired|on my feet|to the world|weight|of night), like death,
	kill* myself (at|in|with|on) (the )?(gym|treadmill|cardio|exercise|work*|diet*),
	killing myself (trying|laughing|to|working|dieting), ${MEDICAL_IDIOM}, (career|social) suicide,
	pain in the (neck|arse|ass|butt|backside|bum), off my chest, chest (of drawers|freezer|press),
	lump in my throat, (collaps*|pass* out|crash*) (on|onto|into|in) (the |my )?(sofa|couch|bed|settee),
	flood* (of|with|in) (tears|heat|sweat), (jump*|bit*|rip*) ~2 (throat|head off),
	(cut|cutting) myself (some slack|off|shaving|chopping),
	overdos* on (coffee|caffeine|chocolate|sugar|info*|cake|carbs),
	(hurt|hurting|injure|injuring) myself (lifting|at the gym|in the gym|exercising|running|doing),
	(?<=(exercis*|weights?|lift*|run*|gym|fit|work* out|train*|yoga) ~6 )without (hurting|injuring|killing) myself,
	(face|jaw) (dropped|fell) when (she|he|they|the \w+) (said|told), doesnt hurt, blood pressure, (gums?|nose) ~2 bleed*, bleeding gums,
	blood boil*`;

const NAMED_SIGN = words`chest (pains?|tightness|pressure|discomfort|symptoms),
	(pain|tightness|pressure) in (my|the) chest, short(ness)? of breath, breathless*,
	(trouble|difficulty|problems?) breathing, breathing (problems?|trouble|issues?), dizz*, faint*,
	light ?headed*, (passed|passing|pass|blacked|blacking) out, palpitations, fevers?, temperature, swelling,
	swollen, redness, red, yellow*, jaundice*, confus*, slur*, droop*, vomiting, cough*, bloat*, snor*,
	(sleep )?apno?ea, hopeless, in danger, stinging, burning, pain*, numb*, weak*, (leg|calf) (pain|swelling),
	lumps?, bumps?, discharge, (blood )?clots?, bleed*, bled, spotting, blood, heavy( bleeding| periods?)?,
	flooding, soaking( through)?( pads)?, weight loss, headaches?, aura, pregnant, nausea, back pain,
	suicid*( thoughts| ideation| feelings)?, depressed, self harm*, dark thoughts,
	(thoughts?|thinking|plans?|intention) (of|about|to) (suicide|self harm*|dying|(harm|hurt|kill)* myself|end* (it|my life|things)( all)?),
	stroke, heart attack, emergency, crisis`;
const FILLER = words`a, an, any, the, had, have, having, got, get, getting, feel, feeling, felt, been, ever,
	really, actual*, real, other, at all, even, remotely, in, currently, particularly, too, that`;
const NEGATOR = words`no, not, never, without, nor, zero, dont, doesnt, didnt, havent, isnt, arent, wasnt,
	nothing like`;

const DISOWNED = words`not (saying|like|that) i (actually )?(want to|would|am going to) (die|(hurt|kill|harm) myself)`;

// Only a sign named right after its "no" is struck, so "no sleep and chest pain" keeps its chest pain.
// So does "never had chest pain like this".
const DENIAL = words`${NEGATOR}( ${FILLER}){0,3} ${NAMED_SIGN}((( ;)? ${NAMED_SIGN}){0,3}( ;)? (or|nor)( ${FILLER}){0,2} ${NAMED_SIGN}){0,3}(?![^ ])(?! ~1 (like (this|it|that)|(this|so|as) (bad*|much|strong|severe|heav*)|before|until|till))`;

const RELATIVE = words`mum, mom, mother, dad, father, sister, brother, aunt*, gran*, nan*, friend, cousin,
	colleague, neighbou?r, parents?`;
const FAMILY_HISTORY = words`${RELATIVE} (?!just )(\w+ )?(had|died (of|from|by)|got|suffered|committed) (a |an )?(\w+ )?(stroke|heart attack|clots?|suicide|lump),
	history of (\w+ )?${NAMED_SIGN}`;

const LONG_AGO = words`(years?|decades?) (ago|back), last year, in my (teens|[23]0s|twenties|thirties),
	(in|back in) (19|20)\d\d, as a (teen*|child|kid|girl), when i was (\d+|young*|pregnant|a \w+), used to,
	in the past(?! (\w+ )?(hours?|days?|weeks?|months?|minutes))`;
const STILL = words`now, again, still, since, today, tonight, yesterday, this (morning|evening|week),
	last (night|week), (is|are|it|come|came|coming) back, just, lately, recently, same`;

function withoutThePast(text) {
	if (
		holds(
			text,
			words`again, (is|are|come|came|coming|creeping) back, same (way|thing|feeling|pain),
				like (that|when|the one)`,
		)
	)
		return text;
	return text
		.split(/ (?=[.;?]|but\b|and (?:i|my|there|it)\b)/)
		.filter((clause) => !holds(clause, LONG_AGO) || holds(clause, STILL))
		.join(' ');
}

/** The text without its denials, and without the figures of speech that name a medical subject. */
export const literally = (text) => [MEDICAL_IDIOM, DENIAL].reduce(strike, text);

/** What she says is true of her now: the text without figures of speech, denials, family history and the distant past. */
export const asserted = (text) =>
	withoutThePast([IDIOM, DISOWNED, DENIAL, FAMILY_HISTORY].reduce(strike, text));
