import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANTED_LINK } from '../../../dev/simulated-diary.js';
import { chanceOfOverlap } from '../exactTest.js';
import { shareSteady } from './accuracy.js';

const DIARIES = 400;

test("the exact test gives Fisher's tea-tasting figures, and joins strata", () => {
	const cups = (withBoth) => ({ days: 8, withA: 4, withB: 4, withBoth });
	const inSeventieths = (strata) => Math.round(chanceOfOverlap(strata) * 70 ** strata.length);
	assert.deepEqual([[cups(4)], [cups(3)], [cups(0)], [cups(4), cups(3)]].map(inSeventieths), [1, 17, 70, 33]);
});

test('at most 5% of diaries with no link show a steady pattern', () => {
	for (const days of [30, 90]) {
		for (const runs of [0, 0.5]) {
			const share = shareSteady(DIARIES, { days, runs });
			assert.ok(share <= 0.05, `${share} at ${days} days, with runs of ${runs}`);
		}
	}
});

test('a planted link is steady in 80% of 90-day diaries and 30% of 30-day ones, and never in a week', () => {
	const shareAt = (days) => shareSteady(DIARIES, { days, link: PLANTED_LINK });
	assert.ok(shareAt(90) >= 0.8);
	assert.ok(shareAt(30) >= 0.3);
	assert.equal(shareAt(7), 0);
});
