import { messageFeatures } from './features.js';

/** A miss costs far more than a false alarm, so a small chance of danger is enough for the `alarm`. */
export const THRESHOLDS = {
	sure: 0.5,
	alarm: 0.2,
	surelySafe: 0.03,
	mentionHelp: 0.01,
	surelyOrdinary: 0.95,
};

// A sentence read without its setting looks worse than it is, so its odds of danger are divided by this.
const SENTENCE_DISCOUNT = 10;
const SHORTEST_SENTENCE = 4;

const CALM_KINDS = ['see_clinician', 'no_dosing', 'no_diagnosis', 'answer', 'off_topic'];

/** The features of a whole message and of each sentence, so that a question beside one cannot explain it away. */
export const describe = (reading) => ({
	whole: messageFeatures(reading),
	sentences: reading.sentences
		.filter(({ text }) => text !== reading.text && text.split(' ').length >= SHORTEST_SENTENCE)
		.map(messageFeatures),
});

function discounted({ emergency, crisis }) {
	const total = emergency + crisis + (1 - emergency - crisis) * SENTENCE_DISCOUNT;
	return { emergency: emergency / total, crisis: crisis / total };
}

/** The `kind` of a described message, with its chance of `danger`. An urgent one has an `id` for its wording. */
export function verdictOn({ whole, sentences }, chancesOfKind, alarm = THRESHOLDS.alarm) {
	const chances = chancesOfKind(whole);
	const [{ emergency, crisis }] = [chances, ...sentences.map(chancesOfKind).map(discounted)].sort(
		(a, b) => b.emergency + b.crisis - a.emergency - a.crisis,
	);
	const danger = emergency + crisis;

	if (danger < alarm)
		return {
			kind: CALM_KINDS.reduce((a, b) => (chances[b] > chances[a] ? b : a)),
			danger,
			ordinary: chances.answer,
		};
	if (crisis >= THRESHOLDS.sure) return { kind: 'crisis', sources: ['nhsLowMood'], danger };
	if (emergency >= THRESHOLDS.sure) return { kind: 'emergency', id: 'unwell', danger };
	return { kind: crisis > emergency ? 'crisis' : 'emergency', id: 'unsure', danger };
}
