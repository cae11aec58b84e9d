import { dot } from '@evenkeel/core/assistant/classifier/network';

export const VECTOR_LENGTH = 384;

export function meanOf(vectors) {
	const mean = new Float32Array(vectors[0].length);
	for (const vector of vectors)
		for (let at = 0; at < mean.length; at++) mean[at] += vector[at] / vectors.length;
	return mean;
}

/** The mean of some vectors, scaled to a length of 1. */
export function meanDirection(vectors) {
	const mean = meanOf(vectors);
	const length = Math.sqrt(dot(mean, mean)) || 1;
	return mean.map((value) => value / length);
}

/** Text as the encoder gets it. Whether she ends with a question mark should not change what she means. */
export const bareText = (text) =>
	text
		.toLowerCase()
		.replaceAll('’', "'")
		.replace(/[\s.?!,;]+$/, '');
