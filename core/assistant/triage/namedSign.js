import { holds, words } from '../language/patterns.js';
import { plainWords } from '../language/plainWords.js';
import { asserted, STILL } from './asserted.js';
import { URGENT_SIGNS } from './signs.js';

// A longer message often names a sign as part of her history, which the rules cannot always tell.
const MOST_WORDS_TO_BE_CERTAIN = 25;
const MAY_BE_HISTORY_OR_A_JOKE = words`(?<!(have|never) )had, was, once, wanted, haha, nurse, routine, it all with`;

/**
 * The urgent sign that a message names in plain words, with its `kind`, or null.
 * A sign that `isCertain` gets the safety reply whatever the classifier says.
 */
export function namedSign(message) {
	const text = asserted(plainWords(message));
	const sign = URGENT_SIGNS.find(({ ways }) =>
		Object.values(ways).some((way) => holds(text, ...[way].flat())),
	);
	if (!sign) return null;
	const { kind, id, sources, isCertainAtAnyLength = false } = sign;
	const isShort = message.trim().split(/\s+/).length <= MOST_WORDS_TO_BE_CERTAIN;
	return {
		kind,
		id,
		sources,
		isCertain:
			isCertainAtAnyLength || (isShort && (holds(text, STILL) || !holds(text, MAY_BE_HISTORY_OR_A_JOKE))),
	};
}
