export default [
	{
		id: 'skin',
		question: 'What helps dry, itchy or changing skin?',
		answer:
			'Dry, itchy skin can come with menopause, as estrogen falls. Moisturising lotion and lukewarm baths soothe itching.',
		toTry:
			'Use a gentle cleanser instead of soap, moisturise after washing and wear sunscreen. A pharmacist can advise on acne or brittle nails.',
		seeDoctor: 'See a doctor if itching or a crawling feeling lasts or keeps you awake, or you have a rash.',
		sources: ['nhsSymptoms', 'itching'],
		keywords: 'formication',
	},
	{
		id: 'acne',
		question: 'Why am I getting acne at my age?',
		answer:
			'Acne can carry on into midlife, or start then. It forms when pores clog, and hormones probably play a part. Stress can make it worse. Dirt does not cause it, and food has little effect for most people. It can also be a side effect of testosterone.',
		helps:
			'Creams and medicines treat acne, and some that act on hormones, such as spironolactone, are used for adult women.',
		toTry: 'Wash gently, try not to pick, and ask a pharmacist what to start with.',
		seeDoctor: 'See a doctor if it scars or upsets you, or comes with fast-growing facial hair.',
		sources: ['acne', 'adultAcne', 'chelseaTestosterone'],
		keywords: 'spots pimples breakouts zits jawline',
	},
	{
		id: 'rosacea',
		question: 'Why is my face red even between hot flashes?',
		answer:
			'Redness that keeps returning or stays can be rosacea, a skin condition that is most common in women and from middle age. It can bring small red lines, pimples and dry, sore eyes. It is not dangerous, and treatment helps.',
		toTry: 'Use gentle skin care and sunscreen, and note what sets it off.',
		seeDoctor: 'See a doctor if the redness stays, and the same day for a painful eye or blurred sight.',
		sources: ['rosacea'],
		keywords: 'cheeks nose blushing',
	},
	{
		id: 'skin-ageing',
		question: 'What helps thinning skin and wrinkles?',
		answer:
			'With age, skin gets thinner, drier and less plump, and heals more slowly. Sunlight is a major cause, and smoking adds wrinkles. Many products promise to reverse this, and few have been approved for it.',
		helps:
			'Shade, sunscreen, covering up and not smoking protect your skin. Treatments can soothe dryness and fade age spots.',
		toTry: 'Moisturise daily, and be wary of costly promises.',
		seeDoctor: 'See a doctor soon about a new or changing mole, or a sore that does not heal.',
		sources: ['skinAgeing', 'melanoma'],
		keywords: 'sagging crepey aging pigmentation',
	},
	{
		id: 'bruising',
		question: 'Why am I bruising easily?',
		answer:
			'Bruising for no clear reason needs a check, and should not be put down to menopause. It can mean that your blood is not clotting well, because of too few platelets, a liver problem or a medicine.',
		toTry: 'List everything that you take, including aspirin and anything bought without a prescription.',
		seeDoctor:
			'See a doctor soon for a blood test. Go the same day if you also have bleeding gums, nosebleeds, tiny red spots or a fever.',
		sources: ['bruises', 'bleedingDisorders', 'nhlbiPlatelets'],
		keywords: 'bruises',
	},
	{
		id: 'hair',
		question: 'Why is my hair changing?',
		answer:
			'Hair can get thinner as hormones change at menopause. Hair loss can also come from thyroid disease or medicines.',
		helps:
			'Treatment depends on the cause. Putting right a thyroid or diet problem can be enough, and there are medicines for hair loss too.',
		toTry:
			'Be gentle with heat, colour and tight styles. A few new chin or facial hairs can be plucked, threaded or waxed.',
		seeDoctor:
			'See a doctor if hair falls out quickly or in patches, or facial hair grows fast. Ask about thyroid and iron tests, and about treatment.',
		sources: ['nhsSymptoms', 'hairLoss'],
		keywords: 'alopecia shedding minoxidil bald',
	},
	{
		id: 'facial-hair',
		question: 'What can I do about facial hair?',
		answer:
			'Extra hair on the face or body is linked to male-type hormones, which women make too. Polycystic ovary syndrome and testosterone treatment can both cause it. Mild growth may need only hair removal. A prescription cream, eflornithine, is another choice.',
		toTry: 'Pluck, thread, wax or shave as you prefer, or ask about laser or electrolysis.',
		seeDoctor: 'See a doctor soon if it grows fast or thick, or your voice deepens.',
		sources: ['pcos', 'chelseaTestosterone', 'suffolkHair'],
		keywords: 'hirsutism chin whiskers moustache',
	},
	{
		id: 'nails',
		question: 'Why have my nails changed?',
		answer:
			'Ridges that run along a nail, and white spots, are harmless. Fungal infections can change nails, and may need treatment. Some changes in colour or growth can be a sign of conditions such as anaemia or diabetes.',
		toTry: 'Keep nails clean, dry and trimmed, leave the cuticles, and use hand cream.',
		seeDoctor: 'See a doctor if a nail changes colour or shape, or has a new dark streak.',
		sources: ['nails'],
		keywords: 'brittle splitting peeling',
	},
	{
		id: 'body-odour',
		question: 'Why do I smell different?',
		answer:
			'Body odour comes from sweat mixing with bacteria on the skin, and menopause can make you sweat more. Heavy sweating can also come from a thyroid problem or low blood sugar.',
		helps: 'Regular washing and an antiperspirant or deodorant help control it.',
		toTry: 'Wear breathable clothes, and carry a spare top.',
		seeDoctor: 'See a doctor if sweating is constant, or comes with fever or weight loss.',
		sources: ['sweat'],
		keywords: 'odor BO armpits stink',
	},
	{
		id: 'mouth-and-eyes',
		question: 'Can menopause affect my mouth, gums or eyes?',
		answer:
			'Sore gums are a recognised symptom as hormones change. A dry mouth or dry eyes can have other causes, such as medicines, diabetes or Sjögren’s syndrome, so it is best not to assume that menopause is behind them.',
		toTry:
			'Sip water and keep up dental checks. A pharmacist can suggest eye drops or something for dryness.',
		seeDoctor: 'See a doctor or a dentist or optician if it lasts. A sudden change in sight is an emergency.',
		sources: ['nhsSymptoms', 'dryMouth', 'sjogrens'],
	},
	{
		id: 'dry-mouth',
		question: 'What helps a dry or burning mouth?',
		answer:
			'A mouth that is dry most of the time can burn, change how food tastes and get sore. It is not a normal part of ageing. Medicines, diabetes, Sjögren’s syndrome and cancer treatment are among the causes.',
		helps: 'Sipping water, chewing sugar-free gum, and avoiding caffeine, alcohol and tobacco can help.',
		toTry: 'Ask a pharmacist whether any of your medicines could be behind it.',
		seeDoctor: 'See a doctor or dentist if it lasts, or a mouth ulcer has not healed in three weeks.',
		sources: ['dryMouth'],
		keywords: 'tongue metallic taste saliva',
	},
	{
		id: 'dry-eyes',
		question: 'Why are my eyes dry and gritty?',
		answer:
			'Eyes feel dry when there are too few tears to keep them moist, and treatment depends on the cause. Rosacea and some bladder medicines can dry them. Dry eyes together with a dry mouth can be Sjögren’s syndrome, which mostly affects women over 40.',
		helps: 'Eye drops help keep the eyes moist.',
		toTry: 'Take breaks from screens, and keep fans from blowing at your face.',
		seeDoctor:
			'See an optician or a doctor if it lasts. A painful red eye needs care today, and sudden loss of sight is an emergency.',
		sources: ['tears', 'sjogrens', 'rosacea', 'overactiveBladder'],
		keywords: 'Sjogren watery contact lenses',
	},
	{
		id: 'gums',
		question: 'What helps sore or bleeding gums?',
		answer:
			'Sore gums can come with menopause. Red, swollen gums that bleed easily are usually early gum disease, which daily brushing, flossing and professional cleaning can reverse. Untreated, it can damage the bone that holds your teeth.',
		toTry: 'Brush gently twice a day, and clean between your teeth.',
		seeDoctor:
			'See a dentist. If you also bruise easily or have nosebleeds, see a doctor the same day for a blood test.',
		sources: ['nhsSymptoms', 'gumDisease'],
		keywords: 'teeth gingivitis receding dental',
	},
];
