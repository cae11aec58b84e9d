import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';
import { inspect, SCREENS, showOn } from '../support/inspect.js';
import { layoutFaults } from '../support/layoutFaults.js';

const app = await startApp();
const LARGE_TEXT = SCREENS['large-text'];
const KEYBOARD_HEIGHT = 260;

test('the layout check names what is cut off or sticks out, and passes what scrolls down', async () => {
	const page = await app.browser.newPage();
	await page.setContent(`
		<div style="width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Shortened</div>
		<div style="width: 40px; overflow: auto"><div role="button" style="width: 90px">Wide</div></div>
		<div style="width: 40px; height: 20px; overflow: hidden">Two lines</div>
		<div style="width: 90px; height: 20px; overflow: auto">These lines scroll into view</div>`);
	assert.deepEqual(
		new Set(await page.evaluate(layoutFaults)),
		new Set(['Sticks out sideways: Wide', 'Sticks out sideways: Shortened', 'Cut off: Two lines']),
	);
});

async function assertInView(page, control) {
	const { y, height } = await control.boundingBox();
	assert.ok(y >= 0 && y + height <= page.viewportSize().height, `${control} is out of view`);
}

test('at 320 wide and 200% text, the check-in and the cooldown clip nothing, with the keyboard open too', async () => {
	const { page } = await app.openDiary({}, { time: '2026-11-11T14:00:00Z' });
	const button = (name) => page.getByRole('button', { name, exact: true });
	async function inspectThenTap(screen, name) {
		await assertInView(page, button(name));
		await inspect(page, `large-${screen}`);
		await tap(page, name);
	}

	await showOn(page, LARGE_TEXT);
	await inspect(page, 'large-today');
	await tap(page, 'Check in');
	await tap(page, 'Very poor', 'radio');
	await tap(page, 'More hours');
	await inspectThenTap('sleep', 'Next');
	await tap(page, 'Low', 'radio');
	await inspectThenTap('mood', 'Next');
	for (const chip of ['Night sweats', 'Period or bleeding']) await tap(page, chip, 'checkbox');

	// A browser has no keyboard to open, so the page shrinks as it would above one.
	await showOn(page, { ...LARGE_TEXT, height: LARGE_TEXT.height - KEYBOARD_HEIGHT });
	const note = page.getByLabel('Note');
	await note.click();
	await note.fill('Awake at three');
	for (const control of [note, button('Back')]) await assertInView(page, control);
	await inspectThenTap('note', 'Save');
	await sees(page, 'Check-in done');

	await showOn(page, LARGE_TEXT);
	await tap(page, 'Start cooldown');
	await inspectThenTap('intro', 'Log a hot flash and start');
	await inspectThenTap('breathing', 'Pause');
	await tap(page, 'Resume');
	await page.clock.fastForward(60_000);
	await inspectThenTap('cooling', 'Next');
	await inspectThenTap('rating', 'No better');
	await inspectThenTap('done', 'Done');
	await sees(page, '1 logged today');
});
