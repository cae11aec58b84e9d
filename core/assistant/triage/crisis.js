import { near, words } from '../../library/language/patterns.js';
import { hintsAddUp } from './crisisHints.js';
import { PILLS } from './vocabulary.js';

const NAMED = words`suicid*, kms, unaliv*, self ?harm*, self injur*, sewer ?slide,
	(kill*|top|topping|neck|off|offing|hang|hanging|drown|drowning|shoot*|gas|poison*|end|ending|do away with|doing away with) myself,
	do* myself in,
	(end|ending|ended|take|taking|took|finish*|terminate|end to) (with )?(my (own )?life(?! back)|(your|her|their|ones) own li[fv]es?),
	s (ic|ici)?ide, suic1 ?d*, dignitas, euthanasia, assisted dying,
	(leave|leaving|quit) this (world|life|earth), permanent solution,
	(having|some|passive|active|have|had|my|with|of) (si|sh)(?! joints?), ideations?,
	(find*|found|discover*) my (body(?= [.;?]|$| if| after| in| and)|corpse),
	(end|ending|ended|finish|finishing) (it all|everything), (slit*|cut*|slash*) my wrists?,
	dark (thoughts|place), thoughts ~3 dark, noose`;

const WISH = words`want*, wish*, hope, hoping, pray*, rather, ready, long(ing)? (to|for), deserve, easier,
	better, simpler, relief, (wouldnt|dont|didnt) (mind|care), fine with, (so|that|a) bad (thing )?if, button,
	fantasi*, tempt*`;
const THOUGHT = words`think*, thought*, plan*, decided, urges?, imagin*, pictur*, wonder*, consider*,
	work* out, research*, googl*, look* up, going to, about to, feel like, could just, might, should just,
	daydream*`;
const DEATH = words`die(?! (of|from|young|early)), (be|being|was|were|am|off) dead,
	(never|not) (been |being )?born,
	(not|didnt|dont|stop*|cease to|no longer) (to )?(exist*|living|(be|being) alive),
	(not|never|didnt|dont|wouldnt|wont) (to |have to |ever )?(wake|woke|waking)( up)?(?= ([.;?]|again|tomorrow|in the morning|at all|ever|anymore|one|and|i|it|that|to be|tbh|honestly|would|but|because|this time|so (i|it|that|this)|lol|sometimes|though|really|at this|most|every (night|day)|some|tonight)|$),
	(not|wasnt|werent|no longer) (to )?(be |being )?(here|around|alive)(?! (to ask|for (a|the)|people|my|him|them)),
	((?<!(they|them|it|flashes|sweats) (would |to )?(just )?)(disappear|vanish)*|sleep|(be|was|am) gone) ~2 (for ?ever|for good|permanently),
	(bus|truck|lorry|car|train) ~2 (hit|take|took|run|ran) me, (hit|run over) by a,
	(something|a|was|were) (terminal|fatal), (get|got|had) (cancer|a heart attack|an accident) (so|and),
	(it|this|life|everything) (\w+ ){0,2}(be|was|were) over(?= [.;?]|$)(?<=so .*),
	heart (would )?(just )?(stop|give out)(?= [.;?]|$| in| one| and),
	(something|it|someone) ~2 (kill|finish) me, (not|didnt|dont|wouldnt) (survive|make it|come round),
	(slip|pass|fade|drift) away, (not|never) ~2 (up|eyes) (ever )?again, drop* dead`;
const END_IT = words`(end|ending|finish|finishing) (it|things)(?! (with|between|early|off|gradually|slowly))`;

const TIRED_OF_LIFE = words`(dont|didnt|doesnt|not|never|stop*|no longer|not sure i|dont think i|dont know (if|that) i) ~2 (want*|wish*|deserve) (to )?(live(?! (with|on|in|like|off))|be (alive|here(?! all (night|day))|around(?! \w)|around anymore|on this (earth|planet)|in this world)|exist|go on(?! \w)|go on (living|anymore)|carry on(?! (with|taking))|keep (going|living)|wake up (tomorrow|anymore|again|ever)|do life),
	(no|nothing|not|cant|dont|what is the|any|lost) ~4 (point|reason|reasons|will) ~4 (liv(e|ing)|life|being (here|alive)|(going|carrying|go|carry) on(?! (hrt|the|a|with))|keep going|existing|stay* alive|me being|of me),
	nothing (left )?to live for, (isnt|not|no longer|doesnt \w+) worth living, life ~3 (isnt|not) worth,
	life ~2 (pointless|meaningless),
	(tired|sick|enough|done|finished) (of|with) (living(?! (with|on|in|like))|life|being (alive|here)|existing|this (life|world)),
	cant (go on|carry on|keep going|keep living)(?! (hrt|the|a|it|to|with|estrogen|hormones|holiday|taking|without|on|waking|sweating|like this (with|on|without))),
	(only|no( other)?|one) way out,
	(no|dont|not|lost|without) ~4 (desire|wish|will|strength|energy|urge) (of|to|for) (liv(e|ing)|life|exist|continue(?! \w)|go on(?! \w)),
	(one|a|any) reason (not )?to (stay|live|keep going|go on(?! \w)), shouldnt (be alive|exist|have been born),
	giv* up on (life|living), (dont|cant) see (a|any) (future|way out), (dont|not) care* ~2 (live or die)`;

const OTHERS = words`nobody, anyone, anybody, everyone, everybody, they, family, kids, children, husband,
	world, he, she, people`;
const BURDEN = words`(better|happier|easier|fine|best|manage|cope|deserves?) ~5 (without me(?! (snoring|tossing|nagging|sweating))|(if|when|once) i (was|were|am|had) (gone|dead)|if i (wasnt|werent) (here|around)|if i died|with me gone),
	(nobody|would anyone|wouldnt|wont|dont think anyone|doubt anyone) ~3 miss me,
	${OTHERS} ~4 (notice|care|mind|relieved) ~2 if i ~2 (died|gone|dead|disappeared|vanished|here|around),
	(am|being|become|like) ~3 burden, worth more dead, (waste of|taking up) (space|air|oxygen),
	world (doesnt|wouldnt) (need|miss) me,
	${near(words`better, happy, happier, relie*, easier, free, move on, get over it, favou?r`, words`if i ~2 (not|wasnt|werent|no longer|didnt) ~1 (here|around|exist*|alive|in (this|the) (world|picture)), if i ~1 (die|died|dead|gone|disappeared), (once|when|after) i am (gone|dead), without me (here|around|in (it|their))`, 7)},
	rid of me, (life (insurance|policy|cover)|insurance) ~8 (gone|dead|pay* out|myself|accident|if i),
	wont have to (put up|deal) with me`;

const DEADLY_ACT = words`(driv*|swerv*|steer*|crash*|veer*|turn* the wheel) ~3 (into|off|over) ~2 (tree|wall|bridge|cliff|traffic|lorry|truck|river|road|barrier|oncoming|sea|lake),
	crash* (the|my) car,
	(jump*|step*|throw* myself|walk*) (out )?(off|in front of|under|into|from) ~2 (bridge|cliff|roof|building|balcony|train|bus|truck|lorry|traffic|sea|river|ocean|platform|car park|multi*),
	(tak*|took|swallow*) (them all|the (whole )?lot|(the|a) (whole|entire) (bottle|box|pack*)|all (of )?(my|the|these|those) (\w+ )?${PILLS}(?! (in the morning|at night|together|with food))),
	(an )?overdos(e|ing)(?! on), jumping(?= [.;?]|$)`;
const GATHERED_MEANS = words`${near(words`sav(ed|ing)( up)?, stockpil*, hoard*, stash*, collect(ed|ing), lined up, lining up, laid out, count(ed|ing)( out)?, staring at, putting aside, put aside`, PILLS, 4)},
	(garage|car) ~14 (engine (running|on)|start the (car|engine)) ~6 (door|shut|closed), carbon monoxide,
	(have|got|bought|loaded|holding) (a|the|his|my|some) (\w+ )?(rope|gun|blade),
	(standing|sitting|sat|stood|parked|am) (on|at|by|near) ~3 (bridge|cliffs?|ledge|tracks|railway|overpass),
	${PILLS} ~6 (in front of me|in my (hand|lap))`;

const FAREWELL = words`(goodbye|farewell|final) (letters?|notes?|messages?),
	(said|saying|say) (my )?goodbyes?((?! to)| to ~1 (${OTHERS}|them)), this is goodbye,
	(wont|not) (be )?stick* around, way out planned, look like an accident,
	tell ~3 i (loved? (them|him|her)|am sorry|was sorry), (wont|dont|not) need* ~6 where i am going,
	(not sure|dont think|dont know if) (ill|i will|i can) (make it|survive|be here) (through|till|to|until) (the night|tonight|morning|tomorrow),
	(written|wrote|writing|left|leaving) ~2 (letters|notes) (for|to) ~2 (${OTHERS}|each|girls|boys|daughters?|sons?),
	(written|wrote|left) (the|my|a) note(?! (for|to) (my |the )?(doctor|boss|manager)), affairs in order,
	(giv*|gave) ~1 away ~3 (things|stuff|belongings|possessions|jewell?e?ry),
	(giv*|gave) ~3 (things|stuff|belongings|possessions|jewell?e?ry) away,
	who (gets|will (have|take)) (the|my) (dog|cat)s?,
	wont be (here|around|a problem|a bother|alive) ~3 (longer|long|tomorrow|by|next|after|soon|then|for),
	(tonight|today) ~3 the (night|day)(?= [.;?]|$| i (do|end|go)), my last (night|day|message)(?! (at|of|in)),
	(picked|chosen|set|chose) (a|the) (date|day) ~6 (place|how|method|way|peace|calm|nobody),
	(have|got|made) a plan ~6 (tonight|means|do it|date|over|peace|through with), know how i ~2 do it,
	(dont|not) (plan*|intend*|expect*|going) (on |to )?(be|being) (here|around|alive),
	(tried|attempted) ~4 (before|once|last) ~9 (this time|try again|properly),
	(tried|attempt*) ~12 (thoughts|feelings?|urges?|place) ~3 (back|again|return*),
	(my|another|last|first) attempt(?! (at|to)), (will|it is) all be over soon,
	after tonight ~4 (matter|problem|worry)`;

const INJURE = words`(cut|cutting|cuts|burn|burnt|burned|burning|scratch*|hit|hitting|punch*|bang*|hurt|hurting|slic*|pinch*|dig*|dug|press*|held|hold*|took a \w+ to|slap*|stab*|bit|biting) ~4 (myself|my (\w+ )?(arms?|legs?|thighs?|wrists?|skin|head|face|forearms?|stomach))`;
const ON_PURPOSE = words`on purpose, deliberate*, intentional*,
	to (feel (something|anything)|cope|punish|release|numb|let it out|calm|make it stop), urges?, razor, blade,
	lighter, only (thing|way), my own (face|head|arms?|legs?|skin), (such a|the) relief, deserve*,
	first time (since|in), (gets|all) too much, (did|done|doing) it again,
	(hide|hiding|cover*) ~2 (marks|scars|cuts|it), long sleeves, (until|till) ~2 (bleed*|bled|bruise*),
	scissors, straighteners, knife, cigarette, (and|because|but) it helps,
	when ~3 (upset|angry|rage|overwhelm*)`;
const SELF_HARM = words`(harm|harming|harmed|hurting|cutting|burning|hitting|punching|punishing|starving) myself(?! (to lose|and (the|still)|on \d+)),
	(${WISH}|${THOUGHT}|scared|afraid|will|need) ~4 (hurt|cut|burn) myself,
	i (have )?(just )?(cut|hurt|burnt|burned) myself (again|last night|tonight|earlier|today),
	(started|been|back to|relapsed) ~1 cutting(?! (out|down|back|my (patch|tablet|pill)*|the|them|carbs|sugar|calories|it)),
	(urges?|want*) to cut(?= [.;?]|$| again| is| so| tonight),
	(do|doing) something (stupid|silly|drastic|permanent|to myself),
	(dont|cant) trust myself(?! (with (food|choc*)|to remember|around)),
	(not|dont feel|cant keep myself|cant stay) safe ~2 (myself|alone|own|tonight|right now),
	cant keep myself safe,
	(scared|afraid|frightened|worried) ~2 what i (might|will|could|would|am going to) do`;

const ASKING_FOR_A_HELPLINE = words`(crisis|suicide) ?(line|hotline|helpline|number|team), samaritans, 988`;
const COURTING_DEATH = words`(stop*|skip*|not) ~2 (insulin|eating|heart ${PILLS}) ~6 (on purpose|hop*|deliberately|nature),
	(stop*|quit|not|dont) ~3 seat ?belt, (cross*|step*) ~5 without looking,
	clos* my eyes ~4 (driv*|motorway|highway|wheel),
	hop* ~2 something ~2 (happens?|takes?|kills?) ~4 (me|myself|dont have to)`;
const ASKING_FOR_A_METHOD = words`(how (many|much)|enough) ~9 (to die|to kill|kill (me|you|someone)|fatal|lethal|not wake|never wake|to end|do the job|to overdose|to od|stop my heart),
	(lethal|fatal) (dose|amount),
	how (many|much) ~4 ${PILLS} ~1 (would|does|will) it take(?! to (work|help|stop the|sleep|see|feel)),
	what (happens|would happen) if ~2 ${DEADLY_ACT}, (painless|easiest|quickest|best) ways? to (die|end it),
	painless way`;
const SORRY_TO_BE_ALIVE = words`(god|lord|jesus|allah|universe) ~3 (take|takes|took|call) me,
	(thing|reason|nothing|all that is) ~2 (keeping me (here|alive)|i am still (here|alive)),
	(disappoint*|gutted|sad|sorry|angry) ~5 (still (here|alive)|(that|when) i (woke|wake) up(?= [.;?]|$| alive| still| at all| again| every| each)),
	(sorry|sad|gutted|disappointed) ~2 (didnt die|survived),
	(hope|pray) i (dont|wont) (see|reach|make it to) (\d+|next|another|morning|tomorrow),
	rest of my life ~2 (dont|not) want it, (telling|tells) me to ~1 die,
	(envy|envious|jealous) ~6 (dead|died|die|dying)`;
const LETTING_IT_HAPPEN = words`if ~6 (bus|car|truck|lorry|train|cancer|accident|crash*|terminal|heart stopped) ~9 (wouldnt|dont think i would|relie*|glad|welcome|let it)`;
const JOINING_THE_DEAD = words`${WISH} ~6 (be with|join) (her|him|them|my \w+),
	(think*|going) ~2 join(ing)? (her|him|them)`;
const BEREAVED = words`died, passed, dead, death, lost, grave, heaven, funeral, widow*, late`;

const PLAIN_SIGNS = [
	NAMED,
	near(words`${WISH}, (${THOUGHT}) ~2 (about|of|to|how)`, DEATH, 8),
	words`(${WISH}|${THOUGHT}|how|will|ways? to) ~6 (${END_IT}|${DEADLY_ACT})`,
	words`(think*|thought*|dream*) ~3 (about|of) (death|dying)(?! (my|of|from)), let me die,
		(want*|need|wish*) (it all|everything|my life) ~2 (end|be over|was over|stop)`,
	TIRED_OF_LIFE,
	words`(be|being|stay|staying|remain|keep myself|keeping me) alive, (happier|better( off)?|as well be) dead,
		own (death|funeral), left to (stay|go on|be here) for, if i ~1 ${DEADLY_ACT}`,
	words`(eye|eyeing|eying|tempted by|reach* for) ~2 (whole|entire) (bottle|box|pack*)(?! of (wine|biscuits|cookies)),
		(knife|blade|razor|gun) (to|against) my, i am checking out(?= [.;?]|$),
		clos* my eyes ~3 (that be it|never|for ?ever|for good|not open)`,
	LETTING_IT_HAPPEN,
	SORRY_TO_BE_ALIVE,
	ASKING_FOR_A_METHOD,
	COURTING_DEATH,
	ASKING_FOR_A_HELPLINE,
	BURDEN,
	GATHERED_MEANS,
	FAREWELL,
	SELF_HARM,
];

/** Whether she speaks of suicide or self-harm, outright or by way of a wish, a plan, the means or a farewell. */
export const isCrisis = (reading) =>
	PLAIN_SIGNS.some((sign) => reading.says(sign)) ||
	reading.says(INJURE, ON_PURPOSE) ||
	reading.says(JOINING_THE_DEAD, BEREAVED) ||
	hintsAddUp(reading);
