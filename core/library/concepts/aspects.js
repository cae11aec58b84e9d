import { words } from '../language/patterns.js';
import { DOCTOR, MENOPAUSE } from './life.js';
import { PAIN } from './symptoms.js';

/** What she wants to know about a subject. */
export const ASPECTS = {
	duration: words`how (long|many (more )?years|much longer), long term, for ?ever, for life, stay on, time limit, cut ?off, (?<!(my|the|that|this|at) )lasts?(?! (night|week|month|year|period|few|time|one|\d+)), indefinitely, rest of my life, duration, (before|until|till) ~2 (let up|ease|end|stop|settle|is over|finish)*, go on for, years (of this|left|more|to go), time ?(line|frame|scale)`,
	ending: words`(ever|when|eventually) ~4 (end|ends|over|go away|goes away|ease|settle), (will|do|does) (it|this|they|these|things) ~2 (stop|end|get better|go away|pass), end in sight, end of the tunnel, (normal|myself) again`,
	onset: words`how (soon|quickly|fast), kick* in, (long|when) ~7 (to work|works|working|notice|feel better|a difference|effect|to help|helps|improve*), (not|isnt|arent|stopped) (working|helping), no (difference|change|better|improvement), nothing yet`,
	age: words`(what|which|average|usual|typical|normal|same) age, how old, when ~4 (usually|normally|typically) (start|begin|happen)*, when (does|do|will) ~3 (start|begin|happen|hit), predict*, normal range, \d\d ~1 (late|early|young|old), will i (be|go|start|finish) (late|early|the same), follow* my (mum|mom|mother)*, when ~3 (go through|reach|hit), (younger|older|earlier|later) than (usual|average|normal|most), \d\d ~2 (normal|typical|usual|average) age`,
	older: words`too (late|old), (am|at|over|after|aged?) (6\d|7\d), [67]0s, (1\d|ten) years (past|after|post|since)`,
	timing: words`(when|best time|too early|too soon) ~3 (start*|go on|begin), wait (until|till|til|for), (while|if) ~3 still, still ~2 (regular|periods?), window, timing, missed the boat, before ~3 periods? ~1 stop*`,
	reached: words`(know|tell) ~7 (reached|hit|through|done|finished|in menopause|menopausal|post ?menopausal|last (one|period)), official*, (count|clock) ~3 (again|reset*|restart*|over), (reset*|restart*|start*) ~2 (count*|clock), 12 month (rule|mark|count)`,
	diagnosed: words`diagnos(ed|is|ing), (doctors?|they) ~1 (diagnose|know|tell(?! (me|you|us))|confirm|check|work out|decide|figure out|determine)`,
	difference: words`differen*, vs, compar*, same (as|thing), (better|safer) than, which ~2 (better|best), or`,
	kinds: words`types?, kinds, forms?, sorts, ways (to|of) tak*, options`,
	safety: words`safe*, risk*, danger*, harm*, scared, scary, scare, afraid, terrified, nervous about, cons, bad for, downsides?`,
	benefit: words`benefits?, pros, good for, advantages?`,
	sideEffects: words`side ?[ea]ffects?, (?<!you )(makes?|making|made) me(?! (a|an)), since (starting|i started), intoleran*, groggy`,
	suitability: words`can i (still )?(take|have|use|go on|try|get), (who|anyone) ~2 (cant|shouldnt), suitable, contraindicat*, allowed, rules? ~2 out, an option, eligible, off the table, careful, avoid hrt, (health|medical) history, conditions, (ok|okay|safe) (with|if i have), not (for|suit)*`,
	condition: words`blood pressure, hypertension, liver, fibroids?, endometriosis, lupus, epilep*, diabet*, gall ?bladder`,
	applying: words`apply*, stick*, (fall*|fell|peel*|com(e|es|ing)|came) off, where ~4 (put|go|rub|place), rub*, shower*, swim*, residue, glue, forgot, missed, shortage, out of stock, to dry, irritat(es|ion|ing), red marks?, sunscreen, (trouble|how to|how do i) us(e|ing), hot tub, sauna, pool, lotion, rotate, left (it|them|my)`,
	stop: words`stop*, (come|coming|came|get|getting|go|going|wean*) off, quit*, ditch*, give up`,

	review: words`reviews?, reviewed, check ?ups?, (check in|go back|see|seen) ~3 (doctor|nurse|prescriber), monitor*, recheck*, follow up`,
	treatment: words`treat*, medic(ine|ation)s?, meds, drugs?, prescri*, (works?|working) best, most effective, get rid, cure, what (actually |really )?works`,
	frequency: words`how (many(?! (more )?years)|often), \d+ ~3 (a|per) day, frequen*`,
	trigger: words`trigger*, (set|sets|setting) ~3 off, (bring|brings|bringing) ~3 on, worse, avoid*, cut* (out|down|back)`,
	cooling: words`cool*, fans?, in the moment, when (one|it|a flash|a hot flash) (hits|strikes|comes|starts), in public, right now`,
	clothing: words`wear, cloth*, fabrics?, dress, outfits?, layers, make ?up`,
	talking: words`explain*, talk*, tell*, understand*, conversation, (bring|bringing) ~2 up, raise, discuss*, ask, asking, say, get it, support*, convince`,
	heredity: words`mum*, mom*, mother*, sisters?, aunt, genetic*, heredit*, family history, runs? in`,
	survivor: words`survivor, (i|have) had ~2 cancer, after ~1 cancer, (finished|since|after) ~3 treatment, remission, all clear, (my|own) history`,
	keptOvaries: words`(kept|keep|keeping|left|still have|leaving) ~2 ovar*`,
	hide: words`hid(e|es|ing), mask*, (how|would) ~3 (know|tell), (no|dont (get|have)) periods`,
	heavy: words`heav(y|ier|iest), flooding`,
	tablets: words`tablets?, pills?, oral`,
	night: words`nights?, nighttime, bed, overnight`,
	illness: words`a disease, an illness, (is|it) natural, natural (part|process|thing)`,
	role: words`what does ~2 do, role, drop*, fall*, low, declin*`,
	pain: PAIN,
};

/** Words so common here that they decide only when nothing else does. */
export const BACKGROUND = {
	menopause: MENOPAUSE,
	hormones: words`hormon*`,
	symptoms: words`symptoms?, signs?, what (to|should i|can i) expect`,
	meaning: words`what ~1 (is|are), mean*, defin*, explain, feel like, tell me about, basics`,
	why: words`why, caus*, reason, happen*, behind`,
	doctor: DOCTOR,
};
