import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { inProject } from '../../dev/paths.js';
import { accountAt, newEmail } from '../support/backend.js';
import { scratchFolder, startInbox, startProduction, surroundings } from './support/production.js';

test('neither a stranger nor a mail outage keeps her out, and a copied token ends its session', async (context) => {
	const around = await surroundings(context);
	const [first, second] = await Promise.all([1, 2].map(() => startProduction(context, around)));
	const email = newEmail();
	const ask = (server) => server.call('POST', '/auth/code', { email });

	await around.inbox.close();
	for (let count = 0; count < 7; count += 1) assert.equal((await ask(first)).status, 503);
	context.after((await startInbox({ port: around.inbox.port })).close);
	assert.equal((await ask(first)).status, 200);

	const code = first.codeFor(email);
	for (let count = 0; count < 20; count += 1) await ask(second);
	for (let count = 0; count < 5; count += 1)
		await second.call('POST', '/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
	assert.equal((await ask(first)).status, 200);
	const { body: her } = await first.call('POST', '/auth/verify', { email, code });
	assert.equal(her.user.email, email);

	const refresh = (server, { refreshToken }) => server.call('POST', '/auth/refresh', { refreshToken });
	const { body: copy } = await refresh(second, (await refresh(second, her)).body);
	assert.deepEqual([(await refresh(first, her)).status, (await refresh(second, copy)).status], [401, 401]);
});

test('after a restore, the documented step and her phone put back deletions, sign-outs and a new address', async (context) => {
	const around = await surroundings(context);
	const before = await startProduction(context, around);
	const [her, leaver, signedOut] = [await before.signIn(), await before.signIn(), await before.signIn()];
	const dump = path.join(scratchFolder, 'accounts.dump');
	execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, around.database.url]);

	const newcomer = await before.signIn();
	const lostPhone = await before.signIn(newcomer.email);
	await newcomer.call('DELETE', '/account/devices');
	await leaver.call('DELETE', '/account');
	await before.call('POST', '/auth/logout', { refreshToken: signedOut.refreshToken });
	const email = newEmail();
	await her.call('POST', '/account/email/codes', { email });
	const codes = { email, currentCode: before.codeFor(her.email), newCode: before.codeFor(email) };
	const { proof } = (await her.call('POST', '/account/email', codes)).body;
	await before.stop();
	assert.doesNotMatch(before.output, new RegExp(`${leaver.user.id}|${leaver.email}|${email}`));

	const restored = await surroundings(context);
	execFileSync('pg_restore', [
		'--no-owner',
		'--single-transaction',
		`--dbname=${restored.database.url}`,
		dump,
	]);
	const said = execFileSync(process.execPath, [inProject('server/afterRestore.js')], {
		env: { DATABASE_URL: restored.database.url },
		input: before.output,
	});
	assert.equal(String(said), 'Deleted 1 account again, and ended 2 sessions.\n');

	const server = await startProduction(context, restored);
	const replyTo = async (session) => (await accountAt(server.url, session).call('GET', '/sync')).body;
	assert.equal((await replyTo(leaver)).error, 'account_deleted');
	assert.deepEqual(await replyTo(signedOut), { error: 'signed_out', message: 'Please sign in again.' });
	assert.equal((await replyTo(lostPhone)).clear, true);

	await server.call('POST', '/auth/code', { email });
	const heldAccounts = [her, leaver, newcomer].map(({ user }) => user.id);
	const { body } = await server.call('POST', '/auth/verify', {
		email,
		code: server.codeFor(email),
		heldAccounts,
		proofs: [proof],
	});
	assert.deepEqual(
		[body.user.id, body.deletedAccounts, body.lostAccounts],
		[her.user.id, [leaver.user.id], [newcomer.user.id]],
	);
});
