// Each row is [brands, ingredients, form, usual rhythms, a sequential pack's combined days].
// The rhythms are keys of usualRhythms.js. They say when, and never how much.
const ROWS = {
	oestrogen: [
		['Evorel, Estradot, Estraderm, Vivelle-Dot, Minivelle, Dotti', 'estradiol', 'patch', 'twiceWeekly'],
		['Climara, FemSeven, Progynova TS', 'estradiol', 'patch', 'weekly'],
		['Oestrogel, Estrogel, Sandrena, Divigel', 'estradiol', 'gel', 'daily twiceDaily'],
		['Lenzetto, Evamist', 'estradiol', 'spray', 'daily'],
		['Elleste Solo, Progynova, Zumenon, Estrace', 'estradiol', 'tablet', 'daily'],
		['Premarin', 'conjugated estrogens', 'tablet', 'daily'],
		// It is worn in the vagina, but acts on the whole body.
		['Femring', 'estradiol acetate', 'ring', 'every90Days'],
		['Depo-Estradiol', 'estradiol cypionate', 'injection', 'every4Weeks every3Weeks'],
	],
	progestogen: [
		['Utrogestan, Gepretix, Prometrium', 'progesterone', 'capsule', 'nightly nights14 nights12 nights25'],
		['Provera', 'medroxyprogesterone', 'tablet', 'daily days12 days14'],
		['Mirena, Levosert, Benilexa', 'levonorgestrel', 'coil'],
	],
	combinedSequential: [
		['Evorel Sequi, Estalis Sequi', 'estradiol and norethisterone', 'patch', 'twiceWeekly', [15, 28]],
		['Femoston', 'estradiol and dydrogesterone', 'tablet', 'daily', [15, 28]],
		['Elleste Duet, Novofem', 'estradiol and norethisterone', 'tablet', 'daily', [17, 28]],
		['Trisequens', 'estradiol and norethisterone', 'tablet', 'daily', [13, 22]],
	],
	combinedContinuous: [
		['Evorel Conti, Estalis, CombiPatch', 'estradiol and norethisterone', 'patch', 'twiceWeekly'],
		['FemSeven Conti, Climara Pro', 'estradiol and levonorgestrel', 'patch', 'weekly'],
		['Femoston-conti', 'estradiol and dydrogesterone', 'tablet', 'daily'],
		['Kliovance, Kliofem, Kliogest, Activella, Activelle', 'estradiol and norethisterone', 'tablet', 'daily'],
		['Bijuve, Bijuva', 'estradiol and progesterone', 'capsule', 'nightly'],
		['Angeliq', 'estradiol and drospirenone', 'tablet', 'daily'],
		['Prempro', 'conjugated estrogens and medroxyprogesterone', 'tablet', 'daily'],
		['Livial, Tibella', 'tibolone', 'tablet', 'daily'],
		['Duavive, Duavee', 'conjugated estrogens and bazedoxifene', 'tablet', 'daily'],
	],
	combined: [['Estrogel Pro', 'estradiol and progesterone', 'gel', 'daily']],
	vaginal: [
		['Vagifem, Vagirux, Yuvafem, Imvexxy, Gina vaginal tablets', 'estradiol', 'pessary', 'load2 twiceWeekly'],
		['Imvaggis', 'estriol', 'pessary', 'load3 twiceWeekly'],
		['Blissel', 'estriol', 'gel', 'load3 twiceWeekly'],
		['Ovestin', 'estriol', 'cream', 'load2 load4 twiceWeekly'],
		['Estrace cream', 'estradiol', 'cream', 'load2 twiceWeekly'],
		['Premarin cream', 'conjugated estrogens', 'cream', 'days21 twiceWeekly'],
		['Estring', 'estradiol', 'ring', 'every90Days'],
		['Intrarosa', 'prasterone', 'pessary', 'nightly'],
	],
	testosterone: [
		['Testogel', 'testosterone', 'gel', 'daily alternateDays'],
		['Tostran', 'testosterone', 'gel', 'alternateDays daily'],
		['AndroFeme', 'testosterone', 'cream', 'daily'],
	],
	nonHormonal: [
		['Veozah, Veoza', 'fezolinetant', 'tablet', 'daily'],
		['Lynkuet', 'elinzanetant', 'capsule', 'nightly'],
		['Brisdelle', 'paroxetine', 'capsule', 'daily'],
		['Effexor, Efexor', 'venlafaxine', 'capsule', 'daily'],
		['Neurontin', 'gabapentin', 'capsule', 'nightly twiceDaily threeDaily'],
		['Ditropan', 'oxybutynin', 'tablet', 'daily twiceDaily'],
		['Dixarit, Catapres', 'clonidine', 'tablet', 'twiceDaily'],
		['Osphena, Senshio', 'ospemifene', 'tablet', 'daily'],
	],
	cancerEndocrine: [
		['Nolvadex', 'tamoxifen', 'tablet', 'daily'],
		['Arimidex', 'anastrozole', 'tablet', 'daily'],
		['Femara', 'letrozole', 'tablet', 'daily'],
		['Aromasin', 'exemestane', 'tablet', 'daily'],
		['Zoladex', 'goserelin', 'injection', 'every4Weeks every12Weeks'],
		['Faslodex', 'fulvestrant', 'injection', 'monthly'],
	],
};

/** Medicines sold in the UK, the US, Canada and Australia, one for each brand. */
export const PRODUCTS = Object.entries(ROWS).flatMap(([medicineClass, rows]) =>
	rows.flatMap(([brands, ingredient, form, rhythms, [first, last] = []]) =>
		brands.split(', ').map((name) => ({
			name,
			ingredient,
			form,
			medicineClass,
			rhythms: rhythms?.split(' ') ?? [],
			combinedDays: first && { first, last },
		})),
	),
);
