/** Text as lower-case words with single spaces, so that "Sleep_Hours" and "😴 sleep hours" are equal. */
export const plainWords = (text) =>
	text
		.normalize('NFKC')
		.toLowerCase()
		.replace(/[^\p{L}\p{N}]+/gu, ' ')
		.trim();

const keyOf = (text) => plainWords(text).replaceAll(' ', '');

/**
 * Makes a look-up from `[meaning, 'spelling, spelling']` pairs, which ignores case, spacing and punctuation.
 * @returns {(text: string) => any} the meaning, or undefined
 */
export function spellings(pairs) {
	const meanings = new Map(
		pairs.flatMap(([meaning, words]) => words.split(',').map((word) => [keyOf(word), meaning])),
	);
	return (text) => meanings.get(keyOf(text));
}

/** The plain words of a name in code, such as "sleepTimeSeconds". */
export const wordsOfCode = (code) => plainWords(code.replace(/([a-z])([A-Z])/g, '$1 $2'));

// Cutting between the halves of an emoji would leave text that cannot be saved as UTF-8.
export const cutTo = (text, length) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
