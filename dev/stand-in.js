import { randomBytes } from 'node:crypto';
import { buildServer } from '@evenkeel/server/buildServer';
import { migrate } from '@evenkeel/server/db/migrate';
import { openEmbeddedDatabase } from './embedded-database.js';
import { startMailInbox } from './mail-inbox.js';
import { chatStandIn } from './stand-ins/chat.js';
import { payingStandIn } from './stand-ins/paying.js';

/**
 * The real server on loopback, with stand-ins for what lies outside it. By default it has an in-memory database
 * and a free port. Other options go to `buildServer`.
 */
export async function startStandIn({
	database,
	host = '127.0.0.1',
	port = 0,
	onCode,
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
		...chat.services,
		...paying.services,
		...serverOptions,
	});
	const url = await server.listen({ host, port });

	return {
		url,
		services: server.services,
		codeFor: (email) => codes.get(email.trim().toLowerCase()),
		...chat.controls,
		...paying.controls,
		async close() {
			await server.close();
			await Promise.all([inbox.close(), closeDatabase()]);
		},
	};
}
