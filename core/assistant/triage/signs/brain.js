import { near, words } from '../../../library/language/patterns.js';
import {
	FACE,
	FAINT,
	FEVER,
	having,
	HEADACHE,
	LIMB,
	ONE_SIDE,
	SEVERE,
	SICK,
	STRUGGLE,
	SUDDEN,
	WEAK,
} from '../vocabulary.js';

const SPEECH = words`speech, words, letters, talk*, speak*, voice, sentences?`;
const SIGHT = words`vision, (eye)?sight, (one|left|right) eye,
	(what|everything|all) i ~1 (see|seeing|look at|looking at), field of view, in both eyes,
	(half|side) (of )?(everything|the (room|screen|page|world|tv))`;

const FACULTY = words`${SIGHT}, speech, speak*, tongue, mouth, face(?! ~3 (hot|red)), smile, arm, leg, hand,
	walk, understand (what|words|people|anyone)`;
const AMISS = words`cant, wont, strange, weird, funny, odd, wrong, drunk, heavy, thick, rubber*, jelly,
	tingl*, pins and needles, asleep, not (mine|right), (doesnt|not) (obey|belong)`;

export const stroke = ({ says }) =>
	says(having(words`stroke, tia`)) ||
	says(
		near(
			FACE,
			words`droop*, dropp*, lop ?sided, wonky, crooked, uneven, fallen, slid*, slack, twisted,
				numb(ed|ness)?, dead, ana?estheti*, paraly*, frozen, (wont|not|isnt|doesnt|cant) mov*,
				pull* (down|to)`,
			6,
		),
	) ||
	says(words`drool*, dribbl*`, words`${ONE_SIDE}, corner`) ||
	says(
		FACE,
		ONE_SIDE,
		words`sag*, funny, weird, strange, tingl*, drool*, dribbl*, hanging, lower, down, wrong, ${WEAK}, droop*,
			melt*, only`,
	) ||
	says(
		words`slur(s|r*)?, gibberish, garbl*, sound* drunk, word salad,
			(come|coming|came|comes) out (as |all |like )?(rubbish|nonsense|gobbledygook|mush|backwards|jumbled|scrambled),
			(nobody|cant) understands? (me when|what i am saying|a word),
			(tongue|mouth) ~2 (wont|doesnt|isnt|not) work*,
			${STRUGGLE} (speak|speaking|talk|talking)(?! (to|about|with|up|in|openly))`,
	) ||
	says(
		near(
			SPEECH,
			words`jumbl*, nonsense, muddl*, scrambl*, (come|coming|came) out, ${STRUGGLE} (get|understand|form),
				(no|not mak*|stopped making) sense`,
			9,
		),
		words`${SUDDEN}, ${ONE_SIDE}, ${WEAK}, right now, ${FACE}`,
	) ||
	says(words`(?<!frozen shoulder ~6 )${near(ONE_SIDE, WEAK, 6)}(?! ~6 frozen shoulder)`) ||
	(says(near(LIMB, WEAK, 5)) &&
		says(words`${SUDDEN}, (gone|went) ~1 (weak|numb|dead|limp|floppy), just (stopped|quit), ${FACE}, speech,
			(talk|speak)* (strange|funny|weird|odd)*`)) ||
	says(
		near(
			SIGHT,
			words`lost, loss, (gone|went)(?! (a bit|dry|blurry|downhill|red)), black, dark, blind, shutter, veil,
				grey(ed)? out, blank, curtain, shadow, shade, double, disappear*, missing, cant see`,
			5,
		),
	) ||
	says(SUDDEN, near(FACULTY, AMISS, 3)) ||
	says(
		near(words`(whole|entire|all down|down) ~1 (left|right|one) side, half (of )?my (body|face)`, AMISS, 5),
	) ||
	says(
		words`(see|sees|seeing) (double|two of), (gone|went) blind,
			cant see (out of|anything|properly|on (the|my|one)|half)`,
	) ||
	says(
		near(
			SUDDEN,
			words`confus*(?! (about|by)), muddled, delirious, (not|isnt) making sense,
				(dont|doesnt|didnt|cant) (know|no|remember|recogni[sz]e) (what (day|year)|who|how i got|my),
				disorient*, blur*, cant (see|walk|stand up|balance), (my|off|no) balance, unsteady, stagger*, veer*,
				(dont|doesnt|didnt) know where`,
			9,
		),
	) ||
	says(
		words`disorient*,
			(dont|doesnt|cant) (know|remember) (where i am|how i got here|who i am(?! anymore)|what year)`,
		words`${SUDDEN}, right now, wrong, scared`,
	) ||
	says(
		words`cant walk (straight|in a straight),
			(falling|leaning|veering|listing|tipping) (over )?to (one|the) (side|left|right)`,
	);

const HEAD_INJURY = words`(hit|bang*|bump*|crack*|smack*|whack*|knock*|bash*|smash*|blow|struck|landed|fell|came down|clonk*|bonk*|conk*|slam*) ~4 (head|forehead|temple),
	head injury, concuss*`;

export const head = ({ says }) =>
	says(words`thunder ?clap`) ||
	says(
		HEADACHE,
		SEVERE,
		words`${SUDDEN}, (of|in) my life, ever, never, like (a|an|being|someone|something)`,
	) ||
	says(
		words`(sudden|worst) ~2 head ?ache,
			${near(words`head, skull`, words`explod*, explosion, burst, popped, pop, snap*`, 5)}`,
	) ||
	says(
		HEADACHE,
		words`${SUDDEN}, (came on|hit( me)?) like`,
		words`hit, kick*, hammer, bat, axe, lightning,
		slam*, split*`,
	) ||
	says(
		words`(?<!tension )${HEADACHE}`,
		words`${FEVER}, ${near(words`neck`, words`stiff*, rigid, (cant|wont) (bend|move|turn)`, 4)},
			${HEAD_INJURY}, confus*(?! (about|by))`,
	) ||
	says(
		HEAD_INJURY,
		words`${SICK}, ${FAINT}, drowsy, sleepy, confus*, thinners?, warfarin, apixaban, fell, slipped`,
	) ||
	says(words`stiff neck, neck ~2 stiff`, FEVER) ||
	says(words`rash ~5 (doesnt|wont|not|isnt) (fad|blanch)*`);
