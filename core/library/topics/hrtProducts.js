export default [
	{
		id: 'hrt-forms',
		question: 'HRT patches, gel, spray or tablets: what is the difference?',
		answer:
			'HRT patches, gel, spray and tablets all deliver estrogen. The first three go through the skin, which may carry a lower risk of blood clots and stroke than tablets. With any type, you also need a progestogen if you have a womb.',
		toTry: 'Think about which you would find easiest to keep up.',
		seeDoctor:
			'See a doctor to choose, or to switch if one does not suit you. Mention any migraine or past clots.',
		sources: ['nhsTreatment', 'societyHormones', 'nhsHrt'],
	},
	{
		id: 'using-hrt',
		question: 'What if I have trouble using my patch or gel?',
		answer:
			'Each HRT product has its own instructions, so its leaflet is the guide to where it goes, washing, and what to do if you miss one. Estrogen comes as patches, gel, spray and tablets, so there are others to try.',
		toTry:
			'Patches and gel generally go on clean, dry skin without lotion, away from the breasts. Change the patch site each time, and let gel dry before dressing.',
		seeDoctor: 'See a doctor or pharmacist if it will not stick, irritates your skin or is out of stock.',
		sources: ['nhsTreatment'],
	},
	{
		id: 'estrogen-patches',
		question: 'What should I know about estrogen patches?',
		answer:
			'Estrogen patches are HRT that passes through the skin. Evorel, Estradot, Estraderm, Vivelle-Dot and Minivelle are usually changed twice a week, on the same two days. Climara is changed weekly. They hold only estrogen, so with a womb you also need a progestogen.',
		toTry: 'Follow your own prescription, and set a reminder for change days.',
		seeDoctor: 'See a doctor if your skin reacts, or symptoms have not eased after three months.',
		sources: ['evorel', 'amsProducts', 'mprProducts', 'nhsEstrogen'],
		keywords: 'estradiol Dotti FemSeven transdermal',
	},
	{
		id: 'patch-sites',
		question: 'Where do I put an HRT patch?',
		answer:
			'An HRT patch goes on clean, dry, unbroken skin below the waist, such as the thigh or buttock. Keep it away from the breasts, waistbands, skin folds and direct sun, and from skin with cream or powder on it. Use a different spot each time.',
		toTry: 'Swap sides at each change, and rest each spot for a week.',
		seeDoctor: 'See a doctor or pharmacist if your skin stays red or itchy.',
		sources: ['hseContinuous', 'evorel'],
		keywords: 'stick rotate site rash',
	},
	{
		id: 'patch-fell-off',
		question: 'What if my patch comes off?',
		answer:
			'An HRT patch should stay on in the bath, shower or pool. If one comes off, let your skin cool and dry, then put on a new one. Cream, powder and sweating soon after you apply it can stop it sticking.',
		toTry:
			'Check your leaflet, which usually says to keep your normal change day. Wait an hour before exercise.',
		seeDoctor: 'See a doctor or pharmacist if it keeps happening. Another brand or a gel may suit you.',
		sources: ['hseContinuous'],
		keywords: 'fell peeling swimming unstuck',
	},
	{
		id: 'estrogen-gel',
		question: 'How is estrogen gel used?',
		answer:
			'Estrogen gel is HRT that is put on clean, dry skin each day. Oestrogel and Estrogel come in a pump, and Sandrena and Divigel in sachets. Oestrogel is spread over the outer arm and shoulder or the inner thigh, and left for five minutes to dry. With a womb you also need a progestogen.',
		toTry:
			'Check your own leaflet, since brands differ. Wash your hands, and keep children from touching the area.',
		seeDoctor: 'See a doctor if symptoms have not eased after three months.',
		sources: ['oestrogel', 'mprProducts', 'nhsEstrogen'],
		keywords: 'estradiol',
	},
	{
		id: 'estrogen-spray',
		question: 'What is estrogen spray (Lenzetto, Evamist)?',
		answer:
			'Lenzetto and Evamist are HRT sprays that pass estrogen through the skin, and are used daily. As with patches and gel, this may carry less risk of clots than tablets. They hold only estrogen, so with a womb you also need a progestogen.',
		toTry:
			'Follow the leaflet on where to spray and how long to let it dry. Keep children and pets from touching that skin.',
		seeDoctor: 'See a doctor if symptoms have not eased after three months.',
		sources: ['mprProducts', 'nhsEstrogen', 'societyHormones'],
		keywords: 'estradiol',
	},
	{
		id: 'estrogen-tablets',
		question: 'What should I know about estrogen tablets?',
		answer:
			'Estrogen-only HRT tablets are taken daily. Elleste Solo, Progynova and Estrace hold estradiol, and Premarin holds a mix called conjugated estrogens. With a womb you also need a progestogen. Tablets may carry more risk of clots and stroke than patches, gel or spray.',
		toTry: 'Check the form on your box, since Estrace and Premarin are also the names of vaginal creams.',
		seeDoctor: 'See a doctor for a yearly review. A painful, swollen leg needs care the same day.',
		sources: ['mprProducts', 'amsProducts', 'devonHormones', 'nhsEstrogen', 'societyHormones'],
		keywords: 'Zumenon oral pills',
	},
	{
		id: 'estrogen-injections',
		question: 'What is Depo-Estradiol?',
		answer:
			'Depo-Estradiol is a form of estrogen that is injected, usually every three to four weeks. It is HRT for the whole body, and is used in the US. With a womb you also need a progestogen.',
		toTry: 'Log your symptoms between injections, and ask how it compares with a patch or gel for you.',
		seeDoctor: 'See a doctor about any unexpected bleeding. A painful, swollen leg needs care the same day.',
		sources: ['depoEstradiol', 'nhsEstrogen'],
		keywords: 'cypionate shot injection',
	},
	{
		id: 'micronised-progesterone',
		question: 'What is micronised progesterone (Utrogestan, Prometrium)?',
		answer:
			'Micronised progesterone is identical to the hormone that your body makes. In HRT it keeps estrogen from thickening the womb lining. The capsules are taken either every day or on set days of each cycle. They can make you sleepy, so they are taken at bedtime.',
		toTry: 'Follow the days on your own prescription. Tell the pharmacist about any peanut or soya allergy.',
		seeDoctor: 'See a doctor before stopping or changing it, and if your mood drops.',
		sources: ['nhsUtrogestan', 'utrogestan', 'mprProducts'],
		keywords: 'Gepretix micronized',
	},
	{
		id: 'other-progestogens',
		question: 'How do Provera, norethisterone and other progestogens differ?',
		answer:
			'Several progestogens are used in HRT to protect the womb lining. They include medroxyprogesterone (Provera), norethisterone, dydrogesterone, levonorgestrel and progesterone itself. Some come alone, and some in one tablet or patch with estrogen. If one gives you side effects, another may not.',
		toTry: 'Find the name of yours on the box. Norethindrone is the American name for norethisterone.',
		seeDoctor: 'See a doctor to compare them, and before changing how you take yours.',
		sources: ['patientCombined', 'bristolSideEffects', 'mprProducts'],
		keywords: 'progestin synthetic MPA',
	},
	{
		id: 'sequential-products',
		question: 'How do packs such as Evorel Sequi and Femoston work?',
		answer:
			'Sequential HRT packs give estrogen every day, with a progestogen for 10 to 14 days of each 28. They include Evorel Sequi patches, and Femoston, Elleste Duet, Novofem and Trisequens tablets. Each pack holds two or three kinds, to be used in order, with no break between packs. A monthly bleed is usual.',
		toTry: 'Note the day that you start each pack. Ask a pharmacist if you mix up the order.',
		seeDoctor: 'See a doctor about heavy bleeding, or bleeding at other times.',
		sources: ['nhsSequential', 'nhsSequentialUse'],
		keywords: 'Estalis cyclical',
	},
	{
		id: 'continuous-products',
		question: 'How do Evorel Conti, Kliovance and similar HRT work?',
		answer:
			'Continuous combined HRT gives estrogen and a progestogen every day, with no break and no monthly bleed. It is for after menopause. Patches include Evorel Conti and FemSeven Conti. Tablets and capsules include Femoston-conti, Kliovance, Kliofem, Kliogest, Activelle, Angeliq and Bijuve. Headache, sore breasts and some bleeding are common side effects.',
		toTry: 'Take it at the same time each day, or keep fixed days for patches.',
		seeDoctor:
			'See a doctor about any bleeding, and promptly if it is heavy, starts later or outlasts six months.',
		sources: ['nhsContinuous', 'hseContinuous', 'patientCombined'],
		keywords: 'CombiPatch Estalis Climara Pro Activella Prempro Bijuva',
	},
	{
		id: 'tibolone',
		question: 'What is tibolone (Livial)?',
		answer:
			'Tibolone is an HRT tablet that the body turns into substances that act like estrogen, progesterone and testosterone. It can ease hot flashes, low mood and low sex drive, though it may work less well than combined HRT. It slightly raises the risk of breast cancer and clots.',
		toTry: 'Allow up to three months. Ask whether it suits your age and stage, and about the risk of stroke.',
		seeDoctor: 'See a doctor about any bleeding. A painful, swollen leg needs care the same day.',
		sources: ['nhsTibolone'],
		keywords: 'Tibella',
	},
	{
		id: 'bazedoxifene',
		question: 'What is Duavive, or Duavee?',
		answer:
			'Duavive is an HRT tablet that pairs estrogens with bazedoxifene, a medicine that acts on estrogen receptors, in place of a progestogen. It treats symptoms such as hot flashes in women who have a womb, are past menopause, and for whom a progestogen is not suitable.',
		toTry: 'Ask whether it is available where you live, and how its risks compare.',
		seeDoctor: 'See a doctor about any bleeding. A painful, swollen leg needs care the same day.',
		sources: ['npsDuavive', 'scottishDuavive'],
	},
	{
		id: 'vaginal-estrogen-products',
		question: 'How are Vagifem, Ovestin and similar products used?',
		answer:
			'Vaginal estrogen comes as small tablets or inserts, such as Vagifem, Yuvafem and Imvexxy, as pessaries such as Imvaggis, and as creams such as Ovestin, Estrace and Premarin. Most are used daily for the first two or three weeks, and then about twice a week.',
		toTry: 'Follow your own prescription, since products differ. Fixed days are easier to remember.',
		seeDoctor: 'See a doctor if one is messy or irritates you, and about any bleeding.',
		sources: ['gsmOverview', 'mq6', 'nhsVaginalEstrogen'],
		keywords: 'Gina Vagirux Blissel estriol',
	},
	{
		id: 'vaginal-rings',
		question: 'How do Estring and Femring differ?',
		answer:
			'Estring and Femring are both soft vaginal rings that are replaced every 90 days, but they are different treatments. Estring is vaginal estrogen, for dryness and soreness. Femring is HRT for the whole body, so with a womb you also need a progestogen.',
		toTry: 'Check which one you have, and set a reminder for the day to change it.',
		seeDoctor: 'See a doctor if it is uncomfortable or keeps slipping, and about any bleeding.',
		sources: ['gsmOverview', 'nhsEstrogen'],
	},
	{
		id: 'testosterone',
		question: 'Can testosterone help?',
		answer:
			'Specialists sometimes prescribe testosterone for low sex drive (libido) around menopause. The benefit is modest. The guidance here supports no other use, such as for energy or brain fog.',
		toTry: 'Look at other things that affect desire too, such as dryness, sleep and your relationship.',
		seeDoctor: 'See a doctor to ask about it, its side effects and monitoring. Never use someone else’s.',
		sources: ['nhsTreatment', 'nhsTips'],
		keywords: 'androgen',
	},
	{
		id: 'testosterone-products',
		question: 'How is testosterone used and checked?',
		answer:
			'Testosterone comes as a gel or cream, such as Testogel, Tostran or AndroFeme. Blood levels are checked before starting and again within months. It can cause acne and extra body hair and, more rarely, a deeper voice or an enlarged clitoris, which may not reverse. It is stopped if desire is no better by six months.',
		toTry: 'Use only the amount prescribed. Let it dry, wash your hands, and keep it off other people.',
		seeDoctor: 'See a doctor promptly about voice changes or hair loss.',
		sources: ['chelseaTestosterone', 'practiceTestosterone'],
	},
];
