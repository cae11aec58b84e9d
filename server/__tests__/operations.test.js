import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { inProject } from '../../dev/paths.js';
import { startBackend } from '../../test/support/backend.js';
import { SETTING_NAMES } from '../settings.js';

const backend = await startBackend();
after(backend.close);

test('replies carry security headers and are never cached', async () => {
	const { body, headers } = await backend.call('GET', '/health');
	assert.deepEqual(body, { status: 'ok' });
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
