export default [
	{
		id: 'hysterectomy-decision',
		question: 'How do I decide whether to have a hysterectomy?',
		answer:
			'A hysterectomy removes the womb, and ends periods and fertility for good. It may be advised for cancer, or for fibroids, prolapse, endometriosis or heavy bleeding, usually when other treatments have not worked. Before you decide, you should know why it is offered, its risks and benefits, and the alternatives.',
		toTry:
			'Ask what happens if you wait, what else could be tried, whether your ovaries would stay, and how long recovery takes. You can ask for a second opinion.',
		seeDoctor:
			'See a doctor first about any bleeding that has not been checked. The choice is one for you and your specialist.',
		sources: ['hysterectomy', 'leedsHysterectomy'],
		keywords: 'uterus removal surgery operation pros cons',
	},
	{
		id: 'hysterectomy-types',
		question: 'What kinds of hysterectomy are there?',
		answer:
			'A total hysterectomy removes the womb and cervix. A subtotal one leaves the cervix. Removing the ovaries and tubes is a separate decision. The operation can be done through the vagina, by keyhole or robotic surgery, or through a cut in the belly. Recovery is often quicker without that cut.',
		toTry: 'Ask for a written note of exactly what is removed. It affects screening and treatment later.',
		seeDoctor: 'See your specialist to talk through which kind suits you.',
		sources: ['nhsHysterectomyChoices', 'leedsHysterectomy', 'nhsHysterectomyRecovery'],
		keywords: 'partial laparoscopic abdominal radical TAH BSO',
	},
	{
		id: 'keeping-ovaries',
		question: 'Should my ovaries be removed with a hysterectomy?',
		answer:
			'Removing both ovaries protects against ovarian cancer, but brings on menopause at once if you have not reached it. NICE advises removing them only when there is a real risk of disease, such as a family history of ovarian or breast cancer. Near or after menopause, some surgeons suggest it anyway.',
		toTry: 'Ask what you would gain and lose at your age, and what the plan for symptoms would be.',
		seeDoctor: 'See your specialist to settle this before the operation.',
		sources: ['nhsHysterectomyChoices', 'hysterectomy'],
		keywords: 'oophorectomy conserve keep',
	},
	{
		id: 'hysterectomy',
		question: 'Does a hysterectomy cause menopause?',
		answer:
			'A hysterectomy removes the womb and ends periods, but it need not cause menopause. If your ovaries stay, they can go on making hormones. Removing both ovaries does cause menopause.',
		toTry:
			'With no periods to go by, as also after an ablation, watch for symptoms such as hot flashes, night sweats and changes in sleep or mood.',
		seeDoctor: 'See a doctor if those begin, or if you are not sure whether your ovaries were removed.',
		sources: ['who'],
	},
	{
		id: 'surgical-menopause',
		question: 'What happens when the ovaries are removed?',
		answer:
			'Removing both ovaries brings on menopause straight away. This is surgical menopause, and because hormones drop suddenly, symptoms can hit harder. If it happens early, bone and heart risks rise, so HRT, when suitable, is advised until at least the usual age of menopause.',
		toTry: 'Ask your surgical team for a symptom plan, before the operation if you can.',
		seeDoctor: 'See a doctor promptly if symptoms are hard to manage afterwards.',
		sources: ['who', 'betterHealth', 'societyHormones'],
		keywords: 'oophorectomy BSO',
	},
	{
		id: 'hysterectomy-recovery',
		question: 'How long does it take to recover from a hysterectomy?',
		answer:
			'Full recovery from a hysterectomy through the belly takes about six to eight weeks. It is often quicker after keyhole or vaginal surgery. Tiredness can last for weeks. Short walks help, and lower the risk of clots, but heavy lifting has to wait.',
		toTry: 'Arrange help at home, and ask your team when you can drive, lift and work.',
		seeDoctor:
			'See a doctor the same day for heavy bleeding, fever, worsening pain, an oozing wound or a swollen leg. Chest pain or breathlessness is an emergency.',
		sources: ['nhsHysterectomyRecovery', 'macmillanHysterectomy'],
		keywords: 'post op healing',
	},
	{
		id: 'sex-after-hysterectomy',
		question: 'Will a hysterectomy change my sex life?',
		answer:
			'Most women are advised to wait at least six weeks after a hysterectomy, so that they heal, and can then return to their usual sex life. There is no evidence that removing the cervix harms sexual function. If the ovaries are removed, menopause can bring dryness and lower desire.',
		toTry: 'Start gently when you feel ready, and use a lubricant.',
		seeDoctor: 'See a doctor if sex hurts or makes you bleed.',
		sources: ['macmillanHysterectomy', 'nhsHysterectomyChoices', 'nhsSymptoms'],
	},
	{
		id: 'hrt-after-hysterectomy',
		question: 'Which HRT is used after a hysterectomy?',
		answer:
			'Without a womb, HRT is usually estrogen alone, since the progestogen is there to protect the womb lining. If both ovaries were removed early, HRT is advised, when suitable, until at least the usual age of menopause.',
		toTry:
			'Say if you kept your cervix or had endometriosis, and ask whether that changes the type. After an ablation you still have a womb.',
		seeDoctor: 'See a doctor to choose, and your specialist first if the operation was for cancer.',
		sources: ['nhsEstrogen', 'societyHormones'],
		keywords: 'estrogen-only',
	},
	{
		id: 'bleeding-after-hysterectomy',
		question: 'Why would I bleed long after a hysterectomy?',
		answer:
			'Periods end with a hysterectomy, so bleeding once you have healed has another cause. After menopause, thinning of the vagina is a common one. Infection can cause it too and, rarely, cancer of the vagina. An examination is the way to tell.',
		toTry: 'Note whether it followed sex, and whether it could be from your urine or bowel.',
		seeDoctor: 'See a doctor promptly, even for one spot. Heavy bleeding needs care the same day.',
		sources: ['hysterectomy', 'acogThinLining', 'vaginalDiseases', 'vaginalCancer'],
		keywords: 'spotting vault cuff',
	},
	{
		id: 'ablation',
		question: 'What is endometrial ablation?',
		answer:
			'Endometrial ablation treats heavy periods by destroying the womb lining. Afterwards periods are usually lighter, and some stop. Most women go home the same day, with cramps and watery discharge for a few days. Pregnancy is unlikely afterwards but dangerous, so contraception is still needed.',
		toTry:
			'With no periods to go by, track other signs of menopause. Say that you still have a womb if HRT is discussed.',
		seeDoctor:
			'See a doctor the same day for fever, heavy bleeding or worsening pain afterwards, and promptly if bleeding returns years later.',
		sources: ['peaceHealthAblation'],
		keywords: 'Novasure uterine',
	},
	{
		id: 'brca-surgery',
		question: 'What if my ovaries are removed because of a BRCA gene?',
		answer:
			'Removing the ovaries and tubes to lower cancer risk suits a small number of women from high-risk families, and is planned with a specialist team. If it comes before natural menopause, and you have not had breast cancer, UK guidance is to offer HRT until about 51 or 52.',
		toTry: 'Ask for a plan for symptoms, sex, bones and heart before the operation.',
		seeDoctor: 'See your specialist team if symptoms are hard to manage afterwards.',
		sources: ['notebookOophorectomy'],
		keywords: 'BRCA1 BRCA2 risk-reducing preventive prophylactic oophorectomy',
	},
];
