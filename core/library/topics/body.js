export default [
	{
		id: 'weight',
		question: 'Why am I gaining weight around my middle?',
		answer:
			'Hormone changes shift fat towards the waist and belly. The weight gain itself mostly comes from ageing, losing muscle, genes and habits. Staying active and eating well limit it.',
		toTry:
			'Add strength exercise to keep muscle, and build meals around vegetables, protein and fibre. Small changes that last beat strict diets.',
		seeDoctor:
			'See a doctor if your weight changes quickly or without a reason, or to ask about weight-loss medicines.',
		sources: ['mayoWeight'],
	},
	{
		id: 'tender-breasts',
		question: 'Why are my breasts sore?',
		answer:
			'Sore, tender breasts are a common early side effect of HRT, and usually settle within three months. As we understand it, your own hormone swings in perimenopause can do the same.',
		toTry: 'Wear a soft, supportive bra, and note whether the tenderness follows your cycle.',
		seeDoctor:
			'See a doctor soon about a lump, nipple discharge, a skin change, or pain that stays in one place.',
		sources: ['nhsHrt', 'breastCancer'],
	},
	{
		id: 'headaches',
		question: 'Can menopause make headaches or migraine worse?',
		answer:
			'Headaches and migraine can get worse while hormones change. Skipped meals, short sleep and alcohol are common triggers.',
		helps:
			'Medicines can ease a migraine attack or help prevent them, and lowering stress helps many people.',
		toTry: 'Eat and drink regularly, keep steady sleep hours, and note headache days in your diary.',
		seeDoctor:
			'See a doctor if they are new, more frequent or come with a new aura. A sudden, severe headache is an emergency.',
		sources: ['nhsSymptoms', 'headache', 'stroke', 'migraine'],
	},
	{
		id: 'menstrual-migraine',
		question: 'What is menstrual migraine?',
		answer:
			'Menstrual migraine comes between two days before a period and its third day, in at least two cycles out of three. The planned bleeds on HRT count too. Hormone changes are one known trigger for migraine, beside stress and missed food or sleep.',
		helps: 'Medicines can ease an attack or help prevent them.',
		toTry: 'Log headaches and bleeding for three cycles, to see whether they line up.',
		seeDoctor: 'See a doctor with that record. A sudden, severe headache is an emergency.',
		sources: ['menstrualMigraine', 'migraine'],
		keywords: 'hormonal headache cycle',
	},
	{
		id: 'migraine-aura',
		question: 'What is a migraine aura?',
		answer:
			'An aura is a warning that some people get before a migraine, such as flickering lights, zigzag lines or a brief loss of sight. A stroke can also change sight, speech or feeling, so new symptoms of this kind should never be assumed to be migraine.',
		toTry: 'Note what you see and how long it lasts. Mention aura before taking the pill or HRT.',
		seeDoctor:
			'See a doctor soon about a first or changed aura. Sudden loss of sight, weakness or trouble speaking is an emergency.',
		sources: ['migraine', 'stroke'],
		keywords: 'ocular visual',
	},
	{
		id: 'dizziness',
		question: 'Can menopause make me dizzy or queasy?',
		answer:
			'Dizziness can come with a hot flash. Feeling lightheaded or having nausea has many other causes too, so do not assume that it is hormones.',
		toTry: 'Sit until it passes, stand up slowly, and have water and regular meals.',
		seeDoctor:
			'See a doctor if it keeps happening. Fainting, or sudden trouble with balance, speech or sight, is an emergency.',
		sources: ['nhsSymptoms', 'stroke'],
		keywords: 'vertigo lightheaded',
	},
	{
		id: 'nausea',
		question: 'Why do I feel sick?',
		answer:
			'Nausea has many causes, including migraine, infections, medicines and pregnancy. It is also a common early side effect of HRT, which usually settles within three months. It is not usually serious, but lasting nausea with bloating or a poor appetite needs checking.',
		toTry: 'Sip clear drinks and eat small, plain meals. Take a test if pregnancy is possible.',
		seeDoctor:
			'See a doctor if it persists, and the same day if you vomit for over a day. With chest discomfort, severe pain or blood, it is an emergency.',
		sources: ['nausea', 'nhsHrt', 'ovarianCancer', 'heartAttack'],
		keywords: 'queasy nauseous',
	},
	{
		id: 'bloating',
		question: 'Is bloating part of menopause?',
		answer:
			'Bloating and changes in digestion have many causes, so it is best not to assume that hormones are behind them. HRT can upset the stomach at first. Lasting gas, pelvic pain or loss of appetite needs checking.',
		toTry:
			'Note whether it comes and goes with foods or your cycle. Smaller meals, water, fibre and a walk may ease your gut.',
		seeDoctor:
			'See a doctor soon if bloating is persistent, you feel full quickly or your bowel habit changes.',
		sources: ['nhsHrt', 'ovarianCancer'],
		keywords: 'wind gassy swollen tummy',
	},
	{
		id: 'heartburn',
		question: 'What helps heartburn?',
		answer:
			'Heartburn is a burning feeling in the chest or throat, from stomach acid coming back up. Some foods, alcohol and medicines bring it on. Pharmacy remedies may help. It is worth treating, since over time acid can harm the gullet.',
		toTry: 'Try smaller meals, and finish eating a few hours before bed.',
		seeDoctor:
			'See a doctor if it comes more than twice a week, or food sticks. Chest pressure, or pain with sweating or breathlessness, is an emergency.',
		sources: ['heartburn', 'heartAttack'],
		keywords: 'reflux GERD indigestion',
	},
	{
		id: 'constipation',
		question: 'What helps constipation?',
		answer:
			'Constipation is common, and usually passes. More fruit, vegetables and grains, plenty to drink, exercise, and going when you feel the need all help prevent it. Medicines and an underactive thyroid can cause it. You do not have to go every day.',
		toTry: 'Add fibre gradually, and ask a pharmacist before using laxatives.',
		seeDoctor:
			'See a doctor if your bowel habit has changed, and soon for blood, weight loss or lasting bloating.',
		sources: ['constipation', 'hypothyroidism'],
		keywords: 'poo stool laxative',
	},
	{
		id: 'bowel-changes',
		question: 'Is it IBS, or something else?',
		answer:
			'Irritable bowel syndrome (IBS) causes cramps, bloating, and diarrhoea or constipation. It is most often found before 45. Bowel and ovarian cancer can cause similar symptoms, so a new change at midlife needs tests before it is called IBS.',
		helps:
			'Once IBS is confirmed, changes to diet, managing stress and medicines control it for most people.',
		toTry: 'Note your bowel habit and meals for two weeks.',
		seeDoctor: 'See a doctor soon about a change that lasts three weeks, blood in your stool or weight loss.',
		sources: ['ibs', 'bowelCancer', 'targetOvarian'],
		keywords: 'diarrhea loose gut digestion',
	},
	{
		id: 'gallstones',
		question: 'What are the signs of gallstones?',
		answer:
			'Gallstones can cause attacks of pain in the belly, back or right side, often after a meal and with nausea. They are more common in women, with age and with extra weight. Stones that cause no symptoms usually need no treatment. Otherwise the gallbladder is often removed.',
		toTry: 'Note what you ate before an attack. Mention gallstones when HRT is discussed.',
		seeDoctor:
			'See a doctor about attacks like these. Severe pain, fever, or yellow skin or eyes needs urgent care.',
		sources: ['gallstones'],
		keywords: 'gall bladder',
	},
	{
		id: 'anaemia',
		question: 'Could I be low in iron?',
		answer:
			'Heavy periods can drain your iron and cause anaemia. That can leave you tired, cold, dizzy, irritable or short of breath, with headaches. A blood test shows it. Too much iron is harmful, so it is best to test before taking any.',
		helps: 'Treatment depends on the cause, so both the low iron and any heavy bleeding need attention.',
		toTry: 'Eat iron-rich foods, such as meat, beans and leafy greens.',
		seeDoctor:
			'See a doctor for a blood test. Low iron after your periods have stopped needs its cause found.',
		sources: ['anaemia', 'iron'],
		keywords: 'anemia anemic anaemic ferritin',
	},
	{
		id: 'other-symptoms',
		question: 'What about tingling, ringing ears or other odd symptoms?',
		answer:
			'Menopause symptoms vary widely, but hormones are not the only possible cause of odd ones, such as tingling, electric-shock feelings, ringing ears or inner trembling. Thyroid, blood sugar and nerve problems can look like menopause.',
		toTry: 'Add it to your check-in as your own symptom, so you can show how often it comes.',
		seeDoctor:
			'See a doctor if it lasts or gets worse. Sudden numbness or weakness on one side is an emergency.',
		sources: ['nhsSymptoms', 'nhsTips', 'nerves'],
		keywords: 'zaps vibrations',
	},
	{
		id: 'tingling',
		question: 'What causes tingling or burning feet?',
		answer:
			'Tingling, burning or numbness in the feet or hands can come from the nerves. Diabetes and a trapped nerve are among the many causes. It often starts gradually. Treatment aims at the cause, and at easing the feeling.',
		toTry:
			'Note where it is and whether it is spreading. Ask about tests for blood sugar, thyroid and vitamin B12.',
		seeDoctor: 'See a doctor if it lasts. Sudden numbness or weakness on one side is an emergency.',
		sources: ['nerves', 'stroke'],
		keywords: 'neuropathy pins needles paraesthesia',
	},
	{
		id: 'tinnitus',
		question: 'Why are my ears ringing?',
		answer:
			'Ringing, buzzing or hissing in the ears is called tinnitus. Causes include hearing loss, loud noise, ear infections, medicines, thyroid or blood vessel problems, and hormone changes in women.',
		helps: 'Depending on the cause, hearing aids, background sound and learning ways to cope can help.',
		toTry: 'Play soft sound at bedtime, and book a hearing test.',
		seeDoctor:
			'See a doctor if it lasts, is in one ear or beats with your pulse. Sudden hearing loss needs care the same day.',
		sources: ['tinnitus'],
	},
];
