import path from 'node:path';
import { buildServer } from './buildServer.js';
import { chatServices } from './assistant/settings.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { startJobs } from './jobs.js';
import { createMailer, encryptedSmtp } from './mail/createMailer.js';
import { purchaseServices } from './purchases/settings.js';
import { readSettings } from './settings.js';

const CONNECT_TIMEOUT_MS = 5000;

async function start(settings) {
	const db = connect({
		connectionString: settings.DATABASE_URL,
		max: settings.DATABASE_POOL_SIZE,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
	});
	await migrate(db).catch((cause) => {
		throw new Error(`The database in DATABASE_URL could not be prepared: ${cause.message || cause.code}`, {
			cause,
		});
	});

	const server = await buildServer({
		db,
		secret: settings.SECRET,
		mailer: createMailer({ smtp: encryptedSmtp(settings.SMTP_URL), from: settings.MAIL_FROM }),
		webRoot: settings.WEB_ROOT && path.resolve(settings.WEB_ROOT),
		webOrigins: settings.WEB_ORIGINS,
		trustProxy: settings.TRUST_PROXY,
		logger: { level: settings.LOG_LEVEL },
		...chatServices(settings),
		...purchaseServices(settings),
	});
	const stopJobs = startJobs(server);

	async function stop() {
		stopJobs();
		await server.close();
		await db.destroy();
	}
	for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
	await server.listen({ host: settings.HOST, port: settings.PORT });
}

try {
	await start(readSettings(process.env));
} catch (error) {
	console.error(`Evenkeel cannot start.\n${error.message}`);
	process.exit(1);
}
