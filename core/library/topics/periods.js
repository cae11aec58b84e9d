export default [
	{
		id: 'period-changes',
		question: 'How do periods change in perimenopause?',
		answer:
			'Irregular periods are usual in perimenopause, as hormones shift. Cycles can get shorter or longer, flow can change, and you may skip months before periods stop. After 12 months without one, you have reached menopause.',
		toTry: 'Log each bleed. If a period is late and pregnancy is possible, take a test.',
		seeDoctor: 'See a doctor about heavier or longer bleeding, or bleeding between periods or after sex.',
		sources: ['acogBleeding', 'nhsSymptoms'],
	},
	{
		id: 'heavy-periods',
		question: 'Are heavier periods normal in perimenopause?',
		answer:
			'Flow often changes in perimenopause, but heavier or longer periods need a doctor’s check, because there can be other causes.',
		helps:
			'A hormonal coil, tranexamic acid and anti-inflammatory painkillers can all lighten periods, once the cause has been checked.',
		withoutHormones:
			'Tranexamic acid and anti-inflammatory painkillers lighten periods without hormones. Check either with your cancer team, and report any unusual bleeding on tamoxifen.',
		toTry: 'Note how many days you bleed and how often you change pads or tampons.',
		seeDoctor:
			'See a doctor soon, and ask about treatment and an iron test. Soaking a pad every hour needs care today. With dizziness, breathlessness or chest pain, it is an emergency.',
		sources: ['acogBleeding', 'acogHeavy', 'nhsHeavyPeriods'],
		keywords: 'flooding clots',
	},
	{
		id: 'bleeding-to-check',
		question: 'Which bleeding needs a doctor?',
		answer:
			'Any bleeding after 12 months without a period needs checking, even one spot or pink or brown discharge. Most causes are not serious, but cancer must be ruled out. Before menopause, heavier or longer bleeding, and spotting between periods or after sex, need a check too.',
		toTry: 'Write down the dates and how much there was.',
		seeDoctor: 'See a doctor soon for any of these, even if it has stopped.',
		sources: ['acogBleeding', 'nhsSymptoms'],
	},
	{
		id: 'pregnancy',
		question: 'Can I still get pregnant in perimenopause?',
		answer:
			'Pregnancy is still possible in perimenopause, even with irregular periods. UK advice is to use contraception for two years after your last period if you are 40 to 49, and for one year from 50.',
		toTry: 'Take a test if a period is late and there is any chance.',
		seeDoctor: 'See a doctor before stopping contraception, or early on if you hope to conceive.',
		sources: ['nhsSymptoms', 'nhsSelfCare'],
		keywords: 'fertility',
	},
	{
		id: 'stopping-contraception',
		question: 'When can I stop using contraception?',
		answer:
			'UK advice is to keep using contraception for two years after your last period if you are 40 to 49, and for one year if you are 50 or over. Stopping at 55 is generally fine. Until then, pregnancy is possible. Hormonal contraception can hide when your periods have really ended.',
		toTry: 'Keep a record of your bleeding dates.',
		seeDoctor: 'See a doctor or nurse before you stop.',
		sources: ['nhsSymptoms', 'nhsMenopause'],
	},
	{
		id: 'the-pill',
		question: 'Can the pill or a hormonal coil hide menopause?',
		answer:
			'Hormonal contraception can change or stop bleeding and mask symptoms, so it can be hard to know when you reach menopause. An FSH blood test is not useful on combined hormonal contraception. The combined pill is discouraged from 50.',
		toTry: 'Track other symptoms, such as hot flashes and sleep.',
		seeDoctor: 'See a doctor to review your method as you near 50, and before you stop it.',
		sources: ['nhsSymptoms', 'nice'],
	},
	{
		id: 'hrt-and-contraception',
		question: 'Does HRT work as contraception?',
		answer:
			'HRT is not a contraceptive, and pregnancy is still possible in perimenopause. Methods such as the implant, the progestogen-only pill and condoms can be used alongside it. A hormonal coil is contraception, and can also be the progestogen part of HRT.',
		toTry: 'Keep using your birth control for now.',
		seeDoctor: 'See a doctor to choose a method that fits with your HRT.',
		sources: ['nhsSelfCare', 'nhsSymptoms', 'nhsTreatment', 'highlandContraception'],
	},
	{
		id: 'missed-periods',
		question: 'What does it mean when I skip periods?',
		answer:
			'Skipping periods is usual in perimenopause. A gap of 60 days or more is a sign of its later part, though periods can still return. Menopause is reached only after 12 months without one, and until then pregnancy is possible.',
		toTry: 'Take a pregnancy test if there is any chance, and log each bleed.',
		seeDoctor: 'See a doctor if periods stop before 45, or you bleed after a full year without.',
		sources: ['acogBleeding', 'straw', 'nhsSymptoms'],
		keywords: 'late missed gap absent',
	},
	{
		id: 'short-cycles',
		question: 'Why are my periods coming closer together?',
		answer:
			'Shorter cycles are often one of the first changes on the way to menopause. Later, their length tends to swing by a week or more from one to the next. Polyps and thyroid problems can also make bleeding frequent or irregular.',
		toTry: 'Log the first day of each bleed, so that you can see the real gaps.',
		seeDoctor:
			'See a doctor if periods come less than three weeks apart, are heavier, or you bleed between them.',
		sources: ['straw', 'mayoPolyps', 'vaginalBleeding'],
		keywords: 'frequent twice month',
	},
	{
		id: 'long-bleeding',
		question: 'What if my period goes on and on?',
		answer:
			'Bleeding that lasts much longer than your usual period needs a check, even in perimenopause. Hormone changes are one cause. Others include fibroids, polyps, thyroid problems, hormone medicines and, less often, cancer. Losing blood for a long time can also make you anaemic.',
		helps:
			'Treatment depends on the cause. A hormonal coil or tablets such as tranexamic acid can lighten heavy bleeding.',
		toTry: 'Log each day and how heavy it is.',
		seeDoctor:
			'See a doctor soon if it lasts over a week. Soaking a pad every hour needs care today, and with dizziness or breathlessness is an emergency.',
		sources: ['acogBleeding', 'vaginalBleeding', 'anaemia', 'nhsHeavyPeriods'],
		keywords: 'prolonged continuous nonstop weeks',
	},
	{
		id: 'spotting-between-periods',
		question: 'Why am I spotting between periods?',
		answer:
			'Bleeding between periods needs a check, and should not be put down to perimenopause. Polyps are a frequent cause. Fibroids, hormone changes, the pill or HRT, and thyroid problems are others. Less often it is a sign of cancer.',
		toTry: 'Log the dates, and whether it followed sex. Take a test if pregnancy is possible.',
		seeDoctor: 'See a doctor soon, even if it is light or brown.',
		sources: ['acogBleeding', 'plymouthBleeding', 'vaginalBleeding'],
		keywords: 'intermenstrual mid-cycle breakthrough brown',
	},
	{
		id: 'bleeding-after-sex',
		question: 'Why do I bleed after sex?',
		answer:
			'Bleeding after sex needs a check at any age. A polyp on the cervix can cause it, and so can thinning of the vagina after menopause. Less often, bleeding is a sign of cancer of the cervix.',
		toTry: 'Note when it happens. A lubricant may ease friction, but does not replace an examination.',
		seeDoctor: 'See a doctor soon, even if your last smear was normal, and now if you are past menopause.',
		sources: ['acogBleeding', 'northTeesPolyps', 'acogThinLining', 'cervicalCancer'],
		keywords: 'postcoital intercourse spotting',
	},
	{
		id: 'heavy-period-treatment',
		question: 'How can heavy periods be treated?',
		answer:
			'Heavy periods can be treated. A hormonal coil reduces bleeding the most of the medicines, and is also contraception. Tranexamic acid, anti-inflammatory painkillers and the combined pill help too. Ablation of the womb lining or, for a few women, a hysterectomy are further choices.',
		withoutHormones:
			'Tranexamic acid and anti-inflammatory painkillers lighten periods without hormones. Check either with your cancer team, and report any unusual bleeding on tamoxifen.',
		toTry: 'Log heavy days, clots and flooding, and ask for an iron test.',
		seeDoctor: 'See a doctor soon to find the cause. Soaking a pad every hour needs care today.',
		sources: ['nhsHeavyPeriods', 'plymouthBleeding', 'cancerAustralia'],
		keywords: 'menorrhagia mefenamic norethisterone',
	},
	{
		id: 'tranexamic-acid',
		question: 'What is tranexamic acid?',
		answer:
			'Tranexamic acid is a tablet without hormones that helps blood in the womb to clot. It is taken for a few days of a period, to make it lighter. It can cause indigestion or diarrhoea, does not suit everyone, and is not contraception.',
		toTry: 'Tell the pharmacist about any past blood clot or kidney problem, and everything that you take.',
		seeDoctor: 'See a doctor if periods stay heavy. A painful, swollen leg needs care the same day.',
		sources: ['nhsHeavyPeriods', 'nhsFibroidTreatment'],
		keywords: 'Lysteda Cyklokapron Evana',
	},
	{
		id: 'painful-periods',
		question: 'Why have my periods become more painful?',
		answer:
			'Periods that become more painful deserve a check. Fibroids, adenomyosis and endometriosis can all cause painful, heavy periods, and each can be treated.',
		helps:
			'Anti-inflammatory painkillers ease period pain and can lighten bleeding. They do not suit everyone, so ask a pharmacist.',
		toTry: 'Try a heat pad, and log the painful days.',
		seeDoctor: 'See a doctor soon, and the same day if pain is severe and painkillers do not help.',
		sources: ['nhsAdenomyosis', 'fibroids', 'endometriosis', 'nhsHeavyPeriods'],
		keywords: 'cramps dysmenorrhoea dysmenorrhea',
	},
	{
		id: 'pms',
		question: 'Is it PMS, PMDD or perimenopause?',
		answer:
			'PMS comes in the week or two before a period, and lifts once it starts. It can bring irritability, tears, bloating, sore breasts and cravings. PMDD is a severe form. Perimenopause can bring similar moods, so timing is the clue, and it takes two cycles of daily notes to see.',
		helps:
			'Exercise, enough sleep, and less salt, caffeine and alcohol can help PMS. No one treatment works for everyone.',
		toTry: 'Check in daily, and log each bleed.',
		seeDoctor:
			'See a doctor if it disrupts your life. If you think of harming yourself, call a crisis line now.',
		sources: ['pms', 'pmsCriteria', 'nhsSymptoms'],
		keywords: 'PMT premenstrual',
	},
	{
		id: 'contraception-over-40',
		question: 'Which contraception suits me in my 40s and 50s?',
		answer:
			'In your 40s, age alone rules out no method of contraception. At 50, UK advice is to move off the combined pill and the injection. The progestogen-only pill, the implant, coils and condoms remain choices. A hormonal coil also lightens heavy periods.',
		toTry: 'Think about whether you also want help with bleeding or symptoms.',
		seeDoctor:
			'See a doctor or nurse to choose, and mention smoking, migraine, blood pressure or past clots.',
		sources: ['notebookContraception', 'highlandContraception'],
		keywords: 'birth control mini pill Depo Nexplanon copper IUD',
	},
	{
		id: 'contraception-with-hrt',
		question: 'Which contraception can be used alongside HRT?',
		answer:
			'The implant, the progestogen-only pill, a copper or hormonal coil and condoms can all be used alongside HRT. HRT does not prevent pregnancy by itself. A hormonal coil such as Mirena can also serve as the progestogen part of HRT.',
		toTry:
			'Do not assume that an implant or mini pill protects your womb lining. Ask whether you still need the progestogen in your HRT.',
		seeDoctor: 'See a doctor before combining them, above all if you take the combined pill.',
		sources: ['highlandContraception'],
		keywords: 'birth control Nexplanon Cerazette desogestrel together',
	},
	{
		id: 'emergency-contraception',
		question: 'Can I use emergency contraception in my 40s or 50s?',
		answer:
			'Pregnancy is still possible in perimenopause, and HRT does not prevent it. Emergency contraception needs to be used quickly. A copper coil (IUD) works best, and can usually be fitted up to five days after sex. Of the pills, levonorgestrel must be taken within three days, and ulipristal (ellaOne) within five. The sooner a pill is taken, the better it works.',
		toTry:
			'Mention any HRT or other medicines, since they may affect the choice. Take a pregnancy test three weeks later.',
		seeDoctor:
			'See a pharmacist, sexual health clinic or doctor today. Get urgent help for severe pain low in your belly.',
		sources: ['wirralEmergencyContraception', 'nhsSymptoms', 'nhsSelfCare'],
		keywords: 'morning after Plan B Levonelle ella unprotected condom',
	},
];
