import { BREAST, SYMPTOMS } from '../library/concepts/symptoms.js';
import { MEDICINES } from '../library/concepts/treatments.js';
import { near, words } from '../library/language/patterns.js';
import { ACHE, BLEEDING, FEVER, JOINT, RACING_HEART, SWOLLEN } from './triage/vocabulary.js';

const FLOW = words`${SYMPTOMS.period}, ${BLEEDING}, flow`;
const STAIN = words`${BLEEDING}, pink*, brown*, reddish, rust*, wip(e|ed|ing),
	 ${SYMPTOMS.period} ~4 (back|returned|again|after)`;
const UNDER_45 = words`((am|only|aged?|at|just turned|i have(?= \d+ years)) |^)(2\d|3\d|4[0-4]|thirty( \w+)?|forty (one|two|three|four))f?(?! (days?|weeks?|months?|minutes|hours?|pounds|lbs|kg|degrees|hot|flashes|times))`;

// The first that she names decides.
const CONCERNS = [
	{
		cues: [words`${BREAST}, nipples?, areola, arm ?pit, under ?arm, under my arm`],
		advice:
			'Please book a doctor’s appointment now, without waiting for routine screening. A breast lump, nipple discharge or a change in the skin or shape always needs checking. Many such changes turn out to be harmless, but only an examination can tell.',
		sources: ['breastCancer'],
		topic: 'appointment',
	},
	{
		cues: [STAIN, words`${MEDICINES.hrt}, ${MEDICINES.form}, ${MEDICINES.progestogen}`],
		advice:
			'Please contact your prescriber soon. Early spotting on HRT is common, but bleeding that is heavy, starts again or carries on for months needs prompt assessment. So does bleeding after sex, or after 12 months without a period.',
		sources: ['nhsTips', 'nhsSymptoms'],
		topic: 'hrt-bleeding',
	},
	{
		cues: [
			FLOW,
			words`heav*, flood*, clots, longer, (lasts?|lasting|lasted|on for) ~2 (days|weeks), every ~1 weeks, twice a month`,
		],
		advice:
			'Please see a doctor soon. Periods do change in perimenopause, but heavier, longer or very frequent bleeding needs checking. So does any bleeding after 12 months without a period. If you are soaking a pad every hour, get care today.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		topic: 'heavy-periods',
	},
	{
		cues: [words`moles?, ulcer*, a sore(?! vag*), sores, white (patch*|skin), bulg*`],
		advice:
			'Please see a doctor soon. A new lump, a sore or patch of skin that changes or does not heal, or unusual discharge needs an examination, and should not be put down to menopause.',
		sources: [],
		topic: 'appointment',
	},
	{
		cues: [
			words`bloat*, appetite, bowels?, stools?, poo, poop, (feel*|so|get) full, gas, gassy, belch*, trapped wind,
			distended, ${near(words`belly, tummy, stomach, abdom*, pelvi[cs]`, words`${ACHE}, ${SWOLLEN}`, 6)}`,
		],
		advice:
			'Please see a doctor soon. Bloating, pelvic pain, bowel changes or a smaller appetite that keep going should not be put down to menopause. There are many harmless causes, but a doctor needs to check, including your ovaries.',
		sources: ['ovarianCancer'],
		topic: 'bloating',
	},
	{
		cues: [STAIN],
		advice:
			'Please book a doctor’s appointment now. Any bleeding after 12 months without a period needs checking, even one spot or pink or brown discharge, and even if it has stopped. So does bleeding after sex or between periods, or that is heavier or longer than usual. Most causes are not serious, but after menopause cancer has to be ruled out.',
		sources: ['nhsSymptoms', 'acogBleeding'],
		topic: 'bleeding-to-check',
	},
	{
		cues: [UNDER_45, words`${FLOW}, flash*, sweats, menopaus*, peri*`],
		advice:
			'Please see a doctor soon. Periods that stop or change, or menopause symptoms, need checking before 45. There are several possible causes. If it is early menopause, treatment matters for your bones and heart.',
		sources: ['betterHealth', 'nice'],
		topic: 'early-menopause',
	},
	{
		cues: [
			words`${FEVER}, glands?, nodes?, thinner, weight loss, weight ~3 (falling|dropping|coming off),
			(lost|losing|dropped|shed|down) ~4 (weight|stone|pounds|lbs|kg|kilos?|sizes?)`,
		],
		advice:
			'Please see a doctor soon. Losing weight without trying, or sweats that come with fever or swollen glands, should not be put down to menopause. A doctor can look for other causes.',
		sources: [],
		topic: 'look-alikes',
	},
	{
		cues: [words`snor*, gasp*, chok*, (stop*|quit|pauses? in( my)?) breathing, breathing (stops|pauses)`],
		advice:
			'Please see a doctor soon. Gasping or pauses in breathing during sleep need checking, because they can be signs of sleep apnoea, which is treatable. Do not drive when you feel sleepy.',
		sources: ['nhsApnoea'],
		topic: 'sleep-apnoea',
	},
	{
		cues: [words`${RACING_HEART}, heart, heartbeat`],
		advice:
			'Please see a doctor soon. Palpitations are usually harmless, but ones that keep coming back need checking for anaemia, thyroid or heart rhythm problems. With chest pain, faintness or breathlessness, call emergency services.',
		sources: ['nhsPalpitations'],
		topic: 'palpitations',
	},
	{
		cues: [
			words`auras?, zig ?zag*, flashing lights?, shimmer*, sparkl*, flicker*, blind spots?, kaleidoscop*`,
		],
		advice:
			'Please speak to a doctor soon. A new aura, such as zigzags or flashing lights, needs checking, above all if you take hormones. With weakness, trouble speaking or loss of sight, call emergency services.',
		sources: ['stroke'],
		topic: 'headaches',
	},
	{
		cues: [words`(got|get|getting|gotten) lost, (forg[eo]t*|remember|find) (how to|the way|my way|where i)`],
		advice:
			'Please see a doctor soon. Brain fog is common, but getting lost or forgetting how to do familiar things needs a proper assessment. Take someone with you if you can.',
		sources: ['memory', 'brainFog'],
		topic: 'dementia',
	},
	{
		cues: [
			words`${SYMPTOMS.low}, hopeless*, (so|this|felt|been) low(?! down), empty, worthless, flat, joy*, enjoy*, interest, pleasure`,
		],
		advice:
			'I am sorry that it has been so hard. Please see a doctor soon: low mood that lasts over two weeks deserves care, and it can be treated. Tell someone you trust, too. If you ever think of harming yourself, call a crisis line straight away.',
		sources: ['nhsLowMood'],
		topic: 'low-mood',
	},
	{
		cues: [words`${JOINT}s?, fingers`, words`${SWOLLEN}, ${ACHE}`],
		advice:
			'Please see a doctor soon. Aches are common in menopause, but a joint that stays swollen or painful needs checking for other causes, such as arthritis. If it is red and you have a fever, get care today.',
		sources: ['osteoarthritis', 'jointInfection'],
		topic: 'joints',
	},
];

const ANY_CONCERN = {
	advice:
		'Please see a doctor soon, and do not put this down to menopause until it has been checked. That goes for anything new that lasts or gets worse, and above all for bleeding after menopause, a lump, lasting pelvic pain or bloating, or low mood for over two weeks.',
	sources: ['nhsSymptoms'],
	topic: 'when-to-see-doctor',
};

/** The words for a message that needs an appointment: the `advice` opens the reply, and `topic` is what to read next. */
export const concernIn = ({ says }) => CONCERNS.find(({ cues }) => says(...cues)) ?? ANY_CONCERN;
