// Run on a restored database before the servers start, with their logs on standard input. See docs/production.md.
import { createInterface } from 'node:readline';
import { counted } from '@evenkeel/core/words';
import { replayJournal } from './account/journal.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';

if (!process.env.DATABASE_URL) {
	console.error('DATABASE_URL is missing. Set it to the address of the restored database.');
	process.exit(1);
}

const db = connect({ connectionString: process.env.DATABASE_URL });
await migrate(db);
const { accounts, sessions } = await replayJournal(db, createInterface({ input: process.stdin }));
console.log(`Deleted ${counted(accounts, 'account')} again, and ended ${counted(sessions, 'session')}.`);
await db.destroy();
