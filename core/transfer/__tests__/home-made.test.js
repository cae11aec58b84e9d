import assert from 'node:assert/strict';
import { test } from 'node:test';
import { historySummary } from '../../assistant/summary.js';
import { summaryLines } from '../../assistant/summaryLines.js';
import { addDays } from '../../dates.js';
import { symptomPairs } from '../../patterns/changes.js';
import { figuresFor } from '../../patterns/figures.js';
import { periodInWords } from '../../patterns/periodInWords.js';
import { countsOf } from '../../reports/trends.js';
import { shareWords } from '../../reports/wording.js';
import { readDiaryFile } from '../readDiaryFile.js';
import { aDiary, daysIn } from './support.js';

const BLED = { period: true };
const MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

// Each has the days that it should give, from 1 March 2026 on.
const SHEETS = {
	'headings on two rows': [
		'Date,Headache,Sleep,\n,Severity,Hours,Quality\n2026-03-01,mild,6½,good',
		[{ Headaches: 1, sleepHours: 6.5, sleepQuality: 4 }],
	],
	'months in other languages': [
		'Date;Mood\n1 mars 2026;1\n2. März 2026;2\n3 de marzo de 2026;3',
		[{ mood: 1 }, { mood: 2 }, { mood: 3 }],
	],
	'her own words and marks': [
		'Date,Headache,Bloating,Coffee\n2026-03-01,a bit,++,2 cups\n2026-03-02,awful,nope,0',
		[
			{ Headaches: 1, Bloating: 2, caffeine: true },
			{ Headaches: 3, Bloating: 0, caffeine: false },
		],
	],
	'a scale that its heading explains': [
		'Date,Headache (1=none 5=awful)\n2026-03-01,1\n2026-03-02,3',
		[{ Headaches: 0 }, { Headaches: 2 }],
	],
	'a period’s length in words': ['Period start,Length\n1 Mar 2026,2 days', [BLED, BLED]],
	'only a period’s ends marked': ['Date,Period\n2026-03-03,end\n2026-03-01,start', [BLED, BLED, BLED]],
	'letters and day numbers for bleeding': [
		'Date,Flow\n2026-03-01,H\n2026-03-02,Day 2',
		[{ ...BLED, flow: 'heavy' }, BLED],
	],
	'a whole cycle’s days under Period': ['Date,Period\n2026-03-01,Day 1\n2026-03-20,Day 20', []],
	'a date written once for several symptoms': [
		'Date,Symptom,Severity\n2026-03-01,Headache,mild\n,Brain fog,severe\n,Total,2',
		[{ Headaches: 1, 'Brain fog': 3 }],
	],
	'days running across': [
		'Symptom;2026-03-01;2026-03-02\nHeadache;0;2\nMood;good;low',
		[
			{ Headaches: 0, mood: 4 },
			{ Headaches: 2, mood: 2 },
		],
	],
	'a month’s grid': [`March 2026\nSymptom,${MONTH}\nHeadache,x\nPeriod,,x`, [{ Headaches: 1 }, BLED]],
};

for (const [name, [text, days]] of Object.entries(SHEETS)) {
	test(`a sheet with ${name} is read as she meant it`, () => {
		assert.deepEqual(
			daysIn(text),
			Object.fromEntries(days.map((day, index) => [addDays('2026-03-01', index), day])),
		);
	});
}

test('in a log with a row for each hot flash, she can have the times counted', () => {
	const columns = { Time: { as: 'count', type: 'hot_flash' } };
	const { episodes } = readDiaryFile('Date,Time\n2026-03-01,09:10\n2026-03-01,2pm\n2026-03-02,09:10', {
		columns,
	});
	assert.deepEqual(
		episodes.map(({ date }) => date),
		['2026-03-01', '2026-03-01', '2026-03-02'],
	);
});

function diaryWithHeadaches(days) {
	const rows = days.map((day) => `${day} March 2026,severe`);
	return aDiary({ ...readDiaryFile(['Date,Headache', ...rows].join('\n')), today: '2026-03-30' });
}

const sentenceOf = (diary) => periodInWords(diary, 30, 'UTC').lines[0].text;

test('a symptom that a file lists only when it came is counted, with no share and no comparison', () => {
	const diary = diaryWithHeadaches([2, 3, 4, 12, 20]);
	const range = { from: '2026-03-01', to: '2026-03-30' };
	const figures = figuresFor(diary, range);
	assert.equal(sentenceOf(diary), 'The only symptom you logged was headaches, on 5 days.');
	assert.ok(summaryLines(historySummary(diary, {})).includes('Headaches came on 5 days.'));
	assert.equal(shareWords(countsOf(figures.symptoms[0], diary, range, figures)), '5 days');
	assert.deepEqual(symptomPairs(figures, figures), []);
});

test('a symptom that a file has every day keeps its share', () => {
	assert.match(sentenceOf(diaryWithHeadaches(MONTH)), /on all 30 days/);
});
