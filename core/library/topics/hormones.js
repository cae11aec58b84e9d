export default [
	{
		id: 'what-is-hrt',
		question: 'What is HRT, and what does it help?',
		answer:
			'Hormone therapy (HRT or MHT) replaces the estrogen that falls at menopause. It is the most effective treatment for hot flashes and night sweats, may help mood, and protects bones. It comes as tablets, patches, gel or spray, with a progestogen if you have a womb. Benefits and risks depend on your age and history.',
		toTry: 'List the symptoms you most want help with.',
		seeDoctor: 'See a doctor to talk through whether it suits you.',
		sources: ['nhsTreatment', 'societyHormones', 'nhsSelfCare', 'nhsHrt'],
		cues: 'hrt, hrt+meaning, hrt+benefit, estrogen, hrt+symptoms',
	},
	{
		id: 'hrt-forms',
		question: 'HRT patches, gel, spray or tablets: what is the difference?',
		answer:
			'They all deliver estrogen. Patches, gel and spray go through the skin, which may carry a lower risk of blood clots and stroke than tablets. With any type, you also need a progestogen if you have a womb.',
		toTry: 'Think about which you would find easiest to keep up.',
		seeDoctor:
			'See a doctor to choose, or to switch if one does not suit you. Mention any migraine or past clots.',
		sources: ['nhsTreatment', 'societyHormones', 'nhsHrt'],
		cues: 'form, form+difference, form+tablets, form+tablets+difference, hrt+kinds, form+tablets+safety',
	},
	{
		id: 'using-hrt',
		question: 'What if I have trouble using my patch or gel?',
		answer:
			'Each product has its own instructions, so its leaflet is the guide to where it goes, washing, and what to do if you miss one. Estrogen comes as patches, gel, spray and tablets, so there are others to try.',
		toTry:
			'Patches and gel generally go on clean, dry skin without lotion, away from the breasts. Change the patch site each time, and let gel dry before dressing.',
		seeDoctor: 'See a doctor or pharmacist if it will not stick, irritates your skin or is out of stock.',
		sources: ['nhsTreatment'],
		cues: 'form+applying, hrt+applying, form+skin, form+applying+skin, form+applying+exercise',
	},
	{
		id: 'progestogen',
		question: 'Why is progesterone given with estrogen?',
		answer:
			'Progesterone, or another progestogen, protects the lining of the womb (uterus) from the effect of estrogen alone. Anyone with a womb needs it as part of HRT. It comes as a tablet, in a combined patch or as a hormonal coil. Without a womb, estrogen alone is usual.',
		toTry: 'Take it as prescribed, and note any side effects.',
		seeDoctor: 'See a doctor before stopping or changing it.',
		sources: ['nhsTreatment'],
		cues: 'progestogen, progestogen+estrogen, progestogen+hrt, progestogen+why, progestogen+hysterectomy, hrt+hysterectomy, estrogen+hysterectomy',
	},
	{
		id: 'hormonal-coil',
		question: 'Can a hormonal coil be part of HRT?',
		answer:
			'Yes. A hormonal coil (IUD), such as Mirena, can be the progestogen part of HRT. It protects the womb lining while you take estrogen as a patch, gel, spray or tablet. It is also contraception.',
		toTry: 'Find out which coil you have and when it was fitted.',
		seeDoctor: 'See a doctor to check that yours is suitable, and when it needs replacing.',
		sources: ['nhsTreatment'],
		cues: 'coil, coil+hrt, coil+progestogen, coil+form, coil+hrt+progestogen',
	},
	{
		id: 'hrt-schedules',
		question: 'What are cyclical and continuous HRT?',
		answer:
			'Cyclical, or sequential, HRT suits perimenopause, and continuous HRT suits postmenopause. The names describe the progestogen: it is taken for part of each month, usually with a monthly bleed, or every day.',
		toTry: 'Bring the date of your last period to your review.',
		seeDoctor: 'See a doctor before switching, and about any bleeding you did not expect.',
		sources: ['nhsTips'],
		cues: 'schedule, schedule+hrt, schedule+hrt+difference, schedule+progestogen',
	},
	{
		id: 'hrt-safety',
		question: 'Is HRT safe?',
		answer:
			'For healthy women with symptoms who are under 60 and within ten years of menopause, the benefits of HRT generally outweigh the risks. The risks include blood clots, stroke and breast cancer, and they vary with the type and how long you take it. Patches and gel may carry less clot risk than tablets.',
		toTry: 'Write down your own and your family’s medical history.',
		seeDoctor: 'See a doctor to weigh it up for you.',
		sources: ['societyHormones', 'nhsHrt'],
		cues: 'hrt+safety, hrt+safety+benefit, estrogen+safety',
	},
	{
		id: 'hrt-breast-cancer',
		question: 'Does HRT raise the risk of breast cancer?',
		answer:
			'It can. Breast cancer is one of the risks of HRT, and the risk depends on the type and how long you take it. For healthy women with symptoms, under 60 and within ten years of menopause, benefits generally outweigh risks.',
		toTry: 'Find out your family history, and keep up breast screening.',
		seeDoctor: 'See a doctor to talk through your own risk, with combined or estrogen-only HRT.',
		sources: ['societyHormones', 'nhsHrt'],
		cues: 'hrt+cancer, hrt+cancer+safety, estrogen+cancer, hrt+cancer+heredity',
	},
	{
		id: 'hrt-clots',
		question: 'Does HRT raise the risk of blood clots or stroke?',
		answer:
			'It can, depending on the type. Estrogen through the skin, as a patch, gel or spray, may carry a lower risk of blood clots and stroke than tablets. Anyone who has had a clot or stroke needs careful advice first.',
		toTry: 'Find out whether clots run in your family.',
		seeDoctor:
			'See a doctor before starting. A painful, swollen leg needs care the same day, and chest pain or breathlessness is an emergency.',
		sources: ['societyHormones', 'nhsHrt'],
		cues: 'clot, hrt+clot, hrt+clot+safety',
	},
	{
		id: 'hrt-cautions',
		question: 'Who needs to be careful with HRT?',
		answer:
			'HRT may not be suitable if you have had breast, womb or ovarian cancer, blood clots, a stroke, a heart attack or liver disease. Untreated high blood pressure and possible pregnancy matter too. The risk depends on your history, and non-hormone options exist.',
		toTry: 'List your conditions and medicines, and mention any unexplained bleeding.',
		seeDoctor: 'See a doctor or menopause specialist to go through them with you.',
		sources: ['nhsHrt', 'harvard'],
		cues: 'hrt+suitability, hrt+suitability+heart, hrt+condition, hrt+condition+suitability+heart, hrt+suitability+doctor',
	},
	{
		id: 'hrt-migraine',
		question: 'Can I take HRT if I get migraine?',
		answer:
			'Often, yes. With migraine, HRT patches, which work through the skin, may suit you better than tablets.',
		toTry: 'Keep a headache diary, and note whether you get an aura, such as zigzag lights.',
		seeDoctor: 'See a doctor to choose a type, and soon if migraine changes or an aura is new.',
		sources: ['nhsTips'],
		cues: 'hrt+headache+suitability, hrt+headache, hrt+headache+safety, form+headache+difference, form+tablets+headache, hrt+headache+form',
	},
	{
		id: 'hrt-side-effects',
		question: 'What side effects can HRT have?',
		answer:
			'Sore or tender breasts, headache, nausea, stomach upset and spotting or bleeding are the usual side effects of HRT. They generally settle within three months.',
		toTry: 'Note what you notice and when, and take that to your review. Another type may suit you better.',
		seeDoctor: 'See a doctor sooner if side effects are severe, your mood drops or bleeding is heavy.',
		sources: ['nhsHrt', 'nhsTips'],
		cues: 'hrt+sideEffects, progestogen+sideEffects, estrogen+sideEffects, hrt+soreBreasts, hrt+dizzy, hrt+bloating, sideEffects',
	},
	{
		id: 'hrt-weight',
		question: 'Does HRT cause weight gain?',
		answer:
			'Weight gain at midlife mostly reflects ageing, muscle loss, genes and habits. It is not among the usual side effects of HRT in the guidance here, which gives no evidence that HRT causes it.',
		toTry: 'Keep active, and include strength exercise.',
		seeDoctor: 'See a doctor if your weight changes quickly after starting a treatment.',
		sources: ['mayoWeight', 'nhsHrt'],
		cues: 'hrt+weight, hrt+weight+sideEffects',
	},
	{
		id: 'hrt-onset',
		question: 'How soon does HRT start to work?',
		answer:
			'Relief can take a few weeks, so a slow start does not mean that HRT has failed. A review is usual at about three months, and then once a year.',
		toTry: 'Add it to Treatments and keep checking in, so you can compare before and after.',
		seeDoctor:
			'See a doctor if you feel no better by that review, or symptoms return. Do not change the amount yourself.',
		sources: ['nhsHrt', 'nhsTips'],
		cues: 'hrt+onset, hrt+onset+duration, hrt+review, hrt+onset+flash, estrogen+onset',
	},
	{
		id: 'hrt-bleeding',
		question: 'Is bleeding normal on HRT?',
		answer:
			'Spotting is common in the first months of HRT, and cyclical HRT usually brings a planned monthly bleed. Bleeding that is heavy, starts again or goes on needs prompt assessment. Guidelines draw that line at three to six months.',
		toTry: 'Log the dates and how heavy it is.',
		seeDoctor: 'See a doctor or tell your prescriber about any unplanned bleeding, instead of just waiting.',
		sources: ['nhsTips', 'nhsSymptoms', 'nice'],
		cues: 'hrt+bleeding, hrt+period, schedule+hrt+bleeding',
	},
	{
		id: 'hrt-duration',
		question: 'How long can I stay on HRT, and what happens when I stop?',
		answer:
			'There is no fixed time limit on HRT. It is reviewed each year, weighing your benefits and risks. Symptoms may return when you stop.',
		toTry: 'Keep checking in during any change, so you can see whether they come back.',
		seeDoctor: 'See a doctor before stopping, and ask whether to do it gradually.',
		sources: ['nhsHrt', 'nhsTips'],
		cues: 'hrt+duration, hrt+stop, hrt+stop+symptoms, hrt+stop+flash, hrt+duration+safety, hrt+stop+age, hrt+stop+sweat, hrt+stop+older',
	},
	{
		id: 'hrt-timing',
		question: 'When can I start HRT, and is it ever too late?',
		answer:
			'HRT can be started in perimenopause, while you still have periods. For healthy women with symptoms, benefits generally outweigh risks under 60 and within ten years of menopause. Starting later is less favourable, so it needs an individual discussion.',
		toTry: 'Note the date of your last period and your main symptoms.',
		seeDoctor: 'See a doctor to weigh it up at your age.',
		sources: ['societyHormones', 'nhsTips'],
		cues: 'hrt+older, hrt+age, hrt+timing, hrt+peri, hrt+timing+period, hrt+older+suitability',
	},
	{
		id: 'bioidentical',
		question: 'Are bioidentical and body-identical hormones the same?',
		answer:
			'No. Body-identical HRT is regulated and prescribed in the usual way. Compounded “bioidentical” hormones are mixed to order, are not regulated in the same way, and are not recommended.',
		toTry:
			'Before paying for pellets, creams or a custom blend, ask whether it is a licensed medicine with evidence of safety.',
		seeDoctor: 'See a doctor about regulated options.',
		sources: ['nhsMenopause'],
		cues: 'bioidentical, bioidentical+hrt, bioidentical+hrt+safety, bioidentical+progestogen',
	},
	{
		id: 'testosterone',
		question: 'Can testosterone help?',
		answer:
			'Specialists sometimes prescribe testosterone for low sex drive (libido) around menopause. The benefit is modest. The guidance here supports no other use, such as for energy or brain fog.',
		toTry: 'Look at other things that affect desire too, such as dryness, sleep and your relationship.',
		seeDoctor: 'See a doctor to ask about it, its side effects and monitoring. Never use someone else’s.',
		sources: ['nhsTreatment', 'nhsTips'],
		cues: 'testosterone, testosterone+libido, testosterone+hrt, testosterone+tired, testosterone+fog, testosterone+libido+sex',
	},
	{
		id: 'hrt-warnings',
		question: 'Why did the US warnings on HRT change?',
		answer:
			'In 2025, US regulators (the FDA) announced that boxed warnings would be removed from menopause hormone therapy. Your own history still matters. Benefits generally outweigh risks for healthy women with symptoms, under 60 and within ten years of menopause.',
		toTry: 'If an older study or headline put you off, bring your questions to an appointment.',
		seeDoctor: 'See a doctor for advice on your own risk.',
		sources: ['harvard', 'societyHormones'],
		cues: 'boxedWarning, boxedWarning+hrt, boxedWarning+hrt+safety',
	},
];
