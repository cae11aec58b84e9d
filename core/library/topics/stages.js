export default [
	{
		id: 'what-is-menopause',
		question: 'What is menopause?',
		answer:
			'Menopause is a natural stage of life, when the ovaries wind down, the hormone estrogen falls and periods stop. You reach it after 12 months in a row without a period, when nothing else explains that. It usually comes between 45 and 55. The change can affect temperature, sleep, mood, the vagina, bones and heart.',
		toTry: 'Note your periods and symptoms, so you can see what is changing.',
		seeDoctor: 'See a doctor if symptoms bother you or begin before 45.',
		sources: ['who', 'nhsSymptoms'],
	},
	{
		id: 'perimenopause',
		question: 'What is perimenopause, and how is it different from menopause?',
		answer:
			'Perimenopause is the lead-up, or transition, when hormones shift, cycles change and symptoms often begin. It can go on for years, and you can have symptoms while you still have periods. Menopause is the point when you have gone 12 months without a period. Postmenopause is all the time after that.',
		toTry: 'Keep a note of your period dates, as changing cycles are often the first clue.',
		seeDoctor: 'See a doctor if symptoms affect your days, or begin before 45.',
		sources: ['who', 'nhsSymptoms'],
		keywords: 'peri',
	},
	{
		id: 'postmenopause',
		question: 'What happens after menopause?',
		answer:
			'Postmenopause is the rest of life after 12 months without a period. Symptoms such as hot flashes usually ease over the years, though some women have them for longer. Vaginal dryness and joint aches can continue. With less estrogen, bones thin and the risk of heart disease rises.',
		toTry: 'Keep up strength exercise, and go to your routine screening and blood pressure checks.',
		seeDoctor: 'See a doctor about any bleeding after menopause, even one spot.',
		sources: ['who', 'nhsSymptoms'],
	},
	{
		id: 'when-reached',
		question: 'How do I know when I have reached menopause?',
		answer:
			'You have reached menopause after 12 months in a row without a period, when nothing else explains the gap. So you only know your last period by looking back. A period within those months starts the count again. Hormonal contraception can hide the change.',
		toTry: 'Log every bleed, so that you have the dates.',
		seeDoctor:
			'See a doctor before stopping contraception, and about any bleeding after a full year without.',
		sources: ['who', 'nhsSymptoms'],
	},
	{
		id: 'usual-age',
		question: 'At what age does menopause usually happen?',
		answer:
			'Most women reach menopause between 45 and 55. Perimenopause comes first, so changes often start in the 40s. Nobody can predict your own date. Menopause from 40 to 45 is called early, and before 40 it is called premature.',
		toTry:
			'If you can, ask when your mother or sisters went through it. Family history is a clue worth sharing, though not a forecast.',
		seeDoctor: 'See a doctor if your periods change or stop before 45.',
		sources: ['who', 'betterHealth'],
	},
	{
		id: 'how-long',
		question: 'How long do menopause symptoms last?',
		answer:
			'Seven to nine years is typical, counting from perimenopause, but it varies a lot. Some women have symptoms for longer and some notice very little. They tend to shift and ease over time, so what is hardest now may not stay that way. Vaginal dryness and joint aches can continue.',
		toTry: 'Pick the symptom that bothers you most and start there.',
		seeDoctor: 'See a doctor whenever you want help. You do not have to wait it out.',
		sources: ['nhsSymptoms'],
	},
	{
		id: 'symptoms',
		question: 'What are the common symptoms and first signs?',
		answer:
			'A change in your periods, such as irregular cycles, is often the first sign. Hot flashes, night sweats, poor sleep, mood swings, anxiety and brain fog are common. So are joint aches, headaches, palpitations, dry skin, vaginal dryness, bladder trouble and lower sex drive. Each woman has her own mix, and symptoms can come and go.',
		toTry: 'A short daily check-in shows which ones matter most for you.',
		seeDoctor: 'See a doctor if anything is new, worrying or affecting your life.',
		sources: ['nhsSymptoms', 'who'],
	},
	{
		id: 'blood-tests',
		question: 'Is there a test for menopause?',
		answer:
			'If you are over 45 and otherwise healthy, you usually need no blood test. A doctor goes by your symptoms and period history. A test for FSH, a hormone that signals to the ovaries, may help at 40 to 45 or younger, but not on combined hormonal contraception.',
		toTry:
			'Take a symptom record instead of a home kit. Hormone levels fluctuate, so one result can mislead.',
		seeDoctor: 'See a doctor if you are under 45, or want other causes ruled out.',
		sources: ['nice', 'nhsTips'],
	},
	{
		id: 'look-alikes',
		question: 'Could something else cause the same symptoms?',
		answer:
			'Thyroid and blood sugar problems can look similar to menopause, and symptoms overlap. Anaemia and thyroid problems can also cause palpitations, and thyroid disease or medicines can thin the hair.',
		toTry: 'Write down when each symptom began, and list everything you take.',
		seeDoctor: 'See a doctor to ask whether a blood test for another cause makes sense for you.',
		sources: ['nhsTips', 'nhsPalpitations', 'hairLoss'],
	},
	{
		id: 'who-it-affects',
		question: 'Is menopause the same for everyone?',
		answer:
			'Menopause differs from one person to the next. Some notice little, and others have years of strong symptoms. Black women more often have hot flashes that are severe and last longer. Some trans men and non-binary people go through menopause too.',
		toTry: 'Go by your own experience, and keep a record of it.',
		seeDoctor: 'See a doctor if symptoms bother you, however they compare with other people’s.',
		sources: ['who', 'nhsSymptoms'],
	},
	{
		id: 'early-menopause',
		question: 'What is early or premature menopause?',
		answer:
			'Menopause from 40 to 45 is called early, and before 40 premature. When the ovaries falter before 40, called premature ovarian insufficiency (POI), occasional periods and pregnancy are still possible. Bone and heart risks rise, so HRT, when it is suitable, is advised until at least the usual age of menopause.',
		toTry: 'Note your period dates and any family history.',
		seeDoctor: 'See a doctor soon if periods stop or symptoms start before 45.',
		sources: ['betterHealth', 'ovarianInsufficiency', 'societyHormones'],
	},
	{
		id: 'perimenopause-stages',
		question: 'Am I early or late in perimenopause?',
		answer:
			'Researchers describe two parts of perimenopause. In the early part, the length of your cycle keeps changing by seven days or more. In the late part, you go 60 days or more without a period. These signs do not apply after a hysterectomy or ablation, or with PCOS. Nobody can predict your last period.',
		toTry: 'Log each bleed. Hormonal contraception and HRT hide the pattern.',
		seeDoctor: 'See a doctor if the changes start before 45, or bleeding gets heavier.',
		sources: ['straw', 'who'],
		keywords: 'STRAW transition phase',
	},
	{
		id: 'fsh-result',
		question: 'What does my FSH result mean?',
		answer:
			'FSH is a hormone that signals to the ovaries, and it rises around menopause. One result cannot settle your stage. Over 45, symptoms and periods are the guide. Under 40, a raised FSH is repeated after four to six weeks. The test is not useful on combined hormonal contraception.',
		toTry: 'Take your symptom record along. A normal result does not make your symptoms less real.',
		seeDoctor: 'See a doctor to go through the numbers, and before stopping contraception.',
		sources: ['nice', 'monash', 'fshTesting'],
		keywords: 'LH estradiol levels bloods bloodwork AMH',
	},
	{
		id: 'late-menopause',
		question: 'What if I still have periods at 55 or later?',
		answer:
			'Most women reach menopause between 45 and 55, and some later. A later menopause is one of several things that raise the risk of breast and womb cancer, so bleeding at this age is worth a conversation.',
		toTry: 'Log each bleed, and keep up breast screening.',
		seeDoctor:
			'See a doctor if you still bleed at 55, and promptly if it is heavy, irregular or follows a year without.',
		sources: ['who', 'breastCancer', 'cornwallLining'],
	},
	{
		id: 'underactive-thyroid',
		question: 'What are the signs of an underactive thyroid?',
		answer:
			'An underactive thyroid can cause tiredness, weight gain, feeling cold, dry skin, thinning hair, constipation, low mood and heavy or irregular periods. It is more common in women, and overlaps with menopause. A blood test finds it, and a daily thyroid tablet treats it.',
		toTry:
			'List your symptoms and when they began. If you take thyroid medicine, mention it before starting anything new.',
		seeDoctor: 'See a doctor to ask for a thyroid test.',
		sources: ['hypothyroidism', 'nhsTips'],
		keywords: 'hypothyroid Hashimoto levothyroxine TSH',
	},
	{
		id: 'overactive-thyroid',
		question: 'What are the signs of an overactive thyroid?',
		answer:
			'An overactive thyroid can cause trouble with heat, a fast or uneven heartbeat, shaky hands, nervousness, poor sleep, loose bowels and weight loss. Several of these look like menopause. Blood tests find it, and it can be treated.',
		toTry: 'Note any change in your weight, and any swelling in your neck.',
		seeDoctor: 'See a doctor soon if you are losing weight without trying, or your heart often races.',
		sources: ['hyperthyroidism', 'nhsTips'],
		keywords: 'hyperthyroid Graves tremor goitre',
	},
];
