import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../../dev/random.js';
import { simulatedLife } from '../../../dev/simulated-life.js';
import { findAmountPatterns } from '../../index.js';
import { reportContent } from '../../reports/content.js';
import { evidenceFor } from '../evidence.js';
import { leadingFinding, outlookFor, referenceTo } from '../findings.js';
import { itemsIn, lastDaysOf } from '../items.js';
import { windowsFor } from '../rules.js';
import { steadyFindings } from '../steadyFindings.js';
import { diaryWithFlashes, daysOfChance, rating, TODAY } from './diaries.js';

const triggerDefs = [{ id: 'warm', name: 'A warm room', active: true, order: 0 }];

const steadyIn = (diary, window = 90) =>
	findAmountPatterns(diary, window).filter(({ strength }) => strength === 'steady');

const sentencesFor = (fieldsOn) =>
	steadyIn(diaryWithFlashes(daysOfChance(90, fieldsOn), { triggerDefs })).map(({ sentence }) => sentence);

const WINE_DIARY = diaryWithFlashes(daysOfChance(90, (alcohol) => ({ alcohol, flashes: alcohol ? 16 : 10 })));
const WINE_SENTENCE = 'About 16 hot flashes on days with alcohol, and 10 on other days';

test('more of what comes every day is found, and reaches Today and the report, but not the free tier', () => {
	const [{ aId, bId, sentence }, ...others] = steadyIn(WINE_DIARY);
	assert.deepEqual([aId, bId, sentence, others], ['alcohol', 'hot_flash', WINE_SENTENCE, []]);
	assert.equal(leadingFinding(outlookFor(WINE_DIARY, true).findings).sentence, WINE_SENTENCE);
	assert.equal(reportContent({ ...WINE_DIARY, user: {} }, 90).findings[0].sentence, WINE_SENTENCE);
	assert.deepEqual(
		[true, false].map((hasPlus) => steadyFindings(WINE_DIARY, windowsFor(hasPlus)).map(({ id }) => id)),
		[['90:amount:alcohol:hot_flash'], []],
	);
});

test('the days behind an amount are those that it counted', () => {
	const [amount] = steadyIn(WINE_DIARY);
	const [{ days }] = evidenceFor(WINE_DIARY, 90, referenceTo(amount)).groups;
	assert.deepEqual(
		days.map(({ date, inWords }) => [date, inWords]).reverse(),
		WINE_DIARY.checkIns.filter(({ alcohol }) => alcohol).map(({ date }) => [date, '16 hot flashes']),
	);
});

test('it finds severity, hours and times woken, on the next day too, and for better as well as worse', () => {
	assert.deepEqual(
		[
			(warm, before) => ({ triggers: { warm }, timesWoken: before ? 4 : 1 }),
			(exercise, before) => ({ exercise, sleepHours: before ? 7.5 : 6 }),
			(exercise, before) => ({ exercise, flashes: before ? 3 : 6 }),
		].flatMap(sentencesFor),
		[
			'You woke about 4 times on nights after a warm room, and 1 on other nights',
			'About 7.5 hours of sleep on nights after exercise, and 6 on other nights',
			'About 3 hot flashes on days after exercise, and 6 on other days',
		],
	);
	assert.match(
		sentencesFor((caffeine) => ({ caffeine, ...rating('brain-fog', caffeine ? 3 : 2) })).join(),
		/^You rated brain fog severe on (\d+) of \1 days with caffeine, and none of \d+ other days$/,
	);
});

test('a habit that begins with a bad spell, or on the day that she starts tapping, is no link', () => {
	for (const earlier of [0, 5]) {
		const fieldsOn = (_, before, day) => ({
			caffeine: day >= 45,
			flashes: day >= 45 ? 10 + before : earlier && earlier + before,
		});
		assert.deepEqual(sentencesFor(fieldsOn), []);
	}
});

test('days on which a trigger was not recorded are not days without it', () => {
	const fieldsOn = (warm, _, day) => (day < 40 ? { flashes: 2 } : { flashes: 9, triggers: { warm } });
	assert.deepEqual(sentencesFor(fieldsOn), []);
});

test('absent lists are empty, a week holds none, and a wrong window is refused', () => {
	assert.deepEqual([findAmountPatterns({ today: TODAY }, 90), findAmountPatterns(WINE_DIARY, 7)], [[], []]);
	assert.throws(() => findAmountPatterns(WINE_DIARY, 60), /7, 30, 90/);
});

test('spells, runs and gaps seldom give a steady amount, and half as many flashes again usually does', () => {
	const steadyOf = (count, options) =>
		Array.from({ length: count }, (_, seed) => steadyIn(simulatedLife(seed, { days: 90, ...options })));
	const linkFree = steadyOf(100, { spells: 0.9, runs: 0.7, gaps: 0.02 });
	assert.ok(linkFree.filter((found) => found.length > 0).length <= 0.05 * linkFree.length);
	const linked = steadyOf(30, { times: 1.5 });
	const isPlanted = ({ aId, bId }) => aId === 'trigger-0' && bId === 'hot_flash';
	assert.ok(linked.filter((found) => found.some(isPlanted)).length >= 0.8 * linked.length);
});

test('a habit with a rhythm is found, on its own day and in its own direction', () => {
	for (const isOn of [(day) => day % 2 === 0, (day) => day % 3 === 0, (day) => day % 8 < 4]) {
		const fieldsOn = (isUp, isDown, day) => ({
			alcohol: isOn(day),
			flashes: (isOn(day) ? 16 : 10) + isUp - isDown,
		});
		assert.deepEqual(sentencesFor(fieldsOn), [WINE_SENTENCE]);
	}
});

test('drinking less and flashing less over the same months is seldom a link', () => {
	const linked = Array.from({ length: 40 }, (_, seed) => {
		const { chance, between } = seededRandom(seed);
		return sentencesFor((_one, _before, day) => ({
			alcohol: chance(0.9 - day / 100),
			flashes: Math.round(6 - day / 20) + between(0, 3),
		}));
	}).filter((sentences) => sentences.length > 0);
	assert.ok(linked.length <= 2);
});

test('coffee after a short night is told in that order, and a symptom that is only ever mild counts', () => {
	assert.deepEqual(
		sentencesFor((caffeine) => ({ caffeine, sleepHours: caffeine ? 5 : 7 })),
		['About 5 hours of sleep on nights before days with caffeine, and 7 on other nights'],
	);
	assert.match(
		sentencesFor((caffeine, _, day) => ({
			caffeine,
			...rating('brain-fog', Number(caffeine && day % 9 < 4)),
		})).join(),
		/^You logged brain fog on \d+ of \d+ days with caffeine, and none/,
	);
});

test('a shorter window cut from the longest is that window', () => {
	const diary = simulatedLife(1, { days: 120, gaps: 0.02, habits: true });
	for (const window of [7, 30])
		assert.deepEqual(lastDaysOf(itemsIn(diary, 90), window), itemsIn(diary, window));
});
