import { sql } from 'kysely';
import { Refusal } from './refusal.js';

/** What an operator and a load balancer ask. */
export async function operationsRoutes(app, { services }) {
	app.get(
		'/health',
		{ logLevel: 'warn', schema: { summary: 'Check that the server can reach its database' } },
		async () => {
			await sql`select 1`.execute(services.db).catch(() => {
				throw new Refusal(503, 'database_unreachable', 'The database cannot be reached.');
			});
			return { status: 'ok' };
		},
	);

	app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
