// Shapes found in public exports and home-made sheets, with invented values, and their relatives.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bleedsIn } from '../../bleeding/bleeds.js';
import { readDiaryFile, readInSteps } from '../readDiaryFile.js';
import { finish } from '../steps.js';
import { daysIn, misread, sample, skippedIn } from './support.js';

const october = (days) =>
	Object.fromEntries(Object.entries(days).map(([day, facts]) => [`2026-10-${day.padStart(2, '0')}`, facts]));
const slept = (...hours) => Object.fromEntries(hours.map((sleepHours, index) => [5 + index, { sleepHours }]));
const BLED = { period: true };

const askedAbout = (text) =>
	finish(readInSteps([{ text }]))
		.choices.columns.filter(({ isUnclear }) => isUnclear)
		.map(({ title }) => title);

const FILES = {
	'watch-seconds.csv': slept(7, 6.5, 8),
	'watch-ratios.csv': slept(7, 6.5, 8, 7.5),
	'sleep-start-end.csv': slept(7.5, 8),
	'is-period.csv': { 4: { period: false }, 5: BLED, 6: BLED },
	'date-under-time.csv': { 15: { Migraine: 1 }, 22: { Migraine: 0 } },
	'flo-nested-events.json': {
		5: { ...BLED, Headaches: 1 },
		6: BLED,
		12: { moodTags: ['low'] },
		14: { alcohol: true },
	},
	'flo-spotting-sleep.json': {
		20: { ...BLED, flow: 'spotting' },
		21: { sleepHours: 6.5 },
		22: { exercise: true },
	},
	'bearable-feelings.csv': {
		5: { mood: 2, moodTags: ['anxious', 'irritable'] },
		6: { mood: 2, moodTags: ['low'], caffeine: true },
	},
	'daylio-scale-nbsp.csv': { 5: { mood: 4, sleepHours: 6.5 } },
	'daylio-own-moods.csv': { 5: { Tiredness: 1 }, 6: { moodTags: ['anxious'] }, 7: { moodTags: ['low'] } },
};

for (const [name, days] of Object.entries(FILES))
	test(`${name} gives what it says, and no more`, () =>
		assert.deepEqual(daysIn(misread(name)), october(days)));

const RELATIVES = [
	['hours that could be ratings', 'Date,Slept (hrs)\n2026-10-05,5\n2026-10-06,4', slept(5, 4)],
	['minutes under a bare heading', 'Date,Sleep\n2026-10-05,420\n2026-10-06,455', slept(7, 7.5)],
	['seconds with thousands apart', 'DATE,SLEEPTIMESECONDS\n2026-10-05,"25,200.0"\n2026-10-06,0', slept(7)],
	[
		'a row of totals',
		'Date,Hot flushes\n2026-10-05,3\n2026-10-06,2\nTotal,5',
		{ 5: { 'Hot flashes': 3 }, 6: { 'Hot flashes': 2 } },
	],
	['clock times', 'Date,Bedtime,Woke up\n2026-10-05,11pm,6:30 AM\n2026-10-06,00:30,07:00', slept(7.5, 6.5)],
	[
		'Fitbit’s CSV, with a nap',
		'Sleep\nStart Time,End Time,Minutes Asleep,Minutes Awake,Number of Awakenings,Time in Bed,Minutes REM Sleep\n2026-10-05 2:00PM,2026-10-05 3:00PM,55,5,1,60,N/A\n2026-10-04 11:10PM,2026-10-05 6:40AM,412,38,24,450,80',
		slept(7),
	],
	[
		'Fitbit’s JSON',
		'[{"dateOfSleep":"2026-10-05","minutesAsleep":66},{"dateOfSleep":"2026-10-05","minutesAsleep":438}]',
		slept(7.5),
	],
	[
		'Oura’s CSV',
		'date,Sleep Score,Total Sleep Score,Total Sleep Duration,Deep Sleep Duration,Bedtime Start,Bedtime End\n2026-10-04,84,80,32400,5400,2026-10-04T22:32:00+03:00,2026-10-05T08:42:00+03:00',
		slept(9),
	],
	[
		'Oura’s numbered sleeps',
		'day,period,total_sleep_duration,rem_sleep_duration\n2026-10-05,1,25200,5000',
		slept(7),
	],
	['Oura’s JSON', '{"sleep":[{"bedtime_end":"2026-10-05T07:00:00+02:00","total":23400}]}', slept(6.5)],
	[
		'Garmin’s CSV',
		'Sleep Score 4 Weeks,Score,Quality,Duration,Sleep Need,Bedtime,Wake Time\n2026-10-05,76,Good,5h 8min,9h 0min,12:31 AM,6:34 AM\n2026-10-06,--,--,--,--,--,--',
		slept(5),
	],
	[
		'Garmin’s JSON',
		'[{"calendarDate":"2026-10-05","deepSleepSeconds":7200,"lightSleepSeconds":14400,"remSleepSeconds":3600,"awakeSleepSeconds":3600},{"calendarDate":"2026-10-06"}]',
		slept(7),
	],
	['a list of first days', 'Period start\n2026-10-01\n2026-10-29', { 1: BLED, 29: BLED }],
	[
		'a start and a length',
		'Period started,Length (days),Cycle length\n2026-10-01,2,28',
		{ 1: BLED, 2: BLED },
	],
	[
		'a period that has not ended',
		'From,To\n2026-10-01,2026-10-02\n2026-10-29,',
		{ 1: BLED, 2: BLED, 29: BLED },
	],
	['a whole cycle’s dates', 'Cycle start,Cycle end\n2026-10-01,2026-10-28', { 1: BLED }],
	[
		'a list with a no',
		'Date,Symptoms\n2026-10-05,"no hot flushes today, bad headache, felt fine"',
		{ 5: { 'Hot flashes': 0, Headaches: 2 } },
	],
	[
		'a stated scale',
		'Date,Back pain (0-10),Mood /10\n2026-10-05,3,9\n2026-10-06,7,3',
		{ 5: { 'Back pain': 1, mood: 5 }, 6: { 'Back pain': 3, mood: 2 } },
	],
	[
		'headings that only sound like symptoms',
		'Date,Painkillers,Pain free,Steps,had_headache\n2026-10-05,1,1,3,1',
		{ 5: { Headaches: 1 } },
	],
];

for (const [name, text, days] of RELATIVES) {
	test(`${name}: read rightly, with no question`, () => {
		assert.deepEqual(daysIn(text), october(days));
		assert.deepEqual(askedAbout(text), []);
	});
}

test('she is asked only where a column could mean more than one thing', () => {
	assert.deepEqual(askedAbout(sample('spreadsheet.csv')), []);
	assert.deepEqual(askedAbout(misread('her-own-columns.csv')), ['Sleep', 'HRT taken']);
	assert.deepEqual(askedAbout(misread('date-under-time.csv')), ['intensity']);
	assert.deepEqual(askedAbout('Date,Migraine,Hours,Period\n2026-10-05,x,6,17'), ['Hours', 'Period']);
	assert.deepEqual(askedAbout('Trip,Start,End\nRome,2026-10-01,2026-10-05'), ['Start', 'End']);
	assert.deepEqual(askedAbout('Date,Cramps,Nausea\n2026-10-05,7,2\n2026-10-06,9,3'), ['Cramps', 'Nausea']);
});

test('her own columns: flushes are counts, spotting is bleeding, and nothing else is a symptom', () => {
	const { episodes, symptomDefs, skipped } = readDiaryFile(misread('her-own-columns.csv'));
	assert.equal(episodes.filter(({ date, timeUnknown }) => date === '2026-11-04' && timeUnknown).length, 9);
	assert.deepEqual([episodes.length, symptomDefs.map(({ name }) => name)], [15, ['Hot flashes']]);
	assert.deepEqual(daysIn(misread('her-own-columns.csv'))['2026-11-04'], { period: true, flow: 'spotting' });
	assert.deepEqual(
		skipped.map(({ where }) => where),
		['Column “Sleep”', 'Column “Energy”', 'Column “HRT taken”'],
	);
});

test('her answers change how columns are read, on a scale in either direction', () => {
	const columns = {
		Sleep: { as: 'sleepQuality' },
		'HRT taken': { as: 'dose', name: 'Gel' },
		Spotting: { as: 'nothing' },
	};
	const { checkIns, doses, treatments } = readDiaryFile(misread('her-own-columns.csv'), { columns });
	assert.deepEqual(
		checkIns.map(({ sleepQuality, period }) => period ?? sleepQuality),
		[5, 4, 4, 1, 2],
	);
	assert.deepEqual(
		doses.map(({ status }) => status),
		['taken', 'taken', 'taken', 'skipped', 'taken'],
	);
	assert.deepEqual(
		treatments.map(({ name }) => name),
		['Gel'],
	);

	const energy = { Energy: { as: 'symptom', name: 'Tiredness', scale: [10, 1] } };
	const days = daysIn('Date,Energy\n2026-10-05,10\n2026-10-06,5\n2026-10-07,1', { columns: energy });
	assert.deepEqual(
		Object.values(days).map(({ Tiredness }) => Tiredness),
		[0, 2, 3],
	);
});

test('ticks under the name of her treatment become its scheduled doses', () => {
	const schedules = [{ from: '2026-10-01', rhythm: 'every', length: 1, times: ['21:00'] }];
	const treatments = [{ id: 'hers', name: 'Utrogestan', startDate: '2026-10-01', stopDate: null, schedules }];
	const file = readDiaryFile('Date,Utrogestan taken\n2026-10-05,x\n2026-09-05,x', { treatments });
	assert.deepEqual(
		file.doses.map(({ treatmentId, date, time }) => [treatmentId, date, time]),
		[['hers', '2026-10-05', '21:00']],
	);
	assert.deepEqual([file.treatments, file.skipped.length], [[], 1]);
});

test('start and end dates give seven days of bleeding, and a 36-day cycle', () => {
	const { checkIns } = readDiaryFile(misread('periods-start-end.csv'));
	const bleeds = bleedsIn({ checkIns, treatments: [], user: { hasPeriods: true }, today: '2026-11-01' });
	assert.deepEqual(
		bleeds.map(({ loggedDays, gap }) => [loggedDays, gap]),
		[
			[4, null],
			[3, 36],
		],
	);
});

test('she can place another app’s own moods and tags', () => {
	const moods = { wspaniale: 5, Okropnie: 1 };
	assert.deepEqual(
		daysIn(misread('daylio-polish-full-date.csv'), { moods }),
		october({ 5: { mood: 5 }, 6: { mood: 1 } }),
	);
	const { checkIns, triggerDefs } = readDiaryFile(sample('daylio.csv'), {
		tags: { work: { as: 'trigger', name: 'Work' } },
	});
	assert.deepEqual(checkIns.find(({ date }) => date === '2026-11-06').triggers, {
		[triggerDefs[0].id]: true,
	});
});

test('a part that is not read is listed, also when its shape is unexpected', () => {
	const flo = { operationalData: { cycles: { 0: {} }, weights: [1] }, pointEventsManualData: { v3: [{}] } };
	assert.deepEqual(
		skippedIn(JSON.stringify(flo)).map((line) => line.split(':')[0]),
		['Weights', 'The cycle list', 'The event list'],
	);
	const daylio = 'full_date,weekday,mood,activities,photos\n2026-10-05,Monday,good,,a.jpg';
	assert.match(skippedIn(daylio)[0], /^Column “photos”/);
});
