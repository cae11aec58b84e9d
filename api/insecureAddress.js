const ENCRYPTED_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

const MESSAGE =
	'This copy of Evenkeel is set to use a connection that is not encrypted, so it will not send anything. Its server needs an address that starts with https://.';

/** The error that refuses a server's address, or null when nothing sent there can be read on the way. */
export function insecureAddressError(address = '') {
	if (ENCRYPTED_OR_LOOPBACK.test(address)) return null;
	return Object.assign(new Error(MESSAGE), { code: 'not_encrypted', isForHer: true });
}
