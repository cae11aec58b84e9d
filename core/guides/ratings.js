import { meanOf } from '../numbers.js';
import { GUIDES } from './catalogue.js';

export const RATING_DAYS = 90;

export const NO_BETTER = 1;

const LEAST_RATINGS = 3;

/**
 * The guides after which she mostly felt better, best first, as `{ guide, sentence }`. Each needs three ratings.
 * The cooldown's are on its episodes.
 */
export function bestRatedGuides({ guideRuns, episodes }) {
	const runs = [
		...guideRuns,
		...episodes.map(({ afterRating }) => ({ guideId: 'cooldown', rating: afterRating })),
	];
	return GUIDES.map((guide) => {
		const ratings = runs
			.filter(({ guideId, rating }) => guideId === guide.id && rating)
			.map(({ rating }) => rating);
		const better = ratings.filter((rating) => rating > NO_BETTER).length;
		const mean = meanOf(ratings);
		return { guide, better, mean, count: ratings.length };
	})
		.filter(({ better, count }) => count >= LEAST_RATINGS && better * 2 > count)
		.sort((a, b) => b.mean - a.mean || b.count - a.count)
		.map(({ guide, better, count }) => ({ guide, sentence: `You felt better ${better} of ${count} times` }));
}
