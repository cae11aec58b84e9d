export default [
	{
		id: 'vaginal-dryness',
		question: 'What helps vaginal dryness?',
		answer:
			'Vaginal moisturisers and lubricants help, and need no prescription. Vaginal estrogen also works well and can be used long term. Dryness, burning and soreness are common at menopause, and may persist without treatment.',
		withoutHormones:
			'Vaginal moisturisers and lubricants come first after breast cancer. You may need to try several.',
		toTry: 'Wash the vulva with plain water and skip scented products.',
		seeDoctor: 'See a doctor if it does not ease, or you notice bleeding, sores or unusual discharge.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTips', 'acogAfterCancer'],
		keywords: 'dry vagina',
	},
	{
		id: 'lubricants',
		question: 'Should I use a lubricant or a vaginal moisturiser?',
		answer:
			'Lubricants and vaginal moisturisers can be used together, and neither needs a prescription. Oil-based lubricants weaken condoms, so choose a water-based or silicone one with those.',
		toTry:
			'Use a vaginal moisturiser regularly for everyday dryness, and a lubricant during sex. Pick unscented products.',
		seeDoctor: 'See a doctor if they are not enough, and ask about vaginal estrogen.',
		sources: ['nhsSelfCare'],
		keywords: 'lube moisturizer Replens',
	},
	{
		id: 'vaginal-estrogen',
		question: 'What is vaginal estrogen, and can I use it long term?',
		answer:
			'Vaginal estrogen is a local treatment, such as a cream, pessary or ring, that works well for dryness and soreness. It can be used long term, and alongside other HRT. After breast cancer, non-hormone options come first.',
		toTry: 'A vaginal moisturiser or lubricant can be used as well.',
		seeDoctor: 'See a doctor to choose a form that suits you, and report any bleeding.',
		sources: ['nhsTips', 'societyHormones'],
		keywords: 'Vagifem Ovestin',
	},
	{
		id: 'painful-sex',
		question: 'What can I do if sex hurts?',
		answer:
			'Vaginal dryness is a common reason for painful sex at menopause, and it is treatable. Lubricants and vaginal moisturisers need no prescription, and vaginal estrogen works well.',
		withoutHormones:
			'Vaginal moisturisers and lubricants come first after breast cancer. You may need to try several.',
		toTry: 'Take more time, tell your partner what feels good, and stop if it hurts.',
		seeDoctor: 'See a doctor if pain continues, or if you bleed after sex.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTips', 'acogAfterCancer'],
		keywords: 'dyspareunia intercourse',
	},
	{
		id: 'libido',
		question: 'Is it normal to lose interest in sex?',
		answer:
			'A lower sex drive, or libido, is common around menopause. Discomfort, how you feel about yourself and your relationship all affect desire, as well as hormones. Specialists sometimes prescribe testosterone, though the benefit is modest.',
		withoutHormones:
			'Discomfort, how you feel about yourself and your relationship all affect desire, and each can be helped without hormones. Lubricants and vaginal moisturisers ease dryness.',
		toTry:
			'Treat any dryness first. Talk with your partner, and allow more time for closeness, arousal and orgasm, without pressure.',
		seeDoctor: 'See a doctor if the change bothers you.',
		sources: ['nhsSymptoms', 'nhsTreatment', 'nhsTips'],
	},
	{
		id: 'safer-sex',
		question: 'Do I still need to think about sexual infections?',
		answer:
			'Sexually transmitted infections (STIs) remain possible after menopause, even when pregnancy is not.',
		toTry: 'Use condoms with a new partner, and avoid oil-based lubricants, which weaken them.',
		seeDoctor: 'See a doctor or a sexual health clinic for a test, or about discharge, sores or pain.',
		sources: ['who', 'nhsSelfCare'],
		keywords: 'STD',
	},
	{
		id: 'vaginal-atrophy',
		question: 'What is vaginal atrophy, or GSM?',
		answer:
			'With less estrogen, the vagina and vulva can become thinner, drier and less stretchy, and the bladder more sensitive. This is called vaginal atrophy, or genitourinary syndrome of menopause (GSM). It is common and tends to persist, but it can usually be treated well.',
		helps:
			'Moisturisers and lubricants help mild symptoms. Vaginal estrogen, prasterone and ospemifene are prescription choices.',
		withoutHormones:
			'Vaginal moisturisers and lubricants come first after breast cancer. You may need to try several.',
		toTry: 'Wash with plain water, and moisturise regularly.',
		seeDoctor: 'See a doctor to confirm it, and promptly for bleeding, sores or white patches.',
		sources: ['societyGsm', 'josTrust', 'nhsSymptoms', 'acogAfterCancer'],
		keywords: 'atrophic vaginitis urogenital tight thinning',
	},
	{
		id: 'thrush',
		question: 'What is thrush, and how is it treated?',
		answer:
			'Vaginal thrush, or a yeast infection, causes itching, soreness and a discharge that is often thick and white, with little smell. Antibiotics can set it off. Antifungal creams, pessaries or capsules usually clear it. Dryness and skin conditions can itch in the same way.',
		toTry:
			'Wash with plain water, and wear loose cotton. Have it checked before treating it again and again.',
		seeDoctor:
			'See a doctor if it is your first time, you are over 60, it returns within six months, or treatment fails. Go soon for bleeding or sores.',
		sources: ['yeastInfections', 'practiceThrush', 'vulvarDisorders'],
		keywords: 'yeast infection candida Canesten Monistat fluconazole recurrent',
	},
	{
		id: 'bacterial-vaginosis',
		question: 'What causes a fishy smell or thin grey discharge?',
		answer:
			'A thin white or grey discharge with a fishy smell is typical of bacterial vaginosis (BV), an upset in the vagina’s usual bacteria. It does not usually itch. Scented washes, douching and smoking make it more likely. A swab can confirm it, and antibiotics treat it.',
		toTry: 'Wash only the outside, with plain water.',
		seeDoctor:
			'See a doctor or a sexual health clinic for a test, and promptly if the discharge is pink, brown or bloody.',
		sources: ['grampianBv', 'westAustraliaBv'],
		keywords: 'odour odor vaginal',
	},
	{
		id: 'discharge',
		question: 'Which vaginal discharge needs checking?',
		answer:
			'Discharge that is new, smelly, or comes with itching or pain often means inflammation or an infection, such as thrush, bacterial vaginosis or one passed on through sex. After menopause, pink or brown discharge counts as bleeding. Unusual discharge can occasionally be a sign of cancer.',
		toTry: 'Note its colour, its smell and when it began. Do not douche.',
		seeDoctor:
			'See a doctor about any new discharge after menopause, and now if it is watery, pink, brown or bloody.',
		sources: ['vaginalDiseases', 'nhsSymptoms', 'uterineCancer'],
		keywords: 'yellow green watery vaginitis',
	},
	{
		id: 'vulval-itch',
		question: 'Why is my vulva itchy or sore?',
		answer:
			'An itchy or sore vulva has several possible causes: dryness from menopause, an infection such as thrush, a reaction to a product, or a skin condition such as lichen sclerosus. Rarely, a lasting itch is a sign of cancer. Each is treated differently, so it needs a look.',
		helps:
			'Stopping soap and bubble bath, and using a soap substitute, is a good start. Further treatment depends on the cause.',
		toTry: 'Skip wipes and scented pads, and wear loose cotton.',
		seeDoctor:
			'See a doctor if it lasts over two weeks, and soon for white patches, a lump, a sore or bleeding.',
		sources: ['vulvarDisorders', 'southTeesLichen', 'vulvarCancer', 'nhsSymptoms'],
		keywords: 'vulvar labia genital irritation',
	},
	{
		id: 'lichen-sclerosus',
		question: 'What is lichen sclerosus?',
		answer:
			'Lichen sclerosus is a long-term skin condition that causes itchy white patches on the vulva and around the anus. It often appears around menopause, and is not catching. Over time it can scar and narrow the entrance to the vagina. A strong prescribed steroid ointment controls it. Rarely, skin cancer develops there.',
		toTry: 'Use a soap substitute, and look with a mirror now and then.',
		seeDoctor:
			'See a doctor for a diagnosis and a yearly check, and soon for a lump or a sore that does not heal.',
		sources: ['southTeesLichen', 'bristolLichen'],
		keywords: 'sclerosis clobetasol Dermovate vulvar LS',
	},
	{
		id: 'vulvodynia',
		question: 'What is vulvodynia?',
		answer:
			'Vulvodynia is lasting pain in the vulva with no clear cause. It may burn or sting, all the time or with touch or sitting, though the skin usually looks normal. Other causes have to be ruled out first. It is unlikely to go by itself, and some treatments need a prescription.',
		toTry: 'Try loose cotton, a cool pack and unscented products.',
		seeDoctor: 'See a doctor if vulval pain persists, and ask about a vulval clinic or pelvic physiotherapy.',
		sources: ['nidirectVulvodynia'],
		keywords: 'vestibulodynia vulvar burning nerve',
	},
	{
		id: 'vulval-lumps',
		question: 'What if I find a lump or sore on my vulva?',
		answer:
			'A lump, an ulcer, a wart-like growth or a change of colour on the vulva needs an examination. Infections and skin conditions affect this area too, and cancer of the vulva is rare. It is checked for with a small skin sample, and is best treated early.',
		toTry: 'Look with a mirror, and note its size and when you found it. Do not squeeze it.',
		seeDoctor: 'See a doctor soon, and the same day if it is hot, very painful or you have a fever.',
		sources: ['vulvarCancer', 'vulvarDisorders'],
		keywords: 'vulvar labia bump cyst Bartholin VIN',
	},
	{
		id: 'vaginal-estrogen-safety',
		question: 'Does vaginal estrogen carry the same risks as other HRT?',
		answer:
			'Vaginal estrogen is a small amount that acts where it is put, so the risks of breast cancer and clots are lower than with other HRT. It can be used long term, though long studies of its effect on the womb are lacking.',
		toTry: 'If the leaflet’s warnings worry you, ask a pharmacist which apply to you.',
		seeDoctor: 'See a doctor about any bleeding, or irritation that does not settle.',
		sources: ['nhsVaginalEstrogen', 'nhsTips', 'societyGsm'],
		keywords: 'absorbed side effects Vagifem Ovestin cream',
	},
	{
		id: 'vaginal-estrogen-onset',
		question: 'How long does vaginal estrogen take to work?',
		answer:
			'Vaginal estrogen can take up to three months to work fully. If one type does not help, another may, and prasterone is a further choice. Symptoms can come back when you stop.',
		toTry: 'Keep to the routine that you were given, and use a moisturiser or lubricant meanwhile.',
		seeDoctor:
			'See a doctor if you are no better after three months, and sooner for bleeding, sores or worsening pain.',
		sources: ['nhsVaginalEstrogen'],
		keywords: 'Vagifem Ovestin cream pessary',
	},
	{
		id: 'prasterone',
		question: 'What is prasterone (Intrarosa)?',
		answer:
			'Prasterone, sold as Intrarosa, is a pessary of the hormone DHEA, usually used daily. It is an effective prescription treatment for vaginal dryness and soreness after menopause, and may be offered when vaginal estrogen has not helped. Long studies of its effect on the womb are lacking.',
		toTry: 'Ask how long to try it, and whether it affects condoms.',
		seeDoctor: 'See a doctor to ask whether it suits you, and about any bleeding.',
		sources: ['societyGsm', 'nhsVaginalEstrogen', 'mq6'],
	},
	{
		id: 'ospemifene',
		question: 'What is ospemifene (Osphena)?',
		answer:
			'Ospemifene, sold as Osphena, is a daily tablet for vaginal dryness and painful sex after menopause. It is not estrogen, but acts like it in some parts of the body and blocks it in others. It works, though long studies of its effect on the womb are lacking.',
		toTry: 'Ask about side effects, and mention any past clot, stroke or cancer.',
		seeDoctor: 'See a doctor promptly about any bleeding. A painful, swollen leg needs care the same day.',
		sources: ['societyGsm', 'mq6'],
		keywords: 'Senshio SERM',
	},
	{
		id: 'vaginal-laser',
		question: 'Does vaginal laser treatment work?',
		answer:
			'There are too few good trials to say whether laser and similar treatments for the vagina work, or are safe. Moisturisers, lubricants and vaginal estrogen have evidence behind them.',
		toTry: 'Before paying, ask about the evidence, the risks and the cost of repeat sessions.',
		seeDoctor: 'See a doctor about proven treatments first.',
		sources: ['societyGsm'],
		keywords: 'MonaLisa Touch rejuvenation radiofrequency',
	},
	{
		id: 'orgasm',
		question: 'Why is it harder to get aroused or reach orgasm?',
		answer:
			'Trouble with arousal or orgasm can come from hormone changes, from conditions such as diabetes, and from medicines, including antidepressants. Stress, low mood, discomfort and worries in a relationship play a part too. Occasional difficulty is common.',
		helps:
			'Treating any dryness or pain, and reviewing your medicines with whoever prescribes them, are good places to start.',
		toTry: 'Allow more time, use a lubricant, and explore what feels good now, alone or together.',
		seeDoctor: 'See a doctor if it lasts for months or upsets you.',
		sources: ['sexualProblems', 'antidepressants', 'nhsTreatment'],
		keywords: 'climax sensation clitoris numb',
	},
];
