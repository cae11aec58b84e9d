import DataLoader from 'dataloader';
import { rowsOf } from './rowsOf.js';

const GROUPING = { cache: false, maxBatchSize: 25, batchScheduleFn: setImmediate };
const LARGE_CHARACTERS = 64 * 1024;

const isLarge = (value) => value?.length > LARGE_CHARACTERS;

/**
 * Makes `run(db, values)`, which resolves to that call's rows. Calls in one turn of the event loop share a round trip,
 * so a rush of them cannot fill the pool. One that is large, or in a transaction, goes alone.
 * @param {string} text Each parameter is a list with one value from each call. Each row has its `call`, counted from 1.
 */
export function sharedStatement(text) {
	async function runTogether(db, calls) {
		const lists = calls[0].map((_, place) => calls.map((values) => values[place]));
		const results = calls.map(() => []);
		for (const row of await rowsOf(db, text, lists)) results[row.call - 1].push(row);
		return results;
	}

	const runAlone = async (db, values) => (await runTogether(db, [values]))[0];

	// What PostgreSQL refuses in one call must not fail the others.
	const runGroup = (db, calls) =>
		runTogether(db, calls).catch((error) => {
			if (calls.length === 1 || !error.severity) throw error;
			return calls.map((values) => runAlone(db, values));
		});

	const loaders = new WeakMap();

	return function run(db, values) {
		if (db.isTransaction || values.some(isLarge)) return runAlone(db, values);
		if (!loaders.has(db)) loaders.set(db, new DataLoader((calls) => runGroup(db, calls), GROUPING));
		return loaders.get(db).load(values);
	};
}
