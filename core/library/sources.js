const source = (publisher, title, url) => ({ publisher, title, url });

const NHS = 'https://www.nhs.uk/conditions';
const ACOG = 'https://www.acog.org/womens-health/faqs';
const medline = (title, page) => source('MedlinePlus', title, `https://medlineplus.gov/${page}.html`);

export const SOURCES = {
	nhsSymptoms: source(
		'NHS',
		'Symptoms of menopause and perimenopause',
		`${NHS}/menopause-and-perimenopause/symptoms/`,
	),
	nhsTreatment: source(
		'NHS',
		'Treatment for menopause and perimenopause',
		`${NHS}/menopause-and-perimenopause/treatment/`,
	),
	nhsSelfCare: source('NHS', 'Things you can do', `${NHS}/menopause-and-perimenopause/things-you-can-do/`),
	nhsMenopause: source('NHS', 'Menopause', `${NHS}/menopause/`),
	nhsHrt: source('NHS', 'Hormone replacement therapy', `${NHS}/hormone-replacement-therapy-hrt/`),
	nhsPalpitations: source('NHS', 'Heart palpitations', `${NHS}/heart-palpitations/`),
	nhsUrine: source('NHS', 'Urinary tract infections', `${NHS}/urinary-tract-infections-utis/`),
	nhsLowMood: source(
		'NHS',
		'Low mood, sadness and depression',
		`${NHS}/stress-anxiety-depression/low-mood-and-depression/`,
	),
	nhsApnoea: source('NHS', 'Sleep apnoea', `${NHS}/sleep-apnoea/`),
	nhsTips: source(
		'NHS Dumfries and Galloway',
		'Menopause and HRT tips',
		'https://www.rightdecisions.scot.nhs.uk/dgrefhelp-nhs-dumfries-galloway/womens-health/menopause/menopause-and-hrt-tips/',
	),
	who: source(
		'World Health Organization',
		'Menopause',
		'https://www.who.int/news-room/fact-sheets/detail/menopause',
	),
	acogBleeding: source(
		'ACOG',
		'Perimenopausal Bleeding and Bleeding After Menopause',
		`${ACOG}/perimenopausal-bleeding-and-bleeding-after-menopause`,
	),
	acogHeavy: source('ACOG', 'Abnormal Uterine Bleeding', `${ACOG}/abnormal-uterine-bleeding`),
	nice: source('NICE', 'Menopause (NG23)', 'https://www.nice.org.uk/guidance/ng23/chapter/recommendations'),
	niceUpdate: source('NICE', 'Menopause (NG23), 2024 update', 'https://www.nice.org.uk/guidance/ng23'),
	societyHormones: source(
		'The Menopause Society',
		'Hormone therapy position statement',
		'https://doi.org/10.1097/GME.0000000000002028',
	),
	societyNonHormone: source(
		'The Menopause Society',
		'Nonhormone therapy position statement',
		'https://doi.org/10.1097/GME.0000000000002200',
	),
	sleepTherapy: source(
		'Menopause journal',
		'Cognitive-behavior therapy for sleep disorders at midlife',
		'https://pubmed.ncbi.nlm.nih.gov/34033600/',
	),
	brainFog: source(
		'International Menopause Society',
		'Brain fog in menopause',
		'https://doi.org/10.1080/13697137.2022.2122792',
	),
	betterHealth: source(
		'Better Health Channel',
		'Premature and early menopause',
		'https://betterhealth.vic.gov.au/health/conditionsandtreatments/premature-and-early-menopause',
	),
	mayoWeight: source(
		'Mayo Clinic',
		'Menopause weight gain',
		'https://www.mayoclinic.com/health/menopause-weight-gain/HQ01076',
	),
	mayoVisit: source(
		'Mayo Clinic',
		'Preparing for your appointment',
		'https://www.mayoclinic.org/diseases-conditions/perimenopause/diagnosis-treatment/preparing-for-appointment/ptc-20253818',
	),
	nccih: source(
		'NIH',
		'Menopausal Symptoms and Complementary Health Approaches',
		'https://www.nccih.nih.gov/health/providers/digest/menopausal-symptoms-and-complementary-health-approaches-science',
	),
	liverTox: source('NIH LiverTox', 'Black Cohosh', 'https://www.ncbi.nlm.nih.gov/books/NBK547990/'),
	gpNotebook: source(
		'GPnotebook',
		'Menopausal symptoms following early invasive breast cancer',
		'https://gpnotebook.com/simplepage.cfm?ID=x20090310115429749131',
	),
	fezolinetant: source(
		'Managed Healthcare Executive',
		'Veozah boxed warning (news)',
		'https://www.managedhealthcareexecutive.com/view/fda-adds-boxed-warning-to-veozah-label',
	),
	elinzanetant: source(
		'Pharmacy Times',
		'New Nonhormonal Treatment (news, made with the manufacturer)',
		'https://www.pharmacytimes.com/view/new-nonhormonal-treatment-offers-relief-for-women-experiencing-vasomotor-symptoms-during-menopause',
	),
	harvard: source(
		'Harvard Health',
		'FDA removes black box warnings',
		'https://content.health.harvard.edu/?p=47259',
	),
	acas: source(
		'Menzies Law',
		'Summary of Acas guidance on menopause at work',
		'https://www.menzieslaw.co.uk/new-guidance-1-acas-guidance-menopause-at-work/',
	),
	ovarianInsufficiency: medline('Premature ovarian failure', 'prematureovarianfailure'),
	memory: medline('Memory', 'memory'),
	osteoarthritis: medline('Osteoarthritis', 'osteoarthritis'),
	headache: medline('Headache', 'headache'),
	itching: medline('Itching', 'itching'),
	hairLoss: medline('Hair loss', 'hairloss'),
	incontinence: medline('Urinary incontinence', 'urinaryincontinence'),
	osteoporosis: medline('Osteoporosis', 'osteoporosis'),
	medlineMenopause: medline('Menopause', 'menopause'),
	heartAttack: medline('Heart attack', 'heartattack'),
	lungClot: medline('Pulmonary embolism', 'pulmonaryembolism'),
	stroke: medline('Stroke', 'stroke'),
	ectopic: medline('Ectopic pregnancy', 'ectopicpregnancy'),
	legClot: medline('Deep vein thrombosis', 'deepveinthrombosis'),
	jointInfection: medline('Infectious arthritis', 'infectiousarthritis'),
	breastCancer: medline('Breast cancer', 'breastcancer'),
	ovarianCancer: medline('Ovarian cancer', 'ovariancancer'),
};

/** The sources with these keys, once each. */
export const sourcesNamed = (keys) => [...new Set(keys)].map((key) => SOURCES[key]);
