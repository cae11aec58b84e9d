// Each built-in item in general, and then on one occasion where that differs.
const PHRASES = new Map([
	['roughNight', ['rough nights', 'a rough night']],
	['lowMood', ['low mood']],
	['period', ['bleeding']],
	['lateEvening', ['late evenings', 'a late evening']],
	['alcohol', ['alcohol']],
	['caffeine', ['caffeine']],
	['exercise', ['exercise']],
	['hot_flash', ['hot flash episodes', 'a hot flash episode']],
	['anxiety', ['waves of anxiety', 'a wave of anxiety']],
]);

// Her own names can be anything. Quoting a noun by mistake still reads well, so these lean towards quoting.
const NOT_A_NOUN = [
	/[^\p{L}\p{M}\s'’-]/u,
	/\b(i|me|my|it|no|not|too|so|very|cannot|cant|feel|feels|felt|am|is|are|was|hurts?|woke|forgot)\b|n['’]t\b/i,
	/([^e]ed|ful|less|ish|ous|ive|able|ient|[^tgr]y|[^o]ry|[^ei]ty|[gd]gy)$/i,
	/\b(sad|low|down|flat|hot|cold|sore|sick|stiff|numb|weak|faint|tense|dry|blue|off|out|up|edge)$/i,
];

/** Capitals stay in "IBS", "vitamin D" and "Raynaud's". */
const lowered = (name) =>
	name
		.replace(/^A (?=\p{L})/u, 'a ')
		.replace(/[^\s-]+/g, (word) => (/^\p{Lu}\p{Ll}+$/u.test(word) ? word.toLowerCase() : word));

const isNoun = (name) => !NOT_A_NOUN.some((sign) => sign.test(name));

/** A symptom's name for the middle of a sentence: "brain fog", "“Can't focus”". */
export const spokenName = (name) => (isNoun(name) ? lowered(name) : `“${name}”`);

/** An item in general: "rough nights", "brain fog", "“Can't focus” days". */
export function phraseFor({ id, name }) {
	if (name === undefined) return PHRASES.get(id)[0];
	return isNoun(name) ? lowered(name) : `“${name}” days`;
}

/** An item on one occasion: "a rough night", "brain fog". */
export const occasionOf = ({ id, name }) => (name === undefined ? PHRASES.get(id).at(-1) : spokenName(name));
