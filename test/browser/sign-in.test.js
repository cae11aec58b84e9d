import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail } from '../support/backend.js';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';

const app = await startApp();

test('a bad address, an unreachable server and a wrong code each get a message, and a restart keeps her place', async () => {
	const page = await app.openPhone();
	const email = newEmail();
	await sees(page, 'A steadier way');
	await inspect(page, 'welcome');

	await page.getByLabel('Email').fill('not an address');
	await tap(page, 'Email me a code');
	await sees(page, 'Enter an email address');

	await page.getByLabel('Email').fill(email);
	await page.context().setOffline(true);
	await tap(page, 'Email me a code');
	await sees(page, 'could not reach its server');
	assert.equal(await page.getByLabel('Email').inputValue(), email);
	await inspect(page, 'welcome-offline');

	await page.context().setOffline(false);
	await tap(page, 'Try again');
	await page.getByLabel('Code').waitFor();
	const code = app.backend.codeFor(email);
	await page.getByLabel('Code').fill(code === '000000' ? '111111' : '000000');
	await tap(page, 'Sign in');
	await sees(page, 'wrong or has expired');
	await inspect(page, 'wrong-code');

	await page.reload();
	await sees(page, email);
	await page
		.getByLabel('Code')
		.fill(`${code.slice(0, 3)} ${code.slice(3)}`.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
	await tap(page, 'Sign in');
	await sees(page, 'Where are you now?');
});

test('a stranger who uses up her network’s emails and guesses does not keep her out', async (context) => {
	const { db } = app.backend.services;
	const { email } = await app.backend.signIn();
	const sent = context.mock.method(app.backend.services.mailer, 'send').mock;
	await db.updateTable('rate_limits').set({ count: 1000 }).execute();
	context.after(() => db.deleteFrom('rate_limits').execute());

	const page = await app.openPhone();
	await page.getByLabel('Email').fill(email);
	await tap(page, 'Email me a code');
	await sees(page, 'If you have an account');
	const { text } = await eventually(() => sent.calls[0].arguments[0]);
	await page.getByLabel('Code').fill(/\d{6}/.exec(text)[0]);
	await tap(page, 'Sign in');
	await sees(page, 'Enter the long code');
	await inspect(page, 'crowded-network');
	await page.getByLabel('Code').fill(text.split('\n').at(-1));
	await tap(page, 'Sign in');
	await sees(page, 'Where are you now?');
});

test('someone new on a crowded network is still told what to do after a restart', async (context) => {
	const { db } = app.backend.services;
	const clearCounts = () => db.deleteFrom('rate_limits').execute();
	await app.backend.signIn();
	await db.updateTable('rate_limits').set({ count: 1000 }).execute();
	context.after(clearCounts);

	const page = await app.openPhone();
	await page.getByLabel('Email').fill(newEmail());
	await tap(page, 'Email me a code');
	await sees(page, 'New to Evenkeel?');
	await page.reload();
	await sees(page, 'New to Evenkeel?');

	await clearCounts();
	await tap(page, 'Send a new code');
	await sees(page, 'We sent a 6-digit code');
	assert.equal(await page.getByText('New to Evenkeel?').count(), 0);
});

test('onboarding saves her stage and symptoms, and she stays signed in after a reload', async () => {
	const page = await app.openPhone();
	const her = await app.backend.signIn();
	await app.signInOn(page, her.email);

	await tap(page, /^Not sure/, 'radio');
	await tap(page, 'No', 'radio');
	await inspect(page, 'onboarding-stage');
	await tap(page, 'Next');
	await tap(page, 'Brain fog', 'checkbox');
	await page.getByLabel('Something else').fill('  Restless legs ');
	await tap(page, 'Add symptom');
	await inspect(page, 'onboarding-symptoms');
	await tap(page, 'Next');
	await sees(page, 'does not diagnose');
	await inspect(page, 'onboarding-routine');
	await tap(page, 'Start my diary');
	await sees(page, 'How are you today?');

	await page.reload();
	await sees(page, 'How are you today?');
	await eventually(async () => {
		const { user, symptomDefs } = await her.download();
		assert.deepEqual([user.stage, user.hasPeriods], ['not_sure', false]);
		const tracked = symptomDefs.filter(({ active }) => active).map(({ name }) => name);
		assert.deepEqual(tracked.sort(), [
			'Anxiety',
			'Hot flashes',
			'Joint aches',
			'Night sweats',
			'Restless legs',
			'Tiredness',
		]);
	});
});

test('settings change her symptoms and stage, and signing out leads to Welcome', async () => {
	const { page, her } = await app.openDiary();
	await tap(page, 'More', 'tab');
	await inspect(page, 'more');
	await tap(page, /^Settings/);
	await sees(page, /Evenkeel \d+\.\d+/);
	await inspect(page, 'settings');

	await tap(page, /^Symptoms/);
	await tap(page, 'Headaches', 'checkbox');
	await inspect(page, 'settings-symptoms');
	await page.goBack();
	await tap(page, /^About you/);
	await tap(page, /^Post-menopause/, 'radio');
	await inspect(page, 'settings-about-you');
	await page.goBack();
	await tap(page, 'Sign out');
	await sees(page, 'A steadier way');

	const { user, symptomDefs } = await her.download();
	assert.equal(user.stage, 'post_menopause');
	assert.equal(symptomDefs.find(({ id }) => id === 'headaches').active, true);
	await app.signInOn(page, her.email);
	await sees(page, 'How are you today?');
});
