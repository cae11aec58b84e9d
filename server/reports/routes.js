import { reportRequestSchema } from '@evenkeel/core/schemas/report';
import { makeReport } from './makeReport.js';

export async function reportsRoutes(app, { services }) {
	app.post(
		'/reports',
		{ schema: { summary: 'Make a doctor report', body: reportRequestSchema } },
		(request) => makeReport(services, request.user, request.body, request.log),
	);
}
