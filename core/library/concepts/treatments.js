import { near, words } from '../language/patterns.js';

const HRT = words`hrt, mht, ht, hormone (replacement|therapy|treatment), (take|taking|on|start*|use|using|prescrib*|for|try*|about) hormones, premarin, prempro,
	elleste, femoston, kliovance, kliofem, tibolone, livial, duavee, bijuv[ae], activella, angeliq, progynova, zumenon`;
const FORM = words`patch*, gels?, spray, transdermal, estrogel, evorel, estradot, estraderm, sandrena, lenzetto, divigel, climara, vivelle, dotti, combipatch, estalis, evamist, femseven`;
const HORMONES = words`${HRT}, hormon*, estrogen`;

/** What she can swallow, wear or rub in, by generic and brand name. */
export const MEDICINES = {
	hrt: words`${HRT}, ${FORM}, (take|taking|on|start*|stop*|quit*|off|systemic|oral) (the |my )?(estrogen|hormones)`,
	estrogen: words`estrogens?, estradiol`,
	form: FORM,
	progestogen: words`progest*, utrogestan, prometrium, provera, norethisterone, gepretix, medroxyprogesterone`,
	vaginalEstrogen: words`(vaginal|local|topical) (estrogen|estradiol|hrt|hormones?), (estrogen|estradiol) (cream|pessar*|ring), vagifem, vagirux, ovestin, estriol, estring,
		estrace, imvexxy, yuvafem, gina, pessar*, intrarosa, blissel, premarin cream`,
	testosterone: words`testosterone, testogel, androfeme, tostran, testim, androgel`,
	bioidentical: words`(bio|body) ?identicals?, compound*, pellets?, bhrt, yam`,
	antidepressant: words`anti ?depressants?, ssris?, snris?, venlafaxine, effexor, desvenlafaxine, pristiq, sertraline, zoloft, (es)?citalopram, lexapro, celexa,
		paroxetine, paxil, brisdelle, fluoxetine, prozac, duloxetine, amitriptyline, mirtazapine`,
	gabapentin: words`gabapentin, neurontin, pregabalin, oxybutynin, ditropan, clonidine, dixarit`,
	fezolinetant: words`fezolinetant, veozah?, neurokinin, nk3`,
	elinzanetant: words`elinzanetant, lynkuet`,
	tamoxifen: words`tamoxifen, letrozole, anastrozole, arimidex, exemestane, aromatase`,
	sleepAid: words`melatonin, sleep* (pills?|tablets?|aids?|meds), zopiclone, zolpidem, ambien, nytol, benadryl, unisom, trazodone, phenergan, temazepam`,
	herbal: words`herb*, supplements?, natural (remed*|options?|alternatives?|stuff|treatments?|products?), (anything|something) natural, natural (means|is|equals|route|way)*, naturally, health food (shop|store), holland and barrett, primrose, sage, maca, ashwagandha, ginseng, dong quai,
		valerian, menopace, estroven, amberen, agnus, vitex, over the counter`,
	cohosh: words`cohosh, remifemin`,
	clover: words`clover, promensil`,
	soy: words`soya?, tofu, isoflavones?, phyto*, edamame, flax*, linseeds?, plant estrogens?`,
	wort: words`wort, st ~1 johns`,
	mineral: words`magnesium, collagen, creatine, omega, fish oil, probiotics?, zinc, b12, b6, turmeric, multivitamins?, biotin, vitamin [bce], iron (tablets|pills|supplements?)`,
	vitamin: words`calcium, vit(amin)? d3?, vitamins, d3`,
	cannabis: words`cbd, cannabi*, marijuana, weed, thc, edibles`,
};

export const OTHER_CARE = {
	schedule: words`cyclic(al)?, sequential, continuous(?! (sweat|bleed|flash|head)*), (?<!(evorel|femoston) )(sequi|conti)`,
	nonHormonal: words`non ?hormon*, non hrt, hormone free, (without|not|instead of|other than|apart from|besides|alternatives? to|isnt|arent|avoid) (taking |using |a |going on )?${HORMONES},
		(cant|dont want|wont|rather not|not allowed|dont fancy|not keen on) ~3 ${HORMONES}, hrt alternatives?, hrt ~2 (not|isnt) ~1 option`,
	lubricant: words`lubes?, lubricants?, replens, sylk, coconut oil, hyaluronic, ${near(words`vaginal`, words`moisturi[sz]ers?`, 1)}`,
	pelvicFloor: words`pelvic floor, kegels?, prolapse`,
	contraception: words`contracept*, birth control, condoms?, (use|using|need) protection, precautions`,
	pill: words`(?<!(patch|gel) (or|vs|than) )(the|mini|combined|contraceptive|control) pill(?! (form|version)), minipill, implant, depo, cerazette, microgynon, yasmin, yaz, rigevidon, loestrin, marvelon, cerelle, slynd, nuvaring, nexplanon, levlen, oral contracept*, desogestrel`,
	coil: words`coil, mirena, iud, ius, kyleena, levosert`,
	cbt: words`cbt, cognitive behav*, (talking|talk|mind|psychological) ~2 (therap*|treatments?|approach*), psycholog*, mind body, (non|without) (drug|medic)*, drug free, counsell?ing, therapist, (?<!(hormone|replacement|physical|estrogen) )therapy`,
	sleepTherapy: words`cbt ?i(?! (am|have|dont|was|think)), cbt for (insomnia|sleep), sleep (therapy|restriction)`,
	hypnosis: words`hypno*`,
	acupuncture: words`acupunct*, reflexolog*, homeopath*, magnets?, aromatherapy, reiki, chinese medicine`,
	yoga: words`yoga, mindful*, meditat*, relaxation, tai chi, pilates`,
	breathing: words`breathing, breathwork, breaths, cooldown`,
	scan: words`dexa, dxa, (bone|density) (scan|test)`,
	test: words`tests?, testing, (get|getting|be|hormones|levels) tested, fsh, amh, bloods, blood ?work, (hormone|estrogen) levels? checked, (hormones|levels) checked, labs, hormone panel`,
};
