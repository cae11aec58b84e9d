import SearchableMap from 'minisearch/SearchableMap';

const swapsOf = (word) =>
	[...word.slice(2)].map((letter, at) => word.slice(0, at + 1) + letter + word[at + 1] + word.slice(at + 3));

/** Short words are too easily other words, so they may only lack one letter or double one. */
const isLikelySlip = (typed, meant) =>
	typed[0] === meant[0] &&
	(typed.length >= 6 || !meant.startsWith(typed)) &&
	!typed.startsWith(meant) &&
	(typed.length >= 7 || meant.length > typed.length || typed.replace(/(.)\1/, '$1') === meant);

/** A speller that leaves `knownWords` alone, and mends others towards `likelyWords`, which come commonest first. */
export function createSpeller(likelyWords, knownWords) {
	const ranks = SearchableMap.from([...new Set(likelyWords)].map((word, rank) => [word, rank]));
	const known = new Set([...likelyWords, ...knownWords]);

	function mend(word) {
		const swapped = swapsOf(word).find((swap) => ranks.has(swap));
		if (swapped || word.length < 5) return swapped;
		const [nearest] = [...ranks.fuzzyGet(word, word.length >= 9 ? 2 : 1)]
			.filter(([meant]) => isLikelySlip(word, meant))
			.sort(([, [rankA, slipsA]], [, [rankB, slipsB]]) => slipsA - slipsB || rankA - rankB);
		return nearest?.[0];
	}

	return {
		knows: (word) => known.has(word),
		respell: (text, isWord) =>
			text.replace(/(?<![\p{L}'’])[a-z]{4,24}(?![\p{L}'’])/giu, (typed) => {
				const word = typed.toLowerCase();
				return known.has(word) || isWord?.(word) ? typed : (mend(word) ?? typed);
			}),
	};
}
