import { chanceOf, hiddenOf, inputOf, scoresOf, SIZES } from '@evenkeel/core/assistant/classifier/network';
import { seededRandom } from '../random.js';
import { isOrdinary, isSmallTalk, TAGS, without } from './corpus.js';

const SETTINGS = {
	seed: 6,
	tags: TAGS,
	passes: 6,
	rate: 0.006,
	wordRate: 0.4,
	// A run or pair of words that fewer passages use is left out.
	fewestUses: 5,
	mostFeatures: Infinity,
	// The chances of hiding one feature and one hidden unit.
	wordDropout: 0.6,
	unitDropout: 0.3,
	buriedShare: 0.2,
	buriedShareOfSigns: 1,
	smallTalkRepeats: 10,
};

// The correction from the whole message learns slowly, so that it rarely outvotes one clear sentence.
const CORRECTION_PACE = 0.15;
const NEGLIGIBLE_ERROR = 0.002;
// Pairs and runs repeat one another, so a single word earns its place more easily.
const WORD_MERIT = 30;

/** Dropout needs millions of coin tosses, which are quicker read from a ring than drawn one by one. */
function tossesFrom(random) {
	const ring = Float32Array.from({ length: 100_003 }, random.next);
	let at = 0;
	return (probability) => ring[(at = (at + 1) % ring.length)] < probability;
}

function addScaled(target, offset, source, scale, from = 0, length = source.length) {
	for (let at = 0; at < length; at++) target[offset + at] += scale * source[from + at];
}

function usesIn(passages) {
	const uses = new Map();
	for (const { features } of passages)
		for (const name of new Set(features)) uses.set(name, (uses.get(name) ?? 0) + 1);
	return uses;
}

/** The features to learn. Where there is no room for all, those that best tell urgent messages from the rest. */
function featureNames(examples, { fewestUses, mostFeatures }) {
	const all = examples.flatMap(({ passages }) => passages);
	const urgent = all.filter(({ answers }) => answers.urgent);
	const [uses, urgentUses] = [all, urgent].map(usesIn);
	const isWord = (name) => /^\w+$/.test(name);
	const meritOf = (name) => {
		const expected = (uses.get(name) * urgent.length) / all.length;
		return (
			((isWord(name) ? WORD_MERIT : 1) * ((urgentUses.get(name) ?? 0) - expected) ** 2) / (expected || 1)
		);
	};
	return [...uses.keys()]
		.filter((name) => uses.get(name) >= (isWord(name) ? 2 : fewestUses))
		.map((name) => [meritOf(name), name])
		.sort(([a], [b]) => b - a)
		.slice(0, mostFeatures)
		.map(([, name]) => name)
		.sort();
}

function newNetwork(examples, settings, random) {
	const { tags } = settings;
	const names = featureNames(examples, settings);
	const inputs = SIZES.words + SIZES.bias;
	const noise = (length, spread) => Float32Array.from({ length }, () => (2 * random.next() - 1) * spread);
	return {
		tags,
		rows: new Map(names.map((name, row) => [name, row])),
		layers: {
			words: new Float32Array(names.length * SIZES.words),
			hidden: noise(SIZES.hidden * inputs, 1).map(
				(value, at) => value * (at % inputs < SIZES.words ? 0.2 : 0.04),
			),
			ofPassage: noise(tags.length * SIZES.hidden, 0.1).map((value, at) => (at % SIZES.hidden ? value : -4)),
			ofMessage: new Float32Array(tags.length * SIZES.hidden),
		},
	};
}

/** One pass's examples. Some short ones come again, buried among the sentences of a long, ordinary message. */
function lessonsFrom(examples, { buriedShare, buriedShareOfSigns, smallTalkRepeats }, random) {
	const hosts = examples.filter((example) => example.isLong && isOrdinary(example));
	const remarks = examples.filter((example) => !example.isLong && isOrdinary(example));
	const asides = examples.filter(({ isBackground }) => isBackground);
	const bury = ({ answers, passages }) => ({
		answers,
		passages: [
			...passages,
			...random.pick(hosts).passages.filter(() => random.chance(0.45)),
			...random.pick(asides).passages,
			...random.pick(remarks).passages,
		],
	});
	const lessons = examples.flatMap((example) => {
		const { isLong, isBackground, answers } = example;
		if (isLong) return [example];
		if (isSmallTalk(example)) return Array(smallTalkRepeats).fill(example);
		if (isBackground) return [example, example];
		const isBuried =
			hosts.length > 0 &&
			!answers.elsewhere &&
			random.chance(answers.doctor ? buriedShareOfSigns : buriedShare);
		return isBuried ? [example, bury({ ...example, answers: without(answers, ['diagnosis']) })] : [example];
	});
	return random.shuffled(lessons);
}

/** Trains a network by gradient descent, on examples whose passages have `features`. */
export function fit(examples, ownSettings) {
	const settings = { ...SETTINGS, ...ownSettings };
	const random = seededRandom(settings.seed);
	const network = newNetwork(examples, settings, random);
	const { tags, layers } = network;
	const toss = tossesFrom(random);
	const travelled = new Float32Array(network.rows.size).fill(0.1);
	const rowsOf = new Map(
		examples
			.flatMap(({ passages }) => passages)
			.map((passage) => [passage, passage.features.flatMap((name) => network.rows.get(name) ?? [])]),
	);

	/** Moves one tag's output weights against an error, and passes the blame back to the hidden units. */
	function correct(layer, tag, error, units, blame, rate) {
		if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
		addScaled(blame, 0, layer, error, tag * SIZES.hidden, SIZES.hidden);
		addScaled(layer, tag * SIZES.hidden, units, -rate * error);
	}

	function correctInputs({ rows, input, units }, blame, gains, rate) {
		const wordBlame = new Float32Array(SIZES.words);
		for (let unit = 1; unit < SIZES.hidden; unit++) {
			const error = units[unit] > 0 ? blame[unit] * gains[unit] : 0;
			if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
			addScaled(wordBlame, 0, layers.hidden, error, unit * input.length, SIZES.words);
			addScaled(layers.hidden, unit * input.length, input, -rate * error);
		}
		const squared = wordBlame.reduce((sum, error) => sum + error ** 2, 0) / rows.length;
		for (const row of rows) {
			travelled[row] += squared;
			const step = settings.wordRate / Math.sqrt(travelled[row] * rows.length);
			addScaled(layers.words, row * SIZES.words, wordBlame, -step);
		}
	}

	function learnFrom({ answers, passages }, rate) {
		const { unitDropout, wordDropout } = settings;
		const gains = new Float32Array(SIZES.hidden).map(() => (toss(unitDropout) ? 0 : 1 / (1 - unitDropout)));
		const read = passages.map((passage) => {
			const rows = rowsOf.get(passage).filter(() => !toss(wordDropout));
			const input = inputOf(layers, rows);
			return { rows, input, units: hiddenOf(layers, input, gains) };
		});
		const scores = scoresOf(
			network,
			read.map(({ units }) => units),
		);
		const errorsOf = (given, wanted) =>
			tags.map((tag, at) => (wanted[tag] === undefined ? 0 : chanceOf(given[at]) - wanted[tag]));
		const errors = passages.map((passage, at) => errorsOf(scores.passages[at], passage.answers));

		const sharedBlame = new Float32Array(SIZES.hidden);
		errorsOf(scores.message, answers).forEach((error, tag) => {
			const own = scores.passages.map((each) => each[tag]);
			errors[own.indexOf(Math.max(...own))][tag] += error;
			correct(layers.ofMessage, tag, error, scores.pooled, sharedBlame, rate * CORRECTION_PACE);
		});
		read.forEach((passage, at) => {
			const blame = sharedBlame.map((error, unit) =>
				passage.units[unit] === scores.pooled[unit] ? error : 0,
			);
			errors[at].forEach((error, tag) => correct(layers.ofPassage, tag, error, passage.units, blame, rate));
			correctInputs(passage, blame, gains, rate);
		});
	}

	for (let pass = 0; pass < settings.passes; pass++) {
		const lessons = lessonsFrom(examples, settings, random);
		lessons.forEach((lesson, at) =>
			learnFrom(lesson, settings.rate * (1 - (pass + at / lessons.length) / settings.passes)),
		);
	}
	// In use no feature is hidden, so their sum is larger than it was in training.
	layers.words = layers.words.map((weight) => weight * Math.sqrt(1 - settings.wordDropout));
	return network;
}

function packLayer(layer) {
	const step = layer.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / 127;
	const bytes = Uint8Array.from(layer, (value) => 128 + Math.round(value / step));
	return { step, bytes: Buffer.from(bytes).toString('base64') };
}

/** Named layers at one byte a weight, each for `unpackLayer`. */
export const packLayers = (layers) =>
	Object.fromEntries(Object.entries(layers).map(([name, layer]) => [name, packLayer(layer)]));

/** A network for `unpack`. */
export const pack = ({ tags, rows, layers }) => ({
	tags,
	features: [...rows.keys()].join('|'),
	layers: packLayers(layers),
});
