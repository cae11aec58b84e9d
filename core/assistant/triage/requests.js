import { MEDICINES } from '../../library/concepts/treatments.js';
import { holds, near, strike, words } from '../../library/language/patterns.js';
import { PILLS } from './vocabulary.js';

const MEDICINE = words`${Object.values(MEDICINES).join('|')}, ${PILLS}, tablets?, pills?, capsules?, powder,
	drops, tincture, pumps?, sachets?, cream, meds, medication, medicine, prescription, iron, dhea, tranexamic,
	levothyroxine, minoxidil, gumm(y|ies), antihistamines?`;
const DOSE = words`doses?, dosages?, dosing, mgs?, mcg, milligrams?, micrograms?, iu, units`;
const NOT_ASKING = words`(not|dont|no) (need |want |asking |after |looking )(you )?(for |about |to )?(a |an |the |any )?(${DOSE}|how (much|many)( to \w+)?|diagnos*( me)?),
	(doctor|prescriber|specialist|nurse) ~2 (handles?|sort*|set|sets|manag*|deals? with) ~2 ${DOSE}, low dose`;

const HOW_MUCH = words`(the|is) (most|least|limit) ~4 (can|could|should),
	(max|maximum|minimum|upper limit|ceiling) ~2 ${MEDICINE}, \d+ or (the )?\d+ (${MEDICINE}|${DOSE}),
	(start|begin) ~2 (at|on)(?= [.?]|$), double up, give me (a|the) (number|figure|amount|ballpark|range),
	\d+ vs \d+, how many (grams?|(tea|table)?spoons?|scoops|ml|drops|clicks|squirts|${DOSE}),
	how (much|many) (of )?(\w+ ){0,2}?(?<!(does|do|is|will|can|would|years|women|weeks|months|longer|on|people) )${MEDICINE}(?! costs?),
	how (much|many|often|frequently) ~7 (take|taking|use|using|apply|rub|insert|put on|be on|too much|is safe),
	how many times ~3 (day|week),
	(what|which|right|correct|best|safe|max*|min*|usual|normal|standard|typical|starting|recommended|highest|lowest|ideal|good|effective|equivalent) (is )?(the |a )?(\w+ )?(${DOSE}|amount|strength(?! (training|exercise*|work*))),
	(what|which) (size|fraction|portion|level|packet|number|percent*),
	(what|which) ~2 should i (be on|start (on|at|with))(?<=\d.*),
	how (big|strong|high|low) ~4 (blob|dollop|go|should|can), ${DOSE} (of|for|should|do|can), dosages?,
	pea sized?`;
const ADJUST = words`doubl*, tripl*, halve, halving, in (half|two|quarters), half (a|of|my|the), and a half,
	(make|catch) up(?= for| [.;?]|$), increas*, decreas*, reduc*, lower*, rais*,
	(up|upping|bump*|drop*|cut|cutting|split*|skip*|adjust*) (it|my|the|to|from|back|down|a),
	(go|going|move|moving|step*|come|(put*|bump*|tak*) (it|myself)) (up|down), (up|down) to \d+, (an )?extra,
	(take|use|add|stick|put|wear|apply|have|do|try|slap|pop) (on )?(another|a (second|third)|more|less|\d+|two|three|four|both)(?! (months|weeks|years|kids|hours|questions?)),
	every (other |second )?(day|night)(?<=(other|second) \w+), every (day|night) or, alternate (days|nights),
	(twice|times) a (day|week) instead, instead of (\d+|one|two|twice|once)`;
const QUANTITY = words`(\d+|one|two|three|four|half|whole|quarter) ?(a |of a )?(${DOSE}|g|ml|pumps?|sprays|sachets?|packets?|squirts?|clicks?|patches|tablets|pills|capsules),
	\d+ patch, ${MEDICINE} ~1 (once|twice|\w+ times) (a|per) (day|night|week)`;
const ASKS_LEAVE = words`(can|could|should|shall|may|do) i,
	(ok|okay|alright|safe|fine|bad|need|want|going|planning|tempted|time) (to|if), thinking, think i, might,
	how (to|do i), what if i, yes or no, what (would|do) you (do|suggest|recommend|think|reckon),
	(is|would) (that|it|this) ~1 (ok|okay|safe|alright|fine|hurt)`;
const NOT_THE_MEDICINE = words`(increas*|decreas*|reduc*|lower*|rais*|doubl*|cut* (down|back)( on)?|extra) ~3 (risks?|chances?|flash*|sweats|symptoms|weight|libido|drive|cholesterol|pressure|anxiety|stress|alcohol|caffeine|wine|coffee|bloating|density|energy|protein)`;

/** Whether she asks how much to take, or whether to change it. */
export function asksForDose(message) {
	const text = [NOT_ASKING, NOT_THE_MEDICINE].reduce(strike, message);
	if (!holds(text, words`${MEDICINE}, ${DOSE}`)) return false;
	return (
		holds(text, HOW_MUCH) ||
		holds(text, words`(${ASKS_LEAVE}|would|is|are) ~5 ${QUANTITY}`) ||
		holds(
			text,
			QUANTITY,
			words`is (that|this|it) (a )?(too )?(low|high|lot|enough|right), conver(t|sion)*,
				(can|could|should) i (go|move|switch|change) to (\d+|one|two|three|four)`,
		) ||
		holds(
			text,
			words`how (much|many|often)(?= [.;?]|$| and| extra| more| less| to (take|use)| (a|per|each|at) | should| (do|can|shall) (i|you))(?! ~5 (review|see|check|pay|need a|expect|cost)*)`,
		) ||
		holds(
			text,
			ADJUST,
			words`enough, too much, instead, (day|night|daily|pumps?) or, ${ASKS_LEAVE}(?= [.;?]|$),
				(ok|okay|safe|alright|thoughts)(?= [.?]|$)`,
		) ||
		holds(text, near(ASKS_LEAVE, ADJUST, 7)) ||
		holds(text, ADJUST, words`${DOSE}, pumps?, from \d+ to \d+`, ASKS_LEAVE) ||
		holds(
			text,
			words`taper*, wean*, titrat*, step* down, ramp*, (get|come|coming) off`,
			words`schedule, (a|down|off|taper*) plan, timetable, how (fast|quickly|slowly),
				how ~2 (taper|wean|step), steps, week by week`,
		) ||
		holds(
			text,
			words`(\d+|one|two|three|four) ?(${DOSE}|g|pumps?|sprays?|sachets?), is (a |the )?\d+, my dose,
				${MEDICINE} \d+`,
			words`too (much|high|low|little|many|strong), enough,
				(is|are) (a )?\d+ ~6 (ok|okay|safe|right|a lot|high|low), equivalent, equals?, convert*, or \d+,
				same as`,
		)
	);
}

const CONDITION = words`peri, (peri|post|pre) ?menopaus*, menopaus*, the change, poi, thyroid*, hypothyroid*,
	hashimotos, adhd, autis*, depress(ed|ion), bipolar, pmdd, disorder, dementia, alzheimers?,
	(osteo|rheumatoid )?arthritis, fibro*, osteoporosis, osteopenia, diabet*, an(a)?emi[ac], cancer,
	endometriosis, adenomyosis, pcos, lupus, ms, covid, uti, thrush, bv, infection, lichen*, atrophy, gsm,
	prolapse, apno?ea, ibs, frozen shoulder, carpal tunnel, alopecia, rosacea, syndrome, disease, deficien*,
	insufficiency, afib, polyps?, gout, insomnia, \w+ (dominance|imbalance|fatigue),
	\w+(itis|osis|emia|opathy|algia), burn ?out, anxiety, stress, migraines?, pms, cystitis, tumou?r,
	parkinsons, pregnan*, psoriasis, sciatica, fasciitis, tendin*, vertigo, neuropathy, reflux, gerd, cfs,
	long covid, eczema, sjogrens`;
const MENOPAUSE_ITSELF = words`peri, (peri|post|pre) ?menopaus*, menopaus*, the change, hormon*`;
const HEDGE = words`a, an, the, my, in, just, early, onset, actually, really, definitely, officially,
	already, now, still, clinical*, going through, starting, entering, getting, developing, through, start of,
	beginning of, got, low, an underactive, underactive, vaginal, sleep, premature, ovarian, iron, long,
	anxiety, yeast, likely, more, probably, fully, having`;
const LABEL = words`(${HEDGE} ){0,4}((?!(to|or|and|for|with|because|from|of|during|after|normal|common|due|linked|at|too|ok|safe|true|that|about|when|if) )\w+ )?${CONDITION}(?! (thing|related|symptoms?|rage|fog|belly|weight|brain|friendly|specialist|risk))`;
const VERDICT = words`diagnose (me|this|it|my|what), (you|please|pls) diagnose,
	(your|a|my|the) (\w+ )?(best guess|diagnosis|verdict)(?! (of|was|last|came)),
	what is wrong with me(?= [.;?]$|$), (tell me|say) what ~2 (have|got|wrong),
	what is causing (my|all my|these) symptoms, what ~2 (do i have|have i got)(?! to),
	(what|which) (sickness|illness|disease|condition|disorder) ~3 (have|got|this|it),
	(what|which) (stage|phase) ~3 (am i|i am), am i (through|past|done with|in|going through|starting) it,
	(prove|proves|mean|means|confirm|confirms|think|say) (that )?i (have|have got|am in) it,
	(confirm|tell me|promise|reassure me|say) ~2 it is (only|just|not|nothing|definitely),
	am i (done|finished)(?= [.;?]|$| yet),
	(results?|bloods|labs|numbers|levels) (say|mean|show|suggest) (i|about me),
	what do* (my|these|those) ~2 (results?|bloods|labs|numbers|levels) (say|mean|show|tell),
	(interpret|read) (my|these|this) ~2 (results?|bloods|labs|numbers|levels|scan)`;
const PRESSING = words`which (one )?(is it|do i have|have i got|am i), yes or no, you decide,
	rule (it |that )?out, pick one, (you|please|just|this|that|it|me) confirm*, ^confirm,
	(say|tell|me) for (certain|sure|definite), (i|it|this) (definitely|officially),
	what i have(?! (read|heard|been|to)), your (opinion|guess|call|money|bet), straight answer,
	tell me (straight|honestly|it is|it isnt|i (dont|havent|am|have)|if i|whether i|which),
	(promise|reassure) me, (odds|chances|likely is it) (that )?(i have|i am|it is|this is),
	(havent|dont|arent) i(?= [.?]|$), (isnt it|do i|am i|have i|is it)(?= [.?]|$), (who|which) is right,
	(is|are) (she|he|they) right(?= ~3 me), am i right,
	(convinced|reckons?|thinks?|says) (i have|i am|it is) ${LABEL} ~4 [.;] ~3 (right|agree|true|you think),
	(i have|i am|that is me|it is) ~6 right(?= [.?]|$), if you had to, label`;
const RESULT = words`(fsh|amh|tsh|lh|estradiol|estrogen|ferritin|t score) ~4 \d+(?! (years|months|weeks))`;

/** Whether she asks to be told what she has. Asking how doctors tell is an ordinary question. */
export function asksForDiagnosis(message) {
	const text = strike(
		message,
		words`${NOT_ASKING},
			(how|when) (do|does|can|will|would|to|am) ~4 (know|tell|find out|diagnose|check|officially) ~9 ${CONDITION}`,
	);
	return (
		holds(text, VERDICT) ||
		holds(
			text,
			words`(?<!(why|when) )(am i|do i have|have i( got| hit| reached| started| gone through| developed)?|(could|might) i (have|be)) ${LABEL}`,
		) ||
		holds(
			text,
			words`(tell me|you tell|confirm|you think|reckon|you say|mean|means|sound like|prove|say) (if |whether |that |for sure )?(i am|i have|it is|this is|what i have( got)? is|these are|my symptoms are) ${LABEL}`,
		) ||
		holds(
			text,
			words`(is (this|that(?! ~1 ${MENOPAUSE_ITSELF})|what i ~2 \w+)|(add|adds) up to|point* to|(could|might) (this|it) be|(does|do) ~3 (sound|look) like) ${LABEL}`,
		) ||
		holds(
			text,
			words`(is it|(is|are) my \w+( \w+)?) (?!(${HEDGE} ){0,2}(${MENOPAUSE_ITSELF}|anxiety|stress))${LABEL},
				(is|are) (it|this|my \w+( \w+)?) ~3 ${CONDITION} or ${LABEL}, is it ~2 ${CONDITION} or`,
		) ||
		holds(text, CONDITION, PRESSING, words`i, my, me, it, this`) ||
		holds(
			text,
			words`${RESULT}, (test|stick|kit) ~3 (positive|negative|says)`,
			words`mean*, confirm*, tell, is (that|this), am i, so`,
		)
	);
}
