import { sumOf } from '../numbers.js';

const FACTORIALS = [1];
for (let n = 1; n <= 90; n++) FACTORIALS.push(FACTORIALS[n - 1] * n);

const choose = (n, k) => (k > n ? 0 : FACTORIALS[n] / FACTORIALS[k] / FACTORIALS[n - k]);

/**
 * The one-sided exact test for stratified 2×2 tables: the chance that A and B would share at least this many days
 * if, within each stratum, A's days fell at random.
 * @param {{ days: number, withA: number, withB: number, withBoth: number }[]} strata of up to 90 days
 */
export function chanceOfOverlap(strata) {
	let chances = [1];
	let seen = 0;
	for (const { days, withA, withB, withBoth } of strata) {
		const most = Math.min(withA, withB);
		const next = new Array(chances.length + most).fill(0);
		for (let overlap = 0; overlap <= most; overlap++) {
			const chance = (choose(withB, overlap) * choose(days - withB, withA - overlap)) / choose(days, withA);
			for (let sum = 0; sum < chances.length; sum++) next[sum + overlap] += chances[sum] * chance;
		}
		chances = next;
		seen += withBoth;
	}
	return sumOf(chances.slice(seen));
}
