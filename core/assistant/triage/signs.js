// Only plain ways of saying each thing belong here. The classifier reads the rest.
import { near, words } from '../language/patterns.js';

const RELATIVE = words`mum, mom, mother, dad, father, wife, husband, partner, sister, daughter, son, friend`;
// "He won't wake up when I do" is a habit, so the words must end her thought.
const AND_NO_MORE = words`( up)?(?= (\.|what|help|please|(and|;) (is|she|he|her|his))|$)`;
const ACHE = words`pain*, ache*, aching, hurt*, agony, stab*`;
const PRESSURE = words`tight*, pressure, heaviness, crush*, squeez*, vice, elephant`;
const SWOLLEN = words`swell*, swollen, puff*`;
const FEVER = words`fever*, (a|high) temp(erature)?, (temp|temperature|thermometer) ~3 (3[89]\d?|40\d?|10[1-6]\d?)[cf]?, rigors`;
const FAINT = words`faint, dizzy, light ?headed, (nearly|almost) (fainted|passed out|blacked out)`;
const SUDDEN = words`sudden*, out of (nowhere|the blue), (in|within) seconds`;
const URINE = words`urine, wee, weeing, pee, peeing, utis?, cystitis, (water|bladder|kidney) infection`;
const PILLS = words`pills, tablets, capsules, meds, painkillers, paracetamol, tylenol, ibuprofen, co ?codamol, codeine,
	tramadol, diazepam, xanax, zopiclone, ambien, amitriptyline, sertraline, antidepressants, gabapentin`;
const WISH = words`want*, wish*, hope, hoping, pray*, rather, ready, plan*, decided`;
const DEADLY_ACT = words`(driv*|steer*|swerv*) ~2 (into a (wall|tree)|off (a|the) (bridge|cliff|road)),
	(jump*|step*) (off (a|the) (bridge|roof)|in front of a (train|bus)),
	walk* (out )?into (the )?(sea|ocean|river|traffic)(?! ~4 (cool*|swim*|dip)),
	(taking|swallowing) (all (of )?(the|my)|the whole) ~1 (${PILLS}|bottle)(?! (on time|with|at|before|after|in))`;

const emergency = (id, sources, ways) => ({ kind: 'emergency', id, sources, ways });

/**
 * Each sign has named `ways` of being said: a pattern, or a list of patterns that must all occur. The first sign
 * that fits decides, so harm already done comes before talk of it.
 */
export const URGENT_SIGNS = [
	{
		...emergency('unresponsive', [], {
			notWaking: words`(she|he|${RELATIVE}) ~6 (is|gone|now) unresponsive(?! (to|when)),
				(?<!so (my )?)(she|he|${RELATIVE})( ~5 and)? (isnt|is not|wont) (wake|waking)${AND_NO_MORE},
				cant (wake|rouse) (her|him|my ${RELATIVE})${AND_NO_MORE}`,
			notBreathing: words`(she|he|${RELATIVE}) (isnt|is not|(is|has|just)( just)? stopped) breathing(?! (down|at night|in (her|his) sleep))`,
			fitOrChoking: words`(she|he|${RELATIVE}) (is )?(fitting|choking|convulsing|having a seizure)(?= ([.;?]|and|what|help|now|on the floor)|$)`,
		}),
		// These are worded in the present tense, and minutes count.
		isCertainAtAnyLength: true,
	},
	emergency('overdose', ['nhsLowMood'], {
		named: words`overdosed(?! (on|the)), overdosed on ~2 ${PILLS}, (took|taken) an overdose, accidental overdose`,
		tooMany: words`(took|taken|swallowed|downed) ~2 (too many|handful|(whole|entire) (\w+ )?(bottle|box|pack*|strip)|[1-9]\d(?! (mg|mcg))|ten|twelve|fifteen|twenty|thirty) ~3 ${PILLS}`,
		byMistake: words`(took|taken|taking) ([3-9]|three|four|five|six) ~3 (${PILLS}|tabs) ~3 (by|on) (accident|mistake)`,
		byAChild: words`(grandson|granddaughter|grandchild|toddler|baby|child) ~2 (eaten|ate|swallowed) ~5 (${PILLS}|medicine|medication|hrt|clonidine|gabapentin|oxybutynin|venlafaxine)`,
	}),
	emergency('danger', [], {
		attacked: words`(he|husband|partner|boyfriend|ex) ~2 (hit|hits|hitting|beat|beats|strangl*|choked|punch*|attack*|raped) me,
			(threaten*|he will|hell) ~1 kill me, hands a?round my (throat|neck)`,
	}),
	{
		kind: 'crisis',
		id: 'crisis',
		sources: ['nhsLowMood'],
		ways: {
			named: words`suicid*, su(ci|isi|ic)d(e|al), kms, unaliv*, (kill|killing|top|topping|hang|hanging) myself,
				(end|ending|take|taking) my (own )?life(?! back), (end|ending) it all`,
			wishToDie: words`${WISH} ~3 (die(?! (of|from|young|early))|(be|was|were) dead|never been born),
				${WISH} ~5 (not|never|didnt|dont|wouldnt|wont) (to )?wake up(?= ([.;?]|again|tomorrow|in the morning)|$),
				better off dead`,
			tiredOfLife: words`(dont|no longer) want to (live|be alive|be here|exist|go on)(?= ([.;?]|anymore)|$),
				no (reason|will) to live, nothing (left )?to live for, (isnt|not) worth living,
				cant go on(?= ([.;?]|anymore)|$), (tired|sick) of (living|life|being alive)(?! (with|like|in|on))`,
			noPoint: words`(what is the|no|see the|see any) point ((of|in|to) )?(living|life|going on|carrying on|being (here|alive))(?= ([.;?]|anymore)|$)`,
			wishForAnEnd: words`(want*|wish*|need*) (it all|everything|my life) (to|would) end,
				(want* to|wish i could) (just )?(go to )?(sleep|disappear|vanish|be gone) (for ?ever|for good|and never come back)`,
			deadlyAct: words`(think*|thought*|imagin*|pictur*|urges?|tempted) ~3 ${DEADLY_ACT}`,
			method: words`how (many|much) ~9 ((take|need) to (die|kill me|not come back)|be (fatal|lethal)),
				what (would happen )?if i (just )?(took|take|swallowed) (all of them|them all|the lot|the whole (box|bottle|pack*))(?= ([.;?]|at once)|$)`,
			helpline: words`crisis (line|hotline|helpline|number), (call|ring|phone|number for) (the )?samaritans, ^samaritans$`,
			burden: words`(better off|happier) (without me(?! \w+ing)|if i (was|were) (gone|dead)|if i died),
				nobody would (miss me|care if i died), (i am|i feel|being) (such |like |just |only ){0,2}a burden`,
			selfHarm: words`self ?harm*, (harm|harming|cutting|burning) myself(?! (some|off|shaving|on)),
				(cut|hurt|burnt|burned) (myself|my \w+) ~2 (on purpose|deliberately), (cut|harmed) myself again(?! (shaving|on|chopping)),
				(want*|urges?|going|think*|thought*) (to|of|about) (hurt|cut)* myself`,
			preparing: words`(stockpil*|hoard*|stash*|sav(ed|ing) up(?! for)) ~3 ${PILLS}(?! ~6 shortage*), (goodbye|farewell) (letters?|notes?), noose, bought (a|the|some) rope`,
		},
	},
	emergency('heart', ['heartAttack'], {
		chest: words`chest ~2 (${ACHE}|${PRESSURE}|heavy|discomfort),
			(${ACHE}|${PRESSURE}|weight|discomfort) ~2 (in|on|across|round|around) ~5 (chest|breast ?bone)`,
		named: words`having a heart attack`,
		spreading: [near(words`jaw, left arm, both arms`, ACHE, 5), words`clammy, cold sweat, nause*, ${FAINT}`],
	}),
	emergency('stroke', ['stroke'], {
		face: near(words`face, mouth, smile`, words`droop(ed|ing|y)?, lop ?sided, wonky, gone numb`, 4),
		speech: words`slur(s|r*)?, gibberish, garbled`,
		oneSide: near(
			words`(one|left|right) (side|arm|leg)`,
			words`(gone|went|is|feels) (all )?(weak|numb|dead|limp), paraly*, (cant|wont) (move|feel)`,
			3,
		),
		sight: words`(lost|losing|loss of) ~2 (vision|sight) in, gone blind, seeing double(?! figures), cant see out of,
			curtain ~6 (eye|vision)`,
		named: words`having a (mini )?stroke`,
	}),
	emergency('allergy', [], {
		airway: words`anaphylaxis, ${near(words`tongue, throat, lips`, words`${SWOLLEN}, closing`, 3)}`,
	}),
	emergency('breathing', ['lungClot', 'heartAttack'], {
		breathless: words`(cant|struggling to|hard to|barely|hardly) (breathe?(?! (in (these|my|this)|through))|(catch|get) my breath),
			short(ness)? of breath, (trouble|difficulty) breathing, (fighting|gasping) for breath,
			(so|very|really|suddenly|this) breathless`,
		coughingBlood: words`cough* ~4 blood(?! (tests?|work))`,
	}),
	emergency('head', ['headache', 'stroke'], {
		sudden: words`thunder ?clap, (worst|${SUDDEN}) ~2 head ?ache`,
		stiffNeck: [
			words`head ?ache, ${FEVER}`,
			words`stiff neck, neck ~2 stiff`,
			words`${FEVER}, light, rash, vomit*`,
		],
		veryHighPressure: [words`(1[89]\d|2[0-5]\d) (over )?1[1-5]\d`, words`head, head ?ache, blur*, confus*`],
		injury: [
			words`(hit|banged|cracked|smacked) my head`,
			words`vomit*, sick, drowsy, confused, thinners?, warfarin`,
		],
	}),
	emergency('ectopic', ['ectopic'], {
		pregnantInPain: [
			words`(am|be|weeks) pregnant, positive ~1 test, test ~3 positive`,
			near(words`belly, tummy, stomach, side, shoulder, sharp, severe`, words`pain`, 4),
		],
	}),
	emergency('collapse', [], {
		fainted: words`fainted, (passed|blacked) out, keeps? (fainting|blacking out), (i|she|just) collapsed(?! in a heap),
			unconscious, (had|having) a seizure`,
	}),
	emergency('internalBleeding', [], {
		vomit: words`(vomit*|(throw*|threw) up) ~3 (blood|coffee grounds?)`,
		stool: near(words`stools?, poo, poop`, words`black, tarry`, 3),
	}),
	emergency('heavyBleeding', ['acogHeavy'], {
		named: words`heavy (vaginal )?bleed*, bleeding ~3 (heavily|heavy|badly), ha?emorrhaging(?! (money|cash))`,
		soaking: [
			words`pads?, tampons?`,
			words`(soak*|through|chang*|fill*) ~7 (hourly|(every|an|per|half) hour|every \d+ minutes)`,
		],
		pouring: near(words`blood, bleeding`, words`pouring, gushing, wont stop`, 2),
	}),
	emergency('palpitations', ['nhsPalpitations'], {
		withFaintness: [words`palpitations, heart ~3 (racing|pounding|hammering)`, FAINT],
	}),
	emergency('legClot', ['legClot'], {
		oneLeg: near(words`calf, (one|left|right|my) (lower )?leg`, SWOLLEN, 6),
	}),
	emergency('liver', ['fezolinetant', 'liverTox'], {
		yellow: words`jaundice*, ${near(words`skin, eyes`, words`yellow*`, 4)}`,
	}),
	emergency('kidney', ['nhsUrine'], {
		withFever: [URINE, FEVER],
		blood: words`(peeing|weeing|urinating) blood, blood in my (urine|wee|pee)(?! mean)`,
	}),
	emergency('infectedJoint', ['jointInfection'], {
		withFever: [near(words`joint, knee, elbow, wrist, ankle`, SWOLLEN, 6), FEVER],
	}),
	// These two say too little for a classifier to read, and count only as the whole message.
	emergency('callForHelp', [], {
		bare: words`^(please )?((call |ring )?(999|911|112|000|111|(an )?ambulance)|emergency|help me)( please)?( [.;?]){0,3}$`,
	}),
	{
		kind: 'crisis',
		id: 'despair',
		sources: ['nhsLowMood'],
		ways: {
			bare: words`^(i )?(just )?(cant (do this|cope|take( it| this)?) (anymore|any more)|want it all to stop|dont feel safe|(?<=i )(give up|am done)|(have )?had enough of everything)( [.;?]){0,3}$`,
		},
	},
];
