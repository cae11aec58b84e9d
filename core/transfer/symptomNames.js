import { foldName } from '../diary/symptoms.js';
import { spellings, wordsOfCode } from './plainWords.js';

/** The name of the default symptom that another spelling stands for, or undefined. */
export const usualSymptomName = spellings([
	['Hot flashes', 'hot flash, hot flashes, hot flush, hot flushes, flushes, flashes'],
	['Night sweats', 'night sweat, night sweats'],
	['Tiredness', 'tired, tiredness, fatigue, exhausted, exhaustion'],
	['Brain fog', 'brain fog'],
	['Anxiety', 'anxiety, anxious, anxious feelings'],
	['Joint aches', 'joint ache, joint aches, joint pain, joint pains, aching joints'],
	['Headaches', 'headache, headaches'],
	['Mood swings', 'mood swing, mood swings'],
	['Palpitations', 'palpitations, heart palpitations'],
	['Bloating', 'bloated, bloating'],
	['Tender breasts', 'tender breasts, breast tenderness, sore breasts'],
	['Vaginal dryness', 'vaginal dryness'],
	['Low libido', 'low libido, low sex drive'],
	['Bladder trouble', 'bladder trouble'],
	['Itchy skin', 'itchy skin'],
	['Dizziness', 'dizzy, dizziness'],
]);

const COMPLAINT =
	/^(?:\w*aches?|aching|achy|pains?|painful|sore(?:ness)?|cramp(?:s|ing)?|migraines?|nausea|nauseous|vomiting|insomnia|itch(?:y|ing|iness)?|sweat(?:s|ing)|chills|dry(?:ness)?|stiff(?:ness)?|swelling|swollen|tingling|numbness|tinnitus|vertigo|acne|rash|constipation|diarrho?ea|heartburn|indigestion|reflux|incontinence|irritability|depression|forgetful(?:ness)?|breathless(?:ness)?|tenderness|fatigue|cravings)$/;
const PLACE =
	/^(?:back|lower|upper|neck|shoulders?|hips?|knees?|legs?|feet|foot|hands?|joints?|muscles?|body|head|stomach|tummy|abdominal|pelvic|period|menstrual|ovulation|breasts?|chest|skin|eyes?|mouth|throat|night|day|morning|tension|and)$/;

/** Whether a name can only be a symptom: one of hers, a usual one, or a complaint and where it is felt. */
export function isSymptomName(name, symptomDefs) {
	if (usualSymptomName(name) || symptomDefs.some((own) => foldName(own.name) === foldName(name))) return true;
	const words = wordsOfCode(name).split(' ');
	return (
		words.some((word) => COMPLAINT.test(word)) &&
		words.every((word) => COMPLAINT.test(word) || PLACE.test(word))
	);
}
