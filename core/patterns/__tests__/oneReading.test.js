import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../../../dev/random.js';
import { historySummary } from '../../assistant/summary.js';
import { addDays, rangeEnding } from '../../dates.js';
import { markDays, markInWords } from '../../diary/calendarMarks.js';
import { readDays, withEarlierTaps } from '../../diary/days.js';
import { compareAround, turnsOf } from '../../index.js';
import { reportContent } from '../../reports/content.js';
import { figuresFor } from '../figures.js';
import { itemsIn, itemWithId } from '../items.js';
import { daysInWords, periodInWords } from '../periodInWords.js';
import { todayInWords } from '../todayInWords.js';
import { diaryWithFlashes, rating, times, TODAY } from './diaries.js';

const [MODERATE, SEVERE] = [2, 3].map((severity) => rating('hot-flashes', severity));

const compare = (before, since) =>
	compareAround(
		diaryWithFlashes([...before, ...since]),
		turnsOf({ id: 'gel', startDate: addDays(TODAY, 1 - since.length) }, TODAY)[0],
	);

const reportOf = (diary, days) => reportContent({ ...diary, user: {} }, days);

const reportedChanges = (entries) =>
	reportOf(diaryWithFlashes(entries), 90).comparison.changes.map(({ name }) => name);

const countsOf = (entries) =>
	readDays(diaryWithFlashes(entries), rangeEnding(TODAY, entries.length)).map(
		({ counts }) => counts.hot_flash,
	);

test('a day has a count only while she is in the habit of tapping', () => {
	assert.deepEqual(countsOf([{}, { flashes: 1 }, {}, null, MODERATE, {}]), [null, 1, 0, null, null, 0]);
	assert.deepEqual(countsOf([...times(3, { flashes: 6 }), ...times(4, {})]), [6, 6, 6, 0, 0, null, null]);
	const fromMemory = { period: true, sleepQuality: null, mood: null, tracked: [] };
	assert.deepEqual(countsOf([{ flashes: 1 }, fromMemory]), [1, null]);
});

test('two or three taps a day, after a back-filled severe week, is easier', () => {
	const mild = rating('hot-flashes', 1);
	for (const ticks of [[MODERATE], [mild], [mild, MODERATE, MODERATE, mild, mild], [{}]]) {
		const since = times(21).map((_, day) => ({ ...ticks[day % ticks.length], flashes: 2 + (day % 2) }));
		const { verdict, sentences } = compare(times(7, SEVERE), since);
		assert.equal(verdict, 'easier');
		assert.match(
			sentences.join(' '),
			/^You rated hot flashes .*severe on all 7 days before, and none of 21 since\.$/,
		);
	}
});

test("starting or stopping tapping within a report's range is no change", () => {
	for (const day of [{}, MODERATE]) {
		const [quiet, tapping] = [times(45, day), times(45, { ...day, flashes: 3 })];
		assert.deepEqual(
			[...reportedChanges([...quiet, ...tapping]), ...reportedChanges([...tapping, ...quiet])],
			[],
		);
	}
});

test('severe every day and then moderate every day shows in Treatments and in the report', () => {
	const { verdict, sentences, stillHard } = compare(times(42, SEVERE), times(42, MODERATE));
	assert.deepEqual(
		[verdict, ...sentences, stillHard],
		[
			'easier',
			'You rated hot flashes severe on all 42 days before, and none of 42 since.',
			'Still hard: hot flashes on all 42 days.',
		],
	);
	assert.deepEqual(reportedChanges([...times(45, SEVERE), ...times(45, MODERATE)]), ['Hot flashes (severe)']);
});

test('tapping eight a day in place of ticking is not easier, and more taps at the same rating is not harder', () => {
	assert.equal(compare(times(30, MODERATE), times(30, { flashes: 8 })).verdict, 'unchanged');
	const { verdict, caveats } = compare(
		times(30, { ...MODERATE, flashes: 1 }),
		times(30, { ...MODERATE, flashes: 3 }),
	);
	assert.deepEqual(
		[verdict, ...caveats],
		['unchanged', 'You logged more hot flashes, but your check-ins do not show the same rise.'],
	);
});

test('eight hot flashes that she did not tick count on the calendar and on Today', () => {
	const diary = diaryWithFlashes([{ flashes: 8 }]);
	for (const hers of [diary, { ...diary, symptomDefs: [] }]) {
		const mark = markDays(hers, rangeEnding(TODAY, 1))[TODAY];
		assert.equal(markInWords(mark), 'checked in, some symptoms, 8 episodes');
		assert.equal(todayInWords(hers), 'Today has brought hot flashes.');
	}
});

test('a comparison takes a diary whose lists are absent', () => {
	const [turn] = turnsOf({ startDate: addDays(TODAY, -30) }, TODAY);
	assert.equal(compareAround({ today: TODAY }, turn).verdict, 'too_few');
});

/** Days on which hot flashes and brain fog vary around two usual severities, with taps to match her rating. */
function livedDays({ between, chance }, count, usual) {
	return times(count).map(() => {
		const [heat, fog] = usual.map((severity) => Math.min(3, Math.max(0, severity + between(-1, 1))));
		const symptoms = [...rating('hot-flashes', heat).symptoms, ...rating('brain-fog', fog).symptoms];
		return chance(0.1) ? null : { symptoms, flashes: heat * between(1, 3), sleepQuality: between(1, 5) };
	});
}

const usualSeverities = fc.tuple(fc.nat(3), fc.nat(3));

test('when she starts or stops tapping changes no verdict', () => {
	const verdicts = new Set();
	const holds = fc.property(fc.nat(), usualSeverities, usualSeverities, fc.nat(70), (seed, was, is, turn) => {
		const random = seededRandom(seed);
		const days = [...livedDays(random, 35, was), ...livedDays(random, 35, is)];
		const [always, ...others] = [() => true, () => false, (day) => day >= turn, (day) => day < turn].map(
			(isTapping) => {
				const logged = days.map((fields, day) =>
					fields && !isTapping(day) ? { ...fields, flashes: 0 } : fields,
				);
				return compare(logged.slice(0, 35), logged.slice(35)).verdict;
			},
		);
		assert.deepEqual(others, times(3, always));
		verdicts.add(always);
	});
	fc.assert(holds, { seed: 14, numRuns: 40 });
	assert.deepEqual([...verdicts].sort(), ['easier', 'harder', 'mixed', 'unchanged']);
});

test('a mixed verdict has a sentence each way', () => {
	const troubles = {
		'hot flash': { symptoms: SEVERE.symptoms, flashes: 6 },
		'brain fog': rating('brain-fog', 2),
		tiredness: rating('tiredness', 3),
		rough: { sleepQuality: 1 },
		mood: { mood: 1 },
		woke: { timesWoken: 4 },
	};
	const names = Object.keys(troubles);
	const dayWith = (some) => {
		const fields = some.map((name) => troubles[name]);
		const symptoms = fields.flatMap((part) => part.symptoms ?? []);
		return Object.assign({ timesWoken: 0, flashes: 1 }, ...fields, { symptoms });
	};
	const holds = fc.property(fc.shuffledSubarray(names, { minLength: 2 }), fc.nat(), (chosen, cut) => {
		const eased = chosen.slice(0, 1 + (cut % (chosen.length - 1)));
		const worsened = chosen.slice(eased.length);
		const { verdict, sentences } = compare(times(28, dayWith(eased)), times(28, dayWith(worsened)));
		assert.equal(verdict, 'mixed');
		for (const side of [eased, worsened]) assert.match(sentences.join(' '), new RegExp(side.join('|')));
	});
	fc.assert(holds, { seed: 14, numRuns: 40 });
});

test('a figure is the same wherever it appears, however much of the diary is loaded', () => {
	const holds = fc.property(fc.nat(), (seed) => {
		const { between, chance, next } = seededRandom(seed);
		const tapping = next();
		const whole = diaryWithFlashes(
			times(80).map(() => ({
				...rating('hot-flashes', between(0, 3)),
				flashes: chance(tapping) ? between(1, 9) : 0,
			})),
		);
		whole.checkIns = whole.checkIns.filter(() => chance(0.85));
		const range = rangeEnding(TODAY, 30);
		const diary = {
			...whole,
			checkIns: whole.checkIns.filter(({ date }) => date >= range.from),
			episodes: whole.episodes.filter(({ date }) => date >= withEarlierTaps(range).from),
		};
		assert.deepEqual(readDays(diary, range), readDays(whole, rangeEnding(TODAY, 80)).slice(-30));

		const { symptoms, episodes } = figuresFor(whole, range);
		const [symptom, taps] = [symptoms[0], episodes.hot_flash];
		const marks = Object.values(markDays(diary, range));
		const summary = historySummary({ ...diary, user: {} }, { isPlus: false });
		const trend = (id) => reportOf(diary, 30).trends.find((row) => row.id === id);
		assert.deepEqual(
			[marks.filter(({ dots }) => dots > 0).length, summary.symptoms[0].days, trend('hot-flashes').days],
			times(3, symptom.days),
		);
		assert.deepEqual(
			[
				marks.reduce((sum, mark) => sum + mark.episodeCount, 0),
				summary.hotFlashCount,
				trend('hot_flash')?.total ?? 0,
			],
			times(3, taps.total),
		);
		assert.equal(itemWithId(itemsIn(diary, 30), 'hot_flash').knownDays, taps.knownDays);
		assert.ok(periodInWords(diary, 30, 'UTC').lines[0].text.includes(daysInWords(symptom)));
	});
	fc.assert(holds, { seed: 14, numRuns: 20 });
});
