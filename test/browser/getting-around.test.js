import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleDiary } from '../../dev/sample-diary.js';
import { clockFrom, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect } from '../support/inspect.js';

const MORNING = '2026-11-10T08:12:00Z';
const app = await startApp({ now: clockFrom(MORNING) });

const isOn = (page, name) => page.getByRole('tab', { name, exact: true, selected: true }).waitFor();

test('Today, More and its pages hold a full diary, and the More tab keeps her place', async () => {
	const { page } = await app.openDiary(sampleDiary('2026-11-10'), { time: MORNING });
	await sees(page, 'Your week');
	await inspect(page, 'today-full');
	await tap(page, 'More', 'tab');
	await sees(page, /\d+ short answers/);
	await inspect(page, 'more');
	await tap(page, /^Settings/);
	await tap(page, 'Today', 'tab');
	await tap(page, 'More', 'tab');
	await sees(page, 'First day of the week');
	await tap(page, 'Back');
	await sees(page, 'One page for your doctor');
});

test('Back from a More page returns to the tab that opened it, whatever More held before', async () => {
	const { page } = await app.openDiary({}, { time: MORNING });
	async function visitPlan(leave) {
		await tap(page, 'Patterns', 'tab');
		await tap(page, /^30 days/, 'tab');
		await tap(page, 'See Plus');
		await sees(page, 'Free for good');
		await leave();
		await isOn(page, 'Patterns');
	}

	await visitPlan(() => tap(page, 'Back'));
	await tap(page, 'More', 'tab');
	await tap(page, /^Settings/);
	await visitPlan(() => page.goBack());
	await visitPlan(() => tap(page, 'Back'));

	await tap(page, 'Ask', 'tab');
	await page.context().setOffline(true);
	await tap(page, /^Search the library/);
	await inspect(page, 'library-topics');
	await tap(page, /^Stages and tests/);
	await tap(page, 'Back');
	await sees(page, 'Topics');
	await tap(page, 'Back');
	await isOn(page, 'Ask');
	await tap(page, 'More', 'tab');
	await sees(page, 'One page for your doctor');
	await page.waitForURL('/more');
});

test('a toast leaves the quick-log buttons clear, wherever they are on the screen', async () => {
	const { page } = await app.openDiary({}, { time: MORNING });
	const logButton = page.getByRole('button', { name: /^Log hot flash/ });
	for (const height of [844, 667, 568]) {
		await page.setViewportSize({ width: 375, height });
		await logButton.click();
		await page.getByRole('button', { name: 'Undo' }).click({ trial: true });
		await eventually(async () => {
			const [toast, tile] = await Promise.all([
				page.getByRole('status').boundingBox(),
				logButton.boundingBox(),
			]);
			assert.ok(toast.y >= tile.y + tile.height || toast.y + toast.height <= tile.y, `Covered at ${height}`);
		});
		await tap(page, 'Undo');
		await page.getByLabel('Log hot flash, 0 logged today').waitFor();
	}
});
