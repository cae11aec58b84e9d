const STEPS_PER_UNIT = 50;
const SEPARATOR = '|';

export function softmax(scores) {
	const highest = Math.max(...scores);
	const odds = scores.map((score) => Math.exp(score - highest));
	const total = odds.reduce((sum, each) => sum + each);
	return odds.map((each) => each / total);
}

/** One label's `[feature, weight]` pairs, listed under their rounded weights. Any below `smallest` are left out. */
export function pack(weights, smallest = 0.04) {
	const bySteps = {};
	for (const [feature, weight] of weights) {
		if (Math.abs(weight) >= smallest) (bySteps[Math.round(weight * STEPS_PER_UNIT)] ??= []).push(feature);
	}
	return Object.fromEntries(
		Object.entries(bySteps).map(([steps, features]) => [steps, features.sort().join(SEPARATOR)]),
	);
}

function unpack(packed) {
	const byFeature = new Map();
	Object.values(packed).forEach((bySteps, at) => {
		for (const [steps, features] of Object.entries(bySteps)) {
			const vote = { at, weight: steps / STEPS_PER_UNIT };
			for (const feature of features.split(SEPARATOR))
				byFeature.set(feature, [...(byFeature.get(feature) ?? []), vote]);
		}
	});
	return byFeature;
}

/** From packed weights by label, makes a function that gives each label's chance for some features. */
export function createClassifier(packed) {
	const labels = Object.keys(packed);
	let votes;
	return (features) => {
		votes ??= unpack(packed);
		const scores = labels.map(() => 0);
		for (const feature of features)
			for (const { at, weight } of votes.get(feature) ?? []) scores[at] += weight;
		return Object.fromEntries(softmax(scores).map((chance, at) => [labels[at], chance]));
	};
}
