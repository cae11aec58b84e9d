import SearchableMap from 'minisearch/SearchableMap';

// Real words that lie one slip away from a word that matters here.
const NOT_TYPOS = `dose doses online right sits cases carries meeting panting parking wasting tried tired form from there three quite quiet angel trail lose loose chose cheat crest bred
	bread breadth beast bleeping bleaching breeding blending blessing sporting spitting swearing sweeping sweetie
	sweater sweaters spelling smelling selling painting fasting feinted flooring floating flowing folding strike
	stoke store stripe contract contraction contractor concert convert sleeting slipping slurping tablet tables
	decision derision dessert station message massage dancer canter father farther patio pitches parches peaches
	pouches poaches punches flask flasks fishes dryer drying dying diary dairy fainter slurry stable stabling
	crashing cruising cursing crossing cooking coaching couching pleasure clothing closing cloths collage college
	hearth heard heats heater spinach shallow swollen tight though through thorough threat breach wealth worse`;

/** The word with one letter moved a place or, in a longer word, two places: "pian", "tounge". */
function swapsOf(word) {
	const moves = word.length >= 6 ? [1, 2, -2] : [1];
	return [...word].flatMap((letter, at) => {
		const rest = word.slice(0, at) + word.slice(at + 1);
		return moves
			.filter((move) => at + move > 0)
			.map((move) => rest.slice(0, at + move) + letter + rest.slice(at + move));
	});
}

/** Short words are too easily other words, so they may only lack one letter or double one. */
const isLikelySlip = (typed, meant) =>
	typed[0] === meant[0] &&
	!meant.startsWith(typed) &&
	typed.slice(0, -1) !== meant.slice(0, typed.length - 1) &&
	(typed.length >= 7 || meant.length > typed.length || typed.replace(/(.)\1/, '$1') === meant);

/** Makes `respell(text)`, which mends slips in the words of `keyText`, and leaves those of `otherText` alone. */
export function createSpeller(keyText, otherText) {
	const wordsOf = (text) => text.match(/[a-z]{4,}/g);
	const keyWords = SearchableMap.from(wordsOf(keyText).map((word) => [word, true]));
	const known = new Set(wordsOf(`${otherText} ${NOT_TYPOS}`));

	function mend(word) {
		if (known.has(word) || keyWords.has(word)) return word;
		const swapped = swapsOf(word).find((swap) => keyWords.has(swap));
		if (swapped || word.length < 5) return swapped ?? word;
		const [nearest] = [...keyWords.fuzzyGet(word, word.length >= 10 ? 2 : 1)]
			.filter(([meant]) => isLikelySlip(word, meant))
			.sort(([, [, a]], [, [, b]]) => a - b);
		return nearest?.[0] ?? word;
	}

	return (text) => text.replace(/\b[a-z]{4,24}\b/g, mend);
}
