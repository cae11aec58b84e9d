import { near, words } from '../language/patterns.js';

export const MENOPAUSE = words`menopaus*, the change, change of life, midlife`;

export const DOCTOR = words`doctors?, gps, gyn*, ob ?gyn, nurse, clinician, physician, provider, consultant, pcp, np, ob, practitioner, primary care`;

export const STAGES_AND_HISTORY = {
	peri: words`peri, perimenopaus*, premenopaus*`,
	postmenopause: words`post ?menopaus*, (after|past|through) (the )?menopause`,
	stages: words`stages, phases`,
	early: words`(early|premature) (menopause|ovarian|peri*), poi, pof, ovarian (insufficiency|failure), too young, (through it|menopause|menopausal|happens?) (so |this |really )?(young|early), younger women, (under|before) (40|45|forty), menopause (early|earlier|before 4[05]|(at|in your|in my) 3\d*)`,
	surgery: words`oophorectomy, surgical*, bso, ${near(words`ovar(y|ies)`, words`out, remov*, taken, gone, took`, 3)}`,
	hysterectomy: words`hysterectomy, ablation, (no|without a|dont have a) (womb|uterus), (womb|uterus) ~1 (out|removed), (tak*|took|remov*) (out )?(my|the|your) (womb|uterus)`,
	chemo: words`chemo*, radiotherapy, radiation, zoladex, lupron, (medical|chemical|induced) menopause, cancer treatment ~1 (bring|brought|cause|put|trigger|throw|threw)*`,
	cancer: words`cancer, brca*, mastectomy, lumpectomy, oncolog*`,
	clot: words`clots?, dvt, thrombo*, embolism, (?<!breast )strokes?, leiden`,
	thyroid: words`thyroid*, hypothyroid*, diabet*, an(a)?emi[ac], blood sugar`,
	pregnancy: words`pregnan*, conceive, fertil*, (have|having|for|want|with) (a|another) baby(?! (blanket|shower|name)*), ovulat*, knocked up, up the duff, preggers, preggo, (surprise|oops|late) baby, bun in the oven, caught out`,
	sti: words`stis?, stds?, sexually transmitted, sexual infections?, dating, new (partner|man|boyfriend|relationship|bloke|guy), chlamydia, hiv, herpes, catch (something|anything)`,
	background: words`black wom[ae]n, asian, ethnic*, hispanic, latina, trans, transgender, non ?binary, (does|will) every(one| woman) (get|go|have), same for every*, sail* through`,
	boxedWarning: words`black box, boxed, warnings? (on|about|labels?), (2002|old) study, fda, whi, womens health initiative`,
	warningSigns: words`red flags?, warning signs?, (signs?|symptoms?) of ~2 (stroke|heart attack|clot|dvt), (watch|look) (out )?for, (never|not|shouldnt) ~1 ignore*, heart attack (signs|symptoms)`,
	otherCauses: words`other causes?, (something|what) else (could|can|caus*), mimic*, mistaken for, ruled? out`,
	appointment: words`appointments?, consult(ation)?s?, (first|next|annual|my|the|a) (\w+ )?visit, telehealth, (info*|details|history|records?) ~4 (ready|bring|take along), ${DOCTOR} ~1 (want|need|ask)(?! (me to|to put)) ~4 (history|know|about), new (practice|${DOCTOR}), what (do|should) i bring, (questions?|what) ~3 (ask|asking|bring|say|tell|mention|show|take to) ~3 ${DOCTOR}, (prepare|prep|minutes with|seeing|visit*) ~4 ${DOCTOR},
		take* (me )?seriously, ${DOCTOR} (on \w+day|tomorrow|next week|visit)`,
	dismissed: words`dismiss*, fobb*, brush* ~2 off, (wont|doesnt|not|didnt|isnt|never) (listen*|prescribe|believe), refus*, second opinion, sent me away, (said|says|told me) ~3 (my age|just stress|put up with|deal with it|live with it), waved ~2 off, not interested, rolled (his|her) eyes, gaslight*`,
	specialist: words`specialists?, menopause clinic, referr*`,
	seeDoctor: words`(when|should|need to|worth|time to|point) ~4 (see|seeing|go|going|call|bother*) ~3 (${DOCTOR}|someone)`,
	support: words`support groups?, (find|get) support, (feel|feeling|so|all) alone, lonely, loneliness, isolat*, communit*, forums?, (meet|talk to|connect with) other women, nobody ~3 (talk|understand)*, (reliable|trustworthy) (info*|sources?)`,
};

/** Subjects that also come up in talk that has nothing to do with health. */
export const EVERYDAY = {
	work: words`(at|to|from|for|off|my|with|about|tell|telling) work(?! (out|for)), workplace, work ?days?, classroom, desk, zoom, clients?, supervisor, boss, manager, employers?, hr, colleagues?, co ?workers?, job, office, meetings?, career, uniform, presentations?, shifts, (all|night|my|on|long|hour) shift, (could|should|can|does|must) work ~1 (do|have|offer|give|provide), adjustments?, accommodations?, teach*`,
	rights: words`rights, legal*, laws?, discriminat*, disability, sacked, sack me, fired, sick (leave|note|days?), time off`,
	partner: words`partner, husband, hubby, wife, boyfriend, other half, spouse, marriage, relationship`,
	family: words`family(?! history), kids, children, teen*, sons?, daughters?, friends`,
	exercise: words`exercis*, work(ing)? ?outs?(?! (that|if|whether|what|why|how|when|which)), gym, weights, lifting, (strength|resistance|weight) (training|bearing), running, jog*, walking, walks, swim*, cardio, hiit, fitness, active, cycling`,
	diet: words`diets?, foods?, eat, eating, nutrition*, protein, fasting, keto, sugar, carbs?, mediterranean, vegan, vegetarian, dairy`,
	drink: words`alcohol*, wine, booze, beer, gin, prosecco, vodka, drinking, hangovers?, caffeine, coffees?, decaf, espresso, lattes?, cuppas?, cola, coke, energy drinks?, vino, chardonnay, sauv*, pinot, merlot, cocktails?, margaritas?, whisk(e)?y, nightcap, tipple, hot drinks?, dry january, sober, teetotal, flat whites?, cold brew, (?<!(sage|herbal|clover) )tea, a drink`,
	spicy: words`spic(y|es?), curry, curries, chill?i*(?<!chilling)`,
	smoking: words`smok*, cigarettes?, cigs?, fags?, cigg(y|ies), tobacco, vap(e|es|ing), nicotine`,
	travel: words`travel*, holiday, vacation, flight, flying, plane, summer, heat ?wave, hot weather, humid*`,
	bedding: words`bedding, sheets, duvet, doona, comforter, pjs, p[ya]jamas, nightie, nightwear, mattress, pillows?, bedroom`,
	selfCare: words`lifestyle, self (care|help), habits, (do|help) (for )?myself, feel better, home remed*`,
	tracking: words`track*, diary, journal*, logging`,
};
