import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail } from '../support/backend.js';
import { isChosen, returnToApp, sees, startApp, tap } from '../support/browser.js';
import { onStorage } from '../support/browserStorage.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { movableClock } from '../support/paying.js';

const clock = movableClock();
const app = await startApp({ now: clock.now });

test('onboarding says what Next is waiting for, and keeps a symptom that she only typed', async () => {
	const page = await app.openPhone();
	await app.signInOn(page, newEmail());
	await tap(page, /^Menopause/, 'radio');
	await tap(page, 'Next');
	await sees(page, 'One more, under the list');
	await inspect(page, 'onboarding-missing');
	await tap(page, /^Post-menopause/, 'radio');
	await tap(page, 'Next');
	await page.getByLabel('Something else').fill('x'.repeat(41));
	await tap(page, 'Next');
	await sees(page, 'up to 40 characters');
	await page.getByLabel('Something else').fill('Restless legs');
	for (const name of ['Next', 'Start my diary', 'Check in', 'Next', 'Next']) await tap(page, name);
	await page.getByRole('checkbox', { name: 'Restless legs' }).waitFor();
});

for (const canSync of [true, false]) {
	test(`signed in with the wrong address, she can go back, ${canSync ? 'with' : 'without'} sync`, async () => {
		const page = await app.openPhone();
		const email = newEmail();
		if (!canSync) await page.route('**/sync*', (route) => route.abort());
		await app.signInOn(page, email);
		await tap(page, /^Post-menopause/, 'radio');
		for (const name of ['Next', 'Next']) await tap(page, name);
		await tap(page, 'Daily reminder', 'switch');
		for (const name of ['Back', 'Back']) await tap(page, name);
		await sees(page, `This starts a new diary for ${email}`);
		await tap(page, 'Use another email');
		await sees(page, 'Email me a code');
	});
}

test('onboarding carries on after a restart, and each optional answer afterwards changes what she sees', async () => {
	const page = await app.openPhone();
	await app.signInOn(page, newEmail());
	await tap(page, /^Perimenopause/, 'radio');
	await tap(page, 'Yes, or sometimes', 'radio');
	await tap(page, 'Next');
	await tap(page, 'Headaches', 'checkbox');
	await inspect(page, 'onboarding-list');
	await tap(page, 'Next');
	await inspect(page, 'onboarding-last-step');
	await page.reload();
	await sees(page, 'Make it easy');
	await tap(page, 'Back');
	await isChosen(page, 'Headaches', 'checkbox');
	for (const name of ['Next', 'Start my diary', 'Answer a few questions']) await tap(page, name);

	await tap(page, 'Sleeping better', 'radio');
	await inspect(page, 'onboarding-questions');
	await page.getByLabel('Year you were born').fill('1950');
	await tap(page, 'Blood clots', 'checkbox');
	for (const question of ['How can I sleep better?', 'keep my bones strong', 'risk of blood clots'])
		await sees(page, question);
	await tap(page, /^Add a treatment/);
	await page.getByLabel('Name', { exact: true }).fill('Tamoxifen');
	await tap(page, 'Save');
	await sees(page, 'Choose when you started');
	await tap(page, 'Started on: Choose a date');
	await tap(page, 'Previous month');
	await tap(page, / 1$/, 'radio');
	await tap(page, 'Save');
	await sees(page, 'Treatment saved');
	await tap(page, /^Bring your history/);
	await sees(page, 'Choose a file');
	await tap(page, 'Today', 'tab');
	for (const name of ['Answer a few questions', 'Done', 'See your trend']) await tap(page, name);
	await page.getByRole('button', { name: 'Showing Sleep' }).waitFor();
	await sees(page, 'Not recorded in this time');
	await inspect(page, 'trends-empty');
	await page.getByText('Make Evenkeel yours').waitFor({ state: 'detached' });
});

test('a woman who wants only the check-in is soon left alone', async () => {
	const page = await app.openPhone({ time: clock.now() });
	await app.signInOn(page, newEmail());
	await tap(page, /^Post-menopause/, 'radio');
	for (const name of ['Next', 'Next', 'Start my diary']) await tap(page, name);
	await sees(page, 'Make Evenkeel yours');
	// The card's week must have begun before the clock moves.
	await eventually(async () =>
		assert.match(String(await onStorage(page, 'getAllKeys')), /firstShown:questions/),
	);

	async function checkInAfter(days) {
		clock.passDays(days);
		await page.clock.setSystemTime(clock.now());
		await returnToApp(page);
		await tap(page, 'Check in');
		await tap(page, 'Good', 'radio');
		for (const name of ['Next', 'Next', 'Save']) await tap(page, name);
		await sees(page, 'Check-in done');
	}
	await checkInAfter(32);
	await tap(page, 'Put away the check-up');
	await checkInAfter(32);
	assert.equal(await page.getByText(/Make Evenkeel yours|check-up|Show \d more/).count(), 0);
});
