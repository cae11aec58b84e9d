import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../../../dev/random.js';
import { simulatedDiary } from '../../../dev/simulated-diary.js';
import { aSymptom } from '../../../test/support/records.js';
import { evidenceFor } from '../evidence.js';
import { referenceTo } from '../findings.js';
import { findPatterns } from '../findPatterns.js';
import { WINDOWS } from '../rules.js';
import { countsInWords } from '../sentences.js';
import { diaryOf, having, hotFlashesOn, LATE_WEEK, times, TODAY } from './diaries.js';
import { plainLoop } from './plainLoop.js';

const inWords = (diary, window = 7) =>
	findPatterns(diary, window).map((found) => `${found.sentence}. ${countsInWords(found)}`);

const LOW_AND_TIRED = { mood: 2, ...having('tiredness') };

/** A diary with unknown answers, untracked symptoms, tombstones, undated episodes and later days, in no order. */
function untidyDiary(seed, options) {
	const { chance, next } = seededRandom(seed + 1);
	const { checkIns, episodes, symptomDefs } = simulatedDiary(seed, { ...options, today: '2026-11-12' });
	const untidy = (records, change) =>
		records
			.map((record) => ({ ...record, ...change(record), deleted: chance(0.05), place: next() }))
			.sort((a, b) => a.place - b.place)
			.concat({ id: 'gone', deleted: true });
	const sometimes = (fields) => (chance(0.15) ? fields : null);
	const isAlwaysLate = chance(0.3);
	return {
		today: TODAY,
		symptomDefs: untidy(symptomDefs, () => sometimes({ name: 'Hot flushes' })),
		triggerDefs: untidy(
			['Stress', 'Symptom 1'].map((name, order) => ({ id: `trigger-${order}`, name })),
			() => null,
		),
		episodes: untidy(episodes, () => sometimes({ date: undefined })),
		checkIns: untidy(checkIns, ({ symptoms, lateEvening }) => ({
			lateEvening: lateEvening || isAlwaysLate,
			triggers: { 'trigger-0': chance(0.5), ...(chance(0.7) && { 'trigger-1': chance(0.5) }) },
			symptoms: symptoms.map((symptom) => ({ ...symptom, ...sometimes({ severity: 1 }) })),
			...sometimes({ sleepQuality: null, alcohol: undefined }),
			...sometimes({ mood: undefined, caffeine: null }),
			...sometimes({ tracked: symptomDefs.filter(() => chance(0.5)).map(({ id }) => id) }),
		})),
	};
}

test('on any diary it agrees with a plain loop, and the days behind a pattern match its counts', () => {
	const options = fc.record({
		days: fc.constantFrom(9, 20, 35, 65, 100),
		symptomCount: fc.nat(12),
		runs: fc.constantFrom(0, 0.6),
		unlogged: fc.constantFrom(0, 0.1, 0.4),
	});
	let compared = 0;
	const agrees = fc.property(fc.nat(), options, fc.constantFrom(...WINDOWS), (seed, chosen, window) => {
		const diary = untidyDiary(seed, chosen);
		const patterns = findPatterns(diary, window);
		assert.deepEqual(patterns, plainLoop(diary, window));
		for (const pattern of patterns.slice(-1)) {
			const [seen, missed] = evidenceFor(diary, window, referenceTo(pattern)).groups;
			assert.deepEqual(
				[seen.days.length, missed.days.length],
				[pattern.support, pattern.total - pattern.support],
			);
		}
		compared += patterns.length;
	});
	fc.assert(agrees, { seed: 4, numRuns: 400 });
	assert.ok(compared > 500);
});

test('acceptance check 4: a late evening on every day still gives the well-known link, as an early sign', () => {
	const [{ strength, comparison, lift }] = findPatterns(diaryOf(LATE_WEEK), 7);
	assert.deepEqual([strength, comparison, lift], ['early', null, 7 / 6]);
	assert.deepEqual(inWords(diaryOf(LATE_WEEK)), [
		'Rough nights often came after late evenings. Seen 5 of 6 times',
	]);
});

test('no other daily habit skips the lift test, and nor does a longer diary or one with only rough nights', () => {
	assert.deepEqual(
		inWords(diaryOf(LATE_WEEK.map(({ sleepQuality }) => ({ sleepQuality, caffeine: true })))),
		[],
	);
	assert.deepEqual(inWords(diaryOf([...LATE_WEEK, ...LATE_WEEK]), 30), []);
	assert.deepEqual(inWords(diaryOf(times(7, { sleepQuality: 2, lateEvening: true }))), []);
});

test('a same-day pair appears once, with its comparison', () => {
	assert.deepEqual(
		inWords(diaryOf([LOW_AND_TIRED, {}, LOW_AND_TIRED, {}, LOW_AND_TIRED, {}, LOW_AND_TIRED])),
		['Low mood and tiredness often went together. Seen 4 of 4 times, and 0 of 3 otherwise'],
	);
});

test('a symptom that she was not tracking is not a "no"', () => {
	const untracked = { mood: 2, tracked: ['brain-fog'] };
	assert.deepEqual(
		inWords(diaryOf([untracked, { mood: 2 }, LOW_AND_TIRED, {}, LOW_AND_TIRED, {}, LOW_AND_TIRED])),
		['Low mood and tiredness often went together. Seen 3 of 4 times, and 0 of 2 otherwise'],
	);
});

test('nothing pairs with itself, logged another way', () => {
	for (const symptom of ['Hot flashes', 'Hot Flushes'].map((name) => aSymptom(name))) {
		const day = having(symptom.id);
		const diary = diaryOf([day, {}, day, {}, day, {}, day], { symptomDefs: [symptom] });
		const episodes = hotFlashesOn(
			diary.checkIns.filter(({ symptoms }) => symptoms.length > 0),
			1,
		);
		assert.deepEqual(inWords({ ...diary, episodes }), []);
	}
});

test('each window waits for its own number of check-ins', () => {
	for (const [window, needed] of [
		[30, 14],
		[90, 30],
	]) {
		const withDays = (count) => diaryOf([...times(count - 4, {}), ...times(4, LOW_AND_TIRED)]);
		assert.equal(findPatterns(withDays(needed - 1), window).length, 0);
		assert.equal(findPatterns(withDays(needed), window).length, 1);
	}
});

test('a wrong window or date is refused by name', () => {
	assert.throws(() => findPatterns(diaryOf([]), 14), /7, 30, 90/);
	assert.throws(() => findPatterns(diaryOf([], { today: '10/11/2026' }), 7), /YYYY-MM-DD/);
});
