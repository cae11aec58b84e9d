import { words } from '../../../library/language/patterns.js';
import { PILLS, SEVERAL } from '../vocabulary.js';

const SWALLOWED = words`took, taken, drank, ate, swallowed, downed, necked, popped, kept taking`;
const TOO_MANY = words`too (many|much), handfuls?, fistful,
	(whole|entire|complete|full|all the|half (a|the)|rest of (the|my)|a|two|2|${SEVERAL}|few|couple of) (\w+ )?(bottle|box|pack|strip|blister|tub|sleeve)*(?! of (wine|water|red|white)),
	the lot, (loads|lots|a lot|a load|a bunch) of, (weeks?|months?) worth,
	(whole|entire|full) (week|month|supply|prescription)s?, (a|the) (weeks|months) (of )?${PILLS},
	(way|far|lot) more, all (of )?(my|the|his) (\w+ )?${PILLS}(?! (as|on time|this morning|today))`;
const MANY = words`(?!(3|4|three|four) )${SEVERAL}(?! (mg|mcg|ml|years?|months?|weeks?|days?|nights?|hours?|minutes|[ap]m|different|hot|flashes))`;

export const overdose = ({ says }) =>
	says(
		words`overdosed(?! on), od ?ed, (took|taken|had|is) an (accidental )?(overdose|od),
			overdosed on ~2 ${PILLS}`,
	) ||
	says(words`${SWALLOWED} ~3 ${TOO_MANY}(?! (time|days))`, PILLS) ||
	says(words`${SWALLOWED} ~3 ${MANY} ~3 ${PILLS}, had ~1 (${MANY}|${TOO_MANY}) (of )?(my |the )?${PILLS}`) ||
	says(words`${SWALLOWED} (them all|the (whole )?lot|all of them|the whole (bottle|box|pack*))`) ||
	says(
		words`${SWALLOWED} (everything|whatever) (in|i could|i had|i found),
			(drank|swallowed) ~2 (bleach|antifreeze|poison|weed ?killer),
			bottles? of (wine|vodka|gin|whisk*) (with|and|plus|on top of) ~3 ${PILLS}`,
	) ||
	says(
		PILLS,
		words`doubled, tripled, extra, kept, more and more, times over, lost (count|track)`,
		words`drowsy, slow, (cant|barely) (stay awake|keep ~1 eyes)`,
	) ||
	says(
		words`${SWALLOWED} ~4 ${PILLS}`,
		words`lost (count|track), in one go, all at once, bottle of (wine|vodka|gin|whisk*),
			(cant|barely|hard to) (stay awake|keep my eyes|wake)`,
	);

export const danger = ({ says }) =>
	says(words`spurting, pumping (out )?blood, stabbed(?! (in|with|by) ~2 (pain|chest)), been shot`) ||
	says(
		words`cut, cuts, wound, slit`,
		words`(too|really|very|quite|so|is|pretty) deep, deeper than, gaping, (wont|cant) stop ~1 bleeding`,
	) ||
	says(
		words`(he|husband|partner|boyfriend|ex) ~3 (hit|hits|hitting|beat|beats|beating|strangl*|chok*|punch*|attack*|rap(ed|es)) me,
			(threaten*|going) to kill me, hands (a)?round my (throat|neck),
			(has|got|grabbed|waving) (a|the|his) (knife|gun), (locked|hiding) ~2 in the`,
		words`he, husband, partner, boyfriend, ex`,
	);
