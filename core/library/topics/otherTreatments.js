export default [
	{
		id: 'non-hormonal',
		question: 'What are the options without hormones?',
		answer:
			'Several non-hormonal treatments help hot flashes and night sweats. The medicines are SSRI and SNRI antidepressants, gabapentin, oxybutynin and fezolinetant. CBT and clinical hypnosis are recommended too.',
		toTry: 'Think about what else you want help with, such as sleep or mood, as it may guide the choice.',
		seeDoctor: 'See a doctor to compare their side effects, and check them against what you already take.',
		sources: ['societyNonHormone'],
	},
	{
		id: 'fezolinetant',
		question: 'What is fezolinetant (Veozah)?',
		answer:
			'Fezolinetant, sold as Veozah or Veoza, is a non-hormonal prescription medicine recommended for hot flashes. It can seriously injure the liver, so blood tests are needed while you take it.',
		toTry: 'Ask how the monitoring works before you start.',
		seeDoctor:
			'See a doctor the same day, and stop taking it, if your skin or eyes turn yellow or your urine is dark.',
		sources: ['societyNonHormone', 'fezolinetant'],
	},
	{
		id: 'elinzanetant',
		question: 'What is elinzanetant (Lynkuet)?',
		answer:
			'Elinzanetant is a newer non-hormonal medicine for hot flashes, approved in the US. Fezolinetant is another non-hormonal option. This library has only a news report on elinzanetant, so it cannot compare them.',
		toTry: 'Ask whether it is available where you live.',
		seeDoctor: 'See a doctor about its side effects and any monitoring.',
		sources: ['elinzanetant', 'societyNonHormone'],
	},
	{
		id: 'cbt',
		question: 'How does CBT help with menopause?',
		answer:
			'Cognitive behavioural therapy (CBT) is a talking therapy that teaches ways to cope, so that hot flashes bother you less. It can help sleep, anxiety and low mood too. NICE suggests it alongside HRT, or instead when HRT is unsuitable or unwanted. Clinical hypnosis is recommended too. Neither means that symptoms are in your head.',
		toTry: 'Notice the thoughts that come with a flash.',
		seeDoctor: 'See a doctor to ask about a course.',
		sources: ['societyNonHormone', 'niceUpdate', 'nhsSelfCare'],
	},
	{
		id: 'hypnosis',
		question: 'Does hypnosis work for hot flashes?',
		answer:
			'Clinical hypnosis is one of two therapies without medicine that The Menopause Society recommends for hot flashes, based on the evidence. The other is CBT.',
		toTry: 'Look for a trained health professional with experience of menopause.',
		seeDoctor: 'See a doctor to ask about a referral.',
		sources: ['societyNonHormone'],
		keywords: 'hypnotherapy',
	},
	{
		id: 'antidepressants',
		question: 'Why are antidepressants offered for menopause?',
		answer:
			'SSRI and SNRI antidepressants can reduce hot flashes, so being offered one does not mean that you are depressed. They are a non-hormonal option, and are also used for mood. Side effects include dizziness and agitation. Paroxetine and fluoxetine may weaken tamoxifen.',
		toTry: 'Ask which symptom it is meant to help, and how it compares with HRT for you.',
		seeDoctor: 'See a doctor before starting or stopping one.',
		sources: ['societyNonHormone', 'nhsHrt', 'nice'],
		keywords: 'venlafaxine Effexor Brisdelle citalopram escitalopram sertraline',
	},
	{
		id: 'antidepressant-side-effects',
		question: 'What should I expect when starting or stopping an antidepressant?',
		answer:
			'Antidepressants can cause headache, nausea, restlessness, poor sleep and sexual problems. These are usually mild, and often pass. Helping mood can take several weeks, and you may need to try more than one. They often have to be stopped gradually.',
		toTry:
			'Add it to Treatments and keep checking in. Tell the pharmacist about everything else that you take.',
		seeDoctor:
			'See a doctor before stopping. If you feel much worse or think of harming yourself, get help now.',
		sources: ['antidepressants'],
		keywords: 'venlafaxine Effexor paroxetine Brisdelle SSRI withdrawal',
	},
	{
		id: 'gabapentin',
		question: 'Do gabapentin, oxybutynin or clonidine help hot flashes?',
		answer:
			'Gabapentin and oxybutynin are non-hormonal prescription medicines with evidence that they reduce hot flashes and night sweats. Advice on clonidine differs: the NHS lists it, while The Menopause Society advises against it.',
		toTry: 'Ask about side effects, such as drowsiness, dizziness or a dry mouth.',
		seeDoctor: 'See a doctor to see whether one suits you, and before stopping it.',
		sources: ['societyNonHormone', 'nhsTreatment'],
		keywords: 'Neurontin Ditropan pregabalin',
	},
	{
		id: 'clonidine',
		question: 'Is clonidine still used for hot flashes?',
		answer:
			'Clonidine is a non-hormonal prescription medicine that the NHS still lists for hot flashes. The menopause societies of North America and Australasia no longer recommend it. Some antidepressants, gabapentin, oxybutynin and fezolinetant are recommended instead.',
		toTry: 'Ask why it was chosen for you, and how it may affect your blood pressure.',
		seeDoctor: 'See a doctor before stopping it. Do not stop suddenly.',
		sources: ['nhsTreatment', 'societyNonHormone', 'amsNonHormonal'],
		keywords: 'Dixarit Catapres',
	},
	{
		id: 'liver-tests',
		question: 'Which blood tests go with Veozah or Lynkuet?',
		answer:
			'Fezolinetant (Veozah, Veoza) needs liver tests before you start, and monthly for the first three months. US advice adds tests at six and nine months. For elinzanetant (Lynkuet), US advice is a test before starting and at three months. Timing can differ by country.',
		toTry: 'Ask for your own dates, and book them ahead.',
		seeDoctor:
			'See a doctor the same day, and stop taking it, if your skin or eyes turn yellow or your urine is dark.',
		sources: ['veozahLabel', 'veozaNotice', 'elinzanetantMonograph'],
		keywords: 'LFT monitoring enzymes',
	},
];
