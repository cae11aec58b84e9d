import proxyAddress from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';

/** Adds `request.clientAddress`. It is null when a proxy has not named its client, since everyone would share its own. */
export function addClientAddress(app, trustProxy) {
	// A private address is most likely a proxy that the operator forgot to list.
	const mayBeProxy = Array.isArray(trustProxy)
		? proxyAddress.compile([...trustProxy, 'loopback', 'uniquelocal'])
		: () => false;
	let hasWarned = false;

	app.decorateRequest('clientAddress', {
		getter() {
			if (!mayBeProxy(this.ip) || this.ips.length > 1) return normalizeIP(this.ip);
			if (!hasWarned)
				this.log.warn(
					'Sign-in cannot tell clients apart. Have the proxy set X-Forwarded-For, and list it in TRUST_PROXY.',
				);
			hasWarned = true;
			return null;
		},
	});
}
