import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulatedDiary } from '../../../dev/simulated-diary.js';
import { DEFAULT_SYMPTOMS } from '../../diary/symptoms.js';
import { itemsIn } from '../items.js';
import { periodInWords } from '../periodInWords.js';
import { sentenceFor } from '../sentences.js';
import { todayInWords } from '../todayInWords.js';
import { diaryOf, having, hotFlashesOn, times } from './diaries.js';

const BROKEN = /undefined|null|NaN|Infinity|false| {2}| [,.]/;

const weekInWords = (diary, timeZone = 'UTC') =>
	Object.fromEntries(periodInWords(diary, 7, timeZone).lines.map(({ topic, text }) => [topic, text]));

test('every pair of built-in items reads as a sentence that states no cause', () => {
	const { items } = itemsIn(diaryOf([], { symptomDefs: DEFAULT_SYMPTOMS }), 7);
	for (const kind of ['co_occur', 'follows']) {
		for (const sentence of items.flatMap((a) => items.map((b) => sentenceFor(kind, a, b)))) {
			assert.match(sentence, /^[A-Z][a-z ]+ often [a-z ]+$/);
			assert.doesNotMatch(sentence, /undefined|cause|led to|made|due to|trigger/);
		}
	}
});

test('her own names fit the sentence, whatever their grammar', () => {
	const after = (name) => sentenceFor('follows', { id: 'caffeine' }, { id: 'custom', name });
	assert.deepEqual(['Restless Legs', 'IBS', 'Dizzy', "Can't focus"].map(after), [
		'Restless legs often came the day after caffeine',
		'IBS often came the day after caffeine',
		'“Dizzy” days often came after caffeine',
		"“Can't focus” days often came after caffeine",
	]);
});

test('a rough night is never said to follow the evening that came after it', () => {
	assert.equal(
		sentenceFor('co_occur', { id: 'alcohol' }, { id: 'roughNight' }),
		'Alcohol often came after rough nights',
	);
});

test('a week is described against the week before, in her time zone', () => {
	const diary = diaryOf([
		...times(7, { sleepQuality: 2, sleepHours: 6, ...having('brain-fog') }),
		...times(4, { sleepHours: 7, mood: 4, ...having('tiredness') }),
		null,
		{ sleepQuality: 1, mood: 2, ...having('brain-fog') },
		{ sleepQuality: null, sleepHours: 7 },
	]);
	const episodes = [
		...hotFlashesOn(diary.checkIns.slice(0, 7), 5),
		...hotFlashesOn(diary.checkIns.slice(7), 2, '10'),
	];
	assert.deepEqual(weekInWords({ ...diary, episodes }, 'Asia/Tokyo'), {
		symptoms: 'Hot flashes came most often, on all 6 days.',
		hot_flash: 'You logged about 2 hot flashes a day, compared with about 5 in the week before.',
		timeOfDay: 'Hot flashes were most common in the evening: 12 of 12.',
		sleep: 'Sleep was rough on 1 of 5 nights, compared with all 7 in the week before.',
		sleepHours: 'You slept about 7 hours a night, up from about 6.',
		mood: 'Your mood was good on 4 of 6 days, and low on 1.',
		easier: 'Brain fog eased to 1 of 6 days, from all 7 in the week before.',
	});
});

test('a week with no hot flashes is set against the few of the week before, and not against a rate', () => {
	const diary = diaryOf([...times(13, {}), null]);
	const week = weekInWords({ ...diary, episodes: hotFlashesOn(diary.checkIns.slice(0, 2), 1) });
	assert.equal(week.hot_flash, 'You logged no hot flashes, compared with 2 in the week before.');
});

test('fewer taps, an untracked symptom and an episode without its time claim nothing', () => {
	const lately = { ...having('hot-flashes'), tracked: ['hot-flashes'] };
	const diary = diaryOf([...times(7, having('hot-flashes', 'brain-fog')), ...times(7, lately)]);
	const addedLater = hotFlashesOn(diary.checkIns.slice(7), 1).map((episode) => ({
		...episode,
		timeUnknown: true,
	}));
	const week = weekInWords({
		...diary,
		episodes: [...hotFlashesOn(diary.checkIns.slice(0, 7), 5), ...addedLater],
	});
	assert.match(week.hot_flash, /Your check-ins do not show the same drop\.$/);
	assert.deepEqual([week.easier, week.timeOfDay], [undefined, undefined]);
});

test('a symptom on as many days as before has not eased, and a tie is not "most often"', () => {
	const both = having('brain-fog', 'tiredness');
	const week = weekInWords(diaryOf([null, null, ...times(10, both), {}, {}]));
	assert.equal(week.easier, undefined);
	assert.equal(week.symptoms, 'You logged brain fog and tiredness, each on 5 of 7 days.');
});

test('any logged week gets at least two whole sentences, and Today gets one or two', () => {
	for (let seed = 0; seed < 300; seed++) {
		const diary = simulatedDiary(seed, { days: 7 + (seed % 8), symptomCount: seed % 7, runs: 0.6 });
		const lines = Object.values(weekInWords(diary));
		const summary = todayInWords(diary);
		assert.ok(lines.length >= 2);
		assert.match(summary, /^([^.]+\.){1,2}$/);
		assert.doesNotMatch([...lines, summary].join(' '), BROKEN);
	}
});

test("Today's summary follows her last few days, the good ones too", () => {
	const [good, hard] = [
		{ sleepQuality: 4, mood: 5 },
		{ sleepQuality: 1, ...having('tiredness') },
	];
	const summaries = [
		times(3, good),
		times(3, hard),
		[hard, {}, null],
		[{ period: true }],
		[{ sleepQuality: 2, mood: 4 }],
		[good, null, hard],
		[good, ...times(4, null)],
	];
	assert.deepEqual(
		summaries.map((entries) => todayInWords(diaryOf(entries))),
		[
			'Today looks like a good day, with sound sleep and a bright mood. You have had a run of good days.',
			'Today has brought tiredness after a rough night. It has been a hard few days, so go gently.',
			'Yesterday was a quiet day, with no symptoms. That is easier than the day before.',
			'You logged bleeding today.',
			'You had a rough night, but your mood is good.',
			'Today has brought tiredness after a rough night. That is harder than the check-in before, so go gently.',
			null,
		],
	);
});
