export default [
	{
		id: 'joints',
		question: 'Are aching joints part of menopause?',
		answer:
			'They can be. Joint and muscle aches are recognised symptoms as hormones change, and they can outlast the transition. Arthritis is another cause of pain and stiffness.',
		toTry:
			'Keep moving with gentle exercise, such as walking or stretching, and build strength slowly. Warmth can ease a stiff morning.',
		seeDoctor:
			'See a doctor if pain lasts, a joint swells, or a shoulder will not move freely. A red, swollen joint with fever needs care the same day.',
		sources: ['nhsSymptoms', 'osteoarthritis'],
		cues: 'joints, joints+why',
	},
	{
		id: 'headaches',
		question: 'Can menopause make headaches or migraine worse?',
		answer:
			'Yes. Headaches and migraine can get worse while hormones change. Skipped meals, short sleep and alcohol are common triggers.',
		toTry: 'Eat and drink regularly, keep steady sleep hours, and note headache days in your diary.',
		seeDoctor:
			'See a doctor if they are new, more frequent or come with a new aura. A sudden, severe headache is an emergency.',
		sources: ['nhsSymptoms', 'headache', 'stroke'],
		cues: 'headache, headache+why, headache+period',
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
		cues: 'palpitations, palpitations+flash, palpitations+heart, palpitations+why',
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
		cues: 'dizzy, dizzy+flash',
	},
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
		cues: 'weight, weight+why, weight+diet, weight+exercise',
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
		cues: 'bloating, bloating+why',
	},
	{
		id: 'skin',
		question: 'What helps dry, itchy or changing skin?',
		answer:
			'Dry, itchy skin can come with menopause, as estrogen falls. Moisturising lotion and lukewarm baths soothe itching.',
		toTry:
			'Use a gentle cleanser instead of soap, moisturise after washing and wear sunscreen. A pharmacist can advise on acne or brittle nails.',
		seeDoctor: 'See a doctor if itching or a crawling feeling lasts or keeps you awake, or you have a rash.',
		sources: ['nhsSymptoms', 'itching'],
		cues: 'skin, skin+why',
	},
	{
		id: 'hair',
		question: 'Why is my hair changing?',
		answer:
			'Hair can get thinner as hormones change at menopause. Hair loss can also come from thyroid disease or medicines.',
		toTry:
			'Be gentle with heat, colour and tight styles. A few new chin or facial hairs can be plucked, threaded or waxed.',
		seeDoctor:
			'See a doctor if hair falls out quickly or in patches, or facial hair grows fast. Ask about thyroid and iron tests, and about treatment.',
		sources: ['nhsSymptoms', 'hairLoss'],
		cues: 'hair, hair+why',
	},
	{
		id: 'mouth-and-eyes',
		question: 'Can menopause affect my mouth, gums or eyes?',
		answer:
			'Sore gums and dry skin are recognised symptoms as hormones change. The guidance in this library does not cover dry eyes, or a dry or burning mouth, which can have other causes.',
		toTry:
			'Sip water and keep up dental checks. A pharmacist can suggest eye drops or something for dryness.',
		seeDoctor: 'See a doctor or a dentist or optician if it lasts. A sudden change in sight is an emergency.',
		sources: ['nhsSymptoms'],
		cues: 'mouthAndEyes',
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
		cues: 'soreBreasts, soreBreasts+why, soreBreasts+period',
	},
	{
		id: 'other-symptoms',
		question: 'What about tingling, ringing ears or other odd symptoms?',
		answer:
			'Menopause symptoms vary widely, but the guidance in this library does not cover tingling, electric-shock feelings, tinnitus, restless legs, cramps or changes in body odour. Hormones are not the only possible cause: thyroid and blood sugar problems can look like menopause.',
		toTry: 'Add it to your check-in as your own symptom, so you can show how often it comes.',
		seeDoctor:
			'See a doctor if it lasts or gets worse. Sudden numbness or weakness on one side is an emergency.',
		sources: ['nhsSymptoms', 'nhsTips'],
		cues: 'oddSymptom, oddSymptom+symptoms, oddSymptom+sleep',
	},
	{
		id: 'bones',
		question: 'How do I keep my bones strong?',
		answer:
			'Strength and weight-bearing exercise, calcium, vitamin D and not smoking all protect bone, and so does HRT. It matters because bones thin as estrogen falls after menopause, and osteoporosis often goes unnoticed until a fracture.',
		toTry: 'Walk briskly, dance or climb stairs, and add resistance work with bands or weights.',
		seeDoctor:
			'See a doctor about a bone density scan if you had an early menopause, a fracture or a parent with osteoporosis.',
		sources: ['who', 'nhsSelfCare', 'osteoporosis'],
		cues: 'bone, bone+exercise, bone+diet, bone+hrt, bone+why, bone+estrogen, bone+estrogen+role',
	},
	{
		id: 'bone-scan',
		question: 'What is a bone density scan for?',
		answer:
			'A bone density scan, often called DEXA or DXA, detects osteoporosis. Bones thin after menopause, and there is often no sign until a fracture.',
		toTry:
			'List what may raise your risk, such as early menopause, broken bones, smoking, steroid medicines or family history.',
		seeDoctor: 'See a doctor to ask whether you need one. The age for screening differs by country.',
		sources: ['osteoporosis', 'who'],
		cues: 'scan, scan+bone, test+bone',
	},
	{
		id: 'heart',
		question: 'How do I look after my heart after menopause?',
		answer:
			'The risk of heart and blood vessel disease climbs after menopause, when estrogen has fallen, so this is a good time to take stock. HRT is not advised solely to prevent heart disease.',
		toTry: 'Stay active with regular exercise, eat a balanced diet, keep alcohol low and do not smoke.',
		seeDoctor:
			'See a doctor to have your blood pressure, cholesterol and blood sugar checked, and mention any family history.',
		sources: ['who', 'nhsTips'],
		cues: 'heart, heart+postmenopause, heart+hrt, heart+safety, heart+estrogen, heart+estrogen+role, heart+menopause',
	},
	{
		id: 'warning-signs',
		question: 'Which symptoms should never be put down to menopause?',
		answer:
			'Call emergency services for chest pain or pressure, breathlessness, or arm, neck or back discomfort with sweating or nausea. Do the same for sudden weakness on one side, trouble with speech or sight, or a sudden severe headache. One painful, swollen or warm leg can be a clot, and needs care the same day.',
		toTry: 'Save your emergency number in your phone.',
		seeDoctor: 'See a doctor soon about any bleeding after menopause, a breast lump or lasting bloating.',
		sources: ['heartAttack', 'stroke', 'legClot', 'acogBleeding'],
		cues: 'warningSigns, warningSigns+clot, warningSigns+heart, warningSigns+clot+hrt, symptoms+clot, warningSigns+symptoms',
	},
];
