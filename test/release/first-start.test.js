import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { PROJECT_ROOT } from '../../dev/paths.js';
import { scratchFolder } from '../support/stores.js';

const inData = scratchFolder();

/** What `npm start` runs once the web app is built. */
const startBackend = () =>
	spawn(process.execPath, ['-e', 'import("./dev/local-backend.js").then((dev) => dev.startLocalBackend())'], {
		cwd: PROJECT_ROOT,
		env: { DATA_DIR: inData(), PORT: '0', CHAT_MODEL: 'off' },
		stdio: ['ignore', 'pipe', 'ignore'],
	});

test('after a kill while the first start makes its database, the next start works', async (context) => {
	const first = startBackend();
	const hasBegun = () => readdirSync(inData()).some((name) => existsSync(inData(`${name}/PG_VERSION`)));
	while (!hasBegun()) assert.equal(await setTimeout(1, first.exitCode), null);
	first.kill('SIGKILL');
	await once(first, 'exit');
	writeFileSync(inData('secret'), '');
	// Saves waiting for the dead run's lock to go stale.
	utimesSync(inData('lock'), 0, 0);

	const second = startBackend();
	const exited = once(second, 'exit');
	context.after(() => second.kill('SIGKILL') && exited);
	assert.match(String(await Promise.race([once(second.stdout, 'data'), exited])), /Evenkeel is running/);
	assert.equal(readFileSync(inData('secret')).length, 64);
});
