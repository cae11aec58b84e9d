import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { startMailInbox } from '../../../dev/mail-inbox.js';
import { inProject } from '../../../dev/paths.js';
import { accountAt, httpClient, newEmail } from '../../support/backend.js';
import { eventually } from '../../support/eventually.js';

export const scratchFolder = mkdtempSync(path.join(tmpdir(), 'evenkeel-'));
after(() => rmSync(scratchFolder, { recursive: true }));

const [keyFile, certificateFile] = ['key.pem', 'certificate.pem'].map((name) =>
	path.join(scratchFolder, name),
);
const SELF_SIGNED =
	'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1'.split(' ');
execFileSync('openssl', [...SELF_SIGNED, '-keyout', keyFile, '-out', certificateFile], { stdio: 'ignore' });

const codes = new Map();

/** A loopback SMTP server, with a certificate that the production process is told to trust. */
export function startInbox({ port, withTls = true } = {}) {
	const tls = withTls ? { key: readFileSync(keyFile), cert: readFileSync(certificateFile) } : undefined;
	return startMailInbox((email, code) => codes.set(email, code), { port, tls });
}

/** `npm run server`'s own process, with only these settings. */
export function spawnProduction(settings) {
	const child = spawn(process.execPath, [inProject('server/main.js')], {
		env: { NODE_EXTRA_CA_CERTS: certificateFile, ...settings },
	});
	const run = { output: '', exited: once(child, 'close').then(([exitCode]) => exitCode) };
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
	run.stop = () => {
		child.kill('SIGTERM');
		return run.exited;
	};
	return run;
}

/** A listening production process, which is stopped when the test ends. */
export async function startProduction(context, { database, inbox }) {
	const run = spawnProduction({
		DATABASE_URL: database.url,
		SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
		MAIL_FROM: 'hello@example.com',
		SECRET: 'a-secret-for-tests-of-32-characters',
		PORT: '0',
	});
	context.after(run.stop);
	const url = await eventually(() => /listening at (http:[^"]+)/.exec(run.output)[1]);
	const call = httpClient(url);

	async function signIn(email = newEmail()) {
		await call('POST', '/auth/code', { email });
		return accountAt(url, (await call('POST', '/auth/verify', { email, code: codes.get(email) })).body);
	}
	return Object.assign(run, { url, call, signIn });
}
