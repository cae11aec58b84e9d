import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import axe from 'axe-core';
import { eventually } from './eventually.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const REPAINT_MS = 200;

async function violationsOn(page) {
	await page.evaluate(axe.source);
	const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG_22_AA);
	return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Checks the screen against WCAG 2.2 AA in both themes, and saves its pictures if SCREENSHOTS names a folder. */
export async function inspect(page, name) {
	for (const colorScheme of ['dark', 'light']) {
		await page.emulateMedia({ colorScheme });
		await setTimeout(REPAINT_MS);
		if (process.env.SCREENSHOTS)
			await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${colorScheme}.png`) });
		// A toast that is fading in or out has low contrast for a moment.
		await eventually(async () => assert.deepEqual(await violationsOn(page), []), 3);
	}
}
