// The parts that the rules combine: where in the body, what it feels like, and how it came on.
import { MEDICINES } from '../../library/concepts/treatments.js';
import { near, words } from '../../library/language/patterns.js';

export const CHEST = words`chest, breast ?bone, sternum, rib ?cage, ribs, between my (breasts|boobs),
	(behind|under) my left (breast|boob)`;
export const FACE = words`face, facial, mouth, smile, lip, eyelid, cheek`;
export const LIMB = words`arm, leg, hand, foot`;
export const ONE_LEG = words`calf, leg, thigh, shin, (one|left|right) ankle,
	(behind|back of) (my|the|one) (left |right )?knee, one of my (legs|calves)`;
export const AIRWAY = words`tongue, throat, lips?, airway, windpipe`;
export const BELLY = words`belly, tummy, stomach, abdom*, pelvi[cs](?! floor), low* down, lower (left|right),
	(one|left|right|my) side, one sided, ovary`;
export const JOINT = words`joint, knee, elbow, wrist, ankle, hip, shoulder, toe, knuckle`;
export const HEADACHE = words`head ?aches?, migraines?,
	${near(words`head, skull`, words`pain, hurt*, pound*, splitting, explod*, explosion, burst*, agony, bang*, throb*, killing`, 5)}`;
export const URINE = words`urin*, wee, weeing, pee, peeing, peed, utis?, cystitis,
	(water|bladder|kidney) infection, pass* water`;

export const ACHE = words`pain*, ache*, achy, aching, hurt*, sore, agony, discomfort, throb*, tender, cramp*,
	stab*, killing me`;
export const PRESSURE = words`tight*, pressure, pressing, pressed, heavy, heaviness, oppress*, sharp, spasm*,
	crush*, squeez*, squash*, vice, vise, band, belt, grip*, clamp*, constrict*, clench*,
	weight (on|in|across), elephant, bricks?, fist, (sitting|sat|standing|stood|kneeling|parked) on, tearing,
	ripping, knife`;
export const WEAK = words`weak*, numb*(?<!numbers?), dead, limp, floppy, paraly*, useless, quit on me,
	gave (way|out), hanging, drag*,
	(wont|doesnt|not|isnt|arent|stopped) (work|mov|lift|grip|respond|cooperat)*,
	(cant|couldnt|barely|hardly) (\w+ )?(feel|move|lift|raise|grip|use|hold),
	(no|lost|losing) ~2 (feeling|strength|power|use|sensation), wont do (what|as)`;
export const SWOLLEN = words`swell*, swole, swollen, puff*, balloon*, blown up,
	(bigger|fatter|larger|thicker) than, (twice|double) (the|its|it is) size`;
export const FEVER = words`fever*, (a|high|raging) temp(erature)?,
	(temp|temperature|thermometer) ~3 (3[89]\d?|4[01]\d?|10[0-6]\d?)[cf]?,
	(3[89]|10[0-6])\d? ?(c|f|degrees|temp*), rigors, (38|39|40)\d(?! (mg|calories|dollars|pounds|quid)),
	10[0-5]\d(?<!1000)(?! (mg|iu)), (chills|shivers|shivering) and (3[89]|10[1-5]),
	(running|reads?|reading|spiked|burning up) ~2 (3[89]\d?|10[0-6]\d?)(?! (miles|km|minutes))`;
export const SICK = words`nause*, queasy, sick(?! (of|and tired|leave|note|days?|to death)), vomit*,
	(throw*|threw) up, puk*, barf*, spew*, chuck* up, hurl*, retch*, heaving, upchuck*`;
export const CLAMMY = words`clammy, cold sweats?, gr[ae]y(?! hair), ashen,
	(broke|breaking|broken) out in a sweat, cold and sweaty`;
export const FAINT = words`faint(?! (line|positive|pink)), faintness, dizz*, light ?headed*, woozy, giddy,
	(room|head|everything) ~2 (spin*|swim*), (keel|keeling) over, (pass|passing|black|blacking) out,
	(nearly|almost) (fainted|passed out|blacked out|collapsed|went down), seeing (stars|spots),
	(going|goes|went) (black|dark|grey), tunnel vision, wobbly, swimmy, floaty,
	(cant|barely|hardly) stand(?! (it|this|the|my|him|being))`;

export const STRUGGLE = words`cant, couldnt, barely, hardly, struggl*, hard to, harder to, difficult*,
	trouble, fighting`;
export const BREATHLESS = words`breathless*, short(ness)? of breath, out of (breath|puff),
	(so|very|really) puffed(?! up),
	${STRUGGLE} ~4 (breathe?|breathing(?! (exercise|technique|guide)*)|air(?! con*)),
	(?<!(up|wake|awake|waking) )gasping(?! (at|in|awake|for a)),
	(no|not enough|without|lack of|hungry for) air(?! con*),
	(cant|couldnt) (finish|say|get through|speak) ~2 sentence ~4 (breath*|air|stop*), through a straw,
	(lack|miss*|need*|get any|fight* for|gulp*) (the |for )?air(?! con*),
	(stop*|pause|fight*|gasp*) ~2 for breath, lungs? ~3 (wont|not|cant|burn*|full|hurt*), drowning feeling,
	chok(e|ing) (on|and), panting, wheez*, suffocat*(?! (heat|hot)), winded,
	breathing ~2 (hard|difficult|laboured|labored|shallow|funny|weird*|strange*|odd*|slow and|noisy|worse)`;
export const RACING_HEART = words`palp*, ${near(
	words`heart, heart ?beats?, beats, pulse, chest, ticker`,
	words`rac(e|es|ed|ing), pound*, hammer*, thump*, thud*, flutter*, skip*, irregular*, erratic*, fast, rapid, gallop*, bang*, flip*, jump*, stopping and starting, paus(es|ing), all over the place, haywire, (going|went) (like|mad|crazy|nuts|wild|berserk|bonkers), out of (my chest|rhythm), 1[2-9]\d, is (only )?3\d`,
	5,
)}`;
export const BLEEDING = words`bleed*, bled,
	blood(?! (tests?|pressure|sugar|work|clots?|thinners?|results?|count|levels?)), spotting,
	i (\w+ )?spot(?! (a|an|the)), spotted(?! (a|an|that|it|this))`;

export const SUDDEN = words`sudden*, out of (nowhere|the blue), from nowhere, all at once,
	(in|within) (a few |a |one |a split )?(seconds?|instant),
	like (a |an )?(thunder*|lightning|switch|bolt|explosion|gunshot), from one moment, next thing,
	without warning, instant*, abrupt*, just (now|started|happened|went|gone|hit|came),
	(minutes|an hour|hours?) ago, (started|since|began) ~3 (minutes|hour), (last|past|for) ~2 (minutes|hour),
	since (this morning|breakfast|lunch|dinner|tea)`;
export const SEVERE = words`severe*(?! (hot )?(flash*|sweats)), worst(?! (hot |night )?(flash*|sweats)),
	excruciating, unbearabl*, agoni[sz]ing, agony, blinding, explo*, horrendous, horrific, intense, violent*,
	massive, extreme*, 10 (out of )?10, doubled (over|up), than (giving birth|child ?birth|labou?r), brutal,
	off the scale, never (had|felt|known) ~3 like, screaming`;
export const ONE_SIDE = words`(one|left|right|1) (hand )?side*,
	half (of )?(my|her|his|the) (face|body|mouth), (left|right|one) (arm|leg|half), arm and leg, same side`;
export const SEVERAL = words`[3-9], [1-9]\d, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
	fifteen, twenty, thirty, forty`;
export const WEEKS_OR_MORE = words`(${SEVERAL}|several|few|many|for|over (2|two)) weeks, months,
	(a|one|1|last|past|whole) month, (for|over) (a year|ages), weeks (now|on end),
	since (christmas|xmas|easter|thanksgiving|new year|(the |last )?(summer|spring|autumn|fall|winter)|january|february|march|april|may|june|july|august|september|october|november|december)`;

export const PILLS = words`pills, pill (box|organi[sz]er), tablets, capsules, meds, medication, paracetamol,
	tylenol, acetaminophen, ibuprofen, advil, aspirin, painkillers, co ?codamol, codeine, tramadol, oxy*,
	insulin, morphine, opioids?, vicodin, percocet, hydrocodone, benzos?, sleep syrup, cough syrup, nyquil,
	night nurse, klonopin, clonazepam, ativan, panadol, nurofen, aleve, naproxen, quetiapine, seroquel,
	beta blockers, diazepam, valium, xanax, lorazepam, sleepers, propranolol, ${MEDICINES.sleepAid},
	${MEDICINES.antidepressant}, ${MEDICINES.gabapentin}`;

/** A condition named as happening now, unlike one that she only asks about. */
export const having = (condition) =>
	words`(having|am|is (this|it)|think ~3 (had|have|got)|just had|(might|could|may) ~1 (be|have)) (a |an )?(mini |blood )?${condition}(?! risk)`;
