// Evenkeel is written with "hot flash", "estrogen" and "doctor". This is the one place that says them her way.
const REGIONS = ['GB', 'IE', 'AU', 'NZ'];

const OUR_WORDS = /flash|estrogen|doctor/i;
const HER_WAY = { flash: 'flush', estrogen: 'oestrogen', doctor: 'GP' };

// A word joiner, which is never drawn or spoken.
const AS_TYPED = '\u2060';

// A flash that is not heat, and a doctor who is not her GP.
const OTHER_MEANINGS = [
	/\bflash(?:es)? of\b/,
	/\b(?:not|never|no)(?: a)? doctors?\b/,
	/\b(?:specialist|hospital|emergency|out-of-hours|cancer|eye|heart|skin) doctors?\b/,
	/\bdoctors? (?:from|in|on) (?:that|the|your) (?:\w+ )?team\b/,
].map(({ source }) => source);

const EMAIL = /[\w.+-]{1,64}@[\w.-]+/.source;

const literally = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function respelled(word) {
	const hers = HER_WAY[word.toLowerCase()];
	if (word === word.toUpperCase()) return hers.toUpperCase();
	return word === word.toLowerCase() ? hers : hers[0].toUpperCase() + hers.slice(1);
}

/** Marks a text that must stay as it is, wherever it ends up: her note, her question, a source's title. */
export const asTyped = (text) => text?.replace(new RegExp(OUR_WORDS, 'gi'), `${AS_TYPED}$&`);

/** A symptom's or trigger's name, for where it is not in her diary yet, or no longer is. */
export const shownName = ({ name, isCustom }) => (isCustom === false ? name : asTyped(name));

/**
 * Makes the function that puts a text into a region's English. Use it once, as the text is drawn.
 * It leaves alone what `asTyped` has marked, and `herNames` for her own symptoms, triggers and treatments.
 */
export function englishFor(region, herNames = []) {
	const unmarked = (text) => (text.includes(AS_TYPED) ? text.replaceAll(AS_TYPED, '') : text);
	if (!REGIONS.includes(region)) return unmarked;

	const names = herNames
		.filter((name) => OUR_WORDS.test(name))
		.sort((a, b) => b.length - a.length)
		.map((name) => `${literally(name)}(?![a-z])`);
	const kept = [EMAIL, `${AS_TYPED}\\w+`, ...names, ...OTHER_MEANINGS];
	// "Hot flashes" is taken whole, so that it is not mistaken for her symptom "Flashes".
	const words = new RegExp(`${kept.join('|')}|\\b(?:hot )?(${OUR_WORDS.source})(?=(?:e?s)?\\b)`, 'gi');
	return (text) =>
		OUR_WORDS.test(text)
			? unmarked(text.replace(words, (found, word) => (word ? found.replace(word, respelled) : found)))
			: text;
}

const inBritish = englishFor('GB');

/** Whether two texts differ at most in which English they are in. */
export const isSameInEitherEnglish = (one, other) => inBritish(one) === inBritish(other);
