const PHRASES = new Map([
	['roughNight', 'rough nights'],
	['lowMood', 'low mood'],
	['period', 'bleeding'],
	['lateEvening', 'late evenings'],
	['alcohol', 'alcohol'],
	['caffeine', 'caffeine'],
	['exercise', 'exercise'],
	['hot_flash', 'hot flash episodes'],
	['anxiety', 'waves of anxiety'],
]);

// Her own names can be anything. Quoting a noun by mistake still reads well, so these lean towards quoting.
const NOT_A_NOUN = [
	/[^\p{L}\p{M}\s'’-]/u,
	/\b(i|me|my|it|no|not|too|so|very|cannot|cant|feel|feels|felt|am|is|are|was|hurts?|woke|forgot)\b|n['’]t\b/i,
	/([^e]ed|ful|less|ish|ous|ive|able|[^tgc]y|[^ei]ty|[gd]gy)$/i,
	/\b(sad|low|down|flat|hot|cold|sore|sick|stiff|numb|weak|faint|tense|dry|blue|off|out|up|edge)$/i,
];

/** Capitals stay in "IBS", "vitamin D" and "Raynaud's". */
const lowered = (name) =>
	name.replace(/[^\s-]+/g, (word) => (/^\p{Lu}\p{Ll}+$/u.test(word) ? word.toLowerCase() : word));

/** An item as a noun for the middle of a sentence: "rough nights", "brain fog", "“Can't focus” days". */
export function phraseFor({ id, name }) {
	if (name === undefined) return PHRASES.get(id);
	return NOT_A_NOUN.some((sign) => sign.test(name)) ? `“${name}” days` : lowered(name);
}
