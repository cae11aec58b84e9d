import path from 'node:path';
import { dot } from '@evenkeel/core/assistant/classifier/network';
import { waysOfAsking } from '@evenkeel/core/assistant/finding/wordMatch';
import { ARTICLES } from '@evenkeel/core/library/articles';
import { encodeAll } from './vectorCache.js';
import { meanDirection, meanOf, VECTOR_LENGTH as SIZE } from './vectors.js';

// An article is matched by the centre of its phrasings, the closest one of them, and its own page.
const SHARES = { centre: 0.55, closest: 0.3, page: 0.15 };

const minus = (a, b) => a.map((value, at) => value - b[at]);

/** The Cholesky factor of how vectors vary within their groups, plus as much again in every direction. */
function spreadWithin(groups) {
	const offsets = groups.flatMap((group) => {
		const mean = meanOf(group);
		return group.map((vector) => minus(vector, mean));
	});
	const columns = Array.from({ length: SIZE }, () => new Float32Array(4 * Math.ceil(offsets.length / 4)));
	offsets.forEach((offset, row) => offset.forEach((value, column) => (columns[column][row] = value)));
	const ridge = columns.reduce((sum, column) => sum + dot(column, column), 0) / SIZE;

	const factor = columns.map(() => new Float32Array(SIZE));
	for (let row = 0; row < SIZE; row++) {
		for (let column = 0; column <= row; column++) {
			const rest = dot(columns[row], columns[column]) - dot(factor[row], factor[column]);
			factor[row][column] = row === column ? Math.sqrt(rest + ridge) : rest / factor[column][column];
		}
	}
	return factor;
}

/** Phrasings of one question differ in tone and chatter. This plays those directions down, which leaves the subject. */
function whitenerFor(groups) {
	const factor = spreadWithin(groups);
	const mean = meanOf(groups.flat());
	return (vector) => {
		const solved = new Float32Array(SIZE);
		for (let at = 0; at < SIZE; at++)
			solved[at] = (vector[at] - mean[at] - dot(solved, factor[at])) / factor[at][at];
		return meanDirection([solved]);
	};
}

/**
 * Reads the library as it stands. `matchesOf` gives the likeness of a text's vector to each of the `ARTICLES`, and
 * `centres` says where each of them lies.
 */
export async function loadMeaningMatch(encoder, folder) {
	const texts = ARTICLES.map((article) => [
		`${article.question} ${article.answer}`,
		...waysOfAsking(article),
	]);
	const vectorOf = await encodeAll(encoder, texts.flat(), path.join(folder, 'library.vectors'));
	const groups = texts.map((group) => group.map(vectorOf));
	const whiten = whitenerFor(groups);
	const articles = groups
		.map((group) => group.map(whiten))
		.map((all) => ({ all, centre: meanDirection(all) }));

	function matchesOf(vector) {
		const subject = whiten(vector);
		return articles.map(({ all, centre }) => {
			const each = all.map((other) => dot(subject, other));
			return (
				SHARES.centre * dot(subject, centre) + SHARES.closest * Math.max(...each) + SHARES.page * each[0]
			);
		});
	}
	return { matchesOf, centres: articles.map(({ centre }) => centre) };
}
