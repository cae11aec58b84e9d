// Runs the model in the folder that argv names, and answers its parent's messages one at a time.
import { loadReplier } from './replier.js';

process.on('disconnect', () => process.exit());
// Ctrl-C reaches the whole group, and the server still has replies to finish.
process.on('SIGINT', () => {});

const reply = await loadReplier(process.argv[2]);
await reply('What helps with night sweats?');

let queue = Promise.resolve();
process.on('message', ({ id, message, context }) => {
	queue = queue.then(async () =>
		process.send({ id, reply: await reply(message, context).catch(() => null) }),
	);
});
process.send('ready');
