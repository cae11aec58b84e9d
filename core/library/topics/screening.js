export default [
	{
		id: 'smears',
		question: 'Do I still need smear tests after menopause?',
		answer:
			'Cervical screening still matters after menopause. A smear, or Pap test, takes cells from the cervix to look for the virus HPV, or for changes that could become cancer. Those changes take years and cause no symptoms at first, so screening lets them be treated in time.',
		toTry: 'Check when yours is due. The gaps, and the age at which it ends, differ by country.',
		seeDoctor: 'See a doctor about unusual bleeding or discharge. Do not wait for your next smear.',
		sources: ['cervicalScreening', 'cervicalCancer'],
	},
	{
		id: 'painful-smear',
		question: 'How can I make a smear test less painful?',
		answer:
			'Smears can hurt more after menopause, because the vagina is drier and less stretchy. A smaller speculum and a water-based lubricant can make it easier, and you can ask for both.',
		toTry:
			'Book a longer visit, and ask whether a course of vaginal estrogen first, or taking your own sample, is possible. You can stop at any time.',
		seeDoctor: 'See a doctor or nurse beforehand if pain has been putting you off.',
		sources: ['josTrust'],
		keywords: 'Pap pelvic exam cervical screening',
	},
	{
		id: 'hpv-result',
		question: 'What does an HPV-positive result mean?',
		answer:
			'HPV is a very common virus, and the body usually clears it. A positive result with normal cells means that precancerous changes are unlikely. The test is usually repeated in about a year. If the virus stays, or cells have changed, you are offered a closer look, called a colposcopy.',
		toTry: 'Put the repeat test in your calendar. Stopping smoking helps the cervix fight the virus.',
		seeDoctor: 'See a doctor sooner for bleeding after sex, between periods or after menopause.',
		sources: ['colposcopySociety', 'nhsScreeningResults'],
		keywords: 'papillomavirus smear Pap',
	},
	{
		id: 'abnormal-smear',
		question: 'What happens after an abnormal smear?',
		answer:
			'An abnormal smear rarely means cancer. It usually shows changes in the cells of the cervix, called CIN. The next step is a colposcopy, which feels much like a smear and uses a microscope for a closer look. Mild changes often settle by themselves, and others can be treated before they become cancer.',
		toTry: 'Ask which grade was found, and what happens next.',
		seeDoctor: 'See a doctor or nurse to talk it through, and keep the colposcopy appointment.',
		sources: ['colposcopySociety', 'nhsScreeningResults'],
		keywords: 'Pap ASCUS LSIL HSIL dyskaryosis dysplasia LLETZ LEEP',
	},
	{
		id: 'unclear-smear',
		question: 'Why does my smear have to be repeated?',
		answer:
			'An inadequate smear is one that the laboratory could not read. There may have been too few cells, they may have been hard to see, or there may have been an infection. It is not an abnormal result. It is usually repeated after about three months.',
		toTry: 'If you are dry or sore, ask whether treating that first would help.',
		seeDoctor: 'See a doctor without waiting for the repeat if you have unusual bleeding.',
		sources: ['nhsSmearResults'],
		keywords: 'Pap unsatisfactory insufficient atrophic',
	},
	{
		id: 'smear-after-hysterectomy',
		question: 'Do I need smears after a hysterectomy?',
		answer:
			'Whether you need cervical screening after a hysterectomy depends on your cervix. If it was left in place, screening carries on. If it was removed, routine smears are no longer needed.',
		toTry:
			'Check what was removed. If you ever had abnormal cells or cancer, ask whether you need follow-up tests.',
		seeDoctor: 'See a doctor about any bleeding or unusual discharge.',
		sources: ['nhsHysterectomyChoices'],
		keywords: 'Pap vault',
	},
	{
		id: 'mammogram',
		question: 'What should I know about mammograms?',
		answer:
			'A mammogram is an X-ray that can find breast cancer before it causes symptoms. Each breast is pressed between two plates, which can be uncomfortable. Screening lowers deaths from breast cancer. It can also miss a cancer, or call you back for something that proves harmless.',
		toTry: 'Check when yours is due, since ages differ by country. Mention any HRT or implants.',
		seeDoctor: 'See a doctor about any breast change, even after a normal mammogram.',
		sources: ['mammography'],
		keywords: 'breast screening',
	},
	{
		id: 'breast-changes',
		question: 'Which breast changes need checking?',
		answer:
			'A breast lump, a change in size or shape, dimpled skin or discharge from a nipple all need checking. Most breast changes are not cancer. Cysts and lumpiness before a period are common. But harmless and serious causes can feel alike, so only an examination and tests can tell.',
		toTry: 'Get to know how your breasts and armpits usually look and feel.',
		seeDoctor: 'See a doctor soon about any of these. Do not wait for screening.',
		sources: ['breastDiseases', 'breastCancer', 'nciBreast'],
		keywords: 'boob cyst fibrocystic self-exam',
	},
	{
		id: 'breast-cancer-risk',
		question: 'What affects my risk of breast cancer?',
		answer:
			'The risk of breast cancer rises with age. Genes such as BRCA, dense breasts, early first periods and a menopause after 55 add to it. So do alcohol, extra weight and HRT. Exercise lowers it.',
		toTry: 'Choose one thing that you can change, such as drinking less, and keep up screening.',
		seeDoctor: 'See a doctor to talk through your own risk, and soon about any breast change.',
		sources: ['breastCancer', 'nciBreastPrevention'],
		keywords: 'prevent',
	},
	{
		id: 'family-breast-cancer',
		question: 'What if breast cancer runs in my family?',
		answer:
			'Breast cancer in the family matters more when several relatives had it, or had it young. Both sides count, and so do ovarian cancer and breast cancer in a man. One relative diagnosed over 40 does not usually call for a specialist. A high family risk needs weighing before HRT.',
		toTry: 'Write down who had which cancer, and at what age.',
		seeDoctor: 'See a doctor to have your risk assessed, and to ask about gene tests or earlier screening.',
		sources: ['niceFamilial', 'cksFamilial', 'nhsEstrogen'],
		keywords: 'mother sister history hereditary genetic',
	},
	{
		id: 'bowel-screening',
		question: 'Why does bowel screening matter now?',
		answer:
			'The risk of bowel cancer rises after 50, and it may cause no symptoms at first. Screening uses a test for hidden blood in your stool, or a camera test called a colonoscopy. Found early, it can usually be cured.',
		toTry: 'Do the home kit when it comes. The starting age differs by country, and can be under 50.',
		seeDoctor:
			'See a doctor soon for blood in your stool, a lasting change in bowel habit or weight loss, whatever your last result.',
		sources: ['bowelCancer'],
		keywords: 'colon colorectal FIT poo',
	},
	{
		id: 'cervical-cell-treatment',
		question: 'How are abnormal cervical cells (CIN) treated?',
		answer:
			'Mild cell changes on the cervix (CIN 1) usually clear by themselves, so they are followed up. CIN 2 and 3 are usually treated, to stop them turning into cancer. The usual way is LLETZ, also called LEEP: in a colposcopy clinic, the cervix is numbed and a thin wire loop removes the area. Light bleeding or discharge can last about four weeks.',
		toTry: 'Ask how long to avoid sex, tampons and swimming, and when your next smear is due.',
		seeDoctor: 'See a doctor the same day for heavy bleeding, fever or worsening pain afterwards.',
		sources: ['walesCellTreatment', 'macmillanCellTreatment'],
		keywords: 'loop excision cone dysplasia precancerous',
	},
	{
		id: 'breast-cysts',
		question: 'What are breast cysts?',
		answer:
			'A simple breast cyst is a sac of fluid, and is not cancer. Cysts are very common in the years before menopause, and can swell or feel tender before a period. They usually fade after menopause, though they are more likely to carry on with HRT. Many go by themselves, and a large, sore one can be drained with a needle.',
		toTry: 'Get to know how your breasts usually feel, and keep going to screening.',
		seeDoctor:
			'See a doctor about every new lump, even if earlier ones were cysts. It takes an examination, and often a scan, to tell.',
		sources: ['breastCysts', 'beaumontBreastCysts'],
		keywords: 'fibrocystic aspiration',
	},
	{
		id: 'mammogram-recall',
		question: 'What if I am called back after a mammogram?',
		answer:
			'Most women called back after a mammogram turn out to have nothing of concern. The pictures may have been unclear, or an area needs a closer look. You may have more X-rays, an examination, an ultrasound and sometimes a needle biopsy. On a report that uses BI-RADS, 0 means that more imaging is needed, and 4 or 5 that a biopsy is advised.',
		toTry: 'Allow a few hours, take someone with you, and ask when you will have the result.',
		seeDoctor:
			'See the breast clinic as invited, even if you feel well, and call them if you have questions while you wait.',
		sources: ['newcastleBreastClinic', 'derbyBreastRecall', 'ucsfMammogram'],
		keywords: 'BIRADS recall callback abnormal assessment',
	},
	{
		id: 'breast-biopsy',
		question: 'What happens in a breast biopsy?',
		answer:
			'In a core biopsy, the breast is numbed and a needle, guided by ultrasound or X-ray, takes small samples of tissue. A tiny marker may be left at the spot. Soreness and bruising are common, and a bruise can take a few weeks to fade. Results often take about a week. One possible finding is a fibroadenoma, a common solid lump that is not cancer.',
		toTry:
			'Tell the clinic beforehand if you take a blood thinner, and ask which painkiller to use afterwards.',
		seeDoctor:
			'Call the clinic the same day if the breast is hot and swollen, leaks pus or keeps bleeding. Chest pain or breathlessness needs emergency help.',
		sources: ['bucksBreastBiopsy', 'royalFreeBreastBiopsy', 'niceFibroadenoma'],
		keywords: 'stereotactic clip',
	},
	{
		id: 'dense-breasts',
		question: 'What does it mean to have dense breasts?',
		answer:
			'Dense breasts have more gland and fibrous tissue, and less fat. This is common, and is not an illness. It is seen on a mammogram, where dense tissue and lumps both look white, so a cancer can be harder to spot. Density also adds to the risk of breast cancer. Whether an extra ultrasound or MRI helps women with no other risk is uncertain.',
		toTry:
			'Keep going for mammograms, and ask whether your overall risk calls for other scans. Mention any HRT.',
		seeDoctor: 'See a doctor about any breast change, even after a normal mammogram.',
		sources: ['denseBreastInfo', 'ucsfMammogram'],
		keywords: 'density heterogeneously fibroglandular',
	},
];
