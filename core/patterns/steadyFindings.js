import { findCyclePatterns } from '../cycles/findCyclePatterns.js';
import { findingsAmong, steadyAmong } from './findings.js';
import { itemsIn } from './items.js';
import { isLonger } from './rules.js';

/**
 * Every steady pattern, amount and cycle link of some windows, most telling first. A week holds none.
 * For cycle links, `diary` needs `user`, `treatments` and `CYCLE_PATTERN_DAYS` of check-ins.
 */
export function steadyFindings(diary, windows) {
	const longer = windows.filter(isLonger);
	if (longer.length === 0) return [];
	const links = longer.flatMap((window) => findingsAmong(itemsIn(diary, window)));
	return steadyAmong([...links, ...findCyclePatterns(diary)]);
}
