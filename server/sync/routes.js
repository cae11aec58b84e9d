import { LIMITS } from '@evenkeel/core/limits';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import * as z from 'zod';
import { pull } from './pull.js';
import { push } from './push.js';

const countRecords = (upload) =>
	HER_ENTITIES.reduce((count, entity) => count + (upload[entity]?.length ?? 0), 0);

// Records are checked one by one later, so that a bad one does not hold up the rest.
const uploadBody = z
	.object({
		user: z.looseObject({}).optional(),
		...Object.fromEntries(HER_ENTITIES.map((entity) => [entity, z.array(z.unknown()).optional()])),
	})
	.refine(
		(upload) => countRecords(upload) <= LIMITS.recordsPerUpload,
		`Send up to ${LIMITS.recordsPerUpload} records at a time.`,
	);

const pullQuery = z.object({ since: z.string().max(600).optional() });

export async function syncRoutes(app, { services }) {
	app.post(
		'/sync',
		{ bodyLimit: LIMITS.uploadBytes, schema: { summary: 'Upload changed records', body: uploadBody } },
		(request) => push(services, request.user.id, request.body),
	);

	app.get(
		'/sync',
		{ schema: { summary: 'Download a page of changes', querystring: pullQuery } },
		async (request, reply) => {
			const page = await pull(services, request.user, request.query.since);
			return reply.type('application/json').send(page);
		},
	);
}
