import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Repeatable chance, for sample diaries, simulations and benchmarks. */
export function seededRandom(seed) {
	const generator = mersenne(seed);
	const next = () => uniformFloat64(generator);
	const between = (lowest, highest) => lowest + Math.floor(next() * (highest - lowest + 1));
	return {
		next,
		between,
		chance: (probability) => next() < probability,
		pick: (items) => items[between(0, items.length - 1)],
		shuffled: (items) =>
			items
				.map((item) => [next(), item])
				.sort(([a], [b]) => a - b)
				.map(([, item]) => item),
	};
}
