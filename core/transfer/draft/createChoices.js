import { plainWords } from '../plainWords.js';

const keyOf = (label) => plainWords(label) || label;

/** Counts each label, and gives it her choice or else `guess()`. */
function createLabels(hers = {}) {
	const chosen = new Map(Object.entries(hers).map(([label, reading]) => [keyOf(label), reading]));
	const byKey = new Map();
	const bySpelling = new Map();
	return {
		readingOf(label, guess) {
			if (!bySpelling.has(label)) {
				const key = keyOf(label);
				if (!byKey.has(key))
					byKey.set(key, { key, title: label, count: 0, reading: chosen.get(key) ?? guess?.() });
				bySpelling.set(label, byKey.get(key));
			}
			const entry = bySpelling.get(label);
			entry.count += 1;
			return entry.reading;
		},
		listed: () => [...byKey.values()].sort((a, b) => b.count - a.count),
	};
}

/** Holds what she has said about a file's columns, tags and moods, and lists them as the readers meet them. */
export function createChoices({ columns = {}, tags, moods }) {
	const met = [];
	const labels = { tags: createLabels(tags), moods: createLabels(moods) };
	return {
		tag: labels.tags.readingOf,
		mood: labels.moods.readingOf,

		/** A guessed column, with her own reading if she has given one. A repeated heading is numbered. */
		column(guess) {
			let key = guess.title;
			const isTaken = (other) => other.key === key;
			for (let repeat = 2; met.some(isTaken); repeat += 1) key = `${guess.title} (${repeat})`;
			const hers = Object.hasOwn(columns, key) && {
				reading: columns[key],
				isUnclear: false,
				reason: 'You left this out.',
			};
			met.push({ ...guess, key, ...hers });
			return met.at(-1);
		},

		listed: () => ({ columns: met, tags: labels.tags.listed(), moods: labels.moods.listed() }),
	};
}
