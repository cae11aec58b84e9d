import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LESSON_TEXTS } from '@evenkeel/core/course/lessons';
import { LESSONS } from '@evenkeel/core/course/outline';
import { PLAN_PARTS } from '@evenkeel/core/course/planParts';
import { addDays } from '@evenkeel/core/dates';
import { SCRIPTS } from '@evenkeel/core/guides/scripts';
import { savedNoteOf } from '@evenkeel/core/sync/notes';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode } from '../support/records.js';

const TIME = '2026-11-10T14:00:00Z';
const app = await startApp({ now: clockFrom(TIME) });

const DATES = Array.from({ length: 16 }, (_, day) => addDays('2026-10-26', day));
const DIARY = {
	checkIns: DATES.map((date, day) =>
		aCheckIn(date, { alcohol: day % 4 === 0, sleepQuality: day % 4 === 1 ? 1 : 4 }),
	),
	episodes: DATES.map((date) => anEpisode(`${date}T03:00:00Z`)),
	botherRatings: [{ id: '2026-11-03', ratedOn: '2026-11-03', rating: 4, updatedAt: TIME }],
};

const QUESTIONS = Object.values(LESSON_TEXTS).flatMap(({ pages }) =>
	pages.flatMap(({ write = [] }) => write),
);
const exampleFor = (id) => QUESTIONS.find((question) => question.id === id).example;

const FROM_HER_DIARY = {
	flashTimes: /most often at night: 16 of the 16/,
	roughNights: /Alcohol came before 4 of 4 rough nights/,
};
const INSPECTED = ['Three kinds of load', 'Nobody sleeps straight through', 'Write your answer'];

// A hundred taps in one spot would each wait out the guard against double taps.
const pressKey = (page, name) => page.getByRole('button', { name, exact: true }).press('Enter');

const box = (page, name) => page.getByRole('textbox', { name, exact: true });

test('no lesson or guide loads at launch, and offline she goes through every lesson to her plan', async () => {
	const { page, her } = await app.openDiary(
		{ ...DIARY, user: { goal: 'sleep' } },
		{ time: TIME, serviceWorkers: 'allow' },
	);
	const scripts = await page.evaluate(() =>
		Promise.all([...document.scripts].map(async ({ src, text }) => (src ? (await fetch(src)).text() : text))),
	);
	for (const words of [LESSON_TEXTS.worry.takeaway, SCRIPTS.anxiety.steps[0].say])
		assert.ok(!scripts.join().includes(words));
	await eventually(async () =>
		assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))),
	);
	await page.context().setOffline(true);

	await tap(page, 'Open the course');
	await inspect(page, 'course-new');
	for (const { id } of LESSONS) {
		await pressKey(page, /^Open the (first|next) lesson/);
		for (const { title, text, diary, quiz, write = [] } of LESSON_TEXTS[id].pages) {
			await sees(page, text.at(-1));
			if (FROM_HER_DIARY[diary]) await sees(page, FROM_HER_DIARY[diary]);
			for (const { label, example } of write) await box(page, label).fill(example);
			if (INSPECTED.includes(title)) {
				if (quiz) await tap(page, quiz.options[1][0], 'radio').then(() => sees(page, quiz.options[1][1]));
				await inspect(page, `lesson-${id}`);
			}
			await pressKey(page, 'Next');
		}
		await sees(page, LESSON_TEXTS[id].takeaway);
		if (id === 'stress') await inspect(page, 'lesson-end');
		await pressKey(page, 'Finish');
	}

	await sees(page, 'You have finished the course');
	await tap(page, 'A little', 'radio');
	await sees(page, /less than when you began/);
	await inspect(page, 'course-finished');
	await tap(page, /^My plan/);
	for (const { id } of PLAN_PARTS) await sees(page, exampleFor(id));
	await inspect(page, 'my-plan');
	await tap(page, 'Close');
	await tap(page, 'Today', 'tab');
	for (const name of ['Start cooldown', 'Just practise']) await tap(page, name);
	await sees(page, exampleFor('calming-phrase'));
	await inspect(page, 'cooldown-phrase');

	await page.context().setOffline(false);
	await eventually(async () => {
		const { body } = await her.call('GET', '/export');
		assert.equal(body.finishedLessons.length, LESSONS.length);
		assert.equal(body.courseAnswers.length, new Set(QUESTIONS.map(({ id }) => id)).size);
		assert.deepEqual(body.savedNotes, []);
	});
});

test('she starts in week 3, her place and words survive a restart, and words of crisis bring up help', async () => {
	const { page, her } = await app.openDiary({}, { time: TIME });
	await tap(page, 'More', 'tab');
	await tap(page, /^Your course/);
	await tap(page, /^What your nights are like/);
	await tap(page, 'Next');
	for (const name of ['Worries', 'My phone', 'Worries']) await tap(page, name, 'checkbox');
	await tap(page, 'Next');
	await box(page, 'How it went').fill('Woke soaked, heart pounding, dizzy');
	await sees(page, 'Please have this checked');
	await inspect(page, 'lesson-check');
	await box(page, 'How it went').fill('I lay there thinking I want to end my life');
	await sees(page, /call a crisis line now/);
	await inspect(page, 'lesson-crisis');

	await page.reload();
	assert.match(await box(page, 'How it went').inputValue(), /^I lay there/);
	await box(page, 'How it went').fill('I lay there for hours');
	for (const name of ['Next', 'Next', 'Finish']) await tap(page, name);
	await sees(page, 'Next, in week 3');
	await inspect(page, 'course-under-way');
	await page.goto('/more');
	await sees(page, 'Next: Giving sleep its chance');
	await inspect(page, 'more-course');
	await eventually(async () => {
		const { courseAnswers, savedNotes } = await her.download();
		assert.deepEqual(courseAnswers.flatMap(({ text, choices }) => text ?? choices).sort(), [
			'I lay there for hours',
			'phone',
		]);
		assert.deepEqual(savedNotes, []);
	});
});

test('words from another device wait on the course’s page, and a lesson that has not downloaded says so', async () => {
	const { page, her } = await app.openDiary(
		{
			courseAnswers: [{ id: 'worry', text: 'Mum', updatedAt: TIME }],
			savedNotes: [
				{ ...savedNoteOf('The mortgage', { date: '2026-11-10', answerId: 'worry' }), updatedAt: TIME },
			],
		},
		{ time: TIME },
	);
	await tap(page, 'More', 'tab');
	await tap(page, /^Your course/);
	await sees(page, 'You also wrote');
	await inspect(page, 'course-two-places');
	await tap(page, 'Add to my answer');
	await eventually(async () =>
		assert.equal((await her.download()).courseAnswers[0].text, 'Mum\n\nThe mortgage'),
	);

	await page.context().setOffline(true);
	await tap(page, 'Open the first lesson');
	await sees(page, 'This has not finished downloading');
	await page.context().setOffline(false);
	await tap(page, 'Try again');
	await sees(page, 'A touchy thermostat');
});

test('a lesson’s cooldown is practice even just after a flash, and a course kept off Today stays off', async () => {
	const { page, her } = await app.openDiary(
		{ user: { courseOnToday: false }, episodes: [anEpisode(TIME)] },
		{ time: TIME },
	);
	await page.goto('/lesson/slower-breath');
	for (const name of [
		'Next',
		'Next',
		/^Cooldown/,
		'Just practise',
		'Exit cooldown',
		'Next',
		'Next',
		'Finish',
	])
		await tap(page, name);
	await tap(page, 'A lot', 'radio');
	await eventually(async () => {
		const { user, episodes, botherRatings } = await her.download();
		assert.deepEqual(
			[botherRatings.length, user.courseOnToday, episodes[0].cooldownCycles],
			[1, false, undefined],
		);
	});
});
