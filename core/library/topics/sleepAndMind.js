const MOOD_HELP_WITHOUT_HORMONES =
	'Rest, regular exercise and CBT, a talking therapy, can help without hormones. An antidepressant is another choice, though some may weaken tamoxifen.';

export default [
	{
		id: 'sleep',
		question: 'How can I sleep better?',
		answer:
			'Falling asleep and staying asleep often get harder as hormones change, especially with night sweats. Regular hours and a cool bedroom help. CBT for insomnia is a brief talking therapy that works well at midlife.',
		toTry:
			'Keep a calm wind-down routine, get up at the same time each day, and go easy on late caffeine, alcohol, screens and long naps.',
		seeDoctor: 'See a doctor if poor sleep lasts for weeks, or you snore and gasp at night.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'sleepTherapy'],
		keywords: 'insomnia sleeping',
	},
	{
		id: 'night-waking',
		question: 'What can I do when I wake at 3 am?',
		answer:
			'Waking in the night is common around menopause, and sweats make it more likely. Regular sleep hours and a cool room help, and CBT for insomnia works well.',
		toTry:
			'Turn the clock away and breathe slowly. If you stay awake, get up and do something quiet in dim light until you feel sleepy. Less evening alcohol and caffeine may help.',
		seeDoctor: 'See a doctor if it happens most nights for weeks.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'sleepTherapy'],
	},
	{
		id: 'sleep-therapy',
		question: 'What is CBT for insomnia?',
		answer:
			'CBT for insomnia, or CBT-I, is a brief form of cognitive behavioural therapy. It works on the habits and thoughts that keep you awake, and it is effective for sleep problems at midlife.',
		toTry: 'Keep a sleep diary for two weeks, and ask about a course in person or online.',
		seeDoctor: 'See a doctor for a referral, and to check for other causes of poor sleep.',
		sources: ['sleepTherapy'],
	},
	{
		id: 'sleep-apnoea',
		question: 'What are the signs of sleep apnoea?',
		answer:
			'Gasping, pauses in breathing during sleep and constant daytime tiredness can be signs of sleep apnoea. It is easy to put these down to menopause.',
		toTry: 'Ask someone who hears you sleep whether you snore loudly, gasp or stop breathing.',
		seeDoctor: 'See a doctor soon if any of this sounds familiar. It can be tested for and treated.',
		sources: ['nhsApnoea'],
		keywords: 'apnea snoring CPAP',
	},
	{
		id: 'sleep-aids',
		question: 'Do melatonin or sleeping tablets help?',
		answer:
			'The guidance in this library does not cover melatonin or sleeping tablets, so it cannot say whether they would help you. The sleep treatment with good evidence at midlife is CBT for insomnia. Supplements can interact with medicines.',
		toTry: 'Check with a pharmacist before trying a sleep aid, and do not mix one with alcohol.',
		seeDoctor: 'See a doctor if you need something to sleep on most nights.',
		sources: ['sleepTherapy', 'nhsTreatment'],
	},
	{
		id: 'tiredness',
		question: 'Why am I so tired?',
		answer:
			'Broken sleep and night sweats often leave women tired around menopause, and fatigue makes mood worse too. Thyroid or blood sugar problems and sleep apnoea can look similar.',
		toTry:
			'Keep regular sleep hours, eat regular meals and get some daylight and gentle exercise. Rest when your energy is low.',
		seeDoctor: 'See a doctor if tiredness is constant. Ask about other causes, such as low iron.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTips', 'nhsApnoea'],
		keywords: 'exhausted',
	},
	{
		id: 'mood-swings',
		question: 'Why am I so irritable, and what helps mood swings?',
		answer:
			'Mood swings are common while hormones change, and poor sleep makes them worse. They may show as irritability, anger or sudden tears. Rest, regular exercise and CBT can help, and a doctor may offer HRT or other treatment.',
		withoutHormones: MOOD_HELP_WITHOUT_HORMONES,
		toTry:
			'When rage rises, step away for a few slow breaths. Tell the people close to you what is going on. It is not a flaw in you.',
		seeDoctor: 'See a doctor if moods strain your relationships, or you feel low for over two weeks.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTreatment'],
		keywords: 'angry snappy',
	},
	{
		id: 'anxiety',
		question: 'Can menopause cause anxiety?',
		answer:
			'Anxiety is common as hormones change, and poor sleep makes it worse. It can also come with a hot flash. Rest, exercise and CBT, a talking therapy, can help. A doctor may offer HRT or an antidepressant.',
		withoutHormones: MOOD_HELP_WITHOUT_HORMONES,
		toTry:
			'Breathe out slowly, for longer than you breathe in. See whether caffeine or alcohol makes you more anxious.',
		seeDoctor: 'See a doctor if worry is there on most days or stops you doing things.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTreatment'],
	},
	{
		id: 'panic',
		question: 'What can I do in a wave of panic?',
		answer:
			'Anxiety and a pounding heart are common around menopause, and can arrive with a hot flash. CBT can help with anxiety.',
		toTry:
			'Sit down with your feet on the floor. Breathe in for four and out for six, and name five things you can see. Panic is frightening, and it passes.',
		seeDoctor:
			'See a doctor if it keeps happening. Call emergency services for chest pain, faintness or trouble breathing.',
		sources: ['nhsSymptoms', 'nhsSelfCare'],
	},
	{
		id: 'low-mood',
		question: 'Is feeling low or tearful part of menopause?',
		answer:
			'Low mood is common as hormones change, and poor sleep adds to it. Rest, exercise and CBT can help, and a doctor may offer HRT or antidepressants. Low mood that lasts can be depression, which is treatable.',
		withoutHormones: MOOD_HELP_WITHOUT_HORMONES,
		toTry: 'If you feel tearful or flat, talk to someone you trust and plan one small thing you enjoy.',
		seeDoctor:
			'See a doctor if it lasts over two weeks. If you think of harming yourself, call a crisis line now.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTreatment', 'nhsLowMood'],
		keywords: 'sad crying',
	},
	{
		id: 'confidence',
		question: 'Why do I not feel like myself?',
		answer:
			'Changes in mood, sleep, memory and your body can all arrive together at menopause. It is common to feel low or anxious, and rest, activity and CBT can help.',
		toTry:
			'If your confidence or self-esteem has dipped, talk to a friend or a support group. You are not alone. Keep time for one thing that feels like you.',
		seeDoctor: 'See a doctor if the feeling lasts over two weeks, or you are avoiding people or work.',
		sources: ['nhsSymptoms', 'nhsSelfCare'],
	},
	{
		id: 'stress',
		question: 'Does stress make symptoms worse?',
		answer:
			'Stress is a possible trigger for hot flashes and palpitations. Rest, regular exercise, relaxation and CBT can help your mood and sleep.',
		toTry: 'Take ten quiet minutes a day for a walk or slow breathing, and hand one task to someone else.',
		seeDoctor: 'See a doctor if you feel overwhelmed on most days.',
		sources: ['nhsSelfCare', 'nhsPalpitations'],
	},
	{
		id: 'brain-fog',
		question: 'Is brain fog normal, and does it get better?',
		answer:
			'Brain fog, such as losing words, forgetting things or struggling to concentrate, is common around menopause. Hormones, sleep and mood may all play a part. Dementia at midlife is very rare.',
		toTry:
			'Use lists, notes and reminders, and do one thing at a time. Memory often feels better as sleep and mood improve, so start there, and keep active.',
		seeDoctor: 'See a doctor if it is getting worse, or you get lost or forget familiar tasks.',
		sources: ['brainFog', 'memory'],
	},
	{
		id: 'dementia',
		question: 'Is brain fog a sign of dementia?',
		answer:
			'Memory lapses and brain fog are common around menopause, while dementia at midlife is very rare. Hormones, sleep and mood may all contribute. HRT is not advised just to prevent dementia.',
		toTry: 'Note when the fog is worst, and whether it follows a poor night.',
		seeDoctor: 'See a doctor if you get lost in familiar places or forget how to do familiar tasks.',
		sources: ['brainFog', 'memory', 'nhsTips'],
		keywords: 'Alzheimer',
	},
	{
		id: 'falling-asleep',
		question: 'What can I do when I cannot fall asleep?',
		answer:
			'CBT for insomnia teaches your body to link bed with sleep. Go to bed only when you are sleepy, and keep the bed for sleep and sex. If you are still awake after about 20 minutes, get up until you feel sleepy again. Rise at the same time each day.',
		toTry: 'Write tomorrow’s worries down earlier in the evening, and keep the lights low.',
		seeDoctor: 'See a doctor if it goes on for weeks, or you feel sleepy when driving.',
		sources: ['stimulusControl', 'sleepTherapy'],
		keywords: 'insomnia awake racing mind',
	},
	{
		id: 'restless-legs',
		question: 'What helps restless legs?',
		answer:
			'Restless legs is a strong urge to move your legs when you sit or lie down, often with a creeping feeling. Often no cause is found, but anaemia and some medicines can bring it on. Caffeine, alcohol and tobacco may make it worse.',
		helps:
			'Regular sleep hours, relaxation and moderate daytime exercise can help. Medicines are a further choice.',
		toTry: 'Cut back on caffeine for two weeks, and see what your diary shows.',
		seeDoctor: 'See a doctor if it disturbs your sleep, and ask for an iron test.',
		sources: ['restlessLegs'],
		keywords: 'RLS twitchy jumpy',
	},
	{
		id: 'depression',
		question: 'How do I know whether it is depression?',
		answer:
			'Depression is more than a few low days. Sadness or emptiness stays, and gets in the way of life. You may lose interest in things, feel hopeless or guilty, and sleep or eat differently. It is an illness, and more common in women.',
		helps: 'Talking therapy, antidepressants or both are effective treatments.',
		toTry: 'Tell one person how you feel, and ask them to help you book a visit.',
		seeDoctor:
			'See a doctor if it has lasted over two weeks. If you think of harming yourself, call a crisis line now.',
		sources: ['depression', 'nhsLowMood'],
		keywords: 'depressed joy motivation numb',
	},
	{
		id: 'adhd',
		question: 'Is it ADHD or perimenopause?',
		answer:
			'Trouble concentrating is common around menopause, and is also part of ADHD. One difference is when it began. ADHD is lifelong, with signs before the age of 12, though it often goes unrecognised until adulthood. It brings a lasting pattern of distraction, disorganisation, restlessness or acting on impulse that gets in the way of daily life. Only a specialist assessment can diagnose it.',
		toTry:
			'Write down what is new and what was always there. School reports, or someone who knew you as a child, can help.',
		seeDoctor: 'See a doctor if it affects your work or home life, and ask about both.',
		sources: ['cornwallAdhd', 'leicesterAdhd', 'brainFog'],
		keywords: 'attention deficit hyperactivity neurodivergent',
	},
];
