// Takes the README's picture from the sample diary: node dev/screenshots.js
import { localDate } from '@evenkeel/core/dates';
import { startBackend } from '../test/support/backend.js';
import { sees, signIn, tap } from '../test/support/browser.js';
import { launchChromium } from '../test/support/chromium.js';
import { verify } from '../test/support/paying.js';
import { inProject } from './paths.js';
import { sampleDiary } from './sample-diary.js';
import { buildWebIfStale, WEB_ROOT } from './web-build.js';

const PHONE = { width: 390, height: 844 };
const GAP = 20;

await buildWebIfStale();
const [backend, browser] = await Promise.all([startBackend({ webRoot: WEB_ROOT }), launchChromium()]);
const her = await backend.signIn();
await her.upload(sampleDiary(localDate(Date.now(), 'UTC')));
await verify(her, backend.storeToken('plus_month'), 'plus_month');

const page = await browser.newPage({ viewport: PHONE, timezoneId: 'UTC' });
const pictures = [];

async function capture(text, colorScheme) {
	await page.emulateMedia({ colorScheme });
	await sees(page, text);
	await page.waitForTimeout(1500);
	pictures.push(await page.screenshot());
}

await page.goto(backend.url);
await signIn(backend, page, her.email);
await capture('Same as yesterday', 'light');
await tap(page, 'Same as yesterday');
await capture('Any symptoms?', 'dark');
await tap(page, 'Close');
await tap(page, 'Patterns', 'tab');
await tap(page, /^90 days/, 'tab');
await capture(/^Seen \d+ of/, 'light');
await page.goto(`${backend.url}/cooldown`);
await tap(page, /practise/i);
await capture('Breathe in', 'dark');
await page.goto(`${backend.url}/ask`);
await page.getByLabel('Your question').fill('What helps with night sweats?');
await tap(page, 'Send');
await capture('29 of 30', 'light');

const frame = 'border-radius: 28px; outline: 1px solid #8886; outline-offset: -1px';
const images = pictures.map(
	(picture) => `<img style="${frame}" src="data:image/png;base64,${picture.toString('base64')}">`,
);
const sheet = await browser.newPage({
	viewport: { ...PHONE, width: pictures.length * (PHONE.width + GAP) - GAP },
});
await sheet.setContent(`<body style="margin: 0; display: flex; gap: ${GAP}px">${images.join('')}`);
await sheet.screenshot({ path: inProject('docs/images/screens.png'), omitBackground: true });
await Promise.all([browser.close(), backend.close()]);
