const FLASH_HELP =
	'HRT is the most effective treatment for hot flashes. Several non-hormone medicines, CBT and clinical hypnosis are recommended too.';
const FLASH_HELP_WITHOUT_HORMONES =
	'CBT, clinical hypnosis and several non-hormone medicines, such as gabapentin and some antidepressants, help hot flashes and night sweats. Not all of those medicines go with tamoxifen.';

export default [
	{
		id: 'why-flashes',
		question: 'What is a hot flash, and why does it happen?',
		answer:
			'A hot flash is a sudden wave of heat through the face, neck and chest that lasts minutes. It can bring sweating, dizziness, anxiety or a pounding heart. At night it is called a night sweat. As we understand it, changing estrogen makes the brain’s temperature control oversensitive.',
		helps: FLASH_HELP,
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry: 'Light layers, a fan and a cold drink can make one easier to bear.',
		seeDoctor: 'See a doctor if they disturb your sleep or days, or come with fever or weight loss.',
		sources: ['nhsSymptoms', 'who', 'societyHormones', 'societyNonHormone'],
		keywords: 'vasomotor',
	},
	{
		id: 'cooling-down',
		question: 'How can I cool down during a hot flash?',
		answer:
			'Take off a layer, use a fan and sip a cold drink. These are for comfort: they have not been shown to make flashes shorter or rarer. Alcohol, caffeine, spicy food and stress are possible triggers.',
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry:
			'Wear loose, light layers in breathable cloth such as cotton. Run cool water over your wrists and breathe slowly until the flash passes.',
		seeDoctor: 'See a doctor if flashes wear you down. HRT, non-hormone medicines and CBT can all help.',
		sources: ['nhsSelfCare', 'societyNonHormone'],
	},
	{
		id: 'flash-duration',
		question: 'How long do hot flashes go on for?',
		answer:
			'A single hot flash usually passes in a few minutes. Menopause symptoms as a whole, night sweats included, typically last seven to nine years and shift along the way. It varies: some women have them for much less, and some continue for longer, well after their last period.',
		helps: FLASH_HELP,
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry: 'Log them for a few weeks, to see whether they are easing.',
		seeDoctor: 'See a doctor if they bother you, at any age. Treatment can help.',
		sources: ['nhsSymptoms', 'who', 'societyHormones', 'societyNonHormone'],
	},
	{
		id: 'flash-frequency',
		question: 'How many hot flashes a day is normal?',
		answer:
			'There is no set number of hot flashes. They vary a lot: some women hardly notice them, and others have them often, day and night. Each one usually lasts minutes.',
		helps: FLASH_HELP,
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry: 'Log each one for a week or two. How much they bother you matters more than the count.',
		seeDoctor: 'See a doctor if they disturb your sleep, work or mood.',
		sources: ['nhsSymptoms', 'who', 'societyHormones', 'societyNonHormone'],
	},
	{
		id: 'flash-treatments',
		question: 'What works best for hot flashes?',
		answer:
			'Hormone therapy (HRT) is the most effective treatment for hot flashes and night sweats. Non-hormone medicines also work, including some antidepressants, gabapentin, oxybutynin and fezolinetant. CBT and clinical hypnosis are recommended too.',
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry:
			'Count your flashes for two weeks, and note how they affect you. Layers, a fan and cool drinks can bring comfort meanwhile.',
		seeDoctor: 'See a doctor to choose an option that suits your health history.',
		sources: ['societyHormones', 'societyNonHormone'],
	},
	{
		id: 'night-sweats',
		question: 'What helps with night sweats?',
		answer:
			'Night sweats are hot flashes that come during sleep. A cool bedroom, light nightwear, a fan and a cold drink are worth trying. Alcohol, caffeine and spicy food are possible triggers. HRT is the most effective treatment, and non-hormone options exist.',
		withoutHormones: FLASH_HELP_WITHOUT_HORMONES,
		toTry:
			'Use thin layers of breathable bedding, such as cotton, and keep a dry top and a towel by the bed.',
		seeDoctor: 'See a doctor if sweats keep waking you, and soon if you also have fever or weight loss.',
		sources: ['nhsSelfCare', 'nhsSymptoms', 'societyHormones', 'societyNonHormone'],
		keywords: 'drenched soaked',
	},
	{
		id: 'triggers',
		question: 'What can trigger hot flashes?',
		answer:
			'Possible triggers are alcohol, caffeine, hot drinks, spicy food, smoking and stress. They differ between women, and there is not enough evidence that avoiding them treats flashes, so you need not give up everything.',
		toTry:
			'Track one thing at a time in your diary for a couple of weeks, and see whether your flashes change.',
		seeDoctor: 'See a doctor if flashes stay troublesome.',
		sources: ['nhsSelfCare', 'societyNonHormone'],
	},
	{
		id: 'chills',
		question: 'Why do I feel cold or shivery after a flash?',
		answer:
			'Hot flashes can bring heavy sweating. As we understand it, chills or cold flashes can follow as sweat dries and the body’s temperature control overshoots.',
		toTry: 'Wear layers that go on and off easily, and change out of damp clothes.',
		seeDoctor: 'See a doctor if chills come with a fever, or you feel cold all the time.',
		sources: ['nhsSymptoms'],
	},
	{
		id: 'heat-and-travel',
		question: 'How do I cope with flashes in hot weather or when travelling?',
		answer:
			'Light clothes, a fan and cold drinks are worth trying wherever you are. Alcohol, caffeine and spicy food can set off flashes.',
		toTry:
			'Pack loose layers, a water bottle and a small fan. Look for shade and a cool room at night, and keep any medicines in your hand luggage.',
		seeDoctor: 'See a doctor before a long flight if you have had a blood clot.',
		sources: ['nhsSelfCare'],
	},
];
