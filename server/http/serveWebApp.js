import fastifyStatic from '@fastify/static';

const HASHED_NAME = /[.-][\da-f]{32}[.@][^/\\]+$/;

export const replyNotFound = (request, reply) =>
	reply.code(404).send({ error: 'not_found', message: 'There is nothing at this address.' });

/** Serves the exported web app. Any page that is not a file is a route of the app. */
export async function serveWebApp(app, { root }) {
	await app.register(fastifyStatic, {
		root,
		index: false,
		preCompressed: true,
		cacheControl: false,
		setHeaders: (reply, file) =>
			reply.header(
				'cache-control',
				HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'public, max-age=0',
			),
	});

	const sendPage = (request, reply) => reply.code(200).sendFile('index.html');
	app.get('/', { schema: { hide: true } }, sendPage);
	app.setNotFoundHandler((request, reply) => {
		if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
			return sendPage(request, reply);
		return replyNotFound(request, reply);
	});
}
