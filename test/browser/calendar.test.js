import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@evenkeel/core/dates';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode, aTreatment, aTrigger } from '../support/records.js';
import { rated } from '../support/serverDay.js';

const TODAY = '2026-11-26';
const NOON = { time: `${TODAY}T12:00:00Z` };
const app = await startApp({ now: clockFrom(NOON.time) });

const STRESS = aTrigger('Stress');
const NOTES = { 3: 'Café with Jo, then awake at three', 130: 'Quiet day, cafe with Mum', 60: 'Long drive' };

/** Hot flashes were severe until 45 days ago. Every tenth day is unlogged, and a period comes every 28. */
function dayAgo(ago) {
	const symptoms = [
		(ago > 45 || ago % 2 === 1) && rated('hot-flashes', ago > 45 ? 3 : 1),
		ago % 3 === 0 && rated('brain-fog', 3),
		ago % 4 === 3 && rated('tiredness', 3),
	];
	return aCheckIn(addDays(TODAY, -ago), {
		symptoms: symptoms.filter(Boolean),
		sleepQuality: 1 + (ago % 5),
		sleepHours: 6.5,
		timesWoken: 2,
		period: ago % 28 >= 9 && ago % 28 <= 13,
		alcohol: ago === 3,
		triggers: { [STRESS.id]: ago === 3 },
		note: NOTES[ago] ?? null,
	});
}

const DIARY = {
	checkIns: Array.from({ length: 140 }, (_, index) => index + 1)
		.filter((ago) => ago % 10 !== 6)
		.map(dayAgo),
	episodes: [anEpisode('2026-11-20T14:00:00Z')],
	triggerDefs: [STRESS],
	treatments: [
		aTreatment('Estradiol gel', { startDate: '2026-10-05' }),
		aTreatment('Yoga', { startDate: '2026-11-04' }),
	],
};

const hasDay = (page, name) => page.getByRole('button', { name }).waitFor();

test('the calendar filters by any symptom, finds a note, and takes a past period', async () => {
	const { page } = await app.openDiary(DIARY, NOON);
	await tap(page, 'Calendar', 'tab');
	for (const text of ['23 check-ins this month', 'Period, 5 days']) await sees(page, text);
	await inspect(page, 'calendar-full');
	await tap(page, /November 27,/);
	await sees(page, 'This day has not come yet');
	await tap(page, 'Close');

	await tap(page, 'Other');
	await tap(page, 'Brain fog', 'radio');
	await sees(page, 'You logged brain fog on 7 of 23 days.');
	for (const day of [/23,.*Brain fog: severe/, /22,.*Brain fog: none/, /20,.*Brain fog: not recorded/])
		await hasDay(page, day);
	await inspect(page, 'calendar-filtered');

	await tap(page, 'Search your diary');
	await page.getByLabel('Search your notes').fill('CAFE');
	await sees(page, '2 notes');
	await inspect(page, 'notes');
	await tap(page, /^Café with Jo/);
	for (const text of ['6.5 hours, woken 2 times', 'Stress']) await sees(page, text);
	await inspect(page, 'day-full');

	await page.goto('/day/2026-02-03');
	await tap(page, /^Add a past period/);
	await sees(page, 'Added from memory');
	await tap(page, 'Undo');
	await sees(page, 'Add a past period');
});

test('Trends is free, opens with a sentence, and sets one thing beside another', async () => {
	const { page } = await app.openDiary(DIARY, NOON);
	for (const tab of ['Calendar', 'Patterns', 'More']) {
		await tap(page, tab, 'tab');
		await tap(page, /^Trends/);
		await sees(page, 'You logged hot flashes on 63 of 81 days.');
		if (tab !== 'More') await tap(page, 'Close');
	}
	await sees(page, 'It has got easier.');
	await inspect(page, 'trends');

	await tap(page, 'Compare');
	await tap(page, 'Hours asleep', 'radio');
	await tap(page, 'A year', 'tab');
	await sees(page, 'You slept about 6.5 hours a night.');
	await page
		.getByRole('img', { name: /Hours asleep, by month.*Estradiol gel and Yoga\. Bleeding 5 times/ })
		.waitFor();
	await inspect(page, 'trends-beside');
	await tap(page, 'All time', 'tab');
	await page.getByRole('img', { name: /^From Jul 1 to now/ }).waitFor();
	await sees(page, '109 of 127 days.');
});

test('in Iran and Thailand, months and years match the Gregorian grid', async () => {
	for (const [locale, title, otherYear] of [
		['fa-IR', /نوامبر.*۲۰۲۶|۲۰۲۶.*نوامبر/, /۱۴۰۵|آبان|آذر/],
		['th-TH', /พฤศจิกายน.*2026/, /2569/],
	]) {
		const { page } = await app.openDiary({}, { ...NOON, locale });
		await tap(page, 'Calendar', 'tab');
		await sees(page, title);
		assert.doesNotMatch(await page.locator('body').textContent(), otherYear);
	}
});
