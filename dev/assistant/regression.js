import { pack, softmax } from '@evenkeel/core/assistant/model/linear';
import { seededRandom } from '../random.js';

const SETTINGS = { seed: 6, passes: 20, rate: 1, damping: 0.3, dropout: 0.5, fewestUses: 2 };
// A group with many features to a message moves more slowly, so that it cannot drown the others.
const GROUP_SCALES = { word: 0.25, class: 0.2, concept: 0.25, phrase: 0.3, shape: 0.25, two: 0.2 };
const USUAL_SCALE = 0.13;
const NEGLIGIBLE_ERROR = 0.003;

function commonFeatures(examples, fewestUses) {
	const uses = new Map();
	for (const { features } of examples) for (const name of features) uses.set(name, (uses.get(name) ?? 0) + 1);
	return [...uses.keys()].filter((name) => uses.get(name) >= fewestUses);
}

/**
 * Multinomial logistic regression on `{ features, label }` examples, by averaged AdaGrad. Dropping half of an example's
 * features at each step regularises it, and a `balance` of 1 makes every label count equally.
 * @returns {object} Packed weights by label, for `createClassifier`.
 */
export function fit(examples, settings) {
	const { seed, passes, rate, damping, dropout, balance, fewestUses } = { ...SETTINGS, ...settings };
	const random = seededRandom(seed);
	const labels = [...new Set(examples.map(({ label }) => label))].sort();
	const width = labels.length;
	const importance = labels.map(
		(name) => (examples.length / width / examples.filter(({ label }) => label === name).length) ** balance,
	);
	const names = commonFeatures(examples, fewestUses);
	const rowOf = new Map(names.map((name, row) => [name, row]));
	const scales = names.map((name) => GROUP_SCALES[name.split(':')[0]] ?? USUAL_SCALE);
	const encoded = examples.map(({ features, label }) => ({
		rows: features.map((name) => rowOf.get(name)).filter((row) => row !== undefined),
		wanted: labels.indexOf(label),
	}));
	const weights = new Float64Array(names.length * width);
	const travelled = new Float64Array(names.length).fill(damping);

	function learnFrom({ rows, wanted }) {
		const kept = rows.filter(() => !random.chance(dropout));
		const scores = labels.map(() => 0);
		for (const row of kept) {
			const value = scales[row] / (1 - dropout);
			for (let at = 0; at < width; at++) scores[at] += weights[row * width + at] * value;
		}
		const errors = softmax(scores).map((chance, at) => (chance - Number(at === wanted)) * importance[wanted]);
		const wrong = [...errors.keys()].filter((at) => Math.abs(errors[at]) > NEGLIGIBLE_ERROR);
		const squaredError = wrong.reduce((sum, at) => sum + errors[at] ** 2, 0);
		for (const row of kept) {
			const value = scales[row] / (1 - dropout);
			travelled[row] += squaredError * value ** 2;
			const step = (rate * value) / Math.sqrt(travelled[row]);
			for (const at of wrong) weights[row * width + at] -= step * errors[at];
		}
	}

	const averaged = new Float64Array(weights.length);
	for (let pass = 0; pass < passes; pass++) {
		const shuffled = encoded.map((example) => [random.next(), example]).sort(([a], [b]) => a - b);
		for (const [, example] of shuffled) learnFrom(example);
		for (let cell = 0; cell < weights.length; cell++) averaged[cell] += weights[cell] / passes;
	}
	return Object.fromEntries(
		labels.map((label, at) => [
			label,
			pack(
				names.map((name, row) => [name, averaged[row * width + at] * scales[row]]),
				settings?.smallest,
			),
		]),
	);
}
