import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApp } from '../support/browser.js';
import { layoutFaults } from '../support/layoutFaults.js';

const app = await startApp();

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
