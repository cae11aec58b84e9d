import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes.js';
import { createKeys } from './auth/keys.js';
import { RATE_LIMITS } from './auth/rateLimits.js';
import { authRoutes } from './auth/routes.js';
import { authenticate } from './auth/sessions.js';
import { chatRoutes } from './assistant/routes.js';
import { FALLBACK_ASSISTANT, startAssistant } from './assistant/startAssistant.js';
import { addClientAddress } from './http/clientAddress.js';
import { createFairShare } from './http/fairShare.js';
import { NEEDS_TOKEN, OPEN_API } from './http/openApi.js';
import { operationsRoutes } from './http/operations.js';
import { Refusal } from './http/refusal.js';
import { replyToError } from './http/replyToError.js';
import { LOG_SERIALIZERS, RequestLog } from './http/requestLog.js';
import { addSecurityHeaders } from './http/securityHeaders.js';
import { replyNotFound, serveWebApp } from './http/serveWebApp.js';
import { storeNotificationRoutes } from './purchases/notifications.js';
import { purchasesRoutes } from './purchases/routes.js';
import { reportsRoutes } from './reports/routes.js';
import { PAGE_SIZE } from './sync/pull.js';
import { syncRoutes } from './sync/routes.js';

const BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const CALLS_PER_MINUTE = 1200;
const SIGNED_IN_ROUTES = [syncRoutes, chatRoutes, reportsRoutes, purchasesRoutes, accountRoutes];

async function signedInApi(app, { services }) {
	app.decorateRequest('user', null);
	app.addHook('onRoute', (route) => {
		route.schema = { ...route.schema, security: NEEDS_TOKEN };
	});
	app.addHook('onRequest', async (request) => {
		request.user = await authenticate(services, request.headers.authorization);
	});
	await app.register(rateLimit, {
		hook: 'preParsing',
		max: services.callsPerMinute,
		timeWindow: '1 minute',
		keyGenerator: (request) => request.user.id,
		errorResponseBuilder: () =>
			new Refusal(429, 'rate_limited', 'That is too many requests. Please try again in a minute.'),
	});
	// After the rate limit, which bounds how many can wait.
	app.addHook('onRoute', (route) => {
		route.preParsing = [route.preParsing ?? [], services.fairShare.waitForTurn].flat();
	});
	for (const routes of SIGNED_IN_ROUTES) app.register(routes, { services });
}

async function api(app, { services }) {
	await app.register(compress, {
		encodings: ['gzip'],
		zlibOptions: { level: 2 },
		globalDecompression: false,
	});
	app.addHook('onRequest', (request, reply, done) => {
		reply.header('cache-control', 'no-store');
		done();
	});
	app.register(operationsRoutes, { services });
	app.register(authRoutes, { services });
	app.register(storeNotificationRoutes, { services });
	app.register(signedInApi, { services });
}

/**
 * The API, and the web app when `webRoot` names its build. Options that are not about HTTP
 * (`db`, `mailer`, `now` and each feature's own) reach every route as `services`.
 */
export async function buildServer({
	secret,
	webRoot,
	webOrigins = [],
	trustProxy = false,
	secureCookies = true,
	logger = false,
	chatModel,
	...given
}) {
	const services = {
		now: Date.now,
		pageSize: PAGE_SIZE,
		rateLimits: RATE_LIMITS,
		callsPerMinute: CALLS_PER_MINUTE,
		fairShare: createFairShare(),
		keys: await createKeys(secret),
		...given,
	};

	const app = Fastify({
		logger: logger && { ...logger, serializers: LOG_SERIALIZERS },
		logController: new RequestLog(),
		trustProxy,
		bodyLimit: BODY_BYTES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		connectionTimeout: REQUEST_TIMEOUT_MS,
	});
	services.assistant = chatModel ? startAssistant(chatModel, chatModel.log ?? app.log) : FALLBACK_ASSISTANT;
	app.addHook('onClose', async () => services.assistant.close?.());
	app.decorate('services', services);
	addClientAddress(app, trustProxy);
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(replyToError);
	// Kept alive, a connection that was busy at shutdown would hold the process for another minute.
	app.addHook('onSend', (request, reply, payload, done) => {
		if (!app.server.listening) reply.header('connection', 'close');
		done();
	});
	await app.register(swagger, OPEN_API);
	app.addHook('onRequest', addSecurityHeaders);
	await app.register(cookie, { parseOptions: { secure: secureCookies } });
	await app.register(cors, { origin: webOrigins, credentials: true, methods: ['GET', 'POST', 'DELETE'] });
	app.register(api, { services });
	if (webRoot) app.register(serveWebApp, { root: webRoot });
	else app.setNotFoundHandler(replyNotFound);
	return app;
}
