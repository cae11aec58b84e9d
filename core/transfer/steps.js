// Long jobs are generators that yield how far they are, from 0 to 1, so that a screen can draw between steps.
const ITEMS_PER_STEP = 100;

/** Runs a job without a pause, and returns its result. */
export function finish(job) {
	let step = job.next();
	while (!step.done) step = job.next();
	return step.value;
}

/** Runs a job as the stretch `from` to `to` of a longer one. */
export function* stretch(from, to, job) {
	let step = job.next();
	for (; !step.done; step = job.next()) yield from + (to - from) * step.value;
	return step.value;
}

/** The job of calling `action(item, index)` for each item. */
export function* eachInSteps(items, action) {
	for (let index = 0; index < items.length; index += 1) {
		if (index % ITEMS_PER_STEP === 0) yield index / items.length;
		action(items[index], index);
	}
}

/** The job of mapping named lists by `convert(item, name, index)`. An item that converts to nothing is left out. */
export function* mapListsInSteps(lists, names, convert) {
	const total = names.reduce((count, name) => count + lists[name].length, 0);
	const mapped = {};
	let done = 0;
	for (const name of names) {
		mapped[name] = [];
		const job = eachInSteps(lists[name], (item, index) => {
			const converted = convert(item, name, index);
			if (converted) mapped[name].push(converted);
		});
		yield* stretch(done / total, (done + lists[name].length) / total, job);
		done += lists[name].length;
	}
	return mapped;
}
