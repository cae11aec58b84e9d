import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';
import { addDays } from '../../dates.js';
import { guideWithId } from '../../guides/catalogue.js';
import { botherInWords, isBotherDue } from '../bother.js';
import { DIARY_NOTES, diaryNote } from '../diaryNotes.js';
import { helpFor } from '../helpFor.js';
import { LESSON_TEXTS } from '../lessons.js';
import { LESSONS, nextLesson } from '../outline.js';
import { PLAN_PARTS } from '../planParts.js';
import { lessonSources } from '../sources.js';

const TODAY = '2026-11-30';
const PAGES = Object.values(LESSON_TEXTS).flatMap(({ pages }) => pages);
const QUESTIONS = PAGES.flatMap(({ write = [] }) => write);

/** At 150 words a minute, with a minute for each thing to write or try, and half for each thing to tick. */
function minutesFor({ pages, takeaway, toTry }) {
	const read = pages.map(({ title, text, points, quiz }) => [
		title,
		text,
		points,
		quiz?.question,
		quiz?.options,
	]);
	const doing = pages.map(
		({ write = [], guide, choose, shows }) =>
			write.length +
			(guide ? 1.5 : 0) +
			(choose ? 0.5 : 0) +
			(shows === 'planFields' ? PLAN_PARTS.length : 0),
	);
	return (
		[read, takeaway, toTry].flat(Infinity).join(' ').split(/ +/).length / 150 + doing.reduce((a, b) => a + b)
	);
}

test('every lesson has something to do and its sources, and takes the 5 to 8 minutes that it says', () => {
	assert.deepEqual(
		Object.keys(LESSON_TEXTS),
		LESSONS.map(({ id }) => id),
	);
	for (const { id, minutes } of LESSONS) {
		const words = LESSON_TEXTS[id];
		assert.ok(
			words.pages.some(({ write, shows }) => write || shows === 'planFields'),
			id,
		);
		assert.ok(words.sources.length > 0 && lessonSources(words.sources).every((source) => source?.url), id);
		assert.ok(
			[words, ...words.pages].every(({ guide }) => !guide || guideWithId(guide)),
			id,
		);
		assert.equal(Math.round(minutesFor(words)), minutes, id);
		assert.ok(minutesFor(words) >= 5 && minutesFor(words) <= 8, id);
	}
});

test('each part of her plan is asked for in a lesson, and no example would bring up urgent help', () => {
	for (const { id, longest } of PLAN_PARTS)
		assert.equal(QUESTIONS.find((question) => question.id === id).longest, longest);
	assert.deepEqual(
		QUESTIONS.filter(({ example }) => helpFor(example)),
		[],
	);
});

test('whatever a page recalls, a lesson has asked for', () => {
	for (const { recall } of PAGES) assert.ok(!recall || QUESTIONS.some(({ id }) => id === recall.id));
});

test('despair brings a crisis line, a frightening flash brings advice, and an ordinary bad day brings nothing', () => {
	const kinds = {
		crisis: [
			'I want to die',
			'Whats the point of living',
			'I cant go on like this, I want it all to end',
			'I think about driving into a wall',
			'I have been saving up my pills',
			'I am a burden to everyone',
			'Cut myself again',
			'I just want to go to sleep forever',
			'Chest tight. I want to disappear for good',
		],
		emergency: ['He hits me when I wake him up', 'My face has drooped and my speech is slurred'],
		check: [
			'Last Tuesday in the shop. Heat in my chest, heart pounding, dizzy',
			'I am having a heart attack',
		],
		none: [
			'',
			'I cannot cope',
			'I could have died of embarrassment',
			'I am tired of living like this',
			'Take all my tablets before bed',
			'Cut myself some slack',
		],
	};
	for (const [kind, texts] of Object.entries(kinds))
		for (const text of texts) assert.equal(helpFor(text)?.kind ?? 'none', kind, text);
});

test('the next lesson follows the week that she chose, and then comes back for the rest', () => {
	const finished = (...ids) => ids.map((id, day) => ({ id, finishedAt: addDays(TODAY, day) }));
	assert.equal(nextLesson([]).id, 'what-a-flash-is');
	assert.equal(
		nextLesson(finished('what-a-flash-is', 'your-nights', 'from-a-later-version')).id,
		'sleep-habits',
	);
	assert.equal(nextLesson(finished('what-a-flash-is', 'your-plan')).id, 'the-loop');
	assert.equal(nextLesson(finished(...LESSONS.map(({ id }) => id))), null);
});

test('she is asked about bother once a week, and is told plainly which way it has moved', () => {
	const weeks = (...ratings) =>
		ratings.map((rating, week) => ({ rating, ratedOn: addDays(TODAY, week * 7) }));
	assert.deepEqual(
		[6, 7].map((days) => isBotherDue(weeks(4), addDays(TODAY, days))),
		[false, true],
	);
	assert.match(botherInWords(weeks(4, 5, 2)), /less than when you began: from “a lot” to “a little”/);
	assert.match(botherInWords(weeks(3, 1, 3)), /as you did when you began/);
	assert.match(botherInWords(weeks(2, 4)), /more than when you began.*doctor/);
	assert.match(botherInWords(weeks(5, 5, 5, 5)), /last 4 answers.*doctor/);
	assert.match(botherInWords(weeks(5, 5, 5, 3)), /less than when you began/);
});

const noteOn = (name, diary) =>
	diaryNote(name, { today: TODAY, ...diary }, { findings: [], timeZone: 'UTC' });

test('an empty diary gives a lesson nothing to say', () => {
	for (const { diary } of PAGES) assert.ok(!diary || DIARY_NOTES[diary]);
	assert.deepEqual(
		Object.keys(DIARY_NOTES).flatMap((name) => noteOn(name, {})),
		[],
	);
});

test('lessons say when her flashes come, and what went with her rough nights and no more', () => {
	const dates = Array.from({ length: 21 }, (_, day) => addDays(TODAY, day - 20));
	const sweats = [{ symptomId: 'night-sweats', severity: 2 }];
	const diary = {
		symptomDefs: [aSymptom('Night sweats')],
		checkIns: dates.map((date, day) =>
			aCheckIn(date, {
				alcohol: day % 4 === 0,
				sleepQuality: day % 4 === 1 ? 1 : 4,
				symptoms: sweats,
				timesWoken: 2,
			}),
		),
		episodes: dates.slice(-8).map((date) => anEpisode(`${date}T03:00:00Z`)),
	};
	assert.deepEqual(noteOn('flashTimes', diary), [
		'In the last 30 days your hot flashes came most often at night: 8 of the 8 that you logged.',
	]);
	assert.deepEqual(noteOn('roughNights', diary), [
		'In the last 30 days, 5 of the 21 nights that you recorded were rough.',
		'Alcohol came before 5 of 5 rough nights, and none of 15 others.',
		'Things can go together without one causing the other.',
	]);
	assert.match(noteOn('wakings', diary)[0], /about twice a night/);
	assert.match(noteOn('afterRoughNights', diary)[0], /okay or better on 5 of the days/);
});

test('a month of mostly low days is not just counted', () => {
	const moodNote = (lowDays) =>
		noteOn('mood', {
			checkIns: Array.from({ length: 28 }, (_, day) =>
				aCheckIn(addDays(TODAY, day - 27), { mood: day < lowDays ? 2 : 4 }),
			),
		}).join(' ');
	assert.match(moodNote(24), /low on 24 of the 28 days.*tell a doctor/);
	assert.doesNotMatch(moodNote(6), /doctor/);
});
