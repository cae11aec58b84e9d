export default [
	{
		id: 'what-is-hrt',
		question: 'What is HRT, and what does it help?',
		answer:
			'Hormone therapy (HRT or MHT) replaces the estrogen that falls at menopause. It is the most effective treatment for hot flashes and night sweats, may help mood, and protects bones. It comes as tablets, patches, gel or spray, with a progestogen if you have a womb. Benefits and risks depend on your age and history.',
		toTry: 'List the symptoms you most want help with.',
		seeDoctor: 'See a doctor to talk through whether it suits you.',
		sources: ['nhsTreatment', 'societyHormones', 'nhsSelfCare', 'nhsHrt'],
		keywords: 'replacement',
	},
	{
		id: 'progestogen',
		question: 'Why is progesterone given with estrogen?',
		answer:
			'Progesterone, or another progestogen, protects the lining of the womb (uterus) from the effect of estrogen alone. Anyone with a womb needs it as part of HRT. It comes as a tablet, in a combined patch or as a hormonal coil. Without a womb, estrogen alone is usual.',
		toTry: 'Take it as prescribed, and note any side effects.',
		seeDoctor: 'See a doctor before stopping or changing it.',
		sources: ['nhsTreatment'],
	},
	{
		id: 'hormonal-coil',
		question: 'Can a hormonal coil be part of HRT?',
		answer:
			'A hormonal coil (IUD), such as Mirena, can be the progestogen part of HRT. It protects the womb lining while you take estrogen as a patch, gel, spray or tablet. It is also contraception.',
		toTry: 'Find out which coil you have and when it was fitted.',
		seeDoctor: 'See a doctor to check that yours is suitable, and when it needs replacing.',
		sources: ['nhsTreatment'],
	},
	{
		id: 'hrt-schedules',
		question: 'What are cyclical and continuous HRT?',
		answer:
			'Cyclical, or sequential, HRT suits perimenopause, and continuous HRT suits postmenopause. The names describe the progestogen: it is taken for part of each month, usually with a monthly bleed, or every day.',
		toTry: 'Bring the date of your last period to your review.',
		seeDoctor: 'See a doctor before switching, and about any bleeding you did not expect.',
		sources: ['nhsTips'],
	},
	{
		id: 'hrt-safety',
		question: 'Is HRT safe?',
		answer:
			'For healthy women with symptoms who are under 60 and within ten years of menopause, the benefits of HRT generally outweigh the risks. The risks include blood clots, stroke and breast cancer, and they vary with the type and how long you take it. Patches and gel may carry less clot risk than tablets.',
		toTry: 'Write down your own and your family’s medical history.',
		seeDoctor: 'See a doctor to weigh it up for you.',
		sources: ['societyHormones', 'nhsHrt'],
	},
	{
		id: 'hrt-breast-cancer',
		question: 'Does HRT raise the risk of breast cancer?',
		answer:
			'Breast cancer is one of the risks of HRT, and the risk depends on the type and how long you take it. For healthy women with symptoms, under 60 and within ten years of menopause, benefits generally outweigh risks.',
		toTry: 'Find out your family history, and keep up breast screening.',
		seeDoctor: 'See a doctor to talk through your own risk, with combined or estrogen-only HRT.',
		sources: ['societyHormones', 'nhsHrt'],
	},
	{
		id: 'hrt-clots',
		question: 'Does HRT raise the risk of blood clots or stroke?',
		answer:
			'HRT can raise the risk of blood clots and stroke, depending on the type. Estrogen through the skin, as a patch, gel or spray, may carry a lower risk than tablets. Anyone who has had a clot or stroke needs careful advice first.',
		toTry: 'Find out whether clots run in your family.',
		seeDoctor:
			'See a doctor before starting. A painful, swollen leg needs care the same day, and chest pain or breathlessness is an emergency.',
		sources: ['societyHormones', 'nhsHrt'],
		keywords: 'DVT thrombosis',
	},
	{
		id: 'hrt-and-surgery',
		question: 'Does HRT need to stop before an operation?',
		answer:
			'Major surgery and lying still afterwards raise the risk of a blood clot, and HRT tablets add to it. So the hospital may ask for a pause in tablets, from about four weeks before until you are moving normally. Estrogen through the skin can often continue, as can HRT for minor surgery.',
		toTry: 'Tell the surgical team which HRT you use as soon as an operation is planned.',
		seeDoctor:
			'See a doctor before stopping or restarting. A painful, swollen leg needs care the same day, and chest pain or breathlessness is an emergency.',
		sources: ['hrtAndSurgery'],
		keywords: 'anaesthetic pre-op',
	},
	{
		id: 'hrt-cautions',
		question: 'Who needs to be careful with HRT?',
		answer:
			'HRT may not be suitable if you have had breast, womb or ovarian cancer, blood clots, a stroke, a heart attack or liver disease. Untreated high blood pressure and possible pregnancy matter too. The risk depends on your history, and non-hormone options exist.',
		toTry: 'List your conditions and medicines, and mention any unexplained bleeding.',
		seeDoctor: 'See a doctor or menopause specialist to go through them with you.',
		sources: ['nhsHrt', 'harvard'],
	},
	{
		id: 'hrt-migraine',
		question: 'Can I take HRT if I get migraine?',
		answer:
			'Migraine need not rule out HRT. Patches, which work through the skin, may suit you better than tablets.',
		toTry: 'Keep a headache diary, and note whether you get an aura, such as zigzag lights.',
		seeDoctor: 'See a doctor to choose a type, and soon if migraine changes or an aura is new.',
		sources: ['nhsTips'],
	},
	{
		id: 'hrt-side-effects',
		question: 'What side effects can HRT have?',
		answer:
			'Sore or tender breasts, headache, nausea, stomach upset and spotting or bleeding are the usual side effects of HRT. They generally settle within three months.',
		toTry: 'Note what you notice and when, and take that to your review. Another type may suit you better.',
		seeDoctor: 'See a doctor sooner if side effects are severe, your mood drops or bleeding is heavy.',
		sources: ['nhsHrt', 'nhsTips'],
	},
	{
		id: 'hrt-weight',
		question: 'Does HRT cause weight gain?',
		answer:
			'Weight gain at midlife mostly reflects ageing, muscle loss, genes and habits. It is not among the usual side effects of HRT in the guidance here, which gives no evidence that HRT causes it.',
		toTry: 'Keep active, and include strength exercise.',
		seeDoctor: 'See a doctor if your weight changes quickly after starting a treatment.',
		sources: ['mayoWeight', 'nhsHrt'],
	},
	{
		id: 'hrt-onset',
		question: 'How soon does HRT start to work?',
		answer:
			'HRT can take a few weeks to bring relief, so a slow start does not mean that it has failed. A review is usual at about three months, and then once a year.',
		toTry: 'Add it to Treatments and keep checking in, so you can compare before and after.',
		seeDoctor:
			'See a doctor if you feel no better by that review, or symptoms return. Do not change the amount yourself.',
		sources: ['nhsHrt', 'nhsTips'],
	},
	{
		id: 'hrt-bleeding',
		question: 'Is bleeding normal on HRT?',
		answer:
			'Spotting is common in the first months of HRT, and cyclical HRT usually brings a planned monthly bleed. Bleeding that is heavy, starts again or goes on needs prompt assessment. Guidelines draw that line at three to six months.',
		toTry: 'Log the dates and how heavy it is.',
		seeDoctor: 'See a doctor or tell your prescriber about any unplanned bleeding, instead of just waiting.',
		sources: ['nhsTips', 'nhsSymptoms', 'nice'],
	},
	{
		id: 'hrt-duration',
		question: 'How long can I stay on HRT, and what happens when I stop?',
		answer:
			'There is no fixed time limit on HRT. It is reviewed each year, weighing your benefits and risks. Symptoms may return when you stop.',
		toTry: 'Keep checking in during any change, so you can see whether they come back.',
		seeDoctor: 'See a doctor before stopping, and ask whether to do it gradually.',
		sources: ['nhsHrt', 'nhsTips'],
	},
	{
		id: 'hrt-timing',
		question: 'When can I start HRT, and is it ever too late?',
		answer:
			'HRT can be started in perimenopause, while you still have periods. For healthy women with symptoms, benefits generally outweigh risks under 60 and within ten years of menopause. Starting later is less favourable, so it needs an individual discussion.',
		toTry: 'Note the date of your last period and your main symptoms.',
		seeDoctor: 'See a doctor to weigh it up at your age.',
		sources: ['societyHormones', 'nhsTips'],
	},
	{
		id: 'bioidentical',
		question: 'Are bioidentical and body-identical hormones the same?',
		answer:
			'Body-identical HRT is regulated and prescribed in the usual way. Compounded “bioidentical” hormones are different: they are mixed to order, are not regulated in the same way, and are not recommended.',
		toTry:
			'Before paying for pellets, creams or a custom blend, ask whether it is a licensed medicine with evidence of safety.',
		seeDoctor: 'See a doctor about regulated options.',
		sources: ['nhsMenopause'],
	},
	{
		id: 'hrt-warnings',
		question: 'Why did the US warnings on HRT change?',
		answer:
			'In 2025, US regulators (the FDA) announced that boxed warnings would be removed from menopause hormone therapy. Your own history still matters. Benefits generally outweigh risks for healthy women with symptoms, under 60 and within ten years of menopause.',
		toTry: 'If an older study or headline put you off, bring your questions to an appointment.',
		seeDoctor: 'See a doctor for advice on your own risk.',
		sources: ['harvard', 'societyHormones'],
	},
	{
		id: 'hrt-not-working',
		question: 'What if my HRT is not helping, or has stopped helping?',
		answer:
			'HRT can take up to three months to work fully. It is usually started low, and your prescriber can then change the amount, or the type. Thyroid and blood sugar problems can cause similar symptoms, so they are worth ruling out.',
		toTry:
			'Check that you use it as the leaflet says, and keep checking in, so that you can show what has changed.',
		seeDoctor:
			'See a doctor if you are no better after three months, or symptoms return. Do not change the amount yourself.',
		sources: ['nhsContinuous', 'nhsSequentialUse', 'nhsTips'],
		keywords: 'absorbing increase',
	},
	{
		id: 'hrt-review',
		question: 'What happens at an HRT review?',
		answer:
			'HRT is usually reviewed three months after starting or changing it, and then once a year. Expect questions about your symptoms, side effects, any bleeding, and whether you take the progestogen. Your blood pressure, weight, medical history and screening are checked too.',
		toTry:
			'Bring a recent blood pressure reading and your bleeding dates. Evenkeel’s report puts your diary on one page.',
		seeDoctor: 'See a doctor before the review is due for unexpected bleeding or troubling side effects.',
		sources: ['nhsTips', 'bristolSideEffects', 'reviewForm'],
		keywords: 'annual check-up',
	},
	{
		id: 'progestogen-side-effects',
		question: 'What if the progestogen makes me feel bad?',
		answer:
			'The progestogen in HRT can cause mood swings, feelings like PMS, headaches, sore breasts and fluid retention. Mild effects often settle within three months. If not, a different progestogen, or another way of taking it, such as a hormonal coil, may suit you better.',
		toTry: 'Log how you feel on the days with it and without it.',
		seeDoctor:
			'See a doctor before skipping or cutting it, since it protects your womb. Go promptly if your mood drops.',
		sources: ['bristolSideEffects', 'nhsUtrogestan'],
		keywords: 'progesterone intolerance sensitivity',
	},
	{
		id: 'estrogen-alone',
		question: 'What if I have been taking estrogen without a progestogen?',
		answer:
			'If you have a womb, HRT with estrogen alone can thicken its lining, and raise the risk of womb cancer. The risk grows over months without a progestogen. A hormonal coil that is past its date counts as going without.',
		toTry: 'Work out how long it has been, and say so plainly. It is a common slip.',
		seeDoctor: 'See a doctor soon to put it right, and now if you have had any bleeding.',
		sources: ['nhsUtrogestan', 'highlandBleeding'],
		keywords: 'unopposed progesterone skipped',
	},
	{
		id: 'hrt-bleeding-tests',
		question: 'When does bleeding on HRT need a scan?',
		answer:
			'Unplanned bleeding is common for six months after starting HRT, or three after a change. UK guidance advises an ultrasound when it starts later than that, or is heavy or prolonged at any time. Risks for womb cancer, such as a high weight or diabetes, can make tests more urgent.',
		toTry: 'Log each bleed, with any missed doses or changes.',
		seeDoctor:
			'See a doctor about any unplanned bleeding, and book now if it is heavy, prolonged or new after those first months.',
		sources: ['bristolSideEffects', 'bleedingPathway'],
		keywords: 'unscheduled breakthrough spotting',
	},
	{
		id: 'withdrawal-bleed',
		question: 'When should the monthly bleed come on sequential HRT?',
		answer:
			'On sequential HRT, a bleed usually comes at the end of each course of progestogen. It is called a withdrawal bleed: the womb lining sheds when the progestogen stops. Bleeding at other times counts as unplanned.',
		toTry: 'Keep to the pack or the dates that you were given, whenever the bleed comes, and log it.',
		seeDoctor:
			'See a doctor if it is heavy, lasts over a week or comes at other times. If none comes and pregnancy is possible, take a test.',
		sources: ['nhsSequentialUse', 'nhsUtrogestan'],
		keywords: 'cyclical period',
	},
	{
		id: 'switching-to-continuous',
		question: 'When can I change to HRT with no monthly bleed?',
		answer:
			'Continuous HRT, which has no monthly bleed, is usually for women who are a year or more past their last period. Started earlier, it can cause irregular bleeding. For women over 45 on sequential HRT, UK guidance is to offer the change after five years, or by 54.',
		toTry: 'Note when you began HRT, and your last natural period.',
		seeDoctor: 'See a doctor to plan the change, and about any bleeding after it.',
		sources: ['nhsContinuous', 'bleedingPathway'],
		keywords: 'switch sequi conti',
	},
	{
		id: 'coil-replacement',
		question: 'How long does a hormonal coil last as part of HRT?',
		answer:
			'As the progestogen part of HRT, UK advice is that a hormonal coil such as Mirena, Levosert or Benilexa lasts five years. That is shorter than the eight years that it lasts as contraception. After five, it cannot be relied on to protect the womb lining.',
		toTry: 'Find the date that yours was fitted, and its brand. Not every coil is suitable for HRT.',
		seeDoctor: 'See a doctor before the five years are up, and soon if they have passed.',
		sources: ['coilGuidance', 'highlandBleeding', 'practiceInjections'],
		keywords: 'IUD IUS expired change',
	},
	{
		id: 'missed-dose',
		question: 'What if I forget my HRT?',
		answer:
			'What to do about missed HRT differs between products, and even between the stages of one pack, so the leaflet is the guide. The progestogen matters as much as the estrogen, because it protects the womb lining.',
		toTry:
			'Read the leaflet’s part on missed doses, or ask a pharmacist. Do not take extra to catch up. A reminder may help.',
		seeDoctor: 'See a doctor if you often miss the progestogen, or have bleeding that you did not expect.',
		sources: ['nhsSequentialUse', 'nhsUtrogestan'],
		keywords: 'missed forgot late skipped',
	},
	{
		id: 'hrt-shortage',
		question: 'What if my HRT is out of stock?',
		answer:
			'Some kinds of HRT run short from time to time. A pharmacist or prescriber can advise on another brand or type that suits you.',
		toTry: 'Order early, and try another pharmacy. Do not stretch your supply or borrow someone else’s.',
		seeDoctor:
			'See a doctor or pharmacist before you run out, above all if it is the progestogen that is missing.',
		sources: ['nhsContinuous'],
		keywords: 'shortage unavailable supply substitute',
	},
	{
		id: 'hrt-weight-loss-injections',
		question: 'Do weight-loss injections affect HRT?',
		answer:
			'Medicines such as Mounjaro, Wegovy and Ozempic slow the stomach, so a progestogen that you swallow may be absorbed less well. That could cause bleeding, and weaken the protection of your womb lining. A hormonal coil or a combined HRT patch avoids the stomach. Contraception can be affected too.',
		toTry: 'Tell each prescriber about the other medicine, even if you buy it privately.',
		seeDoctor: 'See a doctor to review your HRT when you start one, and about any unexpected bleeding.',
		sources: ['practiceInjections'],
		keywords: 'GLP-1 semaglutide tirzepatide Zepbound jab',
	},
	{
		id: 'hrt-bones',
		question: 'How does HRT affect my bones?',
		answer:
			'HRT helps prevent osteoporosis, and lowers the risk of fractures while you take it. The benefit fades after you stop, though it may last longer after longer use. It matters most after an early menopause.',
		toTry: 'Keep up strength exercise, calcium and vitamin D as well.',
		seeDoctor:
			'See a doctor to weigh HRT against other bone treatments, and to plan for your bones before stopping.',
		sources: ['walesBenefits', 'nhsContinuous'],
		keywords: 'density osteopenia fracture',
	},
	{
		id: 'hrt-other-conditions',
		question: 'Can I take HRT with high blood pressure or diabetes?',
		answer:
			'High blood pressure and diabetes are things to tell your prescriber about before HRT, and blood pressure should be treated first. Where there are risks for clots or stroke, estrogen through the skin is often considered in place of tablets.',
		toTry: 'Bring recent readings, and a list of your medicines.',
		seeDoctor:
			'See a doctor to weigh it up, and ask for a menopause specialist if your history is complicated.',
		sources: ['nhsEstrogen', 'nhsHrt', 'highlandFormulary'],
		keywords: 'hypertension overweight BMI',
	},
	{
		id: 'hrt-cost',
		question: 'How can I pay less for HRT?',
		answer:
			'In England, an HRT prepayment certificate covers any number of listed HRT medicines for a year. It saves money if you would pay for three or more items in that time. Some HRT is not on the list, and a general certificate may be cheaper if you take other medicines too. Check first whether you qualify for free prescriptions.',
		toTry:
			'Elsewhere, ask a pharmacist about a generic version, compare pharmacies, and check which products your insurance or public scheme covers.',
		seeDoctor: 'See a doctor about a cheaper option before you skip or stretch doses to save money.',
		sources: ['nhsHrtCertificate'],
		keywords: 'cost price expensive afford PPC copay',
	},
	{
		id: 'levothyroxine',
		question: 'Can I take levothyroxine with HRT and supplements?',
		answer:
			'Estrogen taken by mouth can leave less thyroid hormone free to work, so some women need their levothyroxine adjusted. Estrogen as a patch, gel or spray should not affect it, and progesterone is not expected to. Calcium, iron, magnesium and antacids can interfere with levothyroxine. Its label says to take it on an empty stomach, at least four hours apart from products that block its absorption.',
		toTry: 'Show a pharmacist everything you take, including multivitamins, and ask how to space them.',
		seeDoctor:
			'See a doctor for a thyroid blood test after starting or stopping HRT tablets. Do not change your dose yourself.',
		sources: ['thyroidFoundation', 'synthroidLabel', 'myMedicinesLevothyroxine'],
		keywords: 'thyroxine Synthroid Eltroxin Euthyrox',
	},
];
