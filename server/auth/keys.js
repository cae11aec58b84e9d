import { createHmac, webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';
import { signedOut } from '../http/refusal.js';

const TOKENS_REMEMBERED = 10_000;

/** Everything that the server's secret does: keyed hashes and signed tokens. */
export async function createKeys(secret) {
	const hash = (purpose, value) =>
		createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
	const algorithm = { name: 'HMAC', hash: 'SHA-256' };
	const key = await webcrypto.subtle.importKey('raw', Buffer.from(hash('key', 'tokens')), algorithm, false, [
		'sign',
		'verify',
	]);

	// A phone sends the same session token for an hour. Its signature need be checked only once.
	const checked = new LruMap(TOKENS_REMEMBERED);

	return {
		hash,
		sign: (audience, claims) =>
			new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(audience).sign(key),
		async verify(audience, token, now) {
			const known = checked.get(token);
			if (known?.aud === audience && now < known.exp * 1000) return known;
			try {
				const { payload } = await jwtVerify(token, key, {
					audience,
					algorithms: ['HS256'],
					currentDate: new Date(now),
				});
				if (payload.exp) checked.set(token, payload);
				return payload;
			} catch {
				throw signedOut();
			}
		},
	};
}
