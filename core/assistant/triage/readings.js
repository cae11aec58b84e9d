import { holds, words } from '../../library/language/patterns.js';
import { plainWords } from '../../library/language/plainWords.js';
import { createSpeller } from '../../library/language/spelling.js';
import { libraryProse, respell } from '../../library/search.js';
import { asserted } from './asserted.js';

const SAFETY_WORDS = `chest pain pains tight tightness pressure crushing squeezing heart attack breath breathe breathing
	breathless coughing blood bleeding heavy heavily soaking flooding clots tampon stroke drooping slurring slurred speech
	numb vision headache sudden suddenly worst fainted faint dizzy collapsed unconscious confused seizure swollen swelling
	tongue throat calf fever temperature yellow pregnant vomiting overdose overdosed swallowed tablets pills paracetamol
	suicide suicidal myself alive anymore burden disappear tonight something everything nipple breast lump discharge
	spotting bloated haemorrhage hemorrhage haemorrhaging hemorrhaging diagnose dosage increase`;

const ASKS = words`(what|how|why|which) (is|are|can|do|does|should|to|helps?|works?|will|am|long|would|about|else|other|kind|sort),
	(can|should|do|could|will) (i|you), is there, any (tips|ideas|good|advice|way|link|point), tips, advice,
	ideas, options, \w+ \?,
	(?<=^|[.;?] )((and|but|so|anyway|please|pls) )?(what|how|why|when(?! i)|where|which|who|is|are|can|does|do|will|should|any|anything|write|recommend|give|gimme|tell me|help (me )?(with|\w+ (a|my))|explain|find|make|show|list|name|suggest|best)`;

let speller;

export function readingOf(text) {
	const present = asserted(text);
	return {
		text,
		present,
		isQuestion: holds(text, ASKS),
		says: (...patterns) => holds(present, ...patterns),
		mentions: (...patterns) => holds(text, ...patterns),
	};
}

/**
 * A message as the rules read it: as typed, and with its spelling mended, so that a wrong correction hides nothing.
 * `says` looks in what she asserts of herself now, and `mentions` in the whole message.
 * Each of its `sentences` is read alone too, so that an ordinary question beside one cannot explain it away.
 */
export function readingsOf(message) {
	speller ??= createSpeller(SAFETY_WORDS, libraryProse());
	const typed = plainWords(message);
	return [...new Set([typed, respell(speller(typed))])].map((text) => ({
		...readingOf(text),
		sentences: text.split(/(?<=[.?]) /).map(readingOf),
	}));
}
