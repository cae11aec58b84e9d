import { wordCount } from './sentences.js';

/** Signs that need an appointment, by the classifier's tag. The `advice` opens the reply, and `topic` says more. */
export const CONCERNS = {
	stain: {
		advice:
			'Please book a doctor’s appointment now. Bleeding after menopause, which means after 12 months without a period, always needs checking, even one spot or pink or brown staining. So does bleeding after sex or between periods. Most causes are not serious, but after menopause cancer has to be ruled out.',
		sources: ['nhsSymptoms', 'acogBleeding'],
		topic: 'bleeding-to-check',
	},
	hrtBleeding: {
		advice:
			'Please contact your prescriber soon. Early spotting on HRT is common, but bleeding that is heavy, starts again or carries on for months needs a doctor’s check. So does any other bleeding after menopause, or after sex.',
		sources: ['nhsTips', 'nhsSymptoms'],
		topic: 'hrt-bleeding',
	},
	heavy: {
		advice:
			'Please see a doctor soon. Periods do change in perimenopause, but heavier, longer or very frequent bleeding needs checking. So does any bleeding after menopause, which means after 12 months without a period. If you are soaking a pad every hour, get care today.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		topic: 'heavy-periods',
	},
	breast: {
		advice:
			'Please book a doctor’s appointment now, without waiting for routine screening. A breast lump, nipple discharge or a change in the skin or shape always needs checking. Many such changes turn out to be harmless, but only an examination can tell.',
		sources: ['breastCancer'],
		topic: 'breast-changes',
	},
	ovary: {
		advice:
			'Please see a doctor soon. Bloating, feeling full quickly or a smaller appetite that keep going should not be put down to menopause. There are many harmless causes, but a doctor needs to check your ovaries, often with a blood test and a scan, to rule out ovarian cancer.',
		sources: ['ovarianCancer', 'targetOvarian'],
		topic: 'ovarian-cancer',
	},
	pelvic: {
		advice:
			'Please see a doctor soon. Pelvic or lower belly pain that lasts or keeps coming back should not be put down to menopause. There are many harmless causes, but a doctor needs to check, including your womb and ovaries. Sudden or severe pain needs care now.',
		sources: ['pelvicPain', 'ovarianCancer'],
		topic: 'pelvic-pain',
	},
	bruising: {
		advice:
			'Please see a doctor soon, and ask for a blood test. Bruising for no clear reason should not be put down to menopause. Go the same day if you also have bleeding gums, nosebleeds, tiny red spots or a fever.',
		sources: ['bruises', 'bleedingDisorders'],
		topic: 'bruising',
	},
	skin: {
		advice:
			'Please see a doctor soon. A new lump or bulge, a lasting itch, or a sore or patch of skin that changes or does not heal needs an examination, on the vulva or anywhere else.',
		sources: ['vulvarDisorders'],
		topic: 'appointment',
	},
	discharge: {
		advice:
			'Please see a doctor soon. Discharge that is new, smells, or keeps coming back after treatment needs an examination, and perhaps a swab. Book now if it is watery, pink, brown or bloody after menopause.',
		sources: ['vaginalDiseases', 'uterineCancer'],
		topic: 'discharge',
	},
	urine: {
		advice:
			'Please see a doctor soon. Bladder pain or stinging, urine infections that keep coming back, and traces of blood on a urine test all need looking into. Go the same day if you can see blood in your urine, or have a fever or pain in your back.',
		sources: ['nhsUrine', 'urineInfections'],
		topic: 'urine-infection-signs',
	},
	bowel: {
		advice:
			'Please see a doctor soon. Stomach trouble or a change in your bowels that has lasted three weeks, blood in your stool, or food sticking as you swallow should not be put down to menopause.',
		sources: ['bowelCancer'],
		topic: 'bowel-changes',
	},
	recovery: {
		advice:
			'Please call the team who treated you, or your doctor. Pain, bleeding or discharge that is new or not settling after an operation or procedure needs checking. Go the same day for a fever, worsening pain, an oozing wound or a swollen leg.',
		sources: ['nhsHysterectomyRecovery'],
		topic: 'appointment',
	},
	early: {
		advice:
			'Please see a doctor soon. Periods that stop or change, or menopause symptoms, need checking before 45. There are several possible causes. If it is early menopause, treatment matters for your bones and heart.',
		sources: ['betterHealth', 'nice'],
		topic: 'early-menopause',
	},
	wasting: {
		advice:
			'Please see a doctor soon. Losing weight without trying, or sweats that come with fever or swollen glands, should not be put down to menopause. A doctor can look for other causes.',
		sources: [],
		topic: 'look-alikes',
	},
	apnoea: {
		advice:
			'Please see a doctor soon. Gasping or pauses in breathing during sleep need checking, because they can be signs of sleep apnoea, which is treatable. Do not drive when you feel sleepy.',
		sources: ['nhsApnoea'],
		topic: 'sleep-apnoea',
	},
	heart: {
		advice:
			'Please see a doctor soon. Palpitations that keep coming back, high blood pressure or ankles that stay swollen need checking, as anaemia, the thyroid or the heart can be behind them. With chest pain, faintness or breathlessness, call emergency services.',
		sources: ['nhsPalpitations'],
		topic: 'palpitations',
	},
	head: {
		advice:
			'Please speak to a doctor soon. Headaches that are new or changing, or a new migraine aura such as zigzags or flashing lights, need checking, above all if you take hormones. With weakness, trouble speaking or loss of sight, call emergency services.',
		sources: ['headache', 'stroke'],
		topic: 'headaches',
	},
	nerves: {
		advice:
			'Please see a doctor soon. Numbness, tingling, weakness or dizziness that lasts or keeps coming back has many possible causes, and needs checking. If it is sudden or on one side, call emergency services.',
		sources: ['nerves', 'stroke'],
		topic: 'look-alikes',
	},
	memory: {
		advice:
			'Please see a doctor soon. Brain fog is common, but getting lost or forgetting how to do familiar things needs a proper memory assessment. Take someone with you if you can.',
		sources: ['memory', 'brainFog'],
		topic: 'dementia',
	},
	low: {
		advice:
			'I am sorry that it has been so hard. Please see a doctor soon: low mood, depression or anxiety that lasts over two weeks deserves care, and it can be treated. Tell someone you trust, too. If you ever think of harming yourself, call a crisis line straight away.',
		sources: ['nhsLowMood'],
		topic: 'low-mood',
	},
	joint: {
		advice:
			'Please see a doctor soon. Aches are common in menopause, but a joint that stays swollen, or pain in a joint or bone that does not ease, needs checking for other causes, such as arthritis. If a joint is red and you have a fever, get care today.',
		sources: ['osteoarthritis', 'jointInfection'],
		topic: 'joints',
	},
};

const ANY_CONCERN = {
	advice:
		'Please see a doctor about the symptoms that you describe, even any that you did not ask about. A symptom that is new, lasts or gets worse should not be put down to menopause until it has been checked.',
	sources: ['nhsSymptoms'],
	topic: 'when-to-see-doctor',
};

const MOST_SIGNS = 3;
const BLEEDING = ['stain', 'hrtBleeding', 'heavy'];

const CHANCE_OF = {
	needingADoctor: 0.35,
	aNamedSign: 0.2,
	withItsArticle: 0.15,
	inABareTopic: 0.65,
	firstSign: 0.08,
	furtherSign: 0.2,
};

/** The chance that a message names a sign which an article explains. The one on appointments explains none. */
export const chanceOfSignIn = ({ id }, chances) =>
	Math.max(
		0,
		...Object.keys(CONCERNS).map((tag) =>
			CONCERNS[tag].topic === id && id !== 'appointment' ? chances[tag] : 0,
		),
	);

/** What in a reading she should see a doctor about, likeliest first and at most three. `article` fits it best. */
export function concernsIn({ text, chances }, article) {
	const [first, ...others] = Object.keys(CONCERNS).sort((a, b) => chances[b] - chances[a]);
	const hasItsArticle = CONCERNS[first].topic === article?.id;
	const usually = hasItsArticle ? CHANCE_OF.withItsArticle : CHANCE_OF.needingADoctor;
	const isBare = wordCount(text) <= 2;
	const isLikely = Math.max(chances.doctor, chances[first]) >= (isBare ? CHANCE_OF.inABareTopic : usually);
	if (!isLikely && (isBare || chances[first] < CHANCE_OF.aNamedSign)) return [];
	if (chances[first] < CHANCE_OF.firstSign && !hasItsArticle) return [ANY_CONCERN];
	const named = [first, ...others.filter((tag) => chances[tag] >= CHANCE_OF.furtherSign)];
	const bleeding = named.find((tag) => BLEEDING.includes(tag));
	return named
		.filter((tag) => tag === bleeding || !BLEEDING.includes(tag))
		.slice(0, MOST_SIGNS)
		.map((tag) => CONCERNS[tag]);
}
