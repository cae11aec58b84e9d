import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { Refusal } from './refusal.js';

const HEALTH_TIMEOUT_MS = 3000;

/** What anyone may ask about the server itself. */
export async function operationsRoutes(app, { services }) {
	// Callers share one query, so that a flood of them takes one connection.
	let probe;
	const askDatabase = () =>
		(probe ??= sql`select 1`
			.execute(services.db)
			.catch(() => null)
			.finally(() => (probe = undefined)));

	app.get(
		'/health',
		{ logLevel: 'warn', schema: { summary: 'Check that the server can reach its database' } },
		async () => {
			const answer = await Promise.race([askDatabase(), setTimeout(HEALTH_TIMEOUT_MS, null, { ref: false })]);
			if (!answer) throw new Refusal(503, 'database_unreachable', 'The database cannot be reached.');
			return { status: 'ok', assistant: services.assistant.state() };
		},
	);

	app.get('/operator', { schema: { summary: 'Say who runs this server' } }, async () => services.operator);

	app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
