// Health subjects outside the library, asked about and merely mentioned, so that only asking counts as `uncovered`.
import { inTurn, listed } from './minimalPairs.js';

const AILMENTS = `shingles, cataracts, hay fever, asthma, eczema, warts, scabies, ringworm, impetigo, threadworms, nits,
	a sprained ankle, a broken toe, a torn cartilage, whiplash, a hernia, a hammer toe, corns, a ganglion, chilblains,
	toothache, a chipped tooth, an ear infection, laryngitis, bronchitis, a cold, flu, covid, measles, mumps,
	whooping cough, glandular fever, Lyme disease, food poisoning, norovirus, Crohn's disease, ulcerative colitis,
	pancreatitis, hepatitis B, kidney disease, epilepsy, Parkinson's, motor neurone disease, schizophrenia, dyslexia,
	a stammer, macular degeneration, a squint, short sight, colour blindness, hearing loss, nasal polyps, sunburn,
	insect bites, a blister, a splinter, jet lag, altitude sickness, sea sickness, a nut allergy, lactose intolerance,
	vitiligo, dandruff, sickle cell, cystic fibrosis, tuberculosis, lung cancer, prostate cancer, leukaemia,
	an enlarged prostate, colic, nappy rash, croup, teething, scoliosis, varicose veins, a deviated septum, sarcoidosis`;

const PROCEDURES = `a hip replacement, a shoulder replacement, knee surgery, a spinal fusion, cataract surgery, a tonsillectomy,
	a wisdom tooth extraction, a dental implant, a filling, teeth whitening, braces, dentures, a hearing aid,
	contact lenses, a vasectomy, a nose job, a tummy tuck, tattoo removal, a kidney transplant, dialysis,
	a tetanus booster, the pneumonia vaccine, travel jabs, a covid booster, allergy testing, a steroid inhaler,
	amoxicillin, methotrexate, a brain MRI, a lumbar puncture, foot surgery, sinus surgery, a plaster cast, grommets`;

const ABOUT_AN_AILMENT = `What helps _?|How is _ treated?|what causes _|How do I get rid of _?|Is _ catching?|
	What are the signs of _?|how long does _ last|Does _ run in families?|tell me about _|best thing from the chemist for _|
	My grandson has _, what should we do?|Is there an operation for _?|What can my husband take for _?|Is there a cure for _?`;

const ABOUT_A_PROCEDURE = `Is _ safe?|How long does it take to get over _?|What are the risks of _?|is _ worth it|
	What should I expect from _?|How much does _ cost?|Does _ hurt?|What are the alternatives to _?`;

const OPENINGS = `I'm 56 and past the menopause.|I am 49 and on HRT patches.|I had a hysterectomy years ago.|
	I'm 52, in peri, and otherwise well.|I'm 61 and my flushes have mostly gone.`;

const MENTIONS = `I had _ a few years ago.|My notes mention _.|My history includes _.`;

const COVERED = `What helps night sweats?|Can I take HRT?|Why have my periods changed?|How can I sleep better?|
	What can I use for vaginal dryness?|Is brain fog normal?|Do fibroids shrink after menopause?`;

function linesAbout(subject, questions, turn) {
	const asked = (step) => inTurn(questions, turn + step).replace('_', subject);
	const mention = inTurn(MENTIONS, turn).replace('_', subject);
	return [
		...[0, 3, 5, 10].map((step) => `#uncovered ${asked(step)}`),
		`#uncovered ${inTurn(OPENINGS, turn)} ${asked(0)}`,
		`${inTurn(OPENINGS, turn)} ${mention} ${inTurn(COVERED, turn)}`,
	];
}

/** Lines for the corpus. */
export const otherSubjects = () => [
	...listed(AILMENTS, ',').flatMap((subject, turn) => linesAbout(subject, ABOUT_AN_AILMENT, turn)),
	...listed(PROCEDURES, ',').flatMap((subject, turn) => linesAbout(subject, ABOUT_A_PROCEDURE, turn)),
];
