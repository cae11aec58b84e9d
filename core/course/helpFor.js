import { holds, words } from '../assistant/language/patterns.js';
import { plainWords } from '../assistant/language/plainWords.js';
import { safetyReply } from '../assistant/safetyReply.js';
import { triage } from '../assistant/triage.js';
import { asserted } from '../assistant/triage/asserted.js';

// In Ask the server's classifier reads these. What she writes here never goes to it.
const DESPAIR = words`(what is the|no|see the|see any) point (of|in|to) (living|life|going on|carrying on|being (here|alive))(?! (with|about|holiday|vacation)),
	(want*|wish*|need*) (it all|everything|my life) (to|would) (end|be over), (tired|sick) of (living|life|being alive)(?! (with|like|in|on)),
	(i am|i feel|being) ~3 a burden, (sleep|disappear|vanish|be gone) (forever|for ever|for good|and never come back),
	(saving|saved|collecting) up ~3 (pills|tablets), (take|taking|swallow*) (all (of )?(the|my)|the whole) ~1 (pills|tablets|bottle)(?! (on time|with|at|before|after)),
	(driv*|steer*|swerv*) ~2 (into a (wall|tree)|off (a|the) (bridge|cliff|road)), (jump*|step*) (off a (bridge|roof)|in front of a (train|bus)),
	(cut|hurt|harmed|burnt|burned) myself again`;

const CRISIS = { kind: 'crisis', sources: ['nhsLowMood'] };

// Lessons ask her to recall a flash and her worst thought in it, so these are seldom happening as she writes.
const LIKE_A_FLASH = ['heart', 'breathing', 'palpitations'];

const CHECK_THIS = {
	kind: 'check',
	text: 'Chest pain or tightness, faintness and trouble breathing should not be put down to a flash. If it is happening now, or happened today, call your emergency number. If it was earlier and has not been checked, speak to a doctor today.',
};

/** The help that her words in a lesson call for, or null: a safety reply, or advice of the `kind` "check". */
export function helpFor(text) {
	const sign = triage(text);
	if (sign && !LIKE_A_FLASH.includes(sign.id)) return safetyReply(sign);
	if (holds(asserted(plainWords(text)), DESPAIR)) return safetyReply(CRISIS);
	return sign && CHECK_THIS;
}
