// Runs the model in the folder that argv names. Its parent sends one task at a time, and waits for the result.
import { loadReplier } from './replier.js';

process.on('disconnect', () => process.exit());
// Ctrl-C reaches the whole group, and the server still has replies to finish.
process.on('SIGINT', () => {});

const replier = await loadReplier(process.argv[2]);
await replier.reply('What helps with night sweats?');

process.on('message', ({ task, input }) =>
	replier[task](...input).then(
		(result) => process.send({ result }),
		(error) => process.send({ failure: String(error) }),
	),
);
process.send({});
