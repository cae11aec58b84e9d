import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { inProject } from '../../dev/paths.js';
import { startBackend } from '../../test/support/backend.js';
import { scratchFolder } from '../../test/support/stores.js';
import { migrate } from '../db/migrate.js';
import { operatorOf, readSettings, SETTING_NAMES } from '../settings.js';

const inWebRoot = scratchFolder();
const backend = await startBackend({ webRoot: inWebRoot() });
after(backend.close);

test('replies carry security headers and are never cached', async () => {
	const { body, headers } = await backend.call('GET', '/health');
	assert.deepEqual(body, { status: 'ok', assistant: 'fallback' });
	assert.match(headers.get('strict-transport-security'), /max-age=\d+/);
	assert.match(headers.get('content-security-policy'), /default-src 'self'/);
	assert.equal(headers.get('cache-control'), 'no-store');
});

test('the OpenAPI document comes from the schemas, and every call that it locks needs a token', async () => {
	const { paths } = (await backend.call('GET', '/openapi.json')).body;
	assert.deepEqual(paths['/auth/verify'].post.requestBody.content['application/json'].schema.required, [
		'email',
		'code',
	]);
	assert.match(JSON.stringify(paths['/sync'].post.requestBody), /reminderTime.*sleepQuality.*hot_flash/);

	const calls = Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, { security }]) => ({ path, method, security })),
	);
	for (const { path, method, security } of calls) {
		assert.equal(Boolean(security), !/^\/(auth|health|operator)/.test(path), path);
		if (security) assert.equal((await backend.call(method.toUpperCase(), path)).status, 401, path);
	}
});

test('.env.example names every setting', () => {
	const named = [...readFileSync(inProject('.env.example'), 'utf8').matchAll(/^(?:# )?([A-Z_]+)=/gm)].map(
		([, name]) => name,
	);
	assert.deepEqual(named.sort(), [...SETTING_NAMES].sort());
});

test('only a file with a hash in its name is cached for good', async () => {
	const script = `entry-${'0a'.repeat(16)}.js`;
	for (const name of ['index.html', 'service-worker.js', script]) writeFileSync(inWebRoot(name), name);
	for (const name of ['', 'calendar', 'index.html', 'service-worker.js', script]) {
		const { status, headers } = await fetch(`${backend.url}/${name}`, { headers: { accept: 'text/html' } });
		assert.equal(status, 200);
		assert.match(headers.get('cache-control'), name === script ? /immutable/ : /max-age=0$/, name);
	}
});

test('a WEB_ROOT without the web app stops the start', () => {
	assert.throws(() => readSettings({ WEB_ROOT: inWebRoot('missing') }), /WEB_ROOT must be a folder/);
});

test('the operator is the sender of its emails, unless the settings name another', () => {
	const email = 'hello@example.com';
	assert.deepEqual(operatorOf({ MAIL_FROM: `"Calm, Ltd" <${email}>` }), { name: 'Calm, Ltd', email });
	assert.deepEqual(operatorOf({ MAIL_FROM: email }), { name: 'example.com', email });
	const settings = { MAIL_FROM: 'no-reply@example.com', OPERATOR_NAME: 'Calm', OPERATOR_EMAIL: email };
	assert.deepEqual(operatorOf(settings), { name: 'Calm', email });
});

test('the server starts on a database that a later release has migrated', async () => {
	const { db } = backend.services;
	await sql`alter table users add column later text`.execute(db);
	await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(db);
	await migrate(db);
	assert.equal((await (await backend.signIn()).call('GET', '/sync')).status, 200);
});
