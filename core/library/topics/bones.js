export default [
	{
		id: 'joints',
		question: 'Are aching joints part of menopause?',
		answer:
			'Joint and muscle aches are recognised symptoms as hormones change, and they can outlast the transition. Arthritis is another cause of pain and stiffness.',
		toTry:
			'Keep moving with gentle exercise, such as walking or stretching, and build strength slowly. Warmth can ease a stiff morning.',
		seeDoctor:
			'See a doctor if pain lasts, a joint swells, or a shoulder will not move freely. A red, swollen joint with fever needs care the same day.',
		sources: ['nhsSymptoms', 'osteoarthritis'],
		keywords: 'knees hips stiff',
	},
	{
		id: 'arthritis',
		question: 'How do I tell arthritis from menopause aches?',
		answer:
			'Osteoarthritis brings pain, swelling and less movement, most often in the hands, knees, hips or spine. Rheumatoid arthritis often starts in middle age, with swollen, stiff wrists and fingers, and treatment can slow or stop its damage. Telling them from menopause aches takes an examination, and sometimes blood tests or X-rays.',
		helps: 'Exercise and medicines help osteoarthritis. Rheumatoid arthritis needs its own medicines.',
		toTry: 'Note which joints hurt, and how long morning stiffness lasts.',
		seeDoctor:
			'See a doctor soon if joints swell or stay stiff. A hot, red joint with fever needs care the same day.',
		sources: ['osteoarthritis', 'rheumatoidArthritis', 'jointInfection'],
		keywords: 'knuckles RA',
	},
	{
		id: 'frozen-shoulder',
		question: 'What is a frozen shoulder?',
		answer:
			'A frozen shoulder becomes painful and then very stiff, before slowly loosening. It is more common in women of about 45 to 60, and with diabetes. Recovery can take up to two years, though it is often quicker.',
		helps: 'Pain relief comes first, then exercises or physiotherapy. Some people need a steroid injection.',
		toTry: 'Keep the shoulder moving gently, within what the pain allows.',
		seeDoctor:
			'See a doctor or physiotherapist if pain or stiffness lasts. Shoulder pain with chest pain or breathlessness is an emergency.',
		sources: ['frozenShoulder'],
		keywords: 'adhesive capsulitis',
	},
	{
		id: 'back-pain',
		question: 'What helps back pain?',
		answer:
			'Back pain is very common, and most of it goes by itself, though that can take a while. Staying in bed for more than a day or two can make it worse. Heat or cold, exercise and painkillers can help.',
		toTry: 'Keep moving gently, and change position often.',
		seeDoctor:
			'See a doctor if it is severe, is not easing, follows a fall, or you have had cancer. Weak legs, numbness between the legs or losing bladder control is an emergency.',
		sources: ['backPain'],
		keywords: 'backache lumbar sciatica spine',
	},
	{
		id: 'aching-all-over',
		question: 'Why do I ache all over?',
		answer:
			'Muscle aches can come with menopause, but widespread pain has other causes too. Fibromyalgia brings pain, tiredness and poor sleep, most often in middle-aged women. Polymyalgia rheumatica stiffens the neck, shoulders and hips after 50. An underactive thyroid and statins can also make muscles hurt.',
		helps: 'Treatment depends on the cause. With fibromyalgia, sleep, exercise and medicines can help.',
		toTry: 'Note where it hurts, and any new medicines.',
		seeDoctor: 'See a doctor if it lasts. With a new headache or blurred sight, get care the same day.',
		sources: ['nhsSymptoms', 'fibromyalgia', 'polymyalgia', 'hypothyroidism', 'statins'],
		keywords: 'muscles PMR fibro',
	},
	{
		id: 'tendon-pain',
		question: 'What helps a painful tendon?',
		answer:
			'Tendons join muscle to bone, and repeated strain can make one sore and swollen near a joint, as in tennis elbow. Rest, support and pain relief come first. Physiotherapy and injections are further treatments.',
		toTry: 'Ease off whatever sets it off, then build back slowly.',
		seeDoctor:
			'See a doctor or physiotherapist if it lasts for weeks, and the same day after a sudden snap or if you cannot bear weight.',
		sources: ['tendinitis'],
		keywords: 'tendonitis Achilles heel elbow plantar foot',
	},
	{
		id: 'carpal-tunnel',
		question: 'Why do my hands go numb or tingle?',
		answer:
			'Tingling or numbness in the hand and wrist can be carpal tunnel syndrome, in which a nerve is squeezed at the wrist. It is more common in women, starts gradually and can weaken your grip. Early treatment helps prevent lasting nerve damage.',
		helps: 'Resting the hand, a splint and pain relief are the first treatments. Some people need surgery.',
		toTry: 'Note which fingers it affects, and when.',
		seeDoctor: 'See a doctor if it keeps happening. Sudden numbness or weakness on one side is an emergency.',
		sources: ['carpalTunnel', 'stroke'],
		keywords: 'pins needles fingers',
	},
	{
		id: 'leg-cramps',
		question: 'What helps leg cramps?',
		answer:
			'Cramps are very common, often at night or after exercise, and last from seconds to minutes. Overworked muscles, too little fluid, a lack of minerals, a trapped nerve or poor blood flow can cause them. They can also be a side effect of HRT. Stretching or gently rubbing the muscle eases one.',
		toTry: 'Stretch your calves before bed, and drink enough.',
		seeDoctor:
			'See a doctor if they often wake you. One painful, swollen or warm leg needs care the same day.',
		sources: ['muscleCramps', 'bristolSideEffects', 'legClot'],
		keywords: 'charley horse calf foot spasm',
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
	},
	{
		id: 'bone-scan',
		question: 'What is a bone density scan for?',
		answer:
			'A bone density scan, often called DEXA or DXA, detects osteoporosis. Bones thin after menopause, and there is often no sign until a fracture. You lie on a couch for a few minutes while a scanner passes above you. It is painless, and uses less radiation than an ordinary X-ray.',
		toTry:
			'List what may raise your risk, such as early menopause, broken bones, smoking, steroid medicines or family history.',
		seeDoctor: 'See a doctor to ask whether you need one. The age for screening differs by country.',
		sources: ['osteoporosis', 'who', 'macmillanBoneScan'],
	},
	{
		id: 't-score',
		question: 'What does my T-score mean?',
		answer:
			'A T-score compares your bone density with that of a healthy young adult. A score of −1 or above is normal. Between −1 and −2.5 is low bone density, or osteopenia. At −2.5 or below it is osteoporosis. Tools such as FRAX add your history, to estimate the chance of a fracture.',
		toTry: 'Ask for your fracture risk as well as your score, and when to have another scan.',
		seeDoctor: 'See a doctor to go through the result, and whether you need treatment.',
		sources: ['boneNumbers', 'macmillanBoneTests'],
		keywords: 'DEXA DXA results Z-score BMD',
	},
	{
		id: 'osteopenia',
		question: 'What is osteopenia?',
		answer:
			'Osteopenia means that your bone density is low, but not low enough to be osteoporosis. It raises the chance of osteoporosis, though not everyone goes on to have it. Foods rich in calcium and vitamin D, and weight-bearing exercise, help slow bone loss. Some women are offered medicine.',
		toTry: 'Walk or dance on most days, add strength work, and do not smoke.',
		seeDoctor: 'See a doctor to ask about your fracture risk, and when to scan again.',
		sources: ['boneDensity'],
		keywords: 'low bone mass thinning',
	},
	{
		id: 'osteoporosis',
		question: 'What does it mean to have osteoporosis?',
		answer:
			'Osteoporosis makes bones weaker and easier to break. It is common in older women, and gives no sign until a bone breaks. Age, a small frame, family history and some medicines raise the risk. Calcium, vitamin D, exercise and not smoking help keep bones strong, and medicines can help too.',
		toTry: 'Stay active, and ask a physiotherapist which exercises suit you.',
		seeDoctor:
			'See a doctor about treatment, and promptly for sudden back pain, lost height or a break after a small fall.',
		sources: ['osteoporosis'],
		keywords: 'brittle fragile fracture',
	},
	{
		id: 'bone-medicines',
		question: 'What should I know about bisphosphonates for my bones?',
		answer:
			'Bisphosphonates treat osteoporosis, as tablets or a yearly drip. The tablets are poorly absorbed, so how and when you take them matters. Damage to the jawbone is a low risk, and unusual thigh fractures are rare, mainly after long use.',
		toTry:
			'Follow the leaflet exactly, and keep up dental checks. Ask about other bone medicines if these do not suit you, and never stop or delay one without advice.',
		seeDoctor: 'See a doctor about thigh or hip pain, jaw pain, loose teeth or pain on swallowing.',
		sources: ['devonBones'],
		keywords: 'alendronate alendronic Fosamax risedronate Actonel zoledronic Reclast denosumab Prolia',
	},
	{
		id: 'falls',
		question: 'How can I keep my balance and avoid falls?',
		answer:
			'Age alone does not make people fall. Medicines that cause dizziness, poor sight, alcohol and some health conditions all play a part. Balance exercises, eye tests, shoes that grip and clearing things that you might trip on lower the risk. That matters more once bones are thinner.',
		toTry: 'Practise standing on one leg beside a worktop, or try tai chi.',
		seeDoctor: 'See a doctor after a fall, or if you feel unsteady. Sudden loss of balance is an emergency.',
		sources: ['falls', 'exerciseKinds', 'stroke'],
		keywords: 'clumsy unsteady tripping',
	},
	{
		id: 'denosumab',
		question: 'What is denosumab (Prolia)?',
		answer:
			'Denosumab is an injection for osteoporosis, given every six months. It slows the breakdown of bone, which makes fractures less likely. It is usually offered when other bone medicines have been tried or do not suit you. Its benefit wears off quickly, so injections should not be delayed or stopped without a plan.',
		toTry: 'Book each injection ahead, keep up dental checks, and tell your dentist that you have it.',
		seeDoctor: 'See a doctor promptly if an injection is overdue, and before you stop.',
		sources: ['rosDenosumab', 'australianDenosumab'],
	},
];
