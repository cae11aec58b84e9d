import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
	daysEnding,
	daysOfChance,
	diaryWithFlashes,
	having,
	hotFlashesOn,
	LATE_WEEK,
	rating,
	times,
	TODAY,
} from '../../core/patterns/__tests__/diaries.js';
import { sampleDiary } from '../../dev/sample-diary.js';
import { clockFrom, returnToApp, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';

const MORNING = { time: `${TODAY}T08:00:00Z` };
const app = await startApp({ now: clockFrom(MORNING.time) });
const EMPTY_LINE = 'Log a few days and patterns will appear';
const LATE_SENTENCE = 'Rough nights often came after late evenings';

const isGone = (page, text) => page.getByText(text).filter({ visible: true }).waitFor({ state: 'detached' });

const givePlus = (her) =>
	app.backend.services.db
		.updateTable('users')
		.set({ plus_expires_at: '2090-01-01' })
		.where('id', '=', her.user.id)
		.execute();

test('acceptance check 1: a new account sees the empty state and how much data patterns need', async () => {
	const { page } = await app.openDiary({}, MORNING);
	await sees(page, EMPTY_LINE);
	await page.getByRole('button', { name: 'Check in', exact: true }).waitFor();
	await inspect(page, 'today-empty');
	await tap(page, 'Patterns', 'tab');
	await sees(page, 'Patterns need 5 check-ins in the last 7 days. You have none so far.');
	await inspect(page, 'patterns-empty');
});

test('acceptance check 4: late evenings before rough nights bring the sentence and a heads-up', async () => {
	const { page } = await app.openDiary({ checkIns: daysEnding(LATE_WEEK) }, MORNING);
	await sees(page, 'After a late evening, a rough night might be more likely tonight.');
	await isGone(page, EMPTY_LINE);
	await inspect(page, 'today-heads-up');
	await tap(page, 'Patterns', 'tab');
	await sees(page, 'Sleep was rough on 5 of 7 nights.');
	await inspect(page, 'patterns-week');

	await tap(page, new RegExp(`^An early sign ${LATE_SENTENCE} Seen 5 of 6 times$`));
	await sees(page, 'A late evening, then a rough night');
	assert.equal(await page.getByRole('button', { name: / into / }).count(), 6);
	assert.doesNotMatch(page.url(), /rough|late/i);
	await inspect(page, 'pattern-days');
	await tap(page, 'Keep for my appointment');
	assert.equal(await page.getByRole('textbox').inputValue(), `${LATE_SENTENCE}. What could help?`);
	await tap(page, 'Save');
	await sees(page, 'Saved for your appointment');
	await tap(page, 'Fri, Nov 6 into Sat, Nov 7');
	await sees(page, 'Saturday, November 7');
});

test('acceptance check 5: the 30-day tab shows a free user the upsell and no patterns', async () => {
	const { page } = await app.openDiary(sampleDiary(TODAY), MORNING);
	await sees(page, 'A gentle heads-up');
	await inspect(page, 'today-sample');
	await tap(page, 'Patterns', 'tab');
	await tap(page, '30 days, needs Plus', 'tab');
	await sees(page, 'See 30 days with Plus');
	assert.equal(await page.getByRole('button', { name: /Seen \d+ of/ }).count(), 0);
	await inspect(page, 'patterns-locked');
	await tap(page, 'See Plus');
	await page.waitForURL(/\/more\/plan/);

	await page.goto('/pattern?days=30&which=any');
	await page.waitForURL('/patterns');
});

test('Plus opens the longer windows, and a lapse locks them again', async () => {
	const { page, her } = await app.openDiary(sampleDiary(TODAY), MORNING);
	await givePlus(her);
	await page.goto('/patterns');
	await tap(page, '90 days', 'tab');
	await sees(page, 'Your last 90 days');
	await inspect(page, 'patterns-90');
	await page
		.getByRole('button', { name: /^A steady pattern/ })
		.last()
		.scrollIntoViewIfNeeded();
	await inspect(page, 'patterns-steady');

	await page.context().setOffline(true);
	await page.clock.setSystemTime(new Date('2090-01-02'));
	await returnToApp(page);
	await sees(page, 'See 90 days with Plus');
	await sees(page, 'Your Plus has ended.');
});

test('a heads-up opens its pattern when others fill the list, and unticked hot flashes count on Today', async () => {
	const symptoms = having('joint-aches', 'tiredness', 'brain-fog');
	const week = LATE_WEEK.map((day, index) => ({
		...day,
		...(day.sleepQuality <= 2 && symptoms),
		flashes: index === 3 ? 8 : 0,
	}));
	const { checkIns, episodes } = diaryWithFlashes(week);
	const { page } = await app.openDiary({ checkIns, episodes }, MORNING);
	await page.getByRole('button', { name: 'Sat 7, checked in, some symptoms, 8 episodes' }).waitFor();
	await tap(page, 'See the pattern');
	await page.getByRole('heading', { name: LATE_SENTENCE }).waitFor();
	await tap(page, 'Try two weeks without');
	await sees(page, 'Two weeks without late evenings, from tomorrow');
	await tap(page, 'See how it is going');
	await tap(page, 'Stop this break');
	await sees(page, 'Would a break help?');
	await tap(page, 'Undo');
	await sees(page, 'See how it is going');
});

test('an amount and a cycle link open their pictures, and two weeks without end in a before-and-since', async () => {
	const days = daysOfChance(150, (alcohol, wasDayBefore, day) => ({
		alcohol: alcohol && day < 149,
		flashes: day < 50 ? 0 : (alcohol ? 7 : 3) + (day % 3),
		period: day % 29 >= 10 && day % 29 < 14,
		...rating('brain-fog', Number(day % 29 >= 6 && day % 29 < 10)),
	}));
	const { checkIns, episodes } = diaryWithFlashes([...days, ...times(14, null)]);
	const { page, her } = await app.openDiary({ checkIns, episodes }, { time: '2026-10-27T20:00:00Z' });
	await givePlus(her);
	await page.goto('/patterns');
	await tap(page, '90 days', 'tab');
	await sees(page, 'About 8 hot flashes on days with alcohol, and 4 on other days');
	await inspect(page, 'patterns-amount');
	await tap(page, /Brain fog came in the five days before 5 of your 5 periods/);
	await sees(page, 'Your cycles, lined up');
	await inspect(page, 'pattern-cycle');
	await tap(page, 'Close');

	await tap(page, 'Today', 'tab');
	await tap(page, /^A steady pattern in your last 90 days About 8 hot flashes/);
	await sees(page, 'Would a break help?');
	await inspect(page, 'pattern-amount');
	await tap(page, 'Try two weeks without');
	await tap(page, 'See how it is going');
	await sees(page, 'You went without alcohol on 1 of 1 recorded day.');
	await inspect(page, 'trial-running');

	const later = daysEnding([...times(13, {}), null]);
	await her.upload({ checkIns: later, episodes: hotFlashesOn(later, 1) });
	await page.clock.setSystemTime(new Date(MORNING.time));
	await page.goto('/');
	await tap(page, 'Your two weeks without alcohol See what changed');
	await sees(page, 'You logged about 5 hot flashes a day before, and about 2 during the break.');
	await inspect(page, 'trial-result');
	await tap(page, 'Done');
	await isGone(page, 'Your two weeks without alcohol');
});

test('a back-filled severe week makes a few taps a day easier, with a sentence for what got harder too', async () => {
	const since = times(28, { ...rating('hot-flashes', 2), flashes: 3, mood: 2 });
	const { checkIns, episodes } = diaryWithFlashes([...times(7, rating('hot-flashes', 3)), ...since]);
	const yoga = { id: 'yoga', name: 'Yoga', startDate: checkIns[7].date, updatedAt: checkIns[7].updatedAt };
	const { page } = await app.openDiary({ checkIns, episodes, treatments: [yoga] }, MORNING);
	await page.goto('/more/treatments');
	await sees(page, 'Some things got easier, and some harder');
	await sees(page, 'You rated hot flashes severe on all 7 days before, and none of 28 since.');
	await sees(page, 'Your mood was low on none of 7 days before, and all 28 since.');
});

test('the summary and the heads-up follow a check-in', async () => {
	const checkIns = daysEnding([
		...[4, 2, 2, 4, 2, 2].map((sleepQuality) => ({ sleepQuality, lateEvening: true })),
		null,
	]);
	const { page } = await app.openDiary({ checkIns }, MORNING);
	await sees(page, 'Yesterday began with a rough night.');
	await sees(page, 'After a late evening yesterday');
	await sees(page, EMPTY_LINE);
	await tap(page, 'Check in');
	for (let step = 0; step < 2; step++) {
		await tap(page, 'Good', 'radio');
		await tap(page, 'Next');
	}
	await tap(page, 'Save');
	await sees(
		page,
		'Today looks like a good day, with sound sleep and a bright mood. That is easier than yesterday.',
	);
	await isGone(page, 'A gentle heads-up');
	await isGone(page, EMPTY_LINE);
});

test('after a long break, Today does not treat her diary as new', async () => {
	const { page } = await app.openDiary({ checkIns: daysEnding(times(7, {}), '2025-03-01') }, MORNING);
	await sees(page, 'Welcome back.');
	await sees(page, 'A few check-ins this week will bring your patterns back.');
	await isGone(page, EMPTY_LINE);
});

test('a new phone says that her diary is on its way, and never that it is empty', async () => {
	const her = await app.backend.signIn();
	await her.upload(sampleDiary(TODAY));
	const page = await app.openPhone(MORNING);
	const firstPull = new Promise((resolve) => page.route('**/sync*', resolve));
	await app.signInOn(page, her.email);
	await sees(page, 'Your diary is on its way');
	await inspect(page, 'today-new-phone');
	for (const tab of ['Calendar', 'Patterns']) {
		await tap(page, tab, 'tab');
		await page.getByRole('heading', { name: tab }).waitFor();
		await inspect(page, `${tab.toLowerCase()}-new-phone`);
	}
	assert.equal(await page.getByText('Your diary is on its way').count(), 3);
	assert.equal(await page.getByText(/Log a few days|No check-ins|none so far/).count(), 0);

	await page.route('**/sync*', (route) => route.abort());
	await (await firstPull).abort();
	await sees(page, 'It is safe in your account');
	await inspect(page, 'patterns-new-phone-waiting');
	await page.unrouteAll();
	await returnToApp(page);
	await page.getByRole('heading', { name: 'Your last 7 days' }).waitFor();
});
