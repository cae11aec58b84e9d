export default [
	{
		id: 'after-breast-cancer',
		question: 'What can help after breast cancer?',
		answer:
			'Non-hormonal options come first. For hot flashes they include CBT, clinical hypnosis, gabapentin and some antidepressants, though not all go with tamoxifen. For vaginal dryness, start with moisturisers and lubricants. Soy isoflavones, red clover and black cohosh are discouraged.',
		toTry: 'Tell your cancer team how much the symptoms affect you.',
		seeDoctor: 'See a doctor or your oncologist before any HRT, vaginal estrogen or herbal product.',
		sources: ['societyNonHormone', 'societyHormones', 'gpNotebook'],
		keywords: 'survivor',
	},
	{
		id: 'cancer-treatment',
		question: 'Can cancer treatment bring on menopause?',
		answer:
			'Chemotherapy and radiotherapy can stop the ovaries working and bring on menopause. The change can be sudden, so symptoms may hit harder.',
		toTry:
			'Ask your cancer team whether it is likely to be temporary or permanent, and which treatments for symptoms suit you.',
		seeDoctor: 'See that team before you take hormones or herbal products.',
		sources: ['who', 'betterHealth'],
		keywords: 'chemo radiation',
	},
	{
		id: 'flashes-after-breast-cancer',
		question: 'What helps hot flashes and night sweats after breast cancer?',
		answer:
			'After breast cancer, treatments without hormones come first for hot flashes and night sweats. CBT and clinical hypnosis are recommended, and so are gabapentin, oxybutynin and some antidepressants. Paroxetine and fluoxetine may weaken tamoxifen. Black cohosh, red clover and soy isoflavones are discouraged.',
		toTry: 'Keep the bedroom cool, wear light layers, and log your flashes to show how much they affect you.',
		seeDoctor: 'See your cancer team to choose, and soon if sweats come with fever or weight loss.',
		sources: ['societyNonHormone', 'nice', 'gpNotebook'],
		keywords: 'survivor tamoxifen letrozole',
	},
	{
		id: 'dryness-after-breast-cancer',
		question: 'What helps vaginal dryness after breast cancer?',
		answer:
			'After breast cancer, moisturisers and lubricants come first for vaginal dryness, and you may need to try several. If they are not enough, ACOG says that vaginal estrogen may be used after talking through the risks, including on tamoxifen. On an aromatase inhibitor, your oncologist should share that decision.',
		toTry: 'Use a moisturiser regularly, such as one with hyaluronic acid, and a lubricant for sex.',
		seeDoctor: 'See your cancer team if it still hurts, and promptly about any bleeding.',
		sources: ['acogAfterCancer'],
		keywords: 'survivor atrophy letrozole anastrozole',
	},
	{
		id: 'hrt-after-breast-cancer',
		question: 'Is HRT ever used after breast cancer?',
		answer:
			'Estrogen helps some breast cancers grow, so HRT may not be suitable once you have had one, and treatments without hormones come first. Several of those work for hot flashes. Vaginal estrogen is a separate question, and is sometimes used when moisturisers are not enough.',
		toTry: 'Write down what you have tried, and how symptoms affect your life.',
		seeDoctor:
			'See your cancer team before any hormones, and ask for a menopause specialist if you are struggling.',
		sources: ['macmillanTamoxifen', 'nhsHrt', 'societyNonHormone', 'acogAfterCancer'],
		keywords: 'survivor DCIS',
	},
	{
		id: 'tamoxifen',
		question: 'What should I know if I take tamoxifen or a similar medicine?',
		answer:
			'Some remedies for hot flashes interact with tamoxifen. Paroxetine and fluoxetine may weaken it, and UK advice avoids SSRIs for flashes with it. St John’s wort interacts too. Soy isoflavones, red clover and black cohosh are discouraged. CBT and other non-hormonal options exist.',
		toTry: 'Show your cancer team everything you take, also if you are on an aromatase inhibitor.',
		seeDoctor: 'See a doctor or your oncologist before stopping or adding anything.',
		sources: ['nice', 'gpNotebook', 'niceUpdate', 'societyNonHormone'],
	},
	{
		id: 'tamoxifen-side-effects',
		question: 'What side effects can tamoxifen have?',
		answer:
			'Tamoxifen often causes hot flashes and sweats. Some women have vaginal discharge or itching, changed periods, leg cramps or weight gain. These often ease with time. Rarely it causes blood clots, stroke, changes in sight or womb cancer. Against that, it lowers the risk of breast cancer returning.',
		toTry: 'Log what you notice. Your team can often ease it.',
		seeDoctor:
			'See a doctor promptly about unusual bleeding or changes in sight. A painful, swollen leg needs care today, and chest pain or breathlessness is an emergency.',
		sources: ['cancerCouncil', 'cancerAustralia', 'ibisTamoxifen'],
		keywords: 'Nolvadex',
	},
	{
		id: 'tamoxifen-and-womb',
		question: 'How does tamoxifen affect the womb?',
		answer:
			'Tamoxifen often makes the womb lining look thick on a scan, and makes polyps more likely. After menopause it brings a small risk of womb cancer. A thick lining without bleeding does not always need tests, but any unusual bleeding needs them urgently.',
		toTry: 'Log any bleeding or discharge. Keep taking tamoxifen unless your cancer team says otherwise.',
		seeDoctor: 'See a doctor now about any bleeding after menopause, or unusual bleeding before it.',
		sources: ['glasgowLining', 'cancerCouncil', 'mayoPolyps'],
		keywords: 'endometrial uterine uterus',
	},
	{
		id: 'aromatase-inhibitors',
		question: 'What side effects can letrozole, anastrozole and exemestane have?',
		answer:
			'Letrozole, anastrozole and exemestane are aromatase inhibitors. They treat breast cancer by lowering the estrogen that your body still makes after menopause. Joint pain and stiffness are the most common side effects. They can also cause vaginal dryness and painful sex, and thin the bones.',
		toTry: 'Log what you notice, stay active, and ask about a bone scan.',
		seeDoctor: 'See your cancer team if side effects are hard to live with, and before stopping.',
		sources: ['nciBreast', 'cancerAustralia', 'aromataseReview', 'aromataseJoints'],
		keywords: 'Femara Arimidex Aromasin AI',
	},
	{
		id: 'aromatase-joint-pain',
		question: 'What helps joint pain from an aromatase inhibitor?',
		answer:
			'Joint pain is common on letrozole, anastrozole and exemestane. Regular exercise and having enough vitamin D can ease it. Switching to another of these medicines, or adding one called duloxetine, are further choices. Acupuncture reduced this kind of pain in a trial.',
		toTry: 'Move a little every day, and log the pain so that your team can see it.',
		seeDoctor:
			'See your cancer team before stopping, and promptly about a swollen joint, or pain that is in one spot or worse at night.',
		sources: ['aromataseJoints', 'acupunctureTrial'],
		keywords: 'Femara Arimidex Aromasin arthralgia',
	},
	{
		id: 'cancer-treatment-bones',
		question: 'How does breast cancer treatment affect my bones?',
		answer:
			'Aromatase inhibitors, treatment that stops the ovaries, and an early menopause from chemotherapy all lower estrogen, which can thin the bones. A bone density scan is often arranged. Calcium and vitamin D may be advised, and there are medicines that strengthen bone.',
		toTry: 'Walk often, add strength exercise, and do not smoke.',
		seeDoctor:
			'See your cancer team to ask when your bones will be checked, and promptly about new, lasting bone pain.',
		sources: ['macmillanBoneScan', 'cancerAustralia', 'cancerBones'],
		keywords: 'osteoporosis DEXA letrozole anastrozole',
	},
	{
		id: 'stopping-cancer-medicine',
		question: 'What if I want to stop tamoxifen or my aromatase inhibitor?',
		answer:
			'Tamoxifen and aromatase inhibitors lower the risk of breast cancer coming back, and are taken for years: tamoxifen commonly for five to ten. Side effects often ease as treatment goes on. There are ways to manage them, and switching to another medicine is sometimes possible.',
		toTry: 'Tell your team honestly how hard it is. Ask how much the medicine helps in your own case.',
		seeDoctor: 'See your cancer team before you stop or take a break.',
		sources: ['cancerCouncil', 'aromataseJoints'],
		keywords: 'quit letrozole anastrozole endocrine',
	},
	{
		id: 'goserelin',
		question: 'What is goserelin (Zoladex)?',
		answer:
			'Goserelin, sold as Zoladex, is an injected implant that stops the ovaries making estrogen. It is used for breast cancer before menopause, and for endometriosis. It is usually given every four weeks, and there is a 12-week form. With estrogen low, menopause symptoms can follow, and bones can thin.',
		toTry: 'Book each injection ahead, and ask about a bone scan and contraception.',
		seeDoctor: 'See your specialist team if symptoms are hard to manage, or an injection will be late.',
		sources: ['cancerCouncil', 'goserelin', 'cancerBones'],
		keywords: 'ovarian suppression chemical medical GnRH',
	},
	{
		id: 'fulvestrant',
		question: 'What is fulvestrant (Faslodex)?',
		answer:
			'Fulvestrant, sold as Faslodex, treats breast cancer that has spread, by keeping estrogen from reaching the cancer cells. It is given as two injections into the buttocks, every two weeks at first and then monthly. Tiredness, nausea and soreness where it goes in are the most common side effects.',
		toTry: 'Keep each appointment, and log how you feel afterwards.',
		seeDoctor: 'Call your cancer team if side effects are severe, are getting worse or do not ease.',
		sources: ['macmillanFulvestrant', 'patientFulvestrant'],
	},
	{
		id: 'lymphoedema',
		question: 'Why is my arm swollen after breast cancer treatment?',
		answer:
			'When lymph nodes are removed or treated with radiotherapy, fluid can build up in the arm. This is called lymphoedema. Exercise, compression, skin care and massage help control it. A blood clot can also make an arm swell.',
		toTry: 'Look after the skin on that arm, and keep it moving gently.',
		seeDoctor:
			'See your cancer team about any swelling. If it is sudden, painful, red or warm, get care the same day.',
		sources: ['lymphoedema', 'cancerCouncil'],
		keywords: 'lymphedema sleeve',
	},
];
