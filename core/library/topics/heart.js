export default [
	{
		id: 'heart',
		question: 'How do I look after my heart after menopause?',
		answer:
			'The risk of heart and blood vessel disease climbs after menopause, when estrogen has fallen, so this is a good time to take stock. HRT is not advised solely to prevent heart disease.',
		toTry: 'Stay active with regular exercise, eat a balanced diet, keep alcohol low and do not smoke.',
		seeDoctor:
			'See a doctor to have your blood pressure, cholesterol and blood sugar checked, and mention any family history.',
		sources: ['who', 'nhsTips'],
	},
	{
		id: 'palpitations',
		question: 'Are palpitations normal in menopause?',
		answer:
			'Palpitations, when your heart races, flutters or pounds, are common around menopause and usually harmless. They can come with a hot flash. Stress, caffeine, alcohol and nicotine provoke them. So can anaemia, thyroid or heart rhythm problems.',
		toTry: 'Note when they come and how long they last.',
		seeDoctor:
			'See a doctor to have them checked. With chest pain, faintness or breathlessness, call emergency services.',
		sources: ['nhsSymptoms', 'nhsPalpitations'],
		keywords: 'racing fluttering skipped ectopic',
	},
	{
		id: 'irregular-heartbeat',
		question: 'How is an irregular heartbeat checked?',
		answer:
			'An irregular heartbeat is checked with an examination and a heart tracing, called an ECG. The most common rhythm problem is atrial fibrillation. It can cause palpitations, tiredness or breathlessness, or nothing at all. It raises the risk of stroke, and it can be treated.',
		toTry: 'Note when it happens and how long it lasts. Take along any recording from a watch.',
		seeDoctor: 'See a doctor soon. With chest pain, faintness or breathlessness, call emergency services.',
		sources: ['atrialFibrillation', 'nhsPalpitations'],
		keywords: 'AF afib arrhythmia EKG Holter',
	},
	{
		id: 'blood-pressure',
		question: 'What should I know about blood pressure at midlife?',
		answer:
			'High blood pressure usually has no symptoms, but over time it can lead to stroke, heart and kidney problems. Heart risk climbs after menopause, so it is worth knowing your numbers. Exercise, a healthy diet and, if needed, medicines control it. It should be treated before HRT is started.',
		toTry: 'Measure it seated and rested, on several days, and write the readings down.',
		seeDoctor:
			'See a doctor if readings are often raised. With chest pain, a severe headache or changes in sight, call emergency services.',
		sources: ['bloodPressure', 'who', 'nhsHrt'],
		keywords: 'hypertension BP',
	},
	{
		id: 'cholesterol',
		question: 'Why has my cholesterol gone up?',
		answer:
			'Cholesterol tends to rise with age, and family history, weight and diet all affect it. It causes no symptoms, so only a blood test shows it. Too much can narrow the arteries. More exercise, fruit and vegetables can lower it, and some women need a medicine such as a statin.',
		toTry: 'Start with one change to your meals, and a daily walk.',
		seeDoctor: 'See a doctor to look at your whole heart risk, and whether treatment would help.',
		sources: ['cholesterol', 'statins'],
		keywords: 'LDL lipids triglycerides',
	},
	{
		id: 'diabetes',
		question: 'What are the signs of type 2 diabetes?',
		answer:
			'Type 2 diabetes comes on slowly. It can cause thirst, passing urine often, tiredness, blurred sight, slow healing and weight loss, or nothing at all. Age, extra weight, inactivity and family history raise the risk. A blood test finds it. Food, activity and sometimes medicines manage it.',
		toTry: 'If you already have diabetes, check your sugar when a sweat or shaky spell feels different.',
		seeDoctor: 'See a doctor for a blood test if you notice these signs.',
		sources: ['diabetes'],
		keywords: 'prediabetes blood sugar glucose HbA1c insulin resistance',
	},
	{
		id: 'swollen-ankles',
		question: 'Why are my ankles or fingers puffy?',
		answer:
			'Fluid can gather in the feet and legs after salty food, or long standing in warm weather. Some medicines cause it, including HRT. It can also come from heart, kidney or liver problems.',
		helps: 'Raising your legs, eating less salt and wearing support stockings can keep swelling down.',
		toTry: 'Move about often, and note when it began.',
		seeDoctor:
			'See a doctor if it lasts. One swollen or painful leg needs care the same day, and swelling with breathlessness is an emergency.',
		sources: ['swelling', 'bristolSideEffects', 'legClot'],
		keywords: 'water retention oedema edema swollen',
	},
	{
		id: 'breathlessness',
		question: 'Is getting out of breath part of menopause?',
		answer:
			'Breathlessness should not be put down to menopause. It can come from the lungs, the heart, anaemia or anxiety, and it is important to find out which.',
		toTry: 'Note what brings it on, and whether it is getting worse.',
		seeDoctor:
			'See a doctor soon if you get out of breath more easily than before. Call emergency services if it is sudden or severe, or comes with chest pain.',
		sources: ['breathingProblems', 'anaemia', 'lungClot'],
		keywords: 'short winded puffed',
	},
	{
		id: 'warning-signs',
		question: 'Which symptoms should never be put down to menopause?',
		answer:
			'Call emergency services for chest pain or pressure, breathlessness, or arm, neck or back discomfort with sweating or nausea. Do the same for sudden weakness on one side, trouble with speech or sight, or a sudden severe headache. One painful, swollen or warm leg can be a clot, and needs care the same day.',
		toTry: 'Save your emergency number in your phone.',
		seeDoctor: 'See a doctor soon about any bleeding after menopause, a breast lump or lasting bloating.',
		sources: ['heartAttack', 'stroke', 'legClot', 'acogBleeding'],
	},
];
