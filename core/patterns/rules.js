import { isDate } from '../dates.js';

/** The check-ins that each window needs, by its length in days. */
export const CHECK_INS_NEEDED = { 7: 5, 30: 14, 90: 30 };

export const WINDOWS = Object.keys(CHECK_INS_NEEDED).map(Number);

export function checkWindow(window, today) {
	if (!WINDOWS.includes(window)) throw new RangeError(`The window must be one of: ${WINDOWS.join(', ')}.`);
	if (!isDate(today)) throw new RangeError('Today must be a real date, written YYYY-MM-DD.');
}

const FREE_WINDOWS = [7];

/** Whether a window is one of Plus's, which can hold amounts and steady patterns. */
export const isLonger = (window) => !FREE_WINDOWS.includes(window);

export const windowsFor = (hasPlus) => (hasPlus ? WINDOWS : FREE_WINDOWS);

/** What a pair must reach to be shown. Shares are in tenths, so that comparing them is exact. */
export const SHOWN = { total: 4, shareTenths: 6, liftTenths: 13, perWindow: 5 };

/** The smallest support that is enough out of `total`. */
export const supportNeeded = (total) => Math.ceil((total * SHOWN.shareTenths) / 10);

/** A rough night after a late evening or after alcohol. */
export const isWellKnown = (kind, aId, bId) =>
	kind === 'follows' && bId === 'roughNight' && (aId === 'lateEvening' || aId === 'alcohol');
