import { LIMITS } from '@evenkeel/core/limits';
import * as z from 'zod';
import { confirmHistory } from './history.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { uploadBody } from './uploadBody.js';

const seen = z
	.string('"seen" must be the value from the last reply, or 0.')
	.regex(/^\d{1,16}$/)
	.transform(Number)
	.optional();
const pushQuery = z.object({ seen });
const pullQuery = z.object({ seen, since: z.string().max(600).optional() });

export async function syncRoutes(app, { services }) {
	app.post(
		'/sync',
		{
			bodyLimit: LIMITS.uploadBytes,
			schema: { summary: 'Upload changed records', querystring: pushQuery, body: uploadBody },
		},
		({ user, body, query }) => push(services, user.id, body, query.seen),
	);

	app.get(
		'/sync',
		{ schema: { summary: 'Download a page of changes', querystring: pullQuery } },
		async ({ user, query }, reply) => {
			await confirmHistory(services.db, user, query.seen);
			const page = await pull(services, user, query.since);
			return reply.type('application/json').send(page);
		},
	);
}
