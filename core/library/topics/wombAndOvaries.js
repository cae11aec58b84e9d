export default [
	{
		id: 'pelvic-pain',
		question: 'What can cause pelvic pain?',
		answer:
			'Pain low in the belly can come from the womb, ovaries, cervix or vagina, and also from the bladder, bowel, muscles or an infection. It may be steady, or come and go. Finding the cause can take more than one test, and treatment depends on it.',
		helps: 'What helps depends on the cause, so pelvic pain needs an examination first.',
		toTry:
			'Note where it is, and whether it goes with bleeding, sex, urine or your bowels. Warmth may ease it.',
		seeDoctor:
			'See a doctor soon if it lasts or returns. Sudden, severe pain, or pain with fever, faintness or possible pregnancy, is an emergency.',
		sources: ['pelvicPain', 'ectopic'],
		keywords: 'lower abdomen abdominal tummy stomach groin ovary ache',
	},
	{
		id: 'cramps-after-menopause',
		question: 'Why do I have period-like cramps with no period?',
		answer:
			'Cramps without a period should not be put down to menopause. Pain in the pelvis can come from the bowel, bladder or muscles, or from the womb or ovaries, as with fibroids, endometriosis or a cyst. Less often, lasting pain is a sign of ovarian or womb cancer.',
		toTry:
			'Log the days that it comes, and any bloating, discharge or bowel change. Take a test if pregnancy is possible.',
		seeDoctor:
			'See a doctor soon if cramps keep coming, and now if you also bleed after menopause. Sudden, severe pain is an emergency.',
		sources: ['pelvicPain', 'endometriosis', 'fibroids', 'ovarianCysts', 'ovarianCancer', 'uterineCancer'],
		keywords: 'cramping postmenopausal',
	},
	{
		id: 'fibroids',
		question: 'What are fibroids?',
		answer:
			'Fibroids are common, non-cancerous growths of muscle in or around the womb. Many cause no trouble. Others bring heavy or painful periods, belly or back pain, frequent urination, constipation or pain during sex. An ultrasound confirms them. They tend to shrink after menopause.',
		helps:
			'Fibroids that cause no symptoms may need no treatment. Medicines can lighten bleeding or slow their growth, and surgery is another choice.',
		toTry: 'Log heavy days and pain, and ask about their size and position.',
		seeDoctor: 'See a doctor if you have these symptoms, or feel tired or breathless with heavy periods.',
		sources: ['nhsFibroids', 'fibroids'],
		keywords: 'myoma leiomyoma intramural submucosal subserosal bulky uterus',
	},
	{
		id: 'fibroid-treatment',
		question: 'How are fibroids treated?',
		answer:
			'Fibroids need treating only when they cause trouble, and symptoms often ease after menopause. A hormonal coil, tranexamic acid or anti-inflammatory painkillers can lighten heavy periods, though they may do less for large fibroids. Other medicines slow their growth, and surgery is a further choice.',
		toTry:
			'Ask about every option, including waiting, removing only the fibroids (myomectomy) and blocking their blood supply (embolisation).',
		seeDoctor: 'See a doctor if bleeding, pain or pressure affects your life.',
		sources: ['nhsFibroidTreatment', 'fibroids'],
		keywords: 'UFE UAE embolization shrink removal',
	},
	{
		id: 'fibroids-after-menopause',
		question: 'What happens to fibroids after menopause?',
		answer:
			'Fibroids are linked to estrogen, so they tend to shrink after menopause, and their symptoms often ease or go. Some women have repeat scans to keep watch on them.',
		toTry:
			'Mention your fibroids when you discuss HRT, and ask whether they should be checked while you take it.',
		seeDoctor:
			'See a doctor promptly if a fibroid grows or hurts after menopause. Any bleeding then needs tests, even with known fibroids.',
		sources: ['nhsFibroids', 'nhsFibroidTreatment'],
		keywords: 'calcified growing postmenopausal',
	},
	{
		id: 'womb-polyps',
		question: 'What are polyps in the womb?',
		answer:
			'Womb polyps are growths of the womb lining, most common around and after menopause. They are usually benign, though some are or can become cancer. They may cause heavy periods, or bleeding between periods or after menopause. Tamoxifen, HRT and obesity make them more likely. They can be removed during a hysteroscopy.',
		toTry: 'Ask whether yours should be removed and tested, and about pain relief.',
		seeDoctor: 'See a doctor promptly about any bleeding after menopause or between periods.',
		sources: ['mayoPolyps', 'rcogHysteroscopy'],
		keywords: 'endometrial uterine uterus polypectomy',
	},
	{
		id: 'cervical-polyps',
		question: 'What is a polyp on the cervix?',
		answer:
			'A cervical polyp is a small growth on the neck of the womb, often noticed at a smear. Nearly all are benign. They can bleed after sex, between periods or after menopause. Most are gently twisted off in a clinic, with little or no pain, and sent for testing. They can come back.',
		toTry: 'Take a pad, since light bleeding can follow removal.',
		seeDoctor: 'See a doctor about any unexpected bleeding, even if you know that you have a polyp.',
		sources: ['northTeesPolyps', 'chelseaPolyps'],
	},
	{
		id: 'ovarian-cysts',
		question: 'What is an ovarian cyst?',
		answer:
			'An ovarian cyst is a sac of fluid on an ovary. Most women have one at some time, and most do no harm and go by themselves. Some hurt. They are rarely cancer under 50. A cyst may simply be watched, or removed if it is painful or stays.',
		toTry: 'Ask about its size, whether it looks simple or complex, and whether you need another scan.',
		seeDoctor:
			'See a doctor about lasting pelvic pain or bloating. Sudden, severe pain, above all with vomiting, is an emergency.',
		sources: ['ovarianCysts'],
		keywords: 'ovary adnexal follicle functional',
	},
	{
		id: 'cyst-after-menopause',
		question: 'What does an ovarian cyst mean after menopause?',
		answer:
			'Ovarian cysts are common after menopause. Many carry little risk of cancer, and not all need surgery. They are assessed with an internal ultrasound and a CA125 blood test. A small, simple cyst, which holds only fluid, may be left or scanned again. A large or complex one needs a specialist promptly.',
		toTry: 'Ask whether yours is simple or complex, and when it will be checked.',
		seeDoctor:
			'See a doctor soon for bloating, feeling full quickly or pelvic pain. Sudden, severe pain is an emergency.',
		sources: ['glasgowCysts', 'cornwallCysts'],
		keywords: 'postmenopausal septated septation mass ovary',
	},
	{
		id: 'ovarian-cancer',
		question: 'What are the signs of ovarian cancer, and how is it checked?',
		answer:
			'Signs of ovarian cancer include lasting bloating or a bigger belly, feeling full quickly, pelvic or belly pain, and needing to pass urine more often. They tend to be frequent and persistent. It is uncommon, and mostly comes after 50. Checks include an examination, a CA125 blood test and an ultrasound.',
		toTry: 'Log the days that you have these, and note any ovarian or breast cancer in your family.',
		seeDoctor: 'See a doctor soon if they keep coming, and go back if they continue after normal tests.',
		sources: ['targetOvarian', 'ovarianCancer', 'mayoCa125'],
		keywords: 'ovary ovaries tumour tumor',
	},
	{
		id: 'ca125',
		question: 'What does a CA125 result mean?',
		answer:
			'CA125 is a protein measured in the blood. Ovarian and some other cancers can raise it, but so can fibroids, endometriosis, pelvic infection, liver disease and a period. It can also be normal in early ovarian cancer. So one result cannot confirm cancer or rule it out.',
		toTry: 'Ask whether you need an ultrasound or a repeat test.',
		seeDoctor:
			'See a doctor to go through the result, and again if bloating or pain continues after a normal one.',
		sources: ['mayoCa125'],
		keywords: 'CA 125 tumour tumor marker',
	},
	{
		id: 'endometriosis',
		question: 'What is endometriosis, and does it matter at menopause?',
		answer:
			'In endometriosis, tissue like the womb lining grows elsewhere, such as on the ovaries, bowel or bladder. It can cause pain in the belly, pelvis or lower back, and very heavy periods. Painkillers and hormone treatments often help, and severe cases may need surgery.',
		toTry: 'Mention it whenever HRT is discussed, even after a hysterectomy, and ask which type suits you.',
		seeDoctor: 'See a doctor if pain continues or returns after your periods have stopped.',
		sources: ['endometriosis'],
		keywords: 'endo endometrioma',
	},
	{
		id: 'adenomyosis',
		question: 'What is adenomyosis?',
		answer:
			'In adenomyosis, the womb lining grows into the muscle of the womb wall. It can cause heavy, painful periods, pelvic pain, a heavy or bloated belly and pain during sex. Some women have no symptoms. Treatments can help.',
		toTry:
			'Log pain and heavy days, and try a heat pad. Ask which treatments could see you through to menopause.',
		seeDoctor:
			'See a doctor if periods get heavier or more painful, and the same day if pain is severe and painkillers do not help.',
		sources: ['nhsAdenomyosis'],
		keywords: 'enlarged uterus',
	},
	{
		id: 'pcos',
		question: 'What does PCOS mean for me at midlife?',
		answer:
			'Polycystic ovary syndrome (PCOS) can cause irregular periods, acne, extra body hair and thinning scalp hair. Because cycles may already be irregular, they are a poor guide to your stage of menopause. PCOS also raises the risk of diabetes, high blood pressure and heart disease.',
		toTry:
			'Track other signs, such as hot flashes and sleep, and keep up blood pressure and blood sugar checks.',
		seeDoctor: 'See a doctor about heavy or unexpected bleeding, and mention your PCOS.',
		sources: ['pcos', 'ovarianCysts', 'straw'],
		keywords: 'polycystic ovaries',
	},
	{
		id: 'nabothian-cysts',
		question: 'What is a nabothian cyst?',
		answer:
			'A nabothian cyst is a small, mucus-filled bump on the cervix, which forms when a gland there becomes blocked. These cysts are common and benign, and are usually found by chance. They seldom cause symptoms, and need no treatment unless one grows large enough to cause trouble.',
		toTry: 'Keep to your usual smear tests, and ask about anything else on the report.',
		seeDoctor:
			'See a doctor about bleeding, pain or unusual discharge, which should not be put down to the cyst.',
		sources: ['nabothianCyst', 'cervicalCysts'],
		keywords: 'cervical follicle retention',
	},
	{
		id: 'gnrh-injections',
		question: 'Why are Prostap or Lupron injections given for fibroids or endometriosis?',
		answer:
			'Injections such as leuprorelin (Prostap, Lupron) and goserelin (Zoladex) switch off the ovaries, causing a temporary menopause. This usually stops periods, and can ease pelvic pain and shrink fibroids. They are mostly used for a few months, often before surgery. Symptoms may worsen for about two weeks at first, and you may bleed in the first month. Longer use may call for a bone scan. The injections do not count as contraception.',
		toTry: 'Use condoms, and ask whether add-back HRT would suit you.',
		seeDoctor:
			'See your specialist if side effects are hard to manage, your mood drops or bleeding is heavy.',
		sources: ['uclhGnrh', 'northTeesProstap', 'rotherhamGnrh'],
		keywords: 'GnRH analogue agonist leuprolide Decapeptyl triptorelin chemical',
	},
];
