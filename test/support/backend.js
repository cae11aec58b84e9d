import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { startStandIn } from '../../dev/stand-in.js';
import { openTestDatabase } from './database.js';

export const newEmail = () => `her-${randomUUID().slice(0, 8)}@example.com`;

/** Makes `call(method, path, body)`, which resolves to `{ status, headers, body }`. */
export function httpClient(url, token) {
	return async (method, path, body) => {
		const headers = {
			...(body && { 'content-type': 'application/json' }),
			...(token && { authorization: `Bearer ${token}` }),
		};
		const reply = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
		const text = await reply.text();
		return { status: reply.status, headers: reply.headers, body: text ? JSON.parse(text) : undefined };
	};
}

/** A signed-in API client, from the reply to /auth/verify. */
export function accountAt(url, session) {
	const call = httpClient(url, session.token);

	async function upload(records) {
		assert.deepEqual((await call('POST', '/sync', records)).body, { rejected: [] });
	}

	/** Every page from a cursor, joined. Tombstones are included. */
	async function download(since = '') {
		const { body: page } = await call('GET', `/sync?since=${since}`);
		if (!page.more) return page;
		const rest = await download(page.since);
		return {
			...rest,
			...Object.fromEntries(
				Object.keys(ENTITIES).map((entity) => [entity, [...page[entity], ...rest[entity]]]),
			),
		};
	}

	return { ...session, email: session.user.email, call, upload, download };
}

/** The stand-in on the test database, with `call` for public routes and `signIn(email)`. */
export async function startBackend(options) {
	const standIn = await startStandIn({ database: await openTestDatabase(), ...options });
	const call = httpClient(standIn.url);

	async function signIn(email = newEmail()) {
		await call('POST', '/auth/code', { email });
		const { body } = await call('POST', '/auth/verify', { email, code: standIn.codeFor(email) });
		return accountAt(standIn.url, body);
	}

	return { ...standIn, call, signIn };
}
