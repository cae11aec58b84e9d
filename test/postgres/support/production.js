import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { sql } from 'kysely';
import { startMailInbox } from '../../../dev/mail-inbox.js';
import { inProject } from '../../../dev/paths.js';
import { accountAt, httpClient, newEmail } from '../../support/backend.js';
import { makeCertificate } from '../../support/certificate.js';
import { openTestDatabase } from '../../support/database.js';
import { eventually } from '../../support/eventually.js';

export const scratchFolder = mkdtempSync(path.join(tmpdir(), 'evenkeel-'));
after(() => rmSync(scratchFolder, { recursive: true }));

const certificate = makeCertificate(scratchFolder);
export const { keyFile, certificateFile } = certificate;

const codes = new Map();

/** A loopback SMTP server, with a certificate that the production process is told to trust. */
export function startInbox({ port, withTls = true } = {}) {
	const tls = withTls ? certificate.tls : undefined;
	return startMailInbox((email, code) => codes.set(email, code), { port, tls });
}

/** `npm run server`'s own process, with only these settings and a heap of 512 MB. */
export function spawnProduction(
	settings,
	[program, ...args] = [process.execPath, inProject('server/main.js')],
) {
	const child = spawn(program, args, {
		env: {
			NODE_EXTRA_CA_CERTS: certificateFile,
			NODE_OPTIONS: '--max-old-space-size=512',
			CHAT_MODEL: 'off',
			...settings,
		},
	});
	const run = { child, output: '', exited: once(child, 'close').then(([exitCode]) => exitCode) };
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
	run.stop = () => {
		child.kill('SIGTERM');
		child.kill('SIGCONT');
		return run.exited;
	};
	return run;
}

/** A listening production process, which is stopped when the test ends. */
export async function startProduction(context, { database, inbox, settings, command }) {
	const run = spawnProduction(
		{
			DATABASE_URL: database.url,
			SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
			MAIL_FROM: 'hello@example.com',
			SECRET: 'a-secret-for-tests-of-32-characters',
			PORT: '0',
			...settings,
		},
		command,
	);
	context.after(run.stop);
	const url = await eventually(() => /listening at (http:[^"]+)/.exec(run.output)[1]);
	const call = httpClient(url);

	async function signIn(email = newEmail()) {
		await call('POST', '/auth/code', { email });
		return accountAt(url, (await call('POST', '/auth/verify', { email, code: codes.get(email) })).body);
	}
	return Object.assign(run, { url, call, signIn, codeFor: (email) => codes.get(email) });
}

/** An empty database and an inbox, which last for one test. */
export async function surroundings(context, inboxOptions) {
	const [database, inbox] = await Promise.all([openTestDatabase(), startInbox(inboxOptions)]);
	context.after(() => Promise.all([database.close(), inbox.close()]));
	return { database, inbox };
}

export async function countWaitingForLocks(db) {
	const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
	return (await waiting.execute(db)).rows.length;
}
