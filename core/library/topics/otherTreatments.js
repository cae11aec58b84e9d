export default [
	{
		id: 'non-hormonal',
		question: 'What are the options without hormones?',
		answer:
			'Several non-hormonal treatments help hot flashes and night sweats. The medicines are SSRI and SNRI antidepressants, gabapentin, oxybutynin and fezolinetant. CBT and clinical hypnosis are recommended too.',
		toTry: 'Think about what else you want help with, such as sleep or mood, as it may guide the choice.',
		seeDoctor: 'See a doctor to compare their side effects, and check them against what you already take.',
		sources: ['societyNonHormone'],
		cues: 'nonHormonal, nonHormonal+flash, nonHormonal+hrt, nonHormonal+sweat, nonHormonal+flash+treatment, nonHormonal+hrt+flash, nonHormonal+treatment',
	},
	{
		id: 'antidepressants',
		question: 'Why are antidepressants offered for menopause?',
		answer:
			'SSRI and SNRI antidepressants can reduce hot flashes, so being offered one does not mean that you are depressed. They are a non-hormonal option, and are also used for mood. Side effects include dizziness and agitation. Paroxetine and fluoxetine may weaken tamoxifen.',
		toTry: 'Ask which symptom it is meant to help, and how it compares with HRT for you.',
		seeDoctor: 'See a doctor before starting or stopping one.',
		sources: ['societyNonHormone', 'nhsHrt', 'nice'],
		cues: 'antidepressant, antidepressant+flash, antidepressant+low, antidepressant+hrt, antidepressant+sideEffects, antidepressant+flash+why, antidepressant+nonHormonal+hrt',
	},
	{
		id: 'gabapentin',
		question: 'Do gabapentin, oxybutynin or clonidine help hot flashes?',
		answer:
			'Gabapentin and oxybutynin are non-hormonal prescription medicines with evidence that they reduce hot flashes and night sweats. Advice on clonidine differs: the NHS lists it, while The Menopause Society advises against it.',
		toTry: 'Ask about side effects, such as drowsiness, dizziness or a dry mouth.',
		seeDoctor: 'See a doctor to see whether one suits you, and before stopping it.',
		sources: ['societyNonHormone', 'nhsTreatment'],
		cues: 'gabapentin, gabapentin+flash, gabapentin+sweat, gabapentin+sideEffects, gabapentin+bladder',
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
		cues: 'fezolinetant, fezolinetant+flash, fezolinetant+safety, fezolinetant+sideEffects, fezolinetant+test',
	},
	{
		id: 'elinzanetant',
		question: 'What is elinzanetant (Lynkuet)?',
		answer:
			'Elinzanetant is a newer non-hormonal medicine for hot flashes, approved in the US. Fezolinetant is another non-hormonal option. This library has only a news report on elinzanetant, so it cannot compare them.',
		toTry: 'Ask whether it is available where you live.',
		seeDoctor: 'See a doctor about its side effects and any monitoring.',
		sources: ['elinzanetant', 'societyNonHormone'],
		cues: 'elinzanetant, elinzanetant+flash, elinzanetant+fezolinetant',
	},
	{
		id: 'after-breast-cancer',
		question: 'What can help after breast cancer?',
		answer:
			'Non-hormonal options come first. For hot flashes they include CBT, clinical hypnosis, gabapentin and some antidepressants, though not all go with tamoxifen. For vaginal dryness, start with moisturisers and lubricants. Soy isoflavones, red clover and black cohosh are discouraged.',
		toTry: 'Tell your cancer team how much the symptoms affect you.',
		seeDoctor: 'See a doctor or your oncologist before any HRT, vaginal estrogen or herbal product.',
		sources: ['societyNonHormone', 'societyHormones', 'gpNotebook'],
		cues: 'cancer, survivor+cancer, cancer+flash, cancer+nonHormonal+flash, survivor+cancer+hrt+suitability, survivor+cancer+flash, cancer+vagina, cancer+vaginalEstrogen, cancer+herbal, survivor+cancer+nonHormonal+flash',
	},
	{
		id: 'tamoxifen',
		question: 'What should I know if I take tamoxifen or a similar medicine?',
		answer:
			'Some remedies for hot flashes interact with tamoxifen. Paroxetine and fluoxetine may weaken it, and UK advice avoids SSRIs for flashes with it. St John’s wort interacts too. Soy isoflavones, red clover and black cohosh are discouraged. CBT and other non-hormonal options exist.',
		toTry: 'Show your cancer team everything you take, also if you are on an aromatase inhibitor.',
		seeDoctor: 'See a doctor or your oncologist before stopping or adding anything.',
		sources: ['nice', 'gpNotebook', 'niceUpdate', 'societyNonHormone'],
		cues: 'tamoxifen, tamoxifen+flash, tamoxifen+antidepressant, tamoxifen+herbal, tamoxifen+cancer, tamoxifen+flash+antidepressant, tamoxifen+cancer+flash, tamoxifen+joints',
	},
	{
		id: 'cbt',
		question: 'How does CBT help with menopause?',
		answer:
			'Cognitive behavioural therapy (CBT) is a talking therapy that teaches ways to cope, so that hot flashes bother you less. It can help sleep, anxiety and low mood too. NICE suggests it alongside HRT, or instead when HRT is unsuitable or unwanted. Clinical hypnosis is recommended too. Neither means that symptoms are in your head.',
		toTry: 'Notice the thoughts that come with a flash.',
		seeDoctor: 'See a doctor to ask about a course.',
		sources: ['societyNonHormone', 'niceUpdate', 'nhsSelfCare'],
		cues: 'cbt, cbt+flash, cbt+anxiety, cbt+mood, cbt+flash+why, cbt+hrt, cbt+nonHormonal+hrt',
	},
	{
		id: 'hypnosis',
		question: 'Does hypnosis work for hot flashes?',
		answer:
			'It can. Clinical hypnosis is one of two therapies without medicine that The Menopause Society recommends for hot flashes, based on the evidence. The other is CBT.',
		toTry: 'Look for a trained health professional with experience of menopause.',
		seeDoctor: 'See a doctor to ask about a referral.',
		sources: ['societyNonHormone'],
		cues: 'hypnosis, hypnosis+flash',
	},
];
