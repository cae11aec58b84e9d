// The public health services of the UK and Ireland.
export default {
	blackpoolClinic: [
		'Blackpool Teaching Hospitals (NHS)',
		'Postmenopausal bleeding clinic',
		'https://blackpoolteachinghospitals.nhs.uk/patients/patient-leaflets/PL879-1',
	],
	bleedingPathway: [
		'NHS Hertfordshire and West Essex',
		'Management of unscheduled bleeding on HRT',
		'https://www.hweclinicalguidance.nhs.uk/clinical-pathways/management-of-unscheduled-bleeding-on-hormone-replacement-therapy-hrt/',
	],
	breastCysts: [
		'HealthEd, New Zealand',
		'Benign breast conditions: breast cysts',
		'https://healthed.govt.nz/collections/topic-women%CA%BCs-health/products/benign-breast-conditions-breast-cysts',
	],
	bristolLichen: [
		'North Bristol NHS Trust',
		'Lichen sclerosus',
		'https://www.nbt.nhs.uk/our-services/a-z-services/gynaecology/gynaecology-patient-information/lichen-sclerosus',
	],
	bristolSideEffects: [
		'NHS Bristol, North Somerset and South Gloucestershire',
		'Side effects and risks of HRT',
		'https://remedy.bnssg.icb.nhs.uk/adults/menopause/side-effects-and-risks-of-hrt',
	],
	bucksBreastBiopsy: [
		'Buckinghamshire Healthcare (NHS)',
		'Core biopsy of breast or axilla',
		'https://www.buckshealthcare.nhs.uk/pifs/core-biopsy-of-breast-or-axilla',
	],
	cambridgePessaries: [
		'Cambridge University Hospitals',
		'Vaginal pessaries for pelvic organ prolapse',
		'https://www.cuh.nhs.uk/patient-information/vaginal-pessaries-for-pelvic-organ-prolapse-pop/',
	],
	chelseaPolyps: [
		'Chelsea and Westminster Hospital (NHS)',
		'Cervical polyps',
		'https://www.chelwest.nhs.uk/your-visit/patient-leaflets/medicine-services/cervical-polyps',
	],
	chelseaTestosterone: [
		'Chelsea and Westminster Hospital (NHS)',
		'Testosterone replacement',
		'https://chelwest.nhs.uk/services/womens-health-services/gynaecology-services/menopause-and-pms-clinics/testosterone-prescription-form',
	],
	cksFamilial: [
		'NICE Clinical Knowledge Summaries',
		'Breast cancer: managing family history',
		'https://www.evidence.nhs.uk/document?id=1643711&returnUrl=search%3Fps%3D50&q=',
	],
	coilGuidance: [
		'NHS Dumfries and Galloway',
		'Levonorgestrel intrauterine device',
		'https://uat.rightdecisions.scot.nhs.uk/nhs-dumfries-galloway-refhelp/sexual-health/contraception/levonorgestrel-intrauterine-device-lng-iud',
	],
	cornwallAdhd: [
		'NHS Cornwall',
		'Adult ADHD services',
		'https://rms.cornwall.nhs.uk/primary_care_clinical_referral_criteria/psychiatry/adhd',
	],
	cornwallCysts: [
		'NHS Cornwall',
		'Post menopausal simple ovarian cysts',
		'https://rms.kernowccg.nhs.uk/rms/primary_care_clinical_referral_criteria/primary_care_clinical_referral_criteria/gynae/post_menopausal_simple_ovarian_cysts',
	],
	cornwallLining: [
		'NHS Cornwall',
		'Endometrial thickening',
		'https://rms.cornwall.nhs.uk/rms/primary_care_clinical_referral_criteria/primary_care_clinical_referral_criteria/gynae/endometrial_thickening',
	],
	derbyBreastRecall: [
		'University Hospitals of Derby and Burton (NHS)',
		'Recalls and secondary assessment',
		'https://www.uhdb.nhs.uk/recalls-and-secondary-assessments/',
	],
	devonBones: [
		'NHS Devon',
		'Bisphosphonates and other drugs affecting bone',
		'https://southwest.devonformularyguidance.nhs.uk/formulary/chapters/6.-endocrine/6-6-drugs-affecting-bone-metabolism/6-6-2-bisphosphonates-and-other-drugs-affecting-bone-metabolism',
	],
	devonHormones: [
		'NHS Devon',
		'Female sex hormones and their modulators',
		'https://southwest.devonformularyguidance.nhs.uk/formulary/chapters/6.-endocrine/6-4-sex-hormones/6-4-1-female-sex-hormones-and-their-modulators',
	],
	frozenShoulder: [
		'First Community Health and Care (NHS)',
		'Frozen shoulder',
		'https://www.firstcommunityhealthcare.co.uk/shoulder-pain',
	],
	fshTesting: [
		'NHS Scarborough and Ryedale',
		'Menopause investigation and laboratory testing',
		'https://www.scarboroughryedaleccg.nhs.uk/home/referral-information/diagnostics/menopause-investigation-and-laboratory-testing/',
	],
	glasgowCysts: [
		'NHS Greater Glasgow and Clyde',
		'Ovarian cysts in post-menopausal women',
		'https://www.rightdecisions.scot.nhs.uk/ggc-primary-care/womens-health/gynaecology-clinical-guidelines/ovarian-cysts-in-post-menopausal-women-549',
	],
	glasgowLining: [
		'NHS Greater Glasgow and Clyde',
		'Asymptomatic endometrial thickening',
		'https://obsgynhandbook.nhsggc.org.uk/nhsggc-obstetrics-gynaecology-guidelines/guidelines-library/gynaecology/cg-asymptomatic-endometrial-thickening/',
	],
	grampianBv: [
		'Grampian Sexual Health (NHS)',
		'Vaginal health',
		'https://www.grampiansexualhealthservices.com/view/vaginal-health',
	],
	highlandBleeding: [
		'NHS Highland',
		'Unscheduled bleeding on HRT',
		'https://rightdecisions.scot.nhs.uk/tam-treatments-and-medicines-nhs-highland/therapeutic-guidelines/sexual-health/unscheduled-bleeding-on-hrt-guidelines',
	],
	highlandContraception: [
		'Highland Sexual Health (NHS)',
		'Menopause and contraception',
		'https://highlandsexualhealth.co.uk/menopause/contraception',
	],
	highlandFormulary: [
		'NHS Highland',
		'Formulary: hormone replacement therapy',
		'https://rightdecisions.scot.nhs.uk/tam-treatments-and-medicines-nhs-highland/formularies/highland-formulary/obstetrics-and-gynaecology/hormone-replacement-therapy-hrt',
	],
	hseContinuous: [
		'HSE',
		'How and when to take continuous combined HRT',
		'https://www2.hse.ie/medicines/continuous-combined-hrt/how-and-when-to-take',
	],
	leedsHysterectomy: [
		'Leeds Teaching Hospitals (NHS)',
		'Having a hysterectomy',
		'https://www.leedsth.nhs.uk/patients/resources/having-a-hysterectomy/',
	],
	leicesterAdhd: [
		'Leicestershire Partnership NHS Trust',
		'Adult ADHD',
		'https://leicspart.nhs.uk/service/adult-attention-deficit-hyperactivity-disorder-adhd',
	],
	newcastleBreastClinic: [
		'Newcastle Hospitals (NHS)',
		'Breast assessment clinic',
		'https://newcastle-hospitals.nhs.uk/services/breast-screening/breast-assessment-clinic',
	],
	nhsAdenomyosis: [
		'NHS 111 Wales',
		'Adenomyosis',
		'https://111.wales.nhs.uk/Encyclopaedia/a/article/adenomyosis',
	],
	nhsApnoea: ['NHS', 'Sleep apnoea', 'https://www.nhs.uk/conditions/sleep-apnoea/'],
	nhsContinuous: [
		'NHS',
		'About continuous combined HRT',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/continuous-combined-hormone-replacement-therapy-hrt-tablets-capsules-and-patches/about-continuous-combined-hrt',
	],
	nhsEstrogen: [
		'NHS',
		'Who can take oestrogen tablets, patches, gel and spray',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/oestrogen-tablets-patches-gel-and-spray/who-can-and-cannot-take-or-use-oestrogen-tablets-patches-gel-and-spray',
	],
	nhsFibroids: ['nidirect', 'Fibroids', 'https://nidirect.gov.uk/conditions/fibroids'],
	nhsFibroidTreatment: [
		'NHS',
		'Treatment options for fibroids',
		'https://www.nhs.uk/Conditions/Fibroids/Pages/Treatmentoptions.aspx',
	],
	nhsHeavyPeriods: [
		'NHS',
		'Treatment options for heavy periods',
		'https://www.nhs.uk/conditions/periods-heavy/pages/treatmentoptions.aspx',
	],
	nhsHrt: [
		'NHS',
		'Hormone replacement therapy',
		'https://www.nhs.uk/conditions/hormone-replacement-therapy-hrt/',
	],
	nhsHrtCertificate: [
		'NHS Business Services Authority',
		'HRT prescription prepayment certificate',
		'https://www.nhsbsa.nhs.uk/help-nhs-prescription-costs/nhs-hormone-replacement-therapy-prescription-prepayment-certificate-hrt-ppc',
	],
	nhsHysterectomyChoices: [
		'NHS',
		'Hysterectomy: considerations',
		'https://nhs.uk/conditions/hysterectomy/considerations',
	],
	nhsHysterectomyRecovery: [
		'NHS',
		'Hysterectomy: recovery',
		'https://www.nhs.uk/conditions/hysterectomy/recovery/',
	],
	nhsLowMood: [
		'NHS',
		'Low mood, sadness and depression',
		'https://www.nhs.uk/conditions/stress-anxiety-depression/low-mood-and-depression/',
	],
	nhsMenopause: ['NHS', 'Menopause', 'https://www.nhs.uk/conditions/menopause/'],
	nhsPalpitations: ['NHS', 'Heart palpitations', 'https://www.nhs.uk/conditions/heart-palpitations/'],
	nhsScreeningResults: [
		'GP at Hand (NHS)',
		'Cervical screening: what your results mean',
		'https://gpathand.nhs.uk/cervical-cancer-screening',
	],
	nhsSelfCare: [
		'NHS',
		'Things you can do',
		'https://www.nhs.uk/conditions/menopause-and-perimenopause/things-you-can-do/',
	],
	nhsSequential: [
		'NHS',
		'About sequential combined HRT',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/sequential-combined-hormone-replacement-therapy-hrt-tablets-and-patches/about-sequential-combined-hormone-replacement-therapy-hrt',
	],
	nhsSequentialUse: [
		'NHS',
		'How and when to take sequential combined HRT',
		'https://www.nhs.uk/medicines/hormone-replacement-therapy-hrt/sequential-combined-hormone-replacement-therapy-hrt-tablets-and-patches/how-and-when-to-take-or-use-sequential-combined-hormone-replacement-therapy-hrt/',
	],
	nhsSmearResults: [
		'NHS',
		'Cervical screening: results',
		'https://www.nhs.uk/conditions/cervical-screening/results/',
	],
	nhsSymptoms: [
		'NHS',
		'Symptoms of menopause and perimenopause',
		'https://www.nhs.uk/conditions/menopause-and-perimenopause/symptoms/',
	],
	nhsTibolone: [
		'NHS',
		'Common questions about tibolone',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/tibolone/common-questions-about-tibolone',
	],
	nhsTips: [
		'NHS Dumfries and Galloway',
		'Menopause and HRT tips',
		'https://www.rightdecisions.scot.nhs.uk/dgrefhelp-nhs-dumfries-galloway/womens-health/menopause/menopause-and-hrt-tips/',
	],
	nhsTreatment: [
		'NHS',
		'Treatment for menopause and perimenopause',
		'https://www.nhs.uk/conditions/menopause-and-perimenopause/treatment/',
	],
	nhsUrine: [
		'NHS',
		'Urinary tract infections',
		'https://www.nhs.uk/conditions/urinary-tract-infections-utis/',
	],
	nhsUtrogestan: [
		'NHS',
		'About Utrogestan',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/utrogestan-micronised-progesterone/about-utrogestan',
	],
	nhsVaginalEstrogen: [
		'NHS',
		'Common questions about vaginal oestrogen',
		'https://nhs.uk/medicines/hormone-replacement-therapy-hrt/vaginal-oestrogen/common-questions-about-vaginal-oestrogen',
	],
	nice: ['NICE', 'Menopause (NG23)', 'https://www.nice.org.uk/guidance/ng23/chapter/recommendations'],
	niceFamilial: [
		'NICE',
		'Familial breast cancer (CG164)',
		'https://www.nice.org.uk/guidance/cg164/chapter/Recommendations',
	],
	niceFibroadenoma: [
		'NICE',
		'Guidance on breast fibroadenoma (HTG80)',
		'https://www.nice.org.uk/guidance/htg80/chapter/2-The-procedure',
	],
	niceUpdate: ['NICE', 'Menopause (NG23), 2024 update', 'https://www.nice.org.uk/guidance/ng23'],
	nidirectVulvodynia: ['nidirect', 'Vulvodynia', 'https://nidirect.gov.uk/node/12112'],
	northTeesPolyps: [
		'North Tees and Hartlepool (NHS)',
		'Having a cervical polyp removed',
		'https://www.nth.nhs.uk/?p=28780',
	],
	northTeesProstap: [
		'North Tees and Hartlepool (NHS)',
		'Prostap injections',
		'https://nth.nhs.uk/resources/prostap-injections',
	],
	plymouthBleeding: [
		'University Hospitals Plymouth NHS Trust',
		'Vaginal bleeding',
		'https://www.plymouthhospitals.nhs.uk/vaginal-bleeding',
	],
	practiceInjections: [
		'Lancaster Medical Practice (NHS)',
		'Menopause, HRT and weight-loss injections',
		'https://www.lancastermedicalpractice.co.uk/health-information/menopause-hrt',
	],
	practiceTestosterone: [
		'Pathfields Medical Group (NHS)',
		'Testosterone patient information',
		'https://pathfields.nhs.uk/patient-care-support/self-help/menopause-information-pack/testosterone-patient-information',
	],
	practiceThrush: [
		'Belmont Hill Surgery (NHS)',
		'Vaginal thrush',
		'https://www.belmonthillsurgery.co.uk/vaginal-thrush',
	],
	reviewForm: [
		'Fordbridge Medical Centre (NHS)',
		'HRT review',
		'https://fordbridgemedicalcentre.nhs.uk/navigator/hrt-review/',
	],
	rotherhamGnrh: [
		'Rotherham NHS Foundation Trust',
		'GnRH analogue injections for pelvic pain and fibroids',
		'https://www.therotherhamft.nhs.uk/node/408/printable/print',
	],
	royalFreeBreastBiopsy: [
		'Royal Free London (NHS)',
		'Skin care after having a core biopsy of the breast',
		'https://www.royalfree.nhs.uk/patients-and-visitors/patient-information-leaflets/skin-care-after-having-core-biopsy-breast',
	],
	scottishDuavive: [
		'Scottish Medicines Consortium',
		'Duavive',
		'https://scottishmedicines.org.uk/medicines-advice/oestrogens-conjugated-bazedoxifene-acetate-duavive-nonsubmission-122017',
	],
	southTeesLichen: [
		'South Tees Hospitals (NHS)',
		'Lichen sclerosus',
		'https://www.southtees.nhs.uk/resources/lichen-sclerosus/',
	],
	suffolkHair: [
		'NHS Ipswich and East Suffolk',
		'Formulary: hirsutism',
		'https://ipswichandeastsuffolkformulary.nhs.uk/Mobile/chaptersSubDetails.asp?FormularySectionID=13&SubSectionRef=13.09&SubSectionID=E100',
	],
	uclhGnrh: [
		'University College London Hospitals (NHS)',
		'GnRH analogue injections',
		'https://www.uclh.nhs.uk/patients-and-visitors/patient-information-pages/gonadotropin-releasing-hormone-analogue-gnrh-injections',
	],
	walesBenefits: [
		'Health Education and Improvement Wales',
		'Benefits of HRT',
		'https://gpcpd.heiw.wales/clinical/hrt/benefits-of-hrt/',
	],
	walesCellTreatment: [
		'Public Health Wales',
		'Colposcopy and treatment',
		'https://phw.nhs.wales/services-and-teams/cervical-screening-wales/colposcopy-and-treatment/treatment/',
	],
	wirralEmergencyContraception: [
		'Sexual Health Wirral (NHS)',
		'Emergency contraceptive',
		'https://www.sexualhealthwirral.nhs.uk/contraception/emergency-contraceptive/',
	],
};
