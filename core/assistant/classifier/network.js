/**
 * A small neural network that tags a message. Each passage's words feed one hidden layer. A message scores what its
 * strongest passage does, corrected by all of them together: a stain in one sentence matters because of the menopause
 * in another.
 *
 * @typedef {object} Network
 * @property {string[]} tags
 * @property {Map<string, number>} rows Each feature's row in `words`.
 * @property {Record<'words' | 'hidden' | 'ofPassage' | 'ofMessage', Float32Array>} layers
 */
export const SIZES = { words: 24, hidden: 96, bias: 4 };

/** The dot product of `a` and the stretch of `b` from `offset`. Their length is a multiple of 4. */
export function dot(a, b, offset = 0) {
	let sum = 0;
	for (let at = 0, to = offset; at < a.length; at += 4, to += 4)
		sum += a[at] * b[to] + a[at + 1] * b[to + 1] + a[at + 2] * b[to + 2] + a[at + 3] * b[to + 3];
	return sum;
}

export const chanceOf = (score) => 1 / (1 + Math.exp(-score));

/** What the hidden layer reads: the sum of some rows of `words`, and a constant. */
export function inputOf({ words }, rows) {
	const input = new Float32Array(SIZES.words + SIZES.bias);
	const share = 1 / Math.sqrt(rows.length);
	for (const row of rows)
		for (let at = 0; at < SIZES.words; at++) input[at] += share * words[row * SIZES.words + at];
	input[SIZES.words] = 1;
	return input;
}

/** The hidden layer, whose first unit is a constant. Training passes `gains` to silence some units. */
export function hiddenOf({ hidden }, input, gains) {
	const units = new Float32Array(SIZES.hidden);
	units[0] = 1;
	for (let unit = 1; unit < SIZES.hidden; unit++) {
		const gain = gains ? gains[unit] : 1;
		if (gain) units[unit] = gain * Math.max(0, dot(input, hidden, unit * input.length));
	}
	return units;
}

/** Each tag's log odds for each passage and for the message, from the passages' hidden layers. */
export function scoresOf({ tags, layers }, hiddens) {
	const pooled = new Float32Array(SIZES.hidden);
	const message = tags.map(() => -Infinity);
	const passages = hiddens.map((units) => {
		for (let unit = 0; unit < SIZES.hidden; unit++)
			if (units[unit] > pooled[unit]) pooled[unit] = units[unit];
		return tags.map((_, tag) => {
			const score = dot(units, layers.ofPassage, tag * SIZES.hidden);
			message[tag] = Math.max(message[tag], score);
			return score;
		});
	});
	for (const tag of tags.keys()) message[tag] += dot(pooled, layers.ofMessage, tag * SIZES.hidden);
	return { pooled, passages, message };
}

export function unpackLayer({ step, bytes }) {
	const text = atob(bytes);
	const layer = new Float32Array(text.length);
	for (let at = 0; at < text.length; at++) layer[at] = (text.charCodeAt(at) - 128) * step;
	return layer;
}

/** @returns {Network} */
export const unpack = ({ tags, features, layers }) => ({
	tags,
	rows: new Map(features.split('|').map((feature, row) => [feature, row])),
	layers: Object.fromEntries(Object.entries(layers).map(([name, layer]) => [name, unpackLayer(layer)])),
});

/**
 * The chance of each tag, for the `message` and for each of its `passages`.
 * @param {Network} network
 * @param {string[][]} features Each passage's.
 */
export function classify(network, features) {
	const { message, passages } = scoresOf(
		network,
		features.map((names) => {
			const rows = names.map((name) => network.rows.get(name)).filter((row) => row !== undefined);
			return hiddenOf(network.layers, inputOf(network.layers, rows));
		}),
	);
	const chances = (scores) => Object.fromEntries(network.tags.map((tag, at) => [tag, chanceOf(scores[at])]));
	return { message: chances(message), passages: passages.map(chances) };
}
