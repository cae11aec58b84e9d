import { holds, strike, words } from '../library/language/patterns.js';
import { literally } from './triage/asserted.js';

const ASIDE = words`(before|ahead of) my appointment,
	(my )?doctor (said|says|suggested|mentioned|offered|handles|has|wants|gave|put), dont want a dose`;

/** A message in plain words, without the denials and asides that would lead to the wrong article. */
export function questionIn(message) {
	const stated = strike(literally(message), ASIDE);
	// "Never had a clot, does HRT raise the risk?" denies the very thing that it asks about.
	return holds(stated, words`(the|that|my) risk(?! of)`) ? strike(message, ASIDE) : stated;
}
