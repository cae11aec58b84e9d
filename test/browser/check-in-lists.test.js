import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SYMPTOMS } from '@evenkeel/core/diary/symptoms';
import { LIMITS } from '@evenkeel/core/limits';
import { clockFrom, isChosen, returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';
import { aCheckIn, anEpisode, aSymptom, aTrigger } from '../support/records.js';
import { rated, serverHoldsDay } from '../support/serverDay.js';
import { TODAY } from '../support/syncSteps.js';

const EVENING = { time: `${TODAY}T19:00:00Z` };
const app = await startApp({ now: clockFrom(EVENING.time) });

const HER_OWN = [
	'Tinnitus',
	'Dry eyes',
	'Restless legs',
	'Nausea',
	'Cramps',
	'Back pain',
	'Chills',
	'Acne',
	'Migraine',
];
const STRESS = aTrigger('Stress');

test('with 25 symptoms, a trigger and a trial, a full day takes 8 taps, and logged hot flashes come first', async () => {
	const symptomDefs = [...DEFAULT_SYMPTOMS.map(({ name }) => name), ...HER_OWN].map((name) => aSymptom(name));
	const migraine = symptomDefs.at(-1).id;
	const { page, her } = await app.openDiary(
		{
			symptomDefs,
			triggerDefs: [STRESS],
			trials: [{ id: 'trial', flagId: 'alcohol', startDate: '2026-11-08', updatedAt: STRESS.updatedAt }],
			checkIns: [aCheckIn('2026-11-08', { symptoms: [rated(migraine, 2), rated('dizziness', 1)] })],
			episodes: Array.from({ length: 8 }, (_, index) => anEpisode(`${TODAY}T1${index}:00:00Z`)),
		},
		EVENING,
	);
	await sees(page, 'Your week');
	await tap(page, 'Check in');
	await tap(page, 'Poor', 'radio');
	await tap(page, 'Next');
	await tap(page, 'Good', 'radio');
	await tap(page, 'Next');
	await sees(page, 'You logged 8. That counts as severe');
	const order = await page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
	assert.deepEqual(order.slice(0, 3), ['Hot flashes', 'Dizziness', 'Migraine']);
	await tap(page, 'Migraine: Severe', 'radio');
	await tap(page, 'Tiredness: Mild', 'radio');
	await inspect(page, 'check-in-long-list');
	await tap(page, 'Save');
	const symptoms = [rated(migraine, 3), rated('tiredness', 1)];
	await serverHoldsDay(her, TODAY, { sleepQuality: 2, mood: 4, symptoms, triggers: { [STRESS.id]: false } });

	await tap(page, "Edit today's check-in");
	await tap(page, 'Poor', 'radio');
	await tap(page, 'More times woken');
	await tap(page, 'Symptoms', 'tab');
	for (const name of ['Migraine: Severe', 'Tiredness: Mild']) await tap(page, name, 'radio');
	await sees(page, 'Day 3 of 14 without alcohol');
	await tap(page, 'Not this time', 'radio');
	await tap(page, 'Stress', 'checkbox');
	await inspect(page, 'check-in-triggers');
	await tap(page, /^Anything else/);
	await tap(page, 'Acne: Mild', 'radio');
	await tap(page, 'Save');
	await serverHoldsDay(her, TODAY, {
		sleepQuality: null,
		timesWoken: 1,
		symptoms: [rated(aSymptom('Acne').id, 1)],
		alcohol: true,
		triggers: { [STRESS.id]: true },
	});
});

test('her lists change in the middle of a check-in, which saves only what it shows', async () => {
	const { page, her } = await app.openDiary({}, EVENING);
	for (const name of ['Check in', 'Next', 'Next']) await tap(page, name);
	for (const name of ['Brain fog', 'Caffeine']) await tap(page, name, 'checkbox');
	const inList = (list, name) =>
		page.getByRole('group', { name: list }).getByRole('checkbox', { name }).click();
	await tap(page, 'Edit list');
	await inList('Symptoms to track', 'Brain fog');
	await tap(page, 'Done');
	await tap(page, 'Add a trigger');
	for (const name of ['Caffeine', 'Stress']) await inList('Triggers to track', name);
	await page.getByLabel('Something else').fill('Long drive');
	await inspect(page, 'triggers');
	await tap(page, 'Done');
	await page.getByLabel('Something else').waitFor({ state: 'detached' });
	await tap(page, 'Long drive', 'checkbox');
	await tap(page, 'Save');
	await page.waitForURL('/');
	const triggers = { [STRESS.id]: false, [aTrigger('Long drive').id]: true };
	await serverHoldsDay(her, TODAY, { symptoms: [], caffeine: null, alcohol: false, triggers });

	await her.upload({
		triggerDefs: Array.from({ length: LIMITS.triggers - 2 }, (_, index) => aTrigger(`Food ${index}`)),
	});
	await page.goto('/triggers');
	await returnToApp(page);
	await sees(page, 'Food 0');
	await page.getByLabel('Something else').fill('One more');
	await tap(page, 'Add trigger');
	await sees(page, `You can have up to ${LIMITS.triggers} triggers of your own.`);
});

test('a symptom is renamed, made a trigger and removed, with its history and with Undo', async () => {
	const typo = aSymptom('Stres');
	const checkIns = [
		aCheckIn('2025-03-01', { symptoms: [rated(typo.id, 1)], tracked: [typo.id] }),
		aCheckIn('2026-11-08', { tracked: [typo.id] }),
		aCheckIn('2026-11-09', { tracked: [] }),
	];
	const { page, her } = await app.openDiary({ symptomDefs: [typo], checkIns }, EVENING);
	const historyIs = (expected) =>
		eventually(async () => {
			const days = (await her.download()).checkIns.sort((a, b) => a.date.localeCompare(b.date));
			assert.deepEqual(
				days.map(({ symptoms, triggers }) => symptoms[0]?.symptomId ?? triggers?.[STRESS.id] ?? null),
				expected,
			);
		});

	await page.goto('/more/symptoms');
	for (const name of [/^Rename or remove/, /^Stres/]) await tap(page, name);
	await page.getByLabel('Name', { exact: true }).fill('brain FOG');
	await tap(page, 'Save');
	await sees(page, 'That name is already on your list.');
	await page.getByLabel('Name', { exact: true }).fill('Stress');
	await inspect(page, 'symptom-entry');
	await tap(page, 'Save');
	await isChosen(page, 'Stress', 'checkbox');

	for (const name of [/^Stress/, 'Make it a trigger']) await tap(page, name);
	await historyIs([true, false, null]);
	await tap(page, 'Undo');
	await historyIs([typo.id, null, null]);

	for (const name of [/^Stress/, 'Remove this symptom', 'Remove it']) await tap(page, name);
	await eventually(async () =>
		assert.equal((await her.download()).symptomDefs.find(({ id }) => id === typo.id).deleted, true),
	);
});
