import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import { inProject } from '../../dev/paths.js';
import { paddedUpload } from '../support/abuses.js';
import { newEmail } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { certificateFile, scratchFolder, startProduction, surroundings } from './support/production.js';

const EXAMPLE = readFileSync(inProject('server/nginx.conf'), 'utf8');

async function freePort() {
	const listener = createServer().listen(0, '127.0.0.1');
	await once(listener, 'listening');
	const { port } = listener.address();
	await once(listener.close(), 'close');
	return port;
}

/** nginx in front of a server. Resolves to `call(path, { body, headers, from })`, which goes through it over TLS. */
async function startNginx(context, server, site) {
	const [folder, port] = [mkdtempSync(`${scratchFolder}/nginx-`), await freePort()];
	const local = site
		.replace('127.0.0.1:4000', new URL(server.url).host)
		.replace('listen 443', `listen 127.0.0.1:${port}`)
		.replace('listen 80', `listen unix:${folder}/plain`)
		.replaceAll('/etc/ssl/evenkeel', scratchFolder);
	const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
		(name) => `${name}_temp_path ${name};`,
	);
	const main = `daemon off; master_process off; pid pid; error_log stderr; events {}`;
	writeFileSync(`${folder}/nginx.conf`, `${main} http { access_log off; ${paths.join(' ')}\n${local} }`);
	const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
		env: { PATH: `${process.env.PATH}:/usr/sbin` },
		stdio: ['ignore', 'ignore', 'inherit'],
	});
	context.after(() => nginx.kill('SIGKILL'));

	async function call(path, { body, headers, from } = {}) {
		const outgoing = request(`https://127.0.0.1:${port}${path}`, {
			method: body ? 'POST' : 'GET',
			headers: { 'content-type': 'application/json', ...headers },
			ca: readFileSync(certificateFile),
			localAddress: from,
			agent: false,
		});
		const [reply] = await once(outgoing.end(JSON.stringify(body)), 'response');
		return { status: reply.statusCode, headers: reply.headers, body: await json(reply) };
	}
	await eventually(async () => assert.equal((await call('/health')).status, 200));
	return call;
}

/** A server behind a site, where one client has asked for as many sign-in codes as it may. */
async function behind(context, site) {
	const around = await surroundings(context);
	const server = await startProduction(context, around);
	const [her, call] = await Promise.all([server.signIn(), startNginx(context, server, site)]);
	async function getsCode(options) {
		const email = newEmail();
		await call('/auth/code', { body: { email }, ...options });
		return Boolean(server.codeFor(email));
	}
	await getsCode();
	await sql`update rate_limits set count = 1000000 where name = 'codesPerClient'`.execute(around.database.db);

	const body = { refreshToken: her.refreshToken };
	const { headers } = await call('/auth/refresh', { body, headers: { 'x-refresh-delivery': 'cookie' } });
	return { server, her, call, getsCode, cookie: headers['set-cookie'][0] };
}

test('behind the example, clients have their own limits, and the largest upload comes back whole', async (context) => {
	const { her, call, getsCode, cookie } = await behind(context, EXAMPLE);
	assert.match(cookie, /; Secure/);
	assert.equal(await getsCode({ headers: { 'x-forwarded-for': '203.0.113.9' } }), false);
	assert.equal(await getsCode({ from: '127.0.0.2' }), true);

	const headers = { authorization: `Bearer ${her.token}` };
	assert.deepEqual((await call('/sync', { body: paddedUpload(0), headers })).body, { rejected: [] });
	assert.equal((await call('/export', { headers })).body.episodes.length, 1000);
});

test('behind a proxy that forwards no headers, the cookie is Secure and nobody shares a limit', async (context) => {
	const { server, getsCode, cookie } = await behind(context, EXAMPLE.replaceAll(/proxy_set_header.*/g, ''));
	assert.deepEqual([cookie.includes('; Secure'), await getsCode({ from: '127.0.0.2' })], [true, true]);
	await eventually(() => assert.match(server.output, /set X-Forwarded-For/));
});
