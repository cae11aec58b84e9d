import { spellings } from './plainWords.js';

/** The name of the default symptom that another spelling stands for, or undefined. */
export const usualSymptomName = spellings([
	['Hot flashes', 'hot flash, hot flashes, hot flush, hot flushes, flushes'],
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
