import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const FLAGS = [
	'--disable-gpu',
	'--disable-quic',
	'--no-first-run',
	'--disable-background-networking',
	'--disable-component-update',
	'--disable-sync',
];

/** The browser named by CHROMIUM, or one on the PATH. The headless shell is the lighter of the two. */
export const chromiumOptions = () => ({
	executablePath:
		process.env.CHROMIUM ??
		execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim(),
	args: FLAGS,
});

export const launchChromium = () => chromium.launch(chromiumOptions());
