import { fork } from 'node:child_process';
import { once } from 'node:events';
import { seededRandom } from '../../random.js';

const SEED = 1;
// The rate climbs over this share of the steps, and then falls to nothing.
const RATE = { highest: 0.0014, warmUp: 0.02 };
const STEPS_BETWEEN_REPORTS = 200;
const MEMORY = { direction: 0.9, size: 0.99 };

const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

async function ask(learner, request) {
	learner.send(request);
	return (await once(learner, 'message'))[0];
}

/** Gives a function that moves `values` one step of Adam against the sum of some gradients. */
function adamFor(values) {
	const [directions, sizes] = [0, 0].map(() => new Float32Array(values.length));
	return (gradients, step, rate) => {
		const pace = (rate * Math.sqrt(1 - MEMORY.size ** step)) / (1 - MEMORY.direction ** step);
		for (let at = 0; at < values.length; at++) {
			let gradient = 0;
			for (let each = 0; each < gradients.length; each++) gradient += gradients[each][at];
			directions[at] += (1 - MEMORY.direction) * (gradient - directions[at]);
			sizes[at] += (1 - MEMORY.size) * (gradient * gradient - sizes[at]);
			values[at] -= (pace * directions[at]) / (Math.sqrt(sizes[at]) + 1e-8);
		}
	};
}

function startLearner() {
	const learner = fork(new URL('./learnerProcess.js', import.meta.url), { serialization: 'advanced' });
	return learner.on('exit', (code) => {
		if (code !== 0) throw new Error('A learner stopped.');
	});
}

/** Trains the reader's adapters and heads on the result of `stepsOf`, and gives their values by name. */
export async function fineTune(steps, { folder, centres, onProgress }) {
	const random = seededRandom(SEED);
	const learners = steps[0].map(startLearner);
	const [shapes] = await Promise.all(learners.map((each) => ask(each, { folder, centres })));

	// An adapter's second half starts at nothing, so the model starts as it was published.
	const values = mapValues(shapes, ([rows, columns], name) =>
		Float32Array.from({ length: rows * columns }, () =>
			name.endsWith('down') ? (2 * random.next() - 1) / Math.sqrt(columns) : 0,
		),
	);
	const optimizers = mapValues(values, adamFor);
	for (const [at, step] of steps.entries()) {
		const results = await Promise.all(step.map((pack, each) => ask(learners[each], { values, pack })));
		const done = (at + 1) / steps.length;
		for (const [name, move] of Object.entries(optimizers))
			move(
				results.map((gradients) => gradients[name]),
				at + 1,
				RATE.highest * Math.min(done / RATE.warmUp, 1 - done),
			);
		if (at % STEPS_BETWEEN_REPORTS === 0) onProgress?.(Math.floor(100 * done));
	}
	for (const learner of learners) learner.disconnect();
	return values;
}
