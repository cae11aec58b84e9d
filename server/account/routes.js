import { codeRequestSchema, emailChangeSchema, proofsSchema } from '@evenkeel/core/schemas/signIn';
import * as z from 'zod';
import { putBackReport } from '../reports/putBackReport.js';
import { changeEmail, mailChangeCodes } from './changeEmail.js';
import { deleteAccount } from './deleteAccount.js';
import { listDevices, signOutDevices } from './devices.js';
import { exportAccount } from './exportAccount.js';
import { journal } from './journal.js';
import { applyProofs } from './putBack.js';

const deviceParams = z.object({ id: z.uuid('That is not a device’s id.') });
const provedReport = z.looseObject({
	proof: z.string('Send the report as the server made it, with its proof.').regex(/^[\w-]{43}$/),
});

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
			journal(request.log, 'deletedAccount', request.user.id);
			return reply.code(204).send();
		},
	);

	app.get('/account/devices', { schema: { summary: 'List the signed-in devices' } }, ({ user }) =>
		listDevices(services, user),
	);

	app.delete('/account/devices', { schema: { summary: 'Sign out every other device' } }, (request) =>
		signOutDevices(services, request, ['!=', request.user.session_id]),
	);

	app.delete(
		'/account/devices/:id',
		{ schema: { summary: 'Sign out one device', params: deviceParams } },
		(request) => signOutDevices(services, request, ['=', request.params.id]),
	);

	app.post(
		'/account/email/codes',
		{ schema: { summary: 'Email a code to the current address and to a new one', body: codeRequestSchema } },
		(request) => mailChangeCodes(services, request),
	);

	app.post(
		'/account/email',
		{ schema: { summary: 'Change the address, with both codes', body: emailChangeSchema } },
		(request) => changeEmail(services, request),
	);

	app.post(
		'/account/proofs',
		{ schema: { summary: 'Put back changes that a restored backup lacks', body: proofsSchema } },
		async (request, reply) => {
			await applyProofs(services, request.body.proofs);
			return reply.code(204).send();
		},
	);

	app.post(
		'/account/reports',
		{ schema: { summary: 'Put back a report that a restored backup lacks', body: provedReport } },
		async (request, reply) => {
			await putBackReport(services, request.user.id, request.body);
			return reply.code(204).send();
		},
	);
}
