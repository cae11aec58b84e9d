// Medical societies, hospitals, charities, journals and product information.
export default {
	acas: [
		'Menzies Law',
		'Summary of Acas guidance on menopause at work',
		'https://www.menzieslaw.co.uk/new-guidance-1-acas-guidance-menopause-at-work/',
	],
	acogAfterCancer: [
		'Guideline Central',
		'Summary of ACOG’s advice on urogenital symptoms after breast cancer',
		'https://www.guidelinecentral.com/guideline/1358607/',
	],
	acogBleeding: [
		'ACOG',
		'Perimenopausal Bleeding and Bleeding After Menopause',
		'https://www.acog.org/womens-health/faqs/perimenopausal-bleeding-and-bleeding-after-menopause',
	],
	acogHeavy: [
		'ACOG',
		'Abnormal Uterine Bleeding',
		'https://www.acog.org/womens-health/faqs/abnormal-uterine-bleeding',
	],
	acogLining: [
		'ACOG',
		'Ultrasound of the womb lining in bleeding after menopause (Committee Opinion 734)',
		'https://pubmed.ncbi.nlm.nih.gov/29683909/',
	],
	acogThinLining: [
		'ACOG',
		'Ultrasound in bleeding after menopause (Committee Opinion 440)',
		'https://www.acog.org/Resources%20And%20Publications/Committee%20Opinions/Committee%20on%20Gynecologic%20Practice/The%20Role%20of%20Transvaginal%20Ultrasonography%20in%20the%20Evaluation%20of%20Postmenopausal%20Bleeding.aspx',
	],
	acupunctureTrial: [
		'PubMed Central',
		'A trial of acupuncture for joint pain from aromatase inhibitors',
		'https://pmc.ncbi.nlm.nih.gov/articles/PMC9652759',
	],
	adultAcne: [
		'Medicine Today',
		'Postadolescent acne in women',
		'https://medicinetoday.com.au/mt/2024/april/feature-article/postadolescent-acne-women-what-cause-and-how-can-it-be-managed',
	],
	amsNonHormonal: [
		'Australasian Menopause Society',
		'Nonhormonal treatments for menopausal symptoms',
		'https://www.menopause.org.au/hp/information-sheets/nonhormonal-treatments-for-menopausal-symptoms',
	],
	amsProducts: [
		'Australasian Menopause Society',
		'Guide to MHT and HRT products',
		'https://www.menopause.org.au/hp/information-sheets/ams-guide-to-mht-hrt-doses',
	],
	aromataseJoints: [
		'Common Issues in Breast Cancer Survivors',
		'Arthralgias',
		'https://link.springer.com/10.1007/978-3-030-75377-1_6',
	],
	aromataseReview: [
		'Journal of General Internal Medicine',
		'The expanding use of third-generation aromatase inhibitors',
		'https://pmc.ncbi.nlm.nih.gov/articles/PMC2763159',
	],
	atrophicLining: [
		'MyPathologyReport',
		'Atrophic endometrium',
		'https://www.mypathologyreport.ca/diagnosis-library-alphabetical/atrophic-endometrium',
	],
	australianDenosumab: [
		'Australian Rheumatology Association',
		'Denosumab',
		'https://rheumatology.org.au/For-Patients/Adult-Medication-Information/C-G/Denosumab',
	],
	beaumontBreastCysts: ['Beaumont Hospital', 'Breast cysts', 'https://docslib.org/doc/36263/breast-cysts'],
	betterHealth: [
		'Better Health Channel',
		'Premature and early menopause',
		'https://betterhealth.vic.gov.au/health/conditionsandtreatments/premature-and-early-menopause',
	],
	bmjRemedies: [
		'BMJ Evidence-Based Medicine',
		'Complementary and alternative treatments for menopausal symptoms',
		'https://ebm.bmj.com/highwire/markup/140242/expansion',
	],
	boneNumbers: [
		'Penn State Extension',
		'Bone mass measurements: what the numbers mean',
		'https://extension.psu.edu/bone-mass-measurements-what-the-numbers-mean',
	],
	brainFog: [
		'International Menopause Society',
		'Brain fog in menopause',
		'https://doi.org/10.1080/13697137.2022.2122792',
	],
	cancerAustralia: [
		'Cancer Australia',
		'Less common side effects of hormonal therapies',
		'https://www.canceraustralia.gov.au/ko/node/1690',
	],
	cancerBones: [
		'Gland Surgery',
		'Osteoporosis and musculoskeletal complications related to therapy of breast cancer',
		'https://gs.amegroups.org/article/view/20675/html',
	],
	cancerCouncil: [
		'Cancer Council NSW',
		'Hormone therapy for breast cancer',
		'https://www.cancercouncil.com.au/breast-cancer/cancer-treatment/hormone-therapy/',
	],
	cervicalCysts: [
		'Providence',
		'Cervical cysts',
		'https://oregon.providence.org/health-library/c/cervical-cysts/',
	],
	colposcopySociety: [
		'British Society for Colposcopy and Cervical Pathology',
		'About your abnormal screening test',
		'https://bsccp.org.uk/women/about-your-abnormal-screening-test',
	],
	denseBreastInfo: [
		'DenseBreast-info',
		'Patient questions and answers',
		'https://densebreast-info.org/patient-faqs',
	],
	depoEstradiol: ['GoodRx', 'Depo-Estradiol', 'https://www.goodrx.com/depo-estradiol/what-is'],
	disorderedProliferative: [
		'MyPathologyReport',
		'Disordered proliferative endometrium',
		'https://www.mypathologyreport.ca/?p=2881',
	],
	elinzanetant: [
		'Pharmacy Times',
		'New Nonhormonal Treatment (news, made with the manufacturer)',
		'https://www.pharmacytimes.com/view/new-nonhormonal-treatment-offers-relief-for-women-experiencing-vasomotor-symptoms-during-menopause',
	],
	elinzanetantMonograph: [
		'AHFS Drug Information',
		'Elinzanetant',
		'https://download.skyscape.com/download/ota/lonestar/362BCE4D-8092-40DD-91EF-8EE1032B1B68/ahfsdi.ed25/content/HTML/p/tl18.htm',
	],
	evorel: ['Evorel (manufacturer)', 'How to use Evorel', 'https://www.evorel.ie/patient-how-to-use-evorel/'],
	fezolinetant: [
		'Managed Healthcare Executive',
		'Veozah boxed warning (news)',
		'https://www.managedhealthcareexecutive.com/view/fda-adds-boxed-warning-to-veozah-label',
	],
	goserelin: ['ASHP, at Drugs.com', 'Goserelin', 'https://www.drugs.com/monograph/goserelin.html'],
	gpNotebook: [
		'GPnotebook',
		'Menopausal symptoms following early invasive breast cancer',
		'https://gpnotebook.com/simplepage.cfm?ID=x20090310115429749131',
	],
	gsmOverview: [
		'Elsevier',
		'Genitourinary syndrome of menopause: clinical overview',
		'https://elsevier.health/en-US/preview/reproductive-health/genitourinary-syndrome-of-menopause-clinical-overview',
	],
	harvard: [
		'Harvard Health',
		'FDA removes black box warnings',
		'https://content.health.harvard.edu/?p=47259',
	],
	hrtAndSurgery: [
		'UK Clinical Pharmacy Association',
		'Handbook of Perioperative Medicines: hormone replacement therapy',
		'https://www.ukcpa-periophandbook.co.uk/medicine-monographs/hormone-replacement-therapy-hrt',
	],
	hyperplasiaReview: [
		'Obstetrics & Gynecology',
		'Endometrial hyperplasia',
		'https://journals.lww.com/greenjournal/Fulltext/2022/12000/Endometrial_Hyperplasia.23.aspx',
	],
	ibisTamoxifen: [
		'IBIS trials',
		'Tamoxifen',
		'https://www.ibis-trials.org/thetrials/trialtreatments/tamoxifen',
	],
	josTrust: [
		'Jo’s Cervical Cancer Trust',
		'Smear tests after menopause',
		'https://www.jostrust.org.uk/about-us/news-and-blog/smear-tests-after-menopause',
	],
	laheyBiopsy: [
		'Lahey Hospital',
		'Endometrial biopsy',
		'https://www.lahey.org/health-library/endometrial-biopsy-630041/',
	],
	liverTox: ['NIH LiverTox', 'Black Cohosh', 'https://www.ncbi.nlm.nih.gov/books/NBK547990/'],
	liverToxAshwagandha: ['NIH LiverTox', 'Ashwagandha', 'https://www.ncbi.nlm.nih.gov/books/NBK548536/'],
	macmillanBoneScan: [
		'Macmillan Cancer Support',
		'Bone density scan',
		'https://www.macmillan.org.uk/cancer-information-and-support/diagnostic-tests/bone-density-scan',
	],
	macmillanBoneTests: [
		'Macmillan Cancer Support',
		'Tests to check your bone health',
		'https://www.macmillan.org.uk/information-and-support/breast-cancer-secondary/coping/side-effects-and-symptoms/bone-health/tests-to-check-bones.html',
	],
	macmillanCellTreatment: [
		'Macmillan Cancer Support',
		'Treating abnormal cells after cervical screening',
		'https://www.macmillan.org.uk/cancer-information-and-support/treatments-and-drugs/abnormal-cervical-cells',
	],
	macmillanFulvestrant: [
		'Macmillan Cancer Support',
		'Fulvestrant',
		'https://www.macmillan.org.uk/cancer-information-and-support/treatments-and-drugs/fulvestrant',
	],
	macmillanHysterectomy: [
		'Macmillan Cancer Support',
		'Recovering after a hysterectomy',
		'https://www.macmillan.org.uk/information-and-support/treating/surgery/hysterectomy/recovering-after-a-hysterectomy.html',
	],
	macmillanTamoxifen: [
		'Macmillan Cancer Support',
		'Tamoxifen',
		'https://macmillan.org.uk/information-and-support/treating/hormonal-therapies/individual-hormonal-therapies/tamoxifen.html',
	],
	mayoCa125: ['Mayo Clinic', 'CA 125 test', 'https://www.mayoclinic.com/health/ca-125-test/MY00590'],
	mayoPolyps: [
		'Mayo Clinic',
		'Uterine polyps',
		'https://www.mayoclinic.org/diseases-conditions/uterine-polyps/symptoms-causes/syc-20378709?p=1',
	],
	mayoVisit: [
		'Mayo Clinic',
		'Preparing for your appointment',
		'https://www.mayoclinic.org/diseases-conditions/perimenopause/diagnosis-treatment/preparing-for-appointment/ptc-20253818',
	],
	mayoWeight: [
		'Mayo Clinic',
		'Menopause weight gain',
		'https://www.mayoclinic.com/health/menopause-weight-gain/HQ01076',
	],
	menstrualMigraine: [
		'Headache and Pain Research',
		'Menstrual migraine',
		'https://e-hpr.org/journal/view.php?number=900',
	],
	merckCreatine: [
		'Merck Manual',
		'Creatine',
		'https://merckmanuals.com/en-ca/home/special-subjects/dietary-supplements-and-vitamins/creatine',
	],
	monash: [
		'Monash University',
		'Managing the menopause and hormone therapy',
		'https://www.monash.edu/medicine/sphpm/depts-centres-units/womenshealth/info-4-health-practitioners/managing-the-menopause-and-hormone-therapy',
	],
	mprProducts: [
		'MPR',
		'Hormone replacement therapies',
		'https://www.empr.com/hormone-replacement-therapies/article/123738/',
	],
	mq6: ['MQ6', 'Genitourinary syndrome of menopause', 'https://mq6.ca/gsm/'],
	myMedicinesLevothyroxine: [
		'My Medicines, New Zealand',
		'Levothyroxine',
		'https://mymedicines.nz/Home/Sheet/IvlB80p64qQ%3D?lp=true',
	],
	nabothianCyst: [
		'UF Health Jacksonville',
		'Nabothian cyst',
		'https://ufhealthjax.org/encyclopedia/content.aspx?contentID=001514&projectTypeID=1',
	],
	nccih: [
		'NIH',
		'Menopausal Symptoms and Complementary Health Approaches',
		'https://www.nccih.nih.gov/health/providers/digest/menopausal-symptoms-and-complementary-health-approaches-science',
	],
	nccihAshwagandha: ['NIH', 'Ashwagandha', 'https://nccih.nih.gov/health/ashwagandha'],
	nciBreast: [
		'National Cancer Institute',
		'Breast cancer treatment',
		'https://www.cancer.gov/types/breast/patient/breast-treatment-pdq',
	],
	nciBreastPrevention: [
		'National Cancer Institute',
		'Breast cancer prevention',
		'https://www.cancer.gov/types/breast/patient/breast-prevention-pdq',
	],
	nciWomb: [
		'National Cancer Institute',
		'Endometrial cancer treatment',
		'https://www.cancer.gov/types/uterine/patient/endometrial-treatment-pdq',
	],
	nhlbiPlatelets: ['NIH', 'Thrombocytopenia', 'https://www.nhlbi.nih.gov/health/health-topics/topics/thcp'],
	notebookContraception: [
		'Primary Care Notebook',
		'Progestogen-only implant in the perimenopause',
		'https://primarycarenotebook.com/pages/gynaecology/progestogen-only-implant-in-the-perimenopause',
	],
	notebookOophorectomy: [
		'Primary Care Notebook',
		'Risk-reducing oophorectomy',
		'https://primarycarenotebook.com/en-IE/pages/oncology/oophorectomy-if-no-personal-history-of-breast-cancer',
	],
	npsDuavive: [
		'NPS MedicineWise',
		'Duavive',
		'https://www.nps.org.au/medical-info/medicine-finder/duavive-modified-release-tablets',
	],
	odsCreatine: [
		'NIH Office of Dietary Supplements, as reprinted by a retailer',
		'Creatine',
		'https://activelifeenergy.com/blogs/list-of-dietary-supplements-for-exercise-and-athletic-performance/creatine',
	],
	oestrogel: [
		'Oestrogel (manufacturer)',
		'How to use Oestrogel',
		'https://www.oestrogel.co.uk/how-to-use-oestrogel/',
	],
	patientCombined: [
		'Patient.info',
		'Combined oestrogen and progestogen for HRT',
		'https://patient.info/medicine/combined-oestrogen-and-progestogen-for-hrt-combination-tablets-patches-and-capsules',
	],
	patientFulvestrant: [
		'Patient.info',
		'Fulvestrant for breast cancer',
		'https://patient.info/medicine/fulvestrant-for-breast-cancer-faslodex',
	],
	peaceHealthAblation: [
		'PeaceHealth',
		'Endometrial ablation',
		'https://peacehealth.org/medical-topics/id/abp6833',
	],
	pmsCriteria: [
		'MedicalCriteria',
		'Premenstrual syndrome',
		'https://medicalcriteria.com/web/premenstrual-syndrome/',
	],
	proliferative: [
		'MyPathologyReport',
		'Proliferative endometrium',
		'https://www.mypathologyreport.ca/proliferative-endometrium/',
	],
	rcogHysteroscopy: [
		'RCOG',
		'Outpatient hysteroscopy',
		'https://rcog.org.uk/en/patients/patient-leaflets/outpatient-hysteroscopy',
	],
	rcogPainRelief: [
		'RCOG',
		'Pain relief and informed decision making for outpatient hysteroscopy',
		'https://www.rcog.org.uk/guidance/browse-all-guidance/good-practice-papers/pain-relief-and-informed-decision-making-for-outpatient-hysteroscopy-good-practice-paper-no-16/',
	],
	rosDenosumab: [
		'Royal Osteoporosis Society',
		'Denosumab',
		'https://theros.org.uk/information-and-support/osteoporosis/treatment/denosumab',
	],
	sleepTherapy: [
		'Menopause journal',
		'Cognitive-behavior therapy for sleep disorders at midlife',
		'https://pubmed.ncbi.nlm.nih.gov/34033600/',
	],
	societyGsm: [
		'The Menopause Society',
		'Genitourinary syndrome of menopause position statement',
		'https://www.medscape.com/viewarticle/937694',
	],
	societyHormones: [
		'The Menopause Society',
		'Hormone therapy position statement',
		'https://doi.org/10.1097/GME.0000000000002028',
	],
	societyNonHormone: [
		'The Menopause Society',
		'Nonhormone therapy position statement',
		'https://doi.org/10.1097/GME.0000000000002200',
	],
	statPearlsHyperplasia: [
		'StatPearls',
		'Endometrial hyperplasia',
		'https://www.statpearls.com/articlelibrary/viewarticle/21104',
	],
	stimulusControl: [
		'American Journal of Psychiatry',
		'Treating insomnia',
		'https://psychiatryonline.org/doi/full/10.1176/appi.ajp.2013.12050708',
	],
	straw: ['STRAW+10', 'Stages of reproductive aging', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3340903/'],
	synthroidLabel: [
		'DailyMed',
		'Synthroid prescribing information',
		'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=1e11ad30-1041-4520-10b0-8f9d30d30fcc',
	],
	targetOvarian: [
		'Target Ovarian Cancer',
		'Diagnosing ovarian cancer',
		'https://www.targetovariancancer.org.uk/health-professionals/gps/diagnosing-ovarian-cancer',
	],
	thyroidFoundation: [
		'British Thyroid Foundation',
		'Comment on a menopause story: thyroxine and HRT',
		'https://www.btf-thyroid.org/menopause-stories-jacqui',
	],
	ucsfMammogram: [
		'UCSF Hospitalist Handbook',
		'Approach to the abnormal mammogram',
		'https://hospitalhandbook.ucsf.edu/02-approach-abnormal-mammogram/02-approach-abnormal-mammogram',
	],
	utrogestan: [
		'Utrogestan (manufacturer)',
		'How to use Utrogestan',
		'https://www.utrogestan.co.uk/how-to-use-utrogestan-100mg-2/',
	],
	veozahLabel: ['PrescriberPoint', 'Veozah', 'https://prescriberpoint.com/therapies/veozah-cae9f79'],
	veozaNotice: [
		'Italian Medicines Agency',
		'Safety notice on Veoza',
		'https://www.aifa.gov.it/en/-/nota-informativa-importante-su-veoza-fezolinetant-',
	],
	westAustraliaBv: [
		'WA Health',
		'Bacterial vaginosis',
		'https://www.getthefacts.health.wa.gov.au/sexually-transmissible-infections/bacterial-vaginosis',
	],
	who: [
		'World Health Organization',
		'Menopause',
		'https://www.who.int/news-room/fact-sheets/detail/menopause',
	],
};
