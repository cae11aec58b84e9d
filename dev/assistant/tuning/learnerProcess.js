// Runs one learner. Its parent sends the set-up, and then one pack of lessons at a time.
import { once } from 'node:events';

const setUp = once(process, 'message');
const { openLearner } = await import('./learner.js');
const { shapes, learn } = await openLearner((await setUp)[0]);

process.on('message', async ({ values, pack }) => process.send(await learn(values, JSON.parse(pack))));
process.send(shapes);
