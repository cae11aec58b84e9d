import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { modelSource } from '@evenkeel/server/assistant/settings';
import { startJobs } from '@evenkeel/server/jobs';
import { openEmbeddedDatabase } from './embedded-database.js';
import { SAMPLE_ACCOUNTS, seedSampleAccount } from './sample-account.js';
import { startStandIn } from './stand-in.js';

// Kept beside the data, so that a restart signs nobody out.
function secretIn(folder) {
	const file = path.join(folder, 'secret');
	// A kill can leave the file empty.
	if (!statSync(file, { throwIfNoEntry: false })?.size)
		writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
	return readFileSync(file, 'utf8');
}

/** The stand-in with its data kept in DATA_DIR, on PORT, until the process is told to stop. */
export async function startLocalBackend(serverOptions) {
	const folder = path.resolve(process.env.DATA_DIR || '.data');
	const model = modelSource(process.env);
	const backend = await startStandIn({
		database: await openEmbeddedDatabase(folder),
		secret: secretIn(folder),
		port: Number(process.env.PORT || 4000),
		logger: { level: 'warn' },
		chatModel: model && { ...model, log: console },
		onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
		...serverOptions,
	});
	for (const signal of ['SIGINT', 'SIGTERM'])
		process.once(signal, () => backend.close().finally(() => process.exit()));

	startJobs({ services: backend.services, log: console });
	for (const email of Object.keys(SAMPLE_ACCOUNTS)) await seedSampleAccount(backend.services, email);
	console.log(`Evenkeel is running at ${backend.url}`);
	console.log('Sign in with any address, or as one of these invented women. Codes appear here.');
	for (const [email, { about }] of Object.entries(SAMPLE_ACCOUNTS)) console.log(`  ${email}: ${about}`);
	return backend;
}
