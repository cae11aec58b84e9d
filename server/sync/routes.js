import { promisify } from 'node:util';
import { LIMITS } from '@evenkeel/core/limits';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { createQueues } from '../createQueues.js';
import { LARGE_BYTES, pacer } from '../http/fairShare.js';
import { busy } from '../http/refusal.js';
import { confirmHistory } from './history.js';
import { pull } from './pull.js';
import { push, pushFew } from './push.js';
import { readUpload } from './readUpload.js';
import { countRecords, uploadBody } from './uploadBody.js';

const FEW_RECORDS = 20;

const seen = z
	.string('"seen" must be the value from the last reply, or 0.')
	.regex(/^\d{1,16}$/)
	.transform(Number)
	.optional();
const pushQuery = z.object({ seen });
const pullQuery = z.object({
	seen,
	since: z.string().max(600).optional(),
	bytes: z.coerce.number('"bytes" must be a whole number above 0.').int().min(1).optional(),
});

const withUploadBody = (route) =>
	jsonSchemaTransform({ ...route, schema: { ...route.schema, body: uploadBody } });

export async function syncRoutes(app, { services }) {
	// An upload waits as bytes, off the heap: behind her own, and if it is large, behind anyone's large one.
	const uploads = createQueues(1);
	// Each of these holds a pooled connection for a while.
	const longUploads = createQueues(3);

	const parse = promisify(app.getDefaultJsonParser('error', 'error'));
	app.removeAllContentTypeParsers();
	app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) =>
		done(null, bytes),
	);

	async function receive(request, bytes) {
		const { user, query, socket } = request;
		if (socket.destroyed) throw busy();
		const upload = await readUpload(bytes, {
			parseJson: (text) => parse(request, text),
			giveWay: pacer(services),
		});
		return countRecords(upload) <= FEW_RECORDS
			? pushFew(services, user, upload, query.seen)
			: push(services, user.id, upload, query.seen, (job) => longUploads.run('all', job));
	}

	app.post(
		'/sync',
		{
			bodyLimit: LIMITS.uploadBytes,
			schema: { summary: 'Upload changed records', querystring: pushQuery },
			config: { swaggerTransform: withUploadBody },
		},
		(request) => {
			const bytes = request.body ?? Buffer.alloc(0);
			const job = () => receive(request, bytes);
			return uploads.run(request.user.id, bytes.length > LARGE_BYTES ? () => uploads.run('large', job) : job);
		},
	);

	app.get(
		'/sync',
		{ schema: { summary: 'Download a page of changes', querystring: pullQuery } },
		async ({ user, query }, reply) => {
			await confirmHistory(services.db, user, query.seen);
			const page = await pull(services, user, query);
			return reply.type('application/json').send(page);
		},
	);
}
