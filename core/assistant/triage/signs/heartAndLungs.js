import { near, words } from '../../../library/language/patterns.js';
import {
	ACHE,
	AIRWAY,
	BREATHLESS,
	CHEST,
	CLAMMY,
	FAINT,
	having,
	PRESSURE,
	RACING_HEART,
	SICK,
	STRUGGLE,
	SUDDEN,
	SWOLLEN,
} from '../vocabulary.js';

const OTHER_PART = words`joints?, knees?, hips?, head, breasts?, boobs?, periods?, bra, skin, acne, spots,
	legs?, muscles?`;
const CHEST_FEELING = words`${ACHE}, ${PRESSURE}`;
const IN_CHEST = words`${CHEST}( (?!${OTHER_PART} )[^ .?]+){0,7} ${CHEST_FEELING},
	(?<!${OTHER_PART} ((feel|are|is) )?)${CHEST_FEELING}( (?!(${OTHER_PART}|heat|flash*|sweat*|rash) )[^ .?]+){0,7} ${CHEST},
	chestpains?, heart (hurts|pains?),
	${near(words`heart`, words`squeez*, crush*, wring*, stab*, grip*, vice, hurting`, 4)},
	pains? (in|around|near) my heart`;
const REFERRED_PAIN = near(
	words`jaw, left (arm|shoulder), both arms, shoulder blades, upper back, (down|into|to) (my|the) arm`,
	words`${CHEST_FEELING}, like lead, spread*, radiat*, numb`,
	6,
);

export const heart = ({ says }) =>
	says(IN_CHEST) ||
	says(near(words`arm`, words`jaw`, 10), CHEST_FEELING) ||
	says(
		CHEST,
		words`crush*, squeez*, vice, vise, elephant, (this|a|heavy) weight, radiat*, ${CLAMMY}, jaw, left arm`,
	) ||
	says(having(words`heart attack, cardiac arrest, angina`)) ||
	says(
		REFERRED_PAIN,
		words`${CLAMMY}, ${SICK}, ${FAINT}, (?<!night )sweat*, dripping, drenched, ${SUDDEN}, doom, tearing,
			ripping`,
	) ||
	says(
		near(words`arms?, neck, back`, CHEST_FEELING, 5),
		words`${CLAMMY}, ${near(words`sweating, sweaty`, SICK, 6)}`,
	) ||
	says(
		words`indigestion, heartburn, ${near(CHEST, words`burn*, funny, weird, odd`, 6)}`,
		words`${CLAMMY}, ${near(words`sweat*`, SICK, 5)}, jaw, (left|my) arm`,
	);

export const breathing = ({ says }) =>
	says(
		words`(?<!(skin|fabric|snor* (and|or)) )${BREATHLESS}(?! ~2 (snor*|in my sleep|while asleep|when (i am )?asleep))`,
	) ||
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
			words`(when|time|as|if) i (breathe?|inhale|take a ~1 breath), to breathe?, (every|each|deep) breath,
				breathing in`,
			6,
		),
	);

export const palpitations = ({ says }) =>
	says(RACING_HEART, FAINT) ||
	says(
		words`(1[3-9]\d|2[0-4]\d|[23]\d) (bpm|beats)`,
		words`rest*, lying, sitting, sat, still, bed, sofa, couch`,
	) ||
	says(
		RACING_HEART,
		words`(wont|not|hasnt|isnt) (slow|stop|settl|calm|com* down)*, (for|over) ~2 (hour|hours),
			(1[4-9]\d|2[0-4]\d)(?! (mg|lbs|pounds))`,
	);

export const collapse = ({ says }) =>
	says(words`fainted, fainting, (passed|blacked|blacking|keep passing) out, blackouts?(?! (blind|curtain)*),
		(?<!(schedule|routine|marriage|world|life|confidence|libido|plans?|career|sleep|energy) (has |just )?)collapsed?,
		keeled over, unconscious, unresponsive, los[ts]* ~1 (consciousness|conscience),
		(wont|cant) (be )?(wake|woken|rouse)( up)? ?(her|him|properly),
		dont remember (falling|going down|hitting), seizures?, convuls*, (had|having) a fit,
		(came|come|coming) (round|to|around) on,
		(woke|found myself|found me|then i was|next thing i|ended up) ~3 on the (\w+ )?(floor|tiles|ground|pavement|sidewalk|lino|carpet|grass|deck),
		out cold`) ||
	says(
		words`(about|going) to (faint|pass out|collapse|black out|keel over)`,
		words`now, ${SUDDEN}, ${CLAMMY}`,
	);

export const allergy = ({ says }) =>
	says(words`anaphyla*, epi ?pen, ${STRUGGLE} swallow*(?! ~2 (pills|tablets|capsules|them))`) ||
	says(
		near(
			AIRWAY,
			words`${SWOLLEN}, clos(ing|ed|es), tight*, narrow*, thick, huge, massive, enormous, big, bigger, fat,
				blocked, shut*`,
			4,
		),
	) ||
	says(words`hives, welts`, words`${near(words`face, mouth, eyes`, SWOLLEN, 4)}, voice, hoarse, ${FAINT}`);
