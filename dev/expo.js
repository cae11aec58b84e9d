import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { PROJECT_ROOT } from './paths.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in the project, and rejects if it fails. */
export async function runExpo(args, settings = {}) {
	const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...settings };
	const [exitCode] = await once(
		spawn(process.execPath, [CLI, ...args], { cwd: PROJECT_ROOT, env, stdio: 'inherit' }),
		'exit',
	);
	if (exitCode !== 0) throw new Error(`expo ${args[0]} failed.`);
}
