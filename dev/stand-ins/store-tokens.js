// Runs in the app and on the server, so that the stand-in store needs no address and survives a restart.
import fnv1a from '@sindresorhus/fnv1a';

const PREFIX = 'stand-in-store';

const sealed = (text) => `${text}~${fnv1a(text, { size: 64 }).toString(36)}`;

/** A token whose payment clears at `paidAt`. Its checksum catches a change, and keeps no secret. */
export const writeStoreToken = ({ id, product, paidAt }) => sealed([PREFIX, id, product, paidAt].join('~'));

/** What a token was written from, or null if it is not an unchanged stand-in token. */
export function readStoreToken(storeToken) {
	const [, id, product, paidAt] = storeToken.split('~');
	const sale = { id, product, paidAt: Number(paidAt) };
	return writeStoreToken(sale) === storeToken ? sale : null;
}
