import helmet from 'helmet';

// Made once. Fastify's plugin for helmet would make it again for every request.
const setHeaders = helmet({
	contentSecurityPolicy: {
		directives: {
			'font-src': ["'self'"],
			'frame-ancestors': ["'none'"],
			// react-native-web writes its styles into the page.
			'style-src': ["'self'", "'unsafe-inline'"],
			// Safari would apply this to the local run on loopback too. HSTS does the job in production.
			'upgrade-insecure-requests': null,
		},
	},
});

/** A hook. The web app may load from and talk to its own origin only. */
export const addSecurityHeaders = (request, reply, done) => setHeaders(request.raw, reply.raw, done);
