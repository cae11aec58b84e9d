import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GUIDES } from '@evenkeel/core/guides/catalogue';
import { SCRIPTS } from '@evenkeel/core/guides/scripts';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode, aTreatment } from '../support/records.js';

const TIME = '2026-11-10T03:05:00Z';
const app = await startApp({ now: clockFrom(TIME) });

const isAbsent = async (page, text) => assert.equal(await page.getByText(text).count(), 0);

const setVisibility = (page, state) =>
	page.evaluate((value) => {
		Object.defineProperty(document, 'visibilityState', { value, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, state);

/** Runs in the page from its first frame, and notes each light colour that covers a good part of it. */
function watchForGlare() {
	window.glare = new Set();
	window.requestAnimationFrame(function look() {
		const root = document.getElementById('root');
		const layers = root ? document.elementsFromPoint(window.innerWidth / 2, window.innerHeight / 2) : [];
		const colors = layers.map((layer) => window.getComputedStyle(layer).backgroundColor);
		const [seen = root && 'rgb(255, 255, 255)'] = colors.filter((color) => color.startsWith('rgb('));
		if (seen?.match(/\d+/g).every((channel) => channel > 128)) window.glare.add(seen);
		window.requestAnimationFrame(look);
	});
}

/** Runs in the page. Chromium here has no voices of its own. */
function addVoice() {
	window.said = [];
	window.SpeechSynthesisUtterance = class {};
	window.speechSynthesis.getVoices = () => [
		{ voiceURI: 'Ada', name: 'Ada', lang: 'en-US', localService: true },
	];
	window.speechSynthesis.speak = ({ text }) => window.said.push(text);
}

test('she accepts the night screen, counts across midnight with no glare, and the morning knows of it', async () => {
	const episodes = ['09T15:00', '09T23:40', '10T01:30'].map((time) => anEpisode(`2026-11-${time}:00Z`));
	const { page, her } = await app.openDiary({ episodes }, { time: TIME });
	await page.getByText('Use the night screen').scrollIntoViewIfNeeded();
	await inspect(page, 'night-offer');
	await tap(page, 'Use the night screen');
	await sees(page, '2 tonight');

	await page.addInitScript(watchForGlare);
	await page.reload();
	await tap(page, /^Hot flash/);
	await tap(page, 'Start breathing');
	await tap(page, 'Exit cooldown');
	await sees(page, '3 tonight');
	await tap(page, /^Can't sleep/);
	await tap(page, /^Start/);
	await page.clock.fastForward(10_000);
	await inspect(page, 'night-guide');
	await setVisibility(page, 'hidden');
	await sees(page, 'Paused');
	await page.clock.fastForward('40:00');
	await setVisibility(page, 'visible');
	await sees(page, '3 tonight');
	await inspect(page, 'night-today');
	await tap(page, 'Get urgent help');
	await tap(page, 'Close');
	assert.deepEqual(await page.evaluate(() => [...window.glare]), []);

	await tap(page, 'Show the day screen');
	await eventually(async () => assert.ok(await page.evaluate(() => window.glare.size > 0)));
	await tap(page, 'Show the night screen');
	await page.clock.fastForward('04:00:00');
	await tap(page, 'Check in');
	await sees(page, 'Overnight you logged 3 hot flashes and trouble sleeping.');
	await tap(page, 'More times woken');
	await tap(page, 'Poor', 'radio');
	await tap(page, 'Next');
	await tap(page, 'Okay', 'radio');
	for (const name of ['Next', 'Save']) await tap(page, name);
	await eventually(async () => assert.equal((await her.download()).checkIns[0].timesWoken, 4));
});

test('a due dose and a see-a-doctor card show at night, in the hours that she sets', async () => {
	const daily = (name, time) =>
		aTreatment(name, { schedules: [{ from: '2026-11-01', rhythm: 'daily', times: [time] }] });
	const { page } = await app.openDiary(
		{
			user: { stage: 'post_menopause', hasPeriods: false, nightScreen: true },
			checkIns: [aCheckIn('2026-11-09', { period: true, flow: 'light' })],
			treatments: [daily('Magnesium', '22:00'), daily('Vitamin D', '08:00')],
		},
		{ time: TIME },
	);
	await sees(page, /see a doctor/i);
	await sees(page, /Magnesium/);
	await isAbsent(page, 'Vitamin D');
	await inspect(page, 'night-cards');

	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await page.getByLabel('Sleeping hours until').scrollIntoViewIfNeeded();
	await inspect(page, 'night-settings');
	await page.getByLabel('Sleeping hours until').fill('03:00');
	await tap(page, 'Today', 'tab');
	await sees(page, 'Happening now?');
});

test('an offer that she ignores is not made on the next night', async () => {
	const { page } = await app.openDiary({}, { time: TIME });
	await sees(page, 'Use the night screen');
	await page.clock.fastForward('24:00:00');
	await sees(page, /November 11/);
	await isAbsent(page, 'Use the night screen');
});

test('anxiety offers its guide, the voice waits to be asked, and every guide plays to its end', async () => {
	const guideRuns = ['07', '08'].map((day) => ({
		id: day,
		guideId: 'muscles',
		rating: 3,
		date: `2026-11-${day}`,
		at: `2026-11-${day}T21:00:00Z`,
		updatedAt: TIME,
	}));
	const { page } = await app.openDiary({ guideRuns }, { time: TIME });
	const said = () => page.evaluate(() => window.said);
	await page.addInitScript(addVoice);
	await page.reload();
	await tap(page, /^Log anxiety/);
	await tap(page, /^A wave of anxiety/);
	await tap(page, 'Read it aloud', 'checkbox');
	await inspect(page, 'guide-intro');
	await tap(page, /^Start,/);
	await eventually(async () => assert.deepEqual(await said(), [SCRIPTS.anxiety.steps[0].say]));
	await page.clock.fastForward('04:00');
	await tap(page, 'No better');
	await inspect(page, 'guide-no-better');
	await tap(page, /^Muscle relaxation/);
	await sees(page, /half your strength/);
	await tap(page, 'Exit guide');

	await tap(page, 'More', 'tab');
	await tap(page, /^Guides/);
	for (const { id, title, minutes } of GUIDES.filter((guide) => SCRIPTS[guide.id])) {
		await tap(page, new RegExp(`^${title} \\d`));
		await tap(page, /^Start,/);
		await sees(page, SCRIPTS[id].steps[0].say);
		await page.clock.fastForward((minutes + 1) * 60_000);
		for (const name of ['Much better', 'Done']) await tap(page, name);
	}
	await sees(page, 'You felt better 3 of 3 times');
	await inspect(page, 'guides');
	assert.equal((await said()).length, 1);
});
