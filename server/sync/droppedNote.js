/**
 * The note that last-write-wins is about to drop, as a saved note, or null.
 * `replaces` lists the versions that her phone edited knowingly, so replacing one of those is no conflict.
 */
export function droppedNote({ winner, loser, replaces }) {
	const isConflict = Array.isArray(replaces) && !replaces.includes(loser.updatedAt);
	if (!isConflict || !loser.note || winner.note?.includes(loser.note)) return null;
	const { date, note, updatedAt } = loser;
	return { id: `${date}@${updatedAt}`, date, text: note, updatedAt, deleted: false };
}
