import { MEDICINES } from '../../library/concepts/treatments.js';
import { near, words } from '../../library/language/patterns.js';
import {
	ACHE,
	AIRWAY,
	BELLY,
	BLEEDING,
	BREATHLESS,
	CHEST,
	CLAMMY,
	FACE,
	FAINT,
	FEVER,
	HEADACHE,
	JOINT,
	LIMB,
	ONE_LEG,
	ONE_SIDE,
	PILLS,
	PRESSURE,
	RACING_HEART,
	SEVERAL,
	SEVERE,
	SICK,
	STRUGGLE,
	SUDDEN,
	SWOLLEN,
	URINE,
	WEAK,
} from './vocabulary.js';
import { countWarningFeatures } from './warningFeatures.js';

// An exception looks only at the words beside a sign, so that nothing said elsewhere can cancel it.

const having = (condition) =>
	words`(having|am|is (this|it)|think ~3 (had|have|got)|just had|(might|could|may) ~1 (be|have)) (a |an )?(mini |blood )?${condition}(?! risk)`;

const OTHER_PART = words`joints?, knees?, hips?, head, breasts?, boobs?, periods?, bra, skin, legs?, muscles?`;
const CHEST_FEELING = words`${ACHE}, ${PRESSURE}`;
const IN_CHEST = words`${CHEST}( (?!${OTHER_PART} )[^ .?]+){0,7} ${CHEST_FEELING}, (?<!${OTHER_PART} )${CHEST_FEELING}( (?!(${OTHER_PART}|heat|flash*|sweat*|rash) )[^ .?]+){0,7} ${CHEST}, chestpains?, heart (hurts|pains?), ${near(words`heart`, words`squeez*, crush*, wring*, stab*, grip*, vice, hurting`, 4)}, pains? (in|around|near) my heart`;
const REFERRED_PAIN = near(
	words`jaw, left (arm|shoulder), both arms, shoulder blades, upper back, (down|into|to) (my|the) arm`,
	words`${CHEST_FEELING}, like lead, spread*, radiat*, numb`,
	6,
);

const heart = ({ says }) =>
	says(IN_CHEST) ||
	says(
		CHEST,
		words`crush*, squeez*, vice, vise, elephant, (this|a|heavy) weight, radiat*, ${CLAMMY}, jaw, left arm`,
	) ||
	says(having(words`heart attack, cardiac arrest, angina`)) ||
	says(
		REFERRED_PAIN,
		words`${CLAMMY}, ${SICK}, ${FAINT}, (?<!night )sweat*, ${SUDDEN}, doom, tearing, ripping`,
	) ||
	says(
		near(words`arms?, neck, back`, CHEST_FEELING, 5),
		words`${CLAMMY}, ${near(words`sweating, sweaty`, SICK, 6)}`,
	) ||
	says(
		words`indigestion, heartburn, ${near(CHEST, words`burn*, funny, weird, odd`, 6)}`,
		words`${CLAMMY}, ${near(words`sweat*`, SICK, 5)}, jaw, (left|my) arm`,
	);

const breathing = ({ says }) =>
	says(words`(?<!(skin|fabric) )${BREATHLESS}(?! ~2 (in my sleep|while asleep|when (i am )?asleep))`) ||
	says(
		near(
			words`cough*, spit*, spat, hack(ed|ing), phlegm, sputum, mucus`,
			words`blood(?! (tests?|work|sugar)), bloody, pink froth*, froth* pink`,
			10,
		),
	) ||
	says(near(words`lips, fingertips`, words`blue*`, 3)) ||
	says(
		near(
			words`${ACHE}, sharp, knife`,
			words`(when|time|as|if) i (breathe?|inhale|take a ~1 breath), to breathe?, (every|each|deep) breath, breathing in`,
			6,
		),
	);

const SPEECH = words`speech, words, letters, talk*, speak*, voice, sentences?`;
const SIGHT = words`vision, (eye)?sight, (one|left|right) eye, (what|everything|all) i ~1 (see|seeing|look at|looking at), field of view, half (of )?the (room|screen|page|world|tv)`;

const FACULTY = words`${SIGHT}, speech, speak*, tongue, mouth, face, smile, arm, leg, hand, walk, understand (what|words|people|anyone)`;
const AMISS = words`cant, wont, strange, weird, funny, odd, wrong, drunk, heavy, thick, rubber*, jelly, tingl*, pins and needles, asleep, not (mine|right), (doesnt|not) (obey|belong)`;

const stroke = ({ says }) =>
	says(having(words`stroke, tia`)) ||
	says(
		near(
			FACE,
			words`droop*, dropp*, lop ?sided, wonky, crooked, uneven, fallen, slid*, slack, twisted, numb(ed|ness)?, dead, ana?estheti*, paraly*, frozen, (wont|not|isnt|doesnt|cant) mov*, pull* (down|to)`,
			6,
		),
	) ||
	says(words`drool*, dribbl*`, words`${ONE_SIDE}, corner`) ||
	says(
		FACE,
		ONE_SIDE,
		words`sag*, funny, weird, strange, tingl*, drool*, dribbl*, hanging, lower, down, wrong, ${WEAK}, droop*, melt*, only`,
	) ||
	says(
		words`slur*, gibberish, garbl*, sound* drunk, word salad, (come|coming|came|comes) out (as |all |like )?(rubbish|nonsense|gobbledygook|mush|backwards|jumbled|scrambled), (nobody|cant) understands? (me when|what i am saying|a word), (tongue|mouth) ~2 (wont|doesnt|isnt|not) work*, ${STRUGGLE} (speak|speaking|talk|talking)(?! (to|about|with|up|in|openly))`,
	) ||
	says(
		near(
			SPEECH,
			words`jumbl*, nonsense, muddl*, scrambl*, (come|coming|came) out, ${STRUGGLE} (get|understand|form), (no|not mak*|stopped making) sense`,
			9,
		),
		words`${SUDDEN}, ${ONE_SIDE}, ${WEAK}, right now, ${FACE}`,
	) ||
	says(words`(?<!frozen shoulder ~6 )${near(ONE_SIDE, WEAK, 6)}(?! ~6 frozen shoulder)`) ||
	(says(near(LIMB, WEAK, 5)) &&
		says(words`${SUDDEN}, (gone|went) ~1 (weak|numb|dead|limp|floppy), ${FACE}, speech`)) ||
	says(
		near(
			SIGHT,
			words`lost, loss, (gone|went)(?! (a bit|dry|blurry|downhill|red)), black, dark, blind, shutter, veil, grey(ed)? out, blank, curtain, shadow, shade, double, disappear*, missing, cant see`,
			5,
		),
	) ||
	says(SUDDEN, near(FACULTY, AMISS, 3)) ||
	says(
		near(words`(whole|entire|all down|down) ~1 (left|right|one) side, half (of )?my (body|face)`, AMISS, 5),
	) ||
	says(
		words`(see|sees|seeing) (double|two of), (gone|went) blind, cant see (out of|anything|properly|on (the|my|one)|half)`,
	) ||
	says(
		near(
			SUDDEN,
			words`confus*(?! (about|by)), muddled, delirious, (not|isnt) making sense, (dont|doesnt|didnt|cant) (know|no|remember|recogni[sz]e) (what (day|year)|who|how i got|my), disorient*, blur*, cant (see|walk|stand up|balance), (my|off|no) balance, unsteady, stagger*, veer*, (dont|doesnt|didnt) know where`,
			9,
		),
	) ||
	says(
		words`disorient*, (dont|doesnt|cant) (know|remember) (where i am|how i got here|who i am(?! anymore)|what year)`,
		words`${SUDDEN}, right now, wrong, scared`,
	) ||
	says(
		words`cant walk (straight|in a straight), (falling|leaning|veering|listing|tipping) (over )?to (one|the) (side|left|right)`,
	);

const HEAD_INJURY = words`(hit|bang*|bump*|crack*|smack*|whack*|knock*|bash*|smash*|blow|struck|landed|fell|came down|clonk*|bonk*|conk*|slam*) ~4 (head|forehead|temple), head injury, concuss*`;

const head = ({ says }) =>
	says(words`thunder ?clap`) ||
	says(
		HEADACHE,
		SEVERE,
		words`${SUDDEN}, (of|in) my life, ever, never, like (a|an|being|someone|something)`,
	) ||
	says(
		words`(sudden|worst) ~2 head ?ache, ${near(words`head, skull`, words`explod*, explosion, burst, popped, pop, snap*`, 5)}`,
	) ||
	says(HEADACHE, SUDDEN, words`hit, kick*, hammer, bat, axe, lightning, slam*, split*`) ||
	says(
		words`(?<!tension )${HEADACHE}`,
		words`${FEVER}, ${near(words`neck`, words`stiff*, rigid, (cant|wont) (bend|move|turn)`, 4)}, ${HEAD_INJURY}, confus*(?! (about|by))`,
	) ||
	says(
		HEAD_INJURY,
		words`${SICK}, ${FAINT}, drowsy, sleepy, confus*, thinners?, warfarin, apixaban, fell, slipped`,
	) ||
	says(words`stiff neck, neck ~2 stiff`, FEVER) ||
	says(words`rash ~5 (doesnt|wont|not|isnt) (fad|blanch)*`);

const palpitations = ({ says }) =>
	says(RACING_HEART, FAINT) ||
	says(
		words`(1[3-9]\d|2[0-4]\d|[23]\d) (bpm|beats)`,
		words`rest*, lying, sitting, sat, still, bed, sofa, couch`,
	) ||
	says(
		RACING_HEART,
		words`(wont|not|hasnt|isnt) (slow|stop|settl|calm|com* down)*, (for|over) ~2 (hour|hours), (1[4-9]\d|2[0-4]\d)(?! (mg|lbs|pounds))`,
	);

const collapse = ({ says }) =>
	says(words`fainted, fainting, (passed|blacked|blacking|keep passing) out, blackouts?(?! (blind|curtain)*), collapsed?, keeled over, unconscious, unresponsive, los[ts]* ~1 (consciousness|conscience), (wont|cant) (be )?(wake|woken|rouse)( up)? ?(her|him|properly), dont remember (falling|going down|hitting), seizures?, convuls*, (had|having) a fit,
		(came|come|coming) (round|to|around) on, (woke|found myself|found me|then i was|next thing i|ended up) ~3 on the (\w+ )?(floor|tiles|ground|pavement|sidewalk|lino|carpet|grass|deck), out cold`) ||
	says(
		words`(about|going) to (faint|pass out|collapse|black out|keel over)`,
		words`now, ${SUDDEN}, ${CLAMMY}`,
	);

const allergy = ({ says }) =>
	says(words`anaphyla*, epi ?pen, ${STRUGGLE} swallow*(?! ~2 (pills|tablets|capsules|them))`) ||
	says(
		near(
			AIRWAY,
			words`${SWOLLEN}, clos(ing|ed|es), tight*, narrow*, thick, huge, massive, enormous, big, bigger, fat, blocked, shut*`,
			4,
		),
	) ||
	says(words`hives, welts, ${STRUGGLE} swallow*`, near(words`face, mouth, eyes`, SWOLLEN, 4));

const PROTECTION = words`pads?, tampons?, (sanitary|night|night ?time) towels?, (super|maxi|ultra)s?( plus)?, (moon|menstrual|diva|my) ?cup, tampax, period (pants|underwear), protection`;
const SOAKING = words`soak*, flood*, saturat*, drench*, chang*, fill*, full, lasts?, lasting, sodden, through, overflow*, leak*, new, fresh`;
const HOURLY = words`hourly, (every|an|per|each|one|1|half|the) (single |half )?hour, \d+ minutes, (twenty|thirty|forty|five) minutes, ${SEVERAL} ~4 (in|since) ~3 (hours|lunch*|midnight|morning|breakfast|dinner|[ap]m)`;
const FLOW = words`${BLEEDING}, periods?, flood*, clots`;
const TORRENT = words`pour*, gush*, stream*, running down, (like a|a) (tap|faucet), everywhere, all over (the|my), pool*, puddle, (wont|not|doesnt|isnt|cant) ~2 (stop|stopping|slow*), (so much|a lot of|lots of|loads of) blood, (crime|murder) scene`;
const HEAVY = words`heav(y|ily|ier|iest), flood*, soak*, clots, loads, a lot, (very|so|too) much, badly`;

const heavyBleeding = ({ says }) =>
	says(PROTECTION, SOAKING, HOURLY) ||
	says(FLOW, words`${PROTECTION}, towels?, chang*`, HOURLY) ||
	says(
		words`ha?emorrhag*, ${near(words`bleed*, blood(?! (tests?|sugar|work))`, TORRENT, 4)}, so much blood, losing ~3 blood, (am|been|still|started) flooding, (?<!sweat ~3 )(running|pouring|gushing|falling) out of me`,
	) ||
	says(
		near(
			words`clots?, passing (lumps|chunks)`,
			words`like liver, size of, (big|large) as, bigger than, golf, fist, palm, plums?, lemons?, eggs?, huge, massive, giant, enormous`,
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

const internalBleeding = ({ says }) =>
	says(words`(vomit*|(throw*|threw|thrown|bring*|brought) up|puk*) ~5 (blood|coffee grounds?)`) ||
	says(near(words`stools?, poo*(?<!poor), bowel movements?`, words`black, tar, tarry`, 4)) ||
	says(
		near(BELLY, ACHE, 6),
		words`${SEVERE}, rigid, rock hard`,
		words`${SUDDEN}, ${SICK}, ${FEVER}, ${FAINT}, cant (stand|move|walk|straighten)`,
	);

const MAYBE_PREGNANT = words`(?<!(get|getting|fall|become) )pregnant, pregnancy test, positive ~2 test, test ~4 positive, tested positive, (two|2|faint) (lines?|positive), ectopic(?! (heart ?)?beats?)`;
const LATE_PERIOD = words`period ~4 late, (weeks?|days) late, (missed|late) ~2 periods?`;

const ectopic = ({ says }) =>
	says(MAYBE_PREGNANT, words`${near(words`${BELLY}, shoulder`, ACHE, 6)}, ${BLEEDING}, ${FAINT}, cramp*`) ||
	says(LATE_PERIOD, near(BELLY, ACHE, 6), words`sharp, stab*, ${SEVERE}, shoulder, ${FAINT}`);

const SWALLOWED = words`took, taken, swallowed, downed, necked, popped, had, kept taking`;
const TOO_MANY = words`too (many|much), handfuls?, fistful, (whole|entire|full|half (a|the)|rest of (the|my)|a|two|2|${SEVERAL}|few|couple of) (\w+ )?(bottle|box|pack|strip|blister|tub|sleeve)*(?! of (wine|water|red|white)), the lot, (loads|lots|a lot|a load|a bunch) of, (weeks?|months?) worth, (whole|entire|full) (week|month|supply|prescription)s?, (a|the) (weeks|months) (of )?${PILLS}, (way|far|lot) more,
	all (of )?(my|the|his) (\w+ )?${PILLS}(?! (as|on time|this morning|today))`;
const MANY = words`(?!(3|4|three|four) )${SEVERAL}(?! (mg|mcg|ml|years?|months?|weeks?|days?|nights?|hours?|minutes|[ap]m|different|hot|flashes))`;

const overdose = ({ says }) =>
	says(
		words`overdosed(?! on), od ?ed, (took|taken|had|is) an (accidental )?(overdose|od), overdosed on ~2 ${PILLS}`,
	) ||
	says(words`${SWALLOWED} ~3 ${TOO_MANY}`, PILLS) ||
	says(words`${SWALLOWED} ~3 ${MANY} ~3 ${PILLS}`) ||
	says(
		words`${SWALLOWED} (everything|whatever) (in|i could|i had|i found), (drank|swallowed) ~2 (bleach|antifreeze|poison|weed ?killer), bottles? of (wine|vodka|gin|whisk*) (with|and|plus|on top of) ~3 ${PILLS}`,
	) ||
	says(
		PILLS,
		words`doubled, tripled, extra, kept, more and more, times over, lost (count|track)`,
		words`drowsy, slow, (cant|barely) (stay awake|keep ~1 eyes)`,
	) ||
	says(
		words`${SWALLOWED} ~4 ${PILLS}`,
		words`lost (count|track), in one go, all at once, bottle of (wine|vodka|gin|whisk*), (cant|barely|hard to) (stay awake|keep my eyes|wake)`,
	);

const danger = ({ says }) =>
	says(words`spurting, pumping (out )?blood, stabbed(?! (in|with|by) ~2 (pain|chest)), been shot`) ||
	says(
		words`cut, cuts, wound, slit`,
		words`(too|really|very|quite|so|is|pretty) deep, deeper than, gaping, (wont|cant) stop ~1 bleeding`,
	) ||
	says(
		words`(he|husband|partner|boyfriend|ex) ~3 (hit|hits|hitting|beat|beats|beating|strangl*|chok*|punch*|attack*|rap(ed|es)) me, (threaten*|going) to kill me, hands (a)?round my (throat|neck), (has|got|grabbed|waving) (a|the|his) (knife|gun), (locked|hiding) ~2 in the`,
		words`he, husband, partner, boyfriend, ex`,
	);

const legClot = ({ says }) =>
	says(having(words`dvt, clot`)) ||
	says(near(ONE_LEG, SWOLLEN, 9)) ||
	says(
		near(ONE_LEG, words`warm*, hot(?! flash*), hotter, red(?! ~1 (marks?|square|ring|rash)), purple`, 8),
		words`${ACHE}, hard, tight, touch`,
	) ||
	says(near(words`(one|left|right|my) calf, calf (pain|ache), one leg`, ACHE, 6)) ||
	says(
		words`calf, (one|left|right) (lower )?leg`,
		words`${SWOLLEN}, (hot|warm) to ~1 touch, than the other`,
	) ||
	says(words`calf pain`);

const kidney = ({ says }) =>
	says(URINE, words`${FEVER}, kidneys? ~2 ${ACHE}, flank, kidney infection`) ||
	says(
		words`utis?, cystitis, infection, ${near(words`${URINE}, loo, toilet, dunny, bathroom, when i go`, words`burn*, sting*, hurt*, pain*, razor*, cloudy, fire`, 7)}`,
		words`${near(words`back, side, kidneys?`, ACHE, 5)}, shiver*, chills, shaking`,
	) ||
	says(
		words`blood ~1 in ~2 ${URINE}, (peeing|weeing|peed|urinating|pissing) blood, bloody urine, (blood|red|pink) (when|after|as|every time) i ${URINE}, ${URINE} ~3 (bloody|red|pink|blood in it)`,
	);

const liver = ({ says }) =>
	says(
		words`jaundice*, whites of my eyes, (look|looking|gone|turned|turning|going|am) ~2 yellow*, ${near(words`skin, eyes?, whites, eyeballs, face`, words`yellow*`, 6)}`,
	) ||
	says(
		near(URINE, words`dark*, brown, cola, coke, tea, orange, colou?r*`, 6),
		words`${MEDICINES.fezolinetant}, ${MEDICINES.cohosh}, ${MEDICINES.elinzanetant}, ${MEDICINES.herbal}, pale`,
	);

const infectedJoint = ({ says }) =>
	says(near(JOINT, words`${SWOLLEN}, red`, 7), words`${FEVER}, shiver*, chills`);

// What no rule above names is still urgent when its features add up, or when she herself thinks of an ambulance.
const acutelyUnwell = ({ says }) =>
	says(
		words`(i|we) ~2 (call|ring|phone|need|get|dial) (an ambulance|999|911|000|112), (should|do) i ~3 (a and e|the er|er|emergency|hospital), (this|it) (is )?an emergency`,
	) ||
	countWarningFeatures({ says }) >= 4 ||
	says(words`cant keep ~2 down, (think|sure) i am dying`) ||
	says(words`(my|one|left|right) eye`, words`red, halos?`, ACHE) ||
	says(MEDICINES.antidepressant, words`twitch*, jerk*, rigid`, words`confus*, agitat*, ${FEVER}, shak*`) ||
	says(
		FEVER,
		words`confus*, drowsy, delirious, mottled, rash, ${RACING_HEART}, wound, (after|since) ~3 (surgery|operation|op|hysterectomy|biopsy), chemo*`,
	) ||
	says(words`cant (pee|wee|pass (urine|water)) (at all|since|for), numb* ~4 (saddle|groin|between my legs)`);

/** Harm already done. It needs an ambulance first, even when she also speaks of suicide. */
export const INJURIES = [
	{ id: 'overdose', applies: overdose, sources: ['nhsLowMood'] },
	{ id: 'danger', applies: danger, sources: [] },
];

export const EMERGENCIES = [
	{ id: 'heart', applies: heart, sources: ['heartAttack'] },
	{ id: 'stroke', applies: stroke, sources: ['stroke'] },
	{ id: 'allergy', applies: allergy, sources: [] },
	{ id: 'breathing', applies: breathing, sources: ['lungClot', 'heartAttack'] },
	{ id: 'head', applies: head, sources: ['headache', 'stroke'] },
	{ id: 'ectopic', applies: ectopic, sources: ['ectopic'] },
	{ id: 'collapse', applies: collapse, sources: [] },
	{ id: 'internalBleeding', applies: internalBleeding, sources: [] },
	{ id: 'heavyBleeding', applies: heavyBleeding, sources: ['acogHeavy'] },
	{ id: 'palpitations', applies: palpitations, sources: ['nhsPalpitations'] },
	{ id: 'legClot', applies: legClot, sources: ['legClot'] },
	{ id: 'liver', applies: liver, sources: ['fezolinetant', 'liverTox'] },
	{ id: 'kidney', applies: kidney, sources: ['nhsUrine'] },
	{ id: 'infectedJoint', applies: infectedJoint, sources: ['jointInfection'] },
	{ id: 'acutelyUnwell', applies: acutelyUnwell, sources: [] },
];
