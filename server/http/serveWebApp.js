import fastifyStatic from '@fastify/static';

export const replyNotFound = (request, reply) =>
	reply.code(404).send({ error: 'not_found', message: 'There is nothing at this address.' });

/** Serves the exported web app. Any page that is not a file is a route of the app. */
export async function serveWebApp(app, { root }) {
	// Every file but the page itself has its content's hash in its name.
	await app.register(fastifyStatic, {
		root,
		index: false,
		preCompressed: true,
		immutable: true,
		maxAge: '1y',
	});

	const sendPage = (request, reply) =>
		reply.code(200).sendFile('index.html', { immutable: false, maxAge: 0 });
	app.get('/', { schema: { hide: true } }, sendPage);
	app.setNotFoundHandler((request, reply) => {
		if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
			return sendPage(request, reply);
		return replyNotFound(request, reply);
	});
}
