import { LIMITS } from '@evenkeel/core/limits';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import * as z from 'zod';
import { confirmHistory } from './history.js';
import { pull } from './pull.js';
import { push } from './push.js';

const countRecords = (upload) =>
	HER_ENTITIES.reduce((count, entity) => count + (upload[entity]?.length ?? 0), 0);

// Records are checked one by one later, so that a bad one does not hold up the rest.
const uploadBody = z
	.object({
		user: z.looseObject({}).nullish(),
		...Object.fromEntries(HER_ENTITIES.map((entity) => [entity, z.array(z.unknown()).optional()])),
	})
	.refine(
		(upload) => countRecords(upload) <= LIMITS.recordsPerUpload,
		`Send up to ${LIMITS.recordsPerUpload} records at a time.`,
	);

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
