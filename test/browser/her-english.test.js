import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, aSymptom } from '../support/records.js';

const NOW = '2026-11-10T12:00:00Z';
const app = await startApp({ now: clockFrom(NOW) });

const NOTE = 'My doctor says estrogen would stop the hot flashes';
const HER_SYMPTOM = aSymptom('Cold flashes');

/** Everything that is shown or spoken, but for her own words and the titles of sources. */
async function assertAllInHerEnglish(page) {
	const spoken = await page.locator('body').ariaSnapshot();
	assert.doesNotMatch(
		spoken.replaceAll(NOTE, '').replace(/cold flashes/gi, ''),
		/\b(flash|estrogen|doctor)/i,
	);
}

test('in Britain it is hot flushes, oestrogen and GP, and her own words stay hers', async () => {
	const symptoms = ['hot-flashes', HER_SYMPTOM.id].map((symptomId) => ({ symptomId, severity: 2 }));
	const { page } = await app.openDiary(
		{
			user: { medicalContext: ['breastCancer'] },
			symptomDefs: [HER_SYMPTOM],
			checkIns: [aCheckIn('2026-11-09', { symptoms, note: NOTE })],
		},
		{ locale: 'en-GB', time: NOW },
	);
	await tap(page, /^Log hot flush/);
	await sees(page, /Hot flush logged/);
	await assertAllInHerEnglish(page);

	await tap(page, /^Mon 9,/);
	for (const words of [NOTE, /Cold flashes/, /Hot flushes/]) await sees(page, words);
	await assertAllInHerEnglish(page);
	await tap(page, 'Close');

	await tap(page, /More/, 'tab');
	await tap(page, /^Library/);
	await sees(page, 'Hot flushes and night sweats');
	await inspect(page, 'library-in-britain');
	const search = page.getByLabel('Search the library');
	await search.fill('oestrogen gel');
	await tap(page, 'How is oestrogen gel used?');
	for (const words of [/Oestrogel and Estrogel come in a pump/, 'When to see a GP']) await sees(page, words);
	await assertAllInHerEnglish(page);
	await tap(page, 'Close');

	await search.fill('night sweats');
	await tap(page, 'What helps with night sweats?');
	await sees(page, /non-hormone medicines.* help hot flushes/);
	await inspect(page, 'answer-after-breast-cancer');
	await tap(page, 'Close');

	await search.fill('prolapse');
	await tap(page, 'What is a prolapse?');
	await sees(page, /a support pessary/);
	await inspect(page, 'answer-with-what-helps');
});
