import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { askStore } from '../askStore.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const SPARE_SECONDS = 60;

/** Makes the function that resolves to a current access token, from a service account's key file. */
export function accessTokens({ client_email: iss, private_key: pem, token_uri: tokenUrl }) {
	const key = createPrivateKey(pem);
	let held = { goodUntil: 0 };

	return async () => {
		if (Date.now() < held.goodUntil) return held.token;
		const assertion = await new SignJWT({ iss, aud: tokenUrl, scope: SCOPE })
			.setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
			.setIssuedAt()
			.setExpirationTime('30m')
			.sign(key);
		const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
		const issued = await askStore(tokenUrl, { method: 'POST', body });
		held = { token: issued.access_token, goodUntil: Date.now() + (issued.expires_in - SPARE_SECONDS) * 1000 };
		return held.token;
	};
}
