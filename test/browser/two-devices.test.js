import { test } from 'node:test';
import { clockFrom, returnToApp, sees, startApp, tap } from '../support/browser.js';
import { aCheckIn } from '../support/records.js';
import { rated, serverHoldsDay } from '../support/serverDay.js';
import { MORNING, TODAY } from '../support/syncSteps.js';

const app = await startApp({ now: clockFrom(MORNING.time) });
const EDIT = "Edit today's check-in";
const HEAVY = { period: true, flow: 'heavy' };

/** Two phones on one account, each showing `text` on Today. The second is then taken offline. */
async function twoPhones(diary, text) {
	const { page: a, her } = await app.openDiary(diary, MORNING);
	const b = await app.openPhone(MORNING);
	await app.signInOn(b, her.email);
	for (const words of [text, 'Your week']) await sees(b, words);
	await b.context().setOffline(true);
	return { a, b, her };
}

async function editSymptoms(page) {
	await tap(page, EDIT);
	await tap(page, 'Symptoms', 'tab');
}

async function save(page) {
	await tap(page, 'Save and close');
	await page.getByRole('button', { name: EDIT }).waitFor();
}

async function tickHeavyBleeding(page) {
	await tap(page, /bleeding/i, 'checkbox');
	await tap(page, 'Heavy', 'radio');
}

async function reconnect(page) {
	await page.context().setOffline(false);
	await returnToApp(page);
}

test('a heavy bleed on one phone and alcohol on another, offline, both stay, with the card', async () => {
	const imported = aCheckIn(TODAY, { period: null, alcohol: null, caffeine: null, tracked: [] });
	const user = { stage: 'post_menopause', hasPeriods: false };
	const { a, b, her } = await twoPhones({ user, checkIns: [imported] }, 'Check-in done');
	await editSymptoms(a);
	await tickHeavyBleeding(a);
	await save(a);
	await serverHoldsDay(her, TODAY, HEAVY);

	await editSymptoms(b);
	for (const name of [/bleeding/i, 'Alcohol', /bleeding/i]) await tap(b, name, 'checkbox');
	await save(b);
	await reconnect(b);
	await serverHoldsDay(her, TODAY, { ...HEAVY, alcohol: true, caffeine: null, tracked: [] });
	await sees(b, /see a doctor/i);
});

test('answers that she gave beat a later phone’s defaults, and an open form keeps what is saved elsewhere', async () => {
	const { a, b, her } = await twoPhones({ checkIns: [aCheckIn('2026-11-09')] }, 'Same as yesterday');
	for (const name of ['Check in', 'Next', 'Next']) await tap(a, name);
	await tap(a, 'Brain fog: Severe', 'radio');
	await tickHeavyBleeding(a);
	await save(a);
	for (const name of ['Check in', 'Next']) await tap(b, name);
	await tap(b, 'Low', 'radio');
	await tap(b, 'Next');
	await save(b);
	await serverHoldsDay(her, TODAY, HEAVY);
	await reconnect(b);
	await serverHoldsDay(her, TODAY, { ...HEAVY, mood: 2, symptoms: [rated('brain-fog', 3)] });
	await sees(b, /brain fog/);

	const secondTab = await a.context().newPage();
	await secondTab.goto('/');
	for (const [other, rating, severity, sleep, sleepQuality] of [
		[b, 'Mild', 1, 'Poor', 2],
		[secondTab, 'Moderate', 2, 'Good', 4],
	]) {
		const theirs = { symptoms: [rated('brain-fog', severity)], note: `${rating} by noon` };
		await tap(a, EDIT);
		await sees(a, 'How did you sleep?');
		await editSymptoms(other);
		await tap(other, `Brain fog: ${rating}`, 'radio');
		await other.getByLabel('Note').fill(theirs.note);
		await save(other);
		await serverHoldsDay(her, TODAY, theirs);
		await Promise.all([a.waitForResponse(/\/sync\?.*since/), returnToApp(a)]);
		await tap(a, sleep, 'radio');
		await save(a);
		await serverHoldsDay(her, TODAY, { ...theirs, sleepQuality });
	}
});
