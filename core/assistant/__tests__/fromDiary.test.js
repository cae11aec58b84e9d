import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn, aSymptom, aTreatment } from '../../../test/support/records.js';
import { findCyclePatterns } from '../../cycles/findCyclePatterns.js';
import { addDays } from '../../dates.js';
import { articleWithId } from '../../library/articles.js';
import { compose } from '../compose.js';
import { answerFromCycles } from '../diary/fromCycles.js';
import {
	answerFromDiary,
	partOfDiaryAskedAbout,
	rangeToAnswer,
	treatmentsAskedAbout,
} from '../diary/fromDiary.js';
import { diaryQuestionsIn } from '../diary/questions.js';
import { spansAskedAbout } from '../diary/spans.js';
import { fittedToHer } from '../fittedToHer.js';

const today = '2026-11-30';

/** Periods come every 28 days, and a rough night follows each fourth day's drink. */
const diaryWith = (hasHeadache) => ({
	today,
	user: { stage: 'perimenopause', hasPeriods: true, medicalContext: [] },
	symptomDefs: [aSymptom('Headaches')],
	episodes: [],
	treatments: [],
	checkIns: Array.from({ length: 250 }, (_, back) =>
		aCheckIn(addDays(today, -back), {
			alcohol: back % 4 === 1,
			sleepQuality: back % 4 === 0 ? 1 : 4,
			sleepHours: back < 7 ? 5 : 8,
			period: back % 28 >= 6 && back % 28 <= 10,
			tracked: ['headaches'],
			symptoms: hasHeadache(back) ? [{ symptomId: 'headaches', severity: 2 }] : [],
		}),
	).reverse(),
});
const diary = diaryWith((back) => back % 28 >= 9 && back % 28 <= 13);
const answer = (message, hasPlus = true) => answerFromDiary(message, diary, hasPlus).join(' ');

test('a question about her diary gets her figure, for the days that she asked about', () => {
	assert.match(answer('How often have I had alcohol?'), /^In the last 30 days: You noted alcohol on 8 of 30/);
	assert.match(answer('How did I sleep this week?'), /^In the last 7 days.*about 5 hours a night/);
	assert.match(answer('how was my sleep over the last two weeks'), /^In the last 14 days/);
	assert.match(answer('How much sleep do I get?'), /7\.3 hours/);
	assert.match(answer('is my sleep getting worse'), /7\.3 hours.*In the 30 days before.*8 hours/);
	assert.match(answer('how has my tinnitus been'), /not something that you track/);
	assert.match(answer('how am I doing'), /Your sleep was/);
});

test('a month, a year or a length of time is read as she means it', () => {
	for (const [when, from, to] of [
		['in October', '2026-10-01', '2026-10-31'],
		['in dec', '2025-12-01', '2025-12-31'],
		['in February 2024', '2024-02-01', '2024-02-29'],
		['last November', '2025-11-01', '2025-11-30'],
		['since September', '2026-09-01', '2026-11-15'],
		['since last October', '2026-10-01', '2026-11-15'],
		['since 2025', '2025-01-01', '2026-11-15'],
		['between June and July', '2026-06-01', '2026-07-31'],
		['from December to February', '2025-12-01', '2026-02-28'],
		['in March last year', '2025-03-01', '2025-03-31'],
		['the day before yesterday', '2026-11-13', '2026-11-13'],
		['2 nights in a row in the last 3 months', '2026-08-18', '2026-11-15'],
		['this month', '2026-11-01', '2026-11-15'],
		['last month', '2026-10-01', '2026-10-31'],
		['in the last month', '2026-10-17', '2026-11-15'],
		['over the past six weeks', '2026-10-05', '2026-11-15'],
		['these last 3 months', '2026-08-18', '2026-11-15'],
		['this year', '2026-01-01', '2026-11-15'],
		['in 2025', '2025-01-01', '2025-12-31'],
		['a week, may I ask', '2026-10-17', '2026-11-15'],
	])
		assert.deepEqual(spansAskedAbout(`How many flashes ${when}?`, '2026-11-15')[0].range, { from, to }, when);
});

test('her question sets the dates, and her story does not', () => {
	assert.match(answer('How often did I drink in October?'), /^In October 2026: You noted alcohol on 7 of 31/);
	assert.match(
		answer('It all began in March. How was my week?'),
		/^In the last 7 days: You checked in on 7 days/,
	);
	assert.match(answer('How did I sleep in January?'), /^In January 2026, nothing was recorded/);
	assert.equal(rangeToAnswer('Was my sleep worse in April?', today).from, '2026-03-01');
	assert.match(
		answer('Is my sleep worse than in June?'),
		/^In the last 30 days.*7\.3 hours.*In June 2026.*8 hours/,
	);
	for (const both of ['in June and November', 'in June compared to November', 'in June vs November'])
		assert.match(answer(`How did I sleep ${both}?`), /^In June 2026.*8 hours.*In November 2026.*7\.3 hours/);
	for (const when of ['two weeks ago', 'since Christmas', 'on 3 March', 'in the last twenty-one days'])
		assert.match(answer(`How did I sleep ${when}?`), /^I could not tell which days.*In the last 30 days/);
});

test('steady findings are for Plus', () => {
	assert.match(answer('does wine affect my sleep'), /^[^:]*(alcohol|drink)/i);
	assert.match(answer('does wine affect my sleep', false), /^This week shows no clear link/);
});

test('a question about her cycle gets what her diary shows, and no more', () => {
	const ask = (hers) =>
		answerFromCycles('Do my migraines come before my periods?', hers, findCyclePatterns(hers)).join(' ');
	assert.match(ask(diary), /^Headaches.*period/);
	assert.match(ask(diaryWith(() => false)), /^Your diary shows no clear link.*Headaches came on 0 of 30/);
	assert.match(
		answerFromCycles('How many days did I bleed in October?', diary, null)[0],
		/^In October 2026.*5 days, and 1 period began/,
	);
	assert.match(answerFromCycles('when was my last period', diary, null).join(' '), /10 days ago.*28 days/);
});

test('"my HRT" means the HRT that she is taking', () => {
	const treatments = [
		aTreatment('Evorel 50', { startDate: '2025-01-01', stopDate: '2026-01-01' }),
		aTreatment('Oestrogel', { startDate: '2026-06-01' }),
		aTreatment('Magnesium', { startDate: '2026-08-01' }),
	];
	const meant = (message) => treatmentsAskedAbout(message, treatments, today).map(({ name }) => name);
	assert.deepEqual(meant('Is my sertraline working?'), []);
	for (const [story, names] of [
		['It has been six weeks now.', ['Magnesium', 'Oestrogel']],
		['I take sertraline.', []],
	]) {
		const [asked] = diaryQuestionsIn(`${story} Is it working?`);
		assert.deepEqual([partOfDiaryAskedAbout(asked, treatments), meant(asked)], ['treatments', names]);
	}
	assert.equal(partOfDiaryAskedAbout('How was my mood since working nights?', treatments), 'figures');
	assert.equal(partOfDiaryAskedAbout('has magnesium helped my sleep', treatments), 'treatments');
	assert.deepEqual(['Is my HRT working?', 'has magnesium helped', 'did the patch help'].map(meant), [
		['Oestrogel'],
		['Magnesium'],
		['Evorel 50'],
	]);
});

test('only her questions to the diary choose what is read from it, unless they lean on her story', () => {
	const hers = 'How did I sleep this month?';
	for (const message of [
		`${hers} Why are periods irregular?`,
		`I am bleeding after menopause. ${hers}`,
		`I have been on HRT since March. ${hers} How much magnesium should I take?`,
	])
		assert.deepEqual(diaryQuestionsIn(message), [hers]);
	assert.deepEqual(diaryQuestionsIn('How many flashes in March, and is my sleep getting worse?'), [
		'How many flashes in March',
		'is my sleep getting worse?',
	]);
	assert.deepEqual(diaryQuestionsIn('Bad migraines lately. How often did I get them?'), [
		'Bad migraines lately.\nHow often did I get them?',
	]);
});

test('after breast cancer an answer leads with what needs no hormones, and after a clot it says what that changes', () => {
	const { parts } = compose('answer', { answers: [articleWithId('night-sweats')] });
	const fitted = fittedToHer(parts, ['breastCancer']);
	assert.match(fitted[1].text, /^CBT.*ask your cancer team/);
	assert.doesNotMatch(JSON.stringify(fitted), /HRT is the most effective/);
	assert.match(fittedToHer(parts, ['bloodClots'])[2].text, /^You have noted blood clots/);
	assert.deepEqual(fittedToHer(parts, ['somethingNew']), parts);
});
