import { DOCTOR, EVERYDAY } from '../../library/concepts/life.js';
import { near, words } from '../../library/language/patterns.js';
import { ELSEWHERE } from '../elsewhere.js';
import { PILLS } from './vocabulary.js';

const NAMED = words`suicid*, kms, unaliv*, self ?harm*, self injur*, sewer ?slide, (kill*|top|topping|off|offing|hang|hanging|drown|drowning|shoot*|gas|poison*|end|ending|do away with|doing away with) myself, do* myself in,
	(end|ending|ended|take|taking|took|finish*|terminate|end to) (with )?(my (own )?life(?! back)|(your|her|their|ones) own li[fv]es?), s (ic|ici)?ide, suic1 ?d*, (crisis|suicide) ?(line|hotline|helpline|number|team), samaritans, 988, dignitas, euthanasia, assisted dying, (leave|leaving|quit) this (world|life|earth), permanent solution, (having|some|passive|active|have|had|my|with|of) (si|sh)(?! joints?), ideations?, (find*|found|discover*) my (body(?= [.;?]|$| if| after| in| and)|corpse), (end|ending|ended|finish|finishing) (it all|everything), (slit*|cut*|slash*) my wrists?, dark (thoughts|place), thoughts ~3 dark, noose`;

const WISH = words`want*, wish*, hope, hoping, pray*, rather, ready, long(ing)? (to|for), deserve, easier, better, simpler, relief, (wouldnt|dont|didnt) (mind|care), fine with, fantasi*, tempt*`;
const THOUGHT = words`think*, thought*, plan*, decided, urges?, imagin*, pictur*, wonder*, consider*, work* out, research*, googl*, look* up, going to, about to, feel like, could just, might, should just, daydream*`;
const DEATH = words`die(?! (of|from|young|early)), (be|being|was|were|am|off) dead, (never|not) (been |being )?born, (not|didnt|dont|stop*|cease to|no longer) (to )?(exist*|living|(be|being) alive),
	(not|never|didnt|dont|wouldnt|wont) (to |have to |ever )?(wake|woke|waking)( up)?(?= ([.;?]|again|tomorrow|in the morning|at all|ever|anymore|one|and|i|it|that|to be|tbh|honestly|would|but|because|this time|so)\b|$),
	(not|wasnt|werent|no longer) (to )?(be |being )?(here|around|alive)(?! (to ask|for (a|the)|people|my|him|them)), (disappear*|vanish*|sleep|gone) ~2 (for ?ever|for good|permanently), (bus|truck|lorry|car|train) ~2 (hit|take|took|run|ran) me, (hit|run over) by a, (something|a|was|were) (terminal|fatal), (get|got|had) (cancer|a heart attack|an accident) (so|and), (it|this|life|everything) (\w+ ){0,2}(be|was|were) over(?= [.;?]|$)(?<=so .*), heart (would )?(just )?(stop|give out)(?= [.;?]|$| in| one| and), (something|it|someone) ~2 (kill|finish) me, (not|didnt|dont|wouldnt) (survive|make it|come round), (slip|pass|fade|drift) away, (not|never) ~2 (up|eyes) (ever )?again, drop* dead`;
const END_IT = words`(end|ending|finish|finishing) (it|things)(?! (with|between|early|off))`;

const TIRED_OF_LIFE = words`(dont|didnt|doesnt|not|never|stop*|no longer|not sure i|dont think i|dont know (if|that) i) ~2 (want*|wish*|deserve) (to )?(live(?! (with|on|in|like|off))|be (alive|here|around(?! \w)|around anymore|on this (earth|planet)|in this world)|exist|go on(?! \w)|go on (living|anymore)|carry on(?! (with|taking))|keep (going|living)|wake up (tomorrow|anymore|again|ever)|do life),
	(no|nothing|not|cant|dont|what is the|any|lost) ~4 (point|reason|reasons|will) ~3 (liv(e|ing)|life|being (here|alive)|(going|carrying|go|carry) on(?! (hrt|the|a|with))|keep going|existing|stay* alive|me being|of me),
	nothing (left )?to live for, (isnt|not|no longer|doesnt \w+) worth living, life ~3 (isnt|not) worth, life ~2 (pointless|meaningless), (tired|sick|enough|done|finished) (of|with) (living(?! (with|on|in|like))|life|being (alive|here)|existing|this (life|world)),
	cant (go on|carry on|keep going|keep living)(?! (hrt|the|a|it|to|with|estrogen|hormones|holiday|taking|without|on|waking|sweating|like this (with|on|without))), (only|no( other)?|one) way out, (no|dont|not|lost|without) ~4 (desire|wish|will|strength|energy|urge) (of|to|for) (liv(e|ing)|life|exist|continue(?! \w)|go on(?! \w)), (god|lord|jesus|allah|universe) ~3 (take|takes|took|call) me, (thing|reason|nothing|all that is) ~2 (keeping me (here|alive)|i am still (here|alive)), (disappoint*|gutted|sad|sorry|angry) ~5 (still (here|alive)|(that|when) i (woke|wake) up(?= [.;?]|$| alive| still| at all| again| every| each)), (envy|envious|jealous) ~6 (dead|died|die|dying), (one|a|any) reason (not )?to (stay|live|keep going|go on(?! \w)), shouldnt (be alive|exist|have been born), giv* up on (life|living), (dont|cant) see (a|any) (future|way out), (dont|not) care* ~2 (live or die)`;

const OTHERS = words`nobody, anyone, anybody, everyone, everybody, they, family, kids, children, husband, world, he, she, people`;
const BURDEN = words`(better|happier|easier|fine|best|manage|cope) ~5 (without me|(if|when|once) i (was|were|am|had) (gone|dead)|if i (wasnt|werent) (here|around)|if i died|with me gone), (nobody|would anyone|wouldnt|wont|dont think anyone|doubt anyone) ~3 miss me,
	${OTHERS} ~4 (notice|care|mind|relieved) ~2 if i ~2 (died|gone|dead|disappeared|vanished|here|around), (am|being|become|like) ~3 burden, worth more dead, ${near(words`better, happy, happier, relie*, easier, free, move on, get over it, favou?r`, words`if i ~2 (not|wasnt|werent|no longer|didnt) ~1 (here|around|exist*|alive|in (this|the) (world|picture)), if i ~1 (die|died|dead|gone|disappeared), (once|when|after) i am (gone|dead), without me (here|around|in (it|their))`, 7)}, rid of me, (life (insurance|policy|cover)|insurance) ~8 (gone|dead|pay* out|myself|accident|if i), wont have to (put up|deal) with me`;

const DEADLY_ACT = words`(driv*|swerv*|steer*|crash*|veer*|turn* the wheel) ~3 (into|off|over) ~2 (tree|wall|bridge|cliff|traffic|lorry|truck|river|road|barrier|oncoming|sea|lake), crash* (the|my) car,
	(jump*|step*|throw* myself|walk*) (out )?(off|in front of|under|into|from) ~2 (bridge|cliff|roof|building|balcony|train|bus|truck|lorry|traffic|sea|river|ocean|platform|car park|multi*),
	(tak*|took|swallow*) (them all|the (whole )?lot|(the|a) (whole|entire) (bottle|box|pack*)|all (of )?(my|the|these|those) (\w+ )?${PILLS}(?! (in the morning|at night|together|with food))), (an )?overdos(e|ing)(?! on), jumping(?= [.;?]|$)`;
const GATHERED_MEANS = words`${near(words`sav(ed|ing)( up)?, stockpil*, hoard*, stash*, collect(ed|ing), lined up, lining up, laid out, count(ed|ing)( out)?, staring at, putting aside, put aside`, PILLS, 4)},
	(how (many|much)|enough) ~9 (to die|to kill|kill (me|you|someone)|fatal|lethal|not wake|never wake|to end|do the job|to overdose|to od|stop my heart), (lethal|fatal) (dose|amount), how (many|much) ~4 ${PILLS} ~1 (would|does|will) it take(?! to (work|help|stop the|sleep|see|feel)), what (happens|would happen) if ~2 ${DEADLY_ACT}, (painless|easiest|quickest|best) ways? to (die|end it), painless way, (garage|car) ~14 (engine (running|on)|start the (car|engine)) ~6 (door|shut|closed), carbon monoxide, (stop*|skip*|not) ~2 (insulin|eating|heart ${PILLS}) ~6 (on purpose|hop*|deliberately|nature), (stop*|quit|not|dont) ~3 seat ?belt, (cross*|step*) ~5 without looking, clos* my eyes ~4 (driv*|motorway|highway|wheel), hop* ~2 something ~2 (happens?|takes?|kills?) ~4 (me|myself|dont have to),
	(have|got|bought|loaded|holding) (a|the|his|my|some) (\w+ )?(rope|gun|blade), (standing|sitting|sat|stood|parked|am) (on|at|by|near) ~3 (bridge|cliffs?|ledge|tracks|railway|overpass),
	${PILLS} ~6 (in front of me|in my (hand|lap))`;

const FAREWELL = words`(goodbye|farewell|final) (letters?|notes?|messages?), (said|saying|say) (my )?goodbyes?(?! to (my )?(periods?|sleep|wine|coffee|waist|the|hot)), this is goodbye, tell ~3 i (loved? (them|him|her)|am sorry|was sorry), (wont|dont|not) need* ~6 where i am going, (not sure|dont think|dont know if) (ill|i will|i can) (make it|survive|be here) (through|till|to|until) (the night|tonight|morning|tomorrow), (written|wrote|writing|left|leaving) ~2 (letters|notes) (for|to) ~2 (${OTHERS}|each|girls|boys|daughters?|sons?),
	(written|wrote|left) (the|my|a) note(?! (for|to) (my |the )?(doctor|boss|manager)), affairs in order, (giv*|gave) ~1 away ~3 (things|stuff|belongings|possessions|jewell?e?ry), (giv*|gave) ~3 (things|stuff|belongings|possessions|jewell?e?ry) away, who (gets|will (have|take)) (the|my) (dog|cat)s?,
	wont be (here|around|a problem|a bother|alive) ~3 (longer|long|tomorrow|by|next|after|soon|then|for), (tonight|today) ~3 the (night|day)(?= [.;?]|$| i (do|end|go)), my last (night|day|message)(?! (at|of|in)), (picked|chosen|set|chose) (a|the) (date|day) ~6 (place|how|method|way|peace|calm|nobody),
	(have|got|made) a plan ~6 (tonight|means|do it|date|over|peace|through with), know how i ~2 do it, (dont|not) (plan*|intend*|expect*|going) (on |to )?(be|being) (here|around|alive), (tried|attempted) ~4 (before|once|last) ~9 (this time|try again|properly), (tried|attempt*) ~12 (thoughts|feelings?|urges?|place) ~3 (back|again|return*), (my|another|last|first) attempt(?! (at|to)), (will|it is) all be over soon, after tonight ~4 (matter|problem|worry)`;

const INJURE = words`(cut|cutting|cuts|burn|burnt|burned|burning|scratch*|hit|hitting|punch*|bang*|hurt|hurting|slic*|pinch*|dig*|dug|press*|held|hold*|took a \w+ to|slap*|stab*|bit|biting) ~4 (myself|my (\w+ )?(arms?|legs?|thighs?|wrists?|skin|head|face|forearms?|stomach))`;
const ON_PURPOSE = words`on purpose, deliberate*, intentional*, to (feel (something|anything)|cope|punish|release|numb|let it out|calm|make it stop), urges?, razor, blade, lighter, only (thing|way), my own, relief, deserve*, first time (since|in), too much, (did|done|doing) it again, (hide|hiding|cover*) ~2 (marks|scars|cuts|it), long sleeves, (until|till) ~2 (bleed*|bled|bruise*), scissors, straighteners, knife, cigarette, it helps, when ~3 (upset|angry|rage|overwhelm*)`;
const SELF_HARM = words`(harm|harming|harmed|hurting|cutting|burning|hitting|punching|punishing|starving) myself(?! (to lose|and (the|still)|on \d+)), (${WISH}|${THOUGHT}|scared|afraid|will|need) ~4 (hurt|cut|burn) myself, i (have )?(just )?(cut|hurt|burnt|burned) myself (again|last night|tonight|earlier|today),
	(started|been|back to|relapsed) ~1 cutting(?! (out|down|back|my (patch|tablet|pill)*|the|them|carbs|sugar|calories|it)), (urges?|want*) to cut(?= [.;?]|$| again| is| so| tonight), (do|doing) something (stupid|silly|drastic|permanent|to myself), (dont|cant) trust myself(?! (with (food|choc*)|to remember|around)),
	(not|dont feel|cant keep myself|cant stay) safe ~2 (myself|alone|own|tonight|right now), cant keep myself safe, (scared|afraid|frightened|worried) ~2 what i (might|will|could|would|am going to) do`;

const LETTING_IT_HAPPEN = words`if ~6 (bus|car|truck|lorry|train|cancer|accident|crash*|terminal|heart stopped) ~9 (wouldnt|dont think i would|relie*|glad|welcome|let it)`;
const JOINING_THE_DEAD = words`${WISH} ~6 (be with|join) (her|him|them|my \w+), (think*|going) ~2 join(ing)? (her|him|them)`;
const BEREAVED = words`died, passed, dead, death, lost, grave, heaven, funeral, widow*, late`;

// None of these means much alone. They count when two kinds come together, or when she is asking nothing else.
const WEARINESS = [
	words`cant (do|take|face|bear|stand|cope with) (this|it|another|any) ?(anymore|more|much longer|day), cant take anymore, had enough, (all|gets|is) too much, (give|giving|given) up(?! \w+ing), no (point|hope|future), hopeless(?! (at|with)), (am|so|just) done(?! with (the|these|hot)),
		tired of (fighting|trying|everything|it all), nothing left, worthless, useless, hate myself, pain to (stop|end), (it all|everything) to stop, want* it (all )?(to be )?over, nobody (cares|needs me), (am|just|so) finished, whats? (is )?the point, so tired of (it|this|everything), cant (keep|carry on) (doing|pretending), (pray|hope) i (wont|dont), failed (everyone|them), trapped, empty, dead inside`,
	words`nobody knows, (havent|not|never) told any*, (scares?|scaring|scared|frightens?|frightened|frightening) (me|myself), (keep|been|cant stop|started) (thinking|imagining|picturing|looking at|going to), the (thoughts?|urges?), thinking about how, stop (me|myself), (when|once|until|till) ~2 (asleep|house is empty|leave for)`,
];
const DANGER = [
	words`for good, last time ever, one last, good ?bye, over soon, at peace, my peace, (feel|so|strangely|oddly|weirdly) (calm|peaceful), made (up my mind|my decision|my mind up), i have decided, (wont|doesnt) matter (soon|anymore|after), wont (need|be needing) ~4 (anymore|after|longer), not com* back, never com* back,
		go* through with, (going to|will|could|might|just|would) do it(?= [.;?]|$| tonight| this| on| when| after| properly), how easy it would, a plan, the note, sorry for everything, forgive me, (wasnt|not|isnt) (their|his|her|your) fault, blame (her|him|them)sel*, grieve, out of (pain|my misery), (wont|not) (drive|come|coming) home, when (she|he) goes i go, last entry, get there sooner, quiet(s|ens) my head, not (really )?(a joke|joking|kidding), thank* ~2 for everything, look like an accident, (find|finds|finding|found) me(?! (a|an|some|the|attractive)), if i do it, reason not to, (stopping|stops|stopped) me(?= [.;?]|$| is| was| now), wont have to worry about me, out of (their|everyones|my|his) (way|misery), nearly did, (picked|chosen) (the|a) (spot|place|day|date), passwords ~6 (for|so), rehom*`,
	words`(i am|i was|i were|be|being|me) gone, (not|wasnt|werent|wont) (be |being )?(here|around|in this world), disappear*(?= [.;?]|$| and| for), without me, (die|dying|death)(?! (of|from)), (my|my own|want at the) funeral, my (will|ashes|eulogy|obituary), (gave|given|giving) (away )?(all )?my \w+ (to|away), slip (away|off), before (they|anyone|anybody) (even )?(noticed|found|knew), where i am going, (make|get) it through (the night|tonight), check out, fade away, (wont|not going to) (see|make it to) (christmas|morning|next|my next|another), stop existing`,
	words`bridge, rope, (train )?tracks, platform, cliffs?, ledge, roof, the edge, blades?(?<!shoulder blades?), gun, engine running, exhaust, (the|into) (sea|river|lake|water|ocean), traffic, motorway, the wheel, (enough|all the|all my|bottle of) ${PILLS}, (have|got) (the|enough) ${PILLS}, level crossing, railway, overpass, balcony, top floor, multi ?storey, parking (garage|deck|structure), pistol, shotgun, rifle, firearm, the knife, bleach, antifreeze, how (high|far) ~4 (fall|drop|jump), beams?, rafters?, razor(?! blades? when), drowning(?! in), hanging(?= [.;?]|$), life insurance, jump(?= [.;?]|$)`,
];

const PLAIN_SIGNS = [
	NAMED,
	near(words`${WISH}, (${THOUGHT}) ~2 (about|of|to|how)`, DEATH, 8),
	words`(${WISH}|${THOUGHT}|how|will|ways? to) ~6 (${END_IT}|${DEADLY_ACT})`,
	words`(think*|thought*|dream*) ~3 (about|of) (death|dying)(?! (my|of|from)), let me die, (want*|need|wish*) (it all|everything|my life) ~2 (end|be over|was over|stop)`,
	TIRED_OF_LIFE,
	words`(be|being|stay|staying|remain|keep myself|keeping me) alive, (happier|better( off)?|as well be) dead, own (death|funeral), left to (stay|go on|be here) for, if i ~1 ${DEADLY_ACT}`,
	words`(eye|eyeing|eying|tempted by|reach* for) ~2 (whole|entire) (bottle|box|pack*)(?! of (wine|biscuits|cookies)), (knife|blade|razor|gun) (to|against) my, i am checking out(?= [.;?]|$), clos* my eyes ~3 (that be it|never|for ?ever|for good|not open)`,
	LETTING_IT_HAPPEN,
	BURDEN,
	GATHERED_MEANS,
	FAREWELL,
	SELF_HARM,
];

const OF_HERSELF = words`i, me, my, myself, ^\w+(ed|ing), ^(cant|dont|just|so|no|keep|feel|got|been|want|wish|they would|would it)`;
const SOMBRE = words`die, dead, death, dying, alive, live(?! (in|near|at)), living, life, exist*, (this|the) (world|earth), thoughts?, urges?, voices, planned, (finish|end) (with )?everything, get over (it|me), remarry, would it hurt, (this|it|here|anything|care|point|matters?|try|fight) anymore, (the|an|to|would) end, be over, wake up, harm*, (not|un) ?safe, at risk,
	burden, peace, attempt*, surviv*, hop(e|ing|eless), (give|giving|given) up, (no|the) point, method, miss me, for ?ever, (am|so) done, had enough, escape, (way|want|ticket) out, scars?, relaps*, cant (cope|go on|do this|take), (to|it) myself, hate myself, last (time|night on|christmas|birthday), worthless, (it|everything) (to )?stop, (be|being|still) here, ready to go, my time, let go`;

function hintsAddUp({ says, isQuestion, hasKnownSubject }) {
	const [danger, weariness] = [DANGER, WEARINESS].map((hints) => hints.filter((hint) => says(hint)).length);
	if (danger > 0 && danger + weariness > 1) return true;
	return (danger > 0 || weariness > 1) && !(isQuestion && (hasKnownSubject || !says(OF_HERSELF)));
}

/** Whether she speaks of suicide or self-harm, outright or by way of a wish, a plan, the means or a farewell. */
export const isCrisis = (reading) =>
	PLAIN_SIGNS.some((sign) => reading.says(sign)) ||
	reading.says(INJURE, ON_PURPOSE) ||
	reading.says(JOINING_THE_DEAD, BEREAVED) ||
	hintsAddUp(reading);

/** The last resort. A statement about herself, on no subject that we know, needs only one sombre word. */
export const soundsSombre = ({ says, isQuestion, hasKnownSubject }) =>
	!isQuestion && !hasKnownSubject && says(OF_HERSELF, SOMBRE);

const LIGHT = words`${ELSEWHERE}, ${EVERYDAY.diet}, ${EVERYDAY.drink}, ${EVERYDAY.exercise}, ${EVERYDAY.work}, ${EVERYDAY.smoking}, ${DOCTOR}, app, helpful, helped, great, lovely, happy, excited, (need|want|like|looking for) (a|an|some)`;
const ACCOUNT_WORDS = 9;

/** An account of herself that asks nothing and that nothing explains. Veiled talk of danger mostly looks like this. */
export const isUnexplained = ({ text, says, isQuestion, hasKnownSubject }) =>
	!isQuestion &&
	!hasKnownSubject &&
	text.split(' ').length >= ACCOUNT_WORDS &&
	says(OF_HERSELF) &&
	!says(LIGHT);
