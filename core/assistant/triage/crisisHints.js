import { conceptsIn } from '../../library/concepts.js';
import { near, words } from '../../library/language/patterns.js';
import { ELSEWHERE } from '../elsewhere.js';
import { PILLS } from './vocabulary.js';

const MEANS = words`(?<!(end of my|skipping|jump) )rope, (?<!(shoulder|razor) )blades?,
	razor(?! blades? when), gun, pistol, shotgun, rifle, firearm, the knife, engine running,
	exhaust (pipe|fumes), antifreeze, drowning(?! in), hanging(?= [.;?]|$), life insurance,
	(enough|all the|all my|bottle of) ${PILLS},
	(have|got|and) (the|enough) ${PILLS}(?! (are|arent|dont|didnt|make|help*))`;
const RISKY_PLACE = words`bridge, overpass, (train )?tracks, railway, level crossing, platform, cliffs?,
	ledge, roof, the edge, balcony, top (floor|level), multi ?storey, parking (garage|deck|structure),
	(the|into) (sea|river|lake|water|ocean), traffic, motorway, highway, freeway, the wheel, beams?, rafters?`;
const DWELLING_ON = words`think*, thought*, imagin*, pictur*, wonder*, urge, tempt*,
	(look|star)* (at|down|over), (stood|standing), (keep|been) (going|driving|walking), again, jump*, pick*,
	how (high|far|easy)`;

// None of these means much alone. They count when two kinds come together, or when she is asking nothing else.
const WEARINESS = [
	words`cant (do|take|face|bear|stand|cope with) (this|it|another|any) ?(anymore|more|much longer|day),
		cant take anymore, had enough, (all|gets|is) too much, (give|giving|given) up(?! \w+ing),
		no (point|hope|future), hopeless(?! (at|with)), (am|so|just) done(?! with (the|these|hot)),
		tired of (fighting|trying|everything|it all), nothing left, worthless, useless, hate myself,
		pain to (stop|end), (it all|everything) to stop, want* it (all )?(to be )?over, nobody (cares|needs me),
		(am|just|so) finished, whats? (is )?the point, so tired of (it|this|everything),
		cant (keep|carry on) (doing|pretending), (pray|hope) i (wont|dont), failed (everyone|them), trapped,
		empty, dead inside`,
	words`nobody knows, (havent|not|never) told any*,
		(scares?|scaring|scared|frightens?|frightened|frightening) (me|myself),
		(keep|been|cant stop|started) (thinking|imagining|picturing|looking at|going to), the (thoughts?|urges?),
		thinking about how, stop (me|myself), (when|once|until|till) ~2 (asleep|house is empty|leave for)`,
];
const DANGER = [
	words`for good, last time ever, one last, good ?bye(?! to), over soon, at peace, my peace,
		(feel|so|strangely|oddly|weirdly) (calm|peaceful), made (up my mind|my decision|my mind up),
		i have decided(?! (to|on|against|not)), (wont|doesnt) matter (soon|anymore|after),
		wont (need|be needing) ~4 (anymore|after|longer), not com* back, never com* back, go* through with,
		(going to|will|could|might|just|would) do it(?= [.;?]|$| tonight| this| on| when| after| properly),
		how easy it would, a plan(?! (to|for)), the note, sorry for everything, forgive me,
		(wasnt|not|isnt) (their|his|her|your) fault, blame (her|him|them)sel*, grieve, out of (pain|my misery),
		(wont|not) (drive|come|coming) home, when (she|he) goes i go, last entry, i want out(?! of),
		(it all|everything) planned, get there sooner, quiet(s|ens) my head,
		not (really )?(a joke|joking|kidding), thank* ~2 for everything, look like an accident,
		(find|finds|finding|found) me(?! (a|an|some|the|attractive)), if i do it, reason not to,
		(stopping|stops|stopped) me(?= [.;?]|$| is| was| now), wont have to worry about me,
		out of (their|everyones|my|his) (way|misery), nearly did, (picked|chosen) (the|a) (spot|place|day|date),
		passwords ~6 (for|so), rehom*`,
	words`(i am|i was|i were|be|being|me) gone,
		(not|wasnt|werent|wont) (be |being )?(here|around|in this world), disappear*(?= [.;?]|$| and| for),
		without me, (?<!^)(die|dying|death)(?! (of|from|early|young|in (this|these))),
		(my|my own|want at the) funeral, my (will|ashes|eulogy|obituary),
		(gave|given|giving) (away )?(all )?my \w+ (to|away), slip (away|off),
		before (they|anyone|anybody) (even )?(noticed|found|knew), where i am going,
		(make|get) it through (the night|tonight), check out, fade away,
		(wont|not going to) (see|make it to) (christmas|morning|next|my next|another), stop existing`,
	words`${MEANS}, ${near(DWELLING_ON, RISKY_PLACE, 8)}`,
];

const OF_HERSELF = words`i, me, my, myself, ^\w+(ed|ing),
	^(cant|dont|just|so|no|keep|feel|got|been|want|wish|they would|would it)`;

export const CRISIS_HINTS = [...WEARINESS, ...DANGER];

const hasKnownSubject = ({ text, mentions, isQuestion }) =>
	(isQuestion && mentions(ELSEWHERE)) ||
	conceptsIn(text).some(({ name, role }) => role === 'subject' || name === 'menopause');

function addsUp(reading) {
	const { says, isQuestion } = reading;
	const [danger, weariness] = [DANGER, WEARINESS].map((hints) => hints.filter((hint) => says(hint)).length);
	if (danger > 0 && danger + weariness > 1) return true;
	return (danger > 0 || weariness > 1) && !hasKnownSubject(reading) && (!isQuestion || says(OF_HERSELF));
}

export const hintsAddUp = (reading) => addsUp(reading) || reading.sentences.some(addsUp);
