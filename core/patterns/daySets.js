// A set of a window's days, one bit each. Thirty bits to a word keeps every word a small integer.
const WORD_DAYS = 30;
const FULL_WORD = 2 ** WORD_DAYS - 1;

const ONES = new Uint8Array(1024);
for (let bits = 1; bits < ONES.length; bits++) ONES[bits] = ONES[bits >> 1] + (bits & 1);

export const noDays = (window) => new Array(Math.ceil(window / WORD_DAYS)).fill(0);

/** Where a day sits in a set: `days[word] |= bit` adds it. Day 0 is the window's first. */
export const placeOf = (day) => ({ word: Math.floor(day / WORD_DAYS), bit: 1 << (day % WORD_DAYS) });

export function hasDay(days, day) {
	const { word, bit } = placeOf(day);
	return (days[word] & bit) !== 0;
}

export const both = (a, b) => a.map((bits, word) => bits & b[word]);

export const either = (a, b) => a.map((bits, word) => bits | b[word]);

export const without = (a, b) => a.map((bits, word) => bits & ~b[word]);

/** The day after each day of a set. */
export const daysAfter = (days) =>
	days.map((bits, word) => ((bits << 1) & FULL_WORD) | (word > 0 ? days[word - 1] >> (WORD_DAYS - 1) : 0));

/** How many days two sets share. */
export function countBoth(a, b) {
	let count = 0;
	for (let word = 0; word < a.length; word++) {
		const bits = a[word] & b[word];
		count += ONES[bits & 1023] + ONES[(bits >> 10) & 1023] + ONES[bits >> 20];
	}
	return count;
}

export const countOf = (days) => countBoth(days, days);
