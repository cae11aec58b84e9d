import path from 'node:path';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { buildServer } from './buildServer.js';
import { chatServices, modelSource } from './assistant/settings.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { MIGRATION_TIME_LIMITS, TIME_LIMITS } from './db/timeLimits.js';
import { startJobs } from './jobs.js';
import { createMailer, encryptedSmtp } from './mail/createMailer.js';
import { purchaseServices } from './purchases/settings.js';
import { operatorOf, readSettings } from './settings.js';

// Within the ten seconds that process managers commonly allow.
const STOP_TIMEOUT_MS = 8000;

async function prepareDatabase(connectionString) {
	const db = connect({ connectionString, ...MIGRATION_TIME_LIMITS });
	await migrate(db).catch((cause) => {
		throw new Error(`The database in DATABASE_URL could not be prepared: ${cause.message || cause.code}`, {
			cause,
		});
	});
	await db.destroy();
}

async function start(settings) {
	await prepareDatabase(settings.DATABASE_URL);
	const db = connect({
		connectionString: settings.DATABASE_URL,
		max: settings.DATABASE_POOL_SIZE,
		...TIME_LIMITS,
	});

	const server = await buildServer({
		db,
		secret: settings.SECRET,
		mailer: createMailer({ smtp: encryptedSmtp(settings.SMTP_URL), from: settings.MAIL_FROM }),
		webRoot: settings.WEB_ROOT && path.resolve(settings.WEB_ROOT),
		webOrigins: settings.WEB_ORIGINS,
		trustProxy: settings.TRUST_PROXY,
		operator: operatorOf(settings),
		logger: { level: settings.LOG_LEVEL },
		chatModel: modelSource(settings),
		...chatServices(settings),
		...purchaseServices(settings),
	});
	// The first reply without the model takes most of a second, which must not hold up other requests.
	replyTo('What helps with night sweats?');
	const stopJobs = startJobs(server);

	function giveUp() {
		server.log.error('stopped with work unfinished');
		process.exit(1);
	}

	async function stop() {
		setTimeout(giveUp, STOP_TIMEOUT_MS);
		stopJobs();
		await server.close();
		await db.destroy();
		process.exit(0);
	}

	// Ctrl-C arrives twice under npm: from the terminal, and from npm itself.
	let stopping;
	for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
	await server.listen({ host: settings.HOST, port: settings.PORT });
}

try {
	await start(readSettings(process.env));
} catch (error) {
	console.error(`Evenkeel cannot start.\n${error.message}`);
	process.exit(1);
}
