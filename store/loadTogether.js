/**
 * Makes the function that loads some names. Calls that are waiting for the disk share one `load`,
 * so a screen with twenty cards takes one turn and is drawn again once.
 */
export function loadTogether(disk, load) {
	const wanted = new Set();
	let turn = null;

	function takeWanted() {
		const names = [...wanted];
		wanted.clear();
		turn = null;
		return names;
	}

	return (names) => {
		for (const name of names) wanted.add(name);
		const joined = (turn ??= disk.exclusive('write', () => load(takeWanted())));
		// A turn that was refused never took its names.
		return joined.finally(() => turn === joined && takeWanted());
	};
}
