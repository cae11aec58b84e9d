import { aboutEntity } from '@evenkeel/core/sync/entities';
import { marksOfUndo, withoutImports } from '@evenkeel/core/transfer/importMarks';
import { editInBatches } from '@/services/transfer/editInBatches';

/** Adds every name and text in a value to `ids`, since any of them could refer to another record. */
function collectIds(value, ids) {
	if (typeof value === 'string') ids.add(value);
	else if (typeof value === 'object')
		for (const key in value) {
			ids.add(key);
			if (key !== 'changedAt' && key !== 'id') collectIds(value[key], ids);
		}
}

/**
 * Takes away what an import added, and leaves what she has entered since. If it stops halfway, running it again
 * finishes. Each change is dated just after what it undoes, so that it loses to her answers on any other phone.
 */
export async function undoImport(diary, { id }, onProgress) {
	// What an earlier undo had to leave for this import's sake goes too.
	const undone = (await diary.read('imports')).filter(({ undoneAt }) => undoneAt);
	const importIds = [...undone.map((each) => each.id), id];
	const entities = [...(await diary.entities()), 'user'].filter((entity) => aboutEntity(entity).hers);

	const targets = {};
	const stillUsed = new Set();
	for (const [index, entity] of entities.entries()) {
		targets[entity] = (await diary.read(entity)).filter((record) => {
			const rest = withoutImports(entity, record, importIds);
			if (!rest?.deleted) collectIds(rest ?? record, stillUsed);
			return rest;
		});
		onProgress((index + 1) / entities.length / 2);
	}

	const undo = (entity) => (stored) => {
		const rest = stored && !stored.deleted ? withoutImports(entity, stored, importIds) : null;
		return rest?.deleted && !stored.date && stillUsed.has(stored.id) ? null : rest;
	};
	const total = Object.values(targets).reduce((count, { length }) => count + length, 0);
	let done = total;
	const options = {
		at: 0,
		marks: marksOfUndo(id),
		onBatch: (size) => onProgress((done += size) / total / 2),
	};
	// Days go before the symptoms and treatments that they name.
	for (const entity of entities.reverse())
		await editInBatches(diary, entity, targets[entity], undo(entity), options);
	await diary.update('imports', { id }, { undoneAt: new Date(diary.progress.trueTime()).toISOString() });
}
