// Runs every *.test.js in the given files and folders under node:test, with the app's "@/" imports resolved.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('--'));
const files = args
	.filter((arg) => existsSync(arg))
	.flatMap((place) =>
		place.endsWith('.js')
			? place
			: readdirSync(place, { recursive: true }).map((name) => path.join(place, name)),
	)
	.filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'));
if (files.length === 0) throw new Error(`No tests in: ${args.join(' ')}`);

const appImports = new URL('./support/app-imports.js', import.meta.url).href;
const command = ['--import', appImports, '--test', '--test-reporter=spec', ...flags, ...files];
process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1;
