export default [
	{
		id: 'self-care',
		question: 'Which lifestyle changes help?',
		answer:
			'Regular sleep hours, rest, exercise and a balanced diet all support you through menopause. Strength and weight-bearing exercise, calcium, vitamin D and not smoking protect your bones. Alcohol, caffeine, spicy food and stress can trigger hot flashes.',
		toTry: 'Choose one small change, give it two weeks, and see what your diary shows.',
		seeDoctor: 'See a doctor if self-care is not enough. You do not have to manage alone.',
		sources: ['nhsSelfCare'],
	},
	{
		id: 'alcohol-caffeine',
		question: 'Do alcohol and caffeine make symptoms worse?',
		answer:
			'Alcohol, caffeine and hot drinks are possible triggers for hot flashes and night sweats, and alcohol and caffeine can provoke palpitations. It varies, and cutting them out is not a proven treatment.',
		toTry: 'Skip wine or switch to decaf coffee for two weeks, and see whether your flashes or sleep change.',
		seeDoctor: 'See a doctor if cutting down on alcohol is hard.',
		sources: ['nhsSelfCare', 'nhsPalpitations', 'societyNonHormone'],
	},
	{
		id: 'smoking',
		question: 'Does smoking affect menopause?',
		answer:
			'Smoking is a possible trigger for hot flashes, and nicotine can provoke palpitations. Not smoking also protects your bones.',
		toTry: 'Pick a date to quit and get support. Your heart benefits too.',
		seeDoctor: 'See a doctor or pharmacist for help to stop.',
		sources: ['nhsSelfCare', 'nhsPalpitations'],
		keywords: 'vaping cigarettes',
	},
	{
		id: 'exercise',
		question: 'What exercise is best around menopause?',
		answer:
			'A mix of exercise is best. Strength and weight-bearing exercise protect bones and muscle, and regular activity helps mood and weight. There is not enough evidence that exercise reduces hot flashes.',
		toTry:
			'Start with short, brisk walks, then add resistance work with bands or weights twice a week. Build up slowly.',
		seeDoctor: 'See a doctor first if you have heart trouble, osteoporosis or joint pain.',
		sources: ['nhsSelfCare', 'mayoWeight', 'societyNonHormone'],
	},
	{
		id: 'diet',
		question: 'What should I eat around menopause?',
		answer:
			'A balanced diet with calcium and vitamin D supports your bones and helps limit weight gain. There is not enough evidence that any special diet treats hot flashes.',
		toTry:
			'Build meals around vegetables, fruit, whole grains and protein, with dairy or fortified foods. You do not need fasting or strict rules.',
		seeDoctor: 'See a doctor or dietitian before a big change, above all with diabetes.',
		sources: ['nhsSelfCare', 'mayoWeight', 'societyNonHormone'],
	},
	{
		id: 'weight-and-flashes',
		question: 'Can losing weight ease hot flashes?',
		answer: 'If you carry extra weight, losing some may reduce hot flashes.',
		toTry: 'Choose small changes to food and activity that you can keep up, and log your flashes as you go.',
		seeDoctor: 'See a doctor for support. You do not have to lose weight before asking for treatment.',
		sources: ['societyNonHormone'],
	},
	{
		id: 'work',
		question: 'How can I manage symptoms at work?',
		answer:
			'Symptoms can disrupt work, and talking about them may help. Employers are encouraged to offer adjustments such as flexible hours and desk fans, with trained managers and a menopause policy.',
		toTry:
			'Ask your manager or HR for a private chat, with two or three requests, like breaks, a cooler seat or a lighter uniform. For hot flashes, wear layers and keep cold water nearby.',
		seeDoctor: 'See a doctor early if symptoms are affecting your job.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'acas'],
	},
	{
		id: 'work-rights',
		question: 'What are my rights at work?',
		answer:
			'Workplace rights differ by country, and Evenkeel cannot give legal advice. In the UK, employers are encouraged to offer adjustments, train managers and have a menopause policy.',
		toTry:
			'Ask HR for the policy and keep a written record. A union or employment adviser can explain the law where you live.',
		seeDoctor: 'See a doctor if you need a note about how symptoms affect your work.',
		sources: ['acas'],
	},
	{
		id: 'partner',
		question: 'How do I explain menopause to my partner or family?',
		answer:
			'Start with the basics: hormone changes can affect sleep, mood, memory and desire, often for years. Talking with the people around you can help.',
		toTry:
			'Pick a calm moment. Tell your partner or family what it feels like, that it is not about them, and one thing that would support you. You could share an answer from this library.',
		seeDoctor: 'See a doctor or counsellor if the relationship is under strain.',
		sources: ['nhsSymptoms', 'nhsSelfCare'],
	},
	{
		id: 'support',
		question: 'Where can I find support?',
		answer:
			'Talking with other people who are going through menopause, or with family, friends and colleagues, can help. You are not alone in this.',
		toTry:
			'Look for a local or online support group. For reliable information, start with the NHS or The Menopause Society.',
		seeDoctor: 'See a doctor or nurse if you are struggling.',
		sources: ['nhsSelfCare'],
	},
	{
		id: 'appointment',
		question: 'How do I prepare for a doctor’s appointment?',
		answer:
			'Bring a record of your symptoms and period dates, a list of medicines and supplements, recent stresses, and your own and your family’s medical history. Ask about other causes, tests, treatment options and follow-up. You can bring someone with you.',
		toTry:
			'Open with your main concern and how it affects your life. Write your questions down, including benefits and risks. Evenkeel’s report puts your diary on one page.',
		seeDoctor: 'See a doctor again if time runs out.',
		sources: ['mayoVisit', 'medlineMenopause'],
	},
	{
		id: 'not-heard',
		question: 'What if my doctor does not listen?',
		answer:
			'If you did not feel heard, it is reasonable to go back. A written record of symptoms and period dates helps, and so can a companion. Over 45, symptoms and period history are usually enough to go on, without blood tests.',
		toTry:
			'Say how symptoms affect your life, and ask for the reasons behind the advice. You can ask for a second opinion or a referral to a menopause specialist.',
		seeDoctor: 'See a doctor with an interest in menopause, if your practice has one.',
		sources: ['mayoVisit', 'nice'],
		keywords: 'dismissed refused',
	},
	{
		id: 'when-to-see-doctor',
		question: 'When should I see a doctor about menopause?',
		answer:
			'It is worth seeing a doctor whenever symptoms bother you or affect your daily life. Early advice can help, and you do not need to wait until things are severe.',
		toTry: 'Keep a diary for a couple of weeks and take it to the appointment.',
		seeDoctor:
			'See a doctor soon for bleeding after menopause or after sex, heavier periods, palpitations, low mood for over two weeks, or symptoms before 45.',
		sources: ['nhsSymptoms', 'acogBleeding', 'nhsLowMood'],
	},
	{
		id: 'tracking',
		question: 'What is worth tracking?',
		answer:
			'Period dates, symptoms, medicines and recent stresses are what a doctor will want to know about.',
		toTry:
			'Check in once a day with sleep, mood and symptoms, and log hot flashes as they come. After a week or so, your diary can show patterns and possible triggers. Missed days are fine.',
		seeDoctor: 'See a doctor with your record if something is getting worse.',
		sources: ['mayoVisit'],
	},
	{
		id: 'protein',
		question: 'Do I need more protein now?',
		answer:
			'Protein builds and maintains muscle, bone and skin, and you need some every day. It comes from meat, dairy, nuts, beans and some grains. How much you need depends on your age, health and activity, and many people already eat enough.',
		toTry: 'Include some at each meal, and pair it with strength exercise. Powders are not essential.',
		seeDoctor: 'See a doctor or dietitian before eating much more if you have kidney disease.',
		sources: ['protein'],
		keywords: 'shakes powder muscle',
	},
];
