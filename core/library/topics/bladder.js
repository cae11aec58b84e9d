export default [
	{
		id: 'bladder-leaks',
		question: 'Can bladder leaks and urgency be treated?',
		answer:
			'Leaks and needing to pass urine more often are common at menopause, and they are treatable, including with pelvic floor exercises.',
		toTry:
			'Practise those daily. Keep drinking water, but see whether less caffeine, alcohol and late-evening fluid calms your bladder.',
		seeDoctor:
			'See a doctor to ask about physiotherapy, bladder training or vaginal estrogen. Go the same day for fever, back pain or blood in your urine.',
		sources: ['nhsSymptoms', 'incontinence'],
		keywords: 'incontinence wee pee',
	},
	{
		id: 'stress-leaks',
		question: 'Why do I leak when I cough, sneeze or run?',
		answer:
			'Leaking when you cough, laugh, sneeze or lift is called stress incontinence. It happens when the muscles that keep the bladder closed are weak. Childbirth, extra weight and age all weaken the pelvic floor.',
		helps: 'Pelvic floor exercises are one treatment. Support devices, medicines and surgery are others.',
		toTry: 'Squeeze your pelvic floor just before you cough or lift, and practise every day.',
		seeDoctor: 'See a doctor to ask for pelvic physiotherapy. You do not have to put up with it.',
		sources: ['incontinence', 'pelvicSupport'],
		keywords: 'pee wee wet urine',
	},
	{
		id: 'overactive-bladder',
		question: 'Why do I need to pass urine so often, or so suddenly?',
		answer:
			'Sudden urges, going eight or more times a day, or twice or more at night, can be signs of an overactive bladder, which squeezes at the wrong time. Too much caffeine or fluid can cause it, and bladder changes are common at menopause. Infection and diabetes also make you go more often.',
		helps: 'Medicines can calm the bladder, though they may dry the mouth and eyes.',
		toTry: 'Cut back on caffeine and late drinks, and ask about bladder training.',
		seeDoctor: 'See a doctor for a urine test, and soon if you are also bloated or very thirsty.',
		sources: ['overactiveBladder', 'nhsSymptoms', 'urineInfections', 'diabetes'],
		keywords: 'OAB urgency frequency nocturia pee wee toilet',
	},
	{
		id: 'pelvic-floor',
		question: 'How do I do pelvic floor exercises?',
		answer:
			'Pelvic floor exercises, or Kegels, strengthen the muscles that control the bladder, and are one treatment for leaks.',
		toTry:
			'Squeeze and lift as if holding in wind and urine. Hold for a few seconds while you breathe, then relax fully. Repeat several times, every day, and give it a few months.',
		seeDoctor:
			'See a doctor or a pelvic physiotherapist if nothing improves, or you feel heaviness or a bulge.',
		sources: ['incontinence'],
	},
	{
		id: 'prolapse',
		question: 'What is a prolapse?',
		answer:
			'In a prolapse, a weakened pelvic floor lets the womb, bladder or bowel press into the vagina. It can feel like heaviness, dragging or a bulge, often worse by evening, and can affect passing urine or stools. Childbirth, age and extra weight are among the causes.',
		helps: 'Pelvic floor exercises, a support pessary and surgery are all treatments.',
		toTry: 'Avoid straining and heavy lifting where you can.',
		seeDoctor: 'See a doctor for an examination, and the same day if you cannot pass urine.',
		sources: ['pelvicSupport'],
		keywords: 'cystocele rectocele dropped ring pessary',
	},
	{
		id: 'urine-infections',
		question: 'Why do I keep getting urine infections?',
		answer:
			'Repeat urinary tract infections (UTIs) can come with menopause, along with vaginal dryness and other bladder changes as estrogen falls.',
		helps:
			'Antibiotics treat each infection. When they keep returning after menopause, ask whether vaginal estrogen would help.',
		withoutHormones:
			'Antibiotics treat each infection. When they keep returning, ask about ways to prevent them, and involve your cancer team before using vaginal estrogen.',
		toTry: 'Drink enough water, pass urine after sex and avoid scented washes.',
		seeDoctor:
			'See a doctor if they keep returning, and ask about vaginal estrogen. Get care the same day for fever, back pain or blood in your urine.',
		sources: ['nhsSymptoms', 'nhsUrine', 'urineInfections'],
		keywords: 'recurrent cystitis',
	},
	{
		id: 'urine-infection-signs',
		question: 'What are the signs of a urine infection?',
		answer:
			'A urine infection (UTI) can cause burning when you pass urine, needing to go often, pressure low in the belly, and cloudy or smelly urine. A urine test can confirm it, and antibiotics treat it. Dryness after menopause can cause burning too.',
		toTry: 'Drink enough water, and ask a pharmacist about pain relief.',
		seeDoctor:
			'See a doctor or pharmacist soon. Go the same day for fever, shivering, pain in your back or side, or blood in your urine.',
		sources: ['urineInfections', 'nhsUrine', 'nhsSymptoms'],
		keywords: 'cystitis sting pee wee',
	},
	{
		id: 'bladder-pain',
		question: 'Why does my bladder hurt when tests show no infection?',
		answer:
			'Bladder pain and urgency without an infection have several causes. Changes from menopause are one. Another is interstitial cystitis, which is far more common in women, and is found by ruling other things out.',
		helps:
			'For interstitial cystitis, bladder training, physiotherapy, changes to daily habits and medicines help most people feel better.',
		toTry: 'Note what you drink, how often you go and when it hurts.',
		seeDoctor: 'See a doctor if it continues, and the same day for fever or blood in your urine.',
		sources: ['interstitialCystitis', 'nhsSymptoms'],
		keywords: 'painful syndrome IC urethra negative culture',
	},
	{
		id: 'blood-in-urine',
		question: 'What does blood in my urine mean?',
		answer:
			'Blood in the urine always needs checking. An infection can turn urine red, but blood can also be a sign of bladder cancer, which is more likely with age and smoking.',
		toTry: 'Note whether it could be from the vagina instead. That needs checking too.',
		seeDoctor: 'See a doctor the same day, even if it happened once and did not hurt.',
		sources: ['nhsUrine', 'urineInfections', 'bladderCancer'],
		keywords: 'haematuria hematuria pee wee',
	},
	{
		id: 'bowel-leaks',
		question: 'Can trouble holding wind or stools be treated?',
		answer:
			'Trouble controlling the bowel is more common in women and with age, but it is not something that you have to accept. Causes include a weak pelvic floor, damaged muscles or nerves, constipation and diarrhoea. Changes to diet, medicines, bowel training and surgery are all treatments.',
		toTry: 'Practise pelvic floor exercises, and note which foods make it worse.',
		seeDoctor:
			'See a doctor. Sudden loss of control, with back pain or numbness between the legs, is an emergency.',
		sources: ['bowelIncontinence', 'pelvicSupport'],
		keywords: 'faecal fecal incontinence poo gas',
	},
	{
		id: 'prolapse-pessary',
		question: 'What is a pessary for prolapse?',
		answer:
			'A pessary is a plastic or silicone support, often a ring, that sits in the vagina and holds up a prolapse. It is a way to manage without surgery, and should feel comfortable. Finding the right size can take two or three visits. It is normally changed every four to six months.',
		toTry: 'After a fitting, walk about and check that you can empty your bladder before you go home.',
		seeDoctor: 'See a doctor or call the clinic if it falls out or hurts, or you have bleeding or discharge.',
		sources: ['cambridgePessaries'],
		keywords: 'ring shelf Gellhorn',
	},
];
