import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';

export async function accountRoutes(app, { services }) {
	app.get('/export', { schema: { summary: 'Download everything in the account' } }, async (request, reply) =>
		reply
			.type('application/json')
			.header('content-disposition', 'attachment; filename="evenkeel.json"')
			.send(await exportAccount(services, request.user)),
	);

	app.delete(
		'/account',
		{ schema: { summary: 'Delete the account and all of its data' } },
		async (request, reply) => {
			await deleteAccount(services, request.user.id);
			return reply.code(204).send();
		},
	);
}
