// Takes the README's picture from a sample diary: node dev/screenshots.js
import { startBackend } from '../test/support/backend.js';
import { clockFrom, PHONE, sees, signIn, tap } from '../test/support/browser.js';
import { launchChromium } from '../test/support/chromium.js';
import { verify } from '../test/support/paying.js';
import { inProject } from './paths.js';
import { buildWebIfStale, WEB_ROOT } from './web-build.js';
import { onAPatch } from './women/patch.js';

// A Thursday, when her patch is due.
const TODAY = '2026-12-03';
const MORNING = `${TODAY}T08:10:00Z`;
const NIGHT = `${TODAY}T23:40:00Z`;
const COLUMNS = 5;
const GAP = 20;

await buildWebIfStale();
let serverClock = clockFrom(MORNING);
const [backend, browser] = await Promise.all([
	startBackend({ webRoot: WEB_ROOT, now: () => serverClock() }),
	launchChromium(),
]);
const her = await backend.signIn();
const diary = onAPatch(TODAY);
await her.upload({ ...diary, user: { ...diary.user, nightScreen: true } });
await verify(her, await backend.storeToken('plus_month'), 'plus_month');

const page = await browser.newPage({ ...PHONE, baseURL: backend.url });
const pictures = [];

async function capture(text, colorScheme = 'light') {
	await page.emulateMedia({ colorScheme });
	await sees(page, text);
	await page.waitForTimeout(2000);
	pictures.push(await page.screenshot());
}

await page.clock.install({ time: new Date(MORNING) });
await page.goto('/');
await signIn(backend, page, her.email);
await capture('Due today');
await tap(page, 'Check in');
await capture('How did you sleep?', 'dark');
await tap(page, 'Close');
await tap(page, 'Patterns', 'tab');
await tap(page, /^90 days/, 'tab');
await capture(/^Seen /);
await tap(page, 'Ask', 'tab');
await page.getByLabel('Your question').fill('What helps with night sweats?');
await tap(page, 'Send');
await capture('29 of 30', 'dark');
await tap(page, 'More', 'tab');
await capture('Your course');
await page.goto('/more/treatments');
await capture('Utrogestan', 'dark');
await page.goto('/trends');
await capture(/^You logged/);
await page.goto('/more/course');
await capture('What a hot flash is', 'dark');
await page.goto('/more/appointments');
await capture('Get ready');
serverClock = clockFrom(NIGHT);
await page.clock.setSystemTime(new Date(NIGHT));
await page.goto('/');
await capture("Can't sleep");

const frame = 'border-radius: 28px; outline: 1px solid #8886; outline-offset: -1px';
const images = pictures.map(
	(picture) => `<img style="${frame}" src="data:image/png;base64,${picture.toString('base64')}">`,
);
const sheet = await browser.newPage({
	viewport: { ...PHONE.viewport, width: COLUMNS * (PHONE.viewport.width + GAP) - GAP },
});
await sheet.setContent(
	`<body style="margin: 0; display: flex; flex-wrap: wrap; gap: ${GAP}px">${images.join('')}`,
);
await sheet.screenshot({ path: inProject('docs/images/screens.png'), omitBackground: true, fullPage: true });
await Promise.all([browser.close(), backend.close()]);
