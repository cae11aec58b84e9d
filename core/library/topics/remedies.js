export default [
	{
		id: 'herbal',
		question: 'Do herbal remedies and supplements work?',
		answer:
			'The evidence that herbal remedies and supplements help, or are safe, is limited, and they are not recommended for hot flashes. Some interact seriously with medicines, so natural does not mean harmless.',
		toTry:
			'Before buying evening primrose oil, sage, maca, ashwagandha or a menopause blend, show it to a pharmacist with a list of what you take.',
		seeDoctor: 'See a doctor about proven treatments if symptoms continue.',
		sources: ['nhsTreatment', 'societyNonHormone'],
	},
	{
		id: 'black-cohosh',
		question: 'Is black cohosh safe, and does it work?',
		answer:
			'Studies of black cohosh for hot flashes have mixed results, so the evidence is weak. Products sold as this herbal remedy have been linked to liver injury. It is discouraged after breast cancer.',
		toTry: 'Check with a pharmacist before taking it.',
		seeDoctor:
			'See a doctor the same day, and stop taking it, if your skin or eyes turn yellow or your urine is dark.',
		sources: ['nccih', 'liverTox', 'gpNotebook'],
	},
	{
		id: 'red-clover',
		question: 'Does red clover help?',
		answer:
			'The evidence for red clover, as for other herbal supplements, is thin, and they are not recommended for hot flashes. It is discouraged after breast cancer.',
		toTry: 'Ask a pharmacist whether it could interact with your medicines before you spend money on it.',
		seeDoctor: 'See a doctor about proven options if flashes bother you.',
		sources: ['nhsTreatment', 'societyNonHormone', 'gpNotebook'],
	},
	{
		id: 'soy',
		question: 'Does soy help?',
		answer:
			'Soy may help hot flashes slightly, but the evidence is not strong enough to recommend it as a treatment. Soy foods appear safe. Supplements of soy isoflavones, which are plant estrogens (phytoestrogens), are discouraged after breast cancer.',
		toTry: 'Enjoy tofu, soy milk, edamame or flaxseed in a varied diet if you like them.',
		seeDoctor: 'See a doctor or pharmacist before taking a supplement.',
		sources: ['nccih', 'gpNotebook', 'societyNonHormone'],
	},
	{
		id: 'st-johns-wort',
		question: 'Is St John’s wort safe to take?',
		answer:
			'St John’s wort is a herbal remedy that interacts with important medicines, including tamoxifen, blood thinners and epilepsy medicines. Evidence for herbal remedies in menopause is thin.',
		toTry: 'Check with a pharmacist first, above all if you take antidepressants, contraception or HRT.',
		seeDoctor: 'See a doctor if low mood lasts over two weeks.',
		sources: ['niceUpdate', 'nhsTreatment'],
	},
	{
		id: 'magnesium',
		question: 'Are magnesium, collagen or other supplements worth it?',
		answer:
			'The evidence that supplements ease menopause symptoms is limited. The guidance here gives no support for magnesium, collagen, creatine, omega-3 or probiotics. Calcium and vitamin D do matter for bones.',
		toTry:
			'Start with a varied diet, and ask a pharmacist about interactions. For sleep, CBT has better research behind it.',
		seeDoctor: 'See a doctor if you think you are short of something.',
		sources: ['nhsTreatment', 'societyNonHormone', 'nhsSelfCare'],
	},
	{
		id: 'calcium-vitamin-d',
		question: 'Do I need calcium and vitamin D?',
		answer:
			'Calcium and vitamin D both help protect your bones, which thin after menopause. Strength and weight-bearing exercise matter too.',
		toTry:
			'Get calcium from foods such as milk, yoghurt, other dairy, leafy greens and fortified drinks. Vitamin D comes from sunlight, some foods and supplements.',
		seeDoctor: 'See a doctor or pharmacist to ask whether you need a supplement.',
		sources: ['nhsSelfCare', 'who'],
	},
	{
		id: 'acupuncture',
		question: 'Does acupuncture help?',
		answer:
			'Acupuncture is not recommended as a treatment for hot flashes, because studies have not given enough evidence that it works. The guidance here does not support reflexology, homeopathy or magnets either. CBT and clinical hypnosis are recommended.',
		toTry: 'If you find it relaxing, use a registered practitioner and set a budget.',
		seeDoctor: 'See a doctor about proven options.',
		sources: ['societyNonHormone'],
	},
	{
		id: 'cannabis',
		question: 'Do CBD or cannabis help?',
		answer:
			'Cannabinoids, including CBD and cannabis, are not recommended for hot flashes. There is not enough evidence that they work.',
		toTry: 'Ask a pharmacist about interactions, and check the law where you live.',
		seeDoctor: 'See a doctor about better-studied help for sleep, anxiety or flashes.',
		sources: ['societyNonHormone'],
	},
	{
		id: 'yoga',
		question: 'Do yoga, mindfulness or relaxation help?',
		answer:
			'Relaxing activities, such as yoga and meditation, may help you feel better, and the NHS suggests them as self-care for mood. There is not enough evidence that yoga, mindfulness or relaxation reduce hot flashes.',
		toTry: 'Try ten minutes when stress builds or before sleep, and keep it if you enjoy it.',
		seeDoctor: 'See a doctor if you need treatment for the flashes themselves.',
		sources: ['societyNonHormone', 'nhsSelfCare'],
	},
	{
		id: 'breathing',
		question: 'Does slow breathing stop a hot flash?',
		answer:
			'The evidence does not show that paced breathing shortens or prevents hot flashes. Evenkeel’s cooldown guide is for comfort, to help you feel calm while one passes.',
		toTry: 'Breathe in gently for four seconds and out for six, a few times.',
		seeDoctor: 'See a doctor about treatment if flashes are frequent.',
		sources: ['societyNonHormone'],
	},
	{
		id: 'ashwagandha',
		question: 'Does ashwagandha help?',
		answer:
			'There is not enough evidence to say whether ashwagandha helps with menopause. Some forms of this herbal remedy may help sleep and stress. Its safety beyond three months is unknown. It can cause drowsiness and stomach upset, and has been linked to liver injury.',
		toTry: 'Check with a pharmacist first, above all if you have a thyroid or immune condition.',
		seeDoctor:
			'See a doctor the same day, and stop taking it, if your skin or eyes turn yellow or your urine is dark.',
		sources: ['nccihAshwagandha', 'liverToxAshwagandha'],
		keywords: 'adaptogen cortisol',
	},
	{
		id: 'evening-primrose',
		question: 'Do evening primrose oil, ginseng or dong quai help?',
		answer:
			'In trials, evening primrose oil, ginseng and dong quai did no better than a dummy treatment for menopause symptoms. Vitamin E made little or no difference. The trials were few, and herbal remedies are not recommended for hot flashes.',
		toTry: 'Check with a pharmacist before taking any, above all with blood thinners.',
		seeDoctor: 'See a doctor about proven treatments if symptoms bother you.',
		sources: ['bmjRemedies', 'societyNonHormone'],
		keywords: 'starflower Chinese herbs',
	},
	{
		id: 'wild-yam',
		question: 'Does wild yam cream work?',
		answer:
			'In a trial, wild yam cream did no better than a dummy cream for menopause symptoms. Like other herbal products, it is not recommended for hot flashes.',
		toTry: 'Never use a shop-bought cream in place of the progestogen in your HRT.',
		seeDoctor: 'See a doctor about regulated treatments if symptoms bother you.',
		sources: ['bmjRemedies', 'societyNonHormone'],
		keywords: 'natural progesterone',
	},
	{
		id: 'b-vitamins',
		question: 'Do I need vitamin B12 or other B vitamins?',
		answer:
			'B vitamins help your body get energy from food and make red blood cells, and too little B12 or B6 can cause anaemia. They come from fish, meat, eggs, dairy, beans, leafy greens and fortified cereals. The evidence that supplements ease menopause symptoms is limited.',
		toTry: 'Ask a pharmacist before taking one, and say if you eat no animal foods.',
		seeDoctor: 'See a doctor for a blood test if you are very tired, or have tingling or a sore tongue.',
		sources: ['bVitamins', 'nhsTreatment'],
		keywords: 'folate biotin complex multivitamin',
	},
	{
		id: 'creatine',
		question: 'Is creatine worth taking?',
		answer:
			'Creatine helps supply muscles with energy. As a supplement it can add strength and power in short, hard efforts such as lifting weights, though results vary and it does little for endurance. That evidence is about exercise, and does not show that it eases menopause symptoms. It appears safe for healthy adults. It often adds some water weight, and can cause cramps or an upset stomach.',
		toTry: 'Start with regular strength exercise, and tell a pharmacist what else you take.',
		seeDoctor:
			'See a doctor first if you have had kidney problems, or take medicines that affect the kidneys, such as anti-inflammatory painkillers.',
		sources: ['odsCreatine', 'merckCreatine'],
		keywords: 'monohydrate',
	},
];
