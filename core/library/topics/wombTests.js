export default [
	{
		id: 'bleeding-after-menopause',
		question: 'What causes bleeding after menopause?',
		answer:
			'Bleeding after menopause always needs checking. Most often it comes from the lining of the vagina or womb growing thin. Polyps, a thickened womb lining and HRT are other causes. In a small share of women it is cancer, and only tests can tell these apart.',
		toTry:
			'Write down when it happened, how much there was, and what you take. Pink or brown staining counts.',
		seeDoctor: 'See a doctor now, even if it was one spot and has stopped.',
		sources: ['acogBleeding', 'acogThinLining', 'plymouthBleeding', 'vaginalBleeding'],
		keywords: 'postmenopausal PMB spotting staining atrophy',
	},
	{
		id: 'bleeding-tests',
		question: 'Which tests are done for bleeding after menopause?',
		answer:
			'Bleeding after menopause is usually checked with an examination and an internal ultrasound scan of the womb. Depending on the scan, you may also have a small sample of the lining taken (a biopsy), or a look inside with a thin camera (a hysteroscopy). Many women need only one visit, and most have nothing seriously wrong.',
		toTry: 'Take your bleeding dates, a list of medicines and a pad. Ask when and how results will come.',
		seeDoctor: 'See a doctor again if no appointment arrives within two weeks, or the bleeding gets heavier.',
		sources: ['blackpoolClinic', 'plymouthBleeding'],
		keywords: 'PMB clinic two week wait urgent referral gynaecologist gynecologist',
	},
	{
		id: 'pelvic-ultrasound',
		question: 'What happens at an internal ultrasound scan?',
		answer:
			'In an internal, or transvaginal, ultrasound, a slim probe is placed in the vagina. It uses sound waves, with no radiation, to picture the womb and ovaries and measure the womb lining. It shows the ovaries more clearly than a scan over the belly, though you may have both.',
		toTry:
			'Say if you are sore, dry or nervous. You can ask for a chaperone, more lubricant or a pause at any time.',
		seeDoctor: 'See a doctor to go through the report, and ask what each finding means for you.',
		sources: ['blackpoolClinic', 'ultrasound', 'glasgowCysts'],
		keywords: 'TVS TVUS sonogram pelvic',
	},
	{
		id: 'thick-lining',
		question: 'What does a thickened womb lining mean?',
		answer:
			'A thick womb lining (endometrium) on a scan is a reason to look further, and is not itself a diagnosis. With bleeding after menopause, a lining of 4 mm or less makes cancer very unlikely. A thicker or unclear one usually leads to a biopsy or hysteroscopy. Before menopause, the lining naturally grows in each cycle.',
		toTry:
			'Ask which limit applies to you, since bleeding, HRT and local practice all matter. A biopsy may be offered whatever the measurement.',
		seeDoctor:
			'See a doctor to agree the next test, and go back if bleeding continues, even with a thin lining.',
		sources: ['acogLining', 'plymouthBleeding', 'proliferative'],
		keywords: 'endometrial thickness stripe uterine uterus millimetres',
	},
	{
		id: 'thick-lining-no-bleeding',
		question: 'What if my womb lining is thick but I have not bled?',
		answer:
			'A thick womb lining is often found by chance on a scan after menopause. Without bleeding it does not always need more tests. The decision rests on how thick it is, and on things such as family history, weight, diabetes and tamoxifen. Clinics differ on where they draw the line.',
		toTry: 'Ask whether you need a biopsy, another scan or nothing more, and why.',
		seeDoctor:
			'See a doctor to talk the result through, and straight away if you have any bleeding or unusual discharge.',
		sources: ['acogLining', 'cornwallLining', 'glasgowLining'],
		keywords: 'incidental asymptomatic endometrial thickening',
	},
	{
		id: 'fluid-in-womb',
		question: 'What does fluid in the womb on a scan mean?',
		answer:
			'Fluid inside the womb is a common chance finding on scans after menopause. The usual next step is an internal ultrasound. If that confirms it, some clinics take a sample of the lining, or look inside with a camera when the lining is also thick.',
		toTry: 'Ask how thick the lining was, and whether anything needs to follow.',
		seeDoctor:
			'See a doctor to go through the result, and straight away for bleeding, discharge, pain or fever.',
		sources: ['glasgowLining'],
		keywords: 'endometrial cavity uterus',
	},
	{
		id: 'womb-biopsy',
		question: 'What happens in a womb-lining biopsy?',
		answer:
			'In an endometrial biopsy, a thin tube is passed through the cervix to draw up a little of the womb lining, which a laboratory checks for abnormal cells. It is done in a clinic, with a speculum, and takes minutes. It can cause cramps like a period, or brief dizziness.',
		toTry:
			'Ask beforehand about pain relief, and take a pad. Pain varies a lot, and you can ask to stop at any point.',
		seeDoctor:
			'See a doctor the same day for heavy bleeding, fever, worsening pain or smelly discharge afterwards.',
		sources: ['blackpoolClinic', 'laheyBiopsy'],
		keywords: 'pipelle uterine uterus sample',
	},
	{
		id: 'biopsy-results',
		question: 'What do the words on my womb biopsy result mean?',
		answer:
			'On a womb biopsy report, “negative for hyperplasia and malignancy” means that no overgrowth or cancer was seen in the sample. “Proliferative” means that the lining is growing under estrogen, which is normal while you have cycles. “Disordered proliferative” is a non-cancerous change, often from estrogen that is not balanced by progesterone.',
		toTry: 'Ask for a copy, and what the result means at your stage. Evenkeel cannot read your report.',
		seeDoctor: 'See a doctor to go through it, above all if you are past menopause or still bleeding.',
		sources: ['proliferative', 'disorderedProliferative'],
		keywords: 'pathology histology benign endometrium atrophic inactive secretory',
	},
	{
		id: 'biopsy-unclear',
		question: 'What if my biopsy was unclear, or normal but I still bleed?',
		answer:
			'A womb biopsy sometimes collects too little tissue to give an answer. An ultrasound can then help decide what is needed. When bleeding after menopause continues or returns despite a normal result, further tests are advised, such as a hysteroscopy with a fuller sample.',
		toTry: 'Keep logging every bleed, and ask what the plan is if it happens again.',
		seeDoctor: 'See a doctor promptly about any new bleeding. An earlier normal test does not cover it.',
		sources: ['acogLining', 'acogThinLining'],
		keywords: 'insufficient inadequate inconclusive scant failed repeat',
	},
	{
		id: 'hysteroscopy',
		question: 'What is a hysteroscopy, and does it hurt?',
		answer:
			'A hysteroscopy looks inside the womb with a thin telescope. A sample or a polyp can be taken at the same time. In a clinic it usually lasts five to ten minutes. Some pain is likely. For most women it is bearable, but it can be severe. You can stop at any time, or choose sedation or an anaesthetic instead.',
		toTry: 'Ask about your pain relief choices before the day, including what to take beforehand.',
		seeDoctor: 'See a doctor the same day for heavy bleeding, fever or worsening pain afterwards.',
		sources: ['rcogHysteroscopy', 'rcogPainRelief'],
		keywords: 'camera uterus outpatient anesthetic',
	},
	{
		id: 'after-womb-test',
		question: 'What is usual after a biopsy or hysteroscopy?',
		answer:
			'After a womb biopsy or hysteroscopy, cramps and a few days of light bleeding are to be expected. Most women recover quickly. Any sample goes to a laboratory, and the result follows by letter, by phone or at a visit.',
		toTry: 'Use pads, take the day gently, and follow the clinic’s advice on pain relief and sex.',
		seeDoctor:
			'See a doctor or call the clinic the same day for heavy bleeding, fever, smelly discharge or pain that gets worse.',
		sources: ['plymouthBleeding', 'rcogPainRelief', 'laheyBiopsy'],
		keywords: 'recovery aftercare spotting',
	},
	{
		id: 'd-and-c',
		question: 'What is a D&C?',
		answer:
			'In a D&C, or dilation and curettage, the cervix is widened and tissue is removed from the womb lining for testing. It is often done with a hysteroscopy, for instance when bleeding after menopause continues although a clinic biopsy found nothing.',
		toTry: 'Ask why it is advised, which anaesthetic is used, and whether you need someone to take you home.',
		seeDoctor: 'See a doctor the same day for heavy bleeding, fever or worsening pain afterwards.',
		sources: ['nciWomb', 'acogLining'],
		keywords: 'dilatation scrape DNC curette',
	},
	{
		id: 'hyperplasia',
		question: 'What is endometrial hyperplasia?',
		answer:
			'Endometrial hyperplasia is an overgrowth of the womb lining. It comes from estrogen that is not balanced by progesterone, and usually shows as unusual bleeding. The kind without atypical cells is benign, and can be treated with medicine. Left untreated, hyperplasia can sometimes lead to cancer.',
		toTry:
			'Ask whether atypical cells were found, whether a progestogen or hormonal coil suits you, and when the lining will be checked again.',
		seeDoctor: 'See a doctor promptly if bleeding continues or returns, and keep every follow-up.',
		sources: ['hyperplasiaReview', 'statPearlsHyperplasia'],
		keywords: 'simple without atypia overgrowth uterus',
	},
	{
		id: 'atypical-hyperplasia',
		question: 'What does atypical hyperplasia of the womb mean?',
		answer:
			'Atypical hyperplasia, also called EIN, is a precancerous change in the womb lining. The treatment that cures it is a hysterectomy. Other health problems, or a wish to stay fertile, can change what is offered.',
		toTry:
			'Take someone to the appointment. Ask how soon treatment should happen, and what the choices are if surgery does not suit you.',
		seeDoctor: 'See your specialist soon to agree a plan, and report any new bleeding meanwhile.',
		sources: ['hyperplasiaReview'],
		keywords: 'complex atypia endometrial intraepithelial neoplasia precancer',
	},
	{
		id: 'womb-cancer',
		question: 'What are the signs of womb cancer?',
		answer:
			'The main sign of womb (endometrial) cancer is unusual bleeding or discharge, above all after menopause. Pelvic pain and pain during sex can occur too. Obesity and taking estrogen without a progestogen raise the risk. Most bleeding turns out to have another cause. When it is cancer, the usual treatment is a hysterectomy.',
		toTry: 'Note the dates of any bleeding. A normal smear does not rule this out.',
		seeDoctor:
			'See a doctor now about any bleeding after menopause, and soon about bleeding between periods.',
		sources: ['uterineCancer', 'acogBleeding'],
		keywords: 'uterine uterus carcinoma',
	},
	{
		id: 'atrophic-lining',
		question: 'What does an atrophic or inactive womb lining mean?',
		answer:
			'On a biopsy report, “atrophic” or “inactive” endometrium means that the womb lining has grown thin and quiet, because estrogen and progesterone no longer stimulate it. It is a benign change, not cancer, and is very common after menopause. The pill or a hormonal coil can have a similar effect.',
		toTry: 'Ask whether the result explains why the sample was taken, and whether anything needs to follow.',
		seeDoctor: 'See a doctor again about any new bleeding, even after a benign result.',
		sources: ['atrophicLining'],
		keywords: 'endometrial atrophy pathology histology',
	},
];
