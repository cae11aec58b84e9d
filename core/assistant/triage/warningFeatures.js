// People describe emergencies in endless ways, but with the same few features. The model reads these too.
import { near, words } from '../../library/language/patterns.js';
import { CHEST, CLAMMY, FAINT, FEVER, ONE_SIDE, SEVERE, SICK, SUDDEN, SWOLLEN } from './vocabulary.js';

const ACUTE = words`${SUDDEN}, right now, (and|but|;) now, now(?= [.;?]|$),
	just (\w+ed|got|had|been|woke|felt|did|quit|gave|fell|took), (came|come) on,
	(since|for|after|in|every) ~3 (hours?|minutes), (has|have|is) (gone|started), started \w+ing, tonight,
	today, yesterday, earlier, all night, last night, this (morning|afternoon|aft|arvo|evening|am|pm),
	since (\d+|lunch|dinner|breakfast|last|\w+day|the (flight|drive|op|new)), getting worse,
	(first|new) (dose|tablet|pill|capsule)s?`;
const BODY_PART = words`${CHEST}, heart(?! (health|disease|risk)), lungs?, breath, breathe,
	breathing(?! (exercise|technique)*), air(?! (con*|fryer)), (my|the) head, headache, skull, neck, speech,
	voice, (eye)?sight, vision, eye, pupil, throat, tongue, lips?, mouth, face, jaw, cheek, ${ONE_SIDE},
	that side, (fore)?arm, wrist, hand, leg, calf, thigh, shoulder (blades?|tip), pulse, bpm, abdomen,
	(my|lower) (belly|stomach|side), kidneys?, flank`;
const GRAVE = words`${SEVERE}, unreal, splitting,
	(awful|terrible|big|bad|strong|sharp|tearing|stabbing) pain, so (painful|much (pain|red)),
	never ~3 (like (this|it)|this before|had this), not like my (usual|normal),
	(scared|frightened|terrified)(?! (of|to|about)), something ~2 (wrong|stupid|dumb),
	(wont|not|isnt) (lift|eas|shift|touch|stop|slow|go away|going away|let up|letting up|fill)*,
	help me(?= [.;?]|$), please help,
	feel* (very|really|so) (strange|odd|weird|unwell|ill|wrong|peculiar|poorly), hospital, ambulance`;

const DAMAGE = words`${near(words`pain, agony`, words`${SUDDEN}, ${SEVERE}`, 8)},
	(?<!(boobs|breasts|fingers|belly|tummy|eyes) (are|is|feel) )${SWOLLEN},
	blood(?! (tests?|work|sugar|draw|clots?|monitor*)), bleeding, spurt*, gush*, pouring(?! with sweat),
	soak* through, wound, gash, numb(ed|ness)?, weak, limp, dead weight, droop*, hanging,
	clos(ing|ed) (up|over), hives, welts, purple, blue, yellow*, black(?! (cohosh|wom[ae]n|box)), crush*,
	squeez*, stabbing, throbs, bloody (foam|froth|mucus), bled, sodden, pumping, gaping, blown up, floppy,
	dragging, dribbl*, lop ?sided, jumbled, drunk, popped, exploded, bang, whacked,
	(swallowed|took) ~3 (whole|handful|boxes), rigid, fell(?! (asleep|off)), hit (my|me), came down on`;
const SHOCK = words`${CLAMMY}, ${FAINT}, ${SICK}, ${FEVER}, cold sweating, sweating buckets,
	pouring with sweat, shaking, shivering, teeth chattering, pale, white as, confused(?! (about|by)), drowsy,
	(real|really|so|very) sleepy, twitching, spinning, tilting`;
const LOST_FUNCTION = words`(cant|wont|couldnt|barely|hardly|hard to|struggling to) (\w+ )?(walk|stand up|stay (upright|awake)|keep ~2 eyes|hold (the|a|my|anything)|grip|lift|feel my|speak|talk(?! (to|about))|type?|read|understand (them|him|her|what|anyone|people|words)|see(?! (a|my|the|why|how))|swallow|move|wake|get up|get off the floor|lie (down|flat)|put weight|get ~2 (air|breath|words)|breathe?),
	gave (way|out), quit on me, buckled, (hand|arm|leg|mouth|side) ~2 (stopped|quit|not|isnt) working,
	went down like, out cold, (came|come) round, (eye|sight|vision) ~3 (went|gone)(?! (a bit|dry|downhill)),
	(mouth|lungs?|legs?|hand|arm) wont, on the (\w+ )?(floor|tiles|ground), keep (falling|dropping)`;

const SETTING = [ACUTE, BODY_PART, GRAVE];
const HARM = [DAMAGE, SHOCK, LOST_FUNCTION];

export const WARNING_FEATURES = [...SETTING, ...HARM];

/** How many of the six features a message has. The setting counts only beside some harm. */
export function countWarningFeatures({ says }) {
	const [setting, harm] = [SETTING, HARM].map(
		(features) => features.filter((feature) => says(feature)).length,
	);
	return harm > 0 || setting === SETTING.length ? setting + harm : 0;
}
