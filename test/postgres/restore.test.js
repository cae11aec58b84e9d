import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { inProject } from '../../dev/paths.js';
import { accountAt, newEmail } from '../support/backend.js';
import { scratchFolder, startProduction, surroundings } from './support/production.js';

const around = await surroundings({ after });
const before = await startProduction({ after }, around);
const [her, leaver, signedOut] = [await before.signIn(), await before.signIn(), await before.signIn()];
const dump = path.join(scratchFolder, 'accounts.dump');
execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, around.database.url]);

const newcomer = await before.signIn();
const lostPhone = await before.signIn(newcomer.email);
await newcomer.call('DELETE', '/account/devices');
await leaver.call('DELETE', '/account');
await before.call('POST', '/auth/logout', { refreshToken: signedOut.refreshToken });

// Her last address is the one that the backup gives to the deleted account.
const addresses = [her.email, newEmail(), leaver.email];
for (const [index, email] of addresses.slice(1).entries()) {
	await her.call('POST', '/account/email/codes', { email });
	const [currentCode, newCode] = [addresses[index], email].map(before.codeFor);
	await her.call('POST', '/account/email', { email, currentCode, newCode });
}
await before.stop();

const [documentedQuery] = /^psql "\$OLD_DATABASE_URL"[^`]+/m.exec(
	readFileSync(inProject('docs/production.md'), 'utf8'),
);

const SOURCES = {
	'the log': () => before.output,
	'the old database': () =>
		execSync(documentedQuery, { env: { PATH: process.env.PATH, OLD_DATABASE_URL: around.database.url } }),
};

test('the log names no account and no address', () => {
	assert.doesNotMatch(before.output, new RegExp([her.user.id, leaver.user.id, ...addresses].join('|')));
});

for (const [source, read] of Object.entries(SOURCES)) {
	test(`after a restore, ${source} puts back deletions, sign-outs and a new address`, async (context) => {
		const restored = await surroundings(context);
		const { url } = restored.database;
		execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${url}`, dump]);
		const afterRestore = () =>
			execFileSync(process.execPath, [inProject('server/afterRestore.js')], {
				env: { DATABASE_URL: url },
				input: read(),
				encoding: 'utf8',
			});
		const said = afterRestore();

		const server = await startProduction(context, restored);
		const replyTo = async (session) => (await accountAt(server.url, session).call('GET', '/sync')).body;
		const replies = await Promise.all([leaver, signedOut, lostPhone].map(replyTo));
		assert.deepEqual(
			replies.map(({ error, clear }) => [error, clear]),
			[
				['account_deleted', undefined],
				['signed_out', undefined],
				['signed_out', true],
			],
		);
		assert.equal(said, 'Deleted 1 account again, and ended 2 sessions.\n');

		// On a device that holds nothing of hers.
		const opensHers = async (email) => (await server.signIn(email)).user.id === her.user.id;
		assert.deepEqual(await Promise.all(addresses.map(opensHers)), [false, false, true]);
		afterRestore();
		const { user } = await server.signIn(addresses.at(-1));
		assert.deepEqual([user.id, user.email], [her.user.id, addresses.at(-1)]);
	});
}
