import assert from 'node:assert/strict';
import { test } from 'node:test';
import { triggerNamed } from '../../diary/flags.js';
import { readDiaryFile } from '../readDiaryFile.js';
import { daysIn, sample, skippedIn } from './support.js';

test('Clue: bleeding, pain, feelings, sleep, tags and notes', () => {
	assert.deepEqual(daysIn(sample('clue-measurements.json')), {
		'2026-11-02': { sleepHours: 5.5, period: true, flow: 'heavy', Cramps: 1, Headaches: 1 },
		'2026-11-03': { moodTags: ['anxious', 'low'], period: true, flow: 'heavy' },
		'2026-11-04': { period: true, flow: 'light', Tiredness: 1 },
		'2026-11-09': { sleepHours: 7.5 },
		'2026-11-17': { period: true, flow: 'spotting', note: 'Woke at 3, window open.', 'Hot flashes': 1 },
	});
	assert.match(readDiaryFile(sample('clue-measurements.json')).remarks[0], /comes in as mild/);
});

test('Clue: an old backup keeps its calendar days, and a period outranks spotting', () => {
	const data = [{ day: '2026-11-03T00:00:00Z', spotting: ['red'], period: 'medium', pain: ['headache'] }];
	assert.deepEqual(daysIn(JSON.stringify({ data })), {
		'2026-11-03': { period: true, flow: 'medium', Headaches: 1 },
	});
});

test('Flo: a period includes its last day, and gets no guessed flow', () => {
	const period = { period: true };
	assert.deepEqual(daysIn(sample('flo.json')), {
		'2026-11-02': { ...period, Cramps: 1 },
		'2026-11-03': { ...period, moodTags: ['anxious'], Headaches: 1 },
		...Object.fromEntries(['04', '05', '06', '24', '25', '26'].map((day) => [`2026-11-${day}`, period])),
		'2026-11-13': { alcohol: true },
		'2026-11-14': { note: 'Too warm to sleep, up twice.', Insomnia: 1, 'Mood swings': 1 },
	});
});

test('Flo: a period that lasts for years is skipped', () => {
	const cycles = [{ period_start_date: '2016-01-01', period_end_date: '2026-01-01' }, null];
	assert.deepEqual(skippedIn(JSON.stringify({ operationalData: { cycles } })), [
		'2016-01-01 to 2026-01-01: A period must last 1 to 90 days.',
		'Cycle 2: The entry is not in the form that this app writes.',
	]);
});

test('drip: 0 is spotting, and bleeding that she set aside stays aside', () => {
	assert.deepEqual(daysIn(sample('drip.csv')), {
		'2026-11-02': { period: true, flow: 'heavy', Cramps: 1, Headaches: 1, Tiredness: 1 },
		'2026-11-03': { period: true, flow: 'medium', note: 'woke hot, changed the sheets.\nbetter by noon' },
		'2026-11-04': { moodTags: ['calm'], period: true, flow: 'light' },
		'2026-11-12': { moodTags: ['anxious'], note: 'hot flashes' },
		'2026-11-17': { period: true, flow: 'spotting' },
		'2026-11-18': { note: 'a "foggy" day' },
	});
	assert.ok(skippedIn(sample('drip.csv')).includes('2026-11-21: You set this bleeding aside in drip.'));
});

test('drip: an unquoted note that starts with a quote mark swallows no rows', () => {
	const text = 'date,bleeding.value,note.value\n2026-11-02,,""foggy"" day\n2026-11-03,1,"hot,""wet"" night"';
	assert.deepEqual(daysIn(text), {
		'2026-11-02': { note: '"foggy" day' },
		'2026-11-03': { period: true, flow: 'light', note: 'hot,"wet" night' },
	});
});

test('Bearable: a day keeps its worst reading, an absence is a no, and a step count makes no check-in', () => {
	assert.deepEqual(daysIn(sample('bearable.csv')), {
		'2026-11-01': { mood: 3, note: 'Long walk, felt better', 'Hot flashes': 3 },
		'2026-11-02': { sleepQuality: 2, sleepHours: 5.5, 'Night sweats': 3 },
		'2026-11-03': { caffeine: false, triggers: { [triggerNamed('Stress').id]: true }, Headaches: 0 },
		'2026-11-11': { 'Brain fog': 2 },
	});
});

test('Daylio: entries of one day are joined, and a custom mood gets no number', () => {
	assert.deepEqual(daysIn(sample('daylio.csv')), {
		'2026-11-02': { mood: 1, note: 'Still awake' },
		'2026-11-03': {
			sleepQuality: 2,
			mood: 3,
			alcohol: true,
			note: 'Dinner out\nWarm room, felt "foggy"\nHome late',
		},
		'2026-11-05': { sleepQuality: 4, sleepHours: 7.5, mood: 4 },
		'2026-11-06': { 'Hot flashes': 1 },
		'2026-11-08': { mood: 5, exercise: true },
	});
});

test('Daylio: a 2018 file has its year in a column of its own', () => {
	const text =
		'year,date,weekday,time,mood,activities,note\n2018,3 November,Saturday,9:30 pm,good,,slept <5 h> again';
	assert.deepEqual(daysIn(text), { '2018-11-03': { mood: 4, note: 'slept <5 h> again' } });
});
