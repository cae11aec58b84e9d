import { createHmac, webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { signedOut } from '../http/refusal.js';

/** Everything that the server's secret does: keyed hashes and signed tokens. */
export async function createKeys(secret) {
	const hash = (purpose, value) =>
		createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
	const algorithm = { name: 'HMAC', hash: 'SHA-256' };
	const key = await webcrypto.subtle.importKey('raw', Buffer.from(hash('key', 'tokens')), algorithm, false, [
		'sign',
		'verify',
	]);

	return {
		hash,
		sign: (audience, claims) =>
			new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(audience).sign(key),
		async verify(audience, token, now) {
			try {
				return (await jwtVerify(token, key, { audience, algorithms: ['HS256'], currentDate: new Date(now) }))
					.payload;
			} catch {
				throw signedOut();
			}
		},
	};
}
