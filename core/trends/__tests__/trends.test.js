import { figuresFor } from '../../patterns/figures.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../../dev/random.js';
import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';
import { addDays } from '../../dates.js';
import { markDays } from '../../diary/calendarMarks.js';
import { spansOf, trendRange } from '../spans.js';
import { FIXED_SUBJECTS, symptomSubject, weekInBrief } from '../subjects.js';
import { trendOf } from '../trendOf.js';
import { onAPatch } from '../../../dev/women/patch.js';
import { daysAgo } from '../../../test/support/reports.js';
import { visitOf } from '../../../test/support/visits.js';

const TODAY = '2026-11-10';
const RANGE = trendRange('months', TODAY);
const DATES = Array.from({ length: 90 }, (_, index) => addDays(RANGE.from, index));
const symptomDefs = [aSymptom('Hot flashes')];
const FLASHES = symptomSubject(symptomDefs[0]);
const TAPS = FIXED_SUBJECTS.find(({ id }) => id === 'hot_flash');

const withFlashes = (date, severity, fields) =>
	aCheckIn(date, { symptoms: severity ? [{ symptomId: FLASHES.id, severity }] : [], ...fields });
const tapsOn = (date, count) =>
	Array.from({ length: count }, (_, hour) => anEpisode(`${date}T0${hour}:00:00Z`));

test('columns cover any range exactly once, and stay few', () => {
	const { between } = seededRandom(1);
	for (let round = 0; round < 200; round++) {
		const today = addDays(TODAY, between(0, 800));
		const range = trendRange('all', today, addDays(today, -between(0, 5000)));
		const { spans } = spansOf(range);
		assert.deepEqual(
			[...spans.map(({ from }) => from), addDays(today, 1)],
			[range.from, ...spans.map(({ to }) => addDays(to, 1))],
		);
		assert.ok(spans.length <= 32);
	}
});

test('a trend counts the same days as the filtered calendar', () => {
	for (let seed = 1; seed <= 20; seed++) {
		const { between, chance } = seededRandom(seed);
		const diary = {
			symptomDefs,
			checkIns: DATES.filter(() => chance(0.7)).map((date) =>
				chance(0.1) ? withFlashes(date, 0, { tracked: [] }) : withFlashes(date, between(0, 3)),
			),
			episodes: DATES.filter(() => chance(0.2)).flatMap((date) => tapsOn(date, between(1, 9))),
		};
		const levels = Object.values(markDays(diary, RANGE, FLASHES))
			.map(({ level }) => level)
			.filter((level) => level !== null);
		assert.equal(
			trendOf(diary, FLASHES, RANGE, String).sentence,
			`You logged hot flashes on ${levels.filter(Boolean).length} of ${levels.length} days.`,
		);
	}
});

test('starting to tap is no change, and the weeks before it are gaps', () => {
	const diary = {
		symptomDefs,
		checkIns: DATES.map((date) => withFlashes(date, 2)),
		episodes: DATES.slice(-21).flatMap((date) => tapsOn(date, 3)),
	};
	const taps = trendOf(diary, TAPS, RANGE, String);
	assert.equal(taps.sentence, 'You logged about 3 hot flashes a day.');
	assert.deepEqual(
		taps.columns.map(({ value }) => value),
		[...Array(10).fill(null), 3, 3, 3],
	);
	for (const subject of [TAPS, FLASHES])
		assert.match(trendOf(diary, subject, RANGE, String).change, /not clearly changed/);
});

test('severe and then moderate is easier, and what was never recorded has no sentence', () => {
	const diary = { symptomDefs, checkIns: DATES.map((date, index) => withFlashes(date, index < 45 ? 3 : 2)) };
	assert.equal(
		trendOf(diary, FLASHES, RANGE, String).change,
		'It has got easier. You rated hot flashes severe on all 45 days before, and none of 45 since 2026-09-27.',
	);
	assert.deepEqual(
		FIXED_SUBJECTS.filter((subject) => trendOf(diary, subject, RANGE, String).sentence).map(({ id }) => id),
		['sleepQuality', 'mood'],
	);
});

test('a fall that her bars plainly show is never called no change', () => {
	const { diary } = visitOf(onAPatch);
	const { change } = trendOf(diary, FLASHES, { from: daysAgo(98), to: daysAgo(21) }, String);
	assert.match(change, /about [67] hot flashes a day before, and about [34] lately/);
});

test('a spell that has ended is not called harder, nor one that has come back easier', () => {
	const changeOf = (length, isSevere) => {
		const checkIns = Array.from({ length }, (_, ago) =>
			withFlashes(addDays(TODAY, -ago), isSevere(ago) ? 3 : 0),
		).reverse();
		return trendOf({ symptomDefs, checkIns }, FLASHES, trendRange('all', TODAY, checkIns[0].date), String)
			.change;
	};
	assert.match(
		changeOf(360, (ago) => ago >= 60 && ago < 180),
		/^Lately it has got easier\. .* all 60 days before, and none of 60 since/,
	);
	assert.match(
		changeOf(360, (ago) => ago < 35 || ago > 180),
		/^Lately it has got harder/,
	);
	assert.match(
		changeOf(90, (ago) => ago > 22 && ago < 67),
		/^Lately it has got easier/,
	);
	assert.match(
		changeOf(1000, (ago) => ago > 45),
		/^Lately it has got easier/,
	);
});

test('good and bad runs with no real change are called one in at most 5% of diaries', () => {
	const { between, chance } = seededRandom(7);
	const changes = Array.from({ length: 200 }, () => {
		let severity = 1;
		const checkIns = DATES.map((date) =>
			withFlashes(date, (severity = chance(0.5) ? severity : between(0, 3))),
		);
		return trendOf({ symptomDefs, checkIns }, FLASHES, RANGE, String).change;
	});
	assert.ok(changes.filter((change) => change.includes('has got')).length <= 10);
});

test('the week in brief counts her days, and says nothing of none', () => {
	const week = { from: DATES.at(-7), to: TODAY };
	const checkIns = [withFlashes(DATES.at(-2), 1, { sleepQuality: 2 }), withFlashes(TODAY, 3)];
	const figures = figuresFor({ symptomDefs, checkIns }, week);
	assert.deepEqual(
		[FLASHES, ...FIXED_SUBJECTS.slice(0, 2)].map((subject) => weekInBrief(figures, subject)),
		['2 days this week', '1 rough night this week', null],
	);
});
