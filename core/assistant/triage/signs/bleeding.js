import { near, words } from '../../../library/language/patterns.js';
import {
	ACHE,
	BELLY,
	BLEEDING,
	CLAMMY,
	FAINT,
	FEVER,
	RACING_HEART,
	SEVERAL,
	SEVERE,
	SICK,
	SUDDEN,
} from '../vocabulary.js';

const PROTECTION = words`pads?, tampons?, (sanitary|night|night ?time) towels?, (super|maxi|ultra)s?( plus)?,
	(moon|menstrual|diva|my) ?cup, tampax, period (pants|underwear), protection`;
const SOAKING = words`soak*, flood*, saturat*, drench*, chang*, fill*, full, lasts?, lasting, sodden,
	through, overflow*, leak*, new, fresh`;
const HOURLY = words`hourly, (every|an|per|each|one|1|half|the) (single |half )?hour, \d+ minutes,
	(twenty|thirty|forty|five) minutes,
	${SEVERAL} ~4 (in|since) ~3 (hours|lunch*|midnight|morning|breakfast|dinner|[ap]m)`;
const FLOW = words`${BLEEDING}, periods?, flood*, clots`;
const TORRENT = words`pour*, gush*, stream*, running down, (like a|a) (tap|faucet), everywhere,
	all over (the|my), pool*, puddle, (wont|not|doesnt|isnt|cant) ~2 (stop|stopping|slow*),
	(so much|a lot of|lots of|loads of) blood, (crime|murder) scene`;
const HEAVY = words`heav(y|ily|ier|iest), flood*, soak*, clots, loads, a lot, (very|so|too) much, badly`;

export const heavyBleeding = ({ says }) =>
	says(PROTECTION, SOAKING, HOURLY) ||
	says(FLOW, words`${PROTECTION}, towels?`, HOURLY) ||
	says(FLOW, words`chang* ~2 ${HOURLY}`) ||
	says(
		words`ha?emorrhag*, ${near(words`bleed*, blood(?! (tests?|sugar|work))`, TORRENT, 4)}, so much blood,
			losing ~3 blood, (am|been|still|started) flooding,
			(?<!sweat ~3 )(running|pouring|gushing|falling) out of me`,
	) ||
	says(
		near(
			words`clots?, passing (lumps|chunks)`,
			words`like liver, size of, (big|large) as, bigger than, golf, fist, palm, plums?, lemons?, eggs?, huge,
				massive, giant, enormous`,
			4,
		),
	) ||
	says(
		near(FLOW, HEAVY, 5),
		words`${FAINT}, ${CLAMMY}, ${RACING_HEART}, weak, shaky, pale, right now, all night`,
	) ||
	says(
		words`(bled|bleeding|blood) ~2 through ~4 (jeans|trousers|clothes|mattress|sheets|pants|everything|towels?)`,
	) ||
	says(
		words`(heavy (vaginal )?bleed*|bleeding ~3 (heavily|heavy|badly|a lot|loads|(very|so|too) much))(?! ~3 (each|every|some|last few) (months?|periods?|cycles?))`,
	);

export const internalBleeding = ({ says }) =>
	says(words`(vomit*|(throw*|threw|thrown|bring*|brought) up|puk*) ~5 (blood|coffee grounds?)`) ||
	says(near(words`stools?, poo*(?<!poor), bowel movements?`, words`black, tar, tarry`, 4)) ||
	says(
		near(BELLY, ACHE, 6),
		words`${SEVERE}, rigid, rock hard`,
		words`${SUDDEN}, ${SICK}, ${FEVER}, ${FAINT}, cant (stand|move|walk|straighten)`,
	);

const MAYBE_PREGNANT = words`(?<!(get|getting|fall|become) )pregnant, pregnancy test, positive ~2 test,
	test ~4 positive, tested positive, (two|2|faint) (lines?|positive), ectopic(?! (heart ?)?beats?)`;
const LATE_PERIOD = words`period ~4 late, (weeks?|days) late, (missed|late) ~2 periods?`;

export const ectopic = ({ says }) =>
	says(MAYBE_PREGNANT, words`${near(words`${BELLY}, shoulder`, ACHE, 6)}, ${BLEEDING}, ${FAINT}, cramp*`) ||
	says(LATE_PERIOD, near(BELLY, ACHE, 6), words`sharp, stab*, ${SEVERE}, shoulder, ${FAINT}`);
