export default [
	{
		id: 'what-is-menopause',
		question: 'What is menopause?',
		answer:
			'Menopause is a natural stage of life, when the ovaries wind down, the hormone estrogen falls and periods stop. You reach it after 12 months in a row without a period, when nothing else explains that. It usually comes between 45 and 55. The change can affect temperature, sleep, mood, the vagina, bones and heart.',
		toTry: 'Note your periods and symptoms, so you can see what is changing.',
		seeDoctor: 'See a doctor if symptoms bother you or begin before 45.',
		sources: ['who', 'nhsSymptoms'],
		cues: 'menopause, menopause+meaning, hormones+meaning, hormones, estrogen+role, menopause+why, menopause+illness',
	},
	{
		id: 'perimenopause',
		question: 'What is perimenopause, and how is it different from menopause?',
		answer:
			'Perimenopause is the lead-up, or transition, when hormones shift, cycles change and symptoms often begin. It can go on for years, and you can have symptoms while you still have periods. Menopause is the point when you have gone 12 months without a period. Postmenopause is all the time after that.',
		toTry: 'Keep a note of your period dates, as changing cycles are often the first clue.',
		seeDoctor: 'See a doctor if symptoms affect your days, or begin before 45.',
		sources: ['who', 'nhsSymptoms'],
		cues: 'peri, peri+meaning, peri+menopause+difference, peri+postmenopause, stages, flash+period+timing, symptoms+period+timing, sweat+period+timing, peri+period+timing',
	},
	{
		id: 'postmenopause',
		question: 'What happens after menopause?',
		answer:
			'Postmenopause is the rest of life after 12 months without a period. Symptoms such as hot flashes usually ease over the years, though some women have them for longer. Vaginal dryness and joint aches can continue. With less estrogen, bones thin and the risk of heart disease rises.',
		toTry: 'Keep up strength exercise, and go to your routine screening and blood pressure checks.',
		seeDoctor: 'See a doctor about any bleeding after menopause, even one spot.',
		sources: ['who', 'nhsSymptoms'],
		cues: 'postmenopause, postmenopause+meaning, postmenopause+symptoms',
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
		cues: 'reached, reached+period, reached+menopause',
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
		cues: 'age, menopause+age, peri+age, heredity+age, heredity+menopause, age+period',
	},
	{
		id: 'how-long',
		question: 'How long do menopause symptoms last?',
		answer:
			'Seven to nine years is typical, counting from perimenopause, but it varies a lot. Some women have symptoms for longer and some notice very little. They tend to shift and ease over time, so what is hardest now may not stay that way. Vaginal dryness and joint aches can continue.',
		toTry: 'Pick the symptom that bothers you most and start there.',
		seeDoctor: 'See a doctor whenever you want help. You do not have to wait it out.',
		sources: ['nhsSymptoms'],
		cues: 'menopause+duration, peri+duration, symptoms+duration, ending',
	},
	{
		id: 'symptoms',
		question: 'What are the common symptoms and first signs?',
		answer:
			'A change in your periods, such as irregular cycles, is often the first sign. Hot flashes, night sweats, poor sleep, mood swings, anxiety and brain fog are common. So are joint aches, headaches, palpitations, dry skin, vaginal dryness, bladder trouble and lower sex drive. Each woman has her own mix, and symptoms can come and go.',
		toTry: 'A short daily check-in shows which ones matter most for you.',
		seeDoctor: 'See a doctor if anything is new, worrying or affecting your life.',
		sources: ['nhsSymptoms', 'who'],
		cues: 'symptoms, symptoms+menopause, symptoms+peri, symptoms+varying',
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
		cues: 'test, test+menopause, test+peri, test+hormones, diagnosed',
	},
	{
		id: 'look-alikes',
		question: 'Could something else cause the same symptoms?',
		answer:
			'Yes. Thyroid and blood sugar problems can look similar to menopause, and symptoms overlap. Anaemia and thyroid problems can also cause palpitations, and thyroid disease or medicines can thin the hair.',
		toTry: 'Write down when each symptom began, and list everything you take.',
		seeDoctor: 'See a doctor to ask whether a blood test for another cause makes sense for you.',
		sources: ['nhsTips', 'nhsPalpitations', 'hairLoss'],
		cues: 'thyroid, otherCauses',
	},
	{
		id: 'who-it-affects',
		question: 'Is menopause the same for everyone?',
		answer:
			'No. Some people notice little, and others have years of strong symptoms. Black women more often have hot flashes that are severe and last longer. Some trans men and non-binary people go through menopause too.',
		toTry: 'Go by your own experience, and keep a record of it.',
		seeDoctor: 'See a doctor if symptoms bother you, however they compare with other people’s.',
		sources: ['who', 'nhsSymptoms'],
		cues: 'background, background+flash',
	},
	{
		id: 'early-menopause',
		question: 'What is early or premature menopause?',
		answer:
			'Menopause from 40 to 45 is called early, and before 40 premature. When the ovaries falter before 40, called premature ovarian insufficiency (POI), occasional periods and pregnancy are still possible. Bone and heart risks rise, so HRT, when it is suitable, is advised until at least the usual age of menopause.',
		toTry: 'Note your period dates and any family history.',
		seeDoctor: 'See a doctor soon if periods stop or symptoms start before 45.',
		sources: ['betterHealth', 'ovarianInsufficiency', 'societyHormones'],
		cues: 'early, early+menopause, early+hrt, early+peri',
	},
	{
		id: 'surgical-menopause',
		question: 'What happens when the ovaries are removed?',
		answer:
			'Removing both ovaries brings on menopause straight away. This is surgical menopause, and because hormones drop suddenly, symptoms can hit harder. If it happens early, bone and heart risks rise, so HRT, when suitable, is advised until at least the usual age of menopause.',
		toTry: 'Ask your surgical team for a symptom plan, before the operation if you can.',
		seeDoctor: 'See a doctor promptly if symptoms are hard to manage afterwards.',
		sources: ['who', 'betterHealth', 'societyHormones'],
		cues: 'surgery, surgery+menopause, surgery+hysterectomy, surgery+hrt',
	},
	{
		id: 'hysterectomy',
		question: 'Does a hysterectomy cause menopause?',
		answer:
			'Not necessarily. A hysterectomy removes the womb and ends periods, but if your ovaries stay, they can go on making hormones. Removing both ovaries does cause menopause.',
		toTry:
			'With no periods to go by, as also after an ablation, watch for symptoms such as hot flashes, night sweats and changes in sleep or mood.',
		seeDoctor: 'See a doctor if those begin, or if you are not sure whether your ovaries were removed.',
		sources: ['who'],
		cues: 'hysterectomy, hysterectomy+menopause, hysterectomy+keptOvaries, hysterectomy+reached',
	},
	{
		id: 'cancer-treatment',
		question: 'Can cancer treatment bring on menopause?',
		answer:
			'Yes. Chemotherapy and radiotherapy can stop the ovaries working and bring on menopause. The change can be sudden, so symptoms may hit harder.',
		toTry:
			'Ask your cancer team whether it is likely to be temporary or permanent, and which treatments for symptoms suit you.',
		seeDoctor: 'See a doctor from that team before you take hormones or herbal products.',
		sources: ['who', 'betterHealth'],
		cues: 'chemo, chemo+menopause, chemo+period',
	},
];
