import { BREAST, SYMPTOMS } from '../../library/concepts/symptoms.js';
import { MEDICINES } from '../../library/concepts/treatments.js';
import { near, words } from '../../library/language/patterns.js';
import { ACHE, BELLY, BLEEDING, FEVER, JOINT, RACING_HEART, SWOLLEN, WEEKS_OR_MORE } from './vocabulary.js';

const PERIOD = SYMPTOMS.period;
const PERSISTENT = words`${WEEKS_OR_MORE}, constant*, persist*, permanent*, every (single )?day, daily,
	all the time, (wont|doesnt|never|not|hasnt|isnt) (go|goes|going|gone|shift*|lift*|settl*|heal*|clear*),
	most days, non ?stop`;
const A_YEAR_OR_MORE = words`years?(?! old), decade,
	(1[2-9]|[2-9]\d|twelve|thirteen|fourteen|fifteen|sixteen|eighteen) months`;
const STAIN = words`${BLEEDING},
	${near(words`pink*, brown*, red, rust*, bloody`, words`discharge, wip*, (loo|toilet) (roll|paper), tissue, sheets, gusset, knickers, underwear, undies, pant(s|ies), liner, stain*, smear, streak*`, 6)}`;
const PERIOD_RETURNED = words`${near(PERIOD, words`back, returned, again, (showed|turned|shown) up, out of (nowhere|the blue), surprise, reappear*, arrived`, 4)},
	(got|having|started|now|then|today|(?<!(havent|not|hadnt) )had|like) (a|my) (\w+ ){0,3}(?<!last )period,
	i (have )?(just )?(come|came) on`;
const RESUMED = words`(it|one) (is |has |have )?(just |suddenly )?(started|back|come back|came back|returned|restarted|turned up|showed up),
	(until|till) (today|now|yesterday|this|last), now (i have|there is) (some|had (it|some|one))`;
const PAST_MENOPAUSE = words`post ?menopaus*,
	(after|past|since|through|finished|done with|hit|reached|had) (the |my )?(menopause|change),
	menopause (was|at|in|\d+ years), (finished|stopped|ended) (at \d\d|in 20\d\d|when i was),
	(am|at|aged?) (5[7-9]|[6-8]\d), ^(5[7-9]|[6-8]\d),
	${near(words`(no|last|without( a| any)?|final|(havent|not|hadnt) had (a|one|any)) ~1 (${PERIOD}|bleed), ${PERIOD} ~2 (stopped|ended|finished|free), (stopped|finished|ended|done with) ~2 (${PERIOD}|bleeding), last one, nothing, none, without one, (clear|free) of ${PERIOD}, away, (havent|not|hadnt) bled`, A_YEAR_OR_MORE, 6)},
	(after|first ~3 in) ~2 ${A_YEAR_OR_MORE}`;
const ON_HORMONES = words`${MEDICINES.hrt}, ${MEDICINES.form}, ${MEDICINES.progestogen}`;
const UNDER_45 = words`((am|only|aged?|at|just turned|i have(?= \d+ years)) |^)(2\d|3\d|4[0-4]|thirty( \w+)?|forty (one|two|three|four))f?(?! (days?|weeks?|months?|minutes|hours?|pounds|lbs|kg|degrees|hot|flashes|times))`;
const LOW = words`${SYMPTOMS.low}, (?<!(it|is|this) )hopeless*(?! (at|with)), empty, numb, worthless, flat,
	joyless, bleak, no joy, (felt|feels?) (grey|gray|nothing|pointless), (black|dark) (cloud|dog|hole),
	nothing ~1 (feels|felt|makes me|gives me|interests), (low|down|sad) (all|most|every), no (fun|pleasure),
	through the motions, in a (hole|pit|rut|funk|slump), cant be bothered with any*,
	(no|lost all) (motivation|enjoyment), withdrawn, numbness inside, hollow, despair*, unhappy,
	(dont|cant|no longer|stopped) (enjoy*|car(e|ing)), (no|lost( all)?) (interest|pleasure)(?! in sex),
	cant get out of bed`;
const UNINTENDED = words`without (even |really )?(trying|dieting|meaning|changing|effort),
	not (even |been )?(trying|dieting|on a diet), (havent|wasnt|didnt) ~1 (try*|tried|diet*|chang*),
	unexplained, unintention*, no reason, (dont know|no idea) why, eating (normally|the same)`;
const LOST_WEIGHT = words`(lost|losing|dropped|dropping|shed|down) ~4 (weight|stone|pounds|lbs|kg|kilos?|sizes?),
	weight loss, weight ~3 (falling|dropping|fallen|dropped|melting|coming off|going down),
	clothes ~2 (hanging|loose)`;

/** Signs that need an appointment soon. Each `advice` opens the reply, and `topic` is the article to read next. */
export const CONCERNS = [
	{
		id: 'bleedingAfterMenopause',
		applies: ({ says, mentions }) =>
			mentions(PAST_MENOPAUSE) &&
			(says(STAIN) || says(PERIOD_RETURNED) || mentions(words`${BLEEDING}, ${PERIOD}`, RESUMED)),
		advice:
			'Please book a doctor’s appointment now. Any bleeding after 12 months without a period needs checking, even one spot or pink or brown discharge, and even if it has stopped. Most causes are not serious, but cancer has to be ruled out.',
		sources: ['nhsSymptoms', 'acogBleeding'],
		topic: 'bleeding-to-check',
	},
	{
		id: 'unexpectedBleeding',
		applies: ({ says }) =>
			says(
				STAIN,
				words`(after|during|following|post|when|whenever|time) ~3 (sex|intercourse|intima*|coital|ma[dk]* love|sleep* (together|with)|fool* around|do it|the deed|nookie|shag*|relations|action|get* (busy|it on)|in bed|been with),
					between ~2 ${PERIOD}, in between, on day (1\d|2[0-4]), mid ?cycle,
					middle of (my|the) (cycle|month), (not|nowhere near|outside) ~2 (period|due), random*`,
			),
		advice:
			'Please see a doctor soon. Bleeding after sex or between periods needs checking, even when it is light. There is often a simple cause, but only an examination can tell.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		topic: 'bleeding-to-check',
	},
	{
		id: 'bleedingOnHormones',
		applies: ({ says, mentions }) =>
			(says(STAIN) || mentions(BLEEDING, RESUMED)) &&
			mentions(
				ON_HORMONES,
				words`${A_YEAR_OR_MORE}, ([4-9]|1[01]|four|five|six|seven|eight|nine|ten|eleven) months, again,
					restart*, heav*, still`,
			),
		advice:
			'Please contact your prescriber soon. Early spotting on HRT is common, but bleeding that is heavy, starts again or carries on for months needs prompt assessment.',
		sources: ['nhsTips', 'nhsSymptoms'],
		topic: 'hrt-bleeding',
	},
	{
		id: 'heavierPeriods',
		applies: ({ says, mentions }) =>
			says(
				near(
					words`(my|last|these|this|having|had|get) ~2 ${PERIOD}, ^periods?, ${PERIOD} (have|has|are|is),
						bleeding, flow`,
					words`heav(y|ier|iest), flood*, clots`,
					11,
				),
			) ||
			(mentions(PERIOD) &&
				says(
					words`(they|it) (now )?(last|go on|drag on|run)* ~3 (fortnight|weeks|1\d days|ten days),
						now ~4 (heav(y|ier)|flood*)`,
				)) ||
			says(
				words`(${BLEEDING}|${PERIOD} ~3 (last*|go|goes|going|run*|gone on|drag*)) ~4 ((9|1\d|2[01]|for \d\d|ten|twelve) days(?! (ago|apart|late|between|then|cycle))|([2-9]|two|three|four|five|six) weeks(?! (ago|apart|late|in|into|after))|fortnight|for weeks|for (over )?a month|all month),
					day (1\d|2\d) of ~2 (period|bleed*),
					(${PERIOD}|bleed*) ~3 (every ((2|two|other) weeks?|(1\d|20) days|fortnight)|twice a month),
					passing ~2 clots, (much|way|far|lot) heavier than`,
			),
		advice:
			'Please see a doctor soon. Periods do change in perimenopause, but heavier, longer or very frequent bleeding needs checking. If you are soaking a pad every hour, get care today.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		topic: 'heavy-periods',
	},
	{
		id: 'breastChange',
		applies: ({ says }) =>
			says(
				words`${BREAST}, arm ?pit, under ?arm, under my arm`,
				words`lump*, bump*, a swelling, swelling (in|under), nodule, cyst, ridge, mass,
					(firm|thick) (bit|area|spot|patch|thing), knot, thicken*, dimpl*, pucker*, dent, orange peel,
					hard (bit|area|spot|patch|thing), something hard, pea, marble, grape, changed shape`,
			) ||
			says(
				words`nipples?`,
				words`discharge, stain*, coming (from|out), milk*, wet, leak*, fluid, ooz*, blood*, bleed*, invert*,
					inwards?, (pull|turn|sink|sunk|gone|go)* in, retract*, crust*, scaly, flak*, weep*, rash`,
			) ||
			says(near(words`(one|left|right) (breast|boob)`, words`red, ${SWOLLEN}, shape, different, leak*`, 6)),
		advice:
			'Please book a doctor’s appointment now, without waiting for routine screening. A breast lump, nipple discharge or a change in the skin or shape always needs checking. Many such changes turn out to be harmless, but only an examination can tell.',
		sources: ['breastCancer'],
		topic: 'appointment',
	},
	{
		id: 'lastingBellySymptoms',
		applies: ({ says }) =>
			says(
				words`bloat*, gas, gassy, appetite, off my food,
					${near(words`(?!(one|left|right|my) side)${BELLY}`, words`${ACHE}, ${SWOLLEN}, pressure, distended, dragging`, 6)}`,
				PERSISTENT,
			) ||
			says(
				words`cant finish ~2 (meal|plate)*,
					(full|stuffed) ~2 (after ~4 (bites?|mouthfuls?)|quickly|fast|straight away),
					(no|lost my|loss of) appetite, blood in ~2 (stools?|poo|poop), bowels? ~4 chang*`,
			),
		advice:
			'Please see a doctor soon. Bloating, pelvic pain, bowel changes or a smaller appetite that keep going should not be put down to menopause. There are many harmless causes, but a doctor needs to check, including your ovaries.',
		sources: ['ovarianCancer'],
		topic: 'bloating',
	},
	{
		id: 'feverOrWeightLoss',
		applies: ({ says }) =>
			says(LOST_WEIGHT, UNINTENDED) ||
			says(
				SYMPTOMS.sweat,
				words`${FEVER}, glands?, lymph, nodes?, lumps?,
					(have|and|also|been|am) (lost|losing|dropped) ~4 (weight|stone|pounds|lbs|kg|kilos?),
					and weight loss`,
			),
		advice:
			'Please see a doctor soon. Losing weight without trying, or sweats that come with fever or swollen glands, should not be put down to menopause. A doctor can look for other causes.',
		sources: [],
		topic: 'look-alikes',
	},
	{
		id: 'lastingLowMood',
		applies: ({ says }) =>
			says(LOW, WEEKS_OR_MORE) ||
			says(
				words`(?<!(it|is|this) )hopeless*(?! (at|with)), worthless, (dont|cant) enjoy anything,
					lost interest in everything`,
			),
		advice:
			'I am sorry that it has been so hard. Please see a doctor soon: low mood that lasts over two weeks deserves care, and it can be treated. Tell someone you trust, too. If you ever think of harming yourself, call a crisis line straight away.',
		sources: ['nhsLowMood'],
		topic: 'low-mood',
	},
	{
		id: 'symptomsBefore45',
		applies: ({ says, mentions }) =>
			mentions(
				UNDER_45,
				words`${near(PERIOD, words`stop*, no, havent, not had, miss*, skip*, gone, vanish*, disappear*, irregular, all over, erratic, last, without`, 4)},
					flash*, night sweats`,
			) &&
			!mentions(
				words`ovar(y|ies), oophorectomy, hysterectomy, chemo*, diagnosed, surgical*, poi, tamoxifen,
					(mum|mom|mother|sister) ~5 at`,
			),
		advice:
			'Please see a doctor soon. Periods that stop or change, or menopause symptoms, need checking before 45. There are several possible causes. If it is early menopause, treatment matters for your bones and heart.',
		sources: ['betterHealth', 'nice'],
		topic: 'early-menopause',
	},
	{
		id: 'recurringPalpitations',
		applies: ({ says }) =>
			says(
				RACING_HEART,
				words`${PERSISTENT}, keeps?, recurr*, (every|most) (night|evening)s?,
					times (a|per|every|this) (day|week), more (often|frequent*), getting worse`,
			),
		advice:
			'Please see a doctor soon. Palpitations are usually harmless, but ones that keep coming back need checking for anaemia, thyroid or heart rhythm problems. With chest pain, faintness or breathlessness, call emergency services.',
		sources: ['nhsPalpitations'],
		topic: 'palpitations',
	},
	{
		id: 'breathingInSleep',
		applies: ({ says }) =>
			says(
				words`(stop*|quit|pauses? in( my)?) breathing, breathing (stops|pauses), gasp*, chok(e|ing),
					hold* my breath`,
				words`sleep*, asleep, night*, snor*, wak*, woke`,
			),
		advice:
			'Please see a doctor soon. Gasping or pauses in breathing during sleep need checking, because they can be signs of sleep apnoea, which is treatable. Do not drive when you feel sleepy.',
		sources: ['nhsApnoea'],
		topic: 'sleep-apnoea',
	},
	{
		id: 'newAura',
		applies: ({ says, mentions }) =>
			says(
				words`auras?, zig ?zag*, (flashing|shimmer*|sparkl*|flicker*) (lights?|lines?), blind spots?,
					kaleidoscop*,
					${near(words`sparkl*, shimmer*, flicker*, wavy, jagged, squiggl*, glitter*`, words`vision, sight, eyes?, see, seeing, saw`, 5)}`,
			) && mentions(words`new, first, never, start*, began, now, since, lately, recently`),
		advice:
			'Please speak to a doctor soon. A new aura, such as zigzags or flashing lights, needs checking, above all if you take hormones. With weakness, trouble speaking or loss of sight, call emergency services.',
		sources: ['stroke'],
		topic: 'headaches',
	},
	{
		id: 'gettingLost',
		applies: ({ says }) =>
			says(
				words`(got|get|getting|gotten|been) lost(?! in (a |the )?(conversation|meeting|thought)*),
					(forg[eo]t*|(couldnt|cant|didnt) (remember|work out|find|recogni[sz]e)) (how to (use|drive|get|make|cook|work)|(the|my) way|where i live|my own)`,
			),
		advice:
			'Please see a doctor soon. Brain fog is common, but getting lost or forgetting how to do familiar things needs a proper assessment. Take someone with you if you can.',
		sources: ['memory', 'brainFog'],
		topic: 'dementia',
	},
	{
		id: 'swollenJoint',
		applies: ({ says }) =>
			says(near(words`${JOINT}s?, fingers`, SWOLLEN, 6), PERSISTENT) ||
			says(near(JOINT, ACHE, 3), WEEKS_OR_MORE, words`getting worse`),
		advice:
			'Please see a doctor soon. Aches are common in menopause, but a joint that stays swollen or painful needs checking for other causes, such as arthritis. If it is red and you have a fever, get care today.',
		sources: ['osteoarthritis', 'jointInfection'],
		topic: 'joints',
	},
	{
		id: 'lumpOrSore',
		applies: ({ says }) =>
			says(
				words`${SYMPTOMS.vagina}, labia`,
				words`lump, ulcer*, a sore(?! vag*), sores, white (patch*|skin|area*), bulg*,
					(something|it is) (coming|falling) (down|out)`,
			) ||
			says(near(words`discharge`, words`smell*, foul, watery, green, bloody, brown*, pink*`, 4)) ||
			says(words`(found|noticed|have|got|feel|felt) a ~3 lump, mole ~6 (chang*|bleed*|grow*|bigger|darker)`),
		advice:
			'Please see a doctor soon. A new lump, a sore or patch of skin that changes or does not heal, or unusual discharge needs an examination, and should not be put down to menopause.',
		sources: [],
		topic: 'appointment',
	},
];
