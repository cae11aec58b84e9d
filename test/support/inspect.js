import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import axe from 'axe-core';
import { eventually } from './eventually.js';
import { layoutFaults } from './layoutFaults.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const REPAINT_MS = 200;

export const SCREENS = {
	narrow: { width: 320, height: 568 },
	'large-text': { width: 320, height: 568, fontSize: '200%' },
	tablet: { width: 820, height: 1180 },
	wide: { width: 1440, height: 900 },
};

/** Gives the page the size and the text size of one of `SCREENS`. */
export async function showOn(page, { width, height, fontSize = '' }) {
	await page.setViewportSize({ width, height });
	await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
}

async function violationsOn(page) {
	if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
	const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG_22_AA);
	return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function checkLayout(page, name) {
	await setTimeout(REPAINT_MS);
	if (process.env.SCREENSHOTS)
		await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
	await eventually(
		async () => assert.deepEqual({ [name]: await page.evaluate(layoutFaults) }, { [name]: [] }),
		3,
	);
}

async function checkOtherScreens(page, name, screenNames) {
	const fontSize = await page.evaluate(() => document.documentElement.style.fontSize);
	const own = { ...page.viewportSize(), fontSize };
	for (const screen of screenNames) {
		await showOn(page, SCREENS[screen] ?? assert.fail(`SCREENS takes ${Object.keys(SCREENS)}`));
		await checkLayout(page, `${name}-${screen}`);
	}
	await showOn(page, own);
}

/**
 * Checks the screen in both themes: against WCAG 2.2 AA, and for anything cut off or sticking out sideways.
 * SCREENS=large-text,tablet checks its layout on those screens too. SCREENSHOTS names a folder for its pictures.
 */
export async function inspect(page, name) {
	for (const colorScheme of ['dark', 'light']) {
		await page.emulateMedia({ colorScheme });
		await checkLayout(page, `${name}-${colorScheme}`);
		// A toast that is fading in or out has low contrast for a moment.
		await eventually(async () => assert.deepEqual(await violationsOn(page), []), 3);
	}
	if (process.env.SCREENS) await checkOtherScreens(page, name, process.env.SCREENS.split(','));
}
