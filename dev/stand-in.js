import { randomBytes } from 'node:crypto';
import { modelSource } from '@evenkeel/server/assistant/settings';
import { buildServer } from '@evenkeel/server/buildServer';
import { migrate } from '@evenkeel/server/db/migrate';
import { openEmbeddedDatabase } from './embedded-database.js';
import { startMailInbox } from './mail-inbox.js';
import { chatStandIn } from './stand-ins/chat.js';
import { payingStandIn } from './stand-ins/paying.js';

/**
 * The real server on loopback, with stand-ins for what lies outside it. By default it has an in-memory database
 * and a free port. With `model`, it waits for the assistant's pretrained model. Other options go to `buildServer`.
 */
export async function startStandIn({
	database,
	host = '127.0.0.1',
	port = 0,
	onCode,
	model = false,
	...serverOptions
} = {}) {
	const codes = new Map();
	const { db, close: closeDatabase } = database ?? (await openEmbeddedDatabase());
	await migrate(db);
	const inbox = await startMailInbox((email, code) => {
		codes.set(email, code);
		onCode?.(email, code);
	});
	const chat = chatStandIn(serverOptions);
	const paying = payingStandIn(serverOptions);

	const secret = randomBytes(32).toString('hex');
	const server = await buildServer({
		db,
		secret,
		mailer: inbox.mailer,
		secureCookies: 'auto',
		operator: { name: 'The Evenkeel team', email: 'hello@evenkeel.test' },
		chatModel: model && modelSource({ ...process.env, CHAT_MODEL: 'on' }),
		...chat.services,
		...paying.services,
		...serverOptions,
	});
	const url = await server.listen({ host, port });
	async function close() {
		await server.close();
		await Promise.all([inbox.close(), closeDatabase()]);
	}
	if (model)
		await server.services.assistant.loaded.catch((error) => close().then(() => Promise.reject(error)));

	return {
		url,
		services: server.services,
		codeFor: (email) => codes.get(email.trim().toLowerCase()),
		...chat.controls,
		...paying.controls,
		close,
	};
}
