export default [
	{
		id: 'vaginal-dryness',
		question: 'What helps vaginal dryness?',
		answer:
			'Vaginal moisturisers and lubricants help, and need no prescription. Vaginal estrogen also works well and can be used long term. Dryness, burning and soreness are common at menopause, and may persist without treatment.',
		toTry: 'Wash the vulva with plain water and skip scented products.',
		seeDoctor: 'See a doctor if it does not ease, or you notice bleeding, sores or unusual discharge.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTips'],
		cues: 'vagina, vagina+why, vagina+skin, vagina+ending, vagina+nonHormonal',
	},
	{
		id: 'lubricants',
		question: 'Should I use a lubricant or a vaginal moisturiser?',
		answer:
			'You can use both, and neither needs a prescription. Oil-based lubricants weaken condoms, so choose a water-based or silicone one with those.',
		toTry:
			'Use a vaginal moisturiser regularly for everyday dryness, and a lubricant during sex. Pick unscented products.',
		seeDoctor: 'See a doctor if they are not enough, and ask about vaginal estrogen.',
		sources: ['nhsSelfCare'],
		cues: 'lubricant, lubricant+vagina, lubricant+contraception, lubricant+sex, lubricant+skin',
	},
	{
		id: 'vaginal-estrogen',
		question: 'What is vaginal estrogen, and can I use it long term?',
		answer:
			'Vaginal estrogen is a local treatment, such as a cream, pessary or ring, that works well for dryness and soreness. It can be used long term, and alongside other HRT. After breast cancer, non-hormone options come first.',
		toTry: 'A vaginal moisturiser or lubricant can be used as well.',
		seeDoctor: 'See a doctor to choose a form that suits you, and report any bleeding.',
		sources: ['nhsTips', 'societyHormones'],
		cues: 'vaginalEstrogen, vaginalEstrogen+vagina, vaginalEstrogen+safety, vaginalEstrogen+hrt, vaginalEstrogen+duration, vaginalEstrogen+hrt+safety',
	},
	{
		id: 'painful-sex',
		question: 'What can I do if sex hurts?',
		answer:
			'Vaginal dryness is a common reason for painful sex at menopause, and it is treatable. Lubricants and vaginal moisturisers need no prescription, and vaginal estrogen works well.',
		toTry: 'Take more time, tell your partner what feels good, and stop if it hurts.',
		seeDoctor: 'See a doctor if pain continues, or if you bleed after sex.',
		sources: ['nhsSymptoms', 'nhsSelfCare', 'nhsTips'],
		cues: 'sex+pain, sex+pain+vagina, sex+vagina',
	},
	{
		id: 'libido',
		question: 'Is it normal to lose interest in sex?',
		answer:
			'Yes, a lower sex drive, or libido, is common around menopause. Discomfort, how you feel about yourself and your relationship all affect desire, as well as hormones. Specialists sometimes prescribe testosterone, though the benefit is modest.',
		toTry:
			'Treat any dryness first. Talk with your partner, and allow more time for closeness, arousal and orgasm, without pressure.',
		seeDoctor: 'See a doctor if the change bothers you.',
		sources: ['nhsSymptoms', 'nhsTreatment', 'nhsTips'],
		cues: 'libido, libido+sex, sex, libido+partner, libido+why',
	},
	{
		id: 'bladder-leaks',
		question: 'Can bladder leaks and urgency be treated?',
		answer:
			'Yes. Leaks and needing to pass urine more often are common at menopause, and they are treatable, including with pelvic floor exercises.',
		toTry:
			'Practise those daily. Keep drinking water, but see whether less caffeine, alcohol and late-evening fluid calms your bladder.',
		seeDoctor:
			'See a doctor to ask about physiotherapy, bladder training or vaginal estrogen. Go the same day for fever, back pain or blood in your urine.',
		sources: ['nhsSymptoms', 'incontinence'],
		cues: 'bladder, bladder+night, bladder+waking, bladder+exercise, bladder+why',
	},
	{
		id: 'pelvic-floor',
		question: 'How do I do pelvic floor exercises?',
		answer:
			'Pelvic floor exercises, or Kegels, strengthen the muscles that control the bladder, and are one treatment for leaks.',
		toTry:
			'Squeeze and lift as if holding in wind and urine. Hold for a few seconds while you breathe, then relax fully. Repeat several times, every day, and give it a few months.',
		seeDoctor:
			'See a doctor or a pelvic physiotherapist if nothing improves, or you feel heaviness or a bulge.',
		sources: ['incontinence'],
		cues: 'pelvicFloor, pelvicFloor+exercise, pelvicFloor+bladder',
	},
	{
		id: 'urine-infections',
		question: 'Why do I keep getting urine infections?',
		answer:
			'Repeat urinary tract infections (UTIs) can come with menopause, along with vaginal dryness and other bladder changes as estrogen falls.',
		toTry: 'Drink enough water, pass urine after sex and avoid scented washes.',
		seeDoctor:
			'See a doctor if they keep returning, and ask about vaginal estrogen. Get care the same day for fever, back pain or blood in your urine.',
		sources: ['nhsSymptoms', 'nhsUrine'],
		cues: 'uti, uti+bladder, uti+why, uti+vaginalEstrogen',
	},
	{
		id: 'safer-sex',
		question: 'Do I still need to think about sexual infections?',
		answer:
			'Yes. Sexually transmitted infections (STIs) remain possible after menopause, even when pregnancy is not.',
		toTry: 'Use condoms with a new partner, and avoid oil-based lubricants, which weaken them.',
		seeDoctor: 'See a doctor or a sexual health clinic for a test, or about discharge, sores or pain.',
		sources: ['who', 'nhsSelfCare'],
		cues: 'sti, sti+contraception, sti+sex, sti+contraception+pregnancy',
	},
];
