// One server process on the database in argv, for tests that kill it. It sends its address to its parent.
import { buildServer } from '@evenkeel/server/buildServer';
import { connect } from '@evenkeel/server/db/connect';

const [connectionString, secret] = process.argv.slice(2);
const app = await buildServer({ db: connect({ connectionString }), secret, callsPerMinute: 1_000_000 });
process.on('disconnect', () => process.exit());
process.send(await app.listen({ port: 0, host: '127.0.0.1' }));
