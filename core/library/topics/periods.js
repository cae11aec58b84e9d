export default [
	{
		id: 'period-changes',
		question: 'How do periods change in perimenopause?',
		answer:
			'Irregular periods are usual in perimenopause, as hormones shift. Cycles can get shorter or longer, flow can change, and you may skip months before periods stop. After 12 months without one, you have reached menopause.',
		toTry: 'Log each bleed. If a period is late and pregnancy is possible, take a test.',
		seeDoctor: 'See a doctor about heavier or longer bleeding, or bleeding between periods or after sex.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		cues: 'period, period+peri, period+why',
	},
	{
		id: 'heavy-periods',
		question: 'Are heavier periods normal in perimenopause?',
		answer:
			'Flow often changes in perimenopause, but heavier or longer periods need a doctor’s check, because there can be other causes.',
		toTry: 'Note how many days you bleed and how often you change pads or tampons.',
		seeDoctor:
			'See a doctor soon, and ask about treatment and an iron test. Soaking a pad every hour needs care today. With dizziness, breathlessness or chest pain, it is an emergency.',
		sources: ['acogBleeding', 'acogHeavy'],
		cues: 'heavy+period, heavy+bleeding, heavy+period+peri',
	},
	{
		id: 'bleeding-to-check',
		question: 'Which bleeding needs a doctor?',
		answer:
			'Any bleeding after 12 months without a period needs checking, even one spot or pink or brown discharge. Most causes are not serious, but cancer must be ruled out. Before menopause, heavier or longer bleeding, and spotting between periods or after sex, need a check too.',
		toTry: 'Write down the dates and how much there was.',
		seeDoctor: 'See a doctor soon for any of these, even if it has stopped.',
		sources: ['acogBleeding', 'nhsSymptoms'],
		cues: 'bleeding, bleeding+postmenopause, bleeding+warningSigns',
	},
	{
		id: 'pregnancy',
		question: 'Can I still get pregnant in perimenopause?',
		answer:
			'Yes. Pregnancy is still possible in perimenopause, even with irregular periods. UK advice is to use contraception for two years after your last period if you are 40 to 49, and for one year from 50.',
		toTry: 'Take a test if a period is late and there is any chance.',
		seeDoctor: 'See a doctor before stopping contraception, or early on if you hope to conceive.',
		sources: ['nhsSymptoms', 'nhsSelfCare'],
		cues: 'pregnancy, pregnancy+peri, pregnancy+period',
	},
	{
		id: 'stopping-contraception',
		question: 'When can I stop using contraception?',
		answer:
			'UK advice is to keep using contraception for two years after your last period if you are 40 to 49, and for one year if you are 50 or over. Stopping at 55 is generally fine. Until then, pregnancy is possible. Hormonal contraception can hide when your periods have really ended.',
		toTry: 'Keep a record of your bleeding dates.',
		seeDoctor: 'See a doctor or nurse before you stop.',
		sources: ['nhsSymptoms', 'nhsMenopause'],
		cues: 'contraception, contraception+stop, contraception+period, contraception+duration, contraception+pregnancy, contraception+age',
	},
	{
		id: 'the-pill',
		question: 'Can the pill or a hormonal coil hide menopause?',
		answer:
			'Yes. Hormonal contraception can change or stop bleeding and mask symptoms, so it can be hard to know when you reach menopause. An FSH blood test is not useful on combined hormonal contraception. The combined pill is discouraged from 50.',
		toTry: 'Track other symptoms, such as hot flashes and sleep.',
		seeDoctor: 'See a doctor to review your method as you near 50, and before you stop it.',
		sources: ['nhsSymptoms', 'nice'],
		cues: 'pill, pill+menopause, pill+peri, pill+reached, coil+reached, coil+hide, pill+hide, contraception+hide, coil+period+reached',
	},
	{
		id: 'hrt-and-contraception',
		question: 'Does HRT work as contraception?',
		answer:
			'No. HRT is not a contraceptive, and pregnancy is still possible in perimenopause. A hormonal coil is contraception, and can also be the progestogen part of HRT.',
		toTry: 'Keep using your birth control for now.',
		seeDoctor: 'See a doctor to choose a method that fits with your HRT.',
		sources: ['nhsSelfCare', 'nhsSymptoms', 'nhsTreatment'],
		cues: 'hrt+contraception, hrt+pregnancy, hrt+pill+difference, hrt+contraception+pregnancy',
	},
];
