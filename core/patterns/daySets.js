// A set of a window's days, one bit each. Thirty bits to a word keeps every word a small integer.
const WORD_DAYS = 30;
const FULL_WORD = 2 ** WORD_DAYS - 1;

const ONES = new Uint8Array(1024);
for (let bits = 1; bits < ONES.length; bits++) ONES[bits] = ONES[bits >> 1] + (bits & 1);

export const noDays = (window) => new Array(Math.ceil(window / WORD_DAYS)).fill(0);

export const allDays = (window) =>
	noDays(window).map((_, word) => 2 ** Math.min(WORD_DAYS, window - word * WORD_DAYS) - 1);

/** Where a day sits in a set: `days[word] |= bit` adds it. Day 0 is the window's first. */
export const placeOf = (day) => ({ day, word: Math.floor(day / WORD_DAYS), bit: 1 << (day % WORD_DAYS) });

export const hasDay = (days, day) => (days[Math.floor(day / WORD_DAYS)] & (1 << (day % WORD_DAYS))) !== 0;

/** Writes a value into a list by day, on each day of a set. */
export function markOn(list, days, value) {
	for (let word = 0; word < days.length; word++)
		for (let bits = days[word], day = word * WORD_DAYS; bits > 0; bits >>= 1, day++)
			if (bits & 1) list[day] = value;
	return list;
}

/** Adds a value to the list of each day of a set. It visits only those days. */
export function pushOn(lists, days, value) {
	for (let word = 0; word < days.length; word++)
		for (let bits = days[word]; bits > 0; bits &= bits - 1)
			lists[word * WORD_DAYS + 31 - Math.clz32(bits & -bits)].push(value);
}

export const both = (a, b) => a.map((bits, word) => bits & b[word]);

export const either = (a, b) => a.map((bits, word) => bits | b[word]);

export const without = (a, b) => a.map((bits, word) => bits & ~b[word]);

/** The day after each day of a set. */
export const daysAfter = (days) =>
	days.map((bits, word) => ((bits << 1) & FULL_WORD) | (word > 0 ? days[word - 1] >> (WORD_DAYS - 1) : 0));

/** The last `window` days, a word's at most, of a set that fills its words. */
export const lastOf = (days, window) => [days[days.length - 1] >> (WORD_DAYS - window)];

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

/** Many sets, laid out for `countEach`. */
export const stacked = (sets) => sets[0].map((_, word) => sets.map((days) => days[word]));

/** How many days a set shares with each of the first `count` of a stack. Without a JIT, one call beats many. */
export function countEach(days, stack, count) {
	const ones = ONES;
	const counts = new Uint8Array(count);
	for (let word = 0; word < days.length; word++) {
		const mine = days[word];
		const theirs = stack[word];
		for (let index = 0; index < count; index++) {
			const bits = mine & theirs[index];
			if (bits) counts[index] += ones[bits & 1023] + ones[(bits >> 10) & 1023] + ones[bits >> 20];
		}
	}
	return counts;
}
