/** Makes `exclusive(name, action)`, which runs the actions of one name one at a time, in order. */
export function createLocks() {
	const tails = new Map();
	return function exclusive(name, action) {
		const result = (tails.get(name) ?? Promise.resolve()).then(() => action());
		tails.set(
			name,
			result.then(
				() => {},
				() => {},
			),
		);
		return result;
	};
}
